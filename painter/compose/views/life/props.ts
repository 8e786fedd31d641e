import {getDistance} from '@veduta/painter/compose/geometry/fields';
import {getHeading, getTangent, mixPoints, type Polyline, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {measureProp} from '@veduta/painter/compose/life/vehicles';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {Instance, WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {StructureId} from '@veduta/painter/models/ground/structures/registry';
import type {Point2} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';

/** Below this magnification, markings, lamps and people are too small to show. */
export const MIN_FURNISHED_MAGNIFICATION = 0.4;
const PROP_VARIANT_COUNT = 10;
/** Nearer than this magnification, a repeated prop would be noticed. */
const MIN_UNIQUE_MAGNIFICATION = 4;
/** Their seeds change nothing. */
const UNIFORM_PROPS: readonly PropId[] = ['streetLamp', 'bench'];

type PropPose = Partial<Pick<Instance, 'y' | 'yaw' | 'scale'>>;

export function addProp(builder: WorldBuilder, id: PropId, point: Point2, {y = builder.getHeight(...point) + LIFTS.plaza, yaw, scale = 1}: PropPose = {}): void {
  const {length, height} = measureProp(id);
  const variantCount = builder.getMagnification(point) > MIN_UNIQUE_MAGNIFICATION ? PROP_VARIANT_COUNT * 10 : PROP_VARIANT_COUNT;
  const variant = UNIFORM_PROPS.includes(id) ? 0 : builder.random.nextInteger(1, variantCount);
  builder.addInstance({type: 'prop', id}, point, {variant, y, yaw, scale, radius: (length * scale) / 2, height: height * scale});
}

/** Adds a prop if it shows and has room. Returns whether it did. */
export function tryAddProp(builder: WorldBuilder, id: PropId, point: Point2, pose: PropPose = {}): boolean {
  const {length, breadth, height} = measureProp(id);
  const {scale = 1} = pose;
  const radius = ((length + breadth) / 4) * scale;
  if (!builder.isInFrame(point, radius + 1, height * scale) || !builder.isFree(point, radius)) return false;
  builder.obstacles.addDisc(point, radius);
  addProp(builder, id, point, pose);
  return true;
}

/** Sets pieces of a hedge, a flower bed or a railing end to end along the dry parts of `line`. */
export function addBorder(builder: WorldBuilder, id: StructureId, line: Polyline, scale = 1): void {
  const model = {type: 'structure', id, width: 4, height: 1, depth: 1, color: builder.town.palette.trim} as const;
  const variant = builder.random.nextInteger(1, 4);
  const points = resamplePolyline(line, model.width * scale);
  points.slice(1).forEach((end, index) => {
    const point = mixPoints(points[index], end, 0.5);
    const length = getDistance(points[index], end);
    if (!builder.isInFrame(point, length) || !builder.isOnLand(point, 0) || builder.roadways.overlapsDisc(point, 0)) return;
    builder.addInstance(model, point, {variant, yaw: getHeading(getTangent([points[index], end], 0)), scale: length / model.width, radius: length / 2, height: scale});
    for (const center of [point, end]) builder.obstacles.addDisc(center, 0.4 * scale);
  });
}
