import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';
import {TEST_NOW} from '@veduta/app/testing/testServices';
import {ApiError} from '@veduta/domain/apiError';
import {buildScene, PARIS} from '@veduta/domain/testing/buildScene';

const tab = 'Create';

async function generateScene() {
  await pressControl('Generate, 1 credit');
  await screen.findByText('Drawing Paris');
}

test('posts the chosen style and quality with rounded coordinates', async () => {
  const {listPostedJobs} = await renderSceneApp({tab});
  await pressControl('Pixel', 'radio');
  await pressControl(/^Pro/, 'radio');

  await pressControl('Generate, 3 credits');

  await screen.findByText('Drawing Paris');
  expect(listPostedJobs()).toMatchObject([{style: 'pixel', quality: 'pro', expectedCost: 3, lat: 48.85, lon: 2.35, placeId: PARIS.id}]);
});

test('posts one job for a double tap', async () => {
  const {listPostedJobs} = await renderSceneApp({tab});
  const button = await screen.findByRole('button', {name: 'Generate, 1 credit', disabled: false});

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Drawing Paris');
  expect(listPostedJobs()).toHaveLength(1);
});

test('sends the landmarks that it names', async () => {
  const {listPostedJobs} = await renderSceneApp({tab});
  await screen.findByText('Eiffel Tower, Notre-Dame, Louvre');

  await generateScene();

  expect(listPostedJobs()).toMatchObject([{view: 'town', landmarkIds: ['paris/eiffelTower', 'paris/notreDame', 'paris/louvre']}]);
});

test('avoids the previous view', async () => {
  const {listPostedJobs} = await renderSceneApp({tab, scenes: [buildScene({view: 'town'})]});

  await generateScene();

  expect(listPostedJobs()).toMatchObject([{view: 'closeUp'}]);
});

test('sends a landmark picked in the sheet', async () => {
  const {listPostedJobs} = await renderSceneApp({tab});
  await pressControl(/Landmarks: /);
  await pressControl('Panthéon', 'checkbox');
  await pressControl('Done');

  await generateScene();

  expect(listPostedJobs()).toMatchObject([{landmarkIds: ['paris/notreDame', 'paris/louvre', 'paris/pantheon']}]);
});

test('changes to Pro for the Aerial view', async () => {
  await renderSceneApp({tab});

  await pressControl('Aerial, Pro', 'radio');

  expect(await screen.findByRole('button', {name: 'Generate, 3 credits'})).toBeVisible();
});

test('returns to Surprise me when the style lacks the chosen view', async () => {
  await renderSceneApp({tab});
  await pressControl('Globe', 'radio');

  await pressControl('Pixel', 'radio');

  expect(await screen.findByRole('radio', {name: 'Surprise me', checked: true})).toBeVisible();
});

test('says that a town has no landmarks', async () => {
  await renderSceneApp({tab, ownChoices: {landmarks: []}});

  expect(await screen.findByText('We haven’t modelled landmarks for Paris yet.')).toBeVisible();
});

test("sends a suburb's choice of the nearby city", async () => {
  const {listPostedJobs} = await renderSceneApp({tab, ownChoices: {landmarks: []}, placeDetails: {nearbyCity: {name: 'Lyon', landmarks: []}}});
  await pressControl('Use Lyon landmarks');
  await screen.findByText('3 of 4');

  await generateScene();

  expect(listPostedJobs()).toMatchObject([{useNearbyCity: true}]);
});

test('allows a retry once the wait after a full queue has passed', async () => {
  const {network, listPostedJobs} = await renderSceneApp({tab});
  network.setHandler('POST /scenes', jest.fn(network.getHandler('POST /scenes')).mockRejectedValueOnce(new ApiError('queue_full', 'Scripted failure', {retryAfterSeconds: 1})));
  await pressControl('Generate, 1 credit');
  await screen.findByRole('button', {name: 'Try again in 1 s', disabled: true});

  await generateScene();

  expect(listPostedJobs()).toHaveLength(2);
});

test('shows the expected wait of a queued job', async () => {
  const {network, sceneApi} = await renderSceneApp({tab});
  network.setHandler('POST /scenes', ({body}) => sceneApi.updateScene(sceneApi.acceptJob(body).id, {expectedWaitSeconds: 27}));

  await generateScene();

  expect(screen.getByText(/The wait is about 30 seconds/)).toBeVisible();
});

test('disables Generate offline', async () => {
  const {network} = await renderSceneApp({tab});
  await screen.findByRole('button', {name: 'Generate, 1 credit'});

  act(() => network.setOnline(false));

  expect(screen.getByRole('button', {name: 'Connect to generate'})).toBeDisabled();
});

describe('with weather that is over an hour old', () => {
  const options = {tab, weatherFetchedAt: new Date(TEST_NOW.getTime() - 61 * 60_000)};

  test('shows no temperature', async () => {
    await renderSceneApp(options);
    await screen.findByText(/the latest report is over an hour old/);

    expect(screen.queryByText(/°/)).toBeNull();
  });

  test('says when the weather service is down', async () => {
    const {network} = await renderSceneApp(options);
    await screen.findByText(/the latest report is over an hour old/);
    network.setHandler('GET /weather', () => Promise.reject(new ApiError('weather_unavailable', 'Scripted failure')));

    await pressControl('Retry');

    expect(await screen.findByText(/^The weather service isn’t answering/)).toBeVisible();
  });
});

test('opens Credits when the server finds the balance too low', async () => {
  const {network} = await renderSceneApp({tab});
  network.setHandler('POST /scenes', () => Promise.reject(new ApiError('insufficient_credits', 'The balance is 0')));

  await pressControl('Generate, 1 credit');

  expect(await screen.findByRole('heading', {name: 'Credits'})).toBeVisible();
});
