import {createBuilding, createMountain, listPoints} from '@veduta/painter/models/archetypes';

export const nationalMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xf0e4cc, arch: 'pointed'},
  volumes: {
    hall: [
      {size: 24, chamfer: 5, height: 5, facade: 'loggia'},
      {size: 21, sides: 8, height: 4, taper: 0.76},
      {size: 14.6, sides: 20, height: 1.6, facade: 'arches', roof: {type: 'pointedDome', height: 11, color: 'gold'}, finial: 'crescent'},
    ],
    minarets: [
      {x: 13, z: 12, repeat: 'xz', size: 2, sides: 8, height: 25, parapet: 'gallery'},
      {size: 1.6, height: 5, roof: {type: 'spire', height: 5, color: 'gold'}},
    ],
  },
});

export const zumaRock = createMountain({
  cover: 'grass',
  rock: 0x94887c,
  treeLine: 5,
  masses: [{shape: 'rounded', roughness: 0.4, depth: 36, skyline: listPoints([-30, 0], [-25, 18], [-18, 28], [-4, 31], [12, 30], [22, 23], [29, 0])}],
});
