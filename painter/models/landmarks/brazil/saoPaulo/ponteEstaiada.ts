import {type Builder, createRectangle, type Landmark, liftPlan, listPoints, movePolygon, PIER_BOTTOM, type Span, type Surface} from '@veduta/painter/models/kit';
import {addDeck, addStayCables, CONCRETE} from '@veduta/painter/models/parts';

const PYLON_CONCRETE: Surface = {color: 0xe4e0d6, material: 'concrete', floodlight: 0x9890ff};
const YELLOW_STAY: Surface = {color: 0xf8c820, material: 'neon', emission: 0.5};

const MAST_Z = 3.4;
/** `[y, z]` along one leg of the X, from the river bed through the crossing to the top. */
const LEG_PATH = listPoints([PIER_BOTTOM + 0.4, 7.4], [4, 7.4], [27, 0], [35, -MAST_Z], [48, -MAST_Z]);
const STAY_HEIGHTS = {bottom: 34, top: 47};
const STAY_COUNT = 11;

function addPylon(builder: Builder): void {
  const sections = LEG_PATH.map(([y, z]) => liftPlan(movePolygon(createRectangle(1.7, 2), 0, z), y));
  builder.mirrorZ(() => {
    builder.addSkin(PYLON_CONCRETE, {sections, creaseAngle: 0});
    builder.addBeacon({y: 48.3, z: MAST_Z});
    builder.addLight({radius: 18, color: 0x9890ff, x: 4, y: 8, z: 7});
  });
  builder.addBox(PYLON_CONCRETE, {width: 1.4, height: 1.4, depth: 5, y: 41});
  builder.addBox(PYLON_CONCRETE, {width: 1.4, height: 1.4, depth: 10.4, y: 10});
}

/** Each fan crosses to the far edge of the deck, so that the two weave into a net. */
function addStayFan(builder: Builder, {length, deck}: Span): void {
  const pylon = listPoints([1, STAY_HEIGHTS.bottom, MAST_Z], [1, STAY_HEIGHTS.top, MAST_Z]);
  const anchors = listPoints([length / 2 + 2, deck.height - 0.5, -deck.width / 2], [5, deck.height, -deck.width / 2]);
  addStayCables(builder, YELLOW_STAY, {pylon, anchors, count: STAY_COUNT});
}

export const ponteEstaiada: Landmark = {
  site: 'span',
  length: [32, 52],
  deck: {height: 3.4, width: 5.6},
  build(builder, span) {
    addDeck(builder, CONCRETE, span);
    addPylon(builder);
    builder.mirrorX(() => builder.mirrorZ(() => addStayFan(builder, span)));
  },
};
