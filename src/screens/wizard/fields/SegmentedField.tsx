import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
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
      <Text variant="label" color={error ? 'error' : 'textSecondary'}>
        {controlProps.label}
      </Text>
      <View style={styles.control}>
        <SegmentedControl {...controlProps} />
      </View>
      <FieldError message={error} />
    </CardContent>
  );
}

// Three Spanish labels need part of the card's padding at 320 points.
const styles = StyleSheet.create({ control: { marginHorizontal: -spacing.sm } });
