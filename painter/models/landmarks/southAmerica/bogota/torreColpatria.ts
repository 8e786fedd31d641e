import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, liftPlan, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addCrenellations,
  addFlagpole,
  addGlassTower,
  addWindowGrid,
  ASPHALT,
  COLOMBIAN_FLAG,
  CONCRETE,
  DARK_OPENING,
  GOLD,
  LIT_GLASS,
  PALE_STONE,
  RED_BRICK,
  STEEL,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const RIB_CONCRETE: Surface = {color: 0xe8e4dc, material: 'concrete'};
const DARK_GLASS: Surface = {color: 0x3c4858, material: 'curtainWall'};
const ARENA_BRICK: Surface = {...RED_BRICK, floodlight: 0xffc890};
const ARENA_SAND: Surface = {color: 0xf0cc80, material: 'sand'};

const ARENA = {radius: 7.6, height: 5.4, tierCount: 5};
const PLAN = createRectangle(11, 11, 1.2);
const LOBBY_HEIGHT = 4;
const SHAFT_HEIGHT = 48;
/** After dark the ribs show the national flag. From the bottom up. */
const LIGHT_BANDS = [
  {floodlight: 0xff2020, y: 0, height: 14},
  {floodlight: 0x2050ff, y: 14, height: 12},
  {floodlight: 0xffd010, y: 26, height: 22},
];

function addRibs(builder: Builder, length: number): void {
  builder.repeatAlong({length, spacing: 1.1, includesEnds: true}, bay => {
    for (const {floodlight, y, height} of LIGHT_BANDS) builder.addBox({...RIB_CONCRETE, material: 'metal', floodlight}, {width: bay.width * 0.5, height, depth: 0.5, y});
  });
}

function addCrown(builder: Builder): void {
  builder.addPrism(RIB_CONCRETE, {plan: insetPolygon(PLAN, -0.3), height: 2.2});
  addBalustrade(builder, STEEL, {plan: PLAN, thickness: 0.1, y: 2.2});
  addBlock(builder, RIB_CONCRETE, {plan: createRectangle(7, 7, 1), height: 2.2, windows: {glass: LIT_GLASS, fill: [0.8, 0.7]}, y: 2.2});
  builder.addCylinder(ASPHALT, {radius: 3.6, height: 0.3, y: 4.4});
  builder.addFeature(() => builder.addWire(GOLD, {path: liftPlan(createCircle(2.4, 16), 4.7), thickness: 0.25, isClosed: true}));
  builder.mirrorX(() => builder.addBeacon({x: 4.6, y: 3, z: 4.6}));
  addFlagpole(builder, {height: 7, pattern: COLOMBIAN_FLAG, flagWidth: 4.2, x: -4, y: 2.2, z: -4});
}

function addTower(builder: Builder): void {
  const lobby = createRectangle(15, 15, 2);
  addBlock(builder, RED_BRICK, {plan: lobby, height: LOBBY_HEIGHT, cornice: CONCRETE, windows: {storeyHeight: 3, fill: [0.7, 0.8], glass: LIT_GLASS}});
  builder.addAtPose({y: LOBBY_HEIGHT}, () => {
    addGlassTower(builder, DARK_GLASS, {plan: PLAN, height: SHAFT_HEIGHT, litFraction: 0.04});
    builder.addFeature(() =>
      builder.forEachFacade(PLAN, ({width}) => {
        const isChamfer = width < 2;
        if (!isChamfer) addRibs(builder, width);
      }),
    );
  });
  builder.addAtPose({y: LOBBY_HEIGHT + SHAFT_HEIGHT}, () => addCrown(builder));
}

/** The brick Santamaría arena, moved from a few blocks away to the tower's foot. */
function addArena(builder: Builder): void {
  const plan = createCircle(ARENA.radius, 20);
  const windows: WindowGridStyle = {spacing: 1.6, storeyHeight: 2.6, shape: 'round', glass: DARK_OPENING, frame: PALE_STONE};
  builder.addPrism(ARENA_SAND, {plan: insetPolygon(plan, 1), height: 0.6});
  builder.addPrism(ARENA_BRICK, {plan, holes: [insetPolygon(plan, 0.6)], height: ARENA.height});
  for (let tier = 1; tier <= ARENA.tierCount; tier++) {
    const seating = shadeSurface(CONCRETE, tier % 2 === 0 ? 1 : 0.86);
    builder.addPrism(seating, {plan: insetPolygon(plan, tier * 0.6), holes: [insetPolygon(plan, (tier + 1) * 0.6)], height: ARENA.height - tier * 0.85});
  }
  builder.forEachFacade(plan, ({width}) => addWindowGrid(builder, {...windows, width, height: ARENA.height}));
  addCrenellations(builder, ARENA_BRICK, {plan, y: ARENA.height});
  builder.addAtPose({z: ARENA.radius}, () => {
    const gate = createRectangle(6, 2);
    addBlock(builder, ARENA_BRICK, {plan: gate, height: 8, windows});
    addCrenellations(builder, ARENA_BRICK, {plan: gate, y: 8});
  });
}

export const torreColpatria: Landmark = {
  site: 'ground',
  floodlight: 0xffd010,
  maxHiddenFraction: 0.04,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: 8, z: -2}, () => addTower(builder));
    builder.addAtPose({x: -8, z: 1}, () => addArena(builder));
  },
};
