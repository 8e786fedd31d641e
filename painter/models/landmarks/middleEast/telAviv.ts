import {createBuilding} from '@veduta/painter/models/archetypes';

export const azrieliCenter = createBuilding({
  palette: {wall: 0xf0f2f4, glass: 0x4074b0, material: 'concrete'},
  volumes: {
    mall: [{size: [32, 22], plan: 'rounded', height: 4, facade: 'ribbons'}],
    roundTower: [{x: -9, z: 3, size: 11, plan: 'round', height: 46, facade: 'grid'}],
    triangularTower: [{x: 1, z: -5, size: 12, plan: 'triangle', height: 41, facade: 'grid'}],
    squareTower: [{x: 11, z: 2, size: 8.6, height: 35, facade: 'grid'}],
  },
});

export const jaffaClockTower = createBuilding({
  palette: {wall: 0xe0c898, roof: 0x68988c, arch: 'pointed'},
  volumes: {
    tower: [
      {size: 5.6, height: 6.4, tiers: 3, shrink: 0.96, facade: 'arches', bays: 2, pattern: 'ashlar'},
      {height: 4.6, facade: 'clocks', roof: {type: 'concave', height: 2}},
      {size: 2.8, height: 2, color: 'roof', facade: 'belfry', roof: {type: 'bellDome', height: 2.4}},
    ],
    palms: [{x: 7, repeat: 'x', part: 'palm', height: 11}],
  },
});
