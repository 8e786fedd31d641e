import {
  addBayWindow,
  addBracketedCornice,
  addFlatRoof,
  addPergola,
  addPottedPlants,
  addRecessedBody,
  addSkylight,
  addWalls,
  FELT_DECKS,
  type HouseType,
} from '@veduta/painter/models/houses/parts';
import {queenAnneHouse} from '@veduta/painter/models/houses/victorian/queenAnneHouse';

/** A flat-fronted timber house with a pair of bays under a bracketed cornice. */
export const italianateHouse: HouseType = {
  palette: {...queenAnneHouse.palette, roof: FELT_DECKS},
  build(builder, house) {
    addRecessedBody(builder, house, 0.6, body => {
      const {trim, accent, width, storeys} = body;
      addWalls(builder, body, {cladding: 'clapboards', corners: trim, bands: trim, windows: {spacing: 1.6, height: 1.3, shape: 'segmental'}});
      addFlatRoof(builder, body, {coping: trim, items: [addSkylight, addPottedPlants, addPergola]});
      addBracketedCornice(builder, trim, body);
      builder.mirrorX(() => addBayWindow(builder, {...body, roof: accent}, {x: width / 2 - 1.1, width: 2, storeyCount: storeys}));
    });
  },
};
