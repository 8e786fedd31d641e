import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import {SmallText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {useCancelJob} from '@veduta/app/hooks/useCancelJob';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useIsPressGuarded} from '@veduta/app/hooks/useIsPressGuarded';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {isJobHeld, usesProOffer, type SceneJob} from '@veduta/app/scenes/schemas';

const MAX_TEXT_WIDTH = 290;

type NoteName = 'held' | 'heldWithOffer' | 'unconfirmed' | 'offline';

const NOTES = defineMessages<Record<NoteName, {count: number}>>({
  held: {
    defaultMessage:
      '{count, plural, one {# credit is on hold. Cancel to get it back} other {# credits are on hold. Cancel to get them back}}, or leave and find the scene in Gallery.',
    description: 'Shown while a scene is being drawn',
  },
  heldWithOffer: {
    defaultMessage: '{count, plural, one {# credit is on hold. Cancel returns it} other {# credits are on hold. Cancel returns them}}, but not your one-time Pro offer.',
    description: 'Shown while a scene is being drawn at the cost of the Pro offer',
  },
  unconfirmed: {
    defaultMessage: 'Veduta isn’t answering, so we can’t tell yet whether your request arrived. If it didn’t, you pay nothing.',
    description: 'Shown while a request for a scene has had no response',
  },
  offline: {defaultMessage: 'You’re offline. We’ll check on your scene as soon as you’re connected.', description: 'Shown while a scene is being drawn and the phone is offline'},
});

function getNoteName(job: SceneJob, isOnline: boolean): NoteName {
  if (!isOnline) {
    return 'offline';
  }
  if (!isJobHeld(job)) {
    return 'unconfirmed';
  }
  return usesProOffer(job) ? 'heldWithOffer' : 'held';
}

interface CancelJobActionProps {
  job: SceneJob;
}

export function CancelJobAction({job}: CancelJobActionProps): ReactElement {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const isPressGuarded = useIsPressGuarded();
  const {cancelJob, isCancelling} = useCancelJob(job);
  const note = intl.formatMessage(NOTES[getNoteName(job, isOnline)], {count: job.costCredits});
  useAnnouncement(isOnline && isJobHeld(job) ? null : note);

  return (
    <>
      <SmallText color="onBrand" align="center" style={{maxWidth: MAX_TEXT_WIDTH, alignSelf: 'center'}}>
        {note}
      </SmallText>
      {isOnline && <Button label={intl.formatMessage(COMMON_MESSAGES.cancel)} variant="onBrand" isBusy={isCancelling} isInert={isPressGuarded} onPress={cancelJob} />}
    </>
  );
}
