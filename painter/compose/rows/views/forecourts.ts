import {type FurnishingId, toModelReference} from '@veduta/painter/compose/life/props';
import {fillRow, getLowRiseKit} from '@veduta/painter/compose/rows/fillRow';
import {addBorderPlants, chooseHedgeColor} from '@veduta/painter/compose/rows/framing';
import {getWallPaper} from '@veduta/painter/compose/rows/paperColors';
import {createRow} from '@veduta/painter/compose/rows/rowPlans';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {getLandmarkCeiling, type StagedLandmark} from '@veduta/painter/compose/rows/stagedLandmark';
import {addTrafficLane} from '@veduta/painter/compose/rows/streetLife';
import {addQuayWall} from '@veduta/painter/compose/rows/water';
import {type Color, interpolate, listPoints, type Range, scaleColor} from '@veduta/painter/models/kit';
import {SHEET_HALF_WIDTH} from '@veduta/painter/models/paper/dimensions';
import type {Strip} from '@veduta/painter/models/paper/strips';
import {VIEW} from '@veduta/painter/models/scene/camera';

const STONE: Color = 0xe4ccac;
const NEAR_PLAZA_LEVEL = -53;
const CREAM: Color = 0xfff6e4;

/** Adds people who walk across the picture in both directions. */
export function addWalkers(builder: RowsBuilder, y: number, scale: number): void {
  const {town, random} = builder;
  const z = builder.claimDepth(2);
  for (let index = 0; index < Math.ceil(2 * town.activity.crowd * town.propDensity); index++) {
    const row = {getHeight: () => y, z: z + index * 1.5, scale, direction: index % 2 === 0 ? 1 : -1, copyCount: 3, offset: random.nextFloat(), gait: 'walk'} as const;
    builder.addMoverRow({type: 'prop', id: town.activity.pedestrian}, row);
  }
}

function addCouple(builder: RowsBuilder, x: number, y: number, scale: number): void {
  const z = builder.claimDepth(4);
  for (const side of [-1, 1])
    builder.addRockingMover({type: 'prop', id: builder.town.activity.pedestrian}, {x: x + side * scale * 0.4, y, z: z + side, yaw: 90 + side * 90, scale}, {swing: 2});
}

/** Returns the sections of a way that widens from `halfWidth` at `level` to the bottom of the picture. */
function traceWay(x: number, level: number, halfWidth: number, [top, bottom]: Range): Strip['sections'] {
  return [top, bottom].map(y => {
    const fraction = (level - y) / (level - VIEW.bottom);
    const reach = halfWidth * (1 + 2 * fraction);
    return [y, x * (1 - fraction) - reach, x * (1 - fraction) + reach];
  });
}

/** Adds lawns from `level` down, with flowering hedges on both sides of a path to `x`. */
export function addGarden(builder: RowsBuilder, level: number, x = 0): void {
  const {wildlife} = builder.town;
  const levels = [0, 0.2, 0.48, 0.8, 1.05].map(fraction => interpolate(level, VIEW.bottom, fraction));
  levels.slice(0, -1).forEach((y, index) => {
    const sections = traceWay(x, level, 6, [y, levels[index + 1] - 1]);
    const z = builder.addSheet({...builder.getLandPaper(index), getHeight: () => y, bottom: levels[index + 1] - 3});
    builder.addStrip({color: 0xf4e0b4, material: 'paving', pattern: 'plain', accent: CREAM, sections, patternScale: 1}, z);

    const [, left, right] = sections[1];
    const hedge = {width: 34 + index * 8, height: 4 + index * 2, color: chooseHedgeColor(builder)};
    const hedgeZ = builder.claimDepth();
    for (const hedgeX of [left - hedge.width / 2 - 1, right + hedge.width / 2 + 1]) {
      const pose = {x: hedgeX, y: levels[index + 1] - 0.4, z: hedgeZ};
      if (wildlife.length === 0) builder.addObject({type: 'cutout', id: 'flowerHedge', ...hedge}, pose);
      else if (builder.random.nextBoolean()) builder.addObject(toModelReference(builder.random.pickItem(wildlife)), {...pose, yaw: hedgeX > x ? 180 : 0, scale: 3 + index});
    }
    if (index === 1 || index === 2) addCouple(builder, interpolate(left, right, index === 1 ? 0.65 : 0.3), interpolate(y, levels[index + 1], 0.3), 2.5 + 2.5 * index);
  });
}

/** Adds a paved square from `level` down, with steps up to `x`, lamps and `stand` at both sides. */
export function addPlaza(builder: RowsBuilder, level: number, x: number, stand: FurnishingId): void {
  const floorLevel = level - 6;
  const wallZ = builder.addSheet({...getWallPaper(builder.town), getHeight: () => level, bottom: floorLevel - 3});
  builder.addStrip(
    {color: scaleColor(STONE, 0.82), material: 'stone', pattern: 'steps', accent: CREAM, sections: traceWay(x, level, 17, [level, floorLevel]), patternScale: 2},
    wallZ + 1,
  );
  builder.addMirror(floorLevel);

  const z = builder.addSheet({color: STONE, material: 'paving', getHeight: () => floorLevel, bottom: VIEW.bottom - 3});
  const pattern = stand === 'marketStall' ? 'cobbles' : 'tiles';
  builder.addStrip(
    {color: scaleColor(STONE, 0.84), material: 'paving', pattern, accent: CREAM, sections: traceWay(0, floorLevel, 50, [floorLevel, VIEW.bottom - 1]), patternScale: 3.4},
    z,
  );

  const standZ = builder.claimDepth(20);
  const decorations = builder.town.decorations.ground;
  // The first decoration is the tallest, and stands on the side away from the landmark.
  (x > 0 ? [-1, 1] : [1, -1]).forEach((side, index) =>
    builder.addObject(decorations.at(index)?.model ?? toModelReference(stand), {x: side * 52, y: floorLevel - 5, z: standZ, scale: 4}),
  );
  addWalkers(builder, floorLevel - 7, 3.8);
  const nearZ = builder.claimDepth(20);
  for (const side of [-1, 1]) builder.addObject(toModelReference(stand), {x: side * 42, y: NEAR_PLAZA_LEVEL, z: nearZ, scale: 6.5});
  addWalkers(builder, NEAR_PLAZA_LEVEL - 1, 6.2);
  const lampZ = builder.claimDepth(4);
  for (const side of [-1, 1]) builder.addObject({type: 'prop', id: 'streetLamp'}, {x: side * 61, y: VIEW.bottom + 5, z: lampZ, scale: 9});
}

/** Adds a road from `level` down, with a lane of vehicles each way. `scale` is that of the houses behind it. */
export function addBoulevard(builder: RowsBuilder, level: number, scale: number): void {
  const top = level - 1.6;
  const laneHeight = scale * 1.65;
  const road = {color: 0x6c7488, material: 'road', accent: CREAM} as const;
  addQuayWall(builder, level);
  builder.addSheet({...road, getHeight: () => top, bottom: top - laneHeight});
  builder.addSheet({...road, pattern: 'road', getHeight: () => top - laneHeight + 4, bottom: top - 2 * laneHeight - 6});
  const nearDirection = builder.town.transport.drivesOnLeft ? -1 : 1;
  addTrafficLane(builder, {getHeight: () => top - laneHeight * 0.8, direction: -nearDirection, scale: scale * 1.15});
  addTrafficLane(builder, {getHeight: () => top - laneHeight * 1.85, direction: nearDirection, scale: scale * 1.35});
  addQuayWall(builder, top - 2 * laneHeight - 1);
  builder.addSheet({...builder.getLandPaper(1), getHeight: () => top - 2 * laneHeight - 4, bottom: VIEW.bottom - 3});
  addBorderPlants(builder);
}

/** Adds rows of large houses from `level` down, whose roofs stay below the landmark. */
export function addRooftops(builder: RowsBuilder, level: number, instance: StagedLandmark): void {
  builder.addSheet({...builder.getLandPaper(1), getHeight: () => level, bottom: VIEW.bottom - 3});
  for (const [fraction, scale] of listPoints([0.5, 2], [0.95, 2.8], [1.45, 3.6])) {
    const y = interpolate(level, VIEW.bottom, fraction);
    fillRow(builder, {
      ...createRow(() => y, scale, 1.5),
      extent: [-SHEET_HALF_WIDTH, SHEET_HALF_WIDTH + 8 * scale],
      kit: getLowRiseKit(builder.town),
      getCeiling: extent => Math.min(getLandmarkCeiling([instance], Infinity, extent), y + 12 * scale),
      canHoldHouse: () => true,
      canHoldTree: () => true,
      isPromenade: false,
    });
    if (y > VIEW.bottom) builder.addSheet({...builder.getLandPaper(3), getHeight: () => y, bottom: VIEW.bottom - 3});
  }
}
