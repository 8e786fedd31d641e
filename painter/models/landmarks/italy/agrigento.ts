import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const templeOfConcordia = createBuilding({
  hill: {height: 5, cover: 'dry', summitRadius: 18},
  palette: {wall: 0xdcac68, trim: 0xe0b474},
  volumes: {
    stylobate: [{size: [17, 31], height: 1.6, taper: 0.9, facade: 'steps'}],
    frontColumns: [{on: 'stylobate', x: -6.5, z: 13, repeat: 'z', row: {count: 6, step: [2.6, 0, 0]}, size: 1.6, sides: 10, height: 7, taper: 0.75}],
    sideColumns: [{on: 'stylobate', x: 6.5, z: -10.6, repeat: 'x', row: {count: 10, step: [0, 0, 2.36]}, size: 1.6, sides: 10, height: 7, taper: 0.75}],
    entablature: [{y: 8.6, size: [14.6, 27.6], thickness: 1.6, height: 2.2, pattern: 'ashlar'}],
    pediments: [{y: 10.8, z: 13, repeat: 'z', outline: listPoints([7.5, 0], [0, 2.6]), depth: 1.4}],
    cella: [{on: 'stylobate', size: [7.6, 17], thickness: 1, height: 8, pattern: 'ashlar'}],
  },
});
