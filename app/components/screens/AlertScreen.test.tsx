import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from '@veduta/app/testing/renderApp';
import {addTestCity, PARIS, setWeatherHandlers} from '@veduta/app/weather/testing/cities';
import {setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const ALERT_ROUTES = [{name: 'Alert', params: {cityId: PARIS.id, alertId: 'alert-1'}}];

async function renderWithAlerts(alerts, routes) {
  const {runtime} = await setUpWeatherTest(buildSnapshot({alerts}));
  await addTestCity(runtime);
  await renderApp(runtime, routes);
}

test('shows the severity, source, times and unaltered text', async () => {
  await renderWithAlerts([buildAlert({description: '<b>Stay inside</b> {now}'})], ALERT_ROUTES);

  for (const text of ['Moderate severity', 'Météo-France', /14 April, 13:00$/, /15 April, 02:00$/, 'Paris · ends in 11 h 55 min', '<b>Stay inside</b> {now}']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['https://example.com/alert', 1],
  ['http://example.com/alert', 0],
])('the details URL %s gives %d link(s)', async (detailsUrl, expectedCount) => {
  await renderWithAlerts([buildAlert({detailsUrl})], ALERT_ROUTES);
  await screen.findByText('Thunderstorm warning');
  expect(screen.queryAllByText('Read the full alert')).toHaveLength(expectedCount);
});

test('says when the alert is gone', async () => {
  await renderWithAlerts([], ALERT_ROUTES);
  expect(await screen.findByText('This alert is no longer listed')).toBeOnTheScreen();
});

test('the banner names the most severe alert and leads to the others', async () => {
  await renderWithAlerts([buildAlert(), buildAlert({id: 'alert-2', title: 'Flood warning', severity: 'severe'})]);

  await userEvent.press(await screen.findByLabelText(/^Flood warning.*1 more alert$/));
  await userEvent.press(await screen.findByLabelText(/^Thunderstorm warning/));

  expect(await screen.findByText('Moderate severity')).toBeOnTheScreen();
});

test('says when the text failed to load', async () => {
  await renderWithAlerts([buildAlert({description: null, hasDescriptionFailed: true})], ALERT_ROUTES);
  expect(await screen.findByText('The text of this alert didn’t load')).toBeOnTheScreen();
});

test.each([
  ['Source', {source: ''}],
  ['Expires', {expires: '9999-12-30T02:00:00+02:00'}],
])('has no %s row for %j', async (name, overrides) => {
  await renderWithAlerts([buildAlert(overrides)], ALERT_ROUTES);
  await screen.findByText('Effective');
  expect(screen.queryByText(name)).toBeNull();
});

describe('a warning that starts in 30 hours', () => {
  const futureAlert = buildAlert({title: 'Storm warning', severity: 'extreme', onset: '2027-04-15T20:05:00+02:00', expires: '2027-04-16T08:00:00+02:00'});

  test('shows its start in the banner', async () => {
    await renderWithAlerts([futureAlert]);
    expect(await screen.findByText(/^Starts Thu, 20:05/)).toBeOnTheScreen();
  });

  test('counts down to its start', async () => {
    await renderWithAlerts([futureAlert], ALERT_ROUTES);
    expect(await screen.findByText('Paris · starts in 30 h 0 min')).toBeOnTheScreen();
  });

  test('leaves the banner to one in force', async () => {
    await renderWithAlerts([futureAlert, buildAlert({id: 'alert-2'})]);
    expect(await screen.findByLabelText(/^Thunderstorm warning.*1 more alert$/)).toBeOnTheScreen();
  });
});

describe('after the alerts dataset fails', () => {
  async function renderAfterFailure(alerts, routes) {
    const {runtime, server} = await setUpWeatherTest(buildSnapshot({alerts}));
    const city = await addTestCity(runtime);
    await runtime.weather.refreshCity(city);
    setWeatherHandlers(server, buildSnapshot({alertsStatus: 'failed'}));
    await runtime.weather.refreshCity(city);
    await renderApp(runtime, routes);
  }

  test('the banner of a kept alert says so', async () => {
    await renderAfterFailure([buildAlert()]);
    expect(await screen.findByLabelText(/^Thunderstorm warning.*Couldn’t check for updates$/)).toBeOnTheScreen();
  });

  test.each([
    ['a kept', [buildAlert()]],
    ['an unknown', []],
  ])('the screen of %s alert does not suggest that it ended', async (_name, alerts) => {
    await renderAfterFailure(alerts, ALERT_ROUTES);
    await screen.findByText('Couldn’t check for updates');
    expect(screen.queryByText(/may have ended/)).toBeNull();
  });
});
