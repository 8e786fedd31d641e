import {execFile} from 'node:child_process';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import sharp from 'sharp';
import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';

import {IMAGE_SIZES} from '@veduta/domain/framing';
import {buildImageRequest, createScene} from '@veduta/server/testing/sceneRequests';
import {BUILD_DIRECTORY, createDeployment, stopProcess} from '@veduta/test/operations/deployment';

const releaseDirectory = await mkdtemp(path.join(tmpdir(), 'veduta-release-'));

beforeAll(async () => {
  await cp(BUILD_DIRECTORY, releaseDirectory, {recursive: true});
  await promisify(execFile)('npm', ['ci', '--omit=dev', '--prefer-offline', '--no-audit', '--no-fund'], {cwd: releaseDirectory});
});
afterAll(() => rm(releaseDirectory, {recursive: true}));

async function createTestDeployment() {
  const deployment = await createDeployment(releaseDirectory);
  onTestFinished(deployment.deleteDeployment);
  return deployment;
}

it('paints a picture outside the checkout, with production dependencies alone', async () => {
  const deployment = await createTestDeployment();
  const server = await deployment.startProcess();
  const device = await deployment.createFundedDevice(server.url, 1);

  const scene = await createScene(device);

  const picture = sharp((await device.client.get(scene.files.original, {responseType: 'arraybuffer'})).data);
  expect(await picture.metadata()).toMatchObject({format: 'jpeg', ...IMAGE_SIZES.standard});
  expect((await picture.stats()).entropy).toBeGreaterThan(4);
});

it('finishes the running job on SIGTERM, with the API and the worker started together but apart', async () => {
  const deployment = await createTestDeployment();
  const [api, worker] = await Promise.all([deployment.startProcess({ROLE: 'api'}), deployment.startProcess({ROLE: 'worker'})]);
  const device = await deployment.createFundedDevice(api.url, 3);
  const scene = await createScene(device, buildImageRequest({quality: 'pro', expectedCost: 3}), 'running');

  expect(await stopProcess(worker.child, 'SIGTERM')).toBe(0);

  expect((await device.client.get(`/scenes/${scene.id}`)).data.status).toBe('done');
});

it('starts a worker without the WeatherKit key', async () => {
  const deployment = await createTestDeployment();
  const worker = await deployment.startProcess({ROLE: 'worker', WEATHERKIT_PRIVATE_KEY: ''});
  expect((await fetch(`${worker.url}/health`)).status).toBe(200);
});

it('has no dev routes', async () => {
  const deployment = await createTestDeployment();
  const api = await deployment.startProcess({ROLE: 'api'});
  const device = await deployment.createFundedDevice(api.url, 1);
  expect((await device.client.post('/dev/credits', {pack: 50})).status).toBe(404);
});

it.each([
  ['PORT', 'eighty'],
  ['WEATHERKIT_PRIVATE_KEY', ''],
  ['CHROMIUM_PATH', path.join(releaseDirectory, 'missing')],
])('stops with one line that names an invalid %s', async (name, value) => {
  const deployment = await createTestDeployment();
  await expect(deployment.startProcess({[name]: value})).rejects.toThrow(new RegExp(`^Exit code 1: .*${name}.*\n$`));
});
