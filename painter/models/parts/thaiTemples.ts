import {
  type Builder,
  createRectangle,
  createTriangle,
  insetPolygon,
  liftOutline,
  listPoints,
  mirrorPolygon,
  type Point2,
  type Pose,
  rotatePlan,
  scalePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addPeristyle} from '@veduta/painter/models/parts/classical';
import {GOLD, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';
import {addBlock, addUplights} from '@veduta/painter/models/parts/walls';

export const THAI_ORANGE_TILE: Surface = {color: 0xe87830, material: 'tile'};
export const THAI_GREEN_TILE: Surface = {color: 0x2c8c60, material: 'tile'};

const GABLE_TIER_RISE = 0.9;
const RIDGE_HORN = listPoints([0, 0, 0], [0, 0.6, 0.45], [0, 1.2, 0.25], [0, 1.9, 0.7]);

/** A square plan whose corners are cut back in three steps, as on a prang or a chedi. */
export function createRedentedSquare(width: number): Point2[] {
  const corner = scalePolygon(listPoints([0.46, 1], [0.46, 0.88], [0.7, 0.88], [0.7, 0.7], [0.88, 0.7], [0.88, 0.46], [1, 0.46]), width / 2);
  return [0, 90, 180, 270].flatMap(yaw => rotatePlan(corner, yaw));
}

export interface ThaiRoofOptions extends Pose {
  /** At the eaves. */
  width: number;
  depth: number;
  height: number;
  tierCount: number;
  /** The tiles around the edge of each slope. */
  border: Surface;
}

function addThaiRoofTier(builder: Builder, surface: Surface, {width, height, border}: ThaiRoofOptions, depth: number): void {
  const slope = scalePolygon(listPoints([1, 0], [0.82, 0.1], [0.56, 0.28], [0.48, 0.36], [0.07, 0.9], [0, 1]), width / 2, height);
  const outline = mirrorPolygon(slope);
  const sections = [-depth / 2, 0.6 - depth / 2, depth / 2 - 0.6, depth / 2].map(z => liftOutline(slope, z));
  builder.mirrorX(() => builder.addSkin((row, column) => (row === 1 && column % 2 === 1 ? surface : border), {sections, isOpen: true}));
  builder.addExtrusion(GOLD, {outline, depth: depth - 0.5, y: -0.12});
  builder.mirrorZ(() =>
    builder.addFeature(() => {
      builder.addShape(shadeSurface(surface, 0.7), {outline: createTriangle(width * 0.3, height * 0.4), y: height * 0.25, z: depth / 2 - 0.25});
      builder.addWire(GOLD, {path: liftOutline(outline, depth / 2), thickness: 0.3});
      builder.addTube(GOLD, {path: RIDGE_HORN, radii: [0.22, 0.15, 0.04], y: height, z: depth / 2});
      builder.mirrorX(() => builder.addTube(GOLD, {path: RIDGE_HORN, radii: [0.3, 0.05], x: width / 2, z: depth / 2, yaw: 90, scale: 0.55}));
    }),
  );
}

/** Steep gable roofs along z that telescope out of one another, with bordered tiles, gilded gables and horns. */
export function addThaiRoof(builder: Builder, surface: Surface, options: ThaiRoofOptions): void {
  builder.addAtPose(options, () => {
    for (let tier = 0; tier < options.tierCount; tier++) {
      builder.addAtPose({y: tier * GABLE_TIER_RISE}, () => addThaiRoofTier(builder, surface, options, options.depth * (1 - tier * 0.26)));
    }
  });
}

/** A white temple hall along z, inside a colonnade and under a Thai roof of `surface`. */
export function addThaiHall(builder: Builder, surface: Surface, options: Pose & {width: number; depth: number; wallHeight: number; border: Surface}): void {
  const {width, depth, wallHeight, border} = options;
  const plan = createRectangle(width - 3.4, depth - 3.4);
  builder.addAtPose(options, () => {
    addBlock(builder, WHITE_PAINT, {plan, height: wallHeight, windows: {spacing: 2, storeyHeight: wallHeight, shape: 'ogee', glass: LIT_GLASS, frame: GOLD}});
    addPeristyle(builder, WHITE_PAINT, {plan: insetPolygon(plan, -0.9), height: wallHeight - 0.15, columnRadius: 0.26, spacing: 2});
    addThaiRoof(builder, surface, {width, depth, height: width * 0.62, tierCount: 3, border, y: wallHeight});
    addUplights(builder, {plan});
  });
}
