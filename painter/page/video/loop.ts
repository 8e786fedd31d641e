import {LOOP_DURATION_SECONDS} from '@veduta/painter/models/scene/layout';
import {encodeJpeg} from '@veduta/painter/page/canvas';
import type {Gpu} from '@veduta/painter/page/gpu/gpu';
import {createSceneFrames} from '@veduta/painter/page/sceneFrames';
import {createMp4Writer, FRAMES_PER_SECOND} from '@veduta/painter/page/video/mp4Writer';
import type {DrawRequest, EncodedVideo} from '@veduta/painter/protocol/pageApi';

const FRAME_COUNT = LOOP_DURATION_SECONDS * FRAMES_PER_SECOND;
/** Rain and snow change most of the picture in every frame, and smear at the lower rate. */
const BITS_PER_PIXEL = {dry: 0.16, wet: 0.28};

export async function drawLoop(gpu: Gpu, request: DrawRequest): Promise<EncodedVideo> {
  const frames = createSceneFrames(gpu, request, {isAnimated: true});
  const bitsPerPixel = frames.layout.weather.rainfall + frames.layout.weather.snowfall === 0 ? BITS_PER_PIXEL.dry : BITS_PER_PIXEL.wet;
  const writer = createMp4Writer(request.size, {bitsPerPixel});
  frames.drawFrame(0);
  for (let index = 1; index <= FRAME_COUNT; index++) {
    const image = frames.readFrame();
    // The GPU process draws the next frame while this one is encoded. The last of these is phase 0 again.
    frames.drawFrame((index % FRAME_COUNT) / FRAME_COUNT);
    await writer.addFrame(image);
  }
  const posterJpeg = encodeJpeg(frames.readFrame());
  frames.dispose();
  return {...(await writer.finishVideo()), posterJpeg};
}
