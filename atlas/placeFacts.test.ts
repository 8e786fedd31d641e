import {describe, expect, it} from 'vitest';

import {atlas, choosePlace} from '@veduta/atlas/testing/atlasFixture';
import {placeFactsSchema} from '@veduta/domain/brief';

const LIMBURG_REGION_CODE = '05';

const places = atlas.listPlaceIds(0).map(id => atlas.getPlace(id, 'en'));
const towns = places.map(({id, lat, lon}) => atlas.getSceneSubject({placeId: id, lat, lon, language: 'en'}).place);

function listTowns(...countries) {
  return towns.filter(town => countries.includes(town.country));
}

describe('every town', () => {
  it('is one of over 200,000', () => {
    expect(towns.length).toBeGreaterThan(200_000);
  });

  it('has its own id', () => {
    expect(new Set(towns.map(town => town.id)).size).toBe(towns.length);
  });

  it('has a name and valid facts', () => {
    expect(towns.filter(town => town.name === '' || !placeFactsSchema.safeParse(town).success)).toEqual([]);
  });

  it('has a time zone that Intl knows', () => {
    for (const timeZone of new Set(places.map(place => place.timezone))) {
      expect(() => new Intl.DateTimeFormat('en', {timeZone})).not.toThrow();
    }
  });
});

describe('terrain', () => {
  it('is flat and inland throughout Kansas', () => {
    const kansasTowns = listTowns('US').filter(town => town.regionCode === 'KS');
    expect(new Set(kansasTowns.map(({terrain}) => terrain.relief === 'flat' && !terrain.coast))).toEqual(new Set([true]));
  });

  it('is flat in the Netherlands outside Limburg', () => {
    const lowlandTowns = listTowns('NL').filter(town => town.regionCode !== LIMBURG_REGION_CODE);
    expect(new Set(lowlandTowns.map(town => town.terrain.relief))).toEqual(new Set(['flat']));
  });

  it('has no coast in landlocked countries', () => {
    expect(new Set(listTowns('AT', 'BO', 'CH', 'HU', 'NP', 'PY', 'UG').map(town => town.terrain.coast))).toEqual(new Set([false]));
  });

  it.each([
    ['Dubrovnik', {coast: true, relief: 'mountains'}],
    ['Cancún', {coast: true, relief: 'flat'}],
    ['Bordeaux', {coast: false, river: true}],
    ['Innsbruck', {river: true, relief: 'mountains'}],
    ['Hallstatt', {lake: true, relief: 'mountains'}],
    ['Milwaukee', {coast: false, lake: true}],
    ['Siena', {coast: false, river: false, lake: false, relief: 'hills'}],
  ])('describes %s', (text, expected) => {
    expect(atlas.getSceneSubject(choosePlace(text)).place.terrain).toMatchObject(expected);
  });
});

describe('climate and elevation', () => {
  it.each([
    ['Luxor', 'BWh'],
    ['Iquitos', 'Af'],
    ['Palermo', 'Csa'],
    ['Yellowknife', 'Dfc'],
  ])('gives %s the class %s', (text, expected) => {
    expect(atlas.getSceneSubject(choosePlace(text)).place.climate).toBe(expected);
  });

  it('places Cusco above 3,000 m', () => {
    expect(atlas.getSceneSubject(choosePlace('Cusco')).place.elevation).toBeGreaterThan(3000);
  });
});
