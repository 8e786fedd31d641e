import {Color, MathUtils} from 'three';

import type {Tint} from '@veduta/painter/models/scene/design';
import {getLuminance, shiftColor} from '@veduta/painter/page/light/lighting';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

const HORIZON_TINT_FRACTION = 0.3;
const CLOUD_TINT_FRACTION = 0.6;
/** The share of the tint that each of the sky ramp's lightest colours takes. */
const RAMP_TINT_FRACTIONS = [0.8, 0.8, 0.55, 0.2];

type TintContext = Pick<SceneContext, 'layout' | 'lighting' | 'weather'>;

/** The horizon's own hue is what tells dawn from dusk. */
function canTintHorizon({layout: {light}}: TintContext): boolean {
  return light.time === 'day' || light.time === 'night';
}

/** Returns the floor and horizon colours of the backdrop, in a design's tint. */
export function tintBackdrop(context: TintContext, {hue, neutralHue, amount}: Tint): {floorColor: Color; horizonColor: Color} {
  const relativeLuminance = getLuminance(new Color(hue)) / getLuminance(new Color(neutralHue));
  const [floorColor, horizonColor] = [context.lighting.floorColor.clone(), context.lighting.horizonColor.clone()];
  shiftColor(floorColor, {hue, amount, gain: MathUtils.lerp(1, relativeLuminance, amount)});
  if (canTintHorizon(context)) shiftColor(horizonColor, {hue, amount: amount * HORIZON_TINT_FRACTION, gain: 1});
  return {floorColor, horizonColor};
}

/** Returns the sky ramp and the clouds' shade colour in the same tint, for a style that has no floor. */
export function tintSky(context: TintContext, {hue, amount}: Tint): {skyRamp: Color[]; cloudShadeColor: Color} {
  const skyRamp = context.lighting.skyRamp.map(color => color.clone());
  const cloudShadeColor = context.lighting.cloudShadeColor.clone();
  // A grey sky stays mostly grey.
  const skyAmount = amount * (1 - 0.5 * context.weather.overcast);
  shiftColor(cloudShadeColor, {hue, amount: skyAmount * CLOUD_TINT_FRACTION, gain: 1});
  if (canTintHorizon(context)) RAMP_TINT_FRACTIONS.forEach((fraction, index) => shiftColor(skyRamp[index], {hue, amount: skyAmount * fraction, gain: 1}));
  return {skyRamp, cloudShadeColor};
}
