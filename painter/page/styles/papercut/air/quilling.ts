import {getCosine, getSine, interpolate, mixColors, movePolygon, type Point2, Random, sampleRange, scaleColor, scalePolygon} from '@veduta/painter/models/kit';
import {ROW_DEPTHS} from '@veduta/painter/models/paper/dimensions';
import {createBand, createHalfLeaf} from '@veduta/painter/models/paper/pieces';
import {getFadeOpacity} from '@veduta/painter/page/effects/particles';
import {listBlownLeaves} from '@veduta/painter/page/effects/wind';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, foldShape} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

const LEAF_PAPERS = [0xe89038, 0x78b850];

/** A strip that runs downwind and ends in a curl. */
function traceCurl(length: number, radius: number): Point2[] {
  const tail = sampleRange(24, (along): Point2 => [(along - 1) * length, -radius - 1.6 * getSine((1 - along) * 250) * (1 - along)]);
  const curl = sampleRange(40, (along): Point2 => [radius * (1 - along * 0.72) * getSine(along * 470), -radius * (1 - along * 0.72) * getCosine(along * 470)]);
  return createBand([...tail, ...curl.slice(1)], along => 1.45 * Math.sqrt(Math.abs(getSine(180 * along))));
}

/** Wind is curled strips. */
export function prepareGusts(stage: Stage, {cloud}: PaperPalette): FrameDrawer {
  const {weather, windSign, seed} = stage;
  const outlines = [traceCurl(34, 4.4), movePolygon(scalePolygon(traceCurl(24, 2.8), 1, -1), -7, -10.5)].map(outline => scalePolygon(outline, windSign, 1));
  const drawGusts = createCutout(stage, [{outlines, color: mixColors(cloud, 0xffffff, 0.5), lift: 0.8}]);
  const gustCount = weather.gale ? 7 : 3;

  return phase => {
    const random = new Random(seed);
    drawGusts(
      sampleRange(gustCount, (height, index) => {
        const age = (phase * (weather.gale ? 2 : 1) + 0.25 + ((index * 0.38) % 0.55)) % 1;
        const x = windSign * (14 + (age - 0.5) * 44) + (index % 2 === 0 ? -1 : 1) * random.nextBetween(18, 40);
        return {x, y: interpolate(40, 80, height), depth: ROW_DEPTHS.town, scale: random.nextBetween(0.7, 1) * getFadeOpacity(age, 0.2)};
      }),
    );
  };
}

export function prepareLeaves(stage: Stage): FrameDrawer {
  const leafDrawers = LEAF_PAPERS.map(color => createCutout(stage, foldShape(createHalfLeaf(3.4, 1.8), scaleColor(color, 1 - stage.lighting.darkness * 0.4), 0.5)));
  return phase => {
    const leaves = listBlownLeaves(stage, phase).map(({x, y, angle, opacity = 1, width}) => ({x, y, angle, scale: (opacity * width) / 2}));
    leafDrawers.forEach((drawLeaves, paperIndex) => drawLeaves(leaves.filter((_leaf, index) => index % 4 === paperIndex)));
  };
}

/** Heat is wavy strips that rise behind the town. */
export function prepareHeat(stage: Stage): FrameDrawer {
  const strip = sampleRange(40, (along): Point2 => [1.1 * getSine(along * 720), (along - 0.5) * 20]);
  const outlines = [-3.6, 0, 3.6].map(x =>
    movePolygon(
      createBand(strip, along => 1.1 * getSine(180 * along)),
      x,
      -Math.abs(x) * 0.6,
    ),
  );
  const drawStrips = createCutout(stage, [{outlines, color: 0xff9848, lift: 0.6}]);
  return phase =>
    drawStrips(
      sampleRange(5, (across, index) => {
        const age = (phase + 0.3 + ((index * 0.29) % 0.45)) % 1;
        return {x: interpolate(-56, 56, across), y: 18 + age * 34, depth: ROW_DEPTHS.town, scale: getFadeOpacity(age, 0.25)};
      }),
    );
}
