import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/Card';
import { Row, SwitchRow } from '@/components/Row';
import { isEnvironmentalEntry } from '@/domain/adr/line';
import { useUnfolded } from '../fields/use-unfolded';
import type { AdrFieldsProps } from './adr-fields-props';
import { AdrTextField } from './AdrTextField';

const FURTHER_ENTRIES_HINTS: Record<string, 'explosives' | 'infectious' | 'radioactive'> = {
  '1': 'explosives',
  '6.2': 'infectious',
  '7': 'radioactive',
};

/** The entries that few loads need. They stay folded until one is set or the class requires one. */
export function AdrDetails({ unNumber, ...props }: AdrFieldsProps & { unNumber: string }) {
  const { adr, onChange } = props;
  const { t } = useTranslation();
  const hint = FURTHER_ENTRIES_HINTS[adr.hazardClass];
  const flags = (['isWaste', 'isEnvironmentallyHazardous', 'isEmptyUncleaned'] as const).filter(
    (flag) => flag !== 'isEnvironmentallyHazardous' || !isEnvironmentalEntry(unNumber),
  );
  const [isUnfolded, setIsUnfolded] = useUnfolded(
    false,
    hint !== undefined || adr.furtherEntries !== '' || flags.some((flag) => adr[flag]),
  );

  if (!isUnfolded) {
    return (
      <>
        <Divider />
        <Row
          subtitle={t('dangerousGoods.fields.moreDetails')}
          onPress={() => setIsUnfolded(true)}
        />
      </>
    );
  }
  return (
    <>
      <Divider />
      {flags.map((flag) => (
        <SwitchRow
          key={flag}
          title={t(`dangerousGoods.fields.${flag}`)}
          isOn={adr[flag]}
          onChange={(isOn) => onChange({ [flag]: isOn })}
        />
      ))}
      <Divider />
      <AdrTextField
        {...props}
        name="furtherEntries"
        label={t('dangerousGoods.fields.furtherEntries')}
        placeholder={t('dangerousGoods.fields.furtherEntriesPlaceholder')}
        hint={hint && t(`dangerousGoods.furtherEntriesHints.${hint}`)}
        multiline
      />
    </>
  );
}
