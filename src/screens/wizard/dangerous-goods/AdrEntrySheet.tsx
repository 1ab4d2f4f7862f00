import uniq from 'lodash/uniq';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useLanguage } from '@/contexts/settings';
import type { AdrSelection } from '@/domain/adr/selection';
import { getDisplayText, type AdrTable } from '@/domain/adr/table';
import { formatUnNumber } from '@/domain/adr/un-number';
import { joinParts } from '@/domain/text';
import { spacing } from '@/theme';
import { AdrSearch } from './AdrSearch';
import { EditionNote } from './EditionNote';
import { NameChoices, VariantChoices } from './VariantChoices';

type Props = {
  table: AdrTable;
  isOpen: boolean;
  /** What is left to choose from. Without any, the sheet searches the table. */
  candidates: AdrSelection[];
  onNarrow(candidates: AdrSelection[]): void;
  onClose(): void;
};

/** Search, variant and name are steps of one sheet: iOS presents only one sheet at a time. */
export function AdrEntrySheet({ table, candidates, onNarrow, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [firstCandidate] = candidates;
  const isChoosing = sheetProps.isOpen && firstCandidate !== undefined;

  useEffect(() => {
    if (isChoosing) Keyboard.dismiss();
  }, [isChoosing]);

  if (!firstCandidate) {
    return (
      <Sheet {...sheetProps} size="full" title={t('dangerousGoods.search.title')}>
        <AdrSearch
          table={table}
          onChoose={({ variants, name }) =>
            onNarrow(variants.map((variant) => ({ variant, name })))
          }
        />
      </Sheet>
    );
  }

  const variants = uniq(candidates.map(({ variant }) => variant));
  const names = uniq(candidates.map(({ name }) => getDisplayText(name, language)));
  const step = variants.length > 1 ? 'variant' : 'name';
  return (
    <Sheet {...sheetProps} size="full" title={t(`dangerousGoods.choice.${step}Title`)}>
      <ScrollView key={step} contentContainerStyle={styles.content}>
        <Text variant="bodyStrong">
          {joinParts(
            [
              formatUnNumber(firstCandidate.variant.unNumber),
              step === 'variant' && names.join(' / '),
            ],
            ' ',
          )}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('dangerousGoods.choice.hint')}
        </Text>
        {step === 'variant' ? (
          <VariantChoices
            variants={variants}
            onChoose={(chosen) => onNarrow(candidates.filter(({ variant }) => variant === chosen))}
          />
        ) : (
          <NameChoices selections={candidates} onChoose={(selection) => onNarrow([selection])} />
        )}
        <EditionNote table={table} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl, gap: spacing.sm },
});
