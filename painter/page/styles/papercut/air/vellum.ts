import {
  createRoundedRectangle,
  FULL_TURN_DEGREES,
  getSine,
  GOLDEN_ANGLE_DEGREES,
  interpolate,
  listPoints,
  mixColors,
  movePolygon,
  type Polygon,
  Random,
  type Range,
  sampleRange,
} from '@veduta/painter/models/kit';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import {createRadialOutline, getScallop} from '@veduta/painter/models/paper/pieces';
import type {Weather} from '@veduta/painter/models/scene/appearance';
import {getFadeOpacity} from '@veduta/painter/page/effects/particles';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import {getFrontDepth} from '@veduta/painter/page/styles/papercut/rows/rows';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

interface Veil {
  count: number;
  /** The view heights of the furthest and the nearest strip. */
  levels: Range;
  opacity: number;
}

const STRIP_HEIGHT = 4.6;
const PUFF_COUNT = 4;

function chooseVeil({fog, haze, mist}: Weather): Veil | null {
  if (fog > 0) return {count: 13, levels: [72, -48], opacity: 0.8};
  if (haze > 0) return {count: 6, levels: [76, 8], opacity: 0.42};
  return mist > 0.65 ? {count: 3, levels: [16, -10], opacity: 0.6} : null;
}

/** Three staggered strips with round ends, joined into one bank. */
function traceBank(): Polygon[] {
  const strips = listPoints([-9, 1, 44], [6, 0, 62], [-14, -1, 34]);
  return strips.map(([x, row, width]) => movePolygon(createRoundedRectangle(width, STRIP_HEIGHT, STRIP_HEIGHT / 2 - 0.01, 9), x, row * (STRIP_HEIGHT - 0.3)));
}

/** Fog, haze and mist are strips of translucent paper that slide between the rows. */
export function prepareVellum(stage: Stage, {vellum}: PaperPalette): FrameDrawer | null {
  const veil = chooseVeil(stage.weather);
  if (!veil) return null;
  const random = new Random(stage.seed);
  const drawBanks = createCutout(stage, [{outlines: traceBank(), color: mixColors(vellum, 0xffffff, 0.25), lift: 0.7}]);
  const banks = sampleRange(veil.count, (proximity, index) => ({
    x: (index % 2 === 0 ? -1 : 1) * random.nextBetween(20, 56),
    y: interpolate(...veil.levels, proximity),
    depth: interpolate(ROW_DEPTHS.town, getFrontDepth(stage.layout), stage.weather.fog > 0 ? proximity ** 1.5 * 1.3 : proximity * 0.2),
    scale: random.nextBetween(0.75, 1.1),
    opacity: veil.opacity,
  }));
  return phase => drawBanks(banks.map((bank, index) => ({...bank, x: bank.x + 3.5 * getSine(FULL_TURN_DEGREES * phase + index * GOLDEN_ANGLE_DEGREES)})));
}

/** Scalloped puffs that rise from some chimneys. */
export function prepareSmoke(stage: Stage, {vellum}: PaperPalette): FrameDrawer {
  const {scene, layout, weather, windSign} = stage;
  const outline = createRadialOutline(48, angle => 1.5 + 0.4 * getScallop(angle / 60));
  const drawPuffs = createCutout(stage, [{outlines: [outline], color: mixColors(vellum, 0xffffff, 0.3), lift: 0.4}]);
  const chimneys = new Random(stage.seed).shuffleItems(scene.staticMesh.smokeSources.filter(({position}) => position[2] > ROW_DEPTHS.town)).slice(0, layout.smokeCount);
  return phase =>
    drawPuffs(
      chimneys.flatMap(({position: [x, y, depth]}, chimneyIndex) =>
        sampleRange(PUFF_COUNT, (_fraction, index) => {
          const age = (index / PUFF_COUNT + phase + chimneyIndex * 0.37) % 1;
          const drift = windSign * interpolate(2, 13, weather.wind) * age ** 1.5;
          return {x: x + drift, y: y + 0.6 + age * interpolate(10, 4, weather.wind), depth, scale: interpolate(0.3, 1.1, age) * getFadeOpacity(age, 0.15)};
        }),
      ),
    );
}
