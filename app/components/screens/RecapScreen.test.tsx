import {act, screen} from '@testing-library/react-native';

import {pressControl, renderSceneApp} from '@veduta/app/scenes/testing/renderSceneApp';
import {buildScene, buildSceneOn} from '@veduta/domain/testing/buildScene';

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
