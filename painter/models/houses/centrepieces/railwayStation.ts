import {
  addArcadedStorey,
  addClockTower,
  addEntablature,
  addFrontGable,
  addPavilion,
  addRange,
  type CivicScheme,
  createBlock,
  createCivicBuilding,
  ENTABLATURE_HEIGHT,
} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, createMass} from '@veduta/painter/models/houses/parts';
import type {Builder, Surface} from '@veduta/painter/models/kit';
import {addArcade, addBarrelRoof, addUplights, addWindow, LIT_GLASS} from '@veduta/painter/models/parts';

const SHED_GLASS: Surface = {color: 0x88b4c8, material: 'curtainWall', emission: 0.5};
const HEAD_HOUSE_DEPTH = 5.6;
const SHED = {depth: 7, height: 3.6};

/** A concourse with a great window, between a clock tower and a pavilion, before a glazed train shed. */
export function createRailwayStation(style: CivicStyle): Centrepiece {
  return createCivicBuilding(style, buildRailwayStation);
}

function addConcourse(builder: Builder, scheme: CivicScheme, width: number): void {
  const concourse = createMass(scheme, {width, depth: HEAD_HOUSE_DEPTH + 1.6, height: 10.4});
  const {wall, trim, accent, recess, plan, depth} = concourse;
  const height = concourse.height - ENTABLATURE_HEIGHT;
  const shape = scheme.arch === 'flat' ? 'round' : scheme.arch;
  builder.addBox(wall, {width, height, depth: depth - 0.8, z: -0.4});
  builder.addAtPose({z: depth / 2 - 0.8}, () => {
    builder.addPanel(recess, {width: width - 1, height});
    addWindow(builder, {width: width * 0.58, height: height * 0.88 - 3.9, shape, glass: LIT_GLASS, frame: trim, hasBars: true, y: 3.5});
    builder.repeatAlong({length: width * 0.64, count: 3}, () => addWindow(builder, {width: 1.1, height: 2.6, shape, glass: LIT_GLASS, frame: trim}));
    addArcade(builder, wall, {length: width, height, depth: 0.8, count: 1, shape, fill: [0.68, 0.9], z: 0.4});
    builder.addFeature(() => {
      builder.mirrorX(() => builder.addBox(trim, {width: 0.8, height, depth: 0.5, x: width / 2 - 0.5, z: 0.9}));
      builder.addBox(accent, {width: width - 1.8, height: 0.25, depth: 2.4, y: 3, z: 1.2});
    });
  });
  addEntablature(builder, scheme, {plan, y: height});
  addFrontGable(builder, concourse);
}

function buildRailwayStation(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const wings = createBlock(scheme, {width: random.nextBetween(18, 22), depth: HEAD_HOUSE_DEPTH, storeys: random.nextInteger(1, 2)});
  const shed = createMass(scheme, {...SHED, width: wings.width - 6});
  const towerX = random.pickItem([-1, 1]) * (wings.width / 2 - 2);

  builder.addAtPose({z: SHED.depth / 2}, () => {
    addRange(builder, wings, {isArcaded: true});
    builder.addAtPose({x: -towerX * 0.06}, () => addConcourse(builder, scheme, random.nextBetween(7.4, 8.6)));
    addClockTower(builder, scheme, {shaftTop: random.nextBetween(16, 20), x: towerX, z: 1.2});
    builder.addAtPose({x: -towerX * 1.06, z: 1.4}, () => addPavilion(builder, createBlock(scheme, {width: 4.4, depth: 4.4, storeys: 2})));
    addUplights(builder, {plan: wings.plan});
  });
  builder.addAtPose({z: -HEAD_HOUSE_DEPTH / 2}, () => {
    addArcadedStorey(builder, scheme, {plan: shed.plan, height: shed.height});
    addBarrelRoof(builder, SHED_GLASS, {width: shed.width, depth: shed.depth, height: shed.width * 0.3, ribs: scheme.trim, y: shed.height});
  });
}
