import {type Builder, createRectangle, createTriangle, insetPolygon, type Landmark, liftOutline, type Pose, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addBlock,
  addDrum,
  addFigure,
  addFlyingButtress,
  addGableRoof,
  addHipRoof,
  addPortal,
  addRailing,
  addRoseWindow,
  addTurret,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  LIT_GLASS,
  PALE_STONE,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const CREAM_STONE: Surface = {color: 0xe8d8b8, material: 'stone'};
const LANCET = {shape: 'pointed', glass: LIT_GLASS, frame: PALE_STONE} as const;

const WEST_FRONT = {plan: createRectangle(16, 4.6), height: 16.4};
const NAVE = {width: 7, depth: 22, height: 15};
const AISLE = {width: 14.4, height: 7};
const TOWER_STOREY_HEIGHT = 8.4;

/** A squat, spireless tower under a low roof of Roman tiles. */
function addTower(builder: Builder, options: Pose & {width: number; height: number}): void {
  const {width, height} = options;
  const plan = createRectangle(width, width);
  builder.addAtPose(options, () => {
    addBlock(builder, CREAM_STONE, {plan, height, cornice: PALE_STONE});
    addBand(builder, PALE_STONE, {plan, y: height - 5});
    builder.forEachFacade(plan, () => builder.mirrorX(() => addWindow(builder, {...LANCET, glass: DARK_OPENING, width: 1, height: 3.2, x: 0.85, y: height - 4.2})));
    for (let y = 0; y < height - 8; y += TOWER_STOREY_HEIGHT) {
      addBand(builder, PALE_STONE, {plan, y});
      builder.forEachFacade(plan, () => addWindow(builder, {...LANCET, width: 1.8, height: 4.8, hasBars: true, y: y + 2}));
    }
    addBalustrade(builder, PALE_STONE, {plan: insetPolygon(plan, -0.25), y: height});
    addHipRoof(builder, TERRACOTTA, {width, depth: width, height: 1.7, overhang: 0, y: height});
    builder.repeatAt(plan, () => addTurret(builder, PALE_STONE, {radius: 0.5, height, capHeight: 1.6, sides: 4}));
  });
}

function decorateWestFacade(builder: Builder): void {
  builder.repeatAlong({length: 16.4, count: 3}, ({index}) => {
    const height = index === 1 ? 6.4 : 5.4;
    addPortal(builder, PALE_STONE, {width: height * 0.62, height, shape: 'pointed', door: {color: 0x8a3430, material: 'wood'}});
    builder.addFeature(() => builder.addWire(PALE_STONE, {path: liftOutline(createTriangle(4.2, 5), 0.5), thickness: 0.34, y: height - 1.9}));
    addRoseWindow(builder, PALE_STONE, {radius: index === 1 ? 2.5 : 0.9, y: 13});
  });
  for (const y of [8.4, WEST_FRONT.height]) addRailing(builder, PALE_STONE, {length: 16, thickness: 0.17, y, z: 0.35});
  builder.mirrorX(() => addTurret(builder, PALE_STONE, {radius: 0.55, height: 8.6, capHeight: 3, sides: 4, x: 3, z: 0.4}));
}

/** The free-standing gable rises above both towers, and far above the nave's roof. */
function addGreatGable(builder: Builder): void {
  const outline = createTriangle(7.2, 8.6);
  builder.addExtrusion(CREAM_STONE, {outline, depth: 0.8, z: -0.4});
  builder.addFeature(() => builder.addWire(PALE_STONE, {path: liftOutline(outline, -0.3), thickness: 0.4, depth: 1.1}));
  addWindow(builder, {...LANCET, glass: DARK_OPENING, width: 1.6, height: 3.6, hasBars: true, y: 1.3});
  addFigure(builder, PALE_STONE, {height: 2.4, isRobed: true, y: 8.4, z: -0.4});
}

function addNave(builder: Builder): void {
  builder.addBox(CREAM_STONE, NAVE);
  builder.addBox(CREAM_STONE, {...NAVE, ...AISLE});
  addGableRoof(builder, TERRACOTTA, {...NAVE, height: 2.2, wall: CREAM_STONE, y: NAVE.height});
  addGableRoof(builder, TERRACOTTA, {...NAVE, width: AISLE.width, height: 2.6, y: AISLE.height});
  builder.repeatAround({count: 2, radius: NAVE.width / 2, yaw: 90, z: 2.4}, () => {
    builder.repeatAlong({length: 16, count: 4}, () => {
      addWindow(builder, {...LANCET, width: 2, height: 4.2, hasBars: true, y: 10});
      addWindow(builder, {...LANCET, width: 2, height: 4.2, hasBars: true, y: 1.6, z: (AISLE.width - NAVE.width) / 2});
    });
    builder.repeatAlong({length: 12, count: 3}, () => addFlyingButtress(builder, PALE_STONE, {reach: 3.8, height: 14}));
  });
}

export const saintJeanCathedral: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xffbc70,
  build(builder) {
    addNave(builder);
    builder.addAtPose({z: 12.6}, () => {
      addBlock(builder, CREAM_STONE, {...WEST_FRONT, cornice: PALE_STONE});
      addBand(builder, PALE_STONE, {plan: WEST_FRONT.plan, projection: 0.45, y: 8.1});
      builder.mirrorX(() => addTower(builder, {width: 4.4, height: 5, x: 5.7, y: WEST_FRONT.height}));
      builder.mirrorX(() => addWindowGrid(builder, {...LANCET, width: 3, height: WEST_FRONT.height, spacing: 3, storeyHeight: TOWER_STOREY_HEIGHT, x: 8, yaw: 90}));
      builder.addAtPose({z: 2.3}, () => decorateWestFacade(builder));
      builder.addAtPose({y: WEST_FRONT.height, z: 2.3}, () => addGreatGable(builder));
    });
    builder.mirrorX(() => addTower(builder, {width: 5.6, height: 22, x: 6.2, z: -8.4}));
    addDrum(builder, CREAM_STONE, {radius: 3.6, height: 12, glass: LIT_GLASS, z: -11.4});
    builder.addCylinder(TERRACOTTA, {radius: 3.7, topRadius: 0, height: 1.6, y: 12, z: -11.4});
    addUplights(builder, {plan: createRectangle(16, 29)});
  },
};
