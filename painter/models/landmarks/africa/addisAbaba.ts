import {createBuilding} from '@veduta/painter/models/archetypes';

export const holyTrinityCathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xd4c0a0, roof: 0xa08068},
  volumes: {
    nave: [{size: [14, 24], height: 9, facade: 'pilasters', parapet: 'statues', roof: {type: 'hip', height: 2}}],
    dome: [{y: 9, z: -6, size: 7, sides: 8, height: 6, facade: 'arches', roof: {type: 'pointedDome', height: 5}, finial: 'cross'}],
    front: [
      {z: 12, size: [8, 4], height: 12, facade: 'loggia', rows: 2, bays: 3, corners: 'pinnacles'},
      {size: 3.4, sides: 8, height: 3.4, facade: 'belfry', roof: {type: 'dome', height: 2.4}, finial: 'cross'},
    ],
    turrets: [
      {x: 6.4, z: 12, repeat: 'x', size: 3, height: 11, facade: 'niches'},
      {size: 2.4, sides: 8, height: 3, tiers: 2, shrink: 0.75, facade: 'belfry'},
      {height: 0.2, roof: {type: 'spire', height: 3}},
    ],
  },
});

export const lionOfJudah = createBuilding({
  apron: 'round',
  palette: {wall: 0x686c74},
  volumes: {
    monument: [
      {size: [18, 13], height: 2, taper: 0.75, facade: 'steps', color: 'granite'},
      {size: [11, 6], height: 9},
      {statue: 'lion', gait: 'walking', height: 6.4, yaw: 90, color: 'gold'},
    ],
    staff: [{x: 3, y: 11, z: 1.8, size: 0.4, height: 11, color: 'gold', hasCornice: false, finial: 'cross'}],
  },
  features: [{type: 'coatOfArms', on: 'monument', size: [3.4, 4], y: 4.6, faces: 'all', color: 'gold'}],
});
