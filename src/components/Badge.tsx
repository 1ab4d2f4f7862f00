import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useColors } from '@/contexts/settings';
import type { ShipmentStatus } from '@/domain/types';
import { radius, spacing, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';

/** Stretches in a column: put it in an `HStack` to keep its own width. */
export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const colors = useColors();
  return (
    <HStack gap={spacing.xs} style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </HStack>
  );
}

const STATUS_STYLES = {
  draft: { tone: 'neutral', icon: 'pencil' },
  issued: { tone: 'info', icon: 'navigate' },
  delivered: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'error', icon: 'close-circle' },
} as const;

export function StatusBadge({ status }: { status: ShipmentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} {...STATUS_STYLES[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.inset,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    maxWidth: '100%',
  },
});
