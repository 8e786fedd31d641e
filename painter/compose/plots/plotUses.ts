import {sampleFootprint} from '@veduta/painter/compose/geometry/fields';
import {WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {isCrowded} from '@veduta/painter/compose/plans/plan';
import {findFarmBuilding, populateFarm, populateFields, populateOrchard, populatePasture, populateWaterTower} from '@veduta/painter/compose/plots/farmland';
import type {Plot, PlotFinder} from '@veduta/painter/compose/plots/findPlot';
import {populateFormalGarden, populateGrove, populateLawn, populatePond, populateWaterGarden} from '@veduta/painter/compose/plots/gardens';
import {populateCafe, populateFair, populateFountainSquare, populateMarket, populatePitch, populateRink, populateTennisCourt} from '@veduta/painter/compose/plots/squares';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';
import type {TownEvent} from '@veduta/painter/compose/town/activity';
import type {Setting} from '@veduta/painter/compose/town/town';
import {listPoints, type Point2} from '@veduta/painter/models/kit';

interface PlotUse {
  populate: (builder: LayoutBuilder, plot: Plot) => void;
  minWidth: number;
  minDepth: number;
  maxArea?: number;
}

const FOUNTAIN_SQUARE: PlotUse = {populate: populateFountainSquare, minWidth: 9, minDepth: 8, maxArea: 200};
const FIELDS: PlotUse = {populate: populateFields, minWidth: 8, minDepth: 6};
const FARM: PlotUse = {populate: populateFarm, minWidth: 14, minDepth: 12};
const PASTURE: PlotUse = {populate: populatePasture, minWidth: 10, minDepth: 8};
const ORCHARD: PlotUse = {populate: populateOrchard, minWidth: 10, minDepth: 9};
const WATER_TOWER: PlotUse = {populate: populateWaterTower, minWidth: 7, minDepth: 7, maxArea: 220};
const FORMAL_GARDEN: PlotUse = {populate: populateFormalGarden, minWidth: 13, minDepth: 12};
const POND: PlotUse = {populate: populatePond, minWidth: 12, minDepth: 9, maxArea: 330};

const USES_BY_EVENT: Partial<Record<TownEvent, PlotUse>> = {
  market: {populate: populateMarket, minWidth: 8, minDepth: 6},
  fair: {populate: populateFair, minWidth: 12, minDepth: 9},
  match: {populate: populatePitch, minWidth: 14, minDepth: 9},
  skating: {populate: populateRink, minWidth: 11, minDepth: 8},
};

/** A Ferris wheel is tall, so it stands to one side. */
const FAIRGROUND_TARGETS = listPoints([-22, 36], [38, -8]);
/** With less land than this, houses need all of it. */
const MIN_FREE_AREA_FOR_SQUARE = 700;
const POCKET_PARK_TARGETS = listPoints([-36, 30], [34, -30], [36, 30], [0, 38]);
const MAX_PLOT_COUNT = 18;
/** Plots behind this groundDepth show little of their ground, so they get trees. */
const BACKGROUND_GROUND_DEPTH = -26;

function canHold({width, depth}: Plot, {minWidth, minDepth, maxArea = Infinity}: PlotUse): boolean {
  return width >= minWidth && depth >= minDepth && width * depth <= maxArea;
}

function listUrbanUses({town, site, random}: LayoutBuilder): PlotUse[] {
  const uses: PlotUse[] = [FORMAL_GARDEN, {populate: populateFormalGarden, minWidth: 18, minDepth: 15}];
  if (site.plan.waterType === 'none' && site.plan.parks.length === 0) uses.push(random.pickItem([POND, {populate: populateWaterGarden, minWidth: 16, minDepth: 9}]));
  if (town.activity.event !== 'market') uses.push({populate: populateMarket, minWidth: 9, minDepth: 5, maxArea: 60 * town.propDensity ** 2});
  if (!town.isListed) uses.push({populate: populateTennisCourt, minWidth: 12, minDepth: 7, maxArea: 120});
  if (town.activity.isPleasant) uses.push({populate: populateCafe, minWidth: 6, minDepth: 4, maxArea: 100}, {populate: populateCafe, minWidth: 7, minDepth: 4, maxArea: 50});
  return random.shuffleItems(uses);
}

function listRuralUses({town, random}: LayoutBuilder): PlotUse[] {
  const hasCrops = town.vegetation.crops.length > 0;
  const fields = hasCrops ? FIELDS : PASTURE;
  const farm = hasCrops && !town.isListed && findFarmBuilding(town) ? FARM : fields;
  const pond = town.biome === 'desert' ? ORCHARD : POND;
  const usesBySetting: Record<Setting, PlotUse[]> = {
    fields: [farm, fields, fields, PASTURE, fields, fields, fields],
    pasture: [PASTURE, farm, pond, PASTURE, fields],
    orchards: [ORCHARD, ORCHARD, fields, ORCHARD, FORMAL_GARDEN, ORCHARD],
    woods: [pond, FORMAL_GARDEN],
    urban: [ORCHARD, PASTURE, fields, ORCHARD],
  };
  const hasWaterTower = !town.isListed && town.houseKits[0] === 'northAmerican' && town.landmarks.every(({reference}) => reference.id !== 'waterTower') && random.nextBoolean(0.7);
  return hasWaterTower ? [WATER_TOWER, ...usesBySetting[town.setting]] : usesBySetting[town.setting];
}

/** Gives the day's event a square in plain view, before houses take the ground. */
export function addEventSquare(builder: LayoutBuilder, finder: PlotFinder): void {
  const {site, town, projection} = builder;
  const freePoints = sampleFootprint(WHOLE_LAND, 5).filter(point => Math.min(builder.getFreeRadius(...point), builder.plots.sample(...point)) > 3);
  if (freePoints.length * 5 ** 2 < MIN_FREE_AREA_FOR_SQUARE) return;
  const use = USES_BY_EVENT[town.activity.event] ?? FOUNTAIN_SQUARE;
  const {footprint} = site.placements[0];
  const isFairground = town.activity.event === 'fair' && !town.isListed;
  const target: Point2 = isFairground ? builder.random.pickItem(FAIRGROUND_TARGETS) : [footprint.x + 16, footprint.z + 26];
  const plot = finder.findPlot({minSide: use.minDepth, maxLength: use.minWidth + 6, maxBreadth: use.minDepth + 4, target, attraction: 3});
  if (!plot || !canHold(plot, use) || isBehindSight(site.placements, projection, plot.x, builder.topography.getLevel(plot.x, plot.z), plot.z)) return;
  use.populate(builder, {...plot, extent: {...plot, cornerRadius: 1.6}});
  // The claim includes the crowd around the square.
  builder.plots.addShape({...plot, width: plot.width + 4.4, depth: plot.depth + 4.4});
}

/** Keeps a few clumps of trees in a city, whose houses would otherwise take all of the ground. */
export function addPocketParks(builder: LayoutBuilder, finder: PlotFinder): void {
  if (builder.isRural) return;
  for (const target of builder.random.shuffleItems(POCKET_PARK_TARGETS).slice(0, isCrowded(builder.town) ? 1 : 3)) {
    const plot = finder.findPlot({minSide: 4, maxLength: 11, maxBreadth: 7, target, attraction: 3});
    if (!plot) return;
    populateLawn(builder, {...plot, extent: {...plot, cornerRadius: 1.6}});
    builder.plots.addShape(plot);
  }
}

/** Gives all remaining ground a use, from the largest plot down. Each special use appears once. */
export function fillPlots(builder: LayoutBuilder, finder: PlotFinder): void {
  const {site, projection, topography, town} = builder;
  const unusedUses = builder.isRural && (town.size !== 'city' || site.plan.wall.length > 0) ? listRuralUses(builder) : listUrbanUses(builder);
  for (let count = 0; count < MAX_PLOT_COUNT; count++) {
    const plot = finder.findPlot({minSide: builder.isRural ? 5 : 3, maxLength: 28, maxBreadth: 19, target: [50, 50], attraction: 0.2});
    if (!plot) return;
    const isBackground =
      projection.getGroundDepth(plot.x, plot.z) < BACKGROUND_GROUND_DEPTH || isBehindSight(site.placements, projection, plot.x, topography.getLevel(plot.x, plot.z), plot.z);
    const useIndex = isBackground ? -1 : unusedUses.findIndex(use => canHold(plot, use));
    const populatePlainPlot = isBackground || builder.isRural ? populateGrove : populateLawn;
    const populate = useIndex < 0 ? populatePlainPlot : unusedUses.splice(useIndex, 1)[0].populate;
    populate(builder, plot);
    builder.plots.addShape(builder.isRural ? plot : plot.extent);
  }
}
