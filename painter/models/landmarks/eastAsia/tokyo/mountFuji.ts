import {addPeak, type GroundCover, type Landmark, listPoints, smoothCurve} from '@veduta/painter/models/kit';

/** `[radius, height]`, from the crater's floor over its rim and down the concave slope. */
const PROFILE = listPoints([0, 38.4], [2.4, 39], ...smoothCurve(listPoints([4.2, 40], [9, 32.5], [16, 22.5], [25, 12.5], [34, 5], [42, 0])));

const MOONLIGHT = 0x7080b0;
const COVER: GroundCover = {vegetation: [0x3f7458, 0x568a58], rock: 0x6478a8, cliffAngle: 90, treeDensity: 14, treeLine: 9, snowLine: 26, floodlight: MOONLIGHT};

export const mountFuji: Landmark = {
  site: 'backdrop',
  maxHiddenFraction: 0.4,
  build(builder) {
    addPeak(builder, {profile: PROFILE, depth: 46, cover: COVER, roughness: 0.45});
  },
};
