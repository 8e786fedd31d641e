import {createBuilding} from '@veduta/painter/models/archetypes';

export const castillet = createBuilding({
  palette: {wall: 0xc87050, trim: 0xd88c68, roof: 0xd08870, material: 'brick'},
  volumes: {
    fort: [{size: [15, 9], height: 16, facade: 'slits', pattern: 'ashlar', parapet: 'machicolations'}],
    bastions: [{x: 4.6, z: 4, repeat: 'x', size: 6, sides: 12, height: 16.2, pattern: 'ashlar', parapet: 'machicolations'}],
    gate: [
      {x: -11, size: [7, 7], height: 7, facade: 'gate', color: 0xd8c8b0},
      {height: 8, facade: 'slits', parapet: 'machicolations', flag: [[0xf4c820], [0xd0303c], [0xf4c820], [0xd0303c], [0xf4c820], [0xd0303c], [0xf4c820], [0xd0303c], [0xf4c820]]},
    ],
    turret: [
      {on: 'fort', size: 4, sides: 6, height: 6, parapet: 'gallery'},
      {size: 3, height: 3, facade: 'belfry', roof: {type: 'dome', height: 2.2}},
    ],
  },
});
