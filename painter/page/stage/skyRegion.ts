import type {Region} from '@veduta/painter/page/gpu/layer';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import type {Stage} from '@veduta/painter/page/stage/stage';

/** Returns the part of the frame where the sky shows. */
export function findSkyRegion({townArea, findRegion}: Stage): Region {
  const outerBands = [-1, 1].map(side => {
    const [innerEdge, outerEdge] = [townArea, FRAME_AREA].map(({y, height}) => y + (side * height) / 2);
    return {...FRAME_AREA, y: (innerEdge + outerEdge) / 2, height: Math.abs(outerEdge - innerEdge)};
  });
  return [...outerBands, ...findRegion({materials: ['sky'], margin: 1})];
}
