import {
  addOriel,
  addWalls,
  addWindowHood,
  CLAY_TILES,
  DARK_WOODS,
  type House,
  type HouseType,
  LIMEWASHES,
  listSurfaces,
  SLATES,
  STOREY_HEIGHT,
} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBalcony, addChimney, addCornice, addDome, addDormer, addWindow, GREEN_COPPER, RED_BRICK} from '@veduta/painter/models/parts';

const ROOF = {height: 2.5, inset: 2.3};
const ROOF_DECK: Surface = {color: 0x9ca0a8, material: 'roof'};
const TURRET_RADIUS = 1.25;

/** Steep slopes towards the street hide a flat deck. */
function addTruncatedRoof(builder: Builder, {roof, trim, plan, width}: House): void {
  builder.addLoft(roof, {plan, rings: listPoints([0, 0], [ROOF.height, ROOF.inset])});
  builder.addLoft(ROOF_DECK, {plan, rings: listPoints([ROOF.height, ROOF.inset + 0.15], [ROOF.height + 0.3, ROOF.inset + 0.8])});
  builder.forEachFacade(plan, facade =>
    builder.addFeature(() => builder.repeatAlong({length: facade.width - 2.6, spacing: 2.8}, () => addDormer(builder, trim, {y: 0.3, z: -0.4}))),
  );
  builder.mirrorX(() => addChimney(builder, RED_BRICK, {height: ROOF.height + 1, potCount: 0, x: width / 2 - ROOF.inset}));
}

function addCornerTurret(builder: Builder, {wall, trim, height}: House): void {
  const plan = createCircle(TURRET_RADIUS, 8);
  builder.addLoft(wall, {plan, rings: listPoints([STOREY_HEIGHT, 0.7], [STOREY_HEIGHT + 0.6, 0], [height + 1, 0])});
  builder.forEachFacade(plan, () => {
    for (let y = STOREY_HEIGHT + 0.8; y < height - 1; y += STOREY_HEIGHT) addWindow(builder, {width: 0.52, height: 1.2, y});
  });
  addCornice(builder, trim, {plan, height: 0.3, projection: 0.18, y: height + 0.8});
  addDome(builder, GREEN_COPPER, {radius: TURRET_RADIUS, height: 1.9, sides: 8, finial: 'spike', y: height + 1.1});
}

/** A late nineteenth-century block of flats, with a rusticated base, oriels and a domed corner turret. */
export const stuccoBlock: HouseType = {
  palette: {
    wall: listSurfaces('plaster', 0xf4dcb0, 0xf0c470, 0xdcc4a0, 0xe8a888, 0xbccca4, 0xf6d890),
    roof: [...CLAY_TILES, SLATES[0]],
    trim: LIMEWASHES,
    accent: DARK_WOODS,
  },
  build(builder, house) {
    const {wall, trim, plan, width, depth, height, storeys, isCorner} = house;
    const hasOriels = builder.random.nextBoolean(0.5);
    addWalls(builder, house, {
      windows: {spacing: 1.8, height: 1.25},
      base: shadeSurface(wall, 0.8),
      baseHeight: STOREY_HEIGHT,
      bands: trim,
      decorateWindow({storey, isFront, index, count}) {
        const isAboveDoor = isFront && storey > 0 && index === Math.floor(count / 2);
        if (!isAboveDoor) addWindowHood(builder, trim);
        else if (hasOriels) addOriel(builder, wall, {width: 1.7, roof: trim});
        else addBalcony(builder, trim, {width: 2.2, y: 0.4});
      },
    });
    addCornice(builder, trim, {plan, height: 0.45, projection: 0.28, y: height - 0.45});
    builder.addAtPose({y: height}, () => addTruncatedRoof(builder, house));
    const hasTurret = isCorner && storeys >= 3 && builder.random.nextBoolean(0.6);
    if (hasTurret) builder.addAtPose({x: width / 2 - 0.7, z: depth / 2 - 0.7}, () => addCornerTurret(builder, house));
  },
};
