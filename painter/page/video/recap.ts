import {type TextOverlayStyle, TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';
import {createCanvasContext, encodeImage} from '@veduta/painter/page/canvas';
import {createMp4Writer} from '@veduta/painter/page/video/mp4Writer';
import {createRecapMosaic} from '@veduta/painter/page/video/recapMosaic';
import {drawScrim, drawText, type TextStyle} from '@veduta/painter/page/video/recapText';
import {getRecapTiming} from '@veduta/painter/page/video/recapTiming';
import {createSlideshow} from '@veduta/painter/page/video/slideshow';
import type {RecapOutline, RecapWriter} from '@veduta/painter/protocol/pageApi';

const TITLE_STYLE: TextStyle = {center: 0.32, fontSize: 0.11, weight: 900};
const POSTER_TITLE_STYLE: TextStyle = {...TITLE_STYLE, center: 0.185};
const CAPTION_STYLE: TextStyle = {center: 0.185, fontSize: 0.062, weight: 700};
const TITLE_SCRIM_COLOR = '#142952b8';
/** A dissolve changes every pixel, and breaks into blocks at a lower rate. A held slide uses almost none of it. */
const ENCODING = {bitsPerPixel: 0.34, encoderCount: 2};

/** Encodes a title, each scene as it arrives, and an ending. Only one scene is ever in memory. */
export function startRecap(outline: RecapOutline): RecapWriter {
  const {title, sceneCount, size} = outline;
  const writer = createMp4Writer(size, ENCODING);
  const timing = getRecapTiming(sceneCount);
  const showSlide = createSlideshow(writer, size, timing.holdInterval);
  const mosaic = createRecapMosaic(outline);
  const slide = createCanvasContext(size, {isOpaque: true});
  let posterJpeg = '';
  let sceneIndex = 0;

  return {
    async addScene({jpeg, caption, textOverlay, thumbnailCrop}) {
      const scene = await createImageBitmap(new Blob([Uint8Array.fromBase64(jpeg)]));
      if (sceneIndex === 0) {
        drawTitleSlide(slide, scene, title);
        await showSlide(slide.canvas, timing.title);
      }
      drawSceneSlide(slide, scene, textOverlay, caption, CAPTION_STYLE);
      await showSlide(slide.canvas, timing.scene);
      if (sceneIndex === sceneCount - 1) {
        drawSceneSlide(slide, scene, textOverlay, title, POSTER_TITLE_STYLE);
        posterJpeg = encodeImage(slide.getImageData(0, 0, size.width, size.height));
      }
      mosaic.addTile(scene, thumbnailCrop, sceneIndex);
      scene.close();
      sceneIndex += 1;
    },
    async finishVideo() {
      await showSlide(mosaic.canvas, timing.ending);
      return {...(await writer.finishVideo()), posterJpeg};
    },
    dispose: () => writer.dispose(),
  };
}

function drawTitleSlide(slide: CanvasRenderingContext2D, scene: ImageBitmap, title: string): void {
  const {width, height} = slide.canvas;
  slide.drawImage(scene, 0, 0, width, height);
  slide.fillStyle = TITLE_SCRIM_COLOR;
  slide.fillRect(0, 0, width, height);
  drawText(slide, title, TEXT_OVERLAY_COLORS.white.text, TITLE_STYLE);
}

function drawSceneSlide(slide: CanvasRenderingContext2D, scene: ImageBitmap, textOverlay: TextOverlayStyle, text: string, style: TextStyle): void {
  slide.drawImage(scene, 0, 0, slide.canvas.width, slide.canvas.height);
  drawScrim(slide, textOverlay);
  drawText(slide, text, TEXT_OVERLAY_COLORS[textOverlay.color].text, style);
}
