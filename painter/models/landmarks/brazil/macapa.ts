import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const marcoZero = createBuilding({
  palette: {wall: 0xe0dcd0, material: 'concrete'},
  volumes: {
    terrace: [{size: [26, 20], plan: 'rounded', height: 2.6, facade: 'ribbons'}],
    equatorLine: [{y: 2.6, size: [0.7, 20], height: 0.3, color: 0xd85038}],
    shaft: [{y: 2.6, size: [6, 2], height: 21}],
    sunRing: [{y: 26.2, z: -1, pitch: 90, size: 6.6, plan: 'round', thickness: 1.3, height: 2}],
    cap: [{y: 28.8, size: [6, 1.9], height: 1.8}],
  },
});

export const saoJoseFortress = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xbca488, roof: 0xc06844},
  volumes: {
    ramparts: [
      {size: 22, height: 4, facade: 'rampart'},
      {size: 20, height: 0.2, color: 'lawn'},
    ],
    bastions: [
      {repeat: 4, plan: listPoints([6, 10], [10, 6], [14.6, 7], [17, 17], [7, 14.6]), height: 4.4, facade: 'rampart', parapet: 'battlements'},
      {height: 0.2, taper: 0.96, color: 'lawn'},
    ],
    barracks: [{y: 4.2, z: 6.6, repeat: 4, size: [9, 3], height: 3.6, facade: 'windows', color: 'white', roof: {type: 'hip', height: 1.8}}],
    sentryBoxes: [{x: 16.4, y: 3.6, z: 16.4, repeat: 'xz', size: 1.8, sides: 8, height: 3, facade: 'slits', color: 'white', roof: {type: 'dome', height: 1.2, color: 'white'}}],
    gate: [{z: 11, size: [6, 2], height: 6.4, facade: 'gate', color: 'white', roof: {type: 'pediment', height: 1.6, ridge: 'z'}}],
    flagpole: [{y: 4.2, size: 0.4, height: 7, flag: 'BR'}],
  },
});
