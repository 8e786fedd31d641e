import {Color} from 'three';

import {interpolate} from '@veduta/painter/models/kit';
import type {Light} from '@veduta/painter/models/scene/appearance';
import {getDesign} from '@veduta/painter/models/scene/design';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** The pigments that follow the hour and the weather, as densities. Every pass has each as a uniform, such as `uSunPigment`. */
export interface Pigments {
  /** From the horizon upwards. */
  skyPigments: Color[];
  /** Dropped into the sky while it is wet. */
  accentPigment: Color;
  /** What distance and fog turn things into. */
  airPigment: Color;
  /** The two that run together in water. */
  waterPigments: Color[];
  cloudPigment: Color;
  cloudShadePigment: Color;
  /** The glaze that the light gives the whole town. */
  lightPigment: Color;
  sunPigment: Color;
}

/** Paper shines through even the darkest wash. */
const MIN_TRANSMITTANCE = 0.05;

const HORIZON_GLAZE = 0.8;
const GLAZED_LEVEL_COUNT = 4;

/** Rain turns the sky towards green, which a turquoise mixture would exaggerate. */
const RAIN_HUE_CORRECTION = 0.025;

const SUN_COLORS: Record<Light['time'], number> = {dawn: 0xffd8a8, day: 0xffe480, golden: 0xff8c40, night: 0xfff8dc};
/** Water takes the colours of a low sun, because its own blue under that glaze would be olive. */
const WATER_COLORS: Record<Light['time'], number[]> = {dawn: [0xe8c0e0, 0x78a8f0], day: [0x68d0dc, 0x60a0ec], golden: [0xffc8a0, 0x8c90f8], night: [0x68b0dc, 0x6090ec]};
const AIR_COLOR = 0xb0b8f0;
const WHITE_SUN_COLOR = 0xfffcf0;
const HOT_SUN_COLOR = 0xff9830;

function toDensity(displayColor: Color): Color {
  return new Color().fromArray(displayColor.toArray().map(channel => -Math.log(interpolate(MIN_TRANSMITTANCE, 1, Math.min(1, channel)))));
}

export function createPigment(color: number): Color {
  return toDensity(toDisplayColor(color));
}

function removeGray(density: Color): Color {
  return density.addScalar(-Math.min(...density.toArray()));
}

export function mixPigments({layout, lighting, weather}: Pick<SceneContext, 'layout' | 'lighting' | 'weather'>): Pigments {
  const {time} = layout.light;
  const {hueShift, accent, hasWhiteSun} = getDesign(layout, 'watercolor').skyMixture;
  // Outside a blue day the shift is weaker, so that dawn, dusk and haze keep their own hues.
  const shift = (hueShift * (1 - 0.5 * weather.overcast) + RAIN_HUE_CORRECTION * weather.wetness) * (time === 'day' && weather.haze === 0 ? 1 : 0.4);
  const skyPigments = lighting.skyRamp.map((color, index) => toDensity(toDisplayColor(color).offsetHSL(shift * Math.min(1, index / 3), 0.06 * weather.overcast, 0)));
  // By day the accent also glazes the lower sky. At other hours, the horizon's own hue tells the time.
  const glaze = time === 'day' ? HORIZON_GLAZE * (1 - 0.6 * Math.max(weather.overcast, weather.haze, weather.heat ** 2, weather.frost)) : 0;
  skyPigments.slice(0, GLAZED_LEVEL_COUNT).forEach((pigment, index) => pigment.lerp(createPigment(accent), glaze * (1 - (index / GLAZED_LEVEL_COUNT) ** 2)));
  // Dark clouds take the sky's own pigments, since a second dark mixture over the first would be muddy.
  const skyShare = 0.7 * lighting.darkness;
  return {
    skyPigments,
    accentPigment: createPigment(accent),
    airPigment: createPigment(AIR_COLOR).lerp(skyPigments[6], 0.36),
    waterPigments: WATER_COLORS[time].map(color => createPigment(color).lerp(skyPigments[4], 0.15 + 0.25 * weather.overcast)),
    cloudPigment: toDensity(toDisplayColor(lighting.cloudLitColor)).lerp(skyPigments[1], skyShare),
    cloudShadePigment: toDensity(toDisplayColor(lighting.cloudShadeColor)).lerp(skyPigments[4], skyShare),
    lightPigment: removeGray(toDensity(toDisplayColor(lighting.litTint))),
    sunPigment: createPigment(time === 'day' && (hasWhiteSun || weather.fog + weather.frost >= 1) ? WHITE_SUN_COLOR : SUN_COLORS[time]).lerp(
      createPigment(HOT_SUN_COLOR),
      time === 'night' ? 0 : weather.heat,
    ),
  };
}
