import {
  addPitchedRoof,
  addVeranda,
  addWalls,
  createGardenCentrepiece,
  createHouse,
  type Finishes,
  LIMEWASHES,
  listSurfaces,
  type Palette,
  SLATES,
} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, createRectangle, interpolate, listPoints, sampleRange} from '@veduta/painter/models/kit';
import {addBalustrade, addLatticeTower, addUplights, RED_BRICK} from '@veduta/painter/models/parts';

const DEPOT_PALETTE: Palette = {
  wall: listSurfaces('wood', 0xb84438, 0xe8c878, 0x6c9c90),
  roof: SLATES,
  trim: LIMEWASHES,
  accent: listSurfaces('gloss', 0xd04840, 0x3878b8, 0x389070),
};
const TANK_PAINTS = listSurfaces('gloss', 0xf4f4f0, 0xb8dce8, 0xd0d8dc);

function addElevatedTank(builder: Builder, {accent}: Finishes): void {
  const {random} = builder;
  const paint = random.pickItem(TANK_PAINTS);
  const radius = random.nextBetween(3.8, 4.8);
  const height = random.nextBetween(14, 19);
  const tankHeight = random.nextBetween(4, 5.6);
  const levels = sampleRange(4, fraction => fraction * height);
  addLatticeTower(builder, paint, {levels, getHalfWidth: y => radius * interpolate(0.9, 0.66, y / height), thickness: 0.5});
  builder.addCylinder(paint, {radius: 0.55, height});
  builder.addAtPose({y: height}, () => {
    builder.addLathe(paint, {profile: listPoints([0.5, -2.4], [radius * 0.7, -1.6], [radius, 0], [radius, tankHeight])});
    builder.addCylinder(accent, {radius: radius + 0.05, height: tankHeight * 0.3, y: tankHeight * 0.38});
    builder.addCylinder(accent, {radius: radius + 0.4, topRadius: 0, height: 2.6, y: tankHeight});
    builder.addCylinder(paint, {radius: radius + 0.8, height: 0.2});
    addBalustrade(builder, paint, {plan: createCircle(radius + 0.7, 12), height: 0.9, thickness: 0.1});
    builder.addBeacon({y: tankHeight + 2.7});
  });
}

/** A railway town's water tower, beside its timber depot. */
export const waterTower = createGardenCentrepiece(DEPOT_PALETTE, (builder, finishes) => {
  const {random} = builder;
  const side = random.pickItem([-1, 1]);
  const depot = createHouse({...finishes, width: 8.5, depth: 4.6, storeys: random.nextInteger(1, 2), isCorner: true, hasShop: false, townSize: 'town'});
  builder.addAtPose({x: side * 6.8, z: -1.5}, () => addElevatedTank(builder, finishes));
  builder.addAtPose({scale: 1.5, x: -side * 5}, () => {
    addWalls(builder, depot, {cladding: 'battens', corners: depot.trim, windows: {hasBars: true}});
    addPitchedRoof(builder, depot, {form: random.pickItem(['hip', 'sideGable']), rise: 2.1, bargeboard: depot.trim, dormerCount: 2, chimney: RED_BRICK});
    addVeranda(builder, depot, {depth: 1.5});
  });
  addUplights(builder, {plan: createRectangle(20, 8)});
});
