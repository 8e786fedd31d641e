import type {Footprint} from '@veduta/painter/compose/geometry/fields';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {hasRaisedBanks} from '@veduta/painter/compose/sites/subjects';
import {LAND, ROAD} from '@veduta/painter/models/ground/dimensions';
import {PATH_FADE_DISTANCE} from '@veduta/painter/models/scene/moverPoses';

export interface GorgeRoad extends Required<Omit<Footprint, 'cornerRadius'>> {
  y: number;
  isFootpath: boolean;
}

/** The road over each gorge bridge: across the whole land between raised banks, or else from tunnel to tunnel. */
export function listGorgeRoads({site, town}: Pick<LayoutBuilder, 'site' | 'town'>): GorgeRoad[] {
  return site.placements.flatMap(({subject: {landmark, stretch, spanLength = 0}, silhouette: {yaw}, x, z, scale}) => {
    if (landmark.site !== 'gorge') return [];
    const road = {x, z, yaw, depth: ROAD.width, y: landmark.deck.height * scale * stretch[1], isFootpath: landmark.isFootbridge ?? false};
    if (!hasRaisedBanks(town.landmarks)) return {...road, width: spanLength * scale + 2 * PATH_FADE_DISTANCE};
    return {...road, ...(yaw === 0 ? {x: 0} : {z: 0}), width: LAND.size - 2};
  });
}
