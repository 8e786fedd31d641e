import {type Builder, createRectangle, createRoundedRectangle, type Landmark, liftPlan, listPoints, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addPodium, addSculptedHead} from '@veduta/painter/models/parts';

const CORE_STONE: Surface = {color: 0xe6bc78, material: 'stone'};
const WEATHERED_STONE: Surface = {color: 0xd09c64, material: 'stone'};
const CASING_STONE: Surface = {color: 0xf6dca8, material: 'plaster'};
const SPHINX_STONE: Surface = {color: 0xf8dcac, material: 'plaster'};
const DESERT_SAND: Surface = {color: 0xe8c890, material: 'sand'};

const COURSE_HEIGHT = 0.7;
const KHUFU = {width: 22, height: 20.3, x: 9.4, z: -4};
const KHAFRE = {width: 18, height: 17.5, x: -11, z: -6};
const MENKAURE = {width: 9.6, height: 8.4, x: -15.4, z: 9.6};
const QUEEN = {width: 3.4, height: 2.8};
/** The fraction of Khafre's height that keeps its smooth casing. */
const CASING_FRACTION = 0.28;

function addPyramid(builder: Builder, surface: Surface, options: Pose & {width: number; height: number}): void {
  const stepCount = Math.round(options.height / COURSE_HEIGHT);
  const topWidth = options.width / stepCount;
  addPodium(builder, surface, {...options, plan: createRectangle(topWidth, topWidth), stepCount, treadDepth: topWidth / 2});
}

function addCasingCap(builder: Builder): void {
  const width = KHAFRE.width * CASING_FRACTION + 1;
  const rings = listPoints([KHAFRE.height * (1 - CASING_FRACTION), 0], [KHAFRE.height + 0.9, width / 2]);
  builder.addLoft(CASING_STONE, {plan: createRectangle(width, width), rings, x: KHAFRE.x, z: KHAFRE.z});
}

function addSphinxHead(builder: Builder): void {
  const headdressRows = listPoints([-1.3, 3.9], [-0.7, 4.3], [-0.1, 3.9], [0.5, 3.4], [1.1, 2.8], [1.6, 1.7]);
  const sections = headdressRows.map(([y, width]) => liftPlan(createRectangle(width, 1.7, 0.4), y));
  builder.addSkin(row => shadeSurface(SPHINX_STONE, row % 2 === 0 ? 1.05 : 0.8), {sections, z: -0.4});
  addSculptedHead(builder, SPHINX_STONE, {radius: 1.35, z: 0.35, pitch: -8});
}

function addSphinx(builder: Builder): void {
  builder.addLoft(SPHINX_STONE, {plan: createRoundedRectangle(3.4, 7.4, 1.2), rings: listPoints([0, 0], [1.8, 0.1], [2.6, 0.7]), z: -1.6});
  builder.addCylinder(SPHINX_STONE, {radius: 1.8, topRadius: 1.1, height: 3.8, z: 0.8});
  builder.mirrorX(() => {
    builder.addLoft(SPHINX_STONE, {plan: createRoundedRectangle(1.2, 5, 0.5), rings: listPoints([0, 0], [1, 0], [1.3, 0.25]), x: 1.25, z: 3.2});
    builder.addSphere(SPHINX_STONE, {radius: 1.2, x: 1.5, y: 1, z: -3.6, scale: [0.7, 1, 1.4]});
  });
  builder.addAtPose({y: 4.7, z: 1.2}, () => addSphinxHead(builder));
  builder.addLight({radius: 10, y: 2, z: 6});
}

export const pyramids: Landmark = {
  site: 'ground',
  floodlight: 0xfff0c0,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    builder.addLoft(DESERT_SAND, {plan: createRoundedRectangle(42, 34, 2), rings: listPoints([0, 0], [0.35, 0.5]), z: 1.2});
    for (const pyramid of [KHUFU, KHAFRE]) addPyramid(builder, CORE_STONE, pyramid);
    addPyramid(builder, WEATHERED_STONE, MENKAURE);
    addCasingCap(builder);
    builder.repeatAlong({length: 12, count: 3, x: 14, z: 12}, () => addPyramid(builder, WEATHERED_STONE, QUEEN));
    builder.addAtPose({x: -4.4, z: 9.4, yaw: -8, scale: 1.4}, () => addSphinx(builder));
    builder.repeatAt(listPoints([9, 10], [22, -4], [-9, 4]), () => builder.addLight({radius: 22, intensity: 2.6, y: 9}));
  },
};
