import {type Builder, createEllipse, createRectangle, type Landmark, listPoints, shadeSurface, type Surface, toDegrees} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {
  addBalustrade,
  addFlagpole,
  addPodium,
  addUplights,
  addWindow,
  ARGENTINE_FLAG,
  DARK_IRON,
  DARK_OPENING,
  FLAGSTONES,
  GRANITE,
  LAWN,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

const WHITE_STONE: Surface = {color: 0xf6f0e2, material: 'concrete'};

const SHAFT = {width: 6.4, topWidth: 3.7, height: 50};
const APEX_HEIGHT = 3.8;
const PLAN = createRectangle(SHAFT.width, SHAFT.width);
const TOP_INSET = (SHAFT.width - SHAFT.topWidth) / 2;

function addShaft(builder: Builder): void {
  builder.addLoft(WHITE_STONE, {plan: PLAN, rings: listPoints([0, 0], [SHAFT.height, TOP_INSET], [SHAFT.height + APEX_HEIGHT, SHAFT.width / 2])});
  builder.forEachFacade(PLAN, () =>
    builder.addAtPose({pitch: -toDegrees(Math.atan(TOP_INSET / SHAFT.height))}, () => {
      addWindow(builder, {width: 0.9, height: 1.3, glass: LIT_GLASS, y: SHAFT.height - 1.8});
      builder.addTrim(() => {
        for (const y of [6, 6.8, 7.6, 8.4]) builder.addPanel(shadeSurface(WHITE_STONE, 0.76), {width: 3.6, height: 0.2, y});
      });
    }),
  );
  addWindow(builder, {width: 1.2, height: 2.2, glass: DARK_OPENING, y: 1, z: SHAFT.width / 2});
}

function addPlaza(builder: Builder): void {
  builder.addPrism(FLAGSTONES, {plan: createEllipse(24, 18), height: 0.3});
  addPodium(builder, GRANITE, {plan: createRectangle(8.4, 8.4), height: 1});
  addBalustrade(builder, DARK_IRON, {plan: createRectangle(8.2, 8.2), height: 1, thickness: 0.08, y: 1});
  builder.mirrorX(() => {
    builder.addPrism(LAWN, {plan: createEllipse(5, 10), height: 0.55, x: 8.4});
    for (const z of [-3.6, 1.6]) addTree(builder, {species: 'tropical', radius: 2.5, x: 9, z});
  });
  addFlagpole(builder, {height: 19, pattern: ARGENTINE_FLAG, flagWidth: 5.6, x: -8, z: 6});
}

export const obelisco: Landmark = {
  site: 'ground',
  apron: 'round',
  floodlight: 0xb0d8ff,
  yaws: [0],
  build(builder) {
    addPlaza(builder);
    addShaft(builder);
    addUplights(builder, {plan: PLAN, color: 0xb0d8ff});
  },
};
