import {createBuilding, listPoints} from '@veduta/painter/models/archetypes';

export const wallaceMonument = createBuilding({
  hill: {height: 13, cover: 'forest', summitRadius: 10},
  palette: {wall: 0xc4a880, roof: 0x788088},
  volumes: {
    tower: [
      {size: 7.4, height: 21, taper: 0.92, pattern: 'ashlar', facade: 'slits', parapet: 'machicolations', corners: 'pinnacles'},
      {size: 6, sides: 8, height: 1.6, corners: 'pinnacles'},
    ],
    crown: [{y: 22, repeat: 8, path: listPoints([0, 0, 3], [0, 3.4, 2.4], [0, 5.6, 0.5]), thickness: 0.8}],
    crownSpire: [{y: 27, size: 2, sides: 8, height: 2, facade: 'belfry', roof: {type: 'spire', height: 3.4, color: 'wall'}}],
    stairTurret: [{x: -3.4, z: 3.4, size: 2.6, sides: 8, height: 23, facade: 'slits', roof: {type: 'spire', height: 3, color: 'wall'}}],
    lodge: [{x: -6, size: [5, 5], height: 4.6, facade: 'windows', roof: {type: 'steppedGable', height: 3}}],
    wallace: [
      {x: 3.8, y: 7, z: 3.8, yaw: 45, size: 1.6, height: 0.8},
      {statue: 'figure', height: 4, rightArm: 'raised', rightHand: 'sword'},
    ],
  },
});
