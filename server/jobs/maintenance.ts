import {and, lte, or} from 'drizzle-orm';

import type {ServerContext} from '@veduta/server/context';
import {matchExpiredHeartbeat} from '@veduta/server/jobs/heartbeat';
import {failJob} from '@veduta/server/jobs/jobState';
import {startPeriodicTask, type Stoppable} from '@veduta/server/jobs/periodicTask';
import {deleteFailedJobs} from '@veduta/server/jobs/queue';
import {deleteDeadRunners} from '@veduta/server/jobs/runnerRegistry';
import {deleteExpiredRateLimits} from '@veduta/server/limits/rateLimit';
import {cleanFileStore} from '@veduta/server/scenes/fileCleaner';
import {HAS_OPEN_JOB, scenes} from '@veduta/server/scenes/tables';

const DEADLINE_SWEEP_INTERVAL_MS = 1000;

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

async function cleanStorage(context: ServerContext, signal: AbortSignal): Promise<void> {
  await deleteExpiredRateLimits(context.database);
  await deleteDeadRunners(context.database);
  await deleteFailedJobs(context.database, context.logger);
  await cleanFileStore(context, signal);
}

/** Starts the timers of an API process. Any number of processes can run them at the same time. */
export function startMaintenance(context: ServerContext): Stoppable[] {
  const {logger, settings} = context;
  return [
    startPeriodicTask({name: 'deadline sweep', intervalMs: DEADLINE_SWEEP_INTERVAL_MS, runTask: () => failOverdueJobs(context)}, logger),
    startPeriodicTask({name: 'storage cleanup', intervalMs: settings.CLEANUP_INTERVAL_SECONDS * 1000, runTask: signal => cleanStorage(context, signal)}, logger),
  ];
}
