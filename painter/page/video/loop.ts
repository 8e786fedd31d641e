import {type Layout, LOOP_DURATION_SECONDS} from '@veduta/painter/models/scene/layout';
import {encodeImage} from '@veduta/painter/page/canvas';
import {scheduleGarbageCollection} from '@veduta/painter/page/collectGarbage';
import type {Gpu} from '@veduta/painter/page/gpu/gpu';
import {createSceneFrames} from '@veduta/painter/page/sceneFrames';
import {createMp4Writer, FRAMES_PER_SECOND} from '@veduta/painter/page/video/mp4Writer';
import type {DrawRequest, LoopWriter} from '@veduta/painter/protocol/pageApi';

const FRAME_COUNT = LOOP_DURATION_SECONDS * FRAMES_PER_SECOND;
const FRAMES_PER_STEP = 10;
/** Rain and snow change most of the picture in every frame, and smear at the lower rate. */
const BITS_PER_PIXEL = {dry: 0.2, wet: 0.28, opening: 0.6};
/** At the usual rate the key frame would be coarse, and the frames that share its budget would stand still. */
const OPENING_FRAME_COUNT = 8;

function getBitsPerPixel({effects}: Layout): number {
  return effects.includes('rain') || effects.includes('snow') ? BITS_PER_PIXEL.wet : BITS_PER_PIXEL.dry;
}

export function startLoop(gpu: Gpu, request: DrawRequest): LoopWriter {
  const frames = createSceneFrames(gpu, request, {isAnimated: true});
  const writer = createMp4Writer(request.size, {bitsPerPixel: BITS_PER_PIXEL.opening});
  const {frameRepeatCount = 1} = frames.style;
  let frameIndex = 0;
  frames.drawFrame(0);

  return {
    async addFrames() {
      const endIndex = Math.min(FRAME_COUNT, frameIndex + FRAMES_PER_STEP);
      while (frameIndex < endIndex) {
        const phase = frameIndex / FRAME_COUNT;
        if (frameIndex === OPENING_FRAME_COUNT) writer.setBitsPerPixel(getBitsPerPixel(frames.layout));
        frames.readFrame();
        frameIndex += frameRepeatCount;
        // The GPU process draws the next frame while this one is zoomed and encoded. The last of these is phase 0 again, for the poster.
        frames.drawFrame((frameIndex % FRAME_COUNT) / FRAME_COUNT);
        await writer.addFrame(frames.applyZoom(phase), {length: frameRepeatCount});
      }
      return frameIndex < FRAME_COUNT;
    },
    finishVideo: async () => ({posterJpeg: encodeImage(frames.readFrame()), ...(await writer.finishVideo())}),
    dispose() {
      writer.dispose();
      frames.dispose();
      // Reusing these would save the next video little time, and it would hold them besides its own.
      gpu.targets.disposeFreeTargets();
      gpu.flushCommands();
      scheduleGarbageCollection();
    },
  };
}
