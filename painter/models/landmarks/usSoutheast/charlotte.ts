import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const corporateCenter = createBuilding({
  floodlight: 0xe0ecff,
  palette: {wall: 0xdcc8bc, trim: 0xe4e8ec, material: 'concrete'},
  volumes: {
    tower: [
      {size: 14, chamfer: 2, height: 34, facade: 'piers'},
      {size: 12.6, chamfer: 2.4, height: 12, facade: 'piers'},
      {size: 11, chamfer: 2.6, height: 8, facade: 'piers'},
      {size: 9, sides: 12, height: 3, tiers: 4, shrink: 0.74, facade: 'fins', color: 'trim', corners: 'pinnacles'},
    ],
  },
});

export const southTryonTower = createBuilding({
  floodlight: 0xc090ff,
  palette: {wall: 0xe4e8ec, glass: 0x6c9cd0, accent: 0xb070f0, material: 'metal'},
  volumes: {
    tower: [{size: 13, height: 44, facade: 'curtainWall'}],
    crownWedge: [{y: 44, yaw: 90, outline: listPoints([-6.5, 0], [6.5, 0], [6.5, 9]), depth: 12.6, color: 'glass'}],
    handle: [{path: listPoints([-6.2, 44, 6.2], [-6.2, 57, -2], [6.2, 57, -2], [6.2, 44, 6.2]), thickness: 1.3}],
    rearPosts: [{repeat: 'x', path: listPoints([6.2, 52, -6.2], [6.2, 57, -2]), thickness: 1.2}],
    edgeLights: [{x: 6.5, z: 6.5, repeat: 'xz', size: 0.6, height: 44, color: 'neon'}],
  },
});
