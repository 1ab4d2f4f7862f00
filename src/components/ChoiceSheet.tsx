import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { createSearchMatcher, joinParts, toSearchText } from '@/domain/text';
import { spacing } from '@/theme';
import { Card, Divider } from './Card';
import { Row, type RowProps } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

export type Choice<Value> = Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'trailing' | 'children'
> & { value: Value };

type Props<Value> = {
  title: string;
  isOpen: boolean;
  choices: readonly Choice<Value>[];
  value?: Value;
  /** The sheet closes after it. */
  onChoose(value: Value): void;
  onClose(): void;
};

const MAX_UNSCROLLED_CHOICES = 5;
const MAX_UNSEARCHED_CHOICES = 15;

/** One choice of several. A long list scrolls, and a longer one has a search field. */
export function ChoiceSheet<Value extends string | number | null>({
  choices,
  value,
  onChoose,
  ...sheetProps
}: Props<Value>) {
  function renderChoice({ value: choiceValue, ...rowProps }: Choice<Value>) {
    return (
      <Row
        key={String(choiceValue)}
        {...rowProps}
        isChecked={choiceValue === value}
        onPress={() => {
          sheetProps.onClose();
          onChoose(choiceValue);
        }}
      />
    );
  }

  if (choices.length <= MAX_UNSCROLLED_CHOICES) {
    return (
      <Sheet {...sheetProps}>
        <Card>{choices.map(renderChoice)}</Card>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} size="full">
      <ChoiceList choices={choices} renderChoice={renderChoice} />
    </Sheet>
  );
}

function ChoiceList<Value>({
  choices,
  renderChoice,
}: {
  choices: readonly Choice<Value>[];
  renderChoice(choice: Choice<Value>): ReactElement;
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = choices.filter((choice) =>
    matchesQuery(toSearchText(joinParts([choice.title, choice.subtitle]))),
  );
  return (
    <>
      {choices.length > MAX_UNSEARCHED_CHOICES && (
        <View style={styles.search}>
          <SearchField value={query} onChangeText={setQuery} placeholder={t('common.search')} />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={(choice) => String(choice.value)}
        renderItem={({ item }) => renderChoice(item)}
        initialNumToRender={MAX_UNSEARCHED_CHOICES}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSecondary" isCentered style={styles.empty}>
            {t('common.noResults')}
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.margin, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.margin + spacing.xs, paddingBottom: spacing.xl },
  empty: { paddingVertical: spacing.xl },
});
