import type { ComponentProps } from 'react';
import { CardContent } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { SegmentedControl } from '@/components/Selectors';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

type Props<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  error?: string;
};

/** A labelled segmented control in a `Card`. */
export function SegmentedField<Value extends string>({ error, ...controlProps }: Props<Value>) {
  return (
    <CardContent gap={spacing.xs}>
      <Text aria-hidden variant="label" color={error ? 'error' : 'textSecondary'}>
        {controlProps.label}
      </Text>
      <SegmentedControl {...controlProps} />
      <FieldError message={error} />
    </CardContent>
  );
}
