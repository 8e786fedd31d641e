import {romanize} from 'es-hangul';

import {foldWords} from '@veduta/atlas/search/foldText';

const WEATHER_WORD = '(?:weather|forecast|temperature?a?|wetter|wettervorhersage|wetterbericht|meteo|previsions?|previsioni|previsao|pronostico|temps|tiempo|tempo|clima)';
const FILLER_WORD = '(?:whats?|hows?|is|the|like|wie|ist|das|el|la|le|il|o|a|do|del|de|che|que|quel|fa|hace|fait)';
const PREPOSITION = '(?:in|for|at|on|auf|fur|a|pour|en|para|per|em|no|na|de)';
const TIME_WORD = '(?:today|tomorrow|tonight|now|(?:this )?week(?:end)?|heute|morgen|aujourdhui|demain|hoy|manana|oggi|domani|hoje|amanha)';

const LEADING_PHRASE = new RegExp(`^(?:${FILLER_WORD} )*${WEATHER_WORD} (?:(?:${FILLER_WORD} )*${WEATHER_WORD} )?(?:(?:(?:like|fa|hace|fait il|${TIME_WORD}) )*${PREPOSITION} )?`);
const TRAILING_PHRASE = new RegExp(`(?: (?:\\d+ days?|${WEATHER_WORD}|${TIME_WORD}))+$`);

/** The name index has each airport's keys with this suffix too. */
export const AIRPORT_KEY_SUFFIX = 'airport';
export const AIRPORT_WORDS = /\b(?:(?:international|intl|regional) )?(?:airport|aeropuerto|aeroporto?|flughafen)(?: interna[ctz]ionale?)?(?: de| di| do)?\b/;

const PARK_WORDS = '(?:(?:national|provincial|state|nature?) ?)?park|par(?:que|co?)(?: na[ctz]ionale?| natur[ae]le?)?(?: de la| della| d[aeiou][ls]?)?';
const ISLAND_WORDS = 'isl(?:ands?|e|as?)(?: of| de)?|insel|isola(?: di)?|il(?:e|ha)(?: d[aeo])?';
/** Russian for "town", and Thai for "province" and "district", which no space follows. */
const ADMINISTRATIVE_PREFIXES = ['г ', 'город ', ...foldWords('จังหวัด อำเภอ')].join('|');
/** Words that say what kind of place a name is, and that its indexed name may lack. */
const KIND_WORDS = new RegExp(`\\b(?:${PARK_WORDS}|${ISLAND_WORDS}|(?:ski )?resort|mount|mt|(?:lake|city|state)$|^state of)\\b|^(?:${ADMINISTRATIVE_PREFIXES})`, 'g');

const EAST_ASIAN_TEXT = /^[\p{Script=Han}\p{Script=Hangul}\p{Script=Hiragana}\p{Script=Katakana}\s]+$/u;
const ADMINISTRATIVE_SUFFIX = /(?<=..)(?:특별자치시|특별시|광역시|[시군구읍市区區町村县縣都府県])$/u;
const HANGUL_TEXT = /^\p{Script=Hangul}+$/u;

/** Turns the words of "weather in Tucson today" into those of "Tucson". */
export function removeWeatherWords(words: string[]): string[] {
  return words.join(' ').replace(TRAILING_PHRASE, '').replace(LEADING_PHRASE, '').split(' ').filter(Boolean);
}

/** These scripts put the province before the name, often without a space, so every tail of the text is a candidate. */
function listEastAsianForms(text: string): string[] {
  const name = text.normalize('NFC').replace(/\s/g, '').replace(ADMINISTRATIVE_SUFFIX, '');
  const tails = Array.from({length: name.length - 1}, (_, index) => name.slice(index));
  // The sources lack the Hangul names of many towns.
  return tails.flatMap(tail => (HANGUL_TEXT.test(tail) ? [tail, romanize(tail)] : [tail]));
}

/** Lists other forms of a query that has no exact match, the most faithful first. */
export function listFallbackForms(text: string): string[][] {
  if (EAST_ASIAN_TEXT.test(text)) {
    return listEastAsianForms(text).map(foldWords);
  }
  const phrase = removeWeatherWords(foldWords(text)).join(' ');
  const forms = AIRPORT_WORDS.test(phrase) ? [`${phrase.replace(AIRPORT_WORDS, '')} ${AIRPORT_KEY_SUFFIX}`] : [phrase.replace(KIND_WORDS, '')];
  return forms.filter(form => form !== phrase).map(foldWords);
}
