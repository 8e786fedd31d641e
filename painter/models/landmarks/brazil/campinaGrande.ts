import {createBuilding} from '@veduta/painter/models/archetypes';

export const threeTambourinesMuseum = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xfafaf8, glass: 0x487098, material: 'concrete'},
  volumes: {
    reservoir: [{size: [36, 32], plan: 'round', height: 0.4, facade: 'basin'}],
    hub: [{size: 13, plan: 'round', height: 4.6}],
    galleries: [{z: 9.4, repeat: 3, size: 2.6, plan: 'round', height: 4.4}, {size: 13.6, height: 0.8}, {height: 3.4, facade: 'curtainWall'}, {height: 0.8}],
  },
});
