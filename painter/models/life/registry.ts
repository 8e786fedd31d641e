import {STREET_LIFE_IDS} from '@veduta/atlas/listedCity';
import type {Model} from '@veduta/painter/models/kit';
import {addBird, addCow, addHorse, addSheep} from '@veduta/painter/models/life/animals';
import {addBalloon, addCarousel, addLighthouse} from '@veduta/painter/models/life/attractions';
import {addBicycle, addCar, addClassicCar, addSaloon, addScooter, addTractor, addTukTuk, addVan} from '@veduta/painter/models/life/cars';
import {addBarge, addFerry, addFishingBoat, addLongtailBoat, addPaddleSteamer, addTourBoat} from '@veduta/painter/models/life/motorBoats';
import {addNearPedestrian} from '@veduta/painter/models/life/near/people';
import {addNearTukTuk} from '@veduta/painter/models/life/near/tukTuk';
import {addNearBicycle, addNearScooter} from '@veduta/painter/models/life/near/twoWheelers';
import {CREAM, TOY_COLORS} from '@veduta/painter/models/life/palette';
import {addKiteFlyer, addPerson, addPersonInCoat, addPersonWithUmbrella, addSkater} from '@veduta/painter/models/life/people';
import {addDhow, addGondola, addJunk, addRowingBoat, addSailboat} from '@veduta/painter/models/life/sailingBoats';
import {addBannerPole, addBench, addJetty, addMarketStall, addParasol, addSnowman} from '@veduta/painter/models/life/streetFurniture';
import {addBus, addCableCar, addDoubleDeckerBus, addMinibus, addTram} from '@veduta/painter/models/life/transit';
import {addFountain, addStreetLamp, PALE_STONE} from '@veduta/painter/models/parts';

/** Stored layouts refer to these ids, so a released id is never removed. */
export const PROP_IDS = [
  ...STREET_LIFE_IDS,
  ...(['person', 'personInCoat', 'personWithUmbrella', 'skater', 'kite'] as const),
  ...(['car', 'van', 'bus', 'tractor', 'fishingBoat', 'rowingBoat', 'barge'] as const),
  ...(['streetLamp', 'bench', 'fountain', 'parasol', 'marketStall', 'flagpole', 'pier', 'snowman'] as const),
  ...(['lighthouse', 'balloon', 'carousel', 'bird', 'cow', 'sheep', 'horse'] as const),
] as const;
export type PropId = (typeof PROP_IDS)[number];

/** Returns a model that is `near` where fine detail shows, and `far` elsewhere. */
function createModelPair(near: Model['build'], far: Model['build']): Model['build'] {
  return builder => builder.addByDetail('fine', {detailed: () => near(builder), simple: () => far(builder)});
}

const PROP_BUILDERS: Record<PropId, Model['build']> = {
  person: createModelPair(builder => addNearPedestrian(builder, {hasUmbrella: false}), addPerson),
  personInCoat: createModelPair(builder => addNearPedestrian(builder, {hasUmbrella: false}), addPersonInCoat),
  personWithUmbrella: createModelPair(builder => addNearPedestrian(builder, {hasUmbrella: true}), addPersonWithUmbrella),
  skater: addSkater,
  kite: addKiteFlyer,

  car: addCar,
  van: addVan,
  tractor: addTractor,
  yellowTaxi: builder => addSaloon(builder, {color: 0xf8c020, length: 2.9, isTaxi: true}),
  blackTaxi: builder => addSaloon(builder, {color: 0x262a34, cabinLength: 1.9, cabinHeight: 0.58, isTaxi: true}),
  redTaxi: builder => addSaloon(builder, {color: 0xd02c28, roofColor: CREAM, isTaxi: true}),
  classicCar: addClassicCar,
  tukTuk: createModelPair(addNearTukTuk, addTukTuk),
  scooter: createModelPair(addNearScooter, addScooter),
  bicycle: createModelPair(addNearBicycle, addBicycle),

  bus: builder => addBus(builder, builder.random.pickItem(TOY_COLORS)),
  minibus: addMinibus,
  doubleDeckerBus: addDoubleDeckerBus,
  redTram: builder => addTram(builder, 0xd4342c),
  yellowTram: builder => addTram(builder, 0xf6bc20),
  blueTram: builder => addTram(builder, 0x2c6cc0),
  greenTram: builder => addTram(builder, 0x2c8454),
  cableCar: addCableCar,

  tourBoat: addTourBoat,
  ferry: addFerry,
  fishingBoat: addFishingBoat,
  barge: addBarge,
  paddleSteamer: addPaddleSteamer,
  longtailBoat: addLongtailBoat,
  sailboat: addSailboat,
  junk: addJunk,
  dhow: addDhow,
  gondola: addGondola,
  rowingBoat: addRowingBoat,

  streetLamp: addStreetLamp,
  bench: addBench,
  fountain: builder => addFountain(builder, PALE_STONE, {radius: 2.6}),
  parasol: addParasol,
  marketStall: addMarketStall,
  flagpole: addBannerPole,
  pier: addJetty,
  snowman: addSnowman,
  lighthouse: addLighthouse,
  balloon: addBalloon,
  carousel: addCarousel,

  bird: addBird,
  cow: addCow,
  sheep: addSheep,
  horse: addHorse,
};

/** A prop's colours vary with its seed. Whatever moves heads towards +x, and a boat's waterline is at y = 0. */
export function getProp(id: PropId): Model {
  return {build: PROP_BUILDERS[id]};
}
