import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAdrTable } from '@/contexts/adr-table';
import {
  applySelection,
  listSelections,
  matchEntry,
  type AdrSelection,
} from '@/domain/adr/selection';
import { parseUnNumber } from '@/domain/adr/un-number';
import type { FieldErrors } from '@/domain/draft/field-schemas';
import { sizes, spacing } from '@/theme';
import { AdrEntry } from './AdrEntry';
import type { GoodsLineProps } from './AdrEntryForm';
import { AdrEntrySheet } from './AdrEntrySheet';

function SearchLink({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.searchLink}>
      <Icon name="search" size={16} color="textSecondary" />
      <Text variant="label" color="textSecondary">
        {t('dangerousGoods.searchByName')}
      </Text>
    </Touchable>
  );
}

type Props = Omit<GoodsLineProps, 'errors'> & { errors: FieldErrors };

/** Everything under a goods line's UN number. An ordinary line shows only the link to the search. */
export function DangerousGoodsFields(props: Props) {
  const { line, onChange } = props;
  const { t } = useTranslation();
  const table = useAdrTable();
  const unNumber = parseUnNumber(line.unNumber);
  const variants = unNumber ? table.getVariants(unNumber) : [];
  const selections = listSelections(variants.filter(({ status }) => status !== 'notSubject'));

  const [sheet, setSheet] = useState<{ isOpen: boolean; candidates: AdrSelection[] }>();
  const closeSheet = () => setSheet(sheet && { ...sheet, isOpen: false });

  // A number that has just been typed opens its choice. A reopened draft does not.
  const [previousUnNumber, setPreviousUnNumber] = useState(unNumber);
  if (unNumber !== previousUnNumber) {
    setPreviousUnNumber(unNumber);
    if (matchEntry(line.adr, variants).status === 'variantRequired' && selections.length > 1) {
      setSheet({ isOpen: true, candidates: selections });
    }
  }

  function narrowCandidates(candidates: AdrSelection[]) {
    const [selection] = candidates;
    if (selection && candidates.length === 1) {
      closeSheet();
      onChange(applySelection(line, selection));
    } else {
      setSheet({ isOpen: true, candidates });
    }
  }

  return (
    <View>
      {unNumber ? (
        <AdrEntry
          key={unNumber}
          {...props}
          errors={mapValues(props.errors, (key) => key && t(key))}
          table={table}
          variants={variants}
          onChooseEntry={() => narrowCandidates(selections)}
        />
      ) : (
        <SearchLink onPress={() => narrowCandidates([])} />
      )}
      {sheet && (
        <AdrEntrySheet {...sheet} table={table} onNarrow={narrowCandidates} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  searchLink: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
