import {addDays} from 'date-fns';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';

import {SUBSCRIPTION_STATUSES} from '@veduta/dev/store/storeRecords';
import {createStoreSigner, DEV_STORE_APP} from '@veduta/dev/store/storeSigner';
import {PRODUCT_IDS} from '@veduta/domain/purchase';
import {APPLE_ROOT_CERTIFICATE} from '@veduta/server/purchases/appStore/appleRootCertificate';
import {createPurchaseVerifiers} from '@veduta/server/purchases/createPurchaseVerifiers';
import {createTestClock} from '@veduta/server/testing/testClock';
import {startTestServer} from '@veduta/server/testing/testServer';

const clock = createTestClock();
const signer = await createStoreSigner(clock);
const server = await startTestServer({services: {clock}, apiServices: {purchaseVerifiers: [signer.verifier]}});
afterAll(server.stop);

let device;
beforeEach(async () => {
  device = await server.createDevice();
});

function buildTransaction(overrides = {}) {
  const transactionId = crypto.randomUUID();
  const ids = {transactionId, originalTransactionId: transactionId, appTransactionId: device.id, appAccountToken: device.walletId};
  return {...ids, productId: PRODUCT_IDS.pack, purchaseDate: clock.now().getTime(), ...overrides};
}

function buildSubscription() {
  return buildTransaction({productId: PRODUCT_IDS.subscription, expiresDate: addDays(clock.now(), 30).getTime()});
}

function postProof(payload, store = 'app_store') {
  return device.client.post('/purchases', {proof: {store, kind: 'transaction', payload}});
}

async function postNotification(notificationType, transaction, renewal = undefined, notificationSigner = signer) {
  clock.advanceSeconds(1);
  return server.client.post('/purchases/notifications/app_store', {signedPayload: await notificationSigner.signNotification({notificationType, transaction, renewal})});
}

async function getCredits() {
  return (await device.client.get('/credits')).data;
}

async function expectRefusal(response, code = 'invalid_proof') {
  expect([response.status, response.data.code]).toEqual([422, code]);
  expect((await getCredits()).balance).toEqual({subscription: 0, pack: 0});
}

describe('POST /purchases', () => {
  it.each(['Production', 'Sandbox'])('grants a replayed %s transaction once', async environment => {
    const payload = await signer.signTransaction(buildTransaction({environment}));
    await postProof(payload);
    expect((await postProof(payload)).data).toMatchObject({outcome: 'granted', credits: {balance: {pack: 50}}});
  });

  it('grants one period once under two transaction ids', async () => {
    const transaction = {...buildSubscription(), webOrderLineItemId: crypto.randomUUID()};
    await postProof(await signer.signTransaction(transaction));
    await postProof(await signer.signTransaction({...transaction, transactionId: 'second-device'}));
    expect((await getCredits()).balance.subscription).toBe(150);
  });

  it.each([{bundleId: 'com.example.other'}, {environment: 'Xcode'}, {environment: 'LocalTesting'}, {productId: 'unknown'}, {quantity: -1}])('refuses %o', async overrides => {
    await expectRefusal(await postProof(await signer.signTransaction(buildTransaction(overrides))));
  });

  it('reports a FAMILY_SHARED transaction', async () => {
    const {data} = await postProof(await signer.signTransaction({...buildSubscription(), inAppOwnershipType: 'FAMILY_SHARED'}));
    expect(data.outcome).toBe('family_shared');
  });

  it('refuses a chain under another root', async () => {
    await expectRefusal(await postProof(await (await createStoreSigner(clock)).signTransaction(buildTransaction())));
  });

  it('refuses a payload that was changed after signing', async () => {
    const [header, , signature] = (await signer.signTransaction(buildTransaction())).split('.');
    const [, changedClaims] = (await signer.signTransaction(buildTransaction({quantity: 10}))).split('.');
    await expectRefusal(await postProof([header, changedClaims, signature].join('.')));
  });

  it('refuses a payload without a signature', async () => {
    const [header, claims] = (await signer.signTransaction(buildTransaction())).split('.');
    await expectRefusal(await postProof(`${header}.${claims}.`));
  });

  it.each(['text', 'a.b.c', 'e30.e30.'])('refuses the malformed payload %s', async payload => {
    await expectRefusal(await postProof(payload));
  });

  it('refuses a store that has no verifier', async () => {
    await expectRefusal(await postProof('purchase-token', 'google_play'), 'unsupported_store');
  });
});

it('lists the stores that have a verifier', async () => {
  expect((await device.client.get('/purchases/stores')).data).toEqual({stores: ['app_store']});
});

describe('the App Store verifier', () => {
  it.each([{leafOid: '1.2.3'}, {intermediateOid: '1.2.3'}, {notAfter: new Date('2020-01-01')}])('refuses a trusted chain with %o', async chainOptions => {
    const faultySigner = await createStoreSigner(clock, chainOptions);
    await expect(faultySigner.verifier.verifyTransaction(await faultySigner.signTransaction(buildTransaction()))).rejects.toMatchObject({code: 'invalid_proof'});
  });
});

describe('the release verifiers', () => {
  it('trust Apple Root CA - G3', () => {
    expect(APPLE_ROOT_CERTIFICATE.fingerprint256.replaceAll(':', '').toLowerCase()).toBe('63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179');
  });

  it("refuse all that the dev store signs, even when configured with the dev store's app ids", async () => {
    const [verifier] = createPurchaseVerifiers({APP_STORE_APP_ID: DEV_STORE_APP.appAppleId, APP_STORE_BUNDLE_ID: DEV_STORE_APP.bundleId});
    const transaction = buildTransaction();
    const refusal = {code: 'invalid_proof'};
    await expect(verifier.verifyTransaction(await signer.signTransaction(transaction))).rejects.toMatchObject(refusal);
    await expect(verifier.verifyAccount(await signer.signAccount('account'))).rejects.toMatchObject(refusal);
    await expect(verifier.verifyNotification(await signer.signNotification({notificationType: 'ONE_TIME_CHARGE', transaction}))).rejects.toMatchObject(refusal);
  });
});

describe('server notifications', () => {
  it('grant a pack on ONE_TIME_CHARGE, take it back on REFUND and reinstate it on REFUND_REVERSED', async () => {
    const transaction = buildTransaction();
    const packCredits = [];
    for (const [type, revocationDate] of [['ONE_TIME_CHARGE'], ['REFUND', transaction.purchaseDate], ['REFUND_REVERSED']]) {
      await postNotification(type, {...transaction, revocationDate});
      packCredits.push((await getCredits()).balance.pack);
    }
    expect(packCredits).toEqual([50, 0, 50]);
  });

  it.each([
    ['DID_CHANGE_RENEWAL_STATUS', 'active', {balance: {subscription: 150}, subscription: {status: 'active', willRenew: false}}],
    ['DID_FAIL_TO_RENEW', 'grace', {balance: {subscription: 150}, subscription: {status: 'grace'}}],
    ['GRACE_PERIOD_EXPIRED', 'billingRetry', {balance: {subscription: 0}, subscription: {status: 'expired'}}],
    ['EXPIRED', 'expired', {balance: {subscription: 0}, subscription: {status: 'expired'}}],
  ])('apply %s with the status %s', async (type, status, expected) => {
    const transaction = buildSubscription();
    await postNotification('SUBSCRIBED', transaction, {status: SUBSCRIPTION_STATUSES.active, willRenew: true});
    await postNotification(type, transaction, {status: SUBSCRIPTION_STATUSES[status], willRenew: false, gracePeriodExpiresDate: addDays(transaction.expiresDate, 16).getTime()});
    expect(await getCredits()).toMatchObject(expected);
  });

  it.each(['TEST', 'CONSUMPTION_REQUEST', 'A_FUTURE_TYPE'])('acknowledge %s and change nothing', async type => {
    expect((await postNotification(type, buildTransaction())).status).toBe(204);
    expect((await getCredits()).balance.pack).toBe(0);
  });

  it('take a grant back on REVOKE', async () => {
    const transaction = buildSubscription();
    await postProof(await signer.signTransaction(transaction));
    await postNotification('REVOKE', {...transaction, inAppOwnershipType: 'FAMILY_SHARED', revocationDate: transaction.purchaseDate});
    expect((await getCredits()).balance.subscription).toBe(0);
  });

  it('are refused under another root', async () => {
    await expectRefusal(await postNotification('ONE_TIME_CHARGE', buildTransaction(), undefined, await createStoreSigner(clock)));
  });
});
