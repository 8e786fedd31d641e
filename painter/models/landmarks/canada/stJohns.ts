import {createBuilding} from '@veduta/painter/models/archetypes';

export const cabotTower = createBuilding({
  hill: {height: 11, cover: 'rock', summitRadius: 12},
  palette: {wall: 0xb0907c, trim: 0xd0c0a8},
  volumes: {
    hall: [{x: 2, size: [10, 9], height: 9, pattern: 'ashlar', facade: 'arches', rows: 2, bays: 2, parapet: 'battlements'}],
    turret: [{x: -4, z: 3, size: 5.6, sides: 8, height: 14, pattern: 'ashlar', facade: 'slits', parapet: 'machicolations', flag: 'CA'}],
  },
});

export const jellybeanRow = createBuilding({
  palette: {wall: 0xe04840, trim: 0xfcfcf8, roof: 0x585c64, material: 'plaster'},
  volumes: {
    redHouse: [{x: -13.6, size: [6.8, 10], height: 8, facade: 'windows', bays: 2, roof: {type: 'mansard', height: 2.6}}],
    yellowHouse: [{x: -6.8, size: [6.8, 10], height: 9, facade: 'windows', bays: 2, color: 0xf8d048, roof: {type: 'mansard', height: 2.6}}],
    blueHouse: [{size: [6.8, 10], height: 10, facade: 'windows', bays: 2, color: 0x4090d8, roof: {type: 'mansard', height: 2.6}}],
    greenHouse: [{x: 6.8, size: [6.8, 10], height: 11, facade: 'windows', bays: 2, color: 0x58b868, roof: {type: 'mansard', height: 2.6}}],
    purpleHouse: [{x: 13.6, size: [6.8, 10], height: 12, facade: 'windows', bays: 2, color: 0xa870c8, roof: {type: 'mansard', height: 2.6}}],
  },
});
