import {createRelease1GrandHotel} from '@veduta/painter/models/houses/centrepieces/release1/grandHotel';
import {
  addArcadedStorey,
  addEntablature,
  addLanternTower,
  addPavilion,
  addRangeRoof,
  type CivicScheme,
  createBlock,
  createCivicBuilding,
  ENTABLATURE_HEIGHT,
} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, createMass} from '@veduta/painter/models/houses/parts';
import {type Builder, insetPolygon} from '@veduta/painter/models/kit';
import {addAwning, addBalustrade, addBand, addUplights} from '@veduta/painter/models/parts';

const VERANDA_HEIGHT = 3.1;

/** A resort or country hotel: tiers of verandas between corner towers, under a lantern. */
export function createGrandHotel(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding(style, buildGrandHotel), apron: 'garden', release1: createRelease1GrandHotel(style)};
}

function buildGrandHotel(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const levelCount = random.nextInteger(2, 3);
  const wallHeight = levelCount * VERANDA_HEIGHT;
  const range = createMass(scheme, {width: random.nextBetween(16, 21), depth: 8, height: wallHeight + ENTABLATURE_HEIGHT});
  const tower = createBlock(scheme, {width: 4.2, depth: 4.2, storeys: 3});
  const {plan, trim, accent, width, depth, height} = range;

  for (let level = 0; level < levelCount; level++) {
    const y = level * VERANDA_HEIGHT;
    addArcadedStorey(builder, scheme, {plan, height: VERANDA_HEIGHT, y});
    addBand(builder, trim, {plan, height: 0.25, projection: 0.45, y});
    if (level > 0) addBalustrade(builder, trim, {plan: insetPolygon(plan, -0.35), thickness: 0.12, y: y + 0.25});
  }
  addEntablature(builder, scheme, {plan, y: wallHeight});
  addRangeRoof(builder, range);
  addAwning(builder, {width: 3.6, color: accent.color, scale: 1.6, y: VERANDA_HEIGHT, z: depth / 2 + 0.4});
  addLanternTower(builder, scheme, {stageTop: height + random.nextBetween(8, 10), scale: 0.85, z: 0.2});
  builder.mirrorX(() => builder.addAtPose({x: width / 2, z: depth / 2 - 0.8}, () => addPavilion(builder, tower)));
  addUplights(builder, {plan});
}
