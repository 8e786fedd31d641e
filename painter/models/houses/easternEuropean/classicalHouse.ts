import {izba} from '@veduta/painter/models/houses/easternEuropean/izba';
import {addPitchedRoof, addWalls, addWindowHood, DARK_WOODS, type HouseType, LIMEWASHES, listSurfaces, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts';
import {addCornice, addPediment} from '@veduta/painter/models/parts';

/** A provincial Neoclassical house, with white pilasters and a pediment under a painted metal roof. */
export const classicalHouse: HouseType = {
  palette: {wall: listSurfaces('plaster', 0xf6d070, 0x90ccb8, 0xf0ac98, 0x9cc4e4, 0xf8e4b8), roof: izba.palette.roof, trim: LIMEWASHES, accent: DARK_WOODS},
  build(builder, house) {
    const {roof, trim, plan, width, depth, height, hasShop} = house;
    const pilasterBottom = hasShop ? STOREY_HEIGHT + 0.1 : 0;
    addWalls(builder, house, {windows: {spacing: 1.9, height: 1.3, hasBars: true}, corners: trim, bands: trim, decorateWindow: () => addWindowHood(builder, trim)});
    addCornice(builder, trim, {plan, height: 0.35, projection: 0.22, y: height - 0.34});
    addPitchedRoof(builder, house, {form: 'hip', rise: 1.9, overhang: 0.25, chimney: trim});
    addPediment(builder, trim, {width: width * 0.56, depth: depth / 2, height: 1.1, roof, y: height + 0.1, z: depth / 4 + 0.2});
    builder.addFeature(() =>
      builder.mirrorX(() => builder.addBox(trim, {width: 0.32, height: height - pilasterBottom, depth: 0.3, x: (width - 0.5) / 6, y: pilasterBottom, z: depth / 2})),
    );
  },
};
