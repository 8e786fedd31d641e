import {drawCanalBranch, drawCanalCrossing, drawCanalRings} from '@veduta/painter/compose/plans/canalPlans';
import {drawBay, drawCove, drawEstuary, drawHarbour, drawHeadland, drawLake, drawPeninsula, drawSeafront} from '@veduta/painter/compose/plans/coastPlans';
import {drawAirfield, drawSeaIsland} from '@veduta/painter/compose/plans/destinationPlans';
import {drawGorge} from '@veduta/painter/compose/plans/gorgePlan';
import {
  drawAvenue,
  drawCrescent,
  drawCrossroads,
  drawGreen,
  drawHillTown,
  drawMainStreet,
  drawPark,
  drawRailway,
  drawRoundabout,
  drawTownSquare,
  drawWalledTown,
  drawWindingRoad,
} from '@veduta/painter/compose/plans/inlandPlans';
import {type DrawPlan, hasIsland} from '@veduta/painter/compose/plans/plan';
import {
  drawBend,
  drawBroadRiver,
  drawConfluence,
  drawDiagonalRiver,
  drawEmbankment,
  drawIsland,
  drawMeander,
  drawRiverRoundabout,
  drawRiverside,
} from '@veduta/painter/compose/plans/riverPlans';
import {drawBackSpan, drawBaySpan, drawCornerSpans, drawFrontSpan, drawGatewaySpan, drawSpanRow} from '@veduta/painter/compose/plans/spanPlans';
import {hasRaisedBanks, needsWater} from '@veduta/painter/compose/sites/subjects';
import type {Town} from '@veduta/painter/compose/town/town';
import {hasRailways} from '@veduta/painter/compose/town/transport';
import {isBridge} from '@veduta/painter/models/kit';

/** By the number of landmark bridges, from one. */
const SPAN_PLANS = [[drawFrontSpan, drawGatewaySpan, drawCornerSpans, drawBaySpan, drawBackSpan], [drawCornerSpans, drawSpanRow], [drawSpanRow]];
const RIVER_PLANS = [drawRiverside, drawIsland, drawBend, drawEmbankment, drawDiagonalRiver, drawRiverRoundabout, drawMeander, drawBroadRiver, drawConfluence];
const CANAL_PLANS = [drawCanalCrossing, drawMeander, drawCanalRings, drawConfluence, drawCanalBranch, drawIsland];
const COAST_PLANS = [drawBay, drawSeafront, drawHarbour, drawPeninsula, drawCove, drawHeadland];
const INLAND_PLANS = [drawTownSquare, drawWindingRoad, drawPark, drawRoundabout, drawMainStreet, drawGreen, drawCrossroads, drawAvenue, drawCrescent];

const NATURAL_SHORE_PLANS = [drawBay, drawSeafront, drawCove];
/** Beside mountains these would leave no land for houses, or cut the range in two. */
const LOWLAND_PLANS = [drawPark, drawIsland, drawConfluence, drawDiagonalRiver];
const HILL_TOWN_KITS = ['mediterranean', 'whitewashed', 'medina', 'ottoman', 'haussmann', 'centralEuropean', 'latinColonial', 'southAsian', 'chinese'];

/** Adds the plans that only some regions build. */
function addRegionalPlans(commonPlans: readonly DrawPlan[], {country, terrain, houseKits, isListed, size}: Town): DrawPlan[] {
  const unsuitable = [...(terrain.relief === 'mountains' ? LOWLAND_PLANS : []), ...(size === 'city' ? [] : [drawBroadRiver])];
  const plans = commonPlans.filter(plan => !unsuitable.includes(plan));
  if (houseKits[0] === 'medina' && !isListed) plans.splice(4, 0, drawWalledTown);
  if (terrain.relief !== 'flat' && HILL_TOWN_KITS.includes(houseKits[0]) && !isListed) plans.unshift(drawHillTown);
  if (terrain.relief === 'flat' && !terrain.river && hasRailways(country) && !isListed) plans.splice(6, 0, drawRailway);
  return plans;
}

function listWildernessPlans({terrain, biome}: Town): readonly DrawPlan[] {
  if (terrain.coast || terrain.lake) return NATURAL_SHORE_PLANS;
  if (terrain.river) return [drawMeander, drawBend, drawRiverside];
  return biome === 'desert' ? [drawWindingRoad, drawCrossroads] : [drawWindingRoad, drawLake, drawCrossroads];
}

/** Lists the plans that suit a town's facts and the sites of its landmarks, in the order in which seeds cycle through them. */
export function listPlans(town: Town): readonly DrawPlan[] {
  const {coast, lake, river} = town.terrain;
  const spanCount = town.landmarks.filter(({landmark}) => isBridge(landmark)).length;
  if (town.kind === 'island') return [drawSeaIsland];
  if (town.kind === 'airport') return [drawAirfield];
  if (town.kind === 'park') return listWildernessPlans(town);
  if (town.kind === 'resort' && coast) return NATURAL_SHORE_PLANS;
  if (hasRaisedBanks(town.landmarks)) return [drawGorge];
  if (spanCount > 0) return SPAN_PLANS[spanCount - 1];
  if (hasIsland(town)) return NATURAL_SHORE_PLANS;
  if (town.hasCanals) return [...CANAL_PLANS, coast ? drawEstuary : drawBend];
  if (coast) return river ? [...COAST_PLANS, drawEstuary] : COAST_PLANS;
  if (lake) return [...COAST_PLANS, river ? drawEstuary : drawLake];
  if (river) return addRegionalPlans(RIVER_PLANS, town);
  return town.landmarks.some(needsWater) ? [drawLake, drawPark] : addRegionalPlans(INLAND_PLANS, town);
}
