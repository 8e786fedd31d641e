import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const castelNuovo = createBuilding({
  apron: 'garden',
  palette: {wall: 0x94887c, trim: 0xa89c8c, accent: 0xd0b488},
  volumes: {
    wings: [{size: [28, 20], thickness: 5, height: 13, color: 'accent', facade: 'slits', pattern: 'ashlar', parapet: 'battlements'}],
    towers: [
      {x: 14, z: 9.6, repeat: 'xz', size: 9.6, sides: 14, height: 4.6, taper: 0.78},
      {height: 13, pattern: 'ashlar', parapet: 'machicolations'},
    ],
    middleTower: [
      {x: 1.4, z: 9.6, size: 9.6, sides: 14, height: 4.6, taper: 0.78},
      {height: 13, pattern: 'ashlar', parapet: 'machicolations'},
    ],
    triumphalArch: [
      {x: 7.7, z: 11.6, size: [5.4, 3.6], height: 6, color: 'white', facade: 'loggia', bays: 1},
      {height: 3.4, color: 'white', facade: 'niches'},
      {height: 5, color: 'white', facade: 'loggia', bays: 1},
      {height: 2.8, color: 'white', facade: 'niches', roof: {type: 'barrel', height: 2, ridge: 'z', color: 'white'}},
      {statue: 'figure', height: 2.2, color: 'white'},
    ],
  },
});

export const vesuvius = createMountain({
  cover: 'forest',
  treeLine: 12,
  rock: 0x9c8078,
  masses: [
    {x: 6, profile: listPoints([0, 25], [4, 26], [6, 30], [14, 19], [25, 8], [37, 0])},
    {x: -16, profile: listPoints([0, 23], [3, 22], [11, 13], [26, 0])},
  ],
});

export const sanFrancescoDiPaola = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4d8c0, roof: 0xa0aca8},
  volumes: {
    colonnade: [{z: 7, size: [42, 13], plan: 'crescent', thickness: 3, height: 6, facade: 'loggia', parapet: 'balustrade'}],
    rotunda: [
      {z: -7, size: 17, plan: 'round', height: 14, pattern: 'ashlar'},
      {size: 16, height: 1.4, taper: 0.88, facade: 'steps', roof: {type: 'dome', height: 5}},
      {size: 3.4, height: 1.4, facade: 'curtainWall', roof: {type: 'pyramid', height: 1.4}, finial: 'cross'},
    ],
    chapels: [
      {x: 11.6, z: -2.6, repeat: 'x', size: 7.4, height: 8},
      {size: 6.6, sides: 16, height: 2, roof: {type: 'dome', height: 3.2}},
    ],
    portico: [{z: 3.4, size: [12, 6], height: 9, facade: 'colonnade', bays: 7, roof: {type: 'pediment', height: 2.8, ridge: 'z'}, corners: 'statues'}],
    kings: [
      {x: 8, z: 14, repeat: 'x', size: [2, 3], height: 2.2},
      {statue: 'equestrian', height: 4, color: 'copper'},
    ],
  },
});
