import {afterAll, beforeEach, describe, expect, it} from 'vitest';

import {createFundedDevice, waitForEmptyQueue} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, getCredits} from '@veduta/server/testing/sceneRequests';
import {startTestServer} from '@veduta/server/testing/testServer';

const server = await startTestServer();
afterAll(server.stop);

let device;
const setSwitch = (isOn, timezone = 'Europe/Paris') => device.client.put('/credits/daily-scene', {isOn, timezone});

async function requestDailyAt(time, overrides = {}) {
  await waitForEmptyQueue(server);
  server.clock.setTime(time);
  return (await device.client.post('/scenes', buildImageRequest({isDaily: true, ...overrides}))).status;
}

const NEXT_MORNING = '2027-04-15T06:00:00+02:00';

beforeEach(async () => {
  server.clock.setTime('2027-04-14T12:00:00+02:00');
  device = await createFundedDevice(server);
});

it('is off by default', async () => {
  expect(await requestDailyAt(NEXT_MORNING)).toBe(409);
});

it('refuses an unknown time zone', async () => {
  expect((await setSwitch(true, 'Mars/Olympus')).data.message).toMatch(/^timezone: /);
});

describe('switched on at noon', () => {
  beforeEach(() => setSwitch(true));

  it.each([
    ['2027-04-14T13:00:00+02:00', 409],
    ['2027-04-15T05:59:00+02:00', 409],
    [NEXT_MORNING, 201],
    ['2027-04-17T01:00:00+02:00', 409],
  ])('answers a request at %s with %i', async (time, expectedStatus) => {
    expect(await requestDailyAt(time)).toBe(expectedStatus);
  });

  it('charges once for simultaneous requests', async () => {
    await Promise.all([1, 2, 3].map(() => requestDailyAt('2027-04-20T08:00:00+02:00')));
    expect((await getCredits(device)).total).toBe(19);
  });

  it('waits 20 hours after a charge, also in a new time zone', async () => {
    await requestDailyAt(NEXT_MORNING);
    await setSwitch(false);
    await setSwitch(true, 'Asia/Tokyo');
    expect([await requestDailyAt('2027-04-16T08:59:00+09:00'), await requestDailyAt('2027-04-16T09:00:00+09:00')]).toEqual([409, 201]);
  });

  it('stays due after a refusal', async () => {
    await requestDailyAt(NEXT_MORNING, {expectedCost: 0});
    expect(await requestDailyAt(NEXT_MORNING)).toBe(201);
  });

  it('refuses Pro quality', async () => {
    expect(await requestDailyAt(NEXT_MORNING, {quality: 'pro', expectedCost: 3})).toBe(400);
  });

  it('has its own type in the ledger', async () => {
    await requestDailyAt(NEXT_MORNING);
    expect((await device.client.get('/credits/ledger')).data.events[0].type).toBe('daily');
  });

  it('is switched off by a purge', async () => {
    await device.client.post('/purge', {id: crypto.randomUUID()});
    expect(await requestDailyAt(NEXT_MORNING)).toBe(409);
  });

  it('is switched off by a restore', async () => {
    const {client} = await server.createDevice();
    await client.post('/purchases/restore', (await device.client.post('/credits/recovery-code')).data);
    expect(await requestDailyAt(NEXT_MORNING)).toBe(409);
  });
});
