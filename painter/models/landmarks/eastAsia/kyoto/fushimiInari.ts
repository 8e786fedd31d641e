import {
  addTerrain,
  type Builder,
  createRectangle,
  GROUND_COVERS,
  type GroundCover,
  type Landmark,
  listPoints,
  shadeSurface,
  smoothCurve,
  smoothStep,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addGabledCurvedRoof, addPedestal, addStoneLantern, addTimberStorey, addTorii, GOLD, GRANITE, GREEN_COPPER, SHRINE_VERMILION} from '@veduta/painter/models/parts';

const FOX_STONE: Surface = {color: 0xece8e0, material: 'stone'};
const FOX_BIB: Surface = {color: 0xe02830, material: 'fabric'};
const EMBANKMENT: Surface = {color: 0x4c8848, material: 'grass'};
const COVER: GroundCover = {...GROUND_COVERS.forest, cliffAngle: 90, treeDensity: 0};

const HILL = {width: 32, depth: 28, height: 8, z: -3};
const TRAIL = smoothCurve(listPoints([7, 17], [6, 12], [5, 7], [5, 2], [4.6, -3], [3, -7.4]), 3);
const CEDARS = listPoints([-13, 1], [-11.5, -5], [-8.5, -9.5], [-3, -11], [2, -10.5], [6.5, -9.5], [11, -7], [14, -2.5]);
const BAMBOOS = listPoints([-9.5, 4], [-5.6, 3], [-2, 2]);

function getHillHeight(x: number, z: number): number {
  return HILL.height * smoothStep(1, 0.5, Math.hypot((2 * x) / HILL.width, (2 * z) / HILL.depth)) * smoothStep(18, -6, z);
}

/** The Senbon Torii: a file of gates that climbs the hill. */
function addGateTunnel(builder: Builder): void {
  TRAIL.slice(1).forEach(([x, z], index) => {
    const [previousX, previousZ] = TRAIL[index];
    const y = getHillHeight(x, z) + 0.4;
    builder.addAtPose({x, z, yaw: toDegrees(Math.atan2(x - previousX, z - previousZ))}, () => {
      builder.addCylinder(EMBANKMENT, {radius: 2.9 + y * 0.4, topRadius: 2.9, height: y - 0.3, sides: 7});
      builder.addBox(GRANITE, {width: 5.2, height: 0.3, depth: 1.9, y: y - 0.3});
      addTorii(builder, {height: 8, cap: shadeSurface(SHRINE_VERMILION, 1.1), y, scale: [0.8, 0.8, 0.6]});
      if (index % 3 === 0) builder.addLight({radius: 7, y: y + 2});
    });
  });
}

function addSummitShrine(builder: Builder): void {
  builder.addBox(GRANITE, {width: 6, height: 4, depth: 5, y: -3.6});
  addTimberStorey(builder, SHRINE_VERMILION, {plan: createRectangle(4.6, 3.6), height: 4, y: 0.4});
  addGabledCurvedRoof(builder, shadeSurface(GREEN_COPPER, 0.8), {width: 8, depth: 6.6, height: 3.2, gable: SHRINE_VERMILION, fascia: GOLD, y: 4.4});
}

/** A seated fox, Inari's messenger, in a votive bib. */
function addFox(builder: Builder): void {
  addPedestal(builder, GRANITE, {width: 2, depth: 2.6, height: 2.4});
  builder.addAtPose({y: 2.4}, () => {
    builder.addTube(FOX_STONE, {path: listPoints([0, 0, -0.3], [0, 1.4, 0], [0, 3, 0.3]), radii: [0.95, 0.7, 0.4]});
    builder.addTube(FOX_STONE, {path: listPoints([0, 3.2, -0.2], [0, 3.2, 0.4], [0, 3, 1.6]), radii: [0.35, 0.58, 0.1]});
    builder.addTube(FOX_STONE, {path: listPoints([0, 0.2, -1], [0, 1.4, -1.6], [0, 2.5, -1.5], [0, 3.6, -1.2]), radii: [0.25, 0.55, 0.5, 0.05]});
    builder.addExtrusion(FOX_BIB, {outline: listPoints([-0.7, 2.6], [0.7, 2.6], [0, 1.2]), depth: 0.5, z: 0.7});
    builder.mirrorX(() => {
      builder.addCylinder(FOX_STONE, {radius: 0.26, topRadius: 0, height: 1, x: 0.33, y: 3.5, z: 0.2});
      builder.addCylinder(FOX_STONE, {radius: 0.2, height: 1.6, x: 0.36, z: 0.75});
    });
  });
}

export const fushimiInari: Landmark = {
  site: 'ground',
  isSacred: true,
  floodlight: 0xffb070,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: HILL.z}, () => {
      addTerrain(builder, {width: HILL.width, depth: HILL.depth, getHeight: getHillHeight, cover: COVER});
      addGateTunnel(builder);
      builder.addAtPose({x: -5.5, y: HILL.height, z: -4}, () => addSummitShrine(builder));
      for (const [x, z] of CEDARS) addTree(builder, {species: 'conifer', radius: builder.random.nextBetween(2.4, 3.2), x, y: getHillHeight(x, z) - 0.5, z});
      for (const [x, z] of BAMBOOS) addTree(builder, {species: 'bamboo', radius: 1.5, x, y: getHillHeight(x, z) - 0.5, z});
    });
    builder.addAtPose({x: -9, z: 11}, () => {
      addTorii(builder, {height: 8, scale: 1.8});
      builder.mirrorX(() => builder.addAtPose({x: 7.6, z: 1.5, yaw: -50, scale: 1.15}, () => addFox(builder)));
      builder.addLight({radius: 14, y: 3, z: 4});
    });
    for (const x of [2.4, 11]) addStoneLantern(builder, {x, z: 14, scale: 1.2});
  },
};
