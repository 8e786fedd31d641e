import {getDesign} from '@veduta/painter/models/scene/design';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import type {Layer, ViewRect} from '@veduta/painter/page/gpu/layer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import {toUniforms} from '@veduta/painter/page/stage/sceneUniforms';
import type {Stage} from '@veduta/painter/page/stage/stage';
import backdropShader from '@veduta/painter/page/styles/miniature/sky/backdrop.glsl';
import {tintBackdrop} from '@veduta/painter/page/light/backdropTint';
import {drawCloudDeck} from '@veduta/painter/page/styles/miniature/sky/cloudDeck';
import cloudPuffShader from '@veduta/painter/page/styles/miniature/sky/cloudPuff.glsl';
import {listCloudPuffs} from '@veduta/painter/page/styles/miniature/sky/cloudPuffs';
import floorReflectionShader from '@veduta/painter/page/styles/miniature/sky/floorReflection.glsl';
import highSkyShader from '@veduta/painter/page/styles/miniature/sky/highSky.glsl';
import rainbowShader from '@veduta/painter/page/styles/miniature/sky/rainbow.glsl';
import rainShaftsShader from '@veduta/painter/page/styles/miniature/sky/rainShafts.glsl';
import sunbeamsShader from '@veduta/painter/page/styles/miniature/sky/sunbeams.glsl';
import toneMapSkyShader from '@veduta/painter/page/styles/miniature/sky/toneMapSky.glsl';
import type {TownLayers} from '@veduta/painter/page/styles/miniature/town/townLayers';

/** The backdrop has no sharp edge, so it needs no more pixels than this at any output size. */
const BACKDROP_PIXELS_PER_UNIT = 3.4;
const CLOUD_RESOLUTION = 0.6;
const FLOOR_AREA: ViewRect = {...FRAME_AREA, y: -34, height: 68};

export interface SkyLayers {
  /** Display colours. */
  backdrop: Layer;
  clouds: {cloud: Cloud; layer: Layer}[];
}

/** Draws everything behind the town that is the same in every frame. */
export function renderSkyLayers(stage: Stage, town: TownLayers): SkyLayers {
  return {backdrop: renderBackdrop(stage, town), clouds: stage.layout.sky.clouds.map(cloud => ({cloud, layer: renderCloud(stage, cloud)}))};
}

function renderBackdrop(stage: Stage, town: TownLayers): Layer {
  const {passes, weather, layout} = stage;
  const options = {area: FRAME_AREA, resolution: Math.min(0.7, BACKDROP_PIXELS_PER_UNIT / passes.pixelsPerUnit)};
  const {hasDetailedSky, hasOrnaments} = layout.profile;
  const light = passes.renderLayer(backdropShader, {...options, format: 'rgba16f', uniforms: toUniforms(tintBackdrop(stage, getDesign(layout, 'miniature').tint))});
  if (weather.rainfall > 0) passes.drawSprites(light, rainShaftsShader, [FRAME_AREA]);
  if (hasDetailedSky && weather.overcast < 1) passes.drawSprites(light, highSkyShader, [FRAME_AREA]);
  if (layout.effects.includes('rainbow')) passes.drawSprites(light, rainbowShader, [FRAME_AREA]);

  const backdrop = passes.renderLayer(toneMapSkyShader, {...options, uniforms: {uSource: light}});
  const hasCloudDeck = weather.overcast > 0 && weather.fog === 0;
  if (hasCloudDeck) drawCloudDeck(stage, backdrop);
  if (hasDetailedSky && hasCloudDeck) passes.drawSprites(backdrop, sunbeamsShader, [FRAME_AREA]);
  const floorGloss = Math.max(0.5 * weather.wetness, hasOrnaments ? 0.4 : 0);
  if (floorGloss > 0) passes.drawSprites(backdrop, floorReflectionShader, [{...FLOOR_AREA, opacity: floorGloss}], {uTown: town.color});
  if (town.glow) passes.drawLayer(backdrop, town.glow);
  return backdrop;
}

function renderCloud({passes, lighting, weather, toView}: Stage, cloud: Cloud): Layer {
  const area = {x: cloud.x, y: cloud.y + cloud.width * 0.19, width: cloud.width * 1.24, height: cloud.width * 0.54};
  const layer = passes.createLayer({area, resolution: CLOUD_RESOLUTION});
  passes.drawSprites(layer, cloudPuffShader, listCloudPuffs(cloud, toView(lighting.sunDirection.toArray())), {
    uCloudWidth: cloud.width,
    uSoftness: 0,
    uLitColor: lighting.cloudLitColor.clone().multiplyScalar(1.35 - 0.4 * weather.overcast),
    uShadeColor: lighting.cloudShadeColor,
  });
  return layer;
}
