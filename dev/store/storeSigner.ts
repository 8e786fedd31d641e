import {SignJWT} from 'jose';

import {PRODUCT_IDS} from '@veduta/domain/purchase';
import type {Clock} from '@veduta/domain/time';
import {type ChainOptions, generateCertificateChain} from '@veduta/dev/store/certificateChain';
import type {NotificationRecord, TransactionRecord} from '@veduta/dev/store/storeRecords';
import {createAppStoreVerifier} from '@veduta/server/purchases/appStore/appStoreVerifier';
import type {PurchaseVerifier} from '@veduta/server/purchases/purchaseVerifier';

export const DEV_STORE_APP = {bundleId: 'app.veduta.dev', appAppleId: 1};
const ENVIRONMENT = 'Sandbox';

/** Signs payloads in the App Store's formats under a root certificate of its own. */
export interface StoreSigner {
  /** The server's real App Store verifier, trusting this signer's root instead of Apple's. */
  verifier: PurchaseVerifier;
  signTransaction(transaction: TransactionRecord): Promise<string>;
  signAccount(appTransactionId: string): Promise<string>;
  signNotification(notification: NotificationRecord): Promise<string>;
}

export async function createStoreSigner(clock: Clock, chainOptions?: ChainOptions): Promise<StoreSigner> {
  const {root, intermediate, leaf, signingKey} = await generateCertificateChain(chainOptions);
  const x5c = [leaf, intermediate, root].map(certificate => certificate.raw.toString('base64'));

  function signPayload(payload: object): Promise<string> {
    return new SignJWT({signedDate: clock.now().getTime(), ...payload}).setProtectedHeader({alg: 'ES256', x5c}).sign(signingKey);
  }

  function signTransaction(transaction: TransactionRecord): Promise<string> {
    const productFields = transaction.productId === PRODUCT_IDS.pack ? {type: 'Consumable'} : {type: 'Auto-Renewable Subscription', webOrderLineItemId: transaction.transactionId};
    return signPayload({bundleId: DEV_STORE_APP.bundleId, environment: ENVIRONMENT, quantity: 1, ...productFields, ...transaction});
  }

  async function signNotification({notificationType, transaction, renewal}: NotificationRecord): Promise<string> {
    const signedTransactionInfo = await signTransaction(transaction);
    const signedRenewalInfo =
      renewal && (await signPayload({environment: ENVIRONMENT, autoRenewStatus: Number(renewal.willRenew), gracePeriodExpiresDate: renewal.gracePeriodExpiresDate}));
    const data = {...DEV_STORE_APP, environment: ENVIRONMENT, status: renewal?.status, signedTransactionInfo, signedRenewalInfo};
    return signPayload({version: '2.0', notificationUUID: crypto.randomUUID(), notificationType, data});
  }

  return {
    verifier: createAppStoreVerifier({rootCertificate: root, ...DEV_STORE_APP}),
    signTransaction,
    signAccount: appTransactionId => signPayload({...DEV_STORE_APP, receiptType: ENVIRONMENT, receiptCreationDate: clock.now().getTime(), appTransactionId}),
    signNotification,
  };
}
