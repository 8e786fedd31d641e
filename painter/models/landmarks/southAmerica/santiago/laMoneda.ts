import {type Builder, createRectangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {
  addBalcony,
  addBalustrade,
  addBlock,
  addCapitolWing,
  addFlagpole,
  addPinnacle,
  addPortal,
  addPortico,
  addUplights,
  addWindowGrid,
  CHILEAN_FLAG,
  GRANITE,
  LAWN,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

const WHITE_STUCCO: Surface = {color: 0xf2f0e8, material: 'plaster'};
const ROOF: Surface = {color: 0x8c8478, material: 'roof'};

const PALACE = {width: 33, depth: 18, height: 7};
const RANGE_DEPTH = 4;
const FRONT_Z = PALACE.depth / 2;

function addRanges(builder: Builder): void {
  const wing = {height: PALACE.height, roof: ROOF};
  builder.mirrorZ(() => addCapitolWing(builder, WHITE_STUCCO, {...wing, width: PALACE.width, depth: RANGE_DEPTH, z: FRONT_Z - RANGE_DEPTH / 2}));
  builder.repeatAlong({length: PALACE.width - RANGE_DEPTH, count: 2, includesEnds: true}, () =>
    addCapitolWing(builder, WHITE_STUCCO, {...wing, width: RANGE_DEPTH, depth: PALACE.depth - RANGE_DEPTH * 2}),
  );
  builder.mirrorX(() => {
    for (const x of [5, 9.6]) addTree(builder, {species: 'tropical', radius: 2.4, x, z: -1.6});
  });
}

function addFront(builder: Builder): void {
  builder.addFeature(() => builder.repeatAlong({length: PALACE.width, count: 16, includesEnds: true}, () => addPinnacle(builder, WHITE_STUCCO, {height: 1.9, y: PALACE.height})));
  builder.repeatAlong({length: PALACE.width - 0.6, spacing: 1.8}, () => addBalcony(builder, WHITE_STUCCO, {width: 1.2, y: 3.9}));
  addBlock(builder, WHITE_STUCCO, {plan: createRectangle(8, 2.6), height: 10.6, cornice: WHITE_STUCCO});
  addBalustrade(builder, WHITE_STUCCO, {plan: createRectangle(8, 2.6), y: 10.6});
  builder.repeatAlong({length: 8, count: 3, includesEnds: true}, () => addPinnacle(builder, WHITE_STUCCO, {height: 3, radius: 0.4, y: 10.6, z: 1.2}));
  builder.addAtPose({z: 1.3}, () => {
    addPortico(builder, WHITE_STUCCO, {width: 7.6, depth: 1, height: 7.2, count: 4, columnRadius: 0.34});
    addPortal(builder, GRANITE, {width: 2.8, height: 4.2});
    addWindowGrid(builder, {width: 6.6, height: 2.6, spacing: 2.2, fill: [0.45, 0.8], glass: LIT_GLASS, y: 4.5});
    addBalcony(builder, WHITE_STUCCO, {width: 6.6, y: 4.6});
  });
  addFlagpole(builder, {height: 6, pattern: CHILEAN_FLAG, flagWidth: 5, y: 10.6});
}

export const laMoneda: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xfff4e4,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -2}, () => {
      addRanges(builder);
      builder.addAtPose({z: FRONT_Z}, () => addFront(builder));
      builder.mirrorX(() => {
        builder.addBox(LAWN, {width: 11, height: 0.3, depth: 3.4, x: 10.6, z: FRONT_Z + 3});
        for (const x of [8, 14]) addFlagpole(builder, {height: 5, pattern: CHILEAN_FLAG, x, z: FRONT_Z + 4});
      });
      addUplights(builder, {plan: createRectangle(PALACE.width, PALACE.depth)});
    });
  },
};
