import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const cathedral = createBuilding({
  isSacred: true,
  apron: 'garden',
  palette: {wall: 0xe4e4e0, glass: 0x5078c0, material: 'concrete'},
  volumes: {
    cone: [{size: 20, sides: 24, height: 52, taper: 0.03, finial: 'cross'}],
    chapels: [{z: 9, repeat: 12, outline: listPoints([2.8, 0], [0, 11]), depth: 7}],
    stainedGlass: [{y: 0.4, z: 12.5, repeat: 12, outline: listPoints([2, 0], [0, 8.4]), depth: 0.3, color: 'glass'}],
  },
});
