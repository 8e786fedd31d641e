import {formatISO} from 'date-fns';
import type {ReactElement} from 'react';
import {defineMessage, defineMessages, useIntl} from 'react-intl';

import {Box, Row} from '@veduta/app/components/core';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {CaptionText, SmallText, TitleText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useServices} from '@veduta/app/hooks/useServices';
import type {Credits} from '@veduta/domain/credits';

/** Below this width the two buckets stack. */
const MIN_BUCKET_WIDTH = 136;

type StatusName = 'none' | 'renews' | 'ends' | 'grace' | 'ended';

const STATUS_MESSAGES = defineMessages<Record<StatusName, {date: string | null}>>({
  none: {defaultMessage: 'Not subscribed', description: 'Subscription status on the balance card'},
  renews: {defaultMessage: 'Renews {date}', description: 'Subscription status on the balance card'},
  ends: {defaultMessage: 'Ends {date}', description: 'Subscription status on the balance card, when it will not renew'},
  grace: {defaultMessage: 'Kept until {date}', description: 'Status of subscription credits on the balance card, after a failed payment'},
  ended: {defaultMessage: 'Ended {date}', description: 'Subscription status on the balance card'},
});

const ACTIVE_MESSAGE = defineMessage({defaultMessage: 'Active', description: 'Status of the subscription'});

function getStatusName({status, willRenew, coverageEnd}: Credits['subscription'], now: Date): StatusName {
  if (status === 'none' || status === 'grace') {
    return status;
  }
  if (willRenew) {
    return 'renews';
  }
  return coverageEnd && new Date(coverageEnd) > now ? 'ends' : 'ended';
}

function BucketFigure({title, status, caption, count}: {title: string; status?: string; caption: string; count: number}): ReactElement {
  const formattedCount = useIntl().formatNumber(count);
  const label = `${title}: ${[formattedCount, status, caption].filter(Boolean).join(', ')}`;
  return (
    <Row accessible role="group" aria-label={label} gap={10} style={{flexGrow: 1, minWidth: MIN_BUCKET_WIDTH, maxWidth: '100%'}}>
      <TitleText>{formattedCount}</TitleText>
      <Box style={{flexShrink: 1}}>
        <SmallText weight="bold">{title}</SmallText>
        <CaptionText color="textSecondary">
          {status !== undefined && <CaptionText color="success" weight="bold">{`${status} · `}</CaptionText>}
          {caption}
        </CaptionText>
      </Box>
    </Row>
  );
}

export function BalanceBuckets({credits: {balance, subscription}}: {credits: Credits}): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  const now = useServices().clock.now();
  const date = subscription.coverageEnd && formatter.formatDate(formatISO(subscription.coverageEnd), 'shortDayMonth');

  return (
    <Row wrap gap={12} paddingY={12}>
      <BucketFigure
        title={intl.formatMessage(CREDIT_MESSAGES.subscription)}
        status={subscription.status === 'active' ? intl.formatMessage(ACTIVE_MESSAGE) : undefined}
        caption={intl.formatMessage(STATUS_MESSAGES[getStatusName(subscription, now)], {date})}
        count={balance.subscription}
      />
      <BucketFigure
        title={intl.formatMessage(CREDIT_MESSAGES.pack)}
        caption={intl.formatMessage({defaultMessage: 'Never expires', description: 'Caption of pack credits on the balance card'})}
        count={balance.pack}
      />
    </Row>
  );
}
