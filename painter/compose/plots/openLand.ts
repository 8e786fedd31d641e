import {createDisc, type Footprint, growFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {scatterIn, WHOLE_LAND} from '@veduta/painter/compose/geometry/scatter';
import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {type FurnishingId, getBulk, tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {tryPlantTree} from '@veduta/painter/compose/life/trees';
import {isBehindSight} from '@veduta/painter/compose/sites/sightLines';
import {RUNWAY_HEIGHT} from '@veduta/painter/models/ground/structures/runway';
import {liftPlan, type Point2, sampleNoise} from '@veduta/painter/models/kit';
import {AIRLINER_SIZE} from '@veduta/painter/models/parts';
import type {PathMotion} from '@veduta/painter/models/scene/layout';

const OUTDOOR_PROP_ROUNDS = {park: 3, airport: 1};
const TREE_COUNTS = {woods: 150, open: 30};
/** Where the noise is lower, the land is a clearing. */
const CLEARING_NOISE = 0.42;
/** `setback` is the distance of its center from the runway's. */
const TAXIWAY = {width: 7, depth: 14, setback: 9};
const APRON = {width: 90, depth: 50, setback: 37};
const ROLLING_AIRLINER_SCALE = 1.5;

/** Lays the plan's runway with its apron and taxiways, and rolls an airliner along it. */
export function addRunway(builder: LayoutBuilder): void {
  const {runway} = builder.site.plan;
  if (!runway) return;
  const getPoint = (along: number, setback: number): Point2 => toPlanPoint(runway, along, -setback);
  const getArea = ([x, z]: Point2, size: Pick<Footprint, 'width' | 'depth'>): Footprint => ({...size, x, z, yaw: runway.yaw, cornerRadius: 2});
  builder.addStructure('runway', runway);
  builder.obstacles.addShape(growFootprint(runway, 1));
  builder.sightLines.addShape(growFootprint(runway, TAXIWAY.depth));
  builder.plazas.addShape(getArea(getPoint(0, APRON.setback), APRON));
  for (const side of [-1, 1]) builder.plazas.addShape(getArea(getPoint((side * runway.width) / 3, TAXIWAY.setback), TAXIWAY));
  tryAddFurnishing(builder, 'windsock', getPoint(0, TAXIWAY.setback), 0);

  const ends = [-1, 1].map(side => getPoint(side * (runway.width / 2 - AIRLINER_SIZE.radius * ROLLING_AIRLINER_SCALE), 0));
  const motion: PathMotion = {type: 'path', points: liftPlan(ends, RUNWAY_HEIGHT), isClosed: false, copyCount: 1, offset: 0.45, gait: 'roll'};
  builder.addMover({type: 'fixture', id: 'airliner'}, motion, ROLLING_AIRLINER_SCALE);
}

/** Fills a park or an airfield with its props, in the clearings between its woods. */
export function populateOpenLand(builder: LayoutBuilder): void {
  const {town, random, site, projection} = builder;
  const noiseOffset = random.nextBetween(0, 100);
  const isInView = ([x, z]: Point2): boolean => !isBehindSight(site.placements, projection, x, 0, z);
  const isOnSuitableGround = (point: Point2): boolean => !site.plan.runway || builder.plazas.sample(...point) < -3;

  function tryAddOutdoorProp(id: FurnishingId, [x, z]: Point2): boolean {
    if (!isInView([x, z]) || !isOnSuitableGround([x, z]) || !tryAddFurnishing(builder, id, [x, z], random.pickItem([0, 90]))) return false;
    builder.sightLines.addShape(createDisc(x + 2.5, z + 2.5, getBulk(id).radius + 2.5));
    return true;
  }

  const count = OUTDOOR_PROP_ROUNDS[site.plan.runway ? 'airport' : 'park'] * town.propDensity;
  for (const id of town.outdoorProps) scatterIn(random, WHOLE_LAND, count, point => tryAddOutdoorProp(id, point), 80);
  const treeCount = TREE_COUNTS[town.setting === 'woods' ? 'woods' : 'open'];
  scatterIn(random, WHOLE_LAND, treeCount, ([x, z]) => sampleNoise(x / 16 + noiseOffset, z / 16) > CLEARING_NOISE && tryPlantTree(builder, [x, z]));
}
