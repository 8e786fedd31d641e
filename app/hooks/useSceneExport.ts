import {useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import {getMediaType} from '@veduta/app/scenes/export';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {MediaType} from '@veduta/app/services/mediaExporter';

export interface SceneExport {
  startExport: () => void;
  isExporting: boolean;
}

/** Calls `exportFile` with the scene's full-size file, after downloading it if needed. A failure shows a toast. */
export function useSceneExport(scene: SavedScene, exportFile: (originalUri: string, mediaType: MediaType) => Promise<void> | void): SceneExport {
  const {scenes} = useRuntime();
  const {showError} = useToast();
  const {mutate, isPending} = useMutation({
    mutationFn: async () => exportFile(await scenes.loadFileUri(scene, 'original'), getMediaType(scene)),
    onError: showError,
  });
  return {startExport: useCallback(() => mutate(), [mutate]), isExporting: isPending};
}
