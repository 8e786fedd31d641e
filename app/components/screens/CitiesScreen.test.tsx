import {fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {MAX_SAVED_CITIES} from '@veduta/app/cities/cityStore';
import {renderApp} from '@veduta/app/testing/renderApp';
import {addTestCity, PARIS, TOKYO} from '@veduta/app/weather/testing/cities';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const TEXAS_PARIS = {...PARIS, id: 'texas', region: 'Texas', country: 'US', countryName: 'United States'};

async function renderPicker(savedPlaces, {snapshot = buildSnapshot(), routes = [{name: 'Tabs'}, {name: 'Cities'}]} = {}) {
  const {runtime, server} = await setUpWeatherTest(snapshot);
  server.setHandler('GET /places/suggestions', () => ({places: [PARIS, TOKYO]}));
  for (const place of savedPlaces) await addTestCity(runtime, place);
  await renderApp(runtime, routes);
  return {runtime, server, listCityNames: () => runtime.cities.getState().cities.map(city => city.place.name)};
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

test.each([
  ['delete', /^Tokyo, 14:05/, ['Paris']],
  ['moveDown', /^Tokyo, 14:05/, ['Paris', 'Tokyo']],
  ['moveUp', /^Paris, 14:05/, ['Paris', 'Tokyo']],
])('the screen reader action %s changes the list', async (actionName, rowLabel, expectedNames) => {
  const {listCityNames} = await renderPicker([TOKYO, PARIS]);
  fireEvent(await screen.findByLabelText(rowLabel), 'accessibilityAction', {nativeEvent: {actionName}});
  await waitFor(() => expect(listCityNames()).toEqual(expectedNames));
});

test('a full list refuses another city and says why', async () => {
  const {listCityNames} = await renderPicker(Array.from({length: MAX_SAVED_CITIES}, (_, index) => ({...PARIS, id: String(index)})));

  enterSearchText('Tok');
  await userEvent.press(await screen.findByLabelText('Tokyo, Japan'));

  expect(await screen.findByText('You can save 20 cities. Delete one to add another.')).toBeOnTheScreen();
  expect(listCityNames()).not.toContain('Tokyo');
});

test('namesakes differ by their region', async () => {
  await renderPicker([PARIS, TEXAS_PARIS]);
  expect(await screen.findByText('Texas, US')).toBeOnTheScreen();
});

test.each([
  [null, /^Paris, 14:05.*, high 19°, low 9°, Thunderstorm warning, /],
  ['2027-04-14T20:00:00+02:00', /^Paris, 14:05.*, Thunderstorm warning · Starts 20:00/],
])('a row names an alert with the onset %s', async (onset, expectedLabel) => {
  await renderPicker([PARIS], {snapshot: buildSnapshot({alerts: [buildAlert({onset})]})});
  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('Use my location shows the user’s town', async () => {
  await renderPicker([TOKYO]);
  await userEvent.press(await screen.findByLabelText('Use my location'));
  expect(await screen.findByLabelText('Paris, change city')).toBeOnTheScreen();
});

test('an empty search suggests a city that is not saved', async () => {
  const {listCityNames} = await renderPicker([PARIS]);
  await userEvent.press(await screen.findByRole('button', {name: 'Tokyo'}));
  expect(listCityNames()).toEqual(['Paris', 'Tokyo']);
});

test('a search sends the phone’s region', async () => {
  const {server} = await renderPicker([]);
  enterSearchText('Tok');
  await screen.findByLabelText('Tokyo, Japan');
  expect(server.getRequests('GET /places')).toMatchObject([{query: {q: 'Tok', region: 'GB'}}]);
});

test.each([
  [{places: [{...TOKYO, kind: 'airport'}]}, 'Airport · Japan'],
  [{places: [{...TOKYO, hasLandmarks: true}]}, 'Landmarks'],
  [{places: [], isUnknownPostcode: true}, 'We don’t know the postcode “100”. Type the town’s name instead.'],
])('search response %# is explained', async (response, expectedText) => {
  const {server} = await renderPicker([]);
  server.setHandler('GET /places', () => response);
  enterSearchText('100');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a stalled search removes the previous results', async () => {
  const {server} = await renderPicker([]);
  enterSearchText('Tok');
  await screen.findByLabelText('Tokyo, Japan');
  server.setHandler('GET /places', () => new Promise(() => {}));

  enterSearchText('Par');

  await screen.findByRole('progressbar');
  expect(screen.queryByLabelText('Tokyo, Japan')).toBeNull();
});

test('a search from Widget city chooses the widget city', async () => {
  await renderPicker([PARIS], {routes: [{name: 'WidgetCity'}]});
  await userEvent.press(await screen.findByRole('button', {name: 'Search for a city'}));

  enterSearchText('Tok');
  await userEvent.press(await screen.findByRole('button', {name: 'Tokyo, Japan'}));

  expect(await screen.findByRole('radio', {name: 'Tokyo, Japan', checked: true})).toBeOnTheScreen();
});
