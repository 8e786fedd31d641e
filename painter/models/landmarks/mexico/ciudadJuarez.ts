import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const laEquis = createBuilding({
  apron: 'round',
  palette: {wall: 0xdc302c, material: 'metal'},
  volumes: {
    plaza: [{size: [26, 16], plan: 'round', height: 0.8, color: 'granite'}],
    cross: [{y: 0.8, outline: listPoints([-13, 0], [-6.6, 0], [0, 11], [6.6, 0], [13, 0], [4, 17], [13, 34], [6.6, 34], [0, 23], [-6.6, 34], [-13, 34], [-4, 17]), depth: 4.6}],
    eye: [{y: 17.8, z: -2.6, pitch: 90, size: 6, plan: 'round', height: 5.2, color: 0x303c50}],
  },
});
