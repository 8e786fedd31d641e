import {addDoor, addStarSign, type HouseType, LIMEWASHES, listSurfaces} from '@veduta/painter/models/houses/parts';
import {createRectangle, listPoints} from '@veduta/painter/models/kit';
import {addWindowGrid, LIT_GLASS, STEEL} from '@veduta/painter/models/parts';

/** A chrome roadside diner with a ribbon of windows and a neon sign on its roof. */
export const diner: HouseType = {
  palette: {wall: [STEEL], roof: LIMEWASHES, trim: [STEEL], accent: listSurfaces('gloss', 0xe04040, 0x30b0b0)},
  maxStoreys: 1,
  build(builder, house) {
    const {wall, roof, accent, width, depth, height} = house;
    const plan = createRectangle(width - 0.8, depth - 1, 0.9);
    builder.addPrism(wall, {plan, height});
    builder.addLoft(accent, {plan, rings: listPoints([-0.45, -0.25], [0.1, -0.25]), y: height});
    builder.addLoft(roof, {plan, rings: listPoints([0.1, 0], [0.5, 0.45]), y: height});
    builder.forEachFacade(plan, facade => {
      builder.addFeature(() => builder.addPanel(accent, {width: facade.width, height: 0.55, layer: 0.7, y: 0.15}));
      addWindowGrid(builder, {width: facade.width, height: 1.2, spacing: 1.1, fill: [0.86, 0.9], glass: LIT_GLASS, y: 0.75});
    });
    addDoor(builder, house, {z: (depth - 1) / 2 + 0.04});
    addStarSign(builder, {length: 3.6, height: 1.2, color: accent.color, y: height + 1.1});
  },
};
