import {type Builder, type Color, createRectangle, listPoints, movePolygon} from '@veduta/painter/models/kit';
import {addChassis, addNearBus, addNearDoubleDecker, addNearTram} from '@veduta/painter/models/life/near/transit';
import {CREAM, createPaint} from '@veduta/painter/models/life/palette';
import {addPerson} from '@veduta/painter/models/life/people';
import {addGlazedDeck, addRunningGear} from '@veduta/painter/models/life/vehicleParts';
import {addBand, CONCRETE, DARK_IRON, GOLD, TIMBER} from '@veduta/painter/models/parts';

const WIDTH = 1.5;
const WAIST_HEIGHT = 1;

function addCoachBody(builder: Builder, color: Color, length: number): void {
  builder.addPrism(createPaint(color), {plan: createRectangle(length, WIDTH, 0.24), height: WAIST_HEIGHT - 0.22, y: 0.22});
  addRunningGear(builder, {length, width: WIDTH});
}

function addSimpleBus(builder: Builder, color: Color, length: number): void {
  addCoachBody(builder, color, length);
  addGlazedDeck(builder, {length, width: WIDTH, color, roofColor: CREAM, y: WAIST_HEIGHT});
  builder.addTrim(() => builder.addBox(CONCRETE, {width: length * 0.25, height: 0.16, depth: 0.8, x: -length * 0.15, y: 1.92}));
}

export function addBus(builder: Builder, color: Color, length = 5): void {
  builder.addByDetail('fine', {detailed: () => addNearBus(builder, color, length), simple: () => addSimpleBus(builder, color, length)});
}

/** A shared taxi with a painted stripe and luggage on the roof. */
export function addMinibus(builder: Builder): void {
  const length = 3.3;
  addBus(builder, CREAM, length);
  addBand(builder, createPaint(builder.random.pickItem([0xf6c23e, 0x2c9458, 0xe5483c])), {plan: createRectangle(length, WIDTH, 0.24), height: 0.24, projection: 0.02, y: 0.7});
  builder.addFeature(() => builder.addBox(TIMBER, {width: 0.8, height: 0.35, depth: 0.8, x: 0.5, y: 1.92}));
}

function addSimpleDoubleDecker(builder: Builder, color: Color, length: number): void {
  const deck = {length, width: WIDTH, color, height: 0.58};
  addCoachBody(builder, deck.color, deck.length);
  addGlazedDeck(builder, {...deck, y: WAIST_HEIGHT});
  builder.addPrism(createPaint(deck.color), {plan: createRectangle(deck.length, WIDTH, 0.24), height: 0.5, y: 1.62});
  builder.addFeature(() => builder.addBox(createPaint(CREAM), {width: 2.8, height: 0.24, depth: WIDTH + 0.06, y: 1.78}));
  addGlazedDeck(builder, {...deck, y: 2.12});
}

export function addDoubleDeckerBus(builder: Builder): void {
  const [color, length] = [0xd8281f, 4.8];
  builder.addByDetail('fine', {detailed: () => addNearDoubleDecker(builder, color, length), simple: () => addSimpleDoubleDecker(builder, color, length)});
}

function addSimpleTram(builder: Builder, color: Color, length: number): void {
  const pantograph = listPoints([0, 2.1, 0], [0.5, 2.55, 0], [0, 3, 0], [-0.5, 2.55, 0]);
  addCoachBody(builder, color, length);
  addGlazedDeck(builder, {length, width: WIDTH, color: CREAM, height: 0.78, y: WAIST_HEIGHT});
  builder.addBox(createPaint(color), {width: length * 0.68, height: 0.2, depth: 0.8, y: 2});
  builder.addFeature(() => builder.addWire(DARK_IRON, {path: pantograph, thickness: 0.07, isClosed: true}));
}

export function addTram(builder: Builder, color: Color): void {
  const length = 5.4;
  builder.addByDetail('fine', {detailed: () => addNearTram(builder, color, length), simple: () => addSimpleTram(builder, color, length)});
}

/** A San Francisco cable car: a saloon, an open front, and a passenger on the running board. */
export function addCableCar(builder: Builder): void {
  const length = 4.4;
  const maroon = 0x9c2c30;
  builder.addByDetail('fine', {detailed: () => addChassis(builder, createPaint(maroon), length, 0.17), simple: () => addCoachBody(builder, maroon, length)});
  addGlazedDeck(builder, {length: 2.4, width: WIDTH, color: 0xf0d8a0, height: 0.85, x: -0.7, y: WAIST_HEIGHT});
  builder.addLoft(createPaint(CREAM), {plan: createRectangle(length + 0.3, WIDTH + 0.2, 0.3), rings: listPoints([1.9, 0], [2.13, 0.15])});
  builder.addBox(createPaint(maroon), {width: 3.2, height: 0.18, depth: 0.75, y: 2.12});
  builder.addBox(createPaint(CREAM), {width: 3.4, height: 0.08, depth: 0.9, y: 2.3});
  builder.repeatAt(movePolygon(createRectangle(1, 1.3), 1.4, 0), () => builder.addCylinder(GOLD, {radius: 0.05, height: 0.9, y: WAIST_HEIGHT}));
  builder.addFeature(() => builder.mirrorZ(() => addPerson(builder, {x: 1.3, y: 0.3, z: 0.85, pitch: 10, scale: 0.85})));
}
