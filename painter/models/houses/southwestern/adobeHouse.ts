import {
  addBeamEnds,
  addFlatRoof,
  addPergola,
  addPottedPlants,
  addSkylight,
  addTerracedBody,
  addVentilationUnit,
  BLUE_PAINTS,
  DARK_WOODS,
  type HouseType,
  listSurfaces,
} from '@veduta/painter/models/houses/parts';
import {addChimney, TIMBER} from '@veduta/painter/models/parts';

/** A stepped adobe house with projecting roof beams and turquoise joinery. */
export const adobeHouse: HouseType = {
  palette: {
    wall: listSurfaces('plaster', 0xdca070, 0xd08c60, 0xe8b888, 0xe0a888),
    roof: listSurfaces('plaster', 0xf0dcc0),
    trim: listSurfaces('wood', 0x30a8b0, 0x3880c0, 0xfaf5ea),
    accent: BLUE_PAINTS,
  },
  build(builder, house) {
    const {width, depth, hasShop} = house;
    addTerracedBody(builder, house, {
      facade: {windows: {spacing: 2, height: 1, hasBars: true}},
      terraceItems: [addPergola, addPottedPlants],
      addTopRoof(top) {
        addFlatRoof(builder, top, {items: top === house ? [addVentilationUnit, addSkylight] : []});
        builder.forEachFacade(top.plan, facade => addBeamEnds(builder, DARK_WOODS[0], {length: facade.width - 0.4, projection: 0.55, y: top.height - 0.3}));
        addChimney(builder, top.wall, {height: 1.1, potCount: 0, x: 0.5 - top.width / 2, y: top.height, z: 0.5 - top.depth / 2});
      },
    });
    if (hasShop) return;
    builder.addFeature(() => {
      builder.addBox(TIMBER, {width: width * 0.7, height: 0.2, depth: 1, y: 2.05, z: depth / 2 + 0.5});
      builder.repeatAlong({length: width * 0.64, count: 3, includesEnds: true, z: depth / 2 + 0.85}, () => builder.addBox(DARK_WOODS[0], {width: 0.18, height: 2.05, depth: 0.18}));
    });
  },
};
