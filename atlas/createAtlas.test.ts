import {describe, expect, it} from 'vitest';

import {atlas, choosePlace, findPlace} from '@veduta/atlas/testing/atlasFixture';

describe('place ids', () => {
  it('are GeoNames ids', () => {
    expect(findPlace('Lyon').id).toBe('2996944');
  });

  it('encode the position of a place without a GeoNames id', () => {
    expect(findPlace('Icaraí, Niterói').id).toBe('p-229050_-431080');
  });

  it('still resolve when the data moves such a place', () => {
    expect(atlas.getPlace('p-229060_-431070', 'en').name).toBe('Icaraí');
  });

  it.each(['0', '', 'paris', 'zzz', 'p0_0', 'p9999999_0'])('give null for the unknown id "%s"', placeId => {
    const query = {...choosePlace('Paris'), placeId};
    expect([atlas.getPlace(placeId, 'en'), atlas.locatePlace(query), atlas.getSceneSubject(query)]).toEqual([null, null, null]);
  });
});

describe('a chosen place', () => {
  it('stays itself whatever lies at the coordinates', () => {
    expect(atlas.locatePlace({...choosePlace('Versailles'), lat: 48.86, lon: 2.35}).place.name).toBe('Versailles');
  });

  it("names a listed city's landmarks in the requested language", () => {
    expect(atlas.locatePlace(choosePlace('Paris', 'de')).landmarks).toContain('Eiffelturm');
  });

  it("never gets a namesake's landmarks", () => {
    expect(atlas.getSceneSubject({...choosePlace('Paris, Texas'), useNearbyCity: true})).toMatchObject({place: {country: 'US'}, listedCityId: null, landmarkIds: []});
  });
});

describe('a chosen district', () => {
  it("keeps its name and has its listed city's landmarks", () => {
    expect(atlas.locatePlace(choosePlace('Shibuya'))).toMatchObject({
      place: {name: 'Shibuya', region: 'Tokyo'},
      landmarks: ['Tokyo Tower', 'Metropolitan Government Building', 'Sensō-ji'],
      nearbyCity: null,
    });
  });

  it('is painted as a neighborhood of its listed city', () => {
    expect(atlas.getSceneSubject(choosePlace('Shibuya'))).toMatchObject({place: {name: 'Tokyo'}, listedCityId: 'tokyo', neighborhood: {name: 'Shibuya'}});
  });

  it('is painted as itself, at the size of its city, when the city is not listed', () => {
    const {population} = atlas.getSceneSubject(choosePlace('Niterói')).place;
    expect(atlas.getSceneSubject(choosePlace('Icaraí, Niterói'))).toMatchObject({place: {name: 'Icaraí', population}, listedCityId: null});
  });
});

describe('a suburb', () => {
  it('is offered the landmarks of a listed city within 30 km', () => {
    expect(atlas.locatePlace(choosePlace('Versailles'))).toMatchObject({landmarks: [], nearbyCity: {name: 'Paris', landmarks: ['Eiffel Tower', 'Notre-Dame', 'Arc de Triomphe']}});
  });

  it('is offered nothing beyond 50 km', () => {
    expect(atlas.locatePlace(choosePlace('Guéret')).nearbyCity).toBeNull();
  });

  it('is offered nothing across a border', () => {
    expect(atlas.locatePlace(choosePlace('Johor Bahru')).nearbyCity).toBeNull();
  });

  it('is painted as itself by default', () => {
    expect(atlas.getSceneSubject(choosePlace('Versailles'))).toMatchObject({place: {name: 'Versailles'}, listedCityId: null});
  });

  it('is painted as the listed city on request', () => {
    expect(atlas.getSceneSubject({...choosePlace('Versailles'), useNearbyCity: true})).toMatchObject({place: {name: 'Paris'}, listedCityId: 'paris', neighborhood: null});
  });
});

it('gives a listed city that is chosen by name its best-known neighborhood', () => {
  expect(atlas.locatePlace(choosePlace('Chicago')).neighborhood).toMatch(/Loop/);
});
