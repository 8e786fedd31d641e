import {createBoxField, type Footprint, growFootprint, sampleFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import {hasRoundFoot, type LandmarkPlacement} from '@veduta/painter/compose/views/landmarks/placement';
import {getSpanLength} from '@veduta/painter/compose/views/landmarks/siteChannel';
import {addWalkerPath, scatterPeople} from '@veduta/painter/compose/views/life/people';
import {addTrafficLane, getDrivingSide} from '@veduta/painter/compose/views/life/traffic';
import {addAirportApron} from '@veduta/painter/compose/views/scenery/openLand';
import {tryAddTree} from '@veduta/painter/compose/views/scenery/trees';
import {SIDES} from '@veduta/painter/compose/views/variation';
import {LIFTS} from '@veduta/painter/compose/views/world/surfaces';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import {getRampLength, isBridge, isOffshore, listPoints, type Point2, type Point3, type SpanLandmark} from '@veduta/painter/models/kit';

const PLAZA_MARGIN = 2.8;
const TREES_PER_SQUARE_UNIT = 0.024;
const VISITORS_PER_UNIT = 0.7;

function addDeckTraffic(builder: WorldBuilder, {object}: LandmarkPlacement, bridge: SpanLandmark): void {
  const {deck, site, isFootbridge, isHumped} = bridge;
  if (isHumped) return;
  const end = getSpanLength(bridge) / 2;
  const foot: Point2 = [end + getRampLength(deck.height), 0];
  // From near the ground, a vehicle on a ramp looks about to topple.
  const half = site === 'gorge' || builder.brief.view !== 'aerial' ? listPoints([end, deck.height]) : listPoints([end, deck.height], foot);
  const profile = [...half.map(([x, y]): Point2 => [-x, y]).reverse(), ...half];
  for (const direction of SIDES) {
    const lateral = (direction * getDrivingSide(builder.town) * deck.width) / 5;
    const lane = profile.map(([along, y]): Point3 => {
      const [x, z] = toPlanPoint(object, direction * along * object.scale, lateral * object.scale);
      return [x, y * object.scale + LIFTS.road, z];
    });
    if (isFootbridge) addWalkerPath(builder, lane, 2);
    else addTrafficLane(builder, lane, 3);
  }
}

function getPark({placements}: WorldBuilder, placement: LandmarkPlacement, parkWidth: number): Footprint {
  return growFootprint(placement.footprint, placement === placements[0] && !hasRoundFoot(placement.landmark) ? parkWidth : parkWidth * 0.5);
}

function addPark(builder: WorldBuilder, {footprint, object, groundLevel}: LandmarkPlacement, park: Footprint): void {
  const {surfaces, random, town} = builder;
  const isLevel = groundLevel === object.y;
  if (isLevel && sampleFootprint(park, 4).every(point => builder.water.sample(...point) > 0)) builder.addPatch(surfaces.lawn, park, LIFTS.lawn);
  if (isLevel) builder.addPatch(surfaces.plaza, growFootprint(footprint, PLAZA_MARGIN), LIFTS.plaza);
  const treeCount = (park.width * park.depth - footprint.width * footprint.depth) * TREES_PER_SQUARE_UNIT;
  scatterIn(random, park, treeCount, point => builder.getLandmarkDistance(...point) > PLAZA_MARGIN + 1 && tryAddTree(builder, point), 8);
  scatterPeople(builder, growFootprint(footprint, PLAZA_MARGIN + 2), (footprint.width + footprint.depth) * VISITORS_PER_UNIT * (town.size === 'village' ? 0.4 : 1));
}

/** Keeps houses `parkWidth` away from the leading landmark, and a little less from the others. */
export function reserveLandmarkGrounds(builder: WorldBuilder, parkWidth: number): void {
  builder.clearings.push(...builder.placements.map(placement => createBoxField(getPark(builder, placement, parkWidth))));
}

/** Surrounds each standing landmark with a plaza and a park, and sends traffic over each bridge. */
export function addLandmarkGrounds(builder: WorldBuilder, parkWidth: number): void {
  for (const placement of builder.placements) {
    const {landmark} = placement;
    if (isBridge(landmark)) addDeckTraffic(builder, placement, landmark);
    else if (builder.town.kind === 'airport') addAirportApron(builder);
    else if (landmark.site !== 'backdrop' && !isOffshore(landmark)) addPark(builder, placement, getPark(builder, placement, parkWidth));
  }
}
