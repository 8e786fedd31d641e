import type {Builder} from '@veduta/painter/models/kit/builder';
import {mixColors, scaleColor} from '@veduta/painter/models/kit/color';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {FULL_TURN_DEGREES} from '@veduta/painter/models/kit/math';
import {createCircle, listPoints} from '@veduta/painter/models/kit/polygons';
import type {GroundCover} from '@veduta/painter/models/kit/terrain/cover';
import type {Facet} from '@veduta/painter/models/kit/terrain/facets';
import {addDistantTree} from '@veduta/painter/models/kit/terrain/woods';
import type {Pose} from '@veduta/painter/models/kit/transform';
import {addVectors, type Point3} from '@veduta/painter/models/kit/vector';

const CRAGS_PER_SQUARE_UNIT = 0.3;
const MAX_CRAG_COUNT = 420;
const SHRUB_PROBABILITY = 0.1;
/** `[radius, y]` of a block of size 1 that is centered on its pose. */
const BLOCK_RINGS = listPoints([0.75, -1], [1, 0.45], [0.7, 1]);

export type GroundPatch = Pick<Facet, 'center' | 'normal' | 'area'>;

/** An angular block with flat faces, centered on its pose. */
function addCrag(builder: Builder, surface: Surface, pose: Pose): void {
  const {random} = builder;
  const corners = createCircle(1, 5).map(([x, z]) => [x * random.nextBetween(0.7, 1.2), z * random.nextBetween(0.7, 1.2)]);
  const tilt = random.nextBetween(-0.3, 0.3);
  const sections = BLOCK_RINGS.map(([radius, y]) => corners.map(([x, z]): Point3 => [x * radius, y + x * radius * tilt, z * radius]));
  builder.addSkin(surface, {...pose, sections, creaseAngle: 0});
}

/** Breaks up the bare `facets` of a landform with crags: slabs if its rock is stratified, and else columns. */
export function addOutcrops(builder: Builder, facets: readonly GroundPatch[], cover: GroundCover, cragSize = 1): void {
  const {random} = builder;
  const {rock, vegetation, floodlight, isStratified = false} = cover;
  const summit = facets.reduce((height, {center}) => Math.max(height, center[1]), 0);
  const bareArea = facets.reduce((sum, {area}) => sum + area, 0);
  const density = Math.min(CRAGS_PER_SQUARE_UNIT / cragSize, MAX_CRAG_COUNT / bareArea);
  for (const {center, normal, area} of facets) {
    if (!random.nextBoolean(area * density)) continue;
    builder.addIfFacingCamera(addVectors(normal, [0, 0.4, 0]), () => {
      const [x, y, z] = center;
      const radius = random.nextBetween(0.7, 1.6) * (isStratified ? 1.25 : 1) * cragSize;
      // A crag stays below the summit, where a landmark stands.
      const halfHeight = Math.min(radius * (isStratified ? 0.5 : 1.5), summit - y + 0.3, y + 0.5);
      const color = scaleColor(mixColors(rock, vegetation[1], random.nextBetween(0, 0.1)), random.nextBetween(0.84, 1.14));
      const pose = {x: x - normal[0] * radius * 0.25, y, z: z - normal[2] * radius * 0.25, yaw: random.nextBetween(0, FULL_TURN_DEGREES)};
      addCrag(builder, {color, material: 'rock', floodlight}, {...pose, scale: [radius, halfHeight, radius]});
      if (!builder.environment.isArid && y < (cover.treeLine ?? Infinity) && random.nextBoolean(SHRUB_PROBABILITY)) {
        addDistantTree(builder, {radius: random.nextBetween(0.45, 0.8) * cragSize, vegetation: vegetation[0], x: x + normal[0] * 0.4, y: y + halfHeight, z: z + normal[2] * 0.4});
      }
    });
  }
}
