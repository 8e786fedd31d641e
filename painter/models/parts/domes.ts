import {type Builder, createArc, createCircle, listPoints, type Point3, type Pose, scalePolygon, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {ICOSPHERES} from '@veduta/painter/models/kit/geometry/sphere';
import {addWindow} from '@veduta/painter/models/parts/openings';
import {addFinial, type FinialShape} from '@veduta/painter/models/parts/spires';
import {GOLD, LIT_GLASS} from '@veduta/painter/models/parts/surfaces';
import {addCornice} from '@veduta/painter/models/parts/walls';

/** `[radius, y]` for a radius and a height of 1, and the usual height over the radius. */
const DOME_SHAPES = {
  round: {heightRatio: 1, profile: createArc({radius: 1, startAngle: 0, endAngle: 90, pointCount: 9})},
  /** The raised dome of a cathedral or a capitol. */
  pointed: {heightRatio: 1.3, profile: smoothCurve(listPoints([1, 0], [0.92, 0.33], [0.66, 0.67], [0.32, 0.89], [0, 1]), 2)},
  onion: {heightRatio: 2.1, profile: smoothCurve(listPoints([0.76, 0], [1, 0.22], [0.86, 0.46], [0.4, 0.67], [0.12, 0.83], [0, 1]), 3)},
  /** The swelling dome of Persian and Mughal buildings. */
  bulbous: {heightRatio: 1.6, profile: smoothCurve(listPoints([0.88, 0], [1, 0.28], [0.86, 0.58], [0.46, 0.83], [0, 1]), 3)},
  /** A Baroque cap or a stupa. */
  bell: {heightRatio: 1.5, profile: smoothCurve(listPoints([1, 0], [0.76, 0.16], [0.66, 0.5], [0.42, 0.76], [0.14, 0.87], [0, 1]), 3)},
};

const MIN_SEAMED_RADIUS = 1.8;

export type DomeShape = keyof typeof DOME_SHAPES;

export interface DomeOptions extends Pose {
  /** At its widest. */
  radius: number;
  /** The default suits the shape. A low `round` dome is a saucer. */
  height?: number;
  shape?: DomeShape;
  /** Makes it polygonal. */
  sides?: number;
  ribs?: Surface;
  ribCount?: number;
  /** Alternates with the main surface in vertical stripes. */
  stripes?: Surface;
  /** A golden ornament on top. */
  finial?: FinialShape;
}

export function addDome(builder: Builder, surface: Surface, options: DomeOptions): void {
  const {radius, shape = 'round', height = radius * DOME_SHAPES[shape].heightRatio, ribs, stripes, finial} = options;
  const sides = options.sides ?? (stripes && 16);
  const profile = scalePolygon(DOME_SHAPES[shape].profile, radius, height);
  builder.addAtPose(options, () => {
    builder.addLathe(stripes ? (_row, column) => (column % 2 === 0 ? surface : stripes) : surface, {profile, sides});
    if (finial) addFinial(builder, GOLD, {shape: finial, height: 0.9 + radius * 0.5, y: height - 0.15});
    const count = options.ribCount ?? sides ?? 12;
    const path = profile.map(([distance, y]): Point3 => [0, y, distance]);
    if (!ribs) {
      const addSeam = (): void => builder.addWire(shadeSurface(surface, 0.88), {path, thickness: 0.08});
      if (surface.material === 'roof' && radius > MIN_SEAMED_RADIUS) builder.addMolding(() => builder.repeatAround({count: sides ?? 20, yaw: 180 / count}, addSeam));
      return;
    }
    builder.addFeature(() => builder.repeatAround({count, yaw: 180 / count}, () => builder.addTube(ribs, {path, radius: 0.07 + radius * 0.014})));
  });
}

export interface DrumOptions extends Pose {
  radius: number;
  height: number;
  /** The default is 12. */
  sides?: number;
  /** Of its arched openings. */
  glass?: Surface;
}

/** The polygonal storey under a dome or a spire, with an arched opening in each side. */
export function addDrum(builder: Builder, surface: Surface, options: DrumOptions): void {
  const {radius, height, sides = 12, glass} = options;
  const plan = createCircle(radius, sides);
  const corniceHeight = Math.min(0.5, height * 0.14);
  builder.addAtPose(options, () => {
    builder.addPrism(surface, {plan, height: height - corniceHeight});
    addCornice(builder, surface, {plan, height: corniceHeight, projection: Math.min(0.35, radius * 0.16), y: height - corniceHeight});
    builder.forEachFacade(plan, ({width}) => addWindow(builder, {width: width * 0.5, height: height * 0.6, shape: 'round', glass, y: height * 0.16}));
  });
}

/** A small domed turret: the lantern on a dome, a belfry or a rooftop kiosk. `height` is that of its walls. */
export function addCupola(builder: Builder, surface: Surface, options: DrumOptions & {roof?: Surface; shape?: DomeShape; finial?: FinialShape}): void {
  const {radius, height, sides = 8, glass = LIT_GLASS, roof = surface, shape, finial = 'spike'} = options;
  builder.addAtPose(options, () => {
    addDrum(builder, surface, {radius, height, sides, glass});
    addDome(builder, roof, {radius: radius * (shape === 'onion' ? 1.25 : 1.02), shape, finial, y: height});
  });
}

export interface GeodesicOptions extends Pose {
  radius: number;
  /** The sphere is cut off this far below its top. A `height` equal to `radius` makes a hemisphere. */
  height: number;
  /** A ball, such as a lamp, on every joint. */
  nodes?: Surface;
}

function createGeodesicMesh({radius, height}: GeodesicOptions): {joints: Point3[]; triangles: (readonly number[])[]} {
  const {points, faces} = ICOSPHERES[2];
  const joints = points.map(([x, y, z]): Point3 => [x * radius, Math.max(0, (y - 1) * radius + height), z * radius]);
  return {joints, triangles: faces.map(face => face.corners).filter(corners => corners.some(index => joints[index][1] > 0))};
}

/** An open sphere of triangulated struts. */
export function addGeodesicFrame(builder: Builder, surface: Surface, options: GeodesicOptions): void {
  const {radius, nodes} = options;
  const {joints, triangles} = createGeodesicMesh(options);
  const thickness = 0.08 + radius * 0.008;
  builder.addAtPose(options, () => {
    for (const corners of triangles) {
      // Two faces share each edge in opposite directions, so the ascending direction builds it once.
      const ascendingEdges = [0, 1, 2].filter(edge => corners[edge] < corners[(edge + 1) % 3]);
      for (const edge of ascendingEdges) builder.addBeam(surface, {from: joints[corners[edge]], to: joints[corners[(edge + 1) % 3]], thickness});
    }
    if (nodes) joints.filter(([, y]) => y > 0).forEach(([x, y, z]) => builder.addSphere(nodes, {radius: thickness * 1.8, subdivision: 0, x, y, z}));
  });
}

/** A faceted sphere with `struts`, cut off at the ground. */
export function addGeodesicDome(builder: Builder, surface: Surface, options: GeodesicOptions & {struts: Surface}): void {
  const {joints, triangles} = createGeodesicMesh(options);
  const facets = triangles.map(corners => corners.map(index => joints[index]));
  builder.addAtPose(options, () => facets.forEach(facet => builder.addFace(surface, facet)));
  builder.addFeature(() => addGeodesicFrame(builder, options.struts, options));
}
