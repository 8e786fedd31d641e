import {
  type Builder,
  createArch,
  createTriangle,
  interpolateTable,
  type Landmark,
  liftOutline,
  listPoints,
  movePolygon,
  PIER_BOTTOM,
  type Point2,
  type Point3,
  type Polygon,
  shadeSurface,
  type Span,
  type Surface,
} from '@veduta/painter/models/kit';
import {addArcade, addColonnade, addPediment, addWindow, MARBLE} from '@veduta/painter/models/parts';

const ISTRIAN_STONE: Surface = {color: 0xf6efe0, material: 'stone'};
const LEAD: Surface = {color: 0x94a4ac, material: 'roof'};
const SHOP_SHUTTER: Surface = {color: 0x4c6468, material: 'wood', floodlight: 0};

/** Of the landing above the banks. The steps fall from it to both ends. */
const CROWN_HEIGHT = 5.6;
const PORTICO = {width: 5, height: 6.6};
const SHOP = {count: 6, height: 4.4, depth: 2.2, z: 2.3};
const ABUTMENT_WIDTH = 2;
const SPRINGING_HEIGHT = -2.4;

function getStepHeight({length, deck}: Span, x: number): number {
  return interpolateTable(listPoints([PORTICO.width / 2, CROWN_HEIGHT], [length / 2, deck.height]), Math.abs(x));
}

function addSingleArch(builder: Builder, span: Span): void {
  const {length, deck} = span;
  const end = length / 2;
  const arch = movePolygon(createArch({width: length - ABUTMENT_WIDTH * 2, height: CROWN_HEIGHT - 1.2 - SPRINGING_HEIGHT, shape: 'segmental'}), 0, SPRINGING_HEIGHT);
  const walkway = [end, PORTICO.width / 2, -PORTICO.width / 2, -end].map((x): Point2 => [x, getStepHeight(span, x)]);
  builder.addExtrusion(ISTRIAN_STONE, {outline: listPoints([-end, PIER_BOTTOM], ...arch, [end, PIER_BOTTOM], ...walkway), depth: deck.width});
  builder.mirrorZ(() =>
    builder.addAtPose({z: deck.width / 2}, () => {
      builder.addWire(shadeSurface(ISTRIAN_STONE, 0.86), {path: liftOutline(arch), thickness: 0.6});
      for (const y of [0, 1.1]) builder.addWire(MARBLE, {path: liftOutline(walkway), thickness: 0.28, depth: 0.55, y});
      builder.addFeature(() => builder.repeatAlong({length, spacing: 0.6}, ({x}) => builder.addBox(MARBLE, {width: 0.24, height: 1.1, depth: 0.24, y: getStepHeight(span, x)})));
      builder.repeatAlong({length, count: 3}, () => builder.addLight({radius: 10, intensity: 1.6, y: 2, z: 3}));
    }),
  );
}

/** A row of arched shops that climbs from the end at +x to the portico. */
function addShopRow(builder: Builder, span: Span): void {
  const start = PORTICO.width / 2;
  const end = span.length / 2 - 0.8;
  const center = (start + end) / 2;
  const createSections = (outline: Polygon): Point3[][] => [start, end].map(x => outline.map(([z, y]): Point3 => [x, getStepHeight(span, x) + y, z]));
  builder.addSkin(ISTRIAN_STONE, {sections: createSections(createArch({width: SHOP.depth, height: SHOP.height, shape: 'flat'})), creaseAngle: 0});
  builder.addSkin(LEAD, {sections: createSections(createTriangle(SHOP.depth + 0.5, 0.9)), creaseAngle: 0, y: SHOP.height});
  builder.repeatAlong({length: end - start, count: SHOP.count, x: center}, ({x, width}) => {
    const arch = {width: width * 0.68, height: SHOP.height - 0.9, y: getStepHeight(span, center + x) + 0.2, z: SHOP.depth / 2};
    builder.mirrorZ(() => addWindow(builder, {...arch, shape: 'round', glass: SHOP_SHUTTER, frame: MARBLE}));
  });
}

function addCentralPortico(builder: Builder): void {
  const {width, height} = PORTICO;
  const depth = SHOP.depth + 0.5;
  addArcade(builder, ISTRIAN_STONE, {length: width, height, depth, count: 1, fill: [0.62, 0.84]});
  addColonnade(builder, MARBLE, {length: width - 0.9, count: 2, height, columnRadius: 0.3, z: depth / 2});
  addPediment(builder, MARBLE, {width: width + 0.8, depth: depth + 0.4, height: 1.7, roof: LEAD, y: height});
}

export const rialtoBridge: Landmark = {
  site: 'span',
  isHumped: true,
  isFootbridge: true,
  length: [30, 35],
  deck: {height: 1.2, width: 9.6},
  floodlight: 0xffd8a0,
  build(builder, span) {
    addSingleArch(builder, span);
    builder.mirrorZ(() =>
      builder.addAtPose({z: SHOP.z}, () => {
        builder.mirrorX(() => addShopRow(builder, span));
        builder.addAtPose({y: CROWN_HEIGHT}, () => addCentralPortico(builder));
      }),
    );
  },
};
