import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const basketballHallOfFame = createBuilding({
  palette: {wall: 0xd4d8dc, roof: 0xc0c8d0, accent: 0xf08030, material: 'metal'},
  volumes: {
    concourse: [{size: [38, 12], height: 4.4, facade: 'curtainWall', roof: {type: 'barrel', height: 3}}],
    globe: [{x: -3, z: 3, profile: listPoints([7, 0], [9.6, 4], [10.2, 8], [9, 12.6], [5.4, 16.4], [0, 18]), isSmooth: true}],
    spire: [
      {x: 14, z: 8, size: 1.8, plan: 'round', height: 27, taper: 0.3, color: 'white'},
      {part: 'sphere', height: 4.6, color: 'neon'},
    ],
  },
});

export const municipalGroup = createBuilding({
  palette: {wall: 0xe4dcc8, roof: 0x80a898},
  volumes: {
    halls: [{x: 12.6, repeat: 'x', size: [14, 16], height: 9, facade: 'pilasters', roof: {type: 'pediment', height: 2.8, ridge: 'z'}}],
    campanile: [
      {z: 4, size: 5, height: 27, facade: 'slits'},
      {height: 4.6, facade: 'clocks', parapet: 'gallery'},
      {size: 4.6, height: 5, facade: 'belfry', bays: 3},
      {size: 3.4, height: 1.4, roof: {type: 'pyramid', height: 3, color: 'wall'}},
    ],
  },
  features: [{type: 'portico', on: 'halls', size: [13.4, 8.4], columns: 8}],
});
