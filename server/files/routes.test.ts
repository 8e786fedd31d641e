import fc from 'fast-check';
import {afterAll, beforeAll, describe, expect, it, onTestFinished, vi} from 'vitest';

import {buildPaintedScene} from '@veduta/server/testing/mockPainter';
import {createFundedDevice, startServerForTest} from '@veduta/server/testing/sceneFixtures';
import {buildVideoRequest, createScene, waitUntil} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

const CONTENT = 'abcdefghijklmnopqrstuvwxyz';

let server: TestServer;
let image;
let video;
beforeAll(async () => {
  server = await startTestServer();
  server.painter.paintVideo.mockResolvedValueOnce({...buildPaintedScene(CONTENT), durationSeconds: 6});
  const device = await createFundedDevice(server);
  image = await createScene(device);
  video = await createScene(device, buildVideoRequest(image.id));
});
afterAll(() => server.stop());

const getRange = range => server.client.get(video.files.original, {headers: {range}});

it.each([
  ['original', 'video/mp4', CONTENT],
  ['preview', 'image/jpeg', 'preview'],
  ['thumbnail', 'image/jpeg', 'thumbnail'],
])("serves a video's %s without a bearer token", async (name, contentType, expectedContent) => {
  expect(await server.client.get(video.files[name])).toMatchObject({status: 200, data: expectedContent, headers: {'content-type': contentType}});
});

it('answers HEAD with the size that the scene states', async () => {
  expect((await server.client.head(video.files.original)).headers).toMatchObject({'content-length': String(video.originalByteCount), 'accept-ranges': 'bytes'});
});

describe('a Range header', () => {
  it('selects any range, clamped to the end of the file', async () => {
    const property = fc.asyncProperty(fc.nat(25), fc.nat(40), async (start, extraLength) => {
      const end = Math.min(start + extraLength, 25);
      const expected = {status: 206, data: CONTENT.slice(start, end + 1), headers: {'content-range': `bytes ${start}-${end}/26`}};
      expect(await getRange(`bytes=${start}-${start + extraLength}`)).toMatchObject(expected);
    });
    await fc.assert(property, {numRuns: 30});
  });

  it.each(['bytes=23-', 'bytes=-3'])('%s selects the end of the file', async range => {
    expect(await getRange(range)).toMatchObject({status: 206, data: 'xyz'});
  });

  it.each(['bytes=0-1,5-6', 'lines=1-2', 'bytes=-100'])('%s gets the whole file', async range => {
    expect((await getRange(range)).data).toBe(CONTENT);
  });

  it('past the end of the file is refused', async () => {
    expect(await getRange('bytes=26-')).toMatchObject({status: 416, headers: {'content-range': 'bytes */26'}});
  });
});

describe('a link', () => {
  it.each([
    ['a later expiry', link => link.replace('expires=', 'expires=9')],
    ['a truncated signature', link => link.slice(0, -1)],
    ["another scene's id", link => link.replace(video.id, image.id)],
  ])('with %s is refused', async (_name, changeLink) => {
    expect(await server.client.get(changeLink(video.files.preview))).toMatchObject({status: 403, data: {code: 'invalid_link'}});
  });

  it("cannot name a path outside the scene's files", async () => {
    const link = video.files.preview.replace('preview.jpg', encodeURIComponent(`../${image.id}/preview.jpg`));
    expect((await server.client.get(link)).status).toBe(400);
  });

  it('expires after a day', async () => {
    server.clock.advanceSeconds(86_400);
    onTestFinished(() => server.clock.advanceSeconds(-86_400));
    expect(await server.client.get(video.files.preview)).toMatchObject({status: 403, data: {code: 'invalid_link'}});
  });
});

it('closes the file of a stalled download', async () => {
  const api = await startServerForTest({settings: {DOWNLOAD_TIMEOUT_SECONDS: 1}});
  const {id, files} = await createScene(await createFundedDevice(api));
  await api.context.fileStore.writeFile(`${id}/original.jpg`, Buffer.alloc(32 * 1024 * 1024));
  const readFile = vi.spyOn(api.context.fileStore, 'readFile');
  const {data: unreadBody} = await api.client.get(files.original, {responseType: 'stream'});
  onTestFinished(() => void unreadBody.destroy());
  await waitUntil(() => expect(readFile.mock.settledResults[0].value.destroyed).toBe(true));
});
