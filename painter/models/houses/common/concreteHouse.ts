import {
  addFlatRoof,
  addOpenShop,
  addPottedPlants,
  addRoofLaundry,
  addShadeCanopy,
  addSolidBalcony,
  addStairHead,
  addTerracedBody,
  addWalls,
  addWaterTank,
  addWindowHood,
  DOOR_PAINTS,
  type FacadeStyle,
  type HouseType,
  LIMEWASHES,
  TERRACE_DECKS,
  TROPICAL_PAINTS,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';

/** A brightly painted house of the tropics, with sunshades over its windows and a water tank and washing on its roof. */
export const concreteHouse: HouseType = {
  palette: {wall: TROPICAL_PAINTS, roof: TERRACE_DECKS, trim: LIMEWASHES, accent: DOOR_PAINTS},
  build(builder, house) {
    const {trim} = house;
    const facade: FacadeStyle = {
      windows: {spacing: 1.9, width: 0.95, height: 1.05, frame: undefined},
      base: shadeSurface(house.wall, 0.74),
      addShop: addOpenShop,
      decorateWindow({storey, isFront, index, width}) {
        addWindowHood(builder, trim, {width: 1.35, depth: 0.45});
        if (isFront && index === 0 && storey > (house.hasShop ? 1 : 0)) addSolidBalcony(builder, trim, {width});
      },
    };
    if (house.storeys === 1 || builder.random.nextBoolean(0.45)) {
      addWalls(builder, house, facade);
      addFlatRoof(builder, house, {coping: trim, items: [addWaterTank, addRoofLaundry, addStairHead, addShadeCanopy]});
      return;
    }
    addTerracedBody(builder, house, {
      facade,
      terraceItems: [addRoofLaundry, addRoofLaundry, addPottedPlants, addShadeCanopy],
      addTopRoof: top => addFlatRoof(builder, top, {items: [addWaterTank]}),
    });
  },
};
