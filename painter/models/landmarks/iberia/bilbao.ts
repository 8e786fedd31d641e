import {createBuilding} from '@veduta/painter/models/archetypes';

export const guggenheimMuseum = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xd4ccb8, accent: 0xe4cca0, glass: 0x6c9ca8, material: 'metal'},
  volumes: {
    boatGallery: [{x: 9, z: 2, size: [24, 10], plan: 'lens', height: 7, taper: [1.14, 0.8], bulge: 0.08, slope: 4, shift: [1.5, 0]}],
    upperHull: [{x: 6, y: 5, z: -1, yaw: 12, size: [17, 7], plan: 'lens', height: 7, taper: 1.15, slope: -4, twist: -14}],
    atrium: [{x: -5, z: 3, size: 7, sides: 6, height: 14, taper: 0.6, facade: 'curtainWall'}],
    tallPetal: [{x: -5, z: -1, yaw: 20, size: [11, 7], plan: 'lens', height: 19, taper: 1.25, bulge: -0.16, twist: -40, slope: 5}],
    rightPetal: [{x: -0.5, z: 4, yaw: -50, size: [9, 5], plan: 'lens', height: 14, taper: 1.25, bulge: -0.14, twist: 35, slope: -4, shift: [1, 0]}],
    leftPetal: [{x: -10, z: 2, yaw: 50, size: [10, 6], plan: 'lens', height: 14.5, taper: 1.2, bulge: -0.12, twist: -30, slope: -4, shift: [-1, 0]}],
    prow: [{x: -13, z: 5, yaw: 18, size: [13, 8], plan: 'lens', height: 8, taper: 1.2, bulge: 0.08, slope: -4, shift: [-1.5, 0]}],
    stoneGalleries: [{x: -5, z: -7, size: [24, 6], height: 8, color: 'accent', facade: 'slits'}],
  },
});
