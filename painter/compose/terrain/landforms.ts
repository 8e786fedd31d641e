import {type Field, getMagnitude} from '@veduta/painter/compose/geometry/fields';
import {getCosine, getSine, interpolateTable, listPoints, type Point2, type Random, sampleNoise, sampleRange} from '@veduta/painter/models/kit';

export type LandformType = 'alps' | 'greenPeaks' | 'mesas' | 'hills';

interface LandformShape {
  height: number;
  radius: number;
  /** Fractions of the height, by the fraction of the radius. */
  profile: readonly Point2[];
  /** From 0 for a round plan to 1 for flat faces that meet in ridges. */
  angularity: number;
  /** How deeply gullies cut the slopes. */
  erosion: number;
}

const SHAPES: Record<LandformType, LandformShape> = {
  alps: {height: 56, radius: 31, profile: listPoints([0, 1], [0.3, 0.66], [0.65, 0.27], [1, 0], [2, -0.5]), angularity: 0.85, erosion: 0.42},
  greenPeaks: {height: 38, radius: 25, profile: listPoints([0, 1], [0.14, 0.95], [0.32, 0.76], [0.6, 0.33], [1, 0], [2, -0.5]), angularity: 0.4, erosion: 0.36},
  mesas: {height: 27, radius: 26, profile: listPoints([0, 1], [0.38, 0.97], [0.46, 0.66], [0.55, 0.6], [0.62, 0.36], [1, 0], [2, -0.5]), angularity: 0.7, erosion: 0.3},
  hills: {height: 16, radius: 28, profile: listPoints([0, 1], [0.15, 0.97], [0.3, 0.87], [0.5, 0.63], [0.8, 0.2], [1, 0], [2, -0.8]), angularity: 0, erosion: 0.06},
};

/** Summits along the back edge, as `[x, fraction of the full height]`. */
const SKYLINES = [
  listPoints([-28, 1], [-5, 0.72], [14, 0.8], [33, 0.42]),
  listPoints([-33, 0.68], [-10, 1], [10, 0.66], [29, 0.55]),
  listPoints([-32, 0.8], [-12, 0.6], [12, 1], [31, 0.56]),
  listPoints([-30, 0.9], [-14, 1], [8, 0.52], [28, 0.7]),
];

function createSummitField(random: Random, [summitX, summitZ]: Point2, size: number, {height, radius, profile, angularity, erosion}: LandformShape): Field {
  const firstAngle = random.nextBetween(0, 360);
  const faces = sampleRange(5, (_fraction, index) => {
    const angle = firstAngle + index * 72 + random.nextBetween(-18, 18);
    const steepness = random.nextBetween(0.95, 1.4);
    return {x: getCosine(angle) * steepness, z: getSine(angle) * steepness};
  });
  const footRadius = radius * (0.55 + 0.45 * size);
  return (x, z) => {
    // Summits are longer along the range than across it, so that neighbours join in a ridge.
    const offsetX = (x - summitX) * 0.8;
    const offsetZ = z - summitZ;
    const roundDistance = getMagnitude(offsetX, offsetZ);
    if (roundDistance > footRadius * 1.5) return -height / 4;
    let facetedDistance = 0;
    for (const face of faces) facetedDistance = Math.max(facetedDistance, offsetX * face.x + offsetZ * face.z);
    const descent = (roundDistance + (facetedDistance - roundDistance) * angularity) / footRadius;
    const spread = 2.6 / (roundDistance + 5);
    const gully = Math.abs(2 * sampleNoise(offsetX * spread + firstAngle, offsetZ * spread) - 1) - 0.35;
    return height * size * interpolateTable(profile, descent * (1 + gully * erosion));
  };
}

/** A range along the back right edge, where the sun lights its face, with one low shoulder along the left. */
export function createLandformField(type: LandformType, scale: number, random: Random): Field {
  const shape = SHAPES[type];
  const summits = random
    .pickItem(SKYLINES)
    .map(([x, size]) => createSummitField(random, [x + random.nextBetween(-3, 3), random.nextBetween(-47, -43)], scale * size * random.nextBetween(0.9, 1.05), shape));
  summits.push(createSummitField(random, [-45, random.nextBetween(-26, -16)], scale * random.nextBetween(0.4, 0.58), {...shape, radius: shape.radius * 0.8}));
  return (x, z) => {
    let height = -Infinity;
    for (const summit of summits) height = Math.max(height, summit(x, z));
    return height;
  };
}
