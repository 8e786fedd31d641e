import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import type {ButtonProps} from '@veduta/app/components/content/Button';
import {SpendButton} from '@veduta/app/components/jobs/SpendButton';
import {CaptionText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import type {ImageOrderState} from '@veduta/app/hooks/useImageOrder';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';
import {formatError} from '@veduta/app/lang/errorMessages';
import {SCENE_MESSAGES} from '@veduta/app/scenes/messages';

interface GenerateButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'isCompact'> {
  orderState: ImageOrderState;
  retriedJobId?: string;
}

/** It spends credits only once the weather is under an hour old and the city's landmarks are known. */
export function GenerateButton({orderState: {order, isFetching, refreshInputs}, retriedJobId, ...buttonProps}: GenerateButtonProps): ReactElement {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const offlineLabel = intl.formatMessage(SCENE_MESSAGES.connectToGenerate);

  if (order) {
    return <SpendButton {...buttonProps} order={{...order, retriedJobId}} offlineLabel={offlineLabel} />;
  }
  if (!isOnline) {
    return <Button {...buttonProps} label={offlineLabel} icon="cloud-offline-outline" isDisabled />;
  }
  if (isFetching) {
    const label = intl.formatMessage({defaultMessage: 'Checking the weather', description: 'The disabled Generate button while the weather loads'});
    return <Button {...buttonProps} label={label} isDisabled isBusy />;
  }
  return <Button {...buttonProps} label={intl.formatMessage(COMMON_MESSAGES.retry)} variant="outline" icon="refresh-outline" onPress={refreshInputs} />;
}

/** Says why `GenerateButton` offers Retry. */
export function GenerateBlockedNote({orderState: {order, isFetching, error}}: Pick<GenerateButtonProps, 'orderState'>): ReactElement | null {
  const intl = useIntl();
  const isBlocked = useIsOnline() && !order && (error !== null || !isFetching);
  const reason = error
    ? formatError(intl, error)
    : intl.formatMessage({defaultMessage: 'A scene needs current weather, and the latest report is over an hour old.', description: 'Why a scene cannot be made'});
  useAnnouncement(isBlocked ? reason : null);

  return isBlocked ? (
    <CaptionText color="warning" weight="bold">
      {reason}
    </CaptionText>
  ) : null;
}
