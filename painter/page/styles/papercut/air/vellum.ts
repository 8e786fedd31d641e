import {FULL_TURN_DEGREES, getSine, GOLDEN_ANGLE_DEGREES, interpolate, mixColors, type Point2, type Polygon, Random, type Range, sampleRange} from '@veduta/painter/models/kit';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import {createBand, createRadialOutline, getScallop} from '@veduta/painter/models/paper/pieces';
import {getRows} from '@veduta/painter/page/landscape/rows';
import {getFadeOpacity} from '@veduta/painter/page/effects/particles';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** `[x, y, length, width]` of the ribbons in one group, in view units. */
const RIBBONS = [
  [14, 5.4, 84, 4],
  [-18, 1.5, 132, 8.5],
  [46, -2.6, 76, 5],
];
/** In view units. A group lies to one side by `offset`, and slides to and fro. */
const DRIFT = {offset: 16, slide: 6, swell: 1.5};
/** Of the groups in the sky, above the horizon. */
const SKY_GROUP_RISES = [26, 6];
const OPACITIES: Record<'fog' | 'haze', Range> = {fog: [0.94, 0.6], haze: [0.5, 0.5]};
const PUFF_COUNT = 4;

/** Returns long, level ribbons that taper to both ends. */
function traceRibbons(side: number): Polygon[] {
  return RIBBONS.map(([x, y, length, width]) => {
    const path = sampleRange(48, (along): Point2 => [side * (x + length * (along - 0.5)), y + DRIFT.swell * getSine(400 * along + x * 9)]);
    return createBand(path, along => width * Math.abs(getSine(180 * along)) ** 1.1);
  });
}

/** Fog is ribbons of vellum, in the sky and between the rows. Haze has only those in the sky. */
export function prepareVellum(stage: Stage, {vellum, cloud, cloudShade}: PaperPalette): FrameDrawer | null {
  const {fog, haze} = stage.weather;
  if (fog + haze === 0) return null;
  const {horizonLevel, veils = []} = getRows(stage.layout);
  const groups = [...SKY_GROUP_RISES.map(rise => ({level: horizonLevel + rise, depth: ROW_DEPTHS.town})), ...(fog > 0 ? veils : [])];
  const drawers = [-1, 1].map(side =>
    createCutout(
      stage,
      traceRibbons(side).map(outline => ({outlines: [outline], color: cloud, footColor: mixColors(vellum, cloudShade, 0.6), lift: 0.6})),
    ),
  );
  return phase =>
    groups.forEach(({level, depth}, index) => {
      const x = (index % 2 === 0 ? 1 : -1) * DRIFT.offset + DRIFT.slide * getSine(FULL_TURN_DEGREES * phase + index * GOLDEN_ANGLE_DEGREES);
      drawers[index % 2]([{x, y: level, depth, opacity: interpolate(...OPACITIES[fog > 0 ? 'fog' : 'haze'], index / groups.length)}]);
    });
}

/** Scalloped puffs that rise from some chimneys. */
export function prepareSmoke(stage: Stage, {vellum}: PaperPalette): FrameDrawer {
  const {scene, layout, weather, windSign} = stage;
  const outline = createRadialOutline(48, angle => 1.3 + 0.5 * getScallop(angle / 120));
  const drawPuffs = createCutout(stage, [{outlines: [outline], color: mixColors(vellum, 0xffffff, 0.3), lift: 0.4}]);
  const chimneys = new Random(stage.seed).shuffleItems(scene.staticMesh.smokeSources.filter(({position}) => position[2] > ROW_DEPTHS.town)).slice(0, layout.smokeCount);
  return phase =>
    drawPuffs(
      chimneys.flatMap(({position: [x, y, depth]}, chimneyIndex) =>
        sampleRange(PUFF_COUNT, (_fraction, index) => {
          const age = (index / PUFF_COUNT + phase + chimneyIndex * 0.37) % 1;
          const drift = windSign * interpolate(2, 13, weather.wind) * age ** 1.5;
          return {x: x + drift, y: y + 0.6 + age * interpolate(10, 4, weather.wind), depth, opacity: 1 - 0.7 * age, scale: interpolate(0.3, 1.1, age) * getFadeOpacity(age, 0.15)};
        }),
      ),
    );
}
