import {createRelease1TownHall} from '@veduta/painter/models/houses/centrepieces/release1/townHall';
import {addClockTower, addEntranceBay, addPavilion, addRange, type CivicScheme, createBlock, createCivicBuilding} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import type {CivicStyle} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

const DEPTH = 8;

/** A town hall with a clock tower at its front, behind its entrance or on a corner. */
export function createTownHall(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding(style, buildTownHall), release1: createRelease1TownHall(style)};
}

function addEndPavilions(builder: Builder, scheme: CivicScheme, width: number, storeys: number): void {
  const pavilion = createBlock(scheme, {width: 4.8, depth: 5.4, storeys});
  builder.mirrorX(() => builder.addAtPose({x: width / 2 - 1.6, z: 2.6, scale: 1.04}, () => addPavilion(builder, pavilion)));
}

function addFrontTowerMassing(builder: Builder, scheme: CivicScheme, width: number): void {
  const {random} = builder;
  addRange(builder, createBlock(scheme, {width, depth: DEPTH, storeys: 2}), {isArcaded: true});
  addEndPavilions(builder, scheme, width, 2);
  addClockTower(builder, scheme, {shaftTop: random.nextBetween(16, 20), z: DEPTH / 2 - 0.6});
}

function addRidgeTowerMassing(builder: Builder, scheme: CivicScheme, width: number): void {
  const {random} = builder;
  addRange(builder, createBlock(scheme, {width, depth: DEPTH, storeys: 2}));
  addEndPavilions(builder, scheme, width, 2);
  builder.addAtPose({z: DEPTH / 2}, () => addEntranceBay(builder, scheme, {width: 7, depth: 5}));
  addClockTower(builder, scheme, {shaftTop: random.nextBetween(17.5, 20.5), z: -0.6});
}

function addCornerTowerMassing(builder: Builder, scheme: CivicScheme, width: number): void {
  const {random} = builder;
  const side = random.pickItem([-1, 1]);
  addRange(builder, createBlock(scheme, {width: width - 2, depth: DEPTH, storeys: 2}), {isArcaded: true});
  builder.addAtPose({x: -side * (width / 2 - 6), z: DEPTH / 2 - 0.6}, () => addEntranceBay(builder, scheme, {width: 7.4, depth: 5.6}));
  addClockTower(builder, scheme, {shaftTop: random.nextBetween(16, 20), x: side * (width / 2 - 3), z: DEPTH / 2 - 1});
}

function buildTownHall(builder: Builder, scheme: CivicScheme): void {
  const width = builder.random.nextBetween(17.5, 22);
  const addMassing = builder.random.pickItem([addFrontTowerMassing, addRidgeTowerMassing, addCornerTowerMassing]);
  addMassing(builder, scheme, width);
  addUplights(builder, {plan: createRectangle(width, DEPTH + 3)});
}
