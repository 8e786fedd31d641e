import {addMarketStalls} from '@veduta/painter/models/houses/centrepieces/marketStalls';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addCivicRoof, addLoggia, addPorch, addTower, type CivicDesign, type CivicStyle, createCentrepiece, createMass} from '@veduta/painter/models/houses/parts';
import {type Builder, shadeSurface} from '@veduta/painter/models/kit';
import {addDome, addUplights} from '@veduta/painter/models/parts';

/** A covered bazaar: rows of small domes and a clock tower, behind a gate and stalls. */
export function createRelease1Bazaar(style: CivicStyle): Centrepiece {
  return createCentrepiece(style, buildBazaar);
}

function buildBazaar(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const hall = createMass({...design, roof: shadeSurface(design.wall, 0.92), roofPitch: 0}, {width: random.nextBetween(20, 26), depth: random.nextBetween(11, 14), height: 5.4});
  const vault = random.pickItem([design.wall, design.accent]);
  const domeRow = {length: hall.width - 2, count: random.nextInteger(4, 5), y: hall.height, z: hall.depth * 0.22};
  const stallRow = createMass(hall, {width: hall.width / 2 - 4, depth: hall.depth, height: hall.height});

  addLoggia(builder, hall);
  addCivicRoof(builder, hall, 'hip');
  builder.mirrorZ(() =>
    builder.repeatAlong(domeRow, () => {
      builder.addCylinder(design.trim, {radius: 1.9, height: 0.9, sides: 8});
      addDome(builder, vault, {radius: 1.7, y: 0.9});
    }),
  );
  addPorch(builder, {...hall, porch: 'iwan'});
  builder.mirrorX(() => builder.addAtPose({x: hall.width / 4 + 2}, () => addMarketStalls(builder, stallRow)));
  addTower(builder, design, {width: 4.2, height: random.nextBetween(14, 19), topStage: 'clock', x: random.pickItem([-1, 0, 1]) * (hall.width / 2 - 1.6), z: -hall.depth / 2});
  addUplights(builder, {plan: hall.plan});
}
