import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {MAX_SAVED_CITIES} from '@veduta/app/cities/cityStore';
import {renderApp} from '@veduta/app/testing/renderApp';
import {addTestCity, PARIS, TOKYO} from '@veduta/app/weather/testing/cities';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';

async function renderPicker(savedPlaces) {
  const {runtime} = await setUpWeatherTest();
  for (const place of savedPlaces) await addTestCity(runtime, place);
  await renderApp(runtime, [{name: 'Tabs'}, {name: 'Cities'}]);
  return {listCityNames: () => runtime.cities.getState().cities.map(city => city.place.name)};
}

function enterSearchText(text) {
  fireEvent.changeText(screen.getByPlaceholderText('Search for a city'), text);
}

test('choosing a city that is already saved selects it without a duplicate', async () => {
  const {listCityNames} = await renderPicker([TOKYO, PARIS]);

  enterSearchText(' Tok ');
  await userEvent.press(await screen.findByLabelText('Tokyo, Japan'));

  expect(await screen.findByLabelText('Tokyo, change city')).toBeOnTheScreen();
  expect(listCityNames()).toEqual(['Tokyo', 'Paris']);
});

test('a search without results says what to try', async () => {
  await renderPicker([]);
  enterSearchText('Xyzzy');
  expect(await screen.findByText(/^No town matches “Xyzzy”/)).toBeOnTheScreen();
});

test('a screen reader action deletes a city', async () => {
  const {listCityNames} = await renderPicker([TOKYO, PARIS]);
  fireEvent(await screen.findByLabelText(/^Tokyo, 14:05/), 'accessibilityAction', {nativeEvent: {actionName: 'delete'}});
  await waitFor(() => expect(listCityNames()).toEqual(['Paris']));
});

test('a full list refuses another city and says why', async () => {
  const {listCityNames} = await renderPicker(Array.from({length: MAX_SAVED_CITIES}, (_, index) => ({...PARIS, id: String(index)})));

  enterSearchText('Tok');
  await userEvent.press(await screen.findByLabelText('Tokyo, Japan'));

  expect(await screen.findByText('You can save 20 cities. Delete one to add another.')).toBeOnTheScreen();
  expect(listCityNames()).not.toContain('Tokyo');
});
