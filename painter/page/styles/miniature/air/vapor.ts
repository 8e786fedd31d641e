import {getCosine, getSine, interpolate} from '@veduta/painter/models/kit';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** Wisps in a box. `groundDepth` is the level distance towards the camera; it and `height` are in scene units. */
interface VaporBank {
  name: string;
  cause: 'fog' | 'mist' | 'haze';
  count: number;
  groundDepth: [number, number];
  height: [number, number];
  width: number;
  aspectRatio: number;
  opacity: number;
}

/** Fog is thickest behind the town and around its plinth, so the streets in front and the name stay readable. */
const VAPOR_BANKS: VaporBank[] = [
  {name: 'farFog', cause: 'fog', count: 22, groundDepth: [-75, -25], height: [-4, 22], width: 72, aspectRatio: 2.8, opacity: 0.75},
  {name: 'highFog', cause: 'fog', count: 7, groundDepth: [-20, 10], height: [28, 58], width: 80, aspectRatio: 5, opacity: 0.7},
  {name: 'streetFog', cause: 'fog', count: 14, groundDepth: [-25, 35], height: [3, 8], width: 54, aspectRatio: 3.8, opacity: 0.6},
  {name: 'floorFog', cause: 'fog', count: 22, groundDepth: [0, 110], height: [-8, -4], width: 80, aspectRatio: 3.2, opacity: 0.85},
  {name: 'mist', cause: 'mist', count: 13, groundDepth: [-70, -5], height: [0, 9], width: 62, aspectRatio: 4.6, opacity: 0.5},
  {name: 'haze', cause: 'haze', count: 12, groundDepth: [-60, 10], height: [6, 62], width: 130, aspectRatio: 11, opacity: 0.36},
];

/** Returns drifting fog, mist and haze as sprites of vapor.glsl, back to front. */
export function listVaporWisps({weather, lighting, layout, windSign, seed}: Stage, phase: number): Sprite[] {
  const color = toDisplayColor(lighting.horizonColor.clone().lerp(lighting.cloudLitColor, 0.8));
  const [sine, cosine] = [getSine(layout.camera.elevation), getCosine(layout.camera.elevation)];
  const wisps = VAPOR_BANKS.filter(bank => weather[bank.cause] > 0).flatMap(bank =>
    listParticles({...bank, seed, cyclesPerLoop: 1}, phase, (random, age) => {
      const groundDepth = random.nextBetween(...bank.groundDepth);
      const height = random.nextBetween(...bank.height);
      const width = bank.width * random.nextBetween(0.7, 1.25);
      return {
        x: random.nextBetween(-68, 68) + (age - 0.5) * windSign * interpolate(10, 50, weather.wind),
        y: height * cosine - groundDepth * sine,
        depth: height * sine + groundDepth * cosine,
        width,
        height: width / bank.aspectRatio,
        color,
        opacity: bank.opacity * weather[bank.cause] * getFadeOpacity(age, 0.4),
        parameters: [random.nextBetween(0, 200), 16],
      };
    }),
  );
  return wisps.sort((first, second) => second.y - first.y);
}
