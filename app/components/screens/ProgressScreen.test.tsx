import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';
import {listJobStatuses} from '@veduta/app/scenes/testing/sceneRuntime';

async function startJob() {
  await pressControl('Generate, 1 credit');
  await screen.findByText('Drawing Paris');
}

async function startFailingJob({credits, sceneApi, listPostedJobs}) {
  await startJob();
  credits.pendingProOffer = true;
  sceneApi.updateScene(listPostedJobs().at(-1).id, {status: 'failed', failureReason: 'painter_error'});
  await screen.findByText('1 credit refunded');
}

test('opens the scene when its job is done', async () => {
  const {sceneApi, listPostedJobs} = await renderSceneApp({tab: 'Create'});
  await startJob();

  sceneApi.updateScene(listPostedJobs()[0].id, {status: 'done'});

  expect(await screen.findByRole('button', {name: 'Animate, 5 credits'})).toBeVisible();
});

test('confirms the refund after Cancel', async () => {
  await renderSceneApp({tab: 'Create'});
  await startJob();

  await pressControl('Cancel');

  expect(await screen.findByText('Cancelled. 1 credit refunded.')).toBeOnTheScreen();
});

test('retries a failed scene in Pro at the cost of the offer', async () => {
  const fixture = await renderSceneApp({tab: 'Create'});
  await startFailingJob(fixture);

  await pressControl('Try again in Pro, 1 credit');

  await screen.findByText('Drawing Paris');
  expect(fixture.listPostedJobs()[1]).toMatchObject({quality: 'pro', expectedCost: 1});
  expect(listJobStatuses(fixture.library)).toEqual(['queued']);
});

test('omits the offer from a second failure, even while it is unused', async () => {
  const fixture = await renderSceneApp({tab: 'Create'});
  await startFailingJob(fixture);
  await screen.findByText('Pro for 1 credit');
  await pressControl('Not now');

  await startFailingJob(fixture);

  expect(screen.queryByText('Pro for 1 credit')).toBeNull();
});

test('removes a failed job once the user has left its screen', async () => {
  const fixture = await renderSceneApp({tab: 'Create'});
  await startFailingJob(fixture);

  await pressControl('Not now');

  expect(listJobStatuses(fixture.library)).toEqual([]);
});

test('says on the offer that cancelling uses it', async () => {
  await startFailingJob(await renderSceneApp({tab: 'Create'}));
  expect(await screen.findByText(/uses the offer, even if you cancel it/)).toBeVisible();
});

test('says beside Cancel that the offer does not return', async () => {
  await startFailingJob(await renderSceneApp({tab: 'Create'}));
  await pressControl('Try again in Pro, 1 credit');
  expect(await screen.findByText('1 credit is on hold. Cancel returns it, but not your one-time Pro offer.')).toBeVisible();
});

test('says when Cancel came too late', async () => {
  const {network, sceneApi} = await renderSceneApp({tab: 'Create'});
  network.setHandler('POST /scenes/:id/cancel', ({id}) => sceneApi.updateScene(id, {status: 'done'}));
  await startJob();

  await pressControl('Cancel');

  expect(await screen.findByText(/^Too late to cancel/)).toBeOnTheScreen();
});

test('announces each step to a screen reader', async () => {
  const {sceneApi, system, listPostedJobs} = await renderSceneApp({tab: 'Create'});
  await startJob();

  sceneApi.updateScene(listPostedJobs()[0].id, {status: 'running'});

  await waitFor(() => expect(system.announceText).toHaveBeenLastCalledWith('Drawing'));
});

test('opens the scene although its download has stalled', async () => {
  const {files, sceneApi, listPostedJobs} = await renderSceneApp({tab: 'Create'});
  let endDownloads;
  jest.spyOn(files, 'downloadFile').mockReturnValue(new Promise(resolve => (endDownloads = resolve)));
  await startJob();

  sceneApi.updateScene(listPostedJobs()[0].id, {status: 'done'});

  expect(await screen.findByText('Downloading…')).toBeVisible();
  await act(async () => endDownloads());
});

describe('the second tap of a double tap', () => {
  afterEach(() => jest.useRealTimers());

  /** Presses `firstName`, then presses `secondName` 100 ms later. */
  async function pressInQuickSuccession(firstName: string, secondName: string) {
    const firstButton = await screen.findByRole('button', {name: firstName, disabled: false});
    jest.useFakeTimers();
    await fireEventAsync.press(firstButton);
    await act(() => jest.advanceTimersByTimeAsync(100));
    await fireEventAsync.press(screen.getByRole('button', {name: secondName}));
  }

  test('does not cancel the job that the first started', async () => {
    const {library} = await renderSceneApp({tab: 'Create'});
    await pressInQuickSuccession('Generate, 1 credit', 'Cancel');
    expect(listJobStatuses(library)).toEqual(['queued']);
  });

  test('does not start a job after the first cancelled one', async () => {
    const {listPostedJobs} = await renderSceneApp({tab: 'Create'});
    await startJob();
    await pressInQuickSuccession('Cancel', 'Generate, 1 credit');
    expect(listPostedJobs()).toHaveLength(1);
  });
});

describe('while the API is unreachable', () => {
  async function startUnansweredJob() {
    const fixture = await renderSceneApp({tab: 'Create'});
    for (const route of ['POST /scenes', 'POST /scenes/:id/cancel', 'GET /scenes/changes']) {
      fixture.network.setHandler(route, () => Promise.reject(new Error('Connection refused')));
    }
    await startJob();
    return fixture;
  }

  test('claims no hold', async () => {
    await startUnansweredJob();
    expect(screen.getByText(/can’t tell yet whether your request arrived/)).toBeVisible();
    expect(screen.queryByText(/Queued|on hold/)).toBeNull();
  });

  test('lets Cancel clear the job', async () => {
    const {library} = await startUnansweredJob();
    await pressControl('Cancel');
    await screen.findByText(/^We’ll cancel as soon as Veduta answers/);
    expect(listJobStatuses(library)).toEqual([]);
  });
});
