import type {Builder} from '@veduta/painter/models/kit/builder';
import {smoothCurve} from '@veduta/painter/models/kit/curves';
import type {Hill} from '@veduta/painter/models/kit/landmark';
import {clamp, interpolateTable} from '@veduta/painter/models/kit/math';
import {sampleFractalNoise} from '@veduta/painter/models/kit/noise';
import {listPoints} from '@veduta/painter/models/kit/polygons';
import {GROUND_COVERS} from '@veduta/painter/models/kit/terrain/cover';
import {addTerrain} from '@veduta/painter/models/kit/terrain/terrain';

/** Fractions of the height, by the fraction of the way from the summit's edge to the foot. */
const ROUNDED_SLOPE = smoothCurve(listPoints([0, 1], [0.2, 0.86], [0.5, 0.46], [0.8, 0.13], [1, 0]));
const CRAG_SLOPE = smoothCurve(listPoints([0, 1], [0.12, 0.88], [0.3, 0.54], [0.52, 0.31], [0.8, 0.11], [1, 0]));

/** At close range, the banks of a grassy hill are planted instead of bare. */
const PARK_COVER = {...GROUND_COVERS.grass, cliffAngle: 84, treeDensity: 16};

/** Triangulation cuts the summit's edge, so the level ground extends this far beyond what was asked for. */
const SUMMIT_MARGIN = 0.6;

/** A hill with spurs, gullies and a level summit. Rocky and very steep hills end in a crag. */
export function addHill(builder: Builder, {height, radius, summitRadius, cover}: Hill): void {
  const levelRadius = summitRadius + SUMMIT_MARGIN;
  const run = radius - levelRadius;
  const slope = cover === 'rock' || cover === 'dry' || height > run * 1.3 ? CRAG_SLOPE : ROUNDED_SLOPE;
  function getHeight(x: number, z: number): number {
    const distance = Math.hypot(x, z) || 1;
    const descent = clamp((distance - levelRadius) / run, 0, 1);
    const spur = sampleFractalNoise((x / distance) * 1.7 + x * 0.06 + height, (z / distance) * 1.7 + z * 0.06 + radius) - 0.5;
    return height * interpolateTable(slope, descent + spur * 1.9 * descent * (1 - descent));
  }
  const isPark = cover === 'grass' && builder.includesPart('molding');
  addTerrain(builder, {width: radius * 2, depth: radius * 2, getHeight, cover: isPark ? PARK_COVER : GROUND_COVERS[cover], clearingRadius: levelRadius, hasOutcrops: true});
}
