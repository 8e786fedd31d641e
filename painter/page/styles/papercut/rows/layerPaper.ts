import type {BufferGeometry, Texture} from 'three';

import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layer, Region, ViewRect} from '@veduta/painter/page/gpu/layer';
import type {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {getFlatSupersampling} from '@veduta/painter/page/landscape/supersampling';
import choosePaperShader from '@veduta/painter/page/styles/papercut/rows/choosePaper.glsl';
import choosePaperVertexShader from '@veduta/painter/page/styles/papercut/rows/choosePaper.vertex.glsl';
import cutContoursShader from '@veduta/painter/page/styles/papercut/rows/cutContours.glsl';
import heightMomentsShader from '@veduta/painter/page/styles/papercut/rows/heightMoments.glsl';
import layerPaperShader from '@veduta/painter/page/styles/papercut/rows/layerPaper.glsl';
import paperOcclusionShader from '@veduta/painter/page/styles/papercut/rows/paperOcclusion.glsl';
import sampleHeightShader from '@veduta/painter/page/styles/papercut/rows/sampleHeight.glsl';

/** In view units. The soft shadows reach six times as far. */
const MOMENT_TAP_SPACING = 0.9;

/** Supersampled. */
export interface LayeredPaper {
  /** The output of choosePaper.glsl. */
  flat: Layer;
  /** Premultiplied, with the shadows that it casts on what lies behind. */
  shaded: Layer;
}

interface PaperOptions {
  area: ViewRect;
  region: Region;
  /** Cuts solid hills into sheets, which is slower. */
  hasLandforms?: boolean;
}

/** Returns the local mean and standard deviation of the sheets' height, from which a soft shadow needs one sample. */
function renderHeightMoments(passes: PassRenderer, area: ViewRect, uPaperDepth: Texture): Layer {
  const options = {area, resolution: passes.limitResolution(1 / MOMENT_TAP_SPACING), format: 'rgba16f'} as const;
  const samples = passes.renderLayer(sampleHeightShader, {...options, uniforms: {uPaperDepth}});
  const rows = passes.renderLayer(heightMomentsShader, {...options, uniforms: {uMoments: samples, uStep: [MOMENT_TAP_SPACING / area.width, 0]}});
  return passes.renderLayer(heightMomentsShader, {...options, uniforms: {uMoments: rows, uStep: [0, MOMENT_TAP_SPACING / area.height]}});
}

/** Draws meshes as stacked sheets of paper. */
export function renderLayeredPaper(passes: PassRenderer, geometries: readonly BufferGeometry[], {area, region, hasLandforms = false}: PaperOptions): LayeredPaper {
  const resolution = getFlatSupersampling(passes.pixelsPerUnit * VIEW.width);
  const flat = passes.createLayer({area, resolution, hasDepth: true, filter: 'nearest'});
  const shader = {vertex: choosePaperVertexShader, fragment: hasLandforms ? cutContoursShader : choosePaperShader};
  for (const geometry of geometries) passes.drawMesh(flat, shader, geometry, {uCutsContours: Number(hasLandforms)});
  const uPaperDepth = flat.target.depthTexture!;
  const uOcclusion = passes.renderLayer(paperOcclusionShader, {area, region, uniforms: {uPaperDepth}});
  const uMoments = renderHeightMoments(passes, area, uPaperDepth);
  const shaded = passes.renderLayer(layerPaperShader, {area, region, resolution, uniforms: {uPaper: flat, uPaperDepth, uOcclusion, uMoments}});
  return {flat, shaded};
}
