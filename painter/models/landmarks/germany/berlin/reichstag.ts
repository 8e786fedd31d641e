import {type Builder, createRectangle, getCosine, getSine, insetPolygon, type Landmark, type Point2, type Point3, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addFlagpole,
  addPortico,
  addRelief,
  addStairs,
  addStatuette,
  addStatuetteRow,
  addUplights,
  addWindow,
  CONCRETE,
  GERMAN_FLAG,
  LIT_GLASS,
  PALE_STONE,
  SLATE,
  STEEL,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const SANDSTONE: Surface = {color: 0xdccfb4, material: 'stone'};
const ROOF_TERRACE: Surface = {color: 0xa4acb0, material: 'roof'};
const DOME_GLASS: Surface = {color: 0x8cc0dc, material: 'curtainWall', emission: 0.9};
const WINDOWS: WindowGridStyle = {shape: 'round', spacing: 2.3, storeyHeight: 4, fill: [0.46, 0.58], frame: PALE_STONE};

const BODY = {width: 31, depth: 17, height: 10};
const TOWER = {width: 6, height: 14};
const DOME = {radius: 6.4, height: 7.8, y: 11.6};
const OCULUS_LATITUDE = 74;
const PORTICO = {width: 13, depth: 3.4, height: 8, y: 2};

function addCornerTower(builder: Builder): void {
  const plan = createRectangle(TOWER.width, TOWER.width);
  const atticHeight = TOWER.height - BODY.height;
  addBlock(builder, SANDSTONE, {plan, height: BODY.height, cornice: PALE_STONE, piers: PALE_STONE, windows: WINDOWS});
  addBlock(builder, SANDSTONE, {plan, height: atticHeight, cornice: PALE_STONE, windows: {...WINDOWS, spacing: 1.6}, y: BODY.height});
  builder.addPrism(ROOF_TERRACE, {plan: insetPolygon(plan, 0.8), height: 0.5, y: TOWER.height});
  builder.repeatAt(insetPolygon(plan, 0.2), () => addStatuette(builder, SANDSTONE, {height: 1.8, y: TOWER.height}));
  addFlagpole(builder, {height: 5.6, flagWidth: 3.4, pattern: GERMAN_FLAG, y: TOWER.height});
}

function getDomePoint(latitude: number, yaw: number): Point3 {
  const distance = DOME.radius * getCosine(latitude);
  return [distance * getSine(yaw), DOME.height * getSine(latitude), distance * getCosine(yaw)];
}

/** Ribs and two spiral ramps lead up to an open oculus. */
function addGlassDome(builder: Builder): void {
  const rib = sampleRange(8, fraction => getDomePoint(fraction * OCULUS_LATITUDE, 0));
  const ramp = sampleRange(40, fraction => getDomePoint(fraction * 52, fraction * 600));
  const [, oculusY, oculusRadius] = getDomePoint(OCULUS_LATITUDE, 0);
  builder.addLathe(DOME_GLASS, {profile: rib.map(([, y, z]): Point2 => [z, y])});
  builder.addCylinder(WHITE_PAINT, {radius: oculusRadius + 0.3, height: 0.2, y: oculusY});
  builder.addCylinder(SLATE, {radius: oculusRadius - 0.1, height: 0.3, y: oculusY});
  builder.addFeature(() => {
    builder.repeatAround({count: builder.countBays(DOME.radius * 6, 1.6)}, () => builder.addWire(STEEL, {path: rib, thickness: 0.14}));
    builder.repeatAround({count: 2}, () => builder.addWire(WHITE_PAINT, {path: ramp, thickness: 0.24}));
  });
  builder.addLight({radius: 16, color: 0xe4f0ff, y: DOME.height + 1});
}

function addWestPortico(builder: Builder): void {
  const {width, depth, y} = PORTICO;
  builder.addBox(SANDSTONE, {width: width + 1, height: 12.6, depth: 2.4, z: -0.8});
  builder.addBox(SANDSTONE, {width: width + 1, height: y, depth, z: depth / 2 + 0.4});
  addWindow(builder, {width: width - 2.4, height: 7, glass: LIT_GLASS, y, z: 0.4});
  addPortico(builder, PALE_STONE, {...PORTICO, count: 6, roof: ROOF_TERRACE, z: 0.4});
  addRelief(builder, PALE_STONE, {width: 5, height: 1.3, y: 11.5, z: depth + 0.45});
  addStairs(builder, SANDSTONE, {width: width + 1, height: y, depth: 3, z: depth + 0.4});
  addStatuetteRow(builder, SANDSTONE, {length: width - 0.6, count: 2, height: 2.8, y: 12.6, z: -0.6});
}

export const reichstag: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xd0b088,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    const plan = createRectangle(BODY.width, BODY.depth);
    addBlock(builder, SANDSTONE, {plan, height: BODY.height, cornice: PALE_STONE, piers: PALE_STONE, windows: WINDOWS});
    builder.addPrism(ROOF_TERRACE, {plan: insetPolygon(plan, 0.7), height: 0.25, y: BODY.height});
    addBalustrade(builder, PALE_STONE, {plan, y: BODY.height});
    builder.repeatAt(insetPolygon(plan, 1.8), () => addCornerTower(builder));
    builder.addCylinder(CONCRETE, {radius: DOME.radius + 0.6, height: DOME.y - BODY.height, y: BODY.height});
    builder.addAtPose({y: DOME.y}, () => addGlassDome(builder));
    builder.addAtPose({z: BODY.depth / 2}, () => addWestPortico(builder));
    addUplights(builder, {plan: insetPolygon(plan, -2)});
  },
};
