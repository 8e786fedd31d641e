import {listLampSprites} from '@veduta/painter/page/effects/lampSprites';
import type {Layer} from '@veduta/painter/page/gpu/layer';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import lampLightShader from '@veduta/painter/page/shaders/passes/lampLight.glsl';
import type {SceneContext, Stage} from '@veduta/painter/page/stage/stage';

const LAMP_PIXELS_PER_UNIT = 6;
const MIN_LAMPLIT_DARKNESS = 0.2;

/** Returns the linear light that the lamps cast on each surface of the G-buffer. */
export function renderLampLight(stage: Stage): Layer {
  const {passes, townArea, meshes} = stage;
  const layer = passes.createLayer({area: townArea, resolution: Math.min(1, LAMP_PIXELS_PER_UNIT / passes.pixelsPerUnit)});
  const lights = stage.lighting.darkness > MIN_LAMPLIT_DARKNESS ? meshes.flatMap(mesh => mesh.lights) : [];
  passes.drawSprites(layer, lampLightShader, listLampSprites(stage, lights), {uAlbedoWeight: 0});
  return layer;
}

/** Returns the variant of a surface shader that leaves out lamps and night where they would not show. */
export function defineLampFlag(shader: string, {lighting}: SceneContext): string {
  return defineFlags(shader, {HAS_LAMPS: lighting.darkness > MIN_LAMPLIT_DARKNESS});
}
