import type {Field} from '@veduta/painter/compose/geometry/fields';
import {mixPoints, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import type {Projection} from '@veduta/painter/compose/geometry/projection';
import {findCheapest} from '@veduta/painter/compose/geometry/ranking';
import {listPlans} from '@veduta/painter/compose/plans/choosePlans';
import {mirrorPlan, type Plan, type PlanContext} from '@veduta/painter/compose/plans/plan';
import {getOcclusion, getWaterfrontDistance, MAX_SUNLIT_YAW} from '@veduta/painter/compose/sites/placementCost';
import {type Arrangement, placeSubjects} from '@veduta/painter/compose/sites/placeSubjects';
import {addUplands, type Landform} from '@veduta/painter/compose/terrain/uplands';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';

/** A plan with the subjects placed on it. */
export interface Site extends Arrangement {
  plan: Plan;
  landform: Landform | null;
}

/** A subject that has to shrink below this fraction of its ideal scale is too small. */
const MIN_GOOD_SCALE_FRACTION = 0.77;
const MAX_GOOD_OCCLUSION = 0.1;
/** Allows for a road along the shore. */
const MAX_GOOD_WATERFRONT_DISTANCE = 14;
const USUAL_ATTEMPT_COUNT = 3;
const MAX_ATTEMPT_COUNT = 12;
const OWN_PLAN_BONUS = 35;

function isGoodSite({plan, placements, isValid}: Site): boolean {
  const isLarge = placements.every(({scale, subject}) => scale >= subject.idealScale * MIN_GOOD_SCALE_FRACTION);
  const isAtWater = placements.every(placement => placement.subject.landmark.site !== 'waterfront' || getWaterfrontDistance(placement, plan) <= MAX_GOOD_WATERFRONT_DISTANCE);
  const isSunlit = placements.every(({subject, silhouette}) => subject.landmark.site !== 'backdrop' || silhouette.yaw <= MAX_SUNLIT_YAW);
  return (
    isValid && isLarge && isSunlit && isAtWater && placements.every(target => placements.every(other => other === target || getOcclusion(target, other) <= MAX_GOOD_OCCLUSION))
  );
}

/** Consecutive values of `variant` go through every plan, each way round, before any repeats. */
function drawPlan(context: PlanContext, variant: number): Plan {
  const plans = listPlans(context.town);
  const planIndex = variant % plans.length;
  const drawn = plans[planIndex](context);
  // Where one sight always leads, its position varies instead.
  const isOffCenter = context.subjects.length === 1 && !drawn.isLeadCentered && variant % 3 === 2;
  const plan = isOffCenter ? {...drawn, lots: [mixPoints(drawn.lots[0], drawn.lots[1], 0.75)]} : drawn;
  return (planIndex + Math.floor(variant / plans.length)) % 2 ? mirrorPlan(plan) : plan;
}

function draftSite(context: PlanContext, variant: number, projection: Projection): Site {
  const {plan, landform} = addUplands(drawPlan(context, variant), context);
  const streetPoints = plan.streets.flatMap(street => resamplePolyline(street, 3)).filter(([x, z]) => getEdgeDistance(x, z) > 0);
  const getReliefHeight: Field = landform?.getHeight ?? (() => 0);
  return {plan, landform, ...placeSubjects(context.subjects, {plan, projection, streetPoints, getReliefHeight}, context.random)};
}

/** Uses the plan that `seed` selects if the subjects fit it well, and otherwise the best of a few. */
export function chooseSite(context: PlanContext, seed: number, projection: Projection): Site {
  // The fallbacks are the plans of the most distant seeds in the cycle, so that pictures in a row still differ.
  const planCount = listPlans(context.town).length;
  const offsets = [0, planCount, planCount + 2];
  const drafts: Site[] = [];
  while (drafts.length < (drafts.some(draft => draft.isValid) ? USUAL_ATTEMPT_COUNT : MAX_ATTEMPT_COUNT)) {
    const draft = draftSite(context, seed + (offsets.at(drafts.length) ?? drafts.length), projection);
    if (isGoodSite(draft)) return draft;
    drafts.push(draft);
  }
  const validDrafts = drafts.filter(draft => draft.isValid);
  // The seed's own plan wins unless another is clearly better.
  return findCheapest(validDrafts.length > 0 ? validDrafts : drafts, draft => draft.cost - (draft === drafts[0] ? OWN_PLAN_BONUS : 0)) ?? drafts[0];
}
