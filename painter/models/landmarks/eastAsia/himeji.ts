import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  apron: 'garden',
  palette: {wall: 0xfcfcf8, roof: 0xacb4bc, material: 'wood'},
  volumes: {
    mainKeep: [
      {x: 5, size: [22, 18], height: 7, taper: 0.78, facade: 'rampart', color: 0xb8ac90},
      {height: 2.7, tiers: 4, shrink: 0.87, facade: 'slits', roof: {type: 'curvedHip', height: 1.8, gables: [1, 1]}},
      {size: [9, 7], height: 2.8, facade: 'windows', roof: {type: 'curved', height: 3.6}},
    ],
    smallKeep: [
      {x: -11, z: 3, size: 13, height: 6, taper: 0.76, facade: 'rampart', color: 0xb8ac90},
      {height: 2.6, tiers: 3, shrink: 0.8, facade: 'slits', roof: {type: 'curved', height: 2}},
    ],
  },
});
