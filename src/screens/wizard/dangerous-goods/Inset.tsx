import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/settings';
import { radius, spacing } from '@/theme';

/** A panel inside a `Card`, for values that the app supplies. */
export function Inset({ children }: { children: ReactNode }) {
  const colors = useColors();
  return <View style={[styles.inset, { backgroundColor: colors.background }]}>{children}</View>;
}

const styles = StyleSheet.create({
  inset: { borderRadius: radius.inset, paddingHorizontal: spacing.md, marginBottom: spacing.md },
});
