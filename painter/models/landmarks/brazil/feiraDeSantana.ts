import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const tombaWaterTower = createBuilding({
  apron: 'round',
  palette: {wall: 0xf0f0ec, accent: 0x4880c0, material: 'concrete'},
  volumes: {
    shaft: [{size: 3.4, plan: 'round', height: 22}],
    legs: [{repeat: 8, path: listPoints([8, 0, 0], [3.6, 12, 0], [6.4, 22, 0]), isSmooth: true, thickness: 0.9}],
    tank: [{y: 20, profile: listPoints([2, 0], [10, 3.4], [10.4, 4.6], [10, 5.8], [3, 8.4], [0, 8.8])}],
    rim: [{y: 23.8, size: 21, plan: 'round', height: 1.4, color: 'accent'}],
  },
});
