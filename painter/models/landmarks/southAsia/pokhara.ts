import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const machapuchare = createMountain({
  isSacred: true,
  cover: 'forest',
  treeLine: 9,
  snowLine: 17,
  masses: [{shape: 'horn', skyline: listPoints([-43, 0], [-31, 23], [-19, 18], [-8, 30], [-1.5, 45], [0.5, 41], [2.5, 43], [9, 29], [19, 18], [30, 24], [43, 0])}],
});

export const peacePagoda = createBuilding({
  isSacred: true,
  hill: {height: 8, cover: 'forest', summitRadius: 13},
  palette: {wall: 0xfcfaf4, roof: 0xfcfaf4},
  volumes: {
    stupa: [
      {size: 22, sides: 12, height: 2.2, tiers: 2, shrink: 0.8, parapet: 'balustrade'},
      {size: 13, plan: 'round', height: 3, roof: {type: 'dome', height: 6}},
      {size: 3, sides: 4, height: 1.6, roof: {type: 'spire', height: 5, sides: 12, color: 'gold'}},
    ],
    niches: [{y: 4.4, z: 6.2, repeat: 4, size: [4, 1.4], height: 5}],
  },
  features: [{type: 'statue', on: 'niches', size: [2.4, 4], color: 'gold'}],
});
