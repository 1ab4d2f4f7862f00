import { StyleSheet } from 'react-native';
import { useColors } from '@/contexts/settings';
import { radius, spacing, type Tone } from '@/theme';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Icon, type IconName } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

const DEFAULT_ICONS = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
  warning: 'warning',
} as const;

export type BannerProps = {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void; isLoading?: boolean };
};

export function Banner({ tone, title, message, icon = DEFAULT_ICONS[tone], action }: BannerProps) {
  const colors = useColors();
  useAnnouncement(tone === 'neutral' ? undefined : title);
  return (
    <FadeIn role="alert" style={[styles.banner, { backgroundColor: colors[`${tone}Fill`] }]}>
      <HStack gap={10} style={styles.top}>
        <Icon name={icon} size={20} color={tone} />
        <VStack gap={2} style={styles.texts}>
          <Text variant="labelStrong" color={tone === 'neutral' ? 'text' : tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="label" color={tone}>
              {message}
            </Text>
          ) : null}
        </VStack>
      </HStack>
      {action && <Button variant="inset" isCompact {...action} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, borderRadius: radius.card, padding: 14 },
  top: { alignItems: 'flex-start' },
  texts: { flex: 1 },
});
