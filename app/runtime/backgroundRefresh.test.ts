import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {PARIS, TOKYO} from '@veduta/app/weather/testing/cities';

test.each([
  {areAlertsOn: false, minuteCount: 30, expectedPlaceIds: []},
  {areAlertsOn: false, minuteCount: 120, expectedPlaceIds: [TOKYO.id]},
  {areAlertsOn: true, minuteCount: 30, expectedPlaceIds: [PARIS.id, TOKYO.id]},
])('after $minuteCount minutes with areAlertsOn $areAlertsOn it fetches $expectedPlaceIds', async ({areAlertsOn, minuteCount, expectedPlaceIds}) => {
  const {runtime, server, advanceMinutes} = await setUpTwoCities({preferences: {areAlertsOn, widgetCityId: TOKYO.id}});
  server.requests.length = 0;
  advanceMinutes(minuteCount);

  await refreshWeatherInBackground(runtime);

  expect(server.getRequests('GET /weather').map(request => request.query.placeId)).toEqual(expectedPlaceIds);
});

test('offline, it still advances the widgets through the stored forecast', async () => {
  const {runtime, server, advanceMinutes, getTimeline} = await setUpTwoCities({preferences: {widgetCityId: TOKYO.id}});
  server.setOnline(false);
  advanceMinutes(180);

  await refreshWeatherInBackground(runtime);

  expect(getTimeline()[0].content.weather).toMatchObject({temperature: '18°', attribution: 'Forecast · Apple Weather'});
});
