import {
  type Bay,
  type Builder,
  createCircle,
  createRectangle,
  createTriangle,
  interpolate,
  type Landmark,
  listPoints,
  mirrorPolygon,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {
  addFigure,
  addGothicTower,
  addPedestal,
  addSpire,
  addStairs,
  addStatuette,
  addUplights,
  addWindow,
  BRONZE,
  GOLD,
  type GothicStyle,
  MARBLE,
} from '@veduta/painter/models/parts';

const CANDOGLIA_MARBLE: Surface = {color: 0xf2e2d6, material: 'stone'};
const ROOF_SLABS: Surface = {color: 0xd4ccc8, material: 'stone'};
const GOTHIC: GothicStyle = {trim: MARBLE, glass: {color: 0x48507c, material: 'window', emission: 0.8}};
const WINDOW = {glass: GOTHIC.glass, frame: MARBLE, hasBars: true};

const LENGTH = 29;
const BAY_COUNT = 7;
/** The five aisles step up to the nave. */
const VESSELS = [
  {width: 28, height: 14},
  {width: 18, height: 18.5},
  {width: 8, height: 23},
];
const FACADE = {width: 29, eaveHeight: 16, apexHeight: 28, depth: 1.4};
const BUTTRESS_OFFSETS = [3.9, 9, 14];
const SPIRE_PROFILE = listPoints([0.55, 0], [0.5, 1.8], [0.72, 2], [0.36, 2.6], [0.32, 3.6], [0.48, 3.8], [0.1, 6.4]);
const CROSSING_Z = -7;
const LANTERN_STAGES = [
  {plan: createCircle(4.2, 8), height: 7, buttressWidth: 1.2, hasGables: true},
  {plan: createCircle(1.7, 8), height: 8, buttressWidth: 0.55},
  {plan: createCircle(1.05, 8), height: 6, buttressWidth: 0.4},
];

/** Every spire carries a saint. */
function addSaintSpire(builder: Builder, y: number): void {
  builder.addLathe(MARBLE, {profile: SPIRE_PROFILE, sides: 4, y});
  addStatuette(builder, MARBLE, {height: 1.2, y: y + 6.1});
}

function addCresting(builder: Builder, length: number, getY: (x: number) => number): void {
  const addGablet = ({x, width}: Bay): void => builder.addExtrusion(MARBLE, {outline: createTriangle(width * 1.2, 2.4), depth: 0.3, y: getY(x) - 0.5});
  builder.addFeature(() => builder.repeatAlong({length, spacing: 0.9}, addGablet));
}

function addVessel(builder: Builder, {width, height}: (typeof VESSELS)[number], sillHeight: number): void {
  builder.addBox(CANDOGLIA_MARBLE, {width, height, depth: LENGTH});
  builder.addExtrusion(ROOF_SLABS, {outline: createTriangle(width, 1.6), depth: LENGTH, y: height});
  builder.repeatAround({count: 2, radius: width / 2, yaw: 90}, () => {
    addCresting(builder, LENGTH, () => height - 0.4);
    builder.repeatAlong({length: LENGTH, count: BAY_COUNT}, () => addWindow(builder, {...WINDOW, shape: 'pointed', width: 1.6, height: height - sillHeight - 1.2, y: sillHeight}));
    builder.repeatAlong({length: LENGTH - 1, count: BAY_COUNT, includesEnds: true}, () => {
      builder.addBox(MARBLE, {width: 1, height, depth: 1.5});
      addSaintSpire(builder, height);
    });
  });
}

function getGableHeight(x: number): number {
  return interpolate(FACADE.apexHeight, FACADE.eaveHeight, Math.abs(x) / (FACADE.width / 2));
}

/** A pedimented door and a round-headed window, with a Gothic window above where the gable has room. */
function addFacadeBay(builder: Builder, scale: number, hasLancet: boolean): void {
  builder.addAtPose({scale}, () => {
    addWindow(builder, {width: 2, height: 4.2, glass: BRONZE, frame: MARBLE, y: 0.6});
    addWindow(builder, {...WINDOW, shape: 'round', width: 1.6, height: 3.2, y: 7.8});
    builder.addFeature(() => [5.3, 11.3].forEach(y => builder.addExtrusion(MARBLE, {outline: createTriangle(3, 1), depth: 0.9, y})));
    if (hasLancet) addWindow(builder, {...WINDOW, shape: 'pointed', width: 2, height: 4.2, y: 13.6});
  });
}

function addWestFront(builder: Builder): void {
  const {width, eaveHeight, apexHeight, depth} = FACADE;
  builder.addExtrusion(CANDOGLIA_MARBLE, {outline: mirrorPolygon(listPoints([width / 2, 0], [width / 2, eaveHeight], [0, apexHeight])), depth, z: -depth / 2});
  addCresting(builder, width, getGableHeight);
  addFacadeBay(builder, 1.32, true);
  builder.mirrorX(() => {
    builder.addAtPose({x: 6.45}, () => addFacadeBay(builder, 1.05, true));
    builder.addAtPose({x: 11.5}, () => addFacadeBay(builder, 1.05, false));
    for (const x of BUTTRESS_OFFSETS) {
      const height = getGableHeight(x) + 1.4;
      addPedestal(builder, MARBLE, {width: 1.5, height, x});
      for (const y of [3.6, 8.6, 13.6]) addStatuette(builder, shadeSurface(CANDOGLIA_MARBLE, 0.84), {height: 2.2, x, y, z: 0.85});
      builder.addAtPose({x, y: height, scale: 1.2}, () => addSaintSpire(builder, 0));
    }
  });
  addStairs(builder, ROOF_SLABS, {width, height: 0.7, depth: 2.4});
}

/** The lantern and the great spire, under the gilded Madonnina. */
function addGreatSpire(builder: Builder): void {
  const top = addGothicTower(builder, CANDOGLIA_MARBLE, {...GOTHIC, spacing: 3, stages: LANTERN_STAGES});
  builder.repeatAround({count: 8, yaw: 22.5}, () => builder.addWire(MARBLE, {path: listPoints([0, 7, 4], [0, 8.6, 2.5], [0, 12, 1.7]), thickness: 0.36}));
  addSpire(builder, MARBLE, {radius: 1.1, height: 6.5, y: top});
  addFigure(builder, {...GOLD, floodlight: 0xffffff}, {height: 4.4, isRobed: true, leftArm: 'staff', rightArm: 'staff', y: top + 5.4});
  builder.addLight({radius: 9, intensity: 3, y: top + 7, z: 3});
}

export const duomo: Landmark = {
  site: 'ground',
  isSacred: true,
  apron: 'plaza',
  floodlight: 0xf4e8dc,
  maxHiddenFraction: 0.1,
  yaws: [0],
  build(builder) {
    VESSELS.forEach((vessel, index) => addVessel(builder, vessel, index === 0 ? 3 : VESSELS[index - 1].height + 1));
    builder.addAtPose({z: LENGTH / 2 + FACADE.depth}, () => addWestFront(builder));
    builder.addAtPose({y: VESSELS[2].height, z: CROSSING_Z}, () => addGreatSpire(builder));
    addUplights(builder, {plan: createRectangle(FACADE.width, LENGTH + 4), color: 0xfff0dc});
  },
};
