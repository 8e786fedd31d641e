import {type Builder, type Color, createRectangle, type Facade, insetPolygon, listPoints, type Polygon, type Pose, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {addWindowGrid, type WindowGridStyle} from '@veduta/painter/models/parts/openings';

/** A moulding that projects from the top of a wall. It stands on its pose and roofs `plan` over. */
export function addCornice(builder: Builder, surface: Surface, options: Pose & {plan: Polygon; height?: number; projection?: number}): void {
  const {height = 0.5, projection = 0.35} = options;
  builder.addLoft(surface, {...options, rings: listPoints([0, -0.03], [height * 0.6, -projection], [height, -projection])});
}

/** A flat band around a building, such as a string course or a plinth. */
export function addBand(builder: Builder, surface: Surface, options: Pose & {plan: Polygon; height?: number; projection?: number}): void {
  const {plan, height = 0.3, projection = 0.16} = options;
  builder.addFeature(() => builder.addPrism(surface, {...options, plan: insetPolygon(plan, -projection), height}));
}

export interface BlockStyle {
  cornice?: Surface;
  windows?: WindowGridStyle;
  /** Vertical ribs between the bays of windows. */
  piers?: Surface;
}

export interface BlockOptions extends Pose, BlockStyle {
  plan: Polygon;
  height: number;
  /** Runs on each visible wall, with y = 0 at the block's base. */
  decorateFacade?: (facade: Facade) => void;
}

/** A building's mass: walls on any plan, with an optional cornice, windows and piers. */
export function addBlock(builder: Builder, surface: Surface, options: BlockOptions): void {
  const {plan, height, cornice, windows, piers, decorateFacade} = options;
  builder.addAtPose(options, () => {
    builder.addPrism(surface, {plan, height});
    if (cornice) addCornice(builder, cornice, {plan, y: height - 0.45});
    builder.forEachFacade(plan, facade => {
      const width = facade.width - 0.6;
      if (windows) addWindowGrid(builder, {...windows, width, height: height - 0.7, y: 0.2});
      if (piers && width > 0) {
        const layout = {length: width, spacing: windows?.spacing ?? 1.7, includesEnds: true};
        builder.addFeature(() => builder.repeatAlong(layout, bay => builder.addBox(piers, {width: bay.width * 0.26, height: height - 0.05, depth: 0.4})));
      }
      decorateFacade?.(facade);
    });
  });
}

export interface Tier {
  width: number;
  /** The default is `width`. */
  depth?: number;
  height: number;
  chamfer?: number;
}

/** Stacks centred blocks from the bottom up, and returns their total height. */
export function addSetbacks(builder: Builder, surface: Surface, options: Pose & BlockStyle & {tiers: readonly Tier[]}): number {
  const {tiers, cornice, windows, piers} = options;
  let y = 0;
  builder.addAtPose(options, () => {
    for (const {width, depth = width, height, chamfer} of tiers) {
      addBlock(builder, surface, {plan: createRectangle(width, depth, chamfer), height, cornice, windows, piers, y});
      y += height;
    }
  });
  return y;
}

/** Battlements along the edges of `plan`. */
export function addCrenellations(builder: Builder, surface: Surface, options: Pose & {plan: Polygon; height?: number; spacing?: number}): void {
  const {plan, height = 0.75, spacing = 1.3} = options;
  builder.addAtPose(options, () =>
    builder.forEachEdge(plan, edge => builder.repeatAlong({length: edge.width, spacing}, bay => builder.addBox(surface, {width: bay.width * 0.56, height, depth: 0.45, z: -0.23}))),
  );
}

/** A straight, centred railing along x. Thick members make it a stone balustrade. */
export function addRailing(builder: Builder, surface: Surface, options: Pose & {length: number; height?: number; thickness?: number}): void {
  const {length, height = 0.7, thickness = 0.08} = options;
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addBeam(surface, {from: [-length / 2, height, 0], to: [length / 2, height, 0], thickness: thickness * 1.3});
      builder.repeatAlong({length, spacing: 0.3 + thickness * 1.8, includesEnds: true}, () => builder.addBeam(surface, {from: [0, 0, 0], to: [0, height, 0], thickness}));
    }),
  );
}

/** A balustrade along the edges of `plan`. */
export function addBalustrade(builder: Builder, surface: Surface, options: Pose & {plan: Polygon; height?: number; thickness?: number}): void {
  const {plan, height, thickness = 0.17} = options;
  builder.addAtPose(options, () => builder.forEachEdge(plan, edge => addRailing(builder, surface, {length: edge.width, height, thickness})));
}

const RISER_HEIGHT = 0.35;

/** A flight that descends towards +z from a wall at z = 0. */
export function addStairs(builder: Builder, surface: Surface, options: Pose & {width: number; height: number; depth: number}): void {
  const {width, height, depth} = options;
  const stepCount = Math.max(2, Math.round(height / RISER_HEIGHT));
  const treads = sampleRange(stepCount, (_fraction, step) => {
    const run = depth * (1 - step / stepCount);
    return listPoints([run, (height * step) / stepCount], [run, (height * (step + 1)) / stepCount]);
  });
  builder.addAtPose(options, () => builder.addExtrusion(surface, {outline: listPoints([0, 0], ...treads.flat(), [0, height]), depth: width, yaw: -90}));
}

/** A platform with steps on every side, or a stepped pyramid. `plan` is its top. */
export function addPodium(builder: Builder, surface: Surface, options: Pose & {plan: Polygon; height: number; stepCount?: number; treadDepth?: number}): void {
  const {height, stepCount = Math.max(1, Math.round(height / RISER_HEIGHT)), treadDepth = 0.45} = options;
  const rings = sampleRange(stepCount, (_fraction, step) => {
    const inset = (step + 1 - stepCount) * treadDepth;
    return listPoints([(height * step) / stepCount, inset], [(height * (step + 1)) / stepCount, inset]);
  });
  builder.addLoft(surface, {...options, rings: rings.flat()});
}

/** Lamps on the ground before each visible wall of `plan`, which give a floodlit building highlights and a pool of light. */
export function addUplights(builder: Builder, options: Pose & {plan: Polygon; color?: Color}): void {
  builder.addAtPose(options, () =>
    builder.forEachFacade(options.plan, ({width}) => {
      const count = Math.ceil(width / 9);
      builder.repeatAlong({length: width, count}, bay => builder.addLight({radius: 14, color: options.color, intensity: bay.width * 0.15, y: 1.8, z: 4}));
    }),
  );
}
