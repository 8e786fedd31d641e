import {
  type Builder,
  createCircle,
  createRectangle,
  createTriangle,
  type FlagPattern,
  insetPolygon,
  type Landmark,
  listPoints,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addBlock,
  addDome,
  addDrum,
  addFigure,
  addFinial,
  addFlagpole,
  addPortal,
  addRange,
  addTurret,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  GOLD,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

const SANDSTONE: Surface = {color: 0xd4c6a8, material: 'stone'};
const DRESSING = shadeSurface(SANDSTONE, 1.12);
const GREY_COPPER: Surface = {color: 0x8a8c84, material: 'roof'};
const BROWN_TILE: Surface = {color: 0x9c6048, material: 'tile'};
const RED_SHINGLE: Surface = {color: 0xb44434, material: 'wood'};
const ROMANESQUE_WINDOW = {shape: 'round', frame: DRESSING} as const;
/** White and blue, divided diagonally. */
const ZURICH_FLAG: FlagPattern = {field: [[0xffffff]], charges: [{color: 0x2878d0, outline: listPoints([0, 0], [1, 1], [0, 1])}]};

const TOWER = {plan: createRectangle(5.6, 5.6), height: 27};
const NAVE = {length: 21, width: 13.6, height: 11, roofHeight: 8};

/** Two octagonal Gothic storeys under a ribbed, egg-shaped dome. */
function addTowerCrown(builder: Builder): void {
  addDrum(builder, SANDSTONE, {radius: 2.6, height: 3.6, sides: 8, glass: DARK_OPENING});
  addDrum(builder, DRESSING, {radius: 2.5, height: 2.6, sides: 8, glass: LIT_GLASS, y: 3.6});
  builder.forEachEdge(createCircle(2.7, 8), ({width}) => builder.addExtrusion(DRESSING, {outline: createTriangle(width, 1.3), depth: 0.25, y: 6.2}));
  addDome(builder, GREY_COPPER, {radius: 2.55, height: 4.2, shape: 'pointed', sides: 8, ribs: DRESSING, y: 6.2});
  builder.addCylinder(GOLD, {radius: 0.3, topRadius: 0.65, height: 0.8, y: 10.2});
  addFinial(builder, GOLD, {height: 1.8, y: 11});
}

function addTower(builder: Builder): void {
  const {plan, height} = TOWER;
  addBlock(builder, SANDSTONE, {...TOWER, cornice: DRESSING});
  for (const y of [6, 11.6, 16.8, 21.8]) addBand(builder, DRESSING, {plan, height: 0.4, projection: 0.24, y});
  builder.forEachFacade(plan, () => {
    builder.addFeature(() => builder.repeatAlong({length: 5, count: 2, includesEnds: true}, () => builder.addBox(DRESSING, {width: 0.5, height: 21.8, depth: 0.3})));
    addWindowGrid(builder, {...ROMANESQUE_WINDOW, width: 5, height: 15.4, spacing: 2.5, storeyHeight: 5.2, fill: [0.36, 0.5], y: 6.4});
    addWindow(builder, {width: 1.9, height: 3.4, shape: 'pointed', glass: DARK_OPENING, frame: DRESSING, hasBars: true, y: 22.6});
  });
  addBalustrade(builder, DRESSING, {plan: insetPolygon(plan, -0.25), height: 0.9, y: height});
  addFlagpole(builder, {height: 4.4, pattern: ZURICH_FLAG, flagWidth: 2.8, x: 3, y: height, z: 3});
  builder.addAtPose({y: height}, () => addTowerCrown(builder));
}

/** Charlemagne sits in a niche of the south tower, with a golden crown and a sword across his knees. */
function addCharlemagne(builder: Builder): void {
  const addCrown = (): void => builder.addCylinder(GOLD, {radius: 0.7, topRadius: 1, height: 1, y: 0.4});
  builder.addBox(DRESSING, {width: 2, height: 0.4, depth: 2.6, y: -0.4});
  addFigure(builder, DRESSING, {height: 4.2, stance: 'seated', leftArm: 'resting', rightArm: 'resting', isRobed: true, addToHead: addCrown, z: 0.3});
  builder.addBox(GOLD, {width: 2.6, height: 0.2, depth: 0.2, y: 1.6, z: 1.1});
}

function addNave(builder: Builder): void {
  const {length, width, height, roofHeight} = NAVE;
  const windows = {...ROMANESQUE_WINDOW, spacing: 3.4, storeyHeight: 5, fill: [0.36, 0.58]} as const;
  addRange(builder, SANDSTONE, {width: length, depth: width, height, roof: BROWN_TILE, roofHeight, windows, cornice: DRESSING, piers: DRESSING, dormerRowCount: 1, yaw: 90});
  addTurret(builder, RED_SHINGLE, {radius: 0.95, height: 4, capHeight: 9, finial: 'spike', y: height + roofHeight - 1, z: -6});
  builder.repeatAround({count: 2, radius: width / 2 + 0.2, yaw: 90, z: 5}, () => addPortal(builder, DRESSING, {width: 4, height: 5}));
}

export const grossmuenster: Landmark = {
  site: 'waterfront',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xffd8a0,
  build(builder) {
    builder.addAtPose({z: -2.6}, () => addNave(builder));
    builder.addAtPose({z: 10}, () => {
      builder.mirrorX(() => builder.addAtPose({x: 5.2}, () => addTower(builder)));
      builder.addFeature(() => builder.addAtPose({x: 8, y: 17.4, yaw: 90}, () => addCharlemagne(builder)));
      addRange(builder, SANDSTONE, {width: 5, depth: 5, height: 15, roof: BROWN_TILE, roofHeight: 3, cornice: DRESSING});
      addWindow(builder, {...ROMANESQUE_WINDOW, width: 2.4, height: 6, glass: LIT_GLASS, hasBars: true, y: 6.6, z: 2.5});
    });
    addUplights(builder, {plan: createRectangle(16, 26)});
  },
};
