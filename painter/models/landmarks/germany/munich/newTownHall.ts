import {type Builder, createCircle, createRectangle, type Facade, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBlock,
  addColumn,
  addFigure,
  addGableRoof,
  addGothicStage,
  addPedestal,
  addPinnacle,
  addPinnacledButtress,
  addPortal,
  addRange,
  addSpire,
  addStatuette,
  addTurret,
  addUplights,
  addWindow,
  BRONZE,
  DARK_OPENING,
  GOLD,
  type GothicStyle,
  GREEN_COPPER,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

const SHELL_LIMESTONE: Surface = {color: 0xcfc4ac, material: 'stone'};
const TRACERY = shadeSurface(SHELL_LIMESTONE, 1.12);
const ROOF_TILES: Surface = {color: 0xa85c48, material: 'tile'};
const GERANIUMS: Surface = {color: 0xe83848, material: 'foliage'};
const DANCER_COLORS = [0xe03c3c, 0xf8d048, 0x58a0e8, 0xe03c3c];
const GOTHIC: GothicStyle = {trim: TRACERY, glass: LIT_GLASS};

const RANGE = {width: 36, depth: 9, height: 13, roofHeight: 5.5};
const ARCADE_HEIGHT = 3.8;
const TOWER = {width: 6, height: 24, x: -4.5, z: 3};
const CLOCK_STAGE = {width: 5.2, height: 6};
const GABLES = [
  {x: 8.5, width: 7.5, height: 8},
  {x: -12.6, width: 5, height: 5.6},
];

function decorateFacade(builder: Builder, {width}: Facade): void {
  builder.repeatAlong({length: width, spacing: 2.4}, () => {
    addWindow(builder, {width: 1.6, height: ARCADE_HEIGHT - 0.6, shape: 'pointed', glass: DARK_OPENING, frame: TRACERY});
    for (const y of [4.6, 7.4, 10.2]) addWindow(builder, {width: 1.25, height: 1.9, shape: 'pointed', frame: TRACERY, hasBars: true, y});
    builder.addFeature(() => [4.1, 6.9].forEach(y => builder.addBox(GERANIUMS, {width: 1.5, height: 0.5, depth: 0.8, y})));
  });
  builder.repeatAlong({length: width, spacing: 2.4, includesEnds: true}, () => addPinnacledButtress(builder, TRACERY, {width: 0.6, height: RANGE.height}));
}

function addPinnacledGable(builder: Builder, width: number, height: number): void {
  addGableRoof(builder, ROOF_TILES, {width: width - 1, depth: 4, height: height * 0.66, overhang: 0, z: -2.3});
  builder.repeatAlong({length: width, count: 5}, bay => {
    const stepHeight = height * (1 - Math.abs(bay.x / width) * 1.7);
    builder.addBox(SHELL_LIMESTONE, {width: bay.width, height: stepHeight, depth: 0.7});
    addWindow(builder, {width: bay.width * 0.45, height: stepHeight * 0.62, shape: 'pointed', y: 0.5, z: 0.35});
    addPinnacle(builder, TRACERY, {height: 2.2, y: stepHeight});
  });
}

/** Two stages of painted dancers under a copper canopy. */
function addGlockenspiel(builder: Builder): void {
  const stageHeight = 3;
  for (const y of [0, stageHeight]) {
    builder.addCylinder(GREEN_COPPER, {radius: 2, topRadius: 2.4, height: 0.7, sides: 8, y});
    builder.addCylinder(DARK_OPENING, {radius: 1.4, height: stageHeight, sides: 8, y});
    builder.repeatAround({count: 4, radius: 1.85, sweep: 120, y: y + 0.7}, index => addStatuette(builder, {color: DANCER_COLORS[index], material: 'gloss'}, {height: 1.7}));
  }
  builder.repeatAround({count: 3, radius: 2.15, sweep: 160}, () => builder.addCylinder(GREEN_COPPER, {radius: 0.14, height: stageHeight * 2}));
  addSpire(builder, GREEN_COPPER, {radius: 2.4, height: 3.8, y: stageHeight * 2});
  builder.addLight({radius: 7, y: stageHeight, z: 4});
}

function addTower(builder: Builder): void {
  const plan = createRectangle(TOWER.width, TOWER.width);
  const clockPlan = createRectangle(CLOCK_STAGE.width, CLOCK_STAGE.width);
  for (const y of [0, TOWER.height / 2]) addGothicStage(builder, SHELL_LIMESTONE, {...GOTHIC, plan, height: TOWER.height / 2, spacing: 1.8, y});
  addPortal(builder, TRACERY, {width: 4.2, height: 5.4, shape: 'pointed', z: TOWER.width / 2 + 0.1});
  builder.addAtPose({y: 12.4, z: TOWER.width / 2}, () => addGlockenspiel(builder));
  addBlock(builder, SHELL_LIMESTONE, {plan: clockPlan, height: CLOCK_STAGE.height, cornice: TRACERY, y: TOWER.height});
  builder.forEachFacade(clockPlan, () => builder.addClock({radius: 1.6, rim: GOLD, y: TOWER.height + 3}));
  builder.addAtPose({y: TOWER.height + CLOCK_STAGE.height}, () => {
    addBalustrade(builder, TRACERY, {plan: clockPlan});
    builder.repeatAt(clockPlan, () => addPinnacle(builder, TRACERY, {height: 5, radius: 0.55}));
    addGothicStage(builder, SHELL_LIMESTONE, {...GOTHIC, plan: createCircle(2.2, 8), height: 5.5, spacing: 2, buttressWidth: 0.5, hasGables: true});
    addGothicStage(builder, SHELL_LIMESTONE, {...GOTHIC, plan: createCircle(1.35, 8), height: 4.2, spacing: 2, buttressWidth: 0.35, y: 5.5});
    addSpire(builder, GREEN_COPPER, {radius: 1.3, height: 5.5, ribs: TRACERY, y: 9.7});
    addFigure(builder, BRONZE, {height: 1.9, isRobed: true, leftArm: 'outstretched', rightArm: 'outstretched', y: 15});
  });
}

function addMarianColumn(builder: Builder): void {
  addPedestal(builder, TRACERY, {width: 2.2, height: 1.8});
  addColumn(builder, {color: 0xc08070, material: 'stone'}, {height: 6.4, y: 1.8});
  addFigure(builder, GOLD, {height: 2.6, isRobed: true, leftArm: 'bent', y: 8.2});
}

export const newTownHall: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffc070,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    addRange(builder, SHELL_LIMESTONE, {
      ...RANGE,
      roof: ROOF_TILES,
      cornice: TRACERY,
      isHipped: true,
      dormerRowCount: 1,
      decorateFacade: facade => decorateFacade(builder, facade),
    });
    for (const {x, width, height} of GABLES) builder.addAtPose({x, y: RANGE.height, z: RANGE.depth / 2}, () => addPinnacledGable(builder, width, height));
    builder.mirrorX(() => addTurret(builder, TRACERY, {radius: 1.1, height: 16, capHeight: 5, x: RANGE.width / 2, z: RANGE.depth / 2}));
    builder.addAtPose({x: TOWER.x, z: TOWER.z}, () => addTower(builder));
    builder.addAtPose({x: 8, z: 10}, () => addMarianColumn(builder));
    addUplights(builder, {plan: createRectangle(RANGE.width, RANGE.depth)});
  },
};
