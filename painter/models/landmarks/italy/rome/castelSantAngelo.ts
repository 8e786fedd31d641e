import {createBuilding} from '@veduta/painter/models/archetypes';

export const castelSantAngelo = createBuilding({
  palette: {wall: 0xc8986c, roof: 0xb86c48, trim: 0xe4d0b0},
  volumes: {
    walls: [{size: 26, thickness: 2, height: 6, pattern: 'ashlar', parapet: 'battlements'}],
    bastions: [{x: 12.6, z: 12.6, repeat: 'xz', size: 6.6, sides: 8, height: 6.6, taper: 0.88, parapet: 'machicolations'}],
    drum: [
      {size: 20, plan: 'round', height: 12, pattern: 'ashlar'},
      {size: 20.8, height: 1.6, facade: 'blindArches'},
      {height: 2.8, facade: 'windows', color: 0xd09060},
    ],
    apartments: [{on: 'drum', size: [14, 7], height: 4.6, facade: 'windows', roof: {type: 'hip', height: 1.2}}],
    keep: [
      {on: 'drum', size: [7, 9], height: 7.4, facade: 'windows', parapet: 'balustrade'},
      {size: 2.4, height: 2, color: 'trim'},
      {statue: 'figure', height: 6.4, hasWings: true, rightArm: 'raised', rightHand: 'sword', color: 'copper'},
    ],
  },
  features: [{type: 'portal', on: 'walls', size: [3.4, 4.6]}],
});
