import {z} from 'zod';

import {openSceneRecords, type SceneRecords} from '@veduta/app/scenes/records';
import {sceneJobSchema} from '@veduta/app/scenes/schemas';
import type {Services} from '@veduta/app/services/services';
import type {PersistedStore, Storage} from '@veduta/app/storage/storage';

const jobsSchema = z.object({
  /** Newest first. */
  jobs: z.array(sceneJobSchema),
});

const syncSchema = z.object({
  /** The position in the server's change feed. */
  cursor: z.string().nullable(),
  /** Scenes deleted on the phone whose deletion the server has not confirmed. */
  pendingDeleteIds: z.array(z.string()),
});

const purgeSchema = z.object({pendingPurgeId: z.string().nullable()});

const usageSchema = z.object({openedAtMs: z.record(z.string(), z.number())});

/** All that the phone stores about scenes, apart from their pictures and videos. */
export interface SceneStores {
  records: SceneRecords;
  jobs: PersistedStore<z.infer<typeof jobsSchema>>;
  sync: PersistedStore<z.infer<typeof syncSchema>>;
  purge: PersistedStore<z.infer<typeof purgeSchema>>;
  usage: PersistedStore<z.infer<typeof usageSchema>>;
}

export async function openSceneStores(core: Pick<Services, 'files' | 'logger'> & {storage: Storage}): Promise<SceneStores> {
  const {storage} = core;
  const [jobs, sync, purge, usage] = await Promise.all([
    storage.openStore({key: 'scenes/jobs', version: 1, schema: jobsSchema, initialState: {jobs: []}}),
    storage.openStore({key: 'scenes/sync', version: 1, schema: syncSchema, initialState: {cursor: null, pendingDeleteIds: []}}),
    storage.openStore({key: 'scenes/purge', version: 1, schema: purgeSchema, initialState: {pendingPurgeId: null}, survivesDataDeletion: true}),
    storage.openStore({key: 'scenes/usage', version: 1, schema: usageSchema, initialState: {openedAtMs: {}}}),
  ]);
  const records = await openSceneRecords(core, () => sync.updateState({cursor: null}));
  return {records, jobs, sync, purge, usage};
}
