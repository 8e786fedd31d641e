import type {Brief} from '@veduta/domain/brief';
import {hashSeed} from '@veduta/painter/models/kit';

/** Picks the next option for each consecutive seed. Lists whose lengths share no factor run through every combination before one repeats. */
export function pickInRotation<Option>({place, seed}: Brief, options: readonly Option[]): Option {
  return options[(hashSeed(place.id) + seed) % options.length];
}
