import type {Brief} from '@veduta/domain/brief';
import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {FAIR_DAY_PALETTES, WATERCOLOR_PALETTES} from '@veduta/painter/compose/design/watercolorPalettes';
import {isBlueHour} from '@veduta/painter/compose/sky/blueHour';
import {chooseMood} from '@veduta/painter/compose/sky/mood';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {WatercolorDesign, WatercolorPalette} from '@veduta/painter/models/scene/design';

function listPalettes(brief: Brief): readonly WatercolorPalette[] {
  const {time, warmth} = brief.phrase;
  const mood = chooseMood(brief.phrase);
  if (time === 'day' && mood === 'fair') return FAIR_DAY_PALETTES[warmth];
  return WATERCOLOR_PALETTES[isBlueHour(brief) ? 'blueHour' : time][mood];
}

export function designWatercolor({brief, weather, options, variantIndex}: DesignInput): WatercolorDesign {
  const design: WatercolorDesign = {style: 'watercolor', vignette: pickVariant(variantIndex, options.vignettes), skyMixture: pickVariant(variantIndex, options.skyMixtures)};
  if (!options.hasWatercolorSkies) return design;
  return {...design, palette: pickVariant(variantIndex, listPalettes(brief)), hasCumulusBank: brief.phrase.sky === 'partlyCloudy' && weather.overcast === 0};
}
