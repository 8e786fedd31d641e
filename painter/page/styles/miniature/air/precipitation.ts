import {listRainStreaks, listSnowflakes} from '@veduta/painter/page/effects/precipitation';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {getSetting, type Setting} from '@veduta/painter/page/styles/miniature/setting';

/** Over a whole town, drops and flakes are smaller and more numerous than over a plinth. */
const PARTICLE_SCALES: Record<Setting, number> = {studio: 1, tabletop: 0.8, outdoors: 0.74, enclosure: 1.1};
const FINE_PARTICLE_SCALE = 0.8;
/** Denser rain would veil the town's colors. */
const RAIN_DENSITY = 0.62;
/** In view units. A short streak looks like a speck of dust. */
const EXTRA_STREAK_LENGTH = 2.6;

function getParticleScale({layout}: Stage): number {
  return PARTICLE_SCALES[getSetting(layout)] * (layout.profile.hasFineLines ? FINE_PARTICLE_SCALE : 1);
}

export function listRainSprites(stage: Stage, phase: number): Sprite[] {
  const scale = getParticleScale(stage);
  const streaks = listRainStreaks(stage, phase, RAIN_DENSITY / Math.min(scale, 0.8));
  for (const streak of streaks) {
    streak.width *= scale;
    streak.height = streak.height + EXTRA_STREAK_LENGTH;
  }
  return streaks;
}

export function listSnowSprites(stage: Stage, phase: number): Sprite[] {
  const scale = getParticleScale(stage);
  const flakes = listSnowflakes(stage, phase, 1 / scale ** 2);
  for (const flake of flakes) {
    flake.width *= scale;
    flake.height *= scale;
  }
  return flakes;
}
