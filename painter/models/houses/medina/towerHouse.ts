import {riad} from '@veduta/painter/models/houses/medina/riad';
import {
  addCarpet,
  addCornerMerlons,
  addFlatRoof,
  addOpenShop,
  addRoofLaundry,
  addShadeCanopy,
  addStairHead,
  addWalls,
  type HouseType,
  listSurfaces,
} from '@veduta/painter/models/houses/parts';
import {createRectangle, createTriangle, insetPolygon, listPoints} from '@veduta/painter/models/kit';

/** A rammed-earth tower house, with battered corner piers and a frieze of white triangles. */
export const towerHouse: HouseType = {
  palette: {...riad.palette, wall: listSurfaces('plaster', 0xd8905c, 0xcc7c54, 0xe0a474)},
  build(builder, house) {
    const {wall, trim, plan, height} = house;
    addWalls(builder, house, {
      windows: {width: 0.5, height: 0.95, shape: 'round'},
      addShop: addOpenShop,
      decorateFacade({width}) {
        builder.addTrim(() => builder.repeatAlong({length: width - 1, spacing: 0.6, y: height - 0.2}, () => builder.addShape(trim, {outline: createTriangle(0.5, 0.42)})));
      },
    });
    builder.repeatAt(insetPolygon(plan, 0.33), () => builder.addLoft(wall, {plan: createRectangle(0.8, 0.8), rings: listPoints([0, -0.2], [height + 0.3, 0])}));
    addFlatRoof(builder, house, {items: [addCarpet, addShadeCanopy, addStairHead, addRoofLaundry]});
    addCornerMerlons(builder, house);
  },
};
