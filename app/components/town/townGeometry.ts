export type Bounds = Record<'left' | 'top' | 'width' | 'height', number>;

export function formatViewBox({left, top, width, height}: Bounds): string {
  return `${left} ${top} ${width} ${height}`;
}

/** The town's SVG coordinate space. Its origin is the centre of the ground. */
export const TOWN_BOUNDS: Bounds = {left: -170, top: -208, width: 340, height: 350};
export const TOWN_VIEW_BOX = formatViewBox(TOWN_BOUNDS);

const PROJECTION = {horizontal: 0.866, vertical: 0.56};
const ROOF_OVERHANG = 2.5;
const WALL_MARGIN = 3;
const WINDOW_WIDTH_RATIO = 0.44;
const WINDOW_HEIGHT_RATIO = 0.52;

/** In the town's 3D space, x runs to the lower right of the screen, y to the lower left, and z up. */
type Point = [x: number, y: number, z: number];

export interface Building {
  id: string;
  /** The bottom corner that is nearest to the viewer. */
  corner: Point;
  width: number;
  depth: number;
  height: number;
  /** 0 for a flat roof. */
  roofHeight: number;
  floorCount: number;
  windowsPerFloor: number;
}

/** In drawing order, from back to front. */
export const TOWN_BUILDINGS: Building[] = [
  {id: 'offices', corner: [0, -58, 0], width: 34, depth: 30, height: 56, roofHeight: 0, floorCount: 3, windowsPerFloor: 3},
  {id: 'school', corner: [-56, 2, 0], width: 32, depth: 36, height: 46, roofHeight: 26, floorCount: 2, windowsPerFloor: 3},
  {id: 'tower', corner: [0, 0, 0], width: 36, depth: 36, height: 104, roofHeight: 0, floorCount: 3, windowsPerFloor: 2},
  {id: 'belfry', corner: [-4, -4, 104], width: 28, depth: 28, height: 24, roofHeight: 50, floorCount: 1, windowsPerFloor: 1},
  {id: 'hotel', corner: [80, -40, 0], width: 38, depth: 44, height: 44, roofHeight: 30, floorCount: 2, windowsPerFloor: 3},
  {id: 'townHall', corner: [-40, 82, 0], width: 44, depth: 40, height: 36, roofHeight: 30, floorCount: 2, windowsPerFloor: 3},
  {id: 'cottage', corner: [76, 2, 0], width: 30, depth: 28, height: 24, roofHeight: 22, floorCount: 1, windowsPerFloor: 2},
  {id: 'shop', corner: [2, 80, 0], width: 28, depth: 30, height: 24, roofHeight: 0, floorCount: 1, windowsPerFloor: 2},
];

/** Returns the SVG transform that projects shapes onto a horizontal plane, `depth` below the ground. */
export function getGroundTransform(depth: number): string {
  const {horizontal, vertical} = PROJECTION;
  return `matrix(${horizontal} ${vertical} ${-horizontal} ${vertical} 0 ${depth})`;
}

function projectPoint([x, y, z]: Point): {x: number; y: number} {
  return {x: (x - y) * PROJECTION.horizontal, y: (x + y) * PROJECTION.vertical - z};
}

function projectPolygon(...points: Point[]): string {
  const screenPoints = points.map(projectPoint).map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${screenPoints.join('L')}Z`;
}

/** Returns a rectangle that contains the building with its roof and its strokes. */
export function getBuildingBounds({corner: [x, y, z], width, depth, height, roofHeight}: Building): Bounds {
  const margin = ROOF_OVERHANG + 1;
  const left = projectPoint([x - width - margin, y + margin, z]).x;
  const right = projectPoint([x + margin, y - depth - margin, z]).x;
  const top = projectPoint([x - width - margin, y - depth - margin, z + height + roofHeight]).y;
  const bottom = projectPoint([x + margin, y + margin, z]).y;
  return {left, top, width: right - left, height: bottom - top};
}

export type Side = 'left' | 'right';

/** `start` is the distance along the wall from the near corner, and `bottom` the height above its base. */
function getWallRectanglePath({corner: [x, y, z]}: Building, side: Side, {start, bottom, width, height}: Record<'start' | 'bottom' | 'width' | 'height', number>): string {
  const getPoint = (distance: number, elevation: number): Point => (side === 'left' ? [x - distance, y, z + elevation] : [x, y - distance, z + elevation]);
  return projectPolygon(getPoint(start, bottom), getPoint(start + width, bottom), getPoint(start + width, bottom + height), getPoint(start, bottom + height));
}

function getWallLength(building: Building, side: Side): number {
  return side === 'left' ? building.width : building.depth;
}

export function getWallPath(building: Building, side: Side): string {
  return getWallRectanglePath(building, side, {start: 0, bottom: 0, width: getWallLength(building, side), height: building.height});
}

export function listWindowPaths(building: Building, side: Side): string[] {
  const {floorCount, windowsPerFloor} = building;
  const bayWidth = (getWallLength(building, side) - 2 * WALL_MARGIN) / windowsPerFloor;
  const floorHeight = (building.height - 2 * WALL_MARGIN) / floorCount;
  const width = bayWidth * WINDOW_WIDTH_RATIO;
  const height = floorHeight * WINDOW_HEIGHT_RATIO;

  return Array.from({length: floorCount * windowsPerFloor}, (_, index) => {
    const start = WALL_MARGIN + (index % windowsPerFloor) * bayWidth + (bayWidth - width) / 2;
    const bottom = WALL_MARGIN + Math.floor(index / windowsPerFloor) * floorHeight + (floorHeight - height) / 2;
    return getWallRectanglePath(building, side, {start, bottom, width, height});
  });
}

export function getFlatRoofPath({corner: [x, y, z], width, depth, height}: Building): string {
  const top = z + height;
  return projectPolygon([x, y, top], [x - width, y, top], [x - width, y - depth, top], [x, y - depth, top]);
}

export function getRoofSlopePath({corner: [x, y, z], width, depth, height, roofHeight}: Building, side: Side): string {
  const eaves = z + height;
  const farCorner: Point = side === 'left' ? [x - width - ROOF_OVERHANG, y + ROOF_OVERHANG, eaves] : [x + ROOF_OVERHANG, y - depth - ROOF_OVERHANG, eaves];
  return projectPolygon([x + ROOF_OVERHANG, y + ROOF_OVERHANG, eaves], farCorner, [x - width / 2, y - depth / 2, eaves + roofHeight]);
}

const SHADOW_LENGTH_RATIO = 0.36;

/** The light comes from the left, so a shadow starts at the right wall. */
export function getShadowPath({corner: [x, y], depth, height}: Building): string {
  const length = height * SHADOW_LENGTH_RATIO;
  return projectPolygon([x, y, 0], [x + length, y - length / 3, 0], [x + length, y - depth - length / 3, 0], [x, y - depth, 0]);
}
