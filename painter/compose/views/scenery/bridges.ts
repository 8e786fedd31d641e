import {toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {chooseBridge} from '@veduta/painter/compose/streets/streetWorks';
import {addWalkerPath} from '@veduta/painter/compose/views/life/people';
import {MIN_FURNISHED_MAGNIFICATION} from '@veduta/painter/compose/views/life/props';
import {addTrafficLane, getDrivingSide} from '@veduta/painter/compose/views/life/traffic';
import {findCrossing} from '@veduta/painter/compose/views/world/crossings';
import {getCenterLine, hasLandmarkBridge} from '@veduta/painter/compose/views/world/geography';
import {listStations} from '@veduta/painter/compose/views/world/lines';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {getBridgeDeckHeight} from '@veduta/painter/models/ground/structures/bridges';
import {clamp, isBridge, type Point2, type Point3, sampleRange} from '@veduta/painter/models/kit';

const MAX_BRIDGE_LENGTH = 84;
/** The models have the right proportions up to this length. A longer bridge is an enlarged one. */
const MODEL_LENGTH = 26;
const MAX_ENLARGEMENT = 1.9;
const DECK_WIDTH = 6;
/** A bridge reaches this far onto each bank. */
const ABUTMENT_LENGTH = 1.5;
const MIN_LANDMARK_DISTANCE = 9;

/** Adds an ordinary bridge through `point`, if it can join two banks there. Returns whether it did. */
export function tryAddBridge(builder: WorldBuilder, point: Point2, yaw: number, index: number): boolean {
  const crossing = findCrossing(builder.water.sample, point, yaw);
  if (!crossing || crossing.length > MAX_BRIDGE_LENGTH) return false;
  const length = crossing.length + 2 * ABUTMENT_LENGTH;
  const frame = {x: crossing.point[0], z: crossing.point[1], yaw};
  const stations = sampleRange(13, fraction => (fraction - 0.5) * length);
  const axis = stations.map(along => toPlanPoint(frame, along, 0));
  if (axis.some(axisPoint => builder.getLandmarkDistance(...axisPoint) < MIN_LANDMARK_DISTANCE) || builder.roadways.overlapsDisc(crossing.point, length * 0.8)) return false;

  const scale = clamp(length / MODEL_LENGTH, 1, MAX_ENLARGEMENT);
  const design = chooseBridge(builder, hasLandmarkBridge(builder.town), index);
  builder.addObject({type: 'structure', ...design, width: length / scale, height: 1, depth: DECK_WIDTH}, crossing.point, {y: 0, yaw, scale: [scale, scale, 1]});
  for (const axisPoint of axis) builder.roadways.addDisc(axisPoint, DECK_WIDTH / 2);
  if (builder.getMagnification(point) < MIN_FURNISHED_MAGNIFICATION) return true;

  const deck = stations.map((along): Point3 => {
    const [x, z] = toPlanPoint(frame, along, getDrivingSide(builder.town) * 1.2);
    return [x, getBridgeDeckHeight(length, along) * scale, z];
  });
  if (length > MODEL_LENGTH) addTrafficLane(builder, deck, 2);
  else addWalkerPath(builder, deck, 2);
  return true;
}

/** Bridges each river about every `spacing`, within the town. */
export function addBridges(builder: WorldBuilder, spacing: number): void {
  const landmarkBridges = builder.placements.filter(({landmark}) => isBridge(landmark));
  for (const {point, heading, index} of builder.geography.channels.flatMap(channel => listStations(getCenterLine(channel), spacing))) {
    const isRival = landmarkBridges.some(({footprint}) => point[1] > footprint.z - spacing);
    const isVisible = builder.isInFrame(point, 10) && builder.getMagnification(point) > 0.25;
    if (isVisible && !isRival && builder.isInTown(point)) tryAddBridge(builder, point, heading + 90, index % 3);
  }
}
