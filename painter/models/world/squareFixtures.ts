import {type Builder, createCircle, createRectangle, listPoints, type Point3, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {createPaint, createStripes, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {addFoliageMass} from '@veduta/painter/models/nature/foliage';
import {addShrub, FLOWER_COLORS} from '@veduta/painter/models/nature/planting';
import {DARK_IRON, LAMP_GLASS, TIMBER} from '@veduta/painter/models/parts';
import {addIronLantern} from '@veduta/painter/models/parts/lanterns';

const CANDELABRA_POST = listPoints([0.26, 0], [0.26, 0.2], [0.17, 0.3], [0.15, 0.9], [0.2, 0.98], [0.09, 1.12], [0.06, 3.3], [0.12, 3.38], [0.05, 3.5], [0.04, 4.1]);
const CANDELABRA_ARM = listPoints([0, 3.3, 0], [0.25, 3.12, 0], [0.55, 3.12, 0], [0.72, 3.3, 0], [0.72, 3.48, 0]);
const PIGEON_COLORS = [0x8c94b0, 0x707898, 0xece8e4];
const PIGEON_COUNT = 7;

/** A tall cast-iron lamp with three lanterns and two baskets of flowers. */
export function buildCandelabra(builder: Builder): void {
  const flowerColor = builder.random.pickItem(FLOWER_COLORS);
  builder.addLathe(DARK_IRON, {profile: CANDELABRA_POST});
  addIronLantern(builder, {y: 4.1, scale: 1.2});
  builder.addBeam(DARK_IRON, {from: [-0.45, 2.65, 0], to: [0.45, 2.65, 0], thickness: 0.04});
  builder.mirrorX(() => {
    builder.addTube(DARK_IRON, {path: CANDELABRA_ARM, radius: 0.032});
    addIronLantern(builder, {x: 0.72, y: 3.48, scale: 0.95});
    addShrub(builder, {radius: 0.3, flowerColor, x: 0.42, y: 2.32});
  });
  builder.addLight({radius: 9, intensity: 2.8, y: 3.4, z: 0.6});
}

function addBlossomMass(builder: Builder, [x, y, z]: Point3, radius: number, color: number): void {
  if (builder.environment.foliage === 'bare') addShrub(builder, {radius, x, y, z});
  else addFoliageMass(builder, color, {radius, highlight: 0xfff4e8, x, y, z});
}

/** A florist's barrow under a striped canopy, with its front at +z. */
export function buildFlowerCart(builder: Builder): void {
  const {random} = builder;
  const color = random.pickItem(TOY_COLORS);
  const paint: Surface = createPaint(color);
  const canopy = listPoints([1.86, 0.72], [2.02, 0.72], [2.32, 0], [2.02, -0.72], [1.86, -0.72]).map(([y, z]) => sampleRange(8, (along): Point3 => [(along - 0.5) * 2.2, y, z]));
  builder.addBox(paint, {width: 1.9, height: 0.42, depth: 1, y: 0.46});
  builder.addSkin(createStripes(color), {sections: canopy, isOpen: true});
  builder.repeatAt(createRectangle(1.8, 0.9), () => builder.addCylinder(TIMBER, {radius: 0.035, height: 2.05}));
  builder.mirrorZ(() =>
    builder.addAtPose({x: -0.3, y: 0.46, z: 0.56}, () => {
      const rim = createCircle(0.44, 14).map(([x, y]): Point3 => [x, y, 0]);
      builder.addWire(DARK_IRON, {path: [...rim, rim[0]], thickness: 0.05});
      for (const point of rim.filter((_point, index) => index % 2 === 0)) builder.addBeam(TIMBER, {from: [0, 0, 0], to: point, thickness: 0.035});
    }),
  );
  builder.repeatAlong({length: 1.9, count: 4}, () => {
    addFoliageMass(builder, random.pickItem(FLOWER_COLORS), {radius: 0.28, highlight: 0xffffff, y: 1.02, z: 0.3});
    addFoliageMass(builder, random.pickItem(FLOWER_COLORS), {radius: 0.3, highlight: 0xffffff, y: 1.26, z: -0.2});
    builder.addSphere(LAMP_GLASS, {radius: 0.06, y: 1.78, z: 0.68});
  });
  builder.addLight({radius: 4.5, intensity: 1.8, y: 1.6, z: 1.1});
}

/** A green shrub within a ring of lower flowers in two colors, about 2 wide. */
export function buildFlowerClump(builder: Builder): void {
  const {random} = builder;
  const colors = random.shuffleItems(FLOWER_COLORS).slice(0, 2);
  addShrub(builder, {radius: random.nextBetween(0.5, 0.66), flowerColor: colors[0], y: 0.42});
  for (const [index, [x, z]] of createCircle(0.74, 7).entries()) {
    const radius = random.nextBetween(0.24, 0.38);
    if (index % 3 === 2) addShrub(builder, {radius, x, y: 0.16, z});
    else addBlossomMass(builder, [x, 0.2, z], radius, colors[index % 3]);
  }
}

/** A flock that feeds on about 3 by 3 of paving. */
export function buildPigeons(builder: Builder): void {
  const {random} = builder;
  for (let index = 0; index < PIGEON_COUNT; index++) {
    const plumage = createPaint(random.pickItem(PIGEON_COLORS));
    const headHeight = random.pickItem([0.1, 0.3, 0.3]);
    builder.addAtPose({x: random.nextBetween(-1.4, 1.4), z: random.nextBetween(-1.4, 1.4), yaw: random.pickItem([0, 180]) + random.nextBetween(-40, 40)}, () => {
      builder.addTube(plumage, {path: listPoints([-0.24, 0.14, 0], [-0.04, 0.13, 0], [0.08, 0.16, 0], [0.15, headHeight, 0]), radii: [0.015, 0.085, 0.08, 0.035]});
      builder.addSphere(plumage, {radius: 0.048, x: 0.17, y: headHeight, subdivision: 0});
    });
  }
}
