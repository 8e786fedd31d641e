import type {Layout} from '@veduta/painter/models/scene/layout';
import {getHorizonHeight} from '@veduta/painter/page/landscape/landscape';
import type {Stage} from '@veduta/painter/page/stage/stage';
import type {Colorway} from '@veduta/painter/page/styles/pixel/colorways';

/** In view units. */
const ISLAND_HORIZON_LEVEL = -4;

export interface PixelStage extends Stage {
  colorway: Colorway;
  /** The view y at which the sky is lightest. */
  horizonLevel: number;
}

export function getHorizonLevel(layout: Layout): number {
  return layout.world ? getHorizonHeight(layout) : ISLAND_HORIZON_LEVEL;
}
