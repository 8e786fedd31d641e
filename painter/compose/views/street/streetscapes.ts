import type {NeighborhoodCharacter} from '@veduta/domain/brief';
import type {Town} from '@veduta/painter/compose/town/town';
import type {Range} from '@veduta/painter/models/kit';

/** How a neighborhood's character dresses any street plan. */
interface Streetscape {
  /** Added to the usual number of storeys. */
  extraStoreys: number;
  shopProbability: number;
  /** The depth of the front gardens. */
  gardenDepth: number;
  treeSpacing: number;
  treeRadii: Range;
  hasPennants?: boolean;
  hasNeonSigns?: boolean;
  hasCobbles?: boolean;
  /** The chance of a café table at each position along the facades. */
  cafeProbability: number;
  /** Multiplies the number of people. */
  crowd: number;
}

const PLAIN_STREETSCAPE: Streetscape = {extraStoreys: 0, shopProbability: 0.85, gardenDepth: 0, treeSpacing: 15, treeRadii: [1.7, 2.2], cafeProbability: 0.35, crowd: 1};

const STREETSCAPES: Record<NeighborhoodCharacter, Streetscape> = {
  oldTown: {...PLAIN_STREETSCAPE, extraStoreys: -1, treeSpacing: 44, hasPennants: true, hasCobbles: true},
  towers: {...PLAIN_STREETSCAPE, treeSpacing: 19, treeRadii: [1.3, 1.6], cafeProbability: 0.1, crowd: 1.2},
  waterfront: {...PLAIN_STREETSCAPE, treeSpacing: 18, cafeProbability: 0.55},
  leafy: {extraStoreys: -1, shopProbability: 0, gardenDepth: 3.4, treeSpacing: 7, treeRadii: [3, 3.8], cafeProbability: 0, crowd: 0.55},
  nightlife: {...PLAIN_STREETSCAPE, shopProbability: 1, treeSpacing: 60, hasNeonSigns: true, cafeProbability: 0.75, crowd: 1.5},
};

export function getStreetscape({character}: Town): Streetscape {
  return character ? STREETSCAPES[character] : PLAIN_STREETSCAPE;
}
