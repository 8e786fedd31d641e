import {getWeatherChange} from '@veduta/app/scenes/rules/weatherChange';

const SUNNY = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day'} as const;

test.each([
  [{}, {precipitation: 'thunderstorm', time: 'night'}, 'precipitation'],
  [{precipitation: 'rain'}, {}, 'precipitation'],
  [{precipitation: 'rain'}, {precipitation: 'snow'}, 'sky'],
  [{}, {sky: 'overcast'}, 'sky'],
  [{}, {time: 'night'}, 'daylight'],
  [{precipitation: 'rain'}, {precipitation: 'drizzle'}, null],
  [{}, {sky: 'partlyCloudy', time: 'golden'}, null],
] as const)('the change from %j to %j is %s', (painted, current, expected) => {
  expect(getWeatherChange({...SUNNY, ...painted}, {...SUNNY, ...current})).toBe(expected);
});
