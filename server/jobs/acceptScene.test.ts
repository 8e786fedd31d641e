import {randomUUID} from 'node:crypto';

import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createFundedDevice, dumpDatabase, startPausedJob} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, buildRecapRequest, buildVideoRequest, createScene, getCredits, waitForSceneStatus} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

const TOKYO = {lat: 35.69, lon: 139.69, placeId: '1850147'};
const VERSAILLES = {lat: 48.8, lon: 2.13, placeId: '2969679'};

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const getLastBrief = () => server.painter.paintImage.mock.lastCall[0];

describe('an image', () => {
  it('ends as a done scene of the place, at its local time', async () => {
    const scene = await createScene(await createFundedDevice(server), buildImageRequest(TOKYO));
    expect(scene).toMatchObject({kind: 'image', place: {name: 'Tokyo'}, createdAt: '2027-04-14T19:00:00+09:00', costCredits: 1, remoteKey: `${scene.id}/original.jpg`});
  });

  it.each([
    ['standard', 19],
    ['pro', 17],
  ])('of %s quality leaves %i of 20 credits', async (quality, expectedTotal) => {
    const device = await createFundedDevice(server);
    await createScene(device, buildImageRequest({quality, expectedCost: 3}));
    expect((await getCredits(device)).total).toBe(expectedTotal);
  });

  it('gives the painter a brief with the landmarks, weather, time and style', async () => {
    const request = buildImageRequest({style: 'pixel'});
    await createScene(await createFundedDevice(server), request);
    expect(getLastBrief()).toMatchObject({
      listedCityId: 'paris',
      landmarkIds: expect.arrayContaining(['paris/eiffelTower']),
      phrase: request.weather.phrase,
      localTime: '2027-04-14T12:00:00+02:00',
      style: 'pixel',
    });
  });

  it("has the names in the request's language, and the prompt in English", async () => {
    const scene = await createScene(await createFundedDevice(server), buildImageRequest({...TOKYO, language: 'de'}));
    expect([scene.place.name, getLastBrief().place.name]).toEqual(['Tokio', 'Tokio']);
    expect(scene.prompt).toMatch(/^A miniature of .*Tokyo by day, with .*Tokyo Tower/);
  });

  it("has a nearby city's landmarks only on request", async () => {
    const device = await createFundedDevice(server);
    const regionalScene = await createScene(device, buildImageRequest(VERSAILLES));
    const nearbyCityScene = await createScene(device, buildImageRequest({...VERSAILLES, useNearbyCity: true}));
    expect(regionalScene.landmarks).toEqual([]);
    expect(nearbyCityScene).toMatchObject({place: {name: 'Versailles'}, landmarks: expect.arrayContaining(['Eiffel Tower'])});
  });

  it("does not store the request's coordinates", async () => {
    await createScene(await createFundedDevice(server), buildImageRequest({lat: 48.8867, lon: 2.3231}));
    expect(await dumpDatabase(server)).not.toMatch(/[ >](48\.8[89]|2\.32)/);
  });

  it("takes seeds that count up from each wallet's own start", async () => {
    const [first, second] = [await createFundedDevice(server), await createFundedDevice(server)];
    const seeds = [];
    for (const device of [first, second, first]) {
      await createScene(device);
      seeds.push(getLastBrief().seed);
    }
    expect(seeds[2]).toBe(seeds[0] + 1);
    expect(seeds[1]).not.toBe(seeds[0]);
  });
});

describe('a known id', () => {
  it('returns its scene although the balance is now too low', async () => {
    const device = await createFundedDevice(server, 1);
    const request = buildImageRequest();
    const scene = await createScene(device, request);
    expect(await device.client.post('/scenes', request)).toMatchObject({status: 200, data: scene});
  });

  it('holds once when it is sent many times at once, in either case', async () => {
    const device = await createFundedDevice(server);
    const request = buildImageRequest();
    const ids = [request.id, request.id.toUpperCase(), request.id, request.id.toUpperCase()];
    const responses = await Promise.all(ids.map(id => device.client.post('/scenes', {...request, id})));
    await waitForSceneStatus(device, request.id, 'done');
    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 201]);
    expect((await getCredits(device)).total).toBe(19);
  });

  it('belongs to one of two wallets that send it at once', async () => {
    const devices = [await createFundedDevice(server), await createFundedDevice(server)];
    const request = buildImageRequest();
    const responses = await Promise.all(devices.map(device => device.client.post('/scenes', request)));
    expect(responses.map(response => response.status).sort()).toEqual([201, 404]);
  });
});

describe('a video', () => {
  it("animates its parent's brief and layout", async () => {
    const device = await createFundedDevice(server);
    const parent = await createScene(device);
    const video = await createScene(device, buildVideoRequest(parent.id));
    expect(server.painter.paintVideo.mock.lastCall[0]).toEqual({brief: getLastBrief(), layout: {seed: getLastBrief().seed}});
    expect(video).toMatchObject({parentSceneId: parent.id, place: parent.place, costCredits: 5, durationSeconds: 6, remoteKey: `${video.id}/original.mp4`});
  });
});

describe('a recap', () => {
  it("gives the painter each frame's caption and image, in the request's order", async () => {
    const device = await createFundedDevice(server);
    const [first, second] = [await createScene(device), await createScene(device)];
    const {seed} = getLastBrief();
    const recap = await createScene(device, buildRecapRequest([second.id, first.id]));
    expect((await server.client.get(recap.files.original)).data).toBe(`April\nDay 1: image ${seed}\nDay 2: image ${seed - 1}`);
  });

  it('takes its place from the last frame', async () => {
    const device = await createFundedDevice(server);
    const [paris, tokyo] = [await createScene(device), await createScene(device, buildImageRequest(TOKYO))];
    expect(await createScene(device, buildRecapRequest([paris.id, tokyo.id]))).toMatchObject({place: tokyo.place, frameCount: 2, costCredits: 8});
  });
});

describe.each([
  ['a video', (sourceId: string) => buildVideoRequest(sourceId)],
  ['a recap', (sourceId: string, validId: string) => buildRecapRequest([validId, sourceId])],
])('the source of %s', (_name, buildRequest) => {
  it.each([
    ['an unknown id', async () => ({id: randomUUID()})],
    ["another wallet's image", async () => createScene(await createFundedDevice(server))],
    ['a video', (device, image) => createScene(device, buildVideoRequest(image.id))],
    ['a running image', device => startPausedJob(server, device)],
  ])('cannot be %s', async (_description, createSource) => {
    const device = await createFundedDevice(server);
    const image = await createScene(device);
    const source = await createSource(device, image);
    const creditsBefore = await getCredits(device);
    expect(await device.client.post('/scenes', buildRequest(source.id, image.id))).toMatchObject({status: 404, data: {code: 'not_found'}});
    expect(await getCredits(device)).toEqual(creditsBefore);
  });
});

describe('a refused request', () => {
  const generateIds = (length: number) => Array.from({length}, () => randomUUID());

  it.each([
    ['an unknown style', buildImageRequest({style: 'oil'}), 400, 'body/style'],
    ['an unknown kind', buildImageRequest({kind: 'song'}), 400, 'body/kind'],
    ['a latitude out of range', buildImageRequest({lat: 91}), 400, 'body/lat'],
    ['an id that is not a UUID', buildImageRequest({id: '../a'}), 400, 'body/id'],
    ['no expectedCost', buildImageRequest({expectedCost: undefined}), 400, 'body/expectedCost'],
    ['a recap of 1 frame', buildRecapRequest(generateIds(1)), 400, 'body/frames'],
    ['a recap of 61 frames', buildRecapRequest(generateIds(61)), 400, 'body/frames'],
    ['a control character in a title', {...buildRecapRequest(generateIds(2)), title: 'a\u0000'}, 400, 'body/title'],
    ['a point in the ocean', buildImageRequest({lat: -45, lon: -130}), 404, 'No town'],
    ['an unknown placeId', buildImageRequest({placeId: 'nowhere'}), 404, 'placeId'],
    ['a cost above expectedCost', buildImageRequest({expectedCost: 0}), 409, 'expectedCost'],
    ['a cost above the balance', buildImageRequest({quality: 'pro', expectedCost: 3}), 402, 'balance'],
  ])('with %s names the cause and changes nothing', async (_name, request, expectedStatus, expectedMessage) => {
    const device = await createFundedDevice(server, 2);
    expect(await device.client.post('/scenes', request)).toMatchObject({status: expectedStatus, data: {message: expect.stringContaining(expectedMessage)}});
    expect((await getCredits(device)).total).toBe(2);
    expect((await device.client.get('/scenes')).data.scenes).toEqual([]);
  });
});
