import {createBuilding} from '@veduta/painter/models/archetypes';

export const kuwaitTowers = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xf4f0e8, accent: 0x58b0c0, material: 'concrete'},
  volumes: {
    mainTower: [{x: -7, size: 5, plan: 'round', height: 60, taper: 0.03}],
    restaurant: [{x: -7, y: 20, part: 'geodesicDome', height: 13, color: 'accent'}],
    viewingSphere: [{x: -7, y: 39, part: 'geodesicDome', height: 6.4, color: 'accent'}],
    waterTower: [{x: 9, z: -2, size: 4.2, plan: 'round', height: 46, taper: 0.03}],
    tank: [{x: 9, y: 19, z: -2, part: 'geodesicDome', height: 10, color: 'accent'}],
    lightingMast: [{x: 3, z: 6, size: 2.8, plan: 'round', height: 34, taper: 0.03}],
  },
});
