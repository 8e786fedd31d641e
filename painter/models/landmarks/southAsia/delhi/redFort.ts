import {type Builder, createArch, createCircle, createRectangle, createRoundedRectangle, type Landmark, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBand,
  addBlock,
  addChhatri,
  addDome,
  addFlagpole,
  addMinaret,
  addPortal,
  addShapedMerlons,
  addUplights,
  addWindowGrid,
  INDIAN_FLAG,
  LAWN,
  MARBLE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const RED_SANDSTONE: Surface = {color: 0xc85840, material: 'stone'};
const PALE_SANDSTONE: Surface = {color: 0xe48c6c, material: 'stone'};
const BLIND_ARCHES: WindowGridStyle = {spacing: 1.7, storeyHeight: 3.4, fill: [0.66, 0.66], shape: 'ogee', glass: shadeSurface(RED_SANDSTONE, 0.7), frame: PALE_SANDSTONE};
const MERLONS = {outline: createArch({width: 0.9, height: 1.2, shape: 'pointed'}), spacing: 1.1};

const GATEHOUSE = {width: 9, depth: 6, height: 13.4};
const TOWER = {radius: 2.6, height: 15.6, x: 6.4};
const WALL_HEIGHT = 8.6;

function addOctagonalTower(builder: Builder, radius: number, height: number): void {
  const plan = createCircle(radius, 8);
  addBlock(builder, RED_SANDSTONE, {plan, height, cornice: PALE_SANDSTONE, windows: BLIND_ARCHES});
  addBand(builder, PALE_SANDSTONE, {plan, y: height / 2 - 0.3});
  addChhatri(builder, RED_SANDSTONE, {radius: radius * 0.88, height: 2.8, dome: MARBLE, y: height});
}

/** The Lahori Gate, whose gallery carries seven marble domes between two slender minarets. */
function addGatehouse(builder: Builder): void {
  builder.addBox(RED_SANDSTONE, GATEHOUSE);
  builder.addAtPose({z: GATEHOUSE.depth / 2}, () => {
    addPortal(builder, PALE_SANDSTONE, {width: 5.4, height: 9.8, shape: 'ogee'});
    addWindowGrid(builder, {...BLIND_ARCHES, width: 7, height: 2.6, spacing: 1.3, y: 10.4});
    addArcade(builder, RED_SANDSTONE, {length: 7.7, height: 2.3, depth: 1, count: 7, shape: 'ogee', y: GATEHOUSE.height, z: -0.5});
    builder.repeatAlong({length: 7.7, count: 7, y: GATEHOUSE.height + 2.3, z: -0.5}, () => addDome(builder, MARBLE, {radius: 0.56, shape: 'onion'}));
    builder.mirrorX(() => addMinaret(builder, PALE_SANDSTONE, {radius: 0.36, height: 19.4, balconyCount: 1, cap: 'bulb', roof: MARBLE, x: 4.1}));
  });
}

function addCurtainWall(builder: Builder): void {
  const plan = createRectangle(9, 3);
  addBlock(builder, RED_SANDSTONE, {plan, height: WALL_HEIGHT, windows: BLIND_ARCHES, x: 12});
  addShapedMerlons(builder, RED_SANDSTONE, {...MERLONS, plan, x: 12, y: WALL_HEIGHT});
  builder.addAtPose({x: 17}, () => addOctagonalTower(builder, 2.2, WALL_HEIGHT + 1.4));
}

function addBarbican(builder: Builder): void {
  const plan = createRectangle(17, 4.4, 1);
  builder.addLoft(RED_SANDSTONE, {plan, rings: listPoints([0, -0.4], [3.6, 0])});
  addShapedMerlons(builder, RED_SANDSTONE, {...MERLONS, plan, y: 3.6});
  addBand(builder, PALE_SANDSTONE, {plan, projection: 0.25, y: 2.9});
}

export const redFort: Landmark = {
  site: 'ground',
  floodlight: 0xffd8a8,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    builder.addPrism(LAWN, {plan: createRoundedRectangle(38, 15, 2), height: 0.3});
    builder.addAtPose({z: -4}, () => {
      addGatehouse(builder);
      addFlagpole(builder, {height: 13, pattern: INDIAN_FLAG, flagWidth: 5, y: GATEHOUSE.height});
      builder.mirrorX(() => {
        builder.addAtPose({x: TOWER.x, z: 1.8}, () => addOctagonalTower(builder, TOWER.radius, TOWER.height));
        addCurtainWall(builder);
      });
      addUplights(builder, {plan: createRectangle(36, 5), y: 3});
    });
    builder.addAtPose({z: 4.2}, () => addBarbican(builder));
  },
};
