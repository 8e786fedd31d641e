import {
  type Builder,
  clamp,
  createArch,
  createEllipse,
  createRectangle,
  insetPolygon,
  type Landmark,
  liftOutline,
  listPoints,
  mirrorPolygon,
  type Pose,
  scalePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addDrum,
  addPedestal,
  addPeristyle,
  addRange,
  addRelief,
  addStatuette,
  addUplights,
  addWindowGrid,
  BRONZE,
  LIT_GLASS,
  MARBLE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

/** The dome's glazed tiles, from its foot to its crown. */
const DOME_TILES = [0xf4e2c0, 0xec7a2c, 0xee8a2c, 0xf4a430, 0xf8c034, 0xfad440].map((color): Surface => ({color, material: 'neon', emission: 0.45}));
const DOME_RIBS: Surface = {color: 0x6c7468, material: 'metal'};
const ROOF: Surface = {color: 0xc4beb4, material: 'concrete'};
const WINDOWS: WindowGridStyle = {spacing: 2.5, storeyHeight: 4.2, fill: [0.42, 0.62], frame: MARBLE, hasBars: true};

const PLAN = createRectangle(29, 17);
const WALL_HEIGHT = 9.4;
const FRONT_Z = 8.5;
/** `[radius, y]` for a dome of radius 1. */
const DOME_PROFILE = listPoints([1, 0], [0.99, 0.16], [0.93, 0.42], [0.81, 0.68], [0.63, 0.9], [0.42, 1.06], [0.2, 1.15]);

function addTiledDome(builder: Builder, radius: number, pose: Pose): void {
  const profile = scalePolygon(DOME_PROFILE, radius);
  builder.addAtPose(pose, () => {
    builder.addLathe(row => DOME_TILES[clamp(row, 0, DOME_TILES.length - 1)], {profile, sides: 24});
    builder.addFeature(() => builder.repeatAround({count: 12}, () => builder.addWire(DOME_RIBS, {path: liftOutline(profile), thickness: 0.2})));
    builder.addCylinder(DOME_RIBS, {radius: radius * 0.26, topRadius: radius * 0.16, height: 0.6, y: radius * 1.12});
  });
}

function addEagleGroup(builder: Builder): void {
  const wings = mirrorPolygon(listPoints([0, 0], [0.7, 0.5], [1.7, 1], [2.1, 2.2], [0.4, 1.3], [0, 1.9]));
  builder.addCylinder(BRONZE, {radius: 0.7, topRadius: 0.4, height: 2.4});
  builder.repeatAround({count: 4, radius: 0.9}, () => addStatuette(builder, BRONZE, {height: 2}));
  builder.addExtrusion(BRONZE, {outline: wings, depth: 0.4, y: 2.2});
}

function addEntrance(builder: Builder): void {
  const greatArch = createArch({width: 9.6, height: 5});
  const porch = createEllipse(10, 6.4, 14);
  builder.addBox(MARBLE, {width: 12, height: 10.4, depth: 2.4});
  builder.addExtrusion(MARBLE, {outline: greatArch, depth: 2.8, y: 8.6});
  builder.addShape(shadeSurface(MARBLE, 0.74), {outline: scalePolygon(greatArch, 0.82), y: 8.7, z: 1.4});
  builder.addWire(MARBLE, {path: liftOutline(greatArch, 1.5), thickness: 0.65, y: 8.6});
  addRelief(builder, MARBLE, {width: 5.4, height: 2.6, y: 8.8, z: 1.5});
  addWindowGrid(builder, {width: 8.4, height: 8.4, spacing: 1.7, storeyHeight: 4, fill: [0.6, 0.8], glass: LIT_GLASS, z: 1.2});
  addPeristyle(builder, MARBLE, {plan: porch, height: 5.8, spacing: 3, z: 1.4});
  addBalustrade(builder, MARBLE, {plan: porch, y: 5.8, z: 1.4});
  builder.mirrorX(() => {
    addPedestal(builder, MARBLE, {width: 1.7, height: 11.4, x: 5.8, z: 0.9});
    addStatuette(builder, MARBLE, {height: 2.2, x: 5.8, y: 11.4, z: 0.9});
    addPeristyle(builder, MARBLE, {plan: createRectangle(5.6, 1.4), height: 8.6, columnRadius: 0.33, spacing: 1.9, x: 10.8, z: 0.3});
  });
}

export const bellasArtes: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xfff0dc,
  yaws: [0],
  build(builder) {
    addBlock(builder, MARBLE, {plan: PLAN, height: WALL_HEIGHT, cornice: MARBLE, piers: MARBLE, windows: WINDOWS});
    builder.addAtPose({y: WALL_HEIGHT}, () => {
      builder.addPrism(ROOF, {plan: insetPolygon(PLAN, 0.5), height: 0.2});
      addBalustrade(builder, MARBLE, {plan: PLAN});
      builder.repeatAt(insetPolygon(PLAN, 1.2), () => addPedestal(builder, MARBLE, {width: 2.4, height: 1.5}));
      addRange(builder, MARBLE, {width: 13, depth: 5, height: 3.6, roof: DOME_RIBS, roofHeight: 1.4, isHipped: true, cornice: MARBLE, z: -5.6});
      addDrum(builder, MARBLE, {radius: 6, height: 5.4, sides: 16, glass: LIT_GLASS, z: 1.4});
      addTiledDome(builder, 5.8, {y: 5.4, z: 1.4});
      builder.mirrorX(() => {
        addDrum(builder, MARBLE, {radius: 4, height: 2, x: 7, z: 2.4});
        addTiledDome(builder, 3.8, {x: 7, y: 2, z: 2.4});
      });
      builder.addAtPose({y: 12.4, z: 1.4}, () => addEagleGroup(builder));
    });
    builder.addAtPose({z: FRONT_Z}, () => addEntrance(builder));
    addUplights(builder, {plan: PLAN});
  },
};
