import {type Builder, createRectangle, type Landmark, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addArcade,
  addCrenellations,
  addPalaceHall,
  addPalaceTerraces,
  addPalaceWall,
  addPedestal,
  addUplights,
  FLAGSTONES,
  GRANITE,
  type PalaceRoofStyle,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const RED_PINE: Surface = {color: 0xb44434, material: 'wood'};
const PALE_GRANITE: Surface = {color: 0xe8e0d0, material: 'stone'};
const GATE_MASONRY: Surface = {color: 0xe8e0d0, material: 'masonry'};
const DANCHEONG_GREEN: Surface = {color: 0x30a088, material: 'wood'};
/** Royal roofs have ridges of white plaster. */
const ROOF_STYLE: PalaceRoofStyle = {
  roof: {color: 0x5c6674, material: 'roof'},
  ridges: WHITE_PAINT,
  fascia: DANCHEONG_GREEN,
  frieze: DANCHEONG_GREEN,
  brackets: {color: 0xf09060, material: 'wood'},
  gable: RED_PINE,
};

const COURT = {width: 30, depth: 26};
const GATE_BASE = {width: 18, depth: 6, height: 5.6};

/** Gwanghwamun: three arches in a granite base, under a two-storey pavilion. */
function addMainGate(builder: Builder): void {
  const {width, depth, height} = GATE_BASE;
  const plan = createRectangle(width, depth);
  addArcade(builder, GATE_MASONRY, {length: 13, height, depth, count: 3, fill: [0.64, 0.76]});
  builder.addBox(shadeSurface(RED_PINE, 0.6), {width: 13, height: height - 1, depth: depth - 2});
  builder.mirrorX(() => {
    builder.addExtrusion(GATE_MASONRY, {outline: listPoints([6.5, 0], [width / 2 + 0.6, 0], [width / 2, height], [6.5, height]), depth});
    addPedestal(builder, PALE_GRANITE, {width: 1.6, depth: 2.2, height: 1.2, x: 12, z: 2.6});
    builder.addFeature(() => addAnimal(builder, PALE_GRANITE, {species: 'lion', height: 1.4, x: 12, y: 1.2, z: 2.6}));
  });
  addCrenellations(builder, GRANITE, {plan, height: 0.6, y: height});
  addPalaceHall(builder, RED_PINE, {...ROOF_STYLE, width: 13, depth: 4.2, height: 2.2, roofHeight: 2.8, y: height});
  addUplights(builder, {plan});
}

/** Geunjeongjeon, on its double terrace. */
function addThroneHall(builder: Builder): void {
  addPalaceTerraces(builder, PALE_GRANITE, {plan: createRectangle(20, 11), count: 2, height: 1.9, treadDepth: 1.5, stairWidth: 4});
  addPalaceHall(builder, RED_PINE, {...ROOF_STYLE, width: 16, depth: 8.4, height: 5, roofHeight: 5.4, y: 3.8});
}

export const gyeongbokgung: Landmark = {
  site: 'ground',
  maxHiddenFraction: 0.05,
  yaws: [0],
  build(builder) {
    const [x, z] = [COURT.width / 2, COURT.depth / 2];
    builder.addBox(FLAGSTONES, {...COURT, height: 0.15});
    builder.mirrorX(() => addPalaceWall(builder, GATE_MASONRY, {path: listPoints([9, z - 1], [x, z - 1], [x, -z], [11, -z]), height: 2.8, coping: ROOF_STYLE.roof}));
    builder.addAtPose({z: z - 1}, () => addMainGate(builder));
    builder.addAtPose({z: -7}, () => addThroneHall(builder));
  },
};
