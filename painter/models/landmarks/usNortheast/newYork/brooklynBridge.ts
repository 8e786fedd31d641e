import {
  type Builder,
  createArch,
  createParabola,
  createRectangle,
  type Deck,
  type Landmark,
  liftOutline,
  listPoints,
  movePolygon,
  PIER_BOTTOM,
  shadeSurface,
  type Span,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addBand,
  addCornice,
  addDeck,
  addFlagpole,
  addHungCurves,
  addPedestal,
  addStayCables,
  addTrussSpan,
  LAMP_GLASS,
  TIMBER,
  UNITED_STATES_FLAG,
} from '@veduta/painter/models/parts';

const TOWER_GRANITE: Surface = {color: 0xdcc09c, material: 'stone'};
const COPING = shadeSurface(TOWER_GRANITE, 1.1);
const ARCH_REVEAL = shadeSurface(TOWER_GRANITE, 0.55);
const TAN_STEEL: Surface = {color: 0xb09a80, material: 'plaster'};
const CABLE: Surface = {color: 0xeee6d8, material: 'plaster'};

const TOWER = {width: 11.4, depth: 1.5, height: 28};
const ARCH = {width: 3.7, height: 18.4, shape: 'pointed'} as const;
const ARCH_OFFSET = 2.55;
const SADDLE_HEIGHT = TOWER.height - 1.6;
/** The towers' distance from the middle, as a fraction of the length. */
const TOWER_POSITION = 0.3;

/** A wall across the road, pierced by twin Gothic arches between three buttresses. */
function addTower(builder: Builder, deck: Deck): void {
  const plan = createRectangle(TOWER.width, TOWER.depth + 0.6);
  const arches = [-ARCH_OFFSET, ARCH_OFFSET].map(x => movePolygon(createArch(ARCH), x, deck.height - 0.2));
  builder.addBox(shadeSurface(TOWER_GRANITE, 0.85), {width: TOWER.width + 1.4, height: -PIER_BOTTOM, depth: TOWER.depth + 2.4, y: PIER_BOTTOM});
  builder.addExtrusion(TOWER_GRANITE, {outline: createArch({...TOWER, shape: 'flat'}), holes: arches, depth: TOWER.depth});
  builder.repeatAlong({length: TOWER.width - 1, count: 2, includesEnds: true}, () => {
    builder.addBox(TOWER_GRANITE, {width: 1.1, height: TOWER.height - 1, depth: TOWER.depth + 0.4});
    addPedestal(builder, TOWER_GRANITE, {width: 1.2, height: 16.5, depth: TOWER.depth + 0.7});
  });
  builder.addFeature(() => builder.mirrorZ(() => arches.forEach(arch => builder.addWire(COPING, {path: liftOutline(arch, TOWER.depth / 2), thickness: 0.3}))));
  builder.addFeature(() => arches.forEach(arch => builder.addWire(ARCH_REVEAL, {path: liftOutline(arch), thickness: 0.1, depth: TOWER.depth - 0.1})));
  addBand(builder, COPING, {plan, height: 0.4, y: TOWER.height - 3.6});
  addCornice(builder, COPING, {plan, height: 1.1, projection: 0.6, y: TOWER.height - 1.6});
  addFlagpole(builder, {height: 5, pattern: UNITED_STATES_FLAG, y: TOWER.height});
  builder.mirrorZ(() => builder.addLight({radius: 16, intensity: 2.2, y: deck.height + 5, z: 5}));
}

function addCables(builder: Builder, {length, deck}: Span): void {
  const towerX = length * TOWER_POSITION;
  const z = deck.width / 2;
  const rise = deck.height + 2 - SADDLE_HEIGHT;
  const necklace = createParabola({from: [-towerX, SADDLE_HEIGHT, z], to: [towerX, SADDLE_HEIGHT, z], rise, pointCount: 19});
  const pylon = listPoints([towerX, SADDLE_HEIGHT, z], [towerX, SADDLE_HEIGHT, z]);
  addHungCurves(builder, CABLE, {deck, thickness: 0.36, from: [-towerX, SADDLE_HEIGHT], to: [towerX, SADDLE_HEIGHT], rise});
  builder.addTrim(() => builder.mirrorZ(() => necklace.forEach(([x, y]) => builder.addSphere(LAMP_GLASS, {radius: 0.24, x, y: y + 0.2, z}))));
  builder.mirrorX(() => {
    addHungCurves(builder, CABLE, {deck, thickness: 0.36, from: [towerX, SADDLE_HEIGHT], to: [length / 2 + 1, deck.height + 1], rise: -2.4});
    builder.mirrorZ(() => {
      addPedestal(builder, TOWER_GRANITE, {width: 3, depth: 1.3, height: deck.height + 1.8, x: length / 2 + 1.2, z: z + 0.4});
      for (const reach of [-length * 0.18, length * 0.18]) {
        const anchors = listPoints([towerX + reach * 0.35, deck.height, z], [towerX + reach, deck.height, z]);
        builder.addTrim(() => addStayCables(builder, CABLE, {pylon, anchors, count: 4}));
      }
    });
  });
}

export const brooklynBridge: Landmark = {
  site: 'span',
  length: [44, 68],
  deck: {height: 4, width: 8},
  build(builder, span) {
    addDeck(builder, TAN_STEEL, span);
    addTrussSpan(builder, TAN_STEEL, {...span, getHeight: () => -1.3, thickness: 0.26});
    builder.addBox(TIMBER, {width: span.length, height: 0.5, depth: 1.2, y: span.deck.height});
    builder.mirrorX(() => builder.addAtPose({x: span.length * TOWER_POSITION, yaw: 90}, () => addTower(builder, span.deck)));
    addCables(builder, span);
  },
};
