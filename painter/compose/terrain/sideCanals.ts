import {uniteFields} from '@veduta/painter/compose/geometry/fields';
import {cacheField} from '@veduta/painter/compose/geometry/grid';
import {findRuns, type Polyline, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import type {Projection} from '@veduta/painter/compose/geometry/projection';
import {createLineAlongX, createLineAlongZ} from '@veduta/painter/compose/plans/plan';
import {createChannelField} from '@veduta/painter/compose/plans/riverPlans';
import type {Site} from '@veduta/painter/compose/sites/chooseSite';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';
import {sampleRange} from '@veduta/painter/models/kit';

const HALF_WIDTH = 4;
const CANAL_COUNT = 3;
const MAX_OFFSET = 32;
const MIN_LANDMARK_DISTANCE = HALF_WIDTH + 1.5;
/** A canal counts only where it has room for houses between itself and other water. */
const MIN_WATER_DISTANCE = 13;
const MIN_VISIBLE_LENGTH = 6;

/** Finds the straight cut, from water or edge to water or edge, that adds the most visible canal. */
function findSideCanal({plan, placements}: Site, projection: Projection): Polyline | undefined {
  const measureVisibleLength = (cut: Polyline): number => cut.filter(([x, z]) => plan.water(x, z) > MIN_WATER_DISTANCE && !isBehindSight(placements, projection, x, 0, z)).length;
  const cuts = sampleRange(17, fraction => (2 * fraction - 1) * MAX_OFFSET)
    .flatMap(offset => [createLineAlongX(offset), createLineAlongZ(offset)])
    .map(line => resamplePolyline(line, 1))
    .flatMap(points => findRuns(points, point => plan.water(...point) > -2 && getEdgeDistance(...point) > -2).map(({first, last}) => points.slice(first, last + 1)))
    .filter(cut => cut.every(point => placements.every(({getDistance}) => getDistance(...point) > MIN_LANDMARK_DISTANCE)))
    .filter(cut => measureVisibleLength(cut) > MIN_VISIBLE_LENGTH);
  const best = findMinBy(cuts, cut => -measureVisibleLength(cut));
  return best && [best[0], best[best.length - 1]];
}

/** Cuts canals between the landmarks of a canal city whose plan was drawn for a landmark bridge. */
export function cutSideCanals(site: Site, projection: Projection): Site {
  let {plan} = site;
  for (let count = 0; count < CANAL_COUNT; count++) {
    const canal = findSideCanal({...site, plan}, projection);
    if (!canal) break;
    plan = {...plan, water: cacheField(uniteFields([plan.water, createChannelField(canal, HALF_WIDTH)])), channels: [...plan.channels, canal]};
  }
  return {...site, plan};
}
