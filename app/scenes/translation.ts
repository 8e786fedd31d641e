import type {ApiClient} from '@veduta/app/network/apiClient';
import {applySceneNames, type SceneNames, sceneNamesSchema} from '@veduta/app/scenes/rules/sceneNames';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {SceneState} from '@veduta/app/scenes/state';
import type {Language} from '@veduta/domain/language';
import {MAX_IDS_PER_NAME_REQUEST, nameResponseSchema} from '@veduta/domain/place';

interface TranslationDependencies {
  api: ApiClient;
  state: SceneState;
}

function listMissingIds(ids: string[], nameById: object): string[] {
  return [...new Set(ids)].filter(id => !Object.hasOwn(nameById, id)).slice(0, MAX_IDS_PER_NAME_REQUEST);
}

/** Returns `names` with an entry for every place and landmark of `scenes`. */
async function fetchMissingNames(api: ApiClient, scenes: SavedScene[], names: SceneNames): Promise<SceneNames> {
  const allPlaceIds = scenes.map(scene => scene.place.id);
  const allLandmarkIds = scenes.flatMap(scene => scene.landmarkIds);
  const body = {language: names.language, placeIds: listMissingIds(allPlaceIds, names.places), landmarkIds: listMissingIds(allLandmarkIds, names.landmarks)};
  if (body.placeIds.length + body.landmarkIds.length === 0) {
    return names;
  }
  const {places, landmarks} = await api.sendRequest({method: 'POST', path: '/places/names', body, schema: nameResponseSchema});
  const extendedNames = sceneNamesSchema.parse({
    language: names.language,
    places: {...names.places, ...Object.fromEntries(body.placeIds.map(id => [id, places.find(place => place.id === id) ?? null]))},
    landmarks: {...names.landmarks, ...Object.fromEntries(body.landmarkIds.map(id => [id, landmarks.find(landmark => landmark.id === id)?.name ?? null]))},
  });
  return fetchMissingNames(api, scenes, extendedNames);
}

/** Names the places and landmarks of every record in `language`. It requests only the names that the phone lacks. */
export async function translateScenes({api, state}: TranslationDependencies, language: Language): Promise<void> {
  const signal = state.getFeedSignal();
  const scenes = await state.records.waitUntilLoaded();
  const storedNames = state.names.getState();
  const knownNames = storedNames.language === language ? storedNames : sceneNamesSchema.parse({language});
  const names = await fetchMissingNames(api, scenes, knownNames);
  if (names === knownNames) {
    return;
  }
  // A deletion of all data during the request aborts `signal`, so that no place name outlives it.
  await state.commitFeed(signal, async () => {
    await state.records.transformRecords(scene => applySceneNames(scene, names));
    await state.names.updateState(names);
  });
}
