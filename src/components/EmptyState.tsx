import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '@/contexts/settings';
import { spacing } from '@/theme';
import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';
import { useHasLargeText } from './use-large-text';

type Props = {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void; icon?: IconName };
};

/** An empty or failed state, centred in the available space, that says what to do next. */
export function EmptyState({ icon, illustration, title, message, action }: Props) {
  const hasLargeText = useHasLargeText();
  const picture = icon ? <IconCircle name={icon} size={72} /> : illustration;
  return (
    <VStack gap={spacing.margin} style={styles.center}>
      {!hasLargeText && picture}
      <VStack gap={spacing.sm}>
        <Text variant="title" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </VStack>
      {action && <Button {...action} />}
    </VStack>
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <VStack style={styles.center}>
      <ActivityIndicator
        size="large"
        color={colors.textSecondary}
        aria-label={t('common.loading')}
      />
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
    </VStack>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.margin },
});
