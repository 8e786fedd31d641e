import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const turtleTower = createBuilding({
  site: 'island',
  palette: {wall: 0xc8c4b0, accent: 0x98a088, roof: 0x888474, arch: 'pointed'},
  volumes: {
    tower: [
      {size: [21, 17], plan: 'round', height: 0.8, taper: 0.9, color: 'lawn', hasCornice: false},
      {size: [12, 8.6], sides: 4, height: 5, tiers: 2, shrink: 0.8, facade: 'loggia', bays: 3, pattern: 'speckle', corners: 'urns'},
      {size: 4.6, height: 4, facade: 'oculi', bays: 1, roof: {type: 'curved', height: 2.6}},
    ],
  },
});

export const onePillarPagoda = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xc8c0ac, trim: 0x983c28, roof: 0xa86044, material: 'wood'},
  volumes: {
    pagoda: [
      {size: 21, height: 1, facade: 'basin'},
      {size: 3, plan: 'round', height: 7},
      {size: 10, sides: 4, height: 0.5, color: 'trim'},
      {size: 8.6, height: 5, facade: 'timber', color: 'trim', roof: {type: 'curved', height: 5}},
    ],
    brackets: [
      {
        repeat: 8,
        path: [
          [1, 3.6, 0],
          [3.4, 5.4, 0],
          [4.4, 8, 0],
        ],
        thickness: 0.6,
        color: 'trim',
      },
    ],
    stairs: [{z: 9, yaw: 90, outline: listPoints([-5, 0], [4, 0], [4, 8]), depth: 3, facade: 'steps'}],
  },
});

export const hoChiMinhMausoleum = createBuilding({
  isSacred: true,
  palette: {wall: 0xb4b0ac, material: 'concrete'},
  volumes: {
    terraces: [{size: [32, 25], height: 2, tiers: 3, shrink: 0.82, pattern: 'ashlar'}],
    chamber: [{on: 'terraces', size: 11.6, height: 8, color: 0x80584c}],
    peristyle: [
      {on: 'terraces', size: 15.6, height: 8, facade: 'stilts', bays: 5},
      {size: 17.4, height: 2.6, pattern: 'ashlar'},
      {size: 15, height: 1.2},
    ],
  },
});
