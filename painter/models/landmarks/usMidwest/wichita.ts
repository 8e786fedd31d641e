import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const keeperOfThePlains = createBuilding({
  site: 'waterfront',
  floodlight: 0xffa860,
  palette: {wall: 0xc8b494, accent: 0xa05434, material: 'concrete'},
  volumes: {
    promontory: [
      {size: [17, 14], sides: 7, height: 4, taper: 0.7, facade: 'rampart'},
      {size: [8, 7], height: 8, taper: 0.5, facade: 'rampart'},
    ],
    body: [
      {
        y: 12,
        outline: listPoints([-2, 0], [2, 0], [1.4, 6], [2, 10], [4.6, 12.4], [5.6, 17], [4.6, 17], [3.4, 13.6], [1.4, 12.8], [1.6, 15], [-0.4, 15.6], [-1.4, 12], [-1.2, 6]),
        depth: 1.6,
        color: 'accent',
      },
    ],
    bonnet: [
      {
        y: 12,
        outline: listPoints(
          [-0.2, 14],
          [0.8, 19.4],
          [-0.6, 16.6],
          [-1.6, 19.6],
          [-2, 16.2],
          [-4, 18.2],
          [-3.2, 15],
          [-5.6, 15.6],
          [-3.6, 13.4],
          [-5.8, 12.6],
          [-3.4, 11.4],
          [-5.4, 9.8],
          [-3.2, 9.2],
          [-5, 7],
          [-2.8, 6.8],
          [-4.2, 4],
          [-1, 5],
        ),
        depth: 0.7,
        color: 'accent',
      },
    ],
    fireDrums: [
      {z: 9.6, repeat: 5, size: 2, plan: 'round', height: 1.2, color: 'granite'},
      {profile: listPoints([0.7, 0], [0.8, 0.7], [0, 2.4]), color: 0xff9830},
    ],
  },
});

export const centuryTwo = createBuilding({
  apron: 'round',
  palette: {wall: 0xdcc4a0, roof: 0x78bce4, material: 'concrete'},
  volumes: {
    hall: [
      {size: 32, sides: 24, height: 6, facade: 'loggia'},
      {size: 35, height: 0.8, roof: {type: 'dome', height: 4.6}},
      {size: 5, height: 0.8, roof: {type: 'dome', height: 0.8}},
    ],
  },
});
