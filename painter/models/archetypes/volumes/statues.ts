import {type ColorReference, getSurface, type Palette} from '@veduta/painter/models/archetypes/palette';
import {type Builder, createCircle, liftOutline, listPoints, mirrorPolygon, type Pose, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addEquestrian,
  addFigure,
  addPortraitHead,
  addSculptedHead,
  addSeatedBuddha,
  type AnimalOptions,
  type FigureOptions,
  GOLD,
  type PortraitTraits,
} from '@veduta/painter/models/parts';

type AddSculpture = (builder: Builder, surface: Surface) => void;

/** The bird and the fish are modelled this high and face +z. */
const MODEL_HEIGHT = 10;
const WING = listPoints([0, 0], [1.4, 3], [4.6, 5.2], [4.5, 3.4], [3.8, 3], [3.8, 1.8], [2.9, 1.5], [2.7, 0.3], [1.7, 0.2], [1, -1]);
const BIRD_SPINE = listPoints([0, 2, -2.8], [0, 3.6, -0.8], [0, 5.4, 0.7], [0, 7.4, 0.5], [0, 9.2, 0.8], [0, 9.2, 3]);
const FISH_SPINE = listPoints([0, 1.4, 3.4], [0, 1.6, 0.4], [0, 3.8, -1.6], [0, 6.4, -1.2], [0, 7.6, 0]);
const TAIL_FIN = listPoints([0, -0.8], [-2.6, 1.6], [-1, 1.4], [-0.4, 3.2], [0.6, 1.6], [2.6, 2.2]);
const HALF_SWORD = listPoints([0.1, -0.6], [0.1, 0.35], [0.55, 0.35], [0.55, 0.55], [0.2, 0.55], [0.17, 4.6], [0, 5.2]);
const HALF_CROSS = listPoints([0.13, -3.5], [0.13, 2.4], [1, 2.4], [1, 2.7], [0.13, 2.7], [0.13, 3.7]);
const FLAME: Surface = {color: 0xffc04c, material: 'neon', emission: 1};

function addRing(builder: Builder, surface: Surface, radius: number, pose: Pose): void {
  builder.addWire(surface, {...pose, path: liftOutline(createCircle(radius, 12)), thickness: 0.22, isClosed: true});
}

/** Each is built at the hand of a figure that is 10 high. */
const HELD_OBJECTS = {
  sword: (builder, surface) => builder.addExtrusion(surface, {outline: mirrorPolygon(HALF_SWORD), depth: 0.16, roll: -14}),
  spear: (builder, surface) => builder.addLathe(surface, {profile: listPoints([0.11, -7], [0.11, 2.6], [0.3, 2.9], [0, 4.2])}),
  cross: (builder, surface) => builder.addExtrusion(surface, {outline: mirrorPolygon(HALF_CROSS), depth: 0.24}),
  torch: (builder, surface) => {
    builder.addLathe(surface, {profile: listPoints([0.12, -0.7], [0.2, 0.7], [0.5, 1])});
    builder.addLathe(FLAME, {profile: listPoints([0.25, 1], [0.42, 1.4], [0, 2.3])});
  },
  trumpet: (builder, surface) => builder.addLathe(surface, {profile: listPoints([0.08, -1.6], [0.12, 1.4], [0.5, 2.1]), pitch: 75}),
  wreath: (builder, surface) => addRing(builder, surface, 0.75, {y: 0.8}),
  shield: (builder, surface) => builder.addSphere(surface, {radius: 1.4, z: 0.4, scale: [0.85, 1.15, 0.2]}),
  book: (builder, surface) => builder.addBox(surface, {width: 1.2, height: 1.7, depth: 0.35, y: -0.3}),
  orb: (builder, surface) => builder.addSphere(surface, {radius: 0.7, y: 0.8}),
} satisfies Record<string, AddSculpture>;

const HEADDRESSES = {
  crown: (builder, surface) => builder.addCylinder(surface, {radius: 0.55, topRadius: 0.8, height: 0.7, sides: 8, y: 0.4}),
  halo: builder => addRing(builder, GOLD, 1.1, {y: 0.2, z: -0.4}),
  hat: (builder, surface) => builder.addLathe(surface, {profile: listPoints([1.25, 0.35], [0.62, 0.5], [0.52, 1.2])}),
  topknot: (builder, surface) => builder.addSphere(surface, {radius: 0.36, y: 0.78}),
} satisfies Record<string, AddSculpture>;

export interface StatueStage extends Pick<FigureOptions, 'leftArm' | 'rightArm' | 'hasWings' | 'hasCloak' | 'isRobed' | 'hasWorkClothes' | 'stance'>, PortraitTraits {
  statue: 'figure' | 'buddha' | 'head' | 'portrait' | 'equestrian' | 'quadriga' | 'bird' | 'fish' | AnimalOptions['species'];
  height: number;
  color?: ColorReference;
  leftHand?: keyof typeof HELD_OBJECTS;
  rightHand?: keyof typeof HELD_OBJECTS;
  headdress?: keyof typeof HEADDRESSES;
  /** Of an animal, or of an equestrian's horse. */
  gait?: AnimalOptions['stance'];
}

function addBird(builder: Builder, surface: Surface): void {
  builder.addTube(surface, {path: smoothCurve(BIRD_SPINE, 2), radii: [0.3, 1.3, 1.25, 0.5, 0.7, 0.12]});
  builder.mirrorX(() => {
    builder.addBeam(surface, {from: [0.5, 0, 0], to: [0.6, 3.4, -0.3], thickness: 0.45});
    builder.addExtrusion(surface, {outline: WING, depth: 0.4, x: 0.6, y: 4.6, yaw: 15});
  });
}

function addFish(builder: Builder, surface: Surface): void {
  builder.addTube(surface, {path: smoothCurve(FISH_SPINE, 2), radii: [1.5, 2, 1.6, 1, 0.5]});
  builder.addExtrusion(surface, {outline: TAIL_FIN, depth: 0.7, y: 7.4, yaw: -90});
  builder.mirrorX(() => builder.addExtrusion(surface, {outline: TAIL_FIN, depth: 0.5, x: 1.7, y: 2.4, roll: -55, scale: 0.6}));
}

function addQuadriga(builder: Builder, surface: Surface): void {
  builder.repeatAlong({length: 10, count: 4, z: 2}, () => addAnimal(builder, surface, {species: 'horse', stance: 'walking', height: 4.4}));
  builder.addCylinder(surface, {radius: 1.6, height: 3.4, z: -2.6});
  addFigure(builder, surface, {height: 7, isRobed: true, hasWings: true, rightArm: 'raised', y: 2.6, z: -2.6});
}

function addPosedFigure(builder: Builder, surface: Surface, stage: StatueStage): void {
  const {height, stance, hasWings, hasCloak, hasWorkClothes, isRobed = !hasWorkClothes, leftHand, rightHand, headdress} = stage;
  const {leftArm = leftHand && 'bent', rightArm = rightHand && 'staff'} = stage;
  addFigure(builder, surface, {
    height,
    stance,
    hasWings,
    hasCloak,
    isRobed,
    hasWorkClothes,
    leftArm,
    rightArm,
    addToLeftHand: leftHand && (() => HELD_OBJECTS[leftHand](builder, surface)),
    addToRightHand: rightHand && (() => HELD_OBJECTS[rightHand](builder, surface)),
    addToHead: headdress && (() => HEADDRESSES[headdress](builder, surface)),
  });
}

export function addStatue(builder: Builder, palette: Palette, stage: StatueStage): void {
  const {statue, height, gait} = stage;
  const surface = getSurface(palette, stage.color, 'bronze');
  const addScaled = (addSculpture: AddSculpture): void => builder.addAtPose({scale: height / MODEL_HEIGHT}, () => addSculpture(builder, surface));
  switch (statue) {
    case 'figure':
      return addPosedFigure(builder, surface, stage);
    case 'buddha':
      return addSeatedBuddha(builder, surface, {height, gesture: 'meditation'});
    case 'head':
      return addSculptedHead(builder, surface, {radius: height / 2, hairStyle: 'short', y: height / 2});
    case 'portrait':
      return addPortraitHead(builder, surface, {radius: height / 2, hairStyle: stage.hairStyle, beardStyle: stage.beardStyle, hasMustache: stage.hasMustache, y: height / 2});
    case 'equestrian':
      return addEquestrian(builder, surface, {height, stance: gait === 'lying' ? undefined : gait, rightArm: stage.rightArm});
    case 'quadriga':
      return addScaled(addQuadriga);
    case 'bird':
      return addScaled(addBird);
    case 'fish':
      return addScaled(addFish);
    default:
      return addAnimal(builder, surface, {species: statue, stance: gait, height});
  }
}
