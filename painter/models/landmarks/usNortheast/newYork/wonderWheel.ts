import {createBuilding} from '@veduta/painter/models/archetypes';

export const wonderWheel = createBuilding({
  site: 'waterfront',
  floodlight: 0xffb0c0,
  palette: {wall: 0xf4e4c0, roof: 0xd84838, accent: 0xe85040, material: 'metal'},
  volumes: {
    wheel: [{x: 6, part: 'wheel', height: 27, color: 0x4cb0a0}],
    parachuteJump: [
      {x: -14, size: 7, sides: 6, height: 2.4, pattern: 'flutes'},
      {size: 5, sides: 6, height: 28, taper: 0.36, facade: 'lattice', rows: 9, color: 'accent'},
      {size: 2, sides: 12, height: 3.4, taper: 5.6, facade: 'lattice', rows: 1, color: 'accent'},
      {size: 11.4, sides: 12, thickness: 0.5, height: 0.5, color: 'accent'},
    ],
    booths: [{x: -4, z: 7, row: {count: 4, step: [6.4, 0, 0]}, size: [5.4, 3.4], height: 2.6, facade: 'loggia', roof: {type: 'pyramid', height: 1.8, pattern: 'flutes'}}],
  },
});
