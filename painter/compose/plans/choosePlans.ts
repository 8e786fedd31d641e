import {drawCanalBranch, drawCanalCrossing, drawCanalRings} from '@veduta/painter/compose/plans/canalPlans';
import {drawBay, drawCove, drawEstuary, drawHarbour, drawHeadland, drawLake, drawPeninsula, drawSeafront} from '@veduta/painter/compose/plans/coastPlans';
import {
  drawAvenue,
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
import type {DrawPlan} from '@veduta/painter/compose/plans/plan';
import {drawBend, drawEmbankment, drawFrontBend, drawIsland, drawMeander, drawRiverRoundabout, drawRiverside} from '@veduta/painter/compose/plans/riverPlans';
import {drawBackSpan, drawBaySpan, drawCornerSpans, drawFrontSpan, drawGatewaySpan, drawSpanRow} from '@veduta/painter/compose/plans/spanPlans';
import type {Town} from '@veduta/painter/compose/town/town';
import {hasRailways} from '@veduta/painter/compose/town/transport';

/** By the number of landmark bridges, from one. */
const SPAN_PLANS = [[drawFrontSpan, drawGatewaySpan, drawCornerSpans, drawBaySpan, drawBackSpan], [drawCornerSpans, drawSpanRow], [drawSpanRow]];
const RIVER_PLANS = [drawRiverside, drawIsland, drawBend, drawEmbankment, drawRiverRoundabout, drawMeander, drawFrontBend];
const CANAL_PLANS = [drawCanalCrossing, drawMeander, drawCanalRings, drawFrontBend, drawCanalBranch, drawIsland];
const COAST_PLANS = [drawBay, drawSeafront, drawHarbour, drawPeninsula, drawCove, drawHeadland];
const INLAND_PLANS = [drawTownSquare, drawWindingRoad, drawPark, drawRoundabout, drawMainStreet, drawGreen, drawCrossroads, drawAvenue];

const HILL_TOWN_KITS = ['mediterranean', 'whitewashed', 'medina', 'ottoman', 'haussmann', 'centralEuropean', 'latinColonial', 'southAsian', 'chinese'];

/** Adds the plans that only some regions build. */
function addRegionalPlans(commonPlans: readonly DrawPlan[], {country, terrain, houseKits, isListed}: Town): DrawPlan[] {
  // Mountains and a park would leave no land for houses.
  const plans = commonPlans.filter(plan => plan !== drawPark || terrain.relief !== 'mountains');
  if (houseKits[0] === 'medina' && !isListed) plans.splice(4, 0, drawWalledTown);
  if (terrain.relief !== 'flat' && HILL_TOWN_KITS.includes(houseKits[0]) && !isListed) plans.unshift(drawHillTown);
  if (terrain.relief === 'flat' && !terrain.river && hasRailways(country) && !isListed) plans.splice(6, 0, drawRailway);
  return plans;
}

/** Lists the plans that suit a town's facts and the sites of its landmarks, in the order in which seeds cycle through them. */
export function listPlans(town: Town): readonly DrawPlan[] {
  const {coast, lake, river} = town.terrain;
  const sites = town.landmarks.map(instance => instance.landmark.site);
  const spanCount = sites.filter(site => site === 'span').length;
  if (spanCount > 0) return SPAN_PLANS[spanCount - 1];
  if (town.hasCanals) return [...CANAL_PLANS, coast ? drawEstuary : drawBend];
  if (coast) return river ? [...COAST_PLANS, drawEstuary] : COAST_PLANS;
  if (lake) return [...COAST_PLANS, river ? drawEstuary : drawLake];
  if (river) return addRegionalPlans(RIVER_PLANS, town);
  return town.isListed && sites.includes('waterfront') ? [drawLake, drawPark] : addRegionalPlans(INLAND_PLANS, town);
}
