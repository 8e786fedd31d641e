import {createBuilding} from '@veduta/painter/models/archetypes';

export const oneWorldTradeCenter = createBuilding({
  palette: {wall: 0xc4d4e0, glass: 0x84b4dc, material: 'metal'},
  volumes: {
    podium: [{size: 13, height: 9, facade: 'fins'}],
    lowerFacets: [{y: 9, size: 13, height: 56, taper: 0.5, facade: 'curtainWall'}],
    upperFacets: [{y: 9, yaw: 45, size: 9.2, height: 56.2, facade: 'curtainWall', color: 0xa8d0ec}],
    ring: [{y: 65.2, size: 6.4, plan: 'round', thickness: 0.6, height: 1.4, color: 'steel'}],
    spire: [{y: 65.2, size: 1.2, plan: 'round', height: 17, taper: 0.2, color: 'white', finial: 'beacon'}],
  },
});
