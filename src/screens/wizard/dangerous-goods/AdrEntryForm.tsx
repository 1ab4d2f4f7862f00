import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useLanguage } from '@/contexts/settings';
import { hasFillingDegree, toAdrValues, type DraftAdr } from '@/domain/adr/draft';
import { formatAdrLines } from '@/domain/adr/line';
import type { AdrSelection } from '@/domain/adr/selection';
import type { DraftGoodsLine, DraftShipment } from '@/domain/types';
import type { AdrFieldsProps } from './adr-fields-props';
import { AdrDetails } from './AdrDetails';
import { AdrTextField } from './AdrTextField';
import { Inset } from './Inset';
import { ManualFields } from './ManualFields';

export type GoodsLineProps = Pick<AdrFieldsProps, 'errors'> & {
  line: DraftGoodsLine;
  scope: DraftShipment['scope'];
  onChange(line: DraftGoodsLine): void;
};

type Props = GoodsLineProps & {
  /** The table's entry. Without it, every value is typed. */
  selection?: AdrSelection;
  needsChemicalName?: boolean;
};

/** The values that the table does not supply, and the line that results. */
export function AdrEntryForm({
  line,
  scope,
  errors,
  onChange,
  selection,
  needsChemicalName,
}: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { adr } = line;
  const fieldProps = {
    adr,
    errors,
    onChange: (change: Partial<DraftAdr>) => onChange({ ...line, adr: { ...adr, ...change } }),
  };
  const values = toAdrValues(line, language);
  const printedLines = formatAdrLines({ ...values, packagingType: line.packagingType }, scope);

  return (
    <>
      {!selection?.name.es && (
        <AdrTextField
          {...fieldProps}
          name="technicalName"
          label={t('dangerousGoods.fields.technicalName')}
          placeholder={t('dangerousGoods.fields.technicalNamePlaceholder')}
          hint={selection && t('dangerousGoods.fields.technicalNameHint')}
          autoCapitalize="characters"
        />
      )}
      {!selection?.name.en && scope === 'international' && (
        <AdrTextField
          {...fieldProps}
          name="englishName"
          label={t('dangerousGoods.fields.englishName')}
          placeholder={t('dangerousGoods.fields.technicalNamePlaceholder')}
          autoCapitalize="characters"
        />
      )}
      {!selection && <ManualFields {...fieldProps} />}
      {!selection && <Divider />}
      {!selection?.variant.classificationCode && adr.hazardClass === '1' && (
        <AdrTextField
          {...fieldProps}
          name="classificationCode"
          label={t('dangerousGoods.fields.classificationCode')}
          placeholder="1.4G"
          autoCapitalize="characters"
        />
      )}
      {(!selection || needsChemicalName) && (
        <AdrTextField
          {...fieldProps}
          name="chemicalName"
          label={t(
            `dangerousGoods.fields.${needsChemicalName ? 'chemicalName' : 'optionalChemicalName'}`,
          )}
          placeholder={t('dangerousGoods.fields.chemicalNamePlaceholder')}
          autoCapitalize="none"
        />
      )}
      {hasFillingDegree(line) && (
        <AdrTextField
          {...fieldProps}
          name="fillingDegreePercent"
          label={t('dangerousGoods.fields.fillingDegree')}
          placeholder="0"
          keyboardType="decimal-pad"
        />
      )}
      {printedLines.length > 0 && (
        <Inset>
          <Row label={t('dangerousGoods.preview')}>
            {printedLines.map((text, index) => (
              <Text key={index} variant="labelStrong" selectable>
                {text}
              </Text>
            ))}
          </Row>
        </Inset>
      )}
      <AdrDetails {...fieldProps} unNumber={values.unNumber ?? ''} />
    </>
  );
}
