import type {Style} from '@veduta/domain/sceneOptions';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

const STYLE_WORDS: Record<Style, string> = {
  miniature: 'A miniature',
  illustration: 'An illustration',
  watercolor: 'A watercolor',
  pixel: 'Pixel art',
  papercut: 'A papercut',
};
const TIME_WORDS: Record<WeatherPhrase['time'], string> = {night: 'at night', dawn: 'at dawn', day: 'by day', golden: 'at golden hour'};
const SKY_WORDS: Record<WeatherPhrase['sky'], string> = {clear: 'clear', partlyCloudy: 'partly cloudy', overcast: 'overcast', fog: 'foggy', haze: 'hazy'};
const PRECIPITATION_WORDS: Record<WeatherPhrase['precipitation'], string | null> = {
  none: null,
  drizzle: 'drizzle',
  rain: 'rain',
  downpour: 'a downpour',
  thunderstorm: 'a thunderstorm',
  sleet: 'sleet',
  snow: 'snow',
};
const WIND_WORDS: Record<WeatherPhrase['wind'], string | null> = {calm: null, breezy: 'a breeze', gale: 'a gale'};

const listFormat = new Intl.ListFormat('en-GB');

interface PromptParts {
  style: Style;
  placeName: string;
  neighborhood: string | null;
  landmarks: string[];
  phrase: WeatherPhrase;
}

function formatWithClause(items: (string | null)[]): string {
  const presentItems = items.filter(item => item !== null);
  return presentItems.length > 0 ? `, with ${listFormat.format(presentItems)}` : '';
}

/** Describes a brief in English. The painter reads the brief itself, never this text. */
export function buildPrompt({style, placeName, neighborhood, landmarks, phrase}: PromptParts): string {
  const location = neighborhood ? `${neighborhood} in ${placeName}` : placeName;
  const subject = `${STYLE_WORDS[style]} of ${location} ${TIME_WORDS[phrase.time]}${formatWithClause(landmarks)}.`;
  const weather = `It is ${phrase.warmth} and ${SKY_WORDS[phrase.sky]}${formatWithClause([PRECIPITATION_WORDS[phrase.precipitation], WIND_WORDS[phrase.wind]])}.`;
  return `${subject} ${weather}`;
}
