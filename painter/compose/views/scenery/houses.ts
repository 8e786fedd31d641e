import type {HouseKitId} from '@veduta/atlas/listedCity';
import {offsetPolyline, type Polyline} from '@veduta/painter/compose/geometry/polylines';
import type {Town} from '@veduta/painter/compose/town/town';
import {tryAddOutdoorProp} from '@veduta/painter/compose/views/scenery/openLand';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {clamp, getCosine, getSine, type Point2} from '@veduta/painter/models/kit';
import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';

/** Per kit and number of storeys. */
const HOUSE_VARIANT_COUNT = 12;
/** Nearer than this magnification, a repeated house would be noticed. */
const MIN_UNIQUE_MAGNIFICATION = 3;
/** Some house types stop at a few storeys, so no more than these certainly hide what lies behind. */
const MAX_OPAQUE_STOREYS = 3;
/** Houses may reach a little higher than landmarks, at the sides of a street. */
const MAX_ROOF_TOP = 0.745;
/** Near the camera, every kit's houses are brought to this scale, at which their doors suit the people. */
const NEAR_HOUSE_SCALE = 1.42;

/** The ground that one house of a row takes, in scene units. */
export interface Lot {
  width: number;
  depth: number;
}

export interface HouseRequest {
  kit?: HouseKitId;
  storeys?: number;
  /** Multiplies the kit's own scale. */
  enlargement?: number;
  hasShop?: boolean;
  /** A further limit on its height. */
  maxHeight?: number;
}

export function getLot(kitId: HouseKitId, enlargement = 1): Lot {
  const {width, depth, gap, scale} = getHouseKit(kitId);
  return {width: ((width[0] + width[1]) / 2 + gap) * scale * enlargement, depth: depth[0] * scale * enlargement};
}

export function getNearEnlargement(kitId: HouseKitId): number {
  return clamp(NEAR_HOUSE_SCALE / getHouseKit(kitId).scale, 1, 1.25);
}

/** The kit of the ordinary houses, between any towers. */
export function getMainKit({houseKits}: Town): HouseKitId {
  return houseKits.find(kit => kit !== 'highRise') ?? 'highRise';
}

export function hasTowers({houseKits}: Town): boolean {
  return houseKits.includes('highRise');
}

export function chooseStoreys({town, random}: WorldBuilder, kitId: HouseKitId): number {
  if (kitId === 'highRise') return random.nextInteger(3, 6);
  const [min, max] = getHouseKit(kitId).storeys;
  const top = Math.max(min, 2, max - {city: 0, town: 1, village: 2}[town.size]);
  return random.nextInteger(Math.max(min, top - 1), top);
}

/** Backs are plain, so a house that would show its back is turned around. */
function turnToCamera({shot}: WorldBuilder, [x, z]: Point2, yaw: number): number {
  const [cameraX, , cameraZ] = shot.projection.getCameraDirection([x, 0, z]);
  return getSine(yaw) * cameraX + getCosine(yaw) * cameraZ < -0.2 ? yaw + 180 : yaw;
}

function getTextLimit({shot, getHeight}: WorldBuilder, [x, z]: Point2, radius: number): number {
  const foot = shot.projection.projectPoint([x, getHeight(x, z), z + radius / 2]);
  const isOutsideFrame = Math.abs(foot.x) - radius * foot.scale * 2 > VIEW.width / 2;
  return isOutsideFrame || !shot.camera.lens ? Infinity : (getViewHeight(MAX_ROOF_TOP) - foot.y) / foot.scale;
}

/** Adds a house whose front faces `yaw`, with fewer storeys where it would hide a landmark. Returns whether there was room. */
export function tryAddHouse(builder: WorldBuilder, point: Point2, yaw: number, request: HouseRequest = {}): boolean {
  const {town, random} = builder;
  if (!town.isSettled) return tryAddOutdoorProp(builder, point, 1);
  const {kit: kitId = getMainKit(town), enlargement = 1, maxHeight = Infinity} = request;
  const kit = getHouseKit(kitId);
  const scale = kit.scale * enlargement;
  const [width, depth] = [(kit.width[0] + kit.width[1]) / 2, kit.depth[0]];
  const radius = (width * scale) / 2;
  const clearance = Math.min(width, depth) * scale * 0.45;
  const requestedStoreys = request.storeys ?? chooseStoreys(builder, kitId);
  const getHouseHeight = (storeyCount: number): number => (storeyCount * kit.storeyHeight + kit.roofHeight) * scale;
  if (!builder.isInFrame(point, radius * 3.5, getHouseHeight(requestedStoreys)) || !builder.isOnLand(point, radius * 1.25) || !builder.isFree(point, clearance)) return false;

  const heightLimit = Math.min(maxHeight, builder.getHeightLimit(point, radius), getTextLimit(builder, point, radius));
  const storeys = Math.min(requestedStoreys, Math.floor((heightLimit / scale - kit.roofHeight) / kit.storeyHeight));
  if (storeys < Math.min(2, requestedStoreys)) return false;

  const variant = builder.getMagnification(point) > MIN_UNIQUE_MAGNIFICATION ? random.nextSeed() : random.nextInteger(1, storeys > 6 ? 3 : HOUSE_VARIANT_COUNT);
  const {hasShop = variant % 2 === 0} = request;
  const model = {type: 'house', kit: kitId, width, depth, storeys, isCorner: variant % 3 === 0, hasShop, townSize: town.size} as const;
  const y = builder.getLowestHeight(point, radius * 0.8);
  // Where a house turns out lower than asked for, a low camera sees sky behind it, but a high one would see empty ground.
  const isSeenFromBelow = y === 0 && (builder.shot.camera.lens?.eye[1] ?? Infinity) < getHouseHeight(1) && !builder.terrain;
  const opaqueHeight = (isSeenFromBelow || kitId === 'highRise' ? storeys : Math.min(storeys, MAX_OPAQUE_STOREYS)) * kit.storeyHeight * scale;
  builder.obstacles.addDisc(point, clearance);
  builder.addInstance(model, point, {variant, y, yaw: turnToCamera(builder, point, yaw), scale, radius, height: getHouseHeight(storeys), opaqueHeight});
  return true;
}

/** Lines the left of `frontage` with houses that face it, leaving a gap for a side street after every few. */
export function addHouseRow(builder: WorldBuilder, frontage: Polyline, request: HouseRequest = {}, housesPerBlock = 7): void {
  const lot = getLot(request.kit ?? getMainKit(builder.town), request.enlargement);
  const houses = listStations(offsetPolyline(frontage, -lot.depth / 2), lot.width).filter(({point, heading, index}) => {
    const isSideStreet = (index + 1) % (housesPerBlock + 1) === 0;
    return !isSideStreet && builder.isInTown(point) && !builder.isInClearing(point, lot.depth * 0.4) && tryAddHouse(builder, point, heading, request);
  });
  // Later houses stand at another angle, so they must also clear this row's corners.
  for (const {point} of houses) builder.obstacles.addDisc(point, Math.hypot(lot.width, lot.depth) * 0.47);
}
