import {type TextOverlayStyle, TEXT_OVERLAY_COLORS} from '@veduta/domain/framing';
import {sampleRange, smoothStep} from '@veduta/painter/models/kit';
import {CAPTION_FONT_FAMILY} from '@veduta/painter/page/fonts';
import {isolateRightToLeftRuns} from '@veduta/painter/page/video/textDirection';

/** `center` is a fraction of the frame's height, and `fontSize` a fraction of its width. */
export interface TextStyle {
  center: number;
  fontSize: number;
  weight: 700 | 900;
}

const MAX_TEXT_WIDTH = 0.84;
const LINE_HEIGHT = 1.15;
/** As fractions of the frame's height. The scrim has its full opacity where the Story text overlay was measured. */
const SCRIM = {fadeStart: 0.28, fadeEnd: 0.52};

/** Draws centered text, on two lines if it is too wide for one, and shrinks it until it fits. */
export function drawText(context: CanvasRenderingContext2D, text: string, color: string, {center, fontSize, weight}: TextStyle): void {
  const {width, height} = context.canvas;
  const maxWidth = width * MAX_TEXT_WIDTH;
  const measureLines = (lines: string[]): number => Math.max(...lines.map(line => context.measureText(line).width));
  context.font = `${weight} ${fontSize * width}px ${CAPTION_FONT_FAMILY}`;

  const words = text.split(' ');
  const splits = words.slice(1).map((_word, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')]);
  const [lines = [text]] = measureLines([text]) <= maxWidth ? [] : splits.sort((first, second) => measureLines(first) - measureLines(second));
  const fontPixels = fontSize * width * Math.min(1, maxWidth / measureLines(lines));

  context.font = `${weight} ${fontPixels}px ${CAPTION_FONT_FAMILY}`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillStyle = color;
  lines.forEach((line, index) => context.fillText(isolateRightToLeftRuns(line), width / 2, center * height + (index - (lines.length - 1) / 2) * fontPixels * LINE_HEIGHT));
}

/** Tints the top of a scene, so that text in `color` is readable. */
export function drawScrim(context: CanvasRenderingContext2D, {color, scrimOpacity}: TextOverlayStyle): void {
  const {width, height} = context.canvas;
  const gradient = context.createLinearGradient(0, SCRIM.fadeStart * height, 0, SCRIM.fadeEnd * height);
  for (const offset of sampleRange(9, fraction => fraction)) {
    const alphaByte = Math.round(255 * scrimOpacity * smoothStep(1, 0, offset));
    gradient.addColorStop(offset, `${TEXT_OVERLAY_COLORS[color].scrim}${alphaByte.toString(16).padStart(2, '0')}`);
  }
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, SCRIM.fadeEnd * height);
}
