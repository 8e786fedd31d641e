import {
  type Builder,
  createCircle,
  createRectangle,
  createRoundedRectangle,
  FULL_TURN_DEGREES,
  getCosine,
  getSine,
  type Landmark,
  liftOutline,
  listPoints,
  type Point3,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBlock,
  addColonnade,
  addFlagpole,
  addParametricSurface,
  addPodium,
  addRange,
  addStairs,
  addUplights,
  addWindow,
  FLAGSTONES,
  LAWN,
  LIT_GLASS,
  MARBLE,
  NEW_ZEALAND_FLAG,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const PORTLAND_STONE: Surface = {color: 0xeee6d4, material: 'stone'};
const SHADED_STONE = shadeSurface(PORTLAND_STONE, 0.62);
const DOME_COPPER: Surface = {color: 0x9c7458, material: 'roof'};
const GREY_ROOF: Surface = {color: 0x98a4ac, material: 'roof'};
const WINDOWS: WindowGridStyle = {spacing: 1.9, storeyHeight: 3.4, fill: [0.42, 0.62], frame: MARBLE, hasBars: true};

const TERRACE = {width: 35, depth: 29, height: 2};
const GALLERIES = {width: 30, depth: 10, height: 8, z: -1};
const PORTICO = {width: 13, depth: 3, columnHeight: 7, floorHeight: 1, z: 4};
const APSE = {radius: 8, z: -5};

/** Eight Doric columns between two pylons, under a frieze and a stepped attic in place of a pediment. */
function addDoricFront(builder: Builder): void {
  const {width, depth, columnHeight, floorHeight} = PORTICO;
  const friezeBase = floorHeight + columnHeight;
  builder.addPanel(SHADED_STONE, {width, height: friezeBase, z: 0.4});
  builder.repeatAlong({length: 9, count: 3}, () => addWindow(builder, {width: 1.3, height: 4, glass: LIT_GLASS, y: floorHeight, z: 0.4}));
  addPodium(builder, PORTLAND_STONE, {plan: createRectangle(width + 3, depth * 2), height: floorHeight});
  addColonnade(builder, MARBLE, {length: width - 1.8, count: 8, height: columnHeight, columnRadius: 0.48, y: floorHeight, z: depth - 0.6});
  builder.mirrorX(() => builder.addBox(PORTLAND_STONE, {width: 1.8, height: friezeBase, depth, x: width / 2 + 0.9, z: depth / 2}));
  addBlock(builder, PORTLAND_STONE, {plan: createRectangle(width + 3.6, depth * 2), height: 2, cornice: MARBLE, y: friezeBase});
  builder.addFeature(() => builder.repeatAlong({length: width + 3, spacing: 1}, () => builder.addPanel(SHADED_STONE, {width: 0.4, height: 0.8, y: friezeBase + 0.6, z: depth})));
  addPodium(builder, PORTLAND_STONE, {plan: createRectangle(width, 3.4), height: 1.8, stepCount: 2, treadDepth: 0.7, y: friezeBase + 2});
  addFlagpole(builder, {height: 3, pattern: NEW_ZEALAND_FLAG, y: friezeBase + 3.8});
}

/** The copper and glass dome over the southern atrium undulates like the sea. */
function addAtrium(builder: Builder): void {
  const getPoint = (rise: number, turn: number): Point3 => {
    const radius = (APSE.radius - 0.6) * (1 - rise * 0.98);
    const angle = turn * FULL_TURN_DEGREES;
    return [radius * getSine(angle), 2.2 * getSine(rise * 90) + 0.5 * (1 - rise) * getCosine(angle * 7), radius * getCosine(angle)];
  };
  addBlock(builder, PORTLAND_STONE, {plan: createCircle(APSE.radius, 18), height: GALLERIES.height + 0.2, cornice: MARBLE, windows: WINDOWS});
  builder.addCylinder(LIT_GLASS, {radius: APSE.radius - 1.4, height: 1.6, y: GALLERIES.height});
  addParametricSurface(builder, row => (row < 5 ? DOME_COPPER : LIT_GLASS), {getPoint, rowCount: 7, columnCount: 42, y: GALLERIES.height + 1.8});
}

function addCenotaph(builder: Builder): void {
  addPodium(builder, PORTLAND_STONE, {plan: createRectangle(2.6, 2), height: 0.7});
  builder.addLoft(MARBLE, {plan: createRectangle(2, 1.5), rings: listPoints([0, 0], [4.4, 0.1], [4.4, 0.25], [5.2, 0.25], [5.2, 0.4], [5.8, 0.4])});
  builder.addFeature(() => builder.addWire({color: 0xd0303c, material: 'foliage'}, {path: liftOutline(createCircle(0.4, 8), 0.8), thickness: 0.22, isClosed: true, y: 1.5}));
}

export const warMemorialMuseum: Landmark = {
  site: 'ground',
  yaws: [0],
  floodlight: 0xffe4c0,
  build(builder) {
    const plan = createRoundedRectangle(TERRACE.width, TERRACE.depth, 7);
    builder.addLoft(LAWN, {plan, rings: listPoints([0, 0], [TERRACE.height, 1.6])});
    addStairs(builder, PORTLAND_STONE, {width: 8, height: TERRACE.height + 0.1, depth: 2.6, z: 12.6});
    builder.addAtPose({y: TERRACE.height}, () => {
      builder.addBox(FLAGSTONES, {width: 15, height: 0.12, depth: 7, z: 9.2});
      addRange(builder, PORTLAND_STONE, {...GALLERIES, roof: GREY_ROOF, roofHeight: 0.9, isHipped: true, cornice: MARBLE, piers: PORTLAND_STONE, windows: WINDOWS});
      builder.addAtPose({z: PORTICO.z}, () => addDoricFront(builder));
      builder.addAtPose({z: APSE.z}, () => addAtrium(builder));
      builder.addAtPose({z: 11}, () => addCenotaph(builder));
      addUplights(builder, {plan: createRectangle(GALLERIES.width, 13)});
    });
  },
};
