import {type Builder, createArch, createRectangle, createStar, type Landmark, liftOutline, listPoints, mirrorPolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addBlock, addDome, addHipRoof, addShapedMerlons, addUplights, addWindow, DARK_OPENING, GOLD, WHITE_PAINT} from '@veduta/painter/models/parts';

const ROSE_SANDSTONE: Surface = {color: 0xdca078, material: 'stone'};
const CARVING = shadeSurface(ROSE_SANDSTONE, 1.12);
const GREEN_TILE: Surface = {color: 0x3c9470, material: 'tile'};
const TURQUOISE_TILE: Surface = {color: 0x2ca8a0, material: 'gloss'};

const SHAFT = {width: 8, height: 36};
const LANTERN = {width: 3.8, height: 7.4};
const STEPPED_MERLON = mirrorPolygon(listPoints([0.5, 0], [0.5, 0.45], [0.32, 0.45], [0.32, 0.9], [0.14, 0.9], [0.14, 1.3]));
/** Each storey has a different panel of arches. */
const ARCH_PANELS = [
  {y: 8, width: 2.6, height: 4, count: 1},
  {y: 14.4, width: 4.8, height: 5, count: 2},
  {y: 21.4, width: 4.4, height: 4.6, count: 1},
  {y: 27.6, width: 6.4, height: 5, count: 4},
];

function addArchPanel(builder: Builder, {y, width, height, count}: (typeof ARCH_PANELS)[number]): void {
  builder.addFeature(() => {
    builder.addPanel(shadeSurface(ROSE_SANDSTONE, 0.8), {width, height, y});
    builder.repeatAlong({length: width, count, y}, bay => {
      builder.addWire(CARVING, {path: liftOutline(createArch({width: bay.width * 0.92, height: height * 0.92, shape: 'pointed'})), thickness: 0.3});
      addWindow(builder, {width: Math.min(1.2, bay.width * 0.44), height: height * 0.52, shape: 'ogee', glass: DARK_OPENING, y: 0.2});
    });
  });
}

/** A square stage under a band of turquoise tiles and stepped merlons. */
function addStage(builder: Builder, {width, height}: typeof SHAFT, panels: typeof ARCH_PANELS): void {
  const plan = createRectangle(width, width);
  const bandHeight = width * 0.26;
  builder.addPrism(ROSE_SANDSTONE, {plan, height});
  addShapedMerlons(builder, CARVING, {plan, outline: STEPPED_MERLON, spacing: 1.15, y: height});
  builder.forEachFacade(plan, () => {
    for (const panel of panels) addArchPanel(builder, panel);
    builder.addPanel(TURQUOISE_TILE, {width, height: bandHeight, y: height - bandHeight - 0.4});
    builder.repeatAlong({length: width, count: 5, y: height - bandHeight / 2 - 0.4}, () =>
      builder.addShape(WHITE_PAINT, {outline: createStar(bandHeight * 0.28, bandHeight * 0.2, 8), layer: 2}),
    );
  });
}

function addMinaretTower(builder: Builder): void {
  addStage(builder, SHAFT, ARCH_PANELS);
  builder.addAtPose({y: SHAFT.height}, () => addStage(builder, LANTERN, [{y: 1.8, width: 3, height: 3.8, count: 2}]));
  builder.addAtPose({y: SHAFT.height + LANTERN.height}, () => {
    addDome(builder, CARVING, {radius: 1.6, height: 2.6, ribs: ROSE_SANDSTONE});
    builder.addCylinder(GOLD, {radius: 0.1, height: 7.4});
    for (const [radius, y] of listPoints([0.8, 3.5], [0.6, 5], [0.4, 6.1])) builder.addSphere(GOLD, {radius, y});
  });
  addUplights(builder, {plan: createRectangle(SHAFT.width, SHAFT.width)});
}

function addPrayerHall(builder: Builder): void {
  const plan = createRectangle(16, 15);
  addBlock(builder, ROSE_SANDSTONE, {plan, height: 5.4, windows: {spacing: 3, storeyHeight: 5, fill: [0.5, 0.7], shape: 'ogee', frame: CARVING}});
  builder.repeatAlong({length: 15, count: 5, y: 5.4}, () => addHipRoof(builder, GREEN_TILE, {width: 2.7, depth: 14, height: 1.4, overhang: 0.1}));
}

export const koutoubia: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xffd088,
  yaws: [0],
  build(builder) {
    builder.addAtPose({x: 6.5, z: 3.5}, () => addMinaretTower(builder));
    builder.addAtPose({x: -4, z: -2}, () => addPrayerHall(builder));
    builder.repeatAt(listPoints([-9, 7.6], [-2, 8], [9, -6]), () => addTree(builder, {species: 'datePalm', radius: 2.7}));
  },
};
