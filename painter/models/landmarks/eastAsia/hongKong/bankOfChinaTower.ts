import {type Builder, createRectangle, type Landmark, liftPlan, listPoints, type Point3, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addGlassTower, addPortal, addUplights, GRANITE, LIT_GLASS, MARBLE} from '@veduta/painter/models/parts';

const MIRROR_GLASS: Surface = {color: 0x30649c, material: 'curtainWall'};
const BRACING: Surface = {color: 0xf4f8ff, material: 'neon', emission: 0.9};

const HALF_WIDTH = 6.8;
const BASE_HEIGHT = 5;
/** The height of one cross of bracing. */
const MODULE_HEIGHT = 14;
/** The heights in modules of the four triangular shafts: front, right, back and left. */
const SHAFT_MODULE_COUNTS = [1, 2, 4, 3];
const APEX = 4.5 * MODULE_HEIGHT;
const SHAFT_PLAN = listPoints([0, 0], [-HALF_WIDTH, HALF_WIDTH], [HALF_WIDTH, HALF_WIDTH]);

function addBrace(builder: Builder, from: Point3, to: Point3): void {
  builder.addFeature(() => builder.addBeam(BRACING, {from, to, thickness: 0.62}));
}

/** A quarter of the square plan, under a glass roof that slopes up to the central column. */
function addShaft(builder: Builder, moduleCount: number): void {
  const height = moduleCount * MODULE_HEIGHT;
  const [center, left, right] = liftPlan(SHAFT_PLAN, height);
  const peak: Point3 = [0, height + MODULE_HEIGHT / 2, 0];
  addGlassTower(builder, MIRROR_GLASS, {plan: SHAFT_PLAN, height, spandrelFraction: 0.12, litFraction: 0.2});
  builder.addFace(shadeSurface(MIRROR_GLASS, 1.25), [left, right, peak]);
  addBrace(builder, left, right);
  builder.mirrorX(() => {
    builder.addFace(MIRROR_GLASS, [center, right, peak]);
    addBrace(builder, [HALF_WIDTH, 0, HALF_WIDTH], right);
    for (let y = 0; y <= height; y += MODULE_HEIGHT) {
      const corner: Point3 = [HALF_WIDTH, y, HALF_WIDTH];
      addBrace(builder, corner, [0, y + MODULE_HEIGHT / 2, 0]);
      if (y === 0) continue;
      addBrace(builder, corner, [0, y - MODULE_HEIGHT / 2, 0]);
      addBrace(builder, corner, [-HALF_WIDTH, y - MODULE_HEIGHT, HALF_WIDTH]);
    }
  });
}

function addTwinMasts(builder: Builder): void {
  builder.mirrorX(() => {
    builder.addCylinder(BRACING, {radius: 0.28, topRadius: 0.12, height: 14, x: 1.4, y: APEX - 2, z: -1.4});
    builder.addBeacon({x: 1.4, y: APEX + 12, z: -1.4});
  });
  addBrace(builder, [-1.4, APEX + 2, -1.4], [1.4, APEX + 2, -1.4]);
}

export const bankOfChinaTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  build(builder) {
    const plan = createRectangle(HALF_WIDTH * 2 + 1, HALF_WIDTH * 2 + 1);
    const addEntrance = (): void => addPortal(builder, GRANITE, {width: 3.6, height: 4.2, door: LIT_GLASS});
    addBlock(builder, GRANITE, {plan, height: BASE_HEIGHT, cornice: MARBLE, windows: {fill: [0.4, 0.4]}, decorateFacade: addEntrance});
    addUplights(builder, {plan});
    builder.addAtPose({y: BASE_HEIGHT}, () => {
      builder.repeatAround({count: 4}, index => addShaft(builder, SHAFT_MODULE_COUNTS[index]));
      addBrace(builder, [0, MODULE_HEIGHT, 0], [0, APEX, 0]);
      addTwinMasts(builder);
    });
  },
};
