import {
  type Builder,
  createCircle,
  createRectangle,
  createStar,
  insetPolygon,
  type Landmark,
  listPoints,
  mirrorPolygon,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBalcony,
  addBalustrade,
  addBarrelRoof,
  addBlock,
  addChimney,
  addColonnade,
  addCornice,
  addDome,
  addDormer,
  addDrum,
  addFigure,
  addUplights,
  BRONZE,
  GOLD,
  LIT_GLASS,
  MARBLE,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const WHITE_STUCCO: Surface = {color: 0xf6eedc, material: 'stone'};
const BLACK_SLATE: Surface = {color: 0x363c4c, material: 'roof'};
const SKYLIGHT: Surface = {color: 0xa8ccdc, material: 'curtainWall', emission: 0.8};
const GILDING: Surface = {...GOLD, floodlight: 0xffe8a0};

/** A wedge between the Gran Vía and the Calle de Alcalá, with the rotunda at its tip. */
const WEDGE = mirrorPolygon(listPoints([4, 6], [9, -10]));
const WALL_HEIGHT = 16;
const ROTUNDA = {radius: 4.6, z: 6, baseHeight: 7.6, atticHeight: 4.6};
const DOME = {radius: 4.5, height: 7.4};
const BAY_COUNT = 8;

function addStreetWings(builder: Builder): void {
  const windows = {spacing: 2.3, storeyHeight: 3.8, shape: 'segmental', frame: MARBLE} as const;
  addBlock(builder, WHITE_STUCCO, {plan: WEDGE, height: WALL_HEIGHT, cornice: MARBLE, piers: MARBLE, windows});
  builder.addLoft(BLACK_SLATE, {plan: WEDGE, rings: listPoints([0, 0.2], [2.8, 1.2]), y: WALL_HEIGHT});
  builder.addAtPose({y: WALL_HEIGHT + 2.8}, () => {
    const terrace = insetPolygon(WEDGE, 1.2);
    builder.addPrism(TERRACOTTA, {plan: terrace, height: 0.15});
    addBalustrade(builder, MARBLE, {plan: terrace});
    addBarrelRoof(builder, SKYLIGHT, {width: 4, depth: 5.4, height: 1.4, ribs: MARBLE, z: -4});
    builder.mirrorX(() => addChimney(builder, WHITE_STUCCO, {height: 1.8, potCount: 3, x: 4.8, z: -6}));
  });
  builder.forEachFacade(WEDGE, ({width}) => {
    for (const y of [4.4, 8.2, 12]) addBalcony(builder, MARBLE, {width: width - 0.6, y});
    builder.repeatAlong({length: width - 1, spacing: 2.3, y: WALL_HEIGHT + 0.2}, () => addDormer(builder, MARBLE, {scale: 1.4}));
  });
}

function addRotunda(builder: Builder): void {
  const {radius, baseHeight, atticHeight} = ROTUNDA;
  const columnHeight = WALL_HEIGHT - baseHeight - 1;
  for (const y of [0, baseHeight / 2]) addDrum(builder, WHITE_STUCCO, {radius: radius + 0.5, height: baseHeight / 2, sides: BAY_COUNT * 2, y});
  addDrum(builder, WHITE_STUCCO, {radius: radius - 0.4, height: columnHeight, sides: BAY_COUNT, glass: LIT_GLASS, y: baseHeight});
  addCornice(builder, MARBLE, {plan: createCircle(radius + 0.4), height: 1.1, projection: 0.5, y: WALL_HEIGHT - 1});
  addDrum(builder, WHITE_STUCCO, {radius, height: atticHeight, sides: BAY_COUNT * 2, y: WALL_HEIGHT});
  builder.repeatAround({count: BAY_COUNT, radius, yaw: 180 / BAY_COUNT}, () => {
    addColonnade(builder, MARBLE, {length: 0.95, count: 2, height: columnHeight, columnRadius: 0.36, y: baseHeight});
    addFigure(builder, MARBLE, {height: 3.2, isRobed: true, leftArm: 'onHip', y: WALL_HEIGHT, z: 0.5});
  });
}

/** Black slate with gilded ribs, bull's-eye windows and garlands, under a winged Victory. */
function addGildedDome(builder: Builder): void {
  builder.addCylinder(GILDING, {radius: DOME.radius + 0.15, height: 0.5});
  addDome(builder, BLACK_SLATE, {...DOME, ribs: GILDING, ribCount: BAY_COUNT});
  builder.addFeature(() =>
    builder.repeatAround({count: BAY_COUNT}, () => {
      builder.addExtrusion(GILDING, {outline: createStar(1.1, 0.85, 8), depth: 0.8, y: 2, z: 4.2});
      builder.addShape(LIT_GLASS, {outline: createCircle(0.52, 10), y: 2, z: 4.6});
      builder.addTube(GILDING, {path: smoothCurve(listPoints([-1.1, 5.6, 2.8], [0, 4.6, 3.6], [1.1, 5.6, 2.8]), 3), radii: [0.12, 0.28, 0.12]});
    }),
  );
  builder.addLathe(GILDING, {profile: listPoints([2.5, -1.2], [2, -0.4], [2.1, 0.2], [0.9, 0.4], [0.6, 1.4]), y: DOME.height});
  addFigure(builder, shadeSurface(BRONZE, 1.3), {height: 5.4, isRobed: true, hasWings: true, leftArm: 'outstretched', rightArm: 'raised', y: DOME.height + 1.4});
  addUplights(builder, {plan: createRectangle(8, 8), y: 2});
}

export const metropolisBuilding: Landmark = {
  site: 'ground',
  floodlight: 0xffd8a0,
  build(builder) {
    addStreetWings(builder);
    builder.addAtPose({z: ROTUNDA.z}, () => addRotunda(builder));
    builder.addAtPose({y: WALL_HEIGHT + ROTUNDA.atticHeight, z: ROTUNDA.z}, () => addGildedDome(builder));
    addUplights(builder, {plan: createRectangle(14, 21)});
  },
};
