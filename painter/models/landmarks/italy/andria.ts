import {createBuilding} from '@veduta/painter/models/archetypes';

export const castelDelMonte = createBuilding({
  hill: {height: 5, cover: 'dry', summitRadius: 18},
  palette: {wall: 0xecd8b0, arch: 'pointed'},
  volumes: {
    octagon: [{size: 23, sides: 8, thickness: 6, height: 6.4, tiers: 2, pattern: 'ashlar'}],
    towers: [{x: 5, z: 12.1, repeat: 8, size: 4.8, sides: 8, height: 7, tiers: 2, pattern: 'ashlar'}],
  },
  features: [
    {type: 'portal', on: 'octagon', size: [3, 5], color: 0xd8a088},
    {type: 'tracery', on: 'octagon', size: [1.8, 3], y: 8, faces: 'all'},
  ],
});
