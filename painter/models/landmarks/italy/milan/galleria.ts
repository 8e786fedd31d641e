import {type Builder, createArch, createCircle, createRectangle, getCosine, getSine, type Landmark, liftOutline, liftPlan, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addBarrelRoof,
  addBlock,
  addColonnade,
  addCornice,
  addCupola,
  addDome,
  addDrum,
  addHipRoof,
  addRelief,
  addWindow,
  LIT_GLASS,
  PALE_STONE,
  TERRACOTTA,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const WARM_STONE: Surface = {color: 0xecd4a8, material: 'stone'};
const VAULT_GLASS: Surface = {color: 0x94c4d4, material: 'curtainWall', emission: 0.9};
const IRON_RIBS: Surface = {color: 0xe0e8e8, material: 'plaster', floodlight: 0};
const WINDOWS: WindowGridStyle = {shape: 'round', spacing: 2.1, storeyHeight: 3.4, fill: [0.42, 0.6], frame: PALE_STONE};

/** Two glazed streets cross between four blocks. */
const STREET = {width: 7, length: 26};
const BLOCK = {width: 9.5, height: 12, arcadeHeight: 4.6};
const DOME = {radius: 6.2, height: 6, y: 17.4};
const ARCH = {width: 14, height: 17, depth: 2.4};
const OPENING = {width: 6.2, height: 13.4};

function addCornerBlock(builder: Builder): void {
  const {width, height, arcadeHeight} = BLOCK;
  const plan = createRectangle(width, width);
  addBlock(builder, WARM_STONE, {plan, height: arcadeHeight, cornice: PALE_STONE, windows: {...WINDOWS, storeyHeight: arcadeHeight, fill: [0.66, 0.92], glass: LIT_GLASS}});
  addBlock(builder, WARM_STONE, {plan, height: height - arcadeHeight, cornice: PALE_STONE, piers: PALE_STONE, windows: WINDOWS, y: arcadeHeight});
  addHipRoof(builder, TERRACOTTA, {width, depth: width, height: 1.8, overhang: 0, y: height});
}

function addGlassRoofs(builder: Builder): void {
  const {radius, height, y} = DOME;
  for (const yaw of [0, 90]) addBarrelRoof(builder, VAULT_GLASS, {width: STREET.width, depth: STREET.length - 0.4, height: 3.4, ribs: IRON_RIBS, y: BLOCK.height, yaw});
  addDrum(builder, IRON_RIBS, {radius, height: y - BLOCK.height, sides: 16, glass: VAULT_GLASS, y: BLOCK.height});
  addDome(builder, VAULT_GLASS, {...DOME, ribs: IRON_RIBS, ribCount: 16});
  for (const latitude of [20, 40, 58]) {
    const ring = liftPlan(createCircle(radius * getCosine(latitude), 16), y + height * getSine(latitude));
    builder.addTrim(() => builder.addWire(IRON_RIBS, {path: ring, thickness: 0.2, isClosed: true}));
  }
  addCupola(builder, IRON_RIBS, {radius: 1.4, height: 1.3, roof: VAULT_GLASS, y: y + height - 0.3});
}

/** The triumphal arch towards the cathedral square, with two orders of paired columns. */
function addEntranceArch(builder: Builder): void {
  const {width, height, depth} = ARCH;
  addArcade(builder, WARM_STONE, {length: width, height, depth, count: 1, fill: [OPENING.width / width, OPENING.height / height]});
  addCornice(builder, PALE_STONE, {plan: createRectangle(width, depth), height: 0.7, projection: 0.7, y: height - 2.4});
  addCornice(builder, PALE_STONE, {plan: createRectangle(width, depth), y: height});
  builder.addExtrusion(PALE_STONE, {outline: createArch({width: 8, height: 2.4, shape: 'segmental'}), depth, y: height + 0.4});
  builder.addAtPose({z: depth / 2}, () => {
    builder.addFeature(() => builder.addWire(PALE_STONE, {path: liftOutline(createArch(OPENING)), thickness: 0.55}));
    addRelief(builder, PALE_STONE, {width: 7, height: 1.4, y: height - 1.5});
    builder.mirrorX(() => {
      builder.addBox(PALE_STONE, {width: 3.8, height: 0.7, depth: 1.7, x: 5.2, y: 7});
      for (const y of [0, 7.7]) {
        addColonnade(builder, PALE_STONE, {length: 2.7, count: 2, height: 7, columnRadius: 0.36, x: 5.2, y, z: 0.4});
        addWindow(builder, {width: 1.5, height: 4.6, shape: 'round', glass: LIT_GLASS, x: 5.2, y: y + 0.6});
      }
    });
  });
}

export const galleria: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffc878,
  build(builder) {
    const blockSpacing = STREET.width + BLOCK.width;
    builder.repeatAt(createRectangle(blockSpacing, blockSpacing), () => addCornerBlock(builder));
    addGlassRoofs(builder);
    builder.addAtPose({z: STREET.length / 2 + 0.8}, () => addEntranceArch(builder));
    builder.mirrorX(() => addArcade(builder, PALE_STONE, {length: STREET.width, height: BLOCK.height, depth: 1, count: 1, fill: [0.8, 0.9], x: STREET.length / 2 - 0.4, yaw: 90}));
    builder.repeatAround({count: 4, radius: 10}, () => builder.addLight({radius: 12, intensity: 3, y: 5}));
  },
};
