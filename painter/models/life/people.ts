import {addVectors, type Builder, type Color, createParabola, getSine, listPoints, type Point2, type Point3, type Pose, sampleRange} from '@veduta/painter/models/kit';
import {addJointedBody} from '@veduta/painter/models/life/near/body';
import {addSeatedPerson} from '@veduta/painter/models/life/near/people';
import {ANKLE_HEIGHT, type LimbEnds, STANDING_HIP_HEIGHT} from '@veduta/painter/models/life/near/skeleton';
import {COAT_COLORS, HAIR_COLORS, pickWardrobe, SKIN_COLORS, TROUSER_COLORS} from '@veduta/painter/models/life/near/wardrobe';
import {CREAM, createFabric, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {DARK_IRON, WHITE_PAINT} from '@veduta/painter/models/parts';

const HIP_HEIGHT = 0.68;
const SHOULDER_HEIGHT = 1.22;
const HEAD_HEIGHT = 1.5;

interface PersonOptions extends Pose {
  top?: Color;
  /** A coat or a dress. */
  hasLongHem?: boolean;
  hat?: Color;
  /** Left and right. By default the limbs swing in a walk. */
  hands?: readonly Point3[];
  feet?: readonly Point3[];
}

function addSimplePerson(builder: Builder, options: PersonOptions): void {
  const {random} = builder;
  const stride = random.nextBetween(0.06, 0.26);
  const {top = random.pickItem([...TOY_COLORS, CREAM]), hasLongHem = random.nextBoolean(0.3), hat = random.pickItem(HAIR_COLORS)} = options;
  const {hands = listPoints([-stride, 0.72, -0.32], [stride, 0.72, 0.32]), feet = listPoints([stride, 0, -0.11], [-stride, 0, 0.11])} = options;
  const trousers = createFabric(random.pickItem(TROUSER_COLORS));
  const hem: Point2 = hasLongHem ? [0.33, 0.4] : [0.24, HIP_HEIGHT - 0.04];
  builder.addAtPose(options, () => {
    for (const foot of feet) builder.addBeam(trousers, {from: foot, to: [0, HIP_HEIGHT, Math.sign(foot[2]) * 0.1], thickness: 0.16});
    builder.addLathe(createFabric(top), {profile: listPoints(hem, [0.25, SHOULDER_HEIGHT], [0, SHOULDER_HEIGHT + 0.13]), scale: [0.82, 1, 1]});
    builder.addSphere({color: random.pickItem(SKIN_COLORS), material: 'plaster'}, {radius: 0.2, y: HEAD_HEIGHT});
    builder.addTrim(() => {
      builder.addSphere(createFabric(hat), {radius: 0.205, x: -0.05, y: HEAD_HEIGHT + 0.07});
      for (const hand of hands) builder.addBeam(createFabric(top), {from: [0, SHOULDER_HEIGHT, Math.sign(hand[2]) * 0.25], to: hand, thickness: 0.12});
    });
  });
}

function addPosedPerson(builder: Builder, options: PersonOptions): void {
  const {top, hands = listPoints([0, 0.8, -0.27], [0, 0.8, 0.27]), feet = listPoints([0.1, 0, -0.11], [-0.1, 0, 0.11])} = options;
  const wardrobe = pickWardrobe(builder);
  const toLimbEnds = ([left, right]: readonly Point3[], rise: number): LimbEnds => [addVectors(left, [0, rise, 0]), addVectors(right, [0, rise, 0])];
  const posture = {hands: toLimbEnds(hands, -STANDING_HIP_HEIGHT), feet: toLimbEnds(feet, ANKLE_HEIGHT - STANDING_HIP_HEIGHT)};
  builder.addAtPose(options, () => addJointedBody(builder, {wardrobe: top === undefined ? wardrobe : {...wardrobe, top: createFabric(top)}, posture, y: STANDING_HIP_HEIGHT}));
}

/** A person, 1.7 high, who faces +x and keeps still. */
export function addPerson(builder: Builder, options: PersonOptions = {}): void {
  builder.addByDetail('fine', {detailed: () => addPosedPerson(builder, options), simple: () => addSimplePerson(builder, options)});
}

/** A seated rider whose hips are at the pose. */
export function addRider(builder: Builder, pose: Pose): void {
  const limbs = {hands: listPoints([0.55, 1, -0.25], [0.55, 1, 0.25]), feet: listPoints([0.4, 0.2, -0.22], [0.3, 0.1, 0.22])};
  builder.addByDetail('fine', {
    detailed: () => addSeatedPerson(builder, pose),
    simple: () => builder.addAtPose(pose, () => addSimplePerson(builder, {...limbs, hasLongHem: false, y: -HIP_HEIGHT})),
  });
}

export function addPersonInCoat(builder: Builder, options: PersonOptions = {}): void {
  const wool = builder.random.pickItem([...TOY_COLORS, CREAM]);
  addPerson(builder, {top: builder.random.pickItem(COAT_COLORS), hasLongHem: true, hat: wool, ...options});
  builder.addTrim(() => builder.addWire(createFabric(wool), {path: listPoints([0.16, 1.3, 0], [-0.2, 1.33, 0], [-0.45, 1.1, 0.1]), thickness: 0.11, depth: 0.28}));
}

export function addPersonWithUmbrella(builder: Builder): void {
  addPerson(builder, {top: builder.random.pickItem(COAT_COLORS), hasLongHem: true, hands: listPoints([0, 0.72, -0.32], [0.26, 1.05, 0.16])});
  builder.addLathe(createFabric(builder.random.pickItem(TOY_COLORS)), {profile: listPoints([0.8, 0], [0.52, 0.28], [0, 0.42]), sides: 8, x: 0.15, y: 1.85, z: 0.1});
  builder.addTrim(() => builder.addBeam(DARK_IRON, {from: [0.26, 1, 0.16], to: [0.14, 2.42, 0.1], thickness: 0.05}));
}

export function addSkater(builder: Builder): void {
  builder.addAtPose({roll: -16}, () =>
    addPersonInCoat(builder, {hands: listPoints([0.15, 1.25, -0.8], [-0.2, 1.15, 0.8]), feet: listPoints([0.05, 0.02, -0.08], [-0.62, 0.25, 0.14])}),
  );
}

export function addKiteFlyer(builder: Builder): void {
  const hand: Point3 = [0.4, 1.6, 0.25];
  const kite: Point3 = [4.5, 9, 0];
  const corners = listPoints([0, 1, 0], [0.85, 0, 0], [0, -1.6, 0], [-0.85, 0, 0]);
  const colors = builder.random.shuffleItems(TOY_COLORS);
  const tail = sampleRange(6, (along): Point3 => [0.35 * getSine(along * 400), -1.6 - along * 2.8, 0]);
  addPerson(builder, {hands: [[0, 0.72, -0.32], hand]});
  builder.addTrim(() => builder.addWire(WHITE_PAINT, {path: createParabola({from: hand, to: kite, rise: -0.8, pointCount: 6}), thickness: 0.04}));
  builder.addAtPose({x: kite[0], y: kite[1], roll: 28, pitch: -20}, () => {
    corners.forEach((corner, index) => builder.addFace(createFabric(colors[index % 2]), [[0, 0, 0.15], corner, corners[(index + 1) % 4]]));
    builder.addFeature(() => builder.addWire(createFabric(colors[0]), {path: tail, thickness: 0.13}));
  });
}
