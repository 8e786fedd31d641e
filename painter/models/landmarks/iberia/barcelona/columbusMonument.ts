import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const columbusMonument = createBuilding({
  apron: 'round',
  palette: {wall: 0xdcc8a4, accent: 0x5c6864},
  volumes: {
    column: [
      {size: 17, plan: 'round', height: 1.4, taper: 0.85, facade: 'steps'},
      {size: 9, sides: 8, height: 4.6, facade: 'niches', rows: 1},
      {size: 5.4, height: 4},
      {size: 2.8, plan: 'round', height: 22, taper: 0.82, color: 0x788480, pattern: 'flutes', hasCornice: false},
      {profile: listPoints([1.2, 0], [2.2, 2.2], [1.4, 2.6], [2, 4], [0.8, 4.6]), color: 'accent'},
      {part: 'sphere', height: 2, color: 'gold'},
      {statue: 'figure', height: 7, rightArm: 'pointing', hasCloak: true, color: 0x4c7468},
    ],
    victories: [{x: 2.6, z: 2.6, y: 6, yaw: 45, repeat: 4, statue: 'figure', height: 4.4, hasWings: true}],
    lions: [{x: 4.6, z: 4.6, y: 1.4, yaw: 45, repeat: 4, statue: 'lion', height: 1.8}],
  },
});
