import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {PARIS, TOKYO} from '@veduta/domain/testing/buildScene';
import {convertTemperature} from '@veduta/domain/weather/units';
import {buildPaintedScene} from '@veduta/server/testing/mockPainter';
import {createFundedDevice} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, buildRecapRequest, buildVideoRequest, createScene} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestDevice, type TestServer} from '@veduta/server/testing/testServer';

let server: TestServer;
let device: TestDevice;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.setTime('2027-04-14T10:00:00Z');
  device = await createFundedDevice(server);
});
afterAll(() => server.stop());

it.each([
  {temp: 9.3, unit: 'F', expected: 49},
  {temp: 9.16, unit: 'F', expected: 48},
  {temp: 9.46, unit: 'C', expected: 9},
])('keeps $temp °C precise enough to read $expected °$unit', async ({temp, unit, expected}) => {
  const {weather} = buildImageRequest();
  const scene = await createScene(device, buildImageRequest({weather: {...weather, temp}}));
  expect(convertTemperature(scene.weather.temp, unit)).toBe(expected);
});

it("gives a video the time of its parent's weather", async () => {
  const parent = await createScene(device);
  server.clock.setTime('2027-09-01T10:00:00Z');
  expect(await createScene(device, buildVideoRequest(parent.id))).toMatchObject({parentCreatedAt: '2027-04-14T12:00:00+02:00'});
});

it("gives a video the event that its parent's painter reported", async () => {
  server.painter.paintImage.mockResolvedValueOnce({...buildPaintedScene('image'), layout: {}, event: 'regatta'});
  const parent = await createScene(device);
  expect((await createScene(device, buildVideoRequest(parent.id))).event).toBe('regatta');
});

describe('a recap', () => {
  /** Makes a recap, on a phone in Los Angeles, of a scene of Paris and a later one of the given place. */
  async function createRecap({id: placeId, lat, lon}) {
    const firstScene = await createScene(device);
    server.clock.setTime('2027-04-20T20:00:00Z');
    const lastScene = await createScene(device, buildImageRequest({placeId, lat, lon}));
    return createScene(device, {...buildRecapRequest([firstScene.id, lastScene.id]), utcOffset: '-07:00'});
  }

  it('says what it covers', async () => {
    expect((await createRecap(TOKYO)).recap).toEqual({title: 'April', from: '2027-04-14', to: '2027-04-21', placeIds: [PARIS.id, TOKYO.id], checksum: expect.any(Number)});
  });

  it("of several cities is dated in the phone's zone", async () => {
    expect((await createRecap(TOKYO)).createdAt).toBe('2027-04-20T13:00:00-07:00');
  });

  it("of one city is dated in that city's zone", async () => {
    expect((await createRecap(PARIS)).createdAt).toBe('2027-04-20T22:00:00+02:00');
  });
});
