import {
  type Builder,
  createCircle,
  createRectangle,
  getLength,
  insetPolygon,
  interpolate,
  interpolatePoints,
  liftOutline,
  liftPlan,
  listPoints,
  mirrorPolygon,
  type Point2,
  type Point3,
  type Polygon,
  type Pose,
  sampleRange,
  scaleColor,
  shadeSurface,
  subtractVectors,
  type Surface,
} from '@veduta/painter/models/kit';
import {WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';

const STEPS_PER_SIDE = 8;
const SLOPE_POINT_COUNT = 5;
/** The fraction of a gabled roof's height that is hipped. */
const HIPPED_FRACTION = 0.42;

export interface CurvedRoofStyle {
  /** The edge of the eaves. */
  fascia?: Surface;
  /** The hips and the ridge. The default is a lighter shade of the roof. */
  ridges?: Surface;
  /** A regular polygon with this many sides, whose diameter is `width`, in place of a rectangle. */
  sides?: number;
}

export interface CurvedRoofOptions extends Pose, CurvedRoofStyle {
  /** At the eaves. */
  width: number;
  depth?: number;
  height: number;
  /** Alone, the length of a ridge along x. With `topDepth`, the size of the storey above. The default is a point. */
  topWidth?: number;
  topDepth?: number;
  /** How far the corners turn up. */
  cornerLift?: number;
}

/** Maps a side's index, the fraction along it and the fraction up the slope to a point on the roof. */
type RoofSurface = (side: number, along: number, up: number) => Point3;

function createRoofSurface({width, depth = width, height, topWidth = 0.2, topDepth = 0.2, sides, cornerLift = Math.min(width, depth) * 0.07}: CurvedRoofOptions): RoofSurface {
  const eaves = liftPlan(sides ? createCircle(width / 2, sides) : createRectangle(width, depth), 0);
  const top = liftPlan(sides ? createCircle(topWidth / 2, sides) : createRectangle(topWidth, topDepth), 0);
  return (side, along, up) => {
    const next = (side + 1) % eaves.length;
    const [x, , z] = interpolatePoints(interpolatePoints(eaves[side], eaves[next], along), interpolatePoints(top[side], top[next], along), up);
    return [x, height * up * (0.4 + 0.6 * up) + cornerLift * Math.abs(2 * along - 1) ** 3 * (1 - up) ** 2, z];
  };
}

/** An East Asian hipped roof: concave, with upturned corners. */
export function addCurvedRoof(builder: Builder, surface: Surface, options: CurvedRoofOptions): void {
  const {height, topWidth, topDepth, sides, ridges = shadeSurface(surface, 1.22), fascia = ridges} = options;
  const getPoint = createRoofSurface(options);
  const sideIndices = sampleRange(sides ?? 4, (_fraction, side) => side);
  const createRing = (up: number): Point3[] => sideIndices.flatMap(side => sampleRange(STEPS_PER_SIDE, (_fraction, step) => getPoint(side, step / STEPS_PER_SIDE, up)));
  const createSlopeLine = (side: number, along: number): Point3[] => sampleRange(SLOPE_POINT_COUNT, up => getPoint(side, along, up));
  const soffit = createRing(0.4).map(([x, , z]): Point3 => [x, -0.05, z]);

  builder.addAtPose(options, () => {
    builder.addSkin(surface, {sections: [soffit, ...sampleRange(SLOPE_POINT_COUNT, createRing)], creaseAngle: 20});
    if (topWidth && !topDepth && !sides) addRidge(builder, ridges, topWidth, height);
    builder.addFeature(() => {
      builder.addWire(fascia, {path: createRing(0), thickness: 0.22, isClosed: true, y: -0.08});
      for (const side of sideIndices) builder.addWire(ridges, {path: createSlopeLine(side, 0), thickness: 0.29});
    });
    builder.addTrim(() => {
      for (const side of sideIndices) {
        const eave = subtractVectors(getPoint(side, 1, 0), getPoint(side, 0, 0));
        const ribs = sampleRange(Math.round(getLength(eave) * 1.3), along => createSlopeLine(side, along)).slice(1, -1);
        builder.addIfFacingCamera([-eave[2], 0, eave[0]], () => ribs.forEach(path => builder.addWire(shadeSurface(surface, 1.1), {path, thickness: 0.15})));
      }
    });
  });
}

/** A ridge beam along x whose ends curl upwards. */
function addRidge(builder: Builder, surface: Surface, length: number, y: number): void {
  const end = length / 2 + 0.3;
  builder.addExtrusion(surface, {outline: mirrorPolygon(listPoints([end, -0.2], [end + 0.15, 0.7], [end - 0.25, 1.15], [end - 0.7, 0.45])), depth: 0.45, y});
}

/** A hip-and-gable roof (irimoya, xieshan), whose ridge runs along x between two gables of `gable`. */
export function addGabledCurvedRoof(
  builder: Builder,
  surface: Surface,
  options: Pose & Omit<CurvedRoofStyle, 'sides'> & {width: number; depth: number; height: number; gable: Surface},
): void {
  const {width, depth, height, gable, fascia, ridges = shadeSurface(surface, 1.22)} = options;
  const topWidth = width - depth * 0.42;
  const topDepth = depth * 0.52;
  const gableHeight = height * (1 - HIPPED_FRACTION);
  const verge = mirrorPolygon(sampleRange(4, (up): Point2 => [(topDepth / 2) * (1 - up), gableHeight * up * (0.7 + 0.3 * up)]));
  builder.addAtPose(options, () => {
    addCurvedRoof(builder, surface, {width, depth, height: height * HIPPED_FRACTION, topWidth, topDepth, fascia, ridges});
    addRidge(builder, ridges, topWidth, height);
    builder.addAtPose({y: height * HIPPED_FRACTION, yaw: 90}, () => {
      builder.addExtrusion(surface, {outline: verge, depth: topWidth});
      builder.mirrorZ(() => {
        builder.addShape(gable, {outline: verge, z: topWidth / 2});
        builder.addWire(ridges, {path: liftOutline(verge, topWidth / 2), thickness: 0.36, depth: 0.7});
      });
      const addRib = (): void => builder.addWire(shadeSurface(surface, 1.1), {path: liftOutline(verge), thickness: 0.15, yaw: 90});
      builder.addTrim(() => builder.repeatAlong({length: topWidth, spacing: 0.65, yaw: 90}, addRib));
    });
  });
}

/** A post-and-beam storey of `surface` with panels of `wall`, a gallery, and brackets that flare out under the eaves. */
export function addTimberStorey(builder: Builder, surface: Surface, options: Pose & {plan: Polygon; height: number; wall?: Surface}): void {
  const {plan, height, wall = WHITE_PAINT} = options;
  const screen: Surface = {color: scaleColor(surface.color, 0.5), material: 'window', emission: 0.7};
  builder.addAtPose(options, () => {
    builder.addPrism(wall, {plan, height});
    builder.addLoft(surface, {plan, rings: listPoints([height - 0.9, -0.1], [height, -0.9])});
    builder.addPrism(surface, {plan: insetPolygon(plan, -0.8), height: 0.2});
    builder.addFeature(() =>
      builder.forEachFacade(plan, ({width}) => {
        builder.repeatAlong({length: width, spacing: 1.9, includesEnds: true}, () => builder.addBox(surface, {width: 0.45, height, depth: 0.45}));
        builder.repeatAlong({length: width, spacing: 1.9}, bay => builder.addPanel(screen, {width: bay.width * 0.55, height: height * 0.5, y: 0.3}));
        builder.addPanel(surface, {width, height: 0.3, y: height * 0.5 + 0.3, layer: 2});
        builder.addBeam(surface, {from: [-width / 2 - 0.7, 0.8, 0.7], to: [width / 2 + 0.7, 0.8, 0.7], thickness: 0.16});
        builder.addLight({radius: 5 + width * 0.4, intensity: 2.2, y: 1, z: 2.6});
      }),
    );
  });
}

export interface PagodaOptions extends Pose, CurvedRoofStyle {
  /** Of the lowest storey's walls. */
  width: number;
  /** Of the highest storey's walls. */
  topWidth: number;
  storeys: number;
  storeyHeight: number;
  overhang: number;
  roof: Surface;
  wall?: Surface;
}

/** A tower of timber storeys under curved roofs. Its apex is at `(storeys + 0.35) * storeyHeight`, ready for a finial. */
export function addPagoda(builder: Builder, surface: Surface, options: PagodaOptions): void {
  const {storeys, storeyHeight, overhang, roof, wall, fascia, ridges, sides} = options;
  const widths = sampleRange(storeys, fraction => interpolate(options.width, options.topWidth, fraction));
  builder.addAtPose(options, () =>
    widths.forEach((width, storey) => {
      const y = storey * storeyHeight;
      const top = storey === storeys - 1 ? {height: storeyHeight * 0.67} : {height: storeyHeight * 0.34, topWidth: widths[storey + 1], topDepth: widths[storey + 1]};
      addTimberStorey(builder, surface, {plan: sides ? createCircle(width / 2, sides) : createRectangle(width, width), height: storeyHeight * 0.7, wall, y});
      addCurvedRoof(builder, roof, {...top, width: width + overhang * 2, fascia, ridges, sides, y: y + storeyHeight * 0.68});
    }),
  );
}
