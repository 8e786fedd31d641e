import {getCalendars} from 'expo-localization';

import {PARIS_CHOICES} from '@veduta/app/creation/testing/sceneChoices';
import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import {FakeSceneApi} from '@veduta/app/scenes/testing/FakeSceneApi';
import {waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {setUpTwoCities} from '@veduta/app/testing/setUpTwoCities';
import {loadWeatherRuntime} from '@veduta/app/weather/testing/setUpWeatherTest';
import {ApiError} from '@veduta/domain/apiError';
import {NO_SUBSCRIPTION} from '@veduta/domain/subscription';
import {TOKYO} from '@veduta/domain/testing/buildScene';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const DAY_MS = 86_400_000;

/** The fake server accepts one daily job each time that `wallet.dailyScene.dueAt` has passed, and finishes it at once. */
async function setUpDailyScene({pack = 5, style = null, dueInMs = 0} = {}) {
  const context = await setUpTwoCities({preferences: {widgetCityId: TOKYO.id}});
  const {runtime, server, services} = context;
  const sceneApi = new FakeSceneApi(server);
  const getTimeAfter = delayMs => new Date(services.clock.now().getTime() + delayMs).toISOString();
  const dailyScene = {dueAt: dueInMs === null ? null : getTimeAfter(dueInMs), style};
  const wallet = {purchaseUserId: crypto.randomUUID(), balance: {subscription: 0, pack}, subscription: NO_SUBSCRIPTION, pendingProOffer: false, dailyScene};

  server.setHandler('GET /credits', () => wallet);
  server.setHandler('PUT /credits/daily-scene', () => wallet);
  server.setHandler('GET /places/scene-choices', () => PARIS_CHOICES);
  server.setHandler('GET /weather', () => buildSnapshot({fetchedAt: getTimeAfter(0)}));
  server.setHandler('POST /scenes', ({body}) => {
    dailyScene.dueAt = getTimeAfter(DAY_MS);
    const job = sceneApi.acceptJob(body);
    sceneApi.updateScene(job.id, {status: 'done', place: TOKYO});
    return job;
  });
  await runtime.credits.fetchCredits();
  return {...context, wallet, getTimeAfter, listPostedJobs: () => server.getRequests('POST /scenes').map(({body}) => body)};
}

test('a background run orders one Standard scene of the widget city', async () => {
  const {runtime, listPostedJobs} = await setUpDailyScene({style: 'pixel'});
  await refreshWeatherInBackground(runtime);
  expect(listPostedJobs()).toMatchObject([{isDaily: true, quality: 'standard', style: 'pixel', expectedCost: 1, placeId: TOKYO.id}]);
});

test('the widgets show the scene when the background run ends', async () => {
  const {runtime, listPostedJobs, getTimeline} = await setUpDailyScene();
  await refreshWeatherInBackground(runtime);
  expect(JSON.stringify(getTimeline()[0])).toContain(listPostedJobs()[0].id);
});

test('opening the app orders a due scene', async () => {
  const {runtime, listPostedJobs} = await setUpDailyScene();
  runtime.dailyScene.watchDueTime()();
  await waitForBackgroundWork();
  expect(listPostedJobs()).toHaveLength(1);
});

test('concurrent runs order once', async () => {
  const {runtime, listPostedJobs} = await setUpDailyScene();
  await Promise.all([runtime.dailyScene.paintIfDue(), runtime.dailyScene.paintIfDue()]);
  expect(listPostedJobs()).toHaveLength(1);
});

test('the next day, after a restart, has another style', async () => {
  const {runtime, services, advanceMinutes, listPostedJobs} = await setUpDailyScene();
  await runtime.dailyScene.paintIfDue();
  advanceMinutes(24 * 60);
  await (await loadWeatherRuntime(services)).dailyScene.paintIfDue();
  expect(new Set(listPostedJobs().map(job => job.style)).size).toBe(2);
});

test.each([
  ['while it is off', null],
  ['before it is due', 60_000],
])('sends no request %s', async (_title, dueInMs) => {
  const {runtime, server} = await setUpDailyScene({dueInMs});
  await runtime.dailyScene.paintIfDue();
  expect(server.getRequests('GET /credits')).toHaveLength(1);
});

test('orders nothing once another phone has ordered', async () => {
  const {runtime, wallet, getTimeAfter, listPostedJobs} = await setUpDailyScene();
  wallet.dailyScene.dueAt = getTimeAfter(DAY_MS);
  await runtime.dailyScene.paintIfDue();
  expect(listPostedJobs()).toEqual([]);
});

test('orders nothing at zero credits', async () => {
  const {runtime, listPostedJobs} = await setUpDailyScene({pack: 0});
  await runtime.dailyScene.paintIfDue();
  expect(listPostedJobs()).toEqual([]);
});

test('orders nothing from weather that is over an hour old', async () => {
  const {runtime, server, advanceMinutes, listPostedJobs} = await setUpDailyScene();
  server.setHandler('GET /weather', () => Promise.reject(new ApiError('weather_unavailable', 'Scripted failure')));
  advanceMinutes(61);
  await runtime.dailyScene.paintIfDue();
  expect(listPostedJobs()).toEqual([]);
});

test('the morning follows the phone into another time zone', async () => {
  const {runtime, server} = await setUpDailyScene({dueInMs: DAY_MS});
  jest.mocked(getCalendars).mockReturnValueOnce([{...getCalendars()[0], timeZone: 'Asia/Tokyo'}]);
  await runtime.dailyScene.saveSettings({isOn: true, style: null});
  await runtime.dailyScene.paintIfDue();
  expect(server.getRequests('PUT /credits/daily-scene').map(({body}) => body.timezone)).toEqual(['Asia/Tokyo', 'UTC']);
});
