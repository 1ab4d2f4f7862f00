import { corrosives } from './corrosives.ts';
import { explosives } from './explosives.ts';
import { flammableLiquids } from './flammable-liquids.ts';
import { flammableSolids } from './flammable-solids.ts';
import { gases } from './gases.ts';
import { miscellaneous } from './miscellaneous.ts';
import { oxidizers } from './oxidizers.ts';
import { parseEntries } from './parse-entries.ts';
import { toxicAndRadioactive } from './toxic-and-radioactive.ts';

export const BUNDLED_EDITION = '2025';

/** The goods most carried by road, and every entry whose carriage is prohibited. Model-written. */
export function createBundledTable() {
  const variants = [
    explosives,
    gases,
    flammableLiquids,
    flammableSolids,
    oxidizers,
    toxicAndRadioactive,
    corrosives,
    miscellaneous,
  ].flatMap(parseEntries);
  return { edition: BUNDLED_EDITION, isBundled: true, variants };
}
