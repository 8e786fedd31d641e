import {getMagnitude} from '@veduta/painter/compose/geometry/fields';
import {offsetPolyline} from '@veduta/painter/compose/geometry/polylines';
import {chooseCentrepieces} from '@veduta/painter/compose/town/landmarkInstances';
import {tryAddProp} from '@veduta/painter/compose/views/life/props';
import {addParkedVehicles} from '@veduta/painter/compose/views/life/traffic';
import {addCountryCell, coverCell} from '@veduta/painter/compose/views/scenery/countryside';
import {chooseStoreys, getLot, getMainKit, hasTowers, tryAddHouse} from '@veduta/painter/compose/views/scenery/houses';
import {getRoadSurface} from '@veduta/painter/compose/views/scenery/roads';
import {type GridCell, listGridCells, listHouseSites, type StreetGrid} from '@veduta/painter/compose/views/scenery/streetGrid';
import {addGrove, scatterTrees, tryAddTree} from '@veduta/painter/compose/views/scenery/trees';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {clipPolyline, listStations} from '@veduta/painter/compose/views/world/lines';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {TownSize} from '@veduta/painter/models/houses/houseKit';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {createRectangle, interpolate, type Point2} from '@veduta/painter/models/kit';

/** Below this magnification, a block is one plain model. */
const MIN_HOUSE_MAGNIFICATION = 0.39;
/** A low camera sees little more than the roofs of distant blocks, so plain ones start nearer. */
const LOW_CAMERA_FACTOR = 1.6;
const SIDE_STREET_WIDTH = 4.4;
const PARK_PROBABILITIES = {usual: 0.07, leafy: 0.18};
/** The share of a block's lots that hold a tree in place of a house. */
const GARDEN_PROBABILITIES: Record<TownSize, number> = {city: 0.03, town: 0.16, village: 0.3};
/** Of a park having one. */
const CIVIC_BUILDING_PROBABILITY = 0.6;
const CIVIC_BUILDING = {radius: 11, height: 36, minSetback: 50, minMagnification: 0.26};
const MIN_TOWER_STOREYS = 6;
const MIN_TOWER_VIEW_HEIGHT = 36;
const MAX_RIVAL_FRACTION = 0.66;
/** Towers come in steps of this many storeys, so that they share meshes. */
const TOWER_STOREY_STEP = 2;

/** The business district of a town that has towers. Their height and number fall off from its center. */
interface Downtown {
  center: Point2;
  radii: Point2;
  storeys: number;
}

interface Districts extends StreetGrid {
  downtown: Downtown;
  /** The camera is high enough to look into side streets. */
  showsStreets: boolean;
}

function addSideStreets(builder: WorldBuilder, {width, depth, streetWidth, toPoint}: GridCell): void {
  const [right, front] = [(width + streetWidth) / 2, (depth + streetWidth) / 2];
  const isOpen = (point: Point2): boolean => builder.isOnLand(point, 5) && !builder.isInClearing(point, 0) && !builder.obstacles.overlapsDisc(point, 1);
  for (const start of [toPoint(-right, front), toPoint(right, -front)]) {
    for (const line of clipPolyline([start, toPoint(right, front)], 4, isOpen)) {
      builder.addStrip([line[0], line[line.length - 1]], {surface: getRoadSurface(builder), width: SIDE_STREET_WIDTH, lift: LIFTS.road});
      addParkedVehicles(builder, line, SIDE_STREET_WIDTH / 4, 0.2);
      for (const {point} of listStations(offsetPolyline(line, 2.8), 14).slice(1)) tryAddProp(builder, 'streetLamp', point);
    }
  }
}

function addTowers(builder: WorldBuilder, cell: GridCell, {center, radii, storeys}: Downtown): void {
  const {random} = builder;
  const density = Math.exp(-(getMagnitude((cell.x - center[0]) / radii[0], (cell.z - center[1]) / radii[1]) ** 2));
  for (const corner of createRectangle(cell.width / 2, cell.depth / 2)) {
    const point = cell.toPoint(...corner);
    if (!random.nextBoolean(density * 1.25) || builder.isInClearing(point, 6) || !builder.isOnLand(point, 14)) continue;
    const extraStoreys = Math.round((storeys * density * random.nextBetween(0.15, 1)) / TOWER_STOREY_STEP) * TOWER_STOREY_STEP;
    const request = {kit: 'highRise', storeys: MIN_TOWER_STOREYS + extraStoreys, enlargement: random.nextBetween(1.1, 1.4), maxHeight: getRivalLimit(builder, point)} as const;
    tryAddHouse(builder, point, cell.yaw, request);
  }
}

/** Keeps a tower's roof well below the top of the highest landmark in the picture, unless that would leave no tower at all. */
function getRivalLimit({shot, placements, getHeight, random}: WorldBuilder, [x, z]: Point2): number {
  const foot = shot.projection.projectPoint([x, getHeight(x, z), z]);
  const limit = Math.max(...placements.map(({bounds}) => interpolate(bounds.bottom, bounds.top, MAX_RIVAL_FRACTION)));
  return (Math.max(MIN_TOWER_VIEW_HEIGHT, limit - foot.y) * random.nextBetween(0.75, 1)) / foot.scale;
}

function addParkBlock(builder: WorldBuilder, cell: GridCell): void {
  coverCell(builder, cell, builder.surfaces.lawn, LIFTS.lawn);
  scatterTrees(builder, cell, 16, [3, 4.4]);
}

/** Pro gives a listed city regional spires and domes, well behind its landmarks. */
function addCivicBuilding(builder: WorldBuilder, {x, z, yaw}: GridCell): void {
  const {town, brief, random, placements} = builder;
  const {radius, height} = CIVIC_BUILDING;
  const isBehindLead = z < placements[0].footprint.z - CIVIC_BUILDING.minSetback || placements[0].landmark.site === 'backdrop';
  if (builder.getMagnification([x, z]) < CIVIC_BUILDING.minMagnification) return;
  const hasRoom = builder.isFree([x, z], radius) && !builder.isInClearing([x, z], radius) && builder.getHeightLimit([x, z], radius) > height;
  if (!town.isListed || !town.profile.hasExtraDecorations || getMainKit(town) === 'highRise' || !isBehindLead || !hasRoom) return;
  builder.obstacles.addDisc([x, z], radius);
  builder.addInstance(random.pickItem(chooseCentrepieces(brief.place, getMainKit(town))).reference, [x, z], {variant: random.nextInteger(1, 2), yaw, scale: 0.9, radius, height});
}

function addHouseBlock(builder: WorldBuilder, cell: GridCell): void {
  const {town, random} = builder;
  const lot = getLot(getMainKit(town));
  const kits = town.houseKits.filter(kit => kit !== 'highRise');
  const kit = kits.length > 1 && random.nextBoolean(0.4) ? random.pickItem(kits) : getMainKit(town);
  if (town.size !== 'city') coverCell(builder, cell, builder.surfaces.lawn, LIFTS.lawn, 1.5);
  for (const {point, yaw} of listHouseSites(cell, lot)) {
    if (builder.isInClearing(point, 1)) continue;
    const isLot = !random.nextBoolean(GARDEN_PROBABILITIES[town.size]) && !builder.isInClearing(point, lot.width / 2);
    const isBuilt = isLot && tryAddHouse(builder, point, yaw, {kit, enlargement: lot.width / getLot(kit).width});
    if (!isBuilt) tryAddTree(builder, point, {radius: random.nextBetween(2.6, 4)});
  }
  for (const side of SIDES) {
    const point = cell.toPoint(side * lot.width * 0.45, 0);
    if (random.nextBoolean(0.45) && !builder.isInClearing(point, 2)) tryAddTree(builder, point, {radius: random.nextBetween(3.4, 4.4)});
  }
}

function addFarBlock(builder: WorldBuilder, {x, z, width, depth, yaw}: GridCell): void {
  const {town, random} = builder;
  if (!builder.isFree([x, z], depth * 0.55)) {
    addGrove(builder, [x, z], depth * 0.35);
    return;
  }
  const isTall = hasTowers(town) && random.nextBoolean(0.04);
  const kit = isTall ? 'highRise' : getMainKit(town);
  const storeys = isTall ? 12 : chooseStoreys(builder, kit);
  const wallHeight = storeys * getHouseKit(kit).storeyHeight * getHouseKit(kit).scale;
  if (wallHeight > builder.getHeightLimit([x, z], width / 2)) return;
  const extents = {radius: width / 2, height: wallHeight * 1.6, opaqueHeight: wallHeight * 0.7};
  builder.addInstance({type: 'cityBlock', kit, width, depth, storeys}, [x, z], {...extents, variant: random.nextInteger(1, 5), yaw});
}

function addTownCell(builder: WorldBuilder, cell: GridCell, {downtown, showsStreets}: Districts): void {
  const {town, random} = builder;
  const center: Point2 = [cell.x, cell.z];
  const isPark = random.nextBoolean(town.character === 'leafy' ? PARK_PROBABILITIES.leafy : PARK_PROBABILITIES.usual);
  if (isPark && random.nextBoolean(CIVIC_BUILDING_PROBABILITY)) addCivicBuilding(builder, cell);
  if (builder.getMagnification(center) < MIN_HOUSE_MAGNIFICATION * (showsStreets ? 1 : LOW_CAMERA_FACTOR / town.profile.viewDistanceFactor)) {
    if (isPark) addGrove(builder, center, cell.width / 2);
    else addFarBlock(builder, cell);
    return;
  }
  if (showsStreets) addSideStreets(builder, cell);
  if (hasTowers(town) && !isPark) addTowers(builder, cell, downtown);
  if (isPark && !builder.isInClearing(center, cell.width / 2)) addParkBlock(builder, cell);
  else addHouseBlock(builder, cell);
}

/** Fills all remaining ground: with blocks of houses inside the town's outline, and with farmland outside it. */
export function addDistricts(builder: WorldBuilder, districts: Districts): void {
  for (const cell of listGridCells(builder, districts)) {
    if (builder.water.sample(cell.x, cell.z) < -cell.width / 2) continue;
    if (builder.isInTown([cell.x, cell.z])) addTownCell(builder, cell, districts);
    else addCountryCell(builder, cell);
  }
}
