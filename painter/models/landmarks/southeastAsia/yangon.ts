import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const shwedagonPagoda = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0c040, material: 'gloss'},
  volumes: {
    terrace: [
      {size: 33, sides: 8, height: 1.4, color: 'white'},
      {size: 23, height: 7, taper: 0.6, facade: 'steps', rows: 6},
      {profile: listPoints([7, 0], [5.4, 3], [4.6, 7], [3.4, 9], [2.2, 13], [1.5, 16], [1.9, 17], [1.2, 18], [1.5, 20], [0.5, 25], [0.8, 25.4], [0, 30]), color: 'gold'},
    ],
    smallStupas: [{y: 1.4, z: 14, repeat: 20, profile: listPoints([1.5, 0], [1.3, 2], [0.5, 3.6], [0, 7.4]), sides: 8, color: 'gold'}],
  },
});

export const karaweik = createBuilding({
  site: 'offshore',
  palette: {wall: 0xe8b840, trim: 0xe8b840, roof: 0xa85038, material: 'wood'},
  volumes: {
    birdHulls: [
      {
        z: 4.6,
        repeat: 'z',
        path: listPoints([-18, 9, 0], [-16, 4, 0], [-10, 1.6, 0], [9, 1.6, 0], [15, 3, 0], [15.6, 7.6, 0], [16.6, 10, 0], [20, 9, 0]),
        isSmooth: true,
        thickness: [0.4, 3, 4.6, 4.6, 4.8, 2.4, 2.6, 0.2],
      },
    ],
    hall: [{y: 3, size: [22, 11], height: 3.4, facade: 'timber', roof: {type: 'curved', height: 3}}],
    pyatthat: [{y: 8, size: 7, height: 1, tiers: 6, shrink: 0.76, roof: {type: 'curvedHip', height: 1}, finial: 'rings'}],
    crests: [{x: 16, y: 10.4, z: 4.6, repeat: 'z', outline: listPoints([-1, 0], [1.4, 0], [-0.2, 1.4], [-2.4, 2.8]), depth: 0.4, color: 'roof'}],
    wings: [{x: 8, y: 1.4, z: 6.9, repeat: 'z', outline: listPoints([6, 0], [6.6, 2.6], [2, 3.2], [-6, 5], [-3.6, 2.8], [-7, 2.6], [-2, 0.4]), depth: 0.5, color: 'gold'}],
  },
});
