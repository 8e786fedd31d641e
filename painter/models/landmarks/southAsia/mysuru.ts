import {createBuilding} from '@veduta/painter/models/archetypes';

export const palace = createBuilding({
  apron: 'garden',
  floodlight: 0xffd070,
  palette: {wall: 0xecdcb4, roof: 0xc85058},
  volumes: {
    durbarHall: [
      {size: [36, 12], height: 7, facade: 'loggia', bays: 9},
      {height: 3, facade: 'pairedArches', parapet: 'balustrade'},
    ],
    towers: [
      {x: 12, z: 5, repeat: 'x', row: {count: 2, step: [6.4, 0, -2]}, size: 4.4, height: 14, facade: 'pairedArches', parapet: 'gallery'},
      {size: 3.8, sides: 12, height: 1, roof: {type: 'bulbousDome', height: 4.4}, finial: 'spike'},
    ],
    centerArch: [{z: 6, size: [7, 2], height: 10.6, facade: 'loggia', bays: 1, corners: 'chhatris', roof: {type: 'barrel', height: 2.4, ridge: 'z', color: 'wall'}}],
    mainTower: [
      {z: -2, size: 6, height: 19, facade: 'pairedArches', corners: 'chhatris'},
      {size: 4.6, sides: 8, height: 3.4, facade: 'belfry', roof: {type: 'bulbousDome', height: 5, color: 'gold'}, finial: 'spike'},
    ],
  },
});
