import {type Builder, getGroundColor, type Point3, scaleVector, toDegrees} from '@veduta/painter/models/kit';
import {createGridSurface} from '@veduta/painter/models/world/gridSurface';
import {GroundGrid} from '@veduta/painter/models/world/groundArea';
import {TERRAIN_GRID_SIZE, type WorldTerrain} from '@veduta/painter/models/world/worldSchema';

/** Keeps the level rim of a hill under the land, where the two would otherwise flicker. */
const SINK_DEPTH = 0.12;
const CLIFF_ANGLE = 52;
/** Enlarges the patches of the ground cover, which are sized for a diorama. */
const PATCH_FREQUENCY = 0.15;

export type HeightSampler = (x: number, z: number) => number;

export function createHeightSampler(terrain: WorldTerrain | null): HeightSampler {
  if (!terrain) return () => 0;
  const grid = new GroundGrid(terrain.area, TERRAIN_GRID_SIZE);
  return (x, z) => grid.sampleValues(terrain.heights, x, z);
}

export function addWorldTerrain(builder: Builder, {area, heights, cover}: WorldTerrain): void {
  const points = new GroundGrid(area, TERRAIN_GRID_SIZE).mapPoints((x, z) => ({x, z}));
  const positions = points.map(({x, z}, index): Point3 => [x, heights[index] - SINK_DEPTH, z]);
  const surface = createGridSurface(positions, TERRAIN_GRID_SIZE, corners => corners.some(index => heights[index] > 0));
  const groundCover = {...cover, cliffAngle: CLIFF_ANGLE, treeDensity: 0};
  const colors = positions.map((position, index) => getGroundColor(groundCover, scaleVector(position, PATCH_FREQUENCY), toDegrees(Math.acos(surface.normals[index][1]))));
  builder.addTriangles({color: cover.vegetation[0], material: cover.material}, {...surface, colors});
}
