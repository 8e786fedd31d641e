import {findMinBy, sumBy} from '@veduta/painter/compose/geometry/ranking';
import {createPlacement, type Placement, type SubjectPose} from '@veduta/painter/compose/sites/placement';
import {getPairCost, getPairViolation, getPlacementCost, getViolation, isSunlit, type SiteContext} from '@veduta/painter/compose/sites/placementCost';
import {type MeasuredLandmark, needsLot, needsWater} from '@veduta/painter/compose/sites/subjects';
import {getTerraceLevel} from '@veduta/painter/compose/terrain/terraces';
import {clamp, interpolate, isBridge, type Point2, type Random, sampleRange} from '@veduta/painter/models/kit';

export interface Arrangement {
  placements: Placement[];
  cost: number;
  /** No subject overlaps another, leaves the land or the safe region, or stands in water. */
  isValid: boolean;
}

const RESTART_COUNT = 4;
const STEPS_PER_SUBJECT = 170;
const MIN_SCALE_FRACTION = 0.4;
const VIOLATION_COST = {fixed: 120, perUnit: 12};
/** Added at random, so that arrangements of nearly equal cost all occur. */
const MAX_COST_NOISE = 12;
const BACKDROP_SETBACK = 32;

/** Any violation costs more than any flaw, and a smaller one costs less, which leads the search out of it. */
function getViolationCost(violation: number): number {
  return violation > 0 ? VIOLATION_COST.fixed + VIOLATION_COST.perUnit * violation : 0;
}

function placeOnGround(subject: MeasuredLandmark, pose: Omit<SubjectPose, 'y'>, {plan, projection}: SiteContext): Placement {
  const {silhouette, x, z, scale} = pose;
  const y = needsWater(subject) ? 0 : getTerraceLevel(plan.terraces, x, z);
  return createPlacement(subject, {silhouette, x, y, z, scale}, projection);
}

/** Returns the point at `viewX` that lies `BACKDROP_SETBACK` behind the land's centre. */
function getBackdropPosition({projection: {getViewX, getGroundDepth}}: SiteContext, viewX = 0): Point2 {
  return [viewX * getViewX(1, 0) - BACKDROP_SETBACK * getGroundDepth(1, 0), viewX * getViewX(0, 1) - BACKDROP_SETBACK * getGroundDepth(0, 1)];
}

function createInitialPlacements(subjects: readonly MeasuredLandmark[], lots: readonly (Point2 | undefined)[], context: SiteContext, random: Random): Placement[] {
  const spans = subjects.filter(subject => isBridge(subject.landmark));
  return subjects.map((subject, index) => {
    const crossing = spans.includes(subject) ? context.plan.crossings[spans.indexOf(subject)] : undefined;
    const silhouettes = subject.silhouettes.filter(silhouette => subject.landmark.site !== 'backdrop' || isSunlit({silhouette}, context.viewpoint));
    const silhouette = silhouettes.find(({yaw}) => yaw === crossing?.yaw) ?? random.pickItem(silhouettes);
    const [x, z] = crossing?.center ?? lots[index] ?? getBackdropPosition(context, subject.targetViewX);
    return placeOnGround(subject, {silhouette, x, z, scale: subject.idealScale * (crossing ? 1 : 0.85)}, context);
  });
}

/** `stepSize` falls from 1 to 0 during the search. */
function perturbPlacement({subject, silhouette, x, z, scale}: Placement, stepSize: number, context: SiteContext, random: Random): Placement {
  const reach = interpolate(1.5, 26, stepSize ** 2) * random.nextFloat();
  const scaleStep = random.nextBoolean() ? random.nextBetween(-1, 1.2) * interpolate(0.05, 0.2, stepSize) : 0;
  const pose = {
    silhouette: random.nextBoolean(0.25 * stepSize) ? random.pickItem(subject.silhouettes) : silhouette,
    x: x + random.nextBetween(-reach, reach),
    z: z + random.nextBetween(-reach, reach),
    scale: subject.idealScale * clamp(scale / subject.idealScale + scaleStep, MIN_SCALE_FRACTION, 1),
  };
  return placeOnGround(subject, pose, context);
}

/** Improves one subject's placement at a time by random steps (stochastic hill climbing). */
function searchArrangement(subjects: readonly MeasuredLandmark[], lots: readonly (Point2 | undefined)[], context: SiteContext, random: Random): Arrangement {
  const placements = createInitialPlacements(subjects, lots, context, random);
  const getOwnCost = (placement: Placement, index: number): number => getViolationCost(getViolation(placement, context.plan)) + getPlacementCost(placement, lots[index], context);
  const getSharedCost = (placement: Placement): number =>
    sumBy(placements, other => (other.subject === placement.subject ? 0 : getViolationCost(getPairViolation(placement, other)) + getPairCost(placement, other)));
  const ownCosts = placements.map(getOwnCost);
  let sharedCosts = placements.map(getSharedCost);

  for (let step = 0; step < STEPS_PER_SUBJECT; step++) {
    placements.forEach((current, index) => {
      if (isBridge(current.subject.landmark)) return;
      const candidate = perturbPlacement(current, 1 - step / STEPS_PER_SUBJECT, context, random);
      const currentCost = ownCosts[index] + sharedCosts[index];
      // Most candidates break a rule, which rules them out before their other costs are known.
      const maxViolation = Math.max(0, (currentCost - VIOLATION_COST.fixed) / VIOLATION_COST.perUnit);
      const violation = getViolation(candidate, context.plan, maxViolation);
      if (violation > maxViolation) return;
      const ownCost = getViolationCost(violation) + getPlacementCost(candidate, lots[index], context);
      if (ownCost >= currentCost || ownCost + getSharedCost(candidate) >= currentCost) return;
      placements[index] = candidate;
      ownCosts[index] = ownCost;
      sharedCosts = placements.map(getSharedCost);
    });
  }

  const isValid = placements.every(
    (placement, index) => getViolation(placement, context.plan) === 0 && placements.slice(0, index).every(other => getPairViolation(placement, other) === 0),
  );
  return {placements, isValid, cost: sumBy(ownCosts, cost => cost) + sumBy(placements, getSharedCost) / 2};
}

/** The leading landmark gets the plan's first lot, or else the lot that is nearest to its `targetViewX`. */
function chooseLeadLot({plan, projection}: SiteContext, targetViewX: number | undefined): Point2 {
  if (targetViewX === undefined) return plan.lots[0];
  return findMinBy(plan.lots, lot => Math.abs(projection.getViewX(...lot) - targetViewX)) ?? plan.lots[0];
}

/** Finds a position, yaw and scale for each subject on a plan. The first subject that needs a lot leads. */
export function placeSubjects(subjects: readonly MeasuredLandmark[], context: SiteContext, random: Random): Arrangement {
  const standing = subjects.filter(needsLot);
  const leadLot = chooseLeadLot(context, standing.at(0)?.targetViewX);
  const otherLots = context.plan.lots.filter(lot => lot !== leadLot);
  const arrangements = sampleRange(RESTART_COUNT, (_fraction, restart) => {
    const lots = [leadLot, ...(restart % 2 ? otherLots.toReversed() : otherLots)];
    const subjectLots = subjects.map(subject => (needsLot(subject) ? lots[standing.indexOf(subject)] : undefined));
    return searchArrangement(subjects, subjectLots, context, random);
  });
  return findMinBy(arrangements, ({cost}) => cost + random.nextBetween(0, MAX_COST_NOISE)) ?? arrangements[0];
}
