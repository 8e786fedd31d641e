import {type Builder, createArch, createRectangle, insetPolygon, type Landmark, liftOutline, listPoints, type Surface} from '@veduta/painter/models/kit';
import {
  addBarrelRoof,
  addBlock,
  addCupola,
  addMinaret,
  addOttomanDome,
  addUplights,
  addWindow,
  addWindowGrid,
  DARK_OPENING,
  LIMESTONE,
  LIT_GLASS,
  PALE_STONE,
  RED_BRICK,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const ROSE_PLASTER: Surface = {color: 0xe89880, material: 'plaster'};
const FADED_PLASTER: Surface = {color: 0xecb898, material: 'plaster'};
const LEAD: Surface = {color: 0x8494a4, material: 'roof'};
const WINDOWS: WindowGridStyle = {shape: 'round', spacing: 2.2, storeyHeight: 4, fill: [0.45, 0.55]};

const AISLES = {width: 28, depth: 21, height: 8.5};
const CORE = {width: 15.4, height: 18.5};
const DOME = {radius: 7.3, drumHeight: 2.4, rise: 4.8};
const BUTTRESS = {width: 3.2, depth: 5.6, height: 16, x: 6.6};
const MINARET = {height: 36, x: 17.2, z: 8};

/** One of the four buttress towers, which step down away from the dome. */
function addButtress(builder: Builder): void {
  const {width, depth, height} = BUTTRESS;
  builder.addExtrusion(FADED_PLASTER, {outline: createArch({width, height: height + 1.3}), depth});
  addBarrelRoof(builder, LEAD, {width: width + 0.4, depth: depth - 0.3, height: 1.8, y: height - 0.3});
  addWindow(builder, {width: 1.2, height: 2.4, shape: 'round', glass: DARK_OPENING, y: height - 2.6, z: depth / 2});
  builder.addBox(FADED_PLASTER, {width, height: 9.5, depth: 1.8, z: depth / 2 + 0.9});
  builder.addExtrusion(LEAD, {outline: listPoints([0, 0], [2, 0], [0, 1.8]), depth: width + 0.2, y: 9.5, z: depth / 2, yaw: -90});
}

/** The great arch between two buttresses, filled with rows of windows. */
function addTympanum(builder: Builder): void {
  const arch = createArch({width: 10, height: 7.4});
  builder.addFeature(() => builder.addWire(FADED_PLASTER, {path: liftOutline(arch), thickness: 0.9, depth: 1.6, y: 10}));
  addWindowGrid(builder, {...WINDOWS, width: 8.6, height: 2.8, spacing: 1.25, glass: LIT_GLASS, y: 10.6});
  addWindowGrid(builder, {...WINDOWS, width: 6.4, height: 3, spacing: 1.25, glass: LIT_GLASS, y: 13.2});
  builder.mirrorX(() => builder.addAtPose({x: BUTTRESS.x, z: BUTTRESS.depth / 2 - 0.4}, () => addButtress(builder)));
}

function addBasilica(builder: Builder): void {
  const aislePlan = createRectangle(AISLES.width, AISLES.depth);
  const corePlan = createRectangle(CORE.width, CORE.width);
  addBlock(builder, ROSE_PLASTER, {plan: aislePlan, height: AISLES.height, windows: WINDOWS});
  builder.addLoft(LEAD, {plan: aislePlan, rings: listPoints([AISLES.height, -0.3], [AISLES.height + 1.6, 3])});
  addBlock(builder, ROSE_PLASTER, {plan: corePlan, height: CORE.height, cornice: FADED_PLASTER});
  builder.addLoft(LEAD, {plan: corePlan, rings: listPoints([CORE.height, -0.4], [CORE.height + 0.7, 0.6])});
  addOttomanDome(builder, FADED_PLASTER, {...DOME, roof: LEAD, finial: 'crescent', y: CORE.height + 0.5});
  builder.repeatAround({count: 2, radius: CORE.width / 2}, () => addTympanum(builder));
  builder.mirrorX(() => {
    builder.addCylinder(ROSE_PLASTER, {radius: 6.1, height: 12, x: CORE.width / 2});
    addOttomanDome(builder, ROSE_PLASTER, {radius: 5.8, drumHeight: 2.2, rise: 3.8, roof: LEAD, x: CORE.width / 2, y: 12});
    builder.mirrorZ(() => addCupola(builder, ROSE_PLASTER, {radius: 2.3, height: 2, roof: LEAD, x: 11.4, y: AISLES.height, z: 7}));
  });
  addUplights(builder, {plan: insetPolygon(aislePlan, -2)});
}

export const hagiaSophia: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'garden',
  floodlight: 0xffc488,
  yaws: [0],
  build(builder) {
    addBasilica(builder);
    builder.repeatAlong({length: 9.6, count: 2, z: 13}, () => addCupola(builder, LIMESTONE, {radius: 2.2, height: 3.6, roof: LEAD}));
    // The south-east minaret is of red brick, and the other three are of stone.
    builder.repeatAt(createRectangle(MINARET.x * 2, MINARET.z * 2), index => {
      builder.addLoft(LIMESTONE, {plan: createRectangle(2.8, 2.8), rings: listPoints([0, 0], [8, 0], [11, 0.8])});
      addMinaret(builder, index === 1 ? RED_BRICK : PALE_STONE, {radius: 0.95, height: MINARET.height, balconyCount: 1, roof: LEAD});
    });
  },
};
