import {screen} from '@testing-library/react-native';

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

test('returns to Create and confirms the refund after Cancel', async () => {
  await renderSceneApp({tab: 'Create'});
  await startJob();

  await pressControl('Cancel');

  expect(await screen.findByText('Cancelled. 1 credit refunded.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Generate, 1 credit'})).toBeVisible();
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
