import {act, screen, waitFor} from '@testing-library/react-native';
import {useVideoPlayer} from 'expo-video';

import {pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';
import {buildScene} from '@veduta/domain/testing/buildScene';

const REPAINT_LABEL = 'It’s dry now. Paint it, 1 credit';
const {phrase} = buildScene().weather;
const RAIN_SCENE = buildScene({weather: {temp: 12, conditionCode: 'Rain', phrase: {...phrase, precipitation: 'rain'}}});

const renderAfterRain = (options = {}) => renderSceneApp({tab: 'Weather', scenes: [RAIN_SCENE], ...options});

test('"Paint it" beside the unpainted town opens Create', async () => {
  await renderSceneApp({tab: 'Weather'});
  await pressControl('Paint it');
  expect(await screen.findByRole('radio', {name: 'Surprise me'})).toBeOnTheScreen();
});

test('the frame of a scene that the weather contradicts names its weather', async () => {
  await renderAfterRain();
  expect(await screen.findByRole('button', {name: 'Made 14:00, Rain'})).toBeOnTheScreen();
});

test('one tap repaints in Standard without leaving Weather', async () => {
  const {listPostedJobs} = await renderAfterRain();
  await pressControl(REPAINT_LABEL);
  await screen.findByRole('button', {name: 'Painting…', disabled: false});
  expect(listPostedJobs()).toMatchObject([{quality: 'standard', expectedCost: 1, weather: {phrase: {precipitation: 'none'}}}]);
});

test('Cancel refunds a repaint', async () => {
  await renderAfterRain();
  await pressControl(REPAINT_LABEL);
  await pressControl('Cancel');
  expect(await screen.findByText('Cancelled. 1 credit refunded.')).toBeOnTheScreen();
});

test('a repaint without credits opens Credits', async () => {
  await renderAfterRain({packCredits: 0});
  await pressControl(REPAINT_LABEL);
  expect(await screen.findByText('You need 1 more credit for this scene')).toBeOnTheScreen();
});

test('the repaint hides offline', async () => {
  const {network} = await renderAfterRain();
  await screen.findByRole('button', {name: REPAINT_LABEL});
  act(() => network.setOnline(false));
  expect(screen.queryByRole('button', {name: REPAINT_LABEL})).toBeNull();
});

test('the video of the latest scene pauses when the user leaves Weather', async () => {
  const image = buildScene();
  const player = useVideoPlayer('');
  await renderSceneApp({tab: 'Weather', scenes: [image, buildScene({kind: 'video', parentSceneId: image.id})]});
  await waitFor(() => expect(player.play).toHaveBeenCalled());
  await pressControl(/^Balance/);
  await waitFor(() => expect(player.pause).toHaveBeenCalled());
});
