import {Color, MathUtils} from 'three';

import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {pickInRotation} from '@veduta/painter/page/landscape/rotation';
import {getLuminance, shiftColor} from '@veduta/painter/page/light/lighting';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** By day the floor tells the warmth, so each band keeps to a family of its own: icy, slate, pastel, sandy or fiery. */
const DAY_HUES: Record<WeatherPhrase['warmth'], readonly number[]> = {
  freezing: [0xd8e6fc, 0xe8dcf8, 0xccf0ec, 0xc8d0ff, 0xeeeef0, 0xbce4fc],
  cold: [0x88a4d8, 0xb09cc8, 0x78b0b0, 0x9094e0, 0xa4acb0, 0x68a8d0],
  mild: [0x98ccf8, 0xfcc4d0, 0xa8e8cc, 0xccc0fc, 0xffe8cc, 0x88e0e8],
  warm: [0xffe0b0, 0xffd0c0, 0xffeca8, 0xffd4dc, 0xffd8a0, 0xfff4e0],
  hot: [0xffc484, 0xffa490, 0xffd468, 0xffb098, 0xf0cc90, 0xffac60],
};

const LOW_LIGHT_HUES: Record<Exclude<WeatherPhrase['time'], 'day'>, readonly number[]> = {
  dawn: [0x9db2dc, 0xd0a8d0, 0x90c4cc, 0xaca0e8, 0xc4b8c8, 0x80b4e4],
  golden: [0xa8688a, 0xc87858, 0x8060a8, 0xc05c6c, 0xb88860, 0x9c58a0],
  night: [0x131f4c, 0x2c1848, 0x0a2c40, 0x1c1860, 0x34183c, 0x082858],
};

const HORIZON_TINT_FRACTION = 0.3;
const CLOUD_TINT_FRACTION = 0.6;
/** The share of the tint that each of the sky ramp's lightest colours takes. */
const RAMP_TINT_FRACTIONS = [0.8, 0.8, 0.55, 0.2];

type TintContext = Pick<SceneContext, 'brief' | 'lighting' | 'weather'>;

function chooseTint({brief, weather}: TintContext): {hue: number; amount: number; gain: number} {
  const {time, warmth} = brief.phrase;
  const hues = time === 'day' ? DAY_HUES[warmth] : LOW_LIGHT_HUES[time];
  const hue = pickInRotation(brief, hues);
  // The first hue of each list is close to the untinted floor.
  const relativeLuminance = getLuminance(new Color(hue)) / getLuminance(new Color(hues[0]));
  // Cloud, rain, snow, fog and haze each have a floor colour that must stay recognisable.
  const amount = 0.9 * (1 - 0.35 * weather.overcast) * (1 - 0.55 * Math.max(weather.wetness, weather.snowCover, weather.fog, weather.haze));
  return {hue, amount, gain: MathUtils.lerp(1, relativeLuminance, amount)};
}

/** The horizon's own hue is what tells dawn from dusk. */
function canTintHorizon({brief: {phrase}}: TintContext): boolean {
  return phrase.time === 'day' || phrase.time === 'night';
}

/** Returns the floor and horizon colours of the backdrop, in the tint that the seed selects. */
export function tintBackdrop(context: TintContext): {floorColor: Color; horizonColor: Color} {
  const tint = chooseTint(context);
  const [floorColor, horizonColor] = [context.lighting.floorColor.clone(), context.lighting.horizonColor.clone()];
  shiftColor(floorColor, tint);
  if (canTintHorizon(context)) shiftColor(horizonColor, {hue: tint.hue, amount: tint.amount * HORIZON_TINT_FRACTION, gain: 1});
  return {floorColor, horizonColor};
}

/** Returns the sky ramp and the clouds' shade colour in the same tint, for a style that has no floor. */
export function tintSky(context: TintContext): {skyRamp: Color[]; cloudShadeColor: Color} {
  const {hue, amount} = chooseTint(context);
  const skyRamp = context.lighting.skyRamp.map(color => color.clone());
  const cloudShadeColor = context.lighting.cloudShadeColor.clone();
  // A grey sky stays mostly grey.
  const skyAmount = amount * (1 - 0.5 * context.weather.overcast);
  shiftColor(cloudShadeColor, {hue, amount: skyAmount * CLOUD_TINT_FRACTION, gain: 1});
  if (canTintHorizon(context)) RAMP_TINT_FRACTIONS.forEach((fraction, index) => shiftColor(skyRamp[index], {hue, amount: skyAmount * fraction, gain: 1}));
  return {skyRamp, cloudShadeColor};
}
