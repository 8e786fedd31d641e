import type {Town} from '@veduta/painter/compose/town/town';
import type {AerialPlan} from '@veduta/painter/compose/views/aerial/aerialPlan';
import {DISTANT_COAST} from '@veduta/painter/compose/views/aerial/waterPlans';
import {hasLandmarkBridge, hasSlopes, hasWater, needsWater} from '@veduta/painter/compose/views/world/geography';
import {createRing} from '@veduta/painter/compose/views/world/lines';
import {getCosine, getSine, listPoints, type Point2} from '@veduta/painter/models/kit';

const DISTANT_RIVER = listPoints([-700, 420, 1], [-200, 450, 1], [-70, 500, 1], [30, 610, 1.2], [10, 800, 1.6], [180, 1100, 2.2], [900, 1700, 3]);
const DISTANT_WATER = {river: DISTANT_RIVER, coast: DISTANT_COAST};

const STAR_CENTER: Point2 = [-6, 315];
const STAR_RADIUS = 50;

/** These plans keep the water in the distance, where a bridge or a leading landmark would be too small. */
function canLeadOnLand(town: Town): boolean {
  return !hasLandmarkBridge(town) && !needsWater(town.landmarks[0].landmark) && !town.hasCanals;
}

function createRadialAvenue(angle: number): Point2[] {
  return [STAR_RADIUS, 900].map(radius => [STAR_CENTER[0] + radius * getSine(angle), STAR_CENTER[1] + radius * getCosine(angle)]);
}

export const boulevard: AerialPlan = {
  id: 'boulevard',
  isSuitable: town => !hasWater(town),
  slots: listPoints([-16, 305], [42, 228], [92, 490]),
  avenues: [listPoints([-40, 120], [-14, 200], [8, 245], [38, 295], [42, 380], [-30, 520], [-20, 800], [120, 1300])],
  hills: listPoints([-150, 520, 160], [170, 760, 230]),
  gridYaw: -28,
};

export const grid: AerialPlan = {
  ...DISTANT_WATER,
  id: 'grid',
  isSuitable: canLeadOnLand,
  slots: listPoints([-30, 325], [66, 420], [-84, 520]),
  avenues: [listPoints([-2, 100], [150, 1850]), listPoints([-200, 278], [200, 243])],
  hills: listPoints([170, 640, 190], [-240, 900, 260]),
  gridYaw: -5,
};

export const star: AerialPlan = {
  ...DISTANT_WATER,
  id: 'star',
  isSuitable: town => canLeadOnLand(town) && town.size !== 'village',
  slots: [STAR_CENTER, [92, 480], [-90, 470]],
  avenues: [createRing(STAR_CENTER, STAR_RADIUS), ...[-32, 24, 80, 135, 188, 255].map(createRadialAvenue)],
  hills: listPoints([-220, 760, 220], [220, 820, 240]),
  gridYaw: -38,
};

export const commons: AerialPlan = {
  ...DISTANT_WATER,
  id: 'park',
  isSuitable: town => canLeadOnLand(town) && town.size === 'city',
  slots: listPoints([18, 335], [-66, 410], [96, 540]),
  parks: listPoints([-14, 250, 38]),
  avenues: [createRing([-14, 250], 43), listPoints([-40, 286], [-44, 380], [10, 520], [-60, 900])],
  hills: listPoints([150, 600, 190], [-220, 880, 250]),
  gridYaw: -18,
};

export const hillTown: AerialPlan = {
  ...DISTANT_WATER,
  id: 'hillTown',
  isSuitable: town => canLeadOnLand(town) && hasSlopes(town),
  slots: listPoints([-8, 335], [42, 232], [-96, 470]),
  avenues: [listPoints([-90, 170], [-30, 215], [30, 245], [72, 310], [90, 420], [190, 600])],
  hills: listPoints([-8, 345, 135], [200, 760, 220], [-260, 900, 260]),
  gridYaw: -36,
};

export const crossroads: AerialPlan = {
  id: 'crossroads',
  isSuitable: town => !hasWater(town),
  slots: listPoints([6, 330], [-46, 250], [96, 480]),
  avenues: [listPoints([70, 150], [6, 255], [-62, 345], [-130, 560], [-120, 1100]), listPoints([-50, 150], [6, 255], [66, 335], [70, 560], [220, 1100])],
  hills: listPoints([-20, 640, 190], [280, 1000, 260]),
  gridYaw: -40,
};

export const highStreet: AerialPlan = {
  id: 'highStreet',
  isSuitable: town => !hasWater(town),
  slots: listPoints([22, 300], [-64, 400], [80, 520]),
  avenues: [listPoints([120, 215], [30, 232], [-24, 275], [-20, 380], [50, 470], [10, 700], [-200, 1200])],
  parks: listPoints([-36, 215, 26]),
  hills: listPoints([-170, 600, 190], [200, 800, 220]),
  gridYaw: -22,
};
