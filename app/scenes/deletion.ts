import {randomUUID} from 'expo-crypto';
import {z} from 'zod';

import type {ApiClient} from '@veduta/app/network/apiClient';
import {hasErrorCode, ignoreNotFound} from '@veduta/app/network/requestError';
import type {PendingDeletion, SceneNotice, SceneState} from '@veduta/app/scenes/state';
import type {PurgeRequest} from '@veduta/domain/sceneRequest';
import type {Clock} from '@veduta/domain/time';

export interface DeletionDependencies {
  api: ApiClient;
  clock: Clock;
  state: SceneState;
}

/** `everywhere` purges the wallet's scenes. `thisPhone` leaves them, and takes the phone out of the wallet. */
export type DeletionScope = 'everywhere' | 'thisPhone';

export function isDeletionPending({pendingPurgeId, isRemovalPending}: PendingDeletion): boolean {
  return pendingPurgeId !== null || isRemovalPending;
}

/** Deletes scenes on the phone. `sendPendingDeletes` deletes them on the server. */
export function deleteScenes({state}: DeletionDependencies, sceneIds: string[]): Promise<void> {
  return state.commitCommand(async () => {
    await state.sync.updateState(({pendingDeleteIds}) => ({pendingDeleteIds: [...pendingDeleteIds, ...sceneIds]}));
    await state.removeScenes(sceneIds);
  });
}

export async function sendPendingDeletes({api, state}: DeletionDependencies): Promise<void> {
  for (const sceneId of state.sync.getState().pendingDeleteIds) {
    await api.sendRequest({method: 'DELETE', path: `/scenes/${sceneId}`, schema: z.unknown()}).catch(ignoreNotFound);
    await state.sync.updateState(({pendingDeleteIds}) => ({pendingDeleteIds: pendingDeleteIds.filter(id => id !== sceneId)}));
  }
}

async function clearLocalScenes(state: SceneState): Promise<void> {
  await state.sync.updateState({cursor: null, pendingFavorites: {}});
  await state.jobs.updateState({jobs: []});
  await state.records.deleteAllRecords();
  await state.sceneFiles.deleteAllFiles();
}

/** Deletes every scene on the phone, without waiting for the network. `sendPendingDeletion` tells the server. */
export function deleteAllScenes({clock, state}: DeletionDependencies, scope: DeletionScope): Promise<void> {
  return state.commitCommand(async () => {
    // A phone that is leaving its wallet may have a new owner, who must not purge that wallet.
    const isLeavingWallet = scope === 'thisPhone' || state.deletion.getState().isRemovalPending;
    await state.deletion.updateState(isLeavingWallet ? {isRemovalPending: true} : {pendingPurgeId: randomUUID(), purgeOrderedAtMs: clock.now().getTime()});
    await clearLocalScenes(state);
  });
}

async function sendPendingPurge({api, clock, state}: DeletionDependencies): Promise<void> {
  const {pendingPurgeId: id, purgeOrderedAtMs = clock.now().getTime()} = state.deletion.getState();
  if (id === null) {
    return;
  }
  const body: PurgeRequest = {id, elapsedSeconds: Math.max(0, clock.now().getTime() - purgeOrderedAtMs) / 1000};
  await api.sendRequest({method: 'POST', path: '/purge', body, schema: z.unknown()});
  // The user may have ordered another purge during the request.
  if (state.deletion.getState().pendingPurgeId === id) {
    await state.deletion.updateState({pendingPurgeId: null, purgeOrderedAtMs: undefined});
    await state.addNotice('purgeConfirmed');
  }
}

async function requestRemoval(api: ApiClient): Promise<SceneNotice> {
  try {
    await api.sendRequest({method: 'DELETE', path: '/devices/me', schema: z.unknown()});
    return 'removalConfirmed';
  } catch (error) {
    if (hasErrorCode(error, 'last_device')) {
      return 'removalRefused';
    }
    throw error;
  }
}

export async function sendPendingDeletion(dependencies: DeletionDependencies): Promise<void> {
  const {api, state} = dependencies;
  while (isDeletionPending(state.deletion.getState())) {
    // The app may have stopped before `deleteAllScenes` finished.
    await clearLocalScenes(state);
    await sendPendingPurge(dependencies);
    if (state.deletion.getState().isRemovalPending) {
      const notice = await requestRemoval(api);
      await state.deletion.updateState({isRemovalPending: false});
      await state.addNotice(notice);
    }
  }
}
