import {listSceneIds, loadSceneRuntime, stallNextRequest, syncCompletely, waitForBackgroundWork} from '@veduta/app/scenes/testing/sceneRuntime';
import {ApiError} from '@veduta/domain/apiError';
import {buildScene} from '@veduta/domain/testing/buildScene';

const scene = buildScene();

const listFavoriteFlags = library => library.records.getState().scenes.map(record => record.isFavorite);

test('sends after a restart a favorite that was marked offline', async () => {
  const {library, network, sceneApi, restartLibrary} = await loadSceneRuntime([scene]);
  network.setOnline(false);
  await library.setFavorites([scene.id], true);
  const restartedLibrary = await restartLibrary();

  network.setOnline(true);
  await restartedLibrary.syncScenes();

  expect(sceneApi.scenes.get(scene.id).isFavorite).toBe(true);
});

test('a phone that restores the wallet gets its favorites', async () => {
  const {library, sceneApi} = await loadSceneRuntime();
  sceneApi.replaceScenes([{...scene, isFavorite: true}]);

  await library.syncScenes();

  expect(listFavoriteFlags(library)).toEqual([true]);
});

test('the feed does not undo a favorite that the server has not accepted', async () => {
  const {library, network, sceneApi} = await loadSceneRuntime([scene]);
  network.setHandler('PUT /scenes/:id/favorite', () => Promise.reject(new ApiError('internal_error', 'Failed')));
  await library.setFavorites([scene.id], true);

  sceneApi.putScene(scene);
  await syncCompletely(library);

  expect(listFavoriteFlags(library)).toEqual([true]);
});

test('sends a mark that was reversed during its request', async () => {
  const {library, network, sceneApi} = await loadSceneRuntime([scene]);
  const sendResponse = stallNextRequest(network, 'PUT /scenes/:id/favorite');
  await library.setFavorites([scene.id], true);
  await waitForBackgroundWork();

  await library.setFavorites([scene.id], false);
  sendResponse();
  await syncCompletely(library);

  expect(sceneApi.scenes.get(scene.id).isFavorite).toBe(false);
});

test('sends the favorite of a local-only scene once the server lists it again', async () => {
  const {library, sceneApi} = await loadSceneRuntime([scene]);
  sceneApi.replaceScenes([]);
  await library.setFavorites([scene.id], true);
  await syncCompletely(library);
  sceneApi.replaceScenes([scene]);
  await syncCompletely(library);

  await syncCompletely(library);

  expect(sceneApi.scenes.get(scene.id).isFavorite).toBe(true);
});

test('a favorite keeps its order among scenes of the same second', async () => {
  const {library} = await loadSceneRuntime([scene, buildScene()]);
  const expectedIds = listSceneIds(library);

  await library.setFavorites([scene.id], true);
  await syncCompletely(library);

  expect(listSceneIds(library)).toEqual(expectedIds);
});
