import {ROAD} from '@veduta/painter/models/ground/dimensions';
import type {Ground, Marking, Slab} from '@veduta/painter/models/ground/groundSchema';
import {addRelief} from '@veduta/painter/models/ground/relief';
import {addShore} from '@veduta/painter/models/ground/shore';
import type {Builder, Surface} from '@veduta/painter/models/kit';

const ROAD_PAINT: Surface = {color: 0xf5f1e6, material: 'road'};
const PAINT_THICKNESS = 0.03;
/** The top surface of a walled slab shows on its sides as a coping of this height. */
const COPING_HEIGHT = 0.45;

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

/** Adds the land with everything that is part of it: water, terraces, roads, lawns, shores and relief. */
export function addGround(builder: Builder, {slabs, markings, shoreDistances, shore, relief}: Ground): void {
  const addPart = (build: () => void): void => builder.addModel({build}, {kind: 'ground', seed: 0});
  for (const slab of slabs) addPart(() => addSlab(builder, slab));
  builder.addModel({build: () => markings.forEach(marking => addMarking(builder, marking))}, {kind: 'prop', seed: 0});
  if (shore && shoreDistances) addPart(() => addShore(builder, shore, shoreDistances));
  if (relief) builder.addModel({build: () => addRelief(builder, relief)}, {kind: 'backdrop', seed: 0});
}
