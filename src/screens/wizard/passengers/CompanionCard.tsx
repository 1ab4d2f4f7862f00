import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { HStack } from '@/components/Stack';
import { IdNumberField } from '@/components/IdNumberField';
import { TextField } from '@/components/TextField';
import { findSuggestions, type Suggestions } from '@/domain/draft/suggestions';
import type { Person } from '@/domain/types';
import { SuggestionRow } from '../fields/SuggestionRow';
import { useFields, type FormSection } from '../form/form-section';

type Props = { section: FormSection<Person>; suggestions: Suggestions; onRemove(): void };

export function CompanionCard({ section, suggestions, onRemove }: Props) {
  const { t } = useTranslation();
  const { bindText } = useFields(section);
  const { values: companion, activePath, actions, path } = section;
  const earlierCompanions =
    activePath === 'name' ? findSuggestions(suggestions.companions, companion.name) : [];

  return (
    <Card isOutlined={activePath !== undefined}>
      <HStack>
        <TextField
          {...bindText('name')}
          label={t('wizard.passengers.companionName')}
          placeholder={t('wizard.passengers.companionNamePlaceholder')}
          autoCapitalize="words"
          autoFocus={activePath === 'name'}
          maxLength={200}
          style={styles.name}
        />
        <IconButton
          icon="trash-outline"
          variant="plain"
          label={t('wizard.passengers.removeCompanion')}
          onPress={onRemove}
        />
      </HStack>
      {earlierCompanions.map((person) => (
        <SuggestionRow
          key={`${person.name} ${person.idNumber}`}
          title={person.name}
          subtitle={person.idNumber}
          onPress={() => {
            Keyboard.dismiss();
            actions.setActivePath(undefined);
            actions.setValue(path, person);
          }}
        />
      ))}
      <IdNumberField {...bindText('idNumber')} />
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
