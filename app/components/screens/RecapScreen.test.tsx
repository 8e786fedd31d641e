import {act, screen} from '@testing-library/react-native';

import {pressControl, renderSceneApp, selectMenuItem} from '@veduta/app/scenes/testing/renderSceneApp';
import {buildScene, buildSceneOn, PARIS, TOKYO} from '@veduta/domain/testing/buildScene';

const openRecap = scenes => renderSceneApp({scenes, route: {name: 'Recap', params: {}}});

async function submitRecap() {
  await pressControl('Make recap, 8 credits');
  await screen.findByRole('heading', {name: 'Making your recap'});
}

test("posts the days picked in the calendar, oldest first, in the user's unit", async () => {
  const scenes = ['2027-04-12', '2027-04-06', '2027-04-02', '2027-04-01'].map(date => buildSceneOn(date));
  const {runtime, listPostedJobs} = await openRecap(scenes);
  await act(() => runtime.preferences.updateState({unit: 'F'}));
  await pressControl('2 April 2027, 1 scene');
  await pressControl('6 April 2027, 1 scene');

  await submitRecap();

  expect(listPostedJobs()[0]).toMatchObject({
    title: expect.stringMatching(/^Paris, 2\sApr\s2027\s–\s6\sApr\s2027$/),
    frames: [
      {sceneId: scenes[2].id, caption: expect.stringMatching(/^Paris\s61°, 2\sApril\s2027$/)},
      {sceneId: scenes[1].id, caption: expect.stringMatching(/^Paris\s61°, 6\sApril\s2027$/)},
    ],
  });
});

describe('the calendar', () => {
  const scenes = ['2027-04-14', '2027-04-13', '2024-09-01'].map(date => buildSceneOn(date));

  test.each([
    ['2025', 'April 2025'],
    ['2024', 'September 2024'],
  ])('jumps to %s at %s', async (year, expectedMonth) => {
    await openRecap(scenes);
    await selectMenuItem(year);
    expect(screen.getByText(expectedMonth)).toBeVisible();
  });

  test('turns to the start of a preset', async () => {
    await openRecap(scenes);
    await pressControl('This year', 'radio');
    expect(screen.getByText('January 2027')).toBeVisible();
  });
});

test('disables the button below two scenes and says why', async () => {
  await openRecap([buildScene()]);

  expect(await screen.findByText('A recap needs at least 2. Try a wider range.')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Make recap'})).toBeDisabled();
});

test('offers 60 scenes of a larger range', async () => {
  const {listPostedJobs} = await openRecap(Array.from({length: 75}, () => buildScene()));
  expect(screen.getByText('The recap will use 60, spread evenly.')).toBeVisible();

  await submitRecap();

  expect(listPostedJobs()[0].frames).toHaveLength(60);
});

test('links to a running recap instead of selling it again', async () => {
  await openRecap([buildScene(), buildScene()]);
  await submitRecap();

  await pressControl('Close');

  expect(await screen.findByRole('button', {name: 'Making your recap'})).toBeVisible();
  expect(screen.queryByRole('button', {name: /^Make recap/})).toBeNull();
});

test('links to a recap that finished while the form was open', async () => {
  const {sceneApi, listPostedJobs} = await openRecap([buildScene(), buildScene()]);
  await submitRecap();
  await pressControl('Close');

  sceneApi.updateScene(listPostedJobs()[0].id, {status: 'done'});

  expect(await screen.findByRole('button', {name: 'Watch this recap'})).toBeVisible();
});

test('tries a failed recap again on the same scenes', async () => {
  const scenes = [buildScene({place: TOKYO}), ...['2027-04-13', '2027-04-12', '2027-02-01'].map(date => buildSceneOn(date))];
  const {sceneApi, listPostedJobs} = await renderSceneApp({scenes, route: {name: 'Recap', params: {placeId: PARIS.id}}});
  await pressControl('This year', 'radio');
  await submitRecap();
  await pressControl('Close');
  await pressControl('Back');
  sceneApi.updateScene(listPostedJobs()[0].id, {status: 'failed', failureReason: 'timeout'});

  await pressControl('Didn’t come out');
  await pressControl('Try again');
  await submitRecap();

  const [failedJob, retriedJob] = listPostedJobs();
  expect(retriedJob.frames).toEqual(failedJob.frames);
});

test('says how many scenes are left out because the server lacks them', async () => {
  const scenes = [buildScene(), buildScene(), buildScene()];
  const {library, sceneApi} = await openRecap(scenes);

  sceneApi.replaceScenes(scenes.slice(1));
  await act(() => library.syncScenes());

  expect(screen.getByText('1 more is left out, because our server can’t find it.')).toBeVisible();
});
