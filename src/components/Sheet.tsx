import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/services';
import type { SheetProps } from '@/services';
import { spacing } from '@/theme';
import { IconButton } from './Button';
import { HStack, VStack } from './Stack';
import { Text } from './Text';

type Props = Omit<SheetProps, 'size'> & {
  title: string;
  size?: SheetProps['size'];
  /** The sheet has left the screen. Before that, iOS drops the presentation of another modal. */
  onDismissed?(): void;
  children: ReactNode;
};

/** A native sheet unmounts its content when its closing animation ends. */
function UnmountListener({ onUnmount }: { onUnmount(): void }) {
  const notifyUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => notifyUnmount(), []);
  return null;
}

/** A native sheet with a title. A `full` sheet's children scroll and pad themselves. */
export function Sheet({ title, size = 'content', onDismissed, children, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const { Sheet: NativeSheet } = useServices().views;
  return (
    <NativeSheet size={size} {...sheetProps}>
      <HStack style={styles.header}>
        <Text role="heading" variant="heading" style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={sheetProps.onClose} />
      </HStack>
      {size === 'full' ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <VStack style={styles.content}>{children}</VStack>
      )}
      {onDismissed && <UnmountListener onUnmount={onDismissed} />}
    </NativeSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.margin, paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.margin },
  fill: { flex: 1 },
});
