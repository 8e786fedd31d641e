import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';
import {TEST_NOW} from '@veduta/app/testing/testServices';
import {ApiError} from '@veduta/domain/apiError';
import {PARIS} from '@veduta/domain/testing/buildScene';

const tab = 'Create';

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

test('says that a town without landmarks gets a regional scene', async () => {
  await renderSceneApp({tab, placeDetails: {landmarks: []}});
  expect(await screen.findByText('A regional scene')).toBeVisible();
});

test("uses and remembers a suburb's choice of the nearby city", async () => {
  const {runtime, listPostedJobs} = await renderSceneApp({tab, placeDetails: {landmarks: [], nearbyCity: {name: 'Lyon', landmarks: ['Fourvière']}}});
  await pressControl('Lyon landmarks', 'radio');
  expect(screen.getByText('Fourvière')).toBeVisible();

  await pressControl('Generate, 1 credit');

  await screen.findByText('Drawing Paris');
  expect(listPostedJobs()).toMatchObject([{useNearbyCity: true}]);
  expect(runtime.preferences.getState().nearbyCityPlaceIds).toEqual([PARIS.id]);
});

test('disables Generate offline', async () => {
  const {network} = await renderSceneApp({tab});
  await screen.findByRole('button', {name: 'Generate, 1 credit'});

  act(() => network.setOnline(false));

  expect(screen.getByRole('button', {name: 'Connect to generate'})).toBeDisabled();
});

test('asks for an update when the weather is over an hour old', async () => {
  await renderSceneApp({tab, weatherFetchedAt: new Date(TEST_NOW.getTime() - 61 * 60_000)});
  await screen.findByText('Eiffel Tower');
  expect(await screen.findByRole('button', {name: 'Update the weather to generate'})).toBeVisible();
});

test('opens Credits when the server finds the balance too low', async () => {
  const {network} = await renderSceneApp({tab});
  network.setHandler('POST /scenes', () => Promise.reject(new ApiError('insufficient_credits', 'The balance is 0')));

  await pressControl('Generate, 1 credit');

  expect(await screen.findByRole('heading', {name: 'Credits'})).toBeVisible();
});
