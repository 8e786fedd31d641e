import {
  addPeak,
  addTerrain,
  getCosine,
  type GroundCover,
  interpolateTable,
  type Landmark,
  listPoints,
  sampleFractalNoise,
  smoothCurve,
  smoothStep,
  toDegrees,
} from '@veduta/painter/models/kit';

const GLACIERS: GroundCover = {vegetation: [0x2f6850, 0x4a8058], rock: 0x8894b0, cliffAngle: 90, treeDensity: 16, treeLine: 8, snowLine: 10, floodlight: 0x8084b8};
const CLEAVERS: GroundCover = {...GLACIERS, treeDensity: 0, snowLine: 30};

const FOOT = {width: 84, depth: 42};
/** `[radius, height]` of the broad, blunt summit and its shoulders. */
const PROFILE = smoothCurve(listPoints([0, 33], [7, 31], [13, 26.5], [20, 18], [28, 9.5], [35, 4], [42, 0]));
/** `[x, rise]` of Gibraltar Rock, Columbia Crest and Liberty Cap. */
const SUMMITS = listPoints([-12, 1.6], [-2, 2], [9, 3]);
const RIDGE_COUNT = 13;

function getRadius(x: number, z: number): number {
  return Math.hypot(x, (z * FOOT.width) / FOOT.depth);
}

function getIceHeight(x: number, z: number): number {
  const height = interpolateTable(PROFILE, getRadius(x, z));
  const summitRise = SUMMITS.reduce((sum, [summitX, rise]) => sum + rise * smoothStep(6, 0, Math.hypot(x - summitX, z)), 0);
  return height * (0.94 + 0.12 * sampleFractalNoise(x * 0.2, z * 0.2)) + summitRise;
}

/** The bedrock lies under the ice, except along the ridges that radiate from the summit. */
function getRockHeight(x: number, z: number): number {
  const radius = getRadius(x, z);
  const bearing = toDegrees(Math.atan2(x, z * 2)) + 44 * sampleFractalNoise(x * 0.12 + 9, z * 0.2);
  const exposure = smoothStep(5, 17, radius) * smoothStep(40, 28, radius) * sampleFractalNoise(x * 0.22, z * 0.5 + 4);
  return Math.max(0, getIceHeight(x, z) - 1.5 + 5.2 * exposure * getCosine(bearing * RIDGE_COUNT));
}

/** As seen from Seattle, with the crag of Little Tahoma on the left. */
export const mountRainier: Landmark = {
  site: 'backdrop',
  yaws: [0],
  maxHiddenFraction: 0.4,
  build(builder) {
    addTerrain(builder, {...FOOT, getHeight: getIceHeight, cover: GLACIERS});
    addTerrain(builder, {...FOOT, getHeight: getRockHeight, cover: CLEAVERS});
    addPeak(builder, {profile: listPoints([0, 22], [2, 18], [6, 11], [12, 0]), depth: 16, cover: {...CLEAVERS, snowLine: 19}, roughness: 2, x: -25, z: 1});
  },
};
