import {createBuilding} from '@veduta/painter/models/archetypes';

export const gediminasTower = createBuilding({
  hill: {height: 10, cover: 'grass', summitRadius: 11},
  palette: {wall: 0xc06848, accent: 0xb8a890, trim: 0xc87858, material: 'brick'},
  volumes: {
    tower: [
      {size: 11, sides: 8, height: 6, facade: 'slits', pattern: 'speckle'},
      {size: 10.4, height: 5, facade: 'windows', rows: 1, bays: 8},
      {size: 9.4, height: 5, facade: 'windows', rows: 1, bays: 8, parapet: 'battlements', flag: [[0xfdb913], [0x1c8050], [0xc1272d]]},
    ],
  },
});

export const cathedral = createBuilding({
  isSacred: true,
  palette: {wall: 0xf6f2e8, roof: 0x8c8078, material: 'plaster'},
  volumes: {
    nave: [{size: [19, 22], height: 10, facade: 'pilasters', roof: {type: 'hip', height: 3}}],
    portico: [{against: 'nave', size: [14, 4], height: 10, facade: 'columns', bays: 5, roof: {type: 'pediment', height: 3.4, ridge: 'z'}}],
    saintHelena: [{y: 13.2, z: 14, statue: 'figure', height: 4.4, color: 'white', rightArm: 'staff', rightHand: 'cross'}],
    saints: [{x: 6.4, y: 10.4, z: 14, repeat: 'x', statue: 'figure', height: 3.8, color: 'white'}],
    belfry: [
      {x: 17, z: 12, size: 6.4, plan: 'round', height: 8, facade: 'slits'},
      {size: 5.8, sides: 8, height: 5, tiers: 2, shrink: 0.88, facade: 'belfry'},
      {size: 3.8, sides: 4, height: 4, facade: 'clocks', roof: {type: 'concave', height: 5}, finial: 'cross'},
    ],
  },
});
