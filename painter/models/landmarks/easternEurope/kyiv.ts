import {createBuilding} from '@veduta/painter/models/archetypes';

export const stSophiaCathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf8f4ea, trim: 0xffffff, roof: 0x489868, material: 'plaster'},
  volumes: {
    church: [{x: -6, size: [22, 17], height: 8, facade: 'arches', rows: 2, roof: {type: 'hip', height: 3}}],
    mainDome: [{on: 'church', size: 5.4, sides: 12, height: 7, facade: 'arches', roof: {type: 'helm', height: 8, color: 'gold'}, finial: 'cross'}],
    greenDomes: [
      {on: 'church', x: 7, repeat: 6, size: 3.6, sides: 8, height: 4, facade: 'arches', roof: {type: 'bellDome', height: 3.6}},
      {size: 1, height: 0.8, color: 'gold', roof: {type: 'onionDome', height: 1.8, color: 'gold'}},
    ],
    bellTower: [
      {x: 13, z: 3, size: 8, height: 7, tiers: 3, shrink: 0.84, color: 0x8cc8e4, facade: 'pilasters', bays: 2},
      {size: 4.6, sides: 8, height: 4.6, facade: 'belfry', color: 0x8cc8e4, roof: {type: 'helm', height: 8, color: 'gold'}, finial: 'cross'},
    ],
  },
});

export const motherUkraine = createBuilding({
  hill: {height: 6, cover: 'grass', summitRadius: 12},
  palette: {wall: 0xb8b4ac, material: 'concrete'},
  volumes: {
    monument: [
      {size: 15, height: 3.4, facade: 'fins'},
      {size: 8, plan: 'round', height: 10, taper: 0.7, bulge: -0.08},
      {statue: 'figure', height: 24, color: 0xd0d8e0, leftArm: 'raised', rightArm: 'raised', leftHand: 'shield', rightHand: 'sword'},
    ],
  },
});

export const stAndrewsChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0x74c4d4, trim: 0xffffff, roof: 0x2c8064, material: 'plaster'},
  volumes: {
    terrace: [{size: 21, height: 4, facade: 'windows', parapet: 'balustrade'}],
    church: [
      {on: 'terrace', size: 16, plan: 'cross', height: 9, facade: 'pairedColumns'},
      {size: 7.4, sides: 12, height: 5, facade: 'oculi', roof: {type: 'dome', height: 5, ribs: 'gold'}},
      {size: 2, height: 1.4, roof: {type: 'onionDome', size: 2.8, height: 4, ribs: 'gold'}, finial: 'cross'},
    ],
    turrets: [
      {on: 'terrace', x: 5.4, z: 5.4, repeat: 'xz', size: 2.4, height: 10, facade: 'pilasters'},
      {size: 2, sides: 8, height: 5, facade: 'colonnade', roof: {type: 'helm', height: 5, ribs: 'gold'}, finial: 'cross'},
    ],
  },
  features: [{type: 'stairs', on: 'terrace', size: [6, 4]}],
});
