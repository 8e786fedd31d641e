import {type BuildingSpec, createBuilding} from '@veduta/painter/models/archetypes/building';
import type {Palette} from '@veduta/painter/models/archetypes/palette';
import {resolveStages} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import {createSection, type Section} from '@veduta/painter/models/archetypes/volumes/sections';
import type {CustomStage, Volumes, WallStage} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import type {WallFeature} from '@veduta/painter/models/archetypes/walls/wallFeatures';
import {
  type Builder,
  createCircle,
  createRectangle,
  createStar,
  type Landmark,
  liftPlan,
  listPoints,
  type Point2,
  type Polygon,
  scalePolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBarrelRoof, addLightTower, STEEL, WHITE_PAINT} from '@veduta/painter/models/parts';

export interface StadiumSpec<Name extends string> extends Omit<BuildingSpec<Name>, 'volumes' | 'features'> {
  /** The outer wall. Its plan is `rounded` by default; `horseshoe`, `crescent` and `court` are open towards the front. */
  bowl: WallStage & {size: Point2};
  field: 'soccer' | 'gridiron' | 'track' | 'baseball' | 'cricket' | 'sand';
  /** A roof over all the stands, or over the front and back ones. */
  canopy?: 'ring' | 'sides';
  hasLightTowers?: boolean;
  /** Such as gates, towers and arches. */
  volumes?: Volumes<Name>;
  features?: readonly WallFeature<NoInfer<Name> | 'bowl'>[];
}

type Arena = Pick<StadiumSpec<string>, 'bowl' | 'field' | 'canopy' | 'hasLightTowers'>;

const WALL_THICKNESS = 0.8;
/** The depth of the stands, as a fraction of the bowl's shorter side. */
const STAND_FRACTION = 0.24;
const SEAT_ROW_COUNT = 8;
/** The row that is a concourse between the two tiers of seats. */
const CONCOURSE_ROW = 4;
const FIELD_HEIGHT = 0.3;
const TURF: Surface = {color: 0x6cb44c, material: 'plaster', floodlight: 0xffffff};
const FIELD_SURFACES: Record<Arena['field'], Surface> = {
  soccer: TURF,
  gridiron: TURF,
  baseball: TURF,
  cricket: TURF,
  track: {color: 0xc86048, material: 'paving'},
  sand: {color: 0xe8c47c, material: 'sand'},
};

/** Builds the markings of a pitch whose longer side runs along x. */
function addMarkings(builder: Builder, field: Arena['field'], length: number, width: number): void {
  const addLine = (plan: Polygon): void => builder.addWire(WHITE_PAINT, {path: liftPlan(plan, 0.04), thickness: 0.14, isClosed: plan.length > 2});
  if (field === 'sand') return;
  if (field === 'cricket') return builder.addBox(FIELD_SURFACES.sand, {width: length * 0.3, height: 0.05, depth: 1.4});
  if (field === 'baseball') {
    const diamond = createStar(width * 0.4, width * 0.4, 2);
    return builder.addPrism(FIELD_SURFACES.track, {plan: diamond, holes: [scalePolygon(diamond, 0.65)], height: 0.05});
  }
  builder.repeatAlong({length, count: 10}, bay => builder.addBox(shadeSurface(TURF, bay.index % 2 === 0 ? 1.06 : 0.94), {width: bay.width, height: 0.04, depth: width}));
  addLine(createRectangle(length, width));
  builder.repeatAlong({length, count: field === 'gridiron' ? 9 : 1}, () => addLine(listPoints([0, -width / 2], [0, width / 2])));
  if (field !== 'gridiron') addLine(createCircle(width * 0.16, 12));
}

function addArena(builder: Builder, palette: Palette, {bowl, field, canopy, hasLightTowers}: Arena): void {
  const [{base, top}] = resolveStages([bowl]);
  const {width, depth} = base;
  const standDepth = Math.min(width, depth) * STAND_FRACTION;
  const createRing = (section: Section, margin: number, thickness: number): Polygon =>
    createSection([section.width + margin, section.depth + margin], {...base.spec, thickness}).plan;
  const narrowest = top.width < width ? top : base;

  builder.addPrism(FIELD_SURFACES[field], {plan: createRing(base, -1, 0), height: FIELD_HEIGHT});
  const [pitchWidth, pitchLength] = [width, depth].map(side => (side - 2 * standDepth) * 0.76).sort((first, second) => first - second);
  builder.addFeature(() => builder.addAtPose({y: FIELD_HEIGHT, yaw: depth > width ? 90 : 0}, () => addMarkings(builder, field, pitchLength, pitchWidth)));
  const rowHeight = (bowl.height - 0.6) / SEAT_ROW_COUNT;
  for (let row = 0; row < SEAT_ROW_COUNT; row++) {
    const surface = row === CONCOURSE_ROW ? palette.trim : shadeSurface(palette.accent, row % 2 === 0 ? 1 : 0.92);
    builder.addPrism(surface, {plan: createRing(narrowest, -1, standDepth * (1 - row / (SEAT_ROW_COUNT + 1))), height: rowHeight, y: row * rowHeight});
  }
  builder.addLight({radius: bowl.height + standDepth * 2.5, color: 0xf0f6ff, intensity: 5, y: bowl.height});

  if (canopy === 'ring') builder.addPrism(palette.roof, {plan: createRing(top, 1, standDepth * 0.7), height: 0.5, y: bowl.height});
  if (canopy === 'sides') {
    const dimensions = {width: standDepth, depth: top.width * 0.72, height: 1.2, ribs: palette.trim};
    builder.mirrorZ(() => addBarrelRoof(builder, palette.roof, {...dimensions, y: bowl.height, z: (top.depth - standDepth) / 2, yaw: 90}));
  }
  if (hasLightTowers) {
    builder.mirrorX(() => builder.mirrorZ(() => addLightTower(builder, STEEL, {height: bowl.height + 6, x: width * 0.42, z: depth * 0.42, yaw: 225})));
  }
}

/** Stands around a field: a stadium, a bullring, an amphitheater or an open-air theater. The seats are `accent`. */
export function createStadium<Name extends string>({bowl: walls, field, canopy, hasLightTowers, volumes, ...building}: StadiumSpec<Name>): Landmark {
  const bowl: Arena['bowl'] = {plan: walls.sides ? undefined : 'rounded', ...walls, thickness: WALL_THICKNESS};
  const arena: CustomStage = {build: (builder, palette) => addArena(builder, palette, {bowl, field, canopy, hasLightTowers})};
  return createBuilding<string>({...building, volumes: {bowl: [bowl], arena: [arena], ...volumes}});
}
