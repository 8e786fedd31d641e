import {createAppIntl} from '@veduta/app/lang/intl';
import {formatSceneTitle} from '@veduta/app/scenes/sceneTitle';
import {buildScene, PARIS, TOKYO} from '@veduta/domain/testing/buildScene';

const intl = createAppIntl('en', console);
const {weather} = buildScene();

test.each([
  [{time: 'golden'}, 'Golden hour'],
  [{time: 'night', precipitation: 'rain'}, 'Lights in the rain'],
  [{warmth: 'freezing'}, 'Cold and bright'],
  [{warmth: 'freezing', precipitation: 'snow'}, 'Falling snow'],
  [{sky: 'overcast', wind: 'gale'}, 'Windswept'],
])('titles the weather %j "%s"', (phraseFields, expectedTitle) => {
  expect(formatSceneTitle(intl, buildScene({weather: {...weather, phrase: {...weather.phrase, ...phraseFields}}}))).toBe(expectedTitle);
});

test('prefers the painted event to the weather', () => {
  expect(formatSceneTitle(intl, buildScene({event: 'regatta'}))).toBe('Under sail');
});

test.each([
  ['Mein Wetter, 2. Apr. 2027', [PARIS.id, TOKYO.id], 'My weather'],
  ['Parigi, 2 apr 2027', [PARIS.id], 'Paris'],
  ['An diesem Tag, 14. April', [PARIS.id], 'On this day'],
])('titles the recap "%s" in the current language', (title, placeIds, expectedTitle) => {
  expect(formatSceneTitle(intl, buildScene({kind: 'recap', recap: {title, placeIds, from: '2026-04-14', to: '2027-04-14'}}))).toBe(expectedTitle);
});
