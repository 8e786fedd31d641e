import {createBuilding} from '@veduta/painter/models/archetypes';

export const museumOfIslamicArt = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xeee0c4, material: 'concrete', arch: 'segmental'},
  volumes: {
    museum: [
      {size: 24, height: 6, pattern: 'ashlar'},
      {size: 20, sides: 8, height: 4, pattern: 'ashlar'},
      {size: 15, sides: 4, height: 3.6, facade: 'slits'},
      {size: 10.4, yaw: 45, height: 3.6},
      {size: 8, yaw: -45, height: 6},
    ],
    arcade: [{x: 17, size: [10, 14], height: 4.4, facade: 'arcade'}],
    palms: [{x: -15, z: -6, row: {count: 3, step: [0, 0, 7]}, part: 'palm', height: 7}],
  },
  features: [
    {type: 'archedWindow', on: 'museum', size: [5, 1.8], y: 19.6, faces: 'all'},
    {type: 'window', on: 'museum', size: [6, 5], y: 0.4},
  ],
});

export const fanar = createBuilding({
  isSacred: true,
  palette: {wall: 0xe8cc98, accent: 0xfaf0dc, arch: 'pointed'},
  volumes: {
    center: [
      {size: [20, 16], height: 10, facade: 'arches', rows: 2, parapet: 'battlements'},
      {size: 11, plan: 'round', height: 4, tiers: 5, shrink: 0.78, slope: 1.4, facade: 'slits'},
      {size: 2.6, sides: 8, y: -1, height: 4.4, facade: 'belfry', roof: {type: 'pointedDome', height: 2, color: 'accent'}, finial: 'crescent'},
    ],
  },
});
