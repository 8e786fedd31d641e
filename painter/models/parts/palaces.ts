import {type Builder, createRectangle, createTriangle, insetPolygon, type Polygon, type Pose, shadeSurface, type Surface, toDegrees} from '@veduta/painter/models/kit';
import {addCurvedRoof, addGabledCurvedRoof} from '@veduta/painter/models/parts/curvedRoofs';
import {addWindowGrid} from '@veduta/painter/models/parts/openings';
import {addBalustrade, addStairs} from '@veduta/painter/models/parts/walls';

const FRIEZE_HEIGHT = 1.8;
const EAVES_OVERHANG = 1.5;
const SKIRT_HEIGHT = 1.3;
const CLERESTORY_INSET = 0.7;
const CLERESTORY_HEIGHT = 2.5;
const LATTICE_DOOR: Surface = {color: 0xb8743c, material: 'window', emission: 0.8};

export interface PalaceRoofStyle {
  roof: Surface;
  /** The painted beams under the eaves. */
  frieze: Surface;
  brackets: Surface;
  ridges?: Surface;
  fascia?: Surface;
  /** Makes the upper roof hip-and-gable. Without it the roof is hipped. */
  gable?: Surface;
}

export interface PalaceRoofOptions extends Pose, PalaceRoofStyle {
  /** Of the walls below. */
  width: number;
  depth: number;
  /** Of the upper roof. */
  roofHeight: number;
}

/** A painted beam around `plan`, with a cartouche and a bracket in each bay. */
export function addPaintedFrieze(builder: Builder, surface: Surface, options: Pose & {plan: Polygon; height: number; brackets: Surface}): void {
  const {plan, height, brackets} = options;
  builder.addAtPose(options, () => {
    builder.addPrism(surface, {plan, height});
    builder.forEachFacade(plan, ({width}) =>
      builder.repeatAlong({length: width, spacing: 1.4}, bay => {
        builder.addFeature(() => builder.addPanel(brackets, {width: bay.width * 0.55, height: height * 0.2, y: height * 0.14}));
        builder.addTrim(() => builder.addBox(brackets, {width: bay.width * 0.4, height: height * 0.3, depth: 0.9, y: height * 0.62}));
      }),
    );
  });
}

/** The two tiers of eaves that mark a Chinese or Korean hall of the highest rank. */
export function addDoubleEavedRoof(builder: Builder, options: PalaceRoofOptions): void {
  const {width, depth, roofHeight, roof, frieze, brackets, ridges, fascia, gable} = options;
  const topWidth = width - CLERESTORY_INSET * 2;
  const topDepth = depth - CLERESTORY_INSET * 2;
  const clerestoryBase = FRIEZE_HEIGHT + SKIRT_HEIGHT * 0.7;
  const skirt = {width: width + EAVES_OVERHANG * 2, depth: depth + EAVES_OVERHANG * 2, height: SKIRT_HEIGHT, y: FRIEZE_HEIGHT};
  const upperRoof = {width: topWidth + EAVES_OVERHANG * 2, depth: topDepth + EAVES_OVERHANG * 2, height: roofHeight, ridges, fascia, y: clerestoryBase + CLERESTORY_HEIGHT};
  builder.addAtPose(options, () => {
    addPaintedFrieze(builder, frieze, {plan: createRectangle(width, depth), height: FRIEZE_HEIGHT, brackets});
    addCurvedRoof(builder, roof, {...skirt, topWidth: topWidth - 0.8, topDepth: topDepth - 0.8, ridges, fascia});
    addPaintedFrieze(builder, frieze, {plan: createRectangle(topWidth, topDepth), height: CLERESTORY_HEIGHT, brackets, y: clerestoryBase});
    if (gable) addGabledCurvedRoof(builder, roof, {...upperRoof, gable});
    else addCurvedRoof(builder, roof, {...upperRoof, topWidth: width > depth ? width - depth * 0.8 : undefined});
  });
}

/** A hall of columns and lattice doors under a double-eaved roof. `height` is that of its columns. */
export function addPalaceHall(builder: Builder, surface: Surface, options: PalaceRoofOptions & {height: number}): void {
  const {width, depth, height, y = 0} = options;
  const plan = createRectangle(width - 0.9, depth - 0.9);
  builder.addAtPose(options, () => {
    builder.addPrism(shadeSurface(surface, 0.8), {plan, height});
    builder.forEachFacade(plan, facade => {
      addWindowGrid(builder, {width: facade.width, height, spacing: 1.7, storeyHeight: height, fill: [0.56, 0.7], glass: LATTICE_DOOR});
      builder.repeatAlong({length: facade.width, spacing: 1.7, includesEnds: true, z: 0.2}, () => builder.addCylinder(surface, {radius: 0.26, height, sides: 6}));
      builder.addLight({radius: 5 + facade.width * 0.4, y: 1, z: 3});
    });
  });
  addDoubleEavedRoof(builder, {...options, y: y + height});
}

export interface TerraceOptions extends Pose {
  /** Of the highest terrace. */
  plan: Polygon;
  count: number;
  /** Of each terrace. */
  height: number;
  treadDepth: number;
  stairWidth: number;
}

/** Stacked, balustraded terraces with a flight of stairs up the front of each. */
export function addPalaceTerraces(builder: Builder, surface: Surface, options: TerraceOptions): void {
  const {count, height, treadDepth, stairWidth} = options;
  builder.addAtPose(options, () => {
    for (let level = 0; level < count; level++) {
      const plan = insetPolygon(options.plan, (level + 1 - count) * treadDepth);
      const front = Math.max(...plan.map(([, z]) => z));
      const y = level * height;
      builder.addPrism(shadeSurface(surface, 0.88), {plan, height, y});
      addBalustrade(builder, surface, {plan: insetPolygon(plan, 0.12), thickness: 0.24, y: y + height});
      addStairs(builder, surface, {width: stairWidth, height: height + 0.7, depth: treadDepth, y, z: front});
    }
  });
}

/** A wall with a tiled coping along an open `path` on the ground. */
export function addPalaceWall(builder: Builder, surface: Surface, {path, height, coping}: {path: Polygon; height: number; coping: Surface}): void {
  path.slice(1).forEach(([endX, endZ], index) => {
    const [startX, startZ] = path[index];
    const length = Math.hypot(endX - startX, endZ - startZ) + 0.9;
    builder.addAtPose({x: (startX + endX) / 2, z: (startZ + endZ) / 2, yaw: toDegrees(Math.atan2(endX - startX, endZ - startZ))}, () => {
      builder.addBox(surface, {width: 1, height, depth: length});
      builder.addExtrusion(coping, {outline: createTriangle(1.9, 0.8), depth: length + 0.6, y: height});
    });
  });
}
