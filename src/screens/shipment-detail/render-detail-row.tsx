import { Row } from '@/components/Row';
import { joinParts } from '@/domain/text';

/** Returns a label-over-value row, or null without a value so that its `Card` draws no divider. */
export function renderDetailRow(
  label: string,
  value: string | undefined,
  details: (string | undefined | false)[] = [],
) {
  if (!value) return null;
  return <Row label={label} title={value} subtitle={joinParts(details, '\n')} isStrong />;
}
