import type {BufferGeometry} from 'three';

import type {Layer, Region, ViewRect} from '@veduta/painter/page/gpu/layer';
import type {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import choosePaperShader from '@veduta/painter/page/styles/papercut/rows/choosePaper.glsl';
import cutContoursShader from '@veduta/painter/page/styles/papercut/rows/cutContours.glsl';
import layerPaperShader from '@veduta/painter/page/styles/papercut/rows/layerPaper.glsl';

const SUPERSAMPLING = 2;

/** At twice the frame's resolution. */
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
  const flat = passes.createLayer({area, resolution: SUPERSAMPLING, hasDepth: true, filter: 'nearest'});
  for (const geometry of geometries) passes.drawMesh(flat, hasLandforms ? cutContoursShader : choosePaperShader, geometry);
  const shaded = passes.renderLayer(layerPaperShader, {area, region, resolution: SUPERSAMPLING, uniforms: {uPaper: flat, uPaperDepth: flat.target.depthTexture!}});
  return {flat, shaded};
}
