import {createBridge, createLighthouse} from '@veduta/painter/models/archetypes';

export const anitaGaribaldiBridge = createBridge({
  palette: {wall: 0xe8e8e0, accent: 0xf0f0ec, trim: 0xfcfcf8, material: 'concrete'},
  structure: {type: 'cableStayed', height: 22, pylon: 'single'},
});

export const santaMartaLighthouse = createLighthouse({
  site: 'ground',
  hill: {height: 6, cover: 'grass', summitRadius: 13},
  palette: {wall: 0xfcfaf4, roof: 0xd8dcdc},
  base: {size: [18, 10], height: 4.6, facade: 'windows', pattern: 'quoins'},
  shaft: {size: 6.4, sides: 4, height: 21, taper: 0.82, facade: 'slits', pattern: 'quoins'},
});
