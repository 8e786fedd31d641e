import type {Builder} from '@veduta/painter/models/kit/builder';
import {mixColors, scaleColor} from '@veduta/painter/models/kit/color';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {clamp} from '@veduta/painter/models/kit/math';
import {createEllipse} from '@veduta/painter/models/kit/polygons';
import {getGroundSurface, type GroundCover} from '@veduta/painter/models/kit/terrain/cover';
import {createFacets, type Facet, type HeightField} from '@veduta/painter/models/kit/terrain/facets';
import type {Pose} from '@veduta/painter/models/kit/transform';
import {addVectors, interpolatePoints} from '@veduta/painter/models/kit/vector';

const FACET_SIZE = 1.3;
/** How far a facet is shaded by its own normal and not by the slope's: rock looks carved, and turf and snow soft. */
const ROCK_FACETING = 0.8;
const TURF_FACETING = 0.25;
const MAX_TREE_COUNT = 420;
const TREE_GREEN = 0x4a8c48;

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

function addFacet(builder: Builder, surface: Surface, {corners, normal}: Facet): void {
  const faceting = surface.material === 'rock' ? ROCK_FACETING : TURF_FACETING;
  const normals = corners.map(corner => interpolatePoints(corner.normal, normal, faceting));
  builder.addTriangles(surface, {positions: corners.map(corner => corner.position), normals, indices: [0, 1, 2]});
}

function addWoods(builder: Builder, turf: readonly Facet[], {cover, clearingRadius = 0}: TerrainOptions): void {
  const {random} = builder;
  const turfArea = turf.reduce((sum, facet) => sum + facet.area, 0);
  const treesPerSquareUnit = Math.min(cover.treeDensity / 100, MAX_TREE_COUNT / turfArea);
  for (const {center, normal, area} of turf) {
    const [x, y, z] = center;
    if (!random.nextBoolean(area * treesPerSquareUnit) || Math.hypot(x, z) < clearingRadius + 1) continue;
    builder.addIfFacingCamera(addVectors(normal, [0, 0.6, 0]), () => {
      const radius = random.nextBetween(0.75, 1.3);
      const color = scaleColor(mixColors(random.pickItem(cover.vegetation), TREE_GREEN, 0.4), random.nextBetween(0.9, 1.25));
      builder.addSphere({color, material: 'foliage'}, {radius, subdivision: 0, normalBias: [0, 0.4, 0], x, y: y + radius * 0.45, z, yaw: radius * 900});
    });
  }
}

/** A landform from any height field, coloured by slope and height and wooded where it is gentle. */
export function addTerrain(builder: Builder, options: TerrainOptions): void {
  const {width, depth, getHeight, cover} = options;
  builder.addAtPose(options, () => {
    const spokeCount = clamp(builder.countBays((width + depth) * 1.2, FACET_SIZE), 28, 120);
    const ringCount = clamp(builder.countBays(Math.hypot(Math.max(width, depth) / 2, getHeight(0, 0)), FACET_SIZE), 12, 42);
    const turf: Facet[] = [];
    for (const facet of createFacets(getHeight, createEllipse(width, depth, spokeCount), ringCount, cover.isStratified ?? false)) {
      const surface = getGroundSurface(cover, facet.center, facet.slopeAngle);
      addFacet(builder, surface, facet);
      if (surface.material === 'grass') turf.push(facet);
    }
    builder.addFeature(() => addWoods(builder, turf, options));
  });
}
