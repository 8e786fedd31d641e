import {addMarketStalls} from '@veduta/painter/models/houses/centrepieces/marketStalls';
import {createRelease1ClockTower} from '@veduta/painter/models/houses/centrepieces/release1/clockTower';
import {addClockTower, addPavilion, addRange, type CivicScheme, createBlock, createCivicBuilding} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import type {CivicStyle} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addPodium, addUplights} from '@veduta/painter/models/parts';

/** A clock tower on steps, between arcaded wings or beside a guild hall. */
export function createClockTower(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding(style, buildClockTower), release1: createRelease1ClockTower(style)};
}

function addArcadedWings(builder: Builder, scheme: CivicScheme): void {
  const wings = createBlock(scheme, {width: builder.random.nextBetween(16, 21), depth: 5.4, storeys: 1});
  const pavilion = createBlock(scheme, {width: 4, depth: 4, storeys: 1});
  builder.addAtPose({z: -1.2}, () => addRange(builder, wings, {isArcaded: true}));
  builder.mirrorX(() => builder.addAtPose({x: wings.width / 2 - 1.2, z: 0.6, scale: 1.1}, () => addPavilion(builder, pavilion)));
}

function addGuildHall(builder: Builder, scheme: CivicScheme): void {
  const hall = createBlock(scheme, {width: builder.random.nextBetween(10, 13), depth: 7.5, storeys: 2});
  builder.addAtPose({x: hall.width / 2 + 2, z: -1.6}, () => {
    addRange(builder, hall, {isArcaded: true});
    addMarketStalls(builder, hall);
  });
}

function buildClockTower(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const plan = createRectangle(7, 7);
  const hasGuildHall = random.nextBoolean(0.45);
  builder.addAtPose({x: hasGuildHall ? -4.5 : 0}, () => {
    addPodium(builder, scheme.base, {plan, height: 0.7});
    addClockTower(builder, scheme, {shaftTop: random.nextBetween(14.5, 19), scale: 1.08, y: 0.7});
    if (hasGuildHall) addGuildHall(builder, scheme);
    else addArcadedWings(builder, scheme);
    addUplights(builder, {plan});
  });
}
