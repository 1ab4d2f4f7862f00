import type { DraftAdr } from '@/domain/adr/draft';

export type AdrFieldsProps = {
  adr: DraftAdr;
  /** Translated messages by field path within the goods line, such as `adr.chemicalName`. */
  errors: Record<string, string | undefined>;
  onChange(change: Partial<DraftAdr>): void;
};
