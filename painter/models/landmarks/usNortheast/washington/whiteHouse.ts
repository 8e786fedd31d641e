import {
  type Bay,
  type Builder,
  createArc,
  createArch,
  createEllipse,
  createRectangle,
  createRoundedRectangle,
  createTriangle,
  insetPolygon,
  type Landmark,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {addHedge} from '@veduta/painter/models/nature/planting';
import {
  addBalustrade,
  addBand,
  addBlock,
  addChimney,
  addColumn,
  addFlagpole,
  addFountain,
  addHipRoof,
  addStairs,
  addUplights,
  addWindow,
  DARK_IRON,
  DARK_OPENING,
  FLAGSTONES,
  LAWN,
  LIT_GLASS,
  MARBLE,
  UNITED_STATES_FLAG,
} from '@veduta/painter/models/parts';

const WHITE_SANDSTONE: Surface = {color: 0xfffdf8, material: 'plaster'};
const GREY_ROOF: Surface = {color: 0xa4acb8, material: 'roof'};
const RED_TULIPS: Surface = {color: 0xe23c44, material: 'foliage'};

const RESIDENCE = {width: 26, depth: 11, height: 10.4, z: -5};
const GROUND_FLOOR_HEIGHT = 2.8;
const PORTICO_RADIUS = 4.6;
const SASH = {width: 1.1, frame: WHITE_SANDSTONE, hasBars: true, glass: LIT_GLASS};

/** The state floor's windows have triangular and segmental hoods in turn. */
function addWindowBay(builder: Builder, {index}: Bay): void {
  const hood = index % 2 === 0 ? createTriangle(1.7, 0.6) : createArch({width: 1.7, height: 0.5, shape: 'parabolic'});
  addWindow(builder, {...SASH, height: 1.3, y: 0.8});
  addWindow(builder, {...SASH, height: 2.3, y: 3.5});
  addWindow(builder, {...SASH, height: 1.7, y: 7.3});
  builder.addTrim(() => builder.addExtrusion(WHITE_SANDSTONE, {outline: hood, depth: 0.6, y: 6}));
}

function addResidence(builder: Builder): void {
  const {width, depth, height} = RESIDENCE;
  const plan = createRectangle(width, depth);
  addBlock(builder, WHITE_SANDSTONE, {plan, height, cornice: WHITE_SANDSTONE});
  builder.forEachFacade(plan, facade => builder.repeatAlong({length: facade.width - 0.8, spacing: 2.1}, bay => addWindowBay(builder, bay)));
  addBand(builder, WHITE_SANDSTONE, {plan, y: GROUND_FLOOR_HEIGHT - 0.3});
  addBalustrade(builder, WHITE_SANDSTONE, {plan, height: 0.9, y: height});
  builder.addPrism(GREY_ROOF, {plan: insetPolygon(plan, 0.5), height: 0.15, y: height});
  addBlock(builder, WHITE_SANDSTONE, {plan: createRectangle(17, 5.4), height: 1.5, y: height});
  addHipRoof(builder, GREY_ROOF, {width: 17, depth: 5.4, height: 1.1, y: height + 1.5});
  builder.repeatAt(createRectangle(20, 4), () => addChimney(builder, WHITE_SANDSTONE, {height: 2.8, width: 1, potCount: 0, y: height}));
  addFlagpole(builder, {height: 6.5, flagWidth: 3.8, pattern: UNITED_STATES_FLAG, y: height + 2.4});
  builder.addCylinder(WHITE_SANDSTONE, {radius: 0.14, height: 4, y: height + 2});
}

/** The semicircular South Portico, with the Truman Balcony and a stair on each side. */
function addSouthPortico(builder: Builder): void {
  const plan = createArc({radius: PORTICO_RADIUS, startAngle: 0, endAngle: 180, pointCount: 8});
  const columnHeight = RESIDENCE.height - GROUND_FLOOR_HEIGHT - 1;
  builder.addPrism(WHITE_SANDSTONE, {plan: insetPolygon(plan, -0.45), height: GROUND_FLOOR_HEIGHT});
  builder.forEachFacade(insetPolygon(plan, -0.45), () => addWindow(builder, {width: 1, height: 2, shape: 'round', glass: DARK_OPENING}));
  addBlock(builder, WHITE_SANDSTONE, {
    plan: scalePolygon(plan, 0.66),
    height: columnHeight,
    windows: {spacing: 1, storeyHeight: 3, fill: [1, 0.7], glass: LIT_GLASS},
    y: GROUND_FLOOR_HEIGHT,
  });
  builder.repeatAt(plan, () => addColumn(builder, WHITE_SANDSTONE, {height: columnHeight, columnRadius: 0.36, y: GROUND_FLOOR_HEIGHT}));
  builder.addPrism(WHITE_SANDSTONE, {plan: scalePolygon(plan, 0.94), height: 0.25, y: 6.2});
  for (const y of [GROUND_FLOOR_HEIGHT, 6.45]) addBalustrade(builder, DARK_IRON, {plan: scalePolygon(plan, 0.94), height: 0.55, thickness: 0.06, y});
  addBlock(builder, WHITE_SANDSTONE, {plan: insetPolygon(plan, -0.35), height: 1.04, cornice: WHITE_SANDSTONE, y: RESIDENCE.height - 1});
  addBalustrade(builder, WHITE_SANDSTONE, {plan, height: 0.9, y: RESIDENCE.height});
  builder.addPrism(GREY_ROOF, {plan: insetPolygon(plan, 0.4), height: 0.18, y: RESIDENCE.height});
  builder.mirrorX(() => addStairs(builder, WHITE_SANDSTONE, {width: 1.7, height: GROUND_FLOOR_HEIGHT, depth: 4.4, x: PORTICO_RADIUS - 0.2, z: 1.4, yaw: 55}));
}

function addSouthLawn(builder: Builder): void {
  builder.addPrism(LAWN, {plan: createRoundedRectangle(28, 13, 3), height: 0.15, z: 6.6});
  builder.addFeature(() => builder.mirrorX(() => builder.addAtPose({x: 9, z: 10}, () => addHedge(builder, {length: 7}))));
  builder.addPrism(FLAGSTONES, {plan: createEllipse(22, 7), height: 0.2, z: 2.6});
  builder.addCylinder(RED_TULIPS, {radius: 3, height: 0.45, z: 9.6});
  addFountain(builder, MARBLE, {radius: 2.2, y: 0.15, z: 9.6});
}

export const whiteHouse: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xd8ccb8,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: RESIDENCE.z}, () => addResidence(builder));
    builder.addAtPose({z: RESIDENCE.z + RESIDENCE.depth / 2}, () => addSouthPortico(builder));
    addSouthLawn(builder);
    addUplights(builder, {plan: createRectangle(RESIDENCE.width, RESIDENCE.depth + 2), z: RESIDENCE.z});
  },
};
