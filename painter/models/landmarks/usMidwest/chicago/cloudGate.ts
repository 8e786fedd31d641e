import {
  type Builder,
  type Color,
  createRectangle,
  FULL_TURN_DEGREES,
  getCosine,
  getSine,
  insetPolygon,
  interpolate,
  type Landmark,
  listPoints,
  mixColors,
  type Point3,
  sampleRange,
  smoothStep,
  type Surface,
} from '@veduta/painter/models/kit';
import {getProp} from '@veduta/painter/models/life/registry';
import {addStreetLamp, FLAGSTONES} from '@veduta/painter/models/parts';

const ZENITH: Color = 0x94b0d4;
const HORIZON: Color = 0xe4ecf6;
const MIRRORED_TOWERS: readonly Color[] = [0x66789a, 0x8e9cb4, 0x505e7c, 0xa8b0c0];
const MIRRORED_PLAZA: Color = 0xd8d4d0;
const CITY_LIGHT: Color = 0xffa030;
const UNDERSIDE: Color = 0x8890a0;

const BEAN = {length: 25, depth: 14, height: 13, archHeight: 6.4};
const PLAZA = {width: 29, depth: 21, height: 0.35};
const ROW_COUNT = 48;
const COLUMN_COUNT = 96;
const HORIZON_ROW = 24;
/** The height in rows of each tower in the mirrored skyline. */
const SKYLINE = [3, 6, 4, 2, 9, 5, 3, 4, 8, 2, 5, 3];

/** An ellipsoid whose underside is pushed up into an arch, so that it rests on its two ends. */
function getShellPoint(latitude: number, longitude: number): Point3 {
  const radius = getCosine(latitude) ** 0.8;
  const alongLength = radius * getSine(longitude);
  const alongDepth = radius * getCosine(longitude);
  const heightFraction = (getSine(latitude) + 1) / 2;
  const droop = 2.6 * alongLength ** 2;
  const arch = BEAN.archHeight * smoothStep(0.85, 0, Math.abs(alongLength)) * (1 - heightFraction);
  return [(alongLength * BEAN.length) / 2, Math.max(0, heightFraction * BEAN.height - droop + arch), (alongDepth * BEAN.depth) / 2];
}

/** The painter has no mirror material, so the reflection of the plaza, the skyline and the sky is part of the surface. */
function getMirroredSurface(row: number, column: number): Surface {
  if (row < HORIZON_ROW) return {color: mixColors(UNDERSIDE, MIRRORED_PLAZA, smoothStep(10, HORIZON_ROW, row)), material: 'gloss'};
  const towerIndex = Math.floor(column / 2);
  if (row < HORIZON_ROW + SKYLINE[towerIndex % SKYLINE.length]) return {color: MIRRORED_TOWERS[towerIndex % MIRRORED_TOWERS.length], material: 'gloss', floodlight: CITY_LIGHT};
  return {color: mixColors(HORIZON, ZENITH, smoothStep(HORIZON_ROW + 3, ROW_COUNT, row)), material: 'gloss'};
}

function addPlaza(builder: Builder): void {
  const plan = createRectangle(PLAZA.width, PLAZA.depth);
  builder.addBox({...FLAGSTONES, color: MIRRORED_PLAZA, floodlight: 0}, PLAZA);
  builder.addAtPose({y: PLAZA.height}, () =>
    builder.addFeature(() => {
      builder.repeatAt(insetPolygon(plan, 0.8), () => addStreetLamp(builder));
      builder.repeatAt(listPoints([-8, 8.6], [-6.8, 9], [0, 5], [1.4, 8.4], [7, 9], [12.6, 5], [-12.6, 5.4]), () => getProp('person').build(builder));
    }),
  );
}

export const cloudGate: Landmark = {
  site: 'ground',
  floodlight: 0xe8d4b8,
  maxHiddenFraction: 0.05,
  yaws: [0],
  build(builder) {
    const sections = sampleRange(ROW_COUNT + 1, fraction =>
      sampleRange(COLUMN_COUNT, (_fraction, column) => getShellPoint(interpolate(-89, 89, fraction), (column * FULL_TURN_DEGREES) / COLUMN_COUNT)),
    );
    addPlaza(builder);
    builder.addSkin(getMirroredSurface, {sections, creaseAngle: 180, y: PLAZA.height, yaw: 15});
  },
};
