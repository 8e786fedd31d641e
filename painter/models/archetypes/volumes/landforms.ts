import type {Palette} from '@veduta/painter/models/archetypes/palette';
import {listWallSections, type Walls} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import {getMinSpan, subdivideLoop} from '@veduta/painter/models/archetypes/volumes/sections';
import {
  addDistantTree,
  addOutcrops,
  addVectors,
  type Builder,
  type Color,
  createCircle,
  getAreaNormal,
  getCentroid,
  getCrossProduct,
  getDotProduct,
  getLength,
  GROUND_COVERS,
  type GroundPatch,
  normalizeVector,
  type Point3,
  sampleFractalNoise,
  sampleNoise,
  scaleVector,
  shadeSurface,
  subtractVectors,
  type Surface,
} from '@veduta/painter/models/kit';

/** Rock takes no floodlight from its model. This dim one keeps a famous cliff visible after dark. */
export const ROCK_FLOODLIGHT: Color = 0xb09474;

const FACET_SIZE = 1.6;
const MAX_ROCK_RELIEF = 2.6;
const TURF: Surface = {color: 0x6f9e4e, material: 'grass'};
const TREES_PER_SQUARE_UNIT = 0.22;
const RING_POINT_COUNT = 14;

/** Lists the cells of the skin through `sections`, each with its outward normal. */
function listPatches(sections: readonly Point3[][]): GroundPatch[] {
  return sections.slice(1).flatMap((upper, row) => {
    const lower = sections[row];
    const axis = getCentroid([...lower, ...upper]);
    return lower.map((corner, column) => {
      const next = (column + 1) % lower.length;
      const corners = [corner, lower[next], upper[next], upper[column]];
      const [center, areaNormal] = [getCentroid(corners), getAreaNormal(corners)];
      const side = getDotProduct(areaNormal, subtractVectors(center, axis)) < 0 ? -1 : 1;
      return {center, normal: scaleVector(normalizeVector(areaNormal), side), area: getLength(areaNormal) / 2};
    });
  });
}

function listFacetedSections(walls: Walls): Point3[][] {
  const {width, depth} = walls.base;
  return listWallSections(walls, Math.ceil(walls.stage.height / FACET_SIZE) + 1).map(section => subdivideLoop(section, (2 * (width + depth)) / FACET_SIZE));
}

/** Rock through `sections`, which noise displaces sideways by up to half of `relief`. */
function addRockSkin(builder: Builder, {color}: Surface, sections: readonly Point3[][], relief: number): void {
  const rock: Surface = {color, material: 'rock', floodlight: ROCK_FLOODLIGHT};
  const getOffset = (across: number, y: number): number => (sampleFractalNoise(across * 0.33, y * 0.14) - 0.5) * relief;
  const roughSections = sections.map(section => section.map(([x, y, z]): Point3 => [x + getOffset(z + x * 0.4 + 40, y), y, z + getOffset(x + z * 0.4, y)]));
  const getFacetSurface = (row: number, column: number): Surface => shadeSurface(rock, 0.86 + 0.26 * sampleNoise(column * 0.35, row * 0.8));
  builder.addSkin(getFacetSurface, {sections: roughSections, creaseAngle: 0});
  builder.addMolding(() => addOutcrops(builder, listPatches(roughSections), {...GROUND_COVERS.rock, rock: color, floodlight: ROCK_FLOODLIGHT}, relief / MAX_ROCK_RELIEF));
}

export function addCliff(builder: Builder, {wall}: Palette, walls: Walls): void {
  addRockSkin(builder, wall, listFacetedSections(walls), Math.min(MAX_ROCK_RELIEF, getMinSpan(walls.base) * 0.3));
}

/** A rock arch along a `path` in the plane z = 0, with one radius for each of its points. */
export function addRockArch(builder: Builder, surface: Surface, path: readonly Point3[], radii: readonly number[]): void {
  const sections = path.map((center, index) => {
    const direction = subtractVectors(path[Math.min(path.length - 1, index + 1)], path[Math.max(0, index - 1)]);
    const outward = normalizeVector(getCrossProduct(direction, [0, 0, 1]));
    return createCircle(radii[index], RING_POINT_COUNT).map(([across, z]) => addVectors(center, addVectors(scaleVector(outward, across), [0, 0, z])));
  });
  addRockSkin(builder, surface, sections, Math.min(...radii) * 0.7);
}

/** Turf through `sections`, with trees wherever `isWooded` allows. */
export function addWoodedSkin(builder: Builder, sections: readonly Point3[][], isWooded: (point: Point3) => boolean): void {
  const {random} = builder;
  builder.addSkin(TURF, {sections, creaseAngle: 50});
  builder.addFeature(() => {
    for (const {center, normal, area} of listPatches(sections)) {
      if (!random.nextBoolean(area * TREES_PER_SQUARE_UNIT) || !isWooded(center)) continue;
      const [x, y, z] = center;
      builder.addIfFacingCamera(addVectors(normal, [0, 0.6, 0]), () => addDistantTree(builder, {radius: random.nextBetween(0.8, 1.4), vegetation: TURF.color, x, y, z}));
    }
  });
}

/** A wooded mound, with a clearing up the middle of its front for a stair. */
export function addWoodedMound(builder: Builder, _palette: Palette, walls: Walls): void {
  addWoodedSkin(builder, listFacetedSections(walls), ([x, , z]) => z < 0 || Math.abs(x) > walls.base.width / 5);
}
