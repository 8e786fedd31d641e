import {type Builder, createRectangle, createRoundedRectangle, type Facade, type Landmark, type Point3, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addShell, addStairs, addStreetLamp, addTowerPod, addWindow} from '@veduta/painter/models/parts';

const SHELL_TILES: Surface = {color: 0xfffaf0, material: 'gloss', floodlight: 0xe8dcc8};
const PINK_GRANITE: Surface = {color: 0xd4a888, material: 'stone', floodlight: 0x906848};
const BROADWALK: Surface = {color: 0xe0bc9c, material: 'paving'};
const TOPAZ_GLASS: Surface = {color: 0x6a4c3c, material: 'window', emission: 0.9};
const BRONZE_LOUVRES: Surface = {color: 0x7c5840, material: 'gloss', floodlight: 0xff9840};

const PODIUM = {length: 33, width: 21, height: 3.6, x: 1.5};
/** The three nested shells that open towards the harbour, at +x. */
const HARBOUR_SHELLS = [
  {x: -1.5, width: 11, height: 20, depth: 7.5, overhang: 5.5, tailHeight: 8.5},
  {x: 4.6, width: 9.8, height: 14.6, depth: 8, overhang: 6, tailHeight: 4},
  {x: 10, width: 8.2, height: 9.8, depth: 7, overhang: 6, tailHeight: 2.5},
];
/** It stands back to back with the tallest shell. */
const ENTRANCE_SHELL = {x: -11.5, width: 10, height: 13, depth: 2.5, overhang: 6, tailHeight: 8.5};

/** The small shells that close the gap between the two back-to-back shells, over a glazed slot. */
function addSideShells(builder: Builder): void {
  const [mainShell] = HARBOUR_SHELLS;
  const saddle: Point3 = [mainShell.x - mainShell.depth, mainShell.tailHeight, 0];
  const tip: Point3 = [-7, 2.8, 5.2];
  const feet = [mainShell, ENTRANCE_SHELL].map(({x, width}): Point3 => [x, 0, width / 2]);
  builder.mirrorZ(() => {
    for (const foot of feet) builder.addFace(shadeSurface(SHELL_TILES, 0.94), [foot, tip, saddle]);
    builder.addFace(TOPAZ_GLASS, [feet[0], tip, feet[1]]);
  });
}

function addHall(builder: Builder): void {
  for (const shell of HARBOUR_SHELLS) addShell(builder, SHELL_TILES, {...shell, glass: BRONZE_LOUVRES, yaw: 90});
  addShell(builder, SHELL_TILES, {...ENTRANCE_SHELL, glass: BRONZE_LOUVRES, yaw: -90});
  addSideShells(builder);
  addTowerPod(builder, PINK_GRANITE, {tiers: [{surface: TOPAZ_GLASS, height: 2.6, radii: [3.9, 1.6]}], x: 12.6});
  builder.repeatAlong({length: 30, count: 3}, () => builder.addLight({radius: 14, color: 0xfff0dc, intensity: 0.5, y: 5, z: 9}));
}

function addGranitePodium(builder: Builder): void {
  const {length, width, height, x} = PODIUM;
  function decorateFacade(facade: Facade): void {
    for (const y of [1, 2.3]) addWindow(builder, {width: facade.width * (0.95 - y * 0.14), height: 0.5, glass: TOPAZ_GLASS, y});
  }
  builder.addPrism(BROADWALK, {plan: createRoundedRectangle(length + 7, width + 3, 3), height: 0.4});
  addBlock(builder, PINK_GRANITE, {plan: createRectangle(length, width, 1.8), height, decorateFacade, x});
  addStairs(builder, PINK_GRANITE, {width: width - 3.6, height, depth: 4.8, x: x - length / 2, yaw: -90});
  builder.addFeature(() => builder.repeatAlong({length, count: 5, y: 0.4, z: width / 2 + 1}, () => addStreetLamp(builder, {scale: 0.7})));
}

export const operaHouse: Landmark = {
  site: 'waterfront',
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    addGranitePodium(builder);
    builder.addAtPose({x: 1, y: PODIUM.height, z: -4.6, yaw: 3}, () => addHall(builder));
    builder.addAtPose({x: 0.5, y: PODIUM.height, z: 5.6, yaw: -3, scale: 0.8}, () => addHall(builder));
  },
};
