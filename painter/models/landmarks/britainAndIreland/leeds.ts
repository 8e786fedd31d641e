import {createBuilding} from '@veduta/painter/models/archetypes';

export const townHall = createBuilding({
  palette: {wall: 0xc4b08c, roof: 0x8490a0},
  volumes: {
    hall: [
      {size: [28, 23], height: 2.2, pattern: 'ashlar'},
      {height: 8.5, facade: 'colonnade', bays: 15, parapet: 'urns'},
    ],
    pavilions: [
      {x: 12, z: 9.6, repeat: 'xz', size: 5.6, height: 2.2, pattern: 'ashlar'},
      {height: 8.9, facade: 'pilasters', bays: 2, parapet: 'balustrade', corners: 'urns'},
    ],
    concertHall: [{y: 10.7, z: -5, size: [11, 12], height: 3, facade: 'arches', corners: 'cupolas', roof: {type: 'hip', height: 2.4}}],
    tower: [
      {y: 10.7, z: 4.5, size: 10, height: 4.5, pattern: 'ashlar'},
      {size: 9.2, height: 8.5, facade: 'colonnade', bays: 5, parapet: 'balustrade', corners: 'urns'},
      {size: 6.6, height: 5, facade: 'clocks', corners: 'urns', roof: {type: 'pointedDome', height: 6.5, size: 6.2, sides: 8, ribs: 'roof'}},
      {size: 1.7, sides: 8, height: 2, facade: 'belfry', roof: {type: 'bellDome', height: 1.6}, finial: 'spike'},
    ],
    lions: [{x: 9.6, z: 15, repeat: 'x', statue: 'lion', gait: 'lying', height: 2.4, color: 'white'}],
  },
  features: [{type: 'stairs', on: 'hall', size: [16, 2.2]}],
});
