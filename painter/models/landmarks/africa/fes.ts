import {createBuilding} from '@veduta/painter/models/archetypes';

export const blueGate = createBuilding({
  palette: {wall: 0xe4cca0, accent: 0x88b8e0, roof: 0x389070, arch: 'pointed'},
  volumes: {
    walls: [
      {size: [22, 4], height: 11, facade: 'gate', bays: 3, color: 0x3c70c0},
      {height: 3.6, color: 0x3c70c0, pattern: 'speckle'},
      {height: 1, parapet: 'battlements'},
    ],
    flanks: [{x: 13.6, repeat: 'x', size: [5.4, 5], height: 12, pattern: 'ashlar', parapet: 'battlements'}],
    minaret: [
      {x: 3, z: -11, size: 4.4, height: 21, facade: 'blindArches', rows: 3},
      {height: 2, color: 'roof', parapet: 'battlements'},
      {size: 2, height: 3, roof: {type: 'dome', height: 1.2}, finial: 'rings'},
    ],
  },
});
