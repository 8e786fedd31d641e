import type {Region} from '@veduta/domain/framing';
import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import {type Layer, toAreaUniform} from '@veduta/painter/page/gpu/layer';
import {measureNameWidth, NAME_AREA} from '@veduta/painter/page/stage/plinthName';
import type {Stage} from '@veduta/painter/page/stage/stage';
import nameCaptionShader from '@veduta/painter/page/styles/miniature/nameCaption.glsl';

/** Relative to the name on a plinth. */
const MAX_ENLARGEMENT = 0.85;
/** In view units. */
const SCRIM = {margin: 150, height: 44};

/** Returns the town's name, centered in `region`, as a premultiplied layer. */
export function renderNameCaption(stage: Stage, region: Region, town: Layer): Layer {
  const nameWidth = measureNameWidth(stage);
  const enlargement = Math.min(MAX_ENLARGEMENT, (region.width * VIEW.width) / nameWidth);
  const center = {x: VIEW.left + (region.left + region.width / 2) * VIEW.width, y: getViewHeight(1 - region.top - region.height / 2)};
  return stage.passes.renderLayer(nameCaptionShader, {
    area: {...center, width: nameWidth * enlargement + SCRIM.margin, height: SCRIM.height},
    uniforms: {uTown: town, uCaptionArea: toAreaUniform({...center, width: NAME_AREA.width * enlargement, height: NAME_AREA.height * enlargement})},
  });
}
