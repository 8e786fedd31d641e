import {once} from 'node:events';

import {run} from 'graphile-worker';

import type {Painter} from '@veduta/painter/host/painter';
import type {ServerContext} from '@veduta/server/context';
import {createQueueLogger} from '@veduta/server/database/queueLogger';
import {startPeriodicTask, type Stoppable} from '@veduta/server/jobs/periodicTask';
import {jobPayloadSchema, type QueueName} from '@veduta/server/jobs/queue';
import {registerRunner} from '@veduta/server/jobs/runnerRegistry';
import {runSceneJob} from '@veduta/server/jobs/sceneJob';

const RESTART_DELAY_MS = 2000;
/** Without batching, graphile-worker leaves a rejection unhandled when it cannot record a job's end. With it, it only stops. */
const QUEUE_PRESET = {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}};

/** Runs jobs until `signal` aborts or a database error stops graphile-worker. */
async function consumeQueue(context: ServerContext, queueName: QueueName, painter: Painter, signal: AbortSignal): Promise<void> {
  const {database, logger} = context;

  async function runJob(payload: unknown): Promise<void> {
    const {sceneId} = jobPayloadSchema.parse(payload);
    try {
      await runSceneJob(context, painter, sceneId);
    } catch (error) {
      // graphile-worker would log and store the error's message, which holds query parameters. An API refunds the job.
      logger.error({err: error, sceneId}, 'Job abandoned');
    }
  }

  const consumer = await run({
    pgPool: database.$client,
    logger: createQueueLogger(logger),
    concurrency: 1,
    noHandleSignals: true,
    parsedCronItems: [],
    preset: QUEUE_PRESET,
    taskList: {[queueName]: runJob},
  });
  if (!signal.aborted) {
    await Promise.race([consumer.promise, once(signal, 'abort')]);
  }
  if (signal.aborted) {
    await consumer.stop();
  }
}

/** Runs one queue's jobs, one at a time, on `painter`, which it closes when it stops. */
export async function startRunner(context: ServerContext, queueName: QueueName, painter: Painter): Promise<Stoppable> {
  const {database, logger} = context;
  try {
    if (queueName === 'video' && !(await painter.canEncodeVideo())) {
      logger.warn('This Chromium has no H.264 encoder, so this worker takes no video jobs. Set CHROMIUM_PATH to Google Chrome.');
      await painter.close();
      return {stop: () => Promise.resolve()};
    }

    const registration = await registerRunner(database, queueName, logger);
    const runner = startPeriodicTask({name: `${queueName} runner`, intervalMs: RESTART_DELAY_MS, runTask: signal => consumeQueue(context, queueName, painter, signal)}, logger);
    return {
      async stop() {
        await Promise.allSettled([registration.stop(), runner.stop()]);
        await painter.close();
      },
    };
  } catch (error) {
    await painter.close();
    throw error;
  }
}
