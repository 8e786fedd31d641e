import {getDesign} from '@veduta/painter/models/scene/design';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import {getBoltOrigin} from '@veduta/painter/page/effects/lightning';
import type {Layer} from '@veduta/painter/page/gpu/layer';
import type {LayerOptions} from '@veduta/painter/page/gpu/passRenderer';
import {tintBackdrop} from '@veduta/painter/page/light/backdropTint';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import {toUniforms} from '@veduta/painter/page/stage/sceneUniforms';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {getSkySpan} from '@veduta/painter/page/styles/miniature/atmosphere';
import {getSetting} from '@veduta/painter/page/styles/miniature/setting';
import backdropShader from '@veduta/painter/page/styles/miniature/sky/backdrop.glsl';
import {type CloudLayer, renderCloud, renderCloudscape} from '@veduta/painter/page/styles/miniature/sky/cloudLayers';
import {drawFloorReflection} from '@veduta/painter/page/styles/miniature/sky/floorReflection';
import highSkyShader from '@veduta/painter/page/styles/miniature/sky/highSky.glsl';
import outdoorSkyShader from '@veduta/painter/page/styles/miniature/sky/outdoorSky.glsl';
import rainbowShader from '@veduta/painter/page/styles/miniature/sky/rainbow.glsl';
import rainShaftsShader from '@veduta/painter/page/styles/miniature/sky/rainShafts.glsl';
import sunbeamsShader from '@veduta/painter/page/styles/miniature/sky/sunbeams.glsl';
import toneMapSkyShader from '@veduta/painter/page/styles/miniature/sky/toneMapSky.glsl';
import type {TownLayers} from '@veduta/painter/page/styles/miniature/town/townLayers';

/** The backdrop has no sharp edge, so it needs no more pixels than this at any output size. */
const BACKDROP_PIXELS_PER_UNIT = 3.4;
/** In view units. `drop` is from the bolt's start down to the cloud's base. */
const THUNDERHEAD = {width: 84, height: 24, drop: 8};
const FIRST_BANK_FRACTIONS = {outdoors: 0.36, indoors: 0.27};
const STORM_LOWERING = 0.4;
const POLISHED_FLOOR_GLOSS = 0.4;
const WET_FLOOR_GLOSS = 0.5;
/** The center and radius, in view units. */
const STUDIO_RAINBOW = [0, 8, 62];
const TABLETOP_RAINBOW = [14, 22, 62];

export interface SkyLayers {
  /** Display colors. */
  backdrop: Layer;
  /** The distant clouds. Empty in the studio. */
  cloudscape: Layer;
  clouds: CloudLayer[];
}

/** Returns the clouds that are drawn in front of lightning. Under an open sky that is one thunderhead, which hides the bolt's start. */
function listHangingClouds({layout, weather}: Stage): Cloud[] {
  if (getSetting(layout) !== 'outdoors') return layout.sky.clouds;
  if (weather.lightning === 0) return [];
  const [x, y] = getBoltOrigin(layout);
  return [{x, y: y - THUNDERHEAD.drop, width: THUNDERHEAD.width, height: THUNDERHEAD.height, seed: layout.seed}];
}

/** Draws everything behind the town that is the same in every frame. */
export function renderSkyLayers(stage: Stage, town: TownLayers): SkyLayers {
  const {cloudscape} = stage.layout.sky;
  return {
    backdrop: renderBackdrop(stage, town),
    cloudscape: cloudscape ? renderCloudscape(stage, cloudscape) : stage.passes.createEmptyLayer(),
    clouds: listHangingClouds(stage).map(cloud => renderCloud(stage, cloud)),
  };
}

/** A rainbow stands opposite the sun, and ends below the app's text. */
function getRainbowCircle(stage: Stage): number[] {
  const setting = getSetting(stage.layout);
  if (setting === 'studio') return STUDIO_RAINBOW;
  if (setting === 'tabletop') return TABLETOP_RAINBOW;
  const {horizon, height} = getSkySpan(stage);
  const [radius, altitude] = setting === 'outdoors' ? [105, 0.66] : [50, 0.72];
  return [-0.3 * radius * Math.sign(stage.layout.sky.disc.x), horizon + height * altitude - radius, radius];
}

/** A storm hangs lower, so that its rain and lightning show against cloud. So does a model's sky, behind its low landmarks. */
function getFirstBankFraction({layout, weather}: Stage): number {
  const fraction = FIRST_BANK_FRACTIONS[getSetting(layout) === 'outdoors' ? 'outdoors' : 'indoors'];
  return fraction * (1 - STORM_LOWERING * Math.max(weather.lightning, weather.rainfall ** 2));
}

function renderSkyLight(stage: Stage, options: LayerOptions): Layer {
  const {passes, weather, layout} = stage;
  const setting = getSetting(layout);
  const uniforms = {...toUniforms(tintBackdrop(stage, getDesign(layout, 'miniature').tint)), uFirstBankFraction: getFirstBankFraction(stage)};
  const light = passes.renderLayer(setting === 'studio' ? backdropShader : outdoorSkyShader, {...options, format: 'rgba16f', uniforms});
  if (weather.rainfall > 0) passes.drawSprites(light, rainShaftsShader, [FRAME_AREA]);
  if (layout.profile.hasDetailedSky && weather.overcast < 1) passes.drawSprites(light, highSkyShader, [FRAME_AREA], {uHasSunDisc: Number(setting === 'studio')});
  if (layout.effects.includes('rainbow')) passes.drawSprites(light, rainbowShader, [FRAME_AREA], {uCircle: getRainbowCircle(stage)});
  return light;
}

function getFloorGloss({weather, layout}: Stage): number {
  return Math.max(WET_FLOOR_GLOSS * weather.wetness, layout.profile.hasOrnaments ? POLISHED_FLOOR_GLOSS : 0);
}

function renderBackdrop(stage: Stage, town: TownLayers): Layer {
  const {passes, layout, weather} = stage;
  const options = {area: FRAME_AREA, resolution: passes.limitResolution(BACKDROP_PIXELS_PER_UNIT)};
  const backdrop = passes.renderLayer(toneMapSkyShader, {...options, uniforms: {uSource: renderSkyLight(stage, options)}});
  if (getSetting(layout) === 'studio') drawFloorReflection(stage, backdrop, town.color, getFloorGloss(stage));
  const hasBrokenCloud = weather.overcast > 0 && weather.fog + weather.lightning === 0 && layout.light.time !== 'night';
  if (layout.profile.hasDetailedSky && hasBrokenCloud) passes.drawSprites(backdrop, sunbeamsShader, [FRAME_AREA]);
  return backdrop;
}
