import {FULL_TURN_DEGREES, getSine, GOLDEN_ANGLE_DEGREES, interpolate, mixColors, type Point2, type Polygon, Random, sampleRange} from '@veduta/painter/models/kit';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import {createRadialOutline, getScallop} from '@veduta/painter/models/paper/pieces';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {getRows} from '@veduta/painter/page/landscape/rows';
import {getFadeOpacity} from '@veduta/painter/page/effects/particles';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, type CutoutPose} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** In view units. A sheet is tall enough for nearer rows to hide its lower edge. */
const SHEET = {halfWidth: 90, height: 56, swell: 3.2, slide: 6};
const PUFF_COUNT = 4;
/** Lighter mist shows only as a paler distance. */
const MIN_MIST = 0.65;

/** Returns a sheet whose upper edge rolls about y = 0. */
function traceVeil(): Polygon {
  const crest = sampleRange(120, (across): Point2 => {
    const x = SHEET.halfWidth * (2 * across - 1);
    return [x, SHEET.swell * (getSine(x * 4.2) + 0.4 * getSine(x * 9.5 + 70))];
  });
  return [[-SHEET.halfWidth, -SHEET.height], ...crest, [SHEET.halfWidth, -SHEET.height]];
}

/** Fog, haze and mist are sheets of translucent paper that stand behind the town. Fog adds one at the foot of the picture. */
export function prepareVellum(stage: Stage, {vellum}: PaperPalette): FrameDrawer | null {
  const {fog, haze, mist} = stage.weather;
  if (fog + haze === 0 && mist <= MIN_MIST) return null;
  const {horizonLevel} = getRows(stage.layout);
  const drawSheets = createCutout(stage, [{outlines: [traceVeil()], color: mixColors(vellum, 0xffffff, 0.15), lift: 0.4}]);
  const sheets: Omit<CutoutPose, 'x'>[] = [{y: horizonLevel + 2, depth: ROW_DEPTHS.town, opacity: 0.4}];
  if (fog + haze > 0) sheets.unshift({y: horizonLevel + 16, depth: ROW_DEPTHS.town, opacity: 0.3});
  if (fog > 0) sheets.push({y: VIEW.bottom + 13, opacity: 0.3});
  return phase => drawSheets(sheets.map((sheet, index) => ({...sheet, x: 12 * (index - 1) + SHEET.slide * getSine(FULL_TURN_DEGREES * phase + index * GOLDEN_ANGLE_DEGREES)})));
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
