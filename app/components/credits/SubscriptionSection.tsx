import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {defineMessage, defineMessages, useIntl} from 'react-intl';

import {ListRow, Section, TextButton} from '@veduta/app/components/content';
import {Box, Icon, Row, Separator} from '@veduta/app/components/core';
import {BuyButton} from '@veduta/app/components/credits/BuyButton';
import {CaptionText, HeadingText, SmallText} from '@veduta/app/components/text';
import {useBilling} from '@veduta/app/hooks/useBilling';
import {useOpenUrl} from '@veduta/app/hooks/useOpenUrl';
import {ICON_SIZES} from '@veduta/app/theme';
import {type Credits, MONTHLY_CREDITS, SUBSCRIPTION_CAP} from '@veduta/domain/credits';

const MANAGE_SUBSCRIPTION_URL = 'https://apps.apple.com/account/subscriptions';

const TITLE_MESSAGE = defineMessage<{count: number}>({defaultMessage: '{count, number} credits every month', description: 'Name of the subscription'});
const RULES_MESSAGE = defineMessage<{cap: number}>({
  defaultMessage: 'Unused credits carry over, up to {cap, number}. They expire when the subscription ends.',
  description: 'The rules of subscription credits',
});
const USAGE_MESSAGE = defineMessage<{count: number; cap: number}>({
  defaultMessage: '{count, number} of {cap, number}.',
  description: 'The subscription credits held, out of the most that can be held',
});

const MESSAGES = defineMessages({
  renewalTerms: {defaultMessage: 'Renews monthly until cancelled.', description: 'Small print under the Subscribe button'},
  terms: {defaultMessage: 'Terms', description: 'Link to the terms of use, under the Subscribe button'},
  privacy: {defaultMessage: 'Privacy', description: 'Link to the privacy policy, under the Subscribe button'},
  manage: {defaultMessage: 'Manage subscription', description: 'Link to the store’s subscription settings'},
  active: {defaultMessage: 'Active', description: 'Status of the subscription'},
  grace: {defaultMessage: 'Payment due', description: 'Status of the subscription after a failed renewal'},
  graceHelp: {defaultMessage: 'The store couldn’t take your payment. Update it there to keep these credits.', description: 'Explanation after a failed renewal'},
});

const STATUS_STYLES = {active: {icon: 'checkmark-circle-outline', color: 'success'}, grace: {icon: 'warning-outline', color: 'warning'}} as const;

function SubscriptionOffer(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const billing = useBilling();
  const openTerms = useCallback(() => navigation.navigate('Terms'), [navigation]);
  const openPrivacy = useCallback(() => navigation.navigate('Privacy'), [navigation]);

  return (
    <Section gap={0} paddingTop={16} paddingBottom={0}>
      <Box gap={4} paddingBottom={billing ? 12 : 0}>
        <HeadingText role="heading">{intl.formatMessage(TITLE_MESSAGE, {count: MONTHLY_CREDITS})}</HeadingText>
        <SmallText color="textSecondary">{intl.formatMessage(RULES_MESSAGE, {cap: SUBSCRIPTION_CAP})}</SmallText>
      </Box>
      {billing && <BuyButton billing={billing} product="subscription" />}
      <Row wrap justify={billing ? 'center' : 'flex-start'} style={{columnGap: 4}}>
        <CaptionText color="textSecondary" style={{paddingVertical: 8}}>
          {intl.formatMessage(MESSAGES.renewalTerms)}
        </CaptionText>
        <Row wrap style={{columnGap: 4, flexShrink: 1}}>
          <TextButton role="link" size="small" label={intl.formatMessage(MESSAGES.terms)} onPress={openTerms} />
          <CaptionText color="textSecondary" aria-hidden>
            ·
          </CaptionText>
          <TextButton role="link" size="small" label={intl.formatMessage(MESSAGES.privacy)} onPress={openPrivacy} />
        </Row>
      </Row>
    </Section>
  );
}

function CurrentSubscription({status, count}: {status: keyof typeof STATUS_STYLES; count: number}): ReactElement {
  const intl = useIntl();
  const openStoreSettings = useOpenUrl(MANAGE_SUBSCRIPTION_URL);
  const {icon, color} = STATUS_STYLES[status];

  return (
    <Section paddingTop={16} paddingBottom={0}>
      <Row wrap gap={8} justify="space-between" paddingBottom={4}>
        <HeadingText role="heading">{intl.formatMessage(TITLE_MESSAGE, {count: MONTHLY_CREDITS})}</HeadingText>
        <Row gap={4}>
          <Icon name={icon} color={color} size={ICON_SIZES.chip} />
          <SmallText color={color} weight="bold">
            {intl.formatMessage(MESSAGES[status])}
          </SmallText>
        </Row>
      </Row>
      <Box height={6} radius="full" background="divider" aria-hidden>
        <Box flex={1} radius="full" background="accent" width={`${Math.min(100, (100 * count) / SUBSCRIPTION_CAP)}%`} />
      </Box>
      <SmallText color="textSecondary">
        <SmallText weight="bold">{intl.formatMessage(USAGE_MESSAGE, {count, cap: SUBSCRIPTION_CAP})}</SmallText> {intl.formatMessage(RULES_MESSAGE, {cap: SUBSCRIPTION_CAP})}
      </SmallText>
      {status === 'grace' && (
        <Box background="warningBackground" radius="thumbnail" paddingX={12} paddingY={8}>
          <SmallText color="warning">{intl.formatMessage(MESSAGES.graceHelp)}</SmallText>
        </Box>
      )}
      <Box paddingTop={4}>
        <Separator />
        <ListRow title={intl.formatMessage(MESSAGES.manage)} tone="accent" isExternal onPress={openStoreSettings} />
      </Box>
    </Section>
  );
}

interface SubscriptionSectionProps {
  credits: Credits;
}

export function SubscriptionSection({credits: {balance, subscription}}: SubscriptionSectionProps): ReactElement {
  const {status} = subscription;
  return status === 'active' || status === 'grace' ? <CurrentSubscription status={status} count={balance.subscription} /> : <SubscriptionOffer />;
}
