import {createBuilding} from '@veduta/painter/models/archetypes';

export const neuschwanstein = createBuilding({
  hill: {height: 11, cover: 'forest', summitRadius: 19},
  palette: {wall: 0xf0ece0, roof: 0x647c8c},
  volumes: {
    palace: [{x: -9, size: [16, 9], height: 17, facade: 'pairedArches', corners: 'turrets', roof: {type: 'gable', height: 6.6, dormers: 1}}],
    mainTower: [
      {x: -5, z: -5, size: 3.8, sides: 8, height: 28, facade: 'slits', parapet: 'machicolations'},
      {size: 2.6, height: 4, facade: 'belfry', roof: {type: 'spire', height: 7}},
    ],
    stairTower: [{x: -9, z: 5, size: 2.8, sides: 8, height: 23, facade: 'slits', parapet: 'gallery', roof: {type: 'spire', height: 6}}],
    bowers: [{x: 4, z: 3.6, repeat: 'z', size: [10, 3.6], height: 8.6, facade: 'pairedArches', roof: {type: 'gable', height: 2.6, color: 'copper'}}],
    squareTower: [
      {x: 10, z: -4, size: 4, height: 19, facade: 'slits'},
      {size: 5.2, height: 2, facade: 'blindArches'},
      {size: 3, sides: 10, height: 3, roof: {type: 'pyramid', height: 2.4}},
    ],
    gatehouse: [{x: 15, size: [4.6, 9], height: 7.6, color: 0xc86c50, facade: 'pairedArches', roof: {type: 'steppedGable', height: 3.4, ridge: 'x'}}],
    gateTurrets: [{x: 16.6, z: 5, repeat: 'z', size: 2.8, sides: 10, height: 10, parapet: 'machicolations'}],
  },
});
