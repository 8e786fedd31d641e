import {createBuilding} from '@veduta/painter/models/archetypes';

export const radcliffeCamera = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe2c48c, roof: 0x8e9cac},
  volumes: {
    rotunda: [
      {size: 19, sides: 16, height: 6, facade: 'belfry', bays: 8, pattern: 'ashlar'},
      {size: 17.6, height: 9.5, facade: 'pairedColumns', rows: 2},
      {size: 18.6, height: 0.8, parapet: 'urns', roof: {type: 'concave', height: 1.6, size: 17}},
      {size: 12, height: 4.6, facade: 'pilasters', corners: 'urns', roof: {type: 'pointedDome', height: 7, size: 11.2, ribs: 'roof'}},
      {size: 2.4, sides: 8, height: 2.6, facade: 'belfry', roof: {type: 'bellDome', height: 2.2}, finial: 'spike'},
    ],
  },
});
