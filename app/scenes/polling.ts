import {focusManager, onlineManager} from '@tanstack/react-query';

import {isDeletionPending} from '@veduta/app/scenes/deletion';
import {isJobOpen} from '@veduta/app/scenes/schemas';
import type {SceneState} from '@veduta/app/scenes/state';
import type {Logger} from '@veduta/app/services/logger';
import {getBackoffMs} from '@veduta/app/utils/backoff';

/** An image takes a few seconds, so its polling interval is a noticeable part of the wait. */
const IMAGE_POLL_INTERVAL_MS = 400;
const VIDEO_POLL_INTERVAL_MS = 1000;
/** The interval while the server fails to answer about a job or a pending command. */
const RETRY_INTERVAL_MS = 3000;

interface PollingDependencies {
  logger: Logger;
  state: Pick<SceneState, 'deletion' | 'jobs' | 'sync'>;
  syncScenes: () => Promise<void>;
}

/** Returns null when nothing calls for another sync. */
function getSyncDelayMs({deletion, jobs, sync}: PollingDependencies['state'], failureCount: number): number | null {
  const openJobs = jobs.getState().jobs.filter(isJobOpen);
  const {pendingCancelIds, pendingDeleteIds} = sync.getState();
  if (openJobs.length > 0 && failureCount === 0) {
    return openJobs.some(job => job.kind === 'image') ? IMAGE_POLL_INTERVAL_MS : VIDEO_POLL_INTERVAL_MS;
  }
  if (openJobs.length + pendingCancelIds.length + pendingDeleteIds.length > 0 || isDeletionPending(deletion.getState())) {
    return RETRY_INTERVAL_MS;
  }
  return failureCount > 0 ? getBackoffMs(failureCount) : null;
}

/** Syncs now, on returning to the app, on reconnecting, and repeatedly while a job is open, a command is pending or syncs fail. Returns the function that stops it. */
export function startPolling({logger, state, syncScenes}: PollingDependencies): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleSync(): void {
    clearTimeout(timer);
    const delayMs = getSyncDelayMs(state, failureCount);
    if (delayMs !== null && !isStopped) {
      timer = setTimeout(startSync, delayMs);
    }
  }

  async function runSync(): Promise<void> {
    try {
      await syncScenes();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      logger.warn('Syncing scenes failed', error);
    }
    scheduleSync();
  }

  function startSync(): void {
    if (focusManager.isFocused() && onlineManager.isOnline()) {
      void runSync();
    }
  }

  const unsubscribeCallbacks = [
    focusManager.subscribe(startSync),
    onlineManager.subscribe(startSync),
    state.jobs.subscribe(scheduleSync),
    state.sync.subscribe(scheduleSync),
    state.deletion.subscribe(scheduleSync),
  ];
  startSync();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
  };
}
