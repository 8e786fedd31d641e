import {rowHouse} from '@veduta/painter/models/houses/brownstone/rowHouse';
import {
  addBracketedCornice,
  addFireEscape,
  addFlatRoof,
  addStairHead,
  addTimberTank,
  addVentilationUnit,
  addWalls,
  addWindowHood,
  type HouseType,
  listSurfaces,
  RED_BRICKS,
} from '@veduta/painter/models/houses/parts';
import {GREEN_COPPER} from '@veduta/painter/models/parts';

/** A brick tenement with an iron fire escape and a timber water tank. */
export const walkUp: HouseType = {
  palette: {...rowHouse.palette, wall: [...RED_BRICKS, ...listSurfaces('brick', 0xdcb078, 0xecdcc0)]},
  build(builder, house) {
    const {random} = builder;
    const {trim, accent} = house;
    addWalls(builder, house, {cladding: 'masonry', windows: {spacing: 1.45, height: 1.25}, decorateWindow: () => addWindowHood(builder, trim)});
    addFlatRoof(builder, house, {items: [addTimberTank, random.pickItem([addStairHead, addVentilationUnit])]});
    addBracketedCornice(builder, random.pickItem([accent, trim, GREEN_COPPER]), house);
    addFireEscape(builder, house);
  },
};
