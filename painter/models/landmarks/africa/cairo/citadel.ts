import {type Builder, createCircle, createRectangle, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBlock,
  addCrenellations,
  addCupola,
  addDome,
  addMinaret,
  addOttomanDome,
  addPortal,
  addUplights,
  DARK_OPENING,
  PALE_STONE,
} from '@veduta/painter/models/parts';

const RAMPART_STONE: Surface = {color: 0xdcb880, material: 'stone'};
const ALABASTER: Surface = {color: 0xf2e2c2, material: 'stone'};
const SILVER_LEAD: Surface = {color: 0xcdd6dc, material: 'metal', floodlight: 0x80d8b0};

const RAMPART = {plan: createRectangle(26, 19, 2), height: 6.5};
const HALL = {plan: createRectangle(13, 13), height: 7.4};
const HALL_X = 3.6;
const MINARET_HEIGHT = 33;

function addBastion(builder: Builder): void {
  const plan = createCircle(2.8, 12);
  addBlock(builder, RAMPART_STONE, {plan, height: 8, windows: {spacing: 1.4, storeyHeight: 7, fill: [0.3, 0.2], glass: DARK_OPENING}});
  addCrenellations(builder, RAMPART_STONE, {plan, y: 8});
}

function addRamparts(builder: Builder): void {
  builder.addLoft(RAMPART_STONE, {plan: RAMPART.plan, rings: listPoints([0, -1], [3, 0], [RAMPART.height, 0])});
  addCrenellations(builder, RAMPART_STONE, {plan: RAMPART.plan, y: RAMPART.height});
  builder.repeatAt(listPoints([-11.6, 9], [-3, 10], [12.6, 9], [12.6, -8.4]), () => addBastion(builder));
  addPortal(builder, ALABASTER, {width: 2.8, height: 4.6, shape: 'pointed', x: -7.3, z: 10.4});
  addUplights(builder, {plan: createRectangle(26, 22)});
}

function addPrayerHall(builder: Builder): void {
  const lead = {roof: SILVER_LEAD};
  addBlock(builder, ALABASTER, {...HALL, cornice: ALABASTER, windows: {spacing: 2, storeyHeight: 3.2, fill: [0.4, 0.6], shape: 'round', frame: PALE_STONE}});
  builder.addAtPose({y: HALL.height}, () => {
    builder.addBox(ALABASTER, {width: 7.6, height: 4.6, depth: 7.6});
    addOttomanDome(builder, ALABASTER, {...lead, radius: 3.9, drumHeight: 1.7, rise: 3.9, finial: 'crescent', y: 4.6});
    builder.repeatAround({count: 4, radius: 3.5}, () => addOttomanDome(builder, ALABASTER, {...lead, radius: 3, drumHeight: 1.6, rise: 2.8}));
    builder.repeatAt(createRectangle(10, 10), () => addCupola(builder, ALABASTER, {...lead, radius: 1.5, height: 1.2}));
    builder.repeatAt(createRectangle(7.4, 7.4), () => addCupola(builder, ALABASTER, {...lead, radius: 0.75, height: 3, y: 2.8}));
  });
  builder.mirrorZ(() => addMinaret(builder, ALABASTER, {...lead, radius: 0.8, height: MINARET_HEIGHT, x: -6.8, z: 6.4}));
}

function addCourtyard(builder: Builder): void {
  builder.forEachEdge(createRectangle(7.4, 11.6), ({width}) => {
    const count = Math.round(width / 1.9);
    addArcade(builder, ALABASTER, {length: width + 1, height: 3.6, depth: 1.6, count});
    builder.repeatAlong({length: width, count}, () => addDome(builder, SILVER_LEAD, {radius: 0.8, y: 3.6}));
  });
}

export const citadel: Landmark = {
  site: 'ground',
  isSacred: true,
  floodlight: 0xffd090,
  yaws: [0],
  build(builder) {
    addRamparts(builder);
    builder.addAtPose({x: HALL_X, y: RAMPART.height}, () => addPrayerHall(builder));
    builder.addAtPose({x: -7.2, y: RAMPART.height}, () => addCourtyard(builder));
  },
};
