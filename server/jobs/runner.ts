import type {Painter} from '@veduta/painter/host/painter';
import type {ServerContext} from '@veduta/server/context';
import {startTaskConsumer, type TaskHandlers} from '@veduta/server/database/taskQueue';
import {jobPayloadSchema, type QueueName} from '@veduta/server/jobs/queue';
import {registerRunner} from '@veduta/server/jobs/runnerRegistry';
import {runSceneJob} from '@veduta/server/jobs/sceneJob';
import {PREVIEW_TASK, runPreviewTask} from '@veduta/server/previews/previewCache';
import type {Stoppable} from '@veduta/server/time/periodicTask';

function createHandlers(context: ServerContext, queueName: QueueName, painter: Painter): TaskHandlers {
  const handlers: TaskHandlers = {[queueName]: (payload: unknown) => runSceneJob(context, painter, jobPayloadSchema.parse(payload).sceneId)};
  return queueName === 'image' ? {...handlers, [PREVIEW_TASK]: payload => runPreviewTask(context, painter, payload)} : handlers;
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

    const registration = await registerRunner(context, queueName, painter);
    const runner = startTaskConsumer(database, createHandlers(context, queueName, painter), logger);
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
