import {
  addVectors,
  type Builder,
  createArch,
  createRectangle,
  getSine,
  type Landmark,
  listPoints,
  normalizeVector,
  PIER_BOTTOM,
  type Point3,
  type Pose,
  sampleRange,
  type Span,
  subtractVectors,
  type Surface,
  toDegrees,
} from '@veduta/painter/models/kit';
import {getProp} from '@veduta/painter/models/life/registry';
import {addStreetLamp, ASPHALT, WHITE_PAINT} from '@veduta/painter/models/parts';

const BLUE_GIRDER: Surface = {color: 0x3488d8, material: 'metal', floodlight: 0x80b0ff};
const PIER_CONCRETE: Surface = {color: 0xf0eadc, material: 'concrete', floodlight: 0xb0a0ff};

/** How far the road climbs above its ends, and how far it swings sideways. */
const RISE = 11;
const SWING = 7;
const GIRDER_DEPTH = 1.7;
const PIER_COUNT = 9;
const CAR_FRACTIONS = [0.14, 0.27, 0.41, 0.55, 0.7, 0.84];

function getRoadPoint({length, deck}: Span, fraction: number): Point3 {
  const arc = getSine(fraction * 180);
  return [(fraction - 0.5) * length, deck.height + RISE * arc, -SWING * arc ** 2];
}

/** A frame on the road's centre line, with x along the road. */
function getRoadPose(span: Span, fraction: number): Required<Pick<Pose, 'x' | 'y' | 'z' | 'yaw' | 'roll'>> {
  const [x, y, z] = getRoadPoint(span, fraction);
  const [runX, runY, runZ] = normalizeVector(subtractVectors(getRoadPoint(span, fraction + 0.01), [x, y, z]));
  return {x, y, z, yaw: toDegrees(Math.atan2(-runZ, runX)), roll: toDegrees(Math.asin(runY))};
}

function addRoadway(builder: Builder, span: Span): void {
  const path = sampleRange(33, fraction => getRoadPoint(span, fraction));
  const sweepSection = (width: number, height: number): Point3[][] => path.map(point => createRectangle(width, height).map(([z, y]) => addVectors(point, [0, y, z])));
  builder.addSkin(BLUE_GIRDER, {sections: sweepSection(span.deck.width + 0.4, GIRDER_DEPTH), y: -GIRDER_DEPTH / 2 - 0.1});
  builder.addSkin(ASPHALT, {sections: sweepSection(span.deck.width, 0.2)});
  builder.addFeature(() => builder.addWire(WHITE_PAINT, {path, thickness: 0.14, y: 0.1}));
  for (const side of [-1, 1]) builder.addWire(PIER_CONCRETE, {path, thickness: 0.4, depth: 0.3, y: 0.1, z: (side * span.deck.width) / 2});
}

/** Two tapering legs that meet in a mission arch. */
function addArchedPier(builder: Builder, span: Span, fraction: number): void {
  const {x, y, z, yaw} = getRoadPose(span, fraction);
  const height = y - GIRDER_DEPTH - PIER_BOTTOM + 0.3;
  const halfWidth = span.deck.width / 2;
  const opening = createArch({width: halfWidth * 1.2, height: height - 1.2, shape: 'pointed'});
  const outline = listPoints([-halfWidth - 0.6, 0], ...opening, [halfWidth + 0.6, 0], [halfWidth - 0.2, height], [0.2 - halfWidth, height]);
  builder.addExtrusion(PIER_CONCRETE, {outline, depth: 1, x, y: PIER_BOTTOM, z, yaw: yaw + 90});
  builder.addFeature(() => addStreetLamp(builder, {x, y, z: z - halfWidth, scale: 0.8}));
}

export const coronadoBridge: Landmark = {
  site: 'span',
  isHumped: true,
  length: [50, 72],
  deck: {height: 3, width: 4.6},
  // The scene's traffic crosses on a level deck, so this climbing road carries its own cars.
  isFootbridge: true,
  build(builder, span) {
    addRoadway(builder, span);
    for (let pier = 1; pier <= PIER_COUNT; pier++) addArchedPier(builder, span, pier / (PIER_COUNT + 1));
    builder.addFeature(() =>
      CAR_FRACTIONS.forEach((fraction, index) => {
        const lane = index % 2 === 0 ? {z: 1.1} : {z: -1.1, yaw: 180};
        builder.addAtPose(getRoadPose(span, fraction), () => builder.addAtPose({...lane, y: 0.1, scale: 0.85}, () => getProp('car').build(builder)));
      }),
    );
  },
};
