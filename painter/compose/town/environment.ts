import type {HouseKitId} from '@veduta/atlas/listedCity';
import type {Brief, NeighborhoodCharacter} from '@veduta/domain/brief';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {getBiome, getFoliageState} from '@veduta/painter/compose/town/climate';
import {findByCountry} from '@veduta/painter/compose/town/countries';
import {chooseHouseKit} from '@veduta/painter/compose/town/houseKits';
import type {Environment, Outfit, SignScript} from '@veduta/painter/models/kit';

const FALLING_SNOW_DEPTH = 0.55;
/** Snow settles once it has stopped falling. */
const LYING_SNOW_DEPTH = 0.45;
const COUNTRIES_BY_SIGN_SCRIPT: Record<SignScript, string> = {kana: 'JP', hangul: 'KR KP', hanzi: 'CN TW HK MO'};
/** The regions where long, loose clothes are usual in the heat. */
const ROBE_KITS: readonly HouseKitId[] = ['arabian', 'persian', 'medina', 'sahelian', 'southAsian', 'southIndian'];

/** Tells whether snow covers the ground, falling or not. */
function hasSnowCover({precipitation, hasLyingSnow = false}: WeatherPhrase): boolean {
  return precipitation === 'snow' || hasLyingSnow;
}

function getSnowDepth(phrase: WeatherPhrase): number {
  if (!hasSnowCover(phrase)) return 0;
  return phrase.precipitation === 'snow' ? FALLING_SNOW_DEPTH : LYING_SNOW_DEPTH;
}

export function chooseOutfit(phrase: WeatherPhrase): Outfit {
  const {precipitation, warmth} = phrase;
  if (precipitation !== 'none' && precipitation !== 'snow') return 'rain';
  if (warmth === 'freezing' || warmth === 'cold' || hasSnowCover(phrase)) return 'winter';
  return warmth === 'mild' ? 'mild' : 'summer';
}

function chooseRegionalOutfit({place, phrase}: Pick<Brief, 'place' | 'phrase'>): Outfit {
  const outfit = chooseOutfit(phrase);
  return (outfit === 'summer' || outfit === 'mild') && ROBE_KITS.includes(chooseHouseKit(place)) ? 'robes' : outfit;
}

export function describeEnvironment(brief: Pick<Brief, 'place' | 'localTime' | 'phrase'>, character: NeighborhoodCharacter | null): Environment {
  return {
    foliage: getFoliageState(brief),
    isArid: getBiome(brief.place) === 'desert',
    snowDepth: getSnowDepth(brief.phrase),
    outfit: chooseRegionalOutfit(brief),
    signScript: findByCountry(COUNTRIES_BY_SIGN_SCRIPT, brief.place.country),
    character,
  };
}
