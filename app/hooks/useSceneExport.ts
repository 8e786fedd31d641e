import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {MediaType} from '@veduta/app/services/mediaExporter';

interface SceneExport {
  startExport: () => void;
  isExporting: boolean;
}

/** Calls `exportFile` with the scene's full-size file, after downloading it if needed. A failure shows a toast. */
export function useSceneExport(scene: SavedScene, exportFile: (originalUri: string, mediaType: MediaType) => Promise<void> | void): SceneExport {
  const {scenes} = useRuntime();
  const {showError} = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: async () => exportFile(await scenes.loadFileUri(scene, 'original'), scene.kind === 'image' ? 'image/jpeg' : 'video/mp4'),
    onError: showError,
  });
  return {startExport: useCallback(() => mutate(), [mutate]), isExporting: isPending};
}
