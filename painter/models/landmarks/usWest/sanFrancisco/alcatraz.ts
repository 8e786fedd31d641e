import {createBuilding} from '@veduta/painter/models/archetypes';

export const alcatraz = createBuilding({
  site: 'offshore',
  hill: {height: 6, cover: 'rock', summitRadius: 17},
  palette: {wall: 0xece4d0, roof: 0xb8b4ac},
  volumes: {
    cellhouse: [
      {size: [21, 9], height: 6.4, facade: 'pilasters'},
      {size: [17, 4], height: 1.4, facade: 'windows', roof: {type: 'hip', height: 0.8}},
    ],
    lighthouse: [
      {x: 12, z: 5, size: 2.4, sides: 8, height: 13, taper: 0.7, color: 'white', parapet: 'gallery'},
      {size: 1.4, height: 1.6, color: 'glass', roof: {type: 'pyramid', height: 1, color: 'dark'}, finial: 'beacon'},
    ],
    waterTower: [
      {x: -13.4, z: 2, size: 4.4, height: 9, taper: 0.8, facade: 'lattice', color: 'steel'},
      {size: 4.8, plan: 'round', height: 3.4, roof: {type: 'pyramid', height: 1.2}},
    ],
    barracks: [{x: 1, z: 8, size: [14, 4], height: 4.4, facade: 'windows', roof: {type: 'hip', height: 1.2, color: 0xb87058}}],
  },
});
