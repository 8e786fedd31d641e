import {type Builder, createCircle, createEllipse, createRectangle, getSine, listPoints, type Model, type Span, type Surface} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addArcade,
  addBalustrade,
  addBarrelRoof,
  addBlock,
  addCrenellations,
  addCupola,
  addDeck,
  addDiagrid,
  addDome,
  addDrum,
  addEquestrian,
  addFerrisWheel,
  addFigure,
  addGeodesicDome,
  addGlassTower,
  addHungCurves,
  addMasonryArches,
  addMinaret,
  addObelisk,
  addPagoda,
  addPedestal,
  addPediment,
  addPeristyle,
  addPier,
  addPodium,
  addPortal,
  addPortico,
  addSetbacks,
  addShell,
  addSpire,
  addStadium,
  addStairs,
  addStayCables,
  addTrussSpan,
  BRONZE,
  CONCRETE,
  type GlassTowerOptions,
  GOLD,
  GRANITE,
  GREEN_COPPER,
  LIMESTONE,
  LIT_GLASS,
  MARBLE,
  PALE_STONE,
  RED_BRICK,
  SLATE,
  STEEL,
  TERRACOTTA,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const BLUE_GLASS: Surface = {color: 0x6ca0c8, material: 'curtainWall'};
const VERMILION: Surface = {color: 0xd8402e, material: 'wood'};
const SPAN: Span = {length: 30, deck: {height: 2, width: 5}};

function addDomes(builder: Builder): void {
  addDome(builder, GREEN_COPPER, {radius: 3, shape: 'pointed', ribs: MARBLE, finial: 'cross', x: -7});
  addDome(builder, VERMILION, {radius: 3, shape: 'onion', stripes: MARBLE, finial: 'star'});
  addDome(builder, MARBLE, {radius: 3, shape: 'bulbous', finial: 'crescent', x: 7});
  addCupola(builder, LIMESTONE, {radius: 2, height: 3, roof: SLATE, shape: 'bell', x: 13});
}

function addSpires(builder: Builder): void {
  addSpire(builder, LIMESTONE, {radius: 2.5, height: 18, ribs: PALE_STONE, pinnacles: PALE_STONE, x: -7});
  addMinaret(builder, MARBLE, {radius: 1, height: 26, balconyCount: 3, roof: SLATE});
  addMinaret(builder, LIMESTONE, {radius: 1.3, height: 22, cap: 'bulb', sides: 8, x: 6});
  addObelisk(builder, GRANITE, {width: 2.4, height: 20, x: 12});
}

function addTemple(builder: Builder): void {
  addPodium(builder, MARBLE, {plan: createRectangle(12, 18), height: 1});
  addPeristyle(builder, MARBLE, {plan: createRectangle(10, 16), height: 7, y: 1});
  addPediment(builder, MARBLE, {width: 11.6, depth: 17.4, roof: TERRACOTTA, y: 8});
}

function addCapitol(builder: Builder): void {
  const plan = createRectangle(22, 11);
  addBlock(builder, MARBLE, {plan, height: 8, cornice: MARBLE, windows: {storeyHeight: 3}});
  addBalustrade(builder, MARBLE, {plan, y: 8});
  addArcade(builder, MARBLE, {length: 10, height: 2, depth: 2.6, count: 5, z: 6.8});
  addStairs(builder, GRANITE, {width: 6, height: 2, depth: 3, z: 8.1});
  addPortico(builder, MARBLE, {width: 10, depth: 2.6, height: 5.5, count: 6, y: 2, z: 5.5});
  addDrum(builder, MARBLE, {radius: 3.8, height: 6.5, y: 8});
  addPeristyle(builder, MARBLE, {plan: createCircle(4.5, 20), height: 5, y: 8});
  addDome(builder, GREEN_COPPER, {radius: 3.9, ribs: MARBLE, finial: 'spike', y: 14.5});
}

function addKeep(builder: Builder): void {
  const plan = createRectangle(10, 10);
  addBlock(builder, RED_BRICK, {plan, height: 9, decorateFacade: () => addPortal(builder, LIMESTONE, {width: 4, height: 6, shape: 'ogee'})});
  addCrenellations(builder, RED_BRICK, {plan, y: 9});
}

function addTowers(builder: Builder): void {
  const tiers = [18, 12, 6].map((height, index) => ({width: 11 - index * 3, height}));
  const braced: GlassTowerOptions = {plan: createRectangle(9, 9), height: 36, roofSlope: 0.7, cornerPosts: STEEL, x: 17};
  addSetbacks(builder, LIMESTONE, {tiers, windows: {}, piers: PALE_STONE, x: -19});
  addGlassTower(builder, BLUE_GLASS, {plan: createRectangle(10, 10, 1.5), height: 48, twist: 90, taper: listPoints([0, 1], [1, 0.6]), mullions: STEEL});
  addGlassTower(builder, BLUE_GLASS, braced);
  addDiagrid(builder, STEEL, {...braced, tierCount: 4, thickness: 0.4});
}

function addShells(builder: Builder): void {
  for (const size of [1, 0.75, 0.5]) addShell(builder, MARBLE, {width: 12, height: 14, depth: 10, overhang: 4, glass: LIT_GLASS, z: (1 - size) * 22, scale: size});
}

function addStatues(builder: Builder): void {
  addFigure(builder, GREEN_COPPER, {height: 10, isRobed: true, rightArm: 'raised', leftArm: 'bent', addToRightHand: () => builder.addSphere(GOLD, {radius: 0.5, y: 0.7}), x: -14});
  addFigure(builder, GOLD, {height: 10, isRobed: true, hasWings: true, rightArm: 'pointing', x: -7});
  addFigure(builder, BRONZE, {height: 10, stance: 'striding', hasCloak: true, leftArm: 'onHip', rightArm: 'staff'});
  addFigure(builder, MARBLE, {height: 10, stance: 'seated', isRobed: true, leftArm: 'resting', rightArm: 'resting', x: 7});
  addFigure(builder, GOLD, {height: 10, stance: 'crossLegged', leftArm: 'resting', rightArm: 'bent', x: 13});
}

function addAnimalStatues(builder: Builder): void {
  addPedestal(builder, GRANITE, {width: 4, depth: 8, height: 3});
  addEquestrian(builder, GREEN_COPPER, {height: 9, stance: 'rearing', y: 3});
  addEquestrian(builder, BRONZE, {height: 9, x: -11, yaw: 90});
  addAnimal(builder, LIMESTONE, {species: 'lion', height: 5, stance: 'lying', x: 10});
}

function addArchSpan(builder: Builder): void {
  addDeck(builder, STEEL, SPAN);
  addHungCurves(builder, STEEL, {from: [-15, -2], to: [15, -2], rise: 13, deck: SPAN.deck, thickness: 0.8});
}

function addCableStayedSpan(builder: Builder): void {
  addDeck(builder, CONCRETE, SPAN);
  addPier(builder, CONCRETE, {width: 2, depth: 6, top: 1.4});
  builder.mirrorZ(() => {
    builder.addBeam(CONCRETE, {from: [0, 1, 3], to: [0, 20, 0], thickness: 0.9});
    builder.mirrorX(() => addStayCables(builder, STEEL, {pylon: listPoints([0, 14, 0.9], [0, 19, 0]), anchors: listPoints([3, 2, 2.5], [14, 2, 2.5]), count: 7}));
  });
}

function addTrussBridge(builder: Builder): void {
  addDeck(builder, GREEN_COPPER, SPAN);
  addTrussSpan(builder, GREEN_COPPER, {...SPAN, getHeight: fraction => 1 + 5 * getSine(fraction * 180)});
}

function addMasonrySpan(builder: Builder): void {
  addDeck(builder, LIMESTONE, SPAN);
  addMasonryArches(builder, LIMESTONE, {...SPAN, count: 4});
}

/** A short example of each family of parts. `npm run models -- parts` draws them. */
export const PART_SAMPLES: Record<string, Model['build']> = {
  domes: addDomes,
  geodesicDome: builder => addGeodesicDome(builder, BLUE_GLASS, {radius: 10, height: 15, struts: STEEL}),
  spires: addSpires,
  temple: addTemple,
  capitol: addCapitol,
  keep: addKeep,
  pagoda: builder => addPagoda(builder, VERMILION, {width: 10, topWidth: 7, storeys: 3, storeyHeight: 5.5, overhang: 3, sides: 8, roof: GREEN_COPPER}),
  barrelRoof: builder => addBarrelRoof(builder, BLUE_GLASS, {width: 10, depth: 16, height: 5, ribs: STEEL}),
  towers: addTowers,
  shells: addShells,
  stadium: builder => addStadium(builder, CONCRETE, {plan: createEllipse(30, 24), height: 6, standDepth: 5, seats: VERMILION, roof: WHITE_PAINT}),
  ferrisWheel: builder => addFerrisWheel(builder, STEEL, {radius: 16, cabinCount: 24, cabins: [WHITE_PAINT, VERMILION], rimLight: 0x60a0ff}),
  statues: addStatues,
  animalStatues: addAnimalStatues,
  archSpan: addArchSpan,
  cableStayedSpan: addCableStayedSpan,
  trussSpan: addTrussBridge,
  masonrySpan: addMasonrySpan,
};
