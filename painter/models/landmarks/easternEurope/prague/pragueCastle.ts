import {type Builder, createRectangle, type Landmark, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addBaroqueHelm,
  addBlock,
  addDome,
  addGothicNave,
  addGothicStage,
  addRange,
  addSpire,
  addTurret,
  addWindow,
  addWindowGrid,
  DARK_IRON,
  DARK_OPENING,
  GOLD,
  type GothicStyle,
  GREEN_COPPER,
  TERRACOTTA,
  WHITE_PAINT,
} from '@veduta/painter/models/parts';

const CATHEDRAL_STONE: Surface = {color: 0xbca88c, material: 'stone'};
const SPIRE_STONE: Surface = {color: 0x756c64, material: 'stone'};
const CATHEDRAL_ROOF: Surface = {color: 0x7c909c, material: 'roof'};
const GOTHIC: GothicStyle = {trim: shadeSurface(CATHEDRAL_STONE, 1.12), glass: {color: 0x3c4460, material: 'window', emission: 0.5}};

const NAVE = {width: 5.4, height: 16, length: 16, aisleWidth: 2.8, bayCount: 6, roofHeight: 5};
const WEST_TOWER = {width: 3.8, stageHeight: 8.4, spireHeight: 11, x: -9.5, z: 3.2};
const GREAT_TOWER = {width: 5.2, stageHeight: 13, x: 0.5, z: 5};
/** The palace's walls reach this far below the summit, down the slope. */
const PALACE_FOOTING = 3;
const PALACE_WINGS = [
  {color: 0xf8ecd0, width: 10, x: -10, z: 7.4, yaw: -22},
  {color: 0xf4dcb0, width: 12, x: 0, z: 9.4, yaw: 0},
  {color: 0xf4d4c4, width: 10, x: 10, z: 7, yaw: 28},
];

function addWestTower(builder: Builder): void {
  const {width, stageHeight, spireHeight} = WEST_TOWER;
  const stage = {...GOTHIC, plan: createRectangle(width, width), height: stageHeight, spacing: 3, buttressWidth: 0.9, hasGables: true};
  for (const index of [0, 1, 2]) addGothicStage(builder, CATHEDRAL_STONE, {...stage, y: index * stageHeight});
  addSpire(builder, SPIRE_STONE, {radius: 2.1, height: spireHeight, ribs: SPIRE_STONE, y: stageHeight * 3});
}

/** The Gothic south tower, with its gilded window and Baroque helm. */
function addGreatTower(builder: Builder): void {
  const {width, stageHeight} = GREAT_TOWER;
  const plan = createRectangle(width, width);
  const top = stageHeight * 2;
  addGothicStage(builder, CATHEDRAL_STONE, {...GOTHIC, plan, height: stageHeight, spacing: width, buttressWidth: 1.3});
  addBlock(builder, CATHEDRAL_STONE, {plan, height: stageHeight, cornice: GOTHIC.trim, y: stageHeight});
  builder.forEachFacade(plan, () => {
    addWindow(builder, {width: 2, height: 5.6, shape: 'pointed', glass: GOLD, frame: SPIRE_STONE, hasBars: true, y: stageHeight + 1});
    builder.addClock({radius: 1.1, dial: DARK_IRON, rim: GOLD, hands: GOLD, y: top - 4.4});
    addWindowGrid(builder, {width: width - 1.4, height: 2, spacing: 1, shape: 'round', glass: DARK_OPENING, y: top - 2.6});
  });
  builder.repeatAt(plan, () => {
    builder.addCylinder(GOTHIC.trim, {radius: 0.65, height: stageHeight + 0.6, sides: 8, y: stageHeight});
    addDome(builder, GREEN_COPPER, {radius: 0.95, shape: 'onion', finial: 'spike', y: top + 0.6});
  });
  addBaroqueHelm(builder, GREEN_COPPER, {radius: 2.9, y: top});
}

function addCathedral(builder: Builder): void {
  addGothicNave(builder, CATHEDRAL_STONE, {...GOTHIC, ...NAVE, roof: CATHEDRAL_ROOF, yaw: -90});
  addTurret(builder, GREEN_COPPER, {radius: 0.55, height: 3, capHeight: 5, x: 4, y: NAVE.height + NAVE.roofHeight - 1});
  builder.mirrorZ(() => builder.addAtPose({x: WEST_TOWER.x, z: WEST_TOWER.z}, () => addWestTower(builder)));
  builder.addAtPose({x: GREAT_TOWER.x, z: GREAT_TOWER.z}, () => addGreatTower(builder));
  builder.mirrorX(() => builder.addLight({radius: 18, intensity: 2.4, x: 7, y: 14, z: 10}));
}

export const pragueCastle: Landmark = {
  site: 'hilltop',
  hill: {height: 8, radius: 19, summitRadius: 13, cover: 'forest'},
  floodlight: 0xffd898,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: -2.5}, () => addCathedral(builder));
    for (const {color, ...wing} of PALACE_WINGS) {
      const walls = {depth: 4.2, height: 6.4 + PALACE_FOOTING, cornice: WHITE_PAINT, windows: {spacing: 1.25, frame: WHITE_PAINT, fill: [0.42, 0.5]}} as const;
      addRange(builder, {color, material: 'plaster'}, {...wing, ...walls, roof: TERRACOTTA, roofHeight: 2, y: -PALACE_FOOTING});
    }
  },
};
