import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const elMorro = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xccb88c, accent: 0x98886c},
  volumes: {
    lowerBattery: [{plan: listPoints([-19, -12], [19, -12], [17, 3], [5, 14], [-5, 14], [-17, 3]), height: 5, taper: 0.94, facade: 'rampart', parapet: 'battlements'}],
    upperBattery: [{y: 5, z: -4, size: [30, 13], chamfer: 2, height: 6, taper: 0.92, facade: 'rampart', parapet: 'battlements'}],
    lighthouse: [
      {y: 11, z: -3, size: 4.4, height: 6.4, facade: 'arches', bays: 1, color: 0xa8acb0, parapet: 'battlements'},
      {size: 2.4, sides: 8, height: 2.4, color: 'glass', roof: {type: 'dome', height: 1.4, color: 'dark'}, finial: 'beacon'},
    ],
    sentryBoxes: [
      {x: 16, y: 3.6, z: 3, repeat: 'x', row: {count: 2, step: [-11.4, 0, 10.2]}, size: 0.8, plan: 'round', height: 1.4, taper: 3},
      {height: 3, facade: 'slits', roof: {type: 'dome', height: 1.5, color: 'wall'}, finial: 'ball'},
    ],
  },
});
