import AsyncStorage from '@react-native-async-storage/async-storage';
import {getCalendars, getLocales} from 'expo-localization';

import {openPreferences} from '@veduta/app/storage/preferences';
import {createStorage} from '@veduta/app/storage/storage';

const loadPreferences = async () => (await openPreferences(createStorage(console))).getState();

beforeEach(() => {
  jest.mocked(getLocales).mockReturnValue([{languageCode: 'ja', temperatureUnit: 'fahrenheit'}, {languageCode: 'es'}]);
  jest.mocked(getCalendars).mockReturnValue([{uses24hourClock: false}]);
});

test("starts from the phone's unit, clock format and first supported language", async () => {
  expect(await loadPreferences()).toMatchObject({language: 'es', unit: 'F', uses24HourClock: false});
});

test.each([
  ['en-US', false],
  ['de-DE', true],
])('takes the clock format of %s when the system reports none', async (languageTag, uses24HourClock) => {
  jest.mocked(getLocales).mockReturnValue([{languageTag}]);
  jest.mocked(getCalendars).mockReturnValue([{uses24hourClock: null}]);
  expect(await loadPreferences()).toMatchObject({uses24HourClock});
});

test('keeps the other preferences when one is invalid', async () => {
  await AsyncStorage.setItem('veduta/preferences', JSON.stringify({version: 1, data: {language: 'de', unit: 'kelvin', hasOnboarded: true}}));
  expect(await loadPreferences()).toMatchObject({language: 'de', unit: 'F', hasOnboarded: true});
});

test.each([
  ['US', 'milesPerHour', 'inches'],
  ['GB', 'milesPerHour', 'millimeters'],
  ['NO', 'metersPerSecond', 'millimeters'],
])('starts from the units of region %s', async (regionCode, windUnit, precipitationUnit) => {
  jest.mocked(getLocales).mockReturnValue([{regionCode}]);
  expect(await loadPreferences()).toMatchObject({windUnit, precipitationUnit});
});
