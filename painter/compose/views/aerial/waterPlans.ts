import type {Town} from '@veduta/painter/compose/town/town';
import type {AerialPlan} from '@veduta/painter/compose/views/aerial/aerialPlan';
import {hasLandmarkBridge, hasOpenWater, hasRiver} from '@veduta/painter/compose/views/world/geography';
import {listPoints} from '@veduta/painter/models/kit';

/** Keeps the lake or the sea in a picture whose plan is about something else. */
export const DISTANT_COAST = listPoints([900, 420], [260, 470], [110, 560], [30, 700], [110, 900], [20, 1150], [150, 1600], [-60, 2400], [-500, 4000], [-2500, 7000]);

function isOnOpenWater(town: Town): boolean {
  return hasOpenWater(town) && !hasLandmarkBridge(town);
}

function isOnStrait(town: Town): boolean {
  // A strait leaves a mountain no land on the horizon.
  const hasBackdrop = town.landmarks.some(({landmark}) => landmark.site === 'backdrop');
  return hasLandmarkBridge(town) ? hasOpenWater(town) : town.terrain.coast && !hasBackdrop;
}

export const meander: AerialPlan = {
  id: 'meander',
  isSuitable: hasRiver,
  slots: listPoints([-24, 322], [40, 228], [100, 495]),
  channels: [
    [
      ...listPoints([-110, 90, 1], [-42, 185, 1], [-8, 235, 1], [48, 300, 1], [60, 400, 1], [10, 520, 1.15]),
      ...listPoints([-95, 660, 1.4], [-80, 860, 1.7], [140, 1200, 2.2], [120, 1800, 3], [-300, 3000, 4], [-300, 5000, 5]),
    ],
  ],
  coast: DISTANT_COAST,
  hills: listPoints([-150, 480, 150], [170, 720, 220], [-330, 1100, 280]),
  bridgePoint: [-4, 240],
  gridYaw: -28,
};

export const riverIsland: AerialPlan = {
  id: 'riverIsland',
  isSuitable: town => hasRiver(town) && !hasLandmarkBridge(town),
  slots: listPoints([-34, 345], [26, 250], [96, 540]),
  channels: [
    listPoints(
      [0, 90, 1.1],
      [8, 170, 1.1],
      [48, 215, 0.7],
      [68, 280, 0.7],
      [54, 360, 1],
      [56, 450, 1],
      [0, 580, 1.2],
      [-30, 760, 1.6],
      [110, 1100, 2],
      [40, 1800, 3],
      [500, 4000, 5],
    ),
    listPoints([8, 170, 0.7], [-14, 215, 0.6], [-6, 270, 0.6], [30, 320, 0.6], [54, 360, 0.8]),
  ],
  coast: DISTANT_COAST,
  hills: listPoints([-190, 620, 170], [200, 760, 200]),
  bridgePoint: [20, 220],
  gridYaw: -20,
};

export const riverLoop: AerialPlan = {
  id: 'riverLoop',
  // A landmark bridge finds room only at the frame's edge, so a town with better plans skips this one.
  isSuitable: town => hasRiver(town) && !(hasLandmarkBridge(town) && hasOpenWater(town)),
  slots: listPoints([-14, 325], [52, 470], [-84, 500]),
  channels: [
    listPoints(
      [-400, 150, 1],
      [-130, 190, 1],
      [-50, 218, 1],
      [14, 250, 1],
      [66, 310, 1],
      [104, 400, 1],
      [96, 520, 1.1],
      [10, 700, 1.4],
      [-60, 950, 1.8],
      [200, 1500, 2.4],
      [900, 2200, 3],
    ),
  ],
  coast: DISTANT_COAST,
  hills: listPoints([-40, 380, 120], [-160, 800, 240], [200, 520, 130]),
  bridgePoint: [20, 256],
  gridYaw: -34,
};

export const riverReach: AerialPlan = {
  id: 'riverReach',
  isSuitable: hasRiver,
  slots: listPoints([-36, 330], [72, 400], [-90, 560]),
  channels: [listPoints([4, 90, 1.15], [10, 220, 1.15], [22, 380, 1.15], [26, 600, 1.25], [-30, 900, 1.6], [-260, 1400, 2.4], [-200, 2400, 3.5], [400, 4500, 5])],
  coast: DISTANT_COAST,
  hills: listPoints([-170, 560, 180], [220, 740, 210]),
  bridgePoint: [12, 255],
  gridYaw: -14,
};

export const canals: AerialPlan = {
  id: 'canals',
  isSuitable: town => town.hasCanals,
  slots: listPoints([-30, 335], [72, 430], [-80, 520]),
  channels: [
    listPoints([-20, 90, 0.9], [8, 220, 0.9], [30, 330, 0.9], [10, 480, 1], [60, 700, 1.5], [0, 1200, 2.5], [300, 3000, 4]),
    listPoints([-200, 380, 0.45], [-70, 280, 0.45], [14, 255, 0.45], [90, 285, 0.45], [220, 400, 0.45]),
    listPoints([-30, 120, 0.4], [-38, 200, 0.4], [-70, 280, 0.4]),
    listPoints([-260, 560, 0.5], [-100, 430, 0.5], [20, 400, 0.5]),
  ],
  coast: DISTANT_COAST,
  hills: [],
  bridgePoint: [6, 215],
  gridYaw: -16,
};

export const bay: AerialPlan = {
  id: 'bay',
  isSuitable: isOnOpenWater,
  slots: listPoints([-34, 335], [60, 500], [-40, 232]),
  coast: listPoints([160, 60], [50, 180], [10, 260], [16, 360], [70, 440], [135, 490], [120, 580], [30, 700], [20, 950], [240, 1400], [100, 2200], [-1500, 4500]),
  river: listPoints([40, 400, 0.8], [-40, 440, 0.7], [-110, 520, 0.7], [-300, 600, 0.8]),
  hills: listPoints([-110, 520, 170], [-170, 950, 280]),
  gridYaw: -24,
};

export const shoreline: AerialPlan = {
  id: 'shoreline',
  isSuitable: isOnOpenWater,
  slots: listPoints([-28, 340], [-22, 222], [10, 520]),
  coast: listPoints([0, 60], [14, 190], [34, 300], [52, 450], [50, 700], [130, 950], [60, 1300], [220, 1900], [-100, 3200], [-1500, 6000]),
  river: listPoints([40, 268, 0.6], [-20, 272, 0.55], [-75, 300, 0.55], [-110, 420, 0.6], [-260, 620, 0.7]),
  hills: listPoints([-150, 560, 170], [-260, 1000, 260]),
  gridYaw: -12,
};

export const peninsula: AerialPlan = {
  id: 'peninsula',
  isSuitable: isOnOpenWater,
  slots: listPoints([-4, 325], [-78, 470], [44, 480]),
  coast: listPoints([-900, 420], [-160, 370], [-72, 310], [-34, 245], [12, 228], [50, 280], [76, 420], [110, 640], [260, 1000], [300, 1800], [-1400, 4000]),
  hills: listPoints([-30, 560, 170], [-120, 1000, 300]),
  gridYaw: -32,
};

export const harbor: AerialPlan = {
  id: 'harbor',
  isSuitable: isOnOpenWater,
  slots: listPoints([-26, 290], [46, 240], [-90, 500]),
  coast: listPoints([900, 700], [190, 560], [110, 500], [92, 400], [50, 335], [0, 370], [-10, 470], [-40, 600], [30, 780], [-60, 1050], [60, 1500], [-200, 2600], [-2500, 6000]),
  river: listPoints([50, 350, 0.7], [30, 280, 0.6], [8, 215, 0.6], [-40, 120, 0.6]),
  hills: listPoints([-140, 500, 150], [190, 440, 110]),
  gridYaw: -30,
};

export const strait: AerialPlan = {
  id: 'strait',
  isSeaway: true,
  isSuitable: isOnStrait,
  slots: listPoints([-44, 325], [84, 440], [-44, 235]),
  channels: [listPoints([40, 90, 3], [30, 190, 1.7], [18, 270, 1.1], [26, 340, 1.1], [34, 460, 1.7], [30, 640, 3.4], [0, 900, 7])],
  coast: listPoints([3000, 1200], [500, 860], [0, 760], [-500, 900], [-3000, 1200]),
  hills: listPoints([-150, 520, 150], [190, 580, 150]),
  bridgePoint: [18, 275],
  gridYaw: -26,
};

export const sound: AerialPlan = {
  id: 'sound',
  isSeaway: true,
  isSuitable: isOnStrait,
  slots: listPoints([-40, 335], [84, 430], [-30, 560]),
  channels: [listPoints([-60, 100, 4], [-30, 205, 2.2], [2, 280, 1.1], [22, 350, 1.1], [66, 480, 1.5], [190, 660, 3], [330, 900, 5])],
  coast: listPoints([2000, 600], [600, 600], [200, 700], [40, 950], [-150, 1500], [-1500, 4000]),
  hills: listPoints([-110, 600, 200], [150, 370, 90]),
  bridgePoint: [6, 300],
  gridYaw: -34,
};

export const inlet: AerialPlan = {
  id: 'inlet',
  isSeaway: true,
  isSuitable: town => isOnStrait(town) && hasLandmarkBridge(town),
  slots: listPoints([-50, 400], [70, 500], [-10, 600]),
  channels: [listPoints([0, 100, 5], [0, 170, 1.8], [4, 250, 1], [10, 310, 1], [44, 400, 1.3], [150, 440, 1.5], [400, 460, 2.5])],
  coast: DISTANT_COAST,
  hills: listPoints([-110, 560, 170]),
  bridgePoint: [4, 262],
  gridYaw: -22,
};

export const lagoon: AerialPlan = {
  id: 'lagoon',
  slots: listPoints([8, 285], [-84, 470], [84, 520]),
  coast: listPoints([-30, 60], [-44, 190], [-70, 290], [-52, 385], [20, 430], [120, 410], [300, 370], [900, 420]),
  hills: listPoints([-130, 620, 170], [190, 760, 220]),
  gridYaw: -24,
};

export const cove: AerialPlan = {
  id: 'cove',
  slots: listPoints([-6, 300], [90, 500], [-90, 520]),
  coast: listPoints([400, 150], [60, 185], [-30, 205], [-76, 270], [-78, 380], [-20, 470], [90, 450], [260, 520], [900, 700]),
  hills: listPoints([-150, 600, 170], [150, 800, 220]),
  gridYaw: -32,
};
