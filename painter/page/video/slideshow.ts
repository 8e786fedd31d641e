import type {Size} from '@veduta/domain/framing';
import {createCanvasContext} from '@veduta/painter/page/canvas';
import type {Mp4Writer} from '@veduta/painter/page/video/mp4Writer';
import type {SlideTiming} from '@veduta/painter/page/video/recapTiming';

const ZOOM_PER_FRAME = 0.0008;

/** Returns a function that appends one slide to the video, dissolving from the slide before it. */
export function createSlideshow(writer: Mp4Writer, {width, height}: Size, holdInterval: number): (slide: HTMLCanvasElement, timing: SlideTiming) => Promise<void> {
  const frame = createCanvasContext({width, height}, {isOpaque: true});

  return async (slide, {dissolveFrameCount, motionFrameCount, holdFrameCount}) => {
    const startZoom = ZOOM_PER_FRAME * (motionFrameCount - dissolveFrameCount);
    for (let step = 1; step <= motionFrameCount; step++) {
      // The frame still holds the previous step, so equal steps blend in a growing share of what remains.
      frame.globalAlpha = 1 / Math.max(1, dissolveFrameCount - step + 1);
      const zoom = startZoom * (1 - step / motionFrameCount) ** 2;
      frame.drawImage(slide, (-width * zoom) / 2, (-height * zoom) / 2, width * (1 + zoom), height * (1 + zoom));
      // Without a key frame after a dissolve, the encoder leaves traces of the previous slide.
      const isKeyFrame = step === dissolveFrameCount;
      await writer.addFrame(frame, {isKeyFrame, length: step === motionFrameCount ? 1 + holdFrameCount : 1, repeatInterval: holdInterval});
    }
  };
}
