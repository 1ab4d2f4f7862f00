import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/settings';
import type { FleetItem } from '@/domain/fleet';
import { radius } from '@/theme';
import { PlateChip } from '../Plates';
import { Row, type RowProps } from '../Row';
import { HStack } from '../Stack';
import { Text } from '../Text';

type Props = RowProps & { item: FleetItem; badge?: ReactNode };

/** A vehicle or trailer as its plate, or a driver as initials and name. */
export function FleetItemRow({ item, label, badge, ...rowProps }: Props) {
  if (item.kind === 'driver') {
    return (
      <Row
        {...rowProps}
        leading={<Initials name={item.fullName} />}
        title={item.fullName}
        subtitle={label}
        isStrong
      >
        {badge && <HStack>{badge}</HStack>}
      </Row>
    );
  }
  return (
    <Row {...rowProps} label={label}>
      <HStack wraps style={styles.plate}>
        <PlateChip plate={item.plate} isTrailer={item.kind === 'trailer'} size="large" />
        {badge}
      </HStack>
    </Row>
  );
}

function Initials({ name }: { name: string }) {
  const colors = useColors();
  const initials = name
    .split(' ', 2)
    .map(([letter]) => letter)
    .join('');
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: colors.surfaceRaised }]}>
      <Text variant="bodyStrong" allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { justifyContent: 'space-between' },
  circle: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
