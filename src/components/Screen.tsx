import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '@/contexts/services';
import { useColors } from '@/contexts/settings';
import { maxFontScale, sizes, spacing } from '@/theme';
import { IconButton } from './Button';
import { HStack } from './Stack';
import { Text } from './Text';
import { useHasLargeText } from './use-large-text';

/** A screen outside the tabs. Its children are a `ScreenHeader`, the content and a `ScreenFooter`. */
export function Screen({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      {children}
    </SafeAreaView>
  );
}

/** Returns the function that leaves this screen, also when a link opened it with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}

type ScreenHeaderProps = {
  /** `close` for a modal, `back` for a pushed screen. */
  leading: 'close' | 'back';
  onLeadingPress?(): void;
  title?: string;
  trailing?: ReactNode;
};

export function ScreenHeader({ leading, onLeadingPress, title, trailing }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <HStack style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'close' ? 'close' : 'chevron-back'}
          label={t(`common.${leading}`)}
          onPress={onLeadingPress ?? goBack}
        />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="labelStrong"
          color="textSecondary"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing, !title && styles.wide]}>{trailing}</View>
    </HStack>
  );
}

/** Pins a row of buttons within thumb reach, above the keyboard. Give the main one `flex: 1`. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <HStack
        gap={10}
        wraps={hasLargeText}
        style={[styles.footer, { backgroundColor: colors.background }]}
      >
        {children}
      </HStack>
    </KeyboardStickyView>
  );
}

type TabScreenProps = { title: string; accessory?: ReactNode; children: ReactNode };

/** A tab's screen under a large title. Its children scroll and clear the tab bar themselves. */
export function TabScreen({ title, accessory, children }: TabScreenProps) {
  const colors = useColors();
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <HStack wraps style={styles.largeTitle}>
        <Text variant="largeTitle">{title}</Text>
        {accessory}
      </HStack>
      {children}
    </SafeAreaView>
  );
}

export function TabScrollView({ children }: { children: ReactNode }) {
  const { useTabBarInset } = useServices().views;
  const paddingBottom = useTabBarInset() + spacing.margin;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.tabContent, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.margin, paddingTop: spacing.md, paddingBottom: spacing.xs },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  trailing: { alignItems: 'flex-end' },
  wide: { flexGrow: 5 },
  footer: { paddingHorizontal: spacing.margin, paddingVertical: spacing.md, alignItems: 'stretch' },
  largeTitle: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  tabContent: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.margin },
});
