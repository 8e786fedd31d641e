import {createBuilding} from '@veduta/painter/models/archetypes';

export const miraflores = createBuilding({
  site: 'offshore',
  palette: {wall: 0xd0c8b8, roof: 0xc05840, accent: 0x3878b8, trim: 0xf0b838, material: 'concrete'},
  volumes: {
    lockWalls: [{z: -7.4, size: [42, 5], height: 3, facade: 'rampart'}],
    ship: [{size: [36, 8.6], plan: 'lens', height: 5, taper: 1.08, color: 0x384860}],
    bridge: [
      {x: -10.6, y: 5, size: [4, 5.6], height: 6, color: 'white', facade: 'grid'},
      {size: [4.4, 8], height: 1.6, color: 'white', facade: 'ribbons'},
      {size: 1.8, height: 2, color: 'white', finial: 'mast'},
    ],
    controlHouse: [{x: 4, y: 3, z: -9, size: [14, 4.6], height: 9, facade: 'windows', color: 'white', roof: {type: 'hip', height: 2.4}}],
    redContainers: [{x: -6, y: 5, row: {count: 3, step: [7.2, 0, 0]}, size: [3.4, 5], height: 1.5, tiers: 3, color: 0xd85040, pattern: 'flutes', stripeCount: 40}],
    yellowContainers: [{x: -2.4, y: 5, row: {count: 2, step: [7.2, 0, 0]}, size: [3.4, 6], height: 1.5, tiers: 2, color: 'trim', pattern: 'ashlar'}],
    locomotives: [{x: -14, y: 3, z: -6.4, row: {count: 2, step: [31, 0, 0]}, size: [4, 2], height: 2, color: 'steel', facade: 'ribbons'}],
  },
});

export const ffTower = createBuilding({
  palette: {wall: 0xdce4e4, glass: 0x48a8a0, material: 'metal'},
  volumes: {
    tower: [
      {size: 15, height: 11, facade: 'curtainWall'},
      {size: 10.6, height: 42, twist: 270, facade: 'ribbons'},
      {size: 6, height: 4, taper: 0.4, facade: 'curtainWall', roof: {type: 'spire', height: 9, color: 'white'}},
    ],
  },
});

export const biomuseo = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xdcd8cc, material: 'concrete'},
  volumes: {
    galleries: [{size: [34, 11], height: 4.6, facade: 'curtainWall'}],
    atriumRoof: [{y: 8, roll: 10, size: [13, 12], height: 0.3, roof: {type: 'gable', height: 5, color: 0xe03c30, ridge: 'z'}}],
    atriumPosts: [{size: 10, height: 9, facade: 'stilts'}],
    yellowRoof: [{x: -10, y: 6, z: 2, yaw: 20, roll: -14, size: [12, 11], height: 0.3, roof: {type: 'gable', height: 3.6, color: 0xf8c828}}],
    blueRoof: [{x: 11, y: 6, yaw: -18, roll: 12, size: [13, 12], height: 0.3, roof: {type: 'hip', height: 4, color: 0x3070c8}}],
    greenRoof: [{x: -16, y: 4.6, z: -2, roll: 12, size: [8, 11], height: 0.3, roof: {type: 'gable', height: 3, color: 0x48a858}}],
    orangeRoof: [{x: 3, y: 4.6, z: 7, yaw: 30, pitch: 14, size: [10, 7], height: 0.3, roof: {type: 'gable', height: 2.6, color: 0xf08830}}],
  },
});
