import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/settings';
import type { FleetItem } from '@/domain/fleet';
import { radius } from '@/theme';
import { PlateChip } from '../Plates';
import { Row, type RowProps } from '../Row';
import { HStack } from '../Stack';
import { Text } from '../Text';

/** A vehicle or trailer as its plate, or a driver as initials and name. */
export function FleetItemRow({ item, label, ...rowProps }: RowProps & { item: FleetItem }) {
  if (item.kind === 'driver') {
    return (
      <Row
        {...rowProps}
        leading={<Initials name={item.fullName} />}
        title={item.fullName}
        subtitle={label}
        isStrong
      />
    );
  }
  return (
    <Row {...rowProps} label={label}>
      <HStack>
        <PlateChip plate={item.plate} isTrailer={item.kind === 'trailer'} size="large" />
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
  circle: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
