import {useMutation} from '@tanstack/react-query';
import {useCallback, type ReactElement} from 'react';
import {FormattedMessage, useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import {SmallText} from '@veduta/app/components/text';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import type {SceneJob} from '@veduta/app/scenes/schemas';

const MAX_TEXT_WIDTH = 250;

interface CancelJobActionProps {
  job: SceneJob;
}

export function CancelJobAction({job}: CancelJobActionProps): ReactElement {
  const intl = useIntl();
  const {scenes} = useRuntime();
  const {showToast, showError} = useToast();
  const isOnline = useIsOnline();
  const values = {count: job.costCredits};

  const {mutate, isPending} = useMutation({
    mutationFn: () => scenes.cancelJob(job.id),
    onError: showError,
    onSuccess(wasCancelled) {
      if (wasCancelled) {
        const message = intl.formatMessage(
          {defaultMessage: 'Cancelled. {count, plural, one {# credit refunded} other {# credits refunded}}.', description: 'Toast after cancelling a scene'},
          values,
        );
        showToast({tone: 'info', message});
      }
    },
  });
  const cancelJob = useCallback(() => mutate(), [mutate]);

  if (!isOnline) {
    return (
      <SmallText role="status" color="onNavy" align="center">
        <FormattedMessage
          defaultMessage="You’re offline. We’ll check on your scene as soon as you’re connected."
          description="Shown while a scene is being drawn and the phone is offline"
        />
      </SmallText>
    );
  }
  return (
    <>
      <SmallText color="onNavy" align="center" style={{maxWidth: MAX_TEXT_WIDTH, alignSelf: 'center'}}>
        <FormattedMessage
          defaultMessage="{count, plural, one {# credit is on hold. Cancel to get it back} other {# credits are on hold. Cancel to get them back}}, or leave and find the scene in Gallery."
          description="Shown while a scene is being drawn"
          values={values}
        />
      </SmallText>
      <Button label={intl.formatMessage(COMMON_MESSAGES.cancel)} variant="onNavy" isBusy={isPending} onPress={cancelJob} />
    </>
  );
}
