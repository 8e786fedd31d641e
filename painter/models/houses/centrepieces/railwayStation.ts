import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {
  addCivicRoof,
  addCivicWalls,
  addHall,
  addLoggia,
  addTower,
  CIVIC_STOREY_HEIGHT,
  type CivicDesign,
  type CivicMass,
  type CivicStyle,
  createCentrepiece,
  createMass,
} from '@veduta/painter/models/houses/parts';
import type {Builder, Surface} from '@veduta/painter/models/kit';
import {addBarrelRoof, addUplights, addWindow, addWindowGrid, LIT_GLASS} from '@veduta/painter/models/parts';

const SHED_GLASS: Surface = {color: 0x88b4c8, material: 'curtainWall', emission: 0.5};
const HEAD_HOUSE_DEPTH = 6;
const SHED = {depth: 11, wallHeight: 4};

/** A head house with a great window and a clock, before glazed train sheds. */
export function createRailwayStation(style: CivicStyle): Centrepiece {
  return createCentrepiece(style, buildRailwayStation);
}

function addConcourse(builder: Builder, concourse: CivicMass): void {
  const {width, depth, height, arch, trim} = concourse;
  addCivicWalls(builder, concourse);
  addCivicRoof(builder, concourse, 'frontGable');
  builder.addAtPose({z: depth / 2}, () => {
    addWindow(builder, {width: width * 0.62, height: height - 5.6, shape: arch === 'flat' ? 'round' : arch, glass: LIT_GLASS, frame: trim, hasBars: true, y: 3.4});
    addWindowGrid(builder, {width: width - 1.5, height: 2.8, spacing: 2.2, storeyHeight: 2.8, fill: [0.7, 0.9], glass: LIT_GLASS});
    builder.addFeature(() => builder.addBox(concourse.accent, {width, height: 0.2, depth: 1.6, y: 2.9, z: 0.8}));
    builder.addClock({radius: 1, y: height - 1.3, z: 0.3});
  });
}

function buildRailwayStation(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const wings = createMass(design, {width: random.nextBetween(20, 28), depth: HEAD_HOUSE_DEPTH, height: 2 * CIVIC_STOREY_HEIGHT + 0.8});
  const sheds = createMass(design, {width: wings.width - 3, depth: SHED.depth, height: SHED.wallHeight});
  const towerSides = random.pickItem([[], [-1], [1], [-1, 1]]);
  const towerHeight = random.nextBetween(12, 18) - 1.5 * towerSides.length;

  builder.addAtPose({z: SHED.depth / 2}, () => {
    addHall(builder, wings, 'hip');
    addConcourse(builder, createMass(design, {width: random.nextBetween(8, 10), depth: HEAD_HOUSE_DEPTH + 2, height: wings.height + 3.6}));
    for (const side of towerSides) addTower(builder, design, {width: 3.8, height: towerHeight, topStage: 'clock', x: side * (wings.width / 2 - 1), z: 1.6});
    addUplights(builder, {plan: wings.plan});
  });
  builder.addAtPose({z: -HEAD_HOUSE_DEPTH / 2}, () => {
    addLoggia(builder, sheds);
    builder.repeatAlong({length: sheds.width, count: random.nextInteger(1, 3), y: sheds.height}, ({width}) =>
      addBarrelRoof(builder, SHED_GLASS, {width, depth: SHED.depth, height: width * 0.36, ribs: design.trim}),
    );
  });
}
