import {type Builder, createCircle, createRectangle, type Landmark, liftPlan, type Point2, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {addBalustrade, addBlock, addFountain, addGlassTower, addLatticeTower, addPodium, addTruss, addWindowGrid, GRANITE, LIT_GLASS} from '@veduta/painter/models/parts';

const MIRROR_GLASS: Surface = {color: 0x6ca4d0, material: 'curtainWall'};
const ALUMINIUM: Surface = {color: 0xe0e6ec, material: 'metal'};
const LUMINOUS_WALKWAY: Surface = {color: 0xa8d8ff, material: 'neon', emission: 0.8};

const TOWER = {width: 7, depth: 11, height: 42};
const GAP = 13;
const CROWN_HEIGHT = 4.4;
const OCULUS_RADIUS = 4.6;

/** The Floating Garden joins the towers' tops, around a circular opening. */
function addFloatingGarden(builder: Builder): void {
  const plan = createRectangle(GAP, TOWER.depth + 2);
  const oculus = createCircle(OCULUS_RADIUS);
  builder.addPrism(ALUMINIUM, {plan, holes: [oculus], height: 2.4, y: CROWN_HEIGHT - 2.4});
  builder.mirrorZ(() => addWindowGrid(builder, {width: GAP, height: 2, spacing: 1.2, fill: [0.85, 0.6], glass: LIT_GLASS, y: CROWN_HEIGHT - 2.2, z: TOWER.depth / 2 + 1}));
  builder.addPrism(ALUMINIUM, {plan: createCircle(OCULUS_RADIUS + 2.3), holes: [createCircle(OCULUS_RADIUS + 0.6)], height: 0.9, y: CROWN_HEIGHT});
  builder.addPrism(LUMINOUS_WALKWAY, {plan: createCircle(OCULUS_RADIUS + 1.9), holes: [createCircle(OCULUS_RADIUS + 1)], height: 0.1, y: CROWN_HEIGHT + 0.9});
  addBalustrade(builder, ALUMINIUM, {plan: createCircle(OCULUS_RADIUS + 2.2), thickness: 0.1, y: CROWN_HEIGHT + 0.9});
}

function addTower(builder: Builder): void {
  const height = TOWER.height + CROWN_HEIGHT;
  addGlassTower(builder, MIRROR_GLASS, {plan: createRectangle(TOWER.width, TOWER.depth), height, spacing: 1.2, spandrelFraction: 0.14, litFraction: 0.25, cornerPosts: ALUMINIUM});
  addPodium(builder, ALUMINIUM, {plan: createRectangle(2.6, 6), height: 1.8, stepCount: 2, treadDepth: 1, x: 0.6, y: height});
  addBlock(builder, ALUMINIUM, {plan: createRectangle(1.6, 4), height: TOWER.height - 3, windows: {spacing: 1.1}, x: TOWER.width / 2});
  builder.addBeacon({y: height + 2.1});
}

/** Two escalators, a footbridge and an open lift shaft cross the void. */
function addCrossings(builder: Builder): void {
  for (const z of [2, 4.6]) builder.addBeam(ALUMINIUM, {from: [-GAP / 2, 34, z], to: [GAP / 2 - 2, TOWER.height + 2, z], thickness: 1});
  const chord = sampleRange(7, (fraction): Point2 => [(fraction - 0.5) * GAP, 3.6]);
  addTruss(builder, ALUMINIUM, {lowerChord: liftPlan(chord, 20), upperChord: liftPlan(chord, 21.8), thickness: 0.4});
  builder.addBox(LIT_GLASS, {width: GAP, height: 1.5, depth: 1.4, y: 20.1, z: 2.7});
  addLatticeTower(builder, ALUMINIUM, {levels: sampleRange(13, fraction => fraction * 35), getHalfWidth: () => 0.9, thickness: 0.28, x: 1 - GAP / 2, z: 4.4});
}

export const umedaSkyBuilding: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xb0d0ff,
  yaws: [0],
  build(builder) {
    builder.mirrorX(() => builder.addAtPose({x: (GAP + TOWER.width) / 2}, () => addTower(builder)));
    builder.addAtPose({y: TOWER.height}, () => addFloatingGarden(builder));
    addCrossings(builder);
    addFountain(builder, GRANITE, {radius: 3, x: 1, z: 3});
  },
};
