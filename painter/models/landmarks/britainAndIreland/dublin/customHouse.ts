import {type Builder, createCircle, createRectangle, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addArcade,
  addBalustrade,
  addBlock,
  addCoatOfArms,
  addColonnade,
  addCornice,
  addDome,
  addDrum,
  addFigure,
  addFinial,
  addHipRoof,
  addPeristyle,
  addPortico,
  addRailing,
  addRange,
  addUplights,
  GREEN_COPPER,
  LIT_GLASS,
  MARBLE,
} from '@veduta/painter/models/parts';

const PORTLAND_STONE: Surface = {color: 0xeee7d6, material: 'stone'};
const BLUE_SLATE: Surface = {color: 0x76879a, material: 'roof'};
const GEORGIAN_STYLE = {cornice: MARBLE, windows: {spacing: 1.8, storeyHeight: 3.4, fill: [0.45, 0.55], frame: MARBLE, hasBars: true}} as const;

const WIDTH = 33;
const CENTER = {plan: createRectangle(11, 11), height: 9.6};
const PAVILION = {plan: createRectangle(5.6, 12), height: 8.4};

function addDomedTower(builder: Builder): void {
  addBlock(builder, PORTLAND_STONE, {plan: createRectangle(7, 7, 1), height: 2.8, cornice: MARBLE});
  addDrum(builder, shadeSurface(PORTLAND_STONE, 0.86), {radius: 2.1, height: 6.4, glass: LIT_GLASS, y: 2.8});
  addPeristyle(builder, MARBLE, {plan: createCircle(2.9, 14), height: 6.4, columnRadius: 0.26, y: 2.8});
  builder.addCylinder(PORTLAND_STONE, {radius: 2.5, height: 2.8, y: 9.2});
  builder.repeatAround({count: 4, radius: 2.5, y: 10.6}, () => builder.addClock({radius: 0.95}));
  addCornice(builder, MARBLE, {plan: createCircle(2.5), y: 11.8});
  addDome(builder, GREEN_COPPER, {radius: 2.55, height: 3.6, shape: 'pointed', ribs: shadeSurface(GREEN_COPPER, 1.15), y: 12.3});
  builder.addCylinder(MARBLE, {radius: 0.7, height: 1.5, y: 15.4});
  addFigure(builder, MARBLE, {height: 3.6, isRobed: true, leftArm: 'staff', y: 16.9});
}

function addCenterBlock(builder: Builder): void {
  addBlock(builder, PORTLAND_STONE, {...CENTER, ...GEORGIAN_STYLE});
  addHipRoof(builder, BLUE_SLATE, {width: 9.4, depth: 9.4, height: 1.6, y: CENTER.height});
  addPortico(builder, MARBLE, {width: 8, depth: 2.4, height: 6.6, count: 4, roof: BLUE_SLATE, z: 5.5});
  builder.repeatAlong({length: 10, count: 3, includesEnds: true, y: CENTER.height, z: 5.2}, () => addFigure(builder, MARBLE, {height: 2.3, isRobed: true}));
  builder.addAtPose({y: CENTER.height, scale: 1.12}, () => addDomedTower(builder));
}

function addArcadedWing(builder: Builder): void {
  addRange(builder, PORTLAND_STONE, {...GEORGIAN_STYLE, width: 6, depth: 8, height: 7, roof: BLUE_SLATE, roofHeight: 2});
  builder.addFeature(() => builder.addPanel(LIT_GLASS, {width: 5.6, height: 3.4, z: 4.1}));
  addArcade(builder, PORTLAND_STONE, {length: 5.6, height: 3.8, depth: 0.7, count: 4, z: 4.5});
  addRailing(builder, MARBLE, {length: 5.6, thickness: 0.17, y: 7, z: 4.2});
}

/** Each end pavilion carries the arms of Ireland between two supporters. */
function addEndPavilion(builder: Builder): void {
  addBlock(builder, PORTLAND_STONE, {...PAVILION, ...GEORGIAN_STYLE});
  addColonnade(builder, MARBLE, {length: 1.9, count: 2, height: 7.8, columnRadius: 0.36, z: 6.3});
  builder.addAtPose({y: PAVILION.height}, () => {
    addBalustrade(builder, MARBLE, {plan: PAVILION.plan});
    addHipRoof(builder, BLUE_SLATE, {width: 4, depth: 10, height: 1.4});
    builder.repeatAt(PAVILION.plan, () => addFinial(builder, MARBLE, {height: 2}));
    addCoatOfArms(builder, MARBLE, {height: 2.6, y: 0.5, z: 5.8});
    builder.mirrorX(() => addAnimal(builder, MARBLE, {species: 'lion', height: 1.1, stance: 'rearing', x: 1.4, y: 0.5, z: 5.8, yaw: -90}));
  });
}

export const customHouse: Landmark = {
  site: 'waterfront',
  floodlight: 0xe4ffe4,
  maxHiddenFraction: 0.1,
  build(builder) {
    addCenterBlock(builder);
    builder.mirrorX(() => {
      builder.addAtPose({x: 8.2}, () => addArcadedWing(builder));
      builder.addAtPose({x: WIDTH / 2 - 2.8}, () => addEndPavilion(builder));
    });
    addUplights(builder, {plan: createRectangle(WIDTH, 12)});
  },
};
