import {type TextOverlayStyle, TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';
import {createCanvasContext, encodeJpeg} from '@veduta/painter/page/canvas';
import {createMp4Writer} from '@veduta/painter/page/video/mp4Writer';
import {createRecapMosaic} from '@veduta/painter/page/video/recapMosaic';
import {drawScrim, drawText, type TextStyle} from '@veduta/painter/page/video/recapText';
import {ENDING_TIMING, getSceneTiming, TITLE_TIMING} from '@veduta/painter/page/video/recapTiming';
import {createSlideshow} from '@veduta/painter/page/video/slideshow';
import type {RecapOutline, RecapWriter} from '@veduta/painter/protocol/pageApi';

const TITLE_STYLE: TextStyle = {centre: 0.32, fontSize: 0.11, weight: 900};
const POSTER_TITLE_STYLE: TextStyle = {...TITLE_STYLE, centre: 0.185};
const CAPTION_STYLE: TextStyle = {centre: 0.185, fontSize: 0.062, weight: 700};
const TITLE_SCRIM_COLOR = '#142952b8';

/** Encodes a title, each scene as it arrives, and an ending. Only one scene is ever in memory. */
export function startRecap(outline: RecapOutline): RecapWriter {
  const {title, sceneCount, size} = outline;
  const writer = createMp4Writer(size, {bitsPerPixel: 0.16});
  const showSlide = createSlideshow(writer, size);
  const mosaic = createRecapMosaic(outline);
  const slide = createCanvasContext(size, {isOpaque: true});
  let posterJpeg = '';
  let sceneIndex = 0;

  return {
    async addScene({jpeg, caption, ink}) {
      const scene = await createImageBitmap(new Blob([Uint8Array.fromBase64(jpeg)]));
      if (sceneIndex === 0) {
        drawTitleSlide(slide, scene, title);
        await showSlide(slide.canvas, TITLE_TIMING);
      }
      drawSceneSlide(slide, scene, ink, caption, CAPTION_STYLE);
      await showSlide(slide.canvas, getSceneTiming(sceneCount));
      if (sceneIndex === sceneCount - 1) {
        drawSceneSlide(slide, scene, ink, title, POSTER_TITLE_STYLE);
        posterJpeg = encodeJpeg(slide.getImageData(0, 0, size.width, size.height));
      }
      mosaic.addTile(scene, sceneIndex);
      scene.close();
      sceneIndex += 1;
    },
    async finishRecap() {
      await showSlide(mosaic.canvas, ENDING_TIMING);
      return {...(await writer.finishVideo()), posterJpeg};
    },
  };
}

function drawTitleSlide(slide: CanvasRenderingContext2D, scene: ImageBitmap, title: string): void {
  const {width, height} = slide.canvas;
  slide.drawImage(scene, 0, 0, width, height);
  slide.fillStyle = TITLE_SCRIM_COLOR;
  slide.fillRect(0, 0, width, height);
  drawText(slide, title, TEXT_OVERLAY_COLORS.white.text, TITLE_STYLE);
}

function drawSceneSlide(slide: CanvasRenderingContext2D, scene: ImageBitmap, ink: TextOverlayStyle, text: string, style: TextStyle): void {
  slide.drawImage(scene, 0, 0, slide.canvas.width, slide.canvas.height);
  drawScrim(slide, ink);
  drawText(slide, text, TEXT_OVERLAY_COLORS[ink.color].text, style);
}
