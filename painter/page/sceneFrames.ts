import {IMAGE_SIZES, type Size} from '@veduta/domain/framing';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Layout} from '@veduta/painter/models/scene/layout';
import type {Gpu} from '@veduta/painter/page/gpu/gpu';
import type {Layer} from '@veduta/painter/page/gpu/layer';
import {PassRenderer} from '@veduta/painter/page/gpu/passRenderer';
import {resizePixels} from '@veduta/painter/page/resizePixels';
import {createStage} from '@veduta/painter/page/stage/stage';
import {STYLE_DEFINITIONS} from '@veduta/painter/page/styles/registry';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';
import {createFrameZoom} from '@veduta/painter/page/video/frameZoom';
import type {FrameImage} from '@veduta/painter/page/video/mp4Writer';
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
  /** Applies the layout's zoom to the frame that was last read. The next call overwrites the result. */
  applyZoom(phase: number): FrameImage;
  dispose(): void;
}

/** The buffers of such a frame are too large to keep for the next job. */
export function isLargeFrame({width}: Size): boolean {
  return width > IMAGE_SIZES.standard.width;
}

function getPackedPixels({data}: ImageData): Int32Array {
  return new Int32Array(data.buffer);
}

function readOpaqueLayer(gpu: Gpu, layer: Layer, image: ImageData): void {
  // When the GPU process dies, a read can succeed without writing anything.
  const lastAlphaIndex = image.data.length - 1;
  image.data[lastAlphaIndex] = 0;
  gpu.readLayer(layer, image);
  gpu.assertNoError();
  if (image.data[lastAlphaIndex] !== OPAQUE_ALPHA) throw new Error('The frame is blank: its last pixel is not opaque.');
}

export function createSceneFrames(gpu: Gpu, {layoutJson, size}: DrawRequest, {isAnimated}: {isAnimated: boolean}): SceneFrames {
  const layout = JSON.parse(layoutJson) as Layout;
  const style = STYLE_DEFINITIONS[layout.design.style];
  const passes = new PassRenderer(gpu, (style.getGridWidth?.(layout) ?? size.width) / VIEW.width, isLargeFrame(size) ? 'free' : 'keep');
  const stage = createStage(passes, style, {layout, isAnimated});
  const drawStyleFrame = style.prepareFrames(stage);
  const image = new ImageData(size.width, size.height);
  const gridImage = style.getGridWidth ? new ImageData(stage.frame.target.width, stage.frame.target.height) : null;
  const zoomFrame = isAnimated && layout.loopZoom ? createFrameZoom(size, layout.loopZoom) : null;

  return {
    layout,
    style,
    drawFrame(phase) {
      passes.shareUniforms({uPhase: phase});
      drawStyleFrame(phase);
      gpu.flushCommands();
    },
    readFrame() {
      readOpaqueLayer(gpu, stage.frame, gridImage ?? image);
      if (gridImage) resizePixels(getPackedPixels(image), size, getPackedPixels(gridImage), gridImage);
      return image;
    },
    applyZoom: phase => zoomFrame?.(image, phase) ?? image,
    dispose: () => passes.dispose(),
  };
}
