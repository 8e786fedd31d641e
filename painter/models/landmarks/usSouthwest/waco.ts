import {createBridge, createBuilding} from '@veduta/painter/models/archetypes';

export const suspensionBridge = createBridge({
  isFootbridge: true,
  palette: {wall: 0xe4d0ac, accent: 0x78685c},
  structure: {type: 'suspension', height: 9, pylon: 'none', at: [-0.36, 0.36]},
  buildings: [
    {at: [-0.36, 0.36], hasPier: true, volume: [{yaw: 90, size: [9, 3], height: 9, facade: 'gate'}]},
    {at: [-0.36, 0.36], volume: [{z: 3.6, repeat: 'z', size: [3.4, 2.6], height: 11.4, facade: 'blindArches', rows: 2, bays: 1}]},
  ],
});

export const silos = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe4dcd0, accent: 0xb88864, roof: 0xa87858, material: 'metal'},
  volumes: {
    silos: [{x: 6.6, z: -4, repeat: 'x', size: 12.4, sides: 20, height: 19, pattern: 'speckle', roof: {type: 'pyramid', height: 3.6}}],
    conveyor: [{y: 22, z: -4, size: [17, 1.8], height: 1.8, facade: 'lattice', color: 'roof'}],
    elevator: [{z: -9, size: 2.2, height: 28, facade: 'lattice', color: 'roof'}],
    barn: [{x: -4, z: 9, size: [22, 7], height: 4.6, facade: 'windows', color: 'white', roof: {type: 'gable', height: 2.4, color: 0x585c64}}],
  },
});
