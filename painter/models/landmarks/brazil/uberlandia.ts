import {createBuilding} from '@veduta/painter/models/archetypes';

export const espiritoSantoChurch = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xc47850, roof: 0xb86040, material: 'concrete'},
  volumes: {
    church: [{x: -9, size: 18, sides: 24, height: 7, pattern: 'ashlar', roof: {type: 'pyramid', height: 4, size: 20, sides: 8}}],
    cloister: [{x: 5, z: -2, size: 13, sides: 16, thickness: 3.6, height: 4.6, facade: 'slits', roof: {type: 'hip', height: 1.4}}],
    hall: [{x: 15, z: 3, size: 10, sides: 8, height: 3, facade: 'stilts', color: 'wood', roof: {type: 'pyramid', height: 3, size: 12}}],
    bellTower: [{x: -18, z: 6, size: 3.4, plan: 'round', height: 13, pattern: 'ashlar', finial: 'cross'}],
  },
  features: [{type: 'portal', on: 'church', size: [2.2, 4.4], color: 'wood'}],
});
