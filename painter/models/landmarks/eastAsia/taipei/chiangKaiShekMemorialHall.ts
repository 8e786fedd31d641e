import {
  type Builder,
  createCircle,
  createEllipse,
  createRectangle,
  insetPolygon,
  type Landmark,
  listPoints,
  mirrorPolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addArcade,
  addCornice,
  addCurvedRoof,
  addDome,
  addPaintedFrieze,
  addPalaceTerraces,
  addUplights,
  addWindow,
  BRONZE,
  GOLD,
  LAWN,
  LIT_GLASS,
  MARBLE,
  PALE_STONE,
} from '@veduta/painter/models/parts';

const COBALT_TILE: Surface = {color: 0x2c4ca4, material: 'gloss'};
const FLOWER_BED: Surface = {color: 0xe04048, material: 'foliage'};
const ROOF_STYLE = {sides: 8, fascia: MARBLE, cornerLift: 0.6};

const TERRACE_HEIGHT = 1.7;
const HALL = {width: 13, height: 10};
/** The `[x, height]` of the gate's bays, from the centre outwards. */
const GATE_BAYS = listPoints([0, 7.6], [3.6, 6.2], [7.2, 4.8]);

/** White walls that lean inwards between four corner buttresses. */
function addChamber(builder: Builder): void {
  const plan = createRectangle(HALL.width, HALL.width);
  builder.addPrism(MARBLE, {plan: insetPolygon(plan, 0.4), height: HALL.height});
  builder.repeatAt(insetPolygon(plan, 1.2), () =>
    builder.addLoft(MARBLE, {plan: createRectangle(4.2, 4.2), rings: listPoints([0, 0], [HALL.height - 1.2, 0.8], [HALL.height - 0.6, 1.3])}),
  );
  addCornice(builder, MARBLE, {plan: insetPolygon(plan, 0.4), height: 0.8, y: HALL.height - 0.6});
  builder.forEachFacade(insetPolygon(plan, 0.4), ({index}) =>
    addWindow(builder, {width: 4, height: 7, shape: 'round', glass: index === 0 ? LIT_GLASS : BRONZE, frame: PALE_STONE}),
  );
  addUplights(builder, {plan});
}

function addOctagonalRoof(builder: Builder): void {
  const brackets = shadeSurface(MARBLE, 0.8);
  addPaintedFrieze(builder, MARBLE, {plan: createCircle(6.2, 8), height: 1.8, brackets});
  addCurvedRoof(builder, COBALT_TILE, {...ROOF_STYLE, width: 16.4, topWidth: 10, height: 1.7, y: 1.8});
  addPaintedFrieze(builder, MARBLE, {plan: createCircle(5.2, 8), height: 3, brackets, y: 3.2});
  addCurvedRoof(builder, COBALT_TILE, {...ROOF_STYLE, width: 13.8, height: 6, y: 6.2});
  addDome(builder, GOLD, {radius: 0.95, shape: 'bulbous', height: 2, y: 11.6});
}

/** The five arches of Liberty Square's gate, each under its own roof. */
function addGate(builder: Builder): void {
  for (const [x, height] of mirrorPolygon(GATE_BAYS)) {
    addArcade(builder, MARBLE, {length: 3.6, height, depth: 1.1, count: 1, fill: [0.62, 0.66], x});
    addCurvedRoof(builder, COBALT_TILE, {width: 7, depth: 3.8, height: 1.6, topWidth: 4.4, fascia: MARBLE, x, y: height, scale: 0.6});
    builder.addLight({radius: 6, intensity: 1.2, x, y: 1, z: 2.5});
  }
}

export const chiangKaiShekMemorialHall: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xfff0d8,
  maxHiddenFraction: 0.06,
  build(builder) {
    builder.addAtPose({z: -4}, () => {
      addPalaceTerraces(builder, MARBLE, {plan: createRectangle(17, 17), count: 3, height: TERRACE_HEIGHT, treadDepth: 1.6, stairWidth: 6.4});
      builder.addAtPose({y: TERRACE_HEIGHT * 3}, () => addChamber(builder));
      builder.addAtPose({y: TERRACE_HEIGHT * 3 + HALL.height}, () => addOctagonalRoof(builder));
    });
    builder.mirrorX(() => {
      builder.addBox(LAWN, {width: 7, height: 0.2, depth: 4, x: 7.8, z: 10.4});
      builder.addPrism(FLOWER_BED, {plan: createEllipse(5, 2.2, 12), height: 0.4, x: 7.8, z: 10.4});
    });
    builder.addAtPose({z: 14.4}, () => addGate(builder));
  },
};
