import {createBuilding} from '@veduta/painter/models/archetypes';

export const metropolitanGovernment = createBuilding({
  palette: {wall: 0xc4c6ca, glass: 0x586c88, material: 'concrete'},
  volumes: {
    block: [{size: [21, 7], height: 31, facade: 'piers'}],
    towers: [
      {x: 7.2, repeat: 'x', size: 8.4, height: 38, facade: 'grid'},
      {size: 8.4, plan: 'redented', height: 7, facade: 'piers'},
      {size: 7.4, plan: 'cross', yaw: 45, height: 6, facade: 'ribbons'},
    ],
    assemblyHall: [{z: 10, yaw: 180, size: [26, 10], plan: 'crescent', height: 5, facade: 'grid'}],
  },
});
