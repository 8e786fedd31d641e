import {type Builder, createRectangle, insetPolygon, type Landmark, listPoints, shadeSurface, type Surface, toDegrees} from '@veduta/painter/models/kit';
import {addStatuetteRow, TERRACOTTA, TIMBER} from '@veduta/painter/models/parts';

const ADOBE: Surface = {color: 0xd8b888, material: 'brick'};
const PACKED_CLAY: Surface = {color: 0xe8d0a4, material: 'plaster'};
const ADOBE_JOINT = shadeSurface(ADOBE, 0.66);

const TERRACE_HEIGHT = 2.5;
/** From the bottom up. The platforms shift towards the far left, as the mound does. */
const TERRACES = [
  {width: 33, depth: 22, x: 0, z: 0},
  {width: 28, depth: 17, x: -1.4, z: -1.4},
  {width: 22.5, depth: 13.4, x: -3, z: -2.2},
  {width: 17, depth: 10, x: -4.4, z: -2.8},
  {width: 11, depth: 6.6, x: -6, z: -3.4},
];
const WALL_BATTER = 0.5;

/** Two courses of bricks that stand on end and lean in opposite directions. */
function addUprightCourses(builder: Builder, length: number): void {
  builder.place({pitch: -toDegrees(Math.atan(WALL_BATTER / TERRACE_HEIGHT))}, () => {
    builder.repeatAlong({length, spacing: 0.6, y: 0.2}, () => builder.addPanel(ADOBE_JOINT, {width: 0.16, height: 0.9, roll: 9}));
    builder.repeatAlong({length, spacing: 0.6, y: 1.35}, () => builder.addPanel(ADOBE_JOINT, {width: 0.16, height: 0.9, roll: -9}));
  });
}

function addPlatform(builder: Builder, width: number, depth: number): void {
  const plan = createRectangle(width, depth);
  builder.addLoft(ADOBE, {plan, rings: listPoints([0, 0], [TERRACE_HEIGHT, WALL_BATTER])});
  builder.addPrism(PACKED_CLAY, {plan: insetPolygon(plan, WALL_BATTER + 0.3), height: 0.12, y: TERRACE_HEIGHT});
  builder.addExtrusion(PACKED_CLAY, {outline: listPoints([4, 0], [-2, TERRACE_HEIGHT], [-3.4, TERRACE_HEIGHT], [-3.4, 0]), depth: 1.8, z: depth / 2 + 0.3});
  builder.addFeature(() => builder.forEachFacade(plan, facade => addUprightCourses(builder, facade.width - 1.4)));
  builder.forEachFacade(plan, () => builder.addLight({radius: 9, intensity: 1.4, y: 1, z: 2}));
}

function addExcavatedRooms(builder: Builder): void {
  const room = createRectangle(3, 2.6);
  builder.repeatAlong({length: 10.2, count: 3, x: 10, y: TERRACE_HEIGHT, z: 8.8}, () => {
    builder.addPrism(ADOBE, {plan: room, holes: [insetPolygon(room, 0.4)], height: 1});
    builder.addLathe(TERRACOTTA, {profile: listPoints([0.25, 0], [0.6, 0.7], [0.25, 1.3], [0.38, 1.5])});
  });
}

function addSummitShelter(builder: Builder): void {
  builder.repeatAt(createRectangle(4, 2.6), () => builder.addCylinder(TIMBER, {radius: 0.15, height: 2.4}));
  builder.addBox({color: 0xb89850, material: 'fabric'}, {width: 5, height: 0.25, depth: 3.4, y: 2.4});
  addStatuetteRow(builder, TERRACOTTA, {length: 2, count: 3, height: 1.8, x: 4.4, z: 1});
}

export const huacaPucllana: Landmark = {
  site: 'ground',
  floodlight: 0xffb868,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    TERRACES.forEach(({width, depth, x, z}, level) => builder.place({x, y: level * TERRACE_HEIGHT, z}, () => addPlatform(builder, width, depth)));
    addExcavatedRooms(builder);
    builder.place({x: -7.6, y: TERRACES.length * TERRACE_HEIGHT, z: -3.4}, () => addSummitShelter(builder));
  },
};
