/** The most common come first. */
export const PACKAGING_TYPES = [
  'pallet',
  'box',
  'bulk',
  'tank',
  'sack',
  'bigBag',
  'drum',
  'jerrican',
  'ibc',
  'cylinder',
  'coil',
  'bundle',
  'container',
  'unpackaged',
] as const;

export function getTotalWeightKg(goods: readonly { weightKg?: number }[]): number {
  return goods.reduce((total, line) => total + (line.weightKg ?? 0), 0);
}

export function getUnNumbers(goods: readonly { unNumber?: string }[]): string[] {
  return [...new Set(goods.flatMap((line) => line.unNumber ?? []))];
}
