import {toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {findCheapest, sumBy} from '@veduta/painter/compose/geometry/ranking';
import {createPlacement, type Placement, type SubjectPose} from '@veduta/painter/compose/sites/placement';
import {getPairCost, getPairViolation, getPlacementCost, getViolation, type SiteContext} from '@veduta/painter/compose/sites/placementCost';
import {needsLot, type Subject} from '@veduta/painter/compose/sites/subjects';
import {getTerraceLevel} from '@veduta/painter/compose/terrain/terraces';
import {clamp, interpolate, type Point2, type Random, sampleRange} from '@veduta/painter/models/kit';

export interface Arrangement {
  placements: Placement[];
  cost: number;
  /** No subject overlaps another, leaves the land or the safe region, or stands in water. */
  isValid: boolean;
}

const RESTART_COUNT = 4;
const STEPS_PER_SUBJECT = 170;
const MIN_SCALE_FRACTION = 0.4;
const BACKDROP_SETBACK = -34;

/** Any violation costs more than any flaw, and a smaller one costs less, which leads the search out of it. */
function getViolationCost(violation: number): number {
  return violation > 0 ? 120 + 12 * violation : 0;
}

function placeOnGround(subject: Subject, pose: Omit<SubjectPose, 'y'>, {plan, projection}: SiteContext): Placement {
  const {silhouette, x, z, scale} = pose;
  const y = subject.landmark.site === 'waterfront' ? 0 : getTerraceLevel(plan.terraces, x, z);
  return createPlacement(subject, {silhouette, x, y, z, scale}, projection);
}

function createInitialPlacements(subjects: readonly Subject[], lots: readonly (Point2 | undefined)[], context: SiteContext, random: Random): Placement[] {
  const spans = subjects.filter(subject => subject.landmark.site === 'span');
  return subjects.map((subject, index) => {
    const crossing = spans.includes(subject) ? context.plan.crossings[spans.indexOf(subject)] : undefined;
    const silhouette = subject.silhouettes.find(({yaw}) => yaw === crossing?.yaw) ?? random.pickItem(subject.silhouettes);
    const [x, z] = crossing?.center ?? lots[index] ?? toPlanPoint({x: 0, z: 0, yaw: silhouette.yaw}, 0, BACKDROP_SETBACK);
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
function searchArrangement(subjects: readonly Subject[], lots: readonly (Point2 | undefined)[], context: SiteContext, random: Random): Arrangement {
  const placements = createInitialPlacements(subjects, lots, context, random);
  const getOwnCost = (placement: Placement, index: number): number => getViolationCost(getViolation(placement, context.plan)) + getPlacementCost(placement, lots[index], context);
  const getSharedCost = (placement: Placement): number =>
    sumBy(placements, other => (other.subject === placement.subject ? 0 : getViolationCost(getPairViolation(placement, other)) + getPairCost(placement, other)));
  const ownCosts = placements.map(getOwnCost);

  for (let step = 0; step < STEPS_PER_SUBJECT; step++) {
    placements.forEach((current, index) => {
      if (current.subject.landmark.site === 'span') return;
      const candidate = perturbPlacement(current, 1 - step / STEPS_PER_SUBJECT, context, random);
      const ownCost = getOwnCost(candidate, index);
      const currentCost = ownCosts[index] + getSharedCost(current);
      if (ownCost >= currentCost || ownCost + getSharedCost(candidate) >= currentCost) return;
      placements[index] = candidate;
      ownCosts[index] = ownCost;
    });
  }

  const isValid = placements.every(
    (placement, index) => getViolation(placement, context.plan) === 0 && placements.slice(0, index).every(other => getPairViolation(placement, other) === 0),
  );
  return {placements, isValid, cost: sumBy(ownCosts, cost => cost) + sumBy(placements, getSharedCost) / 2};
}

/** Finds a position, yaw and scale for each subject on a plan. The first subject that needs a lot gets the first lot, unless a backdrop rises there. */
export function placeSubjects(subjects: readonly Subject[], context: SiteContext, random: Random): Arrangement {
  const [leadLot, ...otherLots] = context.plan.lots;
  const hasBackdrop = subjects.some(subject => subject.landmark.site === 'backdrop');
  const standing = subjects.filter(needsLot);
  const arrangements = sampleRange(RESTART_COUNT, (_fraction, restart) => {
    // A backdrop is always in the middle, so the plan's mirroring alone decides the sides, for variety.
    const flankLots = restart % 2 && !hasBackdrop ? otherLots.toReversed() : otherLots;
    const lots = hasBackdrop ? [...flankLots, leadLot] : [leadLot, ...flankLots];
    const subjectLots = subjects.map(subject => (needsLot(subject) ? lots[standing.indexOf(subject)] : undefined));
    return searchArrangement(subjects, subjectLots, context, random);
  });
  // The noise lets arrangements of nearly equal cost take turns.
  return findCheapest(arrangements, ({cost}) => cost + random.nextBetween(0, 5)) ?? arrangements[0];
}
