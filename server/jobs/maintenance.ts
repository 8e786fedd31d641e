import {and, lte, or} from 'drizzle-orm';

import type {ServerContext} from '@veduta/server/context';
import {deleteFailedJobs, enqueueTask, startTaskConsumer, type TaskHandlers} from '@veduta/server/database/taskQueue';
import {matchExpiredHeartbeat} from '@veduta/server/jobs/heartbeat';
import {failJob} from '@veduta/server/jobs/jobState';
import {deleteDeadRunners} from '@veduta/server/jobs/runnerRegistry';
import {deleteExpiredRateLimits} from '@veduta/server/limits/rateLimit';
import {cleanFileStore, cleanSceneFiles, FILE_CLEANUP_TASK, fileCleanupSchema} from '@veduta/server/scenes/fileCleaner';
import {HAS_OPEN_JOB, scenes} from '@veduta/server/scenes/tables';
import {startPeriodicTask, type Stoppable} from '@veduta/server/time/periodicTask';

const DEADLINE_SWEEP_INTERVAL_MS = 1000;
const STORAGE_CLEANUP_TASK = 'cleanStorage';

/** Fails and refunds every job that is past its deadline, or whose worker has stopped sending heartbeats. */
export async function failOverdueJobs(context: ServerContext): Promise<void> {
  const overdueScenes = await context.database
    .select({id: scenes.id, walletId: scenes.walletId})
    .from(scenes)
    .where(and(HAS_OPEN_JOB, or(lte(scenes.deadline, context.clock.now()), matchExpiredHeartbeat(scenes.heartbeatAt))));
  for (const scene of overdueScenes) {
    await failJob(context, scene, 'timeout');
  }
}

/** The key leaves the cluster with one waiting cleanup, however many processes schedule it. */
function scheduleStorageCleanup({database, settings}: ServerContext): Promise<void> {
  return enqueueTask(database, STORAGE_CLEANUP_TASK, {}, {key: STORAGE_CLEANUP_TASK, delaySeconds: settings.CLEANUP_INTERVAL_SECONDS});
}

async function cleanStorage(context: ServerContext, signal: AbortSignal): Promise<void> {
  await scheduleStorageCleanup(context);
  await deleteExpiredRateLimits(context.database);
  await deleteDeadRunners(context.database);
  await deleteFailedJobs(context.database, context.logger);
  await cleanFileStore(context, signal);
}

/** Starts the timers of an API process. Any number of processes can run them at the same time. */
export function startMaintenance(context: ServerContext): Stoppable[] {
  const {database, logger, settings} = context;
  const handlers: TaskHandlers = {
    [STORAGE_CLEANUP_TASK]: (_payload, signal) => cleanStorage(context, signal),
    [FILE_CLEANUP_TASK]: payload => cleanSceneFiles(context, fileCleanupSchema.parse(payload).sceneIds),
  };
  return [
    startPeriodicTask({name: 'deadline sweep', intervalMs: DEADLINE_SWEEP_INTERVAL_MS, runTask: () => failOverdueJobs(context)}, logger),
    startPeriodicTask({name: 'cleanup scheduler', intervalMs: settings.CLEANUP_INTERVAL_SECONDS * 1000, runTask: () => scheduleStorageCleanup(context)}, logger),
    startTaskConsumer(database, handlers, logger),
  ];
}
