import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const atalaiaArches = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xe8dcc4, accent: 0x4890d8, material: 'concrete'},
  volumes: {
    promenade: [{size: [40, 15], plan: 'rounded', height: 0.6}],
    arches: [
      {
        x: -12,
        z: -3,
        row: {count: 4, step: [8, 0, 1.6]},
        path: listPoints([-5.6, 0, 0], [-4.8, 8, 0], [-2.6, 12.6, 0], [0, 13.8, 0], [2.6, 12.6, 0], [4.8, 8, 0], [5.6, 0, 0]),
        isSmooth: true,
        thickness: 1.4,
        color: 'accent',
      },
    ],
    palms: [{x: 18, z: -5, repeat: 'x', part: 'palm', height: 12, size: 7}],
  },
});
