import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import type {DesignInput} from '@veduta/painter/compose/design/designInput';
import {chooseTint} from '@veduta/painter/compose/design/tint';
import {pickVariant} from '@veduta/painter/compose/variant';
import type {Weather} from '@veduta/painter/models/scene/appearance';
import type {Design} from '@veduta/painter/models/scene/design';
import type {PixelCloudForm, PixelColorwayId} from '@veduta/painter/models/scene/pixelDesign';

/** From this `overcast`, the sky is a closed deck. */
const MIN_DECK_OVERCAST = 0.6;

const FAIR_DAY_COLORWAYS: Record<WeatherPhrase['warmth'], readonly PixelColorwayId[]> = {
  freezing: ['frost'],
  cold: ['frost', 'cobalt'],
  mild: ['azure', 'cobalt'],
  warm: ['lagoon', 'azure'],
  hot: ['lagoon'],
};

const TWILIGHT_COLORWAYS: Record<Exclude<WeatherPhrase['time'], 'day'>, Record<'open' | 'covered', readonly PixelColorwayId[]>> = {
  dawn: {open: ['rose', 'peach'], covered: ['mauve']},
  golden: {open: ['ember', 'amber'], covered: ['copper']},
  night: {open: ['indigo', 'petrol'], covered: ['plum', 'navy']},
};

const FOG_COLORWAYS: Record<WeatherPhrase['time'], PixelColorwayId> = {day: 'mist', dawn: 'roseMist', golden: 'roseMist', night: 'nightMist'};

const CLOUD_FORMS: Record<WeatherPhrase['sky'], readonly PixelCloudForm[]> = {
  clear: ['wisps', 'distantCumulus', 'distantCumulus'],
  partlyCloudy: ['towers', 'flotilla', 'bands', 'gateway'],
  overcast: ['deck', 'billows', 'deck'],
  fog: ['fogBanks'],
  haze: ['veil'],
};

function hasDeck({overcast, fog}: Weather): boolean {
  return overcast >= MIN_DECK_OVERCAST && fog === 0;
}

function listColorways({time, warmth}: WeatherPhrase, weather: Weather): readonly PixelColorwayId[] {
  if (weather.fog > 0) return [FOG_COLORWAYS[time]];
  if (weather.lightning > 0 && time !== 'night') return ['thunder'];
  if (time !== 'day') return TWILIGHT_COLORWAYS[time][hasDeck(weather) ? 'covered' : 'open'];
  if (weather.snowfall > weather.rainfall) return ['snow'];
  if (hasDeck(weather)) return weather.rainfall > 0 ? ['teal', 'periwinkle'] : ['pearl', 'lilac'];
  if (weather.rainfall > 0) return ['pearl'];
  return weather.haze > 0 ? ['dust'] : FAIR_DAY_COLORWAYS[warmth];
}

function listCloudForms({sky, precipitation, time}: WeatherPhrase, weather: Weather): readonly PixelCloudForm[] {
  if (hasDeck(weather)) return CLOUD_FORMS.overcast;
  if (sky === 'clear' && precipitation === 'none' && time === 'night') return ['wisps'];
  const forms = CLOUD_FORMS[precipitation === 'none' || sky === 'fog' ? sky : 'partlyCloudy'];
  // Bands are lit from below, which needs a low sun.
  return time === 'day' ? forms.filter(form => form !== 'bands') : forms;
}

export function designPixel(input: DesignInput): Design {
  const {brief, weather, options, variantIndex} = input;
  const design = {style: 'pixel', tint: chooseTint(input)} as const;
  if (!options.hasPixelColorways) return design;
  return {...design, colorway: pickVariant(variantIndex, listColorways(brief.phrase, weather)), cloudForm: pickVariant(variantIndex, listCloudForms(brief.phrase, weather))};
}
