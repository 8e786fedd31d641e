import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const reginaldsTower = createBuilding({
  palette: {wall: 0xb4a890, roof: 0x707884, accent: 0xc84038},
  volumes: {
    tower: [{size: 14, plan: 'round', height: 17, taper: 0.94, pattern: 'ashlar', facade: 'slits', roof: {type: 'pyramid', height: 4.6, size: 11.6}, flag: 'IE'}],
    longship: [
      {x: 12, z: 5, yaw: 60, size: [12, 3], plan: 'lens', height: 1.6, taper: 1.2, color: 'wood', hasCornice: false},
      {path: listPoints([-7.4, 2.6, 0], [-6.8, -0.4, 0], [6.8, -0.4, 0], [7.4, 2.6, 0]), thickness: 0.5, color: 'wood'},
      {y: -2.6, size: 0.4, sides: 6, height: 8, color: 'wood'},
    ],
  },
  features: [{type: 'portal', on: 'tower', size: [2, 3.4]}],
});
