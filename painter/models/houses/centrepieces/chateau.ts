import {
  addEntablature,
  addEntranceBay,
  addLanternTower,
  addRange,
  addStorey,
  type CivicScheme,
  createBlock,
  createCivicBuilding,
  ENTABLATURE_HEIGHT,
} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import type {CivicStyle} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, listPoints} from '@veduta/painter/models/kit';
import {addChimney, addSpire, addUplights, RED_BRICK} from '@veduta/painter/models/parts';

const TOWER_RADIUS = 2.2;
const TOP_STOREY_HEIGHT = 3.2;

/** A steep-roofed range with a lantern, between towers under tall cones. */
export function createChateau(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding(style, buildChateau), apron: 'garden'};
}

function addCornerTower(builder: Builder, scheme: CivicScheme, shaftHeight: number): void {
  const plan = createCircle(TOWER_RADIUS, 8);
  const top = 3 + shaftHeight + TOP_STOREY_HEIGHT;
  builder.addLoft(scheme.base, {plan, rings: listPoints([0, -0.5], [3, 0])});
  addStorey(builder, scheme, {plan, height: shaftHeight, y: 3});
  addStorey(builder, scheme, {plan, height: TOP_STOREY_HEIGHT, y: 3 + shaftHeight});
  addEntablature(builder, scheme, {plan, y: top});
  addSpire(builder, scheme.roof, {radius: TOWER_RADIUS + 0.8, height: 7.5, sides: 16, finial: 'spike', y: top + ENTABLATURE_HEIGHT});
}

function buildChateau(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const range = createBlock(scheme, {width: random.nextBetween(15, 20), depth: 8.5, storeys: 2});
  const shaftHeight = random.nextBetween(3.8, 5);

  addRange(builder, range);
  addLanternTower(builder, scheme, {stageTop: random.nextBetween(17.5, 21), scale: 0.85});
  builder.addAtPose({z: range.depth / 2}, () => addEntranceBay(builder, scheme, {width: 6.4, depth: 4}));
  builder.mirrorX(() => {
    addChimney(builder, RED_BRICK, {height: 5.5, width: 0.8, potCount: 3, x: range.width * 0.32, y: range.height + 1, z: -1});
    builder.addAtPose({x: range.width / 2, z: range.depth / 2 - 0.5}, () => addCornerTower(builder, scheme, shaftHeight));
  });
  addUplights(builder, {plan: range.plan});
}
