import type {OverlayColor} from '@veduta/app/theme';
import type {TownPalette} from '@veduta/app/theme/townPalettes';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

/** The colours of the vector town and its sky, for a city that has no scene. */
export interface SkyTheme {
  /** Evenly spaced, from the top of the screen down. */
  gradient: [string, string, string, string];
  /** The overlay of text at the top and at the bottom of the gradient. */
  topOverlay: OverlayColor;
  bottomOverlay: OverlayColor;
  sun: string;
  clouds: {near: string; far: string};
  town: TownPalette;
}

const LAMP_LIGHT = '#FFD37A';
const LIGHT_SKY = {topOverlay: 'navy', bottomOverlay: 'navy', sun: '#FFE9A8'} as const;
const DARK_SKY = {topOverlay: 'white', bottomOverlay: 'white', sun: '#FFF4D2'} as const;

const DAY_TOWN: TownPalette = {
  plinth: '#142952',
  ground: '#E9EFFA',
  road: '#FFFFFF',
  water: '#A9CBF7',
  flatRoof: '#FFFFFF',
  wall: {left: '#F4F7FD', right: '#C5D3EC'},
  window: {left: '#C5D3EC', right: '#9DB1D8'},
  roof: {left: '#DCE6F8', right: '#A5B9DF'},
  foliage: {left: '#E3EBFA', right: '#B5C7E8'},
};

const DAWN_TOWN: TownPalette = {
  plinth: '#2B2A5E',
  ground: '#F4E6F0',
  road: '#FFF8F4',
  water: '#BBC0F2',
  flatRoof: '#FFF8F4',
  wall: {left: '#FFF0E8', right: '#C9BCE2'},
  window: {left: '#DDBFD3', right: '#A497CF'},
  roof: {left: '#FBCDC8', right: '#A99DD6'},
  foliage: {left: '#FDDDE2', right: '#DDB0D3'},
};

const GOLDEN_TOWN: TownPalette = {
  plinth: '#2C2152',
  ground: '#EFC9BD',
  road: '#FFE9D2',
  water: '#B48FCB',
  flatRoof: '#FFEBD6',
  wall: {left: '#FFE0B8', right: '#B78CB4'},
  window: {left: '#DE9F8C', right: '#86629F'},
  roof: {left: '#F9AE8C', right: '#8A67A6'},
  foliage: {left: '#FFD0A6', right: '#CB8FA6'},
};

const RAIN_TOWN: TownPalette = {
  plinth: '#142548',
  ground: '#A9BAD8',
  road: '#CAD7EC',
  water: '#6F9BD8',
  flatRoof: '#DCE5F4',
  wall: {left: '#C2CFE7', right: '#8A9EC6'},
  window: {left: '#8A9EC6', right: '#667CAA'},
  roof: {left: '#8FA5D0', right: '#5C73A6'},
  foliage: {left: '#B9C9E4', right: '#7F97C3'},
  lampLight: '#FFE19A',
};

const NIGHT_TOWN: TownPalette = {
  plinth: '#070D28',
  ground: '#46539A',
  road: '#6673B8',
  water: '#27357F',
  flatRoof: '#8E9AD6',
  wall: {left: '#6C7ABF', right: '#3A468C'},
  window: {left: '#46539A', right: '#28326F'},
  roof: {left: '#8491D2', right: '#414D98'},
  foliage: {left: '#7D8BCD', right: '#5663AB'},
  lampLight: LAMP_LIGHT,
};

export const SKY_THEMES = {
  day: {...LIGHT_SKY, gradient: ['#6DB4F0', '#95CAF5', '#BADDF8', '#DCECFB'], clouds: {near: '#FFFFFF', far: '#E4F1FD'}, town: DAY_TOWN},
  overcast: {...LIGHT_SKY, gradient: ['#8CA6C9', '#A5BAD6', '#C2D0E4', '#DFE7F2'], clouds: {near: '#F3F6FC', far: '#CFDAEB'}, town: DAY_TOWN},
  fog: {...LIGHT_SKY, gradient: ['#9DAEC6', '#B3C0D4', '#CBD4E2', '#E6EAF1'], sun: '#F8F4E6', clouds: {near: '#F6F8FC', far: '#D5DDEA'}, town: {...RAIN_TOWN, plinth: '#4A5C82'}},
  haze: {...LIGHT_SKY, gradient: ['#A9B8CE', '#D6C7BC', '#EED8B8', '#F8ECD8'], sun: '#FFF3D0', clouds: {near: '#FCF0DC', far: '#EEDCC4'}, town: DAWN_TOWN},
  snow: {...LIGHT_SKY, gradient: ['#7F9BD4', '#92AADC', '#AEC0E7', '#D6E0F5'], clouds: {near: '#EEF3FD', far: '#BFCEED'}, town: RAIN_TOWN},
  dawn: {...LIGHT_SKY, gradient: ['#8CA3E6', '#C5B3E2', '#F9C4C2', '#FFE8CE'], sun: '#FFF1CF', clouds: {near: '#FFEDEA', far: '#EDCBE0'}, town: DAWN_TOWN},
  golden: {...LIGHT_SKY, topOverlay: 'white', gradient: ['#333C94', '#8B58A0', '#F39A82', '#FFDCA8'], sun: '#FFDF9E', clouds: {near: '#FBC2B0', far: '#C987AB'}, town: GOLDEN_TOWN},
  rain: {...LIGHT_SKY, topOverlay: 'white', gradient: ['#374C74', '#536B96', '#7F95B9', '#B4C3DB'], clouds: {near: '#B1C0DB', far: '#7F93B8'}, town: RAIN_TOWN},
  storm: {...DARK_SKY, gradient: ['#1A2144', '#2E3762', '#444E7E', '#566292'], clouds: {near: '#727DAB', far: '#4A5483'}, town: RAIN_TOWN},
  night: {...DARK_SKY, gradient: ['#080F30', '#121D52', '#202B70', '#333C88'], clouds: {near: '#4B589F', far: '#2B3679'}, town: NIGHT_TOWN},
  cloudyNight: {...DARK_SKY, gradient: ['#0A1129', '#141E42', '#202C5A', '#2E3A6E'], clouds: {near: '#45528C', far: '#2A3566'}, town: NIGHT_TOWN},
} satisfies Record<string, SkyTheme>;
export type SkyThemeName = keyof typeof SKY_THEMES;

const SNOW_COVER: Record<'day' | 'night', Partial<TownPalette>> = {
  day: {ground: '#FFFFFF', road: '#DFE8F8', water: '#BFDCF8', flatRoof: '#FFFFFF', roof: {left: '#FFFFFF', right: '#DCE6F8'}, foliage: {left: '#FFFFFF', right: '#B5C7E8'}},
  night: {ground: '#B5C0EC', road: '#97A4DC', water: '#7388D2', flatRoof: '#DDE4FC', roof: {left: '#DDE4FC', right: '#9CA9E0'}, foliage: {left: '#E6EBFD', right: '#8E9AD6'}},
};

/** The sky shown while a city has no weather. */
export const FALLBACK_PHRASE: WeatherPhrase = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day'};

export function isSkyCovered({sky, precipitation}: WeatherPhrase): boolean {
  return sky === 'overcast' || precipitation !== 'none';
}

export function getSkyThemeName(phrase: WeatherPhrase): SkyThemeName {
  const {time, sky, precipitation} = phrase;
  if (time === 'night') return isSkyCovered(phrase) || sky === 'fog' ? 'cloudyNight' : 'night';
  if (precipitation === 'snow') return 'snow';
  if (precipitation === 'thunderstorm') return 'storm';
  if (precipitation !== 'none') return 'rain';
  if (sky === 'fog' || sky === 'haze') return sky;
  return time === 'day' && sky === 'overcast' ? 'overcast' : time;
}

export function getSkyTheme(phrase: WeatherPhrase): SkyTheme {
  const theme = SKY_THEMES[getSkyThemeName(phrase)];
  if (phrase.precipitation !== 'snow') return theme;
  return {...theme, town: {...theme.town, ...SNOW_COVER[phrase.time === 'night' ? 'night' : 'day']}};
}
