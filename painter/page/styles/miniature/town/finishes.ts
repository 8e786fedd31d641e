import {type Material, MATERIALS} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {Uniforms} from '@veduta/painter/page/gpu/layer';
import {getSetting} from '@veduta/painter/page/styles/miniature/setting';

interface Finish {
  /** Staggered blocks, with their size in scene units. */
  courses: {width: number; height: number; contrast: number};
  mottling: number;
  highlight: {strength: number; exponent: number};
  skyReflection: number;
}

const MATTE: Finish = {courses: {width: 1, height: 1, contrast: 0}, mottling: 0, highlight: {strength: 0, exponent: 1}, skyReflection: 0};

const FINISHES: Partial<Record<Material, Partial<Finish>>> = {
  plaster: {mottling: 0.12},
  stone: {courses: {width: 1.4, height: 0.66, contrast: 0.42}, mottling: 0.2},
  brick: {courses: {width: 0.7, height: 0.3, contrast: 0.6}, mottling: 0.3},
  concrete: {courses: {width: 3, height: 2, contrast: 0.2}, mottling: 0.15},
  wood: {courses: {width: 5, height: 0.4, contrast: 0.65}, mottling: 0.15},
  roof: {courses: {width: 0.8, height: 0.5, contrast: 0.4}, mottling: 0.2, highlight: {strength: 0.14, exponent: 24}, skyReflection: 0.015},
  tile: {courses: {width: 0.5, height: 0.26, contrast: 0.95}, mottling: 0.4, highlight: {strength: 0.06, exponent: 16}},
  metal: {highlight: {strength: 0.2, exponent: 20}, skyReflection: 0.015},
  gold: {highlight: {strength: 0.9, exponent: 10}, skyReflection: 0.12},
  gloss: {highlight: {strength: 0.45, exponent: 40}, skyReflection: 0.025},
  window: {highlight: {strength: 0.3, exponent: 40}, skyReflection: 0.07},
  curtainWall: {highlight: {strength: 0.4, exponent: 24}, skyReflection: 0.17},
  foliage: {mottling: 0.45},
  grass: {mottling: 1},
  soil: {mottling: 0.9},
  sand: {mottling: 0.45},
  rock: {mottling: 0.6},
  ice: {highlight: {strength: 0.3, exponent: 12}, skyReflection: 0.12},
  road: {mottling: 0.3},
  paving: {courses: {width: 1.25, height: 1.25, contrast: 0.42}, mottling: 0.15},
  masonry: {courses: {width: 2, height: 0.9, contrast: 1}, mottling: 0.3},
  plinth: {highlight: {strength: 0.3, exponent: 8}, skyReflection: 0.035},
};

/** Near the camera a road shows its setts. */
const OUTDOOR_FINISHES: typeof FINISHES = {...FINISHES, road: {courses: {width: 0.6, height: 0.486, contrast: 0.7}, mottling: 0.3}};
/** Outdoor views come closer to the walls, so their blocks are smaller. */
const OUTDOOR_COURSE_SCALE = 0.7;
const OUTDOOR_WATER_BRIGHTNESS = {highSun: 0.82, lowSun: 0.62};

/** Returns the tables of include/finish.glsl and include/shadeSurface.glsl. */
export function getFinishUniforms(layout: Layout): Uniforms {
  const isOutdoors = getSetting(layout) === 'outdoors';
  // Material ids start at 1.
  const finishes = [MATTE, ...MATERIALS.map(material => ({...MATTE, ...(isOutdoors ? OUTDOOR_FINISHES : FINISHES)[material]}))];
  const scale = isOutdoors ? OUTDOOR_COURSE_SCALE : 1;
  return {
    uPatterns: finishes.flatMap(({courses, mottling}) => [courses.width * scale, courses.height * scale, courses.contrast, mottling]),
    uSpecularParameters: finishes.flatMap(({highlight, skyReflection}) => [highlight.strength, highlight.exponent, skyReflection]),
    uWaterBrightness: isOutdoors ? OUTDOOR_WATER_BRIGHTNESS[layout.light.time === 'day' ? 'highSun' : 'lowSun'] : 1,
  };
}
