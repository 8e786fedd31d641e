import {type Builder, type Color, createRectangle, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBand, addGableRoof, addRange, addRoseWindow, addSpire, addUplights, addWindow, addWindowGrid, DARK_OPENING, GOLD, PALE_STONE} from '@veduta/painter/models/parts';

const SANDSTONE: Surface = {color: 0xe2d8c0, material: 'stone'};
const QUOIN = shadeSurface(SANDSTONE, 0.86);
const BROWN_TILE: Surface = {color: 0xa8684c, material: 'tile'};
const TEAL_COPPER: Surface = {color: 0x4cb4a4, material: 'roof', floodlight: 0xc8fff0};
const DIAL_BLUE: Surface = {color: 0x283c64, material: 'plaster'};
/** Chagall's three windows in the choir, as seen from outside. */
const CHOIR_WINDOW_COLORS: readonly Color[] = [0xe8b830, 0x38a060, 0x3060c8];
const GOTHIC_STYLE = {cornice: PALE_STONE, windows: {spacing: 3.4, storeyHeight: 10, fill: [0.4, 0.6], shape: 'pointed', frame: PALE_STONE, hasBars: true}} as const;

const TOWER = {width: 5.6, height: 25};
const GABLE_HEIGHT = 4.4;
const SPIRE_HEIGHT = 25;
const NAVE = {length: 22, width: 8, height: 11.4, roofHeight: 6};

function addClockTower(builder: Builder): void {
  const {width, height} = TOWER;
  const plan = createRectangle(width, width);
  builder.addPrism(SANDSTONE, {plan, height});
  for (const y of [7, 13.6, 20.4]) addBand(builder, PALE_STONE, {plan, height: 0.4, y});
  for (const yaw of [0, 90]) addGableRoof(builder, TEAL_COPPER, {width: width - 0.4, depth: width, height: GABLE_HEIGHT, overhang: 0.02, wall: SANDSTONE, y: height, yaw});
  builder.forEachFacade(plan, () => {
    builder.addTrim(() => {
      for (let y = 0.4; y < height - 3; y += 1.4) builder.mirrorX(() => builder.addPanel(QUOIN, {width: 0.8, height: 0.7, x: width / 2 - 0.4, y}));
    });
    builder.addClock({radius: 2.05, dial: DIAL_BLUE, rim: GOLD, hands: GOLD, y: height - 1, z: 0.1});
    addWindow(builder, {width: 1.9, height: 4.8, shape: 'pointed', glass: DARK_OPENING, frame: PALE_STONE, hasBars: true, y: 14.8});
    addWindowGrid(builder, {width: 3, height: 13, spacing: 1.5, storeyHeight: 6.5, fill: [0.45, 0.38], shape: 'round', y: 0.6});
  });
  addSpire(builder, TEAL_COPPER, {radius: 2.7, height: SPIRE_HEIGHT, finial: 'star', y: height + 1.6});
  builder.addSphere(GOLD, {radius: 0.45, y: height + SPIRE_HEIGHT + 0.8});
}

function addChoirWall(builder: Builder): void {
  builder.addBox(SANDSTONE, {width: NAVE.width, height: NAVE.height - 0.5, depth: 0.5});
  builder.repeatAlong({length: 6, count: 3, y: 2.6, z: 0.25}, ({index}) => {
    const glass: Surface = {color: CHOIR_WINDOW_COLORS[index], material: 'neon', emission: 0.8};
    addWindow(builder, {width: 1.15, height: index === 1 ? 7.4 : 6.4, shape: 'round', glass, frame: PALE_STONE});
  });
  addWindow(builder, {width: 0.9, height: 1.8, shape: 'round', y: NAVE.height + 1.4});
}

function addChurch(builder: Builder): void {
  const {length, width, height, roofHeight} = NAVE;
  const hall = {...GOTHIC_STYLE, piers: QUOIN, height, roof: BROWN_TILE, roofHeight};
  addRange(builder, SANDSTONE, {...hall, width: length, depth: width, dormerRowCount: 1, yaw: 90});
  addRange(builder, SANDSTONE, {...hall, width: 18, depth: 7, z: 1});
  addRange(builder, SANDSTONE, {...hall, width: 8, depth: 15, height: 6, roofHeight: 4, z: -6.6, yaw: 90});
  builder.repeatAround({count: 2, radius: 9, yaw: 90, z: 1}, () => addRoseWindow(builder, PALE_STONE, {radius: 1.1, y: height + 2}));
  builder.addAtPose({z: length / 2}, () => addChoirWall(builder));
}

export const fraumuenster: Landmark = {
  site: 'waterfront',
  isSacred: true,
  floodlight: 0xffe8c4,
  build(builder) {
    addChurch(builder);
    builder.addAtPose({x: 6.8, z: 7.8}, () => addClockTower(builder));
    addUplights(builder, {plan: createRectangle(18, NAVE.length)});
  },
};
