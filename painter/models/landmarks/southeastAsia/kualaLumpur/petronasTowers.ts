import {type Builder, createRectangle, getCosine, getSine, type Landmark, listPoints, type Point2, rotatePlan, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addDome, addFountain, addGlassTower, GREEN_COPPER, LIT_GLASS, PALE_STONE} from '@veduta/painter/models/parts';

const STAINLESS_STEEL: Surface = {color: 0xe0e6ec, material: 'metal'};
const GREEN_GLASS: Surface = {color: 0x5c8898, material: 'curtainWall'};

const TOWER_X = 9.4;
const BRIDGE_HEIGHT = 31;
/** The setbacks, from the bottom up. */
const TIERS = [
  {radius: 5.4, y: 0, height: 43},
  {radius: 4.8, y: 43, height: 9},
  {radius: 4.1, y: 52, height: 6},
  {radius: 3.2, y: 58, height: 3.4},
  {radius: 2.4, y: 61.4, height: 2.6},
];
const PINNACLE_BASE = 64;

/** An eight-pointed star of two squares, with a round lobe in each inner corner. */
function createFloorPlan(radius: number): Point2[] {
  const sector = listPoints([0, 1], [13, 0.83], [22.5, 0.91], [32, 0.83]);
  const points = sector.map(([angle, distance]): Point2 => [radius * distance * getSine(angle), radius * distance * getCosine(angle)]);
  return sampleRange(8, (_fraction, index) => rotatePlan(points, index * 45)).flat();
}

/** A stepped cone, a ring ball and a mast. */
function addMast(builder: Builder): void {
  builder.addLathe(STAINLESS_STEEL, {profile: listPoints([1.9, 0], [1.7, 1.1], [1.3, 1.2], [1.1, 2.3], [0.8, 2.4], [0.35, 4.4], [0.1, 14])});
  builder.addSphere(STAINLESS_STEEL, {radius: 0.8, y: 5.6});
  builder.addBeacon({y: 14});
  builder.addLight({radius: 16, color: 0xf0f6ff, intensity: 3, x: 3, y: -2, z: 6});
}

function addTower(builder: Builder): void {
  for (const {radius, y, height} of TIERS) {
    const taper = listPoints([0, 1], [1, y === 0 ? 1 : 0.94]);
    addGlassTower(builder, GREEN_GLASS, {plan: createFloorPlan(radius), height, taper, storeyHeight: 1.4, spandrels: STAINLESS_STEEL, spandrelFraction: 0.48, y});
  }
  builder.addAtPose({y: PINNACLE_BASE}, () => addMast(builder));
}

/** Two decks, propped at the middle by an inverted V. */
function addSkybridge(builder: Builder): void {
  const halfSpan = TOWER_X - TIERS[0].radius + 0.7;
  addGlassTower(builder, GREEN_GLASS, {
    plan: createRectangle(halfSpan * 2, 1.5),
    height: 2.2,
    storeyHeight: 1.1,
    spandrels: STAINLESS_STEEL,
    spandrelFraction: 0.4,
    litFraction: 1,
    y: BRIDGE_HEIGHT,
  });
  builder.mirrorX(() => builder.addBeam(STAINLESS_STEEL, {from: [0, BRIDGE_HEIGHT, 0], to: [halfSpan, BRIDGE_HEIGHT - 10, 0], thickness: 0.55}));
}

export const petronasTowers: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xf0f6ff,
  yaws: [0],
  build(builder) {
    // The pair is turned towards the camera, so that the near tower does not hide the bridge.
    builder.addAtPose({z: -1.5, yaw: 18}, () => {
      builder.mirrorX(() => builder.addAtPose({x: TOWER_X}, () => addTower(builder)));
      addSkybridge(builder);
      addBlock(builder, PALE_STONE, {plan: createRectangle(14, 8, 1.5), height: 5, cornice: STAINLESS_STEEL, windows: {fill: [0.8, 0.55], glass: LIT_GLASS}});
      addDome(builder, GREEN_COPPER, {radius: 2.8, height: 1.6, ribs: STAINLESS_STEEL, y: 5});
      addFountain(builder, PALE_STONE, {radius: 3.2, z: 8});
    });
  },
};
