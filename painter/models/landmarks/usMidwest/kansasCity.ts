import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const libertyMemorial = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe0d4b8, accent: 0xff8c38},
  volumes: {
    terrace: [{size: [40, 15], height: 5, pattern: 'ashlar'}],
    tower: [
      {y: 5, size: 7, sides: 8, height: 1.6},
      {size: 5, sides: 12, height: 28, taper: 0.84},
      {size: 4.6, sides: 4, chamfer: 1, height: 5, facade: 'niches', rows: 1, bays: 1},
      {size: 4.4, plan: 'round', height: 1.2},
      {profile: listPoints([1.2, 0], [1.4, 1], [0, 3.4]), isSmooth: true, color: 'neon'},
    ],
    halls: [
      {x: 15, y: 5, repeat: 'x', size: [8, 9], height: 5.4, facade: 'pilasters'},
      {size: [7, 8], height: 0.8},
    ],
    sphinxes: [{x: 7, y: 5, z: 4, repeat: 'x', statue: 'lion', gait: 'lying', height: 2.6, color: 'wall'}],
  },
  features: [{type: 'relief', on: 'terrace', size: [22, 2.8], y: 1.4}],
});

export const nelsonAtkinsMuseum = createBuilding({
  apron: 'garden',
  palette: {wall: 0xe0d4bc, roof: 0xb0b4b0, accent: 0xe87830},
  volumes: {
    hall: [{z: -8, size: [40, 11], height: 9, pattern: 'ashlar'}],
    portico: [{z: -2, size: [15, 4], height: 9, facade: 'colonnade', bays: 6}, {height: 2}],
    endPorticos: [{x: 17, z: -2.4, repeat: 'x', size: [7, 2], height: 8.6, facade: 'colonnade', bays: 3}],
    lawn: [{z: 8, size: [38, 16], height: 0.2, color: 'lawn'}],
    corks: [{x: -8, y: 0.2, z: 9, row: {count: 2, step: [19, 0, 1]}, part: 'sphere', height: 2.8, color: 'accent'}],
    feathers: [
      {
        x: -8.4,
        y: 2,
        z: 9,
        roll: 28,
        row: {count: 2, step: [19, 0, 1]},
        size: 2.2,
        plan: 'star',
        sides: 9,
        thickness: 0.3,
        height: 8,
        taper: 3.8,
        color: 'white',
        hasCornice: false,
      },
    ],
  },
});

export const kauffmanCenter = createBuilding({
  palette: {wall: 0xd8dce0, glass: 0x6c9cc0, material: 'metal'},
  volumes: {
    outerShells: [{x: 9.6, z: -5, repeat: 'x', size: [18, 5], height: 4, roof: {type: 'barrel', height: 15, ridge: 'z', color: 'wall'}}],
    secondShells: [{x: 9.6, z: -1, repeat: 'x', size: [16, 4], height: 3, roof: {type: 'barrel', height: 13, ridge: 'z', color: 'wall'}}],
    thirdShells: [{x: 9.6, z: 2.6, repeat: 'x', size: [13.6, 4], height: 2, roof: {type: 'barrel', height: 10.4, ridge: 'z', color: 'wall'}}],
    fourthShells: [{x: 9.6, z: 6, repeat: 'x', size: [11, 4], height: 1, roof: {type: 'barrel', height: 7.4, ridge: 'z', color: 'wall'}}],
    lobby: [{z: -9, size: [38, 7], height: 10, taper: [1.04, 1.2], facade: 'curtainWall'}],
  },
});
