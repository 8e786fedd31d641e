import {type Builder, createArch, createRectangle, type Landmark, liftOutline, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addAnimal,
  addArcade,
  addBlock,
  addColonnade,
  addCornice,
  addFigure,
  addHipRoof,
  addPedestal,
  addRelief,
  BELGIAN_FLAG,
  GREEN_COPPER,
  PALE_STONE,
  SLATE,
} from '@veduta/painter/models/parts';

const BLUESTONE: Surface = {color: 0xb8b8b4, material: 'stone'};
const ARCH_STONE: Surface = {color: 0xe2d8c2, material: 'stone'};
const MOSAIC: Surface = {color: 0xb85a40, material: 'plaster'};

const ARCH = {width: 24, depth: 4.6, height: 16};
const ARCH_PLAN = createRectangle(ARCH.width + 1.6, ARCH.depth);
const ATTIC_Y = 17.6;
const ROOF_Y = 20.4;
const WING = {radius: 9, height: 8, bayCount: 5};

function addTripleArch(builder: Builder): void {
  const {width, depth, height} = ARCH;
  addArcade(builder, ARCH_STONE, {length: width, height, depth, count: 3, fill: [0.64, 0.9]});
  builder.mirrorX(() => builder.addBox(ARCH_STONE, {width: 0.8, height, depth, x: width / 2 + 0.4}));
  addCornice(builder, PALE_STONE, {plan: ARCH_PLAN, height: ATTIC_Y - height, projection: 1.1, y: height});
  addBlock(builder, ARCH_STONE, {plan: ARCH_PLAN, height: ROOF_Y - ATTIC_Y, cornice: PALE_STONE, y: ATTIC_Y});
  addHipRoof(builder, {...SLATE, color: 0x8c9ca8}, {width, depth: depth - 1.6, height: 0.7, y: ROOF_Y});
  builder.repeatAlong({length: width, count: 3, z: depth / 2}, () => {
    builder.addFeature(() => builder.addWire(PALE_STONE, {path: liftOutline(createArch({width: 5.4, height: 14.6})), thickness: 0.4}));
    addRelief(builder, PALE_STONE, {width: 4.6, height: 1.7, y: ATTIC_Y + 0.3});
    builder.addLight({radius: 10, y: 5, z: -2});
  });
  builder.repeatAlong({length: width - 0.6, count: 3, includesEnds: true, z: depth / 2 + 0.6}, () => {
    addPedestal(builder, BLUESTONE, {width: 2.4, depth: 1.4, height: 4.6});
    addColonnade(builder, PALE_STONE, {length: 1.2, count: 2, height: height - 4.4, columnRadius: 0.45, y: 4.6});
    addFigure(builder, GREEN_COPPER, {height: 3, isRobed: true, y: ATTIC_Y});
  });
}

/** Brabant raising the national flag, behind four horses. */
function addChariotGroup(builder: Builder): void {
  addPedestal(builder, ARCH_STONE, {width: 8, depth: 4.4, height: 2.6});
  builder.addAtPose({y: 2.6}, () => {
    builder.repeatAlong({length: 7, count: 4, z: 0.7}, ({x}) => addAnimal(builder, GREEN_COPPER, {species: 'horse', height: 2.8, stance: 'walking', yaw: x * 7}));
    builder.addCylinder(GREEN_COPPER, {radius: 1.1, height: 2.2, z: -1.5});
    addFigure(builder, GREEN_COPPER, {height: 4.6, isRobed: true, leftArm: 'raised', y: 2, z: -1.5});
    builder.addExtrusion(GREEN_COPPER, {outline: listPoints([0, 0], [0, 4], [2.2, 3.6], [1.8, 2.4], [0.2, 2.6], [0.2, 0]), depth: 0.2, x: 0.6, y: 5.4, z: -1.4});
  });
}

/** A quarter circle of colonnade, with a mosaic frieze on its rear wall. */
function addWing(builder: Builder): void {
  const {radius, height, bayCount} = WING;
  builder.repeatAround({count: bayCount, radius, sweep: 60, yaw: 143}, index => {
    builder.addBox(ARCH_STONE, {width: 2.7, height, depth: 0.5, z: 0.9});
    builder.addFeature(() => builder.addPanel(MOSAIC, {width: 2.6, height: 4, y: 2.4, z: 0.65, yaw: 180}));
    builder.addBox(BLUESTONE, {width: 2.7, height: 2, depth: 2.6});
    addColonnade(builder, PALE_STONE, {length: 1.05, count: 2, height: height - 2, columnRadius: 0.27, y: 2, z: -0.9});
    builder.addBox(PALE_STONE, {width: 2.75, height: 1, depth: 2.7, y: height});
    if (index === bayCount - 1)
      addBlock(builder, ARCH_STONE, {plan: createRectangle(2.4, 3), height: height + 2, cornice: PALE_STONE, windows: {storeyHeight: 8, shape: 'round'}, x: 0.4});
  });
}

export const cinquantenaire: Landmark = {
  site: 'ground',
  floodlight: 0xffd498,
  maxHiddenFraction: 0.08,
  yaws: [0],
  build(builder) {
    addTripleArch(builder);
    builder.addAtPose({y: ROOF_Y}, () => addChariotGroup(builder));
    builder.mirrorX(() => builder.addAtPose({x: 12, z: WING.radius}, () => addWing(builder)));
    builder.addFeature(() =>
      builder.repeatAlong({length: 3.6, count: 3, y: 5.4, z: 2}, ({index}) =>
        builder.addBox({color: BELGIAN_FLAG[0][index], material: 'fabric'}, {width: 1.2, height: 7, depth: 0.1}),
      ),
    );
  },
};
