import {Color} from 'three';

import {interpolate} from '@veduta/painter/models/kit';
import type {Light} from '@veduta/painter/models/scene/appearance';
import {getDesign, type WatercolorPalette} from '@veduta/painter/models/scene/design';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

type LitScene = Pick<SceneContext, 'layout' | 'lighting' | 'weather'>;

interface SkyPigments {
  /** From the horizon upwards. */
  skyPigments: Color[];
  /** Dropped into the sky while it is wet. */
  accentPigment: Color;
  /** What distance and fog turn things into. */
  airPigment: Color;
  cloudPigment: Color;
  cloudShadePigment: Color;
  /** The glaze that the light gives the whole town. */
  lightPigment: Color;
}

/** The pigments that follow the hour and the weather, as densities. Every pass has each as a uniform, such as `uSunPigment`. */
export interface Pigments extends SkyPigments {
  /** The two that run together in water. */
  waterPigments: Color[];
  sunPigment: Color;
}

/** Paper shines through even the darkest wash. */
const MIN_TRANSMITTANCE = 0.05;

const HORIZON_GLAZE = 0.8;
const GLAZED_LEVEL_COUNT = 4;
/** How far the colors of the light are diluted for a wash, by day and at night. */
const SKY_STRENGTHS = {day: 0.68, night: 0.88};
const CLOUD_STRENGTH = 0.7;

/** Rain turns the sky towards green, which a turquoise mixture would exaggerate. */
const RAIN_HUE_CORRECTION = 0.025;

const SUN_COLORS: Record<Light['time'], number> = {dawn: 0xffe8c0, day: 0xffe480, golden: 0xfff0b0, night: 0xfff8dc};
/** Water takes the colours of a low sun, because its own blue under that glaze would be olive. */
const WATER_COLORS: Record<Light['time'], number[]> = {dawn: [0x98d0ec, 0x70a8f0], day: [0x68d0dc, 0x60a0ec], golden: [0x98bcf0, 0x6c9cf0], night: [0x3888c8, 0x3858c0]};
const AIR_COLOR = 0xb0b8f0;
const WHITE_SUN_COLOR = 0xfffcf0;
const HOT_SUN_COLOR = 0xffc850;

function toDensity(displayColor: Color): Color {
  return new Color().fromArray(displayColor.toArray().map(channel => -Math.log(interpolate(MIN_TRANSMITTANCE, 1, Math.min(1, channel)))));
}

export function createPigment(color: number): Color {
  return toDensity(toDisplayColor(color));
}

function removeGray(density: Color): Color {
  return density.addScalar(-Math.min(...density.toArray()));
}

function mixFromPalette({sky, accent, air, cloudLight, cloudShade, light}: WatercolorPalette): SkyPigments {
  return {
    skyPigments: [sky[0], ...sky, sky[sky.length - 1]].map(createPigment),
    accentPigment: createPigment(accent),
    airPigment: createPigment(air),
    cloudPigment: createPigment(cloudLight),
    cloudShadePigment: createPigment(cloudShade),
    lightPigment: createPigment(light),
  };
}

/** For a version 1 layout, which has no palette. */
function mixFromLight({layout, lighting, weather}: LitScene): SkyPigments {
  const {time} = layout.light;
  const {hueShift, accent} = getDesign(layout, 'watercolor').skyMixture;
  // Outside a blue day the shift is weaker, so that dawn, dusk and haze keep their own hues.
  const shift = (hueShift * (1 - 0.5 * weather.overcast) + RAIN_HUE_CORRECTION * weather.wetness) * (time === 'day' && weather.haze === 0 ? 1 : 0.4);
  const ramp = lighting.skyRamp.map((color, index) => toDensity(toDisplayColor(color).offsetHSL(shift * Math.min(1, index / 3), 0.11 * weather.overcast, 0)));
  // By day the accent also glazes the lower sky. At other hours, the horizon's own hue tells the time.
  const glaze = time === 'day' ? HORIZON_GLAZE * (1 - 0.6 * Math.max(weather.overcast, weather.haze, weather.heat ** 2, weather.frost)) : 0;
  ramp.slice(0, GLAZED_LEVEL_COUNT).forEach((pigment, index) => pigment.lerp(createPigment(accent), glaze * (1 - (index / GLAZED_LEVEL_COUNT) ** 2)));
  // Dark clouds take the sky's own pigments, since a second dark mixture over the first would be muddy.
  const mixCloud = (color: Color, skyPigment: Color): Color =>
    toDensity(toDisplayColor(color))
      .lerp(skyPigment, 0.7 * lighting.darkness)
      .multiplyScalar(CLOUD_STRENGTH);
  const strength = interpolate(SKY_STRENGTHS.day, SKY_STRENGTHS.night, Math.max(lighting.darkness, 0.45 * weather.overcast));
  // A closed sky is nearly as deep at the horizon as overhead.
  const skyPigments = ramp.map(pigment =>
    pigment
      .clone()
      .lerp(ramp[6], 0.3 * weather.overcast)
      .multiplyScalar(strength),
  );
  return {
    skyPigments,
    accentPigment: createPigment(accent).lerp(skyPigments[5], 0.45 + 0.4 * weather.overcast),
    airPigment: createPigment(AIR_COLOR).lerp(ramp[6], 0.2 + 0.2 * lighting.darkness),
    cloudPigment: mixCloud(lighting.cloudLitColor, ramp[1]),
    cloudShadePigment: mixCloud(lighting.cloudShadeColor, ramp[4]),
    lightPigment: removeGray(toDensity(toDisplayColor(lighting.litTint))),
  };
}

export function mixPigments(scene: LitScene): Pigments {
  const {layout, weather} = scene;
  const {time} = layout.light;
  const {palette, skyMixture} = getDesign(layout, 'watercolor');
  const sky = palette ? mixFromPalette(palette) : mixFromLight(scene);
  const isSunWhite = time === 'day' && (skyMixture.hasWhiteSun || weather.fog + weather.frost >= 1);
  return {
    ...sky,
    waterPigments: WATER_COLORS[time].map(color => createPigment(color).lerp(sky.skyPigments[5], 0.1 + 0.1 * weather.overcast)),
    sunPigment: createPigment(isSunWhite ? WHITE_SUN_COLOR : SUN_COLORS[time]).lerp(createPigment(HOT_SUN_COLOR), time === 'night' ? 0 : weather.heat ** 2),
  };
}
