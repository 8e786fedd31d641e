import {createBuilding} from '@veduta/painter/models/archetypes';

export const giralda = createBuilding({
  isSacred: true,
  palette: {wall: 0xdcb484, trim: 0xf2e0c0, roof: 0xb8a888, material: 'brick'},
  volumes: {
    tower: [
      {x: 5, z: 3, size: 8.4, height: 32},
      {height: 6, facade: 'belfry', bays: 5, parapet: 'urns', corners: 'urns'},
      {size: 4.6, height: 6, color: 'trim', facade: 'belfry', bays: 1, corners: 'urns'},
      {size: 3.4, sides: 8, height: 3.2, facade: 'belfry'},
      {size: 2.2, height: 2.4, facade: 'belfry', roof: {type: 'dome', height: 1.3, color: 'trim'}},
      {statue: 'figure', height: 4, rightArm: 'staff'},
    ],
    aisles: [{x: -5, z: -3, size: [14, 14], height: 8, facade: 'lancets', parapet: 'pinnacles'}],
    nave: [{x: -5, y: 8, z: -3, size: [6, 14], height: 4.5, facade: 'lancets', parapet: 'pinnacles'}],
  },
  features: [
    {type: 'latticePanel', on: 'tower', size: [2, 6.6], x: [-2.5, 2.5], y: [13, 20.5], faces: 'all'},
    {type: 'tracery', on: 'tower', size: [1.5, 2.7], y: [7, 12.5, 16.4, 20.3, 24.2], faces: 'all'},
    {type: 'latticePanel', on: 'tower', size: [3.4, 2.6], x: [-1.75, 1.75], y: 28.2, faces: 'all'},
  ],
});

export const plazaDeEspana = createBuilding({
  palette: {wall: 0xd48c60, trim: 0xf0dcb8, roof: 0xa87050, accent: 0x4878b8, material: 'brick'},
  volumes: {
    gallery: [
      {size: [40, 19], plan: 'crescent', thickness: 3.6, height: 3.8, facade: 'loggia'},
      {height: 3, facade: 'arches', roof: {type: 'gable', height: 1.4}},
    ],
    center: [{z: -7, size: [9, 6], height: 11, facade: 'loggia', rows: 3, corners: 'cupolas', roof: {type: 'hip', height: 2}}],
    towers: [
      {x: 18.4, z: 10, repeat: 'x', size: 4.4, height: 15, facade: 'pedimented', bays: 1, parapet: 'gallery'},
      {size: 3.6, height: 4, facade: 'belfry', bays: 2, corners: 'pinnacles'},
      {size: 2.6, sides: 8, height: 3, facade: 'belfry', roof: {type: 'helm', height: 4.6}, finial: 'spike'},
    ],
    canal: [{z: 4, size: [28, 13], plan: 'crescent', thickness: 2.6, height: 0.3, color: 'water', hasCornice: false}],
    fountain: [{z: 8, part: 'fountain', size: 5.6, height: 4}],
  },
});

export const torreDelOro = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xe4c488},
  volumes: {
    tower: [
      {size: 12, sides: 12, height: 14, facade: 'slits', pattern: 'ashlar'},
      {height: 2.4, facade: 'blindArches', bays: 24, parapet: 'battlements'},
      {size: 5.4, height: 7, facade: 'blindArches', parapet: 'battlements'},
      {size: 2.8, height: 4, facade: 'oculi', roof: {type: 'bellDome', height: 2.4, color: 'gold'}, finial: 'spike'},
    ],
    palms: [{x: 9.6, z: 2, repeat: 'x', part: 'palm', height: 11}],
  },
});
