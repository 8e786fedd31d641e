import {Color} from 'three';

/** Three converts colours to linear light, but sprites that draw over a finished frame need display values. */
export function toDisplayColor(color: Color | number): Color {
  return new Color(color).convertLinearToSRGB();
}
