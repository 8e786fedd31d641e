import {type Builder, type Color, createArch, createRectangle, insetPolygon, type Landmark, liftPlan, type Polygon, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {
  addCrenellations,
  addCupola,
  addDome,
  addDrum,
  addHipRoof,
  addPortal,
  addTheatreSign,
  addUplights,
  addWindowGrid,
  GOLD,
  GRANITE,
  GREEN_COPPER,
  LAMP_GLASS,
  LIT_GLASS,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const CREAM_BRICK: Surface = {color: 0xf4e0b4, material: 'stone'};
const BUFF_BRICK: Surface = {color: 0xd0a070, material: 'stone'};
const DOME_COPPER: Surface = {color: 0xb87c48, material: 'metal'};
const SIGN_RED: Color = 0xe42c34;

const AUDITORIUM = {width: 26, depth: 14, height: 9};
const ENTRANCE = {width: 8, height: 12, x: -7, z: 7};
const DOMED_PAVILION = {width: 9.4, height: 11.4, x: 6, z: 3.6};
const COURSE_HEIGHT = 0.7;

/** Ribbons of cream and buff brick, under battlements. */
function addStripedWalls(builder: Builder, plan: Polygon, height: number): void {
  const sections = sampleRange(Math.round(height / COURSE_HEIGHT) + 1, fraction => liftPlan(plan, fraction * height));
  builder.addSkin(row => (row % 2 === 0 ? CREAM_BRICK : BUFF_BRICK), {sections});
  builder.addPrism(GRANITE, {plan: insetPolygon(plan, 0.45), height: 0.1, y: height});
  addCrenellations(builder, CREAM_BRICK, {plan, spacing: 1, y: height});
}

function addMinaretTower(builder: Builder, height: number): void {
  addStripedWalls(builder, createRectangle(2.5, 2.5), height);
  addCupola(builder, CREAM_BRICK, {radius: 1, height: 3, roof: GREEN_COPPER, shape: 'onion', y: height});
}

function addMarquee(builder: Builder): void {
  const plan = createRectangle(9, 4, 0.9);
  builder.addPrism(LAMP_GLASS, {plan, height: 1.3, y: 3.2, z: 1.6});
  for (const y of [2.9, 4.5]) builder.addPrism({color: SIGN_RED, material: 'neon', emission: 0.4}, {plan: insetPolygon(plan, -0.15), height: 0.35, y, z: 1.6});
  builder.addPrism(CREAM_BRICK, {plan: insetPolygon(plan, 0.3), height: 0.1, y: 4.85, z: 1.6});
  builder.addAtPose({y: 5.4, z: 2.2, yaw: 30}, () => {
    builder.addExtrusion(GOLD, {outline: createArch({width: 3, height: 10.4, shape: 'ogee'}), depth: 0.6, y: -0.6});
    addTheatreSign(builder, {width: 2.3, height: 7.4, color: SIGN_RED, y: 0.3, z: 0.2});
  });
  builder.addLight({radius: 10, intensity: 3, y: 2, z: 4.5});
}

function addEntrance(builder: Builder): void {
  addStripedWalls(builder, createRectangle(ENTRANCE.width, 2), ENTRANCE.height);
  addPortal(builder, CREAM_BRICK, {width: 5.6, height: 10.4, shape: 'ogee', door: LIT_GLASS, z: 1});
  builder.mirrorX(() => builder.addAtPose({x: ENTRANCE.width / 2 + 0.8}, () => addMinaretTower(builder, 14)));
  builder.addAtPose({z: 1}, () => addMarquee(builder));
}

function addDomedPavilion(builder: Builder): void {
  const {width, height} = DOMED_PAVILION;
  const plan = createRectangle(width, width);
  addStripedWalls(builder, plan, height);
  addPortal(builder, CREAM_BRICK, {width: 5, height: 7.4, shape: 'ogee', door: LIT_GLASS, z: width / 2});
  addWindowGrid(builder, {width: 7, height: 2.6, spacing: 1.3, fill: [0.56, 0.75], shape: 'ogee', y: 8.2, z: width / 2});
  addDrum(builder, CREAM_BRICK, {radius: 3.6, height: 2.4, sides: 16, glass: LIT_GLASS, y: height});
  addDome(builder, DOME_COPPER, {radius: 4.4, height: 8, shape: 'onion', ribs: GOLD, finial: 'spike', y: height + 2.4});
}

export const foxTheatre: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    const plan = createRectangle(AUDITORIUM.width, AUDITORIUM.depth);
    builder.addAtPose({z: -2}, () => {
      addStripedWalls(builder, plan, AUDITORIUM.height);
      builder.forEachFacade(plan, ({width}) => addWindowGrid(builder, {width: width - 1, height: 8.4, spacing: 2.6, storeyHeight: 4.2, shape: 'ogee', frame: CREAM_BRICK}));
      addHipRoof(builder, TERRACOTTA, {width: 12, depth: 9, height: 2.4, x: -5.6, y: AUDITORIUM.height, z: -1});
      builder.addAtPose(ENTRANCE, () => addEntrance(builder));
      builder.addAtPose(DOMED_PAVILION, () => addDomedPavilion(builder));
      builder.addAtPose({x: 12, z: -6}, () => addMinaretTower(builder, 17));
      addUplights(builder, {plan});
    });
  },
};
