import type {Size} from '@veduta/domain/framing';
import {smoothStep} from '@veduta/painter/models/kit';
import {createCanvasContext} from '@veduta/painter/page/canvas';
import type {Mp4Writer} from '@veduta/painter/page/video/mp4Writer';
import type {SlideTiming} from '@veduta/painter/page/video/recapTiming';

const ZOOM_PER_FRAME = 0.0008;
/** A still slide repeats at this interval, which lets the encoder refine it and players show progress. */
const HOLD_INTERVAL_FRAME_COUNT = 5;

/** Returns a function that appends one slide to the video, dissolving from the slide before it. */
export function createSlideshow(writer: Mp4Writer, {width, height}: Size): (slide: HTMLCanvasElement, timing: SlideTiming) => Promise<void> {
  const frame = createCanvasContext({width, height}, {isOpaque: true});
  const image = new ImageData(width, height);

  /** `getImageData` would allocate a buffer for every frame, which takes longer than drawing the frame. */
  async function readFrame(): Promise<void> {
    const snapshot = new VideoFrame(frame.canvas, {timestamp: 0});
    await snapshot.copyTo(image.data, {format: 'RGBX'});
    snapshot.close();
  }

  return async (slide, {dissolveFrameCount, motionFrameCount, holdFrameCount}) => {
    const startZoom = ZOOM_PER_FRAME * (motionFrameCount - dissolveFrameCount);
    for (let step = 1; step <= motionFrameCount; step++) {
      // The frame still holds the previous step, so each step blends in a share of what remains.
      frame.globalAlpha = step < dissolveFrameCount ? 1 - smoothStep(dissolveFrameCount, 0, step) / smoothStep(dissolveFrameCount, 0, step - 1) : 1;
      const zoom = startZoom * (1 - step / motionFrameCount) ** 2;
      frame.drawImage(slide, (-width * zoom) / 2, (-height * zoom) / 2, width * (1 + zoom), height * (1 + zoom));
      await readFrame();
      // Without a key frame after a dissolve, the encoder leaves traces of the previous slide.
      await writer.addFrame(image, {isKeyFrame: step === dissolveFrameCount});
    }
    for (let remaining = holdFrameCount; remaining > 0; remaining -= HOLD_INTERVAL_FRAME_COUNT) {
      await writer.addFrame(image, {length: Math.min(remaining, HOLD_INTERVAL_FRAME_COUNT)});
    }
  };
}
