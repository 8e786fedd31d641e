import {createBoxField, type Field, intersectRounded, toPlanPoint, uniteFields} from '@veduta/painter/compose/geometry/fields';
import {createSideField, type Polyline, roundCorners} from '@veduta/painter/compose/geometry/polylines';
import {createLineAlongX, createLineAlongZ, createPlan, type Crossing, OFF_LAND, type Plan, type PlanContext} from '@veduta/painter/compose/plans/plan';
import {createChannelField} from '@veduta/painter/compose/plans/riverPlans';
import {OBLIQUE_SPAN_YAW} from '@veduta/painter/compose/sites/subjects';
import {interpolate, listPoints, type Point2, sampleRange, smoothStep} from '@veduta/painter/models/kit';

/** A landmark bridge's needs, in scene units. */
interface SpanSize {
  waterWidth: number;
  /** From its centre to the end of a ramp. */
  reach: number;
}

/** Where a channel that runs along z has this centre and width. */
interface ChannelSection {
  z: number;
  x: number;
  width: number;
}

/** The banks stay parallel for this distance on each side of a bridge. */
const PARALLEL_BANK_LENGTH = 6;
/** More would dam the narrows. */
const RECLAIMABLE_WIDTH = 5;
/** Wider water at the back would leave the other landmarks no land. */
const MAX_BACK_SPAN_WIDTH = 45;

function listSpanSizes({subjects}: PlanContext): SpanSize[] {
  return subjects.flatMap(({spanLength, idealScale, silhouettes}) =>
    spanLength ? [{waterWidth: spanLength * idealScale, reach: (silhouettes[0].footprint.width * idealScale) / 2}] : [],
  );
}

function getNarrowWidth({town, random}: PlanContext): number {
  return town.terrain.coast ? random.nextBetween(20, 24) : random.nextBetween(15, 18);
}

/** Places a bridge at `z` as far to the right as the land and the safe region allow, which leaves the most land on the left. */
function createBridgeSection({waterWidth, reach}: SpanSize, z: number): ChannelSection {
  return {z, x: Math.min(46, 63 + z, 66 - z) - reach, width: waterWidth};
}

function createBank(sections: readonly ChannelSection[], side: number): Polyline {
  return sampleRange(48, (fraction): Point2 => {
    const z = (2 * fraction - 1) * OFF_LAND;
    const before = sections.findLast(section => section.z <= z) ?? sections[0];
    const after = sections.find(section => section.z > z) ?? before;
    const blend = before === after ? 0 : smoothStep(before.z + PARALLEL_BANK_LENGTH, after.z - PARALLEL_BANK_LENGTH, z);
    return [interpolate(before.x + (side * before.width) / 2, after.x + (side * after.width) / 2, blend), z];
  });
}

export function createStrait(bridges: readonly ChannelSection[], narrows: readonly ChannelSection[], lots: Point2[]): Plan {
  const sections = [...bridges, ...narrows].sort((first, second) => first.z - second.z);
  const [getLeftDistance, getRightDistance] = [-1, 1].map(side => createSideField(createBank(sections, side)));
  return createPlan({
    water: (x, z) => Math.max(getLeftDistance(x, z), -getRightDistance(x, z)),
    waterType: 'river',
    channels: [createBank(sections, 0)],
    reclaimableWidth: RECLAIMABLE_WIDTH,
    streets: bridges.map(({z}) => createLineAlongX(z)),
    crossings: bridges.map(({x, z}) => ({center: [x, z], yaw: 0})),
    lots,
  });
}

/** One bridge across the front, over water that narrows towards the back. */
export function drawFrontSpan(context: PlanContext): Plan {
  const bridge = createBridgeSection(listSpanSizes(context)[0], context.random.nextBetween(22, 28));
  const narrows = {z: -26, x: context.random.nextBetween(36, 42), width: getNarrowWidth(context)};
  return createStrait([bridge], [narrows], listPoints([-4, -30], [-35, 0]));
}

/** One bridge across the mouth of a bay, which a river may feed from the side. */
export function drawBaySpan(context: PlanContext): Plan {
  const {town, random} = context;
  const [{waterWidth}] = listSpanSizes(context);
  const bridge = {x: random.nextBetween(7, 10), z: random.nextBetween(21, 25), yaw: OBLIQUE_SPAN_YAW};
  const bayDepth = 12 + waterWidth * 0.25;
  const [bayX, bayZ] = toPlanPoint(bridge, 0, 100 - bayDepth);
  const getBayDistance = createBoxField({x: bayX, z: bayZ, yaw: bridge.yaw, width: waterWidth, depth: 200, cornerRadius: bayDepth - PARALLEL_BANK_LENGTH});
  const mouth = toPlanPoint(bridge, 0, 8 - bayDepth);
  const river = roundCorners([[-OFF_LAND, mouth[1]], mouth, toPlanPoint(bridge, 0, OFF_LAND)], 12);
  const hasRiver = town.terrain.river || town.hasCanals || !town.terrain.coast || town.landmarks.some(({landmark}) => landmark.site === 'waterfront');
  return createPlan({
    water: hasRiver ? uniteFields([getBayDistance, createChannelField(river, getNarrowWidth(context) * 0.42)]) : getBayDistance,
    waterType: 'river',
    channels: hasRiver ? [river] : [],
    reclaimableWidth: RECLAIMABLE_WIDTH,
    streets: [[toPlanPoint(bridge, -OFF_LAND, 0), toPlanPoint(bridge, OFF_LAND, 0)]],
    crossings: [{center: [bridge.x, bridge.z], yaw: bridge.yaw}],
    lots: hasRiver ? listPoints([-24, -22], [22, -26]) : listPoints([4, -28], [-34, -6]),
  });
}

/** One bridge at the back on the right, over water that flows towards the camera. */
export function drawBackSpan(context: PlanContext): Plan {
  const [size] = listSpanSizes(context);
  if (size.waterWidth > MAX_BACK_SPAN_WIDTH) return drawCornerSpans(context);
  const bridge = createBridgeSection(size, context.random.nextBetween(-16, -8));
  const mouth = {z: 50, x: context.random.nextBetween(22, 28), width: getNarrowWidth(context) + 6};
  return createStrait([bridge], [mouth, {z: -64, x: 26, width: 30}], listPoints([-28, -32], [-27, 24]));
}

/** One bridge at the head of a channel that flows towards the camera, between the other two landmarks. */
export function drawGatewaySpan(context: PlanContext): Plan {
  const {random} = context;
  const [{waterWidth, reach}] = listSpanSizes(context);
  const bridge = {x: Math.max(-13, reach - 46), z: random.nextBetween(-23, -19), yaw: OBLIQUE_SPAN_YAW};
  const [basinX, basinZ] = toPlanPoint(bridge, 0, 18 - 100);
  const getBasinDistance = createBoxField({x: basinX, z: basinZ, yaw: bridge.yaw, width: waterWidth, depth: 200, cornerRadius: 12});
  const channel = roundCorners([toPlanPoint(bridge, 0, -OFF_LAND), toPlanPoint(bridge, 0, 22), [12, 28], [random.nextBetween(12, 24), OFF_LAND]], 14);
  const getChannelDistance = createChannelField(channel, getNarrowWidth(context) / 2);
  return createPlan({
    water: (x, z) => -intersectRounded(-getBasinDistance(x, z), -getChannelDistance(x, z), 6),
    waterType: 'river',
    channels: [channel],
    reclaimableWidth: RECLAIMABLE_WIDTH,
    streets: [[toPlanPoint(bridge, -OFF_LAND, 0), toPlanPoint(bridge, OFF_LAND, 0)]],
    crossings: [{center: [bridge.x, bridge.z], yaw: bridge.yaw}],
    lots: listPoints([-25, 28], [34, -6]),
    isMirrorable: false,
  });
}

/** Two or three bridges, one behind the other. */
export function drawSpanRow(context: PlanContext): Plan {
  const sizes = listSpanSizes(context);
  const positions = context.random.shuffleItems(sizes.length > 2 ? [34, 1, -32] : [31, -22]);
  const bridges = sizes.map((size, index) => createBridgeSection(size, positions[index]));
  return createStrait(bridges, [], listPoints([-32, 2]));
}

/** Water around the front corner, with a bridge to it from one side or from both. */
export function drawCornerSpans(context: PlanContext): Plan {
  const sizes = listSpanSizes(context);
  const road = 34;
  const isSwapped = sizes.length > 1 && context.random.nextBoolean();
  const [leftSize, rightSize] = isSwapped ? sizes.toReversed() : [sizes[0], sizes.at(1)];
  const [left, right] = [leftSize, rightSize].map(size => {
    const farBank = size ? Math.min(22, road - 3 - (size.reach - size.waterWidth / 2)) : 22;
    const nearBank = farBank - (size?.waterWidth ?? getNarrowWidth(context));
    return {farBank, nearBank, middle: (farBank + nearBank) / 2};
  });
  const createQuadrant = (x: number, z: number, cornerRadius: number): Field => createBoxField({x: x + 100, z: z + 100, width: 200, depth: 200, cornerRadius});
  const getOuterDistance = createQuadrant(left.nearBank, right.nearBank, 22);
  const getCornerDistance = createQuadrant(left.farBank, right.farBank, 7);
  const crossings: Crossing[] = [
    {center: [left.middle, road], yaw: 0},
    {center: [road, right.middle], yaw: 90},
  ];
  return createPlan({
    water: (x, z) => Math.max(getOuterDistance(x, z), -getCornerDistance(x, z)),
    waterType: 'river',
    channels: [roundCorners(listPoints([left.middle, OFF_LAND], [left.middle, right.middle], [OFF_LAND, right.middle]), 18)],
    streets: [createLineAlongX(road), rightSize ? createLineAlongZ(road) : createLineAlongX(right.nearBank - 5.5)],
    crossings: isSwapped ? crossings.toReversed() : crossings.slice(0, sizes.length),
    lots: listPoints([-24, -27], [27, -27]),
  });
}
