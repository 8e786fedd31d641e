import fc from 'fast-check';
import {afterAll, describe, expect, it, test} from 'vitest';

import {startTestServer} from '@veduta/server/testing/testServer';

const server = await startTestServer({settings: {ROLE: 'api'}});
const {client} = await server.createDevice();

afterAll(() => server.stop());

describe('GET /places', () => {
  const searchPlaces = params => client.get('/places', {params});

  test('finds a town with its region, country and time zone', async () => {
    const {data} = await searchPlaces({q: 'portland, me'});
    expect(data.places[0]).toMatchObject({name: 'Portland', region: 'Maine', country: 'US', timezone: 'America/New_York'});
  });

  test('names towns in the requested language', async () => {
    const {data} = await searchPlaces({q: 'london', language: 'es'});
    expect(data.places[0]).toMatchObject({name: 'Londres', countryName: 'Reino Unido'});
  });

  test.each([
    ['pt-BR', 'Londres'],
    ['IT_it', 'Londra'],
    ['en-US', 'London'],
    ['', 'London'],
  ])('reads the language tag %j', async (language, expectedName) => {
    expect((await searchPlaces({q: 'london', language})).data.places[0].name).toBe(expectedName);
  });

  test('refuses an unsupported language and lists the supported ones', async () => {
    expect(await searchPlaces({q: 'london', language: 'ja-JP'})).toMatchObject({status: 400, data: {message: expect.stringContaining('"en"|"es"')}});
  });

  test.each(['', '   ', ',,'])('finds nothing for %j', async text => {
    expect((await searchPlaces({q: text})).data).toEqual({places: []});
  });

  test('refuses an oversized query and names the limit', async () => {
    expect(await searchPlaces({q: 'a'.repeat(101)})).toMatchObject({status: 400, data: {message: expect.stringContaining('at most 100 characters')}});
  });

  test('responds with a list for any short text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({unit: 'binary', maxLength: 20}), async text => {
        expect((await searchPlaces({q: text})).data.places).toBeInstanceOf(Array);
      }),
      {numRuns: 30},
    );
  });
});

describe('GET /places/at', () => {
  const locatePlace = params => client.get('/places/at', {params});

  test('names the town at a point', async () => {
    expect((await locatePlace({lat: 48.86, lon: 2.29})).data.place).toMatchObject({name: 'Paris', country: 'FR'});
  });

  test('keeps a chosen city whatever lies nearest', async () => {
    expect((await locatePlace({lat: 48.86, lon: 2.29, placeId: '2996944'})).data.place.name).toBe('Lyon');
  });

  test.each([
    ['a point in the open ocean', {lat: -48.88, lon: -123.39}],
    ['an unknown placeId', {lat: 48.86, lon: 2.29, placeId: 'unknown'}],
  ])('responds with 404 for %s', async (_name, params) => {
    expect(await locatePlace(params)).toMatchObject({status: 404, data: {code: 'place_not_found'}});
  });

  test.each(['-.12', '-1.2e-1', '+0.01', ' 0.01', '0.'])('reads the longitude %j', async lon => {
    expect((await locatePlace({lat: 51.5, lon})).data.place.name).toBe('London');
  });

  test.each([undefined, '', ' ', '0x10', '1e999', 'NaN', '48,86', '90.01'])('refuses the latitude %j and names the parameter', async lat => {
    expect(await locatePlace({lat, lon: 2.29})).toMatchObject({status: 400, data: {message: expect.stringContaining('lat')}});
  });
});

it('says that a postcode is unknown', async () => {
  const {client} = await server.createDevice();
  expect((await client.get('/places?q=SW1A+1AA')).data).toEqual({places: [], isUnknownPostcode: true});
});

it('names known places and landmarks in another language', async () => {
  const {client} = await server.createDevice();
  const {data} = await client.post('/places/names', {language: 'it', placeIds: ['2988507', 'unknown'], landmarkIds: ['paris/eiffelTower', 'paris/unknown']});
  expect(data).toMatchObject({places: [{name: 'Parigi'}], landmarks: [{id: 'paris/eiffelTower', name: 'Torre Eiffel'}]});
});
