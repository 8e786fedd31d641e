import sharp from 'sharp';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {startTemporaryServer} from '@veduta/dev/server/temporaryServer';
import {getLocalDate} from '@veduta/domain/time';
import {createHttpClient} from '@veduta/server/testing/httpClient';
import {buildImageRequest, createScene, getCredits, waitForSceneStatus} from '@veduta/server/testing/sceneRequests';
import {createTestClock} from '@veduta/server/testing/testClock';

const clock = createTestClock();
let server;
let device;

const setPainterMode = mode => device.client.put('/dev/painter', {mode});

beforeAll(async () => {
  server = await startTemporaryServer({painterMode: 'quick', painterScale: 0.1, clock, environment: {LOG_LEVEL: 'silent'}});
});
afterAll(() => server.stop());

beforeEach(async () => {
  const {token} = (await createHttpClient(server.url).post('/devices', {})).data;
  device = {client: createHttpClient(server.url, token)};
  await device.client.post('/dev/credits', {pack: 10});
  await setPainterMode('quick');
});

async function measureEntropy(scene) {
  const {data} = await device.client.get(scene.files.original, {responseType: 'arraybuffer'});
  return (await sharp(data).stats()).entropy;
}

describe('the painter switch', () => {
  it('selects the real painter', async () => {
    await setPainterMode('real');
    expect(await measureEntropy(await createScene(device))).toBeGreaterThan(4);
  });

  it('selects the quick painter', async () => {
    expect(await measureEntropy(await createScene(device))).toBeLessThan(1);
  });

  it('selects a painter error', async () => {
    await setPainterMode('fail');
    expect((await createScene(device, buildImageRequest(), 'failed')).failureReason).toBe('painter_error');
  });

  it('selects a job that runs until its deadline', async () => {
    await setPainterMode('hang');
    const scene = await createScene(device, buildImageRequest(), 'running');
    clock.advanceSeconds(180);
    expect((await waitForSceneStatus(device, scene.id, 'failed')).failureReason).toBe('timeout');
  });
});

it("fills the gallery with free scenes, three of them on today's date in earlier years", async () => {
  const {sceneIds} = (await device.client.post('/dev/gallery', {count: 4, today: '2027-01-05'})).data;
  const scenes = await Promise.all(sceneIds.map(id => waitForSceneStatus(device, id, 'done')));
  expect(scenes.map(scene => getLocalDate(scene.createdAt))).toEqual(['2026-01-05', '2025-01-05', '2024-01-05', '2025-12-27']);
  expect((await getCredits(device)).total).toBe(10);
});

it.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost.example', undefined],
])('answers a request from the origin %s with the allowed origin %s', async (origin, expectedOrigin) => {
  const response = await device.client.get('/health', {headers: {origin}});
  expect(response.headers['access-control-allow-origin']).toBe(expectedOrigin);
});
