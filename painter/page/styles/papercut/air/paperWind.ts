import {getSine, mixColors, scaleColor} from '@veduta/painter/models/kit';
import {createBand, createHalfLeaf} from '@veduta/painter/models/paper/pieces';
import {listSideLeaves, listWindPaths} from '@veduta/painter/page/effects/drawnAir';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {createCutout, foldShape} from '@veduta/painter/page/styles/papercut/cutouts/cutouts';
import type {PaperPalette} from '@veduta/painter/page/styles/papercut/paperPalette';
import type {FrameDrawer} from '@veduta/painter/page/styles/styleDefinition';

/** In view units. */
const GUST = {width: 1.3, slide: 6};
const LEAF_PAPERS = [0xe89038, 0x78b850];

/** Wind is thin strips of the sky's own paper, which slide to and fro. */
export function prepareGusts(stage: Stage, {sky, cloud}: PaperPalette): FrameDrawer {
  const {weather, windSign} = stage;
  const color = mixColors(sky[3], cloud, weather.wind);
  const drawers = listWindPaths(stage, 0).map(points =>
    createCutout(stage, [{outlines: [createBand(points, along => GUST.width * Math.abs(getSine(180 * along)))], color, lift: 0.3}]),
  );
  return phase => drawers.forEach((drawStrip, index) => drawStrip([{x: windSign * GUST.slide * getSine(360 * phase * (1 + weather.gale) + index * 25), y: 0}]));
}

export function prepareLeaves(stage: Stage): FrameDrawer {
  const leafDrawers = LEAF_PAPERS.map(color => createCutout(stage, foldShape(createHalfLeaf(3.4, 1.8), scaleColor(color, 1 - stage.lighting.darkness * 0.4), 0.5)));
  return phase => {
    const leaves = listSideLeaves(stage, phase).map(({x, y, angle, opacity = 1, width}) => ({x, y, angle, scale: (opacity * width) / 2}));
    leafDrawers.forEach((drawLeaves, paperIndex) => drawLeaves(leaves.filter((_leaf, index) => index % LEAF_PAPERS.length === paperIndex)));
  };
}
