import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { HazardDiamond } from '@/components/hazard/HazardDiamond';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { useHasLargeText } from '@/components/use-large-text';
import { useLanguage } from '@/contexts/settings';
import { searchEntries, type AdrSearchResult } from '@/domain/adr/search';
import { getDisplayText, type AdrTable } from '@/domain/adr/table';
import { formatUnNumber } from '@/domain/adr/un-number';
import { joinParts } from '@/domain/text';
import { spacing } from '@/theme';
import { EditionNote } from './EditionNote';
import { useSearchItems } from './use-search-items';
import { useVariantFacts } from './use-variant-facts';

const DIAMOND_SIZE = 44;

function ResultRow({ result, onPress }: { result: AdrSearchResult; onPress(): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatFacts = useVariantFacts();
  // Chemical names are long words, which then need the whole row.
  const hasLargeText = useHasLargeText();
  const { unNumber, name, variants } = result;
  const [variant] = variants;
  if (!variant) return null;

  const label = variant.labels[0];
  const hasOneLabel = variants.every(({ labels }) => labels[0] === label);
  const summaries = {
    prohibited: t('dangerousGoods.prohibited.title'),
    notSubject: t('dangerousGoods.notSubject.title'),
    regulated:
      variants.length > 1
        ? t('dangerousGoods.search.variantCount', { count: variants.length })
        : joinParts([formatFacts(variant), getDisplayText(variant.description, language)]),
  };
  return (
    <Row
      hasChevron={!hasLargeText}
      leading={
        !hasLargeText && (
          <View style={styles.diamond}>
            {label && hasOneLabel ? <HazardDiamond label={label} size={DIAMOND_SIZE} /> : null}
          </View>
        )
      }
      label={formatUnNumber(unNumber)}
      title={getDisplayText(name, language)}
      subtitle={summaries[variant.status]}
      isStrong
      onPress={onPress}
    />
  );
}

type Props = { table: AdrTable; onChoose(result: AdrSearchResult): void };

export function AdrSearch({ table, onChoose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchItems = useSearchItems(table);
  const emptyState = searchItems && query.trim() ? 'noMatch' : 'hint';
  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('dangerousGoods.search.placeholder')}
          autoFocus
        />
      </View>
      <FlatList
        data={searchEntries(searchItems ?? [], query)}
        keyExtractor={({ unNumber, name }) => unNumber + name.en}
        renderItem={({ item }) => <ResultRow result={item} onPress={() => onChoose(item)} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            title={t(`dangerousGoods.search.${emptyState}Title`)}
            message={t(`dangerousGoods.search.${emptyState}`)}
          />
        }
        ListFooterComponent={<EditionNote table={table} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.margin, paddingBottom: spacing.sm },
  list: { paddingHorizontal: spacing.margin, paddingBottom: spacing.xl },
  diamond: { width: DIAMOND_SIZE },
});
