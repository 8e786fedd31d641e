import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {type Footprint, growFootprint, sampleFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import type {MoverSchedule} from '@veduta/painter/compose/life/moverSchedule';
import {addCrowd} from '@veduta/painter/compose/life/people';
import {RAIL_HEIGHT} from '@veduta/painter/models/ground/structures/railway';
import {liftPlan, sampleRange} from '@veduta/painter/models/kit';
import type {PathMotion} from '@veduta/painter/models/scene/layout';

const STATION = {width: 20, depth: 4.6};
const STATION_HEIGHT = 6;
const CARRIAGE = {width: 7.6, depth: 2.2};
const CARRIAGE_COUNT = 3;
const COUPLING_LENGTH = 0.3;
const LIVERIES = [0xc8382e, 0x2c6cc0, 0x2c8454];

/** Lays the plan's track, with a station behind it if there is room. */
export function addRailway(builder: LayoutBuilder): void {
  const {railway} = builder.site.plan;
  if (!railway) return;
  builder.addStructure('railway', railway);
  const station = builder.random
    .shuffleItems(sampleRange(9, fraction => toPlanPoint(railway, (fraction - 0.5) * 64, -(railway.depth + STATION.depth) / 2)))
    .map(([x, z]): Footprint => ({...STATION, x, z, yaw: railway.yaw}))
    .find(footprint => {
      const points = sampleFootprint(footprint, 2);
      return points.every(point => builder.getFreeRadius(...point) > 0.3) && builder.getHeightLimit(points) > STATION_HEIGHT;
    });
  builder.obstacles.addShape(growFootprint(railway, 0.6));
  if (!station) return;
  builder.addStructure('station', station, {color: builder.random.pickItem(LIVERIES)});
  builder.obstacles.addShape(station);
  builder.pavements.addShape(growFootprint(station, 1));
  addCrowd(builder, growFootprint(station, 2), 2);
}

/** One train crosses the land per loop. It is scheduled before any road traffic, which then gives way to it. */
export function addTrain(builder: LayoutBuilder, schedule: MoverSchedule): void {
  const {railway} = builder.site.plan;
  if (!railway) return;
  const ends = builder.random.shuffleItems([-0.5, 0.5]).map(side => toPlanPoint(railway, side * (railway.width - 2), 0));
  const middle: PathMotion = {type: 'path', points: liftPlan(ends, RAIL_HEIGHT), isClosed: false, copyCount: 1, offset: builder.random.nextInteger(30, 70) / 100, gait: 'roll'};
  const pitch = CARRIAGE.width + COUPLING_LENGTH;
  const color = builder.random.pickItem(LIVERIES);
  schedule.tryReserve({motion: middle, scale: 1}, {length: pitch * (CARRIAGE_COUNT + 0.5), breadth: CARRIAGE.depth});
  for (let index = 0; index < CARRIAGE_COUNT; index++) {
    const offset = middle.offset + ((index - (CARRIAGE_COUNT - 1) / 2) * pitch) / railway.width;
    builder.addMover({type: 'structure', id: 'carriage', ...CARRIAGE, height: 0, color}, {...middle, offset});
  }
}
