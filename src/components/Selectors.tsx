import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import { useColors } from '@/contexts/settings';
import { maxFontScale, radius, sizes, spacing } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './use-large-text';

type SelectorProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
};

function useOptionProps<Value>({ value, onChange }: SelectorProps<Value>) {
  const { haptics } = useServices();
  return (optionValue: Value) =>
    ({
      role: 'radio',
      'aria-checked': optionValue === value,
      onPress() {
        haptics.playFeedback('selection');
        onChange(optionValue);
      },
    }) as const;
}

export function SegmentedControl<Value extends string>(props: SelectorProps<Value>) {
  const colors = useColors();
  const getOptionProps = useOptionProps(props);
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[
        styles.track,
        hasLargeText && styles.wrapped,
        { backgroundColor: colors.surfaceRaised },
      ]}
    >
      {props.options.map((option) => (
        <Touchable key={option.value} {...getOptionProps(option.value)} style={styles.segment}>
          <View
            style={[
              styles.thumb,
              option.value === props.value && { backgroundColor: colors.thumb },
            ]}
          >
            <Text variant="labelStrong" isCentered maxFontSizeMultiplier={maxFontScale.title}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** A row of filter chips that scrolls past the screen's margins. */
export function ChipGroup<Value extends string>(props: SelectorProps<Value>) {
  const colors = useColors();
  const getOptionProps = useOptionProps(props);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={props.label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <Touchable key={option.value} {...getOptionProps(option.value)} style={styles.chipTarget}>
            <View
              style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}
            >
              <Text variant="labelStrong" color={isSelected ? 'background' : 'text'} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: sizes.touchTarget / 2 },
  wrapped: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.card,
    paddingHorizontal: spacing.sm,
  },
  chipScroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.margin },
  chips: { gap: 6, paddingHorizontal: spacing.margin },
  chipTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: { borderRadius: radius.pill, paddingHorizontal: 14, paddingVertical: 10 },
});
