import {type Builder, type Color, createCircle, createRectangle, insetPolygon, listPoints, type Polygon, type Pose, type Surface} from '@veduta/painter/models/kit';
import {createPaint} from '@veduta/painter/models/life/palette';
import {LIT_GLASS, STEEL} from '@veduta/painter/models/parts';

export const TIRE: Surface = {color: 0x2a2d36, material: 'plaster'};
export const HEADLAMP: Surface = {color: 0xfff4d6, material: 'lamp', emission: 1};
export const TAIL_LAMP: Surface = {color: 0xff3020, material: 'lamp', emission: 0.7};

export const CAR_GLASS: Surface = {color: 0x3d5873, material: 'window'};
export const TAXI_SIGN: Surface = {color: 0xffe9a0, material: 'neon', emission: 0.9};

export interface CarOptions {
  color: Color;
  roofColor?: Color;
  length?: number;
  cabinLength?: number;
  cabinHeight?: number;
  isTaxi?: boolean;
}

export interface VehicleSize {
  length: number;
  width: number;
}

/** A wheel that stands on the ground at `x` and `z`. */
export function addWheel(builder: Builder, {x, z = 0, radius = 0.29}: {x: number; z?: number; radius?: number}): void {
  builder.addCylinder(TIRE, {radius, height: 0.22, x, y: radius, z: z - 0.11, pitch: 90});
  builder.addTrim(() => builder.addShape(STEEL, {outline: createCircle(radius * 0.5, 6), x, y: radius, z: z + 0.1}));
}

export function addHeadlamp(builder: Builder, pose: Pose): void {
  builder.addFeature(() => builder.addBox(HEADLAMP, {...pose, width: 0.16, height: 0.2, depth: 0.24}));
}

/** Four wheels, lamps at both ends, and the light that they cast on the road. */
export function addRunningGear(builder: Builder, {length, width}: VehicleSize): void {
  builder.mirrorZ(() => {
    builder.mirrorX(() => addWheel(builder, {x: length * 0.3, z: width / 2 - 0.07}));
    addHeadlamp(builder, {x: length / 2 - 0.05, y: 0.45, z: width * 0.29});
    builder.addFeature(() => builder.addBox(TAIL_LAMP, {width: 0.14, height: 0.16, depth: 0.24, x: 0.04 - length / 2, y: 0.5, z: width * 0.29}));
  });
  addVehicleLights(builder, length);
}

/** The light that headlamps and tail lamps cast on the road. */
export function addVehicleLights(builder: Builder, length: number): void {
  builder.addLight({radius: 3.4, color: 0xffeec8, x: length / 2 + 1.5, y: 0.7});
  builder.addLight({radius: 1.8, color: TAIL_LAMP.color, intensity: 1.5, x: -length / 2 - 0.5, y: 0.5});
}

function addWindowFrames(builder: Builder, paint: Surface, plan: Polygon, height: number): void {
  builder.addPrism(paint, {plan, height: height * 0.22});
  builder.forEachEdge(plan, ({width}) =>
    builder.repeatAlong({length: width, spacing: 0.5, includesEnds: true}, () => builder.addBox(paint, {width: 0.05, height, depth: 0.08, z: -0.04})),
  );
}

/** A deck of a bus, tram or boat: a lit band of glass between pillars, under a roof. */
export function addGlazedDeck(builder: Builder, options: Pose & VehicleSize & {color: Color; roofColor?: Color; height?: number}): void {
  const {length, width, color, roofColor = color, height = 0.68} = options;
  const plan = createRectangle(length, width, width * 0.16);
  builder.addAtPose(options, () => {
    builder.addPrism({...LIT_GLASS, emission: 0.75}, {plan: insetPolygon(plan, 0.05), height});
    builder.addLoft(createPaint(roofColor), {plan, rings: listPoints([height, -0.02], [height + 0.14, 0], [height + 0.26, 0.2])});
    builder.addFeature(() =>
      builder.repeatAlong({length: length - width * 0.4, spacing: 0.85, includesEnds: true}, () => builder.addBox(createPaint(color), {width: 0.16, height, depth: width})),
    );
    builder.addFineDetail(() => addWindowFrames(builder, createPaint(color), plan, height));
  });
}
