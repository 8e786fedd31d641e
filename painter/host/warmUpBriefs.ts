import type {Brief} from '@veduta/domain/brief';
import {STYLES} from '@veduta/domain/sceneOptions';

const TOWN_BRIEF: Omit<Brief, 'phrase' | 'quality' | 'style'> = {
  version: 2,
  view: 'town',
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

const VARIANTS: Pick<Brief, 'phrase' | 'quality'>[] = [
  {quality: 'standard', phrase: {warmth: 'cold', sky: 'overcast', precipitation: 'sleet', wind: 'gale', time: 'night'}},
  {quality: 'pro', phrase: {warmth: 'mild', sky: 'partlyCloudy', precipitation: 'none', wind: 'calm', time: 'day'}},
];

/** Together these use the large shaders of every style, which compile on first use. */
export const WARM_UP_BRIEFS: Brief[] = STYLES.flatMap(style => VARIANTS.map(variant => ({...TOWN_BRIEF, ...variant, style})));
