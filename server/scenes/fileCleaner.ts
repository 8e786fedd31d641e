import {sql} from 'drizzle-orm';
import {z} from 'zod';

import {sceneIdSchema} from '@veduta/domain/scene';
import type {ServerContext} from '@veduta/server/context';
import type {Database, Transaction} from '@veduta/server/database/database';
import {enqueueTask} from '@veduta/server/database/taskQueue';
import {deletedScenes, HAS_OPEN_JOB, type SceneRow, scenes} from '@veduta/server/scenes/tables';

const SCENES_PER_TASK = 500;

export const FILE_CLEANUP_TASK = 'cleanSceneFiles';
export const fileCleanupSchema = z.object({sceneIds: z.array(sceneIdSchema)});

/** Lists the scenes whose files the job of `scene` writes or reads. */
export function listReferencedSceneIds(scene: Pick<SceneRow, 'id' | 'recap'>): string[] {
  return [scene.id, ...(scene.recap?.frames.map(frame => frame.sceneId) ?? [])];
}

/**
 * Keeps the ids of deleted or failed scenes that no open recap uses. Both states are final, so the result cannot go stale.
 * An id that the database has never seen is not returned: a server given the wrong database must not empty the file store.
 */
async function filterUnreferencedIds(database: Database, sceneIds: string[]): Promise<string[]> {
  const candidateIds = sql`${sql.param(sceneIds)}::uuid[]`;
  const {rows} = await database.execute<{id: string}>(sql`
    select id from ${deletedScenes} where id = any(${candidateIds})
    union
    select id from ${scenes} where id = any(${candidateIds}) and status = 'failed'
    except
    select (frame ->> 'sceneId')::uuid from ${scenes}, jsonb_array_elements(recap -> 'frames') as frame where ${HAS_OPEN_JOB}
  `);
  return rows.map(row => row.id);
}

/** The only code that deletes files. A failure is logged and not thrown, because `cleanFileStore` retries on a timer. */
export async function cleanSceneFiles({database, fileStore, logger}: ServerContext, sceneIds: string[]): Promise<void> {
  try {
    await fileStore.deleteSceneFiles(await filterUnreferencedIds(database, sceneIds));
  } catch (error) {
    logger.error({err: error}, 'File cleanup failed');
  }
}

/** Queues `cleanSceneFiles` for more scenes than a request has time to delete. */
export async function enqueueFileCleanup(transaction: Transaction, sceneIds: string[]): Promise<void> {
  for (let index = 0; index < sceneIds.length; index += SCENES_PER_TASK) {
    await enqueueTask(transaction, FILE_CLEANUP_TASK, {sceneIds: sceneIds.slice(index, index + SCENES_PER_TASK)});
  }
}

/** Scans the whole store for files that a crash or an outage left behind. */
export async function cleanFileStore(context: ServerContext, signal?: AbortSignal): Promise<void> {
  for await (const prefixes of context.fileStore.listPrefixes()) {
    if (signal?.aborted) {
      return;
    }
    const sceneIds = prefixes.filter(prefix => sceneIdSchema.safeParse(prefix).success);
    await cleanSceneFiles(context, sceneIds);
  }
}
