import {createBuilding} from '@veduta/painter/models/archetypes';

export const jeffersonMemorial = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf4f0e8, roof: 0xe8e8e2},
  volumes: {
    terrace: [{size: 29, plan: 'round', height: 2.4, taper: 0.8, facade: 'steps'}],
    rotunda: [
      {y: 2.4, size: 21, sides: 24, height: 8.4, facade: 'colonnade'},
      {size: 18, height: 2.4},
      {size: 16.6, height: 0.8, roof: {type: 'dome', height: 5}},
    ],
    portico: [{y: 2.4, z: 10, size: [13, 7], height: 8, facade: 'columns', bays: 8, roof: {type: 'pediment', height: 2.6, ridge: 'z'}}],
    podium: [{z: 10.6, size: [14, 7], height: 2.38}],
  },
  features: [{type: 'stairs', on: 'podium', size: [13, 2.4]}],
});
