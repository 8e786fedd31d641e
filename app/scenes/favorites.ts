import {z} from 'zod';

import type {ApiClient} from '@veduta/app/network/apiClient';
import {ignoreNotFound} from '@veduta/app/network/requestError';
import type {SceneState} from '@veduta/app/scenes/state';
import type {Scene} from '@veduta/domain/scene';

interface FavoriteDependencies {
  api: ApiClient;
  state: SceneState;
}

function addPendingFavorites(state: SceneState, sceneIds: string[], isFavorite: boolean): Promise<void> {
  return state.sync.updateState(({pendingFavorites}) => ({pendingFavorites: {...pendingFavorites, ...Object.fromEntries(sceneIds.map(id => [id, isFavorite]))}}));
}

/** Marks scenes on the phone. `sendPendingFavorites` marks them on the server. */
export function setFavorites({state}: FavoriteDependencies, sceneIds: string[], isFavorite: boolean): Promise<void> {
  const markedIds = new Set(sceneIds);
  return state.commitCommand(async () => {
    await addPendingFavorites(state, sceneIds, isFavorite);
    await state.records.transformRecords(scene => (markedIds.has(scene.id) ? {...scene, isFavorite} : scene));
  });
}

/** Queues the local-only favorites among `listedScenes`, because the server may have refused or lost their marks. */
export async function requeueFavorites(state: SceneState, listedScenes: Scene[]): Promise<void> {
  const listedIds = new Set(listedScenes.map(scene => scene.id));
  const favorites = state.records.getState().scenes.filter(scene => scene.isLocalOnly && scene.isFavorite && listedIds.has(scene.id));
  const favoriteIds = favorites.map(scene => scene.id);
  await addPendingFavorites(state, favoriteIds, true);
}

export async function sendPendingFavorites({api, state}: FavoriteDependencies): Promise<void> {
  for (const [sceneId, isFavorite] of Object.entries(state.sync.getState().pendingFavorites)) {
    await api.sendRequest({method: 'PUT', path: `/scenes/${sceneId}/favorite`, body: {isFavorite}, schema: z.unknown()}).catch(ignoreNotFound);
    const {[sceneId]: latestValue, ...otherFavorites} = state.sync.getState().pendingFavorites;
    // The user may have reversed the mark during the request.
    if (latestValue === isFavorite) {
      await state.sync.updateState({pendingFavorites: otherFavorites});
    }
  }
}
