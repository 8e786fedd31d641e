import {
  addClothLine,
  addPitchedRoof,
  addWalls,
  CLAY_TILES,
  type FacadeStyle,
  type House,
  type HouseType,
  LIMEWASHES,
  OCHRE_RENDERS,
  SHUTTER_PAINTS,
} from '@veduta/painter/models/houses/parts';
import {type Builder, shadeSurface} from '@veduta/painter/models/kit';
import {addBalcony, addWindowBox} from '@veduta/painter/models/parts';

/** Returns the front of a southern town house: shutters, iron balconies, flowers and washing. */
export function createShutteredFacade(builder: Builder, {wall, trim, accent}: House): FacadeStyle {
  const {random} = builder;
  return {
    windows: {width: 0.7, height: 1.3, shutters: accent},
    cladding: wall.material === 'stone' ? 'masonry' : undefined,
    base: shadeSurface(wall, 0.86),
    decorateWindow({storey, isFront}) {
      if (storey === 0) return;
      if (isFront && random.nextBoolean(0.5)) addBalcony(builder, trim, {width: 1.35, y: 0.55});
      else if (random.nextBoolean(0.25)) addWindowBox(builder, {y: 0.55});
      else if (random.nextBoolean(0.2)) addClothLine(builder, {length: 1.8, y: 0.6, z: 0.3});
    },
  };
}

/** An ochre town house under a low roof of barrel tiles. */
export const ochreHouse: HouseType = {
  palette: {wall: OCHRE_RENDERS, roof: CLAY_TILES, trim: LIMEWASHES, accent: SHUTTER_PAINTS},
  build(builder, house) {
    addWalls(builder, house, createShutteredFacade(builder, house));
    addPitchedRoof(builder, house, {form: builder.random.pickItem(['hip', 'sideGable']), rise: builder.random.nextBetween(1.3, 1.7), chimney: house.wall});
  },
};
