import type {Town} from '@veduta/painter/compose/town/town';
import {getVariantIndex, pickVariant} from '@veduta/painter/compose/variant';
import type {ViewInput} from '@veduta/painter/compose/views/shot';

/** 1 is the right of the picture and -1 the left. */
export type Side = 1 | -1;
export const SIDES: readonly Side[] = [-1, 1];

export interface ViewPlan {
  id: string;
  /** Without it, the plan suits every town. */
  isSuitable?: (town: Town) => boolean;
}

interface Variation<Plan, Framing> {
  plan: Plan;
  /** Mirrors the plan and its light. */
  side: Side;
  framing: Framing;
}

/** Takes the plans that suit the town in turn. A plan that returns has the other side and the next framing. */
export function chooseVariation<Plan extends ViewPlan, Framing>(
  {brief, town}: Pick<ViewInput, 'brief' | 'town'>,
  plans: readonly Plan[],
  framings: readonly Framing[],
): Variation<Plan, Framing> {
  const suitablePlans = plans.filter(plan => plan.isSuitable?.(town) ?? true);
  const variantIndex = getVariantIndex({place: brief.place, seed: brief.viewIndex ?? brief.seed});
  const visitIndex = (variantIndex % suitablePlans.length) + Math.floor(variantIndex / suitablePlans.length);
  return {plan: pickVariant(variantIndex, suitablePlans), side: pickVariant(visitIndex, SIDES), framing: pickVariant(visitIndex, framings)};
}
