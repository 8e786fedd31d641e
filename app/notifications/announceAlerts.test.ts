import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {PARIS, TOKYO} from '@veduta/app/weather/testing/cities';
import {loadWeatherRuntime} from '@veduta/app/weather/testing/setUpWeatherTest';
import {toOffsetOf} from '@veduta/domain/time';
import {buildAlert, buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const ALERT = buildAlert();

async function setUpAlerts(preferences = {}) {
  const {services, server, notificationCenter, advanceMinutes} = await setUpTwoCities({preferences: {areAlertsOn: true, ...preferences}});

  /** Each refresh is a new background launch, in which both cities have `alerts`. */
  async function refreshWithAlerts(alerts, minuteCount = 30) {
    server.setHandler('GET /weather', () => buildSnapshot({alerts, fetchedAt: toOffsetOf(services.clock.now(), ALERT.effective)}));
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
    body: expect.stringMatching(/^Paris · Until 02:00.* · Météo-France$/),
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
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts({areAlertsOn: false});
  await refreshWithAlerts([ALERT], 360);
  expect(notificationCenter.shown).toEqual([]);
});

test('an alert that is reissued under 13 ids is announced once', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  for (let issueIndex = 0; issueIndex < 13; issueIndex += 1) {
    await refreshWithAlerts([{...ALERT, id: `issue-${issueIndex}`}]);
  }
  expect(notificationCenter.shown).toHaveLength(1);
});

test.each([
  [['minor', 'extreme'], 2],
  [['severe', 'minor', 'severe'], 1],
])('one id with the severities %j is announced %d times', async (severities, expectedCount) => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  for (const severity of severities) await refreshWithAlerts([{...ALERT, severity}]);
  expect(notificationCenter.shown).toHaveLength(expectedCount);
});

test('a later event of the same title is announced', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  await refreshWithAlerts([ALERT]);
  await refreshWithAlerts([ALERT, {...ALERT, id: 'alert-2', onset: '2027-04-16T13:00:00+02:00', expires: '2027-04-16T20:00:00+02:00'}]);
  expect(notificationCenter.shown).toHaveLength(2);
});

test('an alert that is issued after a withdrawn one of the same title is announced', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  await refreshWithAlerts([ALERT]);
  await refreshWithAlerts([]);
  await refreshWithAlerts([{...ALERT, id: 'alert-2', effective: '2027-04-14T17:00:00+02:00'}], 120);
  expect(notificationCenter.shown).toHaveLength(2);
});

test('an alert below the chosen severity is not announced', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts({minAlertSeverity: 'severe'});
  await refreshWithAlerts([ALERT, buildAlert({id: 'alert-2', title: 'Flood warning', severity: 'severe'})]);
  expect(notificationCenter.shown).toMatchObject([{title: 'Flood warning'}]);
});

test('a muted city’s alert is not announced for it', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts({mutedAlertCityIds: [PARIS.id]});
  await refreshWithAlerts([ALERT], 360);
  expect(notificationCenter.shown).toMatchObject([{url: expect.stringContaining(TOKYO.id)}]);
});

test('an alert that is not yet in force gives its start', async () => {
  const {notificationCenter, refreshWithAlerts} = await setUpAlerts();
  await refreshWithAlerts([{...ALERT, onset: '2027-04-14T20:00:00+02:00'}]);
  expect(notificationCenter.shown[0].body).toMatch(/^Paris · Starts 20:00/);
});
