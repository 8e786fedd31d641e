import {addPeak, type GroundCover, type Landmark, listPoints, scalePolygon, smoothCurve} from '@veduta/painter/models/kit';

const GLACIERS: GroundCover = {vegetation: [0x2f6850, 0x4a8058], rock: 0x7888a4, cliffAngle: 90, treeDensity: 16, treeLine: 9, snowLine: 12, floodlight: 0x8084b8};
const CLEAVERS: GroundCover = {...GLACIERS, treeDensity: 0, snowLine: 29};

/** `[radius, height]` of the broad, blunt summit and its shoulders. */
const PROFILE = smoothCurve(listPoints([0, 36], [6, 34.6], [11, 29], [18, 20], [27, 10.5], [35, 4], [41, 0]));
const LIBERTY_CAP_PROFILE = smoothCurve(listPoints([0, 34], [3, 32], [8, 22], [18, 0]));
const LITTLE_TAHOMA_PROFILE = listPoints([0, 23], [2, 18.5], [6, 11], [13, 0]);

/** As seen from Seattle, with Little Tahoma on the left and Liberty Cap on the right. */
export const mountRainier: Landmark = {
  site: 'backdrop',
  maxHiddenFraction: 0.4,
  build(builder) {
    addPeak(builder, {profile: PROFILE, depth: 42, cover: GLACIERS, roughness: 0.6});
    // A narrower, rougher copy breaks through the ice as ridges of bare rock.
    addPeak(builder, {profile: scalePolygon(PROFILE, 0.95, 0.97), depth: 40, cover: CLEAVERS, roughness: 3.4});
    addPeak(builder, {profile: LIBERTY_CAP_PROFILE, depth: 22, cover: {...GLACIERS, treeDensity: 0}, x: 9, z: 1});
    addPeak(builder, {profile: LITTLE_TAHOMA_PROFILE, depth: 18, cover: CLEAVERS, roughness: 2, x: -24, z: 1});
  },
};
