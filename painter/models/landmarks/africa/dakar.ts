import {createBuilding} from '@veduta/painter/models/archetypes';

export const renaissanceMonument = createBuilding({
  hill: {height: 9, cover: 'dry', summitRadius: 13},
  palette: {wall: 0xa87850},
  volumes: {
    rock: [{size: [15, 8], height: 5, taper: 0.7, facade: 'rampart', hasCornice: false}],
    man: [{x: 1, y: 4, roll: -8, statue: 'figure', stance: 'striding', height: 22, isRobed: false, leftArm: 'bent', color: 'wall'}],
    woman: [{x: -3, y: 4, roll: 14, statue: 'figure', height: 18, rightArm: 'outstretched', hasCloak: true, color: 'wall'}],
    child: [{x: 5.6, y: 18.4, roll: -14, statue: 'figure', stance: 'seated', height: 9, isRobed: false, leftArm: 'raised', color: 'wall'}],
  },
});

export const divinityMosque = createBuilding({
  isSacred: true,
  site: 'waterfront',
  palette: {wall: 0xf8f2e4, trim: 0xc86850, roof: 0x38a070, arch: 'pointed', material: 'plaster'},
  volumes: {
    hall: [
      {size: [18, 14], height: 8, facade: 'arches', rows: 2},
      {size: 7, sides: 12, height: 2, roof: {type: 'dome', height: 4}, finial: 'crescent'},
    ],
    minarets: [
      {x: 8, z: 6, repeat: 'x', size: 3.2, sides: 8, height: 5.6, tiers: 5, shrink: 0.96, facade: 'belfry'},
      {height: 0.6, roof: {type: 'pointedDome', height: 3}, finial: 'crescent'},
    ],
  },
});
