import {getSine, smoothStep} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {listParticles} from '@veduta/painter/page/effects/particles';
import {getSkyBase} from '@veduta/painter/page/effects/skyBase';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

const STAR_COUNT = 800;
/** In view units. */
const HORIZON_FADE_HEIGHT = 42;
const MOON_CLEARANCE = 9;

/** Twinkling stars, clear of the moon. `parameters[0]` is a star's magnitude from 0 to 1; few are bright. */
export function listStars({weather: {starVisibility}, layout, seed}: SceneContext, phase: number, density = 1): Sprite[] {
  const {disc} = layout.sky;
  const skyBase = getSkyBase(layout);
  return listParticles({name: 'stars', seed, count: STAR_COUNT * density * layout.profile.starDensity * starVisibility, cyclesPerLoop: 1}, phase, (random, age) => {
    const x = random.nextBetween(VIEW.left, VIEW.left + VIEW.width);
    const y = random.nextBetween(skyBase, VIEW.bottom + VIEW.height);
    const magnitude = random.nextFloat() ** 9;
    const twinkle = 0.72 + 0.28 * getSine(360 * age * random.nextInteger(2, 5));
    const visibility = smoothStep(skyBase, skyBase + HORIZON_FADE_HEIGHT, y) * smoothStep(MOON_CLEARANCE, 2 * MOON_CLEARANCE, Math.hypot(x - disc.x, y - disc.y));
    const size = 0.36 + 0.6 * magnitude;
    return {x, y, width: size, height: size, opacity: Math.min(1, random.nextBetween(0.3, 0.8) + magnitude) * twinkle * visibility, parameters: [magnitude]};
  });
}
