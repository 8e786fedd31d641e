import {type Builder, createRectangle, type Deck, type Landmark, liftPlan, listPoints, movePolygon, PIER_BOTTOM, type Span, type Surface} from '@veduta/painter/models/kit';
import {addDeck, addPier, addStayCables, CONCRETE} from '@veduta/painter/models/parts';

const PYLON_CONCRETE: Surface = {color: 0xeceae4, material: 'concrete'};
const STAY: Surface = {color: 0xf4f8ff, material: 'neon', emission: 0.6};

const PYLON = {height: 30, junctionHeight: 19};
const STAY_COUNT = 8;

/** Two legs splay around the deck and join in a single mast, like a diamond under a needle. */
function addPylon(builder: Builder, deck: Deck): void {
  const legPath = listPoints([PIER_BOTTOM, 1.6], [deck.height, deck.width / 2 + 1.2], [PYLON.junctionHeight, 0.4], [PYLON.height, 0.1]);
  addPier(builder, CONCRETE, {width: 3.4, depth: 6, top: -1});
  builder.mirrorZ(() => builder.addSkin(PYLON_CONCRETE, {sections: legPath.map(([y, z]) => liftPlan(movePolygon(createRectangle(1.4, 1.1), 0, z), y)), creaseAngle: 0}));
  builder.addBox(PYLON_CONCRETE, {width: 1.4, height: 0.9, depth: deck.width + 2, y: deck.height - 1.5});
  builder.addBeacon({y: PYLON.height + 0.3});
  builder.addLight({radius: 14, color: 0xb0c8ff, y: deck.height + 4, z: 5});
}

function addStayFan(builder: Builder, {length, deck}: Span): void {
  const pylon = listPoints([0, PYLON.junctionHeight, 0], [0, PYLON.height - 1, 0]);
  const anchors = listPoints([2, deck.height, deck.width / 2], [length / 4 - 0.3, deck.height, deck.width / 2]);
  addStayCables(builder, STAY, {pylon, anchors, count: STAY_COUNT});
}

export const seaLink: Landmark = {
  site: 'span',
  length: [44, 70],
  deck: {height: 3.4, width: 6},
  floodlight: 0xc0d4ff,
  build(builder, span) {
    addDeck(builder, CONCRETE, span);
    builder.repeatAlong({length: span.length, count: 2}, () => {
      addPylon(builder, span.deck);
      builder.mirrorX(() => builder.mirrorZ(() => addStayFan(builder, span)));
    });
  },
};
