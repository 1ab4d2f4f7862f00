import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row, SwitchRow } from '@/components/Row';
import { HStack } from '@/components/Stack';
import { useHasLargeText } from '@/components/use-large-text';
import { useColors, useLanguage } from '@/contexts/settings';
import { hasDangerousGoods } from '@/domain/adr/draft';
import { formatAdrLine } from '@/domain/adr/line';
import { isWholeLoad, needsQuantity, toGoodsLine } from '@/domain/draft/content';
import { joinParts } from '@/domain/text';
import type { DraftGoodsLine, DraftShipment } from '@/domain/types';
import { radius, spacing } from '@/theme';
import { useGoodsSummary } from '../cargo/use-goods-summary';
import { NumberField } from '../fields/NumberField';
import { getSubsection, useFields, type FormSection } from '../form/form-section';

type Props = {
  section: FormSection<DraftGoodsLine>;
  scope: DraftShipment['scope'];
  onEdit(): void;
};

/** A goods line whose quantities, which are what changes between repeats, are edited in place. */
export function GoodsSummary({ section, scope, onEdit }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const { formatPackages } = useGoodsSummary();
  const hasLargeText = useHasLargeText();
  const line = section.values;
  const { bindText } = useFields(section);
  const amountBinding = useFields(getSubsection(section, 'otherQuantity')).bindText('amount');
  const adrFields = useFields(getSubsection(section, 'adr'));
  const [hasOtherQuantity] = useState(line.otherQuantity.amount !== '');
  const [hasPackageCount] = useState(!isWholeLoad(line.packagingType) || line.packages !== '1');
  const goods = toGoodsLine(line, scope, language);
  const fieldProps = {
    returnKeyType: 'done' as const,
    style: [styles.field, hasLargeText && styles.fullWidth, { backgroundColor: colors.background }],
  };

  const isDangerousTank = hasDangerousGoods([line]) && line.packagingType === 'tank';

  return (
    <View>
      <Row
        title={goods.description || t('wizard.goods.title')}
        subtitle={joinParts([formatPackages(goods), formatAdrLine(goods)])}
        isStrong
        onPress={onEdit}
      />
      {needsQuantity(line) && (
        <HStack wraps style={styles.fields}>
          {hasPackageCount && (
            <NumberField
              {...bindText('packages')}
              {...fieldProps}
              label={t('wizard.goods.packages')}
              keyboardType="number-pad"
            />
          )}
          <NumberField
            {...bindText('weightKg')}
            {...fieldProps}
            label={t('wizard.goods.weight')}
            unit="kg"
          />
          {hasOtherQuantity && (
            <NumberField
              {...amountBinding}
              {...fieldProps}
              label={t(`wizard.goods.units.${line.otherQuantity.unit}`)}
            />
          )}
          {isDangerousTank && (
            <NumberField
              {...adrFields.bindText('fillingDegreePercent')}
              {...fieldProps}
              label={t('wizard.summary.fillingDegree')}
            />
          )}
        </HStack>
      )}
      {isDangerousTank && (
        <SwitchRow
          title={t('dangerousGoods.fields.isEmptyUncleaned')}
          isOn={line.adr.isEmptyUncleaned}
          onChange={(isOn) => adrFields.setField('isEmptyUncleaned', isOn)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'stretch', paddingBottom: spacing.md },
  fullWidth: { flexBasis: '100%' },
  field: { flexGrow: 1, flexBasis: 98, borderRadius: radius.inset, paddingHorizontal: 10 },
});
