import {createBuilding} from '@veduta/painter/models/archetypes';

export const absoluteWorld = createBuilding({
  palette: {wall: 0xe8ecf0, glass: 0x587898, material: 'concrete'},
  volumes: {
    podium: [{size: [32, 16], plan: 'rounded', height: 3, facade: 'curtainWall'}],
    tallTower: [
      {x: -8, y: 3, size: [14, 9], plan: 'round', height: 14, twist: 20, facade: 'ribbons'},
      {height: 22, twist: 150, facade: 'ribbons'},
      {height: 14, twist: 30, facade: 'ribbons'},
    ],
    shortTower: [{x: 9, y: 3, size: [13, 9], plan: 'round', height: 43, twist: 190, facade: 'ribbons'}],
  },
});
