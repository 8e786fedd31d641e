import {createBuilding} from '@veduta/painter/models/archetypes';

export const missionInn = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe8d0a8, roof: 0xc06440, accent: 0xe8b040, material: 'plaster'},
  volumes: {
    wings: [{size: [34, 22], plan: 'court', height: 10, facade: 'loggia', rows: 3, roof: {type: 'hip', height: 2.4}}],
    amistadDome: [
      {x: -12.6, z: -7, size: 8, height: 14, facade: 'arches', rows: 3, corners: 'pinnacles'},
      {size: 7, sides: 8, height: 3, facade: 'arches', roof: {type: 'dome', height: 4.4, pattern: 'checker', sides: 16}, finial: 'lantern'},
    ],
    carmelTower: [
      {x: 13, z: -7, size: 6, height: 16, facade: 'belfry', rows: 3, bays: 2, corners: 'urns', roof: {type: 'dome', height: 3.6, sides: 16, color: 0xd88850}, finial: 'cross'},
    ],
    campanario: [
      {z: 12, size: [10, 1.4], height: 4.6, facade: 'viaduct', bays: 3},
      {size: [7, 1.4], height: 3, facade: 'viaduct', bays: 3},
      {size: [3, 1.4], height: 2.4, facade: 'gate', roof: {type: 'barrel', height: 1, ridge: 'z', color: 'wall'}},
    ],
    palms: [{x: 5, z: 4, repeat: 'x', part: 'palm', height: 15, size: 6}],
  },
});
