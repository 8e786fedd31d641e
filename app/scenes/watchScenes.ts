import {type QueryClient, QueryObserver} from '@tanstack/react-query';

import type {SceneLibrary} from '@veduta/app/scenes/library';
import {isJobOpen, type SceneJob} from '@veduta/app/scenes/schemas';

/** An image takes a few seconds, so its polling interval is a noticeable part of the wait. */
const IMAGE_POLL_INTERVAL_MS = 400;
const VIDEO_POLL_INTERVAL_MS = 1000;

function getPollInterval(jobs: SceneJob[]): number | false {
  const openJobs = jobs.filter(isJobOpen);
  if (openJobs.length === 0) {
    return false;
  }
  return openJobs.some(job => job.kind === 'image') ? IMAGE_POLL_INTERVAL_MS : VIDEO_POLL_INTERVAL_MS;
}

/** Syncs scenes at launch, on returning to the app, on reconnecting, and repeatedly while a job is open. Returns the function that stops it. */
export function watchScenes({queryClient, scenes, onJobEnded}: {queryClient: QueryClient; scenes: SceneLibrary; onJobEnded: () => void}): () => void {
  const observer = new QueryObserver(queryClient, {
    queryKey: ['sceneSync'],
    queryFn: () => scenes.syncScenes().then(() => null),
    refetchInterval: () => getPollInterval(scenes.jobs.getState().jobs),
  });
  // An observer fetches only while it has a listener.
  const unsubscribeFromQuery = observer.subscribe(() => undefined);

  const unsubscribeFromJobs = scenes.jobs.subscribe((state, previousState) => {
    const openJobDelta = state.jobs.filter(isJobOpen).length - previousState.jobs.filter(isJobOpen).length;
    if (openJobDelta > 0) {
      void observer.refetch({cancelRefetch: false});
    } else if (openJobDelta < 0) {
      onJobEnded();
    }
  });

  return () => {
    unsubscribeFromQuery();
    unsubscribeFromJobs();
  };
}
