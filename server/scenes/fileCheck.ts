import {and, eq, inArray} from 'drizzle-orm';

import type {ServerContext} from '@veduta/server/context';
import {getFileKey} from '@veduta/server/files/fileStore';
import {matchDeviceScenes} from '@veduta/server/scenes/sceneStore';
import {scenes} from '@veduta/server/scenes/tables';

/** Returns those of `sceneIds` that belong to the device's wallet and whose original the file store has in full. */
export async function listIntactSceneIds({database, fileStore}: Pick<ServerContext, 'database' | 'fileStore'>, deviceId: string, sceneIds: string[]): Promise<string[]> {
  const doneScenes = await database
    .select({id: scenes.id, kind: scenes.kind, originalByteCount: scenes.originalByteCount})
    .from(scenes)
    .where(and(inArray(scenes.id, sceneIds), eq(scenes.status, 'done'), matchDeviceScenes(database, deviceId)));
  const fileSizes = await Promise.all(doneScenes.map(scene => fileStore.getFileSize(getFileKey(scene, 'original'))));
  return doneScenes.filter((scene, index) => fileSizes[index] === scene.originalByteCount).map(scene => scene.id);
}
