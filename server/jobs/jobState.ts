import {and, eq} from 'drizzle-orm';

import {getJobType} from '@veduta/domain/credits';
import type {FailureReason} from '@veduta/domain/scene';
import type {SceneEvent} from '@veduta/domain/sceneOptions';
import type {PaintedScene} from '@veduta/painter/host/painter';
import type {ServerContext} from '@veduta/server/context';
import {captureHold, refundHold} from '@veduta/server/credits/holds';
import {type LockedWallet, runWalletTransaction} from '@veduta/server/credits/wallet';
import type {Queryable} from '@veduta/server/database/database';
import {DATABASE_TIME} from '@veduta/server/jobs/heartbeat';
import {recordJobDuration} from '@veduta/server/jobs/jobDurations';
import {HAS_OPEN_JOB, NEXT_REVISION, type SceneRow, scenes} from '@veduta/server/scenes/tables';

/** `walletId` may be outdated by a restore, because locking a wallet follows merges. */
type SceneReference = Pick<SceneRow, 'id' | 'walletId'>;

export interface JobResult extends PaintedScene {
  layout?: unknown;
  event?: SceneEvent | null;
  durationSeconds?: number;
}

/** Records that a worker is still running the job. Returns false if the job has ended. */
export async function sendJobHeartbeat(database: Queryable, sceneId: string): Promise<boolean> {
  const {rowCount} = await database
    .update(scenes)
    .set({heartbeatAt: DATABASE_TIME})
    .where(and(eq(scenes.id, sceneId), HAS_OPEN_JOB));
  return rowCount === 1;
}

/** Marks a queued scene as running and returns it. Returns undefined if its job has already ended. */
export async function startJob(context: ServerContext, sceneId: string): Promise<SceneRow | undefined> {
  const isQueued = and(eq(scenes.id, sceneId), eq(scenes.status, 'queued'));
  const [scene] = await context.database.select({walletId: scenes.walletId}).from(scenes).where(isQueued);
  if (!scene) {
    return undefined;
  }
  return runWalletTransaction(context, scene.walletId, async ({transaction}) => {
    const startedScenes = await transaction.update(scenes).set({status: 'running', heartbeatAt: DATABASE_TIME, revision: NEXT_REVISION}).where(isQueued).returning();
    return startedScenes.at(0);
  });
}

/** The first final state wins: returns false, and changes nothing, if the job has already ended. */
async function setFinalState({transaction}: LockedWallet, sceneId: string, state: Partial<SceneRow>): Promise<boolean> {
  const {rowCount} = await transaction
    .update(scenes)
    .set({...state, recap: null, revision: NEXT_REVISION})
    .where(and(eq(scenes.id, sceneId), HAS_OPEN_JOB));
  return rowCount === 1;
}

/** Marks a scene as done and captures its hold. Returns false if the job has already ended. */
export function completeJob(context: ServerContext, scene: SceneRow, {files, inks, crops, layout, event, durationSeconds}: JobResult, elapsedSeconds: number): Promise<boolean> {
  return runWalletTransaction(context, scene.walletId, async wallet => {
    const isCompleted = await setFinalState(wallet, scene.id, {status: 'done', originalByteCount: files.original.length, inks, crops, layout, event, durationSeconds});
    if (isCompleted) {
      await captureHold(wallet, scene.id);
      await recordJobDuration(wallet.transaction, getJobType(scene), elapsedSeconds);
    }
    return isCompleted;
  });
}

/** Marks a scene as failed and refunds its hold, unless the job has already ended. */
export async function failJob(context: ServerContext, scene: SceneReference, failureReason: FailureReason): Promise<void> {
  const isRefunded = await runWalletTransaction(context, scene.walletId, async wallet => {
    const wasOpen = await setFinalState(wallet, scene.id, {status: 'failed', failureReason});
    if (wasOpen) {
      await refundHold(wallet, scene.id, failureReason);
    }
    return wasOpen;
  });
  if (isRefunded) {
    context.metrics.jobFailures.inc({reason: failureReason});
    context.logger.info({sceneId: scene.id, failureReason}, 'Job refunded');
  }
}
