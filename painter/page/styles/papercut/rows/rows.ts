import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {Uniforms} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import findLightsShader from '@veduta/painter/page/styles/papercut/rows/findLights.glsl';
import finishRowsShader from '@veduta/painter/page/styles/papercut/rows/finishRows.glsl';
import {renderLayeredPaper} from '@veduta/painter/page/styles/papercut/rows/layerPaper';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** In view units. */
const SHADOW_MARGIN = 5;
const GLOW_RADIUS = 4;
const GLOW_PIXELS_PER_UNIT = 1.5;

/** Returns the z of the nearest row. */
export function getFrontDepth({objects}: Layout): number {
  return Math.max(...objects.map(object => object.z));
}

/** Returns the uniforms of choosePaper.glsl. */
export function getDepthUniforms(layout: Layout): Uniforms {
  const houseDepths = layout.objects.filter(({model}) => model.type === 'house').map(house => house.z);
  return {uTownDepth: ROW_DEPTHS.town, uPromenadeDepth: Math.max(ROW_DEPTHS.town + 1, ...houseDepths), uFrontDepth: getFrontDepth(layout)};
}

/** The fixed rows of the town. In a still they include the movers. */
export function prepareRows({passes, frame, geometries, townArea: area, findRegion}: Stage): FrameDrawer {
  const region = findRegion({margin: SHADOW_MARGIN});
  const {flat, shaded} = renderLayeredPaper(passes, geometries, area, region);
  const lights = passes.renderLayer(findLightsShader, {area, resolution: GLOW_PIXELS_PER_UNIT / passes.pixelsPerUnit, uniforms: {uPaper: flat}});
  const rows = passes.renderLayer(finishRowsShader, {area, region, filter: 'nearest', uniforms: {uRows: shaded, uGlow: passes.blurLayer(lights, GLOW_RADIUS)}});
  passes.disposeLayer(flat);
  passes.disposeLayer(shaded);
  return () => passes.drawLayer(frame, rows, region);
}
