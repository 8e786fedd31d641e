import type {Field} from '@veduta/painter/compose/geometry/fields';
import {createLineAlongX, type Plan, type PlanContext} from '@veduta/painter/compose/plans/plan';
import {createStrait} from '@veduta/painter/compose/plans/spanPlans';
import {countTerraces} from '@veduta/painter/compose/terrain/terraces';
import {isBridge, listPoints, sampleRange} from '@veduta/painter/models/kit';

/** The highest terrace reaches this far before the bridge's road. */
const RIM_DEPTH = 6;
const TERRACE_DEPTH = 11;
/** The deck rests this far on each bank. */
const BEARING_LENGTH = 0.8;

/** A bridge from rim to rim at the back. Both banks step down in terraces to the town at the front. */
export function drawGorge({subjects, random}: PlanContext): Plan {
  const [{width, deckHeight}] = subjects.flatMap(({landmark, spanLength = 0, idealScale}) =>
    isBridge(landmark) ? [{width: spanLength * idealScale, deckHeight: landmark.deck.height * idealScale}] : [],
  );
  const bridge = {x: random.nextBetween(-3, 5), z: random.nextBetween(-20, -10), width: width - 2 * BEARING_LENGTH};
  const mouth = {x: random.nextBetween(20, 32), z: 46, width: random.nextBetween(20, 26)};
  const plan = createStrait([bridge], [mouth, {x: bridge.x, z: -56, width: 18}], listPoints([-24, 30], [-37, -34]));
  const terraceCount = countTerraces(deckHeight);
  const getFrontZ = (index: number): number => bridge.z + RIM_DEPTH + (terraceCount - 1 - index) * TERRACE_DEPTH;
  return {
    ...plan,
    streets: [createLineAlongX(38)],
    // The right bank falls away at once, since its terraces would hide the bridge.
    terraces: sampleRange(
      terraceCount,
      (_fraction, index): Field =>
        (x, z) =>
          Math.min(Math.max(z - getFrontZ(index), x - bridge.x), z - getFrontZ(terraceCount - 1) - 2 * (terraceCount - 1 - index)),
    ),
  };
}
