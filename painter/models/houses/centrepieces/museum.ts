import {addBlockWalls, addEntranceBay, addFrontGable, addLanternTower, addRange, type CivicScheme, createBlock, createCivicBuilding} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addTimberHall, type CivicStyle, createGardenCentrepiece, createMass, type Dimensions, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addBlock, addFountain, addPortal, addUplights, CONCRETE, LIMESTONE, LIT_GLASS, MARBLE, PALE_STONE} from '@veduta/painter/models/parts';

const GALLERY_DEPTH = 7;
const FORECOURT_DEPTH = 5;

/** A gallery under the region's dome or lantern, with low wings around a fountain. */
export function createMuseum(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding(style, buildMuseum), apron: 'garden'};
}

function buildMuseum(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const gallery = createBlock(scheme, {width: random.nextBetween(19, 24), depth: GALLERY_DEPTH, storeys: 2});
  const wing = createBlock(scheme, {width: 5, depth: 5.6, storeys: random.nextInteger(1, 2)});

  builder.addAtPose({z: -FORECOURT_DEPTH / 2}, () => {
    addRange(builder, gallery, {isArcaded: true});
    addLanternTower(builder, scheme, {stageTop: random.nextBetween(14.5, 17), z: -0.2});
    builder.addAtPose({z: GALLERY_DEPTH / 2 + 0.6}, () => addEntranceBay(builder, scheme, {width: 7.2, depth: 4.4}));
    builder.mirrorX(() =>
      builder.addAtPose({x: gallery.width / 2 - 2, z: GALLERY_DEPTH / 2 + 1.6, scale: 1.03}, () => {
        addBlockWalls(builder, wing);
        addFrontGable(builder, wing);
      }),
    );
  });
  addFountain(builder, scheme.trim, {radius: 1.6, z: GALLERY_DEPTH});
  addUplights(builder, {plan: createRectangle(gallery.width, GALLERY_DEPTH + FORECOURT_DEPTH)});
}

/** An East Asian museum: a stone block and two pavilions, under timber storeys with curved roofs. */
export function createRoofedMuseum(palette: Palette): Centrepiece {
  return createGardenCentrepiece(palette, (builder, finishes) => {
    const {random} = builder;
    const stone = random.pickItem([PALE_STONE, LIMESTONE, CONCRETE]);
    const [width, height] = [random.nextBetween(11, 14), random.nextBetween(6, 8.5)];

    function addRoofedBlock(size: Dimensions, tierCount: number): void {
      addBlock(builder, stone, {plan: createRectangle(size.width, size.depth), height: size.height, cornice: MARBLE, piers: MARBLE, windows: {spacing: 2, storeyHeight: 3.4}});
      builder.addAtPose({y: size.height}, () => addTimberHall(builder, createMass(finishes, {width: size.width - 2.4, depth: size.depth - 2.6, height: 3.6}), tierCount));
    }

    addRoofedBlock({width, depth: 11.5, height}, 3);
    builder.addBox(stone, {width: 5.2, height: 5.2, depth: 1.6, z: 5.7});
    addPortal(builder, MARBLE, {width: 3.6, height: 4.6, door: LIT_GLASS, z: 6.5});
    builder.mirrorX(() => builder.addAtPose({x: width / 2 + 2.4}, () => addRoofedBlock({width: 5.6, depth: 6.4, height: height * 0.6}, 1)));
    addUplights(builder, {plan: createRectangle(width + 10, 11)});
  });
}
