import {createStar, listPoints} from '@veduta/painter/models/kit';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {traceSnowflake} from '@veduta/painter/page/styles/papercut/air/paperPrecipitation';
import {createCutout, getSwingAngle} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** `[x, y, scale]` of the crystals at the right side of the picture. */
const CRYSTALS = listPoints([63, 84, 1], [52, 90, 0.5], [66, 69, 0.6], [60, 58, 0.32], [67, -22, 0.4], [64, -38, 0.85], [53, -44, 0.45]);

/** In a frost, ice crystals grow in from the sides of the box. */
export function prepareFrost(stage: Stage): FrameDrawer | null {
  if (stage.weather.frost < 1) return null;
  const drawCrystals = createCutout(stage, [
    {outlines: traceSnowflake(8), color: 0xe4f4ff},
    {outlines: [createStar(2.6, 1.3, 6)], color: 0xffffff, lift: 0.3},
  ]);
  return phase => drawCrystals([-1, 1].flatMap(side => CRYSTALS.map(([x, y, scale], index) => ({x: x * side, y, scale, angle: index + getSwingAngle(phase, index, 7)}))));
}
