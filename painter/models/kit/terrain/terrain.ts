import type {Builder} from '@veduta/painter/models/kit/builder';
import {mixColors, scaleColor} from '@veduta/painter/models/kit/color';
import {clamp, sampleRange, toDegrees} from '@veduta/painter/models/kit/math';
import {createCircle} from '@veduta/painter/models/kit/polygons';
import {getGroundColor, getRockFraction, type GroundCover} from '@veduta/painter/models/kit/terrain/cover';
import type {Pose} from '@veduta/painter/models/kit/transform';
import {normalizeVector, type Point3} from '@veduta/painter/models/kit/vector';

const SLOPE_SAMPLE_DISTANCE = 0.25;
const TREE_GREEN = 0x3f8048;

type HeightField = (x: number, z: number) => number;

export interface TerrainOptions extends Pose {
  /** Of the elliptical foot. */
  width: number;
  depth: number;
  /** Should fall to 0 at the foot. */
  getHeight: HeightField;
  cover: GroundCover;
  /** Keeps trees this far from the centre, where a landmark stands. */
  clearingRadius?: number;
}

function getSlopeNormal(getHeight: HeightField, x: number, z: number): Point3 {
  const step = SLOPE_SAMPLE_DISTANCE;
  return normalizeVector([getHeight(x - step, z) - getHeight(x + step, z), 2 * step, getHeight(x, z - step) - getHeight(x, z + step)]);
}

function getSlopeAngle(normal: Point3): number {
  return toDegrees(Math.acos(normal[1]));
}

/** Meshes the height field in concentric rings, so that its foot is a clean ellipse. */
function addSlopes(builder: Builder, {width, depth, getHeight, cover}: TerrainOptions): void {
  const spokeCount = clamp(Math.round((width + depth) * 1.3), 40, 150);
  const ringCount = clamp(Math.round((width + depth) * 0.42), 14, 42);
  const circle = createCircle(0.5, spokeCount);
  const positions = sampleRange(ringCount, fraction =>
    circle.map(([unitX, unitZ]): Point3 => {
      const x = unitX * width * fraction;
      const z = unitZ * depth * fraction;
      return [x, fraction === 1 ? 0 : Math.max(0.05, getHeight(x, z)), z];
    }),
  ).flat();
  const normals = positions.map(([x, , z]) => getSlopeNormal(getHeight, x, z));
  const colors = positions.map((point, index) => getGroundColor(cover, point, getSlopeAngle(normals[index])));
  const indices: number[] = [];
  for (let inner = 0; inner < positions.length - spokeCount; inner++) {
    const nextInner = (inner + 1) % spokeCount === 0 ? inner + 1 - spokeCount : inner + 1;
    indices.push(inner, inner + spokeCount, nextInner + spokeCount);
    if (inner >= spokeCount) indices.push(inner, nextInner + spokeCount, nextInner);
  }
  builder.addTriangles({color: cover.rock, material: 'rock'}, {positions, normals, colors, indices});
}

function addWoods(builder: Builder, {width, depth, getHeight, cover, clearingRadius = 0}: TerrainOptions): void {
  const {random} = builder;
  for (let attempt = 0; attempt < (width * depth * cover.treeDensity) / 100; attempt++) {
    const x = random.nextBetween(-0.5, 0.5) * width;
    const z = random.nextBetween(-0.5, 0.5) * depth;
    const radius = random.nextBetween(0.75, 1.4);
    if (Math.hypot(x / width, z / depth) > 0.47 || Math.hypot(x, z) < clearingRadius + radius) continue;
    const y = getHeight(x, z);
    const normal = getSlopeNormal(getHeight, x, z);
    if (getRockFraction(cover, [x, y, z], getSlopeAngle(normal)) > 0.3) continue;
    const color = scaleColor(mixColors(random.pickItem(cover.vegetation), TREE_GREEN, 0.4), random.nextBetween(0.88, 1.2));
    builder.addSphere({color, material: 'foliage'}, {radius, subdivision: 0, normalBias: [0, 0.4, 0], x, y: Math.max(y, 0.5) + radius * 0.35, z, yaw: attempt * 50});
  }
}

/** A landform from any height field, coloured by slope and height and wooded where it is gentle. */
export function addTerrain(builder: Builder, options: TerrainOptions): void {
  builder.place(options, () => {
    addSlopes(builder, options);
    builder.addFeature(() => addWoods(builder, options));
  });
}
