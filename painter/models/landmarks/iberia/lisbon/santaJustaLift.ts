import {createBuilding} from '@veduta/painter/models/archetypes';

export const santaJustaLift = createBuilding({
  palette: {wall: 0x8c949c, trim: 0xb4bcc4, roof: 0xc86c48, arch: 'pointed'},
  volumes: {
    shaft: [
      {x: 6, size: [5.6, 4.4], height: 4.4, tiers: 6, facade: 'arches', bays: 4},
      {height: 1.6, taper: 1.45},
      {height: 4, facade: 'arches', parapet: 'gallery'},
      {size: [5, 4], height: 3, facade: 'columns'},
      {size: [7, 5.6], height: 0.4, parapet: 'balustrade'},
    ],
    walkway: [
      {x: -3.4, y: 26, size: [14, 2.8], height: 1.6, facade: 'blindArches'},
      {height: 2.8, facade: 'columns', bays: 8, roof: {type: 'barrel', height: 0.8, color: 'wall'}},
    ],
    pier: [{x: -9, size: 2.2, height: 26, facade: 'lattice', rows: 9}],
    upperHouse: [{x: -13, z: -3, size: [7.6, 8], height: 16, color: 0xf0d890, facade: 'windows', roof: {type: 'hip', height: 2}}],
    house: [{x: -3.6, z: -3, size: [11, 7], height: 12, color: 0xf2e8dc, facade: 'windows', roof: {type: 'hip', height: 2.4, dormers: 1}}],
  },
});
