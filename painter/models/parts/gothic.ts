import {type Builder, createArch, createRectangle, createTriangle, listPoints, type Polygon, type Pose, scalePolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addWindow} from '@veduta/painter/models/parts/openings';
import {addGableRoof} from '@veduta/painter/models/parts/roofs';
import {addFlyingButtress, addPinnacle} from '@veduta/painter/models/parts/spires';
import {addBand} from '@veduta/painter/models/parts/walls';

/** The height of an aisle's wall, as a fraction of the nave's. */
const AISLE_HEIGHT_FRACTION = 0.45;
const BUTTRESS_STAGE_HEIGHT = 3.2;

export interface GothicStyle {
  /** Buttresses, pinnacles, gables and tracery. */
  trim: Surface;
  glass: Surface;
}

/** A steep, free-standing gable over a window or a portal. It stands on its pose. */
export function addTraceryGable(builder: Builder, surface: Surface, options: Pose & {width: number; height: number}): void {
  const outline = createTriangle(options.width, options.height);
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addExtrusion(surface, {outline, depth: 0.3, z: 0.2});
      builder.addShape(shadeSurface(surface, 0.62), {outline: scalePolygon(outline, 0.52), y: options.height * 0.12, z: 0.35});
    }),
  );
}

/** A pier that steps in once and ends in a pinnacle above `height`. */
export function addPinnacledButtress(builder: Builder, surface: Surface, options: Pose & {width: number; height: number}): void {
  const {width, height} = options;
  const radius = width * Math.SQRT1_2;
  builder.addAtPose(options, () => {
    builder.addLathe(surface, {profile: listPoints([radius, 0], [radius, height * 0.52], [radius * 0.8, height * 0.6], [radius * 0.8, height]), sides: 4});
    builder.addMolding(() => {
      const stageCount = builder.countBays(height, BUTTRESS_STAGE_HEIGHT);
      for (let stage = 0; stage < stageCount; stage++) {
        const y = (stage * height) / stageCount;
        const side = width * (y < height * 0.56 ? 1 : 0.8);
        builder.addBox(surface, {width: side + 0.2, height: 0.2, depth: side + 0.2, y});
        const niche = createArch({width: side * 0.42, height: (height / stageCount) * 0.6, shape: 'pointed'});
        builder.forEachFacade(createRectangle(side, side), () => builder.addShape(shadeSurface(surface, 0.76), {outline: niche, y: y + 0.6}));
      }
    });
    addPinnacle(builder, surface, {radius: radius * 0.66, height: width * 3.6, y: height});
  });
}

function addLancet(builder: Builder, {trim, glass}: GothicStyle, options: Pose & {width: number; height: number}): void {
  addWindow(builder, {...options, shape: 'pointed', glass, frame: trim, hasBars: true});
}

export interface GothicStageOptions extends Pose, GothicStyle {
  plan: Polygon;
  height: number;
  /** The approximate width of a bay. Every wall has at least one. */
  spacing: number;
  buttressWidth?: number;
  hasGables?: boolean;
}

/** One storey of a tower or a hall, with a lancet in each bay and a pinnacled buttress at each corner. */
export function addGothicStage(builder: Builder, surface: Surface, options: GothicStageOptions): void {
  const {plan, height, spacing, trim, buttressWidth = 1, hasGables = false} = options;
  builder.addAtPose(options, () => {
    builder.addPrism(surface, {plan, height});
    addBand(builder, trim, {plan, height: 0.4, y: height - 0.5});
    builder.repeatAt(plan, () => addPinnacledButtress(builder, trim, {width: buttressWidth, height}));
    builder.forEachFacade(plan, facade =>
      builder.repeatAlong({length: facade.width - buttressWidth * 0.6, spacing}, ({width}) => {
        addLancet(builder, options, {width: width * 0.5, height: height * 0.68, y: height * 0.13});
        if (hasGables) addTraceryGable(builder, trim, {width: width * 0.9, height: height * 0.2 + width * 0.7, y: height * 0.81});
      }),
    );
  });
}

export interface GothicTowerOptions extends Omit<GothicStageOptions, 'plan' | 'height'> {
  /** From the bottom up. A stage's own options replace the tower's. */
  stages: readonly (Partial<GothicStageOptions> & {plan: Polygon; height: number})[];
}

/** Stacks Gothic stages, and returns their total height. */
export function addGothicTower(builder: Builder, surface: Surface, options: GothicTowerOptions): number {
  const {stages, trim, glass, spacing, buttressWidth, hasGables} = options;
  let y = 0;
  builder.addAtPose(options, () => {
    for (const stage of stages) {
      addGothicStage(builder, surface, {trim, glass, spacing, buttressWidth, hasGables, ...stage, y});
      y += stage.height;
    }
  });
  return y;
}

export interface GothicNaveOptions extends Pose, GothicStyle {
  /** Of the central vessel, without the aisles. */
  width: number;
  height: number;
  /** Without the apse. */
  length: number;
  aisleWidth: number;
  bayCount: number;
  roof: Surface;
  roofHeight: number;
}

/** Builds the clerestory and aisle windows of one bay, in a frame on the clerestory wall. */
function addNaveWindows(builder: Builder, options: GothicNaveOptions, bayWidth: number): void {
  const {height, aisleWidth} = options;
  builder.addIfFacingCamera([0, 0, 1], () => {
    addLancet(builder, options, {width: bayWidth * 0.55, height: height * 0.34, y: height * 0.61});
    addLancet(builder, options, {width: bayWidth * 0.55, height: height * 0.3, y: height * 0.1, z: aisleWidth});
  });
}

function addGothicApse(builder: Builder, surface: Surface, options: GothicNaveOptions): void {
  const {width, height, aisleWidth, roof, roofHeight, trim} = options;
  const radius = width / 2;
  const aisleHeight = height * AISLE_HEIGHT_FRACTION;
  builder.addCylinder(surface, {radius: radius + aisleWidth, height: aisleHeight});
  builder.addCylinder(roof, {radius: radius + aisleWidth + 0.2, topRadius: 0, height: height * 0.25, y: aisleHeight});
  builder.addCylinder(surface, {radius, height});
  builder.addCylinder(roof, {radius: radius + 0.2, topRadius: 0, height: roofHeight + 0.2, y: height});
  builder.repeatAround({count: 4, radius, sweep: 108, yaw: 180}, () => addFlyingButtress(builder, trim, {reach: aisleWidth, height}));
  builder.repeatAround({count: 5, radius, sweep: 144, yaw: 180}, () => addNaveWindows(builder, options, radius * 0.62));
}

/** An aisled nave along z with flying buttresses, which ends in an apse towards -z. */
export function addGothicNave(builder: Builder, surface: Surface, options: GothicNaveOptions): void {
  const {width, height, length, aisleWidth, bayCount, roof, roofHeight, trim} = options;
  const outerWidth = width + aisleWidth * 2;
  const aisleHeight = height * AISLE_HEIGHT_FRACTION;
  const bays = {length, count: bayCount, x: width / 2, yaw: 90};
  builder.addAtPose(options, () => {
    builder.addBox(surface, {width, height, depth: length});
    builder.addBox(surface, {width: outerWidth, height: aisleHeight, depth: length});
    builder.addExtrusion(roof, {outline: createTriangle(outerWidth + 0.4, height * 0.25), depth: length, y: aisleHeight});
    addGableRoof(builder, roof, {width, depth: length, height: roofHeight, overhang: 0.2, wall: surface, y: height});
    builder.mirrorX(() => {
      builder.repeatAlong(bays, bay => addNaveWindows(builder, options, bay.width));
      builder.repeatAlong({...bays, includesEnds: true}, () => {
        addFlyingButtress(builder, trim, {reach: aisleWidth, height});
        addPinnacle(builder, trim, {height: roofHeight * 0.5, radius: 0.4, y: height - 0.3, z: 0.3});
      });
    });
    builder.addAtPose({z: -length / 2}, () => addGothicApse(builder, surface, options));
  });
}
