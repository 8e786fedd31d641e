import {createBuilding} from '@veduta/painter/models/archetypes';

export const rizalMonument = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd8d0c0},
  volumes: {
    monument: [
      {size: 20, height: 2, taper: 0.7, facade: 'steps'},
      {size: 9, height: 5, taper: 0.86, pattern: 'ashlar'},
      {z: -1, part: 'obelisk', size: 4, height: 20, color: 'wall'},
    ],
    rizal: [{y: 7, z: 2.6, statue: 'figure', height: 8.6, hasCloak: true, leftArm: 'bent', leftHand: 'book'}],
    readers: [{x: 3, y: 7, z: 1, repeat: 'x', statue: 'figure', stance: 'seated', height: 4.4}],
    flagpoles: [
      {
        x: 12,
        repeat: 'x',
        size: 0.4,
        height: 14,
        flag: [
          [0xffffff, 0x1848b0, 0x1848b0],
          [0xffffff, 0xce1126, 0xce1126],
        ],
      },
    ],
  },
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xd0c0a0, roof: 0x58a890},
  volumes: {
    nave: [{size: [17, 22], height: 9, facade: 'arches', roof: {type: 'hip', height: 3}}],
    front: [
      {z: 11.6, size: [17.4, 2], height: 8, facade: 'loggia', bays: 3, parapet: 'statues'},
      {size: [9, 2], height: 6, roof: {type: 'pediment', height: 2.4, ridge: 'z'}, finial: 'cross'},
    ],
    dome: [{y: 10, z: -5, size: 9, sides: 8, height: 6, facade: 'arches', roof: {type: 'pointedDome', height: 6.4}, finial: 'lantern'}],
    belfry: [
      {x: 12, z: 9, size: 5.6, height: 13, facade: 'slits'},
      {size: 5, sides: 8, height: 4.6, tiers: 2, shrink: 0.85, facade: 'belfry'},
      {height: 0.2, roof: {type: 'pyramid', height: 3}, finial: 'cross'},
    ],
  },
  features: [{type: 'rose', on: 'front', size: 4.4, y: 11}],
});
