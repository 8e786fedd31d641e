import {
  type Builder,
  createCircle,
  createRectangle,
  insetPolygon,
  type Landmark,
  listPoints,
  mirrorPolygon,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBand,
  addBlock,
  addDrum,
  addFinial,
  addGableRoof,
  addPortal,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GOLD,
  LIMESTONE,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

const BRICK: Surface = {color: 0xc48262, material: 'brick'};
const PALE_BRICK = shadeSurface(BRICK, 1.14);
const RED_TILES: Surface = {color: 0xd4583a, material: 'tile'};
const DOME_COPPER: Surface = {color: 0x6cb8a0, material: 'roof', floodlight: 0xe0ffe8};
const CLOCK_DIAL: Surface = {color: 0x2c3c64, material: 'plaster'};
const LANCET = {shape: 'pointed', glass: LIT_GLASS, frame: PALE_BRICK, hasBars: true} as const;

const TOWER = {width: 7, x: 6, z: 12.5};
const STAGE_HEIGHTS = [11, 9, 8, 7];
const OCTAGON = {radius: 3.75, height: 7};
const WATCH_ROOM_HEIGHT = 2.8;
const NAVE = {width: 17, height: 16, length: 19, roofHeight: 12.5};
/** The caps swell only slightly and end in a short point, unlike a true onion dome. */
const CAP_PROFILE = smoothCurve(listPoints([3.4, 0], [4, 1.9], [3.4, 4.1], [1.6, 5.6], [0.4, 6.5], [0.12, 7.6]), 3);

function addTowerTop(builder: Builder): void {
  const plan = createCircle(OCTAGON.radius, 8);
  const capY = OCTAGON.height + WATCH_ROOM_HEIGHT;
  addBlock(builder, BRICK, {plan, height: OCTAGON.height, cornice: PALE_BRICK});
  builder.forEachFacade(plan, ({index}) => {
    addWindow(builder, {...LANCET, glass: DARK_OPENING, width: 1, height: 2.6, y: 3.6});
    if (index % 2 === 0) builder.addClock({radius: 1.4, dial: CLOCK_DIAL, rim: GOLD, hands: GOLD, y: 1.7, z: 0.1});
    else builder.addExtrusion(PALE_BRICK, {outline: listPoints([0, 0], [1.3, 0], [1.3, 2], [0, 3.5]), depth: 1, yaw: -90});
  });
  addDrum(builder, PALE_BRICK, {radius: 3.5, height: WATCH_ROOM_HEIGHT, sides: 16, glass: LIT_GLASS, y: OCTAGON.height});
  builder.addLathe((_row, column) => shadeSurface(DOME_COPPER, column % 2 === 0 ? 1 : 0.93), {profile: CAP_PROFILE, sides: 24, y: capY});
  addFinial(builder, GOLD, {height: 2.8, y: capY + 7.2});
}

function addTower(builder: Builder): void {
  const plan = createRectangle(TOWER.width, TOWER.width);
  let y = 0;
  for (const height of STAGE_HEIGHTS) {
    const decorateFacade = (): void => {
      addWindow(builder, {...LANCET, width: 1.4, height: height * 0.5, y: height * 0.2});
      addWindowGrid(builder, {width: 5.4, height: 1, spacing: 0.8, shape: 'pointed', fill: [0.7, 0.8], glass: shadeSurface(BRICK, 0.7), y: height - 1.5});
    };
    addBlock(builder, BRICK, {plan, height, decorateFacade, y});
    y += height;
    addBand(builder, LIMESTONE, {plan, projection: 0.26, y: y - 0.25});
  }
  builder.repeatAt(insetPolygon(plan, 0.35), () => builder.addBox(PALE_BRICK, {width: 1.1, height: y - 0.1, depth: 1.1}));
  builder.addAtPose({y}, () => addTowerTop(builder));
}

/** A hall church: one plain wall of tall windows under one great roof. */
function addNave(builder: Builder): void {
  const {width, height, length, roofHeight} = NAVE;
  const walls = {height, cornice: PALE_BRICK, piers: PALE_BRICK, windows: {...LANCET, spacing: 3.2, storeyHeight: height, fill: [0.4, 0.76]}} as const;
  addBlock(builder, BRICK, {...walls, plan: createRectangle(width, length)});
  addGableRoof(builder, RED_TILES, {width, depth: length, height: roofHeight, wall: BRICK, y: height});
  addBlock(builder, BRICK, {...walls, plan: createCircle(width / 2, 10), z: -length / 2});
  builder.addCylinder(RED_TILES, {radius: width / 2 + 0.4, topRadius: 0, height: roofHeight + 0.2, sides: 10, y: height, z: -length / 2});
}

function addWestPorch(builder: Builder): void {
  builder.addExtrusion(BRICK, {outline: mirrorPolygon(listPoints([2.6, 0], [2.6, 22], [0, 26])), depth: 5.6});
  addPortal(builder, LIMESTONE, {width: 3.8, height: 6.4, shape: 'pointed', z: 2.8});
  addWindow(builder, {...LANCET, width: 2.4, height: 9.5, y: 9, z: 2.8});
}

export const frauenkirche: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  build(builder) {
    addNave(builder);
    builder.mirrorX(() => builder.addAtPose({x: TOWER.x, z: TOWER.z}, () => addTower(builder)));
    builder.addAtPose({z: TOWER.z}, () => addWestPorch(builder));
    addUplights(builder, {plan: createRectangle(NAVE.width + 2, 32)});
  },
};
