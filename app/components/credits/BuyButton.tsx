import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useProducts} from '@veduta/app/hooks/useProducts';
import {usePurchase} from '@veduta/app/hooks/usePurchase';
import type {Billing} from '@veduta/app/services/billing';
import {PRODUCT_IDS} from '@veduta/domain/purchase';

const LABELS = defineMessages<Record<keyof typeof PRODUCT_IDS, {price: string}>>({
  pack: {defaultMessage: 'Buy {price}', description: 'Button that buys a pack of credits'},
  subscription: {defaultMessage: 'Subscribe for {price} a month', description: 'Button that starts the subscription'},
});

const LABELS_WITHOUT_PRICE = defineMessages({
  pack: {defaultMessage: 'Buy', description: 'Disabled button, until the price of a pack is known'},
  subscription: {defaultMessage: 'Subscribe', description: 'Disabled button, until the price of the subscription is known'},
});

interface BuyButtonProps {
  billing: Billing;
  product: keyof typeof PRODUCT_IDS;
}

/** It is disabled until the store has supplied the price. */
export function BuyButton({billing, product}: BuyButtonProps): ReactElement {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const productId = PRODUCT_IDS[product];
  const price = useProducts().data?.find(({id}) => id === productId)?.displayPrice;
  const {startPurchase, isPending, isBlocked} = usePurchase(billing, productId);

  return (
    <Button
      label={price ? intl.formatMessage(LABELS[product], {price}) : intl.formatMessage(LABELS_WITHOUT_PRICE[product])}
      variant={product === 'subscription' ? 'primary' : 'outline'}
      isDisabled={!price || !isOnline || isBlocked}
      isBusy={isPending}
      onPress={startPurchase}
    />
  );
}
