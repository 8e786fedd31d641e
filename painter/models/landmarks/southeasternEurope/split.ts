import {createBuilding} from '@veduta/painter/models/archetypes';

export const diocletiansPalace = createBuilding({
  isSacred: true,
  palette: {wall: 0xece0c8, roof: 0xd47048},
  volumes: {
    bellTower: [
      {x: -3, size: 7, height: 7, facade: 'gate'},
      {size: 6.4, height: 4.8, tiers: 4, shrink: 0.95, facade: 'belfry', bays: 3},
      {size: 4.4, sides: 8, height: 3.6, facade: 'belfry', roof: {type: 'spire', height: 5, color: 'wall'}, finial: 'cross'},
    ],
    mausoleum: [
      {x: 8, size: 15, sides: 8, height: 6, facade: 'colonnade'},
      {size: 11.4, height: 5, pattern: 'ashlar', roof: {type: 'pyramid', height: 4.4}},
    ],
    peristyle: [{z: 10, size: [26, 1.2], height: 7, facade: 'viaduct', bays: 7, opening: [0.78, 0.86]}],
    vestibule: [{x: -13, z: 4, size: [5, 12], height: 8, facade: 'colonnade', roof: {type: 'pediment', height: 2.6, ridge: 'x'}}],
  },
});
