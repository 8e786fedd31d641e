import {type Builder, createCircle, createRectangle, liftOutline} from '@veduta/painter/models/kit';
import {addBoatLantern, addFunnel, addHull, addMast} from '@veduta/painter/models/life/boatParts';
import {CREAM, createFabric, createPaint, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {addPerson} from '@veduta/painter/models/life/people';
import {addGlazedDeck} from '@veduta/painter/models/life/vehicleParts';
import {addBalustrade, addBand, addBarrelRoof, DARK_IRON, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';
import {addLifebuoy} from '@veduta/painter/models/parts/shopfronts/frontStyles';
import {addProduceCrate} from '@veduta/painter/models/parts/shopfronts/produce';

const HULL_COLORS = [0x27508a, 0xd8423a, 0x23705f];
const SIGNAL_RED = createPaint(0xe5483c);

export function addTourBoat(builder: Builder): void {
  addHull(builder, {length: 11, beam: 3.1, freeboard: 0.65, color: builder.random.pickItem(HULL_COLORS)});
  addGlazedDeck(builder, {length: 7, width: 2.3, color: CREAM, height: 0.85, x: -0.9, y: 0.7});
  builder.addFeature(() =>
    builder.repeatAlong({length: 6, count: 6, x: -0.9, y: 1.8}, ({index}) => {
      builder.addBox(SIGNAL_RED, {width: 0.35, height: 0.3, depth: 1.6});
      if (index % 2 === 0) addPerson(builder, {x: 0.45, z: builder.random.nextBetween(-0.6, 0.6), scale: 0.75});
    }),
  );
  builder.addFineDetail(() => addBalustrade(builder, WHITE_PAINT, {plan: createRectangle(6.7, 2, 0.3), height: 0.5, thickness: 0.035, x: -0.9, y: 1.78}));
  addBoatLantern(builder, 2.5, 2);
}

export function addFerry(builder: Builder): void {
  const color = builder.random.pickItem([0x23705f, 0x27508a]);
  addHull(builder, {length: 10, beam: 3.5, freeboard: 0.85, color, strakeColor: 0xf0d890});
  addGlazedDeck(builder, {length: 7.2, width: 2.7, color: CREAM, height: 0.8, x: -0.6, y: 0.9});
  addGlazedDeck(builder, {length: 5.6, width: 2.3, color: CREAM, x: -0.7, y: 1.95});
  addGlazedDeck(builder, {length: 1.4, width: 1.5, color: CREAM, roofColor: color, height: 0.5, x: 1.1, y: 2.88});
  addFunnel(builder, 0xf0c050, {radius: 0.45, height: 1.2, x: -1.2, y: 2.85});
  builder.addFineDetail(() => builder.mirrorZ(() => builder.repeatAlong({length: 6, count: 3, x: -0.6, y: 1.9, z: 1.4}, () => addLifebuoy(builder, {scale: 0.6}))));
  addBoatLantern(builder, 1.1, 3.8);
}

export function addFishingBoat(builder: Builder): void {
  const color = builder.random.pickItem([...HULL_COLORS, 0x3f96cf]);
  addHull(builder, {length: 5.6, beam: 2.2, freeboard: 0.6, color, sheer: [0.1, 0.6]});
  builder.addBox(WHITE_PAINT, {width: 1.4, height: 0.7, depth: 1.25, x: -1.1, y: 0.6});
  addGlazedDeck(builder, {length: 1.45, width: 1.3, color: CREAM, roofColor: color, height: 0.5, x: -1.1, y: 1.3});
  addMast(builder, 0.9, 3.8);
  builder.addFeature(() => {
    builder.addBeam(TIMBER, {from: [0.9, 1.4, 0], to: [-0.9, 3.2, 0], thickness: 0.1});
    builder.addSphere(createFabric(0x4c8c78), {radius: 0.5, subdivision: 0, x: 0.2, y: 0.7, scale: [1, 0.6, 1]});
  });
  builder.addTrim(() =>
    builder.mirrorZ(() =>
      builder.repeatAlong({length: 3, count: 3, x: -0.4}, () => builder.addSphere(createPaint(0xf08a30), {radius: 0.13, y: 0.38, z: 1.14, scale: [1, 1.7, 1]})),
    ),
  );
  builder.addFineDetail(() => {
    addLifebuoy(builder, {x: -1.85, y: 1, yaw: 90, scale: 0.7});
    addFunnel(builder, CREAM, {radius: 0.08, height: 0.35, x: -1.4, y: 2});
    for (const z of [-0.3, 0.3]) addProduceCrate(builder, {x: 1.5, y: 0.75, z, scale: 0.8});
  });
  addBoatLantern(builder, 0.9, 3.9);
}

export function addBarge(builder: Builder): void {
  const {random} = builder;
  addHull(builder, {length: 10, beam: 2.6, freeboard: 0.5, color: 0x303848, strakeColor: random.pickItem(HULL_COLORS)});
  addGlazedDeck(builder, {length: 1.8, width: 1.7, color: CREAM, height: 1, x: -3.5, y: 0.55});
  builder.repeatAlong({length: 5.4, count: 3, x: 0.4, y: 0.5}, () => builder.addBox(createPaint(random.pickItem(TOY_COLORS)), {width: 1.65, height: 0.75, depth: 1.6}));
  addBoatLantern(builder, -3.5, 2);
}

export function addPaddleSteamer(builder: Builder): void {
  addHull(builder, {length: 10, beam: 3.6, freeboard: 0.5, color: CREAM, strakeColor: SIGNAL_RED.color});
  [7.4, 6.6].forEach((length, deck) => {
    addGlazedDeck(builder, {length, width: 2.7, color: CREAM, height: 0.85, x: -0.8, y: 0.55 + deck * 1.1});
    addBand(builder, SIGNAL_RED, {plan: createRectangle(length, 2.7, 0.4), height: 0.1, projection: 0.25, x: -0.8, y: 1.42 + deck * 1.1});
  });
  addGlazedDeck(builder, {length: 1.4, width: 1.4, color: CREAM, x: 0.2, y: 2.75});
  builder.mirrorZ(() => addFunnel(builder, DARK_IRON.color, {radius: 0.22, height: 2.6, x: 1.7, y: 2.7, z: 0.7}));
  for (const roll of [0, 45, 90, 135]) builder.addBeam(SIGNAL_RED, {from: [0, -1.15, 0], to: [0, 1.15, 0], thickness: 0.12, depth: 2.3, x: -5.8, y: 0.85, roll});
  builder.mirrorZ(() => builder.addWire(SIGNAL_RED, {path: liftOutline(createCircle(1.1, 10), 1.2), thickness: 0.14, isClosed: true, x: -5.8, y: 0.85}));
  addBoatLantern(builder, 0.2, 3.85);
}

/** A Thai longtail, with ribbons on its high prow and its propeller on a pole. */
export function addLongtailBoat(builder: Builder): void {
  addHull(builder, {length: 6.6, beam: 1.4, freeboard: 0.35, color: 0x8a5434, strakeColor: 0x3f86cf, sheer: [0.1, 1]});
  builder.addBeam(TIMBER, {from: [3.1, 1.1, 0], to: [3.75, 2.2, 0], thickness: 0.2});
  builder.addFeature(() =>
    TOY_COLORS.slice(0, 3).forEach((color, index) => builder.addSphere(createFabric(color), {radius: 0.23, x: 3.25 + index * 0.13, y: 1.35 + index * 0.22})),
  );
  addBarrelRoof(builder, createFabric(builder.random.pickItem(TOY_COLORS)), {width: 1.4, depth: 2.6, height: 0.3, x: -0.2, y: 1.5, yaw: 90});
  builder.repeatAt(createRectangle(2.2, 1.1), () => builder.addCylinder(TIMBER, {radius: 0.05, height: 1.2, x: -0.2, y: 0.35}));
  builder.addBeam(DARK_IRON, {from: [-2.3, 1.2, 0], to: [-4.8, 0, 0], thickness: 0.1});
  addPerson(builder, {x: -2.1, y: 0.35, z: 0.2, scale: 0.85});
}
