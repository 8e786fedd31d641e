import type {CivicScheme, SchemeMass} from '@veduta/painter/models/houses/civic/scheme';
import {addArcadedStorey, addEntablature, addStorey, ENTABLATURE_HEIGHT} from '@veduta/painter/models/houses/civic/storeys';
import {addCivicDoor, addPitchedRoof, addPorch, addRoofKiosk, addShapedGable, addSkirtRoof, createMass} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, createRectangle, insetPolygon, liftOutline, listPoints, type Polygon, type Pose, shadeSurface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addCurvedRoof,
  addDome,
  addDormer,
  addFinial,
  addGabledCurvedRoof,
  addPediment,
  addPinnacle,
  addShapedMerlons,
  addStairs,
  addStatuette,
  GOLD,
} from '@veduta/painter/models/parts';

const GROUND_FLOOR_HEIGHT = 3.4;
const UPPER_STOREY_HEIGHT = 3.8;
const MERLON = listPoints([-0.32, 0], [0.32, 0], [0.32, 0.5], [0, 0.95], [-0.32, 0.5]);
const URN_PROFILE = listPoints([0.32, 0], [0.32, 0.8], [0.12, 0.9], [0.34, 1.3], [0.1, 1.6], [0, 2]);

export interface BlockSize {
  width: number;
  depth: number;
  storeys: number;
}

export function createBlock(scheme: CivicScheme, {width, depth, storeys}: BlockSize): SchemeMass {
  return createMass(scheme, {width, depth, height: GROUND_FLOOR_HEIGHT + (storeys - 1) * UPPER_STOREY_HEIGHT + ENTABLATURE_HEIGHT});
}

/** The storeys and the entablature of a mass from `createBlock`. */
export function addBlockWalls(builder: Builder, block: SchemeMass, {isArcaded = false} = {}): void {
  const {plan} = block;
  const top = block.height - ENTABLATURE_HEIGHT;
  if (isArcaded) addArcadedStorey(builder, block, {plan, height: GROUND_FLOOR_HEIGHT});
  else addStorey(builder, block, {plan, height: GROUND_FLOOR_HEIGHT, finish: 'rusticated'});
  for (let y = GROUND_FLOOR_HEIGHT; y < top - 0.1; y += UPPER_STOREY_HEIGHT) addStorey(builder, block, {plan, height: UPPER_STOREY_HEIGHT, y});
  addEntablature(builder, block, {plan, y: top});
}

/** An urn, a pinnacle, a kiosk or a gilt spike on each corner of `plan`. */
export function addCornerOrnaments(builder: Builder, scheme: CivicScheme, options: Pose & {plan: Polygon}): void {
  const {trim, accent, roofline} = scheme;
  const addOrnament = {
    balustraded: () => builder.addLathe(trim, {profile: URN_PROFILE, sides: 6}),
    steep: () => addPinnacle(builder, trim, {height: 2.8, radius: 0.36}),
    terraced: () => builder.addAtPose({scale: 0.8}, () => addRoofKiosk(builder, {...scheme, wall: trim, trim: accent})),
    tiered: () => addFinial(builder, GOLD, {height: 1.8}),
  }[roofline];
  builder.addFeature(() => builder.addAtPose(options, () => builder.repeatAt(options.plan, addOrnament)));
}

function addTerrace(builder: Builder, block: SchemeMass): void {
  const {plan, height, trim, base} = block;
  builder.addPrism(base, {plan: insetPolygon(plan, 0.2), height: 0.12, y: height});
  builder.addFeature(() => addShapedMerlons(builder, trim, {plan, outline: MERLON, spacing: 0.95, y: height}));
}

/** The roof of a range that runs along x. */
export function addRangeRoof(builder: Builder, block: SchemeMass): void {
  const {roofline, roof, wall, trim, plan, width, depth, height} = block;
  const run = Math.min(width, depth) / 2;
  if (roofline === 'terraced') {
    addTerrace(builder, block);
    addSkirtRoof(builder, {...block, roof: block.accent}, {y: height - ENTABLATURE_HEIGHT + 0.3, projection: 0.8});
  } else if (roofline === 'tiered') {
    addGabledCurvedRoof(builder, roof, {width: width + 2.2, depth: depth + 2.2, height: run * 0.95, gable: wall, fascia: trim, y: height - 0.1});
  } else if (roofline === 'steep') {
    addPitchedRoof(builder, block, {form: 'hip', rise: run * block.roofPitch * 1.1, overhang: 0.3, dormerCount: 2 * Math.floor(width / 6)});
  } else {
    addPitchedRoof(builder, createMass(block, {width: width - 1, depth: depth - 1, height}), {form: 'hip', rise: run * 0.75, overhang: 0.1});
    addBalustrade(builder, trim, {plan: insetPolygon(plan, -0.2), y: height});
    addCornerOrnaments(builder, block, {plan, y: height});
  }
}

/** A roofed range that runs along x. */
export function addRange(builder: Builder, block: SchemeMass, options?: {isArcaded: boolean}): void {
  addBlockWalls(builder, block, options);
  addRangeRoof(builder, block);
}

function addPavilionRoof(builder: Builder, block: SchemeMass): void {
  const {roofline, roof, trim, accent, plan, width, depth, height} = block;
  const run = Math.min(width, depth) / 2;
  builder.addAtPose({y: height}, () => {
    if (roofline === 'tiered') {
      addCurvedRoof(builder, roof, {width: width + 2.4, depth: depth + 2.4, height: run * 1.5, fascia: trim});
      addFinial(builder, GOLD, {height: 2, y: run * 1.4});
    } else if (roofline === 'steep') {
      builder.addLoft(roof, {plan, rings: listPoints([0, -0.3], [0.8, run * 0.2], [run * 2.1, run * 0.72])});
      addBalustrade(builder, GOLD, {plan: insetPolygon(plan, run * 0.74), height: 0.5, thickness: 0.1, y: run * 2.1});
      addFinial(builder, GOLD, {height: 2.2, y: run * 2.1});
      builder.forEachFacade(plan, () => addDormer(builder, trim, {scale: 1.7, z: -0.1}));
    } else {
      builder.addCylinder(trim, {radius: run * 0.82, height: 1, sides: 8});
      addDome(builder, accent, {radius: run * 0.76, shape: roofline === 'terraced' ? 'bulbous' : 'pointed', sides: 8, ribs: trim, finial: 'spike', y: 1});
    }
  });
  if (roofline === 'terraced') addTerrace(builder, block);
  if (roofline === 'balustraded') addCornerOrnaments(builder, block, {plan, y: height, scale: 0.95});
}

/** A narrow block under a tall roof or a small dome, for the end of a range. */
export function addPavilion(builder: Builder, block: SchemeMass): void {
  addBlockWalls(builder, block);
  addPavilionRoof(builder, block);
}

/** A round window in a ring of trim, centered on its pose. */
function addOculus(builder: Builder, {trim, inlay}: CivicScheme, options: Pose & {radius: number}): void {
  const outline = createCircle(options.radius, 12);
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addShape(shadeSurface(inlay, 0.7), {outline, layer: 2});
      builder.addWire(trim, {path: liftOutline(outline, 0.05), thickness: 0.2, isClosed: true});
    }),
  );
}

/** A roof that shows the region's gable or pediment to the front. */
export function addFrontGable(builder: Builder, block: SchemeMass): void {
  const {roofline, gable, trim, roof, wall, width, depth, height} = block;
  if (roofline === 'terraced') {
    addTerrace(builder, block);
    addCornerOrnaments(builder, block, {plan: insetPolygon(block.plan, 0.5), y: height});
  } else if (roofline === 'tiered') {
    addGabledCurvedRoof(builder, roof, {width: depth + 3, depth: width + 2, height: width * 0.6, gable: wall, fascia: trim, yaw: 90, y: height - 0.1});
  } else if (roofline === 'steep') {
    addPitchedRoof(builder, block, {form: 'frontGable', rise: width * 0.56, gable, bargeboard: trim});
    addCornerOrnaments(builder, block, {plan: block.plan, y: height});
    addFinial(builder, GOLD, {height: 1.8, y: height + width * (gable ? 0.73 : 0.56), z: depth / 2 - 0.2});
  } else if (gable) {
    addPitchedRoof(builder, createMass(block, {width: width - 0.6, depth: depth - 1, height}), {form: 'frontGable', rise: width * 0.25, overhang: 0});
    addShapedGable(builder, block, {shape: gable, width, height: width * 0.52, y: height, z: depth / 2});
    addOculus(builder, block, {radius: width * 0.09, y: height + width * 0.22, z: depth / 2});
    addCornerOrnaments(builder, block, {plan: block.plan, y: height});
  } else {
    addPediment(builder, trim, {width: width + 0.9, depth: depth + 0.5, height: width * 0.27, roof, y: height});
    builder.addFeature(() => addStatuette(builder, GOLD, {height: 2.2, y: height + width * 0.27, z: depth / 2}));
    addCornerOrnaments(builder, block, {plan: block.plan, y: height});
  }
}

/** An entrance bay of two storeys: an arcade, and a loggia under a gable. Where the region builds iwans, it is one. */
export function addEntranceBay(builder: Builder, scheme: CivicScheme, {width, depth}: Omit<BlockSize, 'storeys'>): void {
  const lowerHeight = GROUND_FLOOR_HEIGHT + 0.6;
  const upperHeight = UPPER_STOREY_HEIGHT + 0.9;
  const bay = createMass(scheme, {width, depth, height: lowerHeight + upperHeight + ENTABLATURE_HEIGHT});
  const {plan, trim} = bay;
  if (scheme.porch === 'iwan') {
    const gate = createBlock(scheme, {width: 7.4, depth: depth - 2, storeys: 2});
    addRange(builder, gate);
    addPorch(builder, gate);
    addCornerOrnaments(builder, scheme, {plan: createRectangle(6.8, 0.01).slice(0, 2), y: gate.height + 2.8, z: gate.depth / 2 + 0.7});
    return;
  }
  addArcadedStorey(builder, {...scheme, wall: scheme.base}, {plan, height: lowerHeight, spacing: width / 3});
  builder.addPrism(trim, {plan: insetPolygon(plan, -0.55), height: 0.3, y: lowerHeight - 0.1});
  addBalustrade(builder, trim, {plan: insetPolygon(plan, -0.45), y: lowerHeight + 0.2});
  addArcadedStorey(builder, scheme, {plan, height: upperHeight, spacing: width / 3, y: lowerHeight});
  addEntablature(builder, scheme, {plan, y: lowerHeight + upperHeight});
  addFrontGable(builder, bay);
  addCivicDoor(builder, scheme, {scale: 0.72, z: depth / 2 - 0.85});
  addStairs(builder, scheme.base, {width: width + 0.6, height: 0.5, depth: 1.2, z: depth / 2});
}
