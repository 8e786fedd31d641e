import {createBuilding} from '@veduta/painter/models/archetypes';

export const genghisKhanStatue = createBuilding({
  apron: 'round',
  palette: {wall: 0xece8dc},
  volumes: {
    monument: [
      {size: 22, sides: 18, height: 6.4, facade: 'colonnade'},
      {size: 19, height: 1},
      {statue: 'equestrian', yaw: 70, height: 22, color: 0xd0d8e0},
    ],
  },
});

export const gandanMonastery = createBuilding({
  isSacred: true,
  palette: {wall: 0xfaf6ec, trim: 0xa84430, roof: 0x488c68, material: 'wood'},
  volumes: {
    temple: [
      {size: [20, 17], height: 11, taper: 0.92, facade: 'windows', rows: 2, bays: 5},
      {height: 1.2, color: 'trim'},
      {size: [14, 11], height: 3.4, tiers: 2, shrink: 0.8, facade: 'timber', color: 'trim', roof: {type: 'curved', height: 3.2}, finial: 'spike'},
    ],
    porch: [{z: 9.4, size: [6, 3], height: 4, facade: 'timber', roof: {type: 'curved', height: 2}}],
  },
});
