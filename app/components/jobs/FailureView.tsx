import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {ScrollView} from 'react-native';

import {Button, Screen, ScreenFooter, ScreenHeader} from '@veduta/app/components/content';
import {Box, Icon, Row} from '@veduta/app/components/core';
import {BalanceChip} from '@veduta/app/components/credits/BalanceChip';
import {FAILURE_TITLE} from '@veduta/app/components/jobs/messages';
import {ProOfferCard} from '@veduta/app/components/jobs/ProOfferCard';
import {RetryJobButton} from '@veduta/app/components/jobs/RetryJobButton';
import {BodyText, LargeTitleText} from '@veduta/app/components/text';
import {UnpaintedTown} from '@veduta/app/components/town/UnpaintedTown';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {useCredits} from '@veduta/app/hooks/useCredits';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useSceneActions} from '@veduta/app/hooks/useScenes';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import type {SceneJob} from '@veduta/app/scenes/schemas';
import {GUTTER, ICON_SIZES} from '@veduta/app/theme';

const MAX_TITLE_WIDTH = 280;
const ART_HEIGHTS = {min: 80, max: 300};

const MESSAGES = defineMessages({
  serverFailure: {defaultMessage: 'Something went wrong on our side.', description: 'Why a scene failed'},
  undelivered: {defaultMessage: 'Your request didn’t reach us.', description: 'Why a scene failed: the connection was lost'},
  notCharged: {defaultMessage: 'You weren’t charged', description: 'Shown when a scene’s request never arrived'},
});

/** True only on the first failure screen that finds the offer pending. */
function useIsProOfferShown(): boolean {
  const isOfferPending = useCredits().data?.pendingProOffer ?? false;
  const [hasSeenProOffer, setHasSeenProOffer] = usePreference('hasSeenProOffer');
  const [wasSeenBeforeMount] = useState(hasSeenProOffer);
  useEffect(() => {
    if (isOfferPending) {
      setHasSeenProOffer(true);
    }
  }, [isOfferPending, setHasSeenProOffer]);
  return isOfferPending && !wasSeenBeforeMount;
}

interface FailureViewProps {
  job: SceneJob;
}

/** Leaving it removes the failed job from the Gallery. */
export function FailureView({job}: FailureViewProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const sceneActions = useSceneActions();
  const isProOfferShown = useIsProOfferShown();
  const leaveScreen = useCallback(() => navigation.goBack(), [navigation]);
  useEffect(() => navigation.addListener('beforeRemove', () => sceneActions.dismissFailedJob(job.id)), [navigation, sceneActions, job.id]);

  const wasDelivered = job.status !== 'undelivered';
  const refundText = intl.formatMessage(
    {defaultMessage: '{count, plural, one {# credit refunded} other {# credits refunded}}', description: 'Shown after a scene failed'},
    {count: job.costCredits},
  );
  const title = intl.formatMessage(FAILURE_TITLE);
  const creditsText = wasDelivered ? refundText : intl.formatMessage(MESSAGES.notCharged);
  useAnnouncement(`${title}. ${creditsText}`);

  return (
    <Screen background="surface">
      <ScreenHeader exit="close">
        <BalanceChip />
      </ScreenHeader>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{flexGrow: 1, justifyContent: 'center', gap: 20, paddingHorizontal: GUTTER, paddingVertical: 8}}>
        <Box minHeight={ART_HEIGHTS.min} radius="card" overflow="hidden" style={{flexGrow: 1, maxHeight: ART_HEIGHTS.max}}>
          <UnpaintedTown placeId={job.place.id} phrase={job.weather.phrase} />
        </Box>
        <Box align="center" gap={8}>
          <LargeTitleText role="heading" align="center" style={{maxWidth: MAX_TITLE_WIDTH}}>
            {title}
          </LargeTitleText>
          <BodyText color="textSecondary" align="center">
            {intl.formatMessage(wasDelivered ? MESSAGES.serverFailure : MESSAGES.undelivered)}
          </BodyText>
          <Row gap={4}>
            <Icon name="checkmark-circle-outline" color="success" size={ICON_SIZES.button} />
            <BodyText color="success" weight="bold" style={{flexShrink: 1}}>
              {creditsText}
            </BodyText>
          </Row>
        </Box>
        {isProOfferShown && <ProOfferCard job={job} />}
      </ScrollView>
      <ScreenFooter gap={4}>
        <RetryJobButton job={job} usesProOffer={isProOfferShown} />
        <Button label={intl.formatMessage(COMMON_MESSAGES.notNow)} variant="plain" onPress={leaveScreen} />
      </ScreenFooter>
    </Screen>
  );
}
