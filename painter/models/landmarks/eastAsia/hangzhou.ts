import {createBuilding} from '@veduta/painter/models/archetypes';

export const leifengPagoda = createBuilding({
  isSacred: true,
  hill: {height: 6, cover: 'forest', summitRadius: 12},
  palette: {wall: 0xf0e0c0, trim: 0xb05c38, roof: 0x686460, material: 'wood'},
  volumes: {
    pagoda: [
      {size: 19, sides: 8, height: 2.4, color: 'white'},
      {size: 13, height: 3, tiers: 5, shrink: 0.93, facade: 'timber', roof: {type: 'curvedHip', height: 1.7}},
      {size: 2.4, height: 1, color: 'gold', roof: {type: 'spire', height: 6, color: 'gold'}},
    ],
  },
});

export const conferenceCenter = createBuilding({
  palette: {wall: 0xe0b048, trim: 0xf4d888, material: 'metal'},
  volumes: {podium: [{size: [36, 27], plan: 'round', height: 3.4, facade: 'fins'}], globe: [{y: 3.4, part: 'geodesicDome', size: 23, height: 20, color: 'wall'}]},
});
