import type {Layer} from '@veduta/painter/page/gpu/layer';
import {getRows, renderRowReflections} from '@veduta/painter/page/landscape/rows';
import type {Stage} from '@veduta/painter/page/stage/stage';
import mirrorSideViewShader from '@veduta/painter/page/styles/pixel/town/mirrorSideView.glsl';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** Returns a function that draws the town over the sky in the frame, and then mirrors both in its water, ice and wet streets. */
export function prepareSideViewMirrors(stage: Stage, swatches: Layer, drawTown: (target: Layer, phase: number) => void): FrameDrawer {
  const {passes, frame, layout, townArea, findRegion} = stage;
  const region = findRegion({materials: ['water', 'ice', 'road', 'paving']});
  const town = passes.createLayer({area: townArea, filter: 'nearest'});
  drawTown(town, 0);
  const sky = passes.createLayer({area: frame.area, filter: 'nearest'});
  const uniforms = {uSwatches: swatches, uSky: sky, uReflections: renderRowReflections(stage, town, region, 'nearest'), uWaterline: getRows(layout).mirrors.at(0)?.level ?? 0};

  return phase => {
    passes.drawLayer(sky, frame);
    drawTown(frame, phase);
    passes.drawSprites(frame, mirrorSideViewShader, region, uniforms);
  };
}
