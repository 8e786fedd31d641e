import type {Brief} from '@veduta/domain/brief';
import {hashSeed} from '@veduta/painter/models/kit';

const MAX_PLACE_OFFSET = 1000;

/** Counts up with the seed, so that pictures in a row take turns in any list of options, and starts elsewhere for each town. */
export function getVariantIndex({place, seed}: Pick<Brief, 'place' | 'seed'>): number {
  return seed + (hashSeed(place.id) % MAX_PLACE_OFFSET);
}
