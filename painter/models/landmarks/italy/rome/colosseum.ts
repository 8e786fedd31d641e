import {
  type Builder,
  createArc,
  createEllipse,
  type Facade,
  insetPolygon,
  type Landmark,
  liftPlan,
  listPoints,
  type Range,
  scalePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addArcade, LAWN, PALE_STONE} from '@veduta/painter/models/parts';

const TRAVERTINE: Surface = {color: 0xe8d0a4, material: 'stone'};
const ROMAN_BRICK: Surface = {color: 0xd0a47c, material: 'brick'};
const ARENA_SAND: Surface = {color: 0xecd4a0, material: 'paving'};
/** The corridor behind an arch is dark by day and glows amber at night. */
const CORRIDOR: Surface = {color: 0x5c4434, material: 'window', emission: 1};

const WIDTH = 41;
const DEPTH = 34;
const BAY_COUNT = 40;
const OUTER_PLAN = createEllipse(WIDTH, DEPTH, BAY_COUNT);
const INNER_PLAN = insetPolygon(OUTER_PLAN, 2.4);
const ARENA_INSET = 10.6;
const TIER_HEIGHT = 4.5;
const WALL_DEPTH = 1.1;
/** For each tier from the ground up, the first and last bay where the outer wall has fallen. The top tier is the attic. */
const FALLEN_BAYS: readonly Range[] = listPoints([5, 15], [4, 16], [3, 17], [2, 18]);
const ATTIC_TIER = 3;
/** `[y, inset]` of the ruined seating, from the inner wall down to the arena. */
const SEATING_RINGS = listPoints([7.6, 3], [7.6, 4.4], [5.8, 4.5], [5, 6.8], [3.6, 6.9], [2.8, 9.2], [2, 9.3], [2, ARENA_INSET], [0, ARENA_INSET]);

function addArchedBay(builder: Builder, surface: Surface, width: number): void {
  addArcade(builder, surface, {length: width + 0.05, height: TIER_HEIGHT, depth: WALL_DEPTH, count: 1, fill: [0.58, 0.76], z: -WALL_DEPTH / 2});
  builder.addBox(CORRIDOR, {width: width * 0.7, height: TIER_HEIGHT * 0.8, depth: 0.1, z: 0.3 - WALL_DEPTH});
}

function addAtticBay(builder: Builder, surface: Surface, {index, width}: Facade): void {
  builder.addBox(surface, {width: width + 0.05, height: TIER_HEIGHT, depth: WALL_DEPTH, z: -WALL_DEPTH / 2});
  if (index % 2 === 0) builder.addFeature(() => builder.addBox(CORRIDOR, {width: 0.9, height: 1.1, depth: WALL_DEPTH + 0.1, y: 1.3, z: -WALL_DEPTH / 2}));
  builder.addTrim(() => builder.repeatAlong({length: width, count: 3}, () => builder.addBox(surface, {width: 0.25, height: 0.3, depth: 0.6, y: 3})));
}

/** The sloping brick buttresses shore up both broken ends of the outer wall. */
function addOuterBay(builder: Builder, bay: Facade, tier: number): void {
  const {index, width} = bay;
  const [firstFallen, lastFallen] = FALLEN_BAYS[tier];
  if (index > firstFallen && index < lastFallen) return;
  if (index === firstFallen || index === lastFallen) {
    const outline = listPoints([-width / 2, 0], [width / 2, 0], [index === firstFallen ? -width / 2 : width / 2, TIER_HEIGHT]);
    builder.addExtrusion(ROMAN_BRICK, {outline, depth: WALL_DEPTH + 0.3, z: -WALL_DEPTH / 2});
    return;
  }
  const stone = shadeSurface(TRAVERTINE, builder.random.nextBetween(0.93, 1.04));
  if (tier === ATTIC_TIER) addAtticBay(builder, stone, bay);
  else addArchedBay(builder, stone, width);
  builder.addFeature(() => {
    builder.addBox(PALE_STONE, {width: width + 0.12, height: 0.4, depth: WALL_DEPTH + 0.45, y: TIER_HEIGHT - 0.36, z: 0.2 - WALL_DEPTH / 2});
    builder.addCylinder(PALE_STONE, {radius: 0.26, height: TIER_HEIGHT - 0.3, sides: 6, x: -width / 2});
  });
}

function addInnerBay(builder: Builder, {width}: Facade): void {
  const brick = shadeSurface(ROMAN_BRICK, builder.random.nextBetween(1, 1.12));
  for (const y of [0, TIER_HEIGHT]) {
    builder.addAtPose({y}, () => addArchedBay(builder, brick, width));
    builder.addFeature(() => builder.addBox(TRAVERTINE, {width: width + 0.1, height: 0.35, depth: 0.5, y: y + TIER_HEIGHT - 0.4}));
  }
  builder.addBox(brick, {width, height: builder.random.nextBetween(0.4, 1.7), depth: WALL_DEPTH, y: TIER_HEIGHT * 2, z: -WALL_DEPTH / 2});
  const radialWall = listPoints([WALL_DEPTH, 0], [WALL_DEPTH, 8.6], [2.2, 8], [7, 3], [7, 0]);
  builder.addFeature(() => builder.addExtrusion(brick, {outline: radialWall, depth: 0.45, yaw: 90}));
}

/** The cellars lie open, except under the rebuilt end of the floor. */
function addArena(builder: Builder): void {
  const sections = SEATING_RINGS.map(([y, inset]) => liftPlan(createEllipse(WIDTH - inset * 2, DEPTH - inset * 2, BAY_COUNT), y)).map(ring => [...ring, ring[0]]);
  builder.addSkin(row => (row % 2 === 0 ? shadeSurface(TRAVERTINE, 0.88) : shadeSurface(ROMAN_BRICK, 0.7)), {sections, isOpen: true, creaseAngle: 20});
  builder.addPrism(shadeSurface(LAWN, 0.6), {plan: insetPolygon(OUTER_PLAN, ARENA_INSET - 0.4), height: 0.3});
  for (const z of [-4.5, -2.7, -0.9, 0.9, 2.7, 4.5]) builder.repeatAlong({length: 18, count: 6, z}, () => builder.addBox(TRAVERTINE, {width: 2.5, height: 1.5, depth: 0.55}));
  builder.addPrism(ARENA_SAND, {plan: scalePolygon(createArc({radius: 1, startAngle: 110, endAngle: 250}), 10.2, 6.7), height: 1.8});
  builder.addLight({radius: 20, color: 0xffa048, intensity: 2.6, y: 8});
}

export const colosseum: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xa88460,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    FALLEN_BAYS.forEach((_range, tier) => builder.addAtPose({y: tier * TIER_HEIGHT}, () => builder.forEachEdge(OUTER_PLAN, bay => addOuterBay(builder, bay, tier))));
    builder.forEachEdge(INNER_PLAN, bay => addInnerBay(builder, bay));
    addArena(builder);
  },
};
