import {createAppIntl} from '@veduta/app/lang/intl';
import {getConditionIconName} from '@veduta/app/weather/conditionIcons';
import {createWeatherFormat} from '@veduta/app/weather/weatherFormat';
import {CONDITION_CODES} from '@veduta/domain/weather/conditionCodes';

const {formatCondition, formatPhrase} = createWeatherFormat(createAppIntl('en', console));
const PHRASE = {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day'};

test('every condition code has its own name', () => {
  expect(new Set(CONDITION_CODES.map(code => formatCondition(code, true))).size).toBe(34);
});

test.each([
  ['MostlyClear', true, 'Mostly sunny', 'sunny'],
  ['MostlyClear', false, 'Mostly clear', 'moon'],
  ['Snow', true, 'Snow', 'snow'],
  ['Fog', true, 'Fog', 'fog'],
  ['SomethingNew', true, 'Mixed weather', 'cloudy'],
])('%s with isDaylight %s reads "%s" and has the %s icon', (code, isDaylight, expectedText, expectedIcon) => {
  expect([formatCondition(code, isDaylight), getConditionIconName(code, isDaylight)]).toEqual([expectedText, expectedIcon]);
});

test.each([
  [{}, 'A mild, sunny day'],
  [{time: 'night', sky: 'overcast', precipitation: 'rain'}, 'A mild, rainy night'],
  [{time: 'dawn', warmth: 'cold', sky: 'fog'}, 'A cold, foggy dawn'],
  [{time: 'golden', warmth: 'warm'}, 'A warm, clear golden hour'],
  [{time: 'golden', sky: 'overcast'}, 'A mild, overcast evening'],
  [{wind: 'gale'}, 'A mild, windy day'],
])('words the phrase %j', (overrides, expected) => {
  expect(formatPhrase({...PHRASE, ...overrides})).toBe(expected);
});
