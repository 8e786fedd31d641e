import type {Garland} from '@veduta/painter/compose/decorations/decorations';
import {type FurnishingId, toModelReference} from '@veduta/painter/compose/life/props';
import type {RowPlan} from '@veduta/painter/compose/rows/rowPlans';
import type {MoverRow, RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {getLandmarkCeiling, type StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import type {TownEvent} from '@veduta/painter/compose/town/activity';
import {interpolate, measureModel, sampleRange} from '@veduta/painter/models/kit';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';

interface Stand {
  id: FurnishingId;
  /** Relative to the people beside it. */
  scale: number;
}

const EVENT_STANDS: Partial<Record<TownEvent, readonly Stand[]>> = {
  market: sampleRange(3, () => ({id: 'marketStall', scale: 1.1})),
  fair: [{id: 'carousel', scale: 0.8}],
  kites: sampleRange(2, () => ({id: 'kite', scale: 1})),
};
/** Relative to an adult. */
const GROUP_HEIGHTS = [[1], [1, 0.94], [1, 0.94], [1, 0.66], [1, 0.62, 0.94]];
const LAMP_SPACING = 27;
const SLOT_COUNT = 15;

function listStands({town: {activity, character, decorations, environment}, phrase}: RowsBuilder): Stand[] {
  const parasolCount = activity.isPleasant ? {freezing: 0, cold: 0, mild: 0, warm: 2, hot: 4}[phrase.warmth] : 0;
  return [
    ...decorations.ground.flatMap(({model}): Stand[] => (model.type === 'fixture' ? [{id: model.id, scale: 0.9}] : [])),
    ...(EVENT_STANDS[activity.event] ?? []),
    ...sampleRange(environment.snowDepth > 0 ? 1 : 0, (): Stand => ({id: 'snowman', scale: 1.1})),
    ...sampleRange(character === 'nightlife' ? 3 : 0, (): Stand => ({id: 'neonSign', scale: 0.75})),
    ...sampleRange(parasolCount, (): Stand => ({id: 'parasol', scale: 1.25})),
  ];
}

/** Adds lamps, people and the day's event along a level promenade. */
export function populatePromenade(builder: RowsBuilder, {rows, promenadeLevel, hasBay}: RowPlan, landmarks: readonly StagedLandmark[]): void {
  const {town, random} = builder;
  const {activity, propDensity, character} = town;
  const {extent, scale: houseScale} = rows[rows.length - 1];
  const scale = 1 + houseScale * 1.15;
  const y = promenadeLevel - 0.1;
  const standZ = builder.claimDepth(10);
  const slots = random.shuffleItems(sampleRange(SLOT_COUNT, fraction => interpolate(extent[0] + 12, extent[1] - 12, fraction)));

  for (const stand of listStands(builder)) {
    const model = toModelReference(stand.id);
    const {width, height} = measureModel(resolveModel(model).model);
    const size = scale * stand.scale;
    const slotIndex = slots.findIndex(x => y + height * size < getLandmarkCeiling(landmarks, rows.length - 1, [x - (width * size) / 2, x + (width * size) / 2]) + 3);
    if (slotIndex >= 0) builder.addObject(model, {x: slots.splice(slotIndex, 1)[0], y, z: standZ, scale: size});
  }

  const z = builder.claimDepth();
  const hasCords = town.decorations.garland !== null || activity.event === 'festival' || character === 'nightlife';
  for (let x = extent[0] + random.nextBetween(8, 20); x < extent[1] - 6; x += LAMP_SPACING) {
    builder.addObject({type: 'prop', id: 'streetLamp'}, {x, y, z, scale: scale * 0.85});
    if (!hasCords || x + LAMP_SPACING > extent[1] - 6) continue;
    const {id, color}: Garland = town.decorations.garland ?? {id: activity.isDark ? 'stringLights' : 'bunting', color: 0xffe0a0};
    builder.addObject({type: 'structure', id, width: LAMP_SPACING / 2.2, height: scale * 1.35, depth: 0, color}, {x: x + LAMP_SPACING / 2, y, z: z - 2, scale: 2.2});
  }

  const pedestrian: ModelReference = {type: 'prop', id: activity.pedestrian};
  for (const x of slots.slice(0, Math.ceil(5 * activity.crowd * propDensity))) {
    builder.addRockingMover(pedestrian, {x, y, z: z + 2, yaw: random.pickItem([0, 180]), scale}, {swing: 4, drift: [1.2, 0], cycleCount: 2});
  }
  if (hasBay || activity.crowd < 0.4) return;
  builder.addMoverRow(pedestrian, {getHeight: () => y, z: z + 4, scale, direction: random.pickItem([-1, 1]), copyCount: 4, offset: random.nextFloat(), gait: 'walk'});
}

/** Adds people who walk across the picture in both directions. */
export function addWalkers(builder: RowsBuilder, y: number, scale: number): void {
  const {town, random} = builder;
  const z = builder.claimDepth(2);
  for (let index = 0; index < Math.ceil(2 * town.activity.crowd * town.propDensity); index++) {
    const row = {getHeight: () => y, z: z + index * 1.5, scale, direction: index % 2 === 0 ? 1 : -1, copyCount: 3, offset: random.nextFloat(), gait: 'walk'} as const;
    builder.addMoverRow({type: 'prop', id: town.activity.pedestrian}, row);
  }
}

/** Adds one or two adults, and sometimes a child. */
export function addGroup(builder: RowsBuilder, {x, y, scale}: {x: number; y: number; scale: number}): void {
  const {town, random} = builder;
  const z = builder.claimDepth();
  const yaw = random.pickItem([0, 180]);
  const spacing = scale * (town.activity.pedestrian === 'personWithUmbrella' ? 0.95 : 0.65);
  const heights = random.pickItem(GROUP_HEIGHTS);
  heights.forEach((height, index) => {
    const pose = {x: x + (index - (heights.length - 1) / 2) * spacing, y, z: z + (index % 2) * 3, yaw: index === 1 ? random.pickItem([0, 180]) : yaw, scale: scale * height};
    builder.addRockingMover({type: 'prop', id: town.activity.pedestrian}, pose, {swing: 2.5, drift: [scale * 0.25, 0]});
  });
}

/** Adds one lane of vehicles. The town's typical ones head left, so that two lanes differ. */
export function addTrafficLane(builder: RowsBuilder, lane: Pick<MoverRow, 'getHeight' | 'direction' | 'scale'>): void {
  const {town, random} = builder;
  const {typicalVehicles, commonVehicles, isCarFree} = town.transport;
  const z = builder.claimDepth(2);
  if (isCarFree) {
    builder.addMoverRow({type: 'prop', id: town.activity.pedestrian}, {...lane, z, copyCount: 5, offset: random.nextFloat(), gait: 'walk'});
    return;
  }
  const count = Math.round((town.size === 'city' ? 1.6 : 1) * town.propDensity);
  const start = random.nextFloat();
  [...random.shuffleItems(typicalVehicles).slice(0, lane.direction < 0 ? Math.max(1, count - 1) : count - 1), ...random.shuffleItems(commonVehicles)]
    .slice(0, count)
    .forEach((id, index) => {
      builder.addMoverRow({type: 'prop', id}, {...lane, z, copyCount: 2, offset: start + (index + random.nextBetween(0, 0.3)) / count, gait: 'roll'});
    });
}
