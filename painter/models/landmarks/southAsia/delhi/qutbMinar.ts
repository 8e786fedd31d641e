import {type Builder, createCircle, createRectangle, createStar, interpolate, type Landmark, liftPlan, scalePolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addBalustrade, addBlock, addColumn, addDome, addPortal, DARK_IRON, MARBLE} from '@veduta/painter/models/parts';

const RED_SANDSTONE: Surface = {color: 0xcc7050, material: 'stone'};
const BUFF_SANDSTONE: Surface = {color: 0xdc9c6c, material: 'stone'};
const RUIN_STONE: Surface = {color: 0xc8a888, material: 'stone'};

/** Three fluted sandstone storeys, then two that are banded with marble. */
const STOREYS = [
  {y: 0, height: 21, radius: 5.4, topRadius: 4, surface: BUFF_SANDSTONE, bands: RED_SANDSTONE},
  {y: 21, height: 11.4, radius: 3.8, topRadius: 3.1, surface: RED_SANDSTONE, bands: BUFF_SANDSTONE},
  {y: 32.4, height: 9, radius: 2.9, topRadius: 2.4, surface: RED_SANDSTONE, bands: BUFF_SANDSTONE},
  {y: 41.4, height: 6.4, radius: 2.2, topRadius: 1.9, surface: MARBLE, bands: RED_SANDSTONE},
  {y: 47.8, height: 6.4, radius: 1.7, topRadius: 1.4, surface: RED_SANDSTONE, bands: MARBLE},
];
/** The fractions of a storey's height at which its inscribed bands begin and end. */
const BAND_EDGES = [0, 0.3, 0.38, 0.6, 0.72, 1];
const FLUTED_PLAN = createStar(1, 0.87, 18);

function addCorbelledBalcony(builder: Builder, radius: number): void {
  const corbels = [liftPlan(createStar(radius, radius * 0.9, 18), -1.5), liftPlan(createStar(radius + 0.9, radius + 0.5, 18), -0.2)];
  builder.addSkin(shadeSurface(RED_SANDSTONE, 0.85), {sections: corbels, creaseAngle: 0});
  builder.addCylinder(BUFF_SANDSTONE, {radius: radius + 1, height: 0.3, y: -0.2});
  addBalustrade(builder, RED_SANDSTONE, {plan: createCircle(radius + 0.85, 12), height: 0.8});
  builder.addLight({radius: 9, intensity: 1.4, x: 2, y: 1.4, z: radius + 2});
}

function addTower(builder: Builder): void {
  for (const {y, height, radius, topRadius, surface, bands} of STOREYS) {
    const sections = BAND_EDGES.map(fraction => liftPlan(scalePolygon(FLUTED_PLAN, interpolate(radius, topRadius, fraction)), y + height * fraction));
    builder.addSkin(row => (row % 2 === 0 ? surface : bands), {sections, creaseAngle: 10});
    builder.addAtPose({y: y + height}, () => addCorbelledBalcony(builder, topRadius));
  }
  addPortal(builder, RED_SANDSTONE, {width: 2.4, height: 3.8, shape: 'ogee', z: 5.3});
}

/** The ruined screen of the mosque, with the Iron Pillar before it. */
function addMosqueScreen(builder: Builder): void {
  addArcade(builder, RUIN_STONE, {length: 6, height: 10, depth: 1.5, count: 1, shape: 'ogee', fill: [0.62, 0.86]});
  addArcade(builder, RUIN_STONE, {length: 3.4, height: 5.6, depth: 1.4, count: 1, shape: 'ogee', x: -4.7});
  addColumn(builder, DARK_IRON, {height: 5.4, columnRadius: 0.28, z: 4});
}

function addAlaiDarwaza(builder: Builder): void {
  const decorateFacade = (): void => addPortal(builder, MARBLE, {width: 2.4, height: 3.8, shape: 'ogee'});
  addBlock(builder, RED_SANDSTONE, {plan: createRectangle(5.2, 5.2), height: 4.8, cornice: BUFF_SANDSTONE, decorateFacade});
  addDome(builder, RUIN_STONE, {radius: 2.2, finial: 'spike', y: 4.8});
}

export const qutbMinar: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xffd098,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: 2}, () => addTower(builder));
    builder.addAtPose({x: -6.6, z: 1}, () => addMosqueScreen(builder));
    builder.addAtPose({x: 10.4, z: -1}, () => addAlaiDarwaza(builder));
  },
};
