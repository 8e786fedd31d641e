import {act, screen} from '@testing-library/react-native';

import {pressAlertButton, pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';
import {ApiError} from '@veduta/domain/apiError';

const OTHER_DEVICE = {id: crypto.randomUUID(), createdAt: '2027-01-05T12:00:00Z', lastUsedAt: '2027-04-03T12:00:00Z'};

async function startDeletion(listOtherDevices: () => unknown = () => ({devices: [OTHER_DEVICE]})) {
  const fixture = await renderSceneApp({tab: 'Settings'});
  fixture.network.setHandler('GET /devices/others', listOtherDevices);
  fixture.network.setHandler('POST /credits/recovery-code/spare', () => ({recoveryCode: '0123456789ABCDEFGHJK'}));
  await pressControl('Delete all my data');
  return fixture;
}

const failRequest = () => Promise.reject(new ApiError('internal_error', 'Failed'));

test('says when the other phone was last used', async () => {
  await startDeletion();
  expect(await screen.findByText('Last used 3 April 2027')).toBeVisible();
});

test('does not assume that the phone is the only one when the check fails', async () => {
  await startDeletion(failRequest);
  expect(await screen.findByText(/^We couldn’t check whether another phone/)).toBeVisible();
});

test('shows a new recovery code before it removes the phone', async () => {
  await startDeletion();
  await pressControl('Remove from this phone');
  expect(await screen.findByText('0123-4567-89AB-CDEF-GHJK')).toBeVisible();
});

test('removes the phone without a purge', async () => {
  const {network} = await startDeletion();
  await pressControl('Remove from this phone');
  await screen.findByText('Your code');

  await pressControl('Remove from this phone');
  await pressAlertButton('Remove');

  await screen.findByText('This phone no longer has your credits or scenes');
  expect(network.getRequests('POST /purge')).toEqual([]);
});

test('confirms a purge once the server has', async () => {
  await startDeletion();
  await pressControl('Delete everywhere');
  await pressAlertButton('Delete');
  expect(await screen.findByText('Your data is deleted, here and on our server')).toBeOnTheScreen();
});

test('says that a failed purge is unfinished', async () => {
  const {network} = await startDeletion();
  network.setHandler('POST /purge', failRequest);

  await pressControl('Delete everywhere');
  await pressAlertButton('Delete');

  expect(await screen.findByText(/^Deleted from this phone, but not yet from our server/)).toBeVisible();
});

test('warns that there is no new code offline', async () => {
  const {network} = await startDeletion();
  await screen.findByText('Last used 3 April 2027');
  await act(() => network.setOnline(false));

  await pressControl('Remove from this phone');

  expect(await screen.findByText('We couldn’t get a new code')).toBeVisible();
});
