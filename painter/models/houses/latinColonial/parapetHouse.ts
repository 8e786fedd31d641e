import {colonialHouse} from '@veduta/painter/models/houses/common/colonialHouse';
import {
  addFlatRoof,
  addFloweringVine,
  addPergola,
  addPottedPlants,
  addRoofLaundry,
  addShapedGable,
  addWalls,
  addWaterTank,
  type HouseType,
  listSurfaces,
  TERRACE_DECKS,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';
import {addBalcony, addBand} from '@veduta/painter/models/parts';

/** A flat-roofed house in a strong colour, with tall barred windows in white surrounds and a scrolled parapet. */
export const parapetHouse: HouseType = {
  palette: {...colonialHouse.palette, wall: listSurfaces('plaster', 0xf4b838, 0xe06848, 0x4c98d0, 0xec7c98, 0x48b8a4, 0xf8e4b8), roof: TERRACE_DECKS},
  build(builder, house) {
    const {random} = builder;
    const {trim, plan, width, depth, height} = house;
    addWalls(builder, house, {
      windows: {height: 1.45, shape: random.pickItem(['segmental', 'round']), hasBars: true},
      corners: trim,
      bands: trim,
      base: shadeSurface(house.wall, 0.7),
      decorateWindow({storey}) {
        if (storey > 0) addBalcony(builder, trim, {width: 1.25, y: 0.45});
      },
    });
    addBand(builder, trim, {plan, height: 0.2, y: height - 0.2});
    addFlatRoof(builder, house, {coping: trim, items: [addWaterTank, addPottedPlants, addRoofLaundry, addPergola]});
    if (random.nextBoolean(0.6)) addShapedGable(builder, house, {shape: 'scroll', width: width * 0.6, height: 1.1, y: height + 0.5, z: depth / 2});
    if (random.nextBoolean(0.3)) addFloweringVine(builder, {height: 2.8, x: width / 2 - 0.1, z: depth / 2});
  },
};
