import type {Builder} from '@veduta/painter/models/kit/builder';
import {type Color, mixColors, scaleColor} from '@veduta/painter/models/kit/color';
import type {FoliageState} from '@veduta/painter/models/kit/environment';
import type {TriangleList} from '@veduta/painter/models/kit/geometry/triangles';
import {clamp, FULL_TURN_DEGREES, type Range} from '@veduta/painter/models/kit/math';
import {createCircle, liftPlan} from '@veduta/painter/models/kit/polygons';
import type {GroundCover} from '@veduta/painter/models/kit/terrain/cover';
import type {Facet} from '@veduta/painter/models/kit/terrain/facets';
import type {Pose} from '@veduta/painter/models/kit/transform';
import {addVectors, type Point3} from '@veduta/painter/models/kit/vector';

const MAX_TREE_COUNT = 520;
const TREE_RADII: Range = [0.65, 1.15];
/** Above this view scale, trees get smaller and more numerous, so that the hill keeps its size beside them. */
const MAX_TREE_VIEW_SCALE = 1.6;
const MIN_TREE_SCALE = 0.5;
/** In view units. A larger crown would show as a ball without leaves. */
const MIN_LEAFY_VIEW_RADIUS = 1.4;
/** At close range, a wood has fewer and larger trees, each with leaves around a dark core. */
const LEAFY_TREE_SCALE = 1.5;
const CORE_BRIGHTNESS = 0.72;
const CORE_RADIUS_FRACTION = 0.86;
const TREE_GREEN: Color = 0x4a8c48;
const PINE_GREEN: Color = 0x34644c;
const PINE_SKIRT = liftPlan(createCircle(0.85, 5), -0.3);
const PINE: TriangleList = {
  positions: [[0, 2.7, 0], ...PINE_SKIRT],
  normals: [[0, 1, 0], ...PINE_SKIRT.map(([x, , z]): Point3 => [x, 0.15, z])],
  indices: PINE_SKIRT.flatMap((_point, side) => [0, side + 1, ((side + 1) % PINE_SKIRT.length) + 1]),
};

/** The share of pines, which show once the other trees have turned, and the colors of those others. */
const SEASONAL_WOODS: Record<FoliageState, {pineFraction: number; colors: readonly Color[]; colorFraction: number}> = {
  spring: {pineFraction: 0.1, colors: [0x88b454, 0x70a454, 0x9cc060], colorFraction: 0.6},
  summer: {pineFraction: 0, colors: [TREE_GREEN], colorFraction: 0.4},
  autumn: {pineFraction: 0.22, colors: [0xe08a30, 0xc8542c, 0xe8b040, 0xa89c44], colorFraction: 0.9},
  bare: {pineFraction: 0.25, colors: [0x8c7460, 0x9c8870, 0x7c6858], colorFraction: 0.95},
};

interface DistantTree extends Pose {
  radius: number;
  /** The color of the ground's vegetation, which its own is mixed from. */
  vegetation: Color;
  isConifer?: boolean;
}

/** A leafless crown, as a fan of slender spikes. */
function addTwigs(builder: Builder, color: Color, radius: number): void {
  builder.repeatAround({count: 6}, index => builder.addTriangles({color, material: 'wood'}, {...PINE, pitch: index * 8, scale: [radius * 0.2, radius * 0.75, radius * 0.2]}));
}

/** One tree of a wood on a slope, in the scene's season. */
export function addDistantTree(builder: Builder, options: DistantTree): void {
  const {random, environment} = builder;
  const {radius, vegetation, isConifer = false} = options;
  const {pineFraction, colors, colorFraction} = SEASONAL_WOODS[environment.foliage];
  const brightness = random.nextBetween(0.86, 1.2);
  builder.addAtPose({...options, yaw: random.nextBetween(0, FULL_TURN_DEGREES)}, () => {
    if (isConifer || random.nextBoolean(pineFraction)) {
      builder.addTriangles({color: scaleColor(PINE_GREEN, brightness), material: 'foliage'}, {...PINE, scale: radius});
      return;
    }
    const color = scaleColor(mixColors(vegetation, random.pickItem(colors), colorFraction), brightness);
    const crown = {radius, normalBias: [0, 0.4, 0], y: radius * 0.45, scale: [1, random.nextBetween(0.85, 1.3), 1]} as const;
    const addBall = (): void => builder.addSphere({color, material: 'foliage'}, {...crown, subdivision: 0});
    if (environment.foliage === 'bare') {
      builder.addByDetail('trim', {detailed: () => addTwigs(builder, color, radius), simple: addBall});
      return;
    }
    builder.addByDetail('molding', {
      detailed() {
        builder.addSphere({color: scaleColor(color, CORE_BRIGHTNESS), material: 'foliage'}, {...crown, radius: radius * CORE_RADIUS_FRACTION, subdivision: 0});
        builder.addLeaves({color, material: 'foliage'}, {...crown, density: 0.7});
      },
      simple() {
        addBall();
        builder.addTrim(() => radius * builder.viewScale > MIN_LEAFY_VIEW_RADIUS && builder.addLeaves({color, material: 'foliage'}, {...crown, density: 0.5}));
      },
    });
  });
}

/** Scatters trees over the facets of a landform that carry turf. */
export function addWoods(builder: Builder, turf: readonly Facet[], {cover, clearingRadius = 0}: {cover: GroundCover; clearingRadius?: number}): void {
  const {random} = builder;
  const turfArea = turf.reduce((sum, facet) => sum + facet.area, 0);
  const treeScale = builder.includesPart('molding') ? LEAFY_TREE_SCALE : clamp(MAX_TREE_VIEW_SCALE / builder.viewScale, MIN_TREE_SCALE, 1);
  const treesPerSquareUnit = Math.min(cover.treeDensity / 100, MAX_TREE_COUNT / turfArea) / treeScale ** 2;
  for (const {center, normal, area} of turf) {
    const [x, y, z] = center;
    if (!random.nextBoolean(area * treesPerSquareUnit) || Math.hypot(x, z) < clearingRadius + 1) continue;
    builder.addIfFacingCamera(addVectors(normal, [0, 0.6, 0]), () =>
      addDistantTree(builder, {radius: random.nextBetween(...TREE_RADII) * treeScale, vegetation: random.pickItem(cover.vegetation), x, y, z}),
    );
  }
}
