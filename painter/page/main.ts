import {encodeJpeg} from '@veduta/painter/page/canvas';
import {loadFonts} from '@veduta/painter/page/fonts';
import {Gpu} from '@veduta/painter/page/gpu/gpu';
import {createSceneFrames} from '@veduta/painter/page/sceneFrames';
import {drawLoop} from '@veduta/painter/page/video/loop';
import {canEncodeVideo} from '@veduta/painter/page/video/mp4Writer';
import {startRecap} from '@veduta/painter/page/video/recap';
import type {Base64, DrawRequest, PageApi} from '@veduta/painter/protocol/pageApi';

/** The entry point of the page script. */
export async function createPageApi(): Promise<PageApi> {
  await loadFonts();
  const gpu = new Gpu();
  return {
    canDraw: () => gpu.canDraw(),
    canEncodeVideo,
    drawImage: request => drawJpegs(gpu, request, {phases: [0], isAnimated: false})[0],
    drawLoopFrames: (request, phases) => drawJpegs(gpu, request, {phases, isAnimated: true}),
    drawLoop: request => drawLoop(gpu, request),
    startRecap,
  };
}

function drawJpegs(gpu: Gpu, request: DrawRequest, {phases, isAnimated}: {phases: number[]; isAnimated: boolean}): Base64[] {
  const frames = createSceneFrames(gpu, request, {isAnimated});
  const jpegs = phases.map(phase => {
    frames.drawFrame(phase);
    return encodeJpeg(frames.readFrame());
  });
  frames.dispose();
  return jpegs;
}
