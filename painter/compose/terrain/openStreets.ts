import {type Field, uniteFields} from '@veduta/painter/compose/geometry/fields';
import {cacheField} from '@veduta/painter/compose/geometry/grid';
import {createSideField, findRuns, resamplePolyline, simplifyPolyline} from '@veduta/painter/compose/geometry/polylines';
import type {Plan} from '@veduta/painter/compose/plans/plan';

/** Behind this z, a street may enter a tunnel. */
const TUNNEL_ZONE_Z = -24;

/** The distance from the middle of those parts of a plan's streets that high ground must leave open. */
export function createOpenStreetField({streets}: Plan): Field {
  const openLines = streets.flatMap(street => {
    const points = resamplePolyline(street, 2);
    const canTunnel = points[0][1] < -50 || points[points.length - 1][1] < -50;
    return findRuns(points, ([, z]) => !canTunnel || z > TUNNEL_ZONE_Z).map(({first, last}) => simplifyPolyline(points.slice(first, last + 1), 0.15));
  });
  const sideFields = openLines.filter(line => line.length > 1).map(createSideField);
  return cacheField(uniteFields(sideFields.map(getSide => (x, z) => Math.abs(getSide(x, z)))));
}
