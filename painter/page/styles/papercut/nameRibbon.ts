import type {Quality} from '@veduta/domain/sceneOptions';
import {type Color, createRectangle, listPoints, movePolygon, scaleColor, scalePolygon} from '@veduta/painter/models/kit';
import {createCanvasContext} from '@veduta/painter/page/canvas';
import {NAME_FONT_FAMILY} from '@veduta/painter/page/fonts';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, toCssColor} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const RIBBON = {y: -59, height: 7.6, padding: 5, tailLength: 7, tailDrop: 1.7, maxTextWidth: 70};
const FONT_SIZE = 5;
/** Text is laid out at this size and then scaled, because small font sizes round their metrics. */
const LAYOUT_FONT = {pixels: 100, style: `700 100px ${NAME_FONT_FAMILY}`};
const RIBBON_PAPERS: Record<Quality, Color> = {standard: 0xfff4dc, pro: 0xf8dc90};

/** A ribbon at the foot of the picture, with the town's name. */
export function prepareNameRibbon(stage: Stage): FrameDrawer | null {
  const {place, quality} = stage.brief;
  if (place.name === '') return null;
  const layoutWidth = Object.assign(createCanvasContext({width: 1, height: 1}), {font: LAYOUT_FONT.style}).measureText(place.name).width;
  const textScale = Math.min(FONT_SIZE / LAYOUT_FONT.pixels, RIBBON.maxTextWidth / layoutWidth);
  const halfWidth = (layoutWidth * textScale) / 2 + RIBBON.padding;
  const [tailEnd, halfHeight] = [halfWidth + RIBBON.tailLength, RIBBON.height / 2];
  const tail = listPoints([halfWidth - 3, halfHeight], [tailEnd, halfHeight], [tailEnd - 2.6, 0], [tailEnd, -halfHeight], [halfWidth - 3, -halfHeight]);
  const color = RIBBON_PAPERS[quality];

  function printName(context: CanvasRenderingContext2D): void {
    context.scale(textScale, -textScale);
    Object.assign(context, {font: LAYOUT_FONT.style, textAlign: 'center', fillStyle: toCssColor(stage.layout.ground.plinthColor)});
    context.fillText(place.name, 0, LAYOUT_FONT.pixels * 0.33);
  }

  const tails = {outlines: [-1, 1].map(side => movePolygon(scalePolygon(tail, side, 0.9), 0, -RIBBON.tailDrop)), color: scaleColor(color, 0.86)};
  const drawRibbon = createCutout(stage, [tails, {outlines: [createRectangle(halfWidth * 2, RIBBON.height)], color}], printName);
  return () => drawRibbon([{x: 0, y: RIBBON.y}]);
}
