import {toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {offsetPolyline, type Polyline, resamplePolyline} from '@veduta/painter/compose/geometry/polylines';
import {getCrowdDensity, tryAddPeople} from '@veduta/painter/compose/views/life/people';
import {MIN_FURNISHED_MAGNIFICATION, tryAddProp} from '@veduta/painter/compose/views/life/props';
import {addTraffic} from '@veduta/painter/compose/views/life/traffic';
import {addHouseRow} from '@veduta/painter/compose/views/scenery/houses';
import {tryAddTree} from '@veduta/painter/compose/views/scenery/trees';
import {clipPolyline, listStations} from '@veduta/painter/compose/views/world/lines';
import {ASPHALT, LIFTS, ROAD_PAINT} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {Surface} from '@veduta/painter/models/kit';

const TRAIL_WIDTH = 3;
const DASH = {length: 1.4, spacing: 3.4, width: 0.16};

export function getRoadSurface({town, surfaces}: WorldBuilder): Surface {
  return town.transport.isCarFree ? surfaces.plaza : ASPHALT;
}

/** Lays a strip that nothing may stand on. */
export function addPathway(builder: WorldBuilder, line: Polyline, width: number, surface: Surface): void {
  builder.addStrip(line, {surface, width, lift: LIFTS.road});
  for (const point of resamplePolyline(line, width / 2)) builder.roadways.addDisc(point, width / 2);
}

export function addCenterDashes(builder: WorldBuilder, line: Polyline): void {
  for (const {point, heading} of listStations(line, DASH.spacing)) {
    if (builder.getMagnification(point) < 2 * MIN_FURNISHED_MAGNIFICATION || builder.getHeight(...point) > 0) continue;
    builder.addStrip([point, toPlanPoint({x: point[0], z: point[1], yaw: heading}, DASH.length, 0)], {surface: ROAD_PAINT, width: DASH.width, lift: LIFTS.paint});
  }
}

/** Adds a two-way road with its traffic wherever `line` runs over visible land. Returns those parts. */
export function addRoad(builder: WorldBuilder, line: Polyline, width: number): Polyline[] {
  const parts = clipPolyline(line, 4, point => builder.isInFrame(point, 30) && builder.isOnLand(point, width / 2) && builder.getMagnification(point) > 0.12);
  for (const part of parts) {
    addPathway(builder, part, width, getRoadSurface(builder));
    if (!builder.town.transport.isCarFree) addCenterDashes(builder, part);
    addTraffic(builder, part, width / 4);
  }
  return parts;
}

/** Lines a sidewalk with trees, lamps and people. */
export function addTreeLine(builder: WorldBuilder, line: Polyline, treeProbability: number): void {
  const {random, town} = builder;
  for (const {point, heading, index} of listStations(line, 3.4)) {
    const magnification = builder.getMagnification(point);
    if (index % 2 === 0) {
      const isPlanted = magnification > MIN_FURNISHED_MAGNIFICATION / 2 && random.nextBoolean(treeProbability);
      if (isPlanted) tryAddTree(builder, point, {radius: random.nextBetween(2.1, 2.9), species: town.vegetation.streetTree, clearance: 0.6});
    } else if (magnification > MIN_FURNISHED_MAGNIFICATION * 0.7 && builder.isInTown(point)) {
      if (index % 4 === 1) tryAddProp(builder, 'streetLamp', point);
      else if (random.nextBoolean(getCrowdDensity(town))) tryAddPeople(builder, point, heading + random.pickItem([0, 180]));
    }
  }
}

/** Adds wide roads between rows of trees and houses. All roadways are laid first, so that nothing stands in a junction. */
export function addAvenues(builder: WorldBuilder, lines: readonly Polyline[]): void {
  if (!builder.town.isSettled) {
    for (const line of lines) addRoad(builder, line, TRAIL_WIDTH);
    return;
  }
  const sidewalks = lines.flatMap(line => addRoad(builder, line, 8)).flatMap(part => [part, part.toReversed()]);
  for (const line of sidewalks) addTreeLine(builder, offsetPolyline(line, -7.5), 0.92);
  for (const line of sidewalks) {
    for (const point of line) builder.roadways.addDisc(point, 10.5);
    const frontages = clipPolyline(offsetPolyline(line, -12), 4, point => builder.getMagnification(point) > MIN_FURNISHED_MAGNIFICATION * 0.7);
    for (const frontage of frontages) addHouseRow(builder, frontage);
  }
}
