import type {Town} from '@veduta/painter/compose/town/town';

/** 1 is the right of the picture and -1 the left. */
export type Side = 1 | -1;
export const SIDES: readonly Side[] = [-1, 1];

export interface ViewPlan {
  id: string;
  /** Without it, the plan suits every town. */
  isSuitable?: (town: Town) => boolean;
}

export interface Variation<Plan, Framing> {
  plan: Plan;
  /** Mirrors the plan and its light. */
  side: Side;
  framing: Framing;
}

/**
 * Takes the town's plans in turn by seed. Each cycle starts one plan later, so that the plans also rotate when a view gets only every nth seed.
 * A plan that returns has the other side and the next framing.
 */
export function chooseVariation<Plan extends ViewPlan, Framing>(town: Town, variantIndex: number, plans: readonly Plan[], framings: readonly Framing[]): Variation<Plan, Framing> {
  const suitablePlans = plans.filter(plan => plan.isSuitable?.(town) ?? true);
  const cycleIndex = Math.floor(variantIndex / suitablePlans.length);
  const planIndex = (variantIndex + cycleIndex) % suitablePlans.length;
  const visitIndex = planIndex + cycleIndex;
  return {plan: suitablePlans[planIndex], side: SIDES[visitIndex % SIDES.length], framing: framings[visitIndex % framings.length]};
}
