import {
  type Builder,
  createCircle,
  createEllipse,
  interpolateTable,
  type Landmark,
  liftPlan,
  listPoints,
  mirrorPolygon,
  shadeSurface,
  smoothCurve,
  subtractVectors,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';
import {addBasin, addPedestal, addSculptedHead, GRANITE, LIMESTONE} from '@veduta/painter/models/parts';

const PATINA: Surface = {color: 0x78ac9c, material: 'roof'};
const DARK_PATINA = shadeSurface(PATINA, 0.76);
const BURNISHED_BRONZE: Surface = {color: 0xc8a860, material: 'metal'};

const BASIN_RADIUS = 8;
const PEDESTAL = {width: 7, depth: 4.6, height: 5};
/** `[y, width, depth]` from the hips to the neck. */
const TORSO_SECTIONS = listPoints([4.6, 3.5, 2.8], [6, 3.1, 2.4], [7.4, 2.3, 1.8], [9.2, 3, 2.1], [10.5, 3.6, 1.6], [11.1, 1.1, 1], [12, 0.9, 0.9]);
const TAIL_PATH = smoothCurve(listPoints([0, 5.4, 0], [0.5, 3.2, 0.4], [-1, 1.5, 0.3], [-3.8, 1.8, 0], [-5.2, 4, 0], [-5, 6.4, 0]), 3);
/** `[fraction of the tail's length, radius]`. */
const TAIL_RADII = listPoints([0, 1.65], [0.2, 1.75], [0.4, 1.45], [0.6, 1.05], [0.8, 0.68], [1, 0.38]);
const SCALES_PER_RING = 10;
const TAIL_FIN = mirrorPolygon(listPoints([0.35, 0], [1.5, 1.1], [2, 3.2], [0.8, 2.3], [0, 1.4]));
const SWORD_ARM = listPoints([-1.2, 10.2, 0], [-2, 10.9, 0], [-3.5, 12.6, 0.2], [-2.9, 15.2, 0.3]);
const SHIELD_ARM = listPoints([1.2, 10.2, 0], [2, 10.1, 0.1], [3, 8.6, 0.4], [3.7, 9.2, 1.3]);
const BLADE = mirrorPolygon(listPoints([0.2, -1], [0.2, 0.5], [1.1, 0.5], [1.1, 0.9], [0.38, 0.9], [0.34, 7], [0, 8]));
const SHIELD_PROFILE = listPoints([2.4, 0], [2.4, 0.25], [2.05, 0.3], [0.7, 0.65], [0, 1]);
const WAVE = listPoints([-1.3, 0], [-0.7, 1.2], [0.3, 1.9], [1.2, 1.5], [0.5, 1.2], [0.5, 0.6], [1.3, 0]);

function addBody(builder: Builder): void {
  builder.addSkin(PATINA, {sections: smoothCurve(TORSO_SECTIONS, 2).map(([y, width, depth]) => liftPlan(createEllipse(width, depth, 12), y)), creaseAngle: 80});
  builder.mirrorX(() => builder.addSphere(PATINA, {radius: 0.7, x: 0.62, y: 9.2, z: 0.55}));
}

function addScaleRing(builder: Builder, index: number): void {
  const [x, y, z] = TAIL_PATH[index];
  const [runX, runY] = subtractVectors(TAIL_PATH[index + 1], TAIL_PATH[index]);
  const radius = interpolateTable(TAIL_RADII, index / (TAIL_PATH.length - 1));
  const ring = {count: SCALES_PER_RING, radius: radius * 0.94, yaw: (index * 180) / SCALES_PER_RING};
  builder.addAtPose({x, y, z, roll: toDegrees(Math.atan2(-runX, runY))}, () =>
    builder.repeatAround(ring, () => builder.addSphere(PATINA, {radius: 0.5, subdivision: 0, scale: [radius * 0.55, 1, 0.36]})),
  );
}

function addTail(builder: Builder): void {
  builder.addTube(DARK_PATINA, {path: TAIL_PATH, radii: TAIL_RADII.map(([, radius]) => radius)});
  builder.addTrim(() => TAIL_PATH.slice(1).forEach((_point, index) => addScaleRing(builder, index)));
  builder.addExtrusion(PATINA, {outline: TAIL_FIN, depth: 0.45, x: -5, y: 6, roll: 8});
}

function addWeapons(builder: Builder): void {
  for (const path of [SWORD_ARM, SHIELD_ARM]) builder.addTube(PATINA, {path: smoothCurve(path, 3), radii: [0.6, 0.64, 0.52, 0.42, 0.46, 0.3]});
  builder.addAtPose({x: -2.9, y: 15.3, z: 0.3}, () => {
    builder.addSphere(PATINA, {radius: 0.52});
    builder.addExtrusion(BURNISHED_BRONZE, {outline: BLADE, depth: 0.3, roll: -58});
  });
  builder.addLathe(row => (row === 2 ? PATINA : BURNISHED_BRONZE), {profile: SHIELD_PROFILE, x: 3.6, y: 9.2, z: 1.4, pitch: 84, yaw: 18});
}

function addPool(builder: Builder): void {
  addBasin(builder, GRANITE, {plan: createCircle(BASIN_RADIUS), height: 0.8, rimWidth: 0.6});
  builder.repeatAround({count: 3, radius: BASIN_RADIUS - 1, sweep: 140}, () => builder.addLight({radius: 16, color: 0xd8f4ff, y: 6}));
}

export const mermaid: Landmark = {
  site: 'waterfront',
  apron: 'plaza',
  floodlight: 0xe0fff4,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    addPool(builder);
    addPedestal(builder, LIMESTONE, {...PEDESTAL, yaw: 20});
    builder.addAtPose({y: PEDESTAL.height, yaw: 20, scale: 1.2}, () => {
      builder.mirrorZ(() => builder.repeatAlong({length: 6.4, count: 3, z: 1.5}, () => builder.addExtrusion(PATINA, {outline: WAVE, depth: 1, scale: 0.85})));
      builder.addAtPose({x: 0.8}, () => {
        addBody(builder);
        addTail(builder);
        addWeapons(builder);
        addSculptedHead(builder, PATINA, {radius: 1.3, hairStyle: 'bun', y: 12.9, yaw: 25, pitch: -14});
      });
    });
  },
};
