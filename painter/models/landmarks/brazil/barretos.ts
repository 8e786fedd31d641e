import {createStadium} from '@veduta/painter/models/archetypes';

export const rodeoArena = createStadium({
  field: 'sand',
  palette: {wall: 0xe0d8c8, accent: 0xd0c8b8, material: 'concrete'},
  bowl: {size: [28, 30], plan: 'horseshoe', height: 6, facade: 'loggia'},
  volumes: {
    cowboy: [
      {x: -19, z: 9, size: 6, height: 2},
      {statue: 'figure', height: 22, color: 0xa88058, hasWorkClothes: true, headdress: 'hat', rightArm: 'onHip'},
    ],
  },
});
