import {
  type Builder,
  createCircle,
  getCosine,
  getSine,
  GOLDEN_ANGLE_DEGREES,
  type Landmark,
  liftPlan,
  listPoints,
  movePolygon,
  type Point3,
  type Pose,
  smoothCurve,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {STEEL} from '@veduta/painter/models/parts';

const MAGENTA_STEEL: Surface = {color: 0xc8449c, material: 'neon', emission: 0.9};
const CORE_CONCRETE: Surface = {color: 0xe8ece0, material: 'concrete', floodlight: 0x60c0ff};
const SKYWAY_YELLOW: Surface = {color: 0xf4b030, material: 'neon', emission: 0.5};
const PLANTING: Surface[] = [0x3c8c48, 0x58a848, 0x2c7850, 0x84b848, 0x48984c, 0xd05880].map(color => ({color, material: 'foliage'}));

/** Supertrees are modelled 30 high, as `[radius, y]` from the foot to the canopy's rim, and scaled. */
const TRUNK_PROFILE = listPoints([2.4, 0], [1.7, 7], [1.35, 14], [1.4, 20], [2.2, 24]);
const CANOPY_PROFILE = listPoints([2.2, 24], [3.7, 26.6], [5.8, 28.6], [8, 30]);
const RIB_COUNT = 18;
const SUPERTREES: Pose[] = [
  {x: 0, z: -4, scale: [1.2, 1.35, 1.2]},
  {x: -10, z: 3, scale: 0.85},
  {x: 10.5, z: -3, scale: 0.82},
  {x: 4, z: 7.5, scale: 0.58},
];
const SKYWAY = smoothCurve(listPoints([-10, 5], [-5, 5], [1, 2.6], [7, 1.6], [11.5, -1.2]));
const SKYWAY_HEIGHT = 14;

/** One rib climbs the trunk, then forks at each ring of the canopy. */
function addRib(builder: Builder): void {
  const forkAngle = 180 / RIB_COUNT;
  const branch = CANOPY_PROFILE.map(([radius, y], index): Point3 => [radius * getSine((index % 2) * forkAngle), y, radius * getCosine((index % 2) * forkAngle)]);
  builder.addFeature(() => builder.addWire(MAGENTA_STEEL, {path: TRUNK_PROFILE.map(([radius, y]): Point3 => [0, y, radius]), thickness: 0.1}));
  builder.mirrorX(() => builder.addWire(MAGENTA_STEEL, {path: branch, thickness: 0.3}));
}

function addSupertree(builder: Builder): void {
  builder.addLathe(PLANTING[0], {profile: TRUNK_PROFILE.slice(0, -1)});
  builder.addLathe(CORE_CONCRETE, {profile: listPoints([1.1, 20], [1.6, 24.5], [3.4, 28.2], [2.8, 28.4])});
  builder.addCylinder(PLANTING[1], {radius: 2.4, height: 0.2, y: 28.4});
  builder.repeatAround({count: RIB_COUNT}, () => addRib(builder));
  builder.addWire(MAGENTA_STEEL, {path: liftPlan(createCircle(7, RIB_COUNT * 2), 29.4), thickness: 0.14, isClosed: true});
  builder.addLight({radius: 14, color: 0xc070ff, intensity: 3, x: 2, y: 14, z: 4});
  builder.addTrim(() => {
    for (let index = 0; index < 70; index++) {
      const y = index * 0.28;
      const tuft = {radius: 0.62, subdivision: 0, y: y + 0.5, z: 1.05 + 1.1 * (1 - y / 20) ** 2};
      builder.addAtPose({yaw: index * GOLDEN_ANGLE_DEGREES}, () => builder.addSphere(builder.random.pickItem(PLANTING), tuft));
    }
  });
}

function addSkyway(builder: Builder): void {
  const rearEdge = movePolygon(SKYWAY, 0, -1.3);
  builder.addPrism(SKYWAY_YELLOW, {plan: [...SKYWAY, ...rearEdge.toReversed()], height: 0.4, y: SKYWAY_HEIGHT});
  for (const edge of [SKYWAY, rearEdge]) builder.addTrim(() => builder.addWire(STEEL, {path: liftPlan(edge, SKYWAY_HEIGHT + 1.1), thickness: 0.1}));
}

export const supertreeGrove: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  build(builder) {
    for (const pose of SUPERTREES) builder.addAtPose(pose, () => addSupertree(builder));
    addSkyway(builder);
    builder.repeatAt(listPoints([-4, 8], [11, 5], [-8, -5]), () => addTree(builder, {species: 'coconutPalm', radius: 2}));
  },
};
