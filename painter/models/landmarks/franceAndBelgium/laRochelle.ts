import {createBuilding} from '@veduta/painter/models/archetypes';

export const harborTowers = createBuilding({
  site: 'offshore',
  palette: {wall: 0xe0d4b8, roof: 0x808890},
  volumes: {
    saintNicolasTower: [{x: 11, size: 10, sides: 5, height: 18, pattern: 'ashlar', facade: 'slits', parapet: 'machicolations'}],
    saintNicolasTurrets: [{on: 'saintNicolasTower', x: 3.6, y: -18, z: 3.6, repeat: 'xz', size: 4, sides: 10, height: 18.4, pattern: 'ashlar', parapet: 'battlements'}],
    watchtower: [{on: 'saintNicolasTower', size: 4.6, height: 6, facade: 'slits', parapet: 'machicolations', flag: 'FR'}],
    chainTower: [{x: -9, size: 10, sides: 16, height: 13, pattern: 'ashlar', facade: 'slits', bays: 6, parapet: 'machicolations', roof: {type: 'pyramid', height: 3, size: 8}}],
    lanternTower: [
      {x: -19, z: -7, size: 7, sides: 14, height: 12, pattern: 'ashlar', parapet: 'machicolations'},
      {size: 5.4, sides: 8, height: 1.6, roof: {type: 'spire', height: 14, color: 'wall', ribs: 'trim'}},
    ],
    seaWall: [{x: -14, z: -3.6, yaw: -35, size: [8, 1.6], height: 5, parapet: 'battlements'}],
  },
});
