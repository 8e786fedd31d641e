import {encodeImage} from '@veduta/painter/page/canvas';
import {drawClayModel} from '@veduta/painter/page/clay/clayModel';
import {scheduleGarbageCollection} from '@veduta/painter/page/collectGarbage';
import {loadFonts} from '@veduta/painter/page/fonts';
import {Gpu} from '@veduta/painter/page/gpu/gpu';
import {createSceneFrames, isLargeFrame} from '@veduta/painter/page/sceneFrames';
import {startLoop} from '@veduta/painter/page/video/loop';
import {canEncodeVideo} from '@veduta/painter/page/video/mp4Writer';
import {startRecap} from '@veduta/painter/page/video/recap';
import type {Base64, DrawRequest, EncodedImage, PageApi} from '@veduta/painter/protocol/pageApi';

/** The entry point of the page script. */
export async function createPageApi(): Promise<PageApi> {
  await loadFonts();
  const gpu = new Gpu();
  return {
    canDraw: () => gpu.canDraw(),
    canEncodeVideo,
    drawImage: request => drawImage(gpu, request),
    drawClayModel: request => drawClayModel(gpu, request),
    drawLoopFrames: (request, phases) => drawLoopFrames(gpu, request, phases),
    startLoop: request => startLoop(gpu, request),
    startRecap,
  };
}

function drawImage(gpu: Gpu, request: DrawRequest): EncodedImage {
  const frames = createSceneFrames(gpu, request, {isAnimated: false});
  frames.drawFrame(0);
  const image = frames.readFrame();
  // This comes first, because the encoder needs two more copies of the frame.
  frames.dispose();
  if (isLargeFrame(request.size)) scheduleGarbageCollection();
  const format = frames.style.getGridWidth ? 'png' : 'jpeg';
  return {format, data: encodeImage(image, format)};
}

function drawLoopFrames(gpu: Gpu, request: DrawRequest, phases: number[]): Base64[] {
  const frames = createSceneFrames(gpu, request, {isAnimated: true});
  const jpegs = phases.map(phase => {
    frames.drawFrame(phase);
    frames.readFrame();
    const image = frames.applyZoom(phase);
    return encodeImage(image instanceof ImageData ? image : image.getImageData(0, 0, request.size.width, request.size.height));
  });
  frames.dispose();
  return jpegs;
}
