import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {traceLines} from '@veduta/painter/compose/geometry/contours';
import {type Field, getGradient} from '@veduta/painter/compose/geometry/fields';
import {getTangent, offsetPolyline, type Polyline, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {createLineAlongX, createLineAlongZ} from '@veduta/painter/compose/plans/plan';
import {HALF_ROAD_WIDTH} from '@veduta/painter/compose/streets/clipStreet';
import {sampleRange} from '@veduta/painter/models/kit';

/** The distance between the points of a frontage. */
export const FRONTAGE_STEP = 0.5;

/** A line along which a row of houses may stand, on its right. */
export interface Frontage {
  points: Polyline;
  type: 'street' | 'shore' | 'terrace' | 'edge' | 'infill';
}

const SIDEWALK_WIDTH = 1.7;
const PROMENADE_WIDTH = 3.6;
const EDGE_LINE = 48.9;

/** Traces the lines where `field` equals `level`, each directed so that the field rises on its right. */
function traceFrontageLines(field: Field, level: number): Polyline[] {
  return traceLines(field, level, 1).map(line => {
    const middleIndex = Math.floor(line.length / 2);
    const [tangentX, tangentZ] = getTangent(line, middleIndex);
    const [gradientX, gradientZ] = getGradient(field, ...line[middleIndex]);
    return gradientZ * tangentX - gradientX * tangentZ > 0 ? line : line.toReversed();
  });
}

/** Lists frontages in the order in which they get houses. */
export function listFrontages({streets, topography, site, isRural}: LayoutBuilder): Frontage[] {
  const setback = HALF_ROAD_WIDTH + SIDEWALK_WIDTH;
  const backEdges = [createLineAlongX(-EDGE_LINE, -50, 50), createLineAlongZ(-EDGE_LINE, 50, -50)];
  const frontEdges = [createLineAlongX(EDGE_LINE, 50, -50), createLineAlongZ(EDGE_LINE, -50, 50)];
  const linesByType: Record<Frontage['type'], Polyline[]> = {
    terrace: topography.terraces.toReversed().flatMap(terrace => traceFrontageLines((x, z) => -terrace(x, z), 1.7)),
    street: streets.segments.flatMap(({points}) => [offsetPolyline(points, setback), offsetPolyline(points.toReversed(), setback)]),
    shore: ['none', 'pond'].includes(site.plan.waterType) ? [] : traceFrontageLines(topography.water, PROMENADE_WIDTH),
    edge: isRural ? [] : [...backEdges, ...frontEdges],
    infill: sampleRange(29, fraction => createLineAlongX(fraction * 84 - 46, -50, 50)),
  };
  return (Object.keys(linesByType) as Frontage['type'][]).flatMap(type => linesByType[type].map(line => ({type, points: resamplePolyline(line, FRONTAGE_STEP)})));
}
