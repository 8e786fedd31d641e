import {
  type Builder,
  createCircle,
  createRectangle,
  getCosine,
  getSine,
  interpolateTable,
  type Landmark,
  listPoints,
  mirrorPolygon,
  type Point2,
  type Point3,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addPodium, addUplights, DARK_IRON, FLAGSTONES, MARBLE} from '@veduta/painter/models/parts';

const BELL_BRONZE: Surface = {color: 0xac8c5c, material: 'metal'};
const ELM: Surface = {color: 0x94603c, material: 'wood'};
const STAND_STEEL: Surface = {color: 0x8890a0, material: 'plaster'};

const PLATFORM_HEIGHT = 1;
const LIP_HEIGHT = 4;
const BELL_HEIGHT = 10.4;
const BELL_PROFILE = smoothCurve(listPoints([6.4, 0], [5.7, 1.3], [4.5, 3.2], [3.8, 6], [3.5, 8.6], [2.6, 9.9], [0, BELL_HEIGHT]), 3);
const RADIUS_BY_HEIGHT = BELL_PROFILE.map(([radius, y]): Point2 => [y, radius]);
/** `[degrees around the bell, height]` from the lip upwards. */
const CRACK = listPoints([8, 0], [10, 0.9], [6, 1.8], [12, 2.8], [8, 3.8], [15, 4.9], [12, 5.8], [22, 7.2]);
const YOKE_OUTLINE = mirrorPolygon(listPoints([2.6, 0.9], [4.4, 0.3], [5, -0.7], [7.4, -0.7], [7.4, 1.6], [5.2, 1.9], [3.6, 3.4], [1.6, 3.8]));

function getCrackPoint([angle, y]: Point2): Point3 {
  const radius = interpolateTable(RADIUS_BY_HEIGHT, y);
  return [radius * getSine(angle), y, radius * getCosine(angle)];
}

function addBell(builder: Builder): void {
  builder.addLathe(BELL_BRONZE, {profile: BELL_PROFILE});
  builder.addSphere(DARK_IRON, {radius: 0.9, y: -0.5});
  builder.addFeature(() => {
    for (const y of [0.2, 1.7, 7.3, 8.5]) builder.addCylinder(shadeSurface(BELL_BRONZE, 0.8), {radius: interpolateTable(RADIUS_BY_HEIGHT, y) + 0.06, height: 0.2, y});
    builder.addTube(DARK_IRON, {path: CRACK.map(getCrackPoint), radii: [0.32, 0.26, 0.1]});
  });
}

function addYoke(builder: Builder): void {
  builder.addExtrusion(ELM, {outline: YOKE_OUTLINE, depth: 2});
  builder.addCylinder(BELL_BRONZE, {radius: 1.3, height: 1.4, y: -0.3});
  builder.mirrorX(() =>
    builder.addFeature(() => {
      for (const x of [0.6, 1.7]) builder.addBox(DARK_IRON, {width: 0.3, height: 4.3, depth: 2.2, x, y: -0.3});
      builder.addBox(DARK_IRON, {width: 0.45, height: 2.6, depth: 2.2, x: 6.6, y: -0.8});
    }),
  );
}

export const libertyBell: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xd0b088,
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    const yokeHeight = LIP_HEIGHT + BELL_HEIGHT;
    addPodium(builder, MARBLE, {plan: createCircle(9.4, 32), height: PLATFORM_HEIGHT});
    builder.addCylinder(FLAGSTONES, {radius: 8.8, height: 0.06, y: PLATFORM_HEIGHT});
    builder.addAtPose({yaw: 18}, () => {
      builder.mirrorX(() => builder.mirrorZ(() => builder.addBeam(STAND_STEEL, {from: [8, PLATFORM_HEIGHT, 2], to: [7.6, yokeHeight + 0.8, 0], thickness: 0.7})));
      builder.addAtPose({y: LIP_HEIGHT}, () => addBell(builder));
      builder.addAtPose({y: yokeHeight}, () => addYoke(builder));
    });
    addUplights(builder, {plan: createRectangle(10, 10), y: 5});
  },
};
