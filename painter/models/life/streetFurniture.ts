import {type Builder, createRectangle, listPoints, PIER_BOTTOM, type Point3, sampleRange, shadeSurface, SNOW} from '@veduta/painter/models/kit';
import {addCafeTable, addNearBench, addStallGoods} from '@veduta/painter/models/life/near/streetFurniture';
import {CREAM, createFabric, createPaint, createStripes, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {addFlagpole, addStreetLamp, DARK_IRON, GRANITE, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';
import {PRODUCE_COLORS} from '@veduta/painter/models/parts/shopfronts/produce';

function addSimpleBench(builder: Builder): void {
  builder.addBox(TIMBER, {width: 1.9, height: 0.1, depth: 0.6, y: 0.42});
  builder.addBox(TIMBER, {width: 1.9, height: 0.4, depth: 0.09, y: 0.62, z: -0.3, pitch: -10});
  builder.mirrorX(() => builder.addWire(DARK_IRON, {path: listPoints([0.85, 0, 0.26], [0.85, 0.68, 0.26], [0.85, 0.68, -0.32], [0.85, 0, -0.32]), thickness: 0.09}));
}

export function addBench(builder: Builder): void {
  builder.addByDetail('fine', {detailed: () => addNearBench(builder), simple: () => addSimpleBench(builder)});
}

function addSimpleTable(builder: Builder): void {
  builder.addCylinder(WHITE_PAINT, {radius: 0.52, height: 0.07, y: 0.72});
  builder.mirrorX(() => builder.addCylinder(TIMBER, {radius: 0.22, height: 0.45, x: 0.9}));
}

/** A café table under a striped parasol. */
export function addParasol(builder: Builder): void {
  builder.addCylinder(DARK_IRON, {radius: 0.03, height: 2.6});
  builder.addLathe(createStripes(builder.random.pickItem(TOY_COLORS)), {profile: listPoints([1.3, 1.82], [1.3, 1.95], [0, 2.5]), sides: 12});
  builder.addFeature(() => builder.addByDetail('fine', {detailed: () => addCafeTable(builder), simple: () => addSimpleTable(builder)}));
}

export function addMarketStall(builder: Builder): void {
  const {random} = builder;
  const width = 2.8;
  const canopy = listPoints([1.75, 1.1], [1.98, 1.1], [2.55, 0], [1.98, -1.1], [1.75, -1.1]).map(([y, z]) => sampleRange(8, (along): Point3 => [(along - 0.5) * width, y, z]));
  builder.addBox(TIMBER, {width: width - 0.4, height: 0.75, depth: 1.2, z: 0.35});
  builder.addSkin(createStripes(random.pickItem(TOY_COLORS)), {sections: canopy, isOpen: true});
  builder.repeatAt(createRectangle(width - 0.3, 1.9), () => builder.addCylinder(TIMBER, {radius: 0.06, height: 2}));
  builder.addFeature(() =>
    builder.addByDetail('fine', {
      detailed: () => addStallGoods(builder, width - 0.4),
      simple: () =>
        builder.repeatAlong({length: width - 0.5, count: 4, y: 0.8, z: 0.65}, () =>
          builder.addSphere(createPaint(random.pickItem(PRODUCE_COLORS)), {radius: 0.3, scale: [1, 0.7, 1.15]}),
        ),
    }),
  );
  builder.addLight({radius: 4.5, intensity: 1.8, y: 1.6, z: 1.3});
}

/** A pole with a festive banner. Its stripe is off-centre, so that it is no nation's flag. */
export function addBannerPole(builder: Builder): void {
  const color = builder.random.pickItem([0x35a596, 0xf08a4b, 0x9868c0]);
  addFlagpole(builder, {height: 6, pattern: [[color, CREAM, color, color, color, color]]});
  builder.addCylinder(GRANITE, {radius: 0.4, topRadius: 0.25, height: 0.4});
}

/** A jetty that runs 12 along +x from the origin, with its deck at y = 0. */
export function addJetty(builder: Builder): void {
  const length = 12;
  builder.repeatAlong({length, count: 16, x: length / 2}, bay =>
    builder.addBox(shadeSurface(TIMBER, builder.random.nextBetween(0.95, 1.2)), {width: bay.width - 0.05, height: 0.2, depth: 2.6, y: -0.15}),
  );
  builder.mirrorZ(() =>
    builder.repeatAlong({length, count: 4, x: length / 2 + 1.2, z: 1.3}, () =>
      builder.addCylinder(shadeSurface(TIMBER, 0.7), {radius: 0.2, height: 0.6 - PIER_BOTTOM, y: PIER_BOTTOM}),
    ),
  );
  addStreetLamp(builder, {x: length - 0.6, z: -0.8});
}

export function addSnowman(builder: Builder): void {
  const scarf = createFabric(builder.random.pickItem(TOY_COLORS));
  for (const [radius, y] of listPoints([0.75, 0.58], [0.55, 1.5], [0.4, 2.22])) builder.addSphere(SNOW, {radius, y});
  builder.addLathe(DARK_IRON, {profile: listPoints([0.44, 0], [0.44, 0.06], [0.27, 0.06], [0.3, 0.5]), y: 2.5, roll: 8});
  builder.addCylinder(scarf, {radius: 0.42, height: 0.18, y: 1.86});
  builder.addFeature(() => {
    builder.addBeam(scarf, {from: [0.2, 1.95, 0.4], to: [0.32, 1.35, 0.56], thickness: 0.2, depth: 0.08});
    builder.addCylinder(createPaint(0xf08030), {radius: 0.09, topRadius: 0, height: 0.5, y: 2.22, z: 0.35, pitch: 90});
    builder.mirrorX(() => builder.addBeam(shadeSurface(TIMBER, 0.6), {from: [0.45, 1.6, 0], to: [1.2, 2.1, 0], thickness: 0.08}));
  });
  builder.addTrim(() => builder.mirrorX(() => builder.addSphere(DARK_IRON, {radius: 0.06, x: 0.15, y: 2.35, z: 0.34})));
}
