import {getCosine, getSine, interpolate} from '@veduta/painter/models/kit';
import type {ViewPoint} from '@veduta/painter/models/scene/viewProjection';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite, ViewRect} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {getSetting} from '@veduta/painter/page/styles/miniature/setting';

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

/** In perspective the shading already holds a layer of fog, and wisps only make it drift. */
const PERSPECTIVE_BANKS = VAPOR_BANKS.filter(({name}) => ['farFog', 'streetFog', 'mist'].includes(name)).map(bank => ({...bank, opacity: bank.opacity * 0.3}));
/** In scene units. */
const MAX_TABLETOP_WISP_HEIGHT = 30;
/** Thinner wisps would not show against the haze. */
const MIN_PERSPECTIVE_AMOUNT = 0.75;
/** In perspective, the banks' depths are scaled as if the subject were this far away, in scene units. */
const BANK_SUBJECT_DISTANCE = 190;

function placeWisp({layout: {camera}, toView}: Stage, groundDepth: number, height: number): ViewPoint {
  if (!camera.lens) return toView([groundDepth * getSine(camera.azimuth), height, groundDepth * getCosine(camera.azimuth)]);
  const {eye, focusDistance} = camera.lens;
  return toView([eye[0], height, eye[2] - focusDistance * (1 - groundDepth / BANK_SUBJECT_DISTANCE)]);
}

/** Before a painted sky, high wisps would look like saucers, those on the floor like smoke, and mist would only bleach the town. */
function listPlinthBanks({layout, weather}: Stage): VaporBank[] {
  const banks = VAPOR_BANKS.filter(({cause}) => weather[cause] > 0);
  return getSetting(layout) === 'studio' ? banks : banks.filter(({cause, height}) => cause === 'fog' && height[1] > 0 && height[1] < MAX_TABLETOP_WISP_HEIGHT);
}

/** Returns drifting fog, mist and haze as sprites of vapor.glsl, back to front. */
export function listVaporWisps(stage: Stage, phase: number): Sprite[] {
  const {weather, lighting, layout, windSign, seed} = stage;
  const color = toDisplayColor((layout.light.mood ? lighting.skyGradient[0] : lighting.horizonColor).clone().lerp(lighting.cloudLitColor, layout.light.mood ? 0.3 : 0.8));
  const banks = layout.camera.lens ? PERSPECTIVE_BANKS.filter(({cause}) => weather[cause] >= MIN_PERSPECTIVE_AMOUNT) : listPlinthBanks(stage);
  const wisps = banks.flatMap(bank =>
    listParticles({...bank, seed, cyclesPerLoop: 1}, phase, (random, age) => {
      const {y, z} = placeWisp(stage, random.nextBetween(...bank.groundDepth), random.nextBetween(...bank.height));
      const width = bank.width * random.nextBetween(0.7, 1.25);
      return {
        x: random.nextBetween(-68, 68) + (age - 0.5) * windSign * interpolate(10, 50, weather.wind),
        y,
        depth: z,
        width,
        height: width / bank.aspectRatio,
        color,
        opacity: bank.opacity * weather[bank.cause] * getFadeOpacity(age, 0.4),
        parameters: [random.nextBetween(0, 200), layout.camera.lens ? 30 : 16],
      };
    }),
  );
  return wisps.sort((first, second) => second.y - first.y);
}

/** Returns the band of the frame that holds every wisp. Wisps only move sideways. */
export function measureVaporArea(stage: Stage): ViewRect {
  const edges = listVaporWisps(stage, 0).flatMap(({y, height}) => [y - height / 2, y + height / 2]);
  const [bottom, top] = [Math.min(...edges), Math.max(...edges)];
  return {...FRAME_AREA, y: (bottom + top) / 2, height: top - bottom};
}
