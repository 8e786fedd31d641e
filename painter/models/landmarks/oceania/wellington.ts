import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const beehive = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd8d4c8, roof: 0x806858, glass: 0x485868, material: 'concrete'},
  volumes: {
    executiveWing: [
      {size: 25, plan: 'round', height: 2.4},
      {size: 22, height: 5, facade: 'fins', roof: {type: 'slab', height: 0.6, color: 'wall'}},
      {size: 19, height: 2, tiers: 7, shrink: 0.93, facade: 'fins', roof: {type: 'slab', height: 0.35, color: 'wall'}},
      {size: 12, height: 1.6, taper: 0.85, color: 'roof'},
      {size: 6, height: 1.2, color: 'roof', flag: 'NZ'},
    ],
  },
});

export const cableCar = createBuilding({
  apron: 'garden',
  yaws: [0],
  palette: {wall: 0xd03030, roof: 0xe8e4dc, trim: 0xe8c890, material: 'gloss'},
  volumes: {
    hillside: [{outline: listPoints([-19, 0], [19, 0], [-11, 11], [-19, 11]), z: -2, depth: 13, facade: 'woods'}],
    trackBed: [{z: 2, outline: listPoints([-11, 10], [19, 0], [19, 0.3], [-11, 11.3]), depth: 5.4, color: 'granite'}],
    rails: [{z: 0.6, row: {count: 2, step: [0, 0, 2.8]}, path: listPoints([-11, 11.4, 0], [19, 0.4, 0]), thickness: 0.3, color: 'dark'}],
    car: [
      {y: 6.9, z: 2, row: {count: 3, step: [3.8, -1.35, 0]}, size: [3.8, 4.4], height: 3.2},
      {height: 2.6, facade: 'grid', rows: 1, bays: 2, roof: {type: 'barrel', height: 0.7, ridge: 'x'}},
    ],
    terminus: [{x: -15, y: 11, z: 2, size: 7, height: 5, facade: 'curtainWall', roof: {type: 'gable', height: 2}}],
    treeFerns: [{x: -8, y: 9.4, z: -5, row: {count: 4, step: [7, -2.55, 0]}, part: 'palm', height: 6}],
  },
});
