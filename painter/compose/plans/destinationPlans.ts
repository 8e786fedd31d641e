import {createBoxField, createDisc} from '@veduta/painter/compose/geometry/fields';
import {createBlobField} from '@veduta/painter/compose/plans/inlandPlans';
import {createLineAlongX, createPlan, createRing, type Plan, type PlanContext} from '@veduta/painter/compose/plans/plan';
import {LAND} from '@veduta/painter/models/ground/dimensions';
import {getCosine, getSine, listPoints} from '@veduta/painter/models/kit';

const ISLAND_RADIUS = 41;
const HARBOR_RADIUS = 15;
const RUNWAY_BREADTH = 12;

/** Sea on every side, with a cove towards the camera. */
export function drawSeaIsland({random}: PlanContext): Plan {
  const getCoastDistance = createBlobField(random, [-3, -3], ISLAND_RADIUS, 0.035);
  const bearing = random.nextBetween(15, 75);
  const getCoveDistance = createBoxField(createDisc(ISLAND_RADIUS * getSine(bearing), ISLAND_RADIUS * getCosine(bearing), HARBOR_RADIUS));
  return createPlan({
    water: (x, z) => Math.min(-getCoastDistance(x, z), getCoveDistance(x, z)),
    waterType: 'open',
    shore: 'beach',
    streets: [createRing([-5, 7], 14)],
    lots: listPoints([25, -8], [-28, 12]),
    isLeadCentered: true,
  });
}

/** A runway across the front, and the road to the terminal behind. */
export function drawAirfield({random}: PlanContext): Plan {
  return createPlan({
    streets: [createLineAlongX(-42)],
    lots: listPoints([random.nextBetween(-16, -8), -10], [16, -10]),
    runway: {x: 0, z: random.nextBetween(30, 37), width: LAND.size - 4, depth: RUNWAY_BREADTH},
  });
}
