import {createBuilding} from '@veduta/painter/models/archetypes';

export const gedungSate = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfaf6ec, roof: 0x6c5c54, material: 'plaster'},
  volumes: {
    wings: [{size: [40, 9], height: 7.4, facade: 'loggia', rows: 2, roof: {type: 'hip', height: 3.6}}],
    tower: [
      {z: 1, size: 11, height: 12, facade: 'arches', rows: 3, corners: 'pinnacles'},
      {size: 7.4, height: 1.8, tiers: 3, shrink: 0.7, facade: 'grid', roof: {type: 'curvedHip', height: 1.6}, finial: 'rings'},
    ],
  },
});
