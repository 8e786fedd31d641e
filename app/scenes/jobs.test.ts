import {buildSubmission, listJobStatuses, listNotices, listSceneIds, loadSceneRuntime, stallNextRequest, waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {ApiError} from '@veduta/domain/apiError';

const submission = buildSubmission();
const jobId = submission.request.id;

test('stores the job before posting it', async () => {
  const {library, network, sceneApi, restartLibrary} = await loadSceneRuntime();
  let storedStatuses;
  network.setHandler('POST /scenes', async ({body}) => {
    storedStatuses = listJobStatuses(await restartLibrary());
    return sceneApi.acceptJob(body);
  });

  await library.submitJob(submission);

  expect(storedStatuses).toEqual(['unconfirmed']);
});

test('removes a job that the server refuses', async () => {
  const {library, network} = await loadSceneRuntime();
  network.setHandler('POST /scenes', () => Promise.reject(new ApiError('queue_full', 'The queue is full')));

  await expect(library.submitJob(submission)).rejects.toMatchObject({code: 'queue_full'});

  expect(listJobStatuses(library)).toEqual([]);
});

test('recovers a job whose response was lost, without posting it again', async () => {
  const {library, network, sceneApi, restartLibrary} = await loadSceneRuntime();
  network.setHandler('POST /scenes', ({body}) => {
    sceneApi.acceptJob(body);
    throw new Error('Connection reset');
  });
  await library.submitJob(submission);

  const restartedLibrary = await restartLibrary();
  await restartedLibrary.syncScenes();

  expect(listJobStatuses(restartedLibrary)).toEqual(['queued']);
  expect(network.getRequests('POST /scenes')).toHaveLength(1);
});

test('cancels the id of a request that never arrived', async () => {
  const {library, network} = await loadSceneRuntime();
  network.setOnline(false);
  await library.submitJob(submission);

  network.setOnline(true);
  await library.syncScenes();

  expect(network.getRequests('POST /scenes/:id/cancel')).toMatchObject([{id: jobId}]);
  expect(listJobStatuses(library)).toEqual(['undelivered']);
});

test('keeps the scene when it finishes before the cancellation arrives', async () => {
  const {library, sceneApi} = await loadSceneRuntime();
  await library.submitJob(submission);
  sceneApi.updateScene(jobId, {status: 'done'});

  await expect(library.cancelJob(jobId)).resolves.toBe('tooLate');

  expect(listSceneIds(library)).toEqual([jobId]);
});

test('does not let a sync cancel a request that is still in flight', async () => {
  const {library, network} = await loadSceneRuntime();
  network.setHandler('POST /scenes', () => new Promise(() => undefined));
  void library.submitJob(submission);
  await waitForBackgroundWork();

  await library.syncScenes();

  expect(network.getRequests('POST /scenes/:id/cancel')).toEqual([]);
});

test('ignores a slow response for a job that has since finished', async () => {
  const {library, network, sceneApi} = await loadSceneRuntime();
  const sendResponse = stallNextRequest(network, 'POST /scenes');
  const submitted = library.submitJob(submission);
  await waitForBackgroundWork();
  sceneApi.updateScene(jobId, {status: 'done'});
  await library.syncScenes();

  sendResponse();
  await submitted;

  expect(listJobStatuses(library)).toEqual([]);
});

describe('a cancellation during a stalled poll', () => {
  async function stallPoll() {
    const fixture = await loadSceneRuntime();
    await fixture.library.submitJob(submission);
    const sendResponse = stallNextRequest(fixture.network, 'GET /scenes/changes');
    void fixture.library.syncScenes();
    await waitForBackgroundWork();
    return {...fixture, sendResponse};
  }

  test('is sent at once', async () => {
    const {library} = await stallPoll();
    await expect(library.cancelJob(jobId)).resolves.toBe('refunded');
  });

  test("is not undone by the poll's response", async () => {
    const {library, network, sendResponse} = await stallPoll();
    stallNextRequest(network, 'GET /scenes/changes');
    await library.cancelJob(jobId);

    sendResponse();
    await waitForBackgroundWork();

    expect(listJobStatuses(library)).toEqual([]);
  });
});

describe('a cancellation that got no response', () => {
  async function cancelOffline() {
    const fixture = await loadSceneRuntime();
    await fixture.library.submitJob(submission);
    fixture.network.setOnline(false);
    await fixture.library.cancelJob(jobId);
    await waitForBackgroundWork();
    fixture.network.setOnline(true);
    return fixture;
  }

  test('is sent again after a restart', async () => {
    const {sceneApi, restartLibrary} = await cancelOffline();
    await (await restartLibrary()).syncScenes();
    expect(sceneApi.scenes.get(jobId).failureReason).toBe('cancelled');
  });

  test('reports that it came too late', async () => {
    const {library, sceneApi} = await cancelOffline();
    sceneApi.updateScene(jobId, {status: 'done'});

    await library.syncScenes();

    expect(listNotices(library)).toEqual(['cancelTooLate']);
  });
});
