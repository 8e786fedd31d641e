import {createLighthouse} from '@veduta/painter/models/archetypes';

export const capeHatterasLighthouse = createLighthouse({
  apron: 'garden',
  palette: {wall: 0xfaf5ea, roof: 0x343c4c, trim: 0x8c8c90, material: 'plaster'},
  base: {size: 9, sides: 8, height: 5.5, color: 0xb0503c, pattern: 'quoins'},
  shaft: {size: 7.6, height: 32, taper: 0.56, pattern: 'spiral'},
});
