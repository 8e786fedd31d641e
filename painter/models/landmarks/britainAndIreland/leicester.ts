import {createBuilding} from '@veduta/painter/models/archetypes';

export const spaceCenter = createBuilding({
  floodlight: 0xa0c0ff,
  palette: {wall: 0xc8d0d8, roof: 0xc4dcec, accent: 0xa0c4dc, material: 'gloss'},
  volumes: {
    rocketTower: [
      {x: -7, z: 2, size: [12, 11], plan: 'round', height: 2.8, tiers: 4, shrink: 1.04, bulge: 0.09, color: 'roof'},
      {height: 2.8, tiers: 6, shrink: 0.95, bulge: 0.1, color: 'roof'},
      {height: 0, roof: {type: 'dome', height: 4.4}},
    ],
    serviceCore: [{x: -7, z: -4, size: 4.4, height: 27, facade: 'ribbons'}],
    galleries: [{x: 7, size: [20, 17], height: 5, facade: 'fins'}],
    planetarium: [{on: 'galleries', x: 2, part: 'geodesicDome', size: 10, height: 4.4, color: 'white'}],
  },
});

export const clockTower = createBuilding({
  apron: 'round',
  palette: {wall: 0xe0d0ac, roof: 0xc8b890, accent: 0xb89c78, arch: 'pointed'},
  volumes: {
    tower: [
      {size: 10, sides: 8, height: 1, taper: 0.85, facade: 'steps'},
      {size: 5.6, sides: 4, height: 4, facade: 'blindArches', bays: 2},
      {size: 4.2, height: 11, facade: 'blindArches', bays: 2, rows: 2, pattern: 'stripes'},
      {size: 4.8, height: 4.6, facade: 'clocks', parapet: 'gables', corners: 'pinnacles', roof: {type: 'spire', height: 10, sides: 8, ribs: 'trim'}, finial: 'cross'},
    ],
    benefactors: [
      {x: 2.8, y: 1, z: 2.8, yaw: 45, repeat: 4, size: 1.6, height: 4.2},
      {statue: 'figure', height: 3.8, color: 'trim'},
    ],
  },
});
