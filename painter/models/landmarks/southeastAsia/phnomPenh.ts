import {createBuilding} from '@veduta/painter/models/archetypes';

export const royalPalace = createBuilding({
  apron: 'garden',
  palette: {wall: 0xf6e4b0, trim: 0xfcf8ec, roof: 0xe8a838, accent: 0x388860},
  volumes: {
    terrace: [{size: [36, 21], height: 2.4, parapet: 'balustrade'}],
    hall: [{on: 'terrace', size: [31, 9], height: 6, facade: 'colonnade', roof: {type: 'thai', height: 6}}],
    transept: [{on: 'terrace', size: [9, 18], height: 6.2, facade: 'colonnade', roof: {type: 'thai', height: 6}}],
    spire: [
      {y: 13, size: 5, plan: 'redented', height: 1.3, tiers: 4, shrink: 0.76, color: 'gold'},
      {size: 1.8, height: 2, color: 'white', roof: {type: 'spire', height: 8, color: 'gold'}},
    ],
    sideSpires: [{x: 9, y: 13, repeat: 'x', size: 3, height: 1, color: 'gold', roof: {type: 'concave', height: 8, color: 'gold'}}],
  },
  features: [{type: 'stairs', on: 'terrace', size: [7, 2.4]}],
});

export const independenceMonument = createBuilding({
  apron: 'round',
  palette: {wall: 0xac6858, trim: 0xc07c68, roof: 0xac6858, arch: 'flat'},
  volumes: {
    monument: [
      {size: 24, plan: 'round', height: 2.4, taper: 0.7, facade: 'steps'},
      {size: 10.6, sides: 4, height: 10, facade: 'arcade', bays: 1, opening: [0.45, 0.85]},
      {size: 12, height: 2.7, tiers: 5, shrink: 0.78, parapet: 'gables', corners: 'pinnacles'},
      {size: 2.6, sides: 8, height: 0.6, roof: {type: 'pointedDome', height: 3}},
    ],
  },
});
