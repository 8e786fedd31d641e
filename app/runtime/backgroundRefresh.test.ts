import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {buildWetSnapshot} from '@veduta/app/weather/testing/buildWetSnapshot';
import {PARIS, TOKYO} from '@veduta/app/weather/testing/cities';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

async function listRequestsAfter(minuteCount: number, preferences = {}, snapshot = buildSnapshot()) {
  const {runtime, server, advanceMinutes} = await setUpTwoCities({preferences: {widgetCityId: TOKYO.id, ...preferences}, snapshot});
  server.requests.length = 0;
  advanceMinutes(minuteCount);
  await refreshWeatherInBackground(runtime);
  return server.getRequests('GET /weather').map(request => request.query);
}

const RAIN_WARNING_ON = {isRainWarningOn: true};

test.each([
  ['nothing while the widget’s forecast is recent', 359, {}, undefined, []],
  ['the widget city after six hours', 360, {}, undefined, [TOKYO]],
  ['every city with alerts on each run', 30, {areAlertsOn: true}, undefined, [PARIS, TOKYO]],
  ['no city whose alerts are muted', 30, {areAlertsOn: true, mutedAlertCityIds: [PARIS.id]}, undefined, [TOKYO]],
  ['no city without alert coverage', 30, {areAlertsOn: true}, buildSnapshot({alertsStatus: 'unsupported'}), []],
  ['nothing for a rain warning on a dry day', 179, RAIN_WARNING_ON, undefined, []],
  ['the rain warning’s city after three hours', 180, RAIN_WARNING_ON, undefined, [TOKYO]],
  ['the rain warning’s city on each run before a shower', 30, RAIN_WARNING_ON, buildWetSnapshot({hourIndexes: [2]}), [TOKYO]],
])('it fetches %s', async (_title, minuteCount, preferences, snapshot, expectedPlaces) => {
  expect(await listRequestsAfter(minuteCount, preferences, snapshot)).toMatchObject(expectedPlaces.map(({id}) => ({placeId: id})));
});

test('its requests are marked for the server’s budget', async () => {
  expect(await listRequestsAfter(360)).toMatchObject([{isBackground: true}]);
});

test('offline, it still advances the widgets through the stored forecast', async () => {
  const {runtime, server, advanceMinutes, getTimeline} = await setUpTwoCities({preferences: {widgetCityId: TOKYO.id}});
  server.setOnline(false);
  advanceMinutes(180);

  await refreshWeatherInBackground(runtime);

  expect(getTimeline()[0].content.weather).toMatchObject({temperature: '18°', attribution: 'Forecast · Apple Weather'});
});
