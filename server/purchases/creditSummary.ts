import type {Credits} from '@veduta/domain/credits';
import {describeSubscription} from '@veduta/domain/subscription';
import {describeDailyScene} from '@veduta/server/credits/dailyScene';
import type {LockedWallet} from '@veduta/server/credits/lockedWallet';
import {listBillingPeriods} from '@veduta/server/purchases/purchaseStore';

export async function summarizeCredits(wallet: LockedWallet): Promise<Credits> {
  return {
    purchaseUserId: wallet.id,
    balance: wallet.balance,
    subscription: describeSubscription(await listBillingPeriods(wallet.transaction, wallet.id), wallet.now),
    dailyScene: await describeDailyScene(wallet),
    pendingProOffer: wallet.proOffer === 'pending',
  };
}
