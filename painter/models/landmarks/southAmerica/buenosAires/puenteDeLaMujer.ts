import {type Builder, createRectangle, interpolatePoints, type Landmark, liftPlan, listPoints, movePolygon, PIER_BOTTOM, type Span, type Surface} from '@veduta/painter/models/kit';
import {addPier, addRailing, addStayCables, TIMBER} from '@veduta/painter/models/parts';

const WHITE_STEEL: Surface = {color: 0xfcfcf8, material: 'plaster'};

const NEEDLE_HEIGHT = 24;
const STAY_COUNT = 13;
/** Positions along the span, as fractions of its length from the middle. */
const PIVOT_FRACTION = -0.2;
const TIP_FRACTION = 0.36;

/** The needle leans over the long arm, and a short fin rises behind the pivot as its counterweight. */
function addNeedle(builder: Builder, {length}: Span): void {
  const pivotX = length * PIVOT_FRACTION;
  const tipX = length * TIP_FRACTION;
  const foot = movePolygon(createRectangle(5.6, 1.6), pivotX - 1, 0);
  const tip = movePolygon(createRectangle(0.4, 0.3), tipX, 0);
  builder.addSkin(WHITE_STEEL, {sections: [liftPlan(foot, 0), liftPlan(tip, NEEDLE_HEIGHT)], creaseAngle: 0});
  builder.addExtrusion(WHITE_STEEL, {outline: listPoints([2, 0], [0, 2.4], [-3, 2], [-8, 4.6], [-5.4, 0]), depth: 1.4, x: pivotX});
  const pylon = [0.25, 0.95].map(fraction => interpolatePoints([pivotX - 1, 0, 0], [tipX, NEEDLE_HEIGHT, 0], fraction));
  addStayCables(builder, WHITE_STEEL, {pylon, anchors: listPoints([pivotX + 5, 0, 0], [length * 0.46, 0, 0]), count: STAY_COUNT});
  builder.addLight({radius: 18, color: 0xf0e8ff, intensity: 2.4, y: 5, z: 4});
}

export const puenteDeLaMujer: Landmark = {
  site: 'span',
  length: [28, 42],
  deck: {height: 1.6, width: 4.4},
  isFootbridge: true,
  floodlight: 0xf0e8ff,
  build(builder, span) {
    const {length, deck} = span;
    builder.addBox(WHITE_STEEL, {width: length, height: 0.9, depth: deck.width + 0.6, y: deck.height - 1});
    builder.addBox(TIMBER, {width: length, height: 0.1, depth: deck.width - 0.4, y: deck.height - 0.1});
    builder.mirrorZ(() => addRailing(builder, WHITE_STEEL, {length, height: 0.9, thickness: 0.1, y: deck.height, z: deck.width / 2}));
    builder.addCylinder(WHITE_STEEL, {radius: 1.8, topRadius: 2.8, height: deck.height - 1 - PIER_BOTTOM, x: length * PIVOT_FRACTION, y: PIER_BOTTOM});
    builder.mirrorX(() => addPier(builder, WHITE_STEEL, {width: 1, depth: 3, top: deck.height - 1, x: length * 0.42}));
    builder.repeatAlong({length, count: 4}, () => builder.addLight({radius: 6, y: deck.height + 1}));
    builder.addAtPose({y: deck.height}, () => addNeedle(builder, span));
  },
};
