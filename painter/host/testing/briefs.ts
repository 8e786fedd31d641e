import type {Brief} from '@veduta/domain/brief';
import type {WeatherPhrase} from '@veduta/domain/weatherPhrase';

export function createParisBrief(phrase: Partial<WeatherPhrase> = {}, fields: Partial<Brief> = {}): Brief {
  return {
    version: 2,
    place: {
      id: '2988507',
      name: 'Paris',
      country: 'FR',
      regionCode: '11',
      lat: 48.85,
      lon: 2.35,
      population: 2_138_551,
      elevation: 42,
      climate: 'Cfb',
      terrain: {coast: false, river: true, lake: false, relief: 'flat'},
    },
    listedCityId: 'paris',
    landmarkIds: ['paris/eiffelTower', 'paris/notreDame', 'paris/arcDeTriomphe'],
    neighborhood: null,
    phrase: {warmth: 'mild', sky: 'partlyCloudy', precipitation: 'none', wind: 'calm', time: 'day', ...phrase},
    localTime: '2027-05-14T13:50:00+02:00',
    style: 'miniature',
    view: 'town',
    quality: 'standard',
    seed: 1,
    ...fields,
  };
}
