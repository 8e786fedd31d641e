import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator} from 'react-native';

import {TextButton} from '@veduta/app/components/content';
import {Icon, Row, Touchable} from '@veduta/app/components/core';
import {FAILURE_TITLE} from '@veduta/app/components/jobs/messages';
import {SmallText} from '@veduta/app/components/text';
import {ArtPill} from '@veduta/app/components/town/ArtPill';
import {useCancelJob} from '@veduta/app/hooks/useCancelJob';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useIsPressGuarded} from '@veduta/app/hooks/useIsPressGuarded';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {isJobHeld, isJobOpen, type SceneJob, usesProOffer} from '@veduta/app/scenes/schemas';
import {ICON_SIZES, MIN_TARGET_SIZE, useTheme} from '@veduta/app/theme';

function CancelLink({job}: {job: SceneJob}): ReactElement {
  const label = useIntl().formatMessage(COMMON_MESSAGES.cancel);
  const isPressGuarded = useIsPressGuarded();
  const {cancelJob, isCancelling} = useCancelJob(job);
  return <TextButton label={label} size="medium" isInert={isPressGuarded || isCancelling} onPress={cancelJob} />;
}

/** An image that is being painted or has failed. It opens the job's own screen. */
export function JobChip({job}: {job: SceneJob}): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {colors} = useTheme();
  const openProgress = useCallback(() => navigation.navigate('Progress', {sceneId: job.id}), [navigation, job.id]);
  const label = isJobOpen(job) ? intl.formatMessage({defaultMessage: 'Painting…', description: 'Shown on Weather while a scene is being made'}) : intl.formatMessage(FAILURE_TITLE);
  // Only the job's screen has room to say that cancelling forfeits the Pro offer.
  const canCancel = isOnline && isJobHeld(job) && !usesProOffer(job);

  return (
    <ArtPill>
      <Touchable label={label} onPress={openProgress} disabled={job.status === 'sending'} style={{flexShrink: 1}}>
        <Row gap={8} minHeight={MIN_TARGET_SIZE}>
          {isJobOpen(job) ? <ActivityIndicator color={colors.accent} aria-hidden /> : <Icon name="alert-circle-outline" color="danger" size={ICON_SIZES.button} />}
          <SmallText weight="bold" style={{flexShrink: 1}}>
            {label}
          </SmallText>
        </Row>
      </Touchable>
      {canCancel && <CancelLink job={job} />}
    </ArtPill>
  );
}
