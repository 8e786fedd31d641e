import {
  addFlatRoof,
  addFloweringVine,
  addPergola,
  addPottedPlants,
  addShadeCanopy,
  addSolarHeater,
  addTerracedBody,
  BLUE_PAINTS,
  type House,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
} from '@veduta/painter/models/houses/parts';
import type {Builder} from '@veduta/painter/models/kit';
import {addBarrelRoof} from '@veduta/painter/models/parts';

function addVaultedRoof(builder: Builder, {wall, accent, width, depth, height}: House): void {
  addBarrelRoof(builder, builder.random.pickItem([wall, wall, accent]), {width: width - 0.3, depth: depth - 0.1, height: width * 0.3, y: height});
}

/** An Aegean house of stacked white cubes, with blue joinery, a terrace and bougainvillea. */
export const cubicHouse: HouseType = {
  palette: {
    wall: [...LIMEWASHES, ...LIMEWASHES, ...listSurfaces('plaster', 0xffffff, 0xffffff, 0xf8e0b8)],
    roof: listSurfaces('plaster', 0xe4e4e4, 0xd0dce8, 0xecdcc4),
    trim: BLUE_PAINTS,
    accent: BLUE_PAINTS,
  },
  build(builder, house) {
    const {random} = builder;
    const isVaulted = random.nextBoolean(0.4);
    addTerracedBody(builder, house, {
      facade: {windows: {spacing: 2, width: 0.66, height: 1, frame: house.accent, shutters: house.accent}},
      terraceItems: [addPergola, addPottedPlants, addShadeCanopy],
      addTopRoof: top => (isVaulted ? addVaultedRoof(builder, top) : addFlatRoof(builder, top, {items: top === house ? [addPergola, addSolarHeater] : []})),
    });
    if (random.nextBoolean(0.6)) addFloweringVine(builder, {height: 2.9, x: house.width / 2 - 0.1, z: house.depth / 2});
  },
};
