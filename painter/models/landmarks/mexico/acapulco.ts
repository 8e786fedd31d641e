import {createBuilding} from '@veduta/painter/models/archetypes';

export const laQuebrada = createBuilding({
  site: 'offshore',
  yaws: [0],
  palette: {wall: 0xb89470, material: 'concrete'},
  volumes: {
    cliff: [{x: -9, z: -2, part: 'rock', size: 20, height: 25}],
    lookout: [
      {x: 12, z: -4, part: 'rock', size: 12, height: 9},
      {size: 6, plan: 'round', height: 0.5, color: 'white', parapet: 'gallery'},
    ],
    shrine: [{x: -10, y: 25, z: -3, size: 2.6, height: 3, facade: 'arches', color: 'white', roof: {type: 'pyramid', height: 1.4, color: 0x58a0d0}, finial: 'cross'}],
    diver: [{x: 0, y: 24, z: 2, roll: -125, statue: 'figure', height: 5, color: 0xe0a070, isRobed: false, leftArm: 'raised', rightArm: 'raised'}],
    splash: [{x: 5, z: 3, part: 'waterJet', size: 3, height: 4}],
  },
});
