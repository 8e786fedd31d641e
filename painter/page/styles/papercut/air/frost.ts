import {interpolate, listPoints, mirrorPolygon, movePolygon, type Polygon, rotatePlan, sampleRange, toRadians} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** `[y, angle, scale]` of the ferns that grow from the right side of the picture. */
const FERNS = listPoints([104, 72, 0.6], [100, 108, 0.8], [95, 146, 0.65]);
const FERN_LENGTH = 24;
const FERN_OPACITY = 0.45;

/** Returns the outlines of a feather of ice that grows upwards from the origin. */
function traceIceFern(): Polygon[] {
  const createNeedle = (length: number): Polygon => mirrorPolygon(listPoints([0, 0], [0.55, length * 0.6], [0, length]));
  const barbs = sampleRange(8, along => [-42, 42].map(angle => movePolygon(rotatePlan(createNeedle(interpolate(8, 2.4, along)), angle), 0, FERN_LENGTH * (0.1 + along * 0.72))));
  return [createNeedle(FERN_LENGTH), ...barbs.flat()];
}

/** In a frost, ferns of ice grow in from the sides of the box, as on a window pane. */
export function prepareFrost(stage: Stage): FrameDrawer {
  const drawFerns = createCutout(stage, [{outlines: traceIceFern(), color: 0xf0f8ff, lift: 0.7}]);
  const poses = [-1, 1].flatMap(side => FERNS.map(([y, angle, scale]) => ({x: (side * VIEW.width) / 2, y, scale, opacity: FERN_OPACITY, angle: side * toRadians(angle)})));
  return () => drawFerns(poses);
}
