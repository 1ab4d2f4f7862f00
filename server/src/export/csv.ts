import { stringify } from 'csv-stringify/sync';
import { getQrUrl } from '../shared-domain/documents.ts';
import { getTotalWeightKg, getUnNumbers } from '../shared-domain/goods.ts';
import { getCurrentPlates } from '../shared-domain/plates.ts';
import type { IssuedShipment, Party, Place } from '../shipments/record-schemas.ts';
import { formatCalendarDate, formatDateTime } from '../shipments/time.ts';
import type { ExportText } from './text.ts';

type CellGetter = (shipment: IssuedShipment, text: ExportText) => string | number | undefined;

const numberFormat = new Intl.NumberFormat('es-ES', { useGrouping: false });

function formatPlace({ postalCode, town, countryCode }: Place): string {
  return `${postalCode} ${town} (${countryCode})`.trim();
}

/** Excel reads a cell of digits as a number and drops its leading zeros, unless it has a prefix. */
function formatTaxId({ taxId, address }: Party): string {
  return /^[\d.,]+$/.test(taxId) ? `${address.countryCode} ${taxId}` : taxId;
}

function findDelivery({ events }: IssuedShipment) {
  return events.find((event) => event.type === 'delivered');
}

const COLUMNS = {
  number: ({ number }) => number,
  status: ({ status }, text) => text[status],
  version: ({ events }) => events.length,
  issuedAt: ({ issuedAt, timeZone }) => formatDateTime(issuedAt, timeZone),
  loadingTime: ({ loadingAt, timeZone }) => formatDateTime(loadingAt, timeZone),
  expectedDeliveryDate: ({ expectedDeliveryDate }) => formatCalendarDate(expectedDeliveryDate),
  deliveredAt: (shipment) => {
    const delivery = findDelivery(shipment);
    return delivery && formatDateTime(delivery.deliveredAt, shipment.timeZone);
  },
  origin: ({ origin }) => formatPlace(origin),
  destination: ({ destination }) => formatPlace(destination),
  carrier: ({ carrier }) => carrier.name,
  contractualShipper: ({ contractualShipper }) => contractualShipper.name,
  contractualShipperTaxId: ({ contractualShipper }) => formatTaxId(contractualShipper),
  sender: ({ sender }) => sender.name,
  senderTaxId: ({ sender }) => formatTaxId(sender),
  recipient: ({ recipient }) => recipient.name,
  recipientTaxId: ({ recipient }) => formatTaxId(recipient),
  vehicle: (shipment) => getCurrentPlates(shipment).vehiclePlate,
  trailer: (shipment) => getCurrentPlates(shipment).trailerPlate,
  drivers: ({ drivers }) => drivers.map((driver) => driver.name).join(', '),
  goods: ({ goods }) => goods.map((line) => line.description).join(', '),
  packages: ({ goods }) => goods.reduce((total, line) => total + line.packages, 0),
  weightKg: ({ goods }) => getTotalWeightKg(goods),
  unNumbers: ({ goods }) => getUnNumbers(goods).join(', '),
  priceEur: ({ price }) => (price.kind === 'amount' ? price.amountEur : undefined),
  payer: ({ price }, text) => text[price.kind === 'amount' ? price.payer : price.kind],
  observations: ({ observations }) => observations,
  deliveryNote: (shipment) => findDelivery(shipment)?.deliveryNote,
  link: (shipment) => getQrUrl(shipment, 'control'),
} satisfies Partial<Record<keyof ExportText, CellGetter>>;

/** Spanish Excel expects semicolons and decimal commas. */
function formatRow(cells: ReturnType<CellGetter>[]): string {
  return stringify([cells], {
    delimiter: ';',
    record_delimiter: 'windows',
    // Quotes also keep text in its cell when a spreadsheet splits on commas or bare line feeds.
    quoted_string: true,
    escape_formulas: true,
    // A formula after white space would pass escape_formulas.
    cast: { number: numberFormat.format, string: (value) => value.trimStart() },
  });
}

/** Starts with the byte order mark, without which Excel reads the file as Windows-1252. */
export function formatHeaderRow(text: ExportText): string {
  const columnNames = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
  return `\ufeff${formatRow(columnNames.map((name) => text[name]))}`;
}

export function formatShipmentRow(shipment: IssuedShipment, text: ExportText): string {
  return formatRow(Object.values(COLUMNS).map((getCell) => getCell(shipment, text)));
}
