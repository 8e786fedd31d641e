import {interpolate, Random} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';

const SMOKE_PUFF_COUNT = 12;
/** In view units per scene unit. Farther smoke would not show, and nearer smoke would hide the street. */
const VISIBLE_SCALES = {min: 0.5, max: 3.5};

function isSmokeVisible({x, scale}: {x: number; scale: number}): boolean {
  return Math.abs(x) < VIEW.width / 2 && scale > VISIBLE_SCALES.min && scale < VISIBLE_SCALES.max;
}

/** Puffs of chimney smoke. `parameters` are a noise offset, and the depth over which a puff fades behind a surface. */
export function listSmokePuffs({meshes: [staticMesh], layout, weather: {wind}, lighting, windSign, seed, toView}: Stage, phase: number): Sprite[] {
  const color = toDisplayColor(lighting.cloudLitColor);
  const sources = new Random(seed).shuffleItems(staticMesh.smokeSources.filter(({position}) => isSmokeVisible(toView(position)))).slice(0, layout.smokeCount);
  return sources.flatMap((source, index) => {
    const {x, y, z, scale} = toView(source.position);
    const size = source.size * scale;
    return listParticles({name: `smoke${index}`, seed, count: SMOKE_PUFF_COUNT, cyclesPerLoop: Math.round(interpolate(1, 3, wind))}, phase, (random, age) => {
      const diameter = size * interpolate(1.2, 5, age);
      return {
        x: x + size * (windSign * interpolate(1.8, 12, wind) * age ** 1.4 + random.nextBetween(-0.7, 0.7) * age),
        y: y + size * interpolate(8.5, 2.5, wind) * age,
        depth: z + 1 + 4 * age,
        width: diameter,
        height: diameter,
        color,
        opacity: getFadeOpacity(age, 0.06) * (1 - age) * 0.9,
        parameters: [random.nextBetween(0, 200), 1],
      };
    });
  });
}
