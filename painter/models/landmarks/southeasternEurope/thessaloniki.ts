import {createBuilding} from '@veduta/painter/models/archetypes';

export const whiteTower = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xeae0cc},
  volumes: {
    tower: [
      {size: 15, sides: 20, height: 19, facade: 'slits', pattern: 'ashlar', parapet: 'machicolations'},
      {size: 8.4, height: 5, facade: 'slits', parapet: 'battlements', flag: 'GR'},
    ],
  },
  features: [{type: 'portal', on: 'tower', size: [2.2, 3.6]}],
});

export const rotunda = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xc89470, accent: 0xdcc4a0, roof: 0xc06c48, material: 'brick'},
  volumes: {
    rotunda: [
      {size: 21, sides: 16, height: 10, facade: 'belfry', bays: 8, rows: 2, pattern: 'stripes', roof: {type: 'pyramid', height: 1.2}},
      {size: 17, height: 4.4, facade: 'slits', roof: {type: 'pyramid', height: 3}},
    ],
    minaret: [
      {x: -13, z: 6, size: 3, sides: 8, height: 5, color: 'accent'},
      {size: 2, height: 16, color: 'accent', parapet: 'gallery'},
      {size: 1.6, height: 4.4, color: 'accent'},
    ],
  },
});
