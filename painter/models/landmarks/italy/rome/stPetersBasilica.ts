import {type Builder, createArc, createArch, createCircle, createRectangle, insetPolygon, type Landmark, type Point2, type Surface} from '@veduta/painter/models/kit';
import {
  addBlock,
  addColumn,
  addCupola,
  addDome,
  addDormer,
  addDrum,
  addFinial,
  addFountain,
  addGableRoof,
  addObelisk,
  addPedestal,
  addPediment,
  addSpire,
  addStairs,
  addStatuette,
  addStatuetteRow,
  addUplights,
  addWindow,
  DARK_OPENING,
  GOLD,
  GRANITE,
  LIT_GLASS,
  MARBLE,
  PALE_STONE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const TRAVERTINE: Surface = {color: 0xf0dfbe, material: 'stone'};
const LEAD: Surface = {color: 0x9cb4c4, material: 'roof', floodlight: 0xd8ecff};
const ROOF_TILES: Surface = {color: 0xcc9470, material: 'tile'};

const FACADE = {width: 26, depth: 4, orderHeight: 10.4, height: 13.8, z: 2};
const BODY = {width: 22, depth: 20, height: 12.6, z: -10};
const DRUM = {radius: 7, baseHeight: 5, height: 6, atticHeight: 2.2, z: -11.5};
const DOME_HEIGHT = 10;
const RIB_COUNT = 16;
const PIAZZA = {radius: 7, centerX: 7, z: 13.6};
const COLONNADE = {height: 3.8, depth: 2, sweep: 150};

function decorateFacade(builder: Builder): void {
  const {width, orderHeight, height} = FACADE;
  builder.mirrorX(() => {
    for (const x of [1.6, 4.2, 5.6, 8.6]) addColumn(builder, PALE_STONE, {height: orderHeight - 1.8, columnRadius: 0.52, x, y: 0.8, z: 0.4});
    builder.addExtrusion(PALE_STONE, {outline: createArch({width: 2.8, height: 2.6}), depth: 0.8, x: 11.4, y: height, z: -0.4});
    builder.addClock({radius: 0.8, rim: GOLD, x: 11.4, y: height + 1.3});
  });
  for (const x of [-10.9, -7.1, -2.9, 0, 2.9, 7.1, 10.9]) {
    addWindow(builder, {width: 1.5, height: 3.6, glass: DARK_OPENING, x, y: 0.8});
    addWindow(builder, {width: 1.3, height: 2.5, shape: 'round', glass: LIT_GLASS, frame: PALE_STONE, x, y: 5.8});
    addWindow(builder, {width: 1.3, height: 1.2, frame: PALE_STONE, x, y: orderHeight + 1});
  }
  builder.addBox(PALE_STONE, {width: width + 0.4, height: 1, depth: 2, y: orderHeight - 1});
  addPediment(builder, PALE_STONE, {width: 10.4, depth: 1.4, height: 2.6, y: orderHeight, z: 0.5});
  addStatuetteRow(builder, MARBLE, {length: 18, count: 11, height: 2.3, y: height, z: -0.3});
  addStairs(builder, PALE_STONE, {width: 18, height: 0.8, depth: 3.4});
}

function addGreatDome(builder: Builder): void {
  const {radius, baseHeight, height, atticHeight} = DRUM;
  const springing = baseHeight + height + atticHeight;
  builder.addCylinder(TRAVERTINE, {radius: radius + 1.2, height: baseHeight, sides: RIB_COUNT});
  addDrum(builder, TRAVERTINE, {radius, height, sides: RIB_COUNT, glass: LIT_GLASS, y: baseHeight});
  builder.repeatAround({count: RIB_COUNT, radius: radius + 0.55, y: baseHeight, yaw: 180 / RIB_COUNT}, () => {
    builder.mirrorX(() => builder.addCylinder(PALE_STONE, {radius: 0.27, height: height - 0.8, sides: 6, x: 0.34, z: 0.2}));
    builder.addBox(PALE_STONE, {width: 1.4, height: 0.85, depth: 1.4, y: height - 0.8});
  });
  addBlock(builder, TRAVERTINE, {plan: createCircle(radius, RIB_COUNT), height: atticHeight, cornice: PALE_STONE, y: baseHeight + height});
  addDome(builder, LEAD, {radius, height: DOME_HEIGHT, shape: 'pointed', ribs: PALE_STONE, ribCount: RIB_COUNT, y: springing});
  builder.repeatAround({count: RIB_COUNT, y: springing}, () => {
    addDormer(builder, PALE_STONE, {y: 1.2, z: radius + 0.05});
    addDormer(builder, PALE_STONE, {y: 4.6, z: radius - 0.95, scale: 0.7});
  });
  builder.addAtPose({y: springing + DOME_HEIGHT - 1}, () => {
    builder.addCylinder(PALE_STONE, {radius: 2.2, height: 0.8});
    addDrum(builder, PALE_STONE, {radius: 1.55, height: 3.2, sides: 10, glass: LIT_GLASS, y: 0.8});
    addSpire(builder, LEAD, {radius: 1.5, height: 3, y: 4});
    builder.addSphere(GOLD, {radius: 0.5, y: 7});
    addFinial(builder, GOLD, {shape: 'cross', height: 2.8, y: 7.2});
  });
}

/** One of Bernini's two arms, which curves around the piazza's centre towards +x. */
function addColonnadeArm(builder: Builder): void {
  const {height, depth, sweep} = COLONNADE;
  const createEdge = (radius: number): Point2[] => createArc({radius, startAngle: -sweep / 2, endAngle: sweep / 2});
  const createRoofPlan = (halfDepth: number): Point2[] => [...createEdge(PIAZZA.radius + halfDepth), ...createEdge(PIAZZA.radius - halfDepth).reverse()];
  builder.repeatAround({count: 14, radius: PIAZZA.radius, sweep: sweep - 4, yaw: 90}, () => {
    builder.mirrorZ(() => builder.addCylinder(PALE_STONE, {radius: 0.28, height, sides: 6, z: depth / 2 - 0.3}));
    addStatuette(builder, MARBLE, {height: 1.3, y: height + 0.7, z: -depth / 2});
  });
  builder.addPrism(PALE_STONE, {plan: createRoofPlan(depth / 2 + 0.2), height: 0.7, y: height});
  builder.addPrism(ROOF_TILES, {plan: createRoofPlan(depth / 2 - 0.35), height: 0.25, y: height + 0.7});
  addBlock(builder, TRAVERTINE, {plan: createRectangle(depth, 4), height: height + 0.6, cornice: PALE_STONE, x: 2.6, z: -PIAZZA.radius - 0.8});
  addFountain(builder, PALE_STONE, {radius: 1.6});
}

export const stPetersBasilica: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xffe0b0,
  build(builder) {
    const bodyPlan = createRectangle(BODY.width, BODY.depth, 2.5);
    const windows: WindowGridStyle = {shape: 'round', spacing: 3.4, storeyHeight: 5.5, fill: [0.36, 0.5], frame: PALE_STONE};
    addBlock(builder, TRAVERTINE, {plan: bodyPlan, height: BODY.height, cornice: PALE_STONE, piers: PALE_STONE, windows, z: BODY.z});
    builder.addPrism(ROOF_TILES, {plan: insetPolygon(bodyPlan, 0.6), height: 0.25, y: BODY.height, z: BODY.z});
    addGableRoof(builder, ROOF_TILES, {width: 7, depth: 6, height: 2, y: BODY.height + 0.3, z: -3});
    addBlock(builder, TRAVERTINE, {plan: createRectangle(FACADE.width, FACADE.depth), height: FACADE.height, cornice: PALE_STONE, z: FACADE.z});
    builder.addAtPose({z: FACADE.z + FACADE.depth / 2}, () => decorateFacade(builder));
    builder.addAtPose({y: BODY.height, z: DRUM.z}, () => addGreatDome(builder));
    builder.mirrorX(() => {
      addCupola(builder, TRAVERTINE, {radius: 2.3, height: 5, roof: LEAD, shape: 'pointed', x: 8.2, y: BODY.height, z: -3.4});
      builder.addAtPose({x: PIAZZA.centerX, z: PIAZZA.z}, () => addColonnadeArm(builder));
    });
    addPedestal(builder, GRANITE, {width: 1.7, height: 1.6, z: PIAZZA.z});
    addObelisk(builder, {color: 0xd8ac90, material: 'stone'}, {width: 1.1, height: 8, y: 1.6, z: PIAZZA.z});
    addUplights(builder, {plan: createRectangle(FACADE.width, FACADE.depth), z: FACADE.z});
  },
};
