import type {Brief} from '@veduta/domain/brief';
import {createCaption} from '@veduta/painter/compose/caption';
import {chooseDesign} from '@veduta/painter/compose/design/chooseDesign';
import {DESIGN_OPTIONS} from '@veduta/painter/compose/design/designOptions';
import {QUALITY_PROFILES} from '@veduta/painter/compose/qualityProfile';
import {selectEffects} from '@veduta/painter/compose/selectEffects';
import {getVariantIndex} from '@veduta/painter/compose/variant';
import {getWeather} from '@veduta/painter/compose/weather';
import {hashSeed, Random} from '@veduta/painter/models/kit';
import type {Appearance} from '@veduta/painter/models/scene/appearance';

/** Only the brightest stars show. */
const BLUE_HOUR_STAR_FRACTION = 0.15;

/** Makes every choice that does not depend on the geometry. A migration passes the `options` and `variantIndex` of an earlier release. */
export function composeAppearance(brief: Brief, {options = DESIGN_OPTIONS, variantIndex = getVariantIndex(brief)} = {}): Appearance {
  const seed = hashSeed(brief.place.id, brief.seed);
  const weather = getWeather(brief);
  const hasPearlDeck = options.hasPearlDecks && brief.style !== 'miniature' && brief.phrase.sky === 'overcast';
  return {
    seed,
    caption: createCaption(brief.place),
    light: {time: brief.phrase.time, warmth: brief.phrase.warmth, ...(hasPearlDeck && {hasPearlDeck})},
    weather,
    effects: selectEffects(brief, weather),
    design: chooseDesign({brief, weather, options, variantIndex, random: new Random(seed)}),
    profile: QUALITY_PROFILES[brief.quality].drawing,
  };
}

/** The blue hour has the lights and effects of night, whichever side of sunset the weather phrase names. */
export function composeBlueHourAppearance(brief: Brief): Appearance {
  const night = composeAppearance({...brief, phrase: {...brief.phrase, time: 'night'}});
  return {...night, light: {...night.light, isBlueHour: true}, weather: {...night.weather, starVisibility: night.weather.starVisibility * BLUE_HOUR_STAR_FRACTION}};
}
