import {type Builder, createCircle, createRectangle, type Landmark, listPoints, type Point2, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addBalustrade, addDrum, addFinial, addPortal, addStairs, addUplights, addWindow, DARK_IRON, GOLD, LIT_GLASS, MARBLE} from '@veduta/painter/models/parts';

const RUBBLE_STONE: Surface = {color: 0xd0b898, material: 'stone'};
const DRESSED_STONE: Surface = {color: 0xe8d8bc, material: 'stone'};
const LEAD: Surface = {color: 0x687888, material: 'roof', floodlight: 0x90a0c8};

const RADIUS = 5;
const SHAFT_HEIGHT = 22.4;
const BAY_COUNT = 14;
const MASONRY = {courseCount: 26, stonesPerCourse: 28};
const ARCADE_HEIGHT = 4.8;
const TOP_STOREY = {radius: 4.4, height: 3.4};
const CONE_HEIGHT = 11;
/** Slits low in the shaft give way to rows of small arched windows. */
const WINDOW_RINGS = [
  {y: 7.2, count: 7, width: 0.5, height: 1.5},
  {y: 11.4, count: 7, width: 0.5, height: 1.5},
  {y: 16, count: BAY_COUNT, width: 0.7, height: 1.3},
  {y: 19.3, count: BAY_COUNT, width: 1.05, height: 2},
];

function addShaft(builder: Builder): void {
  const profile = sampleRange(MASONRY.courseCount + 1, (fraction): Point2 => [RADIUS, SHAFT_HEIGHT * fraction]);
  builder.addLathe(() => shadeSurface(RUBBLE_STONE, builder.random.nextBetween(0.9, 1.06)), {profile, sides: MASONRY.stonesPerCourse});
  for (const {y, count, width, height} of WINDOW_RINGS) {
    builder.repeatAround({count, radius: RADIUS, y}, () => addWindow(builder, {width, height, shape: 'round', frame: DRESSED_STONE}));
  }
  for (const y of [14.8, 18.2]) builder.addCylinder(DRESSED_STONE, {radius: RADIUS + 0.18, height: 0.4, y});
  addPortal(builder, MARBLE, {width: 2.8, height: 4.6, y: 1, z: RADIUS});
  addStairs(builder, DRESSED_STONE, {width: 4, height: 1, depth: 2.4, z: RADIUS - 0.4});
}

/** The ring of great arches, the balcony above it, and the conical cap. */
function addCrown(builder: Builder): void {
  const balcony = createCircle(RADIUS + 0.9, BAY_COUNT * 2);
  const coneY = ARCADE_HEIGHT + TOP_STOREY.height;
  const coneProfile = listPoints([TOP_STOREY.radius + 0.7, 0], [TOP_STOREY.radius - 0.2, 1.2], [0.12, CONE_HEIGHT]);
  builder.addCylinder(LIT_GLASS, {radius: RADIUS - 0.6, height: ARCADE_HEIGHT});
  builder.addCylinder(DRESSED_STONE, {radius: RADIUS + 0.45, height: 0.6});
  builder.forEachEdge(createCircle(RADIUS + 0.2, BAY_COUNT), ({width}) =>
    addArcade(builder, DRESSED_STONE, {length: width, height: ARCADE_HEIGHT, depth: 0.6, count: 1, fill: [0.66, 0.76], z: -0.3}),
  );
  builder.addLoft(DRESSED_STONE, {plan: balcony, rings: listPoints([ARCADE_HEIGHT - 0.6, 0.7], [ARCADE_HEIGHT, 0], [ARCADE_HEIGHT + 0.3, 0])});
  addBalustrade(builder, DARK_IRON, {plan: balcony, height: 1, thickness: 0.08, y: ARCADE_HEIGHT + 0.3});
  addDrum(builder, DRESSED_STONE, {...TOP_STOREY, sides: BAY_COUNT, glass: LIT_GLASS, y: ARCADE_HEIGHT});
  builder.addLathe((_row, column) => shadeSurface(LEAD, column % 2 === 0 ? 1 : 1.08), {profile: coneProfile, sides: BAY_COUNT * 2, y: coneY});
  addFinial(builder, GOLD, {height: 4.4, y: coneY + CONE_HEIGHT - 0.5});
}

export const galataTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffb868,
  maxHiddenFraction: 0.3,
  build(builder) {
    addShaft(builder);
    builder.addAtPose({y: SHAFT_HEIGHT}, () => addCrown(builder));
    addUplights(builder, {plan: createRectangle(RADIUS * 2, RADIUS * 2)});
  },
};
