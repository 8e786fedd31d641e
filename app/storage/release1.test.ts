import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';

import {loadRuntime} from '@veduta/app/runtime/runtime';
import {FakeSceneApi} from '@veduta/app/scenes/testing/FakeSceneApi';
import {syncCompletely} from '@veduta/app/scenes/testing/sceneRuntime';
import phoneStorage from '@veduta/app/testing/release1/phoneStorage.json';
import {renderApp} from '@veduta/app/testing/renderApp';
import {createTestServices} from '@veduta/app/testing/testServices';
import {buildScene} from '@veduta/domain/testing/buildScene';

const getStoredValue = key => JSON.parse(phoneStorage.asyncStorage[`veduta/${key}`]).data;

const STORED_SCENES = ['2027-04', '2026-04'].flatMap(month => JSON.parse(phoneStorage.files[`scenes/records/${month}.json`]).data);

/** Starts offline, so that nothing but the stored data can satisfy a test. */
async function startOnStoredData(asyncStorage = phoneStorage.asyncStorage) {
  const services = createTestServices();
  services.network.setOnline(false);
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
  await services.secrets.writeDeviceToken(phoneStorage.deviceToken);
  for (const [path, content] of Object.entries(phoneStorage.files)) {
    await services.files.writeText(`documents/${path}`, content);
  }
  return {services, runtime: await loadRuntime(services)};
}

async function syncOnline({services, runtime}) {
  new FakeSceneApi(services.network);
  services.network.setOnline(true);
  await runtime.scenes.syncScenes();
}

describe('the phone storage of release 1.0', () => {
  it('opens with every preference', async () => {
    const {runtime} = await startOnStoredData();
    expect(runtime.preferences.getState()).toMatchObject(getStoredValue('preferences'));
  });

  it('opens with every city', async () => {
    const {runtime} = await startOnStoredData();
    expect(runtime.cities.getState()).toMatchObject(getStoredValue('cities'));
  });

  it("opens with a saved city's snapshot", async () => {
    const {runtime} = await startOnStoredData();
    const city = runtime.cities.getState().cities.at(-1);
    expect(runtime.weather.findSnapshot(city)).toMatchObject(getStoredValue(`weather/${city.id}`).snapshot);
  });

  it('opens with every scene record', async () => {
    const {runtime} = await startOnStoredData();
    expect(await runtime.scenes.records.waitUntilLoaded()).toMatchObject(STORED_SCENES);
  });

  it.each(['original', 'preview', 'thumbnail'])('opens with the %s of every scene', async fileName => {
    const {runtime} = await startOnStoredData();
    const scenes = await runtime.scenes.records.waitUntilLoaded();
    const uris = await Promise.all(scenes.map(scene => runtime.scenes.loadFileUri(scene, fileName)));
    expect(uris).toEqual(STORED_SCENES.map(({id}) => expect.stringContaining(id)));
  });

  it('opens with its open job', async () => {
    const {runtime} = await startOnStoredData();
    expect(runtime.scenes.jobs.getState()).toMatchObject(getStoredValue('scenes/jobs'));
  });

  it.each([
    ['balance', '182'],
    ['history', 'Recap'],
  ])('shows its credit %s', async (_subject, expectedText) => {
    const {runtime} = await startOnStoredData();
    await runtime.preferences.updateState({language: 'en'});
    await renderApp(runtime, [{name: 'Credits'}]);
    expect(await screen.findByText(expectedText, {exact: false})).toBeOnTheScreen();
  });

  it('sends its pending deletion with its device token', async () => {
    const app = await startOnStoredData();
    await syncOnline(app);
    const [id] = getStoredValue('scenes/sync').pendingDeleteIds;
    expect(app.services.network.getRequests('DELETE /scenes/:id')).toMatchObject([{id, token: phoneStorage.deviceToken}]);
  });

  it('translates the landmarks of its scene records', async () => {
    const {runtime, services} = await startOnStoredData();
    const storedScene = STORED_SCENES.find(scene => scene.landmarks.length > 0);
    new FakeSceneApi(services.network).putScene(buildScene(storedScene));
    services.network.setHandler('POST /places/names', () => ({places: [], landmarks: [{id: 'paris/eiffelTower', name: 'Torre Eiffel'}]}));
    services.network.setOnline(true);
    await syncCompletely(runtime.scenes);
    expect(runtime.scenes.records.getState().scenes.find(({id}) => id === storedScene.id).landmarks).toContain('Torre Eiffel');
  });

  it('sends its pending purge', async () => {
    const app = await startOnStoredData(phoneStorage.asyncStorageAfterOfflinePurge);
    await syncOnline(app);
    const {pendingPurgeId} = JSON.parse(phoneStorage.asyncStorageAfterOfflinePurge['veduta/scenes/purge']).data;
    expect(app.services.network.getRequests('POST /purge')).toMatchObject([{body: {id: pendingPurgeId}}]);
  });

  it('does not announce a stored alert again', async () => {
    const {runtime, services} = await startOnStoredData();
    services.notificationCenter.isGranted = true;
    await runtime.notifications.updateNotifications();
    expect(services.notificationCenter.shown).toEqual([]);
  });
});
