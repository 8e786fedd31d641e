import {createBuilding} from '@veduta/painter/models/archetypes';

export const boscoVerticale = createBuilding({
  apron: 'garden',
  floodlight: 0,
  palette: {wall: 0x60686c, trim: 0xf4f4f0, material: 'concrete'},
  volumes: {
    tallTower: [{x: -8, size: 9, height: 44, facade: 'balconies', rows: 14}],
    shortTower: [{x: 8, z: 3, size: 9, height: 32, facade: 'balconies', rows: 10}],
    tallTrees: [{on: 'tallTower', x: -2.8, y: -2.6, z: 5, repeat: 4, row: {count: 7, step: [0.2, -6.2, 0]}, part: 'shrub', height: 3, size: 3.2, color: 0x4c9440}],
    tallShrubs: [{on: 'tallTower', x: 3, y: -5.8, z: 5, repeat: 4, row: {count: 6, step: [-0.3, -6.2, 0]}, part: 'shrub', height: 2.6, size: 3, color: 0x80b448}],
    shortTrees: [{on: 'shortTower', x: -2.8, y: -2.6, z: 5, repeat: 4, row: {count: 5, step: [0.3, -6.2, 0]}, part: 'shrub', height: 3, size: 3.2, color: 0x80b448}],
    shortShrubs: [{on: 'shortTower', x: 3, y: -5.8, z: 5, repeat: 4, row: {count: 4, step: [-0.3, -6.2, 0]}, part: 'shrub', height: 2.6, size: 3, color: 0x4c9440}],
  },
});
