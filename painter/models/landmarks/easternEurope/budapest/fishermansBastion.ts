import {type Builder, createCircle, createRectangle, getCosine, getSine, type Landmark, type Point2, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {
  addArcade,
  addDrum,
  addEquestrian,
  addFinial,
  addGothicStage,
  addGothicTower,
  addLozengeRow,
  addPatternedRoof,
  addPedestal,
  addRailing,
  addSpire,
  addTurret,
  DARK_OPENING,
  FLAGSTONES,
  type GothicStyle,
  GREEN_COPPER,
  LIMESTONE,
  LIT_GLASS,
} from '@veduta/painter/models/parts';

const WHITE_LIMESTONE: Surface = {color: 0xf6eedc, material: 'stone'};
const CONE_STONE = shadeSurface(WHITE_LIMESTONE, 0.93);
const ORANGE_TILES: Surface = {color: 0xd8683c, material: 'tile'};
const YELLOW_TILES: Surface = {color: 0xf4cc68, material: 'tile'};
const TEAL_TILES: Surface = {color: 0x2f8c84, material: 'tile'};
const GOTHIC: GothicStyle = {trim: WHITE_LIMESTONE, glass: LIT_GLASS};

/** The rampart follows the summit's edge, and its wall reaches `footing` down the slope. */
const RAMPART = {radius: 11.4, footing: 5, galleryHeight: 3.6, sweep: 180, yaw: 20};
/** Seven towers, for the seven Magyar tribes. */
const TOWER_RADII = [1.5, 1.9, 1.4, 1.4, 3, 1.4, 1.8];
const MAIN_TOWER_INDEX = 4;
const CHURCH = {length: 12, depth: 6.4, height: 8.5, roofHeight: 7, x: 1, z: -4};
const STEEPLE_STAGES = [
  {plan: createRectangle(3.8, 3.8), height: 12, buttressWidth: 0.9},
  {plan: createCircle(2, 8), height: 5.5, buttressWidth: 0.4},
  {plan: createCircle(1.8, 8), height: 5, buttressWidth: 0.5, hasGables: true},
];

/** A round tower with an arcaded top storey under a banded stone cone. */
function addConicalTower(builder: Builder, radius: number, height: number): void {
  const coneProfile = sampleRange(7, (fraction): Point2 => [radius * 1.14 * (1 - fraction), radius * 3 * fraction]);
  builder.addCylinder(WHITE_LIMESTONE, {radius, height: height + RAMPART.footing - 2.8, y: -RAMPART.footing});
  addDrum(builder, WHITE_LIMESTONE, {radius, height: 2.8, sides: 10, glass: LIT_GLASS, y: height - 2.8});
  builder.addLathe(row => (row % 2 === 0 ? CONE_STONE : WHITE_LIMESTONE), {profile: coneProfile, y: height});
  addFinial(builder, WHITE_LIMESTONE, {height: 1.4, y: height + radius * 3 - 0.5});
}

function addMainTower(builder: Builder, radius: number): void {
  addDrum(builder, WHITE_LIMESTONE, {radius: radius + 0.4, height: 4.4, sides: 10, glass: DARK_OPENING});
  addConicalTower(builder, radius, 9);
  builder.mirrorX(() => addTurret(builder, WHITE_LIMESTONE, {radius: 0.7, height: 5, capHeight: 3, x: radius, y: 4.4, z: 0.8}));
}

function addGallery(builder: Builder, length: number): void {
  const {footing, galleryHeight} = RAMPART;
  builder.addBox(CONE_STONE, {width: length, height: footing + 0.5, depth: 1.8, y: -footing});
  addArcade(builder, WHITE_LIMESTONE, {length, height: galleryHeight - 0.5, depth: 1.2, count: 4, y: 0.5});
  addRailing(builder, WHITE_LIMESTONE, {length, thickness: 0.18, y: galleryHeight, z: 0.5});
  builder.addLight({radius: 8, intensity: 1.6, z: 3.5});
}

function addRampart(builder: Builder): void {
  const {radius, sweep, yaw} = RAMPART;
  const step = sweep / (TOWER_RADII.length - 1);
  builder.repeatAround({count: TOWER_RADII.length - 1, radius: radius * getCosine(step / 2), sweep: sweep - step, yaw}, () => addGallery(builder, 2 * radius * getSine(step / 2)));
  builder.repeatAround({count: TOWER_RADII.length, radius, sweep, yaw}, index => {
    if (index === MAIN_TOWER_INDEX) addMainTower(builder, TOWER_RADII[index]);
    else addConicalTower(builder, TOWER_RADII[index], 5.4);
  });
}

function decorateChurchRoof(builder: Builder, slopeLength: number): void {
  for (const index of [0, 1, 2]) {
    const row = {length: CHURCH.length, count: 6, height: slopeLength / 3, y: (slopeLength * index) / 3};
    addLozengeRow(builder, YELLOW_TILES, {...row, fill: 0.86});
    addLozengeRow(builder, TEAL_TILES, {...row, fill: 0.5, z: 0.1});
  }
}

function addMatthiasChurch(builder: Builder): void {
  const {length, depth, height, roofHeight} = CHURCH;
  const steeple = {x: -length / 2 - 0.6, z: 2};
  addGothicStage(builder, LIMESTONE, {...GOTHIC, plan: createRectangle(length, depth), height, spacing: 2.4, buttressWidth: 0.8});
  addPatternedRoof(builder, ORANGE_TILES, {length, depth, height: roofHeight, y: height, decorateSlope: slopeLength => decorateChurchRoof(builder, slopeLength)});
  const top = addGothicTower(builder, LIMESTONE, {...GOTHIC, ...steeple, spacing: 3, stages: STEEPLE_STAGES});
  addSpire(builder, LIMESTONE, {...steeple, radius: 1.8, height: 10, ribs: WHITE_LIMESTONE, finial: 'cross', y: top});
}

export const fishermansBastion: Landmark = {
  site: 'hilltop',
  hill: {height: 6.5, radius: 16.5, summitRadius: 10.4, cover: 'forest'},
  floodlight: 0xffd8a0,
  yaws: [0],
  build(builder) {
    builder.addCylinder(FLAGSTONES, {radius: RAMPART.radius - 0.6, height: 0.2});
    addRampart(builder);
    builder.addAtPose({x: CHURCH.x, z: CHURCH.z}, () => addMatthiasChurch(builder));
    addPedestal(builder, WHITE_LIMESTONE, {width: 2.8, depth: 1.6, height: 3.4, z: 4});
    addEquestrian(builder, GREEN_COPPER, {height: 3.8, y: 3.4, z: 4, yaw: 90});
  },
};
