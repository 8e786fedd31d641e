import {mixColors} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';

const HALO_COLOR = 0xffb050;
/** In scene units. Fog widens a halo. */
const HALO_DIAMETER = {clear: 3, foggy: 4.4};
/** In view units. */
const MAX_HALO_DIAMETER = 34;
const MIN_HALO_OPACITY = 0.2;

/** Returns the sprites of lampHalo.glsl. */
export function listLampHalos({scene, lighting, weather, toView}: Stage): Sprite[] {
  const opacity = 0.75 * Math.max(lighting.darkness, weather.fog, 0.7 * weather.wetness) * Math.sign(lighting.lampLevel);
  if (opacity < MIN_HALO_OPACITY) return [];
  return scene.staticMesh.lights.map(({position, color}) => {
    const {x, y, scale} = toView(position);
    const diameter = Math.min(MAX_HALO_DIAMETER, Math.max(0, scale) * (weather.fog > 0 ? HALO_DIAMETER.foggy : HALO_DIAMETER.clear));
    return {x, y, width: diameter, height: diameter, color: toDisplayColor(mixColors(color, HALO_COLOR, 0.5)), opacity, parameters: position};
  });
}
