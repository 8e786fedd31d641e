import {useStore} from 'zustand';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {SceneLibrary} from '@veduta/app/scenes/library';
import {findLatestScene} from '@veduta/app/scenes/rules/gallery';
import type {SavedScene, SceneJob} from '@veduta/app/scenes/schemas';

/** Every done scene, newest first. */
export function useSavedScenes(): SavedScene[] {
  return useStore(useRuntime().scenes.records, state => state.scenes);
}

export function useSavedScene(sceneId: string | null): SavedScene | null {
  return useStore(useRuntime().scenes.records, state => state.scenes.find(scene => scene.id === sceneId) ?? null);
}

export function useLatestScene(placeId: string): SavedScene | null {
  return useStore(useRuntime().scenes.records, state => findLatestScene(state.scenes, placeId));
}

/** Open jobs, and failed jobs that the user has not seen. Newest first. */
export function useSceneJobs(): SceneJob[] {
  return useStore(useRuntime().scenes.jobs, state => state.jobs);
}

export function useSceneActions(): Pick<SceneLibrary, 'deleteScenes' | 'dismissFailedJob' | 'markSceneOpened' | 'setFavorites'> {
  return useRuntime().scenes;
}
