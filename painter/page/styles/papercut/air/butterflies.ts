import {createCircle, createRoundedRectangle, movePolygon, type Polygon, rotatePlan, scalePolygon} from '@veduta/painter/models/kit';
import {BUTTERFLY_COLORS, listButterflies} from '@veduta/painter/page/effects/butterflies';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const RIGHT_WINGS = [movePolygon(rotatePlan(scalePolygon(createCircle(1, 20), 2.3, 1.5), -35), 2, 1.3), movePolygon(createCircle(1.3, 16), 1.4, -1.2)];
const RIGHT_SPOTS = [movePolygon(createCircle(0.62, 12), 2.6, 1.7), movePolygon(createCircle(0.4, 12), 1.6, -1.4)];
const BUTTERFLY_SCALE = 0.55;
const MAX_BUTTERFLY_COUNT = 2;

function mirrorOutlines(outlines: readonly Polygon[]): Polygon[] {
  return outlines.flatMap(outline => [outline, scalePolygon(outline, -1, 1)]);
}

export function prepareButterflies(stage: Stage): FrameDrawer {
  const drawers = BUTTERFLY_COLORS.map(color =>
    createCutout(stage, [
      {outlines: mirrorOutlines(RIGHT_WINGS), color, lift: 0.7},
      {outlines: mirrorOutlines(RIGHT_SPOTS), color: 0xfff8e4, lift: 0},
      {outlines: [createRoundedRectangle(0.6, 3.6, 0.28)], color: 0x503848, lift: 0},
    ]),
  );
  return phase => {
    const butterflies = listButterflies(stage, phase)
      .slice(0, MAX_BUTTERFLY_COUNT)
      .map(butterfly => ({...butterfly, scale: BUTTERFLY_SCALE}));
    drawers.forEach((drawButterflies, index) => drawButterflies(butterflies.filter(({color}) => color === BUTTERFLY_COLORS[index])));
  };
}
