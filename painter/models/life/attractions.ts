import {type Builder, createArc, createCircle, interpolate, listPoints, type Point2, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {CREAM, createPaint, createStripes, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {addAnimal, addBalustrade, addDome, addFinial, addWindow, DARK_IRON, GOLD, GRANITE, LAMP_GLASS, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';

export function addLighthouse(builder: Builder): void {
  const band: Surface = {color: builder.random.pickItem([0xd8403a, 0xd8403a, 0x30486c]), material: 'plaster'};
  const galleryHeight = 13.3;
  builder.addCylinder({...GRANITE, material: 'masonry'}, {radius: 3.3, topRadius: 3, height: 0.9});
  builder.addLathe(row => (row % 2 === 0 ? WHITE_PAINT : band), {profile: sampleRange(6, (up): Point2 => [interpolate(2.3, 1.4, up), interpolate(0.8, galleryHeight, up)])});
  for (const y of [1, 6.4, 11.4]) addWindow(builder, {width: 0.7, height: 1.4, shape: 'round', y, z: 2.36 - y * 0.072, pitch: -4});
  builder.addAtPose({y: galleryHeight}, () => {
    builder.addLathe(DARK_IRON, {profile: listPoints([1.4, 0], [2.2, 0.5], [2.2, 0.7])});
    addBalustrade(builder, WHITE_PAINT, {plan: createCircle(2.1, 10), thickness: 0.07, y: 0.7});
    builder.addCylinder({...LAMP_GLASS, emission: 0.6}, {radius: 1.05, height: 1.9, y: 0.7});
    builder.addFeature(() => builder.repeatAround({count: 6, radius: 1.08}, () => builder.addCylinder(DARK_IRON, {radius: 0.07, height: 1.9, y: 0.7})));
    addDome(builder, {...band, material: 'roof'}, {radius: 1.4, finial: 'spike', y: 2.6});
    builder.addBeacon({color: 0xfff2cc, hasBeam: true, y: 1.7});
  });
}

/** A hot-air balloon with its basket at the origin. */
export function addBalloon(builder: Builder): void {
  const color = builder.random.pickItem(TOY_COLORS);
  const envelope = listPoints([0.7, 1.9], ...createArc({radius: 3.6, startAngle: -43, endAngle: 90, center: [0, 6.4], pointCount: 10}));
  builder.addLathe((_row, gore) => ({color: gore % 2 === 0 ? color : 0xfff3de, material: 'paper'}), {profile: envelope, sides: 16});
  builder.addBox({...TIMBER, material: 'paper'}, {width: 1.1, height: 0.8, depth: 1.1});
  builder.addSphere(LAMP_GLASS, {radius: 0.22, y: 1.6});
  builder.repeatAround({count: 4}, () => builder.addBeam(DARK_IRON, {from: [0.45, 0.8, 0.45], to: [0.5, 2, 0.5], thickness: 0.07}));
}

export function addCarousel(builder: Builder): void {
  const color = builder.random.pickItem([0xe5483c, 0x3f86cf, 0x35a596]);
  const radius = 3.6;
  const eaves = 3.7;
  builder.addCylinder(createPaint(color), {radius, height: 0.4});
  builder.addCylinder({color: 0xffe0a0, material: 'neon', emission: 0.6}, {radius: 0.8, height: eaves, sides: 8});
  builder.addLathe(createStripes(color), {profile: listPoints([radius, 0], [radius, 0.5], [radius * 0.4, 1.3], [0, 2.4]), sides: 16, y: eaves});
  addFinial(builder, GOLD, {height: 1.3, y: eaves + 2.2});
  builder.repeatAround({count: 6, radius: radius - 0.75}, index => {
    builder.addCylinder(GOLD, {radius: 0.06, height: eaves});
    builder.addFeature(() => addAnimal(builder, createPaint(CREAM), {species: 'horse', height: 1.1, stance: 'walking', hair: GOLD, y: 0.55 + (index % 2) * 0.45, yaw: 90}));
  });
  builder.addFeature(() => builder.repeatAround({count: 16, radius}, () => builder.addSphere(LAMP_GLASS, {radius: 0.13, y: eaves})));
  builder.addLight({radius: 9, intensity: 3, x: 2, y: 2.6, z: 3});
}
