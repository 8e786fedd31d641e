import {type Builder, type Color, liftOutline, listPoints, type SurfacePattern} from '@veduta/painter/models/kit';
import {addBoatLantern, addHull, addMast, addSail} from '@veduta/painter/models/life/boatParts';
import {CREAM, createFabric, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {addPerson, addRider} from '@veduta/painter/models/life/people';
import {addGlazedDeck} from '@veduta/painter/models/life/vehicleParts';
import {STEEL, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';

const TEAK: Color = 0x7c4a30;

export function addSailboat(builder: Builder): void {
  const color = builder.random.pickItem(TOY_COLORS);
  addHull(builder, {length: 5, beam: 1.8, freeboard: 0.45, color: CREAM, strakeColor: color});
  builder.addBox(WHITE_PAINT, {width: 1.5, height: 0.4, depth: 0.9, y: 0.45});
  addMast(builder, 0.5, 6.4);
  addSail(builder, createFabric(CREAM), {luff: listPoints([0.45, 1.3], [0.45, 6.3]), leech: listPoints([-2.3, 1.3], [0.3, 6.3])});
  addSail(builder, createFabric(color), {luff: listPoints([2.45, 0.95], [0.6, 5.6]), leech: listPoints([0.6, 1.1], [0.55, 5.6])});
  addBoatLantern(builder, -2.3, 0.9);
}

/** A junk with a high stern and three battened red sails. */
export function addJunk(builder: Builder): void {
  const getPanel: SurfacePattern = row => ({color: row % 2 === 0 ? 0xd03c2c : 0xac2c24, material: 'neon', emission: 0.25});
  addHull(builder, {length: 8.5, beam: 2.8, freeboard: 0.8, color: TEAK, strakeColor: 0xc89040, sheer: [1, 0.7]});
  addGlazedDeck(builder, {length: 2.4, width: 1.9, color: TEAK, height: 0.9, x: -2.5, y: 1.1});
  for (const [x, size] of listPoints([0.3, 1], [3, 0.7], [-3.2, 0.55])) {
    builder.addAtPose({x, y: x < 0 ? 1.7 : 0.8, scale: size}, () => {
      addMast(builder, 0, 7);
      addSail(builder, getPanel, {luff: listPoints([0.8, 1.3], [0.7, 5.4]), leech: listPoints([-2.7, 1.6], [-1.7, 7.4])});
    });
  }
  addBoatLantern(builder, 1.6, 1.6);
}

/** A dhow or felucca under a lateen sail. */
export function addDhow(builder: Builder): void {
  const yard = listPoints([3.6, 1.5], [-2.2, 8]);
  addHull(builder, {length: 7, beam: 2.2, freeboard: 0.55, color: TEAK, sheer: [0.5, 0.8]});
  addMast(builder, 0.7, 4.9);
  builder.addWire(TIMBER, {path: liftOutline(yard, 0.1), thickness: 0.12});
  addSail(builder, createFabric(0xf8ecd4), {luff: yard, leech: listPoints([-2.6, 1.6], [-2.25, 7.9])});
  addBoatLantern(builder, -3.2, 1.5);
}

export function addGondola(builder: Builder): void {
  const lacquer = 0x20222c;
  const prow = listPoints([0, 0], [0.4, 0.1], [0.25, 0.5], [0.55, 0.85], [0.05, 0.9]);
  addHull(builder, {length: 6.2, beam: 1.25, freeboard: 0.25, color: lacquer, strakeColor: lacquer, sheer: [0.95, 0.8], isDoubleEnded: true});
  builder.addExtrusion(STEEL, {outline: prow, depth: 0.08, x: 2.95, y: 0.95});
  builder.addBox(createFabric(0xc02c38), {width: 1.7, height: 0.22, depth: 0.85, y: 0.25});
  builder.addFeature(() => addRider(builder, {x: -0.2, y: 0.55, scale: 0.8}));
  addPerson(builder, {top: CREAM, hasLongHem: false, hat: 0xe8c870, hands: listPoints([0.45, 1.2, -0.05], [0.35, 0.95, 0.3]), x: -1.9, y: 0.55, scale: 0.9});
  builder.addBeam(TIMBER, {from: [-1.4, 1.8, 0], to: [-2.7, -0.1, 1.1], thickness: 0.08});
  addBoatLantern(builder, 2.3, 1);
}

export function addRowingBoat(builder: Builder): void {
  addHull(builder, {length: 3.2, beam: 1.35, freeboard: 0.28, color: builder.random.pickItem(TOY_COLORS)});
  addRider(builder, {x: 0.2, y: 0.55, yaw: 180, scale: 0.85});
  builder.mirrorZ(() => builder.addBeam(TIMBER, {from: [-0.25, 0.8, 0.2], to: [0.5, 0, 1.7], thickness: 0.1}));
}
