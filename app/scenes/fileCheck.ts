import type {ApiClient} from '@veduta/app/network/apiClient';
import type {Logger} from '@veduta/app/services/logger';
import {splitIntoChunks} from '@veduta/app/utils/splitIntoChunks';
import {fileCheckResponseSchema, MAX_IDS_PER_FILE_CHECK} from '@veduta/domain/scene';

/** Returns a function that resolves to those of `sceneIds` whose original the server confirms. It never rejects: a failed request confirms nothing. */
export function createFileCheck(api: ApiClient, logger: Logger): (sceneIds: string[]) => Promise<Set<string>> {
  /** These are checked again only at the next launch. */
  const lostIds = new Set<string>();

  return async function listIntactIds(sceneIds) {
    const uncheckedIds = sceneIds.filter(id => !lostIds.has(id));
    const confirmedIds = new Set<string>();
    try {
      for (const batchIds of splitIntoChunks(uncheckedIds, MAX_IDS_PER_FILE_CHECK)) {
        const {intactIds} = await api.sendRequest({method: 'POST', path: '/scenes/file-check', body: {sceneIds: batchIds}, schema: fileCheckResponseSchema});
        batchIds.forEach(id => (intactIds.includes(id) ? confirmedIds.add(id) : lostIds.add(id)));
      }
    } catch (error) {
      logger.warn('Checking the scene files on the server failed', error);
    }
    return confirmedIds;
  };
}
