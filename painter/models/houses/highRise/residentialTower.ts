import {apartmentBlock} from '@veduta/painter/models/houses/common/apartmentBlock';
import {
  addFlatRoof,
  addPergola,
  addPottedPlants,
  addStairHead,
  addVentilationUnit,
  addWalls,
  FELT_DECKS,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {LAWN} from '@veduta/painter/models/parts';

/** A tower of flats with a coloured balcony around every floor, and a roof garden. */
export const residentialTower: HouseType = {
  palette: {...apartmentBlock.palette, roof: [LAWN, ...FELT_DECKS.slice(1)], accent: [...LIMEWASHES, ...listSurfaces('plaster', 0x88c4cc, 0xe8a078)]},
  build(builder, house) {
    const {trim, accent, storeys} = house;
    addWalls(builder, house, {
      windows: {spacing: 1.8, width: 1.25, height: 1.2, frame: undefined},
      decorateFacade({width}) {
        builder.addFeature(() => {
          for (let storey = 1; storey < storeys; storey++) builder.addBox(accent, {width: width * 0.56, height: 0.7, depth: 0.6, y: storey * STOREY_HEIGHT + 0.15, z: 0.3});
        });
      },
    });
    addFlatRoof(builder, house, {coping: trim, items: [addStairHead, addPergola, addPottedPlants, addVentilationUnit]});
  },
};
