import {
  type Builder,
  createArc,
  createArch,
  createRectangle,
  createTriangle,
  liftOutline,
  listPoints,
  mirrorPolygon,
  mixColors,
  type Point3,
  type Pose,
  scalePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addWindow} from '@veduta/painter/models/parts/openings';

const ROOF_THICKNESS = 0.25;
const RIB_SPACING = 0.7;

export interface RoofOptions extends Pose {
  /** Of the walls below. */
  width: number;
  depth: number;
  height: number;
  overhang?: number;
}

/** A row of tiles or a standing seam, from the eaves up the slope. */
function addRoofRib(builder: Builder, surface: Surface, from: Point3, to: Point3): void {
  builder.addBeam(shadeSurface(surface, builder.random.nextBetween(0.9, 1.14)), {from, to, thickness: surface.material === 'tile' ? 0.18 : 0.1});
}

/** A pitched roof whose ridge runs along z, so that a gable of `wall` faces the front. */
export function addGableRoof(builder: Builder, surface: Surface, options: RoofOptions & {wall?: Surface; bargeboard?: Surface}): void {
  const {width, depth, height, overhang = 0.35, wall = surface, bargeboard} = options;
  const eaveX = width / 2 + overhang;
  const eaveY = (-overhang * height) / (width / 2);
  const slopes = mirrorPolygon(listPoints([0, height], [eaveX, eaveY], [eaveX, eaveY + ROOF_THICKNESS], [0, height + ROOF_THICKNESS]));
  builder.addAtPose(options, () => {
    builder.addExtrusion(wall, {outline: createTriangle(width, height), depth});
    builder.addExtrusion(surface, {outline: slopes, depth: depth + overhang * 2});
    builder.addTrim(() =>
      builder.repeatAround({count: 2, yaw: 90}, () =>
        builder.repeatAlong({length: depth + overhang, spacing: RIB_SPACING, y: ROOF_THICKNESS}, () => addRoofRib(builder, surface, [0, eaveY, eaveX], [0, height, 0])),
      ),
    );
    if (!bargeboard) return;
    const verge = listPoints([-eaveX, eaveY, 0], [0, height, 0], [eaveX, eaveY, 0]);
    builder.addFeature(() => builder.mirrorZ(() => builder.addWire(bargeboard, {path: verge, thickness: 0.26, z: depth / 2 + overhang})));
  });
}

/** A roof that slopes on all four sides. On a square plan it is a pyramid. */
export function addHipRoof(builder: Builder, surface: Surface, options: RoofOptions): void {
  const {width, depth, height, overhang = 0.4} = options;
  const plan = createRectangle(width + overhang * 2, depth + overhang * 2);
  const run = Math.min(width, depth) / 2 + overhang - 0.02;
  builder.addAtPose(options, () => {
    builder.addLoft(surface, {plan, rings: listPoints([0, 0], [ROOF_THICKNESS, 0], [height, run])});
    builder.addTrim(() =>
      builder.forEachEdge(plan, edge =>
        builder.repeatAlong({length: edge.width, spacing: RIB_SPACING, y: ROOF_THICKNESS}, bay => {
          const ribRun = Math.min(run, edge.width / 2 - Math.abs(bay.x));
          addRoofRib(builder, surface, [0, 0, 0], [0, ((height - ROOF_THICKNESS) * ribRun) / run, -ribRun]);
        }),
      ),
    );
  });
}

/** A round-headed attic window that stands on a roof, with its face at z = 0. */
export function addDormer(builder: Builder, surface: Surface, options: Pose): void {
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addExtrusion(surface, {outline: createArch({width: 0.82, height: 1.25}), depth: 0.9, z: -0.45});
      addWindow(builder, {width: 0.5, height: 0.75, y: 0.16});
    }),
  );
}

/** A steep slope under a shallow, paler top, optionally with a row of `dormers`. */
export function addMansardRoof(builder: Builder, surface: Surface, options: Omit<RoofOptions, 'overhang'> & {chamfer?: number; dormers?: Surface}): void {
  const {width, depth, height, chamfer = 0, dormers} = options;
  const plan = createRectangle(width, depth, chamfer);
  const breakHeight = height * 0.74;
  const breakInset = height * 0.28;
  const topInset = Math.min(breakInset + 1.6, Math.min(width, depth) / 2 - 0.1);
  const top: Surface = {...surface, color: mixColors(surface.color, 0xbccadb, 0.45)};
  builder.addAtPose(options, () => {
    builder.addLoft(surface, {plan, rings: listPoints([0, -0.05], [breakHeight * 0.55, breakInset * 0.36], [breakHeight, breakInset])});
    builder.addLoft(top, {plan, rings: listPoints([breakHeight, breakInset - 0.12], [breakHeight + 0.12, breakInset - 0.12], [height, topInset])});
    builder.forEachFacade(plan, facade => {
      if (dormers) builder.repeatAlong({length: facade.width - 1.2, spacing: 1.6}, () => addDormer(builder, dormers, {y: 0.15}));
      const seamLength = facade.width - (chamfer > 0 ? 1 : 2) * topInset;
      if (seamLength < RIB_SPACING) return;
      builder.addTrim(() =>
        builder.repeatAlong({length: seamLength, spacing: RIB_SPACING, includesEnds: true}, () =>
          addRoofRib(builder, top, [0, breakHeight + 0.12, 0.12 - breakInset], [0, height, -topInset]),
        ),
      );
    });
  });
}

/** A vault whose axis runs along z, as on a station or a market hall. */
export function addBarrelRoof(builder: Builder, surface: Surface, options: Omit<RoofOptions, 'overhang'> & {ribs?: Surface}): void {
  const {width, depth, height, ribs} = options;
  const outline = scalePolygon(createArc({radius: 1, startAngle: 0, endAngle: 180}), width / 2, height);
  builder.addAtPose(options, () => {
    builder.addExtrusion(surface, {outline, depth});
    if (!ribs) return;
    const addRib = (): void => builder.addWire(ribs, {path: liftOutline(outline), thickness: 0.24, yaw: 90});
    builder.addFeature(() => builder.repeatAlong({length: depth, spacing: 1.8, includesEnds: true, yaw: 90}, addRib));
  });
}
