import {
  type Builder,
  createRectangle,
  createRoundedRectangle,
  type Hill,
  type Landmark,
  listPoints,
  type Point2,
  sampleRange,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';
import {addBalustrade, addBlock, addGlassTower, addWindowGrid, CONCRETE, DARK_IRON, GOLD, GREEN_COPPER, LIT_GLASS, STEEL, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';

const BOWL_CLADDING: Surface = {color: 0xdce0e0, material: 'metal', floodlight: 0x90e0ff};
const ATRIUM_GLASS: Surface = {color: 0x4c8ca0, material: 'curtainWall'};
const TRAM_RED: Surface = {color: 0xc42c30, material: 'gloss'};

const HILL: Hill = {height: 17, radius: 19.5, summitRadius: 5.6, cover: 'forest'};
const BOWL = {width: 20, depth: 5.4, height: 5.4, top: 13.5};
const BOWL_TIP = listPoints([0, 0], [0.8, 1.4], [-1.2, 0.6], [-4, 0]);
/** The `[z, y]` of the tramway's two ends. */
const TRACK_TOP: Point2 = [8.6, 1];
const TRACK_FOOT: Point2 = [22, 0.4 - HILL.height];

/** The Peak Tower: a wok-shaped bowl that is held above a glass atrium and carries a viewing terrace. */
function addPeakTower(builder: Builder): void {
  const {width, depth, height, top} = BOWL;
  const outline = sampleRange(15, (fraction): Point2 => [(fraction - 0.5) * width, -height * (1 - Math.abs(2 * fraction - 1) ** 2.3)]);
  const terrace = createRectangle(width - 8, depth - 0.4);
  addGlassTower(builder, ATRIUM_GLASS, {plan: createRoundedRectangle(13, 8, 2, 3), height: 4.6, spandrels: CONCRETE, litFraction: 1, y: -1});
  addGlassTower(builder, ATRIUM_GLASS, {plan: createRectangle(6, 4), height: 5, mullions: STEEL, litFraction: 1, y: 3.6});
  builder.mirrorX(() => builder.addBox(CONCRETE, {width: 1.2, height: 6, depth: 4.6, x: 3.4, y: 3.6}));
  builder.addExtrusion(BOWL_CLADDING, {outline, depth, y: top});
  builder.mirrorX(() => builder.addExtrusion(BOWL_CLADDING, {outline: BOWL_TIP, depth, x: width / 2, y: top}));
  for (const [bandWidth, drop] of listPoints([15, 1.7], [11.5, 3.2])) {
    addWindowGrid(builder, {width: bandWidth, height: 1, spacing: 1.1, fill: [0.9, 0.8], glass: LIT_GLASS, y: top - drop, z: depth / 2});
  }
  builder.addPrism(TIMBER, {plan: terrace, height: 0.12, y: top});
  addBalustrade(builder, BOWL_CLADDING, {plan: terrace, thickness: 0.12, y: top});
  builder.addLight({radius: 14, y: 5, z: 7});
}

function addTramCar(builder: Builder): void {
  const plan = createRectangle(2.6, 4.6, 0.3);
  addBlock(builder, TRAM_RED, {plan, height: 2.5, windows: {spacing: 1, fill: [0.75, 0.55], glass: LIT_GLASS, frame: GOLD}});
  builder.addBox(WHITE_PAINT, {width: 1.3, height: 0.25, depth: 3.6, y: 2.5});
  builder.addLight({radius: 7, y: 4});
}

/** The Peak Tram, on a straight viaduct down the front of the hill. */
function addTramway(builder: Builder): void {
  const run = TRACK_FOOT[0] - TRACK_TOP[0];
  const drop = TRACK_TOP[1] - TRACK_FOOT[1];
  const length = Math.hypot(run, drop);
  addBlock(builder, CONCRETE, {plan: createRectangle(4.4, 6), height: 6, cornice: GREEN_COPPER, y: -3, z: 6.6});
  builder.addAtPose({y: TRACK_TOP[1], z: TRACK_TOP[0], pitch: toDegrees(Math.atan2(drop, run))}, () => {
    builder.addBox(CONCRETE, {width: 3, height: 2, depth: length, y: -2, z: length / 2});
    builder.addFeature(() => builder.mirrorX(() => builder.addBeam(DARK_IRON, {from: [0.7, 0.15, 0], to: [0.7, 0.15, length], thickness: 0.18})));
    builder.addTrim(() => builder.repeatAlong({length, spacing: 0.9, z: length / 2, yaw: 90}, () => builder.addBox(TIMBER, {width: 0.3, height: 0.1, depth: 2.2})));
    for (const z of [6.5, 11.4]) builder.addAtPose({y: 0.3, z}, () => addTramCar(builder));
  });
}

export const victoriaPeak: Landmark = {
  site: 'hilltop',
  hill: HILL,
  maxHiddenFraction: 0.25,
  yaws: [0],
  build(builder) {
    addPeakTower(builder);
    addTramway(builder);
  },
};
