import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import type {ButtonControlProps, ButtonProps} from '@veduta/app/components/content/Button';
import {formatRetryWait} from '@veduta/app/components/jobs/messages';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useSpend} from '@veduta/app/hooks/useSpend';
import type {JobOrder} from '@veduta/app/hooks/useSubmitJob';
import {formatCreditCount} from '@veduta/app/lang/commonMessages';

interface SpendButtonProps extends ButtonControlProps, Pick<ButtonProps, 'label' | 'icon' | 'isCompact'> {
  order: JobOrder;
  offlineLabel: string;
}

/** Spends credits and opens the job's progress. Below the cost it opens Credits instead, and offline it is disabled. */
export function SpendButton({Control = Button, order, offlineLabel, ...buttonProps}: SpendButtonProps): ReactElement {
  const intl = useIntl();
  const isOnline = useIsOnline();
  const {cost, shortfall, spendCredits, isSubmitting, isPressGuarded, retryWaitSeconds} = useSpend(order);

  if (!isOnline) {
    return <Control {...buttonProps} label={offlineLabel} icon="cloud-offline-outline" isDisabled />;
  }
  if (retryWaitSeconds > 0) {
    return <Control {...buttonProps} label={formatRetryWait(intl, retryWaitSeconds)} icon="hourglass-outline" isDisabled />;
  }
  if (shortfall > 0 && !isSubmitting) {
    const detail = intl.formatMessage({defaultMessage: 'Need {shortfall} more', description: 'On a button: how many more credits the user needs'}, {shortfall});
    return <Control {...buttonProps} detail={detail} onPress={spendCredits} />;
  }
  return <Control {...buttonProps} detail={formatCreditCount(intl, cost)} isBusy={isSubmitting} isInert={isPressGuarded} onPress={spendCredits} />;
}
