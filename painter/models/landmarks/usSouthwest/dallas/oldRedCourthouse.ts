import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, listPoints, type Point2, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {
  addBand,
  addBlock,
  addFinial,
  addGableRoof,
  addPortal,
  addRange,
  addSpire,
  addUplights,
  addWindowGrid,
  DARK_OPENING,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const RED_SANDSTONE: Surface = {color: 0xc8644c, material: 'stone'};
const BLUE_GRANITE: Surface = {color: 0xa4acb8, material: 'stone'};
const BLUE_SLATE: Surface = {color: 0x6c8098, material: 'roof'};
const RED_SLATE: Surface = {color: 0xb05848, material: 'roof'};
const WINDOWS: WindowGridStyle = {spacing: 1.8, storeyHeight: 3.4, shape: 'round', frame: BLUE_GRANITE, fill: [0.52, 0.66]};

const BODY = {width: 22, depth: 14, height: 11};
const BASEMENT_HEIGHT = 3;
const PAVILION_WIDTH = 6.6;
const TOWER = {width: 5, height: 27};

/** A round turret under a cone of striped slate. */
function addStripedTurret(builder: Builder, radius: number): void {
  const plan = createCircle(radius, 8);
  const height = BODY.height + 1.6;
  const cone = sampleRange(8, (fraction): Point2 => [(radius + 0.35) * (1 - fraction), height + fraction * radius * 2.5]);
  builder.addCylinder(BLUE_GRANITE, {radius: radius + 0.15, height: BASEMENT_HEIGHT});
  addBlock(builder, RED_SANDSTONE, {plan, height, cornice: RED_SANDSTONE, windows: WINDOWS});
  for (const y of [6.2, 9.2]) addBand(builder, BLUE_GRANITE, {plan, projection: 0.08, y});
  builder.addLathe(row => (row % 3 === 1 ? RED_SLATE : BLUE_SLATE), {profile: cone});
  addFinial(builder, RED_SANDSTONE, {height: 1.3, y: height + radius * 2.5 - 0.3});
}

/** A gabled entrance between two slim turrets, in a frame on the wall. */
function addEntrancePavilion(builder: Builder): void {
  addBlock(builder, RED_SANDSTONE, {plan: createRectangle(PAVILION_WIDTH, 2), height: BODY.height + 1, windows: WINDOWS});
  addGableRoof(builder, BLUE_SLATE, {width: PAVILION_WIDTH, depth: 7, height: 4, overhang: 0, wall: RED_SANDSTONE, bargeboard: BLUE_GRANITE, y: BODY.height + 1, z: -2.5});
  addWindowGrid(builder, {...WINDOWS, width: 3, height: 2.4, spacing: 1, y: BODY.height + 1, z: 1});
  addPortal(builder, BLUE_GRANITE, {width: 4, height: 4, z: 1.05});
  builder.mirrorX(() => builder.addAtPose({x: PAVILION_WIDTH / 2, z: 0.6}, () => addStripedTurret(builder, 0.95)));
}

function addClockTower(builder: Builder): void {
  const {width, height} = TOWER;
  const plan = createRectangle(width, width);
  function decorateFacade(): void {
    addWindowGrid(builder, {...WINDOWS, width: 3.6, height: 5, spacing: 1.2, storeyHeight: 5, glass: DARK_OPENING, y: height - 10});
    builder.addClock({radius: 1.45, rim: BLUE_GRANITE, y: height - 2.6});
  }
  addBlock(builder, RED_SANDSTONE, {plan, height, cornice: RED_SANDSTONE, decorateFacade});
  for (const y of [height - 10, height - 5]) addBand(builder, BLUE_GRANITE, {plan, height: 0.4, y});
  builder.repeatAt(plan, () => builder.addLathe(RED_SANDSTONE, {profile: listPoints([0.2, -10], [0.6, -9], [0.6, 0.6], [0.8, 0.7], [0, 2.8]), y: height}));
  addSpire(builder, RED_SLATE, {radius: 3.7, height: 6.5, sides: 4, finial: 'spike', y: height});
}

export const oldRedCourthouse: Landmark = {
  site: 'ground',
  apron: 'garden',
  build(builder) {
    const plan = createRectangle(BODY.width, BODY.depth);
    addRange(builder, RED_SANDSTONE, {...BODY, roof: BLUE_SLATE, roofHeight: 4.6, isHipped: true, cornice: RED_SANDSTONE, windows: WINDOWS});
    addBlock(builder, BLUE_GRANITE, {plan: insetPolygon(plan, -0.2), height: BASEMENT_HEIGHT + 0.4, windows: WINDOWS});
    addBand(builder, BLUE_GRANITE, {plan, y: 7});
    builder.repeatAt(insetPolygon(plan, 0.4), () => addStripedTurret(builder, 2.1));
    builder.forEachEdge(plan, () => addEntrancePavilion(builder));
    addClockTower(builder);
    addUplights(builder, {plan});
  },
};
