import {readdir} from 'node:fs/promises';
import {setTimeout} from 'node:timers/promises';

import {afterAll, beforeAll, expect, it, vi} from 'vitest';

import {COSTS} from '@veduta/domain/credits';
import type {Scene} from '@veduta/domain/scene';
import {STYLES} from '@veduta/domain/sceneOptions';
import {listViews} from '@veduta/domain/sceneRotation';
import {expectConsistentLedger} from '@veduta/server/credits/testing/ledgerAssertions';
import {HAS_OPEN_JOB, scenes} from '@veduta/server/scenes/tables';
import {buildImageRequest, buildRecapRequest, buildVideoRequest, getCredits, waitUntil} from '@veduta/server/testing/sceneRequests';
import {createDeployment} from '@veduta/test/operations/deployment';
import {startFaultyCluster} from '@veduta/test/operations/faults';
import {listProcesses} from '@veduta/test/operations/processTable';

const JOB_COUNT = Number(process.env.DRILL_JOB_COUNT ?? 200);
const INITIAL_CREDITS = JOB_COUNT * COSTS.recap;
const JOB_INTERVAL_MS = 3000;
const FAULT_INTERVAL_MS = 12_000;
const PROBE_INTERVAL_MS = 1000;
/** Longer than a job's deadline, which is when a job that was lost with its worker ends. */
const RETRY_OPTIONS = {timeout: 240_000, interval: 500};
const JOB_MIX = ['standard', 'standard', 'pro', 'standard', 'cancelled', 'standard', 'video', 'standard', 'standard', 'recap', 'standard', 'standard'];
const DEVICE_COUNT = 5;

const deployment = await createDeployment();
afterAll(deployment.deleteDeployment);

async function listScenes(device): Promise<Scene[]> {
  return (await device.client.get('/scenes', {params: {limit: 500}})).data.scenes;
}

async function buildRequest(device, index) {
  const imageIds = (await listScenes(device)).filter(scene => scene.kind === 'image' && scene.status === 'done').map(scene => scene.id);
  const jobType = JOB_MIX[index % JOB_MIX.length];
  if (jobType === 'video' && imageIds.length > 0) {
    return buildVideoRequest(imageIds[0]);
  }
  if (jobType === 'recap' && imageIds.length > 1) {
    return buildRecapRequest(imageIds.slice(0, 4));
  }
  const options = {style: STYLES[Math.floor(index / DEVICE_COUNT) % STYLES.length], quality: jobType === 'pro' ? 'pro' : 'standard'};
  const views = listViews({...options, hasWater: true});
  return buildImageRequest({...options, view: jobType === 'pro' ? 'aerial' : views[index % views.length], expectedCost: COSTS.pro});
}

/** Returns the statuses of each kind of free request while the faults run. */
async function probeFreeRoutes({client}, signal) {
  const statuses = {weather: [], newWeather: [], search: [], preview: []};
  for (let index = 0; !signal.aborted; index++) {
    const paths = {
      weather: '/weather?lat=48.86&lon=2.35',
      newWeather: `/weather?lat=${45 + (index % 300) / 100}&lon=${2 + Math.floor(index / 300)}`,
      search: '/places?q=Lyon',
      preview: `/previews?placeId=2988507&style=${STYLES[index % STYLES.length]}`,
    };
    await Promise.all(Object.entries(paths).map(async ([kind, path]) => statuses[kind].push((await client.get(path)).status)));
    await setTimeout(PROBE_INTERVAL_MS);
  }
  return statuses;
}

/** Repeats each request until it is accepted, which its id makes safe. */
async function submitJobs(devices) {
  for (let index = 0; index < JOB_COUNT; index++) {
    const device = devices[index % DEVICE_COUNT];
    const postUntilAccepted = (path, body) => vi.waitFor(async () => expect((await device.client.post(path, body)).status).toBeLessThan(300), RETRY_OPTIONS);
    const request = await vi.waitFor(() => buildRequest(device, index), RETRY_OPTIONS);
    await postUntilAccepted('/scenes', request);
    if (JOB_MIX[index % JOB_MIX.length] === 'cancelled') {
      await postUntilAccepted(`/scenes/${request.id}/cancel`, {});
    }
    await setTimeout(JOB_INTERVAL_MS);
  }
}

async function injectFaults(faults, signal) {
  const injectedNames = [];
  for (let round = 0; !signal.aborted; round++) {
    for (const [name, injectFault] of Object.entries(faults)) {
      await setTimeout(FAULT_INTERVAL_MS);
      await injectFault(round);
      injectedNames.push(name);
    }
  }
  return injectedNames;
}

function printCounts(title, labels) {
  const counts = [...new Set(labels)].sort().map(label => `${label}: ${labels.filter(other => other === label).length}`);
  process.stdout.write(`${title}. ${counts.join(', ')}\n`);
}

let cluster;
let probeStatuses;
let wallets: {device; scenes: Scene[]}[];

beforeAll(async () => {
  cluster = await startFaultyCluster(deployment);
  const devices = await Promise.all(Array.from({length: DEVICE_COUNT}, () => deployment.createFundedDevice(cluster.apiUrl, INITIAL_CREDITS)));
  const submission = new AbortController();
  const probeDevice = await deployment.createFundedDevice(cluster.healthyApiUrl, 1);
  const [statuses, faultNames] = await Promise.all([
    probeFreeRoutes(probeDevice, submission.signal),
    injectFaults(cluster.faults, submission.signal),
    submitJobs(devices).finally(() => submission.abort()),
  ]);
  await vi.waitFor(async () => expect(await deployment.database.$count(scenes, HAS_OPEN_JOB)).toBe(0), RETRY_OPTIONS);

  wallets = await Promise.all(devices.map(async device => ({device, scenes: await listScenes(device)})));
  const outcomes = wallets.flatMap(wallet => wallet.scenes.map(scene => `${scene.kind} ${scene.failureReason ?? scene.status}`));
  probeStatuses = statuses;
  Object.entries(statuses).forEach(([kind, kindStatuses]) => printCounts(kind, kindStatuses));
  printCounts('Faults', faultNames);
  printCounts('Jobs', outcomes);
});

const filterDoneScenes = (walletScenes: Scene[]) => walletScenes.filter(scene => scene.status === 'done');

it('has exactly one scene per job', () => {
  expect(wallets.flatMap(wallet => wallet.scenes)).toHaveLength(JOB_COUNT);
});

it('paints between faults', () => {
  expect(wallets.flatMap(wallet => filterDoneScenes(wallet.scenes)).length).toBeGreaterThan(JOB_COUNT / 3);
});

it.each(['weather', 'search'])('answers every %s request', kind => {
  expect(new Set(probeStatuses[kind])).toEqual(new Set([200]));
});

it('fails uncached weather only as weather_unavailable', () => {
  expect(probeStatuses.newWeather.filter(status => status !== 200 && status !== 502)).toEqual([]);
});

it('draws previews between paid jobs', () => {
  expect(probeStatuses.preview).toContain(200);
});

it('charges for done scenes only', async () => {
  for (const wallet of wallets) {
    const spentCredits = filterDoneScenes(wallet.scenes).reduce((sum, scene) => sum + scene.costCredits, 0);
    expect((await getCredits(wallet.device)).total).toBe(INITIAL_CREDITS - spentCredits);
  }
  await expectConsistentLedger(deployment.database);
});

it('serves the complete files of every done scene', async () => {
  for (const {device, scenes: walletScenes} of wallets) {
    for (const {files, originalByteCount} of filterDoneScenes(walletScenes)) {
      const responses = await Promise.all([files.original, files.preview, files.thumbnail].map(link => device.client.get(link, {responseType: 'arraybuffer'})));
      expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
      expect(responses[0].data.length).toBe(originalByteCount);
    }
  }
});

it('has no other files after the cleaner has run', async () => {
  const doneSceneIds = wallets.flatMap(wallet => filterDoneScenes(wallet.scenes)).map(scene => scene.id);
  await waitUntil(async () => expect((await readdir(deployment.filesDirectory)).sort()).toEqual(doneSceneIds.sort()));
});

it('leaves no process after SIGTERM', async () => {
  const listChromiumProcesses = async () => (await listProcesses()).filter(entry => entry.command.includes(deployment.directory));
  expect(await listChromiumProcesses()).not.toEqual([]);
  expect(await cluster.stopServers()).toEqual([0, 0, 0, 0]);
  await waitUntil(async () => expect(await listChromiumProcesses()).toEqual([]));
});
