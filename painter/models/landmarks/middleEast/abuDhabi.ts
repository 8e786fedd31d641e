import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import {createCircle, movePolygon} from '@veduta/painter/models/kit';

export const sheikhZayedMosque = createBuilding({
  isSacred: true,
  floodlight: 0xc8d4ff,
  palette: {wall: 0xfcfaf6, roof: 0xfcfaf6, arch: 'pointed'},
  volumes: {
    arcades: [{z: 5, size: [34, 20], thickness: 3.4, height: 4.4, facade: 'loggia'}],
    prayerHall: [{z: -9, size: [38, 11], height: 7, facade: 'arches'}],
    mainDome: [{on: 'prayerHall', size: 9.6, sides: 16, height: 5, facade: 'arches', roof: {type: 'bulbousDome', height: 10}, finial: 'crescent'}],
    sideDomes: [{on: 'prayerHall', x: 11.6, repeat: 'x', size: 7, sides: 16, height: 3, facade: 'arches', roof: {type: 'bulbousDome', height: 7}, finial: 'spike'}],
    arcadeDomes: [{x: -12, y: 4.4, z: 13.3, row: {count: 7, step: [4, 0, 0]}, size: 2.8, sides: 10, height: 0.7, roof: {type: 'bulbousDome', height: 3}}],
    minarets: [
      {x: -17, z: -3, repeat: 'x', row: {count: 2, step: [0, 0, 17]}, size: 2.4, height: 12, parapet: 'gallery'},
      {size: 2, sides: 8, height: 6, tiers: 2, shrink: 0.78, parapet: 'gallery'},
      {size: 1.2, height: 2, roof: {type: 'onionDome', height: 2.4, color: 'gold'}},
    ],
  },
});

export const aldarHeadquarters = createBuilding({
  palette: {wall: 0xe4e8ec, glass: 0x5898c0, material: 'metal'},
  volumes: {
    plinth: [{size: [26, 12], plan: 'round', height: 1.4}],
    rim: [{y: 15, z: -2.4, pitch: 90, size: 31, plan: 'round', height: 4.8}],
    lenses: [{y: 0.2, outline: movePolygon(createCircle(14.8, 32), 0, 14.8), depth: 5.4, facade: 'curtainWall'}],
    diagrid: [{x: -6, y: 11.5, z: 2.9, repeat: 'x', row: {count: 4, step: [4, 2.33, 0]}, path: listPoints([6.2, -10.7, 0], [-6.2, 10.7, 0]), thickness: 0.45}],
  },
});
