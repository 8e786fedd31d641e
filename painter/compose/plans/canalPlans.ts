import {uniteFields} from '@veduta/painter/compose/geometry/fields';
import {offsetPolyline, type Polyline, roundCorners} from '@veduta/painter/compose/geometry/polylines';
import {createLineAlongX, createLineAlongZ, createPlan, createWave, OFF_LAND, type Plan, type PlanContext, SHORE_ROAD_DISTANCE} from '@veduta/painter/compose/plans/plan';
import {createChannelField} from '@veduta/painter/compose/plans/riverPlans';
import {listPoints} from '@veduta/painter/models/kit';

const CANAL_HALF_WIDTH = 5;

function getCanalParts(canals: Polyline[]): Partial<Plan> {
  return {water: uniteFields(canals.map(canal => createChannelField(canal, CANAL_HALF_WIDTH))), waterType: 'canal', channels: canals};
}

/** Two canals that cross in front of the leading landmark. */
export function drawCanalCrossing({random}: PlanContext): Plan {
  const [x, z] = [random.nextBetween(8, 15), random.nextBetween(10, 16)];
  return createPlan({
    ...getCanalParts([createWave(z, 1.5, random.nextBetween(0, 6)), createLineAlongZ(x)]),
    streets: [createLineAlongX(z - CANAL_HALF_WIDTH - SHORE_ROAD_DISTANCE - 1)],
    lots: listPoints([-21, -24], [34, -22], [-25, 35]),
  });
}

/** Concentric canals around the leading landmark. */
export function drawCanalRings({random}: PlanContext): Plan {
  const inner = random.nextBetween(-3, 1);
  const rings = [inner + 38, inner].map((corner, index) => roundCorners(listPoints([-OFF_LAND, corner], [corner, corner], [corner, -OFF_LAND]), index === 0 ? 36 : 16));
  return createPlan({...getCanalParts(rings), lots: listPoints([-26, -27], [18, -26], [-28, 18])});
}

/** A canal along the front, and a branch that leads into the town. */
export function drawCanalBranch({random}: PlanContext): Plan {
  const [x, z] = [random.nextBetween(4, 12), random.nextBetween(26, 31)];
  const canal = createLineAlongX(z);
  return createPlan({
    ...getCanalParts([canal, createLineAlongZ(x, -OFF_LAND, z)]),
    channels: [canal],
    streets: [offsetPolyline(canal, -CANAL_HALF_WIDTH - SHORE_ROAD_DISTANCE)],
    lots: listPoints([-16, -28], [33, -14], [-35, 5]),
  });
}
