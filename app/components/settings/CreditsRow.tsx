import {useNavigation} from '@react-navigation/native';
import {formatISO} from 'date-fns';
import {type ReactElement, useCallback} from 'react';
import {type IntlShape, useIntl} from 'react-intl';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {HeadingText, SmallText} from '@veduta/app/components/text';
import {isDailyScenePaused} from '@veduta/app/creation/dailyScene';
import {useCredits} from '@veduta/app/hooks/useCredits';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {formatCreditCount} from '@veduta/app/lang/commonMessages';
import type {Formatter} from '@veduta/app/lang/formatter';
import {GUTTER, ICON_SIZES} from '@veduta/app/theme';
import {type Credits, getTotalCredits} from '@veduta/domain/credits';

function formatWarning(intl: IntlShape, credits: Credits, isStale: boolean): string | null {
  if (credits.subscription.status === 'grace') {
    return intl.formatMessage({defaultMessage: 'Payment due. Update it to keep your credits.', description: 'Under the balance in Settings, after a failed renewal'});
  }
  if (isStale) return intl.formatMessage(CREDIT_MESSAGES.staleBalance);
  return isDailyScenePaused(credits) ? intl.formatMessage(CREDIT_MESSAGES.dailyScenePaused) : null;
}

function formatRenewal(intl: IntlShape, {formatDate}: Formatter, credits: Credits | undefined): string {
  const renewalTime = credits?.subscription.status === 'active' && credits.subscription.willRenew ? credits.subscription.periodEnd : null;
  return renewalTime
    ? intl.formatMessage({defaultMessage: 'Subscription renews {date}', description: 'Under the balance in Settings'}, {date: formatDate(formatISO(renewalTime), 'dayMonth')})
    : intl.formatMessage({defaultMessage: 'Purchases and history', description: 'Under the balance in Settings'});
}

export function CreditsRow(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {data: credits, isError} = useCredits();
  const openCredits = useCallback(() => navigation.navigate('Credits'), [navigation]);

  const title = credits ? formatCreditCount(intl, getTotalCredits(credits.balance)) : intl.formatMessage(CREDIT_MESSAGES.credits);
  const isStale = !useIsOnline() || isError;
  const warning = credits && formatWarning(intl, credits, isStale);
  const subtitle = warning ?? formatRenewal(intl, formatter, credits);

  return (
    <Box background="surface">
      <Touchable label={`${title}, ${subtitle}`} onPress={openCredits}>
        <Row gap={12} paddingX={GUTTER} paddingY={12}>
          <Box background="brand" radius="control" padding={10}>
            <Icon name="diamond-outline" color="onBrandAccent" />
          </Box>
          <Box flex={1}>
            <HeadingText>{title}</HeadingText>
            <SmallText color={warning ? 'warning' : 'textSecondary'}>{subtitle}</SmallText>
          </Box>
          <Icon name="chevron-forward" color="textSecondary" size={ICON_SIZES.chip} />
        </Row>
      </Touchable>
    </Box>
  );
}
