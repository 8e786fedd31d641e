import type {Layout} from '@veduta/painter/models/scene/layout';
import {getHorizonHeight} from '@veduta/painter/page/landscape/landscape';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {Colorway} from '@veduta/painter/page/styles/pixel/colorways';
import {createPixelGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';
import {resolveColorway} from '@veduta/painter/page/styles/pixel/resolveColorway';

/** In view units. */
const ISLAND_HORIZON_LEVELS = {whole: -4, zoomed: 34};
/** In view units, between the end of an isometric map and the horizon. */
const DISTANT_LAND_HEIGHT = 25;
/** In view units above the horizon. */
const MIN_DISC_HEIGHT = 19;

export interface PixelStage extends Stage {
  colorway: Colorway;
  /** The view y at which the sky is lightest. */
  horizonLevel: number;
  /** The center of the sun or moon, in view units. */
  disc: {x: number; y: number};
}

function getHorizonLevel(layout: Layout): number {
  if (layout.world) return getHorizonHeight(layout) + (layout.camera.lens ? 0 : DISTANT_LAND_HEIGHT);
  return layout.camera.viewport ? ISLAND_HORIZON_LEVELS.zoomed : ISLAND_HORIZON_LEVELS.whole;
}

export function createPixelStage(stage: Stage): PixelStage {
  const {layout} = stage;
  const horizonLevel = getHorizonLevel(layout);
  const disc = createPixelGrid(layout).snapPoint(layout.sky.disc.x, Math.max(layout.sky.disc.y, horizonLevel + MIN_DISC_HEIGHT));
  return {...stage, colorway: resolveColorway(stage), horizonLevel, disc};
}
