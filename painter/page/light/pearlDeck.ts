import {Color} from 'three';

import type {Light, Weather} from '@veduta/painter/models/scene/appearance';

/** From the horizon upwards. A night keeps its own ramp. */
const PEARL_RAMPS: Partial<Record<Light['time'], readonly number[]>> = {
  day: [0xfff2d8, 0xf4ecdc, 0xdedcd8, 0xc2c6cc, 0xa6aebc, 0x8c96a8, 0x757f96, 0x616a84],
  dawn: [0xffe0c0, 0xffccb8, 0xe8b8bc, 0xbcaac0, 0x9a96b4, 0x7e80a2, 0x666c8e, 0x525878],
  golden: [0xffdc94, 0xffc488, 0xe8ac94, 0xb89aa4, 0x9288a4, 0x747294, 0x5c5c80, 0x48496c],
};
/** The rest is the weather's own ramp, which tells the warmth. */
const PEARL_FRACTION = 0.8;
/** The light that a downpour and a storm take from the top of the deck. */
const DIMMING = {rain: 0.3, storm: 0.35};

/** Recolors `skyRamp` in place. */
export function applyPearlDeck(skyRamp: Color[], {time}: Light, {rainfall, lightning}: Weather): void {
  PEARL_RAMPS[time]?.forEach((pearl, index) => {
    const brightness = 1 - (DIMMING.rain * rainfall + DIMMING.storm * lightning) * Math.min(1, (index + 2) / 5);
    skyRamp[index].lerp(new Color(pearl).multiplyScalar(brightness), PEARL_FRACTION);
  });
}
