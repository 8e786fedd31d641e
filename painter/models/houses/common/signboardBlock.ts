import {
  addAirConditioner,
  addBladeSign,
  addFasciaSign,
  addFlatRoof,
  addLanternShop,
  addOpenShop,
  addStairHead,
  addVentilationUnit,
  addWalls,
  addWaterTank,
  DOOR_PAINTS,
  FELT_DECKS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
} from '@veduta/painter/models/houses/parts';

/** A narrow East Asian commercial block, with ribbon windows and neon signs. */
export const signboardBlock: HouseType = {
  palette: {wall: listSurfaces('concrete', 0xf4f0e8, 0xe8d8c0, 0xc8d4dc, 0xc88c6c, 0xf0d0c4), roof: FELT_DECKS, trim: LIMEWASHES, accent: DOOR_PAINTS},
  build(builder, house) {
    const {random} = builder;
    const {width, depth, height, storeys} = house;
    addWalls(builder, house, {
      windows: {spacing: 1.7, width: 1.35, height: 1},
      bands: house.trim,
      addShop: random.pickItem([addOpenShop, addLanternShop]),
      decorateWindow({storey, isFront}) {
        if (storey > 0 && !isFront && random.nextBoolean(0.3)) addAirConditioner(builder, {y: 0.3});
      },
    });
    addFlatRoof(builder, house, {coping: house.trim, items: [addVentilationUnit, addStairHead, addWaterTank]});
    if (storeys === 1) return;
    addBladeSign(builder, {height: Math.min(4.2, height - 2.7), x: width / 2 - 0.4, y: 2.7, z: depth / 2});
    if (random.nextBoolean(0.6)) addFasciaSign(builder, {width: width * 0.6, height: 1.15, x: -0.5, y: height + 0.1, z: depth / 2 - 0.1});
  },
};
