import {useCredits} from '@veduta/app/hooks/useCredits';
import {getCost, getShortfall, type PricedJob} from '@veduta/domain/credits';

export interface JobCost {
  cost: number;
  /** Higher than `cost` while the Pro offer applies. */
  regularCost: number;
  /** It is 0 while the balance is unknown, which leaves the decision to the server. */
  shortfall: number;
}

export function useJobCost(job: PricedJob): JobCost {
  const {data: credits} = useCredits();
  const cost = getCost(job, credits?.pendingProOffer ?? false);
  return {cost, regularCost: getCost(job, false), shortfall: credits ? getShortfall(credits.balance, cost) : 0};
}
