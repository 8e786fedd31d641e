import {createBuilding} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xc08468, trim: 0xd8a488, roof: 0x78ac98, arch: 'pointed'},
  volumes: {
    ruinedNave: [{z: 8, size: [24, 12], height: 0.4, color: 'granite'}],
    ruinedWalls: [
      {on: 'ruinedNave', z: 5.6, repeat: 'z', size: [24, 0.9], height: 1.8, hasCornice: false},
      {height: 5.4, facade: 'viaduct', bays: 6, opening: [0.62, 0.85]},
    ],
    ruinedApse: [
      {x: 12, z: 8, yaw: 90, size: [11.6, 0.9], height: 2.4, hasCornice: false},
      {height: 8.6, facade: 'viaduct', bays: 3, opening: [0.6, 0.88], corners: 'pinnacles'},
    ],
    steeple: [
      {x: -14.4, z: 8, size: 6, height: 20, facade: 'lancets', rows: 3, bays: 2, corners: 'buttresses'},
      {size: 4.2, sides: 8, height: 5, facade: 'belfry', roof: {type: 'spire', height: 17, color: 'wall'}, finial: 'spike'},
    ],
    porch: [{x: 4, z: -0.6, size: [11, 5], height: 12, facade: 'stilts', bays: 2}, {height: 1}],
    newNave: [{x: 4, z: -11, size: [12, 16], height: 12, facade: 'fins', hasCornice: false, roof: {type: 'gable', height: 1}, finial: 'mast'}],
  },
});
