import type { ReactNode } from 'react';
import { FormScrollView } from '@/components/FormScrollView';
import { Screen, ScreenFooter, ScreenHeader } from '@/components/Screen';
import { VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

type Props = {
  title: string;
  isModal?: boolean;
  message?: string;
  footer?: ReactNode;
  children: ReactNode;
};

export function SettingsPage({ title, isModal, message, footer, children }: Props) {
  return (
    <Screen>
      <ScreenHeader leading={isModal ? 'close' : 'back'} />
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
