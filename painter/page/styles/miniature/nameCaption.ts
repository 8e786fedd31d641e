import type {Region} from '@veduta/domain/framing';
import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import {type Layer, toAreaUniform} from '@veduta/painter/page/gpu/layer';
import {defineFlags} from '@veduta/painter/page/gpu/shaderSource';
import {measureNameWidth, NAME_AREA} from '@veduta/painter/page/stage/plinthName';
import type {Stage} from '@veduta/painter/page/stage/stage';
import measureGroundShader from '@veduta/painter/page/styles/miniature/measureGround.glsl';
import nameCaptionShader from '@veduta/painter/page/styles/miniature/nameCaption.glsl';

/** Relative to the name on a plinth. */
const MAX_ENLARGEMENT = 0.85;
/** In view units. */
const SCRIM = {margin: 100, height: 34};
const SHADOW_MARGIN = 1;

/** Returns the town's name, centered in `region`, as a premultiplied layer. */
export function renderNameCaption(stage: Stage, region: Region, town: Layer): Layer {
  const {passes} = stage;
  const nameWidth = measureNameWidth(stage);
  const enlargement = Math.min(MAX_ENLARGEMENT, (region.width * VIEW.width) / nameWidth);
  const center = {x: VIEW.left + (region.left + region.width / 2) * VIEW.width, y: getViewHeight(1 - region.top - region.height / 2)};
  const letterArea = {...center, width: NAME_AREA.width * enlargement, height: NAME_AREA.height * enlargement};
  const uCaptionArea = toAreaUniform(letterArea);
  const uIsGroundPale = passes.createEmptyLayer();
  passes.fillLayer(uIsGroundPale, measureGroundShader, {uniforms: {uTown: town, uCaptionArea}});

  const uniforms = {uIsGroundPale, uCaptionArea};
  const area = {...center, width: nameWidth * enlargement + SCRIM.margin, height: SCRIM.height};
  const caption = passes.renderLayer(defineFlags(nameCaptionShader, {HAS_LETTERS: false}), {area, uniforms});
  const shadowArea = {...center, width: letterArea.width + 2 * SHADOW_MARGIN, height: letterArea.height + 2 * SHADOW_MARGIN};
  passes.fillLayer(caption, defineFlags(nameCaptionShader, {HAS_LETTERS: true}), {region: [shadowArea], uniforms});
  return caption;
}
