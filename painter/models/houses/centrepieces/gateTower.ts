import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addCladding, addTimberHall, createGardenCentrepiece, createMass, type Finishes, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle, insetPolygon, listPoints, shadeSurface} from '@veduta/painter/models/kit';
import {addArcade, addCornice, addCrenellations, addUplights} from '@veduta/painter/models/parts';

const RAMPART_STONES = listSurfaces('stone', 0xa8a8ac, 0xc4bcac, 0xb8a898);
const BATTER = 0.5;

/** An East Asian town gate or drum tower: a timber hall on a rampart with one or three arches. */
export function createGateTower(palette: Palette): Centrepiece {
  return {...createGardenCentrepiece(palette, buildGateTower), apron: 'plaza'};
}

function buildGateTower(builder: Builder, finishes: Finishes): void {
  const {random} = builder;
  const stone = random.pickItem(RAMPART_STONES);
  const {width, depth, height, plan} = createMass(finishes, {width: random.nextBetween(17, 23), depth: 12, height: random.nextBetween(5.5, 7.5)});
  const archCount = random.pickItem([1, 3]);

  addArcade(builder, stone, {length: width, height, depth, count: archCount, fill: [(3.6 * archCount) / width, 0.68]});
  builder.repeatAt(insetPolygon(plan, 0.6), () => builder.addLoft(stone, {plan: createRectangle(1.4, 1.4), rings: listPoints([0, -BATTER], [height - 0.1, 0])}));
  builder.repeatAround({count: 2, radius: width / 2, yaw: 90}, () => addCladding(builder, stone, {cladding: 'masonry', width: depth, height}));
  addCornice(builder, shadeSurface(stone, 1.12), {plan, y: height - 0.4});
  addCrenellations(builder, stone, {plan: insetPolygon(plan, -0.3), y: height + 0.1});
  builder.addAtPose({y: height + 0.1}, () => addTimberHall(builder, createMass(finishes, {width: width - 6, depth: 7.6, height: 4}), random.nextInteger(2, 3)));
  addUplights(builder, {plan});
}
