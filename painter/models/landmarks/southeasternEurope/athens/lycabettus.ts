import {type Builder, createArch, createCircle, insetPolygon, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addCupola, addDome, addDrum, addFlagpole, addWindow, GREEK_FLAG, LIMESTONE, LIT_GLASS, PALE_STONE} from '@veduta/painter/models/parts';

const WHITEWASH: Surface = {color: 0xffffff, material: 'plaster'};

const TERRACE = {radius: 5.4, height: 0.5, footing: 4};
const CHAPEL = {length: 6.2, width: 3.2, height: 3.2, x: -1.3, z: -0.6};
const BELL_TOWER = {x: 3.4, z: 1.4};
const BELL_STAGE_HEIGHT = 2.7;
const BELL_STAGE_WIDTHS = [2.4, 2.1, 1.8];

/** St George's: two crossed barrel vaults under a small dome. */
function addChapel(builder: Builder): void {
  const {length, width, height} = CHAPEL;
  for (const yaw of [0, 90]) builder.addExtrusion(WHITEWASH, {outline: createArch({width, height: height + width / 2}), depth: length, yaw});
  builder.repeatAround({count: 4, radius: length / 2}, () => addWindow(builder, {width: 1.1, height: 2.3, shape: 'round', glass: LIT_GLASS, y: 0.6}));
  addCupola(builder, WHITEWASH, {radius: 1.7, height: 2, finial: 'cross', y: height + 1.2});
}

function addBellTower(builder: Builder): void {
  BELL_STAGE_WIDTHS.forEach((width, stage) =>
    addDrum(builder, PALE_STONE, {radius: width * Math.SQRT1_2, height: BELL_STAGE_HEIGHT, sides: 4, glass: LIT_GLASS, y: stage * BELL_STAGE_HEIGHT}),
  );
  addDome(builder, WHITEWASH, {radius: 0.95, finial: 'cross', y: BELL_STAGE_WIDTHS.length * BELL_STAGE_HEIGHT});
}

export const lycabettus: Landmark = {
  site: 'hilltop',
  hill: {height: 20, radius: 16, summitRadius: 4.6, cover: 'forest'},
  floodlight: 0xfff0d8,
  maxHiddenFraction: 0.4,
  yaws: [0],
  build(builder) {
    const plan = createCircle(TERRACE.radius, 10);
    builder.addPrism(LIMESTONE, {plan, height: TERRACE.footing + TERRACE.height, y: -TERRACE.footing});
    builder.addAtPose({y: TERRACE.height}, () => {
      builder.addPrism(WHITEWASH, {plan, holes: [insetPolygon(plan, 0.3)], height: 0.6});
      builder.addAtPose({x: CHAPEL.x, z: CHAPEL.z}, () => addChapel(builder));
      builder.addAtPose(BELL_TOWER, () => addBellTower(builder));
      addFlagpole(builder, {height: 10, flagWidth: 3.8, pattern: GREEK_FLAG, x: -4.2, z: 2.6});
      builder.addLight({radius: 14, intensity: 2.4, x: 2, y: 1, z: 7});
    });
  },
};
