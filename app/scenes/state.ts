import pLimit from 'p-limit';
import {z} from 'zod';

import type {ApiClient} from '@veduta/app/network/apiClient';
import {createSceneFiles, type SceneFiles} from '@veduta/app/scenes/files';
import {openSceneRecords, type SceneRecords} from '@veduta/app/scenes/records';
import {applySceneNames, type SceneNames, sceneNamesSchema} from '@veduta/app/scenes/rules/sceneNames';
import {type SavedScene, savedSceneSchema, type SceneJob, sceneJobSchema} from '@veduta/app/scenes/schemas';
import type {FileStore} from '@veduta/app/services/fileStore';
import type {Logger} from '@veduta/app/services/logger';
import type {PersistedStore, Storage} from '@veduta/app/storage/storage';
import type {Scene} from '@veduta/domain/scene';

/** A request that was in flight when the app stopped gets no response. */
const storedJobSchema = sceneJobSchema.overwrite(job => (job.status === 'sending' ? {...job, status: 'unconfirmed'} : job));

const jobsSchema = z.object({
  /** Newest first. */
  jobs: z.array(storedJobSchema).default([]),
});

const syncSchema = z.object({
  /** The position in the server's change feed. */
  cursor: z.string().nullable().default(null),
  /** False while the records may lack what the feed listed before `cursor`. The next launch then reads the feed from its start. */
  isComplete: z.boolean().default(false),
  /** The last marks of the feed, each of which is applied once. */
  purgedBefore: z.string().optional(),
  signedOutAt: z.string().optional(),
  /** Deletions and cancellations that the server has not confirmed. */
  pendingDeleteIds: z.array(z.string()).default([]),
  pendingCancelIds: z.array(z.string()).default([]),
  /** The values of `isFavorite` that the server has not confirmed, by scene id. */
  pendingFavorites: z.record(z.string(), z.boolean().optional()).default({}),
});

const deletionSchema = z.object({
  pendingPurgeId: z.string().nullable().default(null),
  /** When the user ordered the pending purge. Release 1.0 did not store it. */
  purgeOrderedAtMs: z.number().optional(),
  isRemovalPending: z.boolean().default(false),
});
export type PendingDeletion = z.infer<typeof deletionSchema>;

/** An outcome that the user has not been told yet. */
const noticeSchema = z.enum(['cancelConfirmed', 'cancelTooLate', 'purgeConfirmed', 'removalConfirmed', 'removalRefused', 'signedOut']);
export type SceneNotice = z.infer<typeof noticeSchema>;
const noticesSchema = z.object({notices: z.array(noticeSchema).default([])});

const usageSchema = z.object({openedAtMs: z.record(z.string(), z.number()).default({})});

/** All that the phone stores about scenes, and the changes that jobs, deletions and syncs share. */
export interface SceneState {
  records: SceneRecords;
  sceneFiles: SceneFiles;
  jobs: PersistedStore<z.infer<typeof jobsSchema>>;
  sync: PersistedStore<z.infer<typeof syncSchema>>;
  deletion: PersistedStore<PendingDeletion>;
  notices: PersistedStore<z.infer<typeof noticesSchema>>;
  usage: PersistedStore<z.infer<typeof usageSchema>>;
  names: PersistedStore<SceneNames>;
  /** Stores the server's state of `scenes`, which is oldest first. The phone's names and pending favorites override it. */
  storeScenes(scenes: Scene[]): Promise<void>;
  /** Removes the records, files and jobs of `sceneIds` from the phone. */
  removeScenes(sceneIds: string[]): Promise<void>;
  removeJobs(jobIds: string[]): Promise<void>;
  setJobStatus(jobIds: string[], status: SceneJob['status']): Promise<void>;
  addNotice(notice: SceneNotice): Promise<void>;
  /** Returns the signal for a read of the change feed. `commitCommand` aborts it, because the response may predate the command. */
  getFeedSignal(): AbortSignal;
  /** Stores the outcome of a user's command. Commits are serialized, and never wait for the network. */
  commitCommand(storeOutcome: () => Promise<void>): Promise<void>;
  /** Stores what the feed listed, unless `feedSignal` has been aborted. */
  commitFeed(feedSignal: AbortSignal, storeChanges: () => Promise<void>): Promise<void>;
}

export interface SceneStateDependencies {
  api: ApiClient;
  files: FileStore;
  logger: Logger;
  storage: Storage;
}

function applySceneToJobs(jobs: SceneJob[], scene: Scene): SceneJob[] {
  if (scene.status === 'done' || scene.failureReason === 'cancelled') {
    return jobs.filter(job => job.id !== scene.id);
  }
  if (jobs.some(job => job.id === scene.id)) {
    return jobs.map(job => (job.id === scene.id ? {...job, ...sceneJobSchema.parse(scene)} : job));
  }
  // A failure is shown only if this phone was following the job.
  return scene.status === 'failed' ? jobs : [sceneJobSchema.parse(scene), ...jobs];
}

export async function openSceneState({api, files, logger, storage}: SceneStateDependencies): Promise<SceneState> {
  // Version 2 of each store only adds fields that have defaults.
  const [jobs, sync, deletion, notices, usage, names] = await Promise.all([
    storage.openStore({key: 'scenes/jobs', version: 2, schema: jobsSchema, initialState: jobsSchema.parse({})}),
    storage.openStore({key: 'scenes/sync', version: 2, schema: syncSchema, initialState: syncSchema.parse({}), survivesDataDeletion: true}),
    storage.openStore({key: 'scenes/purge', version: 2, schema: deletionSchema, initialState: deletionSchema.parse({}), survivesDataDeletion: true}),
    storage.openStore({key: 'scenes/notices', version: 2, schema: noticesSchema, initialState: noticesSchema.parse({}), survivesDataDeletion: true}),
    storage.openStore({key: 'scenes/usage', version: 1, schema: usageSchema, initialState: usageSchema.parse({})}),
    storage.openStore({key: 'scenes/names', version: 2, schema: sceneNamesSchema, initialState: sceneNamesSchema.parse({})}),
  ]);
  const records = await openSceneRecords({files, logger, onRecordsLost: () => sync.updateState({cursor: null})});
  const sceneFiles = createSceneFiles({api, files, logger, records});
  const runExclusively = pLimit(1);
  let feedController = new AbortController();

  function abortFeedRead(): void {
    feedController.abort();
    feedController = new AbortController();
  }

  function removeJobs(jobIds: string[]): Promise<void> {
    return jobs.updateState(state => ({jobs: state.jobs.filter(job => !jobIds.includes(job.id))}));
  }

  function toRecord(scene: Scene): SavedScene {
    const isFavorite = sync.getState().pendingFavorites[scene.id] ?? scene.isFavorite;
    return applySceneNames(savedSceneSchema.parse({...scene, isFavorite}), names.getState());
  }

  return {
    records,
    sceneFiles,
    jobs,
    sync,
    deletion,
    notices,
    usage,
    names,
    async storeScenes(scenes) {
      const doneScenes = scenes.filter(scene => scene.status === 'done');
      doneScenes.forEach(sceneFiles.cacheLinks);
      // A done scene gains its record before it loses its job, so that it is never absent from both. Reversing orders scenes of the same second.
      await records.updateRecords({added: doneScenes.map(toRecord).reverse()});
      await jobs.updateState(state => ({jobs: scenes.reduce(applySceneToJobs, state.jobs)}));
    },
    async removeScenes(sceneIds) {
      const removedIds = new Set(sceneIds);
      const removedScenes = (await records.waitUntilLoaded()).filter(scene => removedIds.has(scene.id));
      await records.updateRecords({removedIds: sceneIds});
      for (const scene of removedScenes) {
        await sceneFiles.deleteFiles(scene);
      }
      await removeJobs(sceneIds);
    },
    removeJobs,
    setJobStatus: (jobIds, status) => jobs.updateState(state => ({jobs: state.jobs.map(job => (jobIds.includes(job.id) ? {...job, status} : job))})),
    addNotice: notice => notices.updateState(state => ({notices: [...new Set([...state.notices, notice])]})),
    getFeedSignal: () => feedController.signal,
    commitCommand: storeOutcome => runExclusively(() => storeOutcome().finally(abortFeedRead)),
    commitFeed: (feedSignal, storeChanges) => runExclusively(() => (feedSignal.aborted ? undefined : storeChanges())),
  };
}
