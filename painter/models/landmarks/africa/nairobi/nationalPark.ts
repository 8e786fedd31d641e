import {
  type Builder,
  createCircle,
  createEllipse,
  createRoundedRectangle,
  interpolate,
  type Landmark,
  liftOutline,
  listPoints,
  movePolygon,
  type Point2,
  type Pose,
  sampleRange,
  type Surface,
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
const GIRAFFE_NECK = sampleRange(14, (fraction): Point2 => [interpolate(1, 0.42, fraction ** 0.7), fraction * 8.2]);
const GIRAFFE_BODY = listPoints([0.2, 0], [1, 0.5], [1.3, 1.3], [1.38, 2.1], [1.45, 2.9], [1.42, 3.7], [1.15, 4.5], [0.2, 5.3]);
const BARREL_RADII = [0.3, 0.8, 1, 1, 1, 1.02, 1.05, 1.05, 0.85, 0.3];

/** Staggered rings of brown patches on a round limb. */
function addCoatPatches(builder: Builder, profile: readonly Point2[], patchesPerRing: number): void {
  profile.forEach(([radius, y], index) =>
    builder.repeatAround({count: patchesPerRing, radius, y, yaw: (index * 180) / patchesPerRing}, () => {
      const outline = createCircle((radius * builder.random.nextBetween(2.2, 2.9)) / patchesPerRing, 5);
      builder.addExtrusion(GIRAFFE_PATCH, {outline, depth: 0.16, z: -0.04, roll: builder.random.nextBetween(0, 72)});
    }),
  );
}

function addPatchedLimb(builder: Builder, profile: readonly Point2[], patchesPerRing: number): void {
  builder.addLathe(GIRAFFE_COAT, {profile});
  builder.addFeature(() => addCoatPatches(builder, profile.slice(1, -1), patchesPerRing));
}

function getZebraSurface(row: number): Surface {
  return row % 2 === 0 ? WHITE_PAINT : ZEBRA_BLACK;
}

/** A striped trunk along z, centred on its pose. */
function addBarrel(builder: Builder, options: Pose & {radius: number; length: number}): void {
  const sections = sampleRange(BARREL_RADII.length, (fraction, index) => liftOutline(createCircle(BARREL_RADII[index] * options.radius, 10), (fraction - 0.5) * options.length));
  builder.addSkin(getZebraSurface, {...options, sections, creaseAngle: 80});
}

function addGiraffe(builder: Builder): void {
  builder.addAtPose({y: 5.9, z: -2.6, pitch: 76}, () => addPatchedLimb(builder, GIRAFFE_BODY, 9));
  builder.addAtPose({y: 6.8, z: 1.2, pitch: 20}, () => addPatchedLimb(builder, GIRAFFE_NECK, 6));
  builder.addSphere(GIRAFFE_PATCH, {radius: 0.34, y: 14, z: 5.85});
  builder.addTube(GIRAFFE_COAT, {path: listPoints([0, 14.6, 3.5], [0, 14.6, 4.4], [0, 14, 5.9]), radii: [0.4, 0.62, 0.3]});
  builder.addTube(GIRAFFE_PATCH, {path: listPoints([0, 6.4, -2.5], [0, 5.4, -3], [0, 3.6, -3]), radii: [0.1, 0.1, 0.22]});
  builder.mirrorX(() => {
    builder.addTube(GIRAFFE_COAT, {path: listPoints([0.7, 6.6, 1.5], [0.75, 3, 1.7], [0.85, 0, 1.7]), radii: [0.55, 0.28, 0.24]});
    builder.addTube(GIRAFFE_COAT, {path: listPoints([0.7, 6, -1.5], [0.75, 3, -2.1], [0.85, 0, -1.9]), radii: [0.6, 0.28, 0.24]});
    builder.addFeature(() => builder.addSphere(ZEBRA_BLACK, {radius: 0.13, x: 0.48, y: 14.85, z: 4.6}));
    builder.addCylinder(GIRAFFE_PATCH, {radius: 0.13, height: 0.9, x: 0.25, y: 15, z: 4});
    builder.addSphere(GIRAFFE_COAT, {radius: 0.45, x: 0.75, y: 14.9, z: 3.8, scale: [1, 0.45, 0.3]});
  });
}

function addZebra(builder: Builder): void {
  addAnimal(builder, WHITE_PAINT, {species: 'horse', height: 3.4, hair: ZEBRA_BLACK});
  addBarrel(builder, {radius: 0.88, length: 3.8, y: 2.65});
  addBarrel(builder, {radius: 0.58, length: 2.4, y: 3.5, z: 1.55, pitch: -60});
}

function addLionRock(builder: Builder): void {
  builder.addCylinder(BOULDER, {radius: 3.8, topRadius: 2.8, height: 2.4, sides: 7});
  addAnimal(builder, LION_COAT, {species: 'lion', height: 3.4, hair: GIRAFFE_PATCH, y: 2.4, yaw: 5});
}

export const nationalPark: Landmark = {
  site: 'ground',
  floodlight: 0xc8b8a0,
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    builder.addPrism(DRY_GRASS, {plan: SAVANNA, holes: [WATERHOLE], height: GROUND_HEIGHT});
    builder.addPrism(POOL_WATER, {plan: WATERHOLE, height: 0.3});
    builder.addAtPose({y: GROUND_HEIGHT}, () => {
      addTree(builder, {species: 'acacia', radius: 5, x: -11, z: 0});
      builder.repeatAt(listPoints([-13, 2], [6.4, 9], [1, -9], [13, -2]), () => addTree(builder, {species: 'scrub', radius: 1.5}));
      builder.addAtPose({x: 7.4, z: -4.6, yaw: -65, scale: 1.8}, () => addGiraffe(builder));
      builder.addAtPose({x: -2.6, z: 1.4, yaw: 110, scale: 1.1}, () => addGiraffe(builder));
      builder.repeatAt(listPoints([-10.4, 6], [-5.8, 8.6]), () => builder.addAtPose({yaw: 100}, () => addZebra(builder)));
      builder.addAtPose({x: 10, z: 4.4}, () => addLionRock(builder));
      builder.addLight({radius: 20, intensity: 1.6, y: 5, z: 7});
    });
  },
};
