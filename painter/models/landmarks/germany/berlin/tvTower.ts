import {
  type Builder,
  createArc,
  createRectangle,
  getCosine,
  getSine,
  interpolate,
  type Landmark,
  listPoints,
  type Point2,
  sampleRange,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBlock, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const SHAFT_CONCRETE: Surface = {color: 0xe6e2d8, material: 'concrete'};
const STAINLESS_STEEL: Surface = {color: 0xc4ced8, material: 'metal'};
const BRONZE_GLASS: Surface = {color: 0x5c4438, material: 'window', emission: 1};
const SIGNAL_RED: Surface = {color: 0xdc3c34, material: 'plaster'};

const SPHERE = {radius: 6.8, y: 50};
const SHAFT_PROFILE = listPoints([4.6, 0], [3.3, 2.6], [2.6, 6.5], [1.65, SPHERE.y]);
const FACETS_PER_RING = 26;
const FACET_LATITUDES = [-52, -39, 6, 18, 30, 42, 54, 66];
/** The observation deck and the restaurant, both below the equator. */
const WINDOW_LATITUDES = [-28, -13];
const WINDOW_SWEEP = 10;
const CARRIER = {radius: 1.9, height: 6.4};
const MAST = {height: 20, stripeCount: 7};

function addFacetedSphere(builder: Builder): void {
  const {radius} = SPHERE;
  builder.addSphere(STAINLESS_STEEL, {radius});
  for (const latitude of FACET_LATITUDES) {
    const ring = {count: FACETS_PER_RING, radius: (radius - 0.08) * getCosine(latitude), y: (radius - 0.08) * getSine(latitude)};
    const facet = {profile: listPoints([1.1 * getCosine(latitude), 0], [0, 0.36]), sides: 4, pitch: 90 - latitude};
    builder.addTrim(() => builder.repeatAround(ring, () => builder.addLathe(STAINLESS_STEEL, facet)));
  }
  for (const startAngle of WINDOW_LATITUDES) {
    const profile = createArc({radius: radius + 0.12, startAngle, endAngle: startAngle + WINDOW_SWEEP, pointCount: 2});
    builder.addLathe((_row, column) => shadeSurface(BRONZE_GLASS, column % 2 === 0 ? 1 : 1.3), {profile, sides: FACETS_PER_RING * 2});
  }
}

function addAntenna(builder: Builder): void {
  const mastProfile = sampleRange(MAST.stripeCount + 1, (fraction): Point2 => [interpolate(0.9, 0.3, fraction), MAST.height * fraction]);
  builder.addCylinder(shadeSurface(SHAFT_CONCRETE, 0.8), {radius: 1.35, height: CARRIER.height});
  for (const y of sampleRange(5, fraction => interpolate(1.4, CARRIER.height, fraction))) builder.addCylinder(STAINLESS_STEEL, {radius: CARRIER.radius, height: 0.4, y});
  builder.addFeature(() => builder.repeatAround({count: 10, radius: CARRIER.radius}, () => builder.addCylinder(STAINLESS_STEEL, {radius: 0.08, height: CARRIER.height})));
  builder.addLathe(row => (row % 2 === 0 ? SIGNAL_RED : WHITE_PAINT), {profile: mastProfile, y: CARRIER.height});
  builder.addBeacon({y: CARRIER.height + MAST.height + 0.2});
  builder.mirrorX(() => builder.addBeacon({x: CARRIER.radius, y: CARRIER.height + 0.6}));
}

/** A glazed hall under a folded concrete roof that rises to a point. */
function addPavilionWing(builder: Builder): void {
  addBlock(builder, WHITE_PAINT, {plan: createRectangle(5, 6), height: 3, windows: {glass: LIT_GLASS, fill: [0.85, 0.8], spacing: 1.2}, z: 5.4});
  builder.mirrorX(() => {
    builder.addFace(WHITE_PAINT, listPoints([0, 4.2, 2], [0, 6, 11.5], [3, 3.1, 7.6], [2.6, 3.1, 2]));
    builder.addFace(SHAFT_CONCRETE, listPoints([2.6, 3.1, 2], [3, 3.1, 7.6], [7, 0, 8]));
  });
}

export const tvTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xc4d4f4,
  build(builder) {
    builder.repeatAround({count: 3}, () => addPavilionWing(builder));
    builder.addLathe(SHAFT_CONCRETE, {profile: SHAFT_PROFILE});
    for (const drop of [2.4, 4]) builder.addCylinder(STAINLESS_STEEL, {radius: 2.5, height: 0.5, y: SPHERE.y - SPHERE.radius - drop});
    builder.addAtPose({y: SPHERE.y}, () => addFacetedSphere(builder));
    builder.addAtPose({y: SPHERE.y + SPHERE.radius - 0.4}, () => addAntenna(builder));
  },
};
