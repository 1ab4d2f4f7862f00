import type { ReactNode } from 'react';
import { FormScrollView } from '@/components/FormScrollView';
import { Screen, ScreenFooter, ScreenHeader } from '@/components/Screen';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

type Props = { title: string; message?: string; footer?: ReactNode; children: ReactNode };

export function SettingsPage({ title, message, footer, children }: Props) {
  return (
    <Screen>
      <ScreenHeader leading="back" />
      <FormScrollView>
        <VStack gap={spacing.sm}>
          <Text variant="largeTitle">{title}</Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
        </VStack>
        {children}
      </FormScrollView>
      {footer && (
        <ScreenFooter>
          <VStack gap={spacing.xs} style={{ flex: 1 }}>
            {footer}
          </VStack>
        </ScreenFooter>
      )}
    </Screen>
  );
}
