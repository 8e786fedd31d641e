import {getCosine, getSine, mixColors, movePolygon, type Point2, type Polygon, Random, sampleRange, scaleColor, scalePolygon} from '@veduta/painter/models/kit';
import {createBand, createHalfLeaf} from '@veduta/painter/models/paper/pieces';
import {listSideLeaves} from '@veduta/painter/page/effects/drawnAir';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, foldShape} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** In view units. */
const GUST = {length: 56, swell: 3, curlRadius: 5, width: 1.3, slide: 6, x: 44, y: 108, maxDrop: 12};
const CURL_DEGREES = 480;
const LEAF_COUNT = 22;
const LEAF_PAPERS = [0xe89038, 0x78b850];

/** Returns a ribbon that sweeps in from the left and may end in an open spiral about the origin. */
function traceGust(hasCurl: boolean): Polygon[] {
  const traceSweep = (length: number, drop: number): Point2[] =>
    sampleRange(40, along => [length * (along - 1) - drop * 3, GUST.swell * (1 - getCosine(230 * (1 - along) * (length / GUST.length))) - GUST.curlRadius - drop]);
  const curl = sampleRange(48, (along): Point2 => {
    const radius = GUST.curlRadius * (1 - 0.8 * along);
    return [radius * getSine(CURL_DEGREES * along), -radius * getCosine(CURL_DEGREES * along)];
  });
  const getWidth = (along: number): number => GUST.width * Math.abs(getSine(180 * along));
  return [createBand([...traceSweep(GUST.length, 0), ...(hasCurl ? curl.slice(1) : [])], getWidth), createBand(traceSweep(GUST.length * 0.6, 2.6), along => getWidth(along) * 0.6)];
}

/** Wind is a ribbon of pale sky paper, away from the sun or moon, which slides to and fro. */
export function prepareGusts(stage: Stage, {sky, cloud}: PaperPalette): FrameDrawer | null {
  const {weather, windSign, layout, seed} = stage;
  // Slanting rain or snow shows a breeze by itself.
  if (!weather.gale && weather.rainfall + weather.snowfall > 0) return null;
  const drop = new Random(seed).nextBetween(0, GUST.maxDrop);
  const side = layout.sky.disc.x > 0 ? -1 : 1;
  const outlines = traceGust(weather.gale === 1).map(outline => movePolygon(scalePolygon(outline, windSign, 1), (windSign * GUST.length) / 3, 0));
  const drawGusts = createCutout(stage, [{outlines, color: mixColors(sky[3], cloud, 0.4), lift: 0.4}]);
  return phase => drawGusts([{x: side * GUST.x + GUST.slide * getSine(360 * phase * (1 + weather.gale)), y: GUST.y - drop}]);
}

/** Only a gale carries leaves. A few in a breeze would read as specks. */
export function prepareLeaves(stage: Stage): FrameDrawer | null {
  if (!stage.weather.gale) return null;
  const leafDrawers = LEAF_PAPERS.map(color => createCutout(stage, foldShape(createHalfLeaf(4.4, 2.2), scaleColor(color, 1 - stage.lighting.darkness * 0.4), 0.5)));
  return phase => {
    const leaves = listSideLeaves(stage, phase)
      .slice(0, LEAF_COUNT)
      .map(({x, y, angle, opacity = 1, width}) => ({x, y, angle, scale: (opacity * width) / 2}));
    leafDrawers.forEach((drawLeaves, paperIndex) => drawLeaves(leaves.filter((_leaf, index) => index % LEAF_PAPERS.length === paperIndex)));
  };
}
