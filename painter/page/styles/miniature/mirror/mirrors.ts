import {Color} from 'three';

import {FULL_TURN_DEGREES, getCosine, getSine} from '@veduta/painter/models/kit';
import {type Layer, type Region, toAreaUniform, type Uniforms} from '@veduta/painter/page/gpu/layer';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {coverRects} from '@veduta/painter/page/stage/tileGrid';
import {getLightSide} from '@veduta/painter/page/styles/miniature/atmosphere';
import describeWavesShader from '@veduta/painter/page/styles/miniature/mirror/describeWaves.glsl';
import drawMirrorShader from '@veduta/painter/page/styles/miniature/mirror/drawMirror.glsl';
import fillMirrorShader from '@veduta/painter/page/styles/miniature/mirror/fillMirror.glsl';
import mirroredMoverShader from '@veduta/painter/page/styles/miniature/mirror/mirroredMover.glsl';
import {listMoverReflections} from '@veduta/painter/page/styles/miniature/mirror/moverReflections';
import streakMirrorShader from '@veduta/painter/page/styles/miniature/mirror/streakMirror.glsl';
import traceMirrorShader from '@veduta/painter/page/styles/miniature/mirror/traceMirror.glsl';
import {getSetting} from '@veduta/painter/page/styles/miniature/setting';
import type {SkyLayers} from '@veduta/painter/page/styles/miniature/sky/skyLayers';
import type {MoverFootprint} from '@veduta/painter/page/styles/miniature/town/moverFootprints';
import type {TownLayers} from '@veduta/painter/page/styles/miniature/town/townLayers';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const WATER = ['water', 'pool'] as const;
const STREETS = ['road', 'paving'] as const;
const REFLECTION_PIXELS_PER_UNIT = 5.2;
const MIN_REFLECTION_RESOLUTION = 0.5;
/** In view units. */
const FILL_RADIUS = 6;
/** Per loop, in calm air. */
const WAVE_CYCLES = {swell: 2, ripple: 4};
const DAY_GLITTER = 0.22;
/** How far the setts and ripples of a wet street can displace a reflection, in view units. */
const STREET_RIPPLE_MARGIN = 3;
const MIRROR_SHADERS = {plain: defineFlags(drawMirrorShader, {HAS_MOVERS: false}), withMovers: defineFlags(drawMirrorShader, {HAS_MOVERS: true})};

export interface MirrorDrawers {
  /** Draws the wet streets away from water. They ripple so slowly that a video can hold them for two frames. */
  drawWetStreets: FrameDrawer;
  /** Draws the water and the reflections of `movers`, which is absent from a still, whose movers are part of the town. */
  drawMovingMirrors: (phase: number, movers?: {layer: Layer; footprints: MoverFootprint[]}) => void;
}

function isHighCamera({layout}: Stage): boolean {
  return getSetting(layout) !== 'outdoors' || layout.view === 'aerial';
}

/** Returns the value of `uGlitter`. */
function getGlitter(stage: Stage): number[] {
  const {layout, weather, lighting} = stage;
  const moonlight = weather.moonVisibility * getSine(180 * weather.moonPhase);
  const lowSunlight = lighting.darkness > 0 ? weather.sunVisibility : 0;
  const isSunInFrame = getSetting(layout) === 'studio';
  const pathX = moonlight > 0 || isSunInFrame ? layout.sky.disc.x : getLightSide(stage) * 66;
  return [DAY_GLITTER * weather.sunVisibility, 0.75 * Math.max(moonlight, lowSunlight), pathX];
}

function renderMirrorLayers(stage: Stage, town: TownLayers, sky: SkyLayers, region: Region): Uniforms {
  const {passes, townArea: area} = stage;
  const options = {area, region, resolution: Math.max(MIN_REFLECTION_RESOLUTION, passes.limitResolution(REFLECTION_PIXELS_PER_UNIT))};
  const uIsHighCamera = Number(isHighCamera(stage));
  const skyUniforms = {uBackdrop: sky.backdrop, uClouds: sky.cloudscape, uCloudArea: toAreaUniform(sky.cloudscape.area), uIsHighCamera};
  const trace = passes.renderLayer(traceMirrorShader, {...options, filter: 'nearest', uniforms: {uRadiance: town.radiance, ...skyUniforms}});
  const streaks = passes.renderLayer(streakMirrorShader, {...options, uniforms: {uSource: trace}});
  const uReflection = passes.renderLayer(fillMirrorShader, {...options, region: undefined, uniforms: {uSource: streaks, uBlurred: passes.blurLayer(streaks, FILL_RADIUS)}});
  const waves = passes.renderLayer(describeWavesShader, {area, region, attachmentCount: 2, filter: 'nearest', uniforms: {uTrace: trace, uIsHighCamera}});
  const [uWaves, uMirrorProperties] = waves.target.textures;
  return {uReflection, uWaves, uMirrorProperties};
}

/** Returns what draws water and wet streets. */
export function prepareMirrors(stage: Stage, town: TownLayers, sky: SkyLayers): MirrorDrawers {
  const {passes, frame, weather, lighting, findRegion, townArea: area} = stage;
  const region = findRegion({materials: weather.wetness > 0 ? [...WATER, ...STREETS] : WATER});
  if (region.length === 0) return {drawWetStreets: () => undefined, drawMovingMirrors: () => undefined};

  const foamLight = lighting.sunColor.clone().multiplyScalar(0.4).add(lighting.ambientColor);
  const uniforms = {
    ...renderMirrorLayers(stage, town, sky, region),
    uTown: town.color,
    uFoamColor: new Color().fromArray(foamLight.toArray().map(value => Math.min(1, Math.sqrt(value)))),
    uGlitter: getGlitter(stage),
  };
  // From above, a mover hides most of its own reflection.
  const hasMirroredMovers = stage.isAnimated && !isHighCamera(stage);
  const mirroredMovers = hasMirroredMovers ? passes.createLayer({area, resolution: MIN_REFLECTION_RESOLUTION, filter: 'nearest'}) : null;
  const speed = 1 + weather.gale;
  const waterRegion = findRegion({materials: WATER});
  const streetRegion = weather.wetness > 0 ? findRegion({materials: STREETS, excludedMaterials: WATER}) : [];

  function getUniforms(phase: number): Uniforms {
    const angles = [WAVE_CYCLES.swell, WAVE_CYCLES.ripple].map(cycleCount => FULL_TURN_DEGREES * cycleCount * speed * phase);
    return {...uniforms, uWavePhases: angles.flatMap(angle => [getCosine(angle), getSine(angle)])};
  }

  return {
    drawWetStreets: phase => passes.drawSprites(frame, MIRROR_SHADERS.plain, streetRegion, getUniforms(phase)),
    drawMovingMirrors(phase, movers) {
      if (!mirroredMovers || !movers) {
        passes.drawSprites(frame, MIRROR_SHADERS.plain, waterRegion, getUniforms(phase));
        return;
      }
      const reflections = listMoverReflections(stage.layout.camera, movers.footprints);
      passes.gpu.clearLayer(mirroredMovers);
      passes.drawSprites(mirroredMovers, mirroredMoverShader, reflections, {uMovers: movers.layer});
      const moverRegion = streetRegion.length > 0 ? coverRects(reflections, area, STREET_RIPPLE_MARGIN) : [];
      passes.drawSprites(frame, MIRROR_SHADERS.withMovers, coverRects([...waterRegion, ...moverRegion], area), {...getUniforms(phase), uMirroredMovers: mirroredMovers});
    },
  };
}
