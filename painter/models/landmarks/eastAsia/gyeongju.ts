import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cheomseongdae = createBuilding({
  apron: 'garden',
  palette: {wall: 0xd4c4a4, material: 'concrete'},
  volumes: {
    observatory: [
      {size: 14, height: 1.2},
      {size: 12.4, plan: 'round', height: 12, taper: 0.58, bulge: 0.07, facade: 'steps', rows: 16},
      {height: 6, taper: 0.92, pattern: 'rusticated'},
      {size: 7, sides: 4, thickness: 1, height: 1.5},
    ],
    opening: [{y: 8.4, z: 4, size: [2.4, 2], height: 2.4, color: 'dark'}],
    royalTombs: [{x: 13, z: -8, repeat: 'x', profile: listPoints([7, 0], [4.6, 3.4], [0, 5]), isSmooth: true, color: 'lawn'}],
  },
});
