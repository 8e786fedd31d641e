import {type Builder, createRectangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addDrum, addGeodesicFrame, addGlassTower, addTowerPod, LAMP_GLASS, LIT_GLASS, type PodTier} from '@veduta/painter/models/parts';

const SHAFT_CONCRETE: Surface = {color: 0xeee6d8, material: 'concrete'};
const MIRROR_GLASS: Surface = {color: 0x84b4d8, material: 'curtainWall'};
const DECK_GLASS: Surface = {color: 0x34485c, material: 'window'};
const DECK_METAL: Surface = {color: 0x68788c, material: 'metal', floodlight: 0x3050a0};
const STRUTS: Surface = {color: 0xe8eef4, material: 'metal', floodlight: 0x90c8ff};

const BALL = {radius: 9, y: 58};
const DECKS: PodTier[] = [
  {surface: DECK_METAL, height: 2.6, radii: [3.6, 6.8]},
  {surface: DECK_GLASS, height: 1.8, radii: [6.8, 7.2]},
  {surface: DECK_METAL, height: 1.2, radii: [7.5, 7.7]},
  {surface: DECK_GLASS, height: 1.8, radii: [7.5, 7.5]},
  {surface: DECK_METAL, height: 1.2, radii: [7.7, 7.5]},
  {surface: DECK_GLASS, height: 1.8, radii: [7.1, 6.6]},
  {surface: DECK_METAL, height: 2.4, radii: [6.7, 3]},
];
const SHAFT_HEIGHT = BALL.y - 6;
/** The mirrored hotel that steps up beside the tower. */
const HOTEL_BLOCKS = [
  {x: 1.5, z: -5, height: 11},
  {x: 5, z: -4, height: 20},
  {x: 8.5, z: -2, height: 15.5},
  {x: 6, z: 1, height: 11.5},
  {x: 9.5, z: 3, height: 7},
];

/** A central shaft and three outer ones, each with a glazed lift. */
function addShafts(builder: Builder): void {
  builder.addCylinder(SHAFT_CONCRETE, {radius: 1.6, height: SHAFT_HEIGHT});
  builder.repeatAround({count: 3, radius: 2.7, yaw: 25}, () => {
    builder.addCylinder(SHAFT_CONCRETE, {radius: 1.05, height: SHAFT_HEIGHT});
    builder.addFeature(() => builder.addBox(DECK_GLASS, {width: 0.7, height: SHAFT_HEIGHT, depth: 0.3, z: 1}));
  });
  builder.addFeature(() => [12, 23, 34, 45].forEach(y => builder.addCylinder(SHAFT_CONCRETE, {radius: 2.7, height: 0.6, y})));
  addDrum(builder, SHAFT_CONCRETE, {radius: 5.2, height: 2.8, sides: 16, glass: LIT_GLASS});
}

export const reunionTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  floodlight: 0xa8a8c0,
  build(builder) {
    builder.addAtPose({x: -4, z: 1}, () => {
      addShafts(builder);
      addTowerPod(builder, DECK_METAL, {tiers: DECKS, y: BALL.y - 6.4});
      addGeodesicFrame(builder, STRUTS, {radius: BALL.radius, height: BALL.radius * 2, nodes: LAMP_GLASS, y: BALL.y - BALL.radius});
    });
    for (const block of HOTEL_BLOCKS) addGlassTower(builder, MIRROR_GLASS, {...block, plan: createRectangle(5.4, 5.4), spandrelFraction: 0.12, litFraction: 0.3});
  },
};
