import type {X509Certificate} from 'node:crypto';

import {Environment, NotificationTypeV2, SignedDataVerifier, VerificationException, VerificationStatus} from '@apple/app-store-server-library';
import {ZodError} from 'zod';

import {ApiError} from '@veduta/domain/apiError';
import {APP_STORE} from '@veduta/domain/purchase';
import {parseRenewalReport, parseStoreAccountId, parseTransaction} from '@veduta/server/purchases/appStore/payloads';
import type {PurchaseVerifier, VerifiedPurchase} from '@veduta/server/purchases/purchaseVerifier';

/** These may concern an earlier period, so the subscription's current renewal info does not apply to their transaction. */
const TRANSACTION_NOTIFICATIONS = new Set<string>([NotificationTypeV2.ONE_TIME_CHARGE, NotificationTypeV2.REFUND, NotificationTypeV2.REFUND_REVERSED, NotificationTypeV2.REVOKE]);

const RENEWAL_NOTIFICATIONS = new Set<string>([
  NotificationTypeV2.SUBSCRIBED,
  NotificationTypeV2.DID_RENEW,
  NotificationTypeV2.DID_FAIL_TO_RENEW,
  NotificationTypeV2.DID_CHANGE_RENEWAL_STATUS,
  NotificationTypeV2.GRACE_PERIOD_EXPIRED,
  NotificationTypeV2.RENEWAL_EXTENDED,
  NotificationTypeV2.EXPIRED,
]);

/** Certificates are checked at the payload's signing date, with no OCSP request. */
const ENABLE_ONLINE_CHECKS = false;

export interface AppStoreOptions {
  rootCertificate: X509Certificate;
  bundleId: string;
  /** The app's numeric id in App Store Connect. */
  appAppleId: number;
}

async function decodeNotification(verifier: SignedDataVerifier, payload: string): Promise<VerifiedPurchase | null> {
  const {notificationType = '', data} = await verifier.verifyAndDecodeNotification(payload);
  const reportsRenewal = RENEWAL_NOTIFICATIONS.has(notificationType);
  if (!data?.signedTransactionInfo || !(reportsRenewal || TRANSACTION_NOTIFICATIONS.has(notificationType))) {
    return null;
  }
  const purchase = parseTransaction(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo));
  if (!reportsRenewal || !data.signedRenewalInfo) {
    return purchase;
  }
  return {...purchase, renewal: parseRenewalReport(await verifier.verifyAndDecodeRenewalInfo(data.signedRenewalInfo), data.status)};
}

export function createAppStoreVerifier({rootCertificate, bundleId, appAppleId}: AppStoreOptions): PurchaseVerifier {
  // App Review buys in the sandbox. Never add Xcode or LocalTesting: the library skips the signature check for them.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(environment => ({
    environment,
    verifier: new SignedDataVerifier([rootCertificate.raw], ENABLE_ONLINE_CHECKS, environment, bundleId, appAppleId),
  }));

  async function decodeInAnyEnvironment<Result>(decodePayload: (verifier: SignedDataVerifier) => Promise<Result>): Promise<Result> {
    const failures: string[] = [];
    for (const {environment, verifier} of verifiers) {
      try {
        return await decodePayload(verifier);
      } catch (error) {
        if (error instanceof ZodError) {
          throw new ApiError('invalid_proof', `The App Store payload has a missing or unknown ${error.issues[0].path.join('.')}.`);
        }
        if (!(error instanceof VerificationException)) {
          throw error;
        }
        failures.push(`${environment}: ${VerificationStatus[error.status]}`);
      }
    }
    throw new ApiError('invalid_proof', `The App Store did not sign this payload for ${bundleId} (${failures.join(', ')}).`);
  }

  return {
    store: APP_STORE,
    verifyTransaction: payload => decodeInAnyEnvironment(async verifier => parseTransaction(await verifier.verifyAndDecodeTransaction(payload))),
    verifyAccount: payload => decodeInAnyEnvironment(async verifier => parseStoreAccountId(await verifier.verifyAndDecodeAppTransaction(payload))),
    verifyNotification: payload => decodeInAnyEnvironment(verifier => decodeNotification(verifier, payload)),
  };
}
