import type {BoundingCylinder, LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {type FixtureId, FIXTURES} from '@veduta/painter/models/ground/fixtures/registry';
import type {Point2} from '@veduta/painter/models/kit';
import type {PropId} from '@veduta/painter/models/life/registry';
import {AIRLINER_SIZE} from '@veduta/painter/models/parts';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

export type FurnishingId = PropId | FixtureId;

/** Larger things, such as mills and carousels, keep their size in any town. */
const MAX_SCALED_RADIUS = 2;
const MAX_SCALED_HEIGHT = 6;
const PERSON: BoundingCylinder = {radius: 0.45, height: 0};

/** A `height` of 0 marks something too slight to hide a landmark. */
const BULKS: Partial<Record<FurnishingId, BoundingCylinder>> = {
  personWithUmbrella: {radius: 0.8, height: 0},
  streetLamp: {radius: 0.3, height: 0},
  flagpole: {radius: 0.5, height: 5},
  bench: {radius: 0.95, height: 0},
  fountain: {radius: 2.7, height: 0},
  parasol: {radius: 1.25, height: 2},
  marketStall: {radius: 1.5, height: 2},
  snowman: {radius: 0.85, height: 2},
  kite: {radius: 0.8, height: 12},
  carousel: {radius: 3.7, height: 6.5},
  lighthouse: {radius: 3.2, height: 19},
  tractor: {radius: 1.4, height: 0},
  cow: {radius: 1.5, height: 0},
  horse: {radius: 1.5, height: 0},
  sheep: {radius: 0.9, height: 0},
  camel: {radius: 2.1, height: 3},
  barn: {radius: 6.5, height: 11},
  windmill: {radius: 4.2, height: 18},
  windTurbine: {radius: 1.2, height: 31},
  ferrisWheelStand: {radius: 4.2, height: 17},
  waterTower: {radius: 3.6, height: 17},
  hayBale: {radius: 0.9, height: 0},
  monument: {radius: 2.1, height: 6},
  bandstand: {radius: 3, height: 5.5},
  neonSign: {radius: 0.6, height: 5},
  blanket: {radius: 1.2, height: 0},
  boulders: {radius: 1.5, height: 0},
  cabin: {radius: 3.8, height: 4.6},
  campsite: {radius: 2.6, height: 1.8},
  deer: {radius: 1.1, height: 0},
  bear: {radius: 1.4, height: 0},
  elephant: {radius: 2.6, height: 3},
  giraffe: {radius: 2.1, height: 5},
  airliner: AIRLINER_SIZE,
  hangar: {radius: 7.2, height: 5.8},
  windsock: {radius: 1, height: 4},
};

export function getBulk(id: FurnishingId): BoundingCylinder {
  return BULKS[id] ?? PERSON;
}

function isFixture(id: FurnishingId): id is FixtureId {
  return id in FIXTURES;
}

export function toModelReference(id: FurnishingId): ModelReference {
  return isFixture(id) ? {type: 'fixture', id} : {type: 'prop', id};
}

/** Adds a prop or a fixture if there is room, facing any way unless `yaw` is given. Returns whether it did. */
export function tryAddFurnishing(builder: LayoutBuilder, id: FurnishingId, [x, z]: Point2, yaw = builder.random.nextInteger(0, 359)): boolean {
  const {radius, height} = getBulk(id);
  const scale = radius <= MAX_SCALED_RADIUS && height <= MAX_SCALED_HEIGHT ? builder.propScale : 1;
  return builder.tryAddObject(toModelReference(id), {x, z, yaw, scale}, {radius, height: height * scale});
}
