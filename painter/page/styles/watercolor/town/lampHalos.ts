import {clamp, getSine, GOLDEN_ANGLE_DEGREES, type PointLight, type Range} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {scaleSprite} from '@veduta/painter/page/styles/watercolor/marks/brush';

const PULSING_HALO_COUNT = 14;
/** Under a brighter sky, a lit lamp has no halo. */
const MIN_GLOWING_DARKNESS = 0.12;
/** Marks follow the perspective only this far, so that far lamps show and near ones hide nothing. */
const MARK_SCALES: Range = [0.6, 1.7];
/** In view units, at a scale of 1. */
const STREAK = {width: 2, height: 11};

function listGlowingLamps({scene, lighting}: Stage): PointLight[] {
  return lighting.darkness > MIN_GLOWING_DARKNESS && lighting.lampLevel > 0.4 ? scene.staticMesh.lights : [];
}

/** Returns the sprites of halo.glsl, which are wider in damp air. */
export function listLampHalos(stage: Stage): Sprite[] {
  const {weather, lighting, toView} = stage;
  return listGlowingLamps(stage).map(({position}) => {
    const {x, y, z, scale} = toView(position);
    const size = (5 + 3 * Math.max(weather.fog, weather.mist)) * clamp(scale, ...MARK_SCALES);
    return {x, y, depth: z, width: size, height: size, opacity: 0.5 + 0.5 * lighting.darkness};
  });
}

/** Returns the sprites of lampStreak.glsl, each at a lamp's mirror image. */
export function listLampStreaks(stage: Stage): Sprite[] {
  const {lighting, toView} = stage;
  return listGlowingLamps(stage).map(({position: [sceneX, sceneY, sceneZ]}) => {
    const {x, y, z, scale} = toView([sceneX, sceneY, sceneZ]);
    const size = clamp(scale, ...MARK_SCALES);
    const [width, height] = [STREAK.width * size, STREAK.height * size];
    return {x, y: toView([sceneX, -sceneY, sceneZ]).y - height / 5, depth: z, width, height, opacity: 0.6 + 0.3 * lighting.darkness, parameters: [x, y]};
  });
}

/** A city has too many lamps to redraw in every frame, so only some get a second halo, which pulses. */
export function listPulsingHalos(halos: readonly Sprite[], phase: number): Sprite[] {
  const stride = Math.ceil(halos.length / PULSING_HALO_COUNT);
  return halos.filter((_halo, index) => index % stride === 0).map((halo, index) => scaleSprite(halo, 0.7 + 0.35 * getSine(720 * phase + index * GOLDEN_ANGLE_DEGREES)));
}
