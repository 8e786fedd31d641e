import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {PARIS} from '@veduta/app/weather/testing/cities';
import {loadWeatherRuntime} from '@veduta/app/weather/testing/setUpWeatherTest';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const ALERT = buildAlert();

async function setUpAlerts(areAlertsOn = true) {
  const {services, server, notificationCenter, advanceMinutes} = await setUpTwoCities({preferences: {areAlertsOn}});

  /** Each refresh is a new background launch, in which both cities have `alerts`. */
  async function refreshWithAlerts(alerts, minuteCount = 30) {
    server.setHandler('GET /weather', () => buildSnapshot({alerts}));
    advanceMinutes(minuteCount);
    await refreshWeatherInBackground(await loadWeatherRuntime(services));
  }
  return {notificationCenter, refreshWithAlerts};
}

test('a notification has the alert’s own title, its agency and its link', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  await refreshWithAlerts([ALERT]);
  expect(notificationCenter.shown[0]).toMatchObject({
    channel: 'alerts',
    title: 'Thunderstorm warning',
    body: 'Paris, until 15 Apr, 02:00. Issued by Météo-France.',
    url: `veduta://alert?cityId=${PARIS.id}&alertId=alert-1`,
  });
});

test('one alert for two cities over three refreshes is announced once', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  await refreshWithAlerts([ALERT]);
  await refreshWithAlerts([ALERT]);
  await refreshWithAlerts([ALERT]);
  expect(notificationCenter.shown).toHaveLength(1);
});

test('a new id with the same title and a higher severity is announced again', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  await refreshWithAlerts([ALERT]);
  await refreshWithAlerts([{...ALERT, id: 'alert-2', severity: 'severe'}]);
  expect(notificationCenter.shown).toHaveLength(2);
});

test('an alert that is extended past its first expiry is not announced again', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  await refreshWithAlerts([ALERT]);
  await refreshWithAlerts([{...ALERT, expires: '2027-04-17T02:00:00+02:00'}], 24 * 60);
  expect(notificationCenter.shown).toHaveLength(1);
});

test('an expired alert is not announced', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  await refreshWithAlerts([ALERT], 24 * 60);
  expect(notificationCenter.shown).toEqual([]);
});

test('an alert whose notification failed is announced at the next refresh', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  jest.spyOn(notificationCenter, 'showNotification').mockRejectedValueOnce(new Error('Unavailable'));
  await refreshWithAlerts([ALERT]);
  await refreshWithAlerts([ALERT]);
  expect(notificationCenter.shown).toHaveLength(1);
});

test('nothing is announced while the switch is off', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts(false);
  await refreshWithAlerts([ALERT], 180);
  expect(notificationCenter.shown).toEqual([]);
});
