import {buildSubmission, listJobStatuses, listSceneIds, loadSceneRuntime} from '@veduta/app/scenes/testing/sceneRuntime';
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

  await expect(library.cancelJob(jobId)).resolves.toBe(false);

  expect(listSceneIds(library)).toEqual([jobId]);
});
