import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {useIsPressGuarded} from '@veduta/app/hooks/useIsPressGuarded';
import {type JobCost, useJobCost} from '@veduta/app/hooks/useJobCost';
import {type JobOrder, type JobSubmitter, useSubmitJob} from '@veduta/app/hooks/useSubmitJob';

interface Spend extends Pick<JobCost, 'cost' | 'shortfall'>, Omit<JobSubmitter, 'submitJob'> {
  /** Submits the order, or opens Credits when the balance is below its cost. */
  spendCredits: () => void;
  /** The control must ignore presses while this is true. */
  isPressGuarded: boolean;
}

/** The state of a control that spends credits on `order`. The control must show `cost`. */
export function useSpend(order: JobOrder, {opensProgress = true} = {}): Spend {
  const navigation = useNavigation();
  const isPressGuarded = useIsPressGuarded();
  const {cost, shortfall} = useJobCost(order.request);
  const {submitJob, ...submission} = useSubmitJob({opensProgress});
  const spendCredits = useCallback(() => (shortfall > 0 ? navigation.navigate('Credits', {cost}) : submitJob(order, cost)), [cost, navigation, order, shortfall, submitJob]);
  return {...submission, cost, shortfall, spendCredits, isPressGuarded};
}
