import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {ListSection} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {BuyButton} from '@veduta/app/components/credits/BuyButton';
import {formatPackName} from '@veduta/app/components/credits/messages';
import {RestorePurchasesRow} from '@veduta/app/components/credits/RestorePurchasesRow';
import {HeadingText, SmallText} from '@veduta/app/components/text';
import {useBilling} from '@veduta/app/hooks/useBilling';
import {PACK_CREDITS} from '@veduta/domain/credits';

/** Below this width the button wraps under the text. */
const MIN_TEXT_WIDTH = 140;

export function PackSection(): ReactElement {
  const intl = useIntl();
  const billing = useBilling();
  return (
    <ListSection>
      <Row wrap gap={12} paddingY={14}>
        <Box flex={1} style={{minWidth: MIN_TEXT_WIDTH}}>
          <HeadingText role="heading">{formatPackName(intl, PACK_CREDITS)}</HeadingText>
          <SmallText color="textSecondary">{intl.formatMessage({defaultMessage: 'Pay once. Credits never expire.', description: 'Description of the pack of credits'})}</SmallText>
        </Box>
        {billing && <BuyButton billing={billing} product="pack" />}
      </Row>
      {billing && <RestorePurchasesRow billing={billing} />}
    </ListSection>
  );
}
