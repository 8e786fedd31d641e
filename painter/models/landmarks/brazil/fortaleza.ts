import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xb8b0a4, trim: 0xccc4b8, roof: 0x948c84, arch: 'pointed'},
  volumes: {
    nave: [{size: [14, 25], height: 12, facade: 'lancets', roof: {type: 'gable', height: 4}}],
    transept: [
      {z: -5, size: [24, 8], height: 12, facade: 'arches'},
      {size: 8, sides: 8, height: 5, facade: 'arches', roof: {type: 'pyramid', height: 5}},
    ],
    front: [{against: 'nave', size: [8, 2], height: 15, roof: {type: 'gable', height: 5, ridge: 'z'}, finial: 'cross'}],
    towers: [
      {x: 6.4, z: 12, repeat: 'x', size: 4.8, height: 18, facade: 'slits'},
      {size: 4.4, sides: 8, height: 8, facade: 'belfry', corners: 'pinnacles', roof: {type: 'spire', height: 11, color: 'wall'}, finial: 'cross'},
    ],
  },
  features: [
    {type: 'rose', on: 'front', size: 5.4, y: 11.6},
    {type: 'portal', on: 'front', size: [4.6, 7]},
  ],
});

export const iracemaGuardia = createBuilding({
  site: 'waterfront',
  yaws: [0],
  palette: {wall: 0xd8ccb4, accent: 0x789870},
  volumes: {
    pedestal: [{size: [13, 8], height: 2.4, taper: 0.86}],
    iracema: [{x: -2, y: 2.4, yaw: 60, statue: 'figure', height: 17, color: 'accent', isRobed: false, stance: 'striding', leftArm: 'raised', rightArm: 'pointing'}],
    bow: [{y: 2.4, path: listPoints([4, 0, 0], [7.4, 7, 0], [6, 15, 0], [0, 21, 0], [-6, 22, 0]), isSmooth: true, thickness: [0.5, 0.9, 1, 0.8, 0.4], color: 'accent'}],
    palms: [{x: 11, z: -3, repeat: 'x', part: 'palm', height: 13, size: 8}],
  },
});
