import {and, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';

import {ApiError} from '@veduta/domain/apiError';
import type {LockedWallet} from '@veduta/server/credits/wallet';
import type {Queryable} from '@veduta/server/database/database';
import {devices} from '@veduta/server/devices/tables';
import {deletedScenes, NEXT_REVISION, type SceneRow, scenes} from '@veduta/server/scenes/tables';

const {brief: _brief, layout: _layout, ...summaryColumns} = getTableColumns(scenes);

/** A scene without its brief and layout, which are large and which no response includes. */
export const SUMMARY_COLUMNS = summaryColumns;
export type SceneSummary = Omit<SceneRow, 'brief' | 'layout'>;

export class SceneNotFoundError extends ApiError {
  constructor(sceneId: string) {
    super('not_found', `This wallet has no scene with id ${sceneId}.`);
  }
}

/** Resolves the device's wallet in the same statement, so that a concurrent restore cannot hide its scenes. */
export function matchDeviceScenes(database: Queryable, deviceId: string): SQL {
  return eq(scenes.walletId, database.select({walletId: devices.walletId}).from(devices).where(eq(devices.id, deviceId)));
}

export async function getDeviceScene(database: Queryable, deviceId: string, sceneId: string): Promise<SceneSummary> {
  const [scene] = await database
    .select(SUMMARY_COLUMNS)
    .from(scenes)
    .where(and(eq(scenes.id, sceneId), matchDeviceScenes(database, deviceId)));
  if (!scene) {
    throw new SceneNotFoundError(sceneId);
  }
  return scene;
}

/** Locks `sceneId` until the transaction ends. Returns undefined if no scene has the id, and throws if another wallet's scene has it. */
export async function lockScene(wallet: LockedWallet, sceneId: string): Promise<SceneSummary | undefined> {
  // The wallet's lock does not cover another wallet that creates or cancels the same id at the same time.
  await wallet.transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${sceneId}, 0))`);
  const [scene] = await wallet.transaction.select(SUMMARY_COLUMNS).from(scenes).where(eq(scenes.id, sceneId));
  if (scene && scene.walletId !== wallet.id) {
    throw new SceneNotFoundError(sceneId);
  }
  return scene;
}

export async function isSceneDeleted(database: Queryable, sceneId: string): Promise<boolean> {
  return (await database.$count(deletedScenes, eq(deletedScenes.id, sceneId))) > 0;
}

export async function setFavorite({id: walletId, transaction}: LockedWallet, sceneId: string, isFavorite: boolean): Promise<void> {
  const {rowCount} = await transaction
    .update(scenes)
    .set({isFavorite, revision: NEXT_REVISION})
    .where(and(eq(scenes.id, sceneId), eq(scenes.walletId, walletId)));
  if (rowCount === 0) {
    throw new SceneNotFoundError(sceneId);
  }
}
