import {addMarketStalls} from '@veduta/painter/models/houses/centrepieces/marketStalls';
import {createRelease1Bazaar} from '@veduta/painter/models/houses/centrepieces/release1/bazaar';
import {addClockTower, addEntranceBay, addRange, type CivicScheme, createBlock, createCivicBuilding} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {type CivicStyle, createMass} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addDome, addUplights} from '@veduta/painter/models/parts';

/** A covered bazaar: rows of tiled domes and a clock tower, behind a gate and stalls. */
export function createBazaar(style: CivicStyle): Centrepiece {
  return {...createCivicBuilding(style, buildBazaar), release1: createRelease1Bazaar(style)};
}

function buildBazaar(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const hall = createBlock(scheme, {width: random.nextBetween(19, 24), depth: random.nextBetween(9, 11.5), storeys: 1});
  const stallRow = createMass(hall, {...hall, width: hall.width / 2 - 4});

  addRange(builder, hall, {isArcaded: true});
  builder.mirrorZ(() =>
    builder.repeatAlong({length: hall.width - 1.5, count: 5, y: hall.height, z: hall.depth * 0.22}, () => {
      builder.addCylinder(scheme.trim, {radius: 1.8, height: 1.1, sides: 8});
      addDome(builder, scheme.accent, {radius: 1.6, shape: 'pointed', y: 1.1});
    }),
  );
  builder.addAtPose({z: hall.depth / 2 - 1}, () => addEntranceBay(builder, {...scheme, porch: 'iwan'}, {width: 7.4, depth: 5}));
  builder.mirrorX(() => builder.addAtPose({x: hall.width / 4 + 2}, () => addMarketStalls(builder, stallRow)));
  addClockTower(builder, scheme, {shaftTop: random.nextBetween(15, 18.5), x: random.pickItem([-1, 0, 1]) * (hall.width / 2 - 4), z: -1.6});
  addUplights(builder, {plan: hall.plan});
}
