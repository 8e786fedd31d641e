import type {Material} from '@veduta/painter/models/kit';
import {getLandmark} from '@veduta/painter/models/landmarks/registry';
import {ROW_DEPTHS, ROW_GAP} from '@veduta/painter/models/paper/dimensions';
import type {Layout, LayoutObject} from '@veduta/painter/models/scene/layout';
import type {Layer, Uniforms} from '@veduta/painter/page/gpu/layer';
import {getRows, renderRowReflections} from '@veduta/painter/page/landscape/rows';
import type {Stage} from '@veduta/painter/page/stage/stage';
import cutReflectionsShader from '@veduta/painter/page/styles/papercut/rows/cutReflections.glsl';
import findLightsShader from '@veduta/painter/page/styles/papercut/rows/findLights.glsl';
import findMirroredShader from '@veduta/painter/page/styles/papercut/rows/findMirrored.glsl';
import finishRowsShader from '@veduta/painter/page/styles/papercut/rows/finishRows.glsl';
import {renderLayeredPaper} from '@veduta/painter/page/styles/papercut/rows/layerPaper';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** In view units. */
const SHADOW_MARGIN = 6.5;
const GLOW_RADIUS = 4;
const REFLECTION_BLUR_RADIUS = 3;
const GLOW_PIXELS_PER_UNIT = 1.5;
const DEFAULT_FOCUS = {x: 0, y: 30, width: 100, height: 70, lightness: 0};

/** Returns the uniforms that locate the zones of depth and the leading landmark. */
export function getRowUniforms(layout: Layout): Uniforms {
  const {horizonLevel, promenadeDepth, frontDepth, distanceDepth = ROW_DEPTHS.town, frameDepth = frontDepth + ROW_GAP, focus = DEFAULT_FOCUS} = getRows(layout);
  const townDepth = Math.max(distanceDepth, ROW_DEPTHS.town);
  return {
    uDistanceDepths: [ROW_DEPTHS.back, distanceDepth],
    uTownDepth: townDepth,
    uPromenadeDepth: Math.max(promenadeDepth, townDepth + ROW_GAP),
    uFrameDepths: [frameDepth + ROW_GAP / 2, Math.max(frontDepth, frameDepth + ROW_GAP)],
    uFocus: [focus.x, focus.y, focus.width, focus.height],
    uHorizonLevel: horizonLevel,
    uFocusLightness: focus.lightness,
  };
}

function isLandform({model}: LayoutObject): boolean {
  if (model.type !== 'landmark') return false;
  const landmark = getLandmark(model.id);
  return landmark.site === 'backdrop' || 'hill' in landmark;
}

function prepareReflections(stage: Stage, uRows: Layer, uLights: Layer): FrameDrawer | null {
  const {passes, frame, layout, weather, findRegion} = stage;
  const materials: Material[] = weather.wetness > 0 ? ['water', 'ice', 'road', 'paving'] : ['water', 'ice'];
  const region = findRegion({materials});
  if (getRows(layout).mirrors.length === 0 || region.length === 0) return null;
  const source = passes.renderLayer(findMirroredShader, {area: stage.townArea, resolution: passes.limitResolution(GLOW_PIXELS_PER_UNIT), uniforms: {uRows, uLights}});
  const reflections = passes.blurLayer(renderRowReflections(stage, source, findRegion({materials, margin: SHADOW_MARGIN}), 'linear'), REFLECTION_BLUR_RADIUS);
  return () => passes.drawSprites(frame, cutReflectionsShader, region, {uReflections: reflections});
}

/** The fixed rows of the town. In a still they include the movers. */
export function prepareRows(stage: Stage): FrameDrawer {
  const {passes, frame, geometries, layout, townArea: area, findRegion} = stage;
  const region = findRegion({margin: SHADOW_MARGIN});
  const {flat, shaded} = renderLayeredPaper(passes, geometries, {area, region, hasLandforms: layout.objects.some(isLandform)});
  const lights = passes.renderLayer(findLightsShader, {area, resolution: GLOW_PIXELS_PER_UNIT / passes.pixelsPerUnit, uniforms: {uPaper: flat}});
  const rows = passes.renderLayer(finishRowsShader, {area, region, filter: 'nearest', uniforms: {uRows: shaded, uGlow: passes.blurLayer(lights, GLOW_RADIUS)}});
  passes.disposeLayer(flat);
  passes.disposeLayer(shaded);
  const drawReflections = prepareReflections(stage, rows, lights);
  return phase => {
    passes.drawLayer(frame, rows, region);
    drawReflections?.(phase);
  };
}
