import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const reisMagosFort = createBuilding({
  site: 'island',
  palette: {wall: 0xf8f4e8, roof: 0xc06844},
  volumes: {
    ramparts: [
      {
        plan: listPoints([-17, -12], [-8, -9], [6, -9], [12, -13], [12, -6], [20, 0], [12, 6], [12, 13], [6, 9], [-8, 9], [-17, 12], [-13, 0]),
        height: 6,
        taper: 0.94,
        pattern: 'ashlar',
        facade: 'slits',
        parapet: 'battlements',
      },
    ],
    quarters: [{x: -1, y: 6, z: -5, size: [15, 4], height: 2.4, facade: 'windows', roof: {type: 'hip', height: 1.6}}],
    chapel: [{y: 6, z: 2, size: 4.4, height: 3, facade: 'arcade', bays: 1, roof: {type: 'pyramid', height: 2, color: 'wall'}, finial: 'cross'}],
  },
});
