import {expect, it} from 'vitest';

import {previews} from '@veduta/server/previews/tables';
import {createFundedDevice, startPausedJob, startServerForTest, waitForEmptyQueue} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, createScene, waitUntil} from '@veduta/server/testing/sceneRequests';

const PARIS = {placeId: '2988507', style: 'pixel'};

async function setUpPreviews(settings = {}) {
  const server = await startServerForTest({settings});
  const device = await createFundedDevice(server);
  const requestPreview = (params = PARIS) => device.client.get('/previews', {params});
  /** Resolves to the painter's input, which the mock painter returns as the image. */
  const waitForPreview = (params = PARIS) =>
    waitUntil(async () => {
      const {status, data} = await requestPreview(params);
      expect(status).toBe(200);
      return data;
    });
  return {server, device, requestPreview, waitForPreview};
}

it('answers 202 with Retry-After until the preview is drawn', async () => {
  const {requestPreview} = await setUpPreviews();
  expect(await requestPreview()).toMatchObject({status: 202, headers: {'retry-after': '1'}});
});

it.each([
  [PARIS, {type: 'scene', brief: {style: 'pixel', view: 'town', quality: 'standard', phrase: {precipitation: 'none', time: 'day'}}}],
  [{...PARIS, view: 'closeUp', time: 'night'}, {brief: {landmarkIds: ['paris/eiffelTower'], localTime: '2027-04-15T23:00:00+02:00'}}],
  [{...PARIS, style: 'clay'}, {type: 'clay'}],
  [{landmarkId: 'paris/notreDame'}, {type: 'landmark', landmarkId: 'paris/notreDame'}],
])('draws %o', async (params, expectedSubject) => {
  const {waitForPreview} = await setUpPreviews();
  expect(await waitForPreview(params)).toMatchObject(expectedSubject);
});

it.each([
  [{...PARIS, view: 'globe'}, 400, 'view'],
  [{placeId: PARIS.placeId}, 400, 'style'],
  [{...PARIS, placeId: 'unknown'}, 404, 'placeId'],
  [{landmarkId: 'paris/unknown'}, 404, 'landmarkId'],
])('refuses %o', async (params, status, field) => {
  const {requestPreview} = await setUpPreviews();
  expect(await requestPreview(params)).toMatchObject({status, data: {message: expect.stringContaining(field)}});
});

it('draws once for simultaneous requests', async () => {
  const {server, waitForPreview} = await setUpPreviews();
  await Promise.all(Array.from({length: 8}, () => waitForPreview()));
  await waitForEmptyQueue(server);
  expect(server.painter.paintPreview).toHaveBeenCalledTimes(1);
});

it('waits for a paid job that arrived later', async () => {
  const {server, device, requestPreview} = await setUpPreviews();
  const {resumePainter} = await startPausedJob(server, device);
  await requestPreview();
  await createScene(device, buildImageRequest(), 'queued');
  resumePainter();
  await waitForEmptyQueue(server);
  expect(server.painter.paintPreview.mock.invocationCallOrder[0]).toBeGreaterThan(server.painter.paintImage.mock.invocationCallOrder[1]);
});

it('is renewed in the next month', async () => {
  const {server, waitForPreview} = await setUpPreviews();
  await waitForPreview();
  server.clock.setTime('2027-05-01T00:00:00Z');
  expect((await waitForPreview()).brief.localTime).toMatch(/^2027-05/);
});

it('is renewed by a new painter', async () => {
  const {server, requestPreview, waitForPreview} = await setUpPreviews();
  await waitForPreview();
  server.painter.version = '2';
  server.painter.paintPreview.mockResolvedValue(Buffer.from('renewed'));
  await waitUntil(async () => expect((await requestPreview()).data).toBe('renewed'));
});

it('is not drawn again for a minute after a failure', async () => {
  const {server, requestPreview} = await setUpPreviews();
  server.painter.paintPreview.mockRejectedValue(new Error('Scripted failure'));
  const callCounts = [];
  for (const delaySeconds of [0, 59, 1]) {
    server.clock.advanceSeconds(delaySeconds);
    await requestPreview();
    await waitForEmptyQueue(server);
    callCounts.push(server.painter.paintPreview.mock.calls.length);
  }
  expect(callCounts).toEqual([1, 1, 2]);
});

it('counts only new previews toward the limit of an address', async () => {
  const {requestPreview, waitForPreview} = await setUpPreviews({MAX_NEW_PREVIEWS_PER_ADDRESS_PER_HOUR: 1});
  await waitForPreview();
  expect([(await requestPreview({...PARIS, style: 'clay'})).status, (await requestPreview()).status]).toEqual([429, 200]);
});

it('refuses a preview past MAX_QUEUED_PREVIEWS', async () => {
  const {server, device, requestPreview} = await setUpPreviews({MAX_QUEUED_PREVIEWS: 1});
  await startPausedJob(server, device);
  await requestPreview();
  expect((await requestPreview({...PARIS, style: 'clay'})).data.code).toBe('queue_full');
});

it('evicts the least recently used preview', async () => {
  const {server, waitForPreview} = await setUpPreviews({MAX_STORED_PREVIEWS: 2});
  for (const style of ['pixel', 'papercut', 'pixel', 'watercolor']) {
    server.clock.advanceSeconds(3600);
    await waitForPreview({...PARIS, style});
  }
  const rows = await server.database.select().from(previews);
  expect(rows.map(({image}) => JSON.parse(image).brief.style).sort()).toEqual(['pixel', 'watercolor']);
});
