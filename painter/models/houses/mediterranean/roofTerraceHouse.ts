import {createShutteredFacade, ochreHouse} from '@veduta/painter/models/houses/mediterranean/ochreHouse';
import {addFloweringVine, addPergola, addPitchedRoof, addPottedPlants, addShadeCanopy, addTerracedBody, type HouseType} from '@veduta/painter/models/houses/parts';

/** A house whose top floor opens onto a terrace with a pergola. */
export const roofTerraceHouse: HouseType = {
  palette: ochreHouse.palette,
  build(builder, house) {
    addTerracedBody(builder, house, {
      facade: createShutteredFacade(builder, house),
      coping: house.trim,
      terraceItems: [addPergola, addPergola, addPottedPlants, addShadeCanopy],
      addTopRoof: top => addPitchedRoof(builder, top, {form: 'hip', rise: 1.2}),
    });
    if (!house.hasShop) addFloweringVine(builder, {height: 2.5, x: house.width / 2 - 0.2, z: house.depth / 2});
  },
};
