import {createBuilding} from '@veduta/painter/models/archetypes';

export const pagoda = createBuilding({
  hill: {height: 12, cover: 'forest', summitRadius: 12},
  floodlight: 0xff8070,
  palette: {wall: 0xc84838, roof: 0xc84030, trim: 0xf4ecdc},
  volumes: {
    tower: [
      {size: [16, 12], height: 3, facade: 'rampart', color: 'granite'},
      {size: [12.6, 8.6], height: 2.8, tiers: 5, shrink: 0.82, facade: 'windows', roof: {type: 'curvedHip', height: 1.7}, finial: 'rings'},
    ],
  },
});
