import type {BufferGeometry} from 'three';

import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layer, Region, ViewRect} from '@veduta/painter/page/gpu/layer';
import type {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {getFlatSupersampling} from '@veduta/painter/page/landscape/supersampling';
import choosePaperShader from '@veduta/painter/page/styles/papercut/rows/choosePaper.glsl';
import cutContoursShader from '@veduta/painter/page/styles/papercut/rows/cutContours.glsl';
import layerPaperShader from '@veduta/painter/page/styles/papercut/rows/layerPaper.glsl';
import paperOcclusionShader from '@veduta/painter/page/styles/papercut/rows/paperOcclusion.glsl';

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

/** Draws meshes as stacked sheets of paper. */
export function renderLayeredPaper(passes: PassRenderer, geometries: readonly BufferGeometry[], {area, region, hasLandforms = false}: PaperOptions): LayeredPaper {
  const resolution = getFlatSupersampling(passes.pixelsPerUnit * VIEW.width);
  const flat = passes.createLayer({area, resolution, hasDepth: true, filter: 'nearest'});
  for (const geometry of geometries) passes.drawMesh(flat, hasLandforms ? cutContoursShader : choosePaperShader, geometry);
  const uPaperDepth = flat.target.depthTexture!;
  const uOcclusion = passes.renderLayer(paperOcclusionShader, {area, region, uniforms: {uPaperDepth}});
  const shaded = passes.renderLayer(layerPaperShader, {area, region, resolution, uniforms: {uPaper: flat, uPaperDepth, uOcclusion}});
  return {flat, shaded};
}
