import {createSideField, offsetPolyline, type Polyline, roundCorners} from '@veduta/painter/compose/geometry/polylines';
import {
  createLineAlongX,
  createPlan,
  createWave,
  hasIsland,
  isCrowded,
  OFF_LAND,
  type Plan,
  type PlanContext,
  SHORE_ROAD_DISTANCE,
  type ShoreType,
} from '@veduta/painter/compose/plans/plan';
import {createChannelField} from '@veduta/painter/compose/plans/riverPlans';
import {needsWater} from '@veduta/painter/compose/sites/subjects';
import {listPoints, type Point2} from '@veduta/painter/models/kit';

function chooseShore({town, random}: PlanContext): ShoreType {
  if (!town.terrain.coast) return town.size === 'city' || random.nextBoolean(0.35) ? 'quay' : 'bank';
  return random.nextBoolean(town.beachProbability) ? 'beach' : 'quay';
}

/** The water lies on the right of `coastline`. A road follows it. */
function getCoastParts(context: PlanContext, coastline: Polyline, shore = chooseShore(context)): Pick<Plan, 'water' | 'waterType' | 'shore' | 'streets' | 'reclaimableWidth'> {
  // Land and water each give up part of a beach's width.
  const setback = shore === 'beach' ? 4 : 0;
  const streets = [offsetPolyline(coastline, -SHORE_ROAD_DISTANCE - setback - 0.6)];
  const getSide = createSideField(coastline);
  return {water: (x, z) => -getSide(x, z) - setback, waterType: 'open', shore, streets, reclaimableWidth: 26};
}

/** How far the water gives way: three landmarks need more land than one centrepiece, and an island more water. */
function getLandGain({town, random}: PlanContext): number {
  if (hasIsland(town)) return (isCrowded(town) ? -4 : -14) + random.nextBetween(-3, 3);
  const hasThreeOnLand = isCrowded(town) && !town.landmarks.some(needsWater);
  return (hasThreeOnLand ? 6 : 0) - (town.character === 'waterfront' ? 5 : 0) + random.nextBetween(-3, 3);
}

/** A bay in the front corner. */
export function drawBay(context: PlanContext): Plan {
  const [x, z] = [getLandGain(context) - 7, getLandGain(context) - 1];
  const coastline = roundCorners(listPoints([x, OFF_LAND], [x, z], [OFF_LAND, z]), 34);
  return createPlan({...getCoastParts(context, coastline), lots: listPoints([-20, -22], [29, -24], [-30, 27])});
}

/** A long shore across the front. */
export function drawSeafront(context: PlanContext): Plan {
  const {random} = context;
  const coastline = createWave(18 + getLandGain(context), random.nextBetween(4, 6), random.nextBetween(3.6, 5));
  return createPlan({...getCoastParts(context, coastline), lots: listPoints([random.nextBetween(-16, -4), -22], [32, -16], [-36, 6])});
}

/** A basin with quays on three sides. */
export function drawHarbour(context: PlanContext): Plan {
  const {random} = context;
  const [left, right, back] = [random.nextBetween(-14, -8), random.nextBetween(30, 34), 4 + getLandGain(context)];
  const coastline = roundCorners(listPoints([-OFF_LAND, 43], [left, 43], [left, back], [right, back], [right, 31], [OFF_LAND, 31]), 5);
  const parts = getCoastParts(context, coastline, 'quay');
  return createPlan({...parts, streets: [createLineAlongX(back - 6.5)], lots: listPoints([-14, -24], [31, -22], [-31, 24])});
}

/** Water along both sides that face the camera. */
export function drawPeninsula(context: PlanContext): Plan {
  const [x, z] = [31 + getLandGain(context) / 2, 28 + getLandGain(context) / 2];
  const coastline = roundCorners(listPoints([-OFF_LAND, z + 3], [x, z], [x + 3, -OFF_LAND]), 34);
  return createPlan({...getCoastParts(context, coastline), lots: listPoints([-14, -16], [15, -34], [-35, 14])});
}

/** A cove in the left corner, with the town curving around it. */
export function drawCove(context: PlanContext): Plan {
  const [x, z] = [14 - getLandGain(context), 8 + getLandGain(context)];
  const coastline = roundCorners(listPoints([-OFF_LAND, z], [x, z], [x, OFF_LAND]), 28);
  return createPlan({...getCoastParts(context, coastline), lots: listPoints([-8, -24], [33, -12], [-37, -6])});
}

/** The leading landmark on a headland between two bays. */
export function drawHeadland(context: PlanContext): Plan {
  const neck = 21 + getLandGain(context) / 2;
  const coastline = roundCorners(listPoints([-OFF_LAND, 38], [-30, 34], [-10, neck], [10, 42], [40, 30], [neck + 6, -4], [38, -24], [42, -OFF_LAND]), 16);
  const [headlandLot, backLot, sideLot] = listPoints([14, 16], [6, -32], [-34, 6]);
  const isLeadOnWater = !context.town.isListed || context.subjects[0].landmark.site === 'waterfront';
  return createPlan({
    ...getCoastParts(context, coastline),
    streets: [roundCorners(listPoints([-OFF_LAND, -8], [-12, -8], [-12, -OFF_LAND]), 12)],
    lots: isLeadOnWater ? [headlandLot, backLot, sideLot] : [backLot, headlandLot, sideLot],
  });
}

/** A river that meets the open water under a bridge. */
export function drawEstuary(context: PlanContext): Plan {
  const {random} = context;
  const coastline = createWave(27 + getLandGain(context) / 2, 2, random.nextBetween(0, 6));
  const river = createWave(random.nextBetween(6, 11), 2.5, random.nextBetween(0, 6)).map(([along, across]): Point2 => [across, along]);
  const parts = getCoastParts(context, coastline, 'quay');
  const getRiverDistance = createChannelField(river, 6);
  return createPlan({
    ...parts,
    water: (x, z) => Math.min(parts.water(x, z), getRiverDistance(x, z)),
    channels: [river],
    reclaimableWidth: 0,
    lots: listPoints([-18, -27], [34, -14], [-34, 8]),
  });
}

/** A lake that lies wholly on the land. */
export function drawLake(context: PlanContext): Plan {
  const {random} = context;
  const [centerX, centerZ, phase] = [random.nextBetween(12, 17), random.nextBetween(22, 24), random.nextBetween(0, 6)];
  function getLakeDistance(x: number, z: number): number {
    const angle = Math.atan2(z - centerZ, x - centerX);
    return Math.hypot((x - centerX) * 0.72, z - centerZ) - 20 * (1 + 0.09 * Math.sin(3 * angle + phase));
  }
  return createPlan({
    water: getLakeDistance,
    waterType: 'open',
    shore: chooseShore(context),
    streets: [roundCorners(listPoints([centerX - 37, OFF_LAND], [centerX - 37, centerZ - 28], [OFF_LAND, centerZ - 28]), 24)],
    lots: listPoints([-14, -26], [30, -26], [-38, 20]),
  });
}
