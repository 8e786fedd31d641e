import {APPLE_ROOT_CERTIFICATE} from '@veduta/server/purchases/appStore/appleRootCertificate';
import {createAppStoreVerifier} from '@veduta/server/purchases/appStore/appStoreVerifier';
import type {PurchaseVerifier} from '@veduta/server/purchases/purchaseVerifier';
import type {Settings} from '@veduta/server/settings';

/** Trusts Apple's root certificate only. Without `APP_STORE_APP_ID` there is no verifier, so every proof is refused. */
export function createPurchaseVerifiers(settings: Pick<Settings, 'APP_STORE_APP_ID' | 'APP_STORE_BUNDLE_ID'>): PurchaseVerifier[] {
  const {APP_STORE_APP_ID: appAppleId, APP_STORE_BUNDLE_ID: bundleId} = settings;
  return appAppleId ? [createAppStoreVerifier({rootCertificate: APPLE_ROOT_CERTIFICATE, bundleId, appAppleId})] : [];
}
