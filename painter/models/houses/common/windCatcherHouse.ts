import {
  addBeamEnds,
  addCarpet,
  addFlatRoof,
  addOpenShop,
  addOriel,
  addPottedPlants,
  addShadeCanopy,
  addWalls,
  addWindCatcher,
  BLUE_PAINTS,
  DARK_WOODS,
  DESERT_RENDERS,
  type HouseType,
  LIMEWASHES,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';
import {TIMBER} from '@veduta/painter/models/parts';

/** An earth-coloured house of the Gulf and the Iranian plateau, cooled by a wind catcher. */
export const windCatcherHouse: HouseType = {
  palette: {wall: DESERT_RENDERS, roof: DESERT_RENDERS, trim: LIMEWASHES, accent: [...DARK_WOODS, ...BLUE_PAINTS.slice(2)]},
  build(builder, house) {
    const {accent, height, storeys, depth} = house;
    addWalls(builder, house, {
      windows: {shape: 'ogee', height: 1.25},
      corners: shadeSurface(house.wall, 0.92),
      addShop: addOpenShop,
      decorateFacade: ({width}) => addBeamEnds(builder, TIMBER, {length: width, y: height - 0.3}),
    });
    addFlatRoof(builder, house, {items: [addWindCatcher, builder.random.pickItem([addCarpet, addShadeCanopy, addPottedPlants])]});
    if (storeys > 1) addOriel(builder, accent, {width: 2, y: (storeys - 1) * STOREY_HEIGHT + 0.2, z: depth / 2});
  },
};
