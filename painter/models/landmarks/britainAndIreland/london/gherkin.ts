import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const gherkin = createBuilding({
  floodlight: 0,
  apron: 'round',
  palette: {wall: 0x8cb8d0, accent: 0x2c4c6c, glass: 0x5c8cac, trim: 0xe8eef0, material: 'gloss'},
  volumes: {
    tower: [
      {size: 13, sides: 18, height: 3, facade: 'diagrid', rows: 1},
      {profile: listPoints([6.5, 0], [7.4, 8], [7.7, 16], [7.2, 25], [5.8, 33], [3.4, 40]), isSmooth: true, pattern: 'spiral', stripeCount: 6},
      {size: 6.8, plan: 'round', height: 0, roof: {type: 'pointedDome', height: 4, color: 'glass', ribs: 'trim'}},
    ],
  },
});
