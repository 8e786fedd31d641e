import {createBuilding} from '@veduta/painter/models/archetypes';

export const townHall = createBuilding({
  palette: {wall: 0xece4d0, trim: 0xc8c0b0, roof: 0x68b098, material: 'plaster'},
  volumes: {
    hall: [{size: [22, 16], height: 14, facade: 'pedimented', parapet: 'balustrade'}],
    center: [{size: [9, 16.6], height: 21, facade: 'pedimented', bays: 3, roof: {type: 'dutchGable', height: 5.4, ridge: 'z'}}],
    towers: [
      {on: 'hall', x: 8, repeat: 'x', size: 5.4, height: 6, facade: 'windows'},
      {size: 4.8, sides: 8, height: 6, facade: 'belfry', roof: {type: 'onionDome', height: 6.6}, finial: 'spike'},
    ],
    perlachTower: [
      {x: -18, z: 5, size: 4.6, height: 20, facade: 'slits', pattern: 'quoins'},
      {height: 4, facade: 'clocks', parapet: 'gallery'},
      {size: 3.8, sides: 8, height: 5, facade: 'belfry', roof: {type: 'helm', height: 6}, finial: 'spike'},
    ],
  },
  features: [{type: 'portal', on: 'center', size: [3, 4.6]}],
});
