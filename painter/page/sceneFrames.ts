import {IMAGE_SIZES, type Size} from '@veduta/domain/framing';
import {getSine, interpolate} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout, LoopZoom} from '@veduta/painter/models/scene/layout';
import type {Gpu} from '@veduta/painter/page/gpu/gpu';
import {toAreaUniform, type ViewRect} from '@veduta/painter/page/gpu/layer';
import {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import copyShader from '@veduta/painter/page/shaders/passes/copy.glsl';
import {createStage} from '@veduta/painter/page/stage/stage';
import {STYLE_DEFINITIONS} from '@veduta/painter/page/styles/registry';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';
import type {DrawRequest} from '@veduta/painter/protocol/pageApi';

const OPAQUE_ALPHA = 255;

/** The frames of one scene. A job that fails in the page need not call `dispose`, because the host then replaces the browser. */
export interface SceneFrames {
  layout: Layout;
  style: StyleDefinition;
  /** Starts the drawing of the frame at `phase`, from 0 to 1. */
  drawFrame(phase: number): void;
  /** Waits for the last frame that was drawn. The next call overwrites the result. */
  readFrame(): ImageData;
  dispose(): void;
}

/** The buffers of such a frame are too large to keep for the next job. */
export function isLargeFrame({width}: Size): boolean {
  return width > IMAGE_SIZES.standard.width;
}

/** Returns where `area` appears at `phase`. The zoom is at rest at phase 0, so the loop has no seam. */
function getZoomedArea(area: ViewRect, {x, y, maxScale}: LoopZoom, phase: number): ViewRect {
  const scale = interpolate(1, maxScale, getSine(180 * phase) ** 2);
  return {x: interpolate(x, area.x, scale), y: interpolate(y, area.y, scale), width: area.width * scale, height: area.height * scale};
}

export function createSceneFrames(gpu: Gpu, {layoutJson, size}: DrawRequest, {isAnimated}: {isAnimated: boolean}): SceneFrames {
  const layout = JSON.parse(layoutJson) as Layout;
  const style = STYLE_DEFINITIONS[layout.design.style];
  const passes = new PassRenderer(gpu, (style.getGridWidth?.(layout) ?? size.width) / VIEW.width, isLargeFrame(size) ? 'free' : 'keep');
  const stage = createStage(passes, style, {layout, isAnimated});
  const drawStyleFrame = style.prepareFrames(stage);
  const zoom = isAnimated ? layout.loopZoom : null;
  const output = style.getGridWidth || zoom ? passes.createLayer({area: stage.frame.area, resolution: size}) : stage.frame;
  const image = new ImageData(size.width, size.height);

  return {
    layout,
    style,
    drawFrame(phase) {
      passes.shareUniforms({uPhase: phase});
      drawStyleFrame(phase);
      const frameArea = zoom ? getZoomedArea(stage.frame.area, zoom, phase) : stage.frame.area;
      if (output !== stage.frame) passes.fillLayer(output, copyShader, {uniforms: {uSource: stage.frame, uSourceArea: toAreaUniform(frameArea)}});
      gpu.flushCommands();
    },
    readFrame() {
      // When the GPU process dies, a read can succeed without writing anything.
      const lastAlphaIndex = image.data.length - 1;
      image.data[lastAlphaIndex] = 0;
      gpu.readLayer(output, image);
      gpu.assertNoError();
      if (image.data[lastAlphaIndex] !== OPAQUE_ALPHA) throw new Error('The frame is blank: its last pixel is not opaque.');
      return image;
    },
    dispose: () => passes.dispose(),
  };
}
