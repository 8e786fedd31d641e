import type {Brief} from '@veduta/domain/brief';
import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {WATERCOLOR_PALETTES} from '@veduta/painter/compose/design/watercolorPalettes';
import {isBlueHour} from '@veduta/painter/compose/sky/blueHour';
import {chooseMood} from '@veduta/painter/compose/sky/mood';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {WatercolorDesign, WatercolorPalette} from '@veduta/painter/models/scene/design';

/** Returns undefined for a fair day, which keeps the colors of its light because they tell the warmth. */
function choosePalette(brief: Brief, variantIndex: number): WatercolorPalette | undefined {
  const palettes = WATERCOLOR_PALETTES[isBlueHour(brief) ? 'blueHour' : brief.phrase.time][chooseMood(brief.phrase)];
  return palettes.length > 0 ? pickVariant(variantIndex, palettes) : undefined;
}

export function designWatercolor({brief, options, variantIndex}: DesignInput): WatercolorDesign {
  const palette = options.hasWatercolorPalettes ? choosePalette(brief, variantIndex) : undefined;
  return {style: 'watercolor', vignette: pickVariant(variantIndex, options.vignettes), skyMixture: pickVariant(variantIndex, options.skyMixtures), ...(palette && {palette})};
}
