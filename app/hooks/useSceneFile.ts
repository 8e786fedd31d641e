import {useCallback, useEffect, useState, useSyncExternalStore} from 'react';

import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {hasErrorCode} from '@veduta/app/network/requestError';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {getBackoffMs} from '@veduta/app/utils/backoff';
import type {SceneFileName} from '@veduta/domain/scene';

export interface SceneFile {
  /** Null while the file is not on the phone. */
  uri: string | null;
  /** `lost`: the server does not have the file either. */
  status: 'stored' | 'downloading' | 'offline' | 'failed' | 'lost';
  retryDownload: () => void;
}

/** It names its scene, because a list recycles components. */
interface DownloadFailure {
  scene: SavedScene;
  count: number;
  status: 'downloading' | 'failed' | 'lost';
}

function getMissingFileStatus(downloadStatus: DownloadFailure['status'], isOnline: boolean): SceneFile['status'] {
  return isOnline || downloadStatus === 'lost' ? downloadStatus : 'offline';
}

/** One of a scene's files. A missing file is downloaded, and a failed download is retried with backoff. */
export function useSceneFile(scene: SavedScene, fileName: SceneFileName): SceneFile {
  const {scenes} = useRuntime();
  const isOnline = useIsOnline();
  const subscribeToFiles = useCallback((listener: () => void) => scenes.subscribeToFiles(scene.id, listener), [scenes, scene.id]);
  const uri = useSyncExternalStore(subscribeToFiles, () => scenes.findFileUri(scene, fileName));

  const [lastFailure, setLastFailure] = useState<DownloadFailure | null>(null);
  const failure = lastFailure?.scene === scene ? lastFailure : null;
  const failureCount = failure?.count ?? 0;
  const status = uri === null ? getMissingFileStatus(scene.isLocalOnly ? 'lost' : (failure?.status ?? 'downloading'), isOnline) : 'stored';
  const retryDownload = useCallback(() => setLastFailure(previous => previous && {...previous, status: 'downloading'}), []);

  useEffect(() => {
    if (status === 'downloading') {
      scenes.loadFileUri(scene, fileName).catch((error: unknown) => setLastFailure({scene, count: failureCount + 1, status: hasErrorCode(error, 'not_found') ? 'lost' : 'failed'}));
    }
    if (status === 'failed') {
      const timer = setTimeout(retryDownload, getBackoffMs(failureCount));
      return () => clearTimeout(timer);
    }
  }, [scenes, scene, fileName, status, failureCount, retryDownload]);

  return {uri, status, retryDownload};
}
