import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const innovationArch = createBuilding({
  palette: {wall: 0xf0f0ec, material: 'concrete'},
  volumes: {
    arch: [{path: listPoints([-11, 0, 0], [-8.4, 19, 0], [-4, 33, 0], [0, 36.4, 0], [4, 33, 0], [8.4, 19, 0], [11, 0, 0]), isSmooth: true, thickness: 2.4}],
    lowerRoad: [{yaw: 55, outline: listPoints([19, 0], [8, 3.4], [0, 3.6]), depth: 4, color: 0xa0a0a4}],
    upperRoad: [{yaw: -55, outline: listPoints([-20, 0], [-17, 0], [-7, 6], [7, 6], [17, 0], [20, 0], [7, 7], [-7, 7]), depth: 4, color: 0xa0a0a4}],
    stays: [{repeat: 'xz', path: listPoints([3, 6, 4], [5, 30, 0], [5, 5, 7.4], [4, 32, 0], [7, 3, 10.4], [3, 34, 0], [9, 1, 13.4]), thickness: 0.22, color: 0xf0c840}],
  },
});
