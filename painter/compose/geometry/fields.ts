import {getCosine, getSine, type Point2} from '@veduta/painter/models/kit';

/** A signed distance in plan, negative inside its shape. */
export type Field = (x: number, z: number) => number;

/** Stands for any distance too large to matter. */
export const FAR = 99;

export const EMPTY_FIELD: Field = () => FAR;

/** A rectangle in plan. Before `yaw` turns it, `width` runs along x. */
export interface Footprint {
  x: number;
  z: number;
  width: number;
  depth: number;
  yaw?: number;
  cornerRadius?: number;
}

/** `Math.hypot` is several times slower, and fields are sampled about a million times per layout. */
export function getMagnitude(x: number, z: number): number {
  return Math.sqrt(x * x + z * z);
}

export function getDistance(first: Point2, second: Point2): number {
  return getMagnitude(first[0] - second[0], first[1] - second[1]);
}

/** The signed distance from a rounded rectangle that is centred on the origin. */
function getBoxDistance(x: number, z: number, width: number, depth: number, cornerRadius: number): number {
  const beyondX = Math.abs(x) - width / 2 + cornerRadius;
  const beyondZ = Math.abs(z) - depth / 2 + cornerRadius;
  return (beyondX > 0 && beyondZ > 0 ? getMagnitude(beyondX, beyondZ) : Math.max(beyondX, beyondZ)) - cornerRadius;
}

export function createBoxField({x: centerX, z: centerZ, width, depth, yaw = 0, cornerRadius = 0}: Footprint): Field {
  const cosine = getCosine(yaw);
  const sine = getSine(yaw);
  const radius = Math.min(cornerRadius, width / 2, depth / 2);
  return (x, z) => getBoxDistance((x - centerX) * cosine - (z - centerZ) * sine, (x - centerX) * sine + (z - centerZ) * cosine, width, depth, radius);
}

export function createDisc(x: number, z: number, radius: number): Footprint {
  return {x, z, width: radius * 2, depth: radius * 2, cornerRadius: radius};
}

export function growFootprint(footprint: Footprint, margin: number): Footprint {
  return {...footprint, width: footprint.width + 2 * margin, depth: footprint.depth + 2 * margin, cornerRadius: Math.max(0, (footprint.cornerRadius ?? 0) + margin)};
}

/** The radius of the smallest circle around a footprint. */
export function getCircumradius({width, depth, cornerRadius = 0}: Footprint): number {
  return getMagnitude(width / 2 - cornerRadius, depth / 2 - cornerRadius) + cornerRadius;
}

export function uniteFields(fields: readonly Field[]): Field {
  return (x, z) => {
    let distance = FAR;
    for (const field of fields) distance = Math.min(distance, field(x, z));
    return distance;
  };
}

/** Intersects two signed distances, and rounds the corner between them by `radius`. */
export function intersectRounded(first: number, second: number, radius: number): number {
  return first > -radius && second > -radius ? getMagnitude(first + radius, second + radius) - radius : Math.max(first, second);
}

/** Returns the unit vector in which `field` rises fastest. */
export function getGradient(field: Field, x: number, z: number): Point2 {
  const riseX = field(x + 0.7, z) - field(x - 0.7, z);
  const riseZ = field(x, z + 0.7) - field(x, z - 0.7);
  const magnitude = getMagnitude(riseX, riseZ) || 1;
  return [riseX / magnitude, riseZ / magnitude];
}

/** Converts a point from a footprint's own frame to the plan. */
export function toPlanPoint({x, z, yaw = 0}: Pick<Footprint, 'x' | 'z' | 'yaw'>, localX: number, localZ: number): Point2 {
  const cosine = getCosine(yaw);
  const sine = getSine(yaw);
  return [x + localX * cosine + localZ * sine, z - localX * sine + localZ * cosine];
}

/** Returns a lattice of points that covers a footprint, including its outline, at most `spacing` apart. */
export function sampleFootprint(footprint: Footprint, spacing: number): Point2[] {
  const {width, depth, cornerRadius = 0} = footprint;
  const columnCount = Math.max(1, Math.ceil(width / spacing));
  const rowCount = Math.max(1, Math.ceil(depth / spacing));
  const points: Point2[] = [];
  for (let column = 0; column <= columnCount; column++) {
    for (let row = 0; row <= rowCount; row++) {
      const x = (column / columnCount - 0.5) * width;
      const z = (row / rowCount - 0.5) * depth;
      // A point beyond a rounded corner moves towards the centre, onto the outline.
      const factor = 1 - Math.max(0, getBoxDistance(x, z, width, depth, cornerRadius)) / (getMagnitude(x, z) || 1);
      points.push(toPlanPoint(footprint, x * factor, z * factor));
    }
  }
  return points;
}

/** The wider of the gaps between two rectangles along the two axes of `frame`. */
function getGapAlongAxes(frame: Footprint, other: Footprint): number {
  const {yaw = 0} = frame;
  const [offsetX, offsetZ] = toPlanPoint({x: 0, z: 0, yaw: -yaw}, other.x - frame.x, other.z - frame.z);
  const cosine = Math.abs(getCosine((other.yaw ?? 0) - yaw));
  const sine = Math.sqrt(1 - cosine * cosine);
  return Math.max(
    Math.abs(offsetX) - (frame.width + other.width * cosine + other.depth * sine) / 2,
    Math.abs(offsetZ) - (frame.depth + other.width * sine + other.depth * cosine) / 2,
  );
}

/** The gap between two rectangles along the axis that best separates them. It is negative where they overlap. */
export function getRectangleGap(first: Footprint, second: Footprint): number {
  return Math.max(getGapAlongAxes(first, second), getGapAlongAxes(second, first));
}
