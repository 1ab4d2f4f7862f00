import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/contexts/settings';
import { radius, sizes, spacing, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'text', content: 'background' },
  secondary: { fill: 'surface', content: 'text' },
  /** For a button on a card or a banner. */
  inset: { fill: 'background', content: 'text' },
  destructive: { fill: 'errorFill', content: 'error' },
  plain: { fill: undefined, content: 'text' },
} satisfies Record<string, { fill?: ColorName; content: ColorName }>;

type BaseProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

type ButtonProps = BaseProps & { icon?: IconName; isLoading?: boolean; isCompact?: boolean };

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  isCompact,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text variant="bodyStrong" color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button. `label` is for screen readers. */
export function IconButton({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isDisabled,
  style,
}: BaseProps & { icon: IconName }) {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.round,
        fill && { backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: sizes.button / 2,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  round: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.32 },
});
