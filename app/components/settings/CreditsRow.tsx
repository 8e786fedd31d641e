import {useNavigation} from '@react-navigation/native';
import {formatISO} from 'date-fns';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {CREDIT_MESSAGES} from '@veduta/app/components/credits/messages';
import {HeadingText, SmallText} from '@veduta/app/components/text';
import {useCredits} from '@veduta/app/hooks/useCredits';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {formatCreditCount} from '@veduta/app/lang/commonMessages';
import {GUTTER, ICON_SIZES} from '@veduta/app/theme';
import {getTotalCredits} from '@veduta/domain/credits';

export function CreditsRow(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const {data: credits} = useCredits();
  const openCredits = useCallback(() => navigation.navigate('Credits'), [navigation]);

  const title = credits ? formatCreditCount(intl, getTotalCredits(credits.balance)) : intl.formatMessage(CREDIT_MESSAGES.credits);
  const renewalTime = credits?.subscription.status === 'active' && credits.subscription.willRenew ? credits.subscription.periodEnd : null;
  const subtitle = renewalTime
    ? intl.formatMessage({defaultMessage: 'Subscription renews {date}', description: 'Under the balance in Settings'}, {date: formatDate(formatISO(renewalTime), 'dayMonth')})
    : intl.formatMessage({defaultMessage: 'Purchases and history', description: 'Under the balance in Settings'});

  return (
    <Box background="surface">
      <Touchable label={`${title}, ${subtitle}`} onPress={openCredits}>
        <Row gap={12} paddingX={GUTTER} paddingY={12}>
          <Box background="brand" radius="control" padding={10}>
            <Icon name="diamond-outline" color="onBrandAccent" />
          </Box>
          <Box flex={1}>
            <HeadingText>{title}</HeadingText>
            <SmallText color="textSecondary">{subtitle}</SmallText>
          </Box>
          <Icon name="chevron-forward" color="textSecondary" size={ICON_SIZES.chip} />
        </Row>
      </Touchable>
    </Box>
  );
}
