import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '@/components/Card';
import { HAZARD_LABELS } from '@/components/hazard/label-designs';
import { Text } from '@/components/Text';
import { FieldRow } from '@/components/TextField';
import { TRANSPORT_CATEGORIES } from '@/domain/adr/exemption';
import { spacing } from '@/theme';
import { ChoiceField } from '../fields/ChoiceField';
import type { AdrFieldsProps } from './adr-fields-props';
import { LabelsField } from './LabelsField';

const HAZARD_CLASSES = [
  ['1', 'explosives'],
  ['2', 'gases'],
  ['3', 'flammableLiquids'],
  ['4.1', 'flammableSolids'],
  ['4.2', 'spontaneouslyCombustible'],
  ['4.3', 'dangerousWhenWet'],
  ['5.1', 'oxidizers'],
  ['5.2', 'organicPeroxides'],
  ['6.1', 'toxic'],
  ['6.2', 'infectious'],
  ['7', 'radioactive'],
  ['8', 'corrosive'],
  ['9', 'miscellaneous'],
] as const;
const CLASSES_WITH_PACKING_GROUP = ['3', '4.1', '4.2', '4.3', '5.1', '6.1', '8'];
const PACKING_GROUPS = ['I', 'II', 'III'] as const;
const TUNNEL_CODES = ['B', 'B1000C', 'B/D', 'B/E', 'C', 'C5000D', 'C/D', 'C/E', 'D', 'D/E', 'E'];

const toChoice = <Value extends string>(value: Value) => ({ value, title: value });

/** Table A's columns, for a UN number that the table lacks. */
export function ManualFields(props: AdrFieldsProps) {
  const { adr, errors, onChange } = props;
  const { t } = useTranslation();
  const noneChoice = { value: '', title: t('dangerousGoods.fields.none') } as const;

  function changeHazardClass(hazardClass: string) {
    if (hazardClass === adr.hazardClass) return;
    // Where the class has several labels, the user chooses.
    const labels = HAZARD_LABELS.filter((label) => label.startsWith(hazardClass));
    onChange({
      hazardClass,
      classificationCode: '',
      specialProvision640: '',
      labels: labels.length === 1 ? labels : [],
    });
  }

  return (
    <>
      <Divider />
      <FieldRow>
        <ChoiceField
          label={t('dangerousGoods.fields.hazardClass')}
          value={adr.hazardClass}
          choices={HAZARD_CLASSES.map(([value, name]) => ({
            ...toChoice(value),
            subtitle: t(`dangerousGoods.classes.${name}`),
          }))}
          error={errors['adr.hazardClass']}
          style={styles.field}
          onChange={changeHazardClass}
        />
        <ChoiceField
          label={t('dangerousGoods.fields.packingGroup')}
          value={adr.packingGroup}
          choices={[...PACKING_GROUPS.map(toChoice), noneChoice]}
          style={styles.field}
          onChange={(packingGroup) => onChange({ packingGroup, specialProvision640: '' })}
        />
      </FieldRow>
      {!adr.packingGroup && CLASSES_WITH_PACKING_GROUP.includes(adr.hazardClass) && (
        <Text variant="label" color="warning" style={styles.hint}>
          {t('dangerousGoods.fields.packingGroupHint')}
        </Text>
      )}
      <Divider />
      <LabelsField {...props} />
      <Divider />
      <FieldRow>
        <ChoiceField
          label={t('dangerousGoods.fields.tunnelCode')}
          value={adr.tunnelCode}
          choices={[
            ...TUNNEL_CODES.map(toChoice),
            { value: '-', title: t('dangerousGoods.fields.noTunnelRestriction') },
          ]}
          error={errors['adr.tunnelCode']}
          style={styles.field}
          onChange={(tunnelCode) => onChange({ tunnelCode })}
        />
        <ChoiceField
          label={t('dangerousGoods.fields.transportCategory')}
          value={adr.transportCategory}
          choices={TRANSPORT_CATEGORIES.map(toChoice)}
          style={styles.field}
          onChange={(transportCategory) => onChange({ transportCategory })}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 }, hint: { paddingBottom: spacing.md } });
