import {
  clamp,
  createArc,
  createCircle,
  createEllipse,
  createRectangle,
  createRoundedRectangle,
  createStar,
  getCosine,
  getSine,
  interpolate,
  interpolatePoints,
  listPoints,
  movePolygon,
  orientPlan,
  type Point2,
  type Point3,
  type Polygon,
  rotatePlan,
  sampleRange,
  scalePolygon,
} from '@veduta/painter/models/kit';
import {createRedentedSquare} from '@veduta/painter/models/parts';

/** One number for equal sides, or the width and the depth. */
export type Size = number | Point2;

function createHalfCircle(): Point2[] {
  return createArc({radius: 0.5, startAngle: 180, endAngle: 360});
}

/** Plans that fit a centered unit square. */
const CLOSED_PLANS = {
  rounded: () => createRoundedRectangle(1, 1, 0.25),
  triangle: () => listPoints([-0.5, 0.5], [0.5, 0.5], [0, -0.5]),
  lens: () => sampleRange(20, (_fraction, index): Point2 => [getCosine(index * 18) / 2, (getSine(index * 18) * Math.abs(getSine(index * 18))) / 2]),
  semicircle: () => movePolygon(scalePolygon(createHalfCircle(), 1, 2), 0, 0.5),
  cross: () => [0, 90, 180, 270].flatMap(yaw => rotatePlan(listPoints([-0.22, 0.5], [0.22, 0.5], [0.22, 0.22]), yaw)),
  tripod: () => [0, 120, 240].flatMap(yaw => rotatePlan(listPoints([-0.16, 0.5], [0.16, 0.5], [0.16, 0.092]), yaw)),
  redented: () => createRedentedSquare(1),
};

/** The outer walls of plans that are open towards the front, in a centered unit square. */
const OPEN_PLANS = {
  court: () => listPoints([-0.5, 0.5], [-0.5, -0.5], [0.5, -0.5], [0.5, 0.5]),
  horseshoe: () => listPoints([-0.5, 0.5], ...movePolygon(scalePolygon(createHalfCircle(), 1, 0.8), 0, -0.1), [0.5, 0.5]),
  crescent: CLOSED_PLANS.semicircle,
};

const DEFAULT_WING_FRACTION = 0.22;
const MAX_CHAMFER_FRACTION = 0.3;

export interface PlanSpec {
  /** A regular polygon, or the tips of a `star`. */
  sides?: number;
  /** A named plan, or `[x, z]` corners. The default is a rectangle. */
  plan?: 'round' | 'star' | keyof typeof CLOSED_PLANS | keyof typeof OPEN_PLANS | Polygon;
  /** Cuts the corners of a rectangle. */
  chamfer?: number;
  /** Hollows the plan into wings of this thickness around a courtyard. */
  thickness?: number;
}

/** A horizontal cut through a volume. */
export interface Section {
  width: number;
  depth: number;
  /** A hollow plan is oriented: it runs along its outer wall and back along its inner wall. */
  plan: Polygon;
  form: 'rectangular' | 'radial' | 'hollow' | 'irregular';
  spec: PlanSpec;
}

export function expandSize(size: Size): Point2 {
  return typeof size === 'number' ? [size, size] : size;
}

export function measurePolygon(polygon: Polygon): Point2 {
  const getExtent = (axis: number): number => Math.max(...polygon.map(point => point[axis])) - Math.min(...polygon.map(point => point[axis]));
  return [getExtent(0), getExtent(1)];
}

function isOpenPlan(plan: PlanSpec['plan']): plan is keyof typeof OPEN_PLANS {
  return typeof plan === 'string' && plan in OPEN_PLANS;
}

function createOuterWall([width, depth]: Point2, {plan, sides, chamfer = 0}: PlanSpec): Pick<Section, 'plan' | 'form'> {
  const fit = (unitPlan: Polygon): Polygon => scalePolygon(unitPlan, width, depth);
  if (typeof plan === 'object') {
    const [ownWidth, ownDepth] = measurePolygon(plan);
    return {plan: scalePolygon(plan, width / ownWidth, depth / ownDepth), form: 'irregular'};
  }
  if (plan === 'round') return {plan: createEllipse(width, depth, 8 * clamp(Math.round(Math.sqrt(width) * 0.9), 2, 4)), form: 'radial'};
  if (plan === 'star') return {plan: fit(createStar(0.5, 0.5 - 0.9 / (sides ?? 5), sides ?? 5)), form: 'irregular'};
  if (plan) return {plan: fit(isOpenPlan(plan) ? OPEN_PLANS[plan]() : CLOSED_PLANS[plan]()), form: 'irregular'};
  if (sides && sides !== 4) return {plan: fit(createCircle(0.5 / getCosine(180 / sides), sides)), form: 'radial'};
  return {plan: createRectangle(width, depth, Math.min(chamfer, Math.min(width, depth) * MAX_CHAMFER_FRACTION)), form: 'rectangular'};
}

export function createSection(size: Size, spec: PlanSpec = {}): Section {
  const [width, depth] = expandSize(size);
  const outer = createOuterWall([width, depth], spec);
  const isOpen = isOpenPlan(spec.plan);
  const {thickness = isOpen ? width * DEFAULT_WING_FRACTION : 0} = spec;
  const [innerWidth, innerDepth] = [width - 2 * thickness, depth - (isOpen ? 1 : 2) * thickness];
  if (thickness === 0 || Math.min(innerWidth, innerDepth) <= 0) return {width, depth, spec, ...outer};
  const corners = orientPlan(outer.plan);
  const outerWall = isOpen ? corners : [corners[corners.length - 1], ...corners];
  const innerWall = movePolygon(scalePolygon(outerWall, innerWidth / width, innerDepth / depth), 0, isOpen ? thickness / 2 : 0);
  return {width, depth, spec: {...spec, thickness}, form: 'hollow', plan: [...outerWall, ...innerWall.reverse()]};
}

/** Returns the width of a section's solid part at its narrowest. */
export function getMinSpan({width, depth, form, spec}: Section): number {
  return form === 'hollow' && spec.thickness ? spec.thickness : Math.min(width, depth);
}

/** Scales a plan towards its center, or a hollow one towards the middle line of its wings. */
export function contractPlan({plan, form}: Section, scale: number): Point2[] {
  if (form !== 'hollow') return scalePolygon(plan, scale);
  const fraction = (1 - scale) / 2;
  return plan.map(([x, z], index) => {
    const opposite = plan[plan.length - 1 - index];
    return [interpolate(x, opposite[0], fraction), interpolate(z, opposite[1], fraction)];
  });
}

/** Divides each edge of a closed `loop` evenly, so that it has at least `pointCount` points. */
export function subdivideLoop(loop: readonly Point3[], pointCount: number): Point3[] {
  const stepCount = Math.ceil(pointCount / loop.length);
  return loop.flatMap((corner, index) => sampleRange(stepCount, (_fraction, step) => interpolatePoints(corner, loop[(index + 1) % loop.length], step / stepCount)));
}
