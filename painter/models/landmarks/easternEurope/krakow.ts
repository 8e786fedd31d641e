import {createBuilding} from '@veduta/painter/models/archetypes';

export const stMarysBasilica = createBuilding({
  isSacred: true,
  palette: {wall: 0xb86048, trim: 0xe0ccb0, roof: 0x607878, material: 'brick', arch: 'pointed'},
  volumes: {
    nave: [{size: [12, 22], height: 14, facade: 'lancets', roof: {type: 'gable', height: 6, color: 'copper'}}],
    bugleTower: [
      {x: -5.4, z: 10, size: 5.6, height: 24, facade: 'pairedArches'},
      {size: 5, sides: 8, height: 4, facade: 'belfry', corners: 'turrets', roof: {type: 'spire', height: 7}},
      {size: 1.8, height: 0.8, color: 'gold'},
      {size: 1, height: 5, taper: 0.1, color: 'roof', finial: 'spike'},
    ],
    bellTower: [{x: 5.4, z: 10, size: 5.6, height: 23, facade: 'pairedArches', corners: 'cupolas', roof: {type: 'bellDome', height: 4, sides: 8}, finial: 'lantern'}],
    porch: [{z: 13, size: 4.6, sides: 6, height: 4, color: 'trim', facade: 'loggia', roof: {type: 'bellDome', height: 2.6, color: 'copper'}}],
  },
});

export const wawel = createBuilding({
  hill: {height: 5, cover: 'grass', summitRadius: 19},
  palette: {wall: 0xb86850, trim: 0xeee0c8, roof: 0xc85c40, material: 'brick'},
  volumes: {
    ramparts: [{size: [33, 20], chamfer: 4, thickness: 1.2, height: 3.6, parapet: 'battlements'}],
    palace: [{x: 7, size: [16, 14], thickness: 4.4, height: 10, color: 'trim', facade: 'windows', roof: {type: 'hip', height: 3.4}}],
    palaceTower: [{x: 14.6, z: 6, size: 3.4, height: 14, facade: 'slits', pattern: 'quoins', roof: {type: 'helm', height: 5, sides: 8, color: 'copper'}}],
    cathedral: [{x: -8, size: [13, 6], height: 10, facade: 'lancets', roof: {type: 'gable', height: 4, color: 'copper'}}],
    clockTower: [
      {x: -11, z: -4, size: 4.2, height: 16},
      {height: 3.4, facade: 'clocks', roof: {type: 'helm', height: 10, sides: 8, color: 'copper'}, finial: 'cross'},
    ],
    sigismundChapel: [
      {x: -5, z: 5.4, size: 4.6, height: 6, color: 'trim'},
      {sides: 8, height: 2.4, facade: 'oculi', color: 'trim', roof: {type: 'dome', height: 3, color: 'gold'}, finial: 'spike'},
    ],
    silverBellTower: [{x: -12, z: 4.6, size: 3.6, height: 15, facade: 'slits', roof: {type: 'pyramid', height: 3, color: 'copper'}}],
  },
});

export const clothHall = createBuilding({
  palette: {wall: 0xecd4a0, arch: 'pointed'},
  volumes: {
    hall: [
      {size: [38, 14], height: 4.4, facade: 'loggia', parapet: 'balustrade'},
      {size: [36, 9], height: 3, facade: 'windows'},
      {height: 3.6, facade: 'blindArches', color: 0xc88060, parapet: 'urns'},
    ],
    centerBay: [
      {size: [7, 16], height: 4.6, facade: 'gate'},
      {height: 5, facade: 'arches', corners: 'cupolas', roof: {type: 'dutchGable', height: 3.4, ridge: 'z'}},
    ],
  },
});
