import {createSection, expandSize, measurePolygon, type PlanSpec, type Section} from '@veduta/painter/models/archetypes/volumes/sections';
import type {Stage, Volume, WallStage} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {interpolate, movePolygon, type Point2, type Point3, type Pose, rotatePlan, sampleRange, scalePolygon} from '@veduta/painter/models/kit';

/** A stage with its inherited dimensions filled in. */
export interface ResolvedStage<Spec = Stage> {
  stage: Spec;
  /** In the frame of its volume. */
  pose: Required<Pick<Pose, 'x' | 'y' | 'z' | 'yaw'>>;
  /** Without its roof. */
  height: number;
  base: Section;
  top: Section;
}

export type Walls = Pick<ResolvedStage<WallStage>, 'stage' | 'base' | 'top'>;

type Dimensions = Pick<ResolvedStage, 'height' | 'base' | 'top'>;

const ORIGIN: ResolvedStage['pose'] = {x: 0, y: 0, z: 0, yaw: 0};
/** The width of a statue's or a part's foot, as a fraction of its height. */
const FOOT_FRACTION = 0.16;

export function isWallStage(stage: Stage): stage is Stage & WallStage {
  return !['outline', 'profile', 'path', 'statue', 'part', 'build'].some(key => key in stage);
}

function createDimensions(height: number, base: Section, top = base): Dimensions {
  return {height, base, top};
}

function getMaxY(points: readonly (Point2 | Point3)[]): number {
  return Math.max(...points.map(point => point[1]));
}

function measureWalls(stage: WallStage, below: Section | undefined, scale: number): Dimensions {
  const {sides, plan, taper = 1} = stage;
  const size = stage.size ?? (typeof plan === 'object' ? measurePolygon(plan) : below && ([below.width, below.depth] as const));
  if (size === undefined) throw new Error('The first stage of a volume needs a size.');
  const inherited: PlanSpec = sides || plan ? {sides, plan} : (below?.spec ?? {});
  const spec = {...inherited, chamfer: stage.chamfer ?? inherited.chamfer, thickness: stage.thickness ?? inherited.thickness};
  const [width, depth] = expandSize(size);
  const [taperX, taperZ] = expandSize(taper);
  const base = createSection([width * scale, depth * scale], spec);
  return createDimensions(stage.height, base, {...base, width: base.width * taperX, depth: base.depth * taperZ, plan: scalePolygon(base.plan, taperX, taperZ)});
}

function measureFreeStage(stage: Stage): Dimensions {
  if ('outline' in stage) return createDimensions(getMaxY(stage.outline), createSection([2 * Math.max(...stage.outline.map(([x]) => Math.abs(x))), stage.depth]));
  if ('path' in stage) return createDimensions(getMaxY(stage.path), createSection([stage.thickness].flat()[0]));
  if ('profile' in stage) {
    const createRing = ([radius]: Point2): Section => createSection(radius * 2, {plan: 'round'});
    return createDimensions(getMaxY(stage.profile), createRing(stage.profile[0]), createRing(stage.profile[stage.profile.length - 1]));
  }
  const {height = 0} = stage;
  return createDimensions(height, createSection(height * FOOT_FRACTION));
}

function movePose(pose: ResolvedStage['pose'], {x = 0, y = 0, z = 0, yaw = 0}: Pose): ResolvedStage['pose'] {
  const [[offsetX, offsetZ]] = rotatePlan([[x, z]], pose.yaw);
  return {x: pose.x + offsetX, y: pose.y + y, z: pose.z + offsetZ, yaw: pose.yaw + yaw};
}

/** Returns the pose of the top of walls, relative to their base. */
export function getTopOffset({height, shift = [0, 0], twist}: WallStage): Pose {
  return {x: shift[0], y: height, z: shift[1], yaw: twist};
}

/** Returns the pose at the top of a stage, below any roof. */
export function getTopPose({stage, pose, height}: ResolvedStage): ResolvedStage['pose'] {
  return movePose(pose, isWallStage(stage) ? getTopOffset(stage) : {y: height});
}

function getPoseAbove(below: ResolvedStage | undefined, offset: Pose): ResolvedStage['pose'] {
  // The first stage's offset belongs to the placement of the volume.
  if (!below) return ORIGIN;
  const roofHeight = isWallStage(below.stage) ? below.stage.roof?.height : 0;
  return movePose(movePose(getTopPose(below), {y: roofHeight}), offset);
}

/** Stacks the stages of `volume`, with one entry for each tier. */
export function resolveStages(volume: Volume): ResolvedStage[] {
  const resolved: ResolvedStage[] = [];
  for (const stage of volume) {
    const below = resolved.at(-1);
    if (!isWallStage(stage)) {
      resolved.push({stage, pose: getPoseAbove(below, stage), ...measureFreeStage(stage)});
      continue;
    }
    const {tiers = 1, shrink = 1} = stage;
    for (let tier = 0; tier < tiers; tier++) {
      resolved.push({
        stage: tier === tiers - 1 ? stage : {...stage, finial: undefined, flag: undefined},
        pose: getPoseAbove(resolved.at(-1), tier === 0 ? stage : {}),
        ...measureWalls(stage, below?.top, shrink ** tier),
      });
    }
  }
  return resolved;
}

/** Returns the plan of walls at a fraction of their height. */
export function getPlanAt({stage, base}: Walls, fraction: number): Point2[] {
  const {taper = 1, bulge = 0, twist = 0, shift = [0, 0]} = stage;
  const swelling = bulge * 4 * fraction * (1 - fraction);
  const [scaleX, scaleZ] = expandSize(taper).map(topScale => Math.max(0.005, interpolate(1, topScale, fraction) + swelling));
  return movePolygon(rotatePlan(scalePolygon(base.plan, scaleX, scaleZ), twist * fraction), shift[0] * fraction, shift[1] * fraction);
}

/** Returns `count` evenly spaced cross-sections of walls, from their base to their top. */
export function listWallSections(walls: Walls, count: number): Point3[][] {
  const {height, slope = 0} = walls.stage;
  return sampleRange(count, fraction => getPlanAt(walls, fraction).map(([x, z]) => [x, (height + (slope * x) / walls.base.width) * fraction, z]));
}
