import {type Builder, createCircle, createRectangle, createStar, createTriangle, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addBand,
  addBlock,
  addChimney,
  addDrum,
  addFinial,
  addGabledDormer,
  addHipRoof,
  addPinnacle,
  addPortal,
  addRange,
  addRoseWindow,
  addSpire,
  addTurret,
  addUplights,
  addWindow,
  DARK_OPENING,
  GOLD,
  SLATE,
} from '@veduta/painter/models/parts';

const SPINKWELL_STONE: Surface = {color: 0xcfb48c, material: 'stone'};
const DRESSING = shadeSurface(SPINKWELL_STONE, 1.13);
const GOTHIC_STYLE = {cornice: DRESSING, windows: {spacing: 1.5, storeyHeight: 3.2, fill: [0.52, 0.64], shape: 'pointed', frame: DRESSING}} as const;

const FRONT = {width: 32, depth: 7, height: 11, z: 4};
const FACADE_Z = FRONT.z + FRONT.depth / 2;
const TOWER = {plan: createRectangle(5.6, 5.6), height: 33};

function addClockTower(builder: Builder): void {
  const {plan, height} = TOWER;
  addBlock(builder, SPINKWELL_STONE, {...TOWER, cornice: DRESSING});
  for (const y of [18, 26]) addBand(builder, DRESSING, {plan, height: 0.5, projection: 0.3, y});
  builder.forEachFacade(plan, () => {
    builder.repeatAlong({length: 3.6, count: 3}, () => addWindow(builder, {width: 0.65, height: 6, shape: 'pointed', glass: DARK_OPENING, frame: DRESSING, y: 19.2}));
    builder.addClock({radius: 1.85, y: 29.5, z: 0.1});
    builder.addExtrusion(DRESSING, {outline: createTriangle(4.4, 3.4), depth: 0.5, y: height - 0.6});
  });
  builder.repeatAt(plan, () => addTurret(builder, DRESSING, {radius: 0.62, height: height + 2, capHeight: 3.8}));
  addDrum(builder, SPINKWELL_STONE, {radius: 2.5, height: 7, sides: 8, glass: DARK_OPENING, y: height});
  builder.repeatAt(createCircle(2.6, 8), () => addPinnacle(builder, DRESSING, {height: 2.6, radius: 0.3, y: height + 7}));
  addSpire(builder, SPINKWELL_STONE, {radius: 2.4, height: 10.5, ribs: DRESSING, y: height + 7});
  // The spiked golden ball is a cotton boll.
  builder.addSphere(GOLD, {radius: 0.6, y: height + 18});
  builder.addExtrusion(GOLD, {outline: createStar(1.05, 0.45, 8), depth: 0.15, y: height + 18});
}

function addEntrance(builder: Builder): void {
  addRange(builder, SPINKWELL_STONE, {...GOTHIC_STYLE, width: 3, depth: 6.4, height: 12.6, roof: SLATE, roofHeight: 5, yaw: 90});
  addPortal(builder, DRESSING, {width: 4, height: 4.8, shape: 'pointed', z: 1.55});
  addRoseWindow(builder, DRESSING, {radius: 0.95, y: 14.3, z: 1.5});
  builder.mirrorX(() => addTurret(builder, DRESSING, {radius: 0.65, height: 14, capHeight: 3.6, x: 3.3, z: 1.3}));
}

function addCornerPavilion(builder: Builder): void {
  const plan = createRectangle(5.4, 8);
  addBlock(builder, SPINKWELL_STONE, {...GOTHIC_STYLE, plan, height: 14});
  addHipRoof(builder, SLATE, {width: 5.2, depth: 7.8, height: 6.6, overhang: 0, y: 14});
  builder.forEachFacade(plan, () => addGabledDormer(builder, DRESSING, {width: 2, height: 1.6, roof: SLATE, y: 14}));
  builder.repeatAt(plan, () => addTurret(builder, DRESSING, {radius: 0.5, height: 6, capHeight: 2.8, roof: SLATE, y: 9.4}));
  builder.mirrorZ(() => addFinial(builder, GOLD, {height: 1.6, y: 20.4, z: 1.3}));
}

export const townHall: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffc888,
  build(builder) {
    addRange(builder, SPINKWELL_STONE, {...FRONT, ...GOTHIC_STYLE, roof: SLATE, roofHeight: 5});
    addRange(builder, SPINKWELL_STONE, {...GOTHIC_STYLE, width: 26, depth: 5, height: 10, roof: SLATE, roofHeight: 4, dormerRowCount: 1, z: -8});
    builder.addAtPose({z: FRONT.z + 0.4}, () => addClockTower(builder));
    builder.addAtPose({z: FACADE_Z}, () => addEntrance(builder));
    builder.mirrorX(() => {
      builder.addAtPose({x: 14, z: FRONT.z}, () => addCornerPavilion(builder));
      addRange(builder, SPINKWELL_STONE, {...GOTHIC_STYLE, width: 10, depth: 5, height: 10.4, roof: SLATE, roofHeight: 4, dormerRowCount: 1, x: 12.6, z: -4.6, yaw: 104});
      for (const x of [5.7, 9.1]) addGabledDormer(builder, DRESSING, {width: 2.4, height: 2, roof: SLATE, x, y: FRONT.height, z: FACADE_Z + 0.2});
      addChimney(builder, SPINKWELL_STONE, {height: 3, potCount: 3, x: 7.4, y: 15, z: FRONT.z});
    });
    addUplights(builder, {plan: createRectangle(FRONT.width, 16)});
    builder.addLight({radius: 16, y: 22, z: 12});
  },
};
