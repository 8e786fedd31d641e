import {type House, type HouseType, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, type Color, createRectangle, type Pose, scaleColor, type Surface} from '@veduta/painter/models/kit';
import {addBalcony, addBand, addChimney, addCornice, addDome, addDrum, addMansardRoof, addShopfront, addWindow, addWindowBox, GREEN_COPPER} from '@veduta/painter/models/parts';

const UPPER_STOREY_HEIGHT = 1.9;
const GROUND_FLOOR_HEIGHT = 2.3;
const MANSARD_HEIGHT = 2.6;
const CORNER_CHAMFER = 1.5;

const DRESSED_STONE: Surface = {color: 0xfdf5e4, material: 'plaster'};
const PARISIAN_PALETTE: Palette = {
  wall: listSurfaces('plaster', 0xf4dfb8, 0xf0ce94, 0xf8e8cc, 0xf0c4a0, 0xf2d8a8, 0xeeb8a0),
  roof: listSurfaces('roof', 0x566a8a, 0x4d5f7e, 0x627895),
  trim: [DRESSED_STONE],
  accent: listSurfaces('wood', 0xd8443c, 0x2b8a72, 0x3a6cb0, 0xe8a030, 0x9c3050),
};

function addUpperStorey(builder: Builder, width: number, hasBalcony: boolean): void {
  builder.repeatAlong({length: width - 0.5, spacing: 1.65}, bay => {
    addWindow(builder, {width: bay.width * 0.46, height: 1.25, frame: DRESSED_STONE, hasBars: true, y: 0.25});
    builder.addTrim(() => builder.addBox(DRESSED_STONE, {width: 1.08, height: 0.1, depth: 0.36, y: hasBalcony ? 1.58 : 0.1}));
    if (builder.random.nextBoolean(0.35)) addWindowBox(builder, hasBalcony ? {y: 0.62, z: 0.26} : {y: 0.34});
  });
  if (hasBalcony) addBalcony(builder, DRESSED_STONE, {width: width - 0.3});
}

/** A carriage door between arched windows. */
function addEntrance(builder: Builder, width: number, doorColor: Color): void {
  builder.repeatAlong({length: width - 0.5, spacing: 1.65}, ({index, count}) => {
    const opening =
      index === Math.floor(count / 2) ? {width: 1.05, height: 1.9, glass: {color: scaleColor(doorColor, 0.6), material: 'wood'} as const} : {width: 0.76, height: 1.25, y: 0.65};
    addWindow(builder, {...opening, shape: 'round', frame: DRESSED_STONE});
  });
}

function addCornerDome(builder: Builder, roof: Surface, pose: Pose): void {
  builder.addAtPose(pose, () => {
    addDrum(builder, DRESSED_STONE, {radius: 1.85, height: 2, sides: 10});
    addDome(builder, roof, {radius: 1.95, shape: 'pointed', finial: 'spike', y: 2});
  });
}

function buildApartmentHouse(builder: Builder, {wall, roof, accent, width, depth, storeys, isCorner, hasShop}: House): void {
  const {random} = builder;
  const hasDome = isCorner && storeys > 2 && random.nextBoolean(0.22);
  const chamfer = isCorner ? CORNER_CHAMFER : 0;
  const plan = createRectangle(width, depth, chamfer);
  const height = GROUND_FLOOR_HEIGHT + (storeys - 1) * UPPER_STOREY_HEIGHT;

  builder.addPrism(wall, {plan, height});
  addBand(builder, DRESSED_STONE, {plan, height: 0.18, y: GROUND_FLOOR_HEIGHT - 0.16});
  addCornice(builder, DRESSED_STONE, {plan, height: 0.38, projection: 0.3, y: height - 0.2});
  addMansardRoof(builder, roof, {width, depth, chamfer, height: MANSARD_HEIGHT, dormers: DRESSED_STONE, y: height + 0.15});

  builder.forEachFacade(plan, facade => {
    if (hasShop) addShopfront(builder, {width: facade.width - 0.5, color: accent.color, hasAwning: random.nextBoolean(0.8)});
    else addEntrance(builder, facade.width, accent.color);
    for (let storey = 1; storey < storeys; storey++) {
      builder.addAtPose({y: GROUND_FLOOR_HEIGHT + (storey - 1) * UPPER_STOREY_HEIGHT}, () => addUpperStorey(builder, facade.width, storey === 1 || storey === storeys - 1));
    }
  });

  if (hasDome) addCornerDome(builder, random.pickItem([roof, GREEN_COPPER]), {x: width / 2 - 1.9, y: height, z: depth / 2 - 1.9});
  for (const side of hasDome ? [-1] : [-1, 1]) {
    const stack = random.pickItem<Surface>([wall, {color: 0xd9a07c, material: 'brick'}]);
    addChimney(builder, stack, {width: 0.55, height: 2.2, potCount: 4, x: side * (width / 2 - 0.8), y: height + 1, z: random.nextBetween(-0.8, 0.8)});
  }
}

/** A Parisian apartment house: balconies on the first and top floors, under a zinc mansard with chimney stacks on the party walls. */
export const apartmentHouse: HouseType = {palette: PARISIAN_PALETTE, build: buildApartmentHouse};
