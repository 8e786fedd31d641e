import {type Builder, createRectangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {
  addCapitolDrum,
  addCapitolWing,
  addCupola,
  addDome,
  addDrum,
  addFigure,
  addFlagpole,
  addPedestal,
  addPeristyle,
  addStairs,
  addUplights,
  BRONZE,
  CUBAN_FLAG,
  GOLD,
  GRANITE,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

const WHITE_LIMESTONE: Surface = {color: 0xf6eedc, material: 'stone'};
const ROOF: Surface = {color: 0xcf9c80, material: 'tile'};

const WING_HEIGHT = 7.6;
const DRUM = {radius: 5.4, height: 10, y: 12};
const DOME = {radius: 4.5, height: 6.4};

function addWing(builder: Builder): void {
  addCapitolWing(builder, WHITE_LIMESTONE, {width: 10, depth: 8, height: WING_HEIGHT, roof: ROOF, x: 10});
  addPeristyle(builder, WHITE_LIMESTONE, {plan: createRectangle(7.4, 1), height: 5.8, columnRadius: 0.3, x: 9.4, y: 1.8, z: 4.6});
  builder.addBox(WHITE_LIMESTONE, {width: 8, height: 1.8, depth: 2, x: 9.4, z: 4.6});
  addCapitolWing(builder, WHITE_LIMESTONE, {width: 3.8, depth: 11.4, height: WING_HEIGHT + 0.5, roof: ROOF, x: 15});
  addDrum(builder, WHITE_LIMESTONE, {radius: 4, height: WING_HEIGHT - 0.4, sides: 16, glass: LIT_GLASS, x: 15.8});
}

function addGildedDome(builder: Builder): void {
  addCapitolDrum(builder, WHITE_LIMESTONE, {...DRUM, columnCount: 20});
  builder.addAtPose({y: DRUM.y + DRUM.height}, () => {
    addDome(builder, GOLD, {...DOME, shape: 'pointed', ribs: WHITE_LIMESTONE, ribCount: 16});
    addCupola(builder, GOLD, {radius: 1.1, height: 3, shape: 'bell', y: DOME.height - 0.5});
  });
}

export const capitolio: Landmark = {
  site: 'ground',
  apron: 'garden',
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -2.5}, () => {
      addCapitolWing(builder, WHITE_LIMESTONE, {width: 11.6, depth: 11.6, height: DRUM.y, roof: ROOF});
      builder.mirrorX(() => addWing(builder));
      addGildedDome(builder);
      builder.addBox(WHITE_LIMESTONE, {width: 11, height: 2.8, depth: 2.6, z: 7});
      addPeristyle(builder, WHITE_LIMESTONE, {plan: createRectangle(9.8, 1.8), height: 7.2, columnRadius: 0.42, y: 2.8, z: 6.8});
      addStairs(builder, GRANITE, {width: 8.4, height: 2.8, depth: 4, z: 8.3});
      addFlagpole(builder, {height: 4.6, pattern: CUBAN_FLAG, flagWidth: 3.4, y: 10, z: 7.6});
      builder.mirrorX(() => {
        addPedestal(builder, WHITE_LIMESTONE, {width: 1.5, height: 3, x: 5, z: 9.4});
        addFigure(builder, BRONZE, {height: 3.4, isRobed: true, x: 5, y: 3, z: 9.4});
        for (const x of [10, 16]) addTree(builder, {species: 'coconutPalm', radius: 2, x, z: 9.4});
      });
      addUplights(builder, {plan: createRectangle(36, 12)});
    });
  },
};
