import {getPreviewKeys, isFileFresh, MAX_FILE_COUNT} from '@veduta/app/previews/previewFiles';
import {MAX_POLL_COUNT, POLL_INTERVAL_MS} from '@veduta/app/previews/previewStore';
import {TOWN_MODEL} from '@veduta/app/previews/townModel';
import {deleteAllData} from '@veduta/app/runtime/deleteAllData';
import {stallNextRequest, waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {addTestCity} from '@veduta/app/weather/testing/cities';
import {loadWeatherRuntime, setUpWeatherTest} from '@veduta/app/weather/testing/setUpWeatherTest';
import {PARIS} from '@veduta/domain/testing/buildScene';

const MODEL = {...TOWN_MODEL, placeId: PARIS.id, time: 'day', language: 'en'} as const;
const PIXEL_TOWN = {...MODEL, style: 'pixel'} as const;
const MINUTES_PER_DAY = 24 * 60;

async function setUpPreviews(getBody = () => new ArrayBuffer(8)) {
  const context = await setUpWeatherTest();
  context.server.setHandler('GET /previews', getBody);
  await addTestCity(context.runtime);
  return {
    ...context,
    previews: context.runtime.previews,
    countRequests: () => context.server.getRequests('GET /previews').length,
    listFileNames: () => context.services.files.listFileNames('cache/previews'),
  };
}

afterEach(() => jest.useRealTimers());

test('polls until the preview is drawn', async () => {
  const {previews} = await setUpPreviews(jest.fn(() => new ArrayBuffer(8)).mockReturnValueOnce(new ArrayBuffer(0)));
  await previews.loadPreview(MODEL);
  expect(previews.findPreviewUri(MODEL)).toMatch(/\.webp$/);
});

test('stops polling a preview that is never drawn', async () => {
  const {previews, countRequests} = await setUpPreviews(() => new ArrayBuffer(0));
  jest.useFakeTimers();
  await Promise.all([previews.loadPreview(MODEL), jest.advanceTimersByTimeAsync(2 * MAX_POLL_COUNT * POLL_INTERVAL_MS)]);
  expect(countRequests()).toBe(MAX_POLL_COUNT);
});

test('joins concurrent loads of one preview', async () => {
  const {previews, countRequests} = await setUpPreviews();
  await Promise.all([previews.loadPreview(MODEL), previews.loadPreview(MODEL)]);
  expect(countRequests()).toBe(1);
});

test('shows the day model at night after an offline restart', async () => {
  const {previews, server, services} = await setUpPreviews();
  await previews.loadPreview(MODEL);
  server.setOnline(false);
  const restarted = (await loadWeatherRuntime(services)).previews;
  await restarted.loadPreview({...MODEL, time: 'night'});
  expect(restarted.findPreviewUri({...MODEL, time: 'night'})).toContain('day_en');
});

test('replaces a preview after a day', async () => {
  const {previews, advanceMinutes, listFileNames, services} = await setUpPreviews();
  await previews.loadPreview(MODEL);
  advanceMinutes(MINUTES_PER_DAY);
  await previews.loadPreview(MODEL);
  expect(await listFileNames()).toEqual([expect.stringContaining(String(services.clock.now().getTime()))]);
});

test('downloads a file again after the system has evicted it', async () => {
  const {previews, services} = await setUpPreviews();
  await previews.loadPreview(MODEL);
  await services.files.deleteDirectory('cache');
  await previews.loadPreview(MODEL);
  expect(previews.findPreviewUri(MODEL)).not.toBeNull();
});

test('an abandoned thumbnail does not delay the next', async () => {
  const {previews, server} = await setUpPreviews();
  const controller = new AbortController();
  stallNextRequest(server, 'GET /previews');
  void previews.enqueuePreview(PIXEL_TOWN, controller.signal);
  await waitForBackgroundWork();
  controller.abort();
  await previews.enqueuePreview(MODEL, new AbortController().signal);
  expect(previews.findPreviewUri(MODEL)).not.toBeNull();
});

test.each([
  ['2027-04-30T23:59:00Z', true],
  ['2027-05-01T00:01:00Z', false],
])('at %s, the freshness of a file from 30 April is %s', (now, expected) => {
  expect(isFileFresh({...getPreviewKeys(MODEL), fetchedAtMs: Date.parse('2027-04-30T20:00:00Z')}, new Date(now))).toBe(expected);
});

describe('past the file limit', () => {
  async function overfillStore() {
    const {previews} = await setUpPreviews();
    const landmarks = Array.from({length: MAX_FILE_COUNT}, (_, index) => ({landmarkId: `paris/landmark${index}`}));
    for (const request of [MODEL, PIXEL_TOWN, ...landmarks]) await previews.loadPreview(request);
    return previews;
  }

  test('evicts the oldest preview', async () => {
    expect((await overfillStore()).findPreviewUri(PIXEL_TOWN)).toBeNull();
  });

  test('retains the model of a saved city', async () => {
    expect((await overfillStore()).findPreviewUri(MODEL)).not.toBeNull();
  });
});

test('deleting all data leaves no file, not even of a download in flight', async () => {
  const {previews, runtime, server, listFileNames} = await setUpPreviews();
  await previews.loadPreview(MODEL);
  const sendResponse = stallNextRequest(server, 'GET /previews');
  const download = previews.loadPreview(PIXEL_TOWN);
  await waitForBackgroundWork();
  await deleteAllData(runtime, 'everywhere');
  sendResponse();
  await download;
  expect(await listFileNames()).toEqual([]);
});
