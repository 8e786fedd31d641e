import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {MAX_LIMIT} from '@veduta/server/settings';
import {createFundedDevice} from '@veduta/server/testing/sceneFixtures';
import {createScene, getCredits, joinWallet} from '@veduta/server/testing/sceneRequests';
import {startTestServer, type TestServer} from '@veduta/server/testing/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({settings: {MAX_RESTORES_PER_ADDRESS_PER_HOUR: MAX_LIMIT, MAX_NEW_DEVICES_PER_ADDRESS_PER_HOUR: MAX_LIMIT}});
});
afterAll(() => server.stop());

const requestCode = async (device, suffix = '') => (await device.client.post(`/credits/recovery-code${suffix}`, {})).data.recoveryCode;
const leaveWallet = device => device.client.delete('/devices/me');
const listOtherDevices = async device => (await device.client.get('/devices/others')).data.devices;
const getChanges = async device => (await device.client.get('/scenes/changes')).data;

/** Two devices of one wallet with 20 credits. */
async function createDevicePair() {
  const [first, second] = [await createFundedDevice(server), await server.createDevice()];
  await joinWallet(second, first);
  return [first, second];
}

async function restoreOnNewDevice(recoveryCode: string) {
  const device = await server.createDevice();
  return (await device.client.post('/purchases/restore', {recoveryCode})).data;
}

describe('GET /devices/others', () => {
  it('is empty for the only device of a wallet', async () => {
    expect(await listOtherDevices(await server.createDevice())).toEqual([]);
  });

  it('says when each other device was last used', async () => {
    const [first, second] = await createDevicePair();
    const lastUsedAt = server.clock.now().toISOString();
    server.clock.advanceSeconds(3600);
    expect(await listOtherDevices(first)).toMatchObject([{id: second.id, lastUsedAt}]);
  });
});

describe('DELETE /devices/me', () => {
  it('leaves the credits with the other device', async () => {
    const [leaver, remainer] = await createDevicePair();
    await leaveWallet(leaver);
    expect((await getCredits(remainer)).total).toBe(20);
    expect((await getCredits(leaver)).total).toBe(0);
  });

  it('leaves the scenes with the other device', async () => {
    const [leaver, remainer] = await createDevicePair();
    const scene = await createScene(leaver);
    await leaveWallet(leaver);
    expect((await remainer.client.get(`/scenes/${scene.id}`)).status).toBe(200);
    expect((await leaver.client.get(`/scenes/${scene.id}`)).status).toBe(404);
  });

  it("stops the device from receiving the wallet's new scenes", async () => {
    const [leaver, remainer] = await createDevicePair();
    await leaveWallet(leaver);
    await createScene(remainer);
    expect((await getChanges(leaver)).scenes).toEqual([]);
  });

  it("revokes the device's recovery code for good", async () => {
    const [leaver] = await createDevicePair();
    const recoveryCode = await requestCode(leaver);
    await leaveWallet(leaver);
    await requestCode(leaver);
    expect((await restoreOnNewDevice(recoveryCode)).outcome).toBe('nothing_found');
  });

  it('keeps the spare code valid', async () => {
    const [leaver] = await createDevicePair();
    const spareCode = await requestCode(leaver, '/spare');
    await leaveWallet(leaver);
    expect((await restoreOnNewDevice(spareCode)).credits.balance.pack).toBe(20);
  });

  it('stops the device from deriving the spare code', async () => {
    const [leaver] = await createDevicePair();
    const spareCode = await requestCode(leaver, '/spare');
    await leaveWallet(leaver);
    expect([await requestCode(leaver), await requestCode(leaver, '/spare')]).not.toContain(spareCode);
  });

  it('succeeds when repeated', async () => {
    const [leaver] = await createDevicePair();
    await leaveWallet(leaver);
    expect((await leaveWallet(leaver)).status).toBe(204);
  });

  it('refuses the only device of a wallet', async () => {
    expect(await leaveWallet(await createFundedDevice(server))).toMatchObject({status: 409, data: {code: 'last_device'}});
  });

  it('keeps one of two devices that leave at the same time', async () => {
    const responses = await Promise.all((await createDevicePair()).map(leaveWallet));
    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });
});

describe('POST /credits/recovery-code/replace', () => {
  it('returns a code that restores the wallet', async () => {
    const newCode = await requestCode(await createFundedDevice(server), '/replace');
    expect((await restoreOnNewDevice(newCode)).credits.balance.pack).toBe(20);
  });

  it('returns the code that the device shows from then on', async () => {
    const device = await server.createDevice();
    const newCode = await requestCode(device, '/replace');
    expect(await requestCode(device)).toBe(newCode);
  });

  it.each(['', '/spare'])('revokes the earlier code from /credits/recovery-code%s', async suffix => {
    const device = await createFundedDevice(server);
    const earlierCode = await requestCode(device, suffix);
    await requestCode(device, '/replace');
    expect((await restoreOnNewDevice(earlierCode)).outcome).toBe('nothing_found');
  });

  it('revokes the code of a wallet that was merged in two steps', async () => {
    const [first, second, owner] = [await server.createDevice(), await server.createDevice(), await createFundedDevice(server)];
    const aliasCode = await requestCode(first);
    await joinWallet(first, second);
    await joinWallet(second, owner);
    await requestCode(owner, '/replace');
    expect((await restoreOnNewDevice(aliasCode)).outcome).toBe('nothing_found');
  });

  it('signs out the other devices', async () => {
    const [owner, otherDevice] = await createDevicePair();
    await requestCode(owner, '/replace');
    expect((await getCredits(otherDevice)).total).toBe(0);
  });

  it('tells a signed-out device in its change feed', async () => {
    const [owner, otherDevice] = await createDevicePair();
    await requestCode(owner, '/replace');
    expect(await getChanges(otherDevice)).toMatchObject({isReset: true, signedOutAt: server.clock.now().toISOString()});
  });

  it('stops telling a device that has joined again', async () => {
    const [owner, otherDevice] = await createDevicePair();
    await requestCode(owner, '/replace');
    await joinWallet(otherDevice, owner);
    expect(await getChanges(otherDevice)).not.toHaveProperty('signedOutAt');
  });

  it('leaves no way in for a device that requests a code at the same time', async () => {
    const [owner, otherDevice] = await createDevicePair();
    const [, ...codes] = await Promise.all([requestCode(owner, '/replace'), requestCode(otherDevice), requestCode(otherDevice, '/spare')]);
    for (const code of codes) {
      expect((await restoreOnNewDevice(code)).credits.balance.pack).toBe(0);
    }
  });
});
