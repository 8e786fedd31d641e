import {
  type Builder,
  createCircle,
  createEllipse,
  createStar,
  type Landmark,
  liftPlan,
  listPoints,
  type Point3,
  scalePolygon,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBalustrade, addSculptedHead, PALE_STONE} from '@veduta/painter/models/parts';

const SOAPSTONE: Surface = {color: 0xe8eadc, material: 'plaster'};
const SHADED_SOAPSTONE = shadeSurface(SOAPSTONE, 0.88);
const BLACK_GRANITE: Surface = {color: 0x585860, material: 'stone'};

const TERRACE_HEIGHT = 0.6;
const PEDESTAL_HEIGHT = 3.4;
const SHOULDER_HEIGHT = 17.6;
const WRIST_X = 8.6;
/** `[y, width, depth]` of the robe, from the hem to the collar. */
const ROBE_SECTIONS = listPoints([0, 4.1, 3.4], [5, 3.9, 3.2], [11, 3.9, 3], [15, 4.5, 3], [SHOULDER_HEIGHT, 4.8, 2.3], [18.4, 1.6, 1.5]);
/** `[x, drop, depth]` of a sleeve, which hangs below the level line of the arm. */
const SLEEVE_SECTIONS = listPoints([1, 5, 2.5], [3.4, 3.5, 2], [6, 3.2, 1.6], [7.6, 3.1, 1.4], [7.8, 1.1, 1], [WRIST_X, 0.85, 0.7]);

function addRobe(builder: Builder): void {
  const pleats = createStar(0.5, 0.45, 14);
  builder.addSkin(SOAPSTONE, {sections: ROBE_SECTIONS.map(([y, width, depth]) => liftPlan(scalePolygon(pleats, width, depth), y)), creaseAngle: 25});
  builder.addFeature(() => {
    const mantleHem = smoothCurve(listPoints([1.7, 17.7, 0.7], [1.3, 14.5, 1.2], [0, 10, 1.45], [-1.8, 6.5, 0.6]), 3);
    builder.addTube(SOAPSTONE, {path: mantleHem, radius: 0.26});
    builder.addSphere(SHADED_SOAPSTONE, {radius: 0.34, y: 15.6, z: 1.3});
  });
}

function addOutstretchedArm(builder: Builder): void {
  const armTop = SHOULDER_HEIGHT + 0.45;
  const sections = SLEEVE_SECTIONS.map(([x, drop, depth]) => createEllipse(depth, drop, 10).map(([z, y]): Point3 => [x, armTop - drop / 2 + y, z]));
  builder.addSkin(SOAPSTONE, {sections, creaseAngle: 50});
  builder.addSphere(SOAPSTONE, {radius: 1, x: WRIST_X + 0.7, y: SHOULDER_HEIGHT + 0.05, scale: [1.1, 0.52, 0.28]});
}

export const christTheRedeemer: Landmark = {
  site: 'hilltop',
  isSacred: true,
  hill: {height: 33, radius: 19, summitRadius: 4.2, cover: 'forest'},
  floodlight: 0xe8f0ff,
  maxHiddenFraction: 0.35,
  yaws: [0],
  build(builder) {
    const terrace = createCircle(4.2, 8);
    builder.addPrism(PALE_STONE, {plan: terrace, height: TERRACE_HEIGHT + 1, y: -1});
    addBalustrade(builder, PALE_STONE, {plan: terrace, y: TERRACE_HEIGHT});
    builder.addCylinder(BLACK_GRANITE, {radius: 2.6, topRadius: 2.2, height: PEDESTAL_HEIGHT, sides: 8, y: TERRACE_HEIGHT});
    builder.addAtPose({y: TERRACE_HEIGHT + PEDESTAL_HEIGHT, yaw: 20, scale: 1.2}, () => {
      addRobe(builder);
      builder.mirrorX(() => addOutstretchedArm(builder));
      addSculptedHead(builder, SOAPSTONE, {radius: 1.5, hairStyle: 'long', hasBeard: true, y: 19.8, z: 0.25, pitch: -4});
      builder.addLight({radius: 22, color: 0xe8f0ff, intensity: 3, y: 5, z: 8});
    });
  },
};
