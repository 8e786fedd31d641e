import {setTimeout} from 'node:timers/promises';

import {sql} from 'drizzle-orm';
import fc from 'fast-check';
import {afterAll, afterEach, expect, it} from 'vitest';

import {expectConsistentLedger} from '@veduta/server/credits/testing/ledgerAssertions';
import {lockWallet, runWalletTransaction} from '@veduta/server/credits/wallet';
import {runTransaction} from '@veduta/server/database/database';
import {failOverdueJobs} from '@veduta/server/jobs/maintenance';
import {createFundedDevice, startPausedJob, waitForEmptyQueue} from '@veduta/server/testing/sceneFixtures';
import {buildImageRequest, getCredits, waitUntil} from '@veduta/server/testing/sceneRequests';
import {startTestServer} from '@veduta/server/testing/testServer';

const server = await startTestServer({settings: {MAX_OPEN_JOBS_PER_WALLET: 100, MAX_IMAGE_JOBS_PER_WORKER: 100}});
afterAll(server.stop);
afterEach(() => expectConsistentLedger(server.database));

it('accepts exactly 5 of 50 simultaneous requests on a balance of 5', async () => {
  const device = await createFundedDevice(server, 5);
  const responses = await Promise.all(Array.from({length: 50}, () => device.client.post('/scenes', buildImageRequest())));
  await waitForEmptyQueue(server);

  expect(responses.map(({status}) => status).sort()).toEqual([...Array(5).fill(201), ...Array(45).fill(402)]);
  expect((await getCredits(device)).total).toBe(0);
});

it('ends a hold exactly once when finish, cancel, timeout and purge race', async () => {
  const expectedCredits = {captured: {total: 4, pendingProOffer: false}, cancelled: {total: 5, pendingProOffer: false}, failed: {total: 5, pendingProOffer: true}};
  const property = fc.asyncProperty(fc.array(fc.nat(20), {minLength: 4, maxLength: 4}), async delaysMs => {
    const device = await createFundedDevice(server, 5);
    const job = await startPausedJob(server, device);
    const competitors = [
      job.resumePainter,
      () => device.client.post(`/scenes/${job.id}/cancel`, {}),
      () => failOverdueJobs(server.context),
      () => device.client.post('/purge', {id: crypto.randomUUID()}),
    ];
    server.clock.advanceSeconds(180);
    await Promise.all(competitors.map((endJob, index) => setTimeout(delaysMs[index]).then(endJob)));
    await waitForEmptyQueue(server);

    const [event] = (await device.client.get('/credits/ledger')).data.events;
    expect(event.entries.map(({reason}) => reason)).toEqual(['hold', event.holdStatus === 'captured' ? 'capture' : 'refund']);
    expect(await getCredits(device)).toEqual(expectedCredits[event.holdStatus]);
  });
  await fc.assert(property, {numRuns: 25, endOnFailure: true});
});

it('loses no scene or credit when a restore races requests for scenes', async () => {
  const [oldDevice, newDevice] = [await createFundedDevice(server, 10), await createFundedDevice(server, 10)];
  const {data: claim} = await oldDevice.client.post('/credits/recovery-code', {});
  const postScenes = device => Array.from({length: 4}, () => device.client.post('/scenes', buildImageRequest()));
  await Promise.all([...postScenes(newDevice), newDevice.client.post('/purchases/restore', claim), ...postScenes(oldDevice), ...postScenes(newDevice)]);
  await waitForEmptyQueue(server);

  expect((await oldDevice.client.get('/scenes')).data.scenes.map(({status}) => status)).toEqual(Array(12).fill('done'));
  expect((await getCredits(newDevice)).total).toBe(8);
});

it("does not deadlock when a job and a purchase both lock a wallet through a merged wallet's id", async () => {
  const [oldDevice, newDevice] = [await server.createDevice(), await server.createDevice()];
  await newDevice.client.post('/purchases/restore', (await oldDevice.client.post('/credits/recovery-code', {})).data);
  const lockMergedWallet = async transaction => (await lockWallet(transaction, newDevice.walletId, server.clock.now())).id;
  const countWaitingQueries = () => server.database.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);

  let jobLock;
  const purchaseLock = runWalletTransaction(server.context, oldDevice.walletId, async ({transaction}) => {
    jobLock = runTransaction(server.database, lockMergedWallet);
    await waitUntil(async () => expect(await countWaitingQueries()).toBe(1));
    return lockMergedWallet(transaction);
  });

  expect([await purchaseLock, await jobLock]).toEqual([oldDevice.walletId, oldDevice.walletId]);
});
