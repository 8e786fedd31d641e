import {
  type Builder,
  createCircle,
  createEllipse,
  createRoundedRectangle,
  interpolate,
  type Landmark,
  liftOutline,
  liftPlan,
  listPoints,
  mixColors,
  movePolygon,
  type Point3,
  type Pose,
  sampleNoise,
  sampleRange,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addAnimal, POOL_WATER, WHITE_PAINT} from '@veduta/painter/models/parts';

const DRY_GRASS: Surface = {color: 0x9ca850, material: 'grass'};
const GIRAFFE_COAT: Surface = {color: 0xfcd890, material: 'plaster'};
const GIRAFFE_PATCH: Surface = {color: 0xb05418, material: 'plaster'};
const ZEBRA_BLACK: Surface = {color: 0x2c2c34, material: 'plaster'};
const LION_COAT: Surface = {color: 0xd89c48, material: 'plaster'};
const BOULDER: Surface = {color: 0xa88c74, material: 'rock'};

const SAVANNA = createRoundedRectangle(30, 22, 7);
const WATERHOLE = movePolygon(createEllipse(8, 4.6, 14), 1, 7);
const GROUND_HEIGHT = 0.5;
/** `[y, z, radius]` of a giraffe's neck, from the chest to the head. */
const NECK_SECTIONS = sampleRange(10, (fraction): Point3 => [interpolate(7, 14.4, fraction), interpolate(1.3, 4, fraction), interpolate(1.05, 0.42, fraction ** 0.7)]);
const BARREL_RADII = [0.3, 0.8, 1, 1, 1, 1.02, 1.05, 1.05, 0.85, 0.3];

function getGiraffeSurface(row: number, column: number): Surface {
  const isPatch = (row + column) % 2 === 0;
  const variation = sampleNoise(row * 1.7, column * 2.3) * 0.45;
  return {...GIRAFFE_COAT, color: mixColors(GIRAFFE_COAT.color, GIRAFFE_PATCH.color, isPatch ? 1 - variation : variation)};
}

function getZebraSurface(row: number): Surface {
  return row % 2 === 0 ? WHITE_PAINT : ZEBRA_BLACK;
}

/** A patterned trunk along z, centred on its pose. */
function addBarrel(builder: Builder, pattern: SurfacePattern, options: Pose & {radius: number; length: number}): void {
  const sections = sampleRange(BARREL_RADII.length, (fraction, index) => liftOutline(createCircle(BARREL_RADII[index] * options.radius, 10), (fraction - 0.5) * options.length));
  builder.addSkin(pattern, {...options, sections, creaseAngle: 80});
}

function addGiraffe(builder: Builder): void {
  addBarrel(builder, getGiraffeSurface, {radius: 1.4, length: 5.4, y: 6.6, pitch: -14});
  builder.addSkin(getGiraffeSurface, {sections: NECK_SECTIONS.map(([y, z, radius]) => liftPlan(movePolygon(createCircle(radius, 6), 0, z), y)), creaseAngle: 80});
  builder.addTube(GIRAFFE_COAT, {path: listPoints([0, 14.6, 3.5], [0, 14.6, 4.4], [0, 14, 5.9]), radii: [0.4, 0.62, 0.3]});
  builder.addTube(GIRAFFE_PATCH, {path: listPoints([0, 6.4, -2.5], [0, 5.4, -3], [0, 3.6, -3]), radii: [0.1, 0.1, 0.22]});
  builder.mirrorX(() => {
    builder.addTube(GIRAFFE_COAT, {path: listPoints([0.7, 6.6, 1.5], [0.75, 3, 1.7], [0.85, 0, 1.7]), radii: [0.55, 0.28, 0.24]});
    builder.addTube(GIRAFFE_COAT, {path: listPoints([0.7, 6, -1.5], [0.75, 3, -2.1], [0.85, 0, -1.9]), radii: [0.6, 0.28, 0.24]});
    builder.addCylinder(GIRAFFE_PATCH, {radius: 0.13, height: 0.9, x: 0.25, y: 15, z: 4});
    builder.addSphere(GIRAFFE_COAT, {radius: 0.45, x: 0.75, y: 14.9, z: 3.8, scale: [1, 0.45, 0.3]});
  });
}

function addZebra(builder: Builder): void {
  addAnimal(builder, WHITE_PAINT, {species: 'horse', height: 3.4, hair: ZEBRA_BLACK});
  addBarrel(builder, getZebraSurface, {radius: 0.88, length: 3.8, y: 2.65});
  addBarrel(builder, getZebraSurface, {radius: 0.58, length: 2.4, y: 3.5, z: 1.55, pitch: -60});
}

function addLionRock(builder: Builder): void {
  builder.addCylinder(BOULDER, {radius: 3.8, topRadius: 2.8, height: 2.4, sides: 7});
  addAnimal(builder, LION_COAT, {species: 'lion', height: 2.8, hair: GIRAFFE_PATCH, y: 2.4, yaw: -30});
}

export const nationalPark: Landmark = {
  site: 'ground',
  floodlight: 0xc8b8a0,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    builder.addPrism(DRY_GRASS, {plan: SAVANNA, holes: [WATERHOLE], height: GROUND_HEIGHT});
    builder.addPrism(POOL_WATER, {plan: WATERHOLE, height: 0.3});
    builder.place({y: GROUND_HEIGHT}, () => {
      addTree(builder, {species: 'acacia', radius: 5, x: -11, z: 0});
      builder.repeatAt(listPoints([-13, 2], [6.4, 9], [1, -9], [13, -2]), () => addTree(builder, {species: 'scrub', radius: 1.5}));
      builder.place({x: 7.4, z: -4.6, yaw: -65, scale: 1.8}, () => addGiraffe(builder));
      builder.place({x: -2.6, z: 1.4, yaw: 110, scale: 1.1}, () => addGiraffe(builder));
      builder.repeatAt(listPoints([-10.4, 6], [-5.8, 8.6]), () => builder.place({yaw: 100}, () => addZebra(builder)));
      builder.place({x: 10, z: 4.4}, () => addLionRock(builder));
      builder.addLight({radius: 20, intensity: 1.6, y: 5, z: 7});
    });
  },
};
