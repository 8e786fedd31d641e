import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';
import type {Volume} from '@veduta/painter/models/archetypes/volumes/stageSpec';

export const borobudur = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0x9c988c},
  volumes: {
    terraces: [
      {size: 33, height: 2, tiers: 4, shrink: 0.9, facade: 'blindArches', bays: 12},
      {size: 22, plan: 'round', height: 1.2, tiers: 3, shrink: 0.7},
      {profile: listPoints([3.4, 0], [3.2, 2.4], [2, 4], [0.9, 4.2], [0.8, 5.2], [0, 9])},
    ],
    outerStupas: [{y: 9.2, z: 9.4, repeat: 18, profile: listPoints([1.2, 0], [1, 1.3], [0.3, 1.8], [0, 3]), sides: 8}],
    innerStupas: [{y: 10.4, z: 6.4, repeat: 12, profile: listPoints([1.1, 0], [0.9, 1.3], [0.3, 1.8], [0, 3]), sides: 8}],
    stairs: [{x: 14, repeat: 4, outline: listPoints([-3, 0], [4, 0], [-2, 8.2], [-3, 8.2]), depth: 2.4, facade: 'steps', color: 'trim'}],
  },
});

function createShrine(x: number, scale: number): Volume<never> {
  return [
    {x, scale, size: 14, plan: 'redented', height: 3},
    {size: 9, sides: 4, height: 8, facade: 'niches', rows: 2},
    {size: 8.6, height: 3, tiers: 5, shrink: 0.78, parapet: 'pinnacles'},
    {size: 2.4, sides: 8, height: 0.6, roof: {type: 'bellDome', height: 4.4}},
  ];
}

export const prambanan = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0x989084, trim: 0xa8a094, roof: 0x989084},
  volumes: {shiva: createShrine(0, 1), brahma: createShrine(-13, 0.7), vishnu: createShrine(13, 0.7)},
});
