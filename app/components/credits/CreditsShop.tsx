import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {defineMessage, defineMessages, useIntl} from 'react-intl';

import {ListRow, ListSection, TextButton} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {BalanceBuckets} from '@veduta/app/components/credits/BalanceBuckets';
import {CostSection} from '@veduta/app/components/credits/CostSection';
import {DailySceneSection} from '@veduta/app/components/credits/DailySceneSection';
import {GraceNote} from '@veduta/app/components/credits/GraceNote';
import {ProductRow} from '@veduta/app/components/credits/ProductRow';
import {RecoverySection} from '@veduta/app/components/credits/RecoverySection';
import {RestorePurchasesRow} from '@veduta/app/components/credits/RestorePurchasesRow';
import {useBilling} from '@veduta/app/hooks/useBilling';
import {useOpenUrl} from '@veduta/app/hooks/useOpenUrl';
import {SECTION_GAP} from '@veduta/app/theme';
import {type Credits, SUBSCRIPTION_CAP} from '@veduta/domain/credits';

const MANAGE_SUBSCRIPTION_URL = 'https://apps.apple.com/account/subscriptions';

const MESSAGES = defineMessages({
  terms: {defaultMessage: 'Terms', description: 'Link to the terms of use, under the Subscribe button'},
  privacy: {defaultMessage: 'Privacy', description: 'Link to the privacy policy, under the Subscribe button'},
  manage: {defaultMessage: 'Manage subscription', description: 'Link to the store’s subscription settings'},
});

const RULES_MESSAGE = defineMessage<{cap: number}>({
  defaultMessage: 'Unused credits carry over, up to {cap, number}. They expire when the subscription ends.',
  description: 'The rules of subscription credits',
});

function LegalLinks(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const openTerms = useCallback(() => navigation.navigate('Terms'), [navigation]);
  const openPrivacy = useCallback(() => navigation.navigate('Privacy'), [navigation]);
  return (
    <Row wrap justify="center" style={{columnGap: 24, marginVertical: -SECTION_GAP}}>
      <TextButton role="link" size="medium" label={intl.formatMessage(MESSAGES.terms)} onPress={openTerms} />
      <TextButton role="link" size="medium" label={intl.formatMessage(MESSAGES.privacy)} onPress={openPrivacy} />
    </Row>
  );
}

/** The products, the Daily scene and the wallet. The products lead until the user has subscribed. */
export function CreditsShop({credits, hasHistory}: {credits: Credits; hasHistory: boolean}): ReactElement {
  const intl = useIntl();
  const billing = useBilling();
  const openStoreSettings = useOpenUrl(MANAGE_SUBSCRIPTION_URL);
  const {status} = credits.subscription;
  const isSubscribed = status === 'active' || status === 'grace';

  return (
    <Box background="page" gap={SECTION_GAP} paddingBottom={SECTION_GAP}>
      {billing && !isSubscribed && (
        <ListSection>
          <ProductRow billing={billing} productName="subscription" />
          <ProductRow billing={billing} productName="pack" />
        </ListSection>
      )}
      <DailySceneSection credits={credits} />
      <Box>
        {status === 'grace' && <GraceNote />}
        <ListSection>
          <BalanceBuckets credits={credits} />
          {billing && isSubscribed && <ProductRow billing={billing} productName="pack" />}
          {isSubscribed && (
            <ListRow
              title={intl.formatMessage(MESSAGES.manage)}
              subtitle={intl.formatMessage(RULES_MESSAGE, {cap: SUBSCRIPTION_CAP})}
              icon="card-outline"
              tone="accent"
              isExternal
              onPress={openStoreSettings}
            />
          )}
          {billing && <RestorePurchasesRow billing={billing} />}
        </ListSection>
      </Box>
      {!hasHistory && <CostSection />}
      <RecoverySection />
      <LegalLinks />
    </Box>
  );
}
