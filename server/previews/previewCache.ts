import {hash} from 'node:crypto';

import {startOfHour, subSeconds} from 'date-fns';
import {and, desc, eq, gt, inArray, isNull, lte, notInArray, or, sql} from 'drizzle-orm';
import {z} from 'zod';

import {ApiError} from '@veduta/domain/apiError';
import {type PreviewSubject, previewSubjectSchema} from '@veduta/domain/preview';
import type {Painter} from '@veduta/painter/host/painter';
import type {ServerContext} from '@veduta/server/context';
import {runTransaction} from '@veduta/server/database/database';
import {enqueueTask} from '@veduta/server/database/taskQueue';
import {previews} from '@veduta/server/previews/tables';

export const PREVIEW_TASK = 'preview';

/** Paid jobs have priority 0, so any of them runs first. */
const PREVIEW_PRIORITY = 1;
/** A preview that is still not drawn after this time has failed, and may be queued again. */
const RETRY_AFTER_SECONDS = 60;

const taskSchema = z.object({key: z.string(), subject: previewSubjectSchema});

export interface CachedPreview {
  image: Buffer | null;
  painterVersion: string | null;
  isQueued: boolean;
}

export function getPreviewKey(subject: PreviewSubject): string {
  return hash('sha256', JSON.stringify(subject), 'base64url');
}

/** Reads a preview and records its use, by which the cache evicts. */
export async function readPreview({clock, database}: ServerContext, key: string): Promise<CachedPreview | undefined> {
  const [row] = await database.select().from(previews).where(eq(previews.key, key));
  if (!row) {
    return undefined;
  }
  const usedAt = startOfHour(clock.now());
  if (row.usedAt < usedAt) {
    await database.update(previews).set({usedAt}).where(eq(previews.key, key));
  }
  return {...row, isQueued: row.queuedAt !== null && row.queuedAt > subSeconds(clock.now(), RETRY_AFTER_SECONDS)};
}

/** Of any number of simultaneous calls for one subject, one adds a task, unless a painter of `liveVersions` has drawn it meanwhile. */
export function enqueuePreview({clock, database, settings}: ServerContext, subject: PreviewSubject, liveVersions: string[]): Promise<void> {
  const key = getPreviewKey(subject);
  const queuedAt = clock.now();
  const retryTime = subSeconds(queuedAt, RETRY_AFTER_SECONDS);
  const isOutdated = and(isNull(previews.queuedAt), notInArray(previews.painterVersion, liveVersions));
  return runTransaction(database, async transaction => {
    if ((await transaction.$count(previews, gt(previews.queuedAt, retryTime))) >= settings.MAX_QUEUED_PREVIEWS) {
      throw new ApiError('queue_full', `${settings.MAX_QUEUED_PREVIEWS} previews are queued.`, {retryAfterSeconds: RETRY_AFTER_SECONDS});
    }
    const {rowCount} = await transaction
      .insert(previews)
      .values({key, queuedAt, usedAt: startOfHour(queuedAt)})
      .onConflictDoUpdate({target: previews.key, set: {queuedAt}, setWhere: or(isOutdated, lte(previews.queuedAt, retryTime))});
    if (rowCount === 1) {
      await enqueueTask(transaction, PREVIEW_TASK, {key, subject}, {key, priority: PREVIEW_PRIORITY});
    }
  });
}

async function evictPreviews({database, settings}: ServerContext): Promise<void> {
  const excessKeys = database
    .select({key: previews.key})
    .from(previews)
    .orderBy(desc(previews.usedAt), sql`${previews.queuedAt} nulls last`)
    .offset(settings.MAX_STORED_PREVIEWS);
  await database.delete(previews).where(inArray(previews.key, excessKeys));
}

/** It skips a preview that has waited until its requesters gave up, which bounds the backlog behind paid jobs. */
export async function runPreviewTask(context: ServerContext, painter: Painter, payload: unknown): Promise<void> {
  const {key, subject} = taskSchema.parse(payload);
  await evictPreviews(context);
  const preview = await readPreview(context, key);
  if (preview?.isQueued) {
    const stopTimer = context.metrics.jobDurationSeconds.startTimer({type: PREVIEW_TASK});
    const image = await painter.paintPreview(subject, AbortSignal.timeout(context.settings.PREVIEW_TIMEOUT_SECONDS * 1000));
    await context.database.update(previews).set({image, painterVersion: painter.version, queuedAt: null}).where(eq(previews.key, key));
    stopTimer();
  }
}
