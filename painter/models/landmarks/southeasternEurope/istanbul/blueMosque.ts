import {type Builder, createRectangle, insetPolygon, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addCupola, addDome, addDrum, addMinaret, addOttomanDome, addUplights, addWindowGrid, LIT_GLASS, MARBLE, type WindowGridStyle} from '@veduta/painter/models/parts';

const GREY_STONE: Surface = {color: 0xe8e4dc, material: 'stone'};
const BLUE_LEAD: Surface = {color: 0x7c98b8, material: 'roof', floodlight: 0x98b8ff};
const WINDOWS: WindowGridStyle = {shape: 'pointed', spacing: 1.7, storeyHeight: 3.2, fill: [0.45, 0.6]};

const HALL = {width: 23, depth: 20, height: 7.5, x: 5};
const CORE = {width: 10, height: 17.5};
const COURTYARD = {width: 11, height: 4.2, x: -12};
const HALL_MINARET = {radius: 0.8, height: 39, balconyCount: 3};
const COURTYARD_MINARET = {radius: 0.75, height: 31, balconyCount: 2};

function addSmallDome(builder: Builder, radius: number, y: number): void {
  addDome(builder, BLUE_LEAD, {radius, height: radius * 0.85, sides: 10, y});
}

/** A half dome that steps down to three smaller ones, in a frame on a wall of the core. */
function addDomeCascade(builder: Builder): void {
  builder.addCylinder(GREY_STONE, {radius: 4.3, height: 12});
  addOttomanDome(builder, GREY_STONE, {radius: 4.1, drumHeight: 1.8, rise: 3.2, roof: BLUE_LEAD, y: 12});
  builder.repeatAround({count: 3, radius: 3.2, sweep: 120, y: HALL.height}, () => {
    addDrum(builder, GREY_STONE, {radius: 2, height: 2.2, sides: 10, glass: LIT_GLASS});
    addSmallDome(builder, 2.1, 2.2);
  });
}

function addPrayerHall(builder: Builder): void {
  const plan = createRectangle(HALL.width, HALL.depth);
  const corePlan = createRectangle(CORE.width, CORE.width);
  addBlock(builder, GREY_STONE, {plan, height: HALL.height, cornice: MARBLE, windows: WINDOWS});
  builder.addLoft(BLUE_LEAD, {plan, rings: listPoints([HALL.height, 0.1], [HALL.height + 0.8, 3])});
  builder.addPrism(GREY_STONE, {plan: corePlan, height: CORE.height});
  addOttomanDome(builder, GREY_STONE, {radius: 5.2, drumHeight: 2.2, rise: 4.8, roof: BLUE_LEAD, finial: 'crescent', y: CORE.height});
  builder.forEachEdge(corePlan, () => addDomeCascade(builder));
  builder.repeatAt(corePlan, () => {
    builder.addCylinder(GREY_STONE, {radius: 1.35, height: CORE.height - 2, sides: 8});
    addCupola(builder, GREY_STONE, {radius: 1.35, height: 2.4, roof: BLUE_LEAD, y: CORE.height - 2});
  });
  builder.repeatAt(insetPolygon(plan, 2.5), () => addCupola(builder, GREY_STONE, {radius: 2, height: 1.8, roof: BLUE_LEAD, y: HALL.height}));
  builder.repeatAt(createRectangle(HALL.width + 1.6, HALL.depth - 8), () => addMinaret(builder, MARBLE, {...HALL_MINARET, roof: BLUE_LEAD}));
  addUplights(builder, {plan});
}

/** Three domed arcades enclose the court and its fountain. */
function addCourtyard(builder: Builder): void {
  const {width, height} = COURTYARD;
  const plan = createRectangle(width, HALL.depth);
  builder.addPrism(GREY_STONE, {plan, holes: [insetPolygon(plan, 2.8)], height});
  builder.addPrism(MARBLE, {plan: insetPolygon(plan, 2.8), height: 0.2});
  builder.forEachFacade(plan, facade => addWindowGrid(builder, {...WINDOWS, width: facade.width - 1, height}));
  builder.forEachEdge(insetPolygon(plan, 1.4), edge =>
    builder.repeatAlong({length: edge.width, spacing: 2.9}, bay => builder.addAtPose({x: -bay.width / 2}, () => addSmallDome(builder, 1.3, height))),
  );
  addCupola(builder, MARBLE, {radius: 1.3, height: 2.4, sides: 6, roof: BLUE_LEAD});
  builder.mirrorZ(() => addMinaret(builder, MARBLE, {...COURTYARD_MINARET, roof: BLUE_LEAD, x: -width / 2, z: HALL.depth / 2 + 0.5}));
  builder.addLight({radius: 12, y: 6});
}

export const blueMosque: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xf0e4d0,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: HALL.x}, () => addPrayerHall(builder));
    builder.addAtPose({x: COURTYARD.x}, () => addCourtyard(builder));
  },
};
