import {createBuilding} from '@veduta/painter/models/archetypes';

export const anitkabir = createBuilding({
  isSacred: true,
  palette: {wall: 0xe4c898, material: 'concrete'},
  volumes: {
    terrace: [{size: [34, 24], height: 3.4, pattern: 'ashlar'}],
    cella: [{on: 'terrace', size: [19, 14], height: 10, color: 0xb89868}],
    peristyle: [
      {on: 'terrace', size: [24, 19], height: 10, facade: 'stilts', bays: 9},
      {size: [25, 20], height: 2.8, pattern: 'ashlar'},
    ],
    flagpole: [{x: -15, z: 15, size: 0.4, height: 14, color: 'white', flag: [[0xe02030]]}],
  },
  features: [
    {type: 'stairs', on: 'terrace', size: [20, 3.4]},
    {type: 'relief', on: 'terrace', size: [5, 2.4], x: [-13.4, 13.4], y: 0.5},
  ],
});

export const atakule = createBuilding({
  palette: {wall: 0xe4e0d8, material: 'concrete'},
  volumes: {
    mall: [{size: [22, 15], plan: 'rounded', height: 4.6, facade: 'ribbons'}],
    tower: [
      {size: 4.6, sides: 6, height: 35, facade: 'fins'},
      {size: 5, sides: 12, height: 3, taper: 2.6},
      {height: 2.6, facade: 'ribbons'},
      {size: 11, height: 0.6, roof: {type: 'dome', height: 5.4, color: 'glass', ribs: 'white'}, finial: 'mast'},
    ],
  },
});
