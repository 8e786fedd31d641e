import {afterAll, describe, expect, it} from 'vitest';

import {formatRecoveryCode} from '@veduta/domain/recoveryCode';
import {addPackCredits} from '@veduta/server/credits/testing/addPackCredits';
import {createFundedDevice, dumpDatabase, startServerForTest} from '@veduta/server/testing/sceneFixtures';
import {createScene} from '@veduta/server/testing/sceneRequests';
import {startTestServer} from '@veduta/server/testing/testServer';

const UNKNOWN_CODE = '0000-0000-0000-0000-0000';

const server = await startTestServer();
afterAll(server.stop);

async function requestRecoveryCode(device) {
  return (await device.client.post('/credits/recovery-code', {})).data.recoveryCode;
}

function postRecoveryCode(device, recoveryCode) {
  return device.client.post('/purchases/restore', {recoveryCode});
}

describe('GET /credits', () => {
  it('starts at zero', async () => {
    const {data} = await (await server.createDevice()).client.get('/credits');
    expect(data).toMatchObject({balance: {subscription: 0, pack: 0}, subscription: {status: 'none'}, pendingProOffer: false});
  });
});

describe('GET /credits/ledger', () => {
  it('neither repeats nor skips an event when one is added between pages', async () => {
    const device = await createFundedDevice(server, 1);
    await addPackCredits(server.database, device.walletId, 2);
    await addPackCredits(server.database, device.walletId, 3);
    const {data: firstPage} = await device.client.get('/credits/ledger?limit=2');
    await addPackCredits(server.database, device.walletId, 4);
    const {data: secondPage} = await device.client.get(`/credits/ledger?limit=2&cursor=${firstPage.nextCursor}`);

    expect([...firstPage.events, ...secondPage.events].map(({entries}) => entries[0].delta)).toEqual([3, 2, 1]);
    expect(secondPage.nextCursor).toBeNull();
  });

  it.each(['cursor=abc', 'cursor=1e30', 'limit=0', 'limit=201'])('refuses %s', async query => {
    expect((await (await server.createDevice()).client.get(`/credits/ledger?${query}`)).status).toBe(400);
  });
});

describe('a recovery code', () => {
  it('is the same each time that a device asks', async () => {
    const device = await server.createDevice();
    expect(await requestRecoveryCode(device)).toBe(await requestRecoveryCode(device));
  });

  it('is neither stored nor logged', async () => {
    const device = await server.createDevice();
    const code = await requestRecoveryCode(device);
    await postRecoveryCode(device, code);
    expect([await dumpDatabase(server), ...server.logLines].join()).not.toContain(code);
  });

  it('brings credits and scenes to another device, typed in lower case with dashes', async () => {
    const [oldDevice, newDevice] = [await createFundedDevice(server, 5), await server.createDevice()];
    const scene = await createScene(oldDevice);
    const {data} = await postRecoveryCode(newDevice, formatRecoveryCode(await requestRecoveryCode(oldDevice)).toLowerCase());

    expect(data).toMatchObject({outcome: 'restored', credits: {balance: {pack: 4}}});
    expect((await newDevice.client.get('/scenes')).data.scenes).toMatchObject([{id: scene.id}]);
  });

  it('that is unknown leaves the device in its wallet', async () => {
    const device = await server.createDevice();
    expect((await postRecoveryCode(device, UNKNOWN_CODE)).data).toMatchObject({outcome: 'nothing_found', credits: {purchaseUserId: device.walletId}});
  });

  it('that is too short is refused with its required length', async () => {
    const {data} = await postRecoveryCode(await server.createDevice(), 'ABCD');
    expect(data).toEqual({code: 'invalid_request', message: expect.stringContaining('20 letters and digits')});
  });

  it('is rate-limited per address, so that a new device gains no attempts', async () => {
    const limitedServer = await startServerForTest({settings: {MAX_RESTORES_PER_ADDRESS_PER_HOUR: 2}});
    const statuses = [];
    for (let attempt = 0; attempt < 3; attempt++) {
      statuses.push((await postRecoveryCode(await limitedServer.createDevice(), UNKNOWN_CODE)).status);
    }
    expect(statuses).toEqual([200, 200, 429]);
  });
});
