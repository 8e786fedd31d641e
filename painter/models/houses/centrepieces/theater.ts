import {addEntranceBay, addLanternTower, addPavilion, addRange, type CivicScheme, createBlock, createCivicBuilding} from '@veduta/painter/models/houses/civic';
import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import type {CivicStyle} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

/** A two-storey loggia between pavilions, before an auditorium under the region's dome or lantern. */
export function createTheater(style: CivicStyle): Centrepiece {
  return createCivicBuilding(style, buildTheater);
}

function buildTheater(builder: Builder, scheme: CivicScheme): void {
  const {random} = builder;
  const auditorium = createBlock(scheme, {width: random.nextBetween(14.5, 18), depth: random.nextBetween(9, 11), storeys: 2});
  const {width, depth} = auditorium;
  const stairTower = createBlock(scheme, {width: 4, depth: 4, storeys: random.nextInteger(2, 3)});

  builder.addAtPose({z: -1.5}, () => {
    addRange(builder, auditorium);
    addLanternTower(builder, scheme, {stageTop: random.nextBetween(14.5, 16.5), z: -0.4});
    builder.addAtPose({z: depth / 2 + 0.6}, () => addEntranceBay(builder, scheme, {width: 8, depth: 5}));
    builder.mirrorX(() => builder.addAtPose({x: width / 2 - 0.8, z: depth / 2 - 0.6, scale: 0.96}, () => addPavilion(builder, stairTower)));
  });
  addUplights(builder, {plan: createRectangle(width, depth + 3)});
}
