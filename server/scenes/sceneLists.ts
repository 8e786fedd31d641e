import {and, desc, eq, gt, sql} from 'drizzle-orm';
import {z} from 'zod';

import type {SceneChanges} from '@veduta/domain/scene';
import {wallets} from '@veduta/server/credits/tables';
import {type Database, runTransaction} from '@veduta/server/database/database';
import {devices} from '@veduta/server/devices/tables';
import {matchDeviceScenes, type SceneSummary, SUMMARY_COLUMNS} from '@veduta/server/scenes/sceneStore';
import {deletedScenes, scenes} from '@veduta/server/scenes/tables';

const INVALID_CURSOR_MESSAGE = 'must be a cursor from an earlier response';

/** `<createdAt in milliseconds>.<sequence number>` of the last scene on the previous page. */
export const pageCursorSchema = z.string().regex(/^\d{1,13}\.\d{1,15}$/, INVALID_CURSOR_MESSAGE);

/** `<gallery epoch>.<revision>` of the last change that the client has applied. */
export const changeCursorSchema = z.string().regex(/^[\da-f-]{36}\.\d{1,15}$/, INVALID_CURSOR_MESSAGE);

interface PageQuery {
  cursor?: string;
  limit: number;
}

/** Lists scenes newest first. The cursor is a position in an index, so a page costs the same at any depth. */
export async function listScenes(database: Database, deviceId: string, {cursor, limit}: PageQuery): Promise<{scenes: SceneSummary[]; nextCursor: string | null}> {
  const conditions = [matchDeviceScenes(database, deviceId)];
  if (cursor) {
    const [createdAtMs, sequenceNumber] = cursor.split('.').map(Number);
    conditions.push(sql`(${scenes.createdAt}, ${scenes.sequenceNumber}) < (${new Date(createdAtMs).toISOString()}, ${sequenceNumber})`);
  }
  const rows = await database
    .select(SUMMARY_COLUMNS)
    .from(scenes)
    .where(and(...conditions))
    .orderBy(desc(scenes.createdAt), desc(scenes.sequenceNumber))
    .limit(limit + 1);

  const lastScene = rows[limit - 1];
  return {scenes: rows.slice(0, limit), nextCursor: rows.length > limit ? `${lastScene.createdAt.getTime()}.${lastScene.sequenceNumber}` : null};
}

/** Lists what changed after `cursor`, oldest change first. All queries read one snapshot, so that no revision is skipped. */
export function listSceneChanges(database: Database, deviceId: string, {cursor = '', limit}: PageQuery): Promise<Omit<SceneChanges, 'scenes'> & {scenes: SceneSummary[]}> {
  return runTransaction(
    database,
    async transaction => {
      const [{walletId, galleryEpoch, purgedBefore, signedOutAt}] = await transaction
        .select({walletId: wallets.id, galleryEpoch: wallets.galleryEpoch, purgedBefore: devices.purgedBefore, signedOutAt: devices.signedOutAt})
        .from(devices)
        .innerJoin(wallets, eq(wallets.id, devices.walletId))
        .where(eq(devices.id, deviceId));
      const [cursorEpoch, cursorRevision] = cursor.split('.');
      const isReset = cursorEpoch !== galleryEpoch;
      const startRevision = isReset ? 0 : Number(cursorRevision);

      const updates = await transaction
        .select(SUMMARY_COLUMNS)
        .from(scenes)
        .where(and(eq(scenes.walletId, walletId), gt(scenes.revision, startRevision)))
        .orderBy(scenes.revision)
        .limit(limit + 1);
      const deletions = await transaction
        .select()
        .from(deletedScenes)
        .where(and(eq(deletedScenes.walletId, walletId), gt(deletedScenes.revision, startRevision)))
        .orderBy(deletedScenes.revision)
        .limit(limit + 1);

      const revisions = [...updates, ...deletions].map(change => change.revision).sort((first, second) => first - second);
      const endRevision = revisions.slice(0, limit).at(-1) ?? startRevision;
      return {
        scenes: updates.filter(scene => scene.revision <= endRevision),
        deletedIds: deletions.filter(deletion => deletion.revision <= endRevision).map(deletion => deletion.id),
        isReset,
        ...(isReset && {purgedBefore: purgedBefore?.toISOString(), signedOutAt: signedOutAt?.toISOString()}),
        cursor: `${galleryEpoch}.${endRevision}`,
        hasMore: revisions.length > limit,
      };
    },
    {isolationLevel: 'repeatable read', accessMode: 'read only'},
  );
}
