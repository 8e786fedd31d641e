import {Color, MathUtils, Vector3} from 'three';

import type {Light, Weather} from '@veduta/painter/models/scene/appearance';
import {BLUE_HOUR_KEYS, type KeyColor, LIGHT_COLOR_NAMES, LIGHT_KEYS, type LightColorName, type LightKey} from '@veduta/painter/page/light/lightKeys';
import {type ColorShift, LIGHT_MODIFIERS, type LightModifier, WARMTH_MODIFIERS} from '@veduta/painter/page/light/lightModifiers';
import {MOOD_COLOR_NAMES, MOOD_KEYS, type MoodKey} from '@veduta/painter/page/light/moodKeys';
import {applyPearlDeck} from '@veduta/painter/page/light/pearlDeck';

/** The light of a scene, in linear colours. Every shader has each field as a uniform, such as `uSunColor`. */
export interface Lighting extends Record<LightColorName, Color> {
  /** A unit vector towards the sun, or at night the moon. */
  sunDirection: Vector3;
  /** The width of a penumbra per unit of distance from its caster. */
  shadowSoftness: number;
  /** From 0 to 1: how many windows and lamps are lit. Grey days light them too. */
  lampLevel: number;
  /** From 0 on a clear day to 1 at night. */
  darkness: number;
  skyRamp: Color[];
  skyGradient: Color[];
}

/** Weather shifts hues less outside the day, so that the time of day stays recognisable. */
const HUE_SHIFT_STRENGTHS: Record<Light['time'], number> = {day: 1, dawn: 0.5, golden: 0.45, night: 0.35};
/** A stronger shift towards blue or turquoise would turn the sky of dawn and dusk grey. */
const WARMTH_HUE_STRENGTHS: Record<Light['time'], number> = {day: 1, dawn: 0.35, golden: 0.25, night: 0.4};
/** Warmth tints a grey day less, so that it stays grey. */
const OVERCAST_WARMTH_STRENGTH = 0.7;
/** A studio's backdrop may be any color, but an open sky must stay believable. */
const DEFAULT_OPEN_SKY_STRENGTHS = {horizon: 0.4, zenith: 0.4};
/** Among the moods, only a fair day shows the warmth. */
const MOOD_WARMTH_STRENGTH = 0.45;
/** The light that the heaviest rain takes from the clouds of a day. */
const DOWNPOUR_DIMMING = 0.6;
const FOG_SKY_CLEARING = 0.55;
/** The daytime sun stands lower in cold weather. */
const SUN_HEIGHT_FACTORS: Record<Light['warmth'], number> = {freezing: 0.7, cold: 0.8, mild: 1, warm: 1.08, hot: 1.25};

export function getLighting(light: Light, weather: Weather, lightAzimuth?: number): Lighting {
  const {clear, overcast} = light.isBlueHour ? BLUE_HOUR_KEYS : LIGHT_KEYS[light.time];
  const lighting = blendKeys(clear, overcast, weather.overcast);
  // Fog lies low, under a clearer sky than its dim light suggests.
  lighting.skyGradient = blendKeys(clear, overcast, weather.overcast * (1 - FOG_SKY_CLEARING * weather.fog)).skyGradient;
  if (light.time === 'day') lighting.sunDirection.y *= SUN_HEIGHT_FACTORS[light.warmth];
  lighting.sunDirection.normalize();
  if (lightAzimuth !== undefined) lighting.sunDirection.setFromSphericalCoords(1, Math.acos(lighting.sunDirection.y), MathUtils.degToRad(lightAzimuth));
  applyModifier(lighting, WARMTH_MODIFIERS[light.warmth], MathUtils.lerp(1, OVERCAST_WARMTH_STRENGTH, weather.overcast), WARMTH_HUE_STRENGTHS[light.time]);
  for (const modifier of LIGHT_MODIFIERS) applyModifier(lighting, modifier, weather[modifier.cause], HUE_SHIFT_STRENGTHS[light.time]);
  if (light.hasPearlDeck) applyPearlDeck(lighting.skyRamp, light, weather);
  if (light.mood) applyMood(lighting, MOOD_KEYS[light.isBlueHour ? 'blueHour' : light.time][light.mood], light, weather);
  return lighting;
}

function applyMood(lighting: Lighting, key: MoodKey, {time, warmth, mood, skyHueShift = 0}: Light, {rainfall}: Weather): void {
  const {sunDirection} = lighting;
  for (const name of MOOD_COLOR_NAMES) lighting[name] = toLinearColor(key[name]);
  lighting.skyGradient = key.skyGradient.map(toLinearColor);
  for (const color of [...lighting.skyGradient.slice(2), lighting.cloudShadeColor]) turnHue(color, skyHueShift);
  const brightness = 1 - DOWNPOUR_DIMMING * rainfall ** 2 * (1 - key.darkness) * Number(mood === 'rain');
  for (const color of [...lighting.skyGradient.slice(1), lighting.cloudShadeColor]) color.multiplyScalar(brightness);
  lighting.shadowSoftness = key.shadowSoftness;
  lighting.lampLevel = key.lampLevel;
  lighting.darkness = key.darkness;
  sunDirection.setFromSphericalCoords(1, MathUtils.degToRad(90 - key.sunElevation), Math.atan2(sunDirection.x, sunDirection.z));
  if (time === 'day' && mood === 'fair') applyModifier(lighting, WARMTH_MODIFIERS[warmth], MOOD_WARMTH_STRENGTH, 1);
}

/** Turns the hue of `color` by `shift` of the color wheel, and keeps its luminance. */
function turnHue(color: Color, shift: number): void {
  const luminance = getLuminance(color);
  color.convertLinearToSRGB().offsetHSL(shift, 0, 0).convertSRGBToLinear();
  color.multiplyScalar(luminance / getLuminance(color));
}

function blendKeys(from: LightKey, to: LightKey, fraction: number): Lighting {
  const blendColors = (first: KeyColor, second: KeyColor): Color => toLinearColor(first).lerp(toLinearColor(second), fraction);
  const colors = Object.fromEntries(LIGHT_COLOR_NAMES.map(name => [name, blendColors(from[name], to[name])])) as Record<LightColorName, Color>;
  return {
    ...colors,
    sunDirection: new Vector3(...from.sunDirection).lerp(new Vector3(...to.sunDirection), fraction),
    shadowSoftness: MathUtils.lerp(from.shadowSoftness, to.shadowSoftness, fraction),
    lampLevel: MathUtils.lerp(from.lampLevel, to.lampLevel, fraction),
    darkness: MathUtils.lerp(from.darkness, to.darkness, fraction),
    skyRamp: from.skyRamp.map((color, index) => blendColors(color, to.skyRamp[index])),
    skyGradient: from.skyGradient.map((color, index) => blendColors(color, to.skyGradient[index])),
  };
}

function toLinearColor(keyColor: KeyColor): Color {
  return Array.isArray(keyColor) ? new Color(keyColor[0]).multiplyScalar(keyColor[1]) : new Color(keyColor);
}

function applyModifier(lighting: Lighting, modifier: LightModifier, strength: number, hueStrength: number): void {
  const {shifts, outerRampShift, openSkyStrengths = DEFAULT_OPEN_SKY_STRENGTHS, minLampLevel = 0, minDarkness = 0, minShadowSoftness = 0} = modifier;
  function applyShift(color: Color, shift: ColorShift | undefined, weight: number): void {
    if (shift) shiftColor(color, {hue: shift.hue, amount: shift.amount * weight * hueStrength, gain: MathUtils.lerp(1, shift.gain, weight * Math.sqrt(hueStrength))});
  }
  for (const name of LIGHT_COLOR_NAMES) applyShift(lighting[name], shifts[name], strength);
  lighting.skyRamp.forEach((color, index) => {
    const outerFraction = outerRampShift ? MathUtils.smoothstep(index, 1, 6) : 0;
    applyShift(color, shifts.horizonColor, strength * (1 - outerFraction));
    applyShift(color, outerRampShift, strength * outerFraction);
  });
  lighting.skyGradient.forEach((color, index) => {
    const zenithFraction = MathUtils.smoothstep(index, 0, 2);
    applyShift(color, shifts.horizonColor, strength * openSkyStrengths.horizon * (1 - zenithFraction));
    applyShift(color, shifts.zenithColor, strength * openSkyStrengths.zenith * zenithFraction);
  });
  lighting.lampLevel = Math.max(lighting.lampLevel, minLampLevel * strength);
  lighting.darkness = Math.max(lighting.darkness, minDarkness * strength);
  lighting.shadowSoftness = Math.max(lighting.shadowSoftness, minShadowSoftness * strength);
}

export function shiftColor(color: Color, {hue, amount, gain}: ColorShift): void {
  const target = new Color(hue);
  target.multiplyScalar(getLuminance(color) / getLuminance(target));
  color.lerp(target, amount).multiplyScalar(gain);
}

export function getLuminance(color: Color): number {
  return 0.2126 * color.r + 0.7152 * color.g + 0.0722 * color.b;
}
