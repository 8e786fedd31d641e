import {type Builder, createRectangle, type Landmark, liftOutline, listPoints, mirrorPolygon, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {
  addBellStage,
  addBlock,
  addCupola,
  addDome,
  addDrum,
  addFinial,
  addFlagpole,
  addFrontispiece,
  addPedestal,
  addStatuetteRow,
  addVaultedNave,
  GOLD,
  LIT_GLASS,
  MARBLE,
  MEXICAN_FLAG,
  TERRACOTTA,
} from '@veduta/painter/models/parts';

const GREY_STONE: Surface = {color: 0xd8cab0, material: 'stone'};
const CARVED_STONE: Surface = {color: 0xe8dcc4, material: 'stone'};
const RED_TEZONTLE: Surface = {color: 0xa8544a, material: 'stone'};

const NAVE = {width: 17, length: 18, height: 8};
const TOWER = {width: 5.2, x: 7.4, baseHeight: 11.5};
/** Each tower ends in a stone bell. */
const BELL_CAP_PROFILE = smoothCurve(listPoints([2.4, 0], [1.65, 0.9], [1.25, 2.6], [0.9, 3.7], [0, 4.2]), 2);
const FRONT_Z = 8;
const CATHEDRAL_X = -5;

function addTower(builder: Builder): void {
  const plan = createRectangle(TOWER.width, TOWER.width);
  addBlock(builder, GREY_STONE, {plan, height: TOWER.baseHeight, cornice: CARVED_STONE, windows: {spacing: 4, storeyHeight: 3.6, fill: [0.18, 0.36], frame: CARVED_STONE}});
  builder.addAtPose({y: TOWER.baseHeight}, () => {
    addBellStage(builder, GREY_STONE, {width: 5, height: 5.2, trim: CARVED_STONE, archCount: 2});
    addBellStage(builder, GREY_STONE, {width: 4.2, height: 4.6, trim: CARVED_STONE, y: 5.2});
    builder.addLathe(CARVED_STONE, {profile: BELL_CAP_PROFILE, y: 9.9});
    addFinial(builder, GOLD, {shape: 'cross', height: 2.4, y: 14});
  });
}

function addWestFront(builder: Builder): void {
  builder.mirrorX(() => builder.addAtPose({x: TOWER.x}, () => addTower(builder)));
  addBlock(builder, GREY_STONE, {plan: createRectangle(10, 4), height: 11, cornice: CARVED_STONE});
  addFrontispiece(builder, CARVED_STONE, {width: 4.4, height: 12.8, z: 2.2});
  builder.mirrorX(() => addFrontispiece(builder, CARVED_STONE, {width: 2.7, height: 9.6, x: 3.8, z: 2.1}));
  addPedestal(builder, CARVED_STONE, {width: 3, depth: 2, height: 4.4, y: 11, z: 0.8});
  builder.addClock({radius: 0.85, y: 13.9, z: 1.85});
  addStatuetteRow(builder, MARBLE, {length: 2.4, count: 3, height: 1.8, y: 15.4, z: 1});
}

/** The Sagrario: walls of red volcanic stone that step up to a white carved portal on each side. */
function addTabernacle(builder: Builder): void {
  const outline = mirrorPolygon(listPoints([5, 0], [5, 4.6], [3.8, 5.2], [3.4, 6.6], [2, 8.4]));
  for (const yaw of [0, 90]) {
    builder.addAtPose({yaw}, () => {
      builder.addExtrusion(RED_TEZONTLE, {outline, depth: 10.1});
      builder.addFeature(() => builder.addWire(CARVED_STONE, {path: liftOutline(outline, 5), thickness: 0.4}));
      addFrontispiece(builder, CARVED_STONE, {width: 4, height: 9.8, z: 5.1});
    });
  }
  addCupola(builder, GREY_STONE, {radius: 2, height: 1.8, roof: CARVED_STONE, y: 8.4});
}

export const metropolitanCathedral: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: CATHEDRAL_X}, () => {
      addVaultedNave(builder, GREY_STONE, {...NAVE, trim: CARVED_STONE, roof: TERRACOTTA, z: -3});
      builder.addAtPose({z: FRONT_Z}, () => addWestFront(builder));
      addDrum(builder, GREY_STONE, {radius: 3.6, height: 4, sides: 8, glass: LIT_GLASS, y: 11, z: -8});
      addDome(builder, CARVED_STONE, {radius: 3.4, ribs: GREY_STONE, ribCount: 8, y: 15, z: -8});
      addCupola(builder, CARVED_STONE, {radius: 0.9, height: 3, y: 18.1, z: -8});
    });
    builder.addAtPose({x: 10, z: 4.6}, () => addTabernacle(builder));
    addFlagpole(builder, {height: 23, pattern: MEXICAN_FLAG, flagWidth: 7, x: 14, z: -4});
  },
};
