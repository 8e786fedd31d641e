import {createBuilding} from '@veduta/painter/models/archetypes';

export const yellowCraneTower = createBuilding({
  palette: {wall: 0xb84434, roof: 0xe8a838, trim: 0xc85040, accent: 0xe0dcd0, material: 'plaster'},
  volumes: {
    tower: [
      {size: 24, height: 2.4, taper: 0.8, color: 'accent', facade: 'steps'},
      {size: 15, height: 5, facade: 'colonnade', roof: {type: 'curved', height: 1.8}},
      {size: 12, height: 4, facade: 'colonnade', roof: {type: 'curved', height: 1.4}},
      {size: 11.5, height: 4, facade: 'colonnade', roof: {type: 'curved', height: 1.4}},
      {size: 11, height: 4, facade: 'colonnade', roof: {type: 'curved', height: 1.4}},
      {size: 10.5, height: 4, facade: 'colonnade', roof: {type: 'curved', height: 6, gables: [1, 1]}, finial: 'spike'},
    ],
  },
});
