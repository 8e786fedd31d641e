import {createBuilding} from '@veduta/painter/models/archetypes';

export const parliamentBuildings = createBuilding({
  apron: 'garden',
  palette: {wall: 0xccc8bc, roof: 0x68b09c},
  volumes: {
    hall: [{size: [38, 9], height: 8, facade: 'arches', rows: 2, roof: {type: 'hip', height: 2.6, color: 0x707884}}],
    endPavilions: [
      {x: 17, repeat: 'x', size: [6, 11], height: 9, facade: 'arches', rows: 2},
      {size: 4, sides: 8, height: 1.6, roof: {type: 'dome', height: 2.4}, finial: 'spike'},
    ],
    center: [
      {z: 1, size: 12, height: 12, facade: 'arches', rows: 3, corners: 'cupolas'},
      {size: 7.6, sides: 8, height: 5, facade: 'arches', roof: {type: 'pointedDome', height: 5.4, ribs: 'roof'}},
      {size: 1.8, height: 2, facade: 'belfry'},
      {statue: 'figure', height: 3, color: 'gold'},
    ],
    entranceTowers: [{x: 4.4, z: 7.4, repeat: 'x', size: 2.8, sides: 8, height: 12.6, facade: 'slits', roof: {type: 'dome', height: 2}, finial: 'spike'}],
    fountain: [{z: 15, part: 'fountain', size: 6, height: 4}],
  },
  features: [
    {type: 'portal', on: 'center', size: [5, 7], y: 1.4},
    {type: 'stairs', on: 'center', size: [6, 1.4]},
  ],
});

export const empressHotel = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb8785c, trim: 0xe8dcc4, roof: 0x646c7c, material: 'brick'},
  volumes: {
    hotel: [
      {size: [34, 10], height: 6, facade: 'arches'},
      {height: 7, facade: 'windows', roof: {type: 'hip', height: 5, dormers: 1}},
    ],
    pavilions: [{x: 9, z: 3, repeat: 'x', size: [7, 8], height: 15, facade: 'windows', corners: 'pinnacles', roof: {type: 'pavilion', height: 7, dormers: 1}}],
    endTurrets: [{x: 17, z: 4.6, repeat: 'x', size: 4, sides: 8, height: 14, facade: 'windows', roof: {type: 'bellDome', height: 4, color: 'copper'}}],
    veranda: [{z: 6.6, size: [11, 3], height: 4, facade: 'arcade', color: 'trim', parapet: 'balustrade'}],
  },
});
