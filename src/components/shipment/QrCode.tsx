import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { getQrUrl } from '@/domain/lifecycle';
import type { DocumentKind, IssuedShipment } from '@/domain/types';
import { fixedColors, radius } from '@/theme';

const QUIET_ZONE_MODULES = 4;
/** The side of a version 3 symbol, the smallest that holds one of our URLs. */
const MIN_SYMBOL_MODULES = 29;

/** Black on white with its quiet zone in both schemes. `size` includes the quiet zone. */
export function QrCode({
  shipment,
  kind,
  size,
}: {
  shipment: IssuedShipment;
  kind: DocumentKind;
  size: number;
}) {
  const { t } = useTranslation();
  const padding = Math.ceil(
    (size * QUIET_ZONE_MODULES) / (MIN_SYMBOL_MODULES + 2 * QUIET_ZONE_MODULES),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('shipments.qr.image', { name: t(`shipments.qr.${kind}`) })}
      style={{
        padding,
        alignSelf: 'center',
        borderRadius: radius.inset,
        backgroundColor: fixedColors.paper,
      }}
    >
      <QRCode
        value={getQrUrl(shipment, kind)}
        size={size - 2 * padding}
        color={fixedColors.qrModule}
        backgroundColor={fixedColors.paper}
      />
    </View>
  );
}
