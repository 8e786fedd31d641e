import {type Builder, type Deck, interpolate, type Landmark, type Point3, type Span, type Surface} from '@veduta/painter/models/kit';
import {addAnimal, addDeck, addHungCurves, addPedestal, addPier, addTrussSpan, CONCRETE, PALE_STONE} from '@veduta/painter/models/parts';

const GREEN_STEEL: Surface = {color: 0x48b484, material: 'metal'};

const TOWER_HEIGHT = 26;
/** The towers' distance from the middle, as a fraction of the length. */
const TOWER_POSITION = 0.29;
/** The struts above the roadway, with a cross between each pair. */
const STRUT_HEIGHTS = [9, 15, 20.4, TOWER_HEIGHT - 1];

function addTower(builder: Builder, deck: Deck): void {
  const getLegPoint = (y: number, side = 1): Point3 => [0, y, side * (deck.width / 2 + interpolate(1.2, 0, y / TOWER_HEIGHT))];
  addPier(builder, CONCRETE, {width: 3, depth: deck.width + 3.6, top: -0.6});
  for (const y of STRUT_HEIGHTS) builder.addBeam(GREEN_STEEL, {from: getLegPoint(y), to: getLegPoint(y, -1), thickness: 0.75});
  builder.mirrorZ(() => {
    builder.addBeam(GREEN_STEEL, {from: getLegPoint(-1), to: getLegPoint(TOWER_HEIGHT + 0.4), thickness: 1.2, depth: 0.85});
    builder.addBeam(GREEN_STEEL, {from: getLegPoint(-0.6), to: getLegPoint(deck.height - 1, -1), thickness: 0.4});
    STRUT_HEIGHTS.slice(1).forEach((y, index) => builder.addBeam(GREEN_STEEL, {from: getLegPoint(STRUT_HEIGHTS[index]), to: getLegPoint(y, -1), thickness: 0.42}));
    builder.addBeacon({y: TOWER_HEIGHT + 0.7, z: deck.width / 2});
  });
}

/** The pair of concrete lions at the Stanley Park end. */
function addLions(builder: Builder, {length, deck}: Span): void {
  builder.mirrorZ(() =>
    builder.addAtPose({x: length / 2 + 3, z: deck.width / 2 + 1.5, yaw: 90}, () => {
      addPedestal(builder, CONCRETE, {width: 2.2, depth: 5.4, height: deck.height});
      addAnimal(builder, PALE_STONE, {species: 'lion', stance: 'lying', height: 3, y: deck.height});
    }),
  );
}

export const lionsGateBridge: Landmark = {
  site: 'span',
  length: [42, 66],
  deck: {height: 4, width: 4.6},
  floodlight: 0x78989c,
  build(builder, span) {
    const {length, deck} = span;
    const towerX = length * TOWER_POSITION;
    const cable = {deck, thickness: 0.42, hasLamps: true};
    addDeck(builder, GREEN_STEEL, span);
    addTrussSpan(builder, GREEN_STEEL, {...span, getHeight: () => -1.2, thickness: 0.26});
    addHungCurves(builder, GREEN_STEEL, {...cable, from: [-towerX, TOWER_HEIGHT], to: [towerX, TOWER_HEIGHT], rise: deck.height + 3 - TOWER_HEIGHT});
    builder.mirrorX(() => {
      builder.addAtPose({x: towerX}, () => addTower(builder, deck));
      addHungCurves(builder, GREEN_STEEL, {...cable, from: [towerX, TOWER_HEIGHT], to: [length / 2, deck.height], rise: -2.4});
    });
    addLions(builder, span);
  },
};
