import {FULL_TURN_DEGREES, getSine, GOLDEN_ANGLE_DEGREES, interpolate, mixColors, type Point2, type Polygon, Random, type Range, sampleRange} from '@veduta/painter/models/kit';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import {createRadialOutline, getScallop} from '@veduta/painter/models/paper/pieces';
import {getRows} from '@veduta/painter/page/landscape/rows';
import {getFadeOpacity} from '@veduta/painter/page/effects/particles';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** In view units. A bank fades out towards its lower edge. */
const SHEET = {halfWidth: 84, rise: 5, depth: 12, swell: 4, lobeWidth: 19, lobeHeight: 3.6, slide: 6};
const OPACITIES: Record<'fog' | 'haze', Range> = {fog: [1, 0.6], haze: [0.55, 0.1]};
const PUFF_COUNT = 4;

/** Returns a bank whose billowing upper edge rolls above y = 0. */
function traceVeil(index: number): Polygon {
  const crest = sampleRange(200, (across): Point2 => {
    const x = SHEET.halfWidth * (2 * across - 1);
    const swell = SHEET.swell * getSine(x * 3.4 + index * GOLDEN_ANGLE_DEGREES);
    return [x, SHEET.rise + swell + SHEET.lobeHeight * getScallop(x / SHEET.lobeWidth + 0.3 * getSine(x * 7 + index * 80))];
  });
  return [[-SHEET.halfWidth, -SHEET.depth], ...crest, [SHEET.halfWidth, -SHEET.depth]];
}

function fadeFoot(context: CanvasRenderingContext2D): void {
  const gradient = context.createLinearGradient(0, SHEET.rise, 0, -SHEET.depth);
  gradient.addColorStop(0, 'transparent');
  gradient.addColorStop(1, 'black');
  Object.assign(context, {globalCompositeOperation: 'destination-out', fillStyle: gradient});
  context.fillRect(-2 * SHEET.halfWidth, -2 * SHEET.depth, 4 * SHEET.halfWidth, 2 * SHEET.depth + SHEET.rise);
}

/** Fog and haze are banks of translucent paper between the rows, which thin out towards the viewer. */
export function prepareVellum(stage: Stage, {vellum, cloudShade}: PaperPalette): FrameDrawer | null {
  const {fog, haze} = stage.weather;
  if (fog + haze === 0) return null;
  const {horizonLevel, veils = [{level: horizonLevel + 6, depth: ROW_DEPTHS.town}]} = getRows(stage.layout);
  const drawers = veils.map((_veil, index) => createCutout(stage, [{outlines: [traceVeil(index)], color: vellum, footColor: cloudShade, lift: 0.6}], fadeFoot));
  return phase =>
    veils.forEach(({level, depth}, index) => {
      const opacity = interpolate(...OPACITIES[fog > 0 ? 'fog' : 'haze'], index / veils.length);
      drawers[index]([{x: SHEET.slide * getSine(FULL_TURN_DEGREES * phase + index * GOLDEN_ANGLE_DEGREES), y: level, depth, opacity}]);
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
