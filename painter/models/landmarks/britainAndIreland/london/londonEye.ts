import {type Builder, type Color, createCircle, createRoundedRectangle, type Landmark, liftOutline, listPoints, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addBalustrade, addBarrelRoof, addFerrisWheel, CONCRETE, STEEL} from '@veduta/painter/models/parts';

const WHITE_STEEL: Surface = {color: 0xf8f9fb, material: 'plaster'};
const CAPSULE_GLASS: Surface = {color: 0xa6d4ee, material: 'curtainWall', emission: 0.8};
const RIM_LIGHT: Color = 0xff4fa8;

const RADIUS = 19.5;
const HUB_HEIGHT = RADIUS + 3;
const CAPSULE_COUNT = 32;
const ANCHOR_Z = -9;

/** The A-frame leans over the river, and these cables tie it back to the bank. */
function addBackstays(builder: Builder): void {
  builder.addBox(CONCRETE, {width: 4, height: 0.8, depth: 1.6, z: ANCHOR_Z});
  builder.mirrorX(() => {
    builder.addBeam(WHITE_STEEL, {from: [0, HUB_HEIGHT, -2], to: [1.3, 0.6, ANCHOR_Z], thickness: 0.2});
    builder.addCylinder(CONCRETE, {radius: 1.2, height: 0.8, x: RADIUS * 0.4, z: -RADIUS * 0.3});
  });
}

/** Heavier chords and legs than the kit's wheel has, so that it stands out against the houses behind it. */
function addMainMembers(builder: Builder): void {
  const rim: Surface = {...WHITE_STEEL, floodlight: RIM_LIGHT};
  for (const radius of [RADIUS * 0.91, RADIUS - 0.3]) {
    builder.addWire(rim, {path: liftOutline(createCircle(radius, CAPSULE_COUNT * 2)), thickness: 0.6, depth: 0.9, isClosed: true, y: HUB_HEIGHT});
  }
  builder.mirrorX(() => builder.addTube(WHITE_STEEL, {path: smoothCurve(listPoints([RADIUS * 0.4, 0, -RADIUS * 0.3], [0, HUB_HEIGHT, -1.6])), radii: [0.6, 0.95, 0.6]}));
  builder.addCylinder(WHITE_STEEL, {radius: 1.6, height: 3, y: HUB_HEIGHT, z: -1.5, pitch: 90});
}

function addBoardingPlatform(builder: Builder): void {
  const plan = createRoundedRectangle(25, 6.4, 3);
  builder.addPrism(WHITE_STEEL, {plan, height: 0.6});
  addBalustrade(builder, STEEL, {plan, thickness: 0.09, y: 0.6});
  builder.mirrorX(() => addBarrelRoof(builder, CAPSULE_GLASS, {width: 2.2, depth: 6, height: 1.8, ribs: WHITE_STEEL, x: 7.5, y: 0.6, z: 1.9, yaw: 90}));
}

export const londonEye: Landmark = {
  site: 'waterfront',
  floodlight: 0xb08cff,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    addFerrisWheel(builder, WHITE_STEEL, {radius: RADIUS, cabinCount: CAPSULE_COUNT, cabins: [CAPSULE_GLASS], rimLight: RIM_LIGHT, isCantilevered: true});
    addMainMembers(builder);
    addBackstays(builder);
    addBoardingPlatform(builder);
  },
};
