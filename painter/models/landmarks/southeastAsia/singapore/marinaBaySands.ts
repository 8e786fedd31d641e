import {
  type Builder,
  createArc,
  createEllipse,
  createRectangle,
  getCosine,
  getSine,
  interpolateTable,
  type Landmark,
  listPoints,
  movePolygon,
  type Point2,
  type Point3,
  sampleRange,
  scalePolygon,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addBarrelRoof, addBlock, addGlassTower, DARK_IRON, LAWN, LIT_GLASS, POOL_WATER, STEEL, TIMBER} from '@veduta/painter/models/parts';

const HOTEL_GLASS: Surface = {color: 0x4884ac, material: 'curtainWall'};
const WHITE_CLADDING: Surface = {color: 0xf4f2ec, material: 'concrete'};
const HULL_CLADDING: Surface = {color: 0xe0e4e8, material: 'metal', floodlight: 0xb090ff};
const INFINITY_POOL: Surface = {color: 0x40c8e8, material: 'neon', emission: 0.5};

const TOWER = {width: 7.4, height: 46, slabDepth: 2.2, splay: 7};
const TOWER_XS = [-12, 1.4, 14.8];
const SKYPARK = {length: 44, width: 8, thickness: 2.4};

/** The `[z, y]` outline of the rear slab, which curves away from the upright one towards the ground. */
function createSplayedOutline(): Point2[] {
  const innerEdge = sampleRange(9, (fraction): Point2 => [-TOWER.splay * (1 - fraction) ** 2.6, fraction * TOWER.height]);
  return [...innerEdge, ...movePolygon(innerEdge, -TOWER.slabDepth, 0).reverse()];
}

/** Two slabs that lean together like a pair of playing cards, between white end walls. */
function addTower(builder: Builder): void {
  const {width, height, slabDepth, splay} = TOWER;
  addGlassTower(builder, HOTEL_GLASS, {plan: createRectangle(width - 0.6, slabDepth), height, spacing: 1.1, storeyHeight: 1.5, litFraction: 0.6, z: slabDepth / 2 + 0.3});
  builder.mirrorX(() => builder.addBox(WHITE_CLADDING, {width: 0.7, height, depth: slabDepth + 0.1, x: width / 2 - 0.35, z: slabDepth / 2 + 0.4}));
  builder.addExtrusion(WHITE_CLADDING, {outline: createSplayedOutline(), depth: width, yaw: -90});
  builder.addExtrusion(LIT_GLASS, {outline: listPoints([0.4, 0], [-splay, 0], [-2.8, 15], [-0.4, height], [0.4, height]), depth: width - 1, yaw: -90});
  builder.addBox(DARK_IRON, {width: width - 2, height: 1.4, depth: 3, y: height});
  builder.addLight({radius: 14, color: 0xb090ff, y: height - 4, z: 6});
}

function getSkyParkHalfWidth(fraction: number): number {
  return (SKYPARK.width / 2) * interpolateTable(listPoints([0, 0.08], [0.05, 0.5], [0.15, 0.82], [0.35, 1], [0.75, 0.95], [0.95, 0.72], [1, 0.45]), fraction);
}

/** A ship's hull across all three towers, whose bow overhangs the first. Its deck is at y = 0. */
function addSkyPark(builder: Builder): void {
  const sections = sampleRange(21, fraction => {
    const halfWidth = getSkyParkHalfWidth(fraction);
    const rib = scalePolygon(createArc({radius: halfWidth, startAngle: 180, endAngle: 360, pointCount: 9}), 1, (2 * SKYPARK.thickness) / SKYPARK.width);
    return rib.map(([z, y]): Point3 => [(fraction - 0.5) * SKYPARK.length, y, z]);
  });
  builder.addSkin(HULL_CLADDING, {sections});
  builder.addPrism(TIMBER, {plan: createEllipse(10, 4.4, 12), height: 0.1, x: -15});
  builder.addBox(INFINITY_POOL, {width: 25, height: 0.2, depth: 2, x: 3, z: 2.2});
  builder.addBox(LAWN, {width: 29, height: 0.2, depth: 3, x: 4.5, z: -1.3});
  for (const x of [-8.5, 16.5]) builder.addBox(WHITE_CLADDING, {width: 3.6, height: 1.8, depth: 2.4, x, z: -1.2});
  builder.addFeature(() => builder.repeatAlong({length: 20, count: 7, x: 4, z: -0.8}, () => addTree(builder, {species: 'coconutPalm', radius: 1.1})));
}

/** A broad petal, flat above and rounded below, that curves up to a skylight. */
function addMuseumPetal(builder: Builder, reach: number): void {
  const sections = sampleRange(7, fraction => {
    const halfWidth = 0.2 + 1.25 * getSine(fraction * 130);
    const rib = createArc({radius: halfWidth, startAngle: 180, endAngle: 360, pointCount: 7});
    return rib.map(([x, drop]): Point3 => [x, 2 + reach * reach * 0.17 * fraction ** 2 + drop * 1.3, reach * fraction - drop * fraction * 0.3]);
  });
  builder.addSkin(WHITE_CLADDING, {sections});
  builder.addFeature(() => builder.addAtPose({z: 0.04}, () => builder.addFace(LIT_GLASS, sections[sections.length - 1])));
}

/** The ArtScience Museum: a lotus of ten petals above a pond. */
function addMuseum(builder: Builder): void {
  builder.addCylinder(POOL_WATER, {radius: 4.6, height: 0.3});
  builder.addCylinder(STEEL, {radius: 1.4, height: 1.8});
  builder.addLight({radius: 10, color: 0xffb0d8, y: 7});
  builder.repeatAround({count: 10}, index => addMuseumPetal(builder, 4.9 - 1.1 * getCosine(index * 36 - 70)));
}

export const marinaBaySands: Landmark = {
  site: 'waterfront',
  floodlight: 0xe8e0ff,
  yaws: [0],
  build(builder) {
    for (const x of TOWER_XS) builder.addAtPose({x, z: -2.5}, () => addTower(builder));
    builder.addAtPose({x: -1.6, y: TOWER.height + 3, z: -2.3}, () => addSkyPark(builder));
    builder.addAtPose({x: -15.5, z: 6.8}, () => addMuseum(builder));
    for (const x of [-1, 12.5]) {
      addBlock(builder, WHITE_CLADDING, {plan: createRectangle(12, 6), height: 2.4, windows: {fill: [0.85, 0.9], glass: LIT_GLASS}, x, z: 6});
      addBarrelRoof(builder, STEEL, {width: 6.4, depth: 12.4, height: 1.8, ribs: WHITE_CLADDING, x, y: 2.4, z: 6, yaw: 90});
    }
  },
};
