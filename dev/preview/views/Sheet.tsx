import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/contexts/settings';
import type { SheetProps } from '@/services';
import { radius, spacing } from '@/theme';
import { Overlay } from './Overlay';

export function Sheet({ isOpen, size, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <Overlay placement="flex-end" onDismiss={onClose}>
      <View
        style={[
          styles.sheet,
          size === 'full' && styles.full,
          {
            marginTop: insets.top + spacing.md,
            paddingBottom: insets.bottom,
            backgroundColor: colors.background,
            borderColor: colors.border,
          },
        ]}
      >
        <View style={[styles.handle, { backgroundColor: colors.border }]} />
        {size === 'full' ? children : <ScrollView>{children}</ScrollView>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: 640,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: 32,
    borderTopRightRadius: 32,
    borderTopWidth: 1,
  },
  full: { flex: 1 },
  handle: { alignSelf: 'center', width: 36, height: 5, marginTop: 6, borderRadius: radius.pill },
});
