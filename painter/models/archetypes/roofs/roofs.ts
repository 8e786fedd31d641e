import {type ColorReference, type Palette} from '@veduta/painter/models/archetypes/palette';
import {addCurvedEaves} from '@veduta/painter/models/archetypes/roofs/curvedEaves';
import {addProfileRoof, isProfileRoof, type ProfileRoofType} from '@veduta/painter/models/archetypes/roofs/profileRoofs';
import {createSection, type Section, type Size, subdivideLoop} from '@veduta/painter/models/archetypes/volumes/sections';
import type {StripePatternType} from '@veduta/painter/models/archetypes/walls/stripes';
import {
  type Builder,
  createArch,
  createRectangle,
  insetPolygon,
  interpolate,
  liftOutline,
  liftPlan,
  listPoints,
  mirrorPolygon,
  type Point2,
  type Point3,
  type Polygon,
  sampleRange,
  scalePolygon,
  scaleVector,
  shadeSurface,
} from '@veduta/painter/models/kit';
import {
  addBarrelRoof,
  addGabledDormer,
  addGableRoof,
  addHipRoof,
  addLozengeRow,
  addMansardRoof,
  addPatternedRoof,
  addPediment,
  addThaiRoof,
  addWindowGrid,
} from '@veduta/painter/models/parts';

/** Builds a roof whose ridge runs along z, so that `width` is that of its gable. */
type AddRidgedRoof = (builder: Builder, palette: Palette, size: {width: number; depth: number; height: number}) => void;

const SADDLE_POINT_COUNT = 24;
/** The right halves of gables that are 2 wide and hide a roof that is 1 high. */
const STEPPED_GABLE = sampleRange(10, (_fraction, index): Point2 => [1 - Math.floor(index / 2) * 0.21, Math.ceil(index / 2) * 0.235]);
const DUTCH_GABLE = listPoints([1, 0], [1, 0.22], [0.8, 0.32], [0.68, 0.48], [0.64, 0.66], [0.42, 0.72], [0.32, 0.86], [0.3, 1.05], [0.16, 1.17], [0, 1.2]);

function createParapetGable(halfOutline: Polygon): AddRidgedRoof {
  return (builder, {wall, roof, trim}, {width, depth, height}) => {
    const outline = scalePolygon(mirrorPolygon(halfOutline), width / 2, height);
    addGableRoof(builder, roof, {width, depth: depth - 1, height, overhang: 0});
    builder.mirrorZ(() => {
      builder.addExtrusion(wall, {outline, depth: 0.6, z: depth / 2 - 0.3});
      builder.addFeature(() => builder.addWire(trim, {path: liftOutline(outline, depth / 2 - 0.3), thickness: 0.2, depth: 0.8}));
      addWindowGrid(builder, {width: width * 0.5, height: height * 0.55, frame: trim, z: depth / 2});
    });
  };
}

/** Blind arches that climb the rakes of a gable, which faces +z. */
function addGableArcade(builder: Builder, {wall, arch}: Palette, width: number, height: number): void {
  builder.repeatAlong({length: width * 0.86, spacing: 0.7}, bay => {
    const top = height * (1 - (2 * Math.abs(bay.x) + bay.width) / width) - 0.25;
    const archHeight = Math.min(top - 0.2, Math.max(0.8, height * 0.24));
    if (archHeight > 0.4) builder.addShape(shadeSurface(wall, 0.72), {outline: createArch({width: bay.width * 0.56, height: archHeight, shape: arch}), y: top - archHeight});
  });
}

const addPlainGable: AddRidgedRoof = (builder, palette, size) => {
  const {wall, roof, trim} = palette;
  const {width, depth, height} = size;
  addGableRoof(builder, roof, {...size, overhang: 0.1, wall, bargeboard: trim});
  builder.addMolding(() => {
    builder.addBox(shadeSurface(roof, 0.82), {width: 0.26, height: 0.26, depth, y: height + 0.15});
    if (wall.material === 'stone' || wall.material === 'brick') builder.mirrorZ(() => builder.addAtPose({z: depth / 2}, () => addGableArcade(builder, palette, width, height)));
  });
};

const RIDGED_ROOFS = {
  gable: addPlainGable,
  steppedGable: createParapetGable(STEPPED_GABLE),
  dutchGable: createParapetGable(DUTCH_GABLE),
  pediment: (builder, {roof, trim}, size) => addPediment(builder, trim, {...size, width: size.width + 0.6, roof}),
  barrel: (builder, {roof}, size) => addBarrelRoof(builder, roof, {...size, ribs: shadeSurface(roof, 1.15)}),
  patterned: (builder, {roof, accent, trim}, {width, depth, height}) => {
    const decorateSlope = (slopeLength: number): void =>
      [accent, trim, accent, trim].forEach((surface, row) =>
        addLozengeRow(builder, surface, {length: depth, count: Math.ceil(depth / 2), height: slopeLength / 4, y: (row * slopeLength) / 4}),
      );
    addPatternedRoof(builder, roof, {length: depth, depth: width, height, decorateSlope, yaw: 90});
  },
  thai: (builder, {roof, accent}, {width, depth, height}) => addThaiRoof(builder, roof, {width: width + 2, depth: depth + 2, height, tierCount: 3, border: accent}),
} satisfies Record<string, AddRidgedRoof>;

export interface Roof {
  type: ProfileRoofType | keyof typeof RIDGED_ROOFS | 'hip' | 'mansard' | 'curved' | 'curvedHip' | 'saddle' | 'slab';
  height: number;
  color?: ColorReference;
  /** The defaults are those of the walls. */
  size?: Size;
  sides?: number;
  /** The axis of the ridge. The default is the longer side, and z on a square. */
  ridge?: 'x' | 'z';
  /** Rows of dormers. */
  dormers?: number;
  ribs?: ColorReference;
  /** Leaves only the ribs, as on a crown steeple. */
  isOpenwork?: boolean;
  pattern?: StripePatternType;
  stripeCount?: number;
  /** How many gables a `curved` roof has on its front and on its sides. */
  gables?: Point2;
}

/** Builds on the slopes of a roof whose ridge runs along z, and on its ends if it is hipped. */
function addDormerRows(builder: Builder, {trim, roof}: Palette, {type, height, dormers = 0}: Roof, {width, depth}: {width: number; depth: number}): void {
  const isHipped = type === 'hip';
  const run = (isHipped ? Math.min(width, depth) : width) / 2;
  builder.forEachFacade(createRectangle(width, depth), facade => {
    if (!isHipped && facade.index % 2 === 0) return;
    for (let row = 0; row < dormers; row++) {
      const rise = (row + 0.1) / (dormers + 0.9);
      const layout = {length: facade.width - 1.6 - (isHipped ? run * 2 * rise : 0), spacing: 2.6, y: height * rise, z: 0.25 - run * rise};
      builder.repeatAlong(layout, () => addGabledDormer(builder, row === 0 ? trim : roof, {width: 1.1, height: 1.2, roof, scale: row === 0 ? 1 : 0.7}));
    }
  });
}

/** A hyperbolic paraboloid that is high at the left and right, over walls that rise to meet it. */
function addSaddleRoof(builder: Builder, {wall, roof, trim}: Palette, {plan, width, depth}: Section, height: number): void {
  const outline = subdivideLoop(liftPlan(plan, 0), SADDLE_POINT_COUNT);
  const loop = [...outline, outline[0]];
  const lift = ([x, , z]: Point3): Point3 => [x, height * Math.max(0.02, 0.5 + 2 * ((x / width) ** 2 - (z / depth) ** 2)), z];
  const createRing = (scale: number): Point3[] => loop.map(point => lift(scaleVector(point, scale)));
  const rings = sampleRange(7, fraction => createRing(interpolate(1.04, 0.001, fraction)));
  builder.addSkin(wall, {sections: [loop, createRing(1)], isOpen: true});
  builder.addSkin(roof, {sections: rings, isOpen: true});
  builder.addWire(trim, {path: rings[0], thickness: 0.7});
}

/** Builds with y = 0 at the top of the walls. `above` is the base of the next stage. */
export function addRoof(builder: Builder, palette: Palette, roof: Roof, walls: Section, above?: Section): void {
  const {type, height, size, sides, dormers} = roof;
  const section = size || sides ? createSection(size ?? [walls.width, walls.depth], sides ? {sides} : walls.spec) : walls;
  const {width, depth, form, plan} = section;
  if (isProfileRoof(type)) return addProfileRoof(builder, palette, {...roof, type}, section, above);
  if (type === 'curved' || type === 'curvedHip') return addCurvedEaves(builder, palette, roof, section, above);
  if (type === 'saddle') return addSaddleRoof(builder, palette, section, height);
  if (type === 'slab') return builder.addPrism(palette.roof, {plan: insetPolygon(plan, size ? 0 : -1), height});

  // The remaining roofs need a plain rectangle, so any other plan gets the nearest profile.
  const isHipped = type === 'hip' || type === 'mansard';
  if (form === 'hollow' || (isHipped && (plan.length !== 4 || above))) {
    return addProfileRoof(builder, palette, {type: type === 'mansard' ? 'pavilion' : 'pyramid', height}, section, above);
  }
  if (type === 'mansard') return addMansardRoof(builder, palette.roof, {width, depth, height, dormers: dormers === 0 ? undefined : palette.trim});
  const {ridge = width > depth ? 'x' : 'z'} = roof;
  const dimensions = ridge === 'x' ? {width: depth, depth: width, height} : {width, depth, height};
  builder.addAtPose({yaw: ridge === 'x' ? 90 : 0}, () => {
    if (type === 'hip') addHipRoof(builder, palette.roof, {...dimensions, overhang: 0.3});
    else RIDGED_ROOFS[type](builder, palette, dimensions);
    addDormerRows(builder, palette, roof, dimensions);
  });
}
