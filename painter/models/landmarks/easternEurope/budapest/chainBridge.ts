import {
  type Builder,
  createArch,
  createParabola,
  createRectangle,
  type Deck,
  insetPolygon,
  type Landmark,
  liftOutline,
  type Point2,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addArcade,
  addBand,
  addCornice,
  addDeck,
  addHungCurves,
  addPedestal,
  addPier,
  addPodium,
  addTrussSpan,
  BRONZE,
  LAMP_GLASS,
  PALE_STONE,
} from '@veduta/painter/models/parts';

const PYLON_STONE: Surface = {color: 0xdccdb0, material: 'stone'};
const GREEN_IRON: Surface = {color: 0x587c74, material: 'metal', floodlight: 0xb07038};

const PYLON = {width: 8.6, depth: 3.8, height: 15};
const GATE = {width: 4.4, height: 10.8};
/** The pylons' distance from the middle, as a fraction of the length. */
const PYLON_POSITION = 0.28;
const CHAIN_HEIGHT = 13.2;
const LION_HEIGHT = 3.3;

/** A triumphal arch that opens along z, standing on the deck. */
function addPylon(builder: Builder): void {
  const {width, depth, height} = PYLON;
  const plan = createRectangle(width, depth);
  const legPlan = createRectangle((width - GATE.width) / 2, depth);
  addArcade(builder, PYLON_STONE, {length: width, height, depth, count: 1, fill: [GATE.width / width, GATE.height / height]});
  builder.mirrorX(() => [0, 1, 2, 8].forEach(y => addBand(builder, shadeSurface(PYLON_STONE, 0.9), {plan: legPlan, height: 0.6, x: (width + GATE.width) / 4, y})));
  addBand(builder, PALE_STONE, {plan, y: height - 1.8});
  addCornice(builder, PALE_STONE, {plan, height: 0.9, projection: 0.8, y: height - 0.4});
  addPodium(builder, PYLON_STONE, {plan: insetPolygon(plan, 0.5), height: 1.4, stepCount: 2, y: height + 0.5});
  builder.mirrorZ(() => {
    builder.addFeature(() => builder.addWire(PALE_STONE, {path: liftOutline(createArch(GATE).slice(1, -1), depth / 2), thickness: 0.5}));
    builder.addFeature(() => builder.addSphere(BRONZE, {radius: 0.55, y: GATE.height + 0.8, z: depth / 2}));
    builder.addLight({radius: 12, intensity: 2.4, y: 4, z: 5});
  });
}

/** Two chains, one above the other, strung with lamps. */
function addChains(builder: Builder, deck: Deck, from: Point2, to: Point2, rise: number): void {
  const [start, end] = liftOutline([from, to], deck.width / 2);
  const upperChain = createParabola({from: start, to: end, rise, pointCount: Math.round((to[0] - from[0]) / 1.2)});
  addHungCurves(builder, GREEN_IRON, {deck, from, to, rise, thickness: 0.55});
  builder.mirrorZ(() => {
    builder.addWire(GREEN_IRON, {path: upperChain, thickness: 0.36, y: 0.7});
    builder.addFeature(() => upperChain.forEach(([x, y, z]) => builder.addSphere(LAMP_GLASS, {radius: 0.2, x, y: y + 1.05, z})));
  });
}

function addLion(builder: Builder, deck: Deck): void {
  addPedestal(builder, PYLON_STONE, {width: 5.6, depth: 2.2, height: deck.height + 1.2});
  addAnimal(builder, PYLON_STONE, {hair: shadeSurface(PYLON_STONE, 0.72), species: 'lion', stance: 'lying', height: LION_HEIGHT, x: -0.4, y: deck.height + 1.2, yaw: 90});
}

export const chainBridge: Landmark = {
  site: 'span',
  length: [40, 52],
  deck: {height: 2, width: 5},
  floodlight: 0xffd488,
  build(builder, span) {
    const {length, deck} = span;
    const pylonX = length * PYLON_POSITION;
    const chainY = deck.height + CHAIN_HEIGHT;
    addDeck(builder, GREEN_IRON, span);
    addTrussSpan(builder, GREEN_IRON, {...span, getHeight: () => 1.1, thickness: 0.24});
    addChains(builder, deck, [-pylonX, chainY], [pylonX, chainY], 2 - CHAIN_HEIGHT);
    builder.mirrorX(() => {
      addPier(builder, PYLON_STONE, {width: PYLON.depth + 0.8, depth: PYLON.width, top: deck.height - 0.15, x: pylonX});
      builder.addAtPose({x: pylonX, y: deck.height - 0.15, yaw: 90}, () => addPylon(builder));
      addChains(builder, deck, [pylonX, chainY], [length / 2 + 1, deck.height + 0.6], -1.4);
      builder.mirrorZ(() => builder.addAtPose({x: length / 2 + 3, z: deck.width / 2 + 1.3}, () => addLion(builder, deck)));
    });
  },
};
