import {
  type Builder,
  createCircle,
  createRectangle,
  FULL_TURN_DEGREES,
  interpolate,
  type Landmark,
  liftOutline,
  liftPlan,
  listPoints,
  movePolygon,
  sampleRange,
  shadeSurface,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';
import {addLattice, addRange, addRotor, addRotorCabins, addWindowGrid, GRANITE, GREEN_COPPER, LAMP_GLASS, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const IRONWORK: Surface = {color: 0x66706e, material: 'metal'};
const LIT_RIM: Surface = {...IRONWORK, floodlight: 0xffe8a0};
const CABIN_RED: Surface = {color: 0xd8302c, material: 'gloss'};

const RADIUS = 18;
const INNER_RADIUS = 15.2;
const HUB_HEIGHT = 23;
const RIM_Z = 1.5;
const CABIN = {width: 3.8, height: 2.3, depth: 2.4, count: 15};
/** The rim was built for twice as many cabins as it now carries. */
const RIM_SIDES = CABIN.count * 2;
const OUTER_RIM = createCircle(RADIUS, RIM_SIDES);
const DEGREES_PER_LOOP = FULL_TURN_DEGREES / CABIN.count;

/** A red wooden wagon that hangs from the origin. */
function addCabin(builder: Builder): void {
  const {width, height, depth} = CABIN;
  const plan = createRectangle(width, depth);
  builder.addAtPose({y: -height - 0.6}, () => {
    builder.addPrism(CABIN_RED, {plan, height});
    builder.addLoft(shadeSurface(CABIN_RED, 0.9), {plan, rings: listPoints([height, -0.15], [height + 0.4, 0.6])});
    builder.forEachFacade(plan, facade =>
      addWindowGrid(builder, {width: facade.width - 0.3, height: 1.3, spacing: 0.9, fill: [0.56, 0.62], glass: LIT_GLASS, frame: WHITE_PAINT, y: 0.9}),
    );
  });
}

function addRim(builder: Builder): void {
  const outerChord = liftOutline(OUTER_RIM, RIM_Z);
  const innerChord = liftOutline(createCircle(INNER_RADIUS, RIM_SIDES), RIM_Z);
  for (const path of [outerChord, innerChord]) builder.addWire(LIT_RIM, {path, thickness: 0.4, isClosed: true});
  innerChord.forEach((joint, index) => {
    builder.addBeam(LIT_RIM, {from: joint, to: outerChord[index], thickness: 0.17});
    builder.addTrim(() => builder.addBeam(LIT_RIM, {from: joint, to: outerChord[(index + 1) % RIM_SIDES], thickness: 0.11}));
    builder.addTrim(() => builder.addSphere(LAMP_GLASS, {radius: 0.2, x: joint[0], y: joint[1], z: RIM_Z + 0.2, roll: toDegrees(Math.atan2(joint[1], joint[0]))}));
    if (index % 2 === 0) builder.addBeam(IRONWORK, {from: [0, 0, RIM_Z + 0.6], to: joint, thickness: 0.11});
  });
}

/** One of four lattice legs that lean in to the axle. */
function addLeg(builder: Builder): void {
  const sections = sampleRange(8, fraction => {
    const width = interpolate(2.4, 0.8, fraction);
    return liftPlan(movePolygon(createRectangle(width, width), interpolate(7, 0.4, fraction), interpolate(5, 2.8, fraction)), HUB_HEIGHT * fraction);
  });
  addLattice(builder, IRONWORK, {sections, thickness: 0.28});
  builder.addBox(GRANITE, {width: 3.2, height: 0.8, depth: 3.2, x: 7, z: 5});
}

export const giantWheel: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xffd070,
  yaws: [0],
  build(builder) {
    builder.mirrorX(() => builder.mirrorZ(() => addLeg(builder)));
    addRange(builder, WHITE_PAINT, {width: 9, depth: 3.4, height: 2.8, roof: GREEN_COPPER, roofHeight: 1.3, isHipped: true, windows: {shape: 'round', glass: LIT_GLASS}, z: 4.6});
    builder.addAtPose({y: HUB_HEIGHT}, () => {
      builder.addTube(IRONWORK, {path: listPoints([0, 0, -3.6], [0, 0, 3.6]), radius: 0.95});
      addRotor(builder, {degreesPerLoop: DEGREES_PER_LOOP}, () => {
        builder.mirrorZ(() => addRim(builder));
        for (const [x, y] of OUTER_RIM) builder.addBeam(IRONWORK, {from: [RADIUS, 0, -RIM_Z], to: [RADIUS, 0, RIM_Z], thickness: 0.18, roll: toDegrees(Math.atan2(y, x))});
      });
      addRotorCabins(builder, {positions: OUTER_RIM.filter((_joint, index) => index % 2 === 0), degreesPerLoop: DEGREES_PER_LOOP}, () => addCabin(builder));
      builder.addLight({radius: RADIUS * 1.5, intensity: 2.6, z: 7});
    });
  },
};
