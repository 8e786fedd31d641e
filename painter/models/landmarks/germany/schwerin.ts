import {createBuilding} from '@veduta/painter/models/archetypes';

export const castle = createBuilding({
  site: 'waterfront',
  palette: {wall: 0xecd0a0, roof: 0x687484},
  volumes: {
    wings: [{size: 23, sides: 6, thickness: 5, height: 11, facade: 'pedimented', roof: {type: 'gable', height: 3.6}}],
    towers: [{x: 12.6, repeat: 6, size: 4, sides: 10, height: 14, facade: 'windows', bays: 5, roof: {type: 'bellDome', height: 3.8}, finial: 'lantern'}],
    gate: [
      {z: 10, size: [6.6, 5], height: 14, facade: 'loggia', rows: 3, bays: 3},
      {size: 5, sides: 8, height: 4, facade: 'arches', roof: {type: 'dome', height: 4, color: 'gold', ribs: 'gold'}},
      {size: 1.6, height: 2, color: 'gold', facade: 'belfry'},
      {statue: 'figure', height: 2.6, hasWings: true, color: 'gold'},
    ],
    mainTower: [
      {x: 3, z: -9, size: 4.6, sides: 12, height: 24, facade: 'windows', bays: 6, parapet: 'gallery'},
      {size: 3.2, sides: 8, height: 3.6, facade: 'belfry', roof: {type: 'helm', height: 8, ribs: 'gold'}, finial: 'spike'},
    ],
  },
});
