import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from '@veduta/app/testing/renderApp';
import {addTestCity, PARIS} from '@veduta/app/weather/testing/cities';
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
