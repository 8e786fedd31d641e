import {INK_COLORS} from '@veduta/domain/framing';
import {smoothStep} from '@veduta/painter/models/kit';
import {createCanvasContext, encodeJpeg} from '@veduta/painter/page/canvas';
import {createMp4Writer} from '@veduta/painter/page/video/mp4Writer';
import {createRecapMosaic} from '@veduta/painter/page/video/recapMosaic';
import {drawScrim, drawText, type TextStyle} from '@veduta/painter/page/video/recapText';
import {getRecapTiming} from '@veduta/painter/page/video/recapTiming';
import type {RecapOutline, RecapWriter} from '@veduta/painter/protocol/pageApi';

const TITLE_STYLE: TextStyle = {centre: 0.185, fontSize: 0.11, weight: 900};
const CAPTION_STYLE: TextStyle = {centre: 0.185, fontSize: 0.056, weight: 900};
/** The dissolves that leave the title and enter the ending. */
const SLOW_TRANSITION_FRAME_COUNT = 15;

/** Encodes each scene as it arrives, so only one is ever in memory. */
export async function startRecap(outline: RecapOutline): Promise<RecapWriter> {
  const {title, sceneCount, size} = outline;
  const timing = getRecapTiming(sceneCount);
  const writer = await createMp4Writer(size, {bitsPerPixel: 0.16, keyFrameSeconds: 4});
  const mosaic = createRecapMosaic(outline);
  const frame = createCanvasContext(size, {isOpaque: true});
  const slide = createCanvasContext(size, {isOpaque: true});
  const readFrame = (): ImageData => frame.getImageData(0, 0, size.width, size.height);
  let posterJpeg: Uint8Array = new Uint8Array();
  let sceneIndex = 0;

  /** Dissolves from the current frame to `target`, then holds it. */
  async function showSlide(target: HTMLCanvasElement, transitionFrameCount: number, holdFrameCount: number): Promise<void> {
    for (let step = 1; step < transitionFrameCount; step++) {
      // The frame already holds the previous step, so this blends in a share of what remains.
      frame.globalAlpha = 1 - smoothStep(transitionFrameCount, 0, step) / smoothStep(transitionFrameCount, 0, step - 1);
      frame.drawImage(target, 0, 0);
      await writer.addFrame(readFrame());
    }
    frame.globalAlpha = 1;
    frame.drawImage(target, 0, 0);
    const image = readFrame();
    for (let index = 0; index <= holdFrameCount; index++) await writer.addFrame(image);
  }

  return {
    async addScene({jpeg, caption, ink}) {
      const scene = await createImageBitmap(new Blob([new Uint8Array(jpeg)]));
      const drawSlide = (text: string, style: TextStyle): HTMLCanvasElement => {
        slide.drawImage(scene, 0, 0, size.width, size.height);
        drawScrim(slide, ink);
        drawText(slide, text, INK_COLORS[ink.color].text, style);
        return slide.canvas;
      };
      if (sceneIndex === 0) {
        await showSlide(drawSlide(title, TITLE_STYLE), 1, timing.titleFrameCount);
        posterJpeg = encodeJpeg(readFrame());
      }
      await showSlide(drawSlide(caption, CAPTION_STYLE), sceneIndex === 0 ? SLOW_TRANSITION_FRAME_COUNT : timing.transitionFrameCount, timing.holdFrameCount);
      mosaic.addTile(scene, sceneIndex);
      scene.close();
      sceneIndex += 1;
    },
    async finishRecap() {
      await showSlide(mosaic.canvas, SLOW_TRANSITION_FRAME_COUNT, timing.endingFrameCount);
      return {...(await writer.finishVideo()), posterJpeg};
    },
  };
}
