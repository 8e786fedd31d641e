import {
  type Builder,
  createCircle,
  createRectangle,
  createTriangle,
  insetPolygon,
  interpolate,
  type Landmark,
  listPoints,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addBlock, addShapedMerlons, addUplights, DARK_OPENING, LIT_GLASS, TIMBER, WHITE_PAINT} from '@veduta/painter/models/parts';

const MUD_PLASTER: Surface = {color: 0xdcb07c, material: 'plaster'};
const PALE_MUD = shadeSurface(MUD_PLASTER, 1.1);

const PLAN = createRectangle(22, 16);
const WALL_HEIGHT = 8;
const TOWER = {radius: 3.5, topRadius: 2.3, height: 13.5};
const MERLONS = {outline: createTriangle(1, 1.1), spacing: 1.1};
const VENT = createTriangle(0.55, 0.65);

function addWatchtower(builder: Builder): void {
  const getRadius = (y: number): number => interpolate(TOWER.radius, TOWER.topRadius, y / TOWER.height);
  builder.addCylinder(MUD_PLASTER, TOWER);
  addShapedMerlons(builder, PALE_MUD, {...MERLONS, plan: createCircle(TOWER.topRadius + 0.05, 12), y: TOWER.height});
  builder.addFeature(() => {
    for (const y of [6.4, 10.6]) {
      builder.addCylinder(shadeSurface(MUD_PLASTER, 0.86), {radius: getRadius(y) + 0.1, height: 0.3, y});
      builder.repeatAround({count: 10, radius: getRadius(y + 1), y: y + 1}, () => builder.addShape(DARK_OPENING, {outline: VENT}));
    }
  });
}

function decorateWall(builder: Builder, length: number): void {
  builder.repeatAlong({length, spacing: 1.3, y: 6.4}, () => builder.addShape(DARK_OPENING, {outline: VENT}));
  builder.repeatAlong({length, spacing: 0.8, y: 5.6}, () => builder.addShape(shadeSurface(MUD_PLASTER, 0.8), {outline: VENT, roll: 180}));
  builder.repeatAlong({length, count: 4, y: 7.3}, () => builder.addBox(TIMBER, {width: 0.25, height: 0.2, depth: 2}));
}

function addGate(builder: Builder): void {
  builder.addBox(PALE_MUD, {width: 4.4, height: 5, depth: 0.7});
  builder.addPanel(shadeSurface(TIMBER, 0.6), {width: 2.8, height: 4, z: 0.35});
  builder.repeatAlong({length: 4.2, count: 3, y: 5.4}, () => builder.addExtrusion(PALE_MUD, {outline: createTriangle(1, 1.3), depth: 1.5}));
}

function addKeep(builder: Builder): void {
  const plan = createRectangle(5.4, 5.4);
  addBlock(builder, MUD_PLASTER, {plan, height: 14, windows: {storeyHeight: 3, fill: [0.25, 0.25], glass: LIT_GLASS, frame: WHITE_PAINT}});
  addShapedMerlons(builder, WHITE_PAINT, {...MERLONS, plan, y: 14});
}

export const masmak: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffbc70,
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    const courtyard = insetPolygon(PLAN, 3);
    builder.addPrism(MUD_PLASTER, {plan: PLAN, holes: [courtyard], height: WALL_HEIGHT});
    addShapedMerlons(builder, PALE_MUD, {...MERLONS, plan: PLAN, y: WALL_HEIGHT});
    builder.repeatAt(PLAN, () => addWatchtower(builder));
    builder.addFeature(() => builder.forEachFacade(PLAN, ({width}) => decorateWall(builder, width - 6)));
    builder.addAtPose({z: 8}, () => addGate(builder));
    builder.addAtPose({x: 1, z: -2.6}, () => addKeep(builder));
    builder.repeatAt(listPoints([-5, 2], [-6, 11], [14.4, 0]), () => addTree(builder, {species: 'datePalm', radius: 2.3}));
    addUplights(builder, {plan: PLAN});
  },
};
