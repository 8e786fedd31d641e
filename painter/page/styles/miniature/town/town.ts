import {MATERIALS} from '@veduta/painter/models/kit';
import {listLampSprites} from '@veduta/painter/page/effects/lampSprites';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import {getFadeOpacity} from '@veduta/painter/page/effects/particles';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import lampLightShader from '@veduta/painter/page/shaders/passes/lampLight.glsl';
import moverShader from '@veduta/painter/page/shaders/passes/mover.glsl';
import type {MoverLayer} from '@veduta/painter/page/stage/movers';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {prepareSwayingTown} from '@veduta/painter/page/stage/swayingTown';
import type {MirrorDrawers} from '@veduta/painter/page/styles/miniature/mirror/mirrors';
import {getSetting} from '@veduta/painter/page/styles/miniature/setting';
import animateTownShader from '@veduta/painter/page/styles/miniature/town/animateTown.glsl';
import describeMotionShader from '@veduta/painter/page/styles/miniature/town/describeMotion.glsl';
import glintShader from '@veduta/painter/page/styles/miniature/town/glint.glsl';
import {listGlints} from '@veduta/painter/page/styles/miniature/town/glints';
import {listMoverFootprints, type MoverFootprint} from '@veduta/painter/page/styles/miniature/town/moverFootprints';
import moverShadowShader from '@veduta/painter/page/styles/miniature/town/moverShadow.glsl';
import {listMoverShadows} from '@veduta/painter/page/styles/miniature/town/moverShadows';
import shadeMoverShader from '@veduta/painter/page/styles/miniature/town/shadeMover.vertex.glsl';
import {getShadingFlags, type TownLayers} from '@veduta/painter/page/styles/miniature/town/townLayers';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** The distance that a cloud's shadow travels in one loop: in scene units indoors, and outdoors per unit of focus distance. */
const CLOUD_SHADOW_TRAVEL = {indoors: 190, outdoors: 1.5};
/** A still shows the flash at its peak, which must not bleach the town. */
const TOWN_FLASH_STRENGTH = 0.3;
const LOW_SUN_SHADOW_STRENGTH = 0.6;

/** Only the aerial view is wide enough for a still to show cloud shadows beside a sunlit landmark. */
function getCloudShadowStrength({layout, weather}: Stage, phase: number): number {
  const isDay = layout.light.time === 'day';
  const envelope = layout.view === 'aerial' && isDay ? 1 : getFadeOpacity(phase, 0.2);
  return weather.sunVisibility ** 2 * envelope * (isDay ? 1 : LOW_SUN_SHADOW_STRENGTH);
}

/** Returns what draws the town over the sky of a frame. */
export function prepareStaticTown(stage: Stage, {color, region}: TownLayers): FrameDrawer {
  const {passes, frame, layout, townArea: area} = stage;
  if (!stage.isAnimated && getCloudShadowStrength(stage, 0) + getFlash(stage, 0) === 0) return () => passes.drawLayer(frame, color, region);

  const {lens} = layout.camera;
  const travel = lens && getSetting(layout) === 'outdoors' ? lens.focusDistance * CLOUD_SHADOW_TRAVEL.outdoors : CLOUD_SHADOW_TRAVEL.indoors;
  const uCloudShadowField = [0, lens ? lens.eye[2] - lens.focusDistance : 0, travel];
  const motion = passes.renderLayer(describeMotionShader, {
    area,
    region,
    filter: 'nearest',
    uniforms: {uCloudShadowField, uBackgroundBlur: Math.min(1, layout.world?.optics.blur ?? 0)},
  });
  // Open water is drawn over whatever lies under it, but a plinth also shows its water's cut side.
  const visibleTiles = lens ? {materials: MATERIALS.filter(material => material !== 'water'), margin: 1} : {};
  const drawTown = prepareSwayingTown(stage, frame, animateTownShader, visibleTiles);
  return phase => drawTown({uTown: color, uMotion: motion, uFlash: getFlash(stage, phase) * TOWN_FLASH_STRENGTH, uCloudShadowStrength: getCloudShadowStrength(stage, phase)});
}

function drawMovers(stage: Stage, movers: MoverLayer, footprints: MoverFootprint[]): void {
  const {passes, frame} = stage;
  passes.drawSprites(frame, moverShadowShader, listMoverShadows(stage, footprints));
  passes.drawSprites(frame, lampLightShader, listLampSprites(stage, movers.mesh.lights), {uAlbedoWeight: 1});
  passes.drawLayer(frame, movers.layer, movers.region);
}

/** Returns what draws the reflections and the movers over the static town. */
export function prepareMovingTown(stage: Stage, town: TownLayers, {drawMovingMirrors}: MirrorDrawers): FrameDrawer {
  const {passes, frame, renderMovers} = stage;
  const vertex = defineFlags(shadeMoverShader, {HAS_LAMPS: getShadingFlags(stage).HAS_LAMPS});
  return phase => {
    const movers = renderMovers?.({vertex, fragment: moverShader}, phase);
    const footprints = movers ? listMoverFootprints(movers.mesh) : [];
    drawMovingMirrors(phase, movers && {layer: movers.layer, footprints});
    passes.drawSprites(frame, glintShader, listGlints(stage, phase), {uTown: town.color});
    if (movers) drawMovers(stage, movers, footprints);
  };
}
