import type {Field} from '@veduta/painter/compose/geometry/fields';
import {mixPoints, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import type {Projection} from '@veduta/painter/compose/geometry/projection';
import {findMinBy} from '@veduta/painter/compose/geometry/ranking';
import {listPlans} from '@veduta/painter/compose/plans/choosePlans';
import {mirrorPlan, type Plan, type PlanContext} from '@veduta/painter/compose/plans/plan';
import {getOcclusion, isSunlit} from '@veduta/painter/compose/sites/placementCost';
import {type Arrangement, placeSubjects} from '@veduta/painter/compose/sites/placeSubjects';
import {needsLot} from '@veduta/painter/compose/sites/subjects';
import {hasFixedFront} from '@veduta/painter/compose/sites/viewpoint';
import {floodAroundIslands} from '@veduta/painter/compose/terrain/islands';
import {addUplands, type Landform} from '@veduta/painter/compose/terrain/uplands';
import type {Town} from '@veduta/painter/compose/town/town';
import {getEdgeDistance} from '@veduta/painter/models/ground/dimensions';

/** A plan with the subjects placed on it. */
export interface Site extends Arrangement {
  plan: Plan;
  landform: Landform | null;
}

interface PlanChoice {
  /** An index into the town's plans, which wraps around. */
  variant: number;
  isMirrored: boolean;
}

/** A subject that has to shrink below this fraction of its ideal scale is too small. */
const MIN_GOOD_SCALE_FRACTION = 0.77;
const MAX_GOOD_OCCLUSION = 0.1;
const USUAL_ATTEMPT_COUNT = 3;
const MAX_ATTEMPT_COUNT = 12;
/** A span or a backdrop suits the viewpoint only one way round, so the seed's own plan is drawn twice before another. */
const FIXED_SIDE_VARIANT_OFFSETS = [0, 0, 3];
const OWN_PLAN_BONUS = 35;

function isGoodSite({placements, isValid}: Site, {viewpoint}: Town): boolean {
  const isLarge = placements.every(({scale, subject}) => scale >= subject.idealScale * MIN_GOOD_SCALE_FRACTION);
  const isLit = placements.every(placement => placement.subject.landmark.site !== 'backdrop' || isSunlit(placement, viewpoint));
  return isValid && isLarge && isLit && placements.every(target => placements.every(other => other === target || getOcclusion(target, other) <= MAX_GOOD_OCCLUSION));
}

/** Consecutive seeds go through every plan, each way round, before any repeats. Later attempts take the plans of distant seeds, so that pictures in a row still differ. */
function choosePlan(town: Town, seed: number, attempt: number): PlanChoice {
  const planCount = listPlans(town).length;
  if (!town.landmarks.every(needsLot) && attempt < USUAL_ATTEMPT_COUNT) return {variant: seed + FIXED_SIDE_VARIANT_OFFSETS[attempt], isMirrored: town.viewpoint.isMirrored};
  const variant = seed + ([0, planCount, planCount + 2].at(attempt) ?? attempt);
  // Mirroring moves the water from the front to the side, which a landmark that cannot turn would meet only with its end.
  const canMirror = !town.landmarks.some(instance => instance.landmark.site === 'waterfront' && hasFixedFront(instance));
  return {variant, isMirrored: canMirror && ((variant % planCount) + Math.floor(variant / planCount)) % 2 === 1};
}

function drawPlan(context: PlanContext, {variant, isMirrored}: PlanChoice): Plan {
  const plans = listPlans(context.town);
  const drawn = plans[variant % plans.length](context);
  // Where one landmark always leads, its position varies instead.
  const isOffCenter = context.subjects.length === 1 && !drawn.isLeadCentered && variant % 3 === 2;
  const lots = isOffCenter ? [mixPoints(drawn.lots[0], drawn.lots[1], 0.75)] : drawn.lots;
  const hasWildShore = !context.town.isSettled && drawn.waterType !== 'none' && drawn.shore === 'quay';
  const plan: Plan = {...drawn, lots, shore: hasWildShore ? 'bank' : drawn.shore};
  return isMirrored ? mirrorPlan(plan) : plan;
}

function createCandidateSite(context: PlanContext, choice: PlanChoice, projection: Projection): Site {
  const {plan, landform} = addUplands(drawPlan(context, choice), context);
  const streetPoints = plan.streets.flatMap(street => resamplePolyline(street, 3)).filter(([x, z]) => getEdgeDistance(x, z) > 0);
  const getReliefHeight: Field = landform?.getHeight ?? (() => 0);
  const arrangement = placeSubjects(context.subjects, {plan, projection, streetPoints, getReliefHeight, viewpoint: context.town.viewpoint}, context.random);
  return {...arrangement, landform, plan: floodAroundIslands(plan, arrangement.placements)};
}

/** Uses the plan that `seed` selects if the subjects fit it well, and otherwise the best of a few. */
export function chooseSite(context: PlanContext, seed: number, projection: Projection): Site {
  const candidates: Site[] = [];
  while (candidates.length < (candidates.some(candidate => candidate.isValid) ? USUAL_ATTEMPT_COUNT : MAX_ATTEMPT_COUNT)) {
    const candidate = createCandidateSite(context, choosePlan(context.town, seed, candidates.length), projection);
    if (isGoodSite(candidate, context.town)) return candidate;
    candidates.push(candidate);
  }
  const validCandidates = candidates.filter(candidate => candidate.isValid);
  // The seed's own plan wins unless another is clearly better.
  return findMinBy(validCandidates.length > 0 ? validCandidates : candidates, candidate => candidate.cost - (candidate === candidates[0] ? OWN_PLAN_BONUS : 0)) ?? candidates[0];
}
