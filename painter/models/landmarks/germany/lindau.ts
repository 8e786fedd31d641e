import {createBuilding} from '@veduta/painter/models/archetypes';

export const harborEntrance = createBuilding({
  site: 'offshore',
  palette: {wall: 0xe0d8c4, roof: 0x788888},
  volumes: {
    moles: [{x: 11, repeat: 'x', size: 11, plan: 'round', height: 2.4, facade: 'rampart', color: 0xb0a890}],
    lighthouse: [
      {x: 11, y: 2.4, size: 6.6, sides: 16, height: 4, parapet: 'battlements'},
      {size: 5.2, height: 19, taper: 0.8, pattern: 'ashlar', parapet: 'machicolations'},
      {size: 3, sides: 8, height: 3.4, facade: 'curtainWall', roof: {type: 'pyramid', height: 2}, finial: 'beacon'},
    ],
    lion: [
      {x: -11, y: 2.4, size: [5, 7], height: 7, taper: 0.9, pattern: 'ashlar'},
      {statue: 'lion', height: 4.6, color: 'wall'},
    ],
  },
  features: [{type: 'clock', on: 'lighthouse', size: 2.8, y: 18}],
});
