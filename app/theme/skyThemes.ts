import type {OverlayColor} from '@veduta/app/theme';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** The colors of the live sky, which shows where no scene does. */
export interface SkyTheme {
  /** Evenly spaced, from the top of the screen down. */
  gradient: [string, string, string, string];
  /** The overlay of text at the top of the gradient. */
  topOverlay: OverlayColor;
  sun: string;
  clouds: {lit: string; shaded: string};
}

const LIGHT_SKY = {topOverlay: 'navy', sun: '#FFF9DC'} as const;
const DARK_SKY = {topOverlay: 'white', sun: '#FFF4D2'} as const;

export const SKY_THEMES = {
  day: {...LIGHT_SKY, gradient: ['#529FEA', '#88C0F2', '#BDD4F4', '#CBBEF0'], clouds: {lit: '#FFFFFF', shaded: '#D2D8F2'}},
  overcast: {...LIGHT_SKY, gradient: ['#8CA6C9', '#9FB4D3', '#B4C2DC', '#CBD0E8'], clouds: {lit: '#F3F6FC', shaded: '#B1BDD8'}},
  fog: {...LIGHT_SKY, gradient: ['#9DAEC6', '#AEBBD0', '#BFC8DA', '#D5D9E6'], sun: '#F8F4E6', clouds: {lit: '#F6F8FC', shaded: '#D5DDEA'}},
  haze: {...LIGHT_SKY, gradient: ['#A9B8CE', '#D6C7BC', '#EED8B8', '#F8ECD8'], sun: '#FFF3D0', clouds: {lit: '#FCF0DC', shaded: '#EEDCC4'}},
  snow: {...LIGHT_SKY, gradient: ['#7F9BD4', '#92AADC', '#A6B8E4', '#C0CAEE'], clouds: {lit: '#EEF3FD', shaded: '#AEBDE6'}},
  dawn: {...LIGHT_SKY, gradient: ['#8CA3E6', '#C5B3E2', '#F9C4C2', '#FFE8CE'], sun: '#FFF1CF', clouds: {lit: '#FFF1EC', shaded: '#E2B8DA'}},
  golden: {...LIGHT_SKY, topOverlay: 'white', gradient: ['#333C94', '#8B58A0', '#F39A82', '#FFDCA8'], sun: '#FFDF9E', clouds: {lit: '#FDCDB6', shaded: '#C987AB'}},
  rain: {...LIGHT_SKY, topOverlay: 'white', gradient: ['#374C74', '#536B96', '#7F95B9', '#B4C3DB'], clouds: {lit: '#B1C0DB', shaded: '#6F83AB'}},
  storm: {...DARK_SKY, gradient: ['#22244E', '#393B6C', '#575693', '#3C3C76'], clouds: {lit: '#8584B8', shaded: '#45467A'}},
  night: {...DARK_SKY, gradient: ['#080F30', '#121D52', '#202B70', '#333C88'], clouds: {lit: '#56639F', shaded: '#283274'}},
  cloudyNight: {...DARK_SKY, gradient: ['#0A1129', '#141E42', '#202C5A', '#2E3A6E'], clouds: {lit: '#4C598F', shaded: '#242E5E'}},
} satisfies Record<string, SkyTheme>;

export type SkyThemeName = keyof typeof SKY_THEMES;

/** The sky shown while a city has no weather. */
export const FALLBACK_PHRASE: WeatherPhrase = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day'};
/** Gives neutral colors to the sky of outdated weather. */
export const OUTDATED_PHRASE: WeatherPhrase = {...FALLBACK_PHRASE, sky: 'overcast'};
/** The sky of the free previews. */
export const PREVIEW_PHRASE: WeatherPhrase = {...FALLBACK_PHRASE, sky: 'partlyCloudy'};

export function isSkyCovered({sky, precipitation}: WeatherPhrase): boolean {
  return sky === 'overcast' || precipitation !== 'none';
}

function getSkyThemeName(phrase: WeatherPhrase): SkyThemeName {
  const {time, sky, precipitation} = phrase;
  if (time === 'night') return isSkyCovered(phrase) || sky === 'fog' ? 'cloudyNight' : 'night';
  if (precipitation === 'snow') return 'snow';
  if (precipitation === 'thunderstorm') return 'storm';
  if (precipitation !== 'none') return 'rain';
  if (sky === 'fog' || sky === 'haze') return sky;
  return time === 'day' && sky === 'overcast' ? 'overcast' : time;
}

export function getSkyTheme(phrase: WeatherPhrase): SkyTheme {
  return SKY_THEMES[getSkyThemeName(phrase)];
}
