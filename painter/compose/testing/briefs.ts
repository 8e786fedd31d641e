import fc from 'fast-check';

import type {ListedCity} from '@veduta/atlas/listedCity';
import {describeSceneSubject} from '@veduta/atlas/sceneSetting';
import {gazetteer} from '@veduta/atlas/testing/atlasFixture';
import {type Brief, NEIGHBORHOOD_CHARACTERS, type PlaceFacts, RELIEFS, type Terrain} from '@veduta/domain/brief';
import {QUALITIES} from '@veduta/domain/sceneOptions';
import {PRECIPITATION_KINDS, SKY_STATES, TIMES_OF_DAY, WARMTH_BANDS, type WeatherPhrase, WIND_BANDS} from '@veduta/domain/weatherPhrase';

export interface BriefChanges extends Partial<Omit<Brief, 'place' | 'phrase'>> {
  place?: Partial<PlaceFacts>;
  terrain?: Partial<Terrain>;
  phrase?: Partial<WeatherPhrase>;
}

/** A flat, inland French town on a fair day in June. */
export function createBrief({place, terrain, phrase, ...fields}: BriefChanges = {}): Brief {
  return {
    version: 2,
    place: {
      ...{id: '1', name: 'Town', country: 'FR', regionCode: '', lat: 48, lon: 2, population: 12_000, elevation: 100, climate: 'Cfb'},
      terrain: {coast: false, river: false, lake: false, relief: 'flat', ...terrain},
      ...place,
    },
    listedCityId: null,
    landmarkIds: [],
    neighborhood: null,
    phrase: {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day', ...phrase},
    localTime: '2027-06-14T13:50:00+02:00',
    style: 'miniature',
    view: 'town',
    quality: 'standard',
    seed: 0,
    ...fields,
  };
}

/** A listed city with its real position and climate, and its best-known landmarks. */
export function createCityBrief({placeId}: ListedCity, {place, ...changes}: BriefChanges = {}): Brief {
  const subject = describeSceneSubject({town: gazetteer.findEntry(placeId)}, 'en');
  return createBrief({...subject, ...changes, place: {...subject.place, ...place}});
}

export const anyTerrain = fc.record({coast: fc.boolean(), river: fc.boolean(), lake: fc.boolean(), relief: fc.constantFrom(...RELIEFS)});

const anyPlace = fc.record({
  id: fc.nat().map(String),
  country: fc.constantFrom(...'FR GB NL NO CH DE RU IT GR TR MA KE IN TH CN JP US AU MX JM'.split(' ')),
  lat: fc.integer({min: -55, max: 75}),
  population: fc.constantFrom(0, 900, 12_000, 30_000, 150_000, 3_000_000),
  climate: fc.constantFrom('Af', 'Aw', 'BWh', 'BSk', 'Csa', 'Cfa', 'Cfb', 'Dfb', 'Dfc', 'ET', ''),
  terrain: fc.oneof(
    anyTerrain,
    anyTerrain.map(terrain => ({...terrain, coast: false, lake: false})),
  ),
});

export const anyPhrase = fc.record({
  warmth: fc.constantFrom(...WARMTH_BANDS),
  sky: fc.constantFrom(...SKY_STATES),
  precipitation: fc.oneof(fc.constant('none' as const), fc.constantFrom(...PRECIPITATION_KINDS)),
  wind: fc.constantFrom(...WIND_BANDS),
  time: fc.constantFrom(...TIMES_OF_DAY),
});

/** A layout changes wholly with any input, so a shrunk brief would be no simpler to debug. */
export const anyTownBrief = fc.noShrink(
  fc
    .record({
      place: anyPlace,
      phrase: anyPhrase,
      neighborhood: fc.option(fc.record({name: fc.string(), character: fc.option(fc.constantFrom(...NEIGHBORHOOD_CHARACTERS))}), {freq: 2}),
      localTime: fc.constantFrom('01', '04', '07', '10').map(month => `2027-${month}-14T13:50:00+02:00`),
      style: fc.constantFrom('miniature' as const, 'pixel' as const),
      quality: fc.constantFrom(...QUALITIES),
      seed: fc.nat(),
    })
    .map(createBrief),
);
