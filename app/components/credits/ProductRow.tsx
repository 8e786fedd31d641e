import type {ReactElement} from 'react';
import {defineMessages, type IntlShape, useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {formatPackName} from '@veduta/app/components/credits/messages';
import {BodyText, CaptionText} from '@veduta/app/components/text';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useProducts} from '@veduta/app/hooks/useProducts';
import {usePurchase} from '@veduta/app/hooks/usePurchase';
import type {Billing, Product} from '@veduta/app/services/billing';
import {getBodyFontScale} from '@veduta/app/theme';
import {COSTS, MONTHLY_CREDITS, PACK_CREDITS, SUBSCRIPTION_CAP} from '@veduta/domain/credits';
import {PRODUCT_IDS} from '@veduta/domain/purchase';

/** Below this width, at the default text size, the button wraps under the text. */
const MIN_TEXT_WIDTH = 140;
const MIN_BUTTON_WIDTH = 128;

type ProductName = keyof typeof PRODUCT_IDS;

const CREDIT_COUNTS: Record<ProductName, number> = {pack: PACK_CREDITS, subscription: MONTHLY_CREDITS};

const TERMS = defineMessages<Record<ProductName, {cap: number}>>({
  pack: {defaultMessage: 'Pay once. Credits never expire.', description: 'Description of the pack of credits'},
  subscription: {defaultMessage: 'Carry over up to {cap, number} while subscribed. Renews monthly until cancelled.', description: 'Description of the subscription'},
});

const BUTTON_LABELS = defineMessages({
  pack: {defaultMessage: 'Buy', description: 'Button that buys a pack of credits'},
  subscription: {defaultMessage: 'Subscribe', description: 'Button that starts the subscription'},
});

interface ProductRowProps {
  billing: Billing;
  productName: ProductName;
}

function formatProductTitle(intl: IntlShape, productName: ProductName): string {
  const count = CREDIT_COUNTS[productName];
  if (productName === 'pack') return formatPackName(intl, count);
  return intl.formatMessage({defaultMessage: '{count, number} credits a month', description: 'Name of the subscription'}, {count});
}

function formatPrice(intl: IntlShape, productName: ProductName, {displayPrice}: Product): string {
  if (productName === 'pack') return displayPrice;
  return intl.formatMessage({defaultMessage: '{price} a month', description: 'The price of the subscription'}, {price: displayPrice});
}

function formatScenePrice(intl: IntlShape, productName: ProductName, {amount, currencyCode}: NonNullable<Product['price']>): string {
  const price = intl.formatNumber((amount * COSTS.standard) / CREDIT_COUNTS[productName], {style: 'currency', currency: currencyCode});
  return intl.formatMessage({defaultMessage: 'About {price} a scene.', description: 'What one Standard scene costs with this purchase'}, {price});
}

/** A product with its terms. The button is disabled until the store has supplied the price. */
export function ProductRow({billing, productName}: ProductRowProps): ReactElement {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const productId = PRODUCT_IDS[productName];
  const product = useProducts().data?.find(({id}) => id === productId);
  const {startPurchase, isPending, isBlocked} = usePurchase(billing, productId);

  return (
    <Row wrap gap={12} paddingY={12}>
      <Box flex={1} gap={2} style={{minWidth: MIN_TEXT_WIDTH * getBodyFontScale()}}>
        <BodyText role="heading" weight="black">
          {formatProductTitle(intl, productName)}
        </BodyText>
        <CaptionText color="textSecondary">
          {product?.price && `${formatScenePrice(intl, productName, product.price)} `}
          {intl.formatMessage(TERMS[productName], {cap: SUBSCRIPTION_CAP})}
        </CaptionText>
      </Box>
      <Box style={{minWidth: MIN_BUTTON_WIDTH}}>
        <Button
          label={intl.formatMessage(BUTTON_LABELS[productName])}
          detail={product && formatPrice(intl, productName, product)}
          variant={productName === 'subscription' ? 'primary' : 'outline'}
          isCompact
          isDisabled={!product || !isOnline || isBlocked}
          isBusy={isPending}
          onPress={startPurchase}
        />
      </Box>
    </Row>
  );
}
