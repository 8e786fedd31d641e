import {differenceInSeconds} from 'date-fns';

import {storedBriefSchema} from '@veduta/domain/brief';
import {getJobType} from '@veduta/domain/credits';
import {sceneFilesSchema} from '@veduta/domain/scene';
import type {PaintedScene, Painter} from '@veduta/painter/host/painter';
import type {ServerContext} from '@veduta/server/context';
import {type FileStore, getFileKey} from '@veduta/server/files/fileStore';
import {completeJob, failJob, type JobResult, sendJobHeartbeat, startJob} from '@veduta/server/jobs/jobState';
import {loadRecapInput} from '@veduta/server/jobs/recapInput';
import {cleanSceneFiles, listReferencedSceneIds} from '@veduta/server/scenes/fileCleaner';
import type {SceneRow} from '@veduta/server/scenes/tables';
import {startPeriodicTask} from '@veduta/server/time/periodicTask';

const MONITOR_INTERVAL_MS = 1000;

async function paintScene(context: ServerContext, painter: Painter, scene: SceneRow, signal: AbortSignal): Promise<JobResult> {
  switch (scene.kind) {
    case 'image':
      return painter.paintImage(storedBriefSchema.parse(scene.brief), signal);
    case 'video':
      return painter.paintVideo({brief: storedBriefSchema.parse(scene.brief), layout: scene.layout}, signal);
    case 'recap':
      return painter.paintRecap(await loadRecapInput(context, scene), signal);
  }
}

/** Writes one file at a time, so that after a failure no write is still in progress when the cleaner runs. */
async function storeFiles(fileStore: FileStore, scene: SceneRow, files: PaintedScene['files']): Promise<void> {
  for (const name of sceneFilesSchema.keyof().options) {
    await fileStore.writeFile(getFileKey(scene, name), files[name]);
  }
}

/** Sends the job's heartbeat, and aborts the job if an API has ended it. The worker also enforces the deadline, in case no API is running. */
async function monitorJob(context: ServerContext, scene: SceneRow, controller: AbortController, elapsedSeconds: number): Promise<void> {
  const timeoutSeconds = scene.kind === 'image' ? context.settings.IMAGE_TIMEOUT_SECONDS : context.settings.VIDEO_TIMEOUT_SECONDS;
  if (elapsedSeconds >= timeoutSeconds || context.clock.now() >= scene.deadline) {
    await failJob(context, scene, 'timeout');
  }
  const isOpen = await sendJobHeartbeat(context.database, scene.id);
  if (!isOpen) {
    controller.abort(new Error(`The job of scene ${scene.id} was cancelled or timed out.`));
  }
}

/** Paints a scene, stores its files and only then captures its hold. Any failure refunds the hold. */
export async function runSceneJob(context: ServerContext, painter: Painter, sceneId: string): Promise<void> {
  const scene = await startJob(context, sceneId);
  if (!scene) {
    return;
  }
  const startTimeMs = performance.now();
  const getElapsedSeconds = () => (performance.now() - startTimeMs) / 1000;
  const type = getJobType(scene);
  context.metrics.jobWaitSeconds.observe({type}, differenceInSeconds(context.clock.now(), scene.createdAt));
  const logger = context.logger.child({sceneId, kind: scene.kind, style: scene.style, quality: scene.quality});
  const controller = new AbortController();
  const monitor = startPeriodicTask({name: 'job monitor', intervalMs: MONITOR_INTERVAL_MS, runTask: () => monitorJob(context, scene, controller, getElapsedSeconds())}, logger);
  try {
    const result = await paintScene(context, painter, scene, controller.signal);
    await storeFiles(context.fileStore, scene, result.files);
    const isCompleted = await completeJob(context, scene, result, getElapsedSeconds());
    context.metrics.jobDurationSeconds.observe({type}, getElapsedSeconds());
    logger.info({durationMs: Math.round(getElapsedSeconds() * 1000)}, isCompleted ? 'Job done' : 'Job result discarded');
  } catch (error) {
    if (controller.signal.aborted) {
      logger.info('Job aborted');
    } else {
      logger.error({err: error}, 'Job failed');
      await failJob(context, scene, 'painter_error');
    }
  } finally {
    await monitor.stop();
    await cleanSceneFiles(context, listReferencedSceneIds(scene));
  }
}
