import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addCornice, addDome, addFinial, addLatticeTower, addUplights, GOLD, STEEL} from '@veduta/painter/models/parts';

const GREY_MARBLE: Surface = {color: 0xe4e4e0, material: 'stone'};
const DOME_WHITE: Surface = {color: 0xfcfaf4, material: 'gloss', floodlight: 0xb0ffd0};
const STEEL_SCREEN: Surface = {color: 0x5c6c78, material: 'metal', floodlight: 0x30a070};
const FLAT_ROOF: Surface = {color: 0xa0b0b0, material: 'roof'};
const COURT_TILE: Surface = {color: 0xc87058, material: 'paving'};

const HALL = {width: 19, height: 11.5};
const DOME_RADIUS = 7;
const COURT = {width: 13, depth: 19};
const MINARET_HEIGHT = 30;

/** Tall marble fins and steel screens under a flat slab, and a dome on a ring of openings. */
function addPrayerHall(builder: Builder): void {
  const plan = createRectangle(HALL.width, HALL.width);
  addBlock(builder, GREY_MARBLE, {plan: insetPolygon(plan, 0.7), height: HALL.height, windows: {spacing: 0.85, storeyHeight: 1.5, fill: [0.72, 0.8], glass: STEEL_SCREEN}});
  builder.forEachEdge(plan, ({width}) =>
    builder.repeatAlong({length: width - 1.2, count: 7, includesEnds: true, z: -0.5}, () => builder.addBox(GREY_MARBLE, {width: 0.8, height: HALL.height, depth: 1})),
  );
  builder.addPrism(GREY_MARBLE, {plan: insetPolygon(plan, -0.5), height: 1.4, y: HALL.height});
  builder.addAtPose({y: HALL.height + 1.4}, () => {
    builder.addPrism(FLAT_ROOF, {plan: insetPolygon(plan, 0.3), height: 0.1});
    addBlock(builder, GREY_MARBLE, {plan: createCircle(DOME_RADIUS + 0.3), height: 2.2, cornice: GREY_MARBLE, windows: {fill: [0.9, 0.7], glass: STEEL_SCREEN}});
    addDome(builder, DOME_WHITE, {radius: DOME_RADIUS, y: 2.2});
    addFinial(builder, GOLD, {shape: 'crescent', height: 5.4, y: DOME_RADIUS + 2});
  });
  addUplights(builder, {plan});
}

/** Red paving marked out in prayer rows, inside flat-roofed galleries. */
function addCourt(builder: Builder): void {
  const plan = createRectangle(COURT.width, COURT.depth);
  builder.addPrism(COURT_TILE, {plan, height: 1});
  builder.addFeature(() =>
    builder.repeatAlong({length: COURT.width - 3, spacing: 1.3, y: 1}, () => builder.addBox(GREY_MARBLE, {width: 0.16, height: 0.04, depth: COURT.depth - 2})),
  );
  builder.forEachEdge(plan, ({width}) => builder.repeatAlong({length: width, spacing: 1.4, z: -0.4}, () => builder.addBox(GREY_MARBLE, {width: 0.5, height: 3.8, depth: 1})));
  builder.addPrism(GREY_MARBLE, {plan: insetPolygon(plan, -0.2), holes: [insetPolygon(plan, 1.6)], height: 0.6, y: 3.8});
}

/** The single minaret: a slotted marble shaft, a gallery and a steel pinnacle. */
function addSingleMinaret(builder: Builder): void {
  const plan = createRectangle(2.8, 2.8, 0.4);
  addBlock(builder, GREY_MARBLE, {plan, height: MINARET_HEIGHT, windows: {spacing: 0.7, storeyHeight: 2.2, fill: [0.5, 0.76], glass: STEEL_SCREEN}});
  addCornice(builder, GREY_MARBLE, {plan, height: 1.2, projection: 0.7, y: MINARET_HEIGHT - 0.6});
  addLatticeTower(builder, STEEL, {levels: [0, 2, 4, 6, 8, 11], getHalfWidth: y => 0.8 - y * 0.068, thickness: 0.28, y: MINARET_HEIGHT + 0.6});
  builder.addBeacon({y: MINARET_HEIGHT + 11.8});
}

export const istiqlalMosque: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xfff0d8,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: -COURT.width / 2}, () => addPrayerHall(builder));
    builder.addAtPose({x: HALL.width / 2}, () => addCourt(builder));
    builder.addAtPose({x: 5.4}, () => {
      addBlock(builder, GREY_MARBLE, {
        plan: createRectangle(5, 8),
        height: 7,
        cornice: GREY_MARBLE,
        piers: GREY_MARBLE,
        windows: {storeyHeight: 6, fill: [0.6, 0.85], glass: STEEL_SCREEN},
      });
      addDome(builder, DOME_WHITE, {radius: 2, finial: 'spike', y: 7});
    });
    builder.addAtPose({x: 15, z: -8}, () => addSingleMinaret(builder));
  },
};
