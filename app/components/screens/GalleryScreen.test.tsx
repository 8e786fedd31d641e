import {act, fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {pressAlertButton, pressControl, renderSceneApp, selectMenuItem} from '@veduta/app/scenes/testing/renderSceneApp';
import {listSceneIds} from '@veduta/app/scenes/testing/sceneRuntime';
import {buildScene, buildSceneOn, PARIS, TOKYO} from '@veduta/domain/testing/buildScene';

const scenes = [buildScene(), buildScene({place: TOKYO}), buildScene({place: TOKYO})];

test('filters the grid by city', async () => {
  await renderSceneApp({scenes});

  await selectMenuItem('Paris');

  expect(await screen.findAllByRole('button', {name: /^Miniature scene of/})).toHaveLength(1);
});

test('tells namesakes apart in the city filter', async () => {
  const parisInTexas = {...PARIS, id: '4717560', region: 'Texas', country: 'US', countryName: 'United States'};
  await renderSceneApp({scenes: [buildScene(), buildScene({place: parisInTexas, style: 'pixel'})]});

  await selectMenuItem('Paris, United States');

  expect(screen.getByRole('button', {name: / scene of Paris/})).toHaveAccessibleName(/^Pixel/);
});

test('filters the grid by style', async () => {
  await renderSceneApp({scenes: [...scenes, buildScene({style: 'pixel'})]});

  await selectMenuItem('Pixel');

  expect(screen.getByRole('button', {name: / scene of /})).toHaveAccessibleName(/^Pixel/);
});

test('offers to clear a filter that matches nothing', async () => {
  await renderSceneApp({scenes});
  await pressControl('Favorites', 'checkbox');

  await pressControl('Show all scenes');

  expect(screen.getAllByRole('button', {name: / scene of /})).toHaveLength(3);
});

test('names the scenes in a newly chosen language', async () => {
  const {network, runtime} = await renderSceneApp({scenes});
  network.setHandler('POST /places/names', () => ({places: [{...PARIS, name: 'Parigi'}], landmarks: []}));

  await act(() => runtime.preferences.updateState({language: 'it'}));

  expect(await screen.findByRole('button', {name: /Parigi/})).toBeVisible();
});

test('keeps the city filter in Recap', async () => {
  await renderSceneApp({scenes});
  await selectMenuItem('Tokyo');

  await pressControl('Make recap');

  expect(await screen.findByText('2 scenes in this range')).toBeVisible();
});

test('opens the progress of a job from its tile', async () => {
  await renderSceneApp({scenes: [buildScene({status: 'running'})]});

  await pressControl('Drawing Paris');

  expect(await screen.findByRole('progressbar', {name: 'Drawing'})).toBeVisible();
});

test('lists a recap of several cities under the first of them too', async () => {
  const recap = {title: 'My weather, 14 Apr 2027', from: '2027-04-14', to: '2027-04-14', placeIds: [PARIS.id, TOKYO.id]};
  await renderSceneApp({scenes: [...scenes, buildScene({kind: 'recap', place: TOKYO, frameCount: 3, recap})]});

  await selectMenuItem('Paris');

  expect(await screen.findByRole('button', {name: /^Recap of 3 scenes/})).toBeVisible();
});

test('downloads a failed thumbnail again by itself', async () => {
  const {files, library, sceneApi} = await renderSceneApp();
  const downloadFile = jest.spyOn(files, 'downloadFile').mockRejectedValue(new Error('Status 500'));
  // The month's newest scene has a large tile, which needs no thumbnail once its preview has loaded.
  sceneApi.putScene(buildSceneOn('2027-04-10'));
  const scene = sceneApi.putScene(buildSceneOn('2027-04-09'));
  await act(() => library.syncScenes());
  await screen.findAllByRole('button', {name: /^Miniature scene of/});
  expect(library.findFileUri(scene, 'thumbnail')).toBeNull();

  downloadFile.mockRestore();

  await waitFor(() => expect(library.findFileUri(scene, 'thumbnail')).not.toBeNull());
});

describe('with two of three scenes selected', () => {
  const [pixelScene, unselectedScene, papercutScene] = ['pixel', 'miniature', 'papercut'].map((style, index) => buildSceneOn(`2027-04-0${index + 1}`, {style}));

  async function selectScenes() {
    const fixture = await renderSceneApp({scenes: [pixelScene, unselectedScene, papercutScene]});
    await fireEventAsync(await screen.findByRole('button', {name: /^Pixel scene/}), 'longPress');
    await pressControl(/^Papercut scene/, 'checkbox');
    return fixture;
  }

  async function saveWithOneFailure() {
    const {mediaExporter} = await selectScenes();
    mediaExporter.saveToPhotos.mockRejectedValueOnce(new Error('No space left'));
    await pressControl('Save');
  }

  test('Select all adds the rest of the month', async () => {
    await selectScenes();
    await pressControl('Select all');
    expect(screen.getByRole('heading', {name: '3 selected'})).toBeVisible();
  });

  test('Save reports how many failed', async () => {
    await saveWithOneFailure();
    expect(await screen.findByText('Saved 1 of 2. 1 couldn’t be saved and stays selected.')).toBeOnTheScreen();
  });

  test('Save leaves only the failed scene selected', async () => {
    await saveWithOneFailure();
    await screen.findByRole('heading', {name: '1 selected'});
    expect(screen.getByRole('checkbox', {checked: true})).toHaveAccessibleName(/^Pixel/);
  });

  test('Save stops at a denied access to Photos', async () => {
    const {mediaExporter} = await selectScenes();
    mediaExporter.saveToPhotos.mockResolvedValue('denied');
    await pressControl('Save');
    await pressAlertButton('Not now');
    expect(mediaExporter.saveToPhotos).toHaveBeenCalledTimes(1);
  });

  test('Done stops a running Save', async () => {
    const {mediaExporter} = await selectScenes();
    let finishFirstSave;
    mediaExporter.saveToPhotos.mockReturnValueOnce(new Promise(resolve => (finishFirstSave = resolve)));
    await pressControl('Save');
    await pressControl('Done');
    await act(async () => finishFirstSave('saved'));
    expect(await screen.findByText('1 scene saved to Photos')).toBeOnTheScreen();
  });

  test('Favorite marks only those', async () => {
    await selectScenes();
    await pressControl('Favorite');
    await pressControl('Favorites', 'checkbox');
    expect(await screen.findAllByRole('button', {name: / scene of /})).toHaveLength(2);
  });

  test('Make recap posts only those', async () => {
    const {listPostedJobs} = await selectScenes();
    await pressControl('Make recap');
    await pressControl('Make recap, 8 credits');
    await screen.findByRole('heading', {name: 'Making your recap'});
    expect(listPostedJobs()[0].frames.map(frame => frame.sceneId)).toEqual([pixelScene.id, papercutScene.id]);
  });

  test('Delete removes only those', async () => {
    const {sceneApi} = await selectScenes();
    await pressControl('Delete');
    await pressAlertButton('Delete 2 scenes');
    await waitFor(() => expect([...sceneApi.scenes.keys()]).toEqual([unselectedScene.id]));
  });

  test('Delete spares the one that a filter hides', async () => {
    const {library} = await selectScenes();
    await selectMenuItem('Pixel');
    await pressControl('Delete');
    await pressAlertButton('Delete 1 scene');
    await waitFor(() => expect(listSceneIds(library)).toEqual([papercutScene.id, unselectedScene.id]));
  });
});
