import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, listPoints, type Point2, type Surface} from '@veduta/painter/models/kit';
import {addGlassTower, addUplights, DARK_OPENING} from '@veduta/painter/models/parts';

const JADE_GLASS: Surface = {color: 0x4ca4a0, material: 'curtainWall'};
const SILVER: Surface = {color: 0xdce8e4, material: 'metal'};
const MODULE_RIM: Surface = {color: 0x9ce0d4, material: 'neon', emission: 0.8};
const PINNACLE_STEEL: Surface = {...SILVER, floodlight: 0xffc060};

const BASE_HEIGHT = 18;
const WAIST_HEIGHT = 1.6;
const MODULE = {count: 8, width: 10.6, height: 5.4};
const MODULE_TAPER = listPoints([0, 0.78], [1, 1]);
const SHAFT_TOP = BASE_HEIGHT + WAIST_HEIGHT + MODULE.count * MODULE.height;

function createPlan(width: number): Point2[] {
  return createRectangle(width, width, width * 0.1);
}

/** A truncated pyramid, with an old coin on each face of the waist above it. */
function addBase(builder: Builder): void {
  addGlassTower(builder, JADE_GLASS, {plan: createPlan(13.4), height: BASE_HEIGHT, taper: listPoints([0, 1], [1, 0.74]), litFraction: 0.25});
  builder.addPrism(SILVER, {plan: createPlan(9.2), height: WAIST_HEIGHT, y: BASE_HEIGHT});
  builder.repeatAround({count: 4, radius: 5.1, y: BASE_HEIGHT + 0.5}, () => {
    builder.addExtrusion(PINNACLE_STEEL, {outline: createCircle(1.9, 16), depth: 0.9});
    builder.addFeature(() => builder.addPanel(DARK_OPENING, {width: 1.1, height: 1.1, y: -0.55, z: 0.45}));
  });
  addUplights(builder, {plan: createRectangle(13, 13)});
}

/** Eight floors that flare like a joint of bamboo, with a ruyi on each face. */
function addModule(builder: Builder): void {
  const plan = createPlan(MODULE.width);
  addGlassTower(builder, JADE_GLASS, {plan, height: MODULE.height - 0.3, taper: MODULE_TAPER, storeyHeight: 1.3, litFraction: 0.2});
  builder.addPrism(MODULE_RIM, {plan: insetPolygon(plan, -0.1), height: 0.3, y: MODULE.height - 0.3});
  builder.addFeature(() =>
    builder.repeatAround({count: 4, radius: MODULE.width / 2, y: MODULE.height - 1}, () => {
      builder.mirrorX(() => builder.addExtrusion(SILVER, {outline: createCircle(0.5, 8), depth: 0.3, x: 0.45}));
      builder.addBeam(SILVER, {from: [0, 0, 0], to: [0, -1.6, -0.3], thickness: 0.34});
    }),
  );
}

function addCrown(builder: Builder): void {
  addGlassTower(builder, JADE_GLASS, {plan: createPlan(7), height: 2, taper: listPoints([0, 1], [1, 0.85])});
  addGlassTower(builder, JADE_GLASS, {plan: createPlan(4.4), height: 5.4, taper: MODULE_TAPER, storeyHeight: 1.1, spandrels: PINNACLE_STEEL, litFraction: 1, y: 2});
  builder.addLathe(PINNACLE_STEEL, {profile: listPoints([1.7, 7.4], [1.2, 8.6], [1.4, 9.2], [0.55, 10], [0.2, 19])});
  builder.addBeacon({y: 19});
}

export const taipei101: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xc0f0ff,
  build(builder) {
    addBase(builder);
    for (let index = 0; index < MODULE.count; index++) builder.addAtPose({y: BASE_HEIGHT + WAIST_HEIGHT + index * MODULE.height}, () => addModule(builder));
    builder.addAtPose({y: SHAFT_TOP}, () => addCrown(builder));
  },
};
