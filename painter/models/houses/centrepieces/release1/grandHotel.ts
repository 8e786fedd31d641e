import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {
  addPitchedRoof,
  addTowerCrown,
  addVeranda,
  addWalls,
  addWing,
  type CivicDesign,
  type CivicStyle,
  createCentrepiece,
  createHouse,
  type FacadeStyle,
} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addCornice, addUplights, RED_BRICK} from '@veduta/painter/models/parts';

/** It is made of house parts, enlarged to the scale of a public building. */
const SCALE = 1.5;
const DEPTH = 6.5;

/** A resort or country hotel: tiers of verandas between one or two corner towers. */
export function createRelease1GrandHotel(style: CivicStyle): Centrepiece {
  return {...createCentrepiece(style, (builder, design) => builder.addAtPose({scale: SCALE}, () => buildGrandHotel(builder, design))), apron: 'garden'};
}

function buildGrandHotel(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const {trim, cladding, crown} = design;
  const hotel = createHouse({...design, width: random.nextBetween(10, 13.5), depth: DEPTH, storeys: random.nextInteger(2, 3), isCorner: true, hasShop: false, townSize: 'town'});
  const facade: FacadeStyle = {cladding, corners: trim, bands: trim, windows: {height: 1.35, hasBars: true}};

  addWalls(builder, hotel, facade);
  addPitchedRoof(builder, hotel, {form: random.pickItem(['hip', 'sideGable']), rise: 2.9, dormerCount: 3, chimney: RED_BRICK});
  addVeranda(builder, hotel, {depth: 1.5, levelCount: hotel.storeys});
  for (const side of random.pickItem([[-1], [1], [-1, 1]])) {
    addWing(builder, hotel, {width: 3.4, depth: 3.4, storeys: hotel.storeys + 2, x: side * (hotel.width / 2 + 0.8), z: DEPTH / 2 + 0.1}, tower => {
      addWalls(builder, tower, facade);
      addCornice(builder, trim, {plan: tower.plan, y: tower.height - 0.45});
      addTowerCrown(builder, tower, crown, 'spike');
    });
  }
  addUplights(builder, {plan: hotel.plan});
}
