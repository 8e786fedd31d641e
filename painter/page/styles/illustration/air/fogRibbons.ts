import {Random, rotatePlan} from '@veduta/painter/models/kit';
import type {ViewPoint} from '@veduta/painter/models/scene/viewProjection';
import type {Sprite, Uniforms} from '@veduta/painter/page/gpu/layer';
import {createStrip} from '@veduta/painter/page/landscape/landscape';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {PosterInks} from '@veduta/painter/page/styles/illustration/posterInks';

interface FogBank {
  cause: 'fog' | 'mist' | 'haze';
  /** In perspective: its distance, as a multiple of the subject's. */
  distanceFactor: number;
  /** Without perspective: its distance from the town's center towards the camera, in scene units. */
  groundDepth: number;
  /** Its crest above the ground, and its whole height, in view units. */
  rise: number;
  height: number;
  opacity: number;
}

/** From far to near. Only the last two pass in front of the landmark, at its foot. */
const FOG_BANKS: FogBank[] = [
  {cause: 'haze', distanceFactor: 3, groundDepth: -52, rise: 18, height: 30, opacity: 0.6},
  {cause: 'mist', distanceFactor: 3.5, groundDepth: -56, rise: 11, height: 20, opacity: 0.55},
  {cause: 'fog', distanceFactor: 3.5, groundDepth: -56, rise: 27, height: 32, opacity: 0.9},
  {cause: 'fog', distanceFactor: 1.45, groundDepth: -28, rise: 27, height: 32, opacity: 0.92},
  {cause: 'haze', distanceFactor: 1.3, groundDepth: -22, rise: 30, height: 34, opacity: 0.55},
  {cause: 'haze', distanceFactor: 0.7, groundDepth: 14, rise: 21, height: 26, opacity: 0.5},
  {cause: 'fog', distanceFactor: 0.8, groundDepth: 14, rise: 21, height: 27, opacity: 0.88},
];

/** Lighter mist shows only as a paler distance. */
const MIN_BANK_AMOUNT = 0.75;

function projectBankBase({layout: {camera}, toView}: Stage, {distanceFactor, groundDepth}: FogBank): ViewPoint {
  if (camera.lens) return toView([0, 0, -camera.lens.focusDistance * distanceFactor]);
  const [[x, z]] = rotatePlan([[0, groundDepth]], camera.azimuth);
  return toView([x, 0, z]);
}

/** Returns the sprites of fogRibbon.glsl. */
export function listFogRibbons(stage: Stage, {vaporInk}: PosterInks): Sprite[] {
  const random = new Random(stage.seed);
  return FOG_BANKS.filter(({cause}) => stage.weather[cause] > MIN_BANK_AMOUNT).map(bank => {
    const base = projectBankBase(stage, bank);
    const crest = base.y + bank.rise;
    return {...createStrip(crest - bank.height, crest), depth: base.z, color: vaporInk, opacity: bank.opacity, parameters: [random.nextFloat()]};
  });
}

/** Returns the uniforms with which printMover.vertex.glsl puts movers behind `ribbons`. */
export function getFogBankUniforms(ribbons: readonly Sprite[], {vaporInk}: PosterInks): Uniforms {
  const slots = FOG_BANKS.map((_bank, index) => ribbons.at(index));
  return {
    uFogBankCount: ribbons.length,
    uFogBanks: slots.flatMap(ribbon => (ribbon ? [ribbon.y + ribbon.height / 2, ribbon.height, ribbon.depth ?? 0, ribbon.parameters?.[0] ?? 0] : [0, 0, 0, 0])),
    uFogBankOpacities: slots.map(ribbon => ribbon?.opacity ?? 0),
    uVaporInk: vaporInk,
  };
}
