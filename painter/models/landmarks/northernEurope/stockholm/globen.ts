import {
  type Builder,
  type Color,
  createArc,
  createCircle,
  FULL_TURN_DEGREES,
  getCosine,
  getSine,
  type Landmark,
  liftOutline,
  liftPlan,
  type Point3,
  type Pose,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBlock, addUplights, CONCRETE, GRANITE, LIT_GLASS} from '@veduta/painter/models/parts';

const WHITE_PANEL: Surface = {color: 0xf6f6f2, material: 'plaster'};
const PANEL_JOINT = shadeSurface(WHITE_PANEL, 0.84);
const GONDOLA_GLASS: Surface = {color: 0x5c9cc8, material: 'curtainWall', emission: 1};
const RAIL: Surface = {color: 0x8c96a4, material: 'metal'};
const VIOLET_LIGHT: Color = 0xa060ff;

const RADIUS = 13;
const CENTER_Y = 8.4;
const GONDOLA_ORBIT_RADIUS = RADIUS + 1.8;
const GONDOLA_TRAVEL_DEGREES = 14;
const MERIDIAN = createArc({radius: RADIUS, startAngle: -30, endAngle: 90, center: [0, CENTER_Y], pointCount: 17});
const MERIDIAN_PATH = MERIDIAN.map(([distance, y]): Point3 => [0, y, distance]);

/** Runs `build` in a frame on the sphere, with z pointing outwards. */
function placeAtLatitude(builder: Builder, latitude: number, build: () => void): void {
  builder.addAtPose({y: CENTER_Y + RADIUS * getSine(latitude), z: RADIUS * getCosine(latitude), pitch: -latitude}, build);
}

function addGlobe(builder: Builder): void {
  builder.addLathe(WHITE_PANEL, {profile: MERIDIAN, sides: 48});
  builder.addTrim(() => {
    builder.repeatAround({count: 24}, () => builder.addWire(PANEL_JOINT, {path: MERIDIAN_PATH, thickness: 0.1}));
    for (const [radius, y] of MERIDIAN.slice(0, -1).filter((_point, index) => index % 2 === 1)) {
      builder.addWire(PANEL_JOINT, {path: liftPlan(createCircle(radius, 48), y), thickness: 0.1, isClosed: true});
    }
  });
  const addPorthole = (): void => builder.addShape(LIT_GLASS, {outline: createCircle(0.32, 8), layer: 2});
  builder.addFeature(() => builder.repeatAround({count: 24, yaw: 7.5}, () => [0, 15].forEach(latitude => placeAtLatitude(builder, latitude, addPorthole))));
}

/** A glass gondola that climbs the outside on a pair of rails. */
function addGondolaTrack(builder: Builder, latitude: number): void {
  builder.mirrorX(() => builder.addWire(RAIL, {path: MERIDIAN_PATH, thickness: 0.3, x: 0.5, y: 0.15, z: 0.15}));
  function getPoses(phase: number): Pose[] {
    const angle = latitude + GONDOLA_TRAVEL_DEGREES * getSine(FULL_TURN_DEGREES * phase);
    return [{y: CENTER_Y + GONDOLA_ORBIT_RADIUS * getSine(angle), z: GONDOLA_ORBIT_RADIUS * getCosine(angle)}];
  }
  builder.addMovingPart(getPoses, () => {
    builder.addSphere(GONDOLA_GLASS, {radius: 1.55});
    builder.addFeature(() => builder.repeatAround({count: 3}, () => builder.addWire(WHITE_PANEL, {path: liftOutline(createCircle(1.58, 12)), thickness: 0.14, isClosed: true})));
  });
}

export const globen: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: VIOLET_LIGHT,
  build(builder) {
    addBlock(builder, CONCRETE, {plan: createCircle(RADIUS + 0.8, 16), height: 3, cornice: GRANITE, windows: {glass: LIT_GLASS, fill: [0.84, 0.7]}});
    addGlobe(builder);
    builder.addAtPose({x: -1.6}, () => addGondolaTrack(builder, 34));
    builder.addAtPose({x: 1.6}, () => addGondolaTrack(builder, 70));
    addUplights(builder, {plan: createCircle(RADIUS, 8), color: VIOLET_LIGHT, y: 3});
  },
};
