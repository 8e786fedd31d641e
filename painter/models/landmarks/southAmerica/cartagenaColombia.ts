import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const clockTower = createBuilding({
  palette: {wall: 0xf4c450, trim: 0xfcf8ec, roof: 0xf4e4b8, material: 'plaster'},
  volumes: {
    cityWall: [{x: 13.6, repeat: 'x', size: [13, 5], height: 6.4, facade: 'rampart', color: 0xc0b094, parapet: 'battlements'}],
    gate: [{size: [15, 6], height: 7.6, facade: 'gate', bays: 3}],
    tower: [
      {y: 7.6, size: 6.4, height: 3.6, facade: 'arches'},
      {size: 5.4, chamfer: 1, height: 5, facade: 'clocks'},
      {size: 4.4, sides: 8, height: 3.4, facade: 'belfry', roof: {type: 'spire', height: 8}, finial: 'spike'},
    ],
  },
});

export const sanFelipeCastle = createBuilding({
  palette: {wall: 0xbcac90, roof: 0xc06844},
  volumes: {
    lowerBattery: [
      {size: [40, 28], chamfer: 6, height: 6, taper: 0.84, facade: 'rampart', parapet: 'battlements'},
      {x: -3, z: -2, size: [26, 17], chamfer: 3, height: 6, taper: 0.8, facade: 'rampart', parapet: 'battlements'},
      {x: -2, size: [14, 9], chamfer: 0, height: 4.4, taper: 0.86, facade: 'rampart', parapet: 'battlements'},
      {size: 4, height: 2.4, color: 0xe8c060, flag: 'CO'},
    ],
    ramp: [{x: 4, y: 6, z: 7.6, outline: listPoints([-8, 0], [10, 0], [-8, 6]), depth: 3}],
    sentryBoxes: [{x: 13.4, y: 5.4, z: 10.6, repeat: 'xz', size: 1.9, plan: 'round', height: 3, roof: {type: 'dome', height: 1.2, color: 'wall'}}],
  },
});
