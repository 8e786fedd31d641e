import {
  type Builder,
  type Color,
  createArch,
  createRectangle,
  listPoints,
  mixColors,
  movePolygon,
  type Point3,
  type Pose,
  scaleColor,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addLettering} from '@veduta/painter/models/parts/lettering';
import {type Canopy, getFrontStyle, pickShop, type Shop} from '@veduta/painter/models/parts/shopfronts/frontStyles';
import {pickNeon} from '@veduta/painter/models/parts/shopfronts/signs';
import type {Display, Trade} from '@veduta/painter/models/parts/shopfronts/trades';
import {GOLD, LAMP_GLASS, LIT_GLASS, STEEL} from '@veduta/painter/models/parts/surfaces';

/** The front is a shallow box before the wall, which is solid. */
const FRONT_DEPTH = 0.26;
const STALLRISER_HEIGHT = 0.34;
const FASCIA_BOTTOM = 1.84;
const FASCIA_HEIGHT = 0.42;
const PILASTER_WIDTH = 0.13;
const AWNING = {depth: 1.05, drop: 0.3, valance: 0.12, stripeWidth: 0.3};
const CANVAS: Color = 0xfff8ec;

function addAwningCloth(builder: Builder, {width, color}: Shop, secondColor: Color): void {
  const {depth, drop, valance, stripeWidth} = AWNING;
  const getCloth = (stripe: number): Surface => ({color: stripe % 2 === 0 ? color : secondColor, material: 'fabric'});
  builder.repeatAlong({length: width, count: 2 * Math.round(width / stripeWidth / 2) + 1}, stripe => {
    const x = stripe.width / 2;
    const scallop = createArch({width: stripe.width, height: valance, shape: 'segmental'}).map(([offset, y]): Point3 => [offset, -drop - y, depth]);
    builder.addFace(getCloth(stripe.index), listPoints([-x, 0, 0], [x, 0, 0], [x, -drop, depth], [-x, -drop, depth]));
    builder.addFace(getCloth(stripe.index), scallop);
  });
  builder.mirrorX(() => builder.addFace(getCloth(0), listPoints([width / 2, 0, 0], [width / 2, -drop, depth], [width / 2, -drop, 0])));
}

function addMarquee(builder: Builder, {width}: Shop): void {
  const plan = movePolygon(createRectangle(width * 0.7, 1, 0.25), 0, 0.3);
  builder.addPrism(pickNeon(builder), {plan, height: 0.2, y: -0.24});
  builder.forEachEdge(plan, edge => builder.repeatAlong({length: edge.width, spacing: 0.24}, () => builder.addSphere(LAMP_GLASS, {radius: 0.05, subdivision: 0, y: -0.14})));
}

const CANOPIES: Record<Canopy, ((builder: Builder, shop: Shop) => void) | null> = {
  striped: (builder, shop) => addAwningCloth(builder, shop, CANVAS),
  plain: (builder, shop) => addAwningCloth(builder, shop, scaleColor(shop.color, 0.93)),
  marquee: addMarquee,
  slab: (builder, {width}) => builder.addBox(STEEL, {width, height: 0.06, depth: 0.9, y: -0.1, z: 0.45}),
  none: null,
};

/** The lit back wall of a shop, and the goods before it. */
export function addShopDisplay(builder: Builder, options: Pose & Display & {trade: Trade; interior: Color}): void {
  const {width, height, trade, interior} = options;
  builder.addAtPose(options, () => {
    builder.addPanel({color: interior, material: 'neon', emission: 0.55}, {width, height, layer: 3});
    builder.addTrim(() => builder.addAtPose({z: 0.16}, () => trade.addGoods(builder, {width, height})));
  });
}

function addShopDoor(builder: Builder, paint: Surface, width: number): void {
  builder.addPanel(shadeSurface(paint, 0.85), {width, height: FASCIA_BOTTOM, layer: 4});
  builder.addPanel(LIT_GLASS, {width: width - 0.35, height: 1.1, y: 0.55, layer: 5});
  builder.addBox(GOLD, {width: 0.04, height: 0.3, depth: 0.08, x: width / 2 - 0.12, y: 0.75, z: 0.14});
}

function addJoinery(builder: Builder, {width, paint}: Shop, bayCount: number): void {
  const z = FRONT_DEPTH / 2;
  builder.repeatAlong({length: width - PILASTER_WIDTH, count: bayCount, includesEnds: true}, ({index}) => {
    // Slim mullions leave the goods in view from far along the street.
    const depth = index % bayCount === 0 ? FRONT_DEPTH : 0.05;
    builder.addBox(paint, {width: PILASTER_WIDTH, height: FASCIA_BOTTOM, depth, z: FRONT_DEPTH - depth / 2});
  });
  builder.addBox(paint, {width, height: FASCIA_HEIGHT, depth: FRONT_DEPTH, y: FASCIA_BOTTOM, z});
  builder.addBox(shadeSurface(paint, 1.2), {width: width + 0.12, height: 0.07, depth: FRONT_DEPTH + 0.16, y: FASCIA_BOTTOM + FASCIA_HEIGHT, z});
}

/** A shop front for the view from the pavement, in the style of the scene's neighborhood. */
export function addNearShopfront(builder: Builder, width: number): void {
  const {random} = builder;
  const style = getFrontStyle(builder);
  const shop = pickShop(builder, width);
  const interior = random.pickItem(style.interiors);
  const bayCount = builder.countBays(width, 1.45);
  const isFullFront = bayCount > 1;
  const doorIndex = isFullFront ? random.nextInteger(0, bayCount - 1) : null;

  addJoinery(builder, shop, bayCount);
  builder.repeatAlong({length: width - PILASTER_WIDTH, count: bayCount}, bay => {
    if (bay.index === doorIndex) {
      addShopDoor(builder, shop.paint, bay.width);
      return;
    }
    builder.addBox(shop.paint, {width: bay.width, height: STALLRISER_HEIGHT, depth: FRONT_DEPTH - 0.02, z: FRONT_DEPTH / 2});
    addShopDisplay(builder, {width: bay.width, height: FASCIA_BOTTOM - STALLRISER_HEIGHT, trade: shop.trade, interior, y: STALLRISER_HEIGHT});
  });
  if (!isFullFront) return;

  addLettering(builder, style.pickInk(builder), {text: shop.name, height: 0.2, maxWidth: width - 0.8, y: FASCIA_BOTTOM + 0.16, z: FRONT_DEPTH});
  builder.addAtPose({y: FASCIA_BOTTOM + 0.1, z: FRONT_DEPTH}, () => CANOPIES[random.pickItem(style.canopies)]?.(builder, shop));
  style.addProjections(builder, shop);
  builder.addLight({radius: 6, color: mixColors(interior, 0xffa850, 0.35), intensity: 2, y: 1.1, z: 1.5});
}
