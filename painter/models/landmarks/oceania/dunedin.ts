import {createBuilding} from '@veduta/painter/models/archetypes';

export const railwayStation = createBuilding({
  apron: 'garden',
  palette: {wall: 0x686468, trim: 0xf4ecd8, roof: 0xc46c48},
  volumes: {
    station: [{size: [38, 8], height: 8, facade: 'pedimented', pattern: 'quoins', roof: {type: 'hip', height: 3}}],
    colonnade: [{against: 'station', size: [34, 2], height: 3.8, color: 'trim', facade: 'loggia'}],
    entrance: [{x: -3, z: 2, size: [8, 9], height: 10, facade: 'arches', rows: 2, pattern: 'quoins', corners: 'cupolas', roof: {type: 'dutchGable', height: 4, ridge: 'z'}}],
    clockTower: [
      {x: 14, z: 4, size: 4.4, height: 16, facade: 'slits', pattern: 'quoins', parapet: 'gallery'},
      {size: 4, height: 4, color: 'trim', facade: 'clocks', corners: 'urns', roof: {type: 'dome', height: 3, sides: 8, color: 0x887868}, finial: 'lantern'},
    ],
    turret: [{x: -18, z: 3.6, size: 3.4, height: 11, pattern: 'quoins', roof: {type: 'bellDome', height: 2.6}}],
  },
});
