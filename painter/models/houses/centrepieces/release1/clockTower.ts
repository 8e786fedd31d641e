import {addMarketStalls} from '@veduta/painter/models/houses/centrepieces/marketStalls';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {
  addCivicRoof,
  addHall,
  addLoggia,
  addTower,
  CIVIC_STOREY_HEIGHT,
  type CivicDesign,
  type CivicStyle,
  createCentrepiece,
  createMass,
} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addPodium, addUplights} from '@veduta/painter/models/parts';

/** A free-standing clock tower on steps, between arcaded wings or beside a guild hall. */
export function createRelease1ClockTower(style: CivicStyle): Centrepiece {
  return createCentrepiece(style, buildClockTower);
}

function addArcadedWings(builder: Builder, design: CivicDesign): void {
  const wings = createMass(design, {width: builder.random.nextBetween(19, 24), depth: 6.6, height: 4.6});
  builder.addAtPose({z: -1.2}, () => {
    addLoggia(builder, wings);
    addCivicRoof(builder, wings, 'hip');
  });
}

function addGuildHall(builder: Builder, design: CivicDesign): void {
  const hall = createMass(design, {width: builder.random.nextBetween(10, 13), depth: 9.5, height: 2 * CIVIC_STOREY_HEIGHT + 0.8});
  builder.addAtPose({x: hall.width / 2 + 2, z: -1.6}, () => {
    // A plain gable beside a tower would pass for a church.
    addHall(builder, hall, design.gable ? 'frontGable' : 'hip');
    addMarketStalls(builder, hall);
  });
}

function buildClockTower(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const width = random.nextBetween(5, 6.2);
  const plan = createRectangle(width + 1.2, width + 1.2);
  const hasGuildHall = random.nextBoolean(0.45);
  builder.addAtPose({x: hasGuildHall ? -3.5 : 0}, () => {
    addPodium(builder, design.trim, {plan, height: 0.7});
    addTower(builder, design, {width, height: random.nextBetween(15, 20), topStage: 'clock', y: 0.7});
    if (hasGuildHall) addGuildHall(builder, design);
    else addArcadedWings(builder, design);
    addUplights(builder, {plan});
  });
}
