import {
  addAirConditioner,
  addAwningShop,
  addClothLine,
  addFlatRoof,
  addOpenShop,
  addPitchedRoof,
  addPottedPlants,
  addSatelliteDish,
  addSolarHeater,
  addSolidBalcony,
  addStairHead,
  addWalls,
  addWaterTank,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  type Palette,
  TERRACE_DECKS,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';

const BLOCK_PALETTE: Palette = {
  wall: listSurfaces('plaster', 0xfaf0dc, 0xf2dcb8, 0xf4f0e8, 0xf0ccb4),
  roof: TERRACE_DECKS,
  trim: LIMEWASHES,
  accent: listSurfaces('plaster', 0xe08858, 0x58a8b0, 0xf0c058, 0xd06c60, 0x80b078),
};
const ROOF_ITEMS = [addStairHead, addWaterTank, addSolarHeater, addSatelliteDish, addPottedPlants];

/** A modern block of flats with coloured balconies. A tiled roof is hipped, and any other is a terrace. */
export const apartmentBlock: HouseType = {
  palette: BLOCK_PALETTE,
  build(builder, house) {
    const {random} = builder;
    const {trim, accent} = house;
    addWalls(builder, house, {
      windows: {spacing: 1.95, width: 1.15, height: 1.2},
      base: shadeSurface(accent, 0.9),
      addShop: random.pickItem([addOpenShop, addAwningShop]),
      decorateWindow({storey, isFront, index, count, width}) {
        if (storey === 0) return;
        const hasBalcony = isFront ? index === 0 || index === count - 1 : index === 1;
        if (hasBalcony) addSolidBalcony(builder, accent, {width: width - 0.1});
        if (hasBalcony && random.nextBoolean(0.2)) addClothLine(builder, {length: width - 0.2, y: 1.75, z: 0.7});
        if (!hasBalcony && random.nextBoolean(0.3)) addAirConditioner(builder, {y: 0.1});
      },
    });
    if (house.roof.material === 'tile') addPitchedRoof(builder, house, {form: 'hip', rise: 1.6, overhang: 0.55, chimney: house.wall});
    else addFlatRoof(builder, house, {coping: trim, items: ROOF_ITEMS});
  },
};
