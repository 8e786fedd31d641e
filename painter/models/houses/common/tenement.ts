import {
  addPitchedRoof,
  addWalls,
  addWindowHood,
  CLAY_TILES,
  DARK_WOODS,
  type HouseType,
  LIMEWASHES,
  PASTEL_RENDERS,
  SLATES,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';
import {addCornice, addCupola, addWindowBox, GREEN_COPPER} from '@veduta/painter/models/parts';

/** A rendered European town house, with hooded windows and a row of dormers in a steep roof. */
export const tenement: HouseType = {
  palette: {wall: PASTEL_RENDERS, roof: [...CLAY_TILES, ...CLAY_TILES, ...SLATES], trim: LIMEWASHES, accent: DARK_WOODS},
  build(builder, house) {
    const {random} = builder;
    const {trim, plan, width, depth, height, storeys, isCorner} = house;
    addWalls(builder, house, {
      windows: {spacing: 1.55, height: 1.25, hasBars: true},
      base: shadeSurface(house.wall, 0.88),
      baseHeight: STOREY_HEIGHT,
      bands: trim,
      corners: trim,
      decorateWindow({storey}) {
        addWindowHood(builder, trim);
        if (storey > 0 && random.nextBoolean(0.25)) addWindowBox(builder, {y: 0.6});
      },
    });
    addCornice(builder, trim, {plan, height: 0.3, projection: 0.18, y: height - 0.32});
    addPitchedRoof(builder, house, {form: isCorner ? 'hip' : 'sideGable', rise: 2.7, overhang: 0.2, dormerCount: isCorner ? 1 : 2, chimney: trim});
    if (!isCorner || storeys < 3 || random.nextBoolean(0.6)) return;
    builder.addAtPose({x: width / 2 - 0.5, y: height - 1.4, z: depth / 2 - 0.5}, () => {
      builder.addCylinder(trim, {radius: 0.5, topRadius: 1.05, height: 0.7, sides: 8, y: -0.7});
      addCupola(builder, trim, {radius: 1.05, height: 2.4, roof: GREEN_COPPER, shape: 'onion'});
    });
  },
};
