import {type Builder, type Color, createCircle, type Landmark, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addGlassTower, addPodHalo, addTowerPod, type PodTier} from '@veduta/painter/models/parts';

const SHAFT_LIGHT: Color = 0xb070ff;
const SHAFT_CONCRETE: Surface = {color: 0xe4e0d8, material: 'concrete'};
const ALUMINIUM: Surface = {color: 0xd4dce4, material: 'metal', floodlight: 0x70b8ff};
const TEAL_GLASS: Surface = {color: 0x3c7488, material: 'window', emission: 0.8};

const SHAFT = {radius: 1.9, height: 42};
const LEG_COUNT = 8;
/** From the refuge floors, through the main observation level and the restaurants, to the Sky Deck. */
const POD: PodTier[] = [
  {surface: ALUMINIUM, height: 1.4, radii: [SHAFT.radius, 2.8]},
  {surface: ALUMINIUM, height: 2, radii: [2.8, 2.8]},
  {surface: TEAL_GLASS, height: 0.7, radii: [2.7, 2.7]},
  {surface: ALUMINIUM, height: 2, radii: [2.8, 2.8]},
  {surface: ALUMINIUM, height: 1.2, radii: [2.8, 4]},
  {surface: TEAL_GLASS, height: 2, radii: [4, 5]},
  {surface: ALUMINIUM, height: 0.6, radii: [5.2, 5.3]},
  {surface: TEAL_GLASS, height: 1.5, radii: [5.1, 4.7]},
  {surface: ALUMINIUM, height: 1.2, radii: [4.9, 2.8]},
  {surface: TEAL_GLASS, height: 2.6, radii: [2.5, 2.5]},
  {surface: ALUMINIUM, height: 1, radii: [2.6, 3]},
  {surface: TEAL_GLASS, height: 1.2, radii: [2.9, 3.1]},
  {surface: ALUMINIUM, height: 2.2, radii: [3.2, 1]},
];
const HALO_HEIGHT = 52.4;
const MAST = {y: 61, sectionHeight: 5, radii: [0.85, 0.6, 0.38, 0.18]};

/** Eight raking legs meet the shaft at a collar. */
function addBase(builder: Builder): void {
  addGlassTower(builder, TEAL_GLASS, {plan: createCircle(4, 16), height: 3.6, spandrels: SHAFT_CONCRETE});
  builder.repeatAround({count: LEG_COUNT}, () => builder.addTube(SHAFT_CONCRETE, {path: listPoints([0, 0, 5.2], [0, 12, SHAFT.radius]), radius: 0.5}));
  builder.addCylinder(SHAFT_CONCRETE, {radius: 2.6, topRadius: 2.3, height: 1.8, y: 11});
}

function addMast(builder: Builder): void {
  MAST.radii.forEach((radius, index) => {
    const y = MAST.y + index * MAST.sectionHeight;
    builder.addCylinder(ALUMINIUM, {radius, height: MAST.sectionHeight, y});
    builder.addCylinder(ALUMINIUM, {radius: radius + 0.55, height: 0.3, y});
  });
  builder.addBeacon({y: MAST.y + MAST.radii.length * MAST.sectionHeight});
}

export const skyTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: SHAFT_LIGHT,
  build(builder) {
    addBase(builder);
    builder.addCylinder(SHAFT_CONCRETE, SHAFT);
    builder.addFeature(() =>
      builder.repeatAround({count: 4, radius: SHAFT.radius}, () => builder.addBox(TEAL_GLASS, {width: 0.45, height: SHAFT.height - 13, depth: 0.16, y: 13})),
    );
    addTowerPod(builder, ALUMINIUM, {tiers: POD, y: SHAFT.height});
    addPodHalo(builder, ALUMINIUM, {radius: 6.7, width: 0.6, spokeCount: 16, y: HALO_HEIGHT});
    addMast(builder);
    for (const y of [8, 34, 64]) builder.addLight({radius: 14, color: SHAFT_LIGHT, x: 4, y, z: 5});
  },
};
