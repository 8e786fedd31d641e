import {
  type Bay,
  type Builder,
  createArch,
  createCircle,
  createParabola,
  createRectangle,
  createStar,
  createTriangle,
  interpolateTable,
  type Landmark,
  listPoints,
  mixColors,
  shadeSurface,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';
import {addDrum, addFigure, addPinnacle, addPortal, addRange, addRelief, addTurret, addUplights, addWindow, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const OLD_SANDSTONE: Surface = {color: 0xc8a070, material: 'stone'};
const NEW_SANDSTONE: Surface = {color: 0xe8d2a8, material: 'stone'};
const WHITE_GLASS: Surface = {color: 0xf6faff, material: 'neon', emission: 0.9};
const RED_MOSAIC: Surface = {color: 0xe04830, material: 'gloss'};
const YELLOW_MOSAIC: Surface = {color: 0xf8c038, material: 'gloss'};
const GREEN_MOSAIC: Surface = {color: 0x38985c, material: 'gloss'};
const MOSAICS = [RED_MOSAIC, YELLOW_MOSAIC, GREEN_MOSAIC];

/** `[fraction of the height, fraction of the radius]` of Gaudí's spindle-shaped towers. */
const SPINDLE_TAPER = listPoints([0, 1], [0.42, 1], [0.58, 0.92], [0.72, 0.76], [0.86, 0.52], [1, 0.22]);
const NAVE = {width: 32, depth: 10, height: 16};
const TRANSEPT_Z = 10.4;
const SOUND_HOLE_HEIGHT = 3.4;
const BELL_TOWERS = [
  {x: 3, height: 45},
  {x: 7.2, height: 40},
];

/** A twelve-sided tower pierced by rings of sound holes. */
function addSpindle(builder: Builder, surface: Surface, radius: number, height: number): void {
  const getRadius = (y: number): number => radius * interpolateTable(SPINDLE_TAPER, y / height);
  const soundHole = shadeSurface(surface, surface === OLD_SANDSTONE ? 0.45 : 0.7);
  builder.addLathe(surface, {profile: SPINDLE_TAPER.map(([fraction, taper]) => [taper * radius, fraction * height]), sides: 12});
  builder.addFeature(() => {
    for (let y = height * 0.42; y < height * 0.86; y += SOUND_HOLE_HEIGHT + 0.8) {
      const pitch = toDegrees((getRadius(y + SOUND_HOLE_HEIGHT) - getRadius(y)) / SOUND_HOLE_HEIGHT);
      builder.repeatAround({count: 12, radius: getRadius(y) * 0.98, y}, () => builder.addPanel(soundHole, {width: getRadius(y) * 0.18, height: SOUND_HOLE_HEIGHT, pitch}));
    }
  });
}

function addBellTower(builder: Builder, surface: Surface, height: number): void {
  addSpindle(builder, surface, 1.95, height);
  builder.addLathe(row => MOSAICS[row % 2], {profile: listPoints([0.45, 0], [0.36, 1.2], [0.66, 1.9], [0.26, 2.6], [0.2, 3.4]), sides: 6, y: height});
  builder.addExtrusion(WHITE_PAINT, {outline: createStar(0.95, 0.65, 8), depth: 0.3, y: height + 3.9});
  builder.addSphere(YELLOW_MOSAIC, {radius: 0.46, y: height + 3.9});
}

/** A steep porch whose carving hangs like melted wax. */
function addGrottoPortal(builder: Builder, surface: Surface, width: number, height: number): void {
  const outline = createArch({width, height, shape: 'parabolic'});
  builder.addExtrusion(surface, {outline, depth: 2.4});
  addPortal(builder, surface, {width: width * 0.66, height: height * 0.52, shape: 'pointed', door: LIT_GLASS, z: 1.2});
  addRelief(builder, NEW_SANDSTONE, {width: width * 0.4, height: 2, y: height * 0.56, z: 1.2});
  for (const [x, y] of createParabola({from: [-width / 2, 0, 0], to: [width / 2, 0, 0], rise: height, pointCount: 15})) {
    addPinnacle(builder, shadeSurface(surface, builder.random.nextBetween(0.82, 1.12)), {height: builder.random.nextBetween(2.4, 4), radius: 0.5, x, y, z: 1.2, yaw: 45});
  }
}

function addTranseptFront(builder: Builder, surface: Surface): void {
  builder.addBox(surface, {width: 12, height: 21, depth: 2});
  builder.addBox(surface, {width: 3, height: 0.9, depth: 1, y: 29});
  builder.mirrorX(() => {
    for (const {x, height} of BELL_TOWERS) builder.addAtPose({x}, () => addBellTower(builder, surface, height));
    builder.addAtPose({x: 5.8, z: 1.7}, () => addGrottoPortal(builder, surface, 4.6, 11));
  });
  builder.addAtPose({z: 2.2}, () => addGrottoPortal(builder, surface, 6.6, 17));
}

function addCentralTowers(builder: Builder): void {
  const height = 62;
  addSpindle(builder, NEW_SANDSTONE, 4, height);
  builder.addBox(WHITE_GLASS, {width: 1.1, height: 6.4, depth: 1.1, y: height});
  for (const yaw of [0, 90]) builder.addBox(WHITE_GLASS, {width: 4.6, height: 1.1, depth: 1.1, y: height + 3.2, yaw});
  builder.repeatAt(createRectangle(9, 7.6), () => {
    addSpindle(builder, NEW_SANDSTONE, 2, 49);
    addFigure(builder, WHITE_GLASS, {height: 3, isRobed: true, hasWings: true, y: 48.8});
  });
}

function addApse(builder: Builder): void {
  addDrum(builder, OLD_SANDSTONE, {radius: 6, height: NAVE.height, glass: LIT_GLASS});
  builder.repeatAt(createCircle(6, 12), () => addPinnacle(builder, OLD_SANDSTONE, {height: 12, radius: 0.6, y: 11}));
  addSpindle(builder, NEW_SANDSTONE, 3.3, 49);
  for (const yaw of [0, 90]) builder.addExtrusion(WHITE_GLASS, {outline: createStar(2, 0.8, 6), depth: 0.4, y: 50.6, yaw});
}

/** One bay of the nave, whose gable ends in a basket of mosaic fruit. */
function addNaveBay(builder: Builder, {index, width}: Bay): void {
  const fruit = MOSAICS[index % MOSAICS.length];
  const glass: Surface = {color: mixColors(fruit.color, 0x405070, 0.55), material: 'neon', emission: 0.9};
  builder.addExtrusion(NEW_SANDSTONE, {outline: createTriangle(width, 6), depth: 0.8, y: NAVE.height, z: -0.4});
  builder.addSphere(fruit, {radius: 0.75, y: NAVE.height + 6.2, z: -0.4});
  addTurret(builder, NEW_SANDSTONE, {radius: 0.4, height: NAVE.height, capHeight: 3, sides: 4, x: width / 2});
  for (const y of [2, 9.6]) addWindow(builder, {width: 1.7, height: 6.2, shape: 'pointed', glass, frame: NEW_SANDSTONE, hasBars: true, y});
}

export const sagradaFamilia: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xffd090,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: -2}, () => {
      addRange(builder, NEW_SANDSTONE, {...NAVE, roof: OLD_SANDSTONE, roofHeight: 5, isHipped: true});
      builder.forEachEdge(createRectangle(NAVE.width, NAVE.depth), ({width}) => builder.repeatAlong({length: width, spacing: 3.3}, bay => addNaveBay(builder, bay)));
    });
    builder.addBox(NEW_SANDSTONE, {width: 11, height: 20, depth: TRANSEPT_Z * 2});
    builder.repeatAround({count: 2, radius: TRANSEPT_Z}, index => addTranseptFront(builder, index === 0 ? OLD_SANDSTONE : NEW_SANDSTONE));
    // The cypress over the Nativity portal.
    builder.addLathe(GREEN_MOSAIC, {profile: listPoints([0.4, 0], [1.15, 1.6], [0.8, 4], [0, 7]), y: 20, z: TRANSEPT_Z + 2.8});
    addCentralTowers(builder);
    builder.addAtPose({x: 11}, () => addApse(builder));
    addUplights(builder, {plan: createRectangle(NAVE.width, 22)});
  },
};
