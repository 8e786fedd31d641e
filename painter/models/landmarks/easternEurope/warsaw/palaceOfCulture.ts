import {
  type Bay,
  type Builder,
  createRectangle,
  createTriangle,
  insetPolygon,
  type Landmark,
  listPoints,
  type Polygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBlock, addDrum, addPedestal, addPeristyle, addPinnacle, addUplights, LIT_GLASS, type WindowGridStyle} from '@veduta/painter/models/parts';

const CERAMIC_STONE: Surface = {color: 0xdcc8a4, material: 'stone'};
const ORNAMENT = shadeSurface(CERAMIC_STONE, 1.1);
const FLAT_ROOF: Surface = {color: 0x8c9894, material: 'roof'};
const SPIRE_METAL: Surface = {color: 0xb8a888, material: 'metal'};
const VIOLET_LIGHT = 0xc088ff;
const WINDOWS: WindowGridStyle = {spacing: 1.5, storeyHeight: 2.2, fill: [0.44, 0.66]};

const BASE = {width: 19, height: 10};
const SHAFT = {width: 12, height: 41};
const CORNER_TOWER = {width: 5, height: 11, spacing: 13.4};
const UPPER_SHAFT = {width: 8.8, height: 10};
const CLOCK_STAGE = {width: 6, height: 8};
const LANTERN_HEIGHT = 4;
const SPIRE_PROFILE = listPoints([1.7, 0], [0.8, 2], [0.6, 7], [1.1, 7.5], [0.5, 8.2], [0.14, 17]);
const WING = {width: 9, height: 6.6, x: 12.5, z: 8};

/** A ribbed square block, crowned by the spiky parapet of a Polish Renaissance town hall. */
function addCrownedBlock(builder: Builder, {width, height}: typeof BASE, y = 0): void {
  const plan = createRectangle(width, width);
  addBlock(builder, CERAMIC_STONE, {plan, height, cornice: ORNAMENT, piers: ORNAMENT, windows: WINDOWS, y});
  builder.addAtPose({y: y + height}, () => addParapet(builder, plan));
}

function addParapet(builder: Builder, plan: Polygon): void {
  builder.addPrism(FLAT_ROOF, {plan: insetPolygon(plan, 0.4), height: 0.2});
  builder.repeatAt(plan, () => addPinnacle(builder, ORNAMENT, {height: 2.6, radius: 0.5}));
  const addCrest = ({width}: Bay): void => builder.addExtrusion(ORNAMENT, {outline: createTriangle(width, 1.4), depth: 0.3});
  builder.addFeature(() => builder.forEachEdge(plan, edge => builder.repeatAlong({length: edge.width, spacing: 1.1}, addCrest)));
}

function addClockStage(builder: Builder): void {
  const {width, height} = CLOCK_STAGE;
  const plan = createRectangle(width, width);
  addBlock(builder, CERAMIC_STONE, {plan, height, cornice: ORNAMENT, decorateFacade: () => builder.addClock({radius: 2, y: 4.7})});
  builder.addAtPose({y: height}, () => {
    addParapet(builder, plan);
    addDrum(builder, CERAMIC_STONE, {radius: 2.1, height: LANTERN_HEIGHT, sides: 8, glass: LIT_GLASS});
    builder.addLathe(SPIRE_METAL, {profile: SPIRE_PROFILE, sides: 8, y: LANTERN_HEIGHT});
    builder.addBeacon({y: LANTERN_HEIGHT + 17.2});
  });
}

function addTower(builder: Builder): void {
  const shaftPlan = createRectangle(SHAFT.width, SHAFT.width);
  addCrownedBlock(builder, SHAFT);
  builder.repeatAt(insetPolygon(shaftPlan, 0.5), () => addPedestal(builder, CERAMIC_STONE, {width: 2.2, height: SHAFT.height - 4}));
  builder.repeatAt(createRectangle(CORNER_TOWER.spacing, CORNER_TOWER.spacing), () => addCrownedBlock(builder, CORNER_TOWER, BASE.height));
  addCrownedBlock(builder, UPPER_SHAFT, SHAFT.height);
  builder.addAtPose({y: SHAFT.height + UPPER_SHAFT.height}, () => addClockStage(builder));
}

export const palaceOfCulture: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: VIOLET_LIGHT,
  build(builder) {
    addCrownedBlock(builder, BASE);
    addTower(builder);
    builder.repeatAt(createRectangle(WING.x * 2, WING.z * 2), () => addCrownedBlock(builder, WING));
    addPeristyle(builder, ORNAMENT, {plan: createRectangle(12, 2), height: 7, spacing: 1.8, z: BASE.width / 2 + 1.2});
    addUplights(builder, {plan: createRectangle(32, 24), color: VIOLET_LIGHT});
  },
};
