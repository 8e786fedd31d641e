import {type Builder, createRectangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addGlassTower, addTowerPod, LIMESTONE, type PodTier, STEEL, WHITE_PAINT} from '@veduta/painter/models/parts';

const ANODISED_GOLD: Surface = {color: 0xe8b850, material: 'gold', floodlight: 0x907850};
const SHAFT_STEEL: Surface = {color: 0x9c8470, material: 'metal'};
const BRONZE_GLASS: Surface = {color: 0x6c5030, material: 'window', emission: 0.9};

const PODIUM = {width: 13, height: 8};
const TURRET_BASE = 46;
const CABLE_COUNT = 12;
const TURRET: PodTier[] = [
  {surface: ANODISED_GOLD, height: 1.2, radii: [2.2, 4.2]},
  ...[4.2, 4.45, 4.7, 4.95].flatMap((radius): PodTier[] => [
    {surface: BRONZE_GLASS, height: 0.8, radii: [radius, radius + 0.1]},
    {surface: ANODISED_GOLD, height: 1.1, radii: [radius + 0.2, radius + 0.35]},
  ]),
  {surface: SHAFT_STEEL, height: 0.5, radii: [4.7, 3.4]},
  {surface: ANODISED_GOLD, height: 3.4, radii: [3, 3.2]},
  {surface: SHAFT_STEEL, height: 0.9, radii: [2.6, 1]},
  {surface: WHITE_PAINT, height: 6, radii: [0.6, 0.45]},
  {surface: WHITE_PAINT, height: 5, radii: [0.3, 0.14]},
];
const HEIGHT = 70.6;

/** Two families of straight cables cross to form a waisted net around the shaft. */
function addCableNet(builder: Builder): void {
  const cable = {from: [0, PODIUM.height, 5.6], to: [2.7, TURRET_BASE + 0.8, -2], thickness: 0.13} as const;
  builder.mirrorX(() => builder.repeatAround({count: CABLE_COUNT}, () => builder.addBeam(STEEL, cable)));
}

export const sydneyTower: Landmark = {
  site: 'ground',
  apron: 'plaza',
  maxHiddenFraction: 0.3,
  floodlight: 0x8888b0,
  build(builder) {
    const plan = createRectangle(PODIUM.width, PODIUM.width, 1.6);
    addGlassTower(builder, BRONZE_GLASS, {plan, height: PODIUM.height, spandrels: LIMESTONE, spandrelFraction: 0.45, mullions: LIMESTONE});
    builder.addCylinder(SHAFT_STEEL, {radius: 5.8, height: 0.4, y: PODIUM.height});
    builder.addCylinder(SHAFT_STEEL, {radius: 1.15, height: TURRET_BASE});
    addCableNet(builder);
    addTowerPod(builder, ANODISED_GOLD, {tiers: TURRET, y: TURRET_BASE});
    builder.repeatAround({count: 3, radius: 9, sweep: 160}, () => builder.addLight({radius: 13, intensity: 0.7, y: TURRET_BASE + 7}));
    builder.addBeacon({y: HEIGHT});
  },
};
