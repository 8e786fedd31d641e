import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {Tint} from '@veduta/painter/models/scene/design';

const MAX_TINT_AMOUNT = 0.9;
/** Cloud, rain, snow, fog and haze each have a backdrop color that must stay recognizable. */
const TINT_REDUCTIONS = {overcast: 0.35, otherWeather: 0.55};

export function chooseTint({brief: {phrase}, weather, options, variantIndex}: DesignInput): Tint {
  const hues = options.tintHues[phrase.time === 'day' ? phrase.warmth : phrase.time];
  const otherWeather = Math.max(weather.wetness, weather.snowCover, weather.fog, weather.haze);
  const amount = MAX_TINT_AMOUNT * (1 - TINT_REDUCTIONS.overcast * weather.overcast) * (1 - TINT_REDUCTIONS.otherWeather * otherWeather);
  return {hue: pickVariant(variantIndex, hues), neutralHue: hues[0], amount};
}
