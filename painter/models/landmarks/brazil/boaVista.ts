import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const prospectorsMonument = createBuilding({
  apron: 'round',
  palette: {wall: 0xe8e4d8, accent: 0xb8bcc0, material: 'concrete'},
  volumes: {
    pool: [{size: [24, 20], plan: 'round', height: 0.6, facade: 'basin'}],
    prospector: [
      {z: -2, size: [9, 8], height: 2.4, taper: 0.8},
      {statue: 'figure', height: 18, color: 'accent', hasWorkClothes: true, stance: 'striding', leftArm: 'bent', rightArm: 'bent', headdress: 'hat'},
    ],
    pan: [{y: 12, z: 3, profile: listPoints([0, 0], [4.2, 1.4], [4, 1.6], [0, 0.8]), color: 'accent'}],
  },
});
