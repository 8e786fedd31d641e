import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Button} from '@veduta/app/components/content';
import type {IconName} from '@veduta/app/components/core';
import {useIsOnline} from '@veduta/app/hooks/useIsOnline';
import {useIsPressGuarded} from '@veduta/app/hooks/useIsPressGuarded';
import {useJobCost} from '@veduta/app/hooks/useJobCost';
import {useSubmitJob, type JobOrder} from '@veduta/app/hooks/useSubmitJob';
import {formatCreditCount} from '@veduta/app/lang/commonMessages';

interface SpendButtonProps {
  order: JobOrder;
  label: string;
  offlineLabel: string;
  icon: IconName;
}

/** The only control that spends credits. Below the cost it opens Credits instead, and offline it is disabled. */
export function SpendButton({order, label, offlineLabel, icon}: SpendButtonProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isPressGuarded = useIsPressGuarded();
  const {cost, shortfall} = useJobCost(order.request);
  const {submitJob, isSubmitting} = useSubmitJob();
  const openCredits = useCallback(() => navigation.navigate('Credits', {cost}), [navigation, cost]);
  const submitOrder = useCallback(() => submitJob(order, cost), [submitJob, order, cost]);

  if (!isOnline) {
    return <Button label={offlineLabel} icon="cloud-offline-outline" isDisabled />;
  }
  if (shortfall > 0 && !isSubmitting) {
    const detail = intl.formatMessage({defaultMessage: 'Need {shortfall} more', description: 'On a button: how many more credits the user needs'}, {shortfall});
    return <Button label={label} icon={icon} detail={detail} onPress={openCredits} />;
  }
  return <Button label={label} icon={icon} detail={formatCreditCount(intl, cost)} isBusy={isSubmitting} isInert={isPressGuarded} onPress={submitOrder} />;
}
