import {type Builder, createArc, createArch, createRectangle, type Landmark, liftOutline, type Surface} from '@veduta/painter/models/kit';
import {
  addAwning,
  addBalustrade,
  addBand,
  addBlock,
  addHipRoof,
  addRange,
  addUplights,
  addWindow,
  DARK_IRON,
  LIT_GLASS,
  MARBLE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const GREY_GRANITE: Surface = {color: 0xe4dccc, material: 'stone'};
const RHYOLITE: Surface = {color: 0xd0bcac, material: 'stone'};
const GREEN_ROOF: Surface = {color: 0x688078, material: 'roof'};
const ORANGE_NEON: Surface = {color: 0xff5428, material: 'neon', emission: 0.6};

const HALL = {width: 17, depth: 10, height: 12.5};
const WING = {width: 9, depth: 7.6, height: 7.4, x: 12.8};
const SIGN_RADIUS = 7.4;
/** Degrees from the vertical of each neon block: a word of five on the left and one of seven on the right. */
const SIGN_ANGLES = [60, 50, 40, 30, 20, 0, -10, -20, -30, -40, -50, -60];

/** Three giant arched windows between paired pilasters, over an iron canopy. */
function addHallFront(builder: Builder): void {
  const bays = {length: HALL.width - 2, count: 3};
  builder.repeatAlong(bays, () => {
    addWindow(builder, {width: 3.2, height: 6.2, shape: 'round', glass: LIT_GLASS, frame: MARBLE, hasBars: true, y: 3.8});
    addWindow(builder, {width: 2.8, height: 2.4, glass: LIT_GLASS});
    builder.addTrim(() => builder.addSphere(MARBLE, {radius: 0.45, y: 10.4}));
  });
  builder.repeatAlong({...bays, includesEnds: true}, () => builder.mirrorX(() => builder.addBox(MARBLE, {width: 0.5, height: 10.9, depth: 0.6, x: 0.36})));
  builder.addBox(GREEN_ROOF, {width: HALL.width, height: 0.35, depth: 2.2, y: 2.9, z: 1.1});
  builder.addTrim(() => builder.repeatAlong({...bays, includesEnds: true}, () => builder.addBeam(DARK_IRON, {from: [0, 3.2, 2], to: [0, 5.6, 0.3], thickness: 0.1})));
}

/** The neon sign arches over the clock. Plain blocks replace its lettering. */
function addRooftopSign(builder: Builder): void {
  builder.addExtrusion(MARBLE, {outline: createArch({width: 4.2, height: 3.8}), depth: 0.9});
  builder.addClock({radius: 1.45, y: 1.8, z: 0.5});
  builder.addAtPose({y: -1.4}, () => {
    for (const radius of [SIGN_RADIUS - 0.6, SIGN_RADIUS + 0.6]) {
      builder.addWire(DARK_IRON, {path: liftOutline(createArc({radius, startAngle: 10, endAngle: 170}), -0.2), thickness: 0.15});
    }
    for (const roll of SIGN_ANGLES) builder.addAtPose({roll}, () => builder.addBox(ORANGE_NEON, {width: 0.85, height: 1.8, depth: 0.25, y: SIGN_RADIUS - 0.9}));
  });
  builder.mirrorX(() => builder.repeatAlong({length: 4, count: 6, x: 4.4, y: 0.9}, () => builder.addBox(ORANGE_NEON, {width: 0.46, height: 0.9, depth: 0.25})));
  builder.addLight({radius: 12, color: ORANGE_NEON.color, y: 3, z: 2.5});
}

function addWing(builder: Builder): void {
  const windows: WindowGridStyle = {spacing: 1.7, storeyHeight: 3.3, shape: 'round', frame: MARBLE};
  addRange(builder, RHYOLITE, {...WING, roof: GREEN_ROOF, roofHeight: 2.8, dormerRowCount: 1, cornice: MARBLE, windows});
  addAwning(builder, {width: WING.width - 2, color: 0xb83830, x: WING.x, y: 3, z: WING.depth / 2});
}

export const unionStation: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  floodlight: 0x988878,
  build(builder) {
    const {width, depth, height} = HALL;
    const plan = createRectangle(width, depth);
    addBlock(builder, GREY_GRANITE, {plan, height, cornice: MARBLE});
    addBand(builder, MARBLE, {plan, height: 0.45, projection: 0.5, y: 10.9});
    addBalustrade(builder, MARBLE, {plan, y: height});
    addHipRoof(builder, GREEN_ROOF, {width, depth, height: 2, overhang: -0.9, y: height});
    builder.addAtPose({z: depth / 2}, () => addHallFront(builder));
    builder.addAtPose({y: height, z: depth / 2 - 0.2}, () => addRooftopSign(builder));
    builder.mirrorX(() => addWing(builder));
    addUplights(builder, {plan: createRectangle(34, depth)});
  },
};
