import {clamp, createArc, createCircle, getSine, interpolate, listPoints, mixColors, movePolygon, type Point2, type Polygon, Random, sampleRange} from '@veduta/painter/models/kit';
import {createBand} from '@veduta/painter/models/paper/pieces';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import {getRows} from '@veduta/painter/page/landscape/rows';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, type PaperShape} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** A cloud's sheets, from the back. Lengths are fractions of its width, and `shade` is how far a sheet's top leans to the shade's color. */
const CLOUD_SHEETS = [
  {width: 0.78, height: 0.4, x: 0.08, y: 0.02, shade: 0.25},
  {width: 0.82, height: 0.27, x: -0.1, y: 0, shade: 0},
  {width: 0.62, height: 0.16, x: 0.2, y: -0.035, shade: 0.1},
];
const RAINBOW_PAPERS = [0xff7888, 0xffb070, 0xffec90, 0x90e0a8, 0x78c0f8, 0xb090f0];
const RAINBOW = {radius: 70, bandWidth: 2, rise: 12, opacity: 0.8};
/** In view units. */
const BOLT = {width: 3, haloWidth: 5.5, zigzag: 5.5, stepHeight: 13};
const MAX_BOLT_X = 48;

/** Returns a heap of round lobes on a level base, which is highest off its middle. */
function traceCloud(random: Random, width: number, height: number): Polygon[] {
  const lobeCount = Math.round(clamp((2.4 * width) / height, 5, 9) + width / 16);
  const skew = random.nextBetween(0.75, 1.3);
  const lobes = sampleRange(lobeCount, along => {
    const top = height * (0.24 + 0.76 * Math.abs(getSine(180 * along ** skew)) ** 1.5) * random.nextBetween(0.85, 1.1);
    const radius = Math.min(top * 0.62, (width / lobeCount) * random.nextBetween(0.9, 1.45));
    return {x: (along - 0.5) * (width - height * 0.3), y: top - radius, radius};
  });
  const core: Polygon = [[lobes[0].x, 0], ...lobes.map(({x, y}): Point2 => [x, y]), [lobes[lobeCount - 1].x, 0]];
  return [core, ...lobes.map(({x, y, radius}) => createCircle(radius, 40).map(([pointX, pointY]): Point2 => [x + pointX, Math.max(0, y + pointY)]))];
}

/** Each cloud is three sheets, which are lit at the top. */
export function prepareClouds(stage: Stage, palette: PaperPalette): FrameDrawer {
  const clouds = stage.layout.sky.clouds.map(cloud => {
    const random = new Random(cloud.seed);
    const side = random.pickItem([-1, 1]);
    const sheets = CLOUD_SHEETS.map(({width, height, x, y, shade}): PaperShape => ({
      outlines: traceCloud(random, cloud.width * width, cloud.width * height).map(lobe => movePolygon(lobe, x * side * cloud.width, y * cloud.width)),
      color: mixColors(palette.cloud, palette.cloudShade, shade),
      footColor: mixColors(palette.cloud, palette.cloudShade, 0.7 + shade),
      lift: 0.6 + cloud.width / 70,
    }));
    return {cloud, drawCloud: createCutout(stage, sheets)};
  });
  return phase => {
    for (const {cloud, drawCloud} of clouds) {
      const drift = getCloudDrift(stage, cloud, phase);
      drawCloud([{x: cloud.x + drift.x, y: cloud.y + drift.y * 2}]);
    }
  };
}

export function prepareRainbow(stage: Stage): FrameDrawer {
  const bands = RAINBOW_PAPERS.map((color, index): PaperShape => {
    const arc = createArc({radius: RAINBOW.radius - index * RAINBOW.bandWidth, startAngle: -25, endAngle: 205, pointCount: 90});
    return {outlines: [createBand(arc, () => RAINBOW.bandWidth + 0.3)], color, lift: 0.4};
  });
  const drawRainbow = createCutout(stage, bands.reverse());
  return () => drawRainbow([{x: 0, y: getRows(stage.layout).horizonLevel + RAINBOW.rise, opacity: RAINBOW.opacity}]);
}

/** Returns a zigzag that runs down from `start` by `drop`, and sideways by `lean` for each unit of that. */
function traceZigzag(random: Random, [startX, startY]: Point2, drop: number, lean: number): Point2[] {
  return sampleRange(Math.max(3, Math.round(drop / BOLT.stepHeight)), (along, index): Point2[] => {
    const [x, y] = [startX + lean * drop * along, startY - drop * along];
    const jog = index === 0 || along === 1 ? 0 : BOLT.zigzag * random.nextBetween(0.2, 0.55) * (1 - along / 2);
    return jog === 0 ? [[x, y]] : listPoints([x - jog, y + 0.4], [x + jog, y - 1.4]);
  }).flat();
}

/** One long, forked bolt runs from behind the highest cloud down behind the town. It brightens with each flash. */
export function prepareBolt(stage: Stage): FrameDrawer | null {
  const {horizonLevel} = getRows(stage.layout);
  const [cloud] = stage.layout.sky.clouds.toSorted((first, second) => second.y - first.y);
  if (!cloud) return null;
  const random = new Random(stage.seed);
  const drop = Math.max(cloud.y - horizonLevel + 8, 4 * BOLT.stepHeight);
  const trunk = traceZigzag(random, [0, 0], drop, 0);
  const fork = traceZigzag(random, trunk[3], drop * 0.42, cloud.x > 0 ? -0.5 : 0.5);
  const traceBolt = (width: number): Polygon[] => [createBand(trunk, along => width * (1 - 0.8 * along)), createBand(fork, along => width * 0.55 * (1 - along))];
  const drawHalo = createCutout(stage, [{outlines: traceBolt(BOLT.haloWidth), color: 0xffd890, lift: 0}]);
  const drawBolt = createCutout(stage, [{outlines: traceBolt(BOLT.width), color: 0xfffcd8, footColor: 0xffe058, lift: 1}]);
  return phase => {
    const pose = {x: clamp(cloud.x, -MAX_BOLT_X, MAX_BOLT_X) + getCloudDrift(stage, cloud, phase).x, y: cloud.y + 3};
    const flash = getFlash(stage, phase);
    drawHalo([{...pose, opacity: 0.35 * flash}]);
    drawBolt([{...pose, opacity: interpolate(0.55, 1, flash)}]);
  };
}
