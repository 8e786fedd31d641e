import {
  addBayWindow,
  addBracketedCornice,
  addFlatRoof,
  addPergola,
  addPottedPlants,
  addRecessedBody,
  addSkylight,
  addWalls,
  addWindowHood,
  FELT_DECKS,
  type HouseType,
  listSurfaces,
  RED_BRICKS,
} from '@veduta/painter/models/houses/parts';
import {shadeSurface} from '@veduta/painter/models/kit';
import {addChimney, addStairs} from '@veduta/painter/models/parts';

/** A sandstone or brick row house with a stoop, a full-height bay and a dark cornice. */
export const rowHouse: HouseType = {
  palette: {
    wall: [...listSurfaces('stone', 0xa06c54, 0xb47c5c, 0x94604c, 0xe4d0b0), ...RED_BRICKS.slice(0, 2)],
    roof: FELT_DECKS,
    trim: listSurfaces('stone', 0xe4c8a4, 0xf0e0c4),
    accent: listSurfaces('wood', 0x2c5448, 0x403840, 0x7c3830),
  },
  build(builder, house) {
    addRecessedBody(builder, house, 0.7, body => {
      const {wall, trim, accent, width, depth, height, storeys} = body;
      addWalls(builder, body, {windows: {height: 1.3, hasBars: true}, base: shadeSurface(wall, 0.82), decorateWindow: () => addWindowHood(builder, trim)});
      addFlatRoof(builder, body, {items: [addSkylight, addPottedPlants, addPergola]});
      addBracketedCornice(builder, accent, body);
      addBayWindow(builder, {...body, roof: accent}, {x: 1.2 - width / 2, width: 2.2, storeyCount: Math.min(3, storeys)});
      addChimney(builder, wall, {height: 1.4, potCount: 2, x: width / 2 - 0.4, y: height});
      if (!body.hasShop) builder.addFeature(() => addStairs(builder, trim, {width: 1.4, height: 0.6, depth: 1.1, z: depth / 2}));
    });
  },
};
