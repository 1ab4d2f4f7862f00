import type { GoodsLine, IssuedShipment, ShipmentEvent } from '@/domain/types';
import { samples } from '.';

/** Returns `lineCount` lines whose first and last printed texts carry their number. */
export function createGoodsLines(lineCount: number): GoodsLine[] {
  return Array.from({ length: lineCount }, (_, index) => ({
    description: `Artículo A${index + 1}A de gres porcelánico`,
    packages: 2,
    packagingType: 'box',
    marks: `M${index + 1}M`,
    weightKg: 100,
    isWeightEstimated: false,
    otherQuantity: { amount: 9001 + index, unit: 'units' },
  }));
}

/** Returns the shipment with the events that follow the issue in each of `sources`. */
export function appendLaterEvents(
  shipment: IssuedShipment,
  ...sources: { events: ShipmentEvent[] }[]
): IssuedShipment {
  const laterEvents = sources.flatMap(({ events }) => events.slice(1));
  return { ...shipment, events: [...shipment.events, ...laterEvents] };
}

type DangerousLineValues = Partial<Omit<GoodsLine, 'adr'>> & { adr?: Partial<GoodsLine['adr']> };

/** Returns the petrol tanker's line with `values` in place of its own. */
export function createDangerousLine(values: DangerousLineValues): GoodsLine {
  const petrolLine = samples.dangerousGoods.goods[0]!;
  return { ...petrolLine, ...values, adr: { ...petrolLine.adr!, ...values.adr } };
}
