import {useIsMutating, useMutation} from '@tanstack/react-query';
import {useCallback} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {buyProduct, type PurchaseOutcome} from '@veduta/app/credits/purchases';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import type {Toast} from '@veduta/app/runtime/toasts';
import type {Billing} from '@veduta/app/services/billing';
import type {ProductId} from '@veduta/domain/purchase';

const PURCHASE_KEY = ['purchase'];

const OUTCOME_MESSAGES = defineMessages({
  granted: {defaultMessage: 'Credits added. Thank you!', description: 'Toast after a purchase'},
  pending: {defaultMessage: 'Purchase pending. Credits arrive once it’s approved.', description: 'Toast when a purchase awaits approval or payment'},
  cancelled: {defaultMessage: 'Purchase cancelled. You weren’t charged.', description: 'Toast when the user cancels a purchase'},
  refused: {defaultMessage: 'Purchase failed. You weren’t charged.', description: 'Toast when the store refuses a purchase'},
  refunded: {defaultMessage: 'The store has refunded this purchase.', description: 'Toast when a purchase was refunded before its credits were added'},
  undelivered: {
    defaultMessage: 'Your payment went through. We’ll add the credits as soon as we can confirm it.',
    description: 'Toast when the server has not confirmed a purchase',
  },
  unavailable: {defaultMessage: 'Buying isn’t possible right now. You weren’t charged.', description: 'Toast when the server cannot verify purchases'},
  expired: {defaultMessage: 'The store sent a subscription that has already ended, so no credits were added. Please subscribe again.', description: 'Toast after a purchase'},
  family_shared: {defaultMessage: 'Family Sharing doesn’t include credits.', description: 'Toast after a purchase'},
  sandbox_limit: {defaultMessage: 'This test account has reached its limit of credits.', description: 'Toast after a free test purchase'},
  other_wallet: {defaultMessage: 'You already bought this. Tap Restore purchases to bring it to this phone.', description: 'Toast when a purchase belongs to an earlier install'},
  unknown: {defaultMessage: 'We’ve checked this purchase. Your balance is up to date.', description: 'Toast after a purchase whose outcome this version of the app does not know'},
});

const OUTCOME_TONES: Record<PurchaseOutcome, Toast['tone']> = {
  granted: 'success',
  pending: 'info',
  cancelled: 'info',
  refused: 'error',
  refunded: 'error',
  undelivered: 'error',
  unavailable: 'error',
  expired: 'error',
  family_shared: 'error',
  sandbox_limit: 'error',
  other_wallet: 'error',
  unknown: 'info',
};

interface Purchase {
  startPurchase: () => void;
  isPending: boolean;
  /** A store handles one purchase at a time. */
  isBlocked: boolean;
}

/** Buys a product and reports the outcome in a toast. */
export function usePurchase(billing: Billing, productId: ProductId): Purchase {
  const intl = useIntl();
  const {api, credits, preferences, services} = useRuntime();
  const {showToast, showError} = useToast();
  const pendingCount = useIsMutating({mutationKey: PURCHASE_KEY});
  const {mutate, isPending} = useMutation({
    mutationKey: PURCHASE_KEY,
    mutationFn: () => buyProduct({api, credits, logger: services.logger, preferences}, billing, productId),
    onSuccess: outcome => showToast({tone: OUTCOME_TONES[outcome], message: intl.formatMessage(OUTCOME_MESSAGES[outcome])}),
    onError: showError,
  });
  const startPurchase = useCallback(() => mutate(), [mutate]);
  return {startPurchase, isPending, isBlocked: pendingCount > 0 && !isPending};
}
