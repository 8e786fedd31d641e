import type {Finishes} from '@veduta/painter/models/houses/parts/finishes';
import {addShapedGable, type GableShape} from '@veduta/painter/models/houses/parts/gables';
import {createMass, type Mass} from '@veduta/painter/models/houses/parts/mass';
import {type Builder, createTriangle, listPoints, type Point3, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addChimney, addGableRoof, addHipRoof, addWindow} from '@veduta/painter/models/parts';

/** `frontGable` shows its gable to the street, and `sideGable` its eaves. */
export type RoofForm = 'frontGable' | 'sideGable' | 'hip';

export interface PitchedRoofStyle {
  form: RoofForm;
  /** From the eaves to the ridge. */
  rise: number;
  overhang?: number;
  /** Ornamental walls that rise above both ends of a gabled roof. */
  gable?: GableShape;
  bargeboard?: Surface;
  /** On the front slope, which a `frontGable` roof does not have. */
  dormerCount?: number;
  chimney?: Surface;
}

const MIN_RISE_FOR_ATTIC_WINDOW = 2;
/** Dormers grow with any roof that is higher than this. */
const HOUSE_ROOF_RISE = 3.1;
const SHAPED_GABLE_RATIO = 1.33;

function addGabledForm(builder: Builder, mass: Mass, {form, rise, overhang = 0.35, gable, bargeboard}: PitchedRoofStyle): void {
  const {wall, roof, trim} = mass;
  const [span, length] = form === 'frontGable' ? [mass.width, mass.depth] : [mass.depth, mass.width];
  const slopes = gable ? {depth: length - 0.6, overhang: 0.05} : {depth: length, overhang, bargeboard};
  builder.addAtPose({yaw: form === 'frontGable' ? 0 : 90}, () => {
    addGableRoof(builder, roof, {...slopes, width: span, height: rise, wall});
    builder.addTrim(() => builder.addBox(shadeSurface(roof, 1.16), {width: 0.3, height: 0.24, depth: slopes.depth + slopes.overhang * 2 + 0.06, y: rise + 0.14}));
    builder.repeatAround({count: 2, radius: length / 2}, () => {
      if (gable) addShapedGable(builder, mass, {shape: gable, width: span, height: rise * SHAPED_GABLE_RATIO});
      if (rise < MIN_RISE_FOR_ATTIC_WINDOW) return;
      addWindow(builder, {width: rise * 0.27, height: rise * 0.36, shape: gable ? 'round' : 'flat', frame: trim, hasBars: true, y: rise * 0.1});
    });
  });
}

function addHippedForm(builder: Builder, {roof, width, depth}: Mass, {rise, overhang = 0.4}: PitchedRoofStyle): void {
  const run = Math.min(width, depth) / 2;
  const ridgeEnd: Point3 = [width / 2 - run, rise + 0.04, depth / 2 - run];
  const capping = shadeSurface(roof, 1.16);
  addHipRoof(builder, roof, {width, depth, height: rise, overhang});
  builder.addTrim(() => {
    builder.mirrorX(() => builder.mirrorZ(() => builder.addBeam(capping, {from: [width / 2 + overhang, 0.3, depth / 2 + overhang], to: ridgeEnd, thickness: 0.22})));
    builder.addBox(capping, {width: ridgeEnd[0] * 2 + 0.32, height: 0.26, depth: ridgeEnd[2] * 2 + 0.32, y: rise - 0.06});
  });
}

function addGabledDormer(builder: Builder, {trim, roof}: Finishes, depth: number): void {
  builder.addBox(trim, {width: 1.05, height: 1.15, depth, z: -depth / 2});
  builder.addExtrusion(roof, {outline: createTriangle(1.45, 0.55), depth: depth + 0.15, y: 1.15, z: 0.075 - depth / 2});
  addWindow(builder, {width: 0.66, height: 0.66, y: 0.4});
}

/** A gabled or hipped roof on top of `mass`. */
export function addPitchedRoof(builder: Builder, mass: Mass, style: PitchedRoofStyle): void {
  const {form, rise, dormerCount = 0, chimney} = style;
  const {width, depth} = mass;
  builder.addAtPose({y: mass.height}, () => {
    if (form === 'hip') addHippedForm(builder, mass, style);
    else addGabledForm(builder, mass, style);
    if (dormerCount > 0 && form !== 'frontGable') {
      const scale = Math.max(1, rise / HOUSE_ROOF_RISE);
      const row = {length: form === 'hip' ? width - depth * 0.45 : width * 0.86, count: dormerCount, y: rise * 0.22, z: depth * 0.39};
      builder.addFeature(() => builder.repeatAlong(row, () => builder.addAtPose({scale}, () => addGabledDormer(builder, mass, (depth * 0.3) / scale))));
    }
    if (!chimney) return;
    const side = builder.random.pickItem([-1, 1]);
    const position = form === 'sideGable' ? {x: side * (width / 2 - 0.7), z: -0.3} : {x: side * 0.8, z: -depth * 0.16};
    addChimney(builder, chimney, {...position, height: rise + 0.75, potCount: 0});
  });
}

/** A narrow roof around the walls of `mass`, which meets them at height `y`. */
export function addSkirtRoof(builder: Builder, {roof, plan}: Mass, {y, projection}: {y: number; projection: number}): void {
  const drop = projection * 0.5;
  const addRib = (): void => builder.addBeam(shadeSurface(roof, 1.14), {from: [0, y, 0], to: [0, y - drop, projection], thickness: 0.14});
  builder.addLoft(roof, {plan, rings: listPoints([y - drop - 0.12, -projection], [y - drop, -projection], [y, 0])});
  builder.addTrim(() => builder.forEachFacade(plan, ({width}) => builder.repeatAlong({length: width, spacing: 0.65, includesEnds: true}, addRib)));
}

/** A straight hip-and-gable roof with its ridge along x, as on Japanese and Malay houses. */
export function addHipAndGableRoof(builder: Builder, mass: Mass, {rise, overhang}: {rise: number; overhang: number}): void {
  const inset = Math.min(mass.width, mass.depth) * 0.16;
  const hipRise = (inset + overhang) * 0.5;
  const attic = createMass(mass, {width: mass.width - inset * 2, depth: mass.depth - inset * 2, height: mass.height + hipRise});
  addSkirtRoof(builder, attic, {y: attic.height, projection: inset + overhang});
  addPitchedRoof(builder, attic, {form: 'sideGable', rise: rise - hipRise, overhang: 0.25, bargeboard: mass.trim});
}

/** Chimney stacks with rows of pots, on both party walls. */
export function addPartyWallChimneys(builder: Builder, {wall, width, height}: Mass, rise: number): void {
  builder.mirrorX(() => addChimney(builder, wall, {width: 0.55, height: rise + 0.8, potCount: 2, x: width / 2 - 0.4, y: height}));
}
