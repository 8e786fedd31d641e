import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const chryslerBuilding = createBuilding({
  palette: {wall: 0xdcdcd8, roof: 0xd4dce4, accent: 0x6c7078, material: 'concrete'},
  volumes: {
    podium: [
      {size: 17, height: 11, facade: 'piers'},
      {size: [14, 12], height: 8, facade: 'piers'},
    ],
    shaft: [
      {y: 19, size: 9.6, height: 28, facade: 'piers'},
      {size: 8.4, chamfer: 1, height: 4, facade: 'piers'},
    ],
    eagles: [{y: 46, repeat: 4, path: listPoints([4, 0, 4], [6.2, 0.8, 6.2]), thickness: [1, 0.3], color: 'roof'}],
    firstArches: [{y: 51, repeat: 4, outline: listPoints([4, 0], [3.7, 2.6], [2.4, 5], [0, 6.2]), isSmooth: true, depth: 7.8, color: 'roof', facade: 'windows'}],
    secondArches: [{y: 54, repeat: 4, outline: listPoints([3.3, 0], [3, 2.8], [1.9, 5.2], [0, 6.4]), isSmooth: true, depth: 6.3, color: 'roof', facade: 'windows'}],
    thirdArches: [{y: 57.4, repeat: 4, outline: listPoints([2.5, 0], [2.3, 2.8], [1.4, 5], [0, 6.2]), isSmooth: true, depth: 4.8, color: 'roof', facade: 'windows'}],
    fourthArches: [{y: 60.8, repeat: 4, outline: listPoints([1.8, 0], [1.6, 2.6], [1, 4.6], [0, 5.8]), isSmooth: true, depth: 3.4, color: 'roof'}],
    fifthArches: [{y: 64, repeat: 4, outline: listPoints([1.1, 0], [1, 2.6], [0.6, 4.4], [0, 5.4]), isSmooth: true, depth: 2.1, color: 'roof'}],
    needle: [{y: 68, size: 1.2, sides: 8, height: 13, taper: 0, color: 'roof'}],
  },
  features: [{type: 'portal', on: 'podium', size: [4, 7], color: 'accent'}],
});
