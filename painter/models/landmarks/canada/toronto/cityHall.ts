import {type Builder, createParabola, createRectangle, getCosine, getSine, type Landmark, listPoints, type Point2, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addDome, addFlagpole, addGlassTower, CANADIAN_FLAG, CONCRETE, LAWN, LIT_GLASS, POOL_WATER, STEEL} from '@veduta/painter/models/parts';

const RIBBED_CONCRETE: Surface = {color: 0xece4d4, material: 'concrete'};
const OFFICE_GLASS: Surface = {color: 0x4e7c94, material: 'curtainWall'};
const CHAMBER_SHELL: Surface = {color: 0xffffff, material: 'plaster', floodlight: 0x80c0ff};

const PODIUM = {width: 29, depth: 17, height: 3, z: -4.5};
/** Two crescents that face each other. The east tower is the taller. */
const TOWERS = [
  {radius: 10.5, sweep: 88, height: 29, yaw: 64},
  {radius: 10.5, sweep: 98, height: 38, yaw: -44},
];
const TOWER_BAY_COUNT = 14;
const POOL = {width: 21, depth: 6, z: 9};

/** An arc behind the origin, which swells by `bulge` at its middle. */
function createCrescentEdge(radius: number, sweep: number, bulge = 0): Point2[] {
  return sampleRange(TOWER_BAY_COUNT + 1, fraction => {
    const distance = radius + bulge * getSine(fraction * 180);
    return [distance * getSine((fraction - 0.5) * sweep), -distance * getCosine((fraction - 0.5) * sweep)];
  });
}

/** Glazed on the concave side, and windowless ribbed concrete on the convex side. */
function addTower(builder: Builder, {radius, sweep, height}: (typeof TOWERS)[number]): void {
  const glazedPlan = [...createCrescentEdge(radius, sweep - 3), ...createCrescentEdge(radius + 1, sweep - 3).reverse()];
  const back = createCrescentEdge(radius + 1.9, sweep, 1.4);
  const front = createCrescentEdge(radius - 0.2, sweep);
  const shellPlan = [front[0], ...createCrescentEdge(radius + 0.7, sweep - 5), front[TOWER_BAY_COUNT], ...back.toReversed()];
  addGlassTower(builder, OFFICE_GLASS, {plan: glazedPlan, height, spandrels: STEEL, storeyHeight: 1.5, litFraction: 0.9});
  builder.addPrism(RIBBED_CONCRETE, {plan: shellPlan, height});
  builder.addPrism(RIBBED_CONCRETE, {plan: [...front, ...back.toReversed()], height: 1.4, y: height});
  builder.addFeature(() => builder.repeatAt(back, () => builder.addCylinder(RIBBED_CONCRETE, {radius: 0.22, height: height + 1.4, sides: 4})));
}

function addCouncilChamber(builder: Builder): void {
  builder.addLathe(row => (row === 2 ? LIT_GLASS : CHAMBER_SHELL), {profile: listPoints([2, 0], [2, 1], [5.6, 2.4], [5.7, 3.5], [6.2, 3.6]), sides: 32});
  addDome(builder, CHAMBER_SHELL, {radius: 6.2, height: 1.9, y: 3.6});
}

/** The reflecting pool of Nathan Phillips Square, under the three Freedom Arches. */
function addReflectingPool(builder: Builder): void {
  const path = createParabola({from: [0, 0, -POOL.depth / 2 - 0.5], to: [0, 0, POOL.depth / 2 + 0.5], rise: 3.6});
  builder.addBox(RIBBED_CONCRETE, {width: POOL.width + 1, height: 0.25, depth: POOL.depth + 1});
  builder.addBox(POOL_WATER, {width: POOL.width, height: 0.3, depth: POOL.depth});
  builder.repeatAlong({length: POOL.width, count: 3}, () => {
    builder.addWire(CHAMBER_SHELL, {path, thickness: 0.45});
    builder.addLight({radius: 7, color: 0xe090ff, y: 2});
  });
}

export const cityHall: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xc0c8e8,
  yaws: [0],
  maxHiddenFraction: 0.1,
  build(builder) {
    addBlock(builder, CONCRETE, {plan: createRectangle(PODIUM.width, PODIUM.depth), height: PODIUM.height, cornice: RIBBED_CONCRETE, windows: {fill: [0.8, 0.8]}, z: PODIUM.z});
    builder.addBox(LAWN, {width: PODIUM.width - 2, height: 0.15, depth: PODIUM.depth - 2, y: PODIUM.height, z: PODIUM.z});
    builder.addAtPose({y: PODIUM.height, z: -0.6}, () => {
      for (const tower of TOWERS) builder.addAtPose({yaw: tower.yaw}, () => addTower(builder, tower));
      builder.addAtPose({z: -1.6}, () => addCouncilChamber(builder));
    });
    addFlagpole(builder, {height: 9, pattern: CANADIAN_FLAG, x: -13, z: POOL.z});
    builder.addAtPose({z: POOL.z}, () => addReflectingPool(builder));
  },
};
