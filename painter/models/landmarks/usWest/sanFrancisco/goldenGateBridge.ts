import {type Builder, type Deck, type Landmark, listPoints, shadeSurface, type Span, type Surface} from '@veduta/painter/models/kit';
import {addDeck, addHungCurves, addPedestal, addPier, addTrussSpan, CONCRETE} from '@veduta/painter/models/parts';

const INTERNATIONAL_ORANGE: Surface = {color: 0xdc4a2c, material: 'metal'};
const RECESSED_STEEL = shadeSurface(INTERNATIONAL_ORANGE, 0.78);

const TOWER_HEIGHT = 31;
/** The top of each portal strut, where the legs step in. The openings shorten towards the top. */
const STRUT_TOPS = [13.4, 20.2, 26, TOWER_HEIGHT];
const STRUT_HEIGHT = 1.8;
const TRUSS_DEPTH = 1.5;
/** The towers' distance from the middle, as a fraction of the length. */
const TOWER_POSITION = 0.28;

function addTower(builder: Builder, deck: Deck): void {
  const legZ = deck.width / 2 + 0.35;
  addPier(builder, CONCRETE, {width: 3.6, depth: deck.width + 2.4, top: -1});
  STRUT_TOPS.forEach((top, tier) => {
    const width = 2.1 - tier * 0.26;
    const depth = 1.3 - tier * 0.1;
    builder.mirrorZ(() => {
      builder.addBox(INTERNATIONAL_ORANGE, {width, height: top + 1.2, depth: depth * 0.6, y: -1, z: legZ});
      builder.addBox(INTERNATIONAL_ORANGE, {width: width * 0.66, height: top + 1.6, depth, y: -1, z: legZ});
    });
    builder.addBox(INTERNATIONAL_ORANGE, {width: 0.8, height: STRUT_HEIGHT, depth: deck.width, y: top - STRUT_HEIGHT});
    builder.addAtPose({y: top - STRUT_HEIGHT, yaw: 90}, () => {
      builder.addFeature(() => builder.mirrorX(() => builder.addExtrusion(INTERNATIONAL_ORANGE, {outline: listPoints([0, 0], [0, -1.6], [-1.3, 0]), depth: 0.7, x: legZ})));
      builder.addTrim(() => builder.repeatAlong({length: deck.width - 1, count: 6}, () => builder.addBox(RECESSED_STEEL, {width: 0.24, height: 1.2, depth: 0.9, y: 0.3})));
    });
  });
  builder.mirrorZ(() => builder.addBeam(INTERNATIONAL_ORANGE, {from: [0, -1, legZ], to: [0, deck.height - 1, -legZ], thickness: 0.45}));
  builder.mirrorX(() => builder.addLight({radius: 16, intensity: 2.6, x: 4, y: deck.height + 3}));
  builder.addBeacon({y: TOWER_HEIGHT + 0.3});
}

function addCables(builder: Builder, {length, deck}: Span): void {
  const towerX = length * TOWER_POSITION;
  const cable = {deck, thickness: 0.46};
  addHungCurves(builder, INTERNATIONAL_ORANGE, {...cable, from: [-towerX, TOWER_HEIGHT], to: [towerX, TOWER_HEIGHT], rise: deck.height + 3 - TOWER_HEIGHT});
  builder.mirrorX(() => {
    addHungCurves(builder, INTERNATIONAL_ORANGE, {...cable, from: [towerX, TOWER_HEIGHT], to: [length / 2 + 1, deck.height + 1], rise: -3});
    builder.mirrorZ(() => addPedestal(builder, CONCRETE, {width: 2.6, depth: 1.3, height: deck.height + 2.2, x: length / 2 + 1.2, z: deck.width / 2 + 0.5}));
  });
}

export const goldenGateBridge: Landmark = {
  site: 'span',
  length: [48, 76],
  deck: {height: 4, width: 5},
  floodlight: 0xffb870,
  build(builder, span) {
    addDeck(builder, INTERNATIONAL_ORANGE, span);
    addTrussSpan(builder, INTERNATIONAL_ORANGE, {...span, getHeight: () => -TRUSS_DEPTH, thickness: 0.29});
    builder.mirrorX(() => builder.addAtPose({x: span.length * TOWER_POSITION}, () => addTower(builder, span.deck)));
    addCables(builder, span);
  },
};
