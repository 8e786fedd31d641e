import {type Builder, createRectangle, createTriangle, insetPolygon, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addCornice,
  addDrum,
  addFlyingButtress,
  addGableRoof,
  addHipRoof,
  addPinnacle,
  addPortal,
  addRelief,
  addRoseWindow,
  addSpire,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  LIMESTONE,
  PALE_STONE,
} from '@veduta/painter/models/parts';

const LEAD: Surface = {color: 0x62808f, material: 'roof'};
const STAINED_GLASS: Surface = {color: 0x44557d, material: 'window', emission: 0.6};
const LANCET = {shape: 'pointed', glass: STAINED_GLASS, frame: PALE_STONE} as const;
const LOUVRE = {...LANCET, glass: DARK_OPENING};

const NAVE = {width: 7.2, height: 13.4, length: 21};
const AISLE = {width: 12.6, height: 5.8};
const WEST_FRONT = {width: 14.4, height: 17, depth: 5, z: 13.5};
const ROOF_HEIGHT = 5.2;
const CROSSING_Z = -1.5;
const APSE_Z = -10;

function addBellTower(builder: Builder): void {
  const plan = createRectangle(4.6, 4.6);
  const height = 8.4;
  builder.addPrism(LIMESTONE, {plan, height});
  builder.forEachFacade(plan, () => builder.mirrorX(() => addWindow(builder, {...LOUVRE, width: 1.05, height: 6.2, x: 0.88, y: 0.9})));
  builder.repeatAt(plan, () => builder.addCylinder(PALE_STONE, {radius: 0.5, height, sides: 8}));
  addCornice(builder, PALE_STONE, {plan, projection: 0.5, y: height - 0.3});
  addBalustrade(builder, PALE_STONE, {plan: insetPolygon(plan, -0.35), height: 0.6, y: height + 0.2});
  addHipRoof(builder, LEAD, {width: 4, depth: 4, height: 0.8, overhang: 0, y: height + 0.2});
}

function decorateWestFacade(builder: Builder): void {
  addRoseWindow(builder, PALE_STONE, {radius: 2, y: 10.8});
  builder.repeatAlong({length: 14.1, count: 3}, ({index}) => addPortal(builder, PALE_STONE, {width: 3.3, height: index === 1 ? 5.8 : 5.3, shape: 'pointed'}));
  builder.repeatAlong({length: 13.9, count: 3, includesEnds: true}, () => builder.addBox(LIMESTONE, {width: 0.8, height: 13.7, depth: 1.1}));
  builder.mirrorX(() => builder.repeatAlong({length: 3.2, count: 2, x: 4.7}, () => addWindow(builder, {...LANCET, width: 1.05, height: 3.8, y: 8.9})));
  addRelief(builder, PALE_STONE, {width: 13.6, height: 1.25, y: 6.6});
}

function addWestFront(builder: Builder): void {
  const plan = createRectangle(WEST_FRONT.width, WEST_FRONT.depth);
  builder.addPrism(LIMESTONE, {plan, height: WEST_FRONT.height});
  for (const y of [6.2, 7.9, 13.6, 16.7]) addBand(builder, PALE_STONE, {plan, height: 0.38, projection: 0.28, y});
  builder.forEachFacade(plan, ({index, width}) => {
    addWindowGrid(builder, {width: width - 0.6, height: 2.7, spacing: 0.75, storeyHeight: 2.7, fill: [0.58, 0.8], shape: 'pointed', glass: shadeSurface(LIMESTONE, 0.48), y: 14});
    if (index === 0) decorateWestFacade(builder);
    else for (const y of [1.6, 8.9]) addWindow(builder, {...LANCET, width: 1.3, height: 3.8, y});
  });
  builder.mirrorX(() => builder.addAtPose({x: 4.7, y: WEST_FRONT.height}, () => addBellTower(builder)));
  addUplights(builder, {plan});
  builder.addLight({radius: 14, y: 20, z: 8});
}

/** One bay of the clerestory and the aisle, in a frame on the nave's wall. */
function addBayWindows(builder: Builder): void {
  builder.addIfFacingCamera([0, 0, 1], () => {
    addWindow(builder, {...LANCET, width: 1.4, height: 4.2, y: 8.4});
    addWindow(builder, {...LANCET, width: 1.4, height: 3.5, y: 1.4, z: (AISLE.width - NAVE.width) / 2});
  });
}

function addNave(builder: Builder): void {
  builder.addAtPose({z: APSE_Z + NAVE.length / 2}, () => {
    builder.addBox(LIMESTONE, {width: NAVE.width, height: NAVE.height, depth: NAVE.length});
    builder.addBox(LIMESTONE, {width: AISLE.width, height: AISLE.height, depth: NAVE.length});
    builder.addExtrusion(LEAD, {outline: createTriangle(AISLE.width + 0.4, 4), depth: NAVE.length, y: AISLE.height});
    addGableRoof(builder, LEAD, {width: NAVE.width, depth: NAVE.length, height: ROOF_HEIGHT, overhang: 0.2, wall: LIMESTONE, y: NAVE.height});
  });
  builder.mirrorX(() => {
    for (const z of [9.4, 6.4, 3.4, -5.9, -8.6]) builder.addAtPose({x: NAVE.width / 2, z, yaw: 90}, () => addBayWindows(builder));
    for (const z of [7.9, 4.9, -7.3]) addFlyingButtress(builder, PALE_STONE, {reach: 3.3, height: 12.4, x: NAVE.width / 2, z, yaw: 90});
  });
}

function addApse(builder: Builder): void {
  const radius = NAVE.width / 2;
  builder.addCylinder(LIMESTONE, {radius: AISLE.width / 2, height: AISLE.height});
  builder.addCylinder(LEAD, {radius: AISLE.width / 2 + 0.2, topRadius: 0, height: 4, y: AISLE.height});
  builder.addCylinder(LIMESTONE, {radius, height: NAVE.height});
  builder.addCylinder(LEAD, {radius: radius + 0.2, topRadius: 0, height: ROOF_HEIGHT + 0.2, y: NAVE.height});
  builder.repeatAround({count: 6, radius, sweep: 180, yaw: 180}, () => addFlyingButtress(builder, PALE_STONE, {reach: 3.3, height: 12.4}));
  builder.repeatAround({count: 5, radius, sweep: 144, yaw: 180}, () => addBayWindows(builder));
}

function addTransept(builder: Builder): void {
  const width = 6.2;
  const length = 15;
  builder.addBox(LIMESTONE, {width, height: NAVE.height, depth: length});
  addGableRoof(builder, LEAD, {width, depth: length - 1, height: ROOF_HEIGHT, overhang: 0.1, y: NAVE.height});
  builder.repeatAround({count: 2, radius: length / 2}, () => {
    builder.addExtrusion(LIMESTONE, {outline: createTriangle(width + 0.4, ROOF_HEIGHT + 0.7), depth: 0.5, y: NAVE.height, z: -0.25});
    builder.mirrorX(() => {
      builder.addBox(LIMESTONE, {width: 1, height: 14, depth: 1, x: width / 2});
      addPinnacle(builder, PALE_STONE, {height: 4, radius: 0.6, x: width / 2, y: 14});
    });
    builder.addIfFacingCamera([0, 0, 1], () => {
      addRoseWindow(builder, PALE_STONE, {radius: 2.2, y: 10.1});
      addRoseWindow(builder, PALE_STONE, {radius: 0.8, y: 15.4});
      addPortal(builder, PALE_STONE, {width: 3, height: 5.4, shape: 'pointed'});
      for (const y of [6.6, 13.1]) builder.addBox(PALE_STONE, {width, height: 0.34, depth: 0.5, y});
    });
  });
}

function addCrossingSpire(builder: Builder): void {
  const darkLead = shadeSurface(LEAD, 0.86);
  addDrum(builder, darkLead, {radius: 1.35, height: 4, sides: 8, glass: DARK_OPENING, y: 17.4});
  addDrum(builder, darkLead, {radius: 1.05, height: 2.6, sides: 8, glass: DARK_OPENING, y: 21.4});
  addSpire(builder, darkLead, {radius: 0.95, height: 10, ribs: LEAD, pinnacles: LEAD, finial: 'cross', y: 24});
}

export const notreDame: Landmark = {
  site: 'waterfront',
  isSacred: true,
  apron: 'plaza',
  build(builder) {
    builder.addAtPose({z: WEST_FRONT.z}, () => addWestFront(builder));
    addNave(builder);
    builder.addAtPose({z: CROSSING_Z, yaw: 90}, () => addTransept(builder));
    builder.addAtPose({z: CROSSING_Z}, () => addCrossingSpire(builder));
    builder.addAtPose({z: APSE_Z}, () => addApse(builder));
    addUplights(builder, {plan: createRectangle(AISLE.width + 2, NAVE.length), y: 3});
  },
};
