import {type Builder, createCircle, createRectangle, type Landmark, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addBand,
  addBlock,
  addFinial,
  addRange,
  addSpire,
  addUplights,
  addWindow,
  DARK_OPENING,
  GOLD,
  GRANITE,
  LIT_GLASS,
  PALE_STONE,
  WHITE_PAINT,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const LIME_RENDER: Surface = {color: 0xf8f0e0, material: 'plaster'};
const TOWER_STONE: Surface = {color: 0xe4dac4, material: 'stone'};
const LARCH_SHINGLES: Surface = {color: 0x86604c, material: 'tile'};
const BROWN_TILE: Surface = {color: 0xa8684c, material: 'tile'};
const CHAPTER_RING: Surface = {color: 0x282c38, material: 'plaster'};
const DIAL_RED: Surface = {color: 0xc84838, material: 'plaster'};

const TOWER = {width: 9.4, height: 26, x: 7.5};
const TOWER_PLAN = createRectangle(TOWER.width, TOWER.width);
const HELM_HEIGHT = 17;
const DIAL = {radius: 4.3, y: 21};
const NAVE = {width: 16, depth: 11, height: 9.5, roofHeight: 5.5, x: -4.6};

/** The largest church clock face in Europe: gilded hours on a black ring that spans the tower. */
function addGreatDial(builder: Builder): void {
  const {radius} = DIAL;
  builder.addShape(GOLD, {outline: createCircle(radius + 0.2), layer: 2});
  builder.addShape(CHAPTER_RING, {outline: createCircle(radius), layer: 3});
  for (let hour = 0; hour < 12; hour++) {
    builder.addAtPose({roll: hour * 30}, () => builder.addPanel(GOLD, {width: hour % 3 === 0 ? 0.7 : 0.4, height: 0.95, y: radius - 1.15, layer: 4}));
  }
  builder.addClock({radius: radius * 0.6, rim: DIAL_RED, hands: shadeSurface(GOLD, 0.8)});
}

/** The fire watchman's lookouts project from the foot of the helm. */
function addHelm(builder: Builder): void {
  builder.addLoft(LARCH_SHINGLES, {plan: TOWER_PLAN, rings: listPoints([0, -0.5], [0.2, -0.5], [2.6, 1.3], [HELM_HEIGHT, TOWER.width / 2 - 0.1])});
  builder.forEachEdge(TOWER_PLAN, () =>
    builder.addAtPose({y: 1.4, z: -1.5}, () => {
      builder.addBox(DIAL_RED, {width: 2, height: 2.2, depth: 2.2});
      addWindow(builder, {width: 1.2, height: 1.2, glass: LIT_GLASS, frame: WHITE_PAINT, hasBars: true, y: 0.6, z: 1.1});
      addSpire(builder, LARCH_SHINGLES, {radius: 1.8, height: 2.8, sides: 4, y: 2.2});
    }),
  );
  builder.addSphere(GOLD, {radius: 0.55, y: HELM_HEIGHT + 0.3});
  addFinial(builder, GOLD, {height: 3, shape: 'star', y: HELM_HEIGHT});
}

function addTower(builder: Builder): void {
  addBlock(builder, TOWER_STONE, {plan: TOWER_PLAN, height: TOWER.height});
  for (const y of [9.6, 15.6]) addBand(builder, GRANITE, {plan: TOWER_PLAN, height: 0.4, y});
  builder.forEachFacade(TOWER_PLAN, () => {
    builder.addFeature(() => builder.addAtPose({y: DIAL.y}, () => addGreatDial(builder)));
    builder.mirrorX(() => addWindow(builder, {width: 1.5, height: 3.8, shape: 'pointed', glass: DARK_OPENING, frame: PALE_STONE, x: 1.6, y: 10.8}));
    addWindow(builder, {width: 1.1, height: 2.8, shape: 'round', frame: GRANITE, y: 4});
  });
  builder.addAtPose({y: TOWER.height}, () => addHelm(builder));
  addUplights(builder, {plan: TOWER_PLAN});
}

export const stPeter: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xfff0d0,
  yaws: [0],
  build(builder) {
    const windows: WindowGridStyle = {spacing: 3, storeyHeight: 9, fill: [0.42, 0.6], shape: 'round', frame: GRANITE, hasBars: true};
    addRange(builder, LIME_RENDER, {...NAVE, roof: BROWN_TILE, cornice: PALE_STONE, dormerRowCount: 1, windows});
    builder.addAtPose({x: TOWER.x}, () => addTower(builder));
  },
};
