import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import type {SceneFileName} from '@veduta/domain/scene';

/** The local URI of one of a scene's files. A missing file is downloaded first. */
export function useSceneFile(scene: SavedScene, fileName: SceneFileName): UseQueryResult<string> {
  const {scenes} = useRuntime();
  return useQuery({
    queryKey: ['sceneFile', scene.id, fileName],
    queryFn: () => scenes.loadFileUri(scene, fileName),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    // Any file but a thumbnail can be evicted, so its URI is looked up again each time it is shown.
    ...(fileName !== 'thumbnail' && {gcTime: 0}),
  });
}
