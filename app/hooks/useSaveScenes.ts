import {useMutation} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {getMediaType} from '@veduta/app/scenes/export';
import type {SavedScene} from '@veduta/app/scenes/schemas';

export interface SaveResult {
  savedIds: string[];
  totalCount: number;
  /** `denied`: access to Photos was refused. `aborted`: the calling component unmounted. */
  outcome: 'finished' | 'denied' | 'aborted';
}

interface ScenesSave {
  saveScenes: (scenes: SavedScene[]) => void;
  /** The 1-based position of the scene that is being saved, or null when idle. */
  progress: {position: number; totalCount: number} | null;
}

/** Saves originals to Photos one by one, after downloading those that are missing. A scene that fails stops no other. */
export function useSaveScenes(onResult: (result: SaveResult) => void): ScenesSave {
  const {scenes: library, services} = useRuntime();
  const [progress, setProgress] = useState<ScenesSave['progress']>(null);
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  async function saveEachScene({scenes, signal}: {scenes: SavedScene[]; signal: AbortSignal}): Promise<SaveResult> {
    const savedIds: string[] = [];
    const totalCount = scenes.length;
    for (const [index, scene] of scenes.entries()) {
      if (signal.aborted) return {savedIds, totalCount, outcome: 'aborted'};
      setProgress({position: index + 1, totalCount});
      try {
        const status = await services.mediaExporter.saveToPhotos(await library.loadFileUri(scene, 'original'), getMediaType(scene));
        if (status === 'denied') return {savedIds, totalCount, outcome: 'denied'};
        savedIds.push(scene.id);
      } catch {
        // The error is left out, because it may hold a signed link.
        services.logger.warn(`Saving scene ${scene.id} to Photos failed`);
      }
    }
    return {savedIds, totalCount, outcome: signal.aborted ? 'aborted' : 'finished'};
  }

  const {mutate} = useMutation({
    mutationFn: saveEachScene,
    onSuccess: onResult,
    onSettled() {
      activeController.current = null;
      setProgress(null);
    },
  });
  const saveScenes = useCallback(
    (scenes: SavedScene[]) => {
      // A second tap can arrive before `progress` has rendered.
      if (activeController.current) return;
      activeController.current = new AbortController();
      mutate({scenes, signal: activeController.current.signal});
    },
    [mutate],
  );
  return {saveScenes, progress};
}
