import sumBy from 'lodash/sumBy';

export type NumberBlock = { year: number; firstNumber: number; lastNumber: number };

export type NumberingState = {
  deviceId: string;
  /** The blocks reserved for `deviceId`, in the order of reservation. */
  blocks: readonly NumberBlock[];
  /** The numbers of the account's stored shipments, from any phone. */
  usedNumbers: readonly string[];
};

const REFILL_THRESHOLD = 25;
const SUFFIX_LENGTH = 6;

function getYearState({ deviceId, blocks, usedNumbers }: NumberingState, year: number) {
  const deviceSuffix = deviceId.slice(-SUFFIX_LENGTH).toUpperCase();
  const yearBlocks = blocks.filter((block) => block.year === year);
  let lastBlockSequence = 0;
  let lastSuffixedSequence = 0;
  for (const number of usedNumbers) {
    const [numberYear, digits, suffix] = number.split('-');
    if (Number(numberYear) !== year) continue;
    const sequence = Number(digits);
    if (suffix === deviceSuffix) {
      lastSuffixedSequence = Math.max(lastSuffixedSequence, sequence);
    } else if (!suffix && yearBlocks.some((block) => isInBlock(sequence, block))) {
      lastBlockSequence = Math.max(lastBlockSequence, sequence);
    }
  }
  const unusedRanges = yearBlocks
    .filter((block) => block.lastNumber > lastBlockSequence)
    .map((block) => ({
      ...block,
      firstNumber: Math.max(block.firstNumber, lastBlockSequence + 1),
    }));
  return {
    blockCount: yearBlocks.length,
    unusedRanges,
    deviceSuffix,
    nextSuffixedSequence: Math.max(lastBlockSequence, lastSuffixedSequence) + 1,
  };
}

function isInBlock(sequence: number, block: NumberBlock): boolean {
  return sequence >= block.firstNumber && sequence <= block.lastNumber;
}

function formatShipmentNumber(year: number, sequence: number): string {
  return `${year}-${String(sequence).padStart(4, '0')}`;
}

/** Returns the number of a shipment issued on the `YYYY-MM-DD` date `today`. */
export function getNextNumber(state: NumberingState, today: string): string {
  const year = Number(today.slice(0, 4));
  const { unusedRanges, deviceSuffix, nextSuffixedSequence } = getYearState(state, year);
  return unusedRanges[0]
    ? formatShipmentNumber(year, unusedRanges[0].firstNumber)
    : `${formatShipmentNumber(year, nextSuffixedSequence)}-${deviceSuffix}`;
}

/** Returns the blocks to reserve: one when half a block is left, and next year's in December. */
export function getMissingBlocks(state: NumberingState, today: string) {
  const currentYear = Number(today.slice(0, 4));
  const years = today.slice(5, 7) === '12' ? [currentYear, currentYear + 1] : [currentYear];
  return years.flatMap((year) => {
    const { unusedRanges, blockCount } = getYearState(state, year);
    const unusedCount = sumBy(unusedRanges, (range) => range.lastNumber - range.firstNumber + 1);
    return unusedCount > REFILL_THRESHOLD
      ? []
      : [{ deviceId: state.deviceId, year, blockIndex: blockCount }];
  });
}
