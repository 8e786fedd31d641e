import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const pyramid = createBuilding({
  palette: {wall: 0xf0eee8, material: 'concrete'},
  volumes: {
    hall: [
      {size: 27, sides: 12, height: 11, taper: 0.3, facade: 'curtainWall'},
      {size: 9, height: 0.8, parapet: 'balustrade'},
    ],
    stairBeams: [{x: 10, repeat: 10, outline: listPoints([-6, 0], [7, 0], [-6, 11.6]), depth: 3}],
    pinkStudio: [{x: -14, z: 13, size: 3.6, height: 3.4, color: 0xf078a0}],
    yellowStudio: [{x: 16, z: 6, size: 3.6, height: 3.4, color: 0xf8cc38}],
    greenStudio: [{z: 15, size: 3.6, height: 3.4, color: 0x58c080}],
  },
});

export const ethemBeyMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8dcc4, roof: 0xb86c50},
  volumes: {
    portico: [{x: -3, z: 3, size: [15, 13], height: 4.6, facade: 'loggia', roof: {type: 'hip', height: 2}}],
    hall: [
      {x: -3, size: 10, height: 8.4, facade: 'slits'},
      {size: 9, sides: 8, height: 1.6, roof: {type: 'dome', height: 4, sides: 16, color: 0x8c949c}, finial: 'crescent'},
    ],
    minaret: [
      {x: -10, z: -2, size: 1.8, sides: 10, height: 19, parapet: 'gallery'},
      {size: 1.4, height: 4, roof: {type: 'spire', height: 5, color: 0x8c949c}},
    ],
    clockTower: [
      {x: 10, z: -2, size: 4.4, height: 18, pattern: 'ashlar', parapet: 'gallery'},
      {size: 3.6, height: 3, facade: 'belfry'},
      {height: 3.4, facade: 'clocks', roof: {type: 'pyramid', height: 3.6}},
    ],
  },
});
