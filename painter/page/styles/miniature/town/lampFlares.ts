import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** In a brighter picture, lamps do not stand out from the daylight. */
const MIN_DARKNESS = 0.15;
const MAX_FLARE_COUNT = 36;
/** In view units, at a view scale of 1. */
const FLARE_SIZE = 8;

/** Returns the sprites of lampFlare.glsl for the nearest lights. Those without a visible lamp stay transparent. */
export function listLampFlares({layout, scene, lighting, toView}: Stage): Sprite[] {
  if (!layout.profile.hasOrnaments || lighting.darkness < MIN_DARKNESS) return [];
  return scene.staticMesh.lights
    .map(({position}) => toView(position))
    .filter(({x, y}) => Math.abs(x) < VIEW.width / 2 && y > VIEW.bottom)
    .sort((first, second) => second.z - first.z)
    .slice(0, MAX_FLARE_COUNT)
    .map(({x, y, scale}) => ({x, y, width: FLARE_SIZE * Math.sqrt(scale), height: FLARE_SIZE * Math.sqrt(scale), parameters: [x, y]}));
}
