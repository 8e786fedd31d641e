import {addShapedGable} from '@veduta/painter/models/houses/parts/gables';
import {
  type Builder,
  clamp,
  type Color,
  createCircle,
  createEllipse,
  createRectangle,
  createRoundedRectangle,
  getCosine,
  type Landmark,
  liftOutline,
  listPoints,
  mirrorPolygon,
  movePolygon,
  type Point2,
  type Point3,
  sampleRange,
  scaleColor,
  shadeSurface,
  smoothCurve,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {addBalcony, addDome, addFinial, addRange, addUplights, addWindow, addWindowGrid, LIT_GLASS, RED_BRICK, TERRACOTTA, WHITE_PAINT} from '@veduta/painter/models/parts';

const BONE: Surface = {color: 0xf0e2c4, material: 'stone'};
const WALL_MOSAIC: Surface = {color: 0x9cccc4, material: 'gloss'};
const SHARD_COLORS: readonly Color[] = [0x4890d0, 0x58b898, 0xe8b050, 0x8c80c8, 0x70c8d8, 0xf0e8d0];
/** From the dragon's tail to its head. */
const SCALE_COLORS: readonly Color[] = [0xc87c64, 0x9c7494, 0x5078ac, 0x3c8ca4, 0x48987c];
const STAINED_GLASS: Surface = {color: 0x3c90b0, material: 'neon', emission: 0.8};
const AMATLLER_STUCCO: Surface = {color: 0xe8c898, material: 'plaster'};

const HOUSE = {width: 13, depth: 9, height: 20};
const GALLERY_TOP = 8;
/** `[x, height]` of the roof's ridge. */
const DRAGON_SPINE = smoothCurve(listPoints([-6.5, 3], [-3.6, 4.4], [-0.4, 7], [2.4, 6.2], [4.6, 3.8], [6.5, 3.2]), 4);

function addDragonRoof(builder: Builder): void {
  const sections = DRAGON_SPINE.map(([x, height]) => sampleRange(13, (fraction): Point3 => [x, height * 4 * fraction * (1 - fraction), (fraction - 0.5) * 5]));
  const getScale: SurfacePattern = (row, column) => {
    const color = SCALE_COLORS[clamp(Math.floor((row + (column % 2)) / 4), 0, SCALE_COLORS.length - 1)];
    return {color: scaleColor(color, (row + column) % 2 === 0 ? 1 : 1.18), material: 'gloss'};
  };
  builder.addSkin(getScale, {sections});
  DRAGON_SPINE.forEach(([x, y], index) => builder.addSphere({color: index % 2 === 0 ? 0x40a878 : 0xe8a048, material: 'gloss'}, {radius: 0.55, x, y}));
}

/** Saint George's lance: a turret with a garlic bulb and a four-armed cross. */
function addCrossTurret(builder: Builder): void {
  builder.addCylinder(WALL_MOSAIC, {radius: 1.15, height: 7});
  addDome(builder, BONE, {radius: 1.55, shape: 'onion', stripes: WHITE_PAINT, y: 7});
  for (const yaw of [0, 90]) addFinial(builder, WHITE_PAINT, {height: 3.8, shape: 'cross', y: 8.8, yaw});
}

function addMaskBalcony(builder: Builder): void {
  const mask = mirrorPolygon(listPoints([0, -0.35], [0.7, -0.15], [1.15, 0.4], [1.2, 1.05], [0.55, 1.1], [0, 0.85]));
  const eyeHoles = [-0.55, 0.55].map(x => movePolygon(createEllipse(0.66, 0.38, 8), x, 0.6));
  addWindow(builder, {width: 1.7, height: 2.5, shape: 'segmental', frame: BONE, hasBars: true, y: 0.2});
  builder.addFeature(() => {
    builder.addExtrusion(BONE, {outline: mask, depth: 0.14, z: 0.6});
    builder.addBox(BONE, {width: 1.7, height: 0.2, depth: 0.6, z: 0.3});
    for (const outline of eyeHoles) builder.addShape(shadeSurface(BONE, 0.45), {outline, z: 0.67});
  });
}

/** The first floor's rounded windows, behind columns shaped like bones. */
function addBoneGallery(builder: Builder): void {
  const crest = sampleRange(25, (fraction): Point2 => [(0.5 - fraction) * HOUSE.width, GALLERY_TOP + 0.7 * getCosine(fraction * 720)]);
  builder.addExtrusion(BONE, {outline: listPoints([-HOUSE.width / 2, 0], [HOUSE.width / 2, 0], ...crest), depth: 1.2, z: 0.6});
  addWindowGrid(builder, {width: HOUSE.width, height: 3.2, spacing: 2.6, storeyHeight: 3.2, fill: [0.7, 0.95], shape: 'round', glass: LIT_GLASS, z: 1.2});
  builder.addFeature(() =>
    builder.repeatAlong({length: HOUSE.width + 0.6, count: 3, y: 5.4, z: 1.2}, ({index}) => {
      const outline = createRoundedRectangle(index === 1 ? 5 : 3, 3.1, 1.3);
      builder.addShape(STAINED_GLASS, {outline});
      builder.addWire(BONE, {path: liftOutline(outline), thickness: 0.4, depth: 0.9, isClosed: true});
      builder.mirrorX(() => builder.addLathe(BONE, {profile: listPoints([0.3, -1.6], [0.1, -0.8], [0.22, 0], [0.1, 0.8], [0.3, 1.6]), x: index === 1 ? 0.9 : 0.5, z: 0.4}));
    }),
  );
}

function decorateFacade(builder: Builder): void {
  const {random} = builder;
  addBoneGallery(builder);
  for (const y of [9.6, 13, 16.4]) builder.repeatAlong({length: HOUSE.width - 0.6, count: 4, y, z: 0.05}, () => addMaskBalcony(builder));
  builder.addFeature(() => {
    for (let y = GALLERY_TOP; y < HOUSE.height - 0.4; y += 0.8) {
      builder.repeatAlong({length: HOUSE.width, spacing: 0.8, y}, () =>
        builder.addShape({color: random.pickItem(SHARD_COLORS), material: 'gloss'}, {outline: createCircle(random.nextBetween(0.18, 0.4), 6), roll: random.nextBetween(0, 60)}),
      );
    }
  });
}

/** Its neighbour, with a tiled, stepped gable. */
function addCasaAmatller(builder: Builder): void {
  const width = 10;
  const height = 15;
  const windows = {spacing: 2.2, storeyHeight: 3.6, shape: 'ogee', frame: BONE} as const;
  addRange(builder, AMATLLER_STUCCO, {width: HOUSE.depth, depth: width, height, roof: TERRACOTTA, roofHeight: 4.6, windows, yaw: 90});
  addShapedGable(builder, {wall: AMATLLER_STUCCO, trim: RED_BRICK}, {shape: 'stepped', width, height: 7.6, y: height, z: HOUSE.depth / 2 + 0.15});
  addWindow(builder, {...windows, width: 1.3, height: 2.4, y: height + 1.4, z: HOUSE.depth / 2 + 0.15});
  addBalcony(builder, BONE, {width: 7, y: 4.3, z: HOUSE.depth / 2});
}

export const casaBatllo: Landmark = {
  site: 'ground',
  floodlight: 0xc8d8ff,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    const {width, depth, height} = HOUSE;
    builder.addAtPose({x: -6.5}, () => addCasaAmatller(builder));
    builder.addAtPose({x: 5}, () => {
      builder.addBox(BONE, HOUSE);
      builder.addBox(TERRACOTTA, {width: width - 0.8, height: 0.1, depth: depth - 0.8, y: height});
      builder.addBox(WALL_MOSAIC, {width, height, depth: 0.2, z: depth / 2 + 0.1});
      builder.repeatAround({count: 2, radius: width / 2, yaw: 90}, () => addWindowGrid(builder, {width: depth - 1, height, spacing: 2.6, storeyHeight: 3.4, shape: 'segmental'}));
      builder.addAtPose({z: depth / 2 + 0.2}, () => decorateFacade(builder));
      builder.addAtPose({y: height, z: depth / 2 - 2.2}, () => addDragonRoof(builder));
      builder.addAtPose({x: -3.4, y: height - 1.4, z: depth / 2}, () => addCrossTurret(builder));
      addUplights(builder, {plan: createRectangle(width, depth), color: 0x90a8ff});
    });
  },
};
