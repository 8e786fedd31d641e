import {type Builder, FULL_TURN_DEGREES, listPoints, type Point2, type Point3, type Pose, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import type {ArmPose} from '@veduta/painter/models/parts/figurePoses';
import {addFigure} from '@veduta/painter/models/parts/figures';

/** Animals are modelled 10 high at the shoulder, facing +z, and scaled to their height. */
const MODEL_HEIGHT = 10;
const MANE_LOCK = listPoints([0, 0.9, 0.2], [0, 1.35, -0.4], [0, 1.3, -1.6]);
const MANE_LOCK_COUNT = 10;
const DEFAULT_GIRTHS: Point2 = [0.92, 1.04];
const LION_TAIL = smoothCurve(listPoints([0, 1, 0.6], [0, 0.4, -1.4], [0, -1.6, -2.6], [0, -1.4, -4.4], [0, 0.2, -5]), 2);

interface Anatomy {
  /** From the hips to the shoulders. */
  bodyLength: number;
  bodyRadius: number;
  /** The radii of the waist and the chest, as fractions of `bodyRadius`. */
  girths?: Point2;
  legRadius: number;
  /** The `[y, z]` of the head relative to the shoulders, and of the muzzle relative to the head. */
  head: Point2;
  muzzle: Point2;
  headRadius: number;
  tailRadius: number;
  mane?: 'crest' | 'ruff';
  /** The path of the horn at +x, from the head's centre. */
  horn?: readonly Point3[];
}

const ANATOMIES = {
  horse: {girths: [0.88, 1.1], bodyLength: 6.4, bodyRadius: 2.2, legRadius: 0.42, head: [5.2, 3.2], muzzle: [-2.2, 2.3], headRadius: 1.05, tailRadius: 0.7, mane: 'crest'},
  lion: {girths: [0.76, 1.24], bodyLength: 9.6, bodyRadius: 2.1, legRadius: 0.72, head: [3.4, 3], muzzle: [-0.5, 1.7], headRadius: 1.75, tailRadius: 0.3, mane: 'ruff'},
  cattle: {
    bodyLength: 8,
    bodyRadius: 3,
    legRadius: 0.6,
    head: [1.6, 4.2],
    muzzle: [-1.4, 2.2],
    headRadius: 1.5,
    tailRadius: 0.22,
    horn: listPoints([0.8, 0.9, 0], [2.2, 1.3, 0.2], [2.3, 2.6, 0.9]),
  },
  deer: {
    bodyLength: 6,
    bodyRadius: 1.9,
    legRadius: 0.3,
    head: [5, 2.4],
    muzzle: [-0.7, 2],
    headRadius: 0.95,
    tailRadius: 0,
    horn: listPoints([0.4, 0.6, 0], [2, 2.6, -0.8], [1.5, 5, -0.4]),
  },
  bear: {bodyLength: 7, bodyRadius: 3.3, legRadius: 1.2, head: [1.2, 4.2], muzzle: [-0.6, 2.4], headRadius: 2, tailRadius: 0},
  sheep: {bodyLength: 5.5, bodyRadius: 3.5, legRadius: 0.5, head: [2.6, 4], muzzle: [-1.1, 1.9], headRadius: 1.5, tailRadius: 0},
  dog: {bodyLength: 7, bodyRadius: 2.1, legRadius: 0.55, head: [3.4, 2.8], muzzle: [-0.5, 2.6], headRadius: 1.5, tailRadius: 0.55},
} satisfies Record<string, Anatomy>;

/** The `[drop, z]` of a knee and a foot, as fractions of the leg's length. */
const LEG_POSES = {
  straight: listPoints([0.55, 0.02], [1, 0]),
  hind: listPoints([0.55, -0.13], [1, -0.06]),
  lifted: listPoints([0.3, 0.42], [0.66, 0.34]),
  braced: listPoints([0.55, -0.2], [0.92, -0.45]),
  folded: listPoints([0.26, 0.2], [0.27, 0.8]),
};
type LegPose = keyof typeof LEG_POSES;

const ANIMAL_STANCES = {
  standing: {hipFraction: 1, pitch: 0, forelegs: ['straight', 'straight'], hindLegs: 'hind'},
  walking: {hipFraction: 1, pitch: 0, forelegs: ['lifted', 'straight'], hindLegs: 'hind'},
  rearing: {hipFraction: 1, pitch: -32, forelegs: ['lifted', 'lifted'], hindLegs: 'braced'},
  lying: {hipFraction: 0.36, pitch: 0, forelegs: ['folded', 'folded'], hindLegs: 'folded'},
} satisfies Record<string, {hipFraction: number; pitch: number; forelegs: LegPose[]; hindLegs: LegPose}>;

export interface AnimalOptions extends Pose {
  species: keyof typeof ANATOMIES;
  /** At the shoulder, if it stood. */
  height: number;
  stance?: keyof typeof ANIMAL_STANCES;
  /** The mane, tail and horns. */
  hair?: Surface;
  /** The head and legs. */
  extremities?: Surface;
  /** Adds a rider or wings, in a frame on its back in which the animal is 10 high. */
  addToBack?: () => void;
}

function addAnimalLeg(builder: Builder, surface: Surface, {bodyRadius, legRadius}: Anatomy, pose: LegPose, side: number, z: number): void {
  const length = MODEL_HEIGHT - bodyRadius;
  const x = side * bodyRadius * 0.55;
  const path = [[x * 0.8, 0, z] as const, ...LEG_POSES[pose].map(([drop, reach]): Point3 => [x, -drop * length, z + reach * length])];
  builder.addByDetail('molding', {
    detailed() {
      const radii = [bodyRadius * 0.6, bodyRadius * 0.3 + legRadius * 0.6, legRadius * 1.15, legRadius * 0.8, legRadius];
      builder.addTube(surface, {path: smoothCurve(path), radii});
      builder.addSphere(surface, {radius: bodyRadius * 0.72, x: x * 0.9, y: -bodyRadius * 0.1, z, scale: [0.72, 1.25, 1]});
    },
    simple: () => builder.addTube(surface, {path, radii: [bodyRadius * 0.58, legRadius * 1.1, legRadius]}),
  });
  const [, footY, footZ] = path[path.length - 1];
  builder.addTrim(() => builder.addSphere(surface, {radius: legRadius * 1.3, x, y: footY + legRadius * 0.7, z: footZ + legRadius * 0.5, scale: [1, 0.6, 1.3]}));
}

/** A mane of swept-back locks, with the eyes and nose, for a head of radius 1. */
function addLionFeatures(builder: Builder, coat: Surface, hair: Surface): void {
  const recess = shadeSurface(coat, 0.66);
  builder.addSphere(shadeSurface(hair, 0.85), {radius: 1.5, y: -0.65, z: -0.8, scale: [0.95, 1.35, 0.95]});
  builder.addFeature(() => {
    for (let index = 0; index < MANE_LOCK_COUNT; index++) {
      builder.addTube(hair, {path: MANE_LOCK, radii: [0.3, 0.46, 0.1], y: -0.25, roll: (index * FULL_TURN_DEGREES) / MANE_LOCK_COUNT});
    }
  });
  builder.addMolding(() => {
    for (let index = 0; index < MANE_LOCK_COUNT * 2; index++) {
      const lock = shadeSurface(hair, builder.random.nextBetween(0.8, 1.05));
      builder.addTube(lock, {path: MANE_LOCK, radii: [0.2, 0.3, 0.05], y: -0.55, z: -0.55, roll: ((index + 0.5) * FULL_TURN_DEGREES) / MANE_LOCK_COUNT / 2, scale: 1.12});
    }
  });
  builder.addTrim(() => {
    builder.addSphere(recess, {radius: 0.2, y: 0.08, z: 1.4, scale: [1.3, 0.7, 0.8]});
    builder.addSphere(coat, {radius: 0.4, y: -0.8, z: 1, scale: [1, 0.6, 1.1]});
    builder.mirrorX(() => builder.addSphere(coat, {radius: 0.36, x: 0.27, y: -0.3, z: 1.25}));
    builder.mirrorX(() => builder.addSphere(recess, {radius: 0.14, x: 0.42, y: 0.58, z: 0.7}));
  });
}

/** Builds the neck and head from a frame at the shoulders. */
function addAnimalHead(builder: Builder, coat: Surface, {bodyRadius, head, muzzle, headRadius, mane, horn}: Anatomy, {hair = coat, extremities = coat}: AnimalOptions): void {
  const neck = listPoints([0, 0, 0], [0, head[0] * 0.6, head[1] * 0.48], [0, head[0], head[1]]);
  builder.addTube(coat, {path: neck, radii: [bodyRadius * 0.88, headRadius * 0.85]});
  if (mane === 'crest') builder.addTube(hair, {path: neck, radii: [1.2, 1.3, 0.8], y: 0.7, z: -0.7, scale: [0.4, 1, 1]});
  builder.addAtPose({y: head[0], z: head[1]}, () => {
    builder.addSphere(extremities, {radius: headRadius});
    builder.addTube(extremities, {path: listPoints([0, 0, 0], [0, ...muzzle]), radii: [headRadius * 0.88, headRadius * 0.52]});
    builder.addSphere(extremities, {radius: headRadius * 0.56, y: muzzle[0], z: muzzle[1]});
    if (mane === 'ruff') builder.addAtPose({scale: headRadius}, () => addLionFeatures(builder, extremities, hair));
    builder.mirrorX(() => {
      builder.addFeature(() => builder.addCylinder(extremities, {radius: 0.45, topRadius: 0, height: 1.2, x: headRadius * 0.55, y: headRadius * 0.6, roll: -20}));
      if (horn) builder.addTube(hair, {path: horn, radii: [0.4, 0.12]});
    });
  });
}

/** A four-legged animal that faces +z. */
export function addAnimal(builder: Builder, surface: Surface, options: AnimalOptions): void {
  const {species, height, stance = 'standing', hair = surface, extremities = surface, addToBack} = options;
  const anatomy: Anatomy = ANATOMIES[species];
  const {bodyLength, bodyRadius, tailRadius, girths: [waist, chest] = DEFAULT_GIRTHS} = anatomy;
  const {hipFraction, pitch, forelegs, hindLegs} = ANIMAL_STANCES[stance];
  const scale = height / MODEL_HEIGHT;
  const spine = [-bodyRadius, -bodyRadius * 0.6, 0.2, bodyLength / 2, bodyLength, bodyLength + bodyRadius * 0.6, bodyLength + bodyRadius].map((z): Point3 => [0, 0, z]);
  const tail = listPoints([0, 1.2, 0.6], [0, 0.8, -1.2], [0, -1.6 * hipFraction, -1.8], [0, -4.6 * hipFraction, -1.7]);

  builder.addAtPose(options, () =>
    builder.addAtPose({y: (MODEL_HEIGHT - bodyRadius) * hipFraction * scale, z: (-bodyLength / 2) * scale, pitch, scale}, () => {
      builder.addTube(surface, {path: spine, radii: [0.3, 0.8, 1, waist, chest, 0.8, 0.3].map(fraction => fraction * bodyRadius)});
      if (anatomy.mane === 'ruff')
        builder.addTube(hair, {path: LION_TAIL, radii: [1.3, 1, 0.8, 0.8, 0.8, 0.8, 0.8, 2, 0.3].map(fraction => fraction * tailRadius), z: -bodyRadius});
      else if (tailRadius > 0) builder.addTube(hair, {path: tail, radii: [tailRadius * 0.6, tailRadius, tailRadius * 0.4], z: -bodyRadius});
      [1, -1].forEach((side, index) => {
        addAnimalLeg(builder, extremities, anatomy, forelegs[index], side, bodyLength);
        addAnimalLeg(builder, extremities, anatomy, hindLegs, side, 0);
      });
      builder.addAtPose({z: bodyLength}, () => addAnimalHead(builder, surface, anatomy, options));
      if (addToBack) builder.addAtPose({y: bodyRadius * 0.92, z: bodyLength * 0.58, pitch: -pitch * 0.7}, addToBack);
    }),
  );
}

/** A cloaked rider on a horse, facing +z. `height` is to the top of the rider's head. */
export function addEquestrian(builder: Builder, surface: Surface, options: Pose & {height: number; stance?: 'standing' | 'walking' | 'rearing'; rightArm?: ArmPose}): void {
  const {height, stance = 'walking', rightArm = 'pointing'} = options;
  const addRider = (): void => addFigure(builder, surface, {height: 13, stance: 'riding', leftArm: 'resting', rightArm, hasCloak: true});
  addAnimal(builder, surface, {...options, species: 'horse', height: height * 0.6, stance, addToBack: addRider});
}
