import {type Builder, createCircle, createRectangle, insetPolygon, type Landmark, type Polygon, type Surface} from '@veduta/painter/models/kit';
import {
  addBalcony,
  addBalustrade,
  addBand,
  addBlock,
  addCornice,
  addCupola,
  addDrum,
  addFinial,
  addHipRoof,
  addPeristyle,
  addPinnacle,
  addPortal,
  addPortico,
  addUplights,
  addWindowGrid,
  GREEN_COPPER,
  LIT_GLASS,
  PALE_STONE,
  TERRACOTTA,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const OCHRE_STUCCO: Surface = {color: 0xf6d088, material: 'plaster'};
const WINDOWS: WindowGridStyle = {spacing: 1.7, storeyHeight: 2.2, fill: [0.46, 0.56], frame: PALE_STONE};

const BASE = {width: 22, depth: 13, height: 7.6};
const SHAFT = {width: 8, height: 28, z: 2.8};
const BELVEDERE = {width: 5.8, height: 5.4};

function addPinnacledParapet(builder: Builder, plan: Polygon, y: number): void {
  addCornice(builder, PALE_STONE, {plan, projection: 0.45, y: y - 0.45});
  addBalustrade(builder, PALE_STONE, {plan, y});
  builder.repeatAt(plan, () => addPinnacle(builder, PALE_STONE, {height: 2.6, y}));
}

function addBase(builder: Builder): void {
  const plan = createRectangle(BASE.width, BASE.depth);
  addBlock(builder, OCHRE_STUCCO, {plan, height: BASE.height, windows: {...WINDOWS, shape: 'round', spacing: 2.2, storeyHeight: 3.4, fill: [0.5, 0.66]}});
  addPinnacledParapet(builder, plan, BASE.height);
  addHipRoof(builder, TERRACOTTA, {width: BASE.width - 1.6, depth: BASE.depth - 1.6, height: 2, y: BASE.height});
  addUplights(builder, {plan});
}

function addShaft(builder: Builder): void {
  const plan = createRectangle(SHAFT.width, SHAFT.width);
  builder.addPrism(OCHRE_STUCCO, {plan, height: SHAFT.height});
  builder.repeatAt(insetPolygon(plan, 0.3), () => builder.addBox(PALE_STONE, {width: 0.8, height: SHAFT.height, depth: 0.8}));
  builder.forEachFacade(plan, () => {
    addWindowGrid(builder, {...WINDOWS, width: 5.6, height: 14, y: 8.6});
    addWindowGrid(builder, {...WINDOWS, width: 5.6, height: 4.2, storeyHeight: 4, fill: [0.55, 0.7], shape: 'round', y: 23.3});
    addBalcony(builder, PALE_STONE, {width: 5.6, y: 23.6});
  });
  addBand(builder, PALE_STONE, {plan, height: 0.4, projection: 0.3, y: 22.8});
  addPinnacledParapet(builder, plan, SHAFT.height);
  builder.addAtPose({z: SHAFT.width / 2}, () => {
    addPortal(builder, PALE_STONE, {width: 3.4, height: 4.8, door: LIT_GLASS});
    addPortico(builder, PALE_STONE, {width: 5.4, depth: 0.9, height: 5.4, count: 2});
  });
}

/** Diminishing stages, after the Giralda in Seville. */
function addCrown(builder: Builder): void {
  const plan = createRectangle(BELVEDERE.width, BELVEDERE.width);
  addBlock(builder, OCHRE_STUCCO, {plan, height: BELVEDERE.height, piers: PALE_STONE, windows: {shape: 'round', storeyHeight: 4.6, glass: LIT_GLASS}});
  addPinnacledParapet(builder, plan, BELVEDERE.height);
  builder.addAtPose({y: BELVEDERE.height}, () => {
    addDrum(builder, OCHRE_STUCCO, {radius: 1.9, height: 4.4, sides: 8, glass: LIT_GLASS});
    addPeristyle(builder, PALE_STONE, {plan: createCircle(2.1, 8), height: 4.6, columnRadius: 0.2, spacing: 2});
    builder.repeatAt(createCircle(2.1, 8), () => addPinnacle(builder, PALE_STONE, {height: 1.3, y: 4.6}));
    addCupola(builder, PALE_STONE, {radius: 1.4, height: 2.4, roof: GREEN_COPPER, shape: 'pointed', y: 4.6});
    addFinial(builder, GREEN_COPPER, {height: 3.6, y: 8.5});
  });
}

export const freedomTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xd8b888,
  build(builder) {
    addBase(builder);
    builder.addAtPose({z: SHAFT.z}, () => addShaft(builder));
    builder.addAtPose({y: SHAFT.height, z: SHAFT.z}, () => addCrown(builder));
  },
};
