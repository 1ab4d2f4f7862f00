import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import type { AdrTable } from '@/domain/adr/table';
import { spacing } from '@/theme';

export function EditionNote({ table: { edition, isBundled } }: { table: AdrTable }) {
  const { t } = useTranslation();
  return (
    <Text variant="label" color="textSecondary" isCentered style={{ paddingTop: spacing.md }}>
      {t(isBundled ? 'dangerousGoods.bundledEdition' : 'dangerousGoods.edition', { edition })}
    </Text>
  );
}
