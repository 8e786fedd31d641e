import {encodeJpeg} from '@veduta/painter/page/canvas';
import {loadFonts} from '@veduta/painter/page/fonts';
import {Gpu} from '@veduta/painter/page/gpu/gpu';
import {createSceneFrames, isLargeFrame} from '@veduta/painter/page/sceneFrames';
import {drawLoop} from '@veduta/painter/page/video/loop';
import {canEncodeVideo} from '@veduta/painter/page/video/mp4Writer';
import {startRecap} from '@veduta/painter/page/video/recap';
import type {Base64, DrawRequest, PageApi} from '@veduta/painter/protocol/pageApi';

/** V8's garbage collector. `last-resort` also shrinks the heap, but slows the next job. */
declare function gc(options: {type: 'major'; flavor: 'last-resort'}): void;

/** The entry point of the page script. */
export async function createPageApi(): Promise<PageApi> {
  await loadFonts();
  const gpu = new Gpu();
  return {
    canDraw: () => gpu.canDraw(),
    canEncodeVideo,
    drawImage: request => drawImage(gpu, request),
    drawLoopFrames: (request, phases) => drawLoopFrames(gpu, request, phases),
    drawLoop: request => drawLoop(gpu, request),
    startRecap,
  };
}

function drawImage(gpu: Gpu, request: DrawRequest): Base64 {
  const frames = createSceneFrames(gpu, request, {isAnimated: false});
  frames.drawFrame(0);
  const image = frames.readFrame();
  // This comes first, because the JPEG encoder needs two more copies of the frame.
  frames.dispose();
  // V8 would keep the large buffers of this job through several more. The timer runs after the reply.
  if (isLargeFrame(request.size)) setTimeout(() => gc({type: 'major', flavor: 'last-resort'}));
  return encodeJpeg(image);
}

function drawLoopFrames(gpu: Gpu, request: DrawRequest, phases: number[]): Base64[] {
  const frames = createSceneFrames(gpu, request, {isAnimated: true});
  const jpegs = phases.map(phase => {
    frames.drawFrame(phase);
    return encodeJpeg(frames.readFrame());
  });
  frames.dispose();
  return jpegs;
}
