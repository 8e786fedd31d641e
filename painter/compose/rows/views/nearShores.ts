import {addTownBridge} from '@veduta/painter/compose/rows/foreground';
import {listSuitable} from '@veduta/painter/compose/rows/options';
import {getWallPaper} from '@veduta/painter/compose/rows/paperColors';
import type {Crest, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {addCalmWater, addQuayWall} from '@veduta/painter/compose/rows/water';
import {listPoints, smoothStep} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** Adds what stands in front of a skyline's water. `side` is -1 or 1, which mirrors it. */
type AddNearShore = (builder: RowsBuilder, side: number) => void;

interface NearShore {
  addRows?: AddNearShore;
  /** Of the plants in front of it, in view units. */
  frameHeight: number;
  /** The view y at which the open water and its boats end. The default is the bottom of the picture. */
  waterBottom?: number;
}

const BRIDGE_LEVEL = -42;

const addBalustrade: AddNearShore = (builder, side) => {
  const {town} = builder;
  const level = VIEW.bottom + 9;
  builder.addObject({type: 'cutout', id: 'balustrade', width: 2 * SHEET_HALF_WIDTH, height: 9, color: getWallPaper(town).color}, {x: 0, y: level, z: builder.claimDepth()});
  const z = builder.claimDepth(8);
  builder.addObject({type: 'prop', id: 'streetLamp'}, {x: side * 57, y: level, z, scale: 12});
  for (const [x, yaw] of listPoints([33, 0], [40, 180])) {
    builder.addRockingMover({type: 'prop', id: town.activity.pedestrian}, {x: -side * x, y: level - 1, z, yaw: side > 0 ? 180 - yaw : yaw, scale: 10}, {swing: 1.5});
  }
  addQuayWall(builder, level);
};

/** A wooded point of land that reaches in from one side. */
const addHeadland: AddNearShore = (builder, side) => {
  const {trees, streetTree} = builder.town.vegetation;
  [40, 20].forEach((height, index) => {
    const getHeight: Crest = x => VIEW.bottom - 3 + height * smoothStep(5 - 40 * index, 70, x * side);
    const x = side * (64 - index * 14);
    builder.addTree(index === 0 ? streetTree : builder.random.pickItem(trees), 14 - index * 5, {x, y: getHeight(x) - 1, z: builder.claimDepth(10)});
    builder.addSheet({...builder.getLandPaper(index * 2 + 1), getHeight, bottom: VIEW.bottom - 5});
  });
};

const addBreakwater: AddNearShore = (builder, side) => {
  builder.addObject({type: 'prop', id: 'lighthouse'}, {x: side * 52, y: VIEW.bottom + 11, z: builder.claimDepth(14), scale: 3});
  for (const [x, width, height] of listPoints([53, 62, 19], [68, 50, 15], [34, 40, 9])) {
    builder.addObject({type: 'cutout', id: 'peak', width, height, color: 0x6860a0}, {x: side * x, y: VIEW.bottom - 1, z: builder.claimDepth()});
  }
};

const addBridge: AddNearShore = builder => {
  addTownBridge(builder, BRIDGE_LEVEL);
  builder.addMirror(BRIDGE_LEVEL);
  addCalmWater(builder, {top: BRIDGE_LEVEL, bottom: VIEW.bottom, landmarks: []});
  builder.endMirrors();
};

export function listNearShores({town}: RowsBuilder): NearShore[] {
  return listSuitable<NearShore>([
    [{frameHeight: 46}, true],
    [{addRows: addHeadland, frameHeight: 26}, true],
    [{addRows: addBridge, frameHeight: 24, waterBottom: BRIDGE_LEVEL + 12}, (town.terrain.river || town.hasCanals) && !town.landmarks.some(standsInWater)],
    [{addRows: addBalustrade, frameHeight: 22}, true],
    [{addRows: addBreakwater, frameHeight: 18}, town.terrain.coast],
    [{frameHeight: 38}, true],
  ]);
}
