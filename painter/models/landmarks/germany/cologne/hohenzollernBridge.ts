import {type Builder, createParabola, createRectangle, type Deck, type Landmark, listPoints, type Span, type Surface} from '@veduta/painter/models/kit';
import {addEquestrian, addPedestal, addPier, addWindowGrid, GRANITE, GREEN_COPPER, LIT_GLASS, STEEL} from '@veduta/painter/models/parts';

const GREEN_STEEL: Surface = {color: 0x587068, material: 'metal'};
const BALLAST: Surface = {color: 0x94867a, material: 'paving'};
const TRAIN_RED: Surface = {color: 0xdc3030, material: 'gloss'};
const PADLOCK_COLORS = [0xe03848, 0xf0bd45, 0xe878a8, 0xe03848, 0x58a0e0];

/** Each arch's centre and length as fractions of the bridge's length. The middle one is the largest. */
const ARCHES = [
  {center: -0.35, share: 0.3, rise: 9.6},
  {center: 0, share: 0.4, rise: 13.4},
  {center: 0.35, share: 0.3, rise: 9.6},
];
const PANEL_COUNT = 10;
const PORTAL_HEIGHT = 3.4;
const CARRIAGE = {length: 6.4, height: 2.2, width: 1.6, count: 4};

/** Parallel trussed ribs, from which the deck hangs. */
function addTiedArch(builder: Builder, length: number, rise: number, width: number): void {
  const pointCount = PANEL_COUNT + 1;
  const lowerChord = createParabola({from: [-length / 2, 0, 0], to: [length / 2, 0, 0], rise: rise - 1.7, pointCount});
  const upperChord = createParabola({from: [-length / 2, PORTAL_HEIGHT, 0], to: [length / 2, PORTAL_HEIGHT, 0], rise: rise - PORTAL_HEIGHT, pointCount});
  const diagonals = upperChord.map((point, index) => (index % 2 === 0 ? point : lowerChord[index]));
  for (const z of [-width / 2, width / 2]) {
    for (const path of [lowerChord, upperChord]) builder.addWire(GREEN_STEEL, {path, thickness: 0.62, z});
    builder.addFeature(() => {
      builder.addWire(GREEN_STEEL, {path: diagonals, thickness: 0.2, z});
      for (const from of upperChord) builder.addBeam(GREEN_STEEL, {from, to: [from[0], 0, 0], thickness: 0.15, z});
    });
  }
  builder.addTrim(() => upperChord.forEach(([x, y]) => builder.addBeam(GREEN_STEEL, {from: [x, y, -width / 2], to: [x, y, width / 2], thickness: 0.16})));
  builder.addLight({radius: length * 0.7, intensity: 2.4, y: 2, z: width / 2 + 1});
}

function addRailway(builder: Builder, {length, deck}: Span): void {
  builder.addBox(GREEN_STEEL, {width: length, height: 0.9, depth: deck.width + 1, y: -1});
  builder.addBox(BALLAST, {width: length, height: 0.1, depth: deck.width, y: -0.1});
  builder.addFeature(() =>
    builder.mirrorZ(() => {
      for (const offset of [-0.5, 0.5]) builder.addBox(STEEL, {width: length, height: 0.12, depth: 0.14, z: deck.width / 4 + offset});
      builder.repeatAlong({length, spacing: 0.45, z: deck.width / 2 + 0.45}, ({width}) =>
        builder.addBox({color: builder.random.pickItem(PADLOCK_COLORS), material: 'gloss'}, {width, height: builder.random.nextBetween(0.6, 0.9), depth: 0.14, y: -0.1}),
      );
    }),
  );
}

function addCarriage(builder: Builder): void {
  const plan = createRectangle(CARRIAGE.length - 0.25, CARRIAGE.width);
  builder.addPrism(TRAIN_RED, {plan, height: CARRIAGE.height});
  builder.addLoft(STEEL, {plan, rings: listPoints([CARRIAGE.height, 0], [CARRIAGE.height + 0.3, 0.4])});
  builder.forEachFacade(plan, ({width}) => addWindowGrid(builder, {width, height: 1.2, spacing: 1, fill: [0.7, 0.55], glass: LIT_GLASS, y: 0.9}));
}

function addEmperor(builder: Builder, deck: Deck): void {
  addPedestal(builder, GRANITE, {width: 3.6, depth: 2, height: deck.height + 3});
  addEquestrian(builder, GREEN_COPPER, {height: 5, y: deck.height + 3, yaw: 90});
}

export const hohenzollernBridge: Landmark = {
  site: 'span',
  // It carries trains and pedestrians only.
  isFootbridge: true,
  length: [44, 56],
  deck: {height: 2, width: 6.4},
  floodlight: 0xffb050,
  build(builder, span) {
    const {length, deck} = span;
    builder.addAtPose({y: deck.height}, () => {
      addRailway(builder, span);
      for (const {center, share, rise} of ARCHES) builder.addAtPose({x: center * length}, () => addTiedArch(builder, share * length - 0.5, rise, deck.width));
      builder.repeatAlong({length: CARRIAGE.length * CARRIAGE.count, count: CARRIAGE.count, x: -3, y: 0.15, z: deck.width / 4}, () => addCarriage(builder));
    });
    builder.mirrorX(() => {
      for (const fraction of [0.2, 0.5]) addPier(builder, GRANITE, {width: 2.4, depth: deck.width + 1.4, top: deck.height - 1, x: length * fraction});
      builder.mirrorZ(() => builder.addAtPose({x: length / 2 + 2.2, z: deck.width / 2 + 1.4}, () => addEmperor(builder, deck)));
    });
  },
};
