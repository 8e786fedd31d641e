import {type Color, createArc, insetPolygon, listPoints, mixColors, movePolygon, type Polygon, Random, scalePolygon} from '@veduta/painter/models/kit';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import {createBand} from '@veduta/painter/models/paper/pieces';
import {getFlash} from '@veduta/painter/page/effects/lightning';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, getSwingAngle, type PaperShape} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import {drawThreads} from '@veduta/painter/page/styles/papercut/cutouts/threads';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** `[x, radius]` of each lobe, as fractions of the cloud's width. */
const LOBE_SETS = [
  listPoints([-0.36, 0.13], [-0.15, 0.22], [0.1, 0.28], [0.34, 0.16]),
  listPoints([-0.33, 0.16], [-0.04, 0.3], [0.3, 0.19]),
  listPoints([-0.4, 0.1], [-0.24, 0.17], [-0.02, 0.25], [0.2, 0.19], [0.38, 0.12]),
];
const RAINBOW_PAPERS = [0xf06868, 0xf8a850, 0xf8e070, 0x78c880, 0x60a8e8, 0x9880d8];
const RAINBOW = {radius: 66, bandWidth: 3, baseY: 4};
/** A lightning bolt one unit long, which hangs from the origin. */
const BOLT_OUTLINE = listPoints(
  [-0.06, 0],
  [0.16, 0],
  [0.05, -0.3],
  [0.19, -0.28],
  [0.02, -0.6],
  [0.13, -0.58],
  [-0.14, -1],
  [-0.05, -0.69],
  [-0.15, -0.71],
  [-0.04, -0.4],
  [-0.18, -0.42],
);
const BOLT_LENGTH = 38;

/** A heaped cloud, a usual one and a long, flat one. */
const CLOUD_HEIGHT_SCALES = [1.15, 1, 0.5];

function traceCloud(random: Random, width: number): Polygon[] {
  const side = random.pickItem([-1, 1]);
  return random.pickItem(LOBE_SETS).map(([x, radius]) => createArc({center: [x * side * width, 0], radius: radius * width, startAngle: 0, endAngle: 180, pointCount: 25}));
}

/** Each cloud is three sheets, and drifts on two threads. */
export function prepareClouds(stage: Stage, palette: PaperPalette): FrameDrawer {
  const clouds = stage.layout.sky.clouds.map(cloud => {
    const random = new Random(cloud.seed);
    const side = random.pickItem([-1, 1]);
    const heightScale = CLOUD_HEIGHT_SCALES[cloud.seed % CLOUD_HEIGHT_SCALES.length];
    const createSheet = (color: Color, size: number, x: number, y: number): PaperShape => ({
      outlines: traceCloud(random, cloud.width * size).map(lobe =>
        movePolygon(scalePolygon(lobe, 1 / Math.sqrt(heightScale), heightScale), x * side * cloud.width, y * cloud.width),
      ),
      color,
    });
    const sheets = [
      createSheet(palette.cloudShade, 0.86, 0.14, 0.07),
      createSheet(palette.cloud, 1, 0, 0),
      createSheet(mixColors(palette.cloud, palette.cloudShade, 0.22), 0.5, -0.2, -0.035),
    ];
    return {cloud, drawCloud: createCutout(stage, sheets)};
  });
  return phase => {
    for (const {cloud, drawCloud} of clouds) {
      const drift = getCloudDrift(stage, cloud, phase);
      const pose = {x: cloud.x + drift.x, y: cloud.y + drift.y * 2};
      drawThreads(
        stage,
        [-0.18, 0.18].map(offset => ({x: pose.x + offset * cloud.width, y: pose.y + 1})),
      );
      drawCloud([pose]);
    }
  };
}

export function prepareRainbow(stage: Stage): FrameDrawer {
  const bands = RAINBOW_PAPERS.map((color, index): PaperShape => {
    const arc = createArc({radius: RAINBOW.radius - index * RAINBOW.bandWidth, startAngle: -15, endAngle: 195, pointCount: 90});
    return {outlines: [createBand(arc, () => RAINBOW.bandWidth + 0.3)], color, lift: 0.4};
  });
  const drawRainbow = createCutout(stage, bands.reverse());
  return () => drawRainbow([{x: 0, y: RAINBOW.baseY}]);
}

/** Bolts of yellow card hang under two clouds at the sides. They jolt and grow with each flash. */
export function prepareBolts(stage: Stage): FrameDrawer {
  const outline = scalePolygon(BOLT_OUTLINE, BOLT_LENGTH);
  const drawBolts = createCutout(stage, [
    {outlines: [outline], color: 0xffc828, lift: 1.2},
    {outlines: [insetPolygon(outline, 0.7)], color: 0xfff4a8, lift: 0.2},
  ]);
  const clouds = stage.layout.sky.clouds.toSorted((first, second) => Math.abs(Math.abs(first.x) - 40) - Math.abs(Math.abs(second.x) - 40)).slice(0, 2);
  return phase =>
    drawBolts(
      clouds.map((cloud, index) => ({
        x: cloud.x + getCloudDrift(stage, cloud, phase).x,
        y: cloud.y + 2,
        depth: ROW_DEPTHS.town,
        scale: (1 - index * 0.25) * (0.8 + 0.2 * getFlash(stage, phase)),
        angle: getSwingAngle(phase * 2, index, 4),
      })),
    );
}
