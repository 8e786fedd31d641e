import type {Brief} from '@veduta/domain/brief';
import type {Size} from '@veduta/domain/framing';
import {STYLES} from '@veduta/domain/sceneOptions';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import type {Job} from '@veduta/painter/host/warmBrowser';

/** Neither side is a power of two, for which Mesa compiles shader variants that no real size uses. */
const WARM_UP_SIZE: Size = {width: 162, height: 288};

const TOWN_BRIEF: Omit<Brief, 'phrase' | 'quality' | 'style' | 'view'> = {
  version: 2,
  place: {
    id: '0',
    name: 'Veduta',
    country: 'IT',
    regionCode: '20',
    lat: 45.4,
    lon: 12.3,
    population: 50_000,
    elevation: 2,
    climate: 'Cfa',
    terrain: {coast: true, river: false, lake: false, relief: 'flat'},
  },
  listedCityId: null,
  landmarkIds: [],
  neighborhood: null,
  localTime: '2027-05-20T12:00:00+02:00',
  seed: 1,
};

const FAIR_DAY: WeatherPhrase = {warmth: 'mild', sky: 'partlyCloudy', precipitation: 'none', wind: 'calm', time: 'day'};
const WINTRY_NIGHT: WeatherPhrase = {warmth: 'cold', sky: 'overcast', precipitation: 'sleet', wind: 'gale', time: 'night'};

type Variant = Pick<Brief, 'phrase' | 'quality' | 'view'>;

/** The most common first. The outdoor views share their shaders, so two of them stand for all. */
const VARIANTS: Variant[] = [
  {view: 'town', quality: 'pro', phrase: FAIR_DAY},
  {view: 'town', quality: 'standard', phrase: WINTRY_NIGHT},
  {view: 'skyline', quality: 'standard', phrase: FAIR_DAY},
  {view: 'street', quality: 'standard', phrase: WINTRY_NIGHT},
];

/** Miniature compiles its shading with and without lamps, and with and without cold weather. */
const MINIATURE_VARIANTS: Variant[] = [
  {view: 'globe', quality: 'standard', phrase: {...FAIR_DAY, time: 'night'}},
  {view: 'town', quality: 'standard', phrase: {...FAIR_DAY, warmth: 'freezing'}},
];

export const WARM_UP_BRIEFS: Brief[] = [
  ...VARIANTS.flatMap(variant => STYLES.map(style => ({...TOWN_BRIEF, ...variant, style}))),
  ...MINIATURE_VARIANTS.map((variant): Brief => ({...TOWN_BRIEF, ...variant, style: 'miniature'})),
];

/** Together these use the large shaders of every style and view, which compile on first use. */
export const WARM_UP_JOBS: Job<unknown>[] = WARM_UP_BRIEFS.map(brief => page => {
  const request = {layoutJson: JSON.stringify(composeLayout(brief)), size: WARM_UP_SIZE};
  return page.evaluate((api, input) => api.drawImage(input), request);
});
