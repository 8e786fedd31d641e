import {addStupaBody} from '@veduta/painter/models/houses/centrepieces';
import {addSkirtRoof, createGardenCentrepiece, createMass, type Finishes, LIMEWASHES, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle, insetPolygon, listPoints} from '@veduta/painter/models/kit';
import {addBlock, addGableRoof, addPeristyle, addPodium, addUplights, GOLD, LIT_GLASS, PALE_STONE, WHITE_PAINT} from '@veduta/painter/models/parts';

const WAT_PALETTE: Palette = {wall: LIMEWASHES, roof: listSurfaces('tile', 0xe87830, 0xd04830, 0x3868a8), trim: [GOLD], accent: listSurfaces('tile', 0x2c8c60, 0xf0b838)};
const HALL_WIDTH = 7;
const ROOF_RISE = 5.6;
const TIER_STEP = 1.1;
const TERRACE_HEIGHT = 1;
const RIDGE_HORN = listPoints([0, 0, 0], [0, 0.7, 0.5], [0, 1.4, 0.3], [0, 2.2, 0.8]);

/** A hall whose steep roofs telescope out of one another, each with gilded gables and horns. */
function addOrdinationHall(builder: Builder, finishes: Finishes, length: number, tierCount: number): void {
  const hall = createMass(finishes, {width: HALL_WIDTH, depth: length, height: 6.4});
  addBlock(builder, hall.wall, {plan: hall.plan, height: hall.height, windows: {spacing: 2.4, storeyHeight: 5, fill: [0.42, 0.5], shape: 'ogee', glass: LIT_GLASS, frame: GOLD}});
  addPeristyle(builder, hall.wall, {plan: insetPolygon(hall.plan, -1.3), height: 5.2, columnRadius: 0.26, spacing: 2.4});
  addSkirtRoof(builder, {...hall, roof: hall.accent}, {y: hall.height + 0.1, projection: 2.2});
  for (let tier = 0; tier < tierCount; tier++) {
    const depth = length * (1 - tier * 0.28);
    const y = hall.height + tier * TIER_STEP;
    builder.addBox(hall.accent, {width: HALL_WIDTH - 0.1, height: TIER_STEP, depth: depth - 0.1, y: y - TIER_STEP});
    addGableRoof(builder, hall.roof, {width: HALL_WIDTH, depth, height: ROOF_RISE, wall: GOLD, bargeboard: hall.wall, y});
    builder.mirrorZ(() => builder.addTube(GOLD, {path: RIDGE_HORN, radii: [0.26, 0.18, 0.05], y: y + ROOF_RISE, z: depth / 2 + 0.2}));
  }
  addUplights(builder, {plan: hall.plan});
}

function buildWat(builder: Builder, finishes: Finishes): void {
  const {random} = builder;
  const chedi = {...finishes, roof: random.pickItem([GOLD, GOLD, WHITE_PAINT]), accent: GOLD};
  const baseHeight = random.nextBetween(4, 7);
  addPodium(builder, PALE_STONE, {plan: createRectangle(23, 19), height: TERRACE_HEIGHT});
  builder.addAtPose({x: 5.4, y: TERRACE_HEIGHT}, () => addOrdinationHall(builder, finishes, random.nextBetween(12, 15), random.nextInteger(2, 3)));
  builder.addAtPose({x: -6, y: TERRACE_HEIGHT, z: random.pickItem([-3.5, 3.5])}, () => {
    addPodium(builder, finishes.wall, {plan: createRectangle(7.6, 7.6, 1.4), height: baseHeight, stepCount: 4, treadDepth: 0.42});
    addStupaBody(builder, chedi, {radius: 3.5, shape: 'bell', scale: [1, random.nextBetween(1.4, 1.8), 1], y: baseHeight});
  });
}

/** A Theravada monastery: an ordination hall beside a bell-shaped chedi. */
export const wat = createGardenCentrepiece(WAT_PALETTE, buildWat, 'buddhist');
