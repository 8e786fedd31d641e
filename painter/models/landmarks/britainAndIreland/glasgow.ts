import {createBuilding} from '@veduta/painter/models/archetypes';

export const armadillo = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd4d8dc, roof: 0xd4d8dc, accent: 0x68747c, material: 'metal'},
  volumes: {
    tail: [{x: -19, z: 3, yaw: 90, part: 'shell', size: [11, 9], height: 7}],
    rearShell: [{x: -15.4, z: 3, yaw: 90, part: 'shell', size: [14, 11], height: 10}],
    middleShells: [{x: -11.4, z: 3, yaw: 90, part: 'shell', size: [16, 12], height: 13}],
    highShell: [{x: -7, z: 3, yaw: 90, part: 'shell', size: [17, 12], height: 15}],
    frontShell: [{x: -3, z: 3, yaw: 90, part: 'shell', size: [15, 12], height: 13}],
    entranceShell: [{x: 1, z: 3, yaw: 90, part: 'shell', size: [12, 11], height: 10}],
    crane: [{x: 14, z: -6, size: 4.6, height: 22, facade: 'lattice', rows: 5, color: 'accent'}],
    jib: [{x: 22, y: 23.4, z: -6, roll: 90, size: [3.4, 3.2], height: 26, taper: [0.45, 1], facade: 'lattice', rows: 9, color: 'accent'}],
    machineHouse: [{x: 19.4, y: 25, z: -6, size: [5, 3.4], height: 2.4, color: 'accent', roof: {type: 'gable', height: 0.8}}],
  },
});

export const kelvingrove = createBuilding({
  apron: 'garden',
  palette: {wall: 0xc47054, trim: 0xd88c6c, roof: 0x748488},
  volumes: {
    galleries: [{size: [38, 14], height: 8, facade: 'arches', parapet: 'balustrade', roof: {type: 'hip', height: 3}}],
    pavilions: [
      {x: 16.4, z: 5, repeat: 'xz', size: 6.6, height: 10.4, facade: 'pilasters', bays: 2, corners: 'pinnacles', roof: {type: 'pyramid', height: 3.6}, finial: 'lantern'},
    ],
    hall: [{size: [10, 17], height: 13.6, facade: 'arches', rows: 2, roof: {type: 'hip', height: 4.6}}],
    towers: [
      {x: 5.8, z: 7, repeat: 'x', size: 4, height: 17, facade: 'slits', corners: 'pinnacles'},
      {size: 3.4, height: 4, facade: 'belfry', bays: 1, corners: 'pinnacles'},
      {size: 2.6, sides: 8, height: 2.6, facade: 'belfry', roof: {type: 'helm', height: 4.6, color: 'wall'}},
    ],
    porch: [{against: 'hall', size: [8, 4], height: 7, facade: 'arcade', bays: 1, corners: 'pinnacles'}],
  },
});

export const university = createBuilding({
  apron: 'garden',
  palette: {wall: 0xb4a080, roof: 0x687480, arch: 'pointed'},
  volumes: {
    quadrangles: [{size: [38, 19], thickness: 5, height: 8, facade: 'pairedArches', roof: {type: 'gable', height: 3.4}}],
    buteHall: [{size: [6, 17], height: 10, facade: 'lancets', roof: {type: 'gable', height: 4}}],
    pavilions: [{x: 16.6, z: 7.6, repeat: 'x', size: 6, height: 11.6, facade: 'pairedArches', corners: 'turrets', roof: {type: 'pavilion', height: 4.6}}],
    tower: [
      {z: 8.4, size: 5.6, height: 18, facade: 'pairedArches', bays: 2},
      {height: 6.6, facade: 'belfry', bays: 2, parapet: 'gallery', corners: 'turrets'},
      {size: 4.2, sides: 8, height: 1.6, roof: {type: 'spire', height: 13, isOpenwork: true, color: 0x786c5c}},
    ],
  },
  features: [{type: 'portal', on: 'tower', size: [3, 4.6]}],
});
