import {
  type Builder,
  createRectangle,
  type FlagPattern,
  interpolate,
  type Landmark,
  listPoints,
  PIER_BOTTOM,
  type Point3,
  sampleRange,
  type Span,
  type Surface,
} from '@veduta/painter/models/kit';
import {addDeck, addFlagpole, addTruss, addUplights, addWindow, AUSTRALIAN_FLAG, createFlagDisc, DARK_OPENING} from '@veduta/painter/models/parts';

const GREY_STEEL: Surface = {color: 0x74808c, material: 'metal', floodlight: 0x98b8b8};
const MORUYA_GRANITE: Surface = {color: 0xdcc8a8, material: 'stone'};
const [BLACK, YELLOW, RED] = [0x26262c, 0xf8cc30, 0xd0303c];
const ABORIGINAL_FLAG: FlagPattern = {field: [[BLACK], [RED]], charges: [createFlagDisc(YELLOW, [0.5, 0.5], 0.25)]};

const PANEL_COUNT = 18;
const LOWER_CHORD = {end: -0.5, crown: 19.5};
const UPPER_CHORD = {end: 11, crown: 23.5};
const PYLON = {width: 5, depth: 3.2, height: 16};

function addArch(builder: Builder, {length, deck}: Span): void {
  const createChord = (getHeight: (offset: number) => number): Point3[] =>
    sampleRange(PANEL_COUNT + 1, fraction => [(fraction - 0.5) * (length - PYLON.width), getHeight(fraction * 2 - 1), deck.width / 2 + 0.3]);
  const lowerChord = createChord(offset => interpolate(LOWER_CHORD.crown, LOWER_CHORD.end, offset ** 2));
  // The upper chord flattens towards the pylons, which gives the arch its coat-hanger outline.
  const upperChord = createChord(offset => interpolate(UPPER_CHORD.crown, UPPER_CHORD.end, 1.45 * offset ** 2 - 0.45 * offset ** 4));
  builder.mirrorZ(() => {
    addTruss(builder, GREY_STEEL, {lowerChord, upperChord, thickness: 0.62});
    builder.addWire(GREY_STEEL, {path: lowerChord, thickness: 0.95});
    builder.addFeature(() => {
      for (const [x, y, z] of lowerChord) builder.addBeam(GREY_STEEL, {from: [x, y, z], to: [x, deck.height - 0.3, z], thickness: 0.22});
      builder.addWire(GREY_STEEL, {path: upperChord.map(([x, y, z], index) => [x, y, index % 2 === 0 ? z : -z]), thickness: 0.24});
    });
  });
  builder.repeatAlong({length: length * 0.7, count: 3}, () => builder.addLight({radius: 16, color: 0xd8f4ec, y: 11, z: deck.width}));
}

function addPylon(builder: Builder): void {
  const {width, depth, height} = PYLON;
  const plan = createRectangle(width, depth);
  const rings = listPoints(
    [PIER_BOTTOM, -0.4],
    [height - 2.4, 0.2],
    [height - 2.4, 0],
    [height - 1.8, 0],
    [height - 1.8, 0.4],
    [height - 0.5, 0.45],
    [height - 0.5, 0.8],
    [height, 0.8],
  );
  builder.addLoft(MORUYA_GRANITE, {plan, rings});
  builder.forEachFacade(plan, () => {
    addWindow(builder, {width: 1, height: 3, shape: 'round', glass: DARK_OPENING, frame: MORUYA_GRANITE, y: 8.6});
    builder.addFeature(() => builder.addBox(MORUYA_GRANITE, {width: 2, height: 0.6, depth: 0.9, y: 7.9}));
  });
  addUplights(builder, {plan, y: 4});
}

export const harbourBridge: Landmark = {
  site: 'span',
  length: [42, 60],
  deck: {height: 4, width: 6},
  build(builder, span) {
    const {length, deck} = span;
    addDeck(builder, GREY_STEEL, span);
    addArch(builder, span);
    builder.repeatAt(createRectangle(length + 1, deck.width + PYLON.depth), () => addPylon(builder));
    addFlagpole(builder, {height: 4, pattern: AUSTRALIAN_FLAG, y: UPPER_CHORD.crown, z: deck.width / 2});
    addFlagpole(builder, {height: 4, pattern: ABORIGINAL_FLAG, y: UPPER_CHORD.crown, z: -deck.width / 2});
  },
};
