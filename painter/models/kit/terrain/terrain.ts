import type {Builder} from '@veduta/painter/models/kit/builder';
import type {Surface} from '@veduta/painter/models/kit/materials';
import {clamp, type Range} from '@veduta/painter/models/kit/math';
import {createEllipse} from '@veduta/painter/models/kit/polygons';
import {getGroundSurface, type GroundCover} from '@veduta/painter/models/kit/terrain/cover';
import {createFacets, type Facet, type HeightField} from '@veduta/painter/models/kit/terrain/facets';
import {addOutcrops} from '@veduta/painter/models/kit/terrain/outcrops';
import {addWoods} from '@veduta/painter/models/kit/terrain/woods';
import type {Pose} from '@veduta/painter/models/kit/transform';
import {interpolatePoints} from '@veduta/painter/models/kit/vector';

/** At a view scale of 1. Facets shrink as the landform grows in the picture. */
const FACET_SIZE = 1.1;
const SPOKE_COUNTS: Range = [28, 220];
const RING_COUNTS: Range = [12, 72];
/** How far a facet is shaded by its own normal and not by the slope's: rock looks carved, and turf and snow soft. */
const ROCK_FACETING = 0.8;
const TURF_FACETING = 0.25;

export interface TerrainOptions extends Pose {
  /** Of the elliptical foot. */
  width: number;
  depth: number;
  /** Should fall to 0 at the foot. */
  getHeight: HeightField;
  cover: GroundCover;
  /** Keeps trees this far from the centre, where a landmark stands. */
  clearingRadius?: number;
  /** Adds crags and shrubs to its bare rock at close range. They are the size of a car, so they do not suit a mountain. */
  hasOutcrops?: boolean;
}

function addFacet(builder: Builder, surface: Surface, {corners, normal}: Facet): void {
  const faceting = surface.material === 'rock' ? ROCK_FACETING : TURF_FACETING;
  const normals = corners.map(corner => interpolatePoints(corner.normal, normal, faceting));
  builder.addTriangles(surface, {positions: corners.map(corner => corner.position), normals, indices: [0, 1, 2]});
}

/** A landform from any height field, coloured by slope and height and wooded where it is gentle. */
export function addTerrain(builder: Builder, options: TerrainOptions): void {
  const {width, depth, getHeight, cover} = options;
  builder.addAtPose(options, () => {
    const facetSize = FACET_SIZE / Math.sqrt(builder.viewScale);
    const spokeCount = clamp(builder.countBays((width + depth) * 1.2, facetSize), ...SPOKE_COUNTS);
    const ringCount = clamp(builder.countBays(Math.hypot(Math.max(width, depth) / 2, getHeight(0, 0)), facetSize), ...RING_COUNTS);
    const turf: Facet[] = [];
    const bareRock: Facet[] = [];
    for (const facet of createFacets(getHeight, createEllipse(width, depth, spokeCount), ringCount, cover.isStratified ?? false)) {
      const surface = getGroundSurface(cover, facet.center, facet.slopeAngle);
      addFacet(builder, surface, facet);
      if (surface.material === 'grass') turf.push(facet);
      if (surface.material === 'rock') bareRock.push(facet);
    }
    builder.addFeature(() => addWoods(builder, turf, options));
    if (options.hasOutcrops) builder.addMolding(() => addOutcrops(builder, bareRock, cover));
  });
}
