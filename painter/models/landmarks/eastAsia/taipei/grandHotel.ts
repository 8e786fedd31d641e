import {type Builder, createRectangle, insetPolygon, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBand, addBlock, addDoubleEavedRoof, addPalaceHall, addPalaceTerraces, addUplights, GOLD, MARBLE, type PalaceRoofStyle, WHITE_PAINT} from '@veduta/painter/models/parts';

const VERMILION: Surface = {color: 0xdc3428, material: 'plaster'};
const GOLDEN_TILE: Surface = {color: 0xe49c34, material: 'tile'};
const ROOF_STYLE: PalaceRoofStyle = {roof: GOLDEN_TILE, frieze: {color: 0x2c9488, material: 'wood'}, brackets: GOLD, gable: VERMILION};

const BLOCK = {width: 27, depth: 10.5};
const STOREY_COUNT = 7;
const STOREY_HEIGHT = 2;
const PODIUM_HEIGHT = 2.4;
/** The roof is built small and enlarged, so that its eaves and tiles suit a building of this size. */
const ROOF_SCALE = 1.3;

/** Red columns run the full height, in front of a white-edged balcony on every floor. */
function addGuestFloors(builder: Builder): void {
  const plan = createRectangle(BLOCK.width, BLOCK.depth);
  const height = STOREY_COUNT * STOREY_HEIGHT;
  addBlock(builder, shadeSurface(VERMILION, 0.7), {plan: insetPolygon(plan, 0.6), height, windows: {spacing: 2.2, storeyHeight: STOREY_HEIGHT, fill: [0.6, 0.7]}});
  for (let storey = 1; storey < STOREY_COUNT; storey++) {
    addBand(builder, WHITE_PAINT, {plan, height: 0.22, projection: 0.05, y: storey * STOREY_HEIGHT - 0.22});
    addBand(builder, VERMILION, {plan, height: 0.5, projection: 0, y: storey * STOREY_HEIGHT});
  }
  builder.forEachEdge(plan, ({width}) => builder.repeatAlong({length: width, spacing: 2.2}, bay => builder.addCylinder(VERMILION, {radius: 0.38, height, x: -bay.width / 2})));
  addDoubleEavedRoof(builder, {...ROOF_STYLE, width: BLOCK.width / ROOF_SCALE, depth: BLOCK.depth / ROOF_SCALE, roofHeight: 4.6, y: height, scale: ROOF_SCALE});
  addUplights(builder, {plan, y: 2});
}

export const grandHotel: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xffc070,
  maxHiddenFraction: 0.15,
  yaws: [0],
  build(builder) {
    addPalaceTerraces(builder, MARBLE, {plan: createRectangle(30, 17), count: 1, height: PODIUM_HEIGHT, treadDepth: 2.6, stairWidth: 8});
    builder.addAtPose({y: PODIUM_HEIGHT, z: -2}, () => addGuestFloors(builder));
    builder.addAtPose({y: PODIUM_HEIGHT, z: 5.4, scale: 0.8}, () => addPalaceHall(builder, VERMILION, {...ROOF_STYLE, width: 11, depth: 4.4, height: 3.4, roofHeight: 2.4}));
  },
};
