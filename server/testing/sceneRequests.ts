import {randomUUID} from 'node:crypto';

import {expect, vi} from 'vitest';

import {COSTS} from '@veduta/domain/credits';
import type {Scene} from '@veduta/domain/scene';
import type {TestDevice} from '@veduta/server/testing/testServer';

type Device = Pick<TestDevice, 'client'>;

const MILD_DAY = {temp: 17.6, conditionCode: 'Clear', phrase: {warmth: 'mild', sky: 'clear', precipitation: 'none', wind: 'calm', time: 'day'}};

/** Retries `runAssertions` until it passes, for long enough on a busy machine. */
export function waitUntil<Result>(runAssertions: () => Result | Promise<Result>) {
  return vi.waitFor(runAssertions, {timeout: 110_000, interval: 20});
}

/** A Standard Miniature of Paris, requested from Montmartre. */
export function buildImageRequest(overrides = {}) {
  return {id: randomUUID(), kind: 'image', style: 'miniature', quality: 'standard', lat: 48.89, lon: 2.34, weather: MILD_DAY, expectedCost: COSTS.standard, ...overrides};
}

export function buildVideoRequest(parentSceneId: string) {
  return {id: randomUUID(), kind: 'video', parentSceneId, expectedCost: COSTS.video};
}

export function buildRecapRequest(sceneIds: string[]) {
  return {id: randomUUID(), kind: 'recap', title: 'April', frames: sceneIds.map((sceneId, index) => ({sceneId, caption: `Day ${index + 1}`})), expectedCost: COSTS.recap};
}

export function waitForSceneStatus(device: Device, sceneId: string, expectedStatus: Scene['status']): Promise<Scene> {
  return waitUntil(async () => {
    const {data: scene} = await device.client.get(`/scenes/${sceneId}`);
    expect(scene).toMatchObject({status: expectedStatus});
    return scene;
  });
}

/** Posts `request`, and returns the scene once it has `expectedStatus`. */
export async function createScene(device: Device, request: {id: string} = buildImageRequest(), expectedStatus: Scene['status'] = 'done') {
  const {status, data} = await device.client.post('/scenes', request);
  expect(status, data.message).toBe(201);
  return waitForSceneStatus(device, request.id, expectedStatus);
}

export async function getCredits(device: Device) {
  const {balance, pendingProOffer} = (await device.client.get('/credits')).data;
  return {total: balance.subscription + balance.pack, pendingProOffer};
}

/** Moves `device` into the wallet of `walletOwner`, by recovery code. */
export async function joinWallet(device: Device, walletOwner: Device) {
  const {recoveryCode} = (await walletOwner.client.post('/credits/recovery-code', {})).data;
  expect((await device.client.post('/purchases/restore', {recoveryCode})).status).toBe(200);
}
