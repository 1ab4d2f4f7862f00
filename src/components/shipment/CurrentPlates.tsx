import type { StyleProp, ViewStyle } from 'react-native';
import { getCurrentPlates } from '@/domain/lifecycle';
import type { IssuedShipment } from '@/domain/types';
import { PlateChip } from '../Plates';
import { HStack } from '../Stack';

type Props = { shipment: IssuedShipment; size?: 'small' | 'large'; style?: StyleProp<ViewStyle> };

export function CurrentPlates({ shipment, size, style }: Props) {
  const { vehiclePlate, trailerPlate } = getCurrentPlates(shipment);
  return (
    <HStack wraps style={style}>
      <PlateChip plate={vehiclePlate} size={size} />
      {trailerPlate ? <PlateChip plate={trailerPlate} size={size} isTrailer /> : null}
    </HStack>
  );
}
