import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/contexts/settings';
import { radius, spacing } from '@/theme';
import { VStack } from './Stack';
import { Text } from './Text';

export function Divider() {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

type CardProps = { children: ReactNode; isOutlined?: boolean; style?: StyleProp<ViewStyle> };

/** A rounded group with a divider between its direct children, which pad themselves vertically. */
export function Card({ children, isOutlined, style }: CardProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: isOutlined ? colors.text : colors.surface },
        style,
      ]}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** Free content in a `Card`. */
export function CardContent({ children, gap }: { children: ReactNode; gap?: number }) {
  return (
    <VStack gap={gap} style={styles.content}>
      {children}
    </VStack>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="labelStrong" color="textSecondary" style={styles.inset}>
      {children}
    </Text>
  );
}

export function Section({
  title,
  footer,
  children,
}: {
  title?: string;
  footer?: string;
  children: ReactNode;
}) {
  return (
    <VStack gap={spacing.sm}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      {children}
      {footer ? (
        <Text variant="label" color="textSecondary" style={styles.inset}>
          {footer}
        </Text>
      ) : null}
    </VStack>
  );
}

const OUTLINE_WIDTH = 2;

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    borderCurve: 'continuous',
    borderWidth: OUTLINE_WIDTH,
    paddingHorizontal: spacing.lg - OUTLINE_WIDTH,
  },
  content: { paddingVertical: spacing.md },
  inset: { paddingHorizontal: spacing.xs },
});
