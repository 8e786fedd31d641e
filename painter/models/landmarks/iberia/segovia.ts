import {createBuilding} from '@veduta/painter/models/archetypes';

export const aqueduct = createBuilding({
  palette: {wall: 0xbcb09c},
  volumes: {
    arcades: [
      {size: [44, 2.2], height: 15, facade: 'viaduct', bays: 10, opening: [0.7, 0.93]},
      {size: [44, 1.7], height: 6, facade: 'viaduct', bays: 10, opening: [0.72, 0.76]},
    ],
  },
});

export const alcazar = createBuilding({
  hill: {height: 9, cover: 'rock', summitRadius: 18},
  palette: {wall: 0xe4c89c, roof: 0x5c687c},
  volumes: {
    palace: [{size: [24, 11], height: 9, facade: 'pairedArches', corners: 'towers', roof: {type: 'hip', height: 4.6, dormers: 1}}],
    johnsTower: [{x: -9, size: [6, 10], height: 20, facade: 'slits', pattern: 'ashlar', parapet: 'machicolations'}],
    bartizans: [{on: 'johnsTower', x: 3, y: -3.4, z: -4.8, repeat: 'x', row: {count: 4, step: [0, 0, 3.2]}, size: 1.8, sides: 8, height: 5.4, parapet: 'battlements'}],
    keep: [{x: 10, size: [6, 8], height: 15, facade: 'slits', corners: 'turrets', roof: {type: 'hip', height: 3}}],
    prowTower: [{x: 14.6, size: 4.4, sides: 12, height: 17, facade: 'slits', bays: 4, roof: {type: 'spire', height: 8}}],
  },
});
