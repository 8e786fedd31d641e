import {type Builder, createCircle, createRectangle, type Landmark, type Pose, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addCapitolDrum,
  addCupola,
  addDome,
  addFlagpole,
  addPediment,
  addPortico,
  addStairs,
  addUplights,
  type BlockStyle,
  CONCRETE,
  GRANITE,
  GREEN_COPPER,
  LIT_GLASS,
  MARBLE,
  UNITED_STATES_FLAG,
} from '@veduta/painter/models/parts';

const WHITE_STONE: Surface = {color: 0xf8f2e4, material: 'stone'};
const PALE_COPPER: Surface = {color: 0x88bca8, material: 'roof'};
const FACADE: BlockStyle = {cornice: MARBLE, piers: MARBLE, windows: {spacing: 2, storeyHeight: 3.6, fill: [0.42, 0.6], frame: MARBLE, hasBars: true}};

const BASEMENT_HEIGHT = 1.2;
const WALL_HEIGHT = 8;
const CENTRAL_WING = {width: 10, depth: 14};
const SIDE_WING = {width: 6.4, depth: 14, x: 10.4};
const DRUM = {radius: 4.4, height: 8.4, columnCount: 18, y: 11.4};
const DOME = {radius: 3.8, height: 5.6};

function addGabledWing(builder: Builder, options: Pose & {width: number; depth: number}): void {
  const {width, depth} = options;
  builder.addAtPose(options, () => {
    addBlock(builder, WHITE_STONE, {...FACADE, plan: createRectangle(width, depth), height: WALL_HEIGHT});
    addPediment(builder, MARBLE, {width: width + 0.5, depth: depth + 0.4, roof: PALE_COPPER, y: WALL_HEIGHT});
  });
}

/** A ribbed copper dome with a ring of round windows, under a tall lantern. */
function addCopperDome(builder: Builder): void {
  addDome(builder, GREEN_COPPER, {...DOME, ribs: PALE_COPPER, ribCount: DRUM.columnCount});
  builder.addFeature(() =>
    builder.repeatAround({count: DRUM.columnCount / 2, radius: 3.5, y: 1.9}, () => {
      builder.addExtrusion(MARBLE, {outline: createCircle(0.5, 10), depth: 0.6});
      builder.addShape(LIT_GLASS, {outline: createCircle(0.3, 10), z: 0.3});
    }),
  );
  builder.addAtPose({y: DOME.height - 0.4}, () => {
    builder.addCylinder(MARBLE, {radius: 1.7, height: 0.4});
    addBalustrade(builder, MARBLE, {plan: createCircle(1.6, 8), thickness: 0.1, y: 0.4});
    addCupola(builder, MARBLE, {radius: 1.05, height: 3.8, roof: GREEN_COPPER});
    addFlagpole(builder, {height: 4.6, pattern: UNITED_STATES_FLAG, y: 4.8});
  });
}

export const oldCourthouse: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  build(builder) {
    builder.addBox(GRANITE, {width: 28.4, height: BASEMENT_HEIGHT, depth: 18, z: -1});
    addStairs(builder, CONCRETE, {width: CENTRAL_WING.width, height: BASEMENT_HEIGHT, depth: 2, z: 8});
    builder.addAtPose({y: BASEMENT_HEIGHT, z: -2.4}, () => {
      addGabledWing(builder, CENTRAL_WING);
      addGabledWing(builder, {width: 6, depth: SIDE_WING.x * 2, yaw: 90});
      builder.mirrorX(() => addGabledWing(builder, SIDE_WING));
      addPortico(builder, MARBLE, {width: CENTRAL_WING.width, depth: 3, count: 6, height: 6.9, roof: PALE_COPPER, z: CENTRAL_WING.depth / 2});
      addBlock(builder, WHITE_STONE, {plan: createCircle(5.4, 8), height: DRUM.y, cornice: MARBLE});
      addCapitolDrum(builder, MARBLE, DRUM);
      builder.addAtPose({y: DRUM.y + DRUM.height}, () => addCopperDome(builder));
      addUplights(builder, {plan: createRectangle(27, 17)});
    });
  },
};
