import {createBuilding} from '@veduta/painter/models/archetypes';

export const toothRelicTemple = createBuilding({
  isSacred: true,
  palette: {wall: 0xf4e8d8, trim: 0xc03c2c, roof: 0x687078, material: 'wood'},
  volumes: {
    hall: [
      {size: [22, 18], height: 3.8, tiers: 3, shrink: 0.94, facade: 'timber', roof: {type: 'curvedHip', height: 1.5}},
      {size: [14, 10], height: 3.6, facade: 'timber', roof: {type: 'curved', height: 4.6}},
    ],
    gate: [{z: 12, size: [12, 4], height: 4, facade: 'timber', bays: 3, color: 'trim', roof: {type: 'curved', height: 2.6}}],
  },
});
