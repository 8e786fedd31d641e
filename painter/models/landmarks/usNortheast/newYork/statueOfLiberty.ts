import {
  type Builder,
  createCircle,
  createRectangle,
  createStar,
  insetPolygon,
  type Landmark,
  listPoints,
  shadeSurface,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addColonnade, addCornice, addFigure, addPodium, addUplights, addWindow, LAWN, LIT_GLASS, PALE_STONE} from '@veduta/painter/models/parts';

const PATINA: Surface = {color: 0x7cccb4, material: 'plaster', floodlight: 0xd8fff0};
const PINK_GRANITE: Surface = {color: 0xe0cab0, material: 'stone'};
const FORT_GRANITE: Surface = {color: 0xc4bcae, material: 'stone', floodlight: 0x806040};
const FLAME: Surface = {color: 0xffc23c, material: 'neon', emission: 1};

const FORT = {plan: createStar(12, 8.6, 11), height: 2.8};
const TERRACE_TOP = 5.2;
const PEDESTAL = {width: 6.6, height: 12};
const FIGURE_HEIGHT = 26;
const TORCH_PROFILE = listPoints([0.08, -0.6], [0.17, 0.45], [0.48, 0.7], [0.48, 0.92], [0.15, 0.92]);
const FLAME_PROFILE = listPoints([0.12, 0.9], [0.33, 1.2], [0.22, 1.55], [0, 1.95]);

/** Fort Wood, an eleven-pointed star. */
function addFort(builder: Builder): void {
  builder.addLoft(FORT_GRANITE, {plan: FORT.plan, rings: listPoints([0, -0.3], [FORT.height, 0])});
  builder.addPrism(LAWN, {plan: insetPolygon(FORT.plan, 0.6), height: 0.1, y: FORT.height});
  addPodium(builder, PINK_GRANITE, {plan: createRectangle(10, 10), height: TERRACE_TOP - FORT.height, stepCount: 2, treadDepth: 1, y: FORT.height});
}

function addLoggia(builder: Builder): void {
  addWindow(builder, {width: 3.2, height: 3.4, glass: LIT_GLASS, y: 6.2});
  addColonnade(builder, PALE_STONE, {length: 3, count: 4, height: 3.4, y: 6.2, z: 0.2});
  builder.addBox(PALE_STONE, {width: 4, height: 0.4, depth: 1, y: 5.8});
  builder.addFeature(() => builder.repeatAlong({length: 6.6, count: 7, y: 2.7, z: 0.6}, () => builder.addExtrusion(PALE_STONE, {outline: createCircle(0.34, 8), depth: 0.3})));
}

function addGranitePedestal(builder: Builder): void {
  const plan = createRectangle(PEDESTAL.width, PEDESTAL.width);
  builder.addLoft(PINK_GRANITE, {plan, rings: listPoints([0, -1.1], [2, -0.6], [3.4, -0.6], [3.6, 0], [10.4, 0], [10.4, 0.5], [PEDESTAL.height, 0.5])});
  builder.repeatAt(insetPolygon(plan, 0.5), () => builder.addBox(PINK_GRANITE, {width: 1.5, height: 10, depth: 1.5}));
  addCornice(builder, PALE_STONE, {plan, height: 0.8, projection: 0.65, y: 10});
  builder.forEachFacade(plan, () => addLoggia(builder));
  addUplights(builder, {plan});
}

function addTorch(builder: Builder): void {
  builder.addLathe(PATINA, {profile: TORCH_PROFILE});
  builder.addLathe(FLAME, {profile: FLAME_PROFILE});
  builder.addLight({radius: 5, y: 1.5, z: 0.6});
}

function addCrown(builder: Builder): void {
  builder.addLathe(shadeSurface(PATINA, 0.88), {profile: listPoints([0.56, 0.26], [0.64, 0.56], [0.4, 0.56]), pitch: -12});
  builder.addAtPose({y: 0.3, z: 0.25, pitch: -6}, () => {
    for (const roll of [-78, -52, -26, 0, 26, 52, 78]) builder.addLathe(PATINA, {profile: listPoints([0.2, 0.4], [0, 1.85]), sides: 4, roll});
  });
}

/** The mantle falls in folds from the left shoulder across the body. */
function addMantleFolds(builder: Builder): void {
  for (const drop of [0, 0.8, 1.6, 2.4]) {
    const path = smoothCurve(listPoints([0.9, 6.4 - drop * 0.6, 0.2], [0.4, 5.4 - drop * 0.85, 0.8], [-0.6, 4.7 - drop, 0.72], [-1.1, 4.7 - drop, -0.1]), 3);
    builder.addTube(PATINA, {path, radii: [0.14, 0.2, 0.14]});
  }
  builder.addTube(PATINA, {path: listPoints([1.3, 6.6, 0.1], [1.25, 4.6, 0], [1.1, 2.4, -0.1]), radii: [0.4, 0.42, 0.16]});
}

function addStatue(builder: Builder): void {
  addFigure(builder, PATINA, {
    height: FIGURE_HEIGHT,
    isRobed: true,
    rightArm: {joint: [1.55, 4.4, 0.15], end: [1.75, 6.2, 0.35]},
    leftArm: {joint: [1.55, 1.4, -0.1], end: [1.55, 1, 0.9]},
    addToRightHand: () => addTorch(builder),
    addToLeftHand: () => builder.addBox(shadeSurface(PATINA, 1.1), {width: 1.15, height: 2, depth: 0.24, yaw: 35, roll: -14}),
    addToHead: () => addCrown(builder),
  });
  builder.addFeature(() => builder.addAtPose({scale: FIGURE_HEIGHT / 10}, () => addMantleFolds(builder)));
}

export const statueOfLiberty: Landmark = {
  site: 'island',
  yaws: [0],
  build(builder) {
    addFort(builder);
    builder.addAtPose({y: TERRACE_TOP}, () => addGranitePedestal(builder));
    builder.addAtPose({y: TERRACE_TOP + PEDESTAL.height, yaw: 24}, () => addStatue(builder));
  },
};
