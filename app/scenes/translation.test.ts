import {loadSceneRuntime, syncCompletely} from '@veduta/app/scenes/testing/sceneRuntime';
import {MAX_IDS_PER_NAME_REQUEST} from '@veduta/domain/place';
import {buildScene, PARIS} from '@veduta/domain/testing/buildScene';

const scene = buildScene();
const ITALIAN_NAMES = {places: [{...PARIS, name: 'Parigi'}], landmarks: [{id: 'paris/eiffelTower', name: 'Torre Eiffel'}]};
const ITALIAN_RECORD = {place: {name: 'Parigi'}, landmarks: ['Torre Eiffel']};

async function switchToItalian() {
  const fixture = await loadSceneRuntime([scene]);
  fixture.network.setHandler('POST /places/names', ({body}) => body.language === 'it' && ITALIAN_NAMES);
  await fixture.runtime.preferences.updateState({language: 'it'});
  return fixture;
}

test('a sync stores the names of earlier scenes in the new language', async () => {
  const {library, restartLibrary} = await switchToItalian();

  await syncCompletely(library);

  expect((await restartLibrary()).records.getState().scenes).toMatchObject([ITALIAN_RECORD]);
});

test('the feed does not bring back the old names', async () => {
  const {library, sceneApi} = await switchToItalian();
  await syncCompletely(library);

  sceneApi.updateScene(scene.id, {isFavorite: true});
  await syncCompletely(library);

  expect(library.records.getState().scenes).toMatchObject([ITALIAN_RECORD]);
});

test('requests no name twice, even one that the server does not know', async () => {
  const {library, network} = await loadSceneRuntime([scene]);

  await syncCompletely(library);

  expect(network.getRequests('POST /places/names')).toHaveLength(1);
});

test('splits more places than one request allows', async () => {
  const scenes = Array.from({length: MAX_IDS_PER_NAME_REQUEST + 1}, (_, index) => buildScene({kind: 'video', place: {...PARIS, id: String(index)}}));

  const {network} = await loadSceneRuntime(scenes);

  expect(network.getRequests('POST /places/names').map(({body}) => body.placeIds.length)).toEqual([MAX_IDS_PER_NAME_REQUEST, 1]);
});
