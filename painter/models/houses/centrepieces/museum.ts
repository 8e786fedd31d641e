import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {
  addDomedDrum,
  addHall,
  addPorch,
  addTimberHall,
  CIVIC_STOREY_HEIGHT,
  type CivicDesign,
  type CivicStyle,
  createCentrepiece,
  createGardenCentrepiece,
  createMass,
  type Dimensions,
  getRoofRise,
  type Palette,
} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addBlock, addFountain, addPortal, addUplights, CONCRETE, LIMESTONE, LIT_GLASS, MARBLE, PALE_STONE} from '@veduta/painter/models/parts';

const WING = {width: 5.5, depth: 13};
const GALLERY_DEPTH = 6.5;

/** Three ranges around a forecourt with a fountain, perhaps under a dome. */
export function createMuseum(style: CivicStyle): Centrepiece {
  return {...createCentrepiece(style, buildMuseum), apron: 'garden'};
}

function buildMuseum(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const gallery = createMass(design, {width: random.nextBetween(21, 28), depth: GALLERY_DEPTH, height: random.nextInteger(2, 3) * CIVIC_STOREY_HEIGHT + 0.8});
  const wing = createMass(design, {...WING, height: gallery.height - random.nextInteger(0, 1) * CIVIC_STOREY_HEIGHT - 0.2});

  builder.addAtPose({z: (GALLERY_DEPTH - WING.depth) / 2 - 0.3}, () => {
    addHall(builder, gallery, 'hip');
    addPorch(builder, gallery);
    if (random.nextBoolean()) addDomedDrum(builder, design, {radius: 2.7, height: getRoofRise(gallery) + 2.4, finial: 'spike', y: gallery.height});
  });
  builder.mirrorX(() => builder.addAtPose({x: (gallery.width - WING.width) / 2 + 0.4}, () => addHall(builder, wing, 'frontGable')));
  addFountain(builder, design.trim, {radius: 1.8, z: WING.depth / 2 - 0.5});
  addUplights(builder, {plan: createRectangle(gallery.width, WING.depth)});
}

/** An East Asian museum: a stone block and two pavilions, each under a timber storey with a curved roof. */
export function createRoofedMuseum(palette: Palette): Centrepiece {
  return createGardenCentrepiece(palette, (builder, finishes) => {
    const {random} = builder;
    const stone = random.pickItem([PALE_STONE, LIMESTONE, CONCRETE]);
    const [width, height] = [random.nextBetween(11, 16), random.nextBetween(6, 9.5)];

    function addPavilion(size: Dimensions): void {
      addBlock(builder, stone, {plan: createRectangle(size.width, size.depth), height: size.height, cornice: MARBLE, piers: MARBLE, windows: {spacing: 2, storeyHeight: 3.4}});
      builder.addAtPose({y: size.height}, () => addTimberHall(builder, createMass(finishes, {width: size.width - 2.4, depth: size.depth - 2.6, height: 2.4}), 1));
    }

    addPavilion({width, depth: 10, height});
    builder.addBox(stone, {width: 5.2, height: 5.2, depth: 1.6, z: 5});
    addPortal(builder, MARBLE, {width: 3.6, height: 4.6, door: LIT_GLASS, z: 5.8});
    builder.mirrorX(() => builder.addAtPose({x: width / 2 + 3.4}, () => addPavilion({width: 7, depth: 7.4, height: height * 0.55})));
    addUplights(builder, {plan: createRectangle(width + 14, 10)});
  });
}
