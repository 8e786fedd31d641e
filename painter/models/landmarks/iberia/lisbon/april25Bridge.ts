import {type Builder, createRectangle, type Deck, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addDeck, addFigure, addHungCurves, addPedestal, addPier, addTrussSpan, CONCRETE} from '@veduta/painter/models/parts';

const RED_STEEL: Surface = {color: 0xcc4430, material: 'metal'};
const STATUE_CONCRETE: Surface = {...CONCRETE, color: 0xece8de, floodlight: 0xe8f0ff};

const TOWER_HEIGHT = 29;
/** The levels between which the towers' legs are cross-braced. */
const BRACING_LEVELS = [9, 15.4, 21.6, 27.6];
const TRUSS_DEPTH = 2.2;
/** The towers' distance from the middle, as a fraction of the length. */
const TOWER_POSITION = 0.26;
const PORTICO_HEIGHT = 19;

function addTower(builder: Builder, deck: Deck): void {
  const legZ = deck.width / 2 + 0.4;
  const addDiagonal = (bottom: number, top: number): void => builder.addBeam(RED_STEEL, {from: [0, bottom, legZ], to: [0, top, -legZ], thickness: 0.62});
  addPier(builder, CONCRETE, {width: 3.2, depth: deck.width + 2.4, top: -1.4});
  builder.mirrorZ(() => {
    builder.addLoft(RED_STEEL, {plan: createRectangle(1.8, 1.2), rings: listPoints([-1.4, 0], [TOWER_HEIGHT + 0.6, 0.18]), z: legZ});
    BRACING_LEVELS.slice(1).forEach((top, index) => addDiagonal(BRACING_LEVELS[index], top));
    addDiagonal(-1.4, deck.height - TRUSS_DEPTH);
    builder.addBeacon({y: TOWER_HEIGHT + 0.9, z: legZ});
  });
  for (const y of [BRACING_LEVELS[0] - 1, TOWER_HEIGHT - 1.4]) builder.addBox(RED_STEEL, {width: 0.9, height: 1.1, depth: legZ * 2, y});
  builder.mirrorX(() => builder.addLight({radius: 15, intensity: 2.4, x: 4, y: deck.height + 3}));
}

/** Cristo Rei overlooks the bridge from the south bank. */
function addCristoRei(builder: Builder): void {
  const plan = createRectangle(3.6, 3.6);
  builder.forEachEdge(plan, ({width}) => addArcade(builder, STATUE_CONCRETE, {length: width, height: PORTICO_HEIGHT, depth: 0.9, count: 1, fill: [0.46, 0.88], z: -0.45}));
  addPedestal(builder, STATUE_CONCRETE, {width: 3.4, height: 1, y: PORTICO_HEIGHT});
  addFigure(builder, STATUE_CONCRETE, {height: 7.6, isRobed: true, leftArm: 'outstretched', rightArm: 'outstretched', y: PORTICO_HEIGHT + 1});
}

export const april25Bridge: Landmark = {
  site: 'span',
  length: [46, 72],
  deck: {height: 4, width: 5},
  floodlight: 0xffa070,
  build(builder, span) {
    const {length, deck} = span;
    const towerX = length * TOWER_POSITION;
    const cable = {deck, thickness: 0.42, hasLamps: true};
    addDeck(builder, RED_STEEL, span);
    addTrussSpan(builder, RED_STEEL, {...span, getHeight: () => -TRUSS_DEPTH, thickness: 0.34});
    addHungCurves(builder, RED_STEEL, {...cable, from: [-towerX, TOWER_HEIGHT], to: [towerX, TOWER_HEIGHT], rise: deck.height + 3 - TOWER_HEIGHT});
    builder.mirrorX(() => {
      builder.addAtPose({x: towerX}, () => addTower(builder, deck));
      addHungCurves(builder, RED_STEEL, {...cable, from: [towerX, TOWER_HEIGHT], to: [length / 2 + 1, deck.height + 0.6], rise: -3});
      builder.mirrorZ(() => builder.addBox(CONCRETE, {width: 2.4, height: deck.height + 1.4, depth: 1.1, x: length / 2 + 1.2, z: deck.width / 2 + 0.5}));
    });
    builder.addAtPose({x: -length / 2 - 2.6, z: -6.4}, () => addCristoRei(builder));
  },
};
