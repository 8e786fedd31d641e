import {
  type Builder,
  type Color,
  createRectangle,
  type Deck,
  type Landmark,
  liftPlan,
  listPoints,
  movePolygon,
  PIER_BOTTOM,
  type Span,
  type Surface,
} from '@veduta/painter/models/kit';
import {addDeck, addObelisk, addStayCables} from '@veduta/painter/models/parts';

const PYLON_CONCRETE: Surface = {color: 0xe8e6e2, material: 'concrete'};
const WHITE_CABLE: Surface = {color: 0xffffff, material: 'plaster', floodlight: 0xe0e8ff};
const BLUE_LIGHT: Color = 0x7890ff;

const PYLON = {forkHeight: 20, height: 37, width: 2};
/** The pylons' distance from the middle, as a fraction of the length. */
const PYLON_POSITION = 0.25;
const CABLE_COUNT = 11;

/** An inverted Y, whose tip echoes the obelisk on Bunker Hill. */
function addPylon(builder: Builder, deck: Deck): void {
  const kneeZ = deck.width / 2 + 1.3;
  const legAxis = listPoints([PIER_BOTTOM, kneeZ - 2], [deck.height - 0.6, kneeZ], [PYLON.forkHeight + 1, 0.35]);
  builder.mirrorZ(() => builder.addSkin(PYLON_CONCRETE, {sections: legAxis.map(([y, z]) => liftPlan(movePolygon(createRectangle(PYLON.width, 1.3), 0, z), y))}));
  builder.addBox(PYLON_CONCRETE, {width: PYLON.width - 0.2, height: 1.2, depth: kneeZ * 2, y: deck.height - 1.7});
  addObelisk(builder, PYLON_CONCRETE, {width: PYLON.width + 0.1, height: PYLON.height - PYLON.forkHeight, y: PYLON.forkHeight});
  builder.addLight({radius: 16, color: BLUE_LIGHT, intensity: 3, x: 3, y: deck.height + 4});
  builder.addBeacon({y: PYLON.height, radius: 0.2});
}

/** The main span hangs from both edges, and the back spans from the median. */
function addCables(builder: Builder, {length, deck}: Span): void {
  const pylonX = length * PYLON_POSITION;
  const pylon = listPoints([pylonX, PYLON.forkHeight + 1, 0], [pylonX, PYLON.height - 5, 0]);
  const edgeAnchors = listPoints([pylonX - 2.5, deck.height, deck.width / 2], [0.6, deck.height, deck.width / 2]);
  const medianAnchors = listPoints([pylonX + 2.5, deck.height, 0], [length / 2, deck.height, 0]);
  builder.mirrorZ(() => addStayCables(builder, WHITE_CABLE, {pylon, anchors: edgeAnchors, count: CABLE_COUNT}));
  addStayCables(builder, WHITE_CABLE, {pylon, anchors: medianAnchors, count: CABLE_COUNT});
}

export const zakimBridge: Landmark = {
  site: 'span',
  length: [40, 64],
  deck: {height: 3, width: 7.6},
  floodlight: BLUE_LIGHT,
  build(builder, span) {
    addDeck(builder, PYLON_CONCRETE, span);
    builder.mirrorX(() => {
      builder.addAtPose({x: span.length * PYLON_POSITION}, () => addPylon(builder, span.deck));
      addCables(builder, span);
    });
  },
};
