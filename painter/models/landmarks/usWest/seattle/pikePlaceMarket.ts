import {type Builder, type Color, createRectangle, type Facade, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addColumn, addHipRoof, addLettering, addWindowGrid, DARK_IRON, GOLD, LIT_GLASS, TIMBER} from '@veduta/painter/models/parts';

const CREAM_STUCCO: Surface = {color: 0xf2e6c8, material: 'plaster'};
const MARKET_GREEN: Surface = {color: 0x2f7858, material: 'plaster'};
const TAR_ROOF: Surface = {color: 0xa8acac, material: 'roof'};
const BRICK_STREET: Surface = {color: 0xb87860, material: 'paving'};
const RED_NEON: Surface = {color: 0xf03028, material: 'neon', emission: 0.45};
const PRODUCE_COLORS: readonly Color[] = [0xe8485a, 0xf6c23e, 0x78b848, 0xf27ba0, 0xf08838, 0x9868c8];

const ARCADE = {width: 28, depth: 8, height: 7, z: -2.5};
const CANOPY = {height: 3.6, depth: 1.6};
const SIGN = {width: 13, rowHeight: 3, rowCount: 3, x: -3.5, y: 9};
const SIGN_ROWS = ['FRESH', 'FARMERS', 'MARKET'];
const SALMON = listPoints([3, 0], [1.8, 0.8], [0, 1], [-0.4, 1.5], [-0.8, 0.85], [-2.2, 0.25], [-3.2, 1], [-2.9, 0], [-3.2, -1], [-2.2, -0.25], [0, -0.9], [1.8, -0.7]);
const CLOCK = {radius: 2.9, x: 7, y: 12.4};

function addStall(builder: Builder, index: number): void {
  builder.addBox(TIMBER, {width: 2.7, height: 0.9, depth: 1.6});
  builder.repeatAlong({length: 2.6, count: 3, y: 1.1}, crate => {
    const color = PRODUCE_COLORS[(index * 2 + crate.index) % PRODUCE_COLORS.length];
    builder.addSphere({color, material: 'plaster'}, {radius: 0.5, scale: [1, 0.9, 1.5]});
  });
}

/** Flower and produce stalls between green columns, under a row of steel-framed windows. */
function addArcadeFront(builder: Builder): void {
  const row = {length: ARCADE.width - 0.6, count: 8};
  builder.addPanel(LIT_GLASS, {width: row.length, height: CANOPY.height});
  builder.addBox(MARKET_GREEN, {width: ARCADE.width, height: 0.35, depth: CANOPY.depth, y: CANOPY.height, z: CANOPY.depth / 2});
  builder.repeatAlong({...row, includesEnds: true, z: CANOPY.depth - 0.3}, () => addColumn(builder, MARKET_GREEN, {height: CANOPY.height}));
  builder.addFeature(() => builder.repeatAlong({...row, z: 2}, ({index}) => addStall(builder, index)));
  builder.addFeature(() => builder.addExtrusion({...RED_NEON, color: 0xff8c68}, {outline: SALMON, depth: 0.3, x: CLOCK.x, y: CANOPY.height + 1.4, z: CANOPY.depth}));
  builder.repeatAlong({...row, count: 4}, () => builder.addLight({radius: 8, y: 2.6, z: 3.4}));
}

/** Three rows of red neon on an open scaffold, beside the clock. The words are generic, not the market's own mark. */
function addRooftopSign(builder: Builder): void {
  const {width, rowHeight, rowCount, x, y} = SIGN;
  const top = y + rowHeight * rowCount - 1.2;
  builder.repeatAlong({length: width, count: 3, includesEnds: true, x}, () =>
    builder.addWire(DARK_IRON, {path: listPoints([0, ARCADE.height, -0.3], [0, top, -0.3], [0, ARCADE.height, -4]), thickness: 0.16}),
  );
  for (let row = 0; row < rowCount; row++) {
    builder.addAtPose({x, y: y + row * rowHeight}, () => {
      builder.addBox(DARK_IRON, {width, height: 0.16, depth: 0.3, y: -0.16});
      addLettering(builder, RED_NEON, {text: SIGN_ROWS[rowCount - 1 - row], height: 2, maxWidth: width, y: 0.25, z: 0.15});
    });
  }
  builder.repeatAlong({length: 5, count: 2, x: CLOCK.x, y: ARCADE.height, z: -0.3}, () => builder.addBox(DARK_IRON, {width: 0.22, height: 6, depth: 0.22}));
  builder.addClock({...CLOCK, rim: RED_NEON, hands: RED_NEON});
  builder.addLight({radius: 15, color: RED_NEON.color, intensity: 1, x, y, z: 3});
}

/** Rachel, the bronze piggy bank. */
function addBronzePig(builder: Builder): void {
  builder.addSphere(GOLD, {radius: 0.75, y: 1.15, scale: [1.6, 1, 1]});
  builder.addCylinder(GOLD, {radius: 0.6, topRadius: 0.25, height: 0.9, x: 0.9, y: 1.2, roll: -90});
  builder.repeatAt(createRectangle(1.3, 0.7), () => builder.addCylinder(GOLD, {radius: 0.2, height: 0.8}));
}

export const pikePlaceMarket: Landmark = {
  site: 'waterfront',
  yaws: [0],
  maxHiddenFraction: 0.1,
  floodlight: 0xa08060,
  build(builder) {
    const {width, depth, height, z} = ARCADE;
    const plan = createRectangle(width, depth);
    const decorateFacade = (facade: Facade): void =>
      addWindowGrid(builder, {width: facade.width - 0.6, height: 2.4, spacing: 2.3, fill: [0.74, 0.7], frame: MARKET_GREEN, hasBars: true, y: 4.1});
    builder.addBox(BRICK_STREET, {width: width + 1, height: 0.15, depth: depth + 6});
    addBlock(builder, CREAM_STUCCO, {plan, height, cornice: MARKET_GREEN, decorateFacade, z});
    addHipRoof(builder, TAR_ROOF, {width, depth, height: 1, overhang: -0.3, y: height, z});
    builder.addAtPose({z: z + depth / 2}, () => {
      addArcadeFront(builder);
      addRooftopSign(builder);
    });
    builder.addFeature(() => builder.addAtPose({x: CLOCK.x, z: 5.8}, () => addBronzePig(builder)));
  },
};
