import {listLampSprites} from '@veduta/painter/page/effects/lampSprites';
import type {Layer} from '@veduta/painter/page/gpu/layer';
import lampLightShader from '@veduta/painter/page/shaders/passes/lampLight.glsl';
import type {Stage} from '@veduta/painter/page/stage/stage';

const LAMP_PIXELS_PER_UNIT = 6;

/** Returns the linear light that the lamps cast on each surface of the G-buffer. */
export function renderLampLight(stage: Stage): Layer {
  const {passes, townArea, meshes} = stage;
  const layer = passes.createLayer({area: townArea, resolution: Math.min(1, LAMP_PIXELS_PER_UNIT / passes.pixelsPerUnit)});
  const lights = meshes.flatMap(mesh => mesh.lights);
  passes.drawSprites(layer, lampLightShader, listLampSprites(stage, lights), {uAlbedoWeight: 0});
  return layer;
}
