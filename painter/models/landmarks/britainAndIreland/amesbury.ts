import {createBuilding} from '@veduta/painter/models/archetypes';

export const stonehenge = createBuilding({
  isSacred: true,
  floodlight: 0,
  hill: {height: 4, cover: 'grass', summitRadius: 19},
  palette: {wall: 0xb4b0a0, material: 'concrete'},
  volumes: {
    sarsens: [{x: 1.9, z: 13.6, repeat: 11, row: {count: 2, step: [-3.8, 0, 0]}, size: [2.3, 1.5], chamfer: 0.3, height: 6, taper: 0.85, facade: 'rampart'}],
    lintels: [{y: 6, z: 13.6, repeat: 11, size: [6.4, 1.5], chamfer: 0.2, height: 1.3, facade: 'rampart'}],
    trilithons: [{x: 1.5, z: -6.6, repeat: 3, row: {count: 2, step: [-3, 0, 0]}, size: [2.4, 1.8], chamfer: 0.3, height: 9.4, taper: 0.85, facade: 'rampart'}],
    trilithonLintels: [{y: 9.4, z: -6.6, repeat: 3, size: [6, 1.8], height: 1.6, facade: 'rampart'}],
    fallenStones: [{x: 2, z: 2, yaw: 35, repeat: 2, size: [5, 1.8], chamfer: 0.4, height: 1, facade: 'rampart'}],
    bluestones: [{z: 10, repeat: 9, size: 1.1, sides: 5, height: 2.4, taper: 0.6, color: 0x8c9498}],
  },
});
