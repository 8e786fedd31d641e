import {getSine, GOLDEN_ANGLE_DEGREES} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {scaleSprite} from '@veduta/painter/page/styles/watercolor/marks/brush';

const PULSING_HALO_COUNT = 30;

/** Returns the sprites of halo.glsl, which are wider in damp air. */
export function listLampHalos({scene, layout, weather, toView}: Stage): Sprite[] {
  const lights = layout.light.time === 'night' ? scene.staticMesh.lights : [];
  const size = 6 + 4 * Math.max(weather.fog, weather.mist);
  return lights.map(({position}) => {
    const {x, y, z} = toView(position);
    return {x, y, depth: z, width: size, height: size};
  });
}

/** A city has too many lamps to redraw in every frame, so only some get a second halo, which pulses. */
export function listPulsingHalos(halos: readonly Sprite[], phase: number): Sprite[] {
  const stride = Math.ceil(halos.length / PULSING_HALO_COUNT);
  return halos.filter((_halo, index) => index % stride === 0).map((halo, index) => scaleSprite(halo, 0.7 + 0.35 * getSine(720 * phase + index * GOLDEN_ANGLE_DEGREES)));
}
