import {createBuilding} from '@veduta/painter/models/archetypes';

export const meridianGate = createBuilding({
  palette: {wall: 0xb8a890, trim: 0xb04030, roof: 0x588868, material: 'wood'},
  volumes: {
    gate: [
      {size: [22, 9], height: 6, facade: 'gate', bays: 3, opening: [0.45, 0.75]},
      {size: [17, 6.4], height: 3, tiers: 2, shrink: 0.8, facade: 'timber', roof: {type: 'curved', height: 2.4, color: 0xe4ac38}},
    ],
    wings: [
      {x: 14.6, z: 4, repeat: 'x', size: [7.6, 17], height: 6, pattern: 'ashlar'},
      {size: [5, 14], height: 2.8, facade: 'columns', roof: {type: 'curvedHip', height: 1.4}},
      {z: 4, size: 4, height: 1.6, facade: 'timber', roof: {type: 'curved', height: 2}},
    ],
  },
});

export const thienMuPagoda = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xcc9c7c, roof: 0x948060},
  volumes: {
    terrace: [{size: [18, 15], height: 2.4, color: 0xb0a898}],
    tower: [
      {on: 'terrace', size: 8, sides: 8, height: 3.2, tiers: 7, shrink: 0.91, facade: 'belfry', bays: 8, roof: {type: 'slab', height: 0.5}},
      {height: 0, roof: {type: 'curvedHip', height: 1.6}, finial: 'ball'},
    ],
    pillars: [{x: -6.6, z: 11, row: {count: 4, step: [4.4, 0, 0]}, size: 1.1, height: 7, color: 0xe0d4b8, roof: {type: 'bellDome', height: 1.2}}],
  },
  features: [{type: 'stairs', on: 'terrace', size: [12, 2.4]}],
});
