import {type Builder, createCircle, createRectangle, createTriangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addColumn,
  addCornice,
  addDormer,
  addDrum,
  addEquestrian,
  addGableRoof,
  addPedestal,
  addPediment,
  addPortal,
  addSpire,
  addUplights,
  addWindow,
  BRONZE,
  DARK_IRON,
  DARK_OPENING,
  FLAGSTONES,
  GRANITE,
  LAWN,
  LIT_GLASS,
  MARBLE,
} from '@veduta/painter/models/parts';

const WHITE_STUCCO: Surface = {color: 0xfbf7ee, material: 'plaster'};
const DARK_SLATE: Surface = {color: 0x606c84, material: 'roof', floodlight: 0xffffff};
const ARCHED_WINDOW = {shape: 'round', frame: MARBLE, glass: LIT_GLASS} as const;

const FRONT = {width: 15, depth: 3, height: 12.4};
const NAVE = {width: 13, depth: 14, height: 9.6};
const STOREY_TOPS = [6, FRONT.height];
const SIDE_TOWER = {radius: 2.1, height: 17, x: 7.6};
const CLOCK_STAGE = {width: 6, height: 5};
const SQUARE = {width: 20, depth: 11, z: 9};

function addSideTower(builder: Builder): void {
  const plan = createCircle(SIDE_TOWER.radius, 6);
  builder.addPrism(WHITE_STUCCO, {plan, height: SIDE_TOWER.height});
  for (const top of [...STOREY_TOPS, SIDE_TOWER.height]) {
    addCornice(builder, MARBLE, {plan, y: top - 0.4});
    builder.forEachFacade(plan, () => addWindow(builder, {...ARCHED_WINDOW, width: 0.8, height: 2.2, y: top - 3.6}));
  }
  addSpire(builder, DARK_SLATE, {radius: 2.4, height: 9, sides: 6, finial: 'cross', y: SIDE_TOWER.height});
}

function addFront(builder: Builder): void {
  const plan = createRectangle(FRONT.width, FRONT.depth);
  builder.addPrism(WHITE_STUCCO, {plan, height: FRONT.height});
  for (const top of STOREY_TOPS) addCornice(builder, MARBLE, {plan, projection: 0.7, y: top - 0.45});
  builder.addAtPose({z: FRONT.depth / 2}, () => {
    addPortal(builder, MARBLE, {width: 2.8, height: 4.8});
    addWindow(builder, {...ARCHED_WINDOW, width: 1.7, height: 3.6, y: 7.2});
    builder.mirrorX(() => {
      for (const y of [0, 6.2]) {
        addWindow(builder, {...ARCHED_WINDOW, width: 1.2, height: 3, x: 4, y: y + 1});
        for (const x of [1.9, 2.7, 5.2]) addColumn(builder, MARBLE, {height: 5.7, columnRadius: 0.27, x, y, z: 0.35});
      }
    });
  });
  addUplights(builder, {plan});
}

function addCentralTower(builder: Builder): void {
  const plan = createRectangle(CLOCK_STAGE.width, 4);
  builder.addExtrusion(WHITE_STUCCO, {outline: createTriangle(12.6, 5), depth: 1.4});
  addBlock(builder, WHITE_STUCCO, {plan, height: CLOCK_STAGE.height, cornice: MARBLE});
  builder.addClock({radius: 1.4, y: 2.3, z: 2});
  builder.mirrorX(() => addColumn(builder, MARBLE, {height: 4.5, x: 2.4, z: 2.1}));
  builder.addAtPose({y: CLOCK_STAGE.height}, () => {
    addPediment(builder, MARBLE, {width: CLOCK_STAGE.width + 0.6, depth: 4.6, roof: DARK_SLATE});
    addDrum(builder, WHITE_STUCCO, {radius: 2.2, height: 5.4, sides: 6, glass: DARK_OPENING});
    addSpire(builder, DARK_SLATE, {radius: 2.6, height: 14, sides: 6, finial: 'cross', y: 5.4});
    builder.repeatAround({count: 6, radius: 1.9, y: 6.2}, () => addDormer(builder, WHITE_STUCCO, {}));
  });
}

function addJacksonSquare(builder: Builder): void {
  const plan = createRectangle(SQUARE.width, SQUARE.depth);
  builder.addPrism(LAWN, {plan, height: 0.15});
  builder.addCylinder(FLAGSTONES, {radius: 4.4, height: 0.2});
  builder.addBox(FLAGSTONES, {width: 2.4, height: 0.19, depth: SQUARE.depth});
  builder.addCylinder(LAWN, {radius: 2.9, height: 0.3});
  addBalustrade(builder, DARK_IRON, {plan, height: 0.9, thickness: 0.08});
  addPedestal(builder, GRANITE, {width: 3.2, depth: 1.8, height: 2.2});
  addEquestrian(builder, BRONZE, {height: 4, stance: 'rearing', rightArm: 'raised', y: 2.2, yaw: -90});
}

export const stLouisCathedral: Landmark = {
  site: 'waterfront',
  isSacred: true,
  floodlight: 0xffecd0,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -NAVE.depth / 2}, () => {
      addBlock(builder, WHITE_STUCCO, {
        ...NAVE,
        plan: createRectangle(NAVE.width, NAVE.depth),
        cornice: MARBLE,
        piers: MARBLE,
        windows: {...ARCHED_WINDOW, spacing: 2.6, storeyHeight: 4.4},
      });
      addGableRoof(builder, DARK_SLATE, {...NAVE, height: 4, wall: WHITE_STUCCO, y: NAVE.height});
    });
    addFront(builder);
    builder.mirrorX(() => builder.addAtPose({x: SIDE_TOWER.x, z: 0.3}, () => addSideTower(builder)));
    builder.addAtPose({y: FRONT.height}, () => addCentralTower(builder));
    builder.addAtPose({z: SQUARE.z}, () => addJacksonSquare(builder));
  },
};
