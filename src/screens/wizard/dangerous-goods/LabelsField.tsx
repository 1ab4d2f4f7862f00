import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { HazardDiamond } from '@/components/hazard/HazardDiamond';
import { HAZARD_LABELS } from '@/components/hazard/label-designs';
import { SelectField } from '@/components/SelectField';
import { Sheet } from '@/components/Sheet';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useColors } from '@/contexts/settings';
import { MAX_HAZARD_LABELS } from '@/domain/limits';
import { radius, spacing } from '@/theme';
import type { AdrFieldsProps } from './adr-fields-props';

export function LabelsField({ adr: { labels }, errors, onChange }: AdrFieldsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('dangerousGoods.fields.labels');
  const summary = labels.join(' + ');
  const closeSheet = () => setIsOpen(false);

  function renderLabel(label: string) {
    const isChecked = labels.includes(label);
    const isDisabled = !isChecked && labels.length === MAX_HAZARD_LABELS;
    return (
      <Touchable
        key={label}
        role="checkbox"
        aria-label={t('dangerousGoods.hazardLabel', { label })}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onChange({ labels: xor(labels, [label]) })}
        style={[
          styles.label,
          { backgroundColor: colors.surface, borderColor: colors[isChecked ? 'text' : 'surface'] },
          isDisabled && styles.disabled,
        ]}
      >
        <HazardDiamond label={label} size={52} />
        <Text variant="labelStrong">{label}</Text>
      </Touchable>
    );
  }

  return (
    <>
      <SelectField
        label={title}
        text={summary}
        error={errors['adr.labels']}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} size="full" isOpen={isOpen} onClose={closeSheet}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text color="textSecondary">{t('dangerousGoods.fields.labelsHint')}</Text>
          <HStack wraps>{HAZARD_LABELS.map(renderLabel)}</HStack>
        </ScrollView>
        <View style={styles.content}>
          <Text variant="bodyStrong" isCentered>
            {summary}
          </Text>
          <Button label={t('dangerousGoods.fields.done')} onPress={closeSheet} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.margin, gap: spacing.md },
  label: {
    flexBasis: '22%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.inset,
    borderWidth: 2,
  },
  disabled: { opacity: 0.32 },
});
