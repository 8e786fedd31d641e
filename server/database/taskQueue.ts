import {EventEmitter, once} from 'node:events';

import {sql} from 'drizzle-orm';
import {makeWorkerUtils, run, type WorkerEvents} from 'graphile-worker';
import type {PoolClient} from 'pg';
import type {Logger} from 'pino';

import type {Database, Queryable} from '@veduta/server/database/database';
import {createQueueLogger} from '@veduta/server/database/queueLogger';
import {startPeriodicTask, stopAll, type Stoppable} from '@veduta/server/time/periodicTask';

const RESTART_DELAY_MS = 2000;
const LISTENER_CHECK_INTERVAL_MS = 10_000;

/** Without batching, graphile-worker leaves a rejection unhandled when it cannot record a job's end. With it, it only stops. */
const QUEUE_PRESET = {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}};

export interface TaskOptions {
  /** Tasks run in the order of their time. A negative delay moves a task forward. */
  delaySeconds?: number;
  /** A task runs only while none with a lower number is due. */
  priority?: number;
  /** While a task with this key waits, another is not added. */
  key?: string;
}

/** Keyed by task name. `signal` aborts when the consumer stops. */
export type TaskHandlers = Record<string, (payload: unknown, signal: AbortSignal) => Promise<void>>;

/**
 * Adds a graphile-worker job with one attempt. In a transaction, it becomes visible on commit.
 * It has no `queue_name`, whose lock would outlive a killed worker by hours.
 */
export async function enqueueTask(database: Queryable, name: string, payload: object, {delaySeconds = 0, priority = 0, key}: TaskOptions = {}): Promise<void> {
  await database.execute(sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, max_attempts => 1, priority => ${priority},
      run_at => now() + make_interval(secs => ${delaySeconds}), job_key => ${key ?? null}, job_key_mode => 'preserve_run_at'
    )
  `);
}

/** Runs tasks one at a time, and starts again after a database error. */
export function startTaskConsumer(database: Database, handlers: TaskHandlers, logger: Logger): Stoppable {
  let listener: PoolClient | undefined;

  async function runHandler(name: string, payload: unknown, signal: AbortSignal): Promise<void> {
    try {
      await handlers[name](payload, signal);
    } catch (error) {
      // graphile-worker would log and store the error's message, which holds query parameters.
      logger.error({err: error, task: name}, 'Job abandoned');
    }
  }

  async function consumeTasks(signal: AbortSignal): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:listen:success', ({client}) => (listener = client));
    events.on('pool:listen:release', () => (listener = undefined));
    const consumer = await run({
      pgPool: database.$client,
      logger: createQueueLogger(logger),
      concurrency: 1,
      noHandleSignals: true,
      parsedCronItems: [],
      preset: QUEUE_PRESET,
      events,
      taskList: Object.fromEntries(Object.keys(handlers).map(name => [name, (payload: unknown) => runHandler(name, payload, signal)])),
    });
    if (!signal.aborted) {
      await Promise.race([consumer.promise, once(signal, 'abort')]);
    }
    if (signal.aborted) {
      await consumer.stop();
    }
  }

  /** The LISTEN connection sends no queries of its own, so its silence would go unnoticed. graphile-worker replaces it once it is closed. */
  async function checkListener(): Promise<void> {
    const client = listener;
    await client?.query('select').catch(() => client.connection.stream.destroy());
  }

  const tasks = [
    startPeriodicTask({name: 'task consumer', intervalMs: RESTART_DELAY_MS, runTask: consumeTasks}, logger),
    startPeriodicTask({name: 'listener check', intervalMs: LISTENER_CHECK_INTERVAL_MS, runTask: checkListener}, logger),
  ];
  return {stop: () => stopAll(tasks)};
}

/** Deletes the queue's records of jobs whose worker died. */
export async function deleteFailedJobs(database: Database, logger: Logger): Promise<void> {
  const workerUtils = await makeWorkerUtils({pgPool: database.$client, logger: createQueueLogger(logger)});
  try {
    await workerUtils.cleanup({tasks: ['DELETE_PERMAFAILED_JOBS']});
  } finally {
    await workerUtils.release();
  }
}
