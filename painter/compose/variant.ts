import type {Brief} from '@veduta/domain/brief';
import {hashSeed} from '@veduta/painter/models/kit';

const MAX_PLACE_OFFSET = 1000;

/** Counts up with the seed, so that pictures in a row rotate through any list of options, and starts elsewhere for each town. */
export function getVariantIndex({place, seed}: Pick<Brief, 'place' | 'seed'>): number {
  return seed + (hashSeed(place.id) % MAX_PLACE_OFFSET);
}

/** Picks the next option for each consecutive `variantIndex`. Lists whose lengths share no factor run through every combination before one repeats. */
export function pickVariant<Option>(variantIndex: number, options: readonly Option[]): Option {
  return options[variantIndex % options.length];
}
