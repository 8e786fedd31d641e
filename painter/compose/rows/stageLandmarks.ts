import {sumBy} from '@veduta/painter/compose/geometry/ranking';
import {chooseYaw, fitLandmark} from '@veduta/painter/compose/rows/fitLandmark';
import {type FrontalLandmark, measureFromFront} from '@veduta/painter/compose/rows/frontalLandmark';
import type {RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import {sampleCrest} from '@veduta/painter/compose/rows/rowsBuilder';
import {
  areOverlapping,
  getLandmarkExtent,
  getLandmarkTop,
  getOverlapFraction,
  getProtectedLevel,
  type StagedLandmark,
  standsOnLand,
} from '@veduta/painter/compose/rows/stagedLandmark';
import type {LandmarkInstance} from '@veduta/painter/compose/town/landmarkInstances';
import type {Town} from '@veduta/painter/compose/town/town';
import {interpolate, isBridge, PIER_BOTTOM, type Random, sampleRange, type Site, smoothStep} from '@veduta/painter/models/kit';
import {SAFE_VIEW} from '@veduta/painter/models/scene/camera';

/** A landmark grows until it reaches one of these limits. Lengths are in view units. */
interface SizeLimits {
  width: number;
  height: number;
  area: number;
  scale: number;
}

const LEADING_LANDMARK: SizeLimits = {width: 94, height: 108, area: 3900, scale: 3};
const FLANKING_LANDMARK: SizeLimits = {width: 52, height: 84, area: 1400, scale: 2};
const FLANKING_CENTREPIECE: SizeLimits = {width: 36, height: 46, area: 850, scale: 2};
const LEADING_CENTREPIECE: SizeLimits = {width: 62, height: 82, area: 2100, scale: 3.2};

const SAFE_WIDTH = SAFE_VIEW.right - SAFE_VIEW.left;
const SHRINK_FACTORS = [1, 0.9, 0.8, 0.7, 0.6, 0.5, 0.4];
const POSITION_COUNT = 15;
/** Indices into the standing landmarks, so that the best known takes the plan's leading position most often. */
const LEAD_INDICES = [0, 0, 1, 0, 0, 2, 0];
const TOWN_FRAME = {bottom: SAFE_VIEW.bottom, top: SAFE_VIEW.top, sizeFactor: 1};
const BACKDROP = {maxHeight: 70, rise: 14};
/** All the bridges of a picture fit in this height. */
const BRIDGES_HEIGHT = 42;
const ISLAND = {width: 46, height: 92, spacing: 58};
/** An island that is the only landmark is larger and nearer. */
const SOLE_ISLAND = {width: 98, height: 100, drop: 6};
/** A bridge that is the only landmark is this much larger. */
const SOLE_LANDMARK_FACTOR = 1.6;
const COSTS = {shrinking: 6, hiding: 60, overlap: 70, offCourse: 0.035, wrongRow: 0.5, crowding: 2, collision: 100};

function stageBackdrops(backdrops: readonly LandmarkInstance[], {rows, landmarkFrame = TOWN_FRAME}: RowPlan, random: Random): StagedLandmark[] {
  const y = rows[0].getHeight(0) + BACKDROP.rise * Math.min(1, rows[0].scale);
  const width = ((SAFE_WIDTH - 1) * landmarkFrame.sizeFactor ** 2) / backdrops.length;
  const height = Math.min(BACKDROP.maxHeight * landmarkFrame.sizeFactor, landmarkFrame.top - y - 2);
  return backdrops.map((instance, index) => fitLandmark(instance, {x: (index + 0.5 - backdrops.length / 2) * width, y, width, height}, -1, random));
}

/** Bridges cross the water in front of the town, each further one above the last. */
function stageBridges(bridges: readonly LandmarkInstance[], {rows, landmarkFrame = TOWN_FRAME}: RowPlan, totalHeight: number, random: Random): StagedLandmark[] {
  const height = totalHeight / bridges.length;
  return bridges.map((instance, index) => {
    const bridge = fitLandmark(instance, {x: 0, y: 0, width: SAFE_WIDTH - 1, height}, rows.length + 1 + bridges.length - index, random);
    return {...bridge, y: landmarkFrame.bottom - PIER_BOTTOM * bridge.scaleY + 0.2 + index * height * 0.75};
  });
}

/** Islands lie between the town and any bridge, starting on the side away from the plan's lead. */
function stageIslands(
  islands: readonly LandmarkInstance[],
  {rows, lead, landmarkFrame = TOWN_FRAME}: RowPlan,
  y: number,
  positions: readonly number[],
  random: Random,
): StagedLandmark[] {
  const width = Math.min(ISLAND.width, SAFE_WIDTH / (islands.length + 1));
  return islands.map((instance, index) => {
    const x = (lead.x > 0 ? -1 : 1) * ISLAND.spacing * positions[index];
    return fitLandmark(instance, {x, y, width, height: Math.min(ISLAND.height * landmarkFrame.sizeFactor, landmarkFrame.top - y - 1)}, rows.length, random);
  });
}

/** Stages the landmarks whose site decides their position: mountains, bridges and islands. */
function stageFixedLandmarks({landmarks}: Town, plan: RowPlan, random: Random): StagedLandmark[] {
  const listBySite = (...sites: Site[]): LandmarkInstance[] => landmarks.filter(({landmark}) => sites.includes(landmark.site));
  const bridges = listBySite('span', 'gorge');
  const islandLevel = plan.promenadeLevel - (bridges.length > 0 ? 9 : 20);
  // Behind a bridge, the first island shows between its towers.
  const islandPositions = bridges.length > 0 ? [0, 0.6] : [0.5, -0.5, 0];
  if (landmarks.length === 1 && landmarks[0].landmark.site === 'island') {
    return [fitLandmark(landmarks[0], {x: 0, y: islandLevel - SOLE_ISLAND.drop, width: SOLE_ISLAND.width, height: SOLE_ISLAND.height}, plan.rows.length, random)];
  }
  return [
    ...stageBackdrops(listBySite('backdrop'), plan, random),
    ...stageIslands(listBySite('island'), plan, islandLevel, islandPositions, random),
    ...stageBridges(bridges, plan, BRIDGES_HEIGHT * (landmarks.length === 1 ? SOLE_LANDMARK_FACTOR : 1), random),
  ];
}

function listCandidates(instance: FrontalLandmark, limits: SizeLimits, {rows, landmarkFrame = TOWN_FRAME}: RowPlan): {instance: StagedLandmark; shrinkage: number}[] {
  const {left, right, top, area} = instance.silhouette;
  const idealScale = landmarkFrame.sizeFactor * Math.min(limits.scale, limits.width / (right - left), limits.height / top, Math.sqrt(limits.area / area));
  return rows.flatMap((row, rowIndex) =>
    SHRINK_FACTORS.flatMap(factor => {
      const maxScale = idealScale * factor;
      const minX = Math.max(SAFE_VIEW.left + 0.5, row.extent[0]) - left * maxScale;
      const maxX = Math.min(SAFE_VIEW.right - 0.5, row.extent[1]) - right * maxScale;
      return sampleRange(minX > maxX ? 0 : POSITION_COUNT, fraction => {
        const x = interpolate(minX, maxX, fraction);
        const nearerHeights = rows.slice(rowIndex + 1).flatMap(nearer => sampleCrest(nearer.getHeight, [x + left * maxScale, x + right * maxScale], 3));
        const y = Math.max(row.getHeight(x), ...nearerHeights);
        const scale = Math.min(maxScale, (landmarkFrame.top - 1 - y) / top);
        return {instance: {...instance, x, y, scaleX: scale, scaleY: scale, rowIndex}, shrinkage: idealScale / scale - 1};
      }).filter(candidate => candidate.instance.y >= landmarkFrame.bottom);
    }),
  );
}

/** Returns the fraction of the protected part of `back` that `front` covers. */
function getHiddenFraction(back: StagedLandmark, front: StagedLandmark): number {
  const [left, right] = getLandmarkExtent(back);
  const protectedLevel = getProtectedLevel(back);
  let [area, hiddenArea] = [0, 0];
  for (let x = left + 1; x < right; x += 2) {
    const top = getLandmarkTop(back, x);
    area += Math.max(0, top - protectedLevel);
    hiddenArea += Math.max(0, Math.min(top, getLandmarkTop(front, x)) - protectedLevel);
  }
  return hiddenArea / Math.max(area, 1);
}

function getConflictCost(first: StagedLandmark, second: StagedLandmark): number {
  const crowding = COSTS.crowding * smoothStep(44, 0, Math.abs(first.x - second.x));
  if (!areOverlapping(getLandmarkExtent(first), getLandmarkExtent(second))) return crowding;
  if (first.rowIndex === second.rowIndex) return COSTS.collision;
  const [back, front] = first.rowIndex < second.rowIndex ? [first, second] : [second, first];
  // A tower in front of a mountain is a view, until it hides much of it.
  if (back.landmark.site === 'backdrop') return COSTS.hiding * getHiddenFraction(back, front) ** 2;
  return (isBridge(front.landmark) ? 0 : crowding) + COSTS.overlap * getOverlapFraction(back, front);
}

interface Arrangement {
  landmarks: StagedLandmark[];
  cost: number;
}

/** The cheapest partial arrangements that the search keeps after each landmark. */
const BEAM_WIDTH = 120;

/** Returns the `BEAM_WIDTH` cheapest ways to add one of `candidates` to one of `arrangements`, the cheapest first. */
function extendArrangements(arrangements: readonly Arrangement[], candidates: readonly {instance: StagedLandmark; cost: number}[]): Arrangement[] {
  let beam: Arrangement[] = [];
  for (const arrangement of arrangements) {
    // Conflicts only add cost, so a candidate that is too costly without them need not be compared.
    const maxCost = beam.at(BEAM_WIDTH - 1)?.cost ?? Infinity;
    const extensions = candidates
      .filter(({cost}) => arrangement.cost + cost < maxCost)
      .map(({instance, cost}) => ({
        landmarks: [...arrangement.landmarks, instance],
        cost: arrangement.cost + cost + sumBy(arrangement.landmarks, other => getConflictCost(instance, other)),
      }));
    beam = [...beam, ...extensions].sort((first, second) => first.cost - second.cost).slice(0, BEAM_WIDTH);
  }
  return beam;
}

function getLimits({isListed}: Town, {rows, lead}: RowPlan, isBestKnown: boolean): SizeLimits {
  if (isListed) return isBestKnown ? LEADING_LANDMARK : FLANKING_LANDMARK;
  // A centrepiece keeps its proportion to the houses around it.
  const {width, height, area, scale} = isBestKnown ? LEADING_CENTREPIECE : FLANKING_CENTREPIECE;
  const factor = Math.sqrt(rows[lead.rowIndex].scale / 1.2);
  return {width: width * factor, height: height * factor, area: area * factor ** 2, scale: scale * factor};
}

function getPositionCost({x, rowIndex, landmark}: StagedLandmark, {rows, lead}: RowPlan, isLead: boolean): number {
  const offCourse = isLead ? COSTS.offCourse * Math.abs(x - lead.x) : 0;
  if (landmark.site === 'waterfront') return offCourse + 2 * COSTS.wrongRow * (rows.length - 1 - rowIndex);
  // The further back a landmark stands, the more of it shows against the sky.
  return offCourse + COSTS.wrongRow * (isLead ? Math.abs(rowIndex - lead.rowIndex) : 0.6 * Math.abs(rowIndex - 0.6));
}

/** Sizes and positions every landmark, by a beam search over rows, positions and sizes. The best known of those on land comes first. */
export function stageLandmarks(town: Town, plan: RowPlan, variantIndex: number, random: Random): StagedLandmark[] {
  const fixed = stageFixedLandmarks(town, plan, random);
  const standing = town.landmarks.filter(standsOnLand);
  const lead = standing.at(town.isListed ? LEAD_INDICES[variantIndex % LEAD_INDICES.length] % standing.length : 0);

  let arrangements: Arrangement[] = [{landmarks: [], cost: 0}];
  for (const instance of standing) {
    const isLead = instance === lead;
    const isBestKnown = instance === standing[0];
    const candidates = listCandidates(measureFromFront(instance, chooseYaw(instance, random)), getLimits(town, plan, isBestKnown), plan).map(candidate => {
      const fixedCost = sumBy(fixed, other => getConflictCost(candidate.instance, other));
      // The cost is convex, so that the landmarks share any shrinking.
      const shrinkingCost = (isBestKnown ? 2 : 1) * COSTS.shrinking * candidate.shrinkage * (0.7 + candidate.shrinkage);
      // The random term settles ties, such as which side a flank takes.
      return {...candidate, cost: shrinkingCost + getPositionCost(candidate.instance, plan, isLead) + fixedCost + random.nextBetween(0, 0.15)};
    });
    arrangements = extendArrangements(arrangements, candidates);
  }
  return [...arrangements[0].landmarks, ...fixed];
}
