import {getEdgeDistance, ROAD} from '@veduta/painter/models/ground/dimensions';
import type {Ground, Marking, Slab} from '@veduta/painter/models/ground/groundSchema';
import {sampleLandGrid} from '@veduta/painter/models/ground/landGrid';
import {addRelief} from '@veduta/painter/models/ground/relief';
import {addShore} from '@veduta/painter/models/ground/shore';
import {buildSnowBank} from '@veduta/painter/models/ground/structures/snowBank';
import {type Builder, type Surface, toDegrees} from '@veduta/painter/models/kit';

const ROAD_PAINT: Surface = {color: 0xf5f1e6, material: 'road'};
const PAINT_THICKNESS = 0.03;
/** The top surface of a walled slab shows on its sides as a coping of this height. */
const COPING_HEIGHT = 0.45;
const SNOW_BANK = {height: 0.62, depth: 1.3};

function addSlab(builder: Builder, {surface, wall, bottom, top, polygons}: Slab): void {
  const wallTop = wall ? top - COPING_HEIGHT : bottom;
  for (const [plan, ...holes] of polygons) {
    if (wall) builder.addPrism(wall, {plan, holes, y: bottom, height: wallTop - bottom});
    builder.addPrism(surface, {plan, holes, y: wallTop, height: top - wallTop});
  }
}

function addMarking(builder: Builder, {x, z, yaw, type}: Marking): void {
  builder.addAtPose({x, y: ROAD.top, z, yaw}, () => {
    if (type === 'dash') builder.addBox(ROAD_PAINT, {width: 1.3, height: PAINT_THICKNESS, depth: 0.18});
    else builder.repeatAlong({length: ROAD.width - 0.3, count: 5, yaw: 90}, () => builder.addBox(ROAD_PAINT, {width: 0.45, height: PAINT_THICKNESS, depth: 1.6}));
  });
}

/** Heaps the snow of the roads along their curbs, apart from where they end at the land's edge or on a bridge. */
function addRoadsideSnow(builder: Builder, road: Slab, shoreDistances: Ground['shoreDistances']): void {
  for (const ring of road.polygons.flat()) {
    ring.forEach(([startX, startZ], index) => {
      const [endX, endZ] = ring[(index + 1) % ring.length];
      const pose = {x: (startX + endX) / 2, z: (startZ + endZ) / 2, yaw: toDegrees(Math.atan2(startZ - endZ, endX - startX))};
      const clearance = Math.min(getEdgeDistance(pose.x, pose.z), shoreDistances ? sampleLandGrid(shoreDistances, pose.x, pose.z) : Infinity);
      if (clearance > SNOW_BANK.depth) builder.addAtPose(pose, () => buildSnowBank(builder, {...SNOW_BANK, width: Math.hypot(endX - startX, endZ - startZ)}));
    });
  }
}

/** Adds the land with everything that is part of it: water, terraces, roads, lawns, shores and relief. */
export function addGround(builder: Builder, {slabs, markings, shoreDistances, shore, relief}: Ground): void {
  const addPart = (build: () => void): void => builder.addModel({build}, {kind: 'ground', seed: 0});
  for (const slab of slabs) addPart(() => addSlab(builder, slab));
  builder.addModel({build: () => markings.forEach(marking => addMarking(builder, marking))}, {kind: 'prop', seed: 0});
  const road = slabs.find(slab => slab.top === ROAD.top);
  if (road && builder.environment.snowDepth > 0) addPart(() => addRoadsideSnow(builder, road, shoreDistances));
  if (shore && shoreDistances) addPart(() => addShore(builder, shore, shoreDistances));
  if (relief) builder.addModel({build: () => addRelief(builder, relief)}, {kind: 'backdrop', seed: 0});
}
