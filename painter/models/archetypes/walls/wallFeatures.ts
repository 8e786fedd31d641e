import {type ColorReference, overrideRole, type Palette} from '@veduta/painter/models/archetypes/palette';
import {getPlanAt, isWallStage, resolveStages} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import {expandSize, type Size} from '@veduta/painter/models/archetypes/volumes/sections';
import type {Side, Volumes} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {forEachCopy, getReach, SIDE_YAWS} from '@veduta/painter/models/archetypes/volumes/volumes';
import {addInfill, addTracery, type WallArea} from '@veduta/painter/models/archetypes/walls/openings';
import {type Builder, createArch, liftOutline, listPoints, type Point2, scalePolygon, shadeSurface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBalcony,
  addCoatOfArms,
  addColumn,
  addFlyingButtress,
  addFrontispiece,
  addNeonSign,
  addPediment,
  addPortal,
  addPortico,
  addRelief,
  addRoseWindow,
  addStairs,
  addStatuette,
  addWindow,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

type AddFeature = (builder: Builder, palette: Palette, area: WallArea, options: {elevation: number; columns?: number}) => void;

/** Keeps a feature in front of the openings and patterns of its wall. */
const FEATURE_OFFSET = 0.14;
const PORTICO_DEPTH = 3;
const STAIR_RUN_PER_RISE = 1.8;
const SHADED_RISER_SPACING = 0.7;

const addLatticePanel: AddFeature = (builder, {wall, trim}, {width, height}) => {
  const rowCount = Math.max(1, Math.round((height / width) * 1.5));
  const lozenge = liftOutline(scalePolygon(listPoints([0, 0], [0.25, 0.5], [0, 1], [-0.25, 0.5]), width, height / rowCount), 0.05);
  builder.addPanel(shadeSurface(wall, 0.74), {width, height});
  for (let row = 0; row < rowCount; row++) {
    const layout = {length: width, count: 2, y: (row * height) / rowCount};
    builder.addTrim(() => builder.repeatAlong(layout, () => builder.addWire(trim, {path: lozenge, thickness: 0.15, isClosed: true})));
  }
};

/** A tall rectangular frame around a vaulted recess, as on a Persian or Mughal gate. */
const addIwan: AddFeature = (builder, {wall, trim, accent, arch}, {width, height}) => {
  const depth = 1.4;
  const fill: Point2 = [0.62, 0.8];
  addArcade(builder, trim, {length: width, height, depth, count: 1, shape: arch, fill, z: depth / 2});
  builder.addBox(shadeSurface(wall, 0.72), {width, height, depth: 0.6, z: -0.2});
  addWindow(builder, {width: width * 0.24, height: height * 0.34, shape: arch, glass: LIT_GLASS, z: 0.1});
  const borders = [createArch({width: width * 0.86, height: height * 0.94, shape: 'flat'}), createArch({width: width * fill[0], height: height * fill[1], shape: arch})];
  builder.addFeature(() => borders.forEach(border => builder.addWire(accent, {path: liftOutline(border, depth), thickness: width * 0.05, depth: 0.1})));
};

/** A raised portico stands on a podium. */
const addRaisedPortico: AddFeature = (builder, {wall, trim, roof}, {width, height}, {elevation, columns}) => {
  const count = columns ?? 2 * Math.max(1, Math.round((width / height) * 2.2));
  const depth = PORTICO_DEPTH;
  addPortico(builder, trim, {width, height, depth, count, roof, z: -FEATURE_OFFSET});
  if (elevation > 0) builder.addBox(wall, {width, height: elevation, depth, y: -elevation, z: depth / 2 - FEATURE_OFFSET});
};

/** Stairs with shaded risers at intervals, without which they are a blank wall from the front. */
const addFlight: AddFeature = (builder, {trim}, {width, height}) => {
  const depth = height * STAIR_RUN_PER_RISE;
  addStairs(builder, trim, {width, height, depth, z: -FEATURE_OFFSET});
  builder.addFeature(() => {
    const count = builder.countBays(height, SHADED_RISER_SPACING);
    for (let riser = 0; riser < count; riser++) {
      const y = (riser * height) / count;
      builder.addBox(shadeSurface(trim, 0.76), {width: width - 0.2, height: (0.3 * height) / count, depth: 0.7, y, z: depth - y * STAIR_RUN_PER_RISE});
    }
  });
};

const WALL_FEATURES = {
  portal: (builder, {trim, arch}, area) => {
    addPortal(builder, trim, {...area, shape: arch});
    builder.addFineDetail(() => addStairs(builder, trim, {width: area.width * 1.2, height: 0.36, depth: 0.8}));
  },
  window: (builder, {trim}, area) => addWindow(builder, {...area, frame: trim, glass: LIT_GLASS, hasBars: true}),
  archedWindow: (builder, {trim, arch}, area) => addWindow(builder, {...area, shape: arch, frame: trim, glass: LIT_GLASS, hasBars: true}),
  tracery: (builder, palette, area) => {
    addWindow(builder, {...area, shape: palette.arch, frame: palette.trim, glass: LIT_GLASS});
    addTracery(builder, palette, {...area, x: 0, y: 0});
    builder.addMolding(() => addInfill(builder, palette, {...area, x: 0, y: 0, shape: palette.arch, fill: 'litGlass'}, 0));
  },
  niche: (builder, {wall, trim, arch}, area) => addWindow(builder, {...area, shape: arch, frame: trim, glass: shadeSurface(wall, 0.55)}),
  iwan: addIwan,
  rose: (builder, {trim}, {width}) => addRoseWindow(builder, trim, {radius: width / 2}),
  clock: (builder, _palette, {width}) => builder.addClock({radius: width / 2, z: 0.2}),
  panel: (builder, {trim}, area) => builder.addFeature(() => builder.addBox(trim, {...area, depth: 0.2})),
  sign: (builder, {accent}, area) => addNeonSign(builder, {...area, color: accent.color, z: 0.2}),
  latticePanel: addLatticePanel,
  relief: (builder, {trim}, area) => addRelief(builder, trim, area),
  coatOfArms: (builder, {trim}, {height}) => addCoatOfArms(builder, trim, {height}),
  statue: (builder, {trim}, {height}) => addStatuette(builder, trim, {height, z: height * 0.15}),
  column: (builder, {trim}, {width, height}) => addColumn(builder, trim, {height, columnRadius: width / 2, z: width * 0.3}),
  portico: addRaisedPortico,
  pediment: (builder, {trim, roof}, area) => addPediment(builder, trim, {...area, depth: 1.2, roof, z: -0.3}),
  frontispiece: (builder, {trim}, area) => addFrontispiece(builder, trim, area),
  balcony: (builder, {trim}, {width}) => addBalcony(builder, trim, {width, depth: 1, z: -FEATURE_OFFSET}),
  flyingButtress: (builder, {trim}, {width, height}) => addFlyingButtress(builder, trim, {reach: width, height, z: -FEATURE_OFFSET}),
  stairs: addFlight,
} satisfies Record<string, AddFeature>;

/** One element on a wall, in front of its facade. */
export interface WallFeature<Name extends string = string> {
  type: keyof typeof WALL_FEATURES;
  on: Name;
  /** The width and the height. */
  size: Size;
  /** From the middle of the wall. A list repeats the feature. */
  x?: number | readonly number[];
  /** From the volume's base. A list repeats the feature. */
  y?: number | readonly number[];
  /** Away from the wall. */
  z?: number;
  faces?: Side | 'sides' | 'all';
  /** Of a portico. */
  columns?: number;
  color?: ColorReference;
}

function listYaws(faces: NonNullable<WallFeature['faces']>): number[] {
  if (faces === 'all') return Object.values(SIDE_YAWS);
  return faces === 'sides' ? [SIDE_YAWS.right, SIDE_YAWS.left] : [SIDE_YAWS[faces]];
}

/** Puts a feature on the wall of whichever stage of its volume lies at its height. */
export function addWallFeature(builder: Builder, buildingPalette: Palette, volumes: Volumes, feature: WallFeature): void {
  const {type, on, x: offsets = 0, y: levels = 0, z = 0, faces = 'front', columns} = feature;
  const [width, height] = expandSize(feature.size);
  const palette = overrideRole(buildingPalette, 'trim', feature.color);
  const stages = resolveStages(volumes[on]);

  function addLevel(y: number): void {
    const {stage, pose, base, top} = stages.findLast(candidate => candidate.pose.y <= y) ?? stages[0];
    const plan = isWallStage(stage) && stage.height > 0 ? getPlanAt({stage, base, top}, Math.min(1, (y - pose.y) / stage.height)) : base.plan;
    for (const yaw of listYaws(faces)) {
      const positions = [offsets].flat().map((x): Point2 => [x, getReach(plan, yaw) + FEATURE_OFFSET + z]);
      builder.addAtPose({...pose, y, yaw: pose.yaw + yaw}, () =>
        builder.repeatAt(positions, () => WALL_FEATURES[type](builder, palette, {width, height}, {elevation: y, columns})),
      );
    }
  }
  forEachCopy(builder, volumes, on, () => [levels].flat().forEach(addLevel));
}
