import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, listPoints, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addBlock,
  addColumn,
  addCornice,
  addFigure,
  addFinial,
  addMansardRoof,
  addPeristyle,
  addPortal,
  addUplights,
  addWindow,
  DARK_IRON,
  DARK_OPENING,
  GOLD,
  GREEN_COPPER,
  LIMESTONE,
  LIT_GLASS,
  PALE_STONE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const BRICK: Surface = {color: 0xc06a4c, material: 'brick'};
const TOWER_COPPER: Surface = {color: 0x56706a, material: 'roof', floodlight: 0xfff0d0};
const COPPER_TRIM = shadeSurface(TOWER_COPPER, 1.25);
const WINDOW = {shape: 'round', glass: LIT_GLASS, frame: PALE_STONE, hasBars: true} as const;

const NAVE = {width: 12, depth: 20, height: 11.5, z: -3.5};
const TRANSEPT = {width: 20, depth: 9};
const TOWER = {width: 8, height: 21, z: 9.5};
const BELFRY_HEIGHT = 8.5;
const CLOCK_STAGE_HEIGHT = 7.5;
const ROTUNDA = {radius: 2.7, height: 9};
const CAP_PROFILE = smoothCurve(listPoints([3.3, 0], [2.9, 1.8], [1.6, 3.3], [0.9, 4.3], [1.1, 5.4], [0.45, 6.8], [0.1, 12]), 3);

function addHall(builder: Builder, width: number, depth: number): void {
  const windows: WindowGridStyle = {...WINDOW, spacing: 3, storeyHeight: NAVE.height, fill: [0.44, 0.62]};
  addBlock(builder, BRICK, {plan: createRectangle(width, depth), height: NAVE.height, cornice: PALE_STONE, piers: shadeSurface(BRICK, 1.1), windows});
  addMansardRoof(builder, GREEN_COPPER, {width, depth, height: 6, y: NAVE.height});
}

function addBrickShaft(builder: Builder): void {
  const plan = createRectangle(TOWER.width, TOWER.width);
  addBlock(builder, BRICK, {plan, height: TOWER.height, cornice: PALE_STONE, decorateFacade: () => addWindow(builder, {...WINDOW, width: 2.2, height: 5.2, y: 13.4})});
  addBand(builder, PALE_STONE, {plan, height: 0.7, projection: 0.4, y: NAVE.height - 0.6});
  builder.repeatAt(insetPolygon(plan, 0.4), () => builder.addBox(LIMESTONE, {width: 1.2, height: TOWER.height - 0.4, depth: 1.2}));
  addPortal(builder, PALE_STONE, {width: 4, height: 6, z: TOWER.width / 2});
  builder.addFeature(() => addFigure(builder, GREEN_COPPER, {height: 3.6, hasWings: true, rightArm: 'raised', y: 6.2, z: TOWER.width / 2 + 0.8}));
}

function addCopperStages(builder: Builder): void {
  const belfryPlan = createRectangle(7.2, 7.2);
  const clockPlan = createRectangle(6.4, 6.4);
  const addLouvre = (): void => addWindow(builder, {shape: 'round', glass: DARK_OPENING, frame: COPPER_TRIM, width: 2.4, height: 5.4, y: 1.3});
  const addDial = (): void => builder.addClock({radius: 2.5, dial: DARK_IRON, rim: GOLD, hands: GOLD, y: 3.7});
  addBlock(builder, TOWER_COPPER, {plan: belfryPlan, height: BELFRY_HEIGHT, decorateFacade: addLouvre});
  builder.repeatAt(belfryPlan, () => addColumn(builder, COPPER_TRIM, {height: BELFRY_HEIGHT - 0.4}));
  addCornice(builder, COPPER_TRIM, {plan: belfryPlan, projection: 0.8, y: BELFRY_HEIGHT - 0.4});
  builder.repeatAt(belfryPlan, () => addFinial(builder, GOLD, {height: 2, y: BELFRY_HEIGHT}));
  addBlock(builder, TOWER_COPPER, {plan: clockPlan, height: CLOCK_STAGE_HEIGHT, cornice: COPPER_TRIM, decorateFacade: addDial, y: BELFRY_HEIGHT});
  addBalustrade(builder, GOLD, {plan: clockPlan, thickness: 0.1, y: BELFRY_HEIGHT + CLOCK_STAGE_HEIGHT});
}

/** The open ring of columns around the viewing platform. */
function addRotunda(builder: Builder): void {
  builder.addCylinder(LIT_GLASS, {radius: 0.7, height: ROTUNDA.height - 1});
  addPeristyle(builder, COPPER_TRIM, {plan: createCircle(ROTUNDA.radius, 8), height: ROTUNDA.height, columnRadius: 0.36, spacing: 3});
  builder.addLathe(TOWER_COPPER, {profile: CAP_PROFILE, y: ROTUNDA.height});
  addFinial(builder, GOLD, {height: 3.4, shape: 'cross', y: ROTUNDA.height + 11.4});
  builder.addLight({radius: 9, intensity: 3, y: 3, z: 1.5});
}

export const stMichaelsChurch: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  build(builder) {
    builder.addAtPose({z: NAVE.z}, () => {
      addHall(builder, NAVE.width, NAVE.depth);
      builder.addAtPose({scale: [1, 0.98, 1]}, () => addHall(builder, TRANSEPT.width, TRANSEPT.depth));
    });
    builder.addAtPose({z: TOWER.z}, () => {
      addBrickShaft(builder);
      builder.addAtPose({y: TOWER.height}, () => addCopperStages(builder));
      builder.addAtPose({y: TOWER.height + BELFRY_HEIGHT + CLOCK_STAGE_HEIGHT}, () => addRotunda(builder));
    });
    addUplights(builder, {plan: createRectangle(16, 26)});
  },
};
