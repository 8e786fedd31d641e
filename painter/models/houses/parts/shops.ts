import {listSurfaces} from '@veduta/painter/models/houses/parts/finishes';
import {BRIGHT_CLOTHS} from '@veduta/painter/models/houses/parts/swatches';
import {addPaperLantern} from '@veduta/painter/models/houses/parts/wallFittings';
import {type Builder, type Color, createRectangle, createStar, type Pose, scalePolygon, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addLettering, addNeonSign, addShopfront, TIMBER} from '@veduta/painter/models/parts';
import {getFrontStyle, pickShop} from '@veduta/painter/models/parts/shopfronts/frontStyles';
import {addShopDisplay} from '@veduta/painter/models/parts/shopfronts/nearShopfront';
import {addProduceCrate} from '@veduta/painter/models/parts/shopfronts/produce';
import {TRADES} from '@veduta/painter/models/parts/shopfronts/trades';

const SHOP_COLORS: readonly Color[] = [0xd8443c, 0x2b8a72, 0x3a6cb0, 0xe8a030, 0x9c3050];
const SIGN_COLORS: readonly Color[] = [0xf04848, 0x28a8e0, 0xf8b820, 0x30b878, 0xf060a0, 0xf88030];
const SHOP_CURTAINS = listSurfaces('fabric', 0x2c4888, 0xc03838, 0x2c7c68);
const LETTERING: Surface = {color: 0xfff8e8, material: 'neon', emission: 0.4};
const OPEN_TRADES = [TRADES.bakery, TRADES.books, TRADES.cafe, TRADES.clothes];
const OPEN_SHOP_NAMES = ['BAZAR', 'MARKET', 'CAFE', 'MOBILE', 'PHOTO', 'MINI MART'];
const SHOP_INTERIOR: Surface = {color: 0x6c5040, material: 'window', emission: 0.95};

function addStockedInterior(builder: Builder, width: number): void {
  const {character} = builder.environment;
  const style = getFrontStyle(builder);
  const display = {trade: builder.random.pickItem(OPEN_TRADES), interior: builder.random.pickItem(style.interiors), height: 1.3, y: 0.4};
  builder.repeatAlong({length: width, spacing: 1.8}, bay => {
    builder.addBox(TIMBER, {width: bay.width - 0.2, height: display.y, depth: 0.3, z: 0.15});
    addShopDisplay(builder, {...display, width: bay.width - 0.2});
  });
  // The kit's own signs and lanterns already make an old town.
  if (character !== null && character !== 'oldTown') style.addProjections(builder, pickShop(builder, width));
}

function addShopInterior(builder: Builder, width: number): void {
  builder.addByDetail('fine', {
    detailed: () => addStockedInterior(builder, width),
    simple: () => builder.repeatAlong({length: width, spacing: 2.2}, bay => builder.addPanel(SHOP_INTERIOR, {width: bay.width - 0.3, height: 1.6, layer: 2, y: 0.1})),
  });
  builder.addLight({radius: 5, intensity: 1.8, y: 1.2, z: 1.6});
}

/** A glazed front, usually under a striped awning. */
export function addAwningShop(builder: Builder, width: number): void {
  addShopfront(builder, {width, color: builder.random.pickItem(SHOP_COLORS), hasAwning: builder.random.nextBoolean(0.75)});
}

/** A glazed front without an awning, for use under a veranda. */
export function addShelteredShop(builder: Builder, width: number): void {
  addShopfront(builder, {width, color: builder.random.pickItem(SHOP_COLORS), hasAwning: false});
  builder.addLight({radius: 5, intensity: 1.8, y: 1.2, z: 1.6});
}

/** A centred row of crates of produce along x. */
export function addProduceCrates(builder: Builder, options: Pose & {length: number}): void {
  const {random} = builder;
  builder.addTrim(() =>
    builder.repeatAlong({...options, spacing: 0.8}, () =>
      builder.addByDetail('fine', {
        detailed() {
          builder.addBox(shadeSurface(TIMBER, 0.7), {width: 0.56, height: 0.35, depth: 0.36});
          addProduceCrate(builder, {y: 0.35, pitch: 14});
        },
        simple: () => builder.addBox(random.pickItem(BRIGHT_CLOTHS), {width: 0.6, height: random.nextBetween(0.3, 0.65), depth: 0.5}),
      }),
    ),
  );
}

function addPaintedName(builder: Builder, width: number): void {
  const {random} = builder;
  const {emblem} = random.pickItem(OPEN_TRADES);
  addLettering(builder, LETTERING, {text: random.pickItem(OPEN_SHOP_NAMES), height: 0.32, maxWidth: width * 0.55, y: 2.05, z: 0.3});
  builder.mirrorX(() => builder.addShape(LETTERING, {outline: scalePolygon(emblem, 0.24), x: width * 0.39, y: 2.21, z: 0.3}));
}

/** An unglazed front under a signboard and a canopy, with goods on the pavement. */
export function addOpenShop(builder: Builder, width: number): void {
  const {random} = builder;
  builder.addFeature(() => {
    addShopInterior(builder, width);
    builder.addBox({color: random.pickItem(SIGN_COLORS), material: 'neon', emission: 0.3}, {width, height: 0.62, depth: 0.3, y: 1.9, z: 0.15});
    builder.addBox(random.pickItem(BRIGHT_CLOTHS), {width, height: 0.06, depth: 0.9, pitch: 16, y: 1.7, z: 0.45});
    addProduceCrates(builder, {length: width * 0.55, x: -width * 0.18, z: 0.7});
  });
  builder.addTrim(() =>
    builder.addByDetail('fine', {
      detailed: () => addPaintedName(builder, width),
      simple: () =>
        builder.repeatAlong({length: width * 0.7, spacing: 0.8, y: 2.1, z: 0.3}, bay =>
          builder.addPanel(LETTERING, {width: bay.width * random.nextBetween(0.5, 0.85), height: 0.22}),
        ),
    }),
  );
}

/** An East Asian front: a split curtain over the doorway, between paper lanterns. */
export function addLanternShop(builder: Builder, width: number): void {
  const curtain = builder.random.pickItem(SHOP_CURTAINS);
  builder.addFeature(() => {
    addShopInterior(builder, width);
    builder.repeatAlong({length: width * 0.6, spacing: 0.7, y: 1.1, z: 0.5}, bay => builder.addPanel(curtain, {width: bay.width - 0.07, height: 0.8}));
    builder.mirrorX(() => addPaperLantern(builder, {x: width * 0.42, y: 1.45, z: 0.75}));
  });
}

/** An upright neon sign that projects from a wall at z = 0 and reads from both sides. */
export function addBladeSign(builder: Builder, options: Pose & {height: number}): void {
  const color = builder.random.pickItem(SIGN_COLORS);
  builder.addAtPose(options, () => builder.repeatAround({count: 2, yaw: 90, z: 0.6}, () => addNeonSign(builder, {width: 0.95, height: options.height, color, z: -0.12})));
}

/** A glowing board with a row of stars on both faces, centred on its pose and running along x. */
export function addStarSign(builder: Builder, options: Pose & {length: number; height: number; color: Color}): void {
  const {length, height, color} = options;
  const star = createStar(height * 0.36, height * 0.16, 5);
  const addStars = (): void => builder.repeatAlong({length, count: Math.round(length / height), z: 0.2}, () => builder.addShape(LETTERING, {outline: star}));
  builder.addAtPose(options, () => {
    builder.addExtrusion({color, material: 'neon', emission: 0.6}, {outline: createRectangle(length + 0.4, height, height * 0.2), depth: 0.4});
    builder.addFeature(() => builder.mirrorZ(addStars));
  });
}

/** A level neon sign on a wall. */
export function addFasciaSign(builder: Builder, options: Pose & {width: number; height: number}): void {
  addNeonSign(builder, {...options, color: builder.random.pickItem(SIGN_COLORS)});
}
