import {createBuilding} from '@veduta/painter/models/archetypes';

export const goldenDriller = createBuilding({
  palette: {wall: 0xe0b458, material: 'concrete'},
  volumes: {
    plinth: [{size: [20, 11], height: 1, color: 'granite'}],
    driller: [{x: -3, y: 1, statue: 'figure', height: 28, color: 'wall', hasWorkClothes: true, leftArm: 'bent', rightArm: 'onHip', headdress: 'hat'}],
    derrick: [
      {x: 4.6, y: 1, z: 1.6, size: 6, height: 17, taper: 0.3, facade: 'lattice', rows: 5, color: 0x70787c},
      {size: 2.6, height: 0.5, color: 0x70787c},
    ],
  },
});

export const bostonAvenueChurch = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4d4b4, roof: 0x78a898, arch: 'pointed'},
  volumes: {
    auditorium: [{z: -6, size: 22, sides: 16, height: 10, facade: 'piers', parapet: 'pinnacles'}],
    school: [{x: 12, z: -7, size: [14, 12], height: 9, facade: 'piers'}],
    tower: [
      {z: 6, size: 7.4, height: 33, facade: 'fins', bays: 4, corners: 'pinnacles'},
      {size: 5.8, chamfer: 1, height: 5, facade: 'fins', corners: 'pinnacles'},
      {size: 4, plan: 'star', sides: 4, height: 7, taper: 0.3, color: 'roof'},
    ],
  },
  features: [{type: 'portal', on: 'tower', size: [3.6, 6.4]}],
});
