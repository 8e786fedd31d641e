import {addFlatRoof, BRIGHT_CLOTHS, createGardenCentrepiece, createMass, type Mass} from '@veduta/painter/models/houses/parts';
import {earthHouse} from '@veduta/painter/models/houses/sahelian/earthHouse';
import {addEarthButtresses} from '@veduta/painter/models/houses/sahelian/earthWalls';
import {type Builder, createStar} from '@veduta/painter/models/kit';
import {addDome, addPortal, addUplights, addWindowGrid, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const DEPTH = 11;
const MOTIF_SPACING = 1.5;

/** A row of painted rosettes and lozenges across a wall. */
function addMotifBand(builder: Builder, width: number, y: number): void {
  const paints = builder.random.shuffleItems(BRIGHT_CLOTHS);
  builder.addFeature(() => {
    builder.addPanel(WHITE_PAINT, {width, height: MOTIF_SPACING, y});
    builder.repeatAlong({length: width - 0.8, spacing: MOTIF_SPACING, y: y + MOTIF_SPACING / 2}, ({index}) =>
      builder.addShape(paints[index % 3], {outline: createStar(0.66, 0.42, index % 2 === 0 ? 8 : 2), layer: 2}),
    );
  });
}

function addPaintedBlock(builder: Builder, block: Mass): void {
  const {wall, trim, plan, height} = block;
  builder.addPrism(wall, {plan, height});
  addFlatRoof(builder, block);
  addEarthButtresses(builder, block, 8);
  builder.forEachFacade(plan, ({width}) => {
    addMotifBand(builder, width, height - 2);
    addWindowGrid(builder, {width: width - 1.2, height: height - 2.6, spacing: 2.2, storeyHeight: 3.4, fill: [0.36, 0.45], shape: 'round', frame: trim, y: 0.4});
  });
}

/** A ruler's mud palace with painted friezes, horned corners and a domed gatehouse. */
export const earthPalace = createGardenCentrepiece(earthHouse.palette, (builder, finishes) => {
  const {random} = builder;
  const range = createMass(finishes, {width: random.nextBetween(18, 24), depth: DEPTH, height: random.nextBetween(6, 8.5)});
  const gatehouse = createMass(finishes, {width: 8, depth: 8, height: range.height + random.nextBetween(4.5, 8)});
  addPaintedBlock(builder, range);
  builder.mirrorX(() => addDome(builder, finishes.trim, {radius: 2, x: range.width / 4 + 2, y: range.height}));
  builder.addAtPose({z: 3}, () => {
    addPaintedBlock(builder, gatehouse);
    addDome(builder, finishes.trim, {radius: 3.3, shape: 'pointed', y: gatehouse.height});
    addPortal(builder, finishes.accent, {width: 3.6, height: 4.6, door: LIT_GLASS, z: gatehouse.depth / 2});
  });
  addUplights(builder, {plan: range.plan});
});
