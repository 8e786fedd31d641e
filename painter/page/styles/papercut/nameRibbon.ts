import {createRectangle, listPoints, movePolygon, scaleColor, scalePolygon} from '@veduta/painter/models/kit';
import {NAME_FONT_FAMILY} from '@veduta/painter/page/fonts';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, toCssColor} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';
import {fillFittedText, type FittedText, measureFittedText} from '@veduta/painter/page/viewCanvas';

const RIBBON = {y: -59, height: 7.6, padding: 5, tailLength: 7, tailDrop: 1.7};
const NAME_BOX: FittedText = {x: 0, y: 0, width: 70, height: 6.4, fontFamily: NAME_FONT_FAMILY, fontSize: 5};
const RIBBON_PAPERS = {cream: 0xfff4dc, gold: 0xffe8a8};

/** A ribbon at the foot of the picture, with the town's name. */
export function prepareNameRibbon(stage: Stage): FrameDrawer | null {
  const {caption, profile} = stage.layout;
  if (caption.name === '') return null;
  const halfWidth = measureFittedText(caption.name, NAME_BOX) / 2 + RIBBON.padding;
  const [tailEnd, halfHeight] = [halfWidth + RIBBON.tailLength, RIBBON.height / 2];
  const tail = listPoints([halfWidth - 3, halfHeight], [tailEnd, halfHeight], [tailEnd - 2.6, 0], [tailEnd, -halfHeight], [halfWidth - 3, -halfHeight]);
  const color = profile.hasOrnaments ? RIBBON_PAPERS.gold : RIBBON_PAPERS.cream;

  function printName(context: CanvasRenderingContext2D): void {
    context.fillStyle = toCssColor(stage.layout.ground.plinthColor);
    fillFittedText(context, caption.name, NAME_BOX);
  }

  const tails = {outlines: [-1, 1].map(side => movePolygon(scalePolygon(tail, side, 0.9), 0, -RIBBON.tailDrop)), color: scaleColor(color, 0.86)};
  const drawRibbon = createCutout(stage, [tails, {outlines: [createRectangle(halfWidth * 2, RIBBON.height)], color}], printName);
  return () => drawRibbon([{x: 0, y: RIBBON.y}]);
}
