import {createBuilding} from '@veduta/painter/models/archetypes';

export const kulSharifMosque = createBuilding({
  isSacred: true,
  palette: {wall: 0xf8f6f0, roof: 0x38b0d8, arch: 'pointed'},
  volumes: {
    hall: [
      {size: 20, chamfer: 4, height: 5, facade: 'arches'},
      {size: 14, sides: 8, height: 9, facade: 'arches', bays: 8, parapet: 'gables', roof: {type: 'pyramid', height: 2}},
      {size: 9.4, sides: 16, height: 2, facade: 'arches', roof: {type: 'pointedDome', height: 8, ribs: 'white'}, finial: 'crescent'},
    ],
    minarets: [
      {x: 7.4, z: 7.4, repeat: 'xz', size: 2.4, sides: 8, height: 23, parapet: 'gallery'},
      {size: 2, height: 4, facade: 'belfry', roof: {type: 'spire', height: 9}, finial: 'crescent'},
    ],
  },
});

export const soyembikaTower = createBuilding({
  palette: {wall: 0xbc6448, trim: 0xcc8064, roof: 0x488c6c, material: 'brick'},
  volumes: {
    kremlinWall: [{z: -2, size: [28, 2], height: 4.4, color: 'white', parapet: 'battlements'}],
    tower: [
      {roll: -2.5, y: -0.3, size: 12, height: 8, facade: 'gate', opening: [0.4, 0.8], parapet: 'gallery'},
      {size: 9.4, height: 4.4, tiers: 2, shrink: 0.8, facade: 'slits', parapet: 'gallery'},
      {size: 5.8, sides: 8, height: 5, tiers: 2, shrink: 0.8, facade: 'arches', parapet: 'gallery'},
      {size: 3.8, height: 4, taper: 0.6},
      {height: 2, facade: 'belfry', roof: {type: 'spire', height: 8}, finial: 'crescent'},
    ],
  },
});
