import type {Hull} from '@veduta/painter/compose/life/moverSchedule';
import type {Town} from '@veduta/painter/compose/town/town';
import {clamp, measureModel} from '@veduta/painter/models/kit';
import {getProp, type PropId} from '@veduta/painter/models/life/registry';

export interface Vehicle {
  id: PropId;
  hull: Hull;
  scale: number;
  /** The town is known for it, so every picture must show it. */
  isTypical: boolean;
}

/** Vehicles are enlarged so that they read on a phone, as far as two can still pass each other. */
const MAX_VEHICLE_SCALE = 1.2;
const MAX_ENLARGED_BREADTH = 1.7;

const propBounds = new Map<PropId, ReturnType<typeof measureModel>>();

/** Builds each prop only once. */
export function measureProp(id: PropId): Hull & {height: number} {
  const bounds = propBounds.get(id) ?? measureModel(getProp(id));
  propBounds.set(id, bounds);
  return {length: bounds.width, breadth: bounds.depth, height: bounds.height};
}

function isTwoWheeler(id: PropId): boolean {
  return id === 'bicycle' || id === 'scooter';
}

function createVehicle(id: PropId, isTypical: boolean): Vehicle {
  const hull = measureProp(id);
  return {id, hull, scale: clamp(MAX_ENLARGED_BREADTH / hull.breadth, 1, MAX_VEHICLE_SCALE), isTypical};
}

/** Lists what travels on a town's streets, in the order in which it is added. */
export function listVehicles({transport, activity, size, vegetation}: Town): Vehicle[] {
  if (transport.isCarFree) return [{...createVehicle(activity.pedestrian, false), scale: 1}];
  const typical = transport.typicalVehicles.filter(id => !isTwoWheeler(id) || !(activity.isStormy || activity.isSnowing)).map(id => createVehicle(id, true));
  const large = typical.filter(({id}) => !isTwoWheeler(id));
  const farmVehicles: PropId[] = size === 'village' && vegetation.crops.length > 0 ? ['car', 'tractor'] : [];
  const cityVehicles: PropId[] = size === 'city' && large.length === 0 ? ['car', 'bus'] : [];
  const common = [...farmVehicles, ...cityVehicles, ...transport.commonVehicles].map(id => createVehicle(id, false));
  return [...typical, ...common.slice(0, 2), ...large, ...common.slice(2)];
}
