import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layer} from '@veduta/painter/page/gpu/layer';
import {createStrip, getHorizonHeight, getRidgeArea, getSurroundings, shareLandscapeUniforms} from '@veduta/painter/page/landscape/landscape';
import type {PixelStage} from '@veduta/painter/page/styles/pixel/pixelStage';
import distantLandShader from '@veduta/painter/page/styles/pixel/town/distantLand.glsl';
import ridgesShader from '@veduta/painter/page/styles/pixel/town/ridges.glsl';

/** In view units. Open country is copied from this far below the end of the map. */
const COUNTRY_SOURCE_DEPTH = 34;
/** In view units. The distant land reaches this far into the map, which hides its straight end. */
const MAP_OVERLAP = 8;

export function drawRidges(stage: PixelStage, target: Layer): void {
  const {passes, layout, horizonLevel} = stage;
  if (!layout.world) return;
  shareLandscapeUniforms(stage);
  const area = getRidgeArea(layout);
  const uMapEnd = getHorizonHeight(layout);
  passes.drawSprites(target, ridgesShader, [{...area, y: area.y + horizonLevel - uMapEnd}], {uHorizonHeight: horizonLevel, uMapEnd});
}

/** Continues an isometric `map` to the horizon. A city continues as its foreground, and a smaller town as the country at the map's end. */
export function drawDistantLand({passes, layout, horizonLevel}: PixelStage, target: Layer, map: Layer): void {
  if (!layout.world || layout.camera.lens) return;
  const mapEnd = getHorizonHeight(layout);
  const isCity = getSurroundings(layout).ridges.some(type => type === 'towers' || type === 'rooftops');
  const uSourceLevel = isCity ? VIEW.bottom : mapEnd - COUNTRY_SOURCE_DEPTH;
  passes.drawSprites(target, distantLandShader, [createStrip(mapEnd - MAP_OVERLAP, horizonLevel)], {uMap: map, uMapEnd: mapEnd, uSourceLevel});
}
