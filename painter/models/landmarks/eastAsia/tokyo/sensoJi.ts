import {type Builder, createRectangle, getSine, type Landmark, type Point2, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {addFinial, addGabledCurvedRoof, addPagoda, addPodium, addStairs, addTimberStorey, DARK_IRON, GOLD, GRANITE} from '@veduta/painter/models/parts';

const VERMILION: Surface = {color: 0xd8402e, material: 'wood'};
const GREY_TILE: Surface = {color: 0x5c6c80, material: 'roof'};
const RAFTER_ENDS: Surface = {color: 0xf3e6cc, material: 'wood'};
const LANTERN_PAPER: Surface = {color: 0xf03a24, material: 'neon', emission: 0.6};
const ROOF_STYLE = {fascia: RAFTER_ENDS, gable: VERMILION};

function addMainHall(builder: Builder): void {
  builder.addBox(GRANITE, {width: 15, height: 1.4, depth: 11.4});
  addStairs(builder, GRANITE, {width: 7, height: 1.4, depth: 2, z: 5.7});
  addTimberStorey(builder, VERMILION, {plan: createRectangle(12.6, 9), height: 6, y: 1.4});
  addGabledCurvedRoof(builder, GREY_TILE, {...ROOF_STYLE, width: 18, depth: 14, height: 8, y: 7.3});
}

function addFiveStoreyPagoda(builder: Builder): void {
  addPodium(builder, GRANITE, {plan: createRectangle(8, 8), height: 1.2, treadDepth: 0.3});
  addPagoda(builder, VERMILION, {width: 5.8, topWidth: 3.9, storeys: 5, storeyHeight: 5.4, overhang: 2.3, roof: GREY_TILE, fascia: RAFTER_ENDS, y: 1.2});
  addFinial(builder, GOLD, {shape: 'rings', height: 9, y: 29.6});
}

function addGreatLantern(builder: Builder): void {
  const height = 3.7;
  builder.addLathe(LANTERN_PAPER, {profile: sampleRange(8, (fraction): Point2 => [0.95 + 0.7 * Math.abs(getSine(fraction * 180)) ** 0.6, fraction * height])});
  builder.addCylinder(GOLD, {radius: 1, height: 0.4, y: -0.35});
  builder.addCylinder(DARK_IRON, {radius: 1.05, height: 0.5, y: height - 0.1});
  builder.addFeature(() => {
    for (const y of [0.8, 1.4, 2.1, 2.7]) builder.addBox(DARK_IRON, {width: 1.1, height: 0.24, depth: 0.4, y, z: 1.5});
    builder.addBox(DARK_IRON, {width: 0.24, height: 2.1, depth: 0.4, y: 0.8, z: 1.5});
  });
}

/** The Kaminarimon, or Thunder Gate. */
function addThunderGate(builder: Builder): void {
  builder.mirrorX(() => addTimberStorey(builder, VERMILION, {plan: createRectangle(2.4, 3.2), height: 7, x: 3.7}));
  builder.addBox(VERMILION, {width: 9, height: 1.3, depth: 3.5, y: 5.7});
  addGabledCurvedRoof(builder, GREY_TILE, {...ROOF_STYLE, width: 13.4, depth: 6.6, height: 3.2, y: 7});
  builder.addAtPose({y: 1.7, z: 1.7}, () => addGreatLantern(builder));
}

export const sensoJi: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  maxHiddenFraction: 0.07,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: 6, z: -6}, () => addMainHall(builder));
    builder.addAtPose({x: -9.8, z: -0.5}, () => addFiveStoreyPagoda(builder));
    builder.addAtPose({x: 3.5, z: 10}, () => addThunderGate(builder));
  },
};
