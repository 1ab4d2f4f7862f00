import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '@/contexts/settings';
import { joinParts } from '@/domain/text';
import { radius, sizes, spacing, TRANSITION_MS, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './use-large-text';

export type RowProps = {
  /** Muted text above the title. */
  label?: string;
  title?: string;
  /** Muted text under the title. */
  subtitle?: string;
  /** Muted text at the trailing edge. */
  value?: string;
  /** Shown in place of, or under, the title. */
  children?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** Not a control, if the row has `onPress`. */
  trailing?: ReactNode;
  color?: ColorName;
  isStrong?: boolean;
  hasChevron?: boolean;
  /** Makes the row one choice of several. */
  isChecked?: boolean;
  onPress?(): void;
};

/** One line of a `Card`. With `onPress` it is a button and has a chevron. */
export function Row({
  label,
  title,
  subtitle,
  value,
  children,
  icon,
  leading,
  trailing,
  color,
  isStrong,
  isChecked,
  onPress,
  hasChevron = Boolean(onPress) && isChecked === undefined,
}: RowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        {label ? (
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
        ) : null}
        {title ? (
          <Text variant={isStrong ? 'bodyStrong' : 'body'} color={color}>
            {title}
          </Text>
        ) : null}
        {children}
        {value && hasLargeText ? <Text color="textSecondary">{value}</Text> : null}
        {subtitle ? (
          <Text variant="label" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value && !hasLargeText ? (
        <Text color="textSecondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isChecked && <Icon name="checkmark" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      // Otherwise the name would include the icons' glyphs.
      aria-label={
        children || trailing ? undefined : joinParts([label, title, subtitle, value], ' ')
      }
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

export function AddRow({ title, onPress }: { title: string; onPress(): void }) {
  return (
    <Row icon="add-circle-outline" title={title} isStrong hasChevron={false} onPress={onPress} />
  );
}

type SwitchRowProps = Pick<RowProps, 'subtitle' | 'icon'> & {
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row toggles, because the switch alone is smaller than a touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <Row {...rowProps} trailing={<SwitchMark isOn={isOn} />} />
    </Touchable>
  );
}

function SwitchMark({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.text : colors.border }]}>
      <Animated.View
        style={[
          styles.knob,
          {
            backgroundColor: isOn ? colors.background : colors.textSecondary,
            marginLeft: isOn ? 20 : 0,
            transitionProperty: 'marginLeft',
            transitionDuration: isMotionReduced ? 0 : TRANSITION_MS,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '50%', textAlign: 'right' },
  track: { width: 50, padding: spacing.xs, borderRadius: radius.pill },
  knob: { width: 22, height: 22, borderRadius: radius.pill },
});
