import {FOOTING_DEPTH} from '@veduta/painter/compose/rows/fillRow';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {getLandmarkExtent, type StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import {type Deck, interpolate, isBridge, isOffshore, smoothStep} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';

/** Of an islet's top above the water, in view units. */
export const ISLET_HEIGHT = 4;
const ISLET_SHORE_WIDTH = 12;

/** Adds the two banks that a landmark bridge lands on. */
function addAbutments(builder: RowsBuilder, bridge: StagedLandmark, deck: Deck): void {
  const {town, random} = builder;
  const deckHeight = deck.height * bridge.scaleY;
  const landing = getLandmarkExtent(bridge)[1] - 4;
  const getHeight: Crest = x => bridge.y - 12 + (deckHeight + 12.5) * smoothStep(landing - 15, landing + 1, Math.abs(x)) + 0.12 * Math.max(0, Math.abs(x) - landing);
  const z = builder.claimDepth();
  for (let distance = landing + 7; distance < SHEET_HALF_WIDTH; distance += 6) {
    for (const x of [-distance, distance]) {
      builder.addTree(random.pickItem(town.vegetation.trees), random.nextBetween(3, 4.4), {x, y: getHeight(x) - FOOTING_DEPTH, z: z + random.nextBetween(-3, 1)});
    }
  }
  builder.addSheet({...builder.getLandPaper(1), getHeight, bottom: bridge.y - 13});
}

/** Adds the mound under a landmark on an island. */
export function addIslet(builder: RowsBuilder, instance: StagedLandmark): void {
  const [left, right] = getLandmarkExtent(instance);
  const bottom = instance.y - 2 * ISLET_HEIGHT;
  const getHeight: Crest = x => interpolate(bottom, instance.y + FOOTING_DEPTH, smoothStep(ISLET_SHORE_WIDTH, 0, Math.max(left - x, x - right)));
  builder.addSheet({...builder.getLandPaper(1), pattern: 'plain', getHeight, bottom});
}

/** Adds the land that carries a landmark in the water. */
export function addShores(builder: RowsBuilder, instance: StagedLandmark): void {
  if (isBridge(instance.landmark)) addAbutments(builder, instance, instance.landmark.deck);
  else if (!isOffshore(instance.landmark)) addIslet(builder, instance);
}
