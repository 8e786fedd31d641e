import {
  type Builder,
  createCircle,
  createRectangle,
  type Landmark,
  liftOutline,
  listPoints,
  normalizeVector,
  type Point3,
  rotatePlan,
  shadeSurface,
  subtractVectors,
  type Surface,
} from '@veduta/painter/models/kit';
import {addGlassTower, STEEL, WHITE_PAINT} from '@veduta/painter/models/parts';

const LAPIS_BLUE: Surface = {color: 0x4080e8, material: 'plaster', floodlight: 0xc0d8ff};
const LOBBY_GLASS: Surface = {color: 0x70a8b4, material: 'curtainWall'};

const LOBBY = {width: 7, depth: 16, height: 21, x: -4.5};
/** `[x, y]` of the roof blade, which tilts up and out over the glass. */
const ROOF_BLADE = listPoints([-8.6, 20.8], [-1, 20.8], [1, 23.4], [-8.6, 21.6]);

/** Each body part is a list of `[x, y, radius]`. The bear faces -x, with its paws and nose on the glass at x = -1. */
const TORSO = listPoints([6.8, 5, 1.8], [6.8, 7, 3.6], [6.3, 10, 3.9], [5.3, 13.4, 3.3], [4.5, 15.6, 2.7], [3.7, 17.4, 1.8]);
const HEAD = listPoints([5.2, 18, 0.9], [4.2, 18.3, 2.1], [2.4, 18.4, 2.1], [1.2, 18.1, 1.15], [-0.6, 18, 0.75]);
const HIND_LEG = listPoints([6.8, 8, 2.1], [6.2, 4.4, 1.9], [6.8, 1.6, 1.4], [6.8, 0, 1.5]);
const FOOT = listPoints([7.8, 0.8, 0.9], [5.4, 0.8, 1.2], [4, 0.6, 0.7]);
const FORELEG = listPoints([5, 14.4, 1.7], [2.4, 13.2, 1.4], [0.4, 14.6, 1.1], [-0.2, 16.6, 0.95]);
const EAR = listPoints([3.8, 19.4, 0.7], [3.9, 20.6, 0.8], [3.9, 21.2, 0.35]);
const FACET_COUNT = 7;

/** Sweeps a coarse polygon along `stations`, turning it at each one to break the surface into facets. */
function addFacetedPart(builder: Builder, stations: readonly Point3[], z = 0): void {
  const sections = stations.map(([x, y, radius], index) => {
    const [runX, runY] = subtractVectors(stations[Math.min(index + 1, stations.length - 1)], stations[Math.max(index - 1, 0)]);
    const [normalX, normalY] = normalizeVector([-runY, runX, 0]);
    return rotatePlan(createCircle(radius, FACET_COUNT), index * 12).map(([across, side]): Point3 => [x + normalX * across, y + normalY * across, z + side]);
  });
  builder.addSkin((row, column) => shadeSurface(LAPIS_BLUE, 0.94 + ((row + column) % 3) * 0.07), {sections, creaseAngle: 0});
}

function addBear(builder: Builder): void {
  addFacetedPart(builder, TORSO);
  addFacetedPart(builder, HEAD);
  builder.mirrorZ(() => {
    addFacetedPart(builder, HIND_LEG, 2.1);
    addFacetedPart(builder, FOOT, 2.1);
    addFacetedPart(builder, FORELEG, 3);
    addFacetedPart(builder, EAR, 1.4);
  });
  builder.addLight({radius: 18, color: 0xb0ccff, x: 9, y: 8, z: -8});
}

function addLobby(builder: Builder): void {
  const {width, depth, height, x} = LOBBY;
  const glazing = {spacing: 2, storeyHeight: 2.6, spandrels: WHITE_PAINT, spandrelFraction: 0.08, mullions: WHITE_PAINT, cornerPosts: STEEL, litFraction: 1};
  const addRoofSeam = (): void => builder.addWire(WHITE_PAINT, {path: liftOutline(ROOF_BLADE.slice(2)), thickness: 0.2, yaw: -90});
  addGlassTower(builder, LOBBY_GLASS, {...glazing, plan: createRectangle(width, depth), height, x});
  builder.addExtrusion(STEEL, {outline: ROOF_BLADE, depth: depth + 1.4});
  builder.addTrim(() => builder.repeatAlong({length: depth, count: 9, includesEnds: true, yaw: 90}, addRoofSeam));
}

/** The bear that peers into the lobby of the Convention Center. */
export const blueBear: Landmark = {
  site: 'ground',
  apron: 'plaza',
  yaws: [0],
  maxHiddenFraction: 0.1,
  floodlight: 0x9098b0,
  build(builder) {
    // Turned so that the bear shows in profile, on the sunny side of the glass.
    builder.addAtPose({x: -1, z: 1.5, yaw: -122}, () => {
      addLobby(builder);
      builder.addAtPose({z: -1.5}, () => addBear(builder));
    });
  },
};
