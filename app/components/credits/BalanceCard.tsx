import {formatISO} from 'date-fns';
import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';

import {CREDITS_SAMPLE} from '@veduta/app/assets/samples';
import {Box, Icon, Row, Separator} from '@veduta/app/components/core';
import {CREDIT_MESSAGES, formatBalanceLabel} from '@veduta/app/components/credits/messages';
import {CapitalsText, CaptionText, DisplayText, HeadingText, MaxFontScaleContext, SmallText, TitleText} from '@veduta/app/components/text';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useServices} from '@veduta/app/hooks/useServices';
import {GUTTER, MAX_FONT_SCALES, useTheme} from '@veduta/app/theme';
import {type Credits, getTotalCredits} from '@veduta/domain/credits';

/** A longer number in the display size would not fit beside the art on a narrow phone. */
const MAX_DISPLAY_SIZE_TOTAL = 999;

/** The 9:16 sample loses sky rather than town when it is cropped. */
const ART_POSITION = {left: '50%', top: '80%'};

type StatusName = 'none' | 'renews' | 'ends' | 'grace' | 'ended';

const STATUS_MESSAGES = defineMessages<Record<StatusName, {date: string | null}>>({
  none: {defaultMessage: 'Not subscribed', description: 'Subscription status on the balance card'},
  renews: {defaultMessage: 'Renews {date}', description: 'Subscription status on the balance card'},
  ends: {defaultMessage: 'Ends {date}', description: 'Subscription status on the balance card, when it will not renew'},
  grace: {defaultMessage: 'Kept until {date}', description: 'Status of subscription credits on the balance card, after a failed payment'},
  ended: {defaultMessage: 'Ended {date}', description: 'Subscription status on the balance card'},
});

function getStatusName({status, willRenew, coverageEnd}: Credits['subscription'], now: Date): StatusName {
  if (status === 'none' || status === 'grace') {
    return status;
  }
  if (willRenew) {
    return 'renews';
  }
  return coverageEnd && new Date(coverageEnd) > now ? 'ends' : 'ended';
}

function BucketRow({title, caption, count}: {title: string; caption: string; count: number}): ReactElement {
  const formattedCount = useIntl().formatNumber(count);
  return (
    <Row accessible role="group" aria-label={`${title}: ${formattedCount}, ${caption}`} gap={6} paddingY={6}>
      <Box flex={1}>
        <SmallText color="onBrand" weight="bold">
          {title}
        </SmallText>
        <CaptionText color="onBrandSecondary">{caption}</CaptionText>
      </Box>
      <HeadingText color="onBrand">{formattedCount}</HeadingText>
    </Row>
  );
}

interface BalanceCardProps {
  credits: Credits;
}

export function BalanceCard({credits: {balance, subscription}}: BalanceCardProps): ReactElement {
  const intl = useIntl();
  const formatter = useFormatter();
  const {colors} = useTheme();
  const now = useServices().clock.now();
  const total = getTotalCredits(balance);
  const TotalText = total > MAX_DISPLAY_SIZE_TOTAL ? TitleText : DisplayText;
  const date = subscription.coverageEnd && formatter.formatDate(formatISO(subscription.coverageEnd), 'shortDayMonth');

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <Row background="brand" radius="card" overflow="hidden" align="stretch">
        <Box paddingTop={14} paddingBottom={6} style={styles.figures}>
          <Box accessible role="group" aria-label={formatBalanceLabel(intl, total)} paddingBottom={8}>
            <CapitalsText color="onBrandSecondary">{intl.formatMessage({defaultMessage: 'Balance', description: 'Label above the number of credits'})}</CapitalsText>
            <Row wrap gap={8} minHeight={60}>
              <TotalText color="onBrand">{intl.formatNumber(total)}</TotalText>
              <Icon name="diamond-outline" color="onBrandAccent" />
            </Row>
          </Box>
          <Separator color="onBrandDivider" />
          <BucketRow
            title={intl.formatMessage(CREDIT_MESSAGES.subscription)}
            caption={intl.formatMessage(STATUS_MESSAGES[getStatusName(subscription, now)], {date})}
            count={balance.subscription}
          />
          <Separator color="onBrandDivider" />
          <BucketRow
            title={intl.formatMessage(CREDIT_MESSAGES.pack)}
            caption={intl.formatMessage({defaultMessage: 'Never expires', description: 'Caption of pack credits on the balance card'})}
            count={balance.pack}
          />
        </Box>
        <Box flex={1} aria-hidden>
          <Image source={CREDITS_SAMPLE} alt="" contentPosition={ART_POSITION} style={StyleSheet.absoluteFill} />
          <LinearGradient colors={[colors.brand, `${colors.brand}00`]} start={{x: 0, y: 0}} end={{x: 1, y: 0}} style={styles.fade} />
        </Box>
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  figures: {width: '52%', minWidth: 164, paddingLeft: GUTTER, paddingRight: 12},
  fade: {flex: 1, width: '25%'},
});
