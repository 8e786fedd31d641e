import {beforeEach, describe, expect, it, vi} from 'vitest';

import type {Billing} from '@veduta/app/services/billing';
import {MAX_RESTORE_PROOFS, PRODUCT_IDS} from '@veduta/domain/purchase';
import type {PurchaseVerifier} from '@veduta/server/purchases/purchaseVerifier';

/** Controls one new customer of the store under test. */
export interface BillingHarness {
  /** Returns the `Billing` of a new launch of the app. */
  launchBilling(): Billing;
  verifier: PurchaseVerifier;
  setCheckoutResult(result: 'refused' | 'cancelled' | 'pending'): void;
  approvePendingPurchase(): Promise<void>;
  renewSubscription(): Promise<void>;
}

/** Declares the tests that every `Billing` must pass. */
export function describeBillingContract(name: string, createHarness: () => BillingHarness) {
  describe(`${name} as a Billing`, () => {
    const purchaseUserId = crypto.randomUUID();
    let harness;
    let billing;
    beforeEach(() => {
      harness = createHarness();
      billing = harness.launchBilling();
    });

    async function buyProduct(productId) {
      return (await billing.purchase(productId, purchaseUserId)).transaction;
    }

    function verifyTransaction({proof}) {
      return harness.verifier.verifyTransaction(proof.payload);
    }

    function subscribeListener() {
      const transactions = [];
      const unsubscribe = billing.onEntitlementChange(transaction => transactions.push(transaction));
      const waitForProduct = productId => vi.waitUntil(() => transactions.find(transaction => transaction.productId === productId), {timeout: 30_000});
      return {transactions, unsubscribe, waitForProduct};
    }

    it('lists both products with a price', async () => {
      const expected = Object.values(PRODUCT_IDS).map(id => expect.objectContaining({id, displayPrice: expect.stringMatching(/\d/)}));
      expect(await billing.getProducts()).toEqual(expect.arrayContaining(expected));
    });

    it.each(Object.values(PRODUCT_IDS))('proves a purchase of %s for the given wallet', async productId => {
      expect(await verifyTransaction(await buyProduct(productId))).toMatchObject({productId, purchaseUserId, refundedFraction: 0});
    });

    it('gives each pack its own transaction', async () => {
      const firstPack = await buyProduct(PRODUCT_IDS.pack);
      await firstPack.finish();
      expect((await verifyTransaction(await buyProduct(PRODUCT_IDS.pack))).id).not.toBe((await verifyTransaction(firstPack)).id);
    });

    it('does not charge a subscriber twice', async () => {
      const {id} = await verifyTransaction(await buyProduct(PRODUCT_IDS.subscription));
      expect(await verifyTransaction(await buyProduct(PRODUCT_IDS.subscription))).toMatchObject({id});
    });

    it.each(['refused', 'cancelled', 'pending'])('resolves a %s purchase without a transaction', async status => {
      harness.setCheckoutResult(status);
      expect(await billing.purchase(PRODUCT_IDS.pack, purchaseUserId)).toEqual({status});
    });

    it('delivers a pending purchase once it is approved', async () => {
      const listener = subscribeListener();
      harness.setCheckoutResult('pending');
      await buyProduct(PRODUCT_IDS.pack);
      await harness.approvePendingPurchase();
      expect(await verifyTransaction(await listener.waitForProduct(PRODUCT_IDS.pack))).toMatchObject({purchaseUserId});
    });

    it('delivers only unfinished transactions at the next launch', async () => {
      await (await buyProduct(PRODUCT_IDS.pack)).finish();
      await buyProduct(PRODUCT_IDS.subscription);
      billing = harness.launchBilling();
      const listener = subscribeListener();
      await listener.waitForProduct(PRODUCT_IDS.subscription);
      expect(listener.transactions).toHaveLength(1);
    });

    it('delivers a renewal as a new period of the same subscription and wallet', async () => {
      const transaction = await buyProduct(PRODUCT_IDS.subscription);
      await transaction.finish();
      const listener = subscribeListener();
      await harness.renewSubscription();
      const {id, subscriptionId} = await verifyTransaction(transaction);
      const renewal = await verifyTransaction(await listener.waitForProduct(PRODUCT_IDS.subscription));
      expect(renewal).toMatchObject({id: expect.not.stringContaining(id), subscriptionId, purchaseUserId});
    });

    it('stops calling a listener that has unsubscribed', async () => {
      await (await buyProduct(PRODUCT_IDS.subscription)).finish();
      const [removedListener, activeListener] = [subscribeListener(), subscribeListener()];
      removedListener.unsubscribe();
      await harness.renewSubscription();
      await activeListener.waitForProduct(PRODUCT_IDS.subscription);
      expect(removedListener.transactions).toEqual([]);
    });

    it('restores a proof of the account that bought a finished pack', async () => {
      const transaction = await buyProduct(PRODUCT_IDS.pack);
      await transaction.finish();
      const proofs = await harness.launchBilling().restore();
      expect(proofs.length).toBeLessThanOrEqual(MAX_RESTORE_PROOFS);
      expect(await harness.verifier.verifyAccount(proofs.find(({kind}) => kind === 'account').payload)).toBe((await verifyTransaction(transaction)).storeAccountId);
    });
  });
}
