import {getSine} from '@veduta/painter/models/kit';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** In view units. `travel` is the distance that it moves in one loop. */
const CLOUD_SHADOW = {radius: 28, travel: 130, opacity: 0.26};

/** Returns the sprites of glint.glsl. Most fall on a matte surface and stay invisible. */
export function listGlints({seed, weather, lighting}: Stage, phase: number): Sprite[] {
  if (weather.sunVisibility < 1 && lighting.darkness < 1) return [];
  return listParticles({name: 'glints', seed, count: 260, cyclesPerLoop: 8}, phase, (random, age) => {
    const [x, y] = [random.nextBetween(-60, 60), random.nextBetween(-32, 70)];
    const size = random.nextBetween(2, 3.6) * getSine(180 * age);
    return {x, y, width: size, height: size, parameters: [x, y]};
  });
}

/** Returns the sprite of cloudShadow.glsl, which crosses a sunlit town once per loop and is absent from a still. */
export function listCloudShadows({weather, layout, windSign}: Stage, phase: number): Sprite[] {
  const opacity = CLOUD_SHADOW.opacity * getFadeOpacity(phase, 0.25);
  if (weather.sunVisibility < 1 || layout.sky.clouds.length === 0 || opacity === 0) return [];
  const x = (phase - 0.5) * CLOUD_SHADOW.travel * windSign;
  return [{x, y: 14, width: 2 * CLOUD_SHADOW.radius, height: 76, opacity, parameters: [x, 0, CLOUD_SHADOW.radius]}];
}
